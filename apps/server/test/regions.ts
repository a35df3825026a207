import { createHash } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { inject } from 'vitest';
import { regionsDirOf } from '../src/geo/regions/layout';
import { copyOfFreshDataDir, type TestServer, useTestServer } from './test-server';

/** A data folder with a fresh database and Test Island. */
export async function dataDirWithIsland(): Promise<string> {
  const dataDir = await copyOfFreshDataDir();
  await cp(inject('islandRegionsDir'), regionsDirOf(dataDir), { recursive: true });
  return dataDir;
}

export function useIslandServer(): TestServer {
  return useTestServer(async () => ({ DATA_DIR: await dataDirWithIsland() }));
}

/** Repeatable numbers in [0, 1). */
export function seededRandom(seed: number): () => number {
  let draws = 0;
  return () => createHash('sha256').update(`${seed}:${draws++}`).digest().readUInt32BE() / 2 ** 32;
}
