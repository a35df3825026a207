import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { regionsDirOf } from '../src/geo/regions/layout';
import { preparedDatabase, preparedIsland } from './prepared-data';

declare module 'vitest' {
  interface ProvidedContext {
    scratchDir: string;
    freshDataDir: string;
    islandRegionsDir: string;
  }
}

export default async function setUp(project: TestProject): Promise<() => Promise<void>> {
  const scratchDir = await mkdtemp(join(tmpdir(), 'convoy-test-'));
  const [freshDataDir, islandDataDir] = await Promise.all([preparedDatabase(), preparedIsland()]);
  project.provide('islandRegionsDir', regionsDirOf(islandDataDir));
  project.provide('scratchDir', scratchDir);
  project.provide('freshDataDir', freshDataDir);
  return () => rm(scratchDir, { recursive: true, force: true });
}
