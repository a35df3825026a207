import type { Place } from '@convoy/contract';
import { cheapest, distanceM, type LatLon } from '@convoy/core';
import type { IndexedPlace } from '../search/place-index';
import { cellOf, townFinder } from '../search/surroundings';
import { roadOf, settlementZoomOf } from './map-schema';
import type { Tags } from './osm-file';

/** A street's many ways are one result within about this many degrees, and two in towns further apart. */
const SAME_PLACE_DEG = 0.03;
const TOWN_CELL_DEG = 0.1;
const NAMED_KEYS = [
  'amenity',
  'tourism',
  'shop',
  'leisure',
  'historic',
  'mountain_pass',
  'natural',
  'aeroway',
  'place',
];
const WEIGHTS = { street: 2, address: 1, fuel: 2, cafe: 2, place: 2 };

/** Gathers what can be searched for in an extract. */
export class PlaceCollector {
  private readonly places = new Map<string, IndexedPlace>();

  add({ lat, lon }: LatLon, tags: Tags): void {
    const keep = (kind: Place['kind'], name: string, weight: number): void => {
      const isSpread = kind === 'street' || kind === 'address';
      const key = `${kind}:${name}:${cellOf({ lat, lon }, isSpread ? SAME_PLACE_DEG : 0.001)}`;
      const aliases =
        name === tags.name
          ? [tags['name:en'], tags.alt_name, tags.brand, tags.ref].filter(Boolean).join(' ')
          : '';
      if (!this.places.has(key))
        this.places.set(key, { name: name.slice(0, 200), kind, lat, lon, area: '', aliases, weight });
    };
    const { name, amenity, 'addr:housenumber': houseNumber, 'addr:street': street } = tags;
    const roadName = name ?? tags.ref;
    const townZoom = settlementZoomOf(tags);
    if (houseNumber && street) keep('address', `${houseNumber} ${street}`, WEIGHTS.address);
    if (amenity === 'fuel') keep('fuel', name ?? tags.brand ?? 'Fuel station', WEIGHTS.fuel);
    else if (amenity === 'cafe') keep('cafe', name ?? 'Café', WEIGHTS.cafe);
    else if (name && townZoom) keep('town', name, 9 - townZoom / 2);
    else if (roadName && roadOf(tags)) keep('street', roadName, WEIGHTS.street);
    else if (name && NAMED_KEYS.some((key) => tags[key]))
      keep('place', name, WEIGHTS.place + (tags.mountain_pass ? 1 : 0));
  }

  /** Gives each place the name of its nearest town. */
  finish(): IndexedPlace[] {
    const places = [...this.places.values()];
    const townsNear = townFinder(
      places.filter(({ kind }) => kind === 'town'),
      TOWN_CELL_DEG,
    );
    for (const place of places.filter(({ kind }) => kind !== 'town'))
      place.area = cheapest(townsNear(place), (town) => distanceM(town, place) / town.weight)?.name ?? '';
    return places;
  }
}
