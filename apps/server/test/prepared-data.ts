import { existsSync, statSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { filesUnder, hashFiles } from '../../../scripts/web-build/files';
import { ensureWorldAtlas } from '../src/geo/world/world-atlas';

/** Making a database or a region takes seconds and copying one does not, so each is kept until its sources change. */
async function prepared(
  name: string,
  sources: string[],
  make: (dataDir: string) => Promise<void>,
): Promise<string> {
  const files = [...sources, 'package-lock.json']
    .flatMap(filesUnder)
    .filter((file) => !file.includes('.test.'));
  const dataDir = join(tmpdir(), `convoy-prepared-${name}-${hashFiles(files)}`);
  if (existsSync(dataDir)) return dataDir;
  const draft = await mkdtemp(`${dataDir}-`);
  try {
    await make(draft);
    // Another run may have finished the same folder meanwhile.
    if (!existsSync(dataDir)) await rename(draft, dataDir);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
  return dataDir;
}

/** A data folder with an empty, migrated database. Copy it before use. */
export function preparedDatabase(): Promise<string> {
  return prepared('database', ['apps/server/migrations', 'apps/server/src/database'], async (dataDir) => {
    const { openApplication } = await import('../src/application');
    const { readSettings } = await import('../src/runtime/settings');
    await (await openApplication(readSettings({ DATA_DIR: dataDir }))).close();
  });
}

/** A data folder with an OpenStreetMap extract as its one region. Copy it before use. */
export function preparedRegion(file: string): Promise<string> {
  const { size, mtimeMs } = statSync(file);
  return prepared(`${basename(file)}-${size}-${mtimeMs}`, ['apps/server/src/geo'], async (dataDir) => {
    const { addRegion } = await import('../src/geo/regions/add-region');
    await addRegion(dataDir, file);
  });
}

/** A data folder with Test Island as its one region. Copy it before use. */
export async function preparedIsland(): Promise<string> {
  await ensureWorldAtlas();
  const sources = ['apps/server/src/geo', 'packages/core/src', 'packages/sim/src'];
  return prepared('island', sources, async (dataDir) => {
    const { addTestIsland } = await import('../src/demo/demo');
    await addTestIsland(dataDir);
  });
}
