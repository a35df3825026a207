import fs from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@convoy/core';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { copyOfFreshDataDir, useTestServer } from '../../test/test-server';
import { readSettings } from '../runtime/settings';
import { startServer } from '../server';
import { openDurablePglite } from './durable-pglite';

const server = useTestServer({ LOG_LEVEL: 'silent' });

test('the embedded database syncs to disk on every commit', async () => {
  const db = await openDurablePglite(join(await copyOfFreshDataDir(), 'database'));
  await db.exec('create table notes (id int)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let id = 0; id < 5; id++) await db.query('insert into notes values ($1)', [id]);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(5);
  await db.close();
});

test('the embedded database’s log does not grow for as long as the server runs', async () => {
  const { pool } = server.infrastructure.database;
  const logFileCount = () =>
    fs.readdirSync(join(server.settings.DATA_DIR, 'database/pg_wal')).filter((name) => /^\d/.test(name))
      .length;
  for (let files = 0; files < 8; files++) await pool.query('select pg_current_xact_id(), pg_switch_wal()');
  expect(logFileCount()).toBeGreaterThanOrEqual(8);
  await server.runScheduled('checkpoint');
  await expect.poll(logFileCount).toBeLessThanOrEqual(5);
});

test('the embedded database comes back by itself from a crash, with all that it had', async () => {
  const user = await server.signUp();
  const { pool } = server.infrastructure.database;
  const logDir = join(server.settings.DATA_DIR, 'database/pg_wal');
  fs.renameSync(logDir, `${logDir}.away`);
  const write = () => pool.query('select pg_current_xact_id(), pg_switch_wal()');
  await expect(write().then(write).then(write)).rejects.toThrow(/not answering/);
  await expect(user.api.account.get()).rejects.toMatchObject({
    status: 503,
    message: expect.stringMatching(/database/),
  });
  fs.renameSync(`${logDir}.away`, logDir);
  await expect.poll(() => user.api.account.get(), { timeout: 60_000 }).toMatchObject({ id: user.id });
});

test('a second server on the same embedded database is refused', async () => {
  const settings = readSettings({ PORT: '0', DATA_DIR: await copyOfFreshDataDir() });
  const first = await startServer(settings);
  await expect(startServer(settings)).rejects.toThrow(/already using/);
  await first.close();
  await (await startServer(settings)).close();
});

test('a start makes up for the nights that were missed, and takes up a job that a kill cut off', async () => {
  const { id } = await server.signUp();
  const rowsOf = async (query) => (await server.infrastructure.database.pool.query(query, [id])).rows;
  await rowsOf('update users set is_premium = true where id = $1');
  await rowsOf(`insert into pgboss.job (name, data, state, started_on, retry_limit)
    values ('review-premium', jsonb_build_object('userId', $1::text), 'active', now(), 8)`);
  await server.advanceClock(181 * DAY_MS);
  await server.restart();
  await expect.poll(() => rowsOf('select from sessions where user_id = $1')).toEqual([]);
  await expect
    .poll(() => rowsOf('select is_premium from users where id = $1'))
    .toEqual([{ is_premium: false }]);
});

test('a failed transaction undoes its queries and drops its effects, while others go on', async () => {
  const { database } = server.infrastructure;
  await database.db.execute(sql`create table notes (id int primary key)`);
  const effects = [];
  const save = (id, fail) =>
    database.transaction(async () => {
      await database.db.execute(sql`insert into notes values (${id})`);
      database.afterCommit(() => effects.push(id));
      if (fail) await database.db.execute(sql`insert into notes values (${id})`);
    });
  const failAlone = () => database.db.execute(sql`select 1 / 0`);
  await Promise.allSettled([save(1), failAlone(), save(2, true), failAlone(), save(3)]);
  const { rows } = await database.db.execute(sql`select id from notes order by id`);
  expect(rows).toEqual([{ id: 1 }, { id: 3 }]);
  expect(effects.sort()).toEqual([1, 3]);
});
