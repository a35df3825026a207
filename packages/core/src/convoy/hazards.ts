import { bearingDeg, distanceM, type LatLon, wrapDeg } from '../geometry';
import { cheapest, type RouteLine } from '../navigation/route-line';
import type { CarPosition } from '../navigation/position';

/** A hazard is spoken this long before a car reaches it, or at this distance for a slow car. */
const WARNING = { leadS: 25, leastM: 250 };
const ON_ROAD_WITHIN_M = 25;
const SAME_ROAD_M = 2;
const AHEAD_WITHIN_DEG = 60;

/** How far ahead a hazard is once it is time to warn of it, and otherwise null. `road` is where the car is on its route. */
export function hazardWarningM(
  hazard: LatLon,
  car: CarPosition,
  road: { line: RouteLine; alongM: number } | null,
): number | null {
  const warnAtM = Math.max(WARNING.leastM, WARNING.leadS * (car.speedMps ?? 0));
  const straightM = distanceM(car, hazard);
  if (straightM > warnAtM) return null;
  if (road?.line.route.kind !== 'road') {
    const isAhead =
      car.heading !== null && Math.abs(wrapDeg(bearingDeg(car, hazard) - car.heading)) <= AHEAD_WITHIN_DEG;
    return isAhead ? straightM : null;
  }
  // Measured along the road, so that a hazard on the next hairpin up is not taken for a near one.
  const { line, alongM } = road;
  const match = cheapest(line.matchesBetween(hazard, alongM, alongM + warnAtM), ({ offM }) => offM);
  // One that the car has passed can lie just as near the hairpin ahead.
  const nearestM = Math.min(...line.matchesNear(hazard, ON_ROAD_WITHIN_M).map(({ offM }) => offM));
  const isThere = match && match.offM <= Math.min(ON_ROAD_WITHIN_M, nearestM + SAME_ROAD_M);
  return isThere && match.alongM > alongM ? match.alongM - alongM : null;
}
