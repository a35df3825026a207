import { bearingDeg, clamp, distanceM, type LatLon, RADIANS_PER_DEGREE, travel } from './geometry';

export const OFF_ROUTE_M = 75;
export const OFF_ROUTE_FIXES = 3;

export interface PlaceOnLine {
  /** From the line to the car. */
  offM: number;
  remainingM: number;
}

/** Where a car is on a path, by its nearest segment. */
export function placeOnLine(path: readonly LatLon[], car: LatLon): PlaceOnLine {
  let nearest = { offM: Infinity, doneM: 0 };
  let lengthM = 0;
  path.slice(1).forEach((end, index) => {
    const start = path[index] ?? end;
    const segmentM = distanceM(start, end);
    const headingDeg = bearingDeg(start, end);
    const angle = (bearingDeg(start, car) - headingDeg) * RADIANS_PER_DEGREE;
    const alongM = clamp(distanceM(start, car) * Math.cos(angle), 0, segmentM);
    const offM = distanceM(travel(start, headingDeg, alongM), car);
    if (offM < nearest.offM) nearest = { offM, doneM: lengthM + alongM };
    lengthM += segmentM;
  });
  return { offM: nearest.offM, remainingM: lengthM - nearest.doneM };
}
