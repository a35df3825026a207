import type { Place, PlaceQuery } from '@convoy/contract';
import { cheapest, decodePolyline, drawnRoute, RouteLine } from '@convoy/core';
import { type Hit, type IndexedPlace, KIND_WORDS, type PlaceIndex } from './place-index';
import { bestHits } from './ranking';
import { typedWordsOf } from './words';
import { worldTownIndex } from './world-towns';

const MAX_WORDS = 16;
/** The server's own regions are where its drivers drive. */
const IN_REGION_FIT = 1.4;
const ONLY_THE_TOWN_FIT = -6;
const MAX_RESULTS_ALONG = 30;
const ALONG_WITHIN_M = 125;

const allOfKind = (regions: PlaceIndex[], kind: string | undefined): IndexedPlace[] =>
  kind ? regions.flatMap(({ places }) => places.filter((place) => place.kind === kind)) : [];

/** Searches the regions and the world's towns. */
export function findPlaces(regions: PlaceIndex[], query: PlaceQuery): Hit[] {
  const typed = typedWordsOf(query.q).slice(0, MAX_WORDS);
  const wanted = typed.filter(({ isOptional }) => !isOptional).map(({ text }) => text);
  const [kind] =
    Object.entries(KIND_WORDS).find(
      ([, words]) =>
        // The last of them, as in "petrol station", means nothing alone.
        words.slice(0, -1).includes(wanted[0] ?? '') &&
        wanted.every((word) => words.includes(word)) &&
        !query.q.includes(','),
    ) ?? [];
  const ofKind = allOfKind(regions, kind).map((place) => ({ place, fit: IN_REGION_FIT }));
  if (ofKind.length > 0) return bestHits(ofKind, query);

  const inRegions = regions
    .flatMap((index) => index.find(typed, true))
    .map(({ place, fit }) => ({ place, fit: fit + IN_REGION_FIT }));
  const world = worldTownIndex();
  let towns = world.find(typed, false);
  if (towns.length === 0) towns = world.find(typed, true);
  // An address outside every region still leads to its town.
  if (towns.length + inRegions.length === 0)
    towns = world
      .find(typedWordsOf(query.q.replace(/^[^,]*/, '')).slice(0, MAX_WORDS), false)
      .map(({ place, fit }) => ({ place, fit: fit + ONLY_THE_TOWN_FIT }));
  return bestHits([...inRegions, ...towns], query);
}

/** In the order that they come up, each with its distance along the line. */
export function placesAlong(regions: PlaceIndex[], polyline: string, kind: Place['kind']): Place[] {
  const line = new RouteLine(drawnRoute(decodePolyline(polyline)));
  const passed = allOfKind(regions, kind)
    .flatMap((place) => {
      const first = cheapest(
        line.matchesNear(place, ALONG_WITHIN_M),
        ({ alongM, offM }) => alongM + 10 * offM,
      );
      return first ? [{ ...place, distanceM: first.alongM }] : [];
    })
    .sort((a, b) => a.distanceM - b.distanceM);
  // The first town alone could fill the list, so those that follow closest on another give way.
  return passed
    .map((place, index) => ({
      place,
      gapM: place.distanceM - (passed[index - 1]?.distanceM ?? -line.lengthM),
    }))
    .sort((a, b) => b.gapM - a.gapM)
    .slice(0, MAX_RESULTS_ALONG)
    .map(({ place }) => place)
    .sort((a, b) => a.distanceM - b.distanceM);
}
