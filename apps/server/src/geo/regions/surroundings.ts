import { cheapest, type LatLon, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@convoy/core';
import type { IndexedPlace } from '../atlas/place-rows';

const TOWN_CELL_DEG = 0.1;
/** Places this close together have the same towns around them. */
const SAME_SURROUNDINGS_DEG = 0.01;
const TOWNS_AROUND = 5;
const MAX_REACH_M = 40_000;

export function cellOf({ lat, lon }: LatLon, sizeDeg: number, north = 0, east = 0): number {
  return (Math.floor(lat / sizeDeg) + north) * 2 ** 19 + Math.floor(lon / sizeDeg) + east;
}

/** How far out people give a town as their address: 6 km for a village, 11 km for 50,000 people. */
const reachOf = ({ weight }: IndexedPlace): number => Math.min(MAX_REACH_M, 2000 + 40 * 10 ** (weight / 2));

interface Town extends LatLon {
  place: IndexedPlace;
  reachM: number;
  eastScale: number;
  isOwn: boolean;
}

function awayM({ lat, lon, eastScale }: Town, point: LatLon): number {
  return METRES_PER_DEGREE * Math.sqrt((lat - point.lat) ** 2 + ((lon - point.lon) * eastScale) ** 2);
}

/** Says which town a place is in, and which others it may be said to be in. */
export class Surroundings {
  /** Those of the world's towns that some place lay near. */
  readonly worldTownsMet = new Set<IndexedPlace>();
  private readonly townsByCell = new Map<number, Town[]>();
  private readonly known = new Map<number, { nearest: Town[]; around: string }>();

  constructor(ownTowns: IndexedPlace[], worldTowns: IndexedPlace[]) {
    for (const place of ownTowns) this.file(place, true);
    for (const place of worldTowns) this.file(place, false);
  }

  of(place: IndexedPlace): { town: string | undefined; around: string } {
    const cell = cellOf(place, SAME_SURROUNDINGS_DEG);
    const known = this.known.get(cell) ?? this.lookAround(place);
    this.known.set(cell, known);
    const nearest = cheapest(known.nearest, (town) => awayM(town, place) / town.place.weight);
    return { town: nearest?.place.name, around: known.around };
  }

  private file(place: IndexedPlace, isOwn: boolean): void {
    const { lat, lon } = place;
    const town = {
      lat,
      lon,
      place,
      isOwn,
      reachM: reachOf(place),
      eastScale: Math.cos(lat * RADIANS_PER_DEGREE),
    };
    const cells = Math.ceil(town.reachM / METRES_PER_DEGREE / town.eastScale / TOWN_CELL_DEG);
    for (let north = -cells; north <= cells; north++) {
      for (let east = -cells; east <= cells; east++) {
        const cell = cellOf(place, TOWN_CELL_DEG, north, east);
        if (!this.townsByCell.get(cell)?.push(town)) this.townsByCell.set(cell, [town]);
      }
    }
  }

  private lookAround(point: LatLon): { nearest: Town[]; around: string } {
    const towns = this.townsByCell.get(cellOf(point, TOWN_CELL_DEG)) ?? [];
    const best = (among: Town[], scaleOf: (town: Town) => number): Town[] =>
      among
        .map((town) => ({ town, cost: awayM(town, point) / scaleOf(town) }))
        .sort((a, b) => a.cost - b.cost)
        .slice(0, TOWNS_AROUND)
        .map(({ town }) => town);
    const own = towns.filter(({ isOwn }) => isOwn);
    const reaching = towns.filter((town) => awayM(town, point) <= town.reachM);
    for (const { isOwn, place } of reaching) if (!isOwn) this.worldTownsMet.add(place);
    const names = best(reaching, ({ reachM }) => reachM).flatMap(({ place }) => [place.name, place.aliases]);
    return {
      nearest: best(own.length > 0 ? own : reaching, ({ place }) => place.weight),
      around: [...new Set(names.join(' ').split(/[ ;/]+/))].join(' ').trim(),
    };
  }
}
