import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { filesUnder, hashFiles } from '../../../scripts/web-build/files';
import { ensureWorldAtlas } from '../src/geo/world/world-atlas';

/** Making a database or a region takes seconds and copying one does not, so each is kept until its sources change. */
async function prepared(
  /** `database`, `island` or an extract's path. */
  what: string,
  sources: string[],
  libraries: string[],
): Promise<string> {
  const files = [...sources, ...libraries.map((name) => `node_modules/${name}/package.json`)]
    .flatMap(filesUnder)
    .filter((file) => !file.includes('.test.'));
  const dataDir = join(tmpdir(), `convoy-prepared-${basename(what)}-${hashFiles(files)}`);
  if (existsSync(dataDir)) return dataDir;
  const draft = await mkdtemp(`${dataDir}-`);
  try {
    await promisify(execFile)(process.execPath, [
      '--import',
      'tsx',
      'apps/server/test/prepare-data.ts',
      what,
      draft,
    ]);
    // Another run may have finished the same folder meanwhile.
    if (!existsSync(dataDir)) await rename(draft, dataDir);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
  return dataDir;
}

/** A data folder with an empty, migrated database. Copy it before use. */
export function preparedDatabase(): Promise<string> {
  return prepared(
    'database',
    ['apps/server/migrations', 'apps/server/src/database'],
    ['@electric-sql/pglite', 'pg-boss'],
  );
}

/** A data folder with Test Island as its one region. Copy it before use. */
export async function preparedIsland(): Promise<string> {
  await ensureWorldAtlas();
  return prepared('island', ['apps/server/src/geo', 'packages/sim/src/test-island.ts'], ['libsql']);
}

/** A data folder with an OpenStreetMap extract as its one region. Copy it before use. */
export function preparedRegion(file: string): Promise<string> {
  return prepared(file, ['apps/server/src/geo', file], ['libsql']);
}
