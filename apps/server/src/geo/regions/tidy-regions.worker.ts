import { parentPort, workerData } from 'node:worker_threads';
import { formatOneRegions } from './layout';
import { migrateRegions } from './migrate';
import { pauseBeforeRetry, tryLockRegions, workUnder } from './workspace';

// A command that holds the lock clears up and migrates before all else, so the server waits for no more than that.
const dataDir = workerData as string;
do {
  const lock = await tryLockRegions(dataDir);
  await (lock ? workUnder(lock, dataDir, {}, migrateRegions) : pauseBeforeRetry());
} while (formatOneRegions(dataDir).length > 0);
parentPort?.postMessage(null);
