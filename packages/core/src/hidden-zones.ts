import { boundsOf, clamp, type LatLon, METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapDeg } from './geometry';

/** A circle of this radius, centred up to 500 m from a place, hides between 0.5 and 1.5 km around it. */
const RADIUS_M = 1000;
const RADIUS_DEG = RADIUS_M / METRES_PER_DEGREE;

function entersZone(from: LatLon, to: LatLon, centre: LatLon): boolean {
  const [north, stepNorth] = [from.lat - centre.lat, to.lat - from.lat];
  if (Math.abs(north) > RADIUS_DEG + Math.abs(stepNorth)) return false;
  const scale = Math.cos(centre.lat * RADIANS_PER_DEGREE);
  const [east, stepEast] = [wrapDeg(from.lon - centre.lon) * scale, wrapDeg(to.lon - from.lon) * scale];
  const nearest = clamp(-(north * stepNorth + east * stepEast) / (stepNorth ** 2 + stepEast ** 2) || 0, 0, 1);
  return (north + nearest * stepNorth) ** 2 + (east + nearest * stepEast) ** 2 <= RADIUS_DEG ** 2;
}

/** The stretches of a path that stay out of every zone, between their points as well as at them. */
export function outsideZones(path: readonly LatLon[], centres: readonly LatLon[]): LatLon[][] {
  const [, south, , north] = boundsOf(path);
  const near = centres.filter(({ lat }) => lat >= south - RADIUS_DEG && lat <= north + RADIUS_DEG);
  const stretches: LatLon[][] = [];
  path.forEach((point, index) => {
    const previous = path[index - 1];
    if (!previous || near.some((centre) => entersZone(previous, point, centre))) stretches.push([point]);
    else stretches.at(-1)?.push(point);
  });
  return stretches.filter((stretch) => stretch.length >= 2);
}
