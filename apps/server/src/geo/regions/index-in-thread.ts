import { on } from 'node:events';
import { OperatorError } from '../../runtime/errors';
import { startWorker } from '../../runtime/worker';
import type { Indexed, IndexOrder } from './index-extract';
import type { IndexNews } from './index-extract.worker';
import type { Workspace } from './workspace';

/** Node keeps what memory it has used, but a thread that ends gives it back, in time for Valhalla. */
export async function indexInThread({ onProgress, signal }: Workspace, order: IndexOrder): Promise<Indexed> {
  const worker = startWorker(new URL('./index-extract.worker.ts', import.meta.url), { workerData: order });
  try {
    for await (const [news] of on(worker, 'message', { signal }) as AsyncIterable<[IndexNews]>) {
      if ('indexed' in news) return news.indexed;
      if ('refusal' in news) throw new OperatorError(news.refusal);
      onProgress(news.stage, news.fraction);
    }
    throw new Error('The indexing thread gave no answer');
  } finally {
    await worker.terminate();
  }
}
