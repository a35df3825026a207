import { type Bounds, boundsOf, type RouteLine } from '@convoy/core';
import { OfflineManager } from '@maplibre/maplibre-react-native';

/** A pack is a rectangle, so a route is covered by one for each stretch of this length. */
const STRETCH_M = 15_000;
const MARGIN_DEG = 0.01;

/** Gives the pack's id once it is whole. */
async function keepPack(mapStyle: string, bounds: Bounds): Promise<string> {
  const key = `${mapStyle} ${bounds.join()}`;
  for (const pack of await OfflineManager.getPacks())
    if (pack.metadata.key === key && (await pack.status()).state === 'complete') return pack.id;
  return new Promise((resolve, reject) => {
    OfflineManager.createPack(
      { mapStyle, bounds, minZoom: 8, maxZoom: 14, metadata: { key } },
      ({ id }, { state }) => state === 'complete' && resolve(id),
      (_pack, { message }) => reject(new Error(message)),
    ).catch(reject);
  });
}

/** Keeps the map along a route on the phone. The last route's is dropped only once this one's is whole. */
export async function keepMapAlong(
  line: RouteLine,
  styleUrl: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const kept = new Set<string>();
  for (let fromM = 0; fromM <= line.lengthM; fromM += STRETCH_M) {
    const [west, south, east, north] = boundsOf(line.pathBetween(fromM, fromM + STRETCH_M));
    const bounds: Bounds = [west - MARGIN_DEG, south - MARGIN_DEG, east + MARGIN_DEG, north + MARGIN_DEG];
    // Dusk may change the theme in a dead zone. Both styles share the tiles, so one pack brings the rest of the other.
    for (const theme of fromM === 0 ? ['dark', 'light'] : ['dark'])
      kept.add(await keepPack(styleUrl.replace(/\w+$/, theme), bounds));
    onProgress(Math.min(1, (fromM + STRETCH_M) / line.lengthM));
  }
  for (const { id } of await OfflineManager.getPacks())
    if (!kept.has(id)) await OfflineManager.deletePack(id);
}
