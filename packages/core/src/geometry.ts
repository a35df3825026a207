export interface LatLon {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Brings an angle, or a longitude, into [-180, 180). */
export function wrapDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}

/** Great-circle distance. */
export function distanceM(from: LatLon, to: LatLon): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosLats = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(sinHalfLat ** 2 + cosLats * sinHalfLon ** 2)));
}

/** Initial compass bearing, in [0, 360). */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const deltaLon = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The point reached by travelling along a great circle. */
export function travel(from: LatLon, headingDeg: number, lengthM: number): LatLon {
  const arc = lengthM / EARTH_RADIUS_M;
  const heading = headingDeg * RADIANS_PER_DEGREE;
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const sinLat = Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(heading);
  const deltaLon = Math.atan2(
    Math.sin(heading) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * sinLat,
  );
  return {
    lat: Math.asin(clamp(sinLat, -1, 1)) / RADIANS_PER_DEGREE,
    lon: wrapDeg(from.lon + deltaLon / RADIANS_PER_DEGREE),
  };
}

/** Linear in degrees, the short way round the 180th meridian; meant for points a road segment apart. */
export function interpolate(from: LatLon, to: LatLon, fraction: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapDeg(from.lon + wrapDeg(to.lon - from.lon) * fraction),
  };
}

export function pathLengthM(path: readonly LatLon[]): number {
  return path.reduce((totalM, point, index) => totalM + distanceM(path[index - 1] ?? point, point), 0);
}

export type Bounds = [west: number, south: number, east: number, north: number];

export function boundsOf(points: Iterable<LatLon>): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    [west, east] = [Math.min(west, lon), Math.max(east, lon)];
    [south, north] = [Math.min(south, lat), Math.max(north, lat)];
  }
  return [west, south, east, north];
}

/** The column and row of the web map tile that holds a point. */
export function tileAt({ lat, lon }: LatLon, zoom: number): [x: number, y: number] {
  const mercator = Math.asinh(Math.tan(clamp(lat, -85, 85) * RADIANS_PER_DEGREE)) / Math.PI;
  const toIndex = (share: number): number => clamp(Math.floor(share * 2 ** zoom), 0, 2 ** zoom - 1);
  return [toIndex((lon + 180) / 360), toIndex((1 - mercator) / 2)];
}
