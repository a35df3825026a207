import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const SERVER_DIR = fileURLToPath(new URL('../..', import.meta.url));

export const MIGRATIONS_DIR = join(SERVER_DIR, 'migrations');
/** Its number goes up whenever what it holds, or how, changes. */
export const WORLD_ATLAS_FILE = join(SERVER_DIR, 'dist/world-1.sqlite');
export const WEB_APP_DIR = join(SERVER_DIR, '../mobile/dist');

/** The folder of an installed package's entry file, for reaching the data that it ships. */
export function packageEntryDir(name: string): string {
  return dirname(createRequire(import.meta.url).resolve(name));
}
