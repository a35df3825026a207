import { type Bounds, boundsOf, type RouteLine } from '@convoy/core';
import { OfflineManager } from '@maplibre/maplibre-react-native';

/** A pack is a rectangle, so a route is covered by one for each stretch of this length. */
const STRETCH_M = 15_000;
const MARGIN_DEG = 0.01;

/** Keeps the map along a route on the phone, in place of the last route's. */
export async function keepMapAlong(line: RouteLine, styleUrl: string): Promise<void> {
  const key = `${styleUrl} ${line.lengthM}`;
  for (const pack of await OfflineManager.getPacks())
    if (pack.metadata.key !== key) await OfflineManager.deletePack(pack.id);
  for (let fromM = 0; fromM <= line.lengthM; fromM += STRETCH_M) {
    const [west, south, east, north] = boundsOf(line.pathBetween(fromM, fromM + STRETCH_M));
    const bounds: Bounds = [west - MARGIN_DEG, south - MARGIN_DEG, east + MARGIN_DEG, north + MARGIN_DEG];
    await new Promise<void>((resolve, reject) => {
      OfflineManager.createPack(
        { mapStyle: styleUrl, bounds, minZoom: 8, maxZoom: 14, metadata: { key } },
        (_pack, { state }) => state === 'complete' && resolve(),
        (_pack, { message }) => reject(new Error(message)),
      ).catch(reject);
    });
  }
}
