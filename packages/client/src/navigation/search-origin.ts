import { type Place, ROADSIDE_KINDS } from '@convoy/contract';
import { distanceM, type LatLon } from '@convoy/core';

/** A kilometre is near enough to rank results, and it keeps the exact spot out of addresses and proxy logs. */
export function roughly(point: LatLon | null): Partial<LatLon> {
  return point ? { lat: Number(point.lat.toFixed(2)), lon: Number(point.lon.toFixed(2)) } : {};
}

/** Puts right what the server measured from the rough point. A list of one kind of stop has the nearest first. */
export function measuredFrom(point: LatLon | null, places: Place[]): Place[] {
  if (!point) return places;
  const measured = places.map((place) => ({ ...place, distanceM: distanceM(point, place) }));
  const isOfOneKind = ROADSIDE_KINDS.some((kind) => places.every((place) => place.kind === kind));
  return isOfOneKind ? measured.sort((a, b) => a.distanceM - b.distanceM) : measured;
}
