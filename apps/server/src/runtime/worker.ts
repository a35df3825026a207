import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Starts a `*.worker.ts` file in a thread. */
export function startWorker(source: URL, options: WorkerOptions = {}): Worker {
  const bootstrap = new URL('./worker-bootstrap.js', import.meta.url);
  return new Worker(bootstrap, { ...options, argv: [source.href], execArgv: [] });
}
