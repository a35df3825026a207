import type { PlaceQuery } from '@convoy/contract';
import { distanceM, type LatLon } from '@convoy/core';
import type { IndexedPlace } from '../atlas/place-rows';
import { searchKey } from '../atlas/words';
import type { Match } from './find-by-name';

export const MAX_RESULTS = 10;
/** Two sources' copies of one place, or two stretches of one street. */
const SAME_WITHIN_M = { wide: 5000, narrow: 300 };

export interface Hit {
  place: IndexedPlace;
  score: number;
}

export function nearOf({ lat, lon }: PlaceQuery): LatLon | null {
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

/** A tenfold population counts about as much as a third of the distance. */
export function scoreOf(fit: number, weight: number, awayM: number): number {
  return fit + weight - 2 * Math.log10(awayM + 3000);
}

export function hitsOf(matches: Match[], near: LatLon | null, bonus = 0): Hit[] {
  return matches.map(({ place, fit }) => ({
    place,
    score: scoreOf(fit + bonus, place.weight, near ? distanceM(near, place) : 0),
  }));
}

export function areOnePlace(a: IndexedPlace, b: IndexedPlace): boolean {
  const isWide = a.kind === 'town' || (a.kind === 'street' && a.area === b.area);
  return (
    a.kind === b.kind &&
    distanceM(a, b) < SAME_WITHIN_M[isWide ? 'wide' : 'narrow'] &&
    searchKey(a.name) === searchKey(b.name)
  );
}

/** The best few, each once. */
export function bestHits(hits: Hit[], count = MAX_RESULTS): Hit[] {
  const best: Hit[] = [];
  for (const hit of hits.toSorted((a, b) => b.score - a.score)) {
    if (!best.some(({ place }) => areOnePlace(place, hit.place)) && best.push(hit) === count) break;
  }
  return best;
}
