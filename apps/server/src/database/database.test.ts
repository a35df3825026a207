import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { copyOfFreshDataDir, useTestServer } from '../../test/test-server';
import { readSettings } from '../runtime/settings';
import { startServer } from '../server';
import { openDurablePglite } from './durable-pglite';

const server = useTestServer();

test('the embedded database syncs to disk on every commit', async () => {
  const db = await openDurablePglite(join(await copyOfFreshDataDir(), 'database'));
  await db.exec('create table notes (id int)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let id = 0; id < 5; id++) await db.query('insert into notes values ($1)', [id]);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(5);
  await db.close();
});

test('a second server on the same embedded database is refused', async () => {
  const settings = readSettings({ PORT: '0', DATA_DIR: await copyOfFreshDataDir() });
  const first = await startServer(settings);
  await expect(startServer(settings)).rejects.toThrow(/already using/);
  await first.close();
  await (await startServer(settings)).close();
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
