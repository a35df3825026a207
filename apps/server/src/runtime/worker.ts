import { once } from 'node:events';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Starts a `*.worker.ts` file in a thread. */
export function startWorker(source: URL, options: WorkerOptions = {}): Worker {
  const bootstrap = new URL('./worker-bootstrap.js', import.meta.url);
  return new Worker(bootstrap, { ...options, argv: [source.href], execArgv: [] });
}

/** Runs a worker that posts one message, and gives that message. */
export async function runWorker<Result>(source: URL, workerData: unknown): Promise<Result> {
  const worker = startWorker(source, { workerData });
  try {
    const [result] = await once(worker, 'message');
    return result as Result;
  } finally {
    await worker.terminate();
  }
}
