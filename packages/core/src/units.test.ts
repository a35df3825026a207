import { expect, test } from 'vitest';
import { formatDistance, formatDuration, formatStopwatch, measureSpeed } from './units';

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

test('a stopwatch gains its hours when it has one', () => {
  expect([0, 59.9, 247, 3600, 36_247].map(formatStopwatch)).toEqual([
    '0:00',
    '0:59',
    '4:07',
    '1:00:00',
    '10:04:07',
  ]);
});
