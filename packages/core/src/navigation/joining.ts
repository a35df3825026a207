import { ARRIVED_WITHIN_M } from '../convoy/markers';
import type { Motion } from '../convoy/position';
import { distanceM, type LatLon } from '../geometry';
import { decodePolyline, encodePolyline } from '../polyline';
import type { Route } from '../route';
import { disagreement, OFF_ROUTE_M } from './navigator';
import { cheapest, type LineMatch, type RouteLine } from './route-line';

/** Places this much further from the car than the nearest are as good, and the order of the route decides. */
const AS_NEAR_RATIO = 1.3;
const AS_NEAR_M = 30;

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
