import { bearingDeg, distanceM, type LatLon, wrapDeg } from '../geometry';
import { cheapest, type RouteLine } from '../navigation/route-line';
import type { CarPosition } from '../navigation/position';

/** A hazard is spoken this long before a car reaches it, or at this distance for a slow car. */
const WARNING = { leadS: 25, leastM: 250 };
const ON_ROAD_WITHIN_M = 25;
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
  return match && match.offM <= ON_ROAD_WITHIN_M && match.alongM > alongM ? match.alongM - alongM : null;
}
