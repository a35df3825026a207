import { createReadStream, existsSync } from 'node:fs';
import { cp, readFile, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { extract as extractTar } from 'tar';
import type { z } from 'zod';
import type { Database } from '../database/database';
import { EXTENSIONS_SQL, migrations, requireKnownVersion } from '../database/migrations';
import { users } from '../tables/account';
import { media } from '../tables/media';
import { OperatorError } from '../runtime/errors';
import type { Settings } from '../runtime/settings';
import { BackupManifest, JOB_COLUMNS } from './backup';
import { makeStagingDir } from './staging';

const BATCH_BYTES = 1_000_000;

async function unpack(file: string, folder: string): Promise<z.output<typeof BackupManifest>> {
  if (!existsSync(file)) throw new OperatorError(`There is no file at ${file}.`);
  try {
    // Unzipped here, since Node checks the length and checksum at the end, and the archive reader does not wait for them.
    await pipeline(
      createReadStream(file),
      createGunzip(),
      new Writable({ write: (_chunk, _encoding, done) => done() }),
    );
    await extractTar({
      file,
      cwd: folder,
      strict: true,
      filter: (_path, entry) => 'type' in entry && ['File', 'Directory'].includes(entry.type),
    });
    return BackupManifest.parse(JSON.parse(await readFile(join(folder, 'backup.json'), 'utf8')));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOSPC')
      throw new OperatorError('The disk is too full to unpack the backup. Nothing was changed.');
    throw new OperatorError(
      `${basename(file)} is not a backup, or is damaged or cut off. Nothing was changed.`,
    );
  }
}

/** Runs `statement` with the file's rows as a JSON array in `$1`, a few thousand at a time. */
async function load({ pool }: Database, file: string, statement: string): Promise<void> {
  let unfinished = '';
  for await (const text of createReadStream(file, { encoding: 'utf8', highWaterMark: BATCH_BYTES })) {
    // Only a line feed ends a row. `readline` would also split at U+2028, which JSON leaves as it is.
    const rows = (unfinished + text).split('\n');
    unfinished = rows.pop() ?? '';
    await pool.query(statement, [`[${rows.join()}]`]);
  }
  if (unfinished) throw new OperatorError(`The backup’s ${basename(file)} is cut off. Nothing was changed.`);
}

/** Replaces the database and media with a backup's, or changes nothing. An older backup is migrated as it loads. */
export async function restore(settings: Settings, file: string, { isForced = false } = {}): Promise<string> {
  const { openApplication } = await import('../application');
  const { infrastructure, services, close } = await openApplication(settings);
  const { database } = infrastructure;
  const { pool } = database;
  const mediaDir = services.mediaFiles.root;
  const folder = await makeStagingDir(settings.DATA_DIR);
  const migrate = async (steps: ReturnType<typeof migrations>): Promise<void> => {
    for (const statement of steps.flatMap((step) => step.sql)) await pool.query(statement);
  };
  try {
    const { version, tables } = await unpack(file, folder);
    requireKnownVersion(version, basename(file));
    const accountCount = await database.db.$count(users);
    if (accountCount > 0 && !isForced)
      throw new OperatorError(
        `This server already has ${accountCount} account(s). To replace all of its data, add --force.`,
      );
    const others = await pool.query(
      `select from pg_stat_activity where datname = current_database() and application_name like 'convoy %' and application_name <> current_setting('application_name')`,
    );
    if (others.rowCount) throw new OperatorError('A server is running on this database. Stop it first.');

    // Files are only ever added before the commit and removed after it, so a crash leaves the old data or the new, whole.
    if (existsSync(join(folder, 'media'))) await cp(join(folder, 'media'), mediaDir, { recursive: true });
    const oldIds = await database.transaction(async () => {
      const ids = await database.db.select({ id: media.id }).from(media);
      await pool.query(
        `drop schema public cascade; create schema public; ${EXTENSIONS_SQL}; delete from pgboss.job`,
      );
      await migrate(migrations().slice(0, version));
      for (const table of tables)
        await load(
          database,
          join(folder, `${table}.jsonl`),
          `insert into "${table}" select * from json_populate_recordset(null::"${table}", $1)`,
        );
      await load(
        database,
        join(folder, 'jobs.jsonl'),
        `insert into pgboss.job (${JOB_COLUMNS}) select ${JOB_COLUMNS} from json_populate_recordset(null::pgboss.job, $1) where name in (select name from pgboss.queue)`,
      );
      await migrate(migrations().slice(version));
      return ids;
    });
    for (const { id } of oldIds) if (!(await services.media.find(id))) await services.mediaFiles.remove(id);
    await pool.query('analyze');
    return `Restored ${await database.db.$count(users)} account(s) from ${basename(file)}.`;
  } finally {
    await rm(folder, { recursive: true, force: true });
    await close();
  }
}
