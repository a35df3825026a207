import { expect, test } from 'vitest';
import { formatStopwatch } from './units';

test('a stopwatch gains its hours when it has one', () => {
  expect([0, 59.9, 247, 3600, 36_247].map(formatStopwatch)).toEqual([
    '0:00',
    '0:59',
    '4:07',
    '1:00:00',
    '10:04:07',
  ]);
});
