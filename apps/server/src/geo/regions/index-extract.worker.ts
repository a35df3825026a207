import { parentPort, workerData } from 'node:worker_threads';
import { OperatorError } from '../../runtime/errors';
import { type Indexed, indexExtract, type IndexOrder } from './index-extract';

export type IndexNews = { stage: string; fraction: number } | { indexed: Indexed } | { refusal: string };

const tell = (news: IndexNews): void => parentPort?.postMessage(news);
try {
  tell({
    indexed: await indexExtract(
      { checkpoint: async (stage, fraction) => tell({ stage, fraction }) },
      workerData as IndexOrder,
    ),
  });
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  tell({ refusal: error.message });
}
