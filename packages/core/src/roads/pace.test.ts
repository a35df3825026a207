import { expect, test } from 'vitest';
import { drawnRoute } from '../direct-route';
import { travel } from '../geometry';
import { spliceRoutes } from '../navigation/joining';
import { RouteLine } from '../navigation/route-line';
import { withStopsAt } from '../navigation/with-stops';
import { bendsOf, curvesOf, lengthOfSpans } from './bends';
import { paceThrough, tellingMarks } from './pace';

const START = { lat: 46, lon: 8 };
const halfCircle = (radiusM, stepDeg) =>
  Array.from({ length: 180 / stepDeg + 1 }, (_, index) => travel(START, index * stepDeg, radiusM));
const corner = (turnDeg) => [travel(START, 180, 1000), START, travel(START, turnDeg, 1000)];
const secondsFor = (path, cruiseMps) =>
  paceThrough(
    curvesOf(path),
    path.slice(1).map(() => cruiseMps),
  ).at(-1);

test.each([1, 5, 10])('a 50 m bend is taken at 10 m/s, with a point every %i°', (stepDeg) => {
  const path = halfCircle(50, stepDeg);
  const passedS = paceThrough(curvesOf(path), Array(path.length - 1).fill(25));
  expect((Math.PI * 50) / 3 / (passedS[120 / stepDeg] - passedS[60 / stepDeg])).toBeCloseTo(10, 0);
});

test('a corner costs the braking and the getting away, and a kink or a repeated point costs nothing', () => {
  const cornerMps = Math.sqrt(2 * curvesOf(corner(90))[1].radiusM);
  expect(cornerMps).toSatisfy((speedMps) => speedMps > 3 && speedMps < 6);
  expect(secondsFor(corner(90), 25)).toBeCloseTo(80 + (25 - cornerMps) ** 2 / (1.5 * 25), 1);
  expect(secondsFor(corner(8), 25)).toBeCloseTo(80, 1);
  expect(secondsFor(corner(0).toSpliced(1, 0, START), 25)).toBeCloseTo(80, 1);
  expect(secondsFor([START, START], 25)).toBe(0);
});

test('a bend is neither a junction’s corner nor a motorway’s sweep', () => {
  expect(lengthOfSpans(bendsOf(halfCircle(100, 5))) / (Math.PI * 100)).toBeGreaterThan(0.9);
  expect([halfCircle(300, 5), corner(90), corner(8)].flatMap(bendsOf)).toEqual([]);
});

test('the time left follows the pace within a step, also after a stop is added or a car joins', () => {
  const valleyThenPass = Array.from({ length: 21 }, (_, at) => [100 * at, 4 * at + 6 * Math.max(0, at - 10)]);
  const route = drawnRoute([START, travel(START, 0, 2000)]);
  Object.assign(route.steps[0], { durationS: 140, timeMarks: tellingMarks(valleyThenPass) });
  expect(route.steps[0].timeMarks).toEqual([[1000, 40]]);
  const line = new RouteLine(route);
  const joined = spliceRoutes(drawnRoute([START, line.at(200)]), line, 200);
  for (const each of [route, withStopsAt(line, [300, 1700]), joined])
    expect(
      [500, 1000, 1500, 2000].map((atM) => Math.round(new RouteLine(each).secondsLeftAt(atM) / 5) * 5),
    ).toEqual([120, 100, 50, 0]);
});
