import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pathLengthM, travel } from '../geometry';
import { measureDrive } from './odometer';
import { stretchesOf } from './track';

const START = { lat: 46, lon: 8 };
const fixAt = (second, point, more = {}) => ({
  ts: second * 1000,
  ...point,
  accuracyM: 5,
  speedMps: null,
  heading: null,
  ...more,
});
const steady = (count, speedMps, more = {}) =>
  Array.from({ length: count + 1 }, (_, second) => fixAt(second, travel(START, 0, second * speedMps), more));

test('parked drift is no drive', () => {
  const fixes = Array.from({ length: 400 }, (_, index) =>
    fixAt(3 * index, { lat: 46 + (index % 2) * 0.0001, lon: 8 }, { accuracyM: 15, speedMps: 0 }),
  );
  expect(measureDrive(fixes).stats).toMatchObject({ distanceM: 0, topSpeedMps: 0 });
});

test.each([15, null])('one fix 67 m to the side is no top speed, with speed %s', (speedMps) => {
  const fixes = steady(100, 15, { speedMps });
  Object.assign(fixes[50], travel(fixes[50], 90, 67));
  const { stats } = measureDrive(fixes);
  expect(stats.topSpeedMps).toBeCloseTo(15, 0);
  expect(stats.distanceM).toBe(1500);
});

test.each([
  [130, -33.9, 151.2],
  [130, 0, 0],
  [130, 91, 400],
  [0, -33.9, 151.2],
])('a wild fix at second %s (%s, %s) adds nothing', (second, lat, lon) => {
  const fixes = steady(260, 20);
  Object.assign(fixes[second], { lat, lon });
  const { distanceM } = measureDrive(fixes).stats;
  expect(distanceM).toBeLessThanOrEqual(5200);
  expect(distanceM).toBeGreaterThanOrEqual(second === 0 ? 5100 : 5200);
});

test('a tunnel is bridged', () => {
  expect(measureDrive([fixAt(0, START), fixAt(150, { lat: 46.027, lon: 8 })]).stats.distanceM).toBeCloseTo(
    3002,
    -1,
  );
});

test.each([-1, null, 0])('speed is derived when the device always reports %s', (speedMps) => {
  const odometer = measureDrive(steady(100, 20, { speedMps }));
  expect(odometer.stats.distanceM).toBe(2000);
  expect(odometer.speedMps).toBeCloseTo(20);
});

test('a reading that is given again under a new time adds nothing', () => {
  const fixes = steady(260, 20, { speedMps: 20 }).flatMap((fix) => [fix, { ...fix, ts: fix.ts + 300 }]);
  expect(measureDrive(fixes).stats.distanceM).toBe(5200);
});

test('a speed that is stuck too low loses no distance', () => {
  expect(measureDrive(steady(400, 8, { speedMps: 1.5 })).stats.distanceM).toBeCloseTo(3200, -2);
});

test('ten seconds on another continent are left out of the distance and the trace', () => {
  const fixes = steady(260, 20);
  for (const fix of fixes.slice(100, 110)) Object.assign(fix, { lat: -33.9, lon: 151.2 });
  const { stats, track } = measureDrive(fixes);
  expect(stats.distanceM).toBe(5200);
  expect(track.filter(({ lat }) => lat < 0)).toEqual([]);
});

test('a wild first fix after a tunnel is taken back', () => {
  const fixes = steady(600, 20).filter(({ ts }) => ts < 100_000 || ts >= 400_000);
  Object.assign(fixes[100], travel(START, 90, 20_000));
  expect(measureDrive(fixes).stats).toMatchObject({ distanceM: 12_000, topSpeedMps: expect.closeTo(20) });
});

test('a tunnel is bridged also when the receiver repeats its mouth all the way through', () => {
  const fixes = steady(400, 20);
  for (const fix of fixes.slice(100, 250)) fix.lat = fixes[100].lat;
  expect(measureDrive(fixes).stats).toMatchObject({ distanceM: 8000, topSpeedMps: expect.closeTo(20) });
});

