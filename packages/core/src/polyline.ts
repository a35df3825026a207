import polyline from '@mapbox/polyline';
import type { LatLon } from './geometry';

const PRECISION = 6;

export function encodePolyline(path: readonly LatLon[]): string {
  return polyline.encode(
    path.map(({ lat, lon }) => [lat, lon]),
    PRECISION,
  );
}

export function decodePolyline(encoded: string): LatLon[] {
  return polyline.decode(encoded, PRECISION).map(([lat, lon]) => ({ lat, lon }));
}
