import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { MAX_PHOTO_BYTES } from '@convoy/contract';
import { t } from '@convoy/words';
import { invalid, tooLarge } from '../../../runtime/errors';
import { startWorker } from '../../../runtime/worker';
import type { WorkerJob, WorkerReply } from './convert.worker';
import { describeFlaw } from './flaws';
import { type Converted, type Job, UnusableFile } from './job';
import { convertPhoto } from './photo';

const WORKER_DEADLINE_MS = 60_000;

/** Patterns for a file's first bytes, read as Latin-1. Nothing else reaches a decoder. */
const SIGNATURES = [
  ['photo', /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftypavif)/s],
  ['heic', /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s],
  ['clip', /^(.{4}(ftyp|moov|mdat|wide|free)|\x1aE\xdf\xa3)/s],
] as const;

/** HEIC and clips are parsed in JavaScript, so each gets a thread, whose end also frees its memory. */
async function convertInWorker(workerData: WorkerJob): Promise<Converted> {
  const worker = startWorker(new URL('./convert.worker.ts', import.meta.url), { workerData });
  try {
    const signal = AbortSignal.timeout(WORKER_DEADLINE_MS);
    const [reply] = (await once(worker, 'message', { signal })) as [WorkerReply];
    if ('flaw' in reply) throw new UnusableFile(reply.flaw);
    return reply;
  } finally {
    await worker.terminate();
  }
}

export async function convert(job: Job): Promise<Converted> {
  const { size } = await stat(job.source);
  if (size === 0) throw invalid(t('That file is empty'), 'file');
  const head = (await buffer(createReadStream(job.source, { end: 15 }))).toString('latin1');
  const format = SIGNATURES.find(([, pattern]) => pattern.test(head))?.[0];
  if (!format)
    throw invalid(t('Use a JPEG, PNG, WebP, AVIF or HEIC photo, or an MP4, MOV or WebM clip'), 'file');
  if (format !== 'clip' && size > MAX_PHOTO_BYTES)
    throw tooLarge(t('A photo can be at most {limit} MB', { limit: MAX_PHOTO_BYTES / 1e6 }));
  try {
    return await (format === 'photo' ? convertPhoto(job) : convertInWorker({ ...job, format }));
  } catch (error) {
    throw error instanceof UnusableFile ? invalid(describeFlaw(error.flaw), 'file') : error;
  }
}
