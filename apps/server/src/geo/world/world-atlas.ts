import { existsSync } from 'node:fs';
import { WORLD_ATLAS_FILE } from '../../runtime/paths';
import { runWorker } from '../../runtime/worker';

export const MAX_WORLD_ZOOM = 8;

let building: Promise<unknown> | null = null;

export const hasWorldAtlas = (): boolean => existsSync(WORLD_ATLAS_FILE);

/** The atlas of the world's towns, coasts and borders. A package ships it, and a checkout builds it when first needed. */
export async function ensureWorldAtlas(): Promise<string> {
  if (!hasWorldAtlas()) {
    building ??= runWorker(new URL('./build-world.worker.ts', import.meta.url), WORLD_ATLAS_FILE).finally(
      () => (building = null),
    );
    await building;
  }
  return WORLD_ATLAS_FILE;
}
