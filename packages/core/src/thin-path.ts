import { distanceM, type LatLon } from './geometry';

/** Drops points closer than `spacingM` to the last one kept, which is all that a drawn trace needs. */
export function thinPath<Point extends LatLon>(path: readonly Point[], spacingM: number): Point[] {
  const kept: Point[] = [];
  path.forEach((point, index) => {
    const last = kept[kept.length - 1];
    if (!last || index === path.length - 1 || distanceM(last, point) >= spacingM) kept.push(point);
  });
  return kept;
}
