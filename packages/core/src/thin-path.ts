import type { TracePoint } from './drive/track';
import { distanceM } from './geometry';

/** Drops points closer than `spacingM` to the last one kept, which is all that a drawn trace needs. */
export function thinPath<Point extends TracePoint>(path: readonly Point[], spacingM: number): Point[] {
  const kept: Point[] = [];
  path.forEach((point, index) => {
    const last = kept[kept.length - 1];
    const isAtBreak = point.isAfterBreak ?? path[index + 1]?.isAfterBreak;
    if (!last || isAtBreak || index === path.length - 1 || distanceM(last, point) >= spacingM)
      kept.push(point);
  });
  return kept;
}
