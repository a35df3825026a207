import { ARRIVED_WITHIN_M, type Motion } from './position';
import { distanceM, type LatLon } from '../geometry';
import { decodePolyline, encodePolyline } from '../polyline';
import type { Route, TimeMark } from '../route';
import { disagreement, OFF_ROUTE_M } from './navigator';
import { cheapest, type LineMatch, type RouteLine } from './route-line';

/** Places this much further from the car than the nearest are as good, and the order of the route decides. */
const AS_NEAR_RATIO = 1.3;
const AS_NEAR_M = 30;
/** The share of a loop after which it is closing. */
const CLOSING_FROM = 0.75;

/** Where a car that is new to a line belongs on it: of the nearest places, the one closest to `expectedM`. */
export function findPlaceOnLine(
  line: RouteLine,
  car: LatLon & Motion,
  { expectedM = 0, fromM = 0, toM = line.lengthM } = {},
): LineMatch {
  const matches = line.matchesBetween(car, fromM, toM);
  const nearestM = cheapest(matches, ({ offM }) => offM)?.offM ?? 0;
  // At a meeting point cars face every way, and the last stretch of a loop is as near as its first.
  const startOffM = distanceM(car, line.at(0));
  if (expectedM === 0 && startOffM <= Math.min(ARRIVED_WITHIN_M, nearestM + ARRIVED_WITHIN_M)) {
    const opening = cheapest(line.matchesBetween(car, 0, 2 * startOffM + 1), ({ offM }) => offM);
    if (opening) return opening;
  }
  const near = matches.filter(({ offM }) => offM <= nearestM * AS_NEAR_RATIO + AS_NEAR_M);
  const facing = nearestM <= OFF_ROUTE_M ? near.filter((match) => disagreement(car, match) < 0.25) : [];
  const best = cheapest(
    facing.length > 0 ? facing : near,
    (match) => 20 * match.offM + Math.abs(match.alongM - expectedM),
  );
  return best ?? { alongM: 0, offM: 0, heading: 0 };
}

/** The stretch of a changed plan from the last stop that a car has passed to just before the first that it has not. */
export function stretchAfter(
  line: RouteLine,
  stops: readonly LatLon[],
  passed: readonly LatLon[],
): { fromM: number; toM: number } {
  let next = 0;
  for (const done of passed) {
    const index = stops.findIndex((stop, each) => each >= next && distanceM(stop, done) < 1);
    if (index >= 0) next = index + 1;
  }
  const fromM = line.stopsM[next - 1] ?? 0;
  const stopM = line.stopsM[next];
  return { fromM, toM: stopM === undefined ? line.lengthM : Math.max(fromM, stopM - OFF_ROUTE_M) };
}

/** A car on the last of a loop, long before the group could be there, is on its way to the meeting point. */
export function isTooSoonToFinish(line: RouteLine, alongM: number, underWayS: number): boolean {
  const isLoop = distanceM(line.at(0), line.at(line.lengthM)) <= ARRIVED_WITHIN_M;
  const plannedS = line.secondsLeftAt(0) - line.secondsLeftAt(alongM);
  return isLoop && alongM > CLOSING_FROM * line.lengthM && underWayS < plannedS / 2;
}

/** A car's own way to a shared line, and then the rest of that line from `joinM`, as one route. */
export function spliceRoutes(leadIn: Route, shared: RouteLine, joinM: number): Route {
  const leadInPath = decodePolyline(leadIn.polyline);
  const firstIndex = shared.segmentAt(joinM) + 1;
  const shift = leadInPath.length - firstIndex;
  const laterSteps = shared.route.steps.filter(({ pointIndex }) => pointIndex >= firstIndex);
  const nextStepM = shared.stepsM[shared.stepsM.length - laterSteps.length] ?? shared.lengthM;
  const leadInSteps = leadIn.steps.slice(0, -1).map((step, index, steps) =>
    index < steps.length - 1
      ? step
      : {
          ...step,
          distanceM: step.distanceM + nextStepM - joinM,
          durationS: step.durationS + shared.secondsLeftAt(joinM) - shared.secondsLeftAt(nextStepM),
          timeMarks: [
            ...(step.timeMarks ?? []),
            ...[[0, 0] as const, ...shared.timeMarksBetween(joinM, nextStepM)].map(
              ([afterM, afterS]): TimeMark => [step.distanceM + afterM, step.durationS + afterS],
            ),
          ],
        },
  );
  return {
    kind: shared.route.kind,
    distanceM: leadIn.distanceM + shared.lengthM - joinM,
    durationS: leadIn.durationS + shared.secondsLeftAt(joinM),
    polyline: encodePolyline([...leadInPath, ...shared.path.slice(firstIndex)]),
    steps: [...leadInSteps, ...laterSteps.map((step) => ({ ...step, pointIndex: step.pointIndex + shift }))],
    stopPointIndices: [
      ...leadIn.stopPointIndices,
      ...shared.route.stopPointIndices.filter((index) => index >= firstIndex).map((index) => index + shift),
    ],
  };
}
