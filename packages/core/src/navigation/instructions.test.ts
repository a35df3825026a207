import { expect, test } from 'vitest';
import { announcementAt, encodePolyline, RouteLine, startNavigation, travel, turnsAhead } from '..';

const CENTRE = { lat: 46, lon: 8 };
const RADIUS_M = 30;
const APPROACH_M = 500;

/** North into a roundabout, round it to the exit on this bearing, and on to a second one. */
function throughRoundabout(exitBearingDeg, { isLeftHand = false, hasEntry = true } = {}) {
  const stepDeg = isLeftHand ? 15 : -15;
  const ring = [];
  for (let bearing = 180; (bearing + 720) % 360 !== exitBearingDeg; bearing += stepDeg)
    ring.push(travel(CENTRE, bearing, RADIUS_M));
  const outAt = (awayM) => travel(CENTRE, exitBearingDeg, awayM);
  const path = [travel(CENTRE, 180, RADIUS_M + APPROACH_M), ...ring, ...[RADIUS_M, 400, 420, 900].map(outAt)];
  const step = (type, pointIndex, roundaboutExit = null) => ({
    type,
    pointIndex,
    roundaboutExit,
    durationS: 10,
  });
  const exitIndex = ring.length + 1;
  const steps = [
    step('depart', 0),
    ...(hasEntry ? [step('roundabout', 1, 5)] : []),
    step('exit roundabout', exitIndex),
    step('roundabout', exitIndex + 1, 2),
    step('exit roundabout', exitIndex + 2),
    step('arrive', exitIndex + 3),
  ];
  const line = new RouteLine({ kind: 'road', polyline: encodePolyline(path), steps, stopPointIndices: [] });
  return { line, exitM: line.stepsM[hasEntry ? 2 : 1] };
}

test('a roundabout’s exit stays the next turn until the car has taken it', () => {
  const { line, exitM } = throughRoundabout(225);
  const exitsAt = (alongM) => turnsAhead(line, alongM).map(({ step }) => step.roundaboutExit);
  for (let alongM = 0; alongM < exitM + 10; alongM += 5)
    expect(exitsAt(alongM), `${alongM} m`).toEqual([5, 2]);
  expect(turnsAhead(line, exitM - 40)[0]).toMatchObject({
    inM: expect.closeTo(40),
    roundabout: { isInside: true },
  });
  expect(exitsAt(exitM + 20)).toEqual([2, null]);
});

test.each([
  [90, false, 90],
  [0, false, 0],
  [225, false, -135],
  [270, true, -90],
  [135, true, 135],
])(
  'the exit on a bearing of %i, with left-hand traffic %s, is at %i° both before and inside',
  (bearing, isLeftHand, exitDeg) => {
    const { line, exitM } = throughRoundabout(bearing, { isLeftHand });
    for (const alongM of [100, exitM - 5])
      expect(turnsAhead(line, alongM)[0].roundabout.exitDeg).toBeCloseTo(exitDeg, 0);
  },
);

test('the exit is announced, and not before the car has passed the one before', () => {
  const { line, exitM } = throughRoundabout(225);
  const at = (alongM) => announcementAt(line, startNavigation(alongM), 8);
  expect(at(exitM - 60)).toBeNull();
  expect(at(exitM - 20).turn).toMatchObject({ step: { roundaboutExit: 5 }, roundabout: { isInside: true } });
  expect(at(exitM - 20).rank).toBeGreaterThan(at(APPROACH_M - 20).rank);
});

test('a route that begins inside a roundabout still has its exit', () => {
  const { line, exitM } = throughRoundabout(270, { hasEntry: false });
  expect(turnsAhead(line, exitM - 50)[0].step.type).toBe('exit roundabout');
});
