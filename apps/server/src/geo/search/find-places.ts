import type { PlaceQuery } from '@convoy/contract';
import { distanceM, type LatLon } from '@convoy/core';
import type { IndexedPlace } from '../atlas/place-rows';
import type { PlaceStore } from '../atlas/place-store';
import { searchKey } from '../atlas/words';
import { findByName, type NameQuery } from './find-by-name';
import { FIT } from './fit';
import { type KindRequest, kindRequestIn } from './kind-words';
import { bestHits, type Hit, hitsOf, MAX_RESULTS, nearOf, scoreOf } from './ranking';
import { typedWordsOf } from './typed-words';

/** The server's own regions are where its drivers drive. */
const IN_REGION_FIT = 1.4;
const ONLY_THE_TOWN_FIT = -6;
/** A kind that was asked for by itself comes before any name, an outside service's too. */
const ASKED_KIND_FIT = 20;
const STOP_WEIGHT = 2;
const IN_TOWN_M = 15_000;

export interface PlaceStores {
  regions: PlaceStore[];
  world: PlaceStore;
}

function named(
  { regions, world }: PlaceStores,
  query: Omit<NameQuery, 'typosBelow'>,
  allowsTypo = true,
): Hit[] {
  const inRegions = regions.flatMap((store) =>
    findByName(store, { ...query, typosBelow: allowsTypo ? 3 : 0 }),
  );
  const isFound = inRegions.some(({ fit }) => fit > 0);
  const towns = findByName(world, { ...query, typosBelow: Number(allowsTypo && !isFound) });
  return [...hitsOf(inRegions, query.near, IN_REGION_FIT), ...hitsOf(towns, query.near)];
}

function nearest(
  { regions }: PlaceStores,
  { kind }: KindRequest,
  near: LatLon | null,
  fit: number,
  fromM = 0,
): Hit[] {
  const awayM = (place: IndexedPlace): number => fromM + (near ? distanceM(near, place) : 0);
  return regions
    .flatMap((store) =>
      near ? store.nearestOfKind(kind, near, 6 * MAX_RESULTS) : store.sample(kind, MAX_RESULTS),
    )
    .map((place) => ({ place, score: scoreOf(fit, STOP_WEIGHT, awayM(place)) }));
}

/** "Shell petrol station" is a brand of a kind, and "fuel in Ordino" is the nearest to a town. */
function ofKindAndRest(stores: PlaceStores, request: KindRequest, near: LatLon | null): Hit[] {
  const { kind, rest: typed } = request;
  const branded = stores.regions.flatMap((store) => findByName(store, { typed, near, kind, typosBelow: 0 }));
  const [town] = bestHits(named(stores, { typed, near, kind: 'town' }, false), 1);
  const fit = IN_REGION_FIT + FIT.word + FIT.prefix * typed.length;
  const inTown = town
    ? nearest(stores, request, town.place, fit, near ? distanceM(near, town.place) : 0)
    : [];
  return [
    ...hitsOf(branded, near, IN_REGION_FIT + FIT.word),
    ...inTown.filter(({ place }) => town && distanceM(town.place, place) < IN_TOWN_M),
  ];
}

/** Searches the regions and the world's towns, by name and by kind. */
export function findPlaces(stores: PlaceStores, query: PlaceQuery): Hit[] {
  const [typed, near] = [typedWordsOf(query.q), nearOf(query)];
  if (query.kind) return bestHits(named(stores, { typed, near, kind: query.kind }));
  const request = kindRequestIn(typed);
  const isNamesake = ({ place }: Hit): boolean => searchKey(place.name) === searchKey(query.q);
  if (request && request.rest.length === 0 && !request.isGuess) {
    // Essen is a meal and a city.
    const towns = named(stores, { typed, near, kind: 'town' }, false);
    const namesake = bestHits(towns.filter(isNamesake), 1);
    const stops = bestHits(nearest(stores, request, near, ASKED_KIND_FIT), MAX_RESULTS - namesake.length);
    return [...stops, ...namesake];
  }
  const hits = named(stores, { typed, near });
  if (request?.isGuess && !hits.some(isNamesake))
    hits.push(...nearest(stores, request, near, IN_REGION_FIT + FIT.typo / 2));
  else if (request && !request.isGuess) hits.push(...ofKindAndRest(stores, request, near));
  if (hits.length > 0) return bestHits(hits);
  // An address outside every region still leads to its town.
  const afterComma = typedWordsOf(query.q.replace(/^[^,]*/, ''));
  return bestHits(
    hitsOf(findByName(stores.world, { typed: afterComma, near, typosBelow: 0 }), near, ONLY_THE_TOWN_FIT),
  );
}
