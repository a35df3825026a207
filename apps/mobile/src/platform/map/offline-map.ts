import { type Bounds, boundsOf, type RouteLine, tileAt } from '@convoy/core';
import { OfflineManager } from '@maplibre/maplibre-react-native';
import type { Allowance } from './allowance';

/** A pack is a rectangle, so a route is covered by one for each stretch of this length. */
const STRETCH_M = 15_000;
const MARGIN_DEG = 0.01;
const ZOOMS = { minZoom: 8, maxZoom: 14 };

function tileCountOf([west, south, east, north]: Bounds): number {
  let count = 0;
  for (let zoom = ZOOMS.minZoom; zoom <= ZOOMS.maxZoom; zoom++) {
    const [left, top] = tileAt({ lat: north, lon: west }, zoom);
    const [right, bottom] = tileAt({ lat: south, lon: east }, zoom);
    count += (right - left + 1) * (bottom - top + 1);
  }
  return count;
}

/** Gives the pack's id once it is whole, or null if the allowance does not cover it. Packs that overlap share their tiles. */
async function keepPack(
  owner: string,
  mapStyle: string,
  bounds: Bounds,
  allowance: Allowance,
): Promise<string | null> {
  const key = `${owner} ${mapStyle} ${bounds.join()}`;
  for (const pack of await OfflineManager.getPacks())
    if (pack.metadata.key === key && (await pack.status()).state === 'complete') return pack.id;
  if (!allowance.covers(tileCountOf(bounds))) return null;
  return new Promise((resolve, reject) => {
    OfflineManager.createPack(
      { mapStyle, bounds, ...ZOOMS, metadata: { key, owner } },
      ({ id }, { state, completedTileCount, completedTileSize }) => {
        if (state !== 'complete') return;
        allowance.spend(completedTileCount, completedTileSize);
        resolve(id);
      },
      (_pack, { message }) => reject(new Error(message)),
    ).catch(reject);
  });
}

/** Keeps the map along a route on the phone, and says whether it is whole. Only then is the owner's last map dropped. */
export async function keepMapAlong(
  owner: string,
  line: RouteLine,
  styleUrl: string,
  allowance: Allowance,
  onProgress: (fraction: number) => void,
): Promise<boolean> {
  const kept = new Set<string>();
  for (let fromM = 0; fromM <= line.lengthM; fromM += STRETCH_M) {
    const [west, south, east, north] = boundsOf(line.pathBetween(fromM, fromM + STRETCH_M));
    const bounds: Bounds = [west - MARGIN_DEG, south - MARGIN_DEG, east + MARGIN_DEG, north + MARGIN_DEG];
    // Dusk may change the theme in a dead zone. Both styles share the tiles, so one pack brings the rest of the other.
    for (const theme of fromM === 0 ? ['dark', 'light'] : ['dark']) {
      const id = await keepPack(owner, styleUrl.replace(/\w+$/, theme), bounds, allowance);
      if (id === null) return false;
      kept.add(id);
    }
    onProgress(Math.min(1, (fromM + STRETCH_M) / line.lengthM));
  }
  for (const { id, metadata } of await OfflineManager.getPacks())
    if (metadata.owner === owner && !kept.has(id)) await OfflineManager.deletePack(id);
  return true;
}

/** A map that 0.1.0 kept has no owner, and stays until none is wanted. */
export async function dropMapsExcept(owners: readonly string[]): Promise<void> {
  for (const { id, metadata } of await OfflineManager.getPacks())
    if (!owners.some((owner) => owner === (metadata.owner ?? owner))) await OfflineManager.deletePack(id);
}
