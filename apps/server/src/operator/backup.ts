import { createWriteStream, existsSync } from 'node:fs';
import { copyFile, link, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { create as createTar } from 'tar';
import { z } from 'zod';
import type { Application } from '../application';
import type { Database } from '../database/database';
import { migrations } from '../database/migrations';
import type { MediaFiles } from '../features/media/media-files';
import { users } from '../tables/account';
import { media } from '../tables/media';
import { OperatorError } from '../runtime/errors';
import { writeSnapshot } from './snapshot';
import { makeStagingDir } from './staging';

const READ_BYTES = 256 * 1024;
/** Reminders, expiries and pushes that have yet to run. */
export const JOB_COLUMNS = 'name, data, start_after, retry_limit, retry_delay, retry_backoff, keep_until';

export const BackupManifest = z.object({
  product: z.literal('car-convoy-social'),
  version: z.int(),
  tables: z.array(z.string().regex(/^\w+$/)),
});

async function writeJobs({ pool }: Database, file: string): Promise<void> {
  const { rows } =
    await pool.query(`select row_to_json(job)::text as json from (select ${JOB_COLUMNS} from pgboss.job
    where state in ('created', 'retry', 'active') and name not like '\\_\\_%') job`);
  await writeFile(file, (rows as { json: string }[]).map(({ json }) => `${json}\n`).join(''));
}

/** Links cost no space, and keep a file that is deleted while the archive is being written. */
async function linkFolder(from: string, to: string): Promise<void> {
  await mkdir(to, { recursive: true });
  try {
    for (const name of await readdir(from))
      await link(join(from, name), join(to, name)).catch(() => copyFile(join(from, name), join(to, name)));
  } catch (error) {
    // It has just been deleted, or is still being uploaded.
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    await rm(to, { recursive: true });
  }
}

/** Each call makes `target` hold the files of just those uploads that the database has now. */
function mediaMirror(database: Database, files: MediaFiles, target: string): () => Promise<number> {
  const mirroredIds = new Set<string>();
  const copyOf = (id: string): string => join(target, files.pathOf(id));
  return async () => {
    const ids = new Set((await database.db.select({ id: media.id }).from(media)).map(({ id }) => id));
    for (const id of [...mirroredIds].filter((each) => !ids.has(each))) {
      await rm(copyOf(id), { recursive: true });
      mirroredIds.delete(id);
    }
    for (const id of [...ids].filter((each) => !mirroredIds.has(each))) {
      await linkFolder(join(files.root, files.pathOf(id)), copyOf(id));
      if (existsSync(copyOf(id))) mirroredIds.add(id);
    }
    return mirroredIds.size;
  };
}

/** Writes the database, as one snapshot, and its media to a gzipped tar file. It works while the server runs. */
export async function backUp({ infrastructure, services }: Application, file: string): Promise<string> {
  const { database, settings } = infrastructure;
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  if (!existsSync(dirname(file)))
    throw new OperatorError(`There is no folder ${dirname(file)} to write into.`);
  const folder = await makeStagingDir(settings.DATA_DIR);
  const partial = `${file}.partial`;
  try {
    const mirrorMedia = mediaMirror(database, services.mediaFiles, join(folder, 'media'));
    let mediaCount = await mirrorMedia();
    const tables = await writeSnapshot(database, folder, async () => {
      await writeJobs(database, join(folder, 'jobs.jsonl'));
      mediaCount = await mirrorMedia();
    });
    await writeFile(
      join(folder, 'backup.json'),
      JSON.stringify({ product: 'car-convoy-social', version: migrations().length, tables }),
    );
    // The archive's own gzip would run on the thread that relays voice.
    await pipeline(
      createTar({ cwd: folder, portable: true, maxReadSize: READ_BYTES }, await readdir(folder)),
      createGzip({ level: 3, chunkSize: READ_BYTES }),
      createWriteStream(partial, { mode: 0o600, flush: true }),
    );
    await rename(partial, file);
    return `Wrote ${file}, with ${await database.db.$count(users)} account(s) and ${mediaCount} photos and clips. It holds private data, so keep it safe.`;
  } finally {
    await rm(folder, { recursive: true, force: true });
    await rm(partial, { force: true });
  }
}
