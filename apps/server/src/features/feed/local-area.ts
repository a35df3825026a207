import { LOCAL_FEED_M } from '@convoy/contract';
import { type LatLon, METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapDeg } from '@convoy/core';
import { sql, type SQL } from 'drizzle-orm';
import { posts } from './tables';

const CELL_DEG = 0.5;
const COLUMNS = 360 / CELL_DEG;

export function cellOf({ lat, lon }: LatLon): number {
  return Math.floor((lat + 90) / CELL_DEG) * COLUMNS + Math.floor((wrapDeg(lon) + 180) / CELL_DEG);
}

/** Every cell that comes within the local feed's radius of a point. */
export function cellsAround(home: LatLon): number[] {
  const latDeg = LOCAL_FEED_M / METRES_PER_DEGREE;
  const lonDeg = Math.min(
    180,
    latDeg / Math.cos(Math.min(89.9, Math.abs(home.lat) + latDeg) * RADIANS_PER_DEGREE),
  );
  const across = (centre: number, radius: number): number[] =>
    Array.from({ length: Math.ceil((2 * radius) / CELL_DEG) + 1 }, (_, index) =>
      Math.min(centre + radius, centre - radius + index * CELL_DEG),
    );
  return [
    ...new Set(
      across(home.lat, latDeg).flatMap((lat) => across(home.lon, lonDeg).map((lon) => cellOf({ lat, lon }))),
    ),
  ];
}

/** For a query on `posts`, by the spherical law of cosines. */
export function isLocalTo({ lat, lon }: LatLon): SQL {
  const leastCosine = Math.cos((LOCAL_FEED_M / METRES_PER_DEGREE) * RADIANS_PER_DEGREE);
  return sql`sind(${lat}::float8) * sind(${posts.lat}) + cosd(${lat}::float8) * cosd(${posts.lat}) * cosd(${posts.lon} - ${lon}::float8) >= ${leastCosine}::float8`;
}
