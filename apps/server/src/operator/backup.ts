import { createWriteStream, existsSync } from 'node:fs';
import { copyFile, link, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { create as createTar } from 'tar';
import { z } from 'zod';
import type { Application } from '../application';
import type { Database } from '../database/database';
import { migrations } from '../database/migrations';
import { users } from '../tables/account';
import { media } from '../tables/media';
import { OperatorError } from '../runtime/errors';
import { makeStagingDir } from './staging';

const ROWS_PER_FETCH = 2000;
/** Reminders, expiries and pushes that have yet to run. */
export const JOB_COLUMNS = 'name, data, start_after, retry_limit, retry_delay, retry_backoff, keep_until';

export const BackupManifest = z.object({
  product: z.literal('car-convoy-social'),
  version: z.int(),
  tables: z.array(z.string().regex(/^\w+$/)),
});

/** Every table, each after those that it refers to. */
async function tablesInOrder({ pool }: Database): Promise<string[]> {
  const { rows } = await pool.query(`select relname::text as name,
    array(select (select relname::text from pg_class where oid = confrelid) from pg_constraint where conrelid = own.oid and contype = 'f') as parents
    from pg_class own where relnamespace = 'public'::regnamespace and relkind = 'r' order by 1`);
  const parentsOf = new Map(
    (rows as { name: string; parents: string[] }[]).map(({ name, parents }) => [name, parents]),
  );
  const withParents = (name: string): string[] => [
    ...(parentsOf.get(name) ?? []).filter((parent) => parent !== name).flatMap(withParents),
    name,
  ];
  return [...new Set([...parentsOf.keys()].flatMap(withParents))];
}

async function dump({ pool }: Database, query: string, file: string): Promise<void> {
  await pool.query(
    `declare backup cursor for select row_to_json(each_row)::text as json from (${query}) each_row`,
  );
  async function* lines(): AsyncIterable<string> {
    for (
      let rows;
      (rows = (await pool.query(`fetch ${ROWS_PER_FETCH} from backup`)).rows as { json: string }[]).length >
      0;
    )
      yield rows.map(({ json }) => `${json}\n`).join('');
  }
  await writeFile(file, lines());
  await pool.query('close backup');
}

/** Writes the database, as one snapshot, and its media to a gzipped tar file. It works while the server runs. */
export async function backUp({ infrastructure, services }: Application, file: string): Promise<string> {
  const { database, settings } = infrastructure;
  const { mediaFiles } = services;
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  if (!existsSync(dirname(file)))
    throw new OperatorError(`There is no folder ${dirname(file)} to write into.`);
  const folder = await makeStagingDir(settings.DATA_DIR);
  const partial = `${file}.partial`;
  try {
    const mediaCount = await database.transaction(async () => {
      await database.pool.query('set transaction isolation level repeatable read');
      const tables = await tablesInOrder(database);
      for (const table of tables)
        await dump(database, `select * from "${table}"`, join(folder, `${table}.jsonl`));
      await dump(
        database,
        `select ${JOB_COLUMNS} from pgboss.job where state in ('created', 'retry', 'active') and name not like '\\_\\_%'`,
        join(folder, 'jobs.jsonl'),
      );
      await writeFile(
        join(folder, 'backup.json'),
        JSON.stringify({ product: 'car-convoy-social', version: migrations().length, tables }),
      );
      // Links cost no space, and keep a file that is deleted while the archive is being written.
      const ids = (await database.db.select({ id: media.id }).from(media))
        .map(({ id }) => id)
        .filter((id) => existsSync(join(mediaFiles.root, mediaFiles.pathOf(id))));
      for (const path of ids.map((id) => mediaFiles.pathOf(id))) {
        await mkdir(join(folder, 'media', path), { recursive: true });
        for (const name of await readdir(join(mediaFiles.root, path))) {
          const [from, to] = [join(mediaFiles.root, path, name), join(folder, 'media', path, name)];
          await link(from, to).catch(() => copyFile(from, to));
        }
      }
      return ids.length;
    });
    await pipeline(
      createTar({ cwd: folder, gzip: { level: 3 }, portable: true }, await readdir(folder)),
      createWriteStream(partial, { mode: 0o600, flush: true }),
    );
    await rename(partial, file);
    return `Wrote ${file}, with ${await database.db.$count(users)} account(s) and ${mediaCount} photos and clips. It holds private data, so keep it safe.`;
  } finally {
    await rm(folder, { recursive: true, force: true });
    await rm(partial, { force: true });
  }
}
