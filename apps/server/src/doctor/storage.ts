import { constants, existsSync } from 'node:fs';
import { access, stat } from 'node:fs/promises';
import pg from 'pg';
import { formatBytes } from '../geo/regions/disk-room';
import { sendOperatorCommand } from '../operator/channel';
import { freeBytesAt } from '../runtime/disk';
import { connectToLockHolder } from '../runtime/folder-lock';
import type { Settings } from '../runtime/settings';
import { failed, type Finding, passed, reasonOf, warned } from './finding';

/** Ten of the largest clips. */
const LOW_BYTES = 2e9;
const OLDEST_POSTGRES = 15;

export async function checkDisk({ DATA_DIR, DISK_RESERVE_MB }: Settings): Promise<Finding[]> {
  if (!existsSync(DATA_DIR))
    return [
      failed(`${DATA_DIR} does not exist.`, 'Set DATA_DIR as the server has it, or start the server once.'),
    ];
  try {
    await access(DATA_DIR, constants.R_OK | constants.W_OK);
  } catch (error) {
    return [failed(reasonOf(error), `Run this as the server’s user, who must own ${DATA_DIR}.`)];
  }
  const freeBytes = await freeBytesAt(DATA_DIR);
  const spareBytes = freeBytes - DISK_RESERVE_MB * 1e6;
  const room = `${formatBytes(freeBytes)} free in ${DATA_DIR}.`;
  const makeRoom = 'Delete old backups or regions, or enlarge the disk.';
  const isShared = ((await stat(DATA_DIR)).mode & constants.S_IROTH) !== 0;
  return [
    spareBytes < 0
      ? failed(`${room} That is under DISK_RESERVE_MB, so uploads are refused.`, makeRoom)
      : spareBytes < LOW_BYTES
        ? warned(room, makeRoom)
        : passed(room),
    ...(isShared
      ? [warned('Every user of this machine can look into it.', `Run: chmod 700 ${DATA_DIR}`)]
      : []),
  ];
}

/** Only the server may open it, since opening it migrates it. */
async function checkEmbedded(dataDir: string): Promise<Finding> {
  const server = existsSync(dataDir) ? await connectToLockHolder(dataDir) : null;
  return server
    ? passed(`Embedded, ${await sendOperatorCommand(server, ['measureDatabase'])}.`)
    : warned(
        'The embedded database is not open, so it was not checked.',
        'Start the server, and run this again.',
      );
}

async function checkPostgres(connectionString: string): Promise<Finding> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    const { rows } = await client.query(`select current_setting('server_version_num')::int / 10000 as major,
      (select count(*) = 2 from pg_available_extensions where name in ('pg_trgm', 'unaccent')) as "hasExtensions"`);
    const { major, hasExtensions } = rows[0] as { major: number; hasExtensions: boolean };
    return major >= OLDEST_POSTGRES && hasExtensions
      ? passed(`Postgres ${major}.`)
      : failed(
          `Postgres ${major} will not do.`,
          `Use ${OLDEST_POSTGRES} or later, with pg_trgm and unaccent.`,
        );
  } catch (error) {
    return failed(`Postgres: ${reasonOf(error)}`, 'Check DATABASE_URL, and that Postgres is running.');
  } finally {
    await client.end();
  }
}

export async function checkDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Finding[]> {
  return [await (DATABASE_URL ? checkPostgres(DATABASE_URL) : checkEmbedded(DATA_DIR))];
}
