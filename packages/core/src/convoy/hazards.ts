import { bearingDeg, distanceM, type LatLon, wrapDeg } from '../geometry';
import { isFacingAgainst } from '../navigation/navigator';
import { cheapest, type RouteLine } from '../navigation/route-line';
import { type CarPosition, isDriving, isOverdue } from '../navigation/position';
import { SECOND_MS } from '../time';

/** A hazard is spoken this long before a car reaches it, or at this distance for a slow car. */
const WARNING = { leadS: 25, leastM: 250 };
const ON_ROAD_WITHIN_M = 25;
const SAME_ROAD_M = 2;
const AHEAD_WITHIN_DEG = 60;
const DRIVEN_ON_AFTER_MS = 5 * SECOND_MS;

/** Where to pin what a driver reports now. Null when the car may be far from its last position, as in a tunnel. */
export function placeOfReport(position: CarPosition | null | undefined, now: number): LatLon | null {
  if (!position) return null;
  const hasLeft = isDriving(position) ? now - position.ts > DRIVEN_ON_AFTER_MS : isOverdue(position, now);
  return hasLeft ? null : { lat: position.lat, lon: position.lon };
}

/** How far ahead a hazard is once it is time to warn of it, and otherwise null. `road` is where the car is on its route. */
export function hazardWarningM(
  hazard: LatLon,
  car: CarPosition,
  road: { line: RouteLine; alongM: number } | null,
): number | null {
  const warnAtM = Math.max(WARNING.leastM, WARNING.leadS * (car.speedMps ?? 0));
  const straightM = distanceM(car, hazard);
  if (straightM > warnAtM) return null;
  // A route that begins by turning round says nothing of what is ahead.
  if (road?.line.route.kind !== 'road' || isFacingAgainst(car, road.line, road.alongM)) {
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
