import type { Place, PlaceQuery } from '@convoy/contract';
import {
  cheapest,
  decodePolyline,
  distanceM,
  drawnRoute,
  formatCoordinates,
  type LatLon,
  RouteLine,
} from '@convoy/core';
import { unavailable } from '../../runtime/errors';
import type { Infrastructure } from '../../runtime/infrastructure';
import type { Regions } from '../regions/regions';
import { parseCoordinates } from './coordinates';
import { searchPhoton } from './photon';
import { type Hit, type PlaceIndex, searchKey } from './place-index';
import { indexWorldTowns } from './world-towns';

const MAX_RESULTS = 10;
const MAX_RESULTS_ALONG = 30;
const ALONG_WITHIN_M = 125;
/** Two sources' copies of one town or street. */
const SAME_WITHIN_M = { town: 5000, other: 300 };
const KIND_WORDS: [RegExp, Place['kind']][] = [
  [/^(fuel|petrol|gas|diesel)( station)?$/, 'fuel'],
  [/^(coffee|cafe)$/, 'cafe'],
];

interface Dependencies extends Pick<Infrastructure, 'settings' | 'log'> {
  regions: Regions;
}

/** Searches the regions, the world's towns and, if one is set, a Photon server. */
export class PlaceSearch {
  private towns: PlaceIndex | null = null;

  constructor(private readonly deps: Dependencies) {}

  async search(query: PlaceQuery): Promise<Place[]> {
    const { q, lat, lon } = query;
    const awayM = (point: LatLon): number | null =>
      lat === undefined || lon === undefined ? null : distanceM({ lat, lon }, point);
    const pasted = parseCoordinates(q);
    if (pasted)
      return [
        {
          ...pasted,
          name: formatCoordinates(pasted),
          kind: 'coordinates',
          area: '',
          distanceM: awayM(pasted),
        },
      ];

    const regions = await this.regionIndexes();
    const kind = KIND_WORDS.find(([words]) => words.test(searchKey(q)))?.[1];
    const ofKind = regions.flatMap(({ places }) =>
      kind ? places.filter((place) => place.kind === kind) : [],
    );
    const hits =
      ofKind.length > 0 ? ofKind.map((place) => ({ place, fit: 0 })) : await this.find(query, regions);
    // A tenfold population counts about as much as a third of the distance.
    const ranked = hits
      .map(({ place, fit }) => ({
        place,
        score: fit + place.weight - 2 * Math.log10((awayM(place) ?? 0) + 3000),
      }))
      .sort((a, b) => b.score - a.score);
    const results: Place[] = [];
    for (const { place } of ranked) {
      const withinM = place.kind === 'town' ? SAME_WITHIN_M.town : SAME_WITHIN_M.other;
      const isCopy = results.some(
        (other) =>
          other.kind === place.kind &&
          searchKey(other.name) === searchKey(place.name) &&
          distanceM(other, place) < withinM,
      );
      if (!isCopy && results.push({ ...place, distanceM: awayM(place) }) === MAX_RESULTS) break;
    }
    return results;
  }

  /** In the order that they come up, each with its distance along the line. */
  async along(polyline: string, kind: Place['kind']): Promise<Place[]> {
    const line = new RouteLine(drawnRoute(decodePolyline(polyline)));
    return (await this.regionIndexes())
      .flatMap(({ places }) => places.filter((place) => place.kind === kind))
      .flatMap((place) => {
        const first = cheapest(
          line.matchesNear(place, ALONG_WITHIN_M),
          ({ alongM, offM }) => alongM + 10 * offM,
        );
        return first ? [{ ...place, distanceM: first.alongM }] : [];
      })
      .sort((a, b) => a.distanceM - b.distanceM)
      .slice(0, MAX_RESULTS_ALONG);
  }

  private async find(query: PlaceQuery, regions: PlaceIndex[]): Promise<Hit[]> {
    const { settings, log } = this.deps;
    const towns = (this.towns ??= indexWorldTowns());
    const townHits = towns.find(query.q, false);
    const hits = [
      // The server's own regions are where its drivers drive.
      ...regions.flatMap((index) => index.find(query.q, true)).map((hit) => ({ ...hit, fit: hit.fit + 2 })),
      ...(townHits.length > 0 ? townHits : towns.find(query.q, true)),
    ];
    if (!settings.PHOTON_URL) return hits;
    try {
      const fit = searchKey(query.q).split(' ').length;
      return [...hits, ...(await searchPhoton(settings.PHOTON_URL, query)).map((place) => ({ place, fit }))];
    } catch (err) {
      log.warn({ err }, 'place search failed');
      if (hits.length === 0) throw unavailable('Search is unavailable. Try again in a moment.');
      return hits;
    }
  }

  private async regionIndexes(): Promise<PlaceIndex[]> {
    return Promise.all((await this.deps.regions.all()).map((region) => region.places()));
  }
}
