import { afterEach, expect, test } from 'vitest';
import { findReaderWith, formatDistance, formatDuration, measureApproach, measureSpeed, Reader } from '.';

afterEach(() => findReaderWith(() => undefined));

test.each([
  [5200, 'km', 'en', '5.2 km'],
  [5200, 'mi', 'en', '3.2 mi'],
  [5000, 'km', 'en', '5.0 km'],
  [99_960, 'km', 'en', '100 km'],
  [1_234_000, 'km', 'en', '1,234 km'],
  [5200, 'km', 'de-DE', '5,2 km'],
  [1_234_000, 'km', 'de-DE', '1.234 km'],
])('%d m in %s reads in %s as %s', (lengthM, units, locale, text) => {
  findReaderWith(() => new Reader(locale));
  expect(formatDistance(lengthM, units)).toBe(text);
});

test.each([
  [42, '42 s'],
  [59.6, '1 min'],
  [3590, '1 h'],
  [5400, '1 h 30 min'],
])('%d s reads %s', (durationS, text) => expect(formatDuration(durationS)).toBe(text));

test('speed follows the units', () => {
  expect(measureSpeed(25, 'km')).toEqual({ value: '90', unit: 'km/h' });
  expect(measureSpeed(25, 'mi')).toEqual({ value: '56', unit: 'mph' });
});

test('a length keeps its amount where a comma is the decimal sign', () => {
  findReaderWith(() => new Reader('fr-FR'));
  expect(measureApproach(1540, 'km')).toEqual({ amount: 1.5, value: '1,5', unit: 'km' });
});
