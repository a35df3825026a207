import { MAX_STOPS, type Place, type PlaceQuery, type RoadsideKind } from '@convoy/contract';
import { type Bounds, distanceM, formatCoordinates, type LatLon } from '@convoy/core';
import { t } from '@convoy/words';
import { invalid, unavailable } from '../../runtime/errors';
import type { IndexedPlace } from '../atlas/place-rows';
import { wordsOf } from '../atlas/words';
import { lookUp } from '../lookup-thread';
import { OutsideError } from '../outside/outside-service';
import type { OutsideServices } from '../outside/outside-services';
import { withReadersCountryName } from '../postal/countries';
import type { PostalTables } from '../postal/postal-tables';
import type { Regions } from '../regions/regions';
import { parseCoordinates } from './coordinates';
import { FIT } from './fit';
import { type LinkedPlace, type MapLink, readMapLink } from './map-links';
import { searchPhoton } from './photon';
import { type PlusCode, pointOfPlusCode, readPlusCode } from './plus-codes';
import { postalAreasOf } from './postal-areas';
import { bestHits, type Hit, hitsOf, nearOf } from './ranking';

type Found = Omit<Place, 'distanceM'>;

/** Anything shorter is still being typed. */
const SHORTEST_LAST_RESORT = 5;

interface Dependencies {
  outside: OutsideServices;
  regions: Regions;
  postal: PostalTables;
}

const UNNAMED: Partial<Record<Place['kind'], () => string>> = {
  fuel: () => t('Fuel station'),
  charging: () => t('Charging station'),
  cafe: () => t('Café'),
  food: () => t('Restaurant'),
  toilets: () => t('Toilets'),
  parking: () => t('Car park'),
  viewpoint: () => t('Viewpoint'),
  pass: () => t('Mountain pass'),
} satisfies Record<RoadsideKind, unknown>;

const withName = (place: Place): Place => ({ ...place, name: place.name || (UNNAMED[place.kind]?.() ?? '') });

function placeOfPoint(point: LatLon, name = ''): Found {
  return { ...point, name: name.slice(0, 200) || formatCoordinates(point), kind: 'coordinates', area: '' };
}

function holdsAll({ name, aliases, area }: IndexedPlace, typed: string[]): boolean {
  const words = wordsOf(`${name} ${aliases} ${area}`);
  return typed.every((start) => words.some((word) => word.startsWith(start)));
}

/** Reads what was pasted, or searches the regions, the world's towns, the postal tables and any Photon server. */
export class PlaceSearch {
  constructor(private readonly deps: Dependencies) {}

  /** So that the first search and the first tile do not wait for their thread, and no postal table is read in mid-drive. */
  async warmUp(): Promise<void> {
    await lookUp('places', await this.deps.regions.atlasFiles(), { q: 'street' });
    await postalAreasOf(this.deps.postal, '00000');
  }

  async search(query: PlaceQuery): Promise<Place[]> {
    const [link, near] = [readMapLink(query.q), nearOf(query)];
    const destination = link?.places.at(-1);
    if (link && !destination)
      throw invalid(t('That link holds no coordinates. Open it, and copy the address or coordinates.'), 'q');
    const found = await (link && destination ? this.findLinked(destination, link, near) : this.find(query));
    return found.map((place) => withName({ ...place, distanceM: near && distanceM(near, place) }));
  }

  /** Every stop of a link to directions, in order. */
  async stopsOf(query: PlaceQuery): Promise<Place[]> {
    const link = readMapLink(query.q) ?? { places: [], view: null };
    if (link.places.length > MAX_STOPS + 2)
      throw invalid(t('A route can have at most {count} stops', { count: MAX_STOPS }), 'q');
    const stops: Place[] = [];
    for (const linked of link.places) {
      const [place] = await this.findLinked(linked, link, stops.at(-1) ?? nearOf(query));
      if (!place)
        throw invalid(t('“{name}”, a stop of those directions, was not found.', { name: linked.text }), 'q');
      stops.push(withName({ ...place, distanceM: null }));
    }
    return stops;
  }

  async along(polyline: string, kind: RoadsideKind): Promise<Place[]> {
    return (await lookUp('placesAlong', await this.deps.regions.atlasFiles(), polyline, kind)).map(withName);
  }

  async at({ lat, lon }: LatLon): Promise<Place | null> {
    return lookUp('placeAt', await this.deps.regions.atlasFiles(), { lat, lon });
  }

  /** Of the regions alone. */
  async within(bounds: Bounds, kind?: Place['kind']): Promise<IndexedPlace[]> {
    return lookUp('placesWithin', await this.deps.regions.atlasFiles(), bounds, kind);
  }

  private async findLinked(
    { text, point }: LinkedPlace,
    { view }: MapLink,
    near: LatLon | null,
  ): Promise<Found[]> {
    const { lat, lon } = view ?? near ?? {};
    return point ? [placeOfPoint(point, text)] : this.find({ q: text, lat, lon });
  }

  private async find(query: PlaceQuery): Promise<Found[]> {
    const [point, plusCode, near] = [parseCoordinates(query.q), readPlusCode(query.q), nearOf(query)];
    if (plusCode) return [await this.findPlusCode(plusCode, near)];
    if (point) return [placeOfPoint(point)];
    if (/\d°.*\d°|\d\.\d.*\d\.\d/.test(query.q))
      throw invalid(
        t('Those coordinates could not be read. Write latitude first, like 42.5063, 1.5218.'),
        'q',
      );
    const { regions, postal } = this.deps;
    const finding = lookUp('places', await regions.atlasFiles(), query);
    const [own, postalAreas, outside] = await Promise.all([
      finding,
      postalAreasOf(postal, query.q),
      this.askPhoton(query, finding),
    ]);
    const byCode = postalAreas.map((place) => ({ place, fit: FIT.word + FIT.wholeName }));
    const hits = [
      ...own,
      ...hitsOf(byCode, near),
      ...(outside instanceof OutsideError ? [] : outside),
    ].filter(({ place }) => place.kind === (query.kind ?? place.kind));
    if (outside instanceof OutsideError && hits.length === 0)
      throw unavailable(
        outside.code === 'barred' || outside.code === 'declined'
          ? t('The search service refused. Tell whoever runs this server.')
          : t('Search is unavailable. Try again in a moment.'),
      );
    return bestHits(hits).map(({ place }) => ({ ...place, area: withReadersCountryName(place.area) }));
  }

  private async findPlusCode({ code, town }: PlusCode, near: LatLon | null): Promise<Found> {
    const [reference] = town
      ? await lookUp('places', await this.deps.regions.atlasFiles(), { q: town, ...near })
      : [];
    const point = pointOfPlusCode(code, town ? (reference?.place ?? null) : near);
    if (!point) throw invalid(t('That plus code needs its town, like HG4M+G9 Ordino.'), 'q');
    return { ...placeOfPoint(point, code), area: reference?.place.name ?? '' };
  }

  private async askPhoton(query: PlaceQuery, own: Promise<Hit[]>): Promise<Hit[] | OutsideError> {
    const { search } = this.deps.outside;
    const typed = wordsOf(query.q);
    if (!search) return [];
    if (search.terms.isLastResort) {
      const isAnswered = (await own).some(({ place }) => holdsAll(place, typed));
      if (isAnswered || query.q.length < SHORTEST_LAST_RESORT) return [];
    }
    return searchPhoton(search, query).then(
      (places) =>
        hitsOf(
          places.map((place) => ({ place, fit: typed.length })),
          nearOf(query),
        ),
      (error: OutsideError) => error,
    );
  }
}
