import { bearingDeg, distanceM, type LatLon, RADIANS_PER_DEGREE, wrapDeg } from '../geometry';

/** Tighter than this is a junction's corner, and wider is hardly felt. */
const BEND_RADIUS_M = { least: 15, most: 175 };
/** Directions are taken over at least this, since a map's points stray by a metre or so. */
const SHORTEST_ARM_M = 10;
/** How far a road may lie inside a corner that the map draws as one point. */
const CORNER_CUT_M = 4;

/** A stretch of a line, by distance from its start. */
export interface Span {
  fromM: number;
  toM: number;
}

/** The arc that a road makes through one of its points. */
export interface Curve {
  alongM: number;
  /** Infinite on a straight. */
  radiusM: number;
  turnRadians: number;
}

/** One for each point of a path. */
export function curvesOf(path: readonly LatLon[]): Curve[] {
  let lengthM = 0;
  const pointsM = path.map((point, index) => (lengthM += distanceM(path[index - 1] ?? point, point)));
  return path.map((point, index) => {
    const alongM = pointsM[index] ?? 0;
    const armM = (end: number): number => Math.abs((pointsM[end] ?? Infinity) - alongM);
    let [first, last] = [index - 1, index + 1];
    while (armM(first) < SHORTEST_ARM_M) first--;
    while (armM(last) < SHORTEST_ARM_M) last++;
    const [before, after] = [path[first], path[last]];
    if (!before || !after) return { alongM, radiusM: Infinity, turnRadians: 0 };
    const turnRadians =
      Math.abs(wrapDeg(bearingDeg(point, after) - bearingDeg(before, point))) * RADIANS_PER_DEGREE;
    const sweepingM = (armM(first) + armM(last)) / 2 / turnRadians;
    const cuttingM = CORNER_CUT_M / (1 / Math.cos(turnRadians / 2) - 1);
    return { alongM, radiusM: Math.min(sweepingM, cuttingM), turnRadians };
  });
}

export function lengthOfSpans(spans: readonly Span[]): number {
  return spans.reduce((totalM, { fromM, toM }) => totalM + toM - fromM, 0);
}

/** Runs together spans, given in order, that are at most `gapM` apart. */
export function mergeSpans(spans: readonly Span[], gapM: number): Span[] {
  const merged: Span[] = [];
  for (const { fromM, toM } of spans) {
    const last = merged[merged.length - 1];
    if (last && fromM - last.toM <= gapM) last.toM = Math.max(last.toM, toM);
    else merged.push({ fromM, toM });
  }
  return merged;
}

/** Where a path curves with a radius of 15 to 175 m. */
export function bendsOf(path: readonly LatLon[]): Span[] {
  const arcs = curvesOf(path).flatMap(({ alongM, radiusM, turnRadians }, index, curves) => {
    if (radiusM < BEND_RADIUS_M.least || radiusM > BEND_RADIUS_M.most) return [];
    const reachM = (side: number): number =>
      Math.min(radiusM * turnRadians, Math.abs((curves[index + side]?.alongM ?? alongM) - alongM)) / 2;
    return [{ fromM: alongM - reachM(-1), toM: alongM + reachM(1) }];
  });
  return mergeSpans(arcs, 1);
}
