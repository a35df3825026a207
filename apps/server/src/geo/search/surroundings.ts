import { distanceM, type LatLon } from '@convoy/core';
import type { AreaWords, IndexedPlace } from './place-index';
import { wordsOf } from './words';
import { areaWordsOfTown } from './world-towns';

const TOWN_CELL_DEG = 0.25;
/** Places this close together have the same towns around them. */
const SAME_SURROUNDINGS_DEG = 0.01;

export function cellOf({ lat, lon }: LatLon, sizeDeg: number, north = 0, east = 0): string {
  return `${Math.floor(lat / sizeDeg) + north},${Math.floor(lon / sizeDeg) + east}`;
}

/** Gives the towns in a point's cell and the eight around it. */
export function townFinder(towns: IndexedPlace[], cellDeg: number): (point: LatLon) => IndexedPlace[] {
  const cells = new Map<string, IndexedPlace[]>();
  for (const town of towns) {
    if (!cells.get(cellOf(town, cellDeg))?.push(town)) cells.set(cellOf(town, cellDeg), [town]);
  }
  return (point) =>
    [-1, 0, 1].flatMap((north) =>
      [-1, 0, 1].flatMap((east) => cells.get(cellOf(point, cellDeg, north, east)) ?? []),
    );
}

/** How far out people give a town as their address: 3 km for a village, 11 km for 50,000 people. */
const reachOf = ({ weight }: IndexedPlace): number => 2000 + 40 * 10 ** (weight / 2);

/** Gives the words that say where a place is: each town that it may be said to be in, with state and country. */
export function surroundingsIn(
  regionName: string,
  towns: IndexedPlace[],
): (place: IndexedPlace) => AreaWords {
  const townsNear = townFinder(towns, TOWN_CELL_DEG);
  const known = new Map<string, AreaWords>();
  return (place) => {
    const key = place.area + cellOf(place, SAME_SURROUNDINGS_DEG);
    let words = known.get(key);
    if (!words) {
      const towns = townsNear(place).filter((town) => distanceM(town, place) <= reachOf(town));
      const around = towns.flatMap((town) => [...wordsOf(town.name), ...areaWordsOfTown(town)]);
      words = { own: wordsOf(place.area), around: [...new Set([...wordsOf(regionName), ...around])] };
      known.set(key, words);
    }
    return words;
  };
}
