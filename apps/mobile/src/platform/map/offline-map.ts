import { type Bounds, boundsOf, type RouteLine } from '@convoy/core';
import { OfflineManager } from '@maplibre/maplibre-react-native';

/** A pack is a rectangle, so a route is covered by one for each stretch of this length. */
const STRETCH_M = 15_000;
const MARGIN_DEG = 0.01;

/** Gives the pack's id once it is whole. Packs that overlap share their tiles. */
async function keepPack(owner: string, mapStyle: string, bounds: Bounds): Promise<string> {
  const key = `${owner} ${mapStyle} ${bounds.join()}`;
  for (const pack of await OfflineManager.getPacks())
    if (pack.metadata.key === key && (await pack.status()).state === 'complete') return pack.id;
  return new Promise((resolve, reject) => {
    OfflineManager.createPack(
      { mapStyle, bounds, minZoom: 8, maxZoom: 14, metadata: { key, owner } },
      ({ id }, { state }) => state === 'complete' && resolve(id),
      (_pack, { message }) => reject(new Error(message)),
    ).catch(reject);
  });
}

/** Keeps the map along a route on the phone. The owner's last map is dropped only once this one is whole. */
export async function keepMapAlong(
  owner: string,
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
      kept.add(await keepPack(owner, styleUrl.replace(/\w+$/, theme), bounds));
    onProgress(Math.min(1, (fromM + STRETCH_M) / line.lengthM));
  }
  for (const { id, metadata } of await OfflineManager.getPacks())
    if (metadata.owner === owner && !kept.has(id)) await OfflineManager.deletePack(id);
}

/** A map that 0.1.0 kept has no owner, and stays until none is wanted. */
export async function dropMapsExcept(owners: readonly string[]): Promise<void> {
  for (const { id, metadata } of await OfflineManager.getPacks())
    if (!owners.some((owner) => owner === (metadata.owner ?? owner))) await OfflineManager.deletePack(id);
}
