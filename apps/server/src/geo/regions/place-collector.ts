import type { RoadsideKind } from '@convoy/contract';
import type { LatLon } from '@convoy/core';
import type { IndexedPlace } from '../atlas/place-rows';
import type { PlaceWriter } from '../atlas/place-writer';
import type { Tags } from '../osm/elements';
import { isPass, roadOf, settlementOf } from './map-schema';
import { cellOf } from './surroundings';

/** A street's many ways are one result within about this many degrees, and two in towns further apart. */
const SAME_STREET_DEG = 0.03;
const SAME_PLACE_DEG = 0.001;
const MAX_NAME_CHARACTERS = 200;
const NAMED_KEYS = ['amenity', 'tourism', 'shop', 'leisure', 'historic', 'natural', 'aeroway', 'place'];
const NAMED_HIGHWAYS = ['services', 'rest_area', 'raceway', 'pedestrian'];
const ALIAS_KEYS = ['name:en', 'name:de', 'name:fr', 'name:es', 'alt_name', 'short_name', 'brand', 'ref'];
const AMENITIES = new Map<string | undefined, RoadsideKind>([
  ['fuel', 'fuel'],
  ['charging_station', 'charging'],
  ['cafe', 'cafe'],
  ['restaurant', 'food'],
  ['fast_food', 'food'],
  ['food_court', 'food'],
  ['biergarten', 'food'],
  ['toilets', 'toilets'],
  ['parking', 'parking'],
]);
const WEIGHTS = { place: 2, pass: 3 };

/** Of a place that a passing car may use. */
function roadsideKindOf(tags: Tags): RoadsideKind | undefined {
  if (isPass(tags)) return 'pass';
  if (tags.access === 'private' || tags.access === 'no') return undefined;
  const kind = tags.tourism === 'viewpoint' ? 'viewpoint' : AMENITIES.get(tags.amenity);
  const isForBicycles = kind === 'charging' && tags.bicycle && tags.bicycle !== 'no' && !tags.motorcar;
  return isForBicycles || tags.motorcar === 'no' ? undefined : kind;
}

/** Quickly rules out most of an extract. */
export function isSought(tags: Tags): boolean {
  return Boolean(tags.name ?? tags['addr:housenumber'] ?? tags.amenity ?? tags.tourism ?? tags.ref);
}

/** Gathers what can be searched for in an extract. Houses far outnumber all else, so they go straight to the atlas. */
export class PlaceCollector {
  houseCount = 0;
  private readonly places = new Map<string, IndexedPlace>();
  /** Streets that so far are known only from an address, and so lie at that house. */
  private readonly offRoad = new Set<IndexedPlace>();

  constructor(private readonly writer: PlaceWriter) {}

  add(point: LatLon, tags: Tags): void {
    const { name, 'addr:housenumber': numbers, 'addr:street': street } = tags;
    // Where houses are numbered by village, its name stands in for a street's.
    const numberedBy = street ?? tags['addr:place'];
    if (numbers && numberedBy) this.addHouses(point, numbers, street ? 'street' : 'address', numberedBy);
    const kind = roadsideKindOf(tags);
    const town = settlementOf(tags);
    const roadName = roadOf(tags) && (name ?? tags.ref);
    if (kind === 'pass' && name) this.keep(point, kind, name, tags, WEIGHTS.pass);
    else if (kind)
      this.keep(point, kind, name ?? tags.brand ?? (kind === 'charging' ? tags.operator : ''), tags);
    else if (name && town) this.keep(point, 'town', name, tags, 9 - town.minZoom / 2);
    else if (roadName) {
      const place = this.keep(point, 'street', roadName, tags);
      if (this.offRoad.delete(place)) Object.assign(place, point, { aliases: aliasesOf(tags) });
    } else if (name && (NAMED_KEYS.some((key) => tags[key]) || NAMED_HIGHWAYS.includes(tags.highway ?? '')))
      this.keep(point, 'place', name, tags);
  }

  all(): IndexedPlace[] {
    return [...this.places.values()];
  }

  private addHouses(point: LatLon, numbers: string, kind: 'street' | 'address', name: string): void {
    const count = this.places.size;
    const street = this.keep(point, kind, name, null);
    if (this.places.size > count) this.offRoad.add(street);
    street.streetId ??= this.houseCount;
    for (const number of numbers.split(/\s*[;,]\s*/)) this.writer.addHouse(street.streetId, number, point);
    this.houseCount++;
  }

  private keep(
    point: LatLon,
    kind: IndexedPlace['kind'],
    name = '',
    tags: Tags | null,
    weight = WEIGHTS.place,
  ): IndexedPlace {
    const isSpread = kind === 'street' || kind === 'address' || kind === 'town';
    const key = `${kind} ${cellOf(point, isSpread ? SAME_STREET_DEG : SAME_PLACE_DEG)} ${name}`;
    let place = this.places.get(key);
    if (!place) {
      const [{ lat, lon }, aliases] = [point, tags ? aliasesOf(tags) : ''];
      place = {
        name: name.slice(0, MAX_NAME_CHARACTERS),
        kind,
        lat,
        lon,
        area: '',
        around: '',
        aliases,
        weight,
      };
      this.places.set(key, place);
    }
    return place;
  }
}

function aliasesOf(tags: Tags): string {
  return ALIAS_KEYS.map((key) => tags[key])
    .filter((alias) => alias && alias !== tags.name)
    .join(';');
}
