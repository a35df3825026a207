import { measureDrive, travel } from '@convoy/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { GpsNoise } from './gps-noise';

const RECEIVERS = {
  good: { spreadM: 2, accuracyM: 5, speedErrorMps: 0.3 },
  poor: { spreadM: 8, accuracyM: 15, speedErrorMps: 1.5 },
  'good, with no speed': { spreadM: 2, accuracyM: 5, speedErrorMps: null },
  'barely usable, with no speed': { spreadM: 16, accuracyM: 28, speedErrorMps: null },
};

/** Each gives the speed and the rate of turn at a moment. */
const ROADS = {
  hairpins: (s) =>
    s % 30 < 6 ? [6, s % 60 < 30 ? 29 : -29] : [6 + 12 * Math.sin((Math.PI * ((s % 30) - 6)) / 24), 0],
  'traffic lights': (s) => [s % 70 < 50 ? 14 * Math.sin((Math.PI * (s % 70)) / 50) : 0, s % 70 < 5 ? 18 : 0],
  'a traffic jam': (s) => [s % 40 < 15 ? 5 * Math.sin((Math.PI * (s % 40)) / 15) : 0, 0],
};

function drive(road, durationS, { spreadM, accuracyM, speedErrorMps }) {
  const noise = new GpsNoise(5, spreadM);
  const errors = fc.sample(fc.integer({ min: -100, max: 100 }), {
    seed: 5,
    numRuns: durationS,
    unbiased: true,
  });
  let [point, heading, trueM] = [{ lat: 46, lon: 8 }, 0, 0];
  const fixes = errors.map((error, second) => {
    const [speedMps, turnDeg] = road(second);
    point = travel(point, (heading += turnDeg), speedMps);
    trueM += speedMps;
    const reportedMps = speedErrorMps && Math.abs(speedMps + (speedErrorMps * error) / 100);
    return { ...noise.blur(point), ts: second * 1000, accuracyM, speedMps: reportedMps, heading: null };
  });
  return { trueM, measuredM: measureDrive(fixes).stats.distanceM };
}

test.each(Object.keys(RECEIVERS))('12 hours parked are 0 m on a receiver that is %s', (name) => {
  expect(drive(() => [0, 0], 43_200, RECEIVERS[name]).measuredM).toBe(0);
});

test.each([
  ['hairpins', 'good', 4],
  ['hairpins', 'poor', 4],
  ['hairpins', 'good, with no speed', 4],
  ['traffic lights', 'good', 4],
  ['traffic lights', 'poor', 4],
  ['traffic lights', 'good, with no speed', 4],
  ['a traffic jam', 'good', 4],
  ['a traffic jam', 'good, with no speed', 4],
  ['a traffic jam', 'poor', 4],
])('an hour of %s, on a receiver that is %s, is measured within %s%%', (road, receiver, percent) => {
  const { trueM, measuredM } = drive(ROADS[road], 3600, RECEIVERS[receiver]);
  expect(100 * Math.abs(measuredM / trueM - 1)).toBeLessThan(percent);
});
