import { expect, test } from 'vitest';
import { formatDistance, formatDuration, measureSpeed } from './units';

test.each([
  [5200, 'km', '5.2 km'],
  [5200, 'mi', '3.2 mi'],
  [99_960, 'km', '100 km'],
  [1_234_000, 'km', '1,234 km'],
])('%d m in %s reads %s', (lengthM, units, text) => expect(formatDistance(lengthM, units)).toBe(text));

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
