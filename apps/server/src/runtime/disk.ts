import { statfs } from 'node:fs/promises';
import { t } from '@convoy/words';
import { type Refusal, unavailable } from './errors';
import type { Settings } from './settings';

export const diskFull = (): Refusal => unavailable(t('The server’s disk is full. Try again later.'));

export async function freeBytesAt(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

/** Uploads stop short of a full disk, so that the database still has room and everything else goes on. */
export async function requireDiskRoom({ DATA_DIR, DISK_RESERVE_MB }: Settings): Promise<void> {
  if ((await freeBytesAt(DATA_DIR)) < DISK_RESERVE_MB * 1e6) throw diskFull();
}
