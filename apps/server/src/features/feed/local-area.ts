import { LOCAL_FEED_M } from '@convoy/contract';
import { type LatLon, METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapDeg } from '@convoy/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { posts } from '../../tables/feed';

const CELL_DEG = 0.5;
const COLUMNS = 360 / CELL_DEG;
/** About 1.4 km. It divides a cell, so a place and the middle of its square are in the same one. */
const SQUARE_DEG = CELL_DEG / 40;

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

/** Anyone can move their own home until a post drops out of Local, which would otherwise give away its exact place. */
function middleOfSquare(degrees: SQLWrapper): SQL {
  return sql`((floor(${degrees} / ${SQUARE_DEG}::float8) + 0.5) * ${SQUARE_DEG}::float8)`;
}

/** For a query on `posts`, by the spherical law of cosines. */
export function isLocalTo({ lat, lon }: LatLon): SQL {
  const leastCosine = Math.cos((LOCAL_FEED_M / METRES_PER_DEGREE) * RADIANS_PER_DEGREE);
  const [postLat, postLon] = [middleOfSquare(posts.lat), middleOfSquare(posts.lon)];
  return sql`sind(${lat}::float8) * sind(${postLat}) + cosd(${lat}::float8) * cosd(${postLat}) * cosd(${postLon} - ${lon}::float8) >= ${leastCosine}::float8`;
}
