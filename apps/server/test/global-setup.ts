import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { openApplication } from '../src/application';
import { addTestIsland } from '../src/demo/demo';
import { regionsDirOf } from '../src/geo/regions/regions';
import { readSettings } from '../src/runtime/settings';

declare module 'vitest' {
  interface ProvidedContext {
    scratchDir: string;
    freshDataDir: string;
    islandRegionsDir: string;
  }
}

/** Creating a database takes seconds and copying one does not, so each test server starts from a copy. */
export default async function setUp(project: TestProject): Promise<() => Promise<void>> {
  const scratchDir = await mkdtemp(join(tmpdir(), 'convoy-test-'));
  const freshDataDir = join(scratchDir, 'fresh');
  await (await openApplication(readSettings({ DATA_DIR: freshDataDir }))).close();
  await addTestIsland(scratchDir);
  project.provide('islandRegionsDir', regionsDirOf(scratchDir));
  project.provide('scratchDir', scratchDir);
  project.provide('freshDataDir', freshDataDir);
  return () => rm(scratchDir, { recursive: true, force: true });
}
