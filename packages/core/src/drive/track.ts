import type { LatLon } from '../geometry';
import { SECOND_MS } from '../time';

export interface TracePoint extends LatLon {
  /** The way here from the point before was not driven, so no line joins them. */
  isAfterBreak?: true;
}

export interface TrackPoint extends TracePoint {
  ts: number;
}

export const secondsBetween = (from: TrackPoint, to: TrackPoint): number => (to.ts - from.ts) / SECOND_MS;

/** The unbroken lines of a trace. */
export function stretchesOf<Point extends TracePoint>(trace: readonly Point[]): Point[][] {
  const stretches: Point[][] = [];
  for (const point of trace) {
    const stretch = point.isAfterBreak ? undefined : stretches.at(-1);
    if (stretch) stretch.push(point);
    else stretches.push([point]);
  }
  return stretches.filter((stretch) => stretch.length > 1);
}

/** The indexes of the points that follow a break, to keep beside a polyline. */
export function breaksOf(trace: readonly TracePoint[]): number[] {
  return trace.flatMap(({ isAfterBreak }, index) => (isAfterBreak ? [index] : []));
}

export function withBreaks<Point extends LatLon>(path: Point[], breaks: number[]): (Point & TracePoint)[] {
  const starts = new Set(breaks);
  return path.map((point, index) => (starts.has(index) ? { ...point, isAfterBreak: true } : point));
}
