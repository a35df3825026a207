import { expect, test } from 'vitest';
import { hidePlaces } from './hide-places';

test.each([
  '46.25013, 8.03441',
  '-33.912,151.201',
  'N46.250 E8.034',
  '46,25013; 8,03441',
  'latitude 46.25013 and longitude 8.03441',
  `46°15'00.5"N 8°02'03.9"E`,
  '46° 15′ 0″ N, 8° 2′ 4″ E',
  'N 46° 15.008 E 008° 02.065',
  'https://maps.example.com/?q=46.25%2C8.03',
  'maps.example.com/k7Qx2',
  'geo:46.25,8.03',
  '8FRC722M+3Q',
])('%s leaves no digit', (place) => {
  expect(hidePlaces(`Meet at ${place} please`)).toMatch(/^Meet at \D*\(a (place|link)\)\D* please$/);
});

test.each([
  '10,000 or 12,000 km',
  '10.000 - 12.000 €',
  'Leave at 9.30, back by 14.45',
  'It was 25° 10 minutes ago',
  'A 2+2 with 1.8 litres',
])('%s is left alone', (text) => expect(hidePlaces(text)).toBe(text));
