import { boundsOf, type LatLon, RADIANS_PER_DEGREE } from '@convoy/core';

/** Gives a function that places points, as `x,y`, in a drawing that just holds these. North is up. */
export function fitToBox(
  points: LatLon[],
  width: number,
  height: number,
  margin: number,
): (point: LatLon) => string {
  const [west, south, east, north] = boundsOf(points);
  const eastScale = Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  const scale = Math.min(
    (width - 2 * margin) / ((east - west) * eastScale || 1e-9),
    (height - 2 * margin) / (north - south || 1e-9),
  );
  return ({ lat, lon }) =>
    `${(width / 2 + (lon - (west + east) / 2) * eastScale * scale).toFixed(1)},${(height / 2 - (lat - (south + north) / 2) * scale).toFixed(1)}`;
}
