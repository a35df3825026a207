import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bearingDeg, distanceM, interpolate, travel, wrapDeg } from './geometry';

test('a degree of latitude is 111.2 km', () => {
  expect(distanceM({ lat: 46, lon: 8 }, { lat: 47, lon: 8 })).toBeCloseTo(111_195, 0);
});

test('travel is undone by distance and bearing, anywhere a car can be', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      between(-80, 80),
      between(-180, 180),
      between(0, 359),
      between(1, 500_000),
      (lat, lon, deg, m) => {
        const there = travel({ lat, lon }, deg, m);
        expect(distanceM({ lat, lon }, there)).toBeCloseTo(m, 2);
        expect(wrapDeg(bearingDeg({ lat, lon }, there) - deg)).toBeCloseTo(0, 2);
      },
    ),
    { seed: 1 },
  );
});

test('interpolation crosses the 180th meridian the short way', () => {
  expect(interpolate({ lat: 0, lon: 179 }, { lat: 0, lon: -179 }, 0.75).lon).toBeCloseTo(-179.5);
});
