import type { Place } from '@convoy/contract';
import {
  cheapest,
  distanceM,
  type LatLon,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  tileAt,
} from '@convoy/core';
import type { Atlas } from '../atlas/atlas';
import { MAX_TILE_ZOOM, projected, TILE_UNITS } from '../atlas/cells';
import { boundsAround } from '../atlas/place-store';
import { squaredDistance } from '../atlas/plane';

/** How near a pin must be to take the name of each. A finger on a map of a whole valley is that far out. */
const WITHIN_M = { landmark: 200, spot: 30, road: 250, town: 15_000 };

/** These are not drawn on such a map, so they have to be this many times nearer. */
const LESSER_ROADS: Record<string, number> = { minor: 2, service: 4, track: 4 };

function nearestRoad(atlases: Atlas[], point: LatLon): { name: string; awayM: number } | null {
  const [west, south, east, north] = boundsAround(point, WITHIN_M.road);
  const [left, top] = tileAt({ lat: north, lon: west }, MAX_TILE_ZOOM);
  const [right, bottom] = tileAt({ lat: south, lon: east }, MAX_TILE_ZOOM);
  const [worldX = 0, worldY = 0] = projected([point.lon, point.lat]);
  const unitM =
    (360 * METRES_PER_DEGREE * Math.cos(point.lat * RADIANS_PER_DEGREE)) / (TILE_UNITS << MAX_TILE_ZOOM);
  let nearest = { name: '', awayM: 0, cost: WITHIN_M.road };
  for (const column of new Set([left, right])) {
    for (const row of new Set([top, bottom])) {
      const [x, y] = [worldX - column * TILE_UNITS, worldY - row * TILE_UNITS];
      for (const { style, name, parts } of atlases.flatMap(({ shapes }) =>
        shapes.inTile(MAX_TILE_ZOOM, column, row),
      )) {
        for (const line of style.layer === 'transportation_name' ? parts : []) {
          for (let at = 2; at < line.length; at += 2) {
            const awayM = unitM * Math.sqrt(squaredDistance(x, y, line, at - 2, at));
            const cost = awayM * (LESSER_ROADS[style.properties.class ?? ''] ?? 1);
            if (cost < nearest.cost) nearest = { name, awayM, cost };
          }
        }
      }
    }
  }
  return nearest.name ? nearest : null;
}

/** What a dropped pin is named after: the pass or place that it is on, else its road, else the nearest town. */
export function placeAt(world: Atlas, regions: Atlas[], point: LatLon): Place | null {
  const nearest = (atlases: Atlas[], withinM: number, ...kinds: Place['kind'][]): Place | null => {
    const found = atlases
      .flatMap(({ places }) => kinds.flatMap((kind) => places.within(boundsAround(point, withinM), kind)))
      .map((place) => ({ ...place, distanceM: distanceM(point, place) }))
      .filter((place) => place.name && place.distanceM <= withinM);
    return cheapest(found, (place) => place.distanceM);
  };
  const road = nearestRoad(regions, point);
  const spotM = Math.min(WITHIN_M.spot, road?.awayM ?? Infinity);
  const town = nearest(regions, WITHIN_M.town, 'town') ?? nearest([world], WITHIN_M.town, 'town');
  return (
    nearest(regions, spotM, 'fuel', 'charging', 'cafe', 'food', 'parking', 'place') ??
    nearest(regions, WITHIN_M.landmark, 'pass', 'viewpoint') ??
    (road
      ? { ...point, name: road.name, kind: 'street', area: town?.name ?? '', distanceM: road.awayM }
      : town)
  );
}