test.each([1, 30])(
  'a parked phone that hops 300 m and back, with a fix every %s s, has not moved',
  (everyS) => {
    const fixes = Array.from({ length: 450 }, (_, index) =>
      fixAt(index * everyS, travel(START, 90, index % 100 < 80 ? 0 : 300), { accuracyM: 20, speedMps: 0 }),
    );
    expect(measureDrive(fixes).stats.distanceM).toBe(0);
  },
);

test('a speed that stays stuck through an hour parked adds under 500 m', () => {
  const fixes = steady(4000, 8, { speedMps: 8 });
  fixes.slice(401).forEach((fix, index) => (fix.lat = fixes[400].lat + (index % 2) / 100_000));
  expect(measureDrive(fixes).stats.distanceM).toBeLessThan(3700);
});

test('a drive of two fixes has its average as its top speed', () => {
  const { stats } = measureDrive([fixAt(0, START), fixAt(150, travel(START, 0, 3000))]);
  expect(stats.topSpeedMps).toBeCloseTo(20);
});

test('a fix of unknown accuracy is dropped', () => {
  expect(measureDrive(steady(100, 20, { accuracyM: null })).stats.distanceM).toBe(0);
});

test('order and duplicates do not matter, and nothing outruns 90 m/s', () => {
  const fix = fc.record({
    ts: fc.integer({ min: 0, max: 200 }).map((second) => second * 1000),
    lat: fc.oneof(
      fc.integer({ min: 0, max: 200 }).map((step) => 46 + step / 10_000),
      fc.constantFrom(0, 95, -33.9),
    ),
    lon: fc.constantFrom(8, 8.0001, 0),
    accuracyM: fc.constantFrom(5, 20, 31, null, -1),
    speedMps: fc.constantFrom(null, 0, 12, 500, -1),
    heading: fc.constant(null),
  });
  fc.assert(
    fc.property(fc.array(fix, { maxLength: 80 }), (fixes) => {
      const { stats } = measureDrive(fixes);
      expect(measureDrive([...fixes.toReversed(), ...fixes]).stats).toEqual(stats);
      expect(stats.distanceM).toBeLessThanOrEqual(90 * stats.durationS);
      expect(stats.topSpeedMps).toBeLessThanOrEqual(90);
    }),
    { seed: 3, numRuns: process.env.LONG_TESTS ? 20_000 : 500 },
  );
});

/** Northward legs of `[seconds, speed]`. One marked `unseen` gives only its last fix. */
function journey(...legs) {
  let [second, point] = [0, START];
  const fixes = [fixAt(0, point)];
  for (const [durationS, speedMps, unseen] of legs) {
    const stepS = unseen ? durationS : 1;
    for (let count = durationS / stepS; count > 0; count--) {
      point = travel(point, 0, stepS * speedMps);
      fixes.push(fixAt((second += stepS), point, { speedMps: unseen ? null : speedMps }));
    }
  }
  return fixes;
}

test.each([
  ['135 km in 3 hours', [10_800, 12.5, 'unseen']],
  ['a flight in 6 hours', [21_600, 79, 'unseen']],
  ['a gap of 31 minutes', [1860, 10, 'unseen']],
  ['a gap of 31 km', [1550, 20, 'unseen']],
  ['a gap at three times the drive’s pace', [300, 60, 'unseen']],
  ['a flight with fixes all the way', [3600, 240]],
])('%s adds no distance and breaks the trace', (_name, leg) => {
  const { stats, track } = measureDrive(journey([100, 20], leg, [10, 0], [100, 20]));
  expect(stats).toMatchObject({ distanceM: 4000, topSpeedMps: 20 });
  expect(stretchesOf(track).map((stretch) => Math.round(pathLengthM(stretch)))).toEqual([2000, 2000]);
});

