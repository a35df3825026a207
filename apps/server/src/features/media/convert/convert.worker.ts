import { parentPort, workerData } from 'node:worker_threads';
import { type Converted, type Job, UnusableFile } from './job';

export type WorkerJob = Job & { format: 'heic' | 'clip' };
export type WorkerReply = Converted | { refusal: string };

async function run(job: WorkerJob): Promise<WorkerReply> {
  try {
    return job.format === 'heic'
      ? await (await import('./heic')).convertHeic(job)
      : await (await import('./clip')).convertClip(job);
  } catch (error) {
    if (error instanceof UnusableFile) return { refusal: error.message };
    throw error;
  }
}

parentPort?.postMessage(await run(workerData as WorkerJob));
