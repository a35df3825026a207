import type { Place, RoadsideKind } from '@convoy/contract';
import { boundsOf, cheapest, decodePolyline, drawnRoute, RouteLine } from '@convoy/core';
import type { IndexedPlace } from '../atlas/place-rows';
import type { PlaceStore } from '../atlas/place-store';
import { grown } from '../atlas/plane';

const MAX_RESULTS = 30;
const WITHIN_M = 125;
/** More than that distance at any latitude that has roads. */
const WITHIN_DEG = 0.004;
const STRETCH_M = 5000;

/** In the order that they come up, each with its distance along the line. */
export function placesAlong(
  regions: Pick<PlaceStore, 'within'>[],
  polyline: string,
  kind: RoadsideKind,
): Place[] {
  const line = new RouteLine(drawnRoute(decodePolyline(polyline)));
  const nearby = new Map<string, IndexedPlace>();
  for (let fromM = 0; fromM <= line.lengthM; fromM += STRETCH_M) {
    const bounds = grown(
      boundsOf(line.pathBetween(fromM, Math.min(fromM + STRETCH_M, line.lengthM))),
      WITHIN_DEG,
    );
    for (const place of regions.flatMap((store) => store.within(bounds, kind)))
      nearby.set(`${place.lat},${place.lon}`, place);
  }
  const passed = [...nearby.values()]
    .flatMap((place) => {
      const first = cheapest(line.matchesNear(place, WITHIN_M), ({ alongM, offM }) => alongM + 10 * offM);
      return first ? [{ ...place, distanceM: first.alongM }] : [];
    })
    .sort((a, b) => a.distanceM - b.distanceM);
  // The first town alone could fill the list, so those that follow closest on another give way.
  return passed
    .map((place, index) => ({
      place,
      gapM: place.distanceM - (passed[index - 1]?.distanceM ?? -line.lengthM),
    }))
    .sort((a, b) => b.gapM - a.gapM)
    .slice(0, MAX_RESULTS)
    .map(({ place }) => place)
    .sort((a, b) => a.distanceM - b.distanceM);
}
