import { distanceM, type LatLon } from '../geometry';
import { ARRIVED_WITHIN_M } from '../navigation/position';

const METRES_PER_XP = 100;
export const CONVOY_BONUS_XP = 50;
export const DAILY_CAP_M = 200_000;

export function xpForDistance(lengthM: number): number {
  return Math.round(lengthM / METRES_PER_XP);
}

export function distanceForXp(xp: number): number {
  return xp * METRES_PER_XP;
}

/** Whether a track came within 500 m of each place, in this order. */
export function visitsInOrder(track: readonly LatLon[], places: readonly LatLon[]): boolean {
  let visited = 0;
  for (const point of track) {
    for (let next = places[visited]; next && distanceM(point, next) <= ARRIVED_WITHIN_M;)
      next = places[++visited];
  }
  return visited === places.length;
}
