import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type * as Valhalla from '@valhallajs/valhallajs';
import { packageEntryDir } from '../../runtime/paths';
import { whyItCannotRun } from './load-fault';
import template from './valhalla-config.json' with { type: 'json' };

const PACKAGE = '@valhallajs/valhallajs';

function findToolsDir(): string | null {
  try {
    const folder = join(packageEntryDir(PACKAGE), process.platform, process.arch);
    return existsSync(folder) ? folder : null;
  } catch {
    // The package is optional, and is not installed where it has no binaries.
    return null;
  }
}

export const TOOLS_DIR = findToolsDir();
const fault = TOOLS_DIR
  ? whyItCannotRun(TOOLS_DIR)
  : `Valhalla has no build for ${process.platform} on ${process.arch}, so routes are direct lines. Set VALHALLA_URL for road routes.`;
export const HAS_VALHALLA = fault === null;
export const NO_VALHALLA = fault ?? '';

export function configFor(groupDir: string, more: object = {}): object {
  return { ...template, mjolnir: { ...template.mjolnir, tile_dir: join(groupDir, 'roads'), ...more } };
}

/** Never let go: Valhalla knows each by its address, so a new one in a collected one's place would get its roads. */
const actors = new Map<string, Valhalla.Actor>();

export function openValhalla(groupDir: string): Valhalla.Actor {
  const { Actor } = createRequire(import.meta.url)(PACKAGE) as typeof Valhalla;
  const actor = actors.get(groupDir) ?? new Actor(configFor(groupDir));
  actors.set(groupDir, actor);
  return actor;
}
