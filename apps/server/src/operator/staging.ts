import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@convoy/core';

const PREFIX = '.staging-';

/** Where a backup lies unpacked. It is beside the media, so that files can be linked. */
export function makeStagingDir(dataDir: string): Promise<string> {
  return mkdtemp(join(dataDir, PREFIX));
}

/** A killed backup or restore leaves a copy of private data, which would outlive deleted accounts. */
export async function sweepStagingDirs(dataDir: string, now: Date): Promise<void> {
  for (const name of (await readdir(dataDir)).filter((each) => each.startsWith(PREFIX))) {
    const folder = join(dataDir, name);
    // A recent one may be another node's, and still in use.
    if (now.getTime() - (await stat(folder)).mtimeMs > DAY_MS)
      await rm(folder, { recursive: true, force: true });
  }
}
