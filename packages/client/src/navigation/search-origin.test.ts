import { expect, test } from 'vitest';
import { measuredFrom, roughly } from './search-origin';

const here = { lat: 42.5049, lon: 1.5249 };
const further = { name: 'Further', kind: 'fuel', lat: 42.5, lon: 1.52, distanceM: 0 };
const forecourt = { name: 'Forecourt', kind: 'fuel', ...here, distanceM: 677 };

test('the server is told the place roughly, and the fuel station that you stand in is still 0 m away', () => {
  expect(roughly(here)).toEqual({ lat: 42.5, lon: 1.52 });
  expect(measuredFrom(here, [further, forecourt])).toMatchObject([
    { name: 'Forecourt', distanceM: 0 },
    { name: 'Further', distanceM: expect.closeTo(677, -1) },
  ]);
});

test('places of several kinds keep the order in which they fit the words', () => {
  expect(measuredFrom(here, [{ ...further, kind: 'town' }, forecourt])[0].name).toBe('Further');
});
