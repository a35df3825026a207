import type { PlaceQuery } from '@convoy/contract';
import { distanceM, type LatLon } from '@convoy/core';
import type { Hit } from './place-index';
import { searchKey } from './words';

const MAX_RESULTS = 10;
/** Two sources' copies of one town or street. */
const SAME_WITHIN_M = { town: 5000, other: 300 };

export function awayM({ lat, lon }: PlaceQuery, point: LatLon): number | null {
  return lat === undefined || lon === undefined ? null : distanceM({ lat, lon }, point);
}

/** The best few, each once. A tenfold population counts about as much as a third of the distance. */
export function bestHits(hits: Hit[], query: PlaceQuery): Hit[] {
  const ranked = hits
    .map((hit) => ({
      hit,
      score: hit.fit + hit.place.weight - 2 * Math.log10((awayM(query, hit.place) ?? 0) + 3000),
    }))
    .sort((a, b) => b.score - a.score);
  const best: Hit[] = [];
  for (const { hit } of ranked) {
    const { place } = hit;
    const withinM = place.kind === 'town' ? SAME_WITHIN_M.town : SAME_WITHIN_M.other;
    const isCopy = best.some(
      ({ place: other }) =>
        other.kind === place.kind &&
        distanceM(other, place) < withinM &&
        searchKey(other.name) === searchKey(place.name),
    );
    if (!isCopy && best.push(hit) === MAX_RESULTS) break;
  }
  return best;
}
