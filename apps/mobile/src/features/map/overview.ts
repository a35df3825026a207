import { bearingDeg, type Bounds, boundsOf, distanceM, type LatLon, RADIANS_PER_DEGREE } from '@convoy/core';
import type { Padding } from '@/platform/map/types';

/** Room round the cars, so that the frame holds still for a while as they drive: about 150 m, or this share of its size. */
const LEAST_SLACK_DEG = 0.0015;
const SLACK_SHARE = 0.05;
/** Cars straight ahead must not swap their names from side to side. */
const ROAD_WIDTH_M = 15;
/** A map that is given more padding than it has room for does not move at all. */
const LEAST_FRAME_HEIGHT = 60;

/** The same frame for as long as it holds every point and is not much too large. */
export function frameOf(points: readonly LatLon[], before: Bounds | null): Bounds {
  const [west, south, east, north] = boundsOf(points);
  const slack = Math.max(LEAST_SLACK_DEG, SLACK_SHARE * sizeOf([west, south, east, north]));
  const frame: Bounds = [west - slack, south - slack, east + slack, north + slack];
  const holdsAll = before && before[0] < west && before[1] < south && before[2] > east && before[3] > north;
  return holdsAll && sizeOf(before) < 1.5 * sizeOf(frame) ? before : frame;
}

const sizeOf = ([west, south, east, north]: Bounds): number => Math.max(east - west, north - south);

/** Two points that stand for a whole path in a frame. */
export function cornersOf(path: readonly LatLon[]): LatLon[] {
  const [west, south, east, north] = boundsOf(path);
  return path.length === 0
    ? []
    : [
        { lat: south, lon: west },
        { lat: north, lon: east },
      ];
}

export function middleOf([west, south, east, north]: Bounds): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** A name is written towards the middle of the map, where no edge can cut it. */
export function nameSideOf(car: LatLon, middle: LatLon, mapBearingDeg: number): 'left' | 'right' {
  const rightwardM =
    distanceM(middle, car) * Math.sin((bearingDeg(middle, car) - mapBearingDeg) * RADIANS_PER_DEGREE);
  return rightwardM < -ROAD_WIDTH_M ? 'right' : 'left';
}

export function withMargin(covered: Padding, x: number, y: number, mapHeight: number): Padding {
  const bottom = covered.bottom + y;
  const top = Math.max(0, Math.min(covered.top + y, mapHeight - bottom - LEAST_FRAME_HEIGHT));
  return { top, bottom, left: covered.left + x, right: covered.right + x };
}
