import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceM, interpolate, travel } from './geometry';
import { outsideZones } from './hidden-zones';

const step = fc.tuple(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 0, max: 4000 }));
const place = fc.record({ lat: fc.constantFrom(0, 46, -70), lon: fc.constantFrom(8, 179.999) });

const segmentsOf = (path) => path.slice(1).map((to, index) => [path[index], to]);
const clearanceM = ([from, to], centres) =>
  Math.min(
    ...Array.from({ length: 101 }, (_, percent) => interpolate(from, to, percent / 100)).flatMap((point) =>
      centres.map((centre) => distanceM(point, centre)),
    ),
  );

test('a path loses every line that enters a zone, and no other', () => {
  fc.assert(
    fc.property(place, fc.array(step), fc.array(step, { maxLength: 3 }), (middle, ...spokes) => {
      const [path, centres] = spokes.map((each) => each.map((spoke) => travel(middle, ...spoke)));
      const kept = outsideZones(path, centres).flatMap(segmentsOf);
      for (const segment of kept) expect(clearanceM(segment, centres)).toBeGreaterThan(995);
      expect(kept).toEqual(
        expect.arrayContaining(segmentsOf(path).filter((segment) => clearanceM(segment, centres) > 1005)),
      );
    }),
    { seed: 1, numRuns: process.env.LONG_TESTS ? 10_000 : 200 },
  );
});
