import { MessageChannel, type Worker } from 'node:worker_threads';
import { startWorker } from '../runtime/worker';
import type { Answer, Lookups } from './lookup.worker';
import { ensureWorldAtlas } from './world/world-atlas';

/** Several times what the densest tile needs. With no limit, garbage piles up for as long as the machine has room. */
const SMALL_HEAP = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 };

let thread: Worker | null = null;
let crash: unknown;

function startThread(): Worker {
  const worker = startWorker(new URL('./lookup.worker.ts', import.meta.url), { resourceLimits: SMALL_HEAP });
  worker.unref();
  // Its open questions fail as their ports close, and the next one starts a new thread.
  return worker.on('error', (error) => (crash = error)).on('exit', () => (thread = null));
}

/** Searching and cutting a tile each take some milliseconds, so both stay off the thread that relays positions. */
export async function lookUp<Name extends keyof Lookups>(
  name: Name,
  ...args: Parameters<Lookups[Name]>
): Promise<Awaited<ReturnType<Lookups[Name]>>> {
  await ensureWorldAtlas();
  const { port1, port2: port } = new MessageChannel();
  (thread ??= startThread()).postMessage({ name, args, port }, [port]);
  return new Promise<Awaited<ReturnType<Lookups[Name]>>>((resolve, reject) => {
    port1.on('close', () => reject(new Error('The lookup thread stopped', { cause: crash })));
    port1.on('message', (answer: Answer<Awaited<ReturnType<Lookups[Name]>>>) =>
      'error' in answer ? reject(answer.error) : resolve(answer.value),
    );
  });
}
