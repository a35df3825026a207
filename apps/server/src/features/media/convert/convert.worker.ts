import { parentPort, workerData } from 'node:worker_threads';
import { type Converted, type Flaw, type Job, UnusableFile } from './job';

export type WorkerJob = Job & { format: 'heic' | 'clip' };
export type WorkerReply = Converted | { flaw: Flaw };

async function run(job: WorkerJob): Promise<WorkerReply> {
  try {
    return job.format === 'heic'
      ? await (await import('./heic')).convertHeic(job)
      : await (await import('./clip')).convertClip(job);
  } catch (error) {
    if (error instanceof UnusableFile) return { flaw: error.flaw };
    throw error;
  }
}

parentPort?.postMessage(await run(workerData as WorkerJob));