test('a drive that is stopped hours later and far away ends where its recording did', () => {
  const { stats, track } = measureDrive(journey([100, 10], [10_800, 12.5, 'unseen']));
  expect(stats).toMatchObject({ distanceM: 1000, topSpeedMps: 10 });
  expect(pathLengthM(track)).toBeCloseTo(1000, 0);
});

test('the longest road tunnels are bridged, also when only the road after them is as fast', () => {
  const { stats, track } = measureDrive(journey([60, 10], [900, 30, 'unseen'], [100, 30]));
  expect(stats.distanceM).toBe(30_600);
  expect(stretchesOf(track)).toHaveLength(1);
});

test('three hours on a train count for nothing, and the drives to and from it keep their top speed', () => {
  const ramp = (speeds) => speeds.map((speedMps) => [15, speedMps]);
  const speeds = [8, 16, 24, 32, 40, 48, 56, 64, 72, 80];
  const train = [...ramp(speeds), [5400, 83], [120, 83, 'unseen'], [5400, 83], ...ramp(speeds.toReversed())];
  expect(measureDrive(journey([10_800, 83])).stats.distanceM).toBe(0);
  const { stats, track } = measureDrive(journey([300, 20], [300, 0], ...train, [300, 0], [300, 15]));
  expect(stats.distanceM).toBeCloseTo(10_500, -2);
  expect(stats.topSpeedMps).toBe(20);
  expect(stretchesOf(track)).toHaveLength(2);
});

test('five minutes at 270 km/h on a motorway count', () => {
  const { stats } = measureDrive(journey([600, 40], [1, 50], [1, 60], [1, 70], [300, 75], [600, 40]));
  expect(stats).toMatchObject({ distanceM: 70_680, topSpeedMps: 75 });
});

test('a gap on a bend is bridged round the bend', () => {
  let point = START;
  const fixes = Array.from({ length: 501 }, (_, second) => {
    const heading = 0.3 * second;
    return fixAt(second, (point = travel(point, heading, 20)), { speedMps: 20, heading });
  });
  const { distanceM } = measureDrive(fixes.filter(({ ts }) => ts <= 100_000 || ts >= 400_000)).stats;
  expect(distanceM).toBeCloseTo(10_000, -2);
});

test.each([
  ['two times in three', (index) => index % 3 > 0],
  ['all through its fastest part', (index) => index > 100 && index < 150],
])('a device that reports 0 %s keeps its top speed', (_name, isZeroed) => {
  const fixes = journey([100, 20], [5, 25], [15, 30], [5, 25], [100, 20]);
  const zeroed = fixes.map((fix, index) => (index > 50 && isZeroed(index) ? { ...fix, speedMps: 0 } : fix));
  expect(measureDrive(zeroed).stats.topSpeedMps).toBeCloseTo(30);
});

test('whatever the journey, the distance is that of the trace, and no ten minutes of it pass 250 km/h', () => {
  const leg = fc.tuple(fc.constantFrom(3, 40, 400, 2000), fc.constantFrom(0, 12, 35, 80, 200), fc.boolean());
  fc.assert(
    fc.property(fc.array(leg, { maxLength: 7 }), (legs) => {
      const { stats, track } = measureDrive(journey(...legs));
      const stretches = stretchesOf(track);
      const tracedM = stretches.reduce((sumM, stretch) => sumM + pathLengthM(stretch), 0);
      expect(Math.abs(stats.distanceM - tracedM)).toBeLessThan(50);
      const tooFast = stretches.flatMap((stretch) =>
        stretch.filter((from, index) => {
          const to = stretch[index + 600];
          return to && pathLengthM([from, to]) > (250 / 3600) * (to.ts - from.ts) + 50;
        }),
      );
      expect(tooFast).toEqual([]);
    }),
    { seed: 3, numRuns: process.env.LONG_TESTS ? 5000 : 60 },
  );
});
