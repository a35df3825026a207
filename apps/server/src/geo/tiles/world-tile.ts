import { TILE_UNITS } from '../atlas/cells';
import type { Atlas } from '../atlas/atlas';
import { boundsAround } from '../atlas/place-store';
import type { Shape } from '../atlas/shape-store';
import { RADIANS_PER_DEGREE } from '@convoy/core';
import { MAX_WORLD_ZOOM } from '../world/world-atlas';

/** The two sources put one town up to this far apart. */
const SAME_TOWN_M = 2000;

/** In the closest tiles, which stay on screen beside a region's own, the towns that a region names are left to it. */
export function worldShapes(world: Atlas, regions: Atlas[], zoom: number, x: number, y: number): Shape[] {
  const isNamedByRegion = ({ parts: [[across = 0, down = 0] = []] }: Shape): boolean => {
    const lon = (360 * (x + across / TILE_UNITS)) / 2 ** zoom - 180;
    const lat =
      Math.atan(Math.sinh(Math.PI * (1 - (2 * (y + down / TILE_UNITS)) / 2 ** zoom))) / RADIANS_PER_DEGREE;
    return regions.some(({ places }) => places.hasAny(boundsAround({ lat, lon }, SAME_TOWN_M), 'town'));
  };
  return world.shapes
    .inTile(zoom, x, y)
    .filter((shape) => zoom < MAX_WORLD_ZOOM || shape.style.layer !== 'towns' || !isNamedByRegion(shape));
}
