import { bearingDeg, type LatLon } from '../geometry';
import { decodePolyline } from '../polyline';
import type { Route, RouteStep } from '../route';

/** A step, with all else that it takes to put it into words. */
export interface Manoeuvre extends RouteStep {
  /** An arrival before the last is at a stop. */
  isLast: boolean;
  /** The way that the car faces as it leaves. */
  headingDeg: number;
  /** What it follows from here. */
  along: 'road' | 'drawn line' | 'straight line';
}

export function manoeuvresOf(
  { kind, steps, polyline }: Route,
  path: readonly LatLon[] = decodePolyline(polyline),
): Manoeuvre[] {
  // Straight lines from stop to stop have a step at every point.
  const line = path.length > steps.length ? 'drawn line' : 'straight line';
  return steps.map((step, index) => {
    const [here, next] = [path[step.pointIndex], path[step.pointIndex + 1]];
    return {
      ...step,
      isLast: index === steps.length - 1,
      headingDeg: here && next ? bearingDeg(here, next) : 0,
      along: kind === 'direct' ? line : step.isDrawn ? 'drawn line' : 'road',
    };
  });
}
