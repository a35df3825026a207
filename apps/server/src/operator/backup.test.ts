import { existsSync } from 'node:fs';
import { readdir, readFile, stat, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR_MS } from '@convoy/core';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { apiAs } from '../../test/accounts';
import { activeConvoyOf } from '../../test/convoys';
import { fixesOf, uploadDrive } from '../../test/drives';
import { upload } from '../../test/media';
import { expectReleaseData, RELEASE_BACKUP } from '../../test/release-fixture';
import { clubOf, dumpDatabase, postAs, say } from '../../test/social';
import { copyOfFreshDataDir, scratchDir, TestServer, useTestServer } from '../../test/test-server';
import { openApplication } from '../application';
import { readSettings } from '../runtime/settings';
import { restore } from './restore';
import { runOperatorCommand } from './run';
import { makeStagingDir } from './staging';

const server = useTestServer();

async function backUpToFile() {
  const file = join(await scratchDir(), 'backup.tar.gz');
  await runOperatorCommand(server.settings, 'backUp', file);
  return file;
}

async function serverRestoredFrom(file) {
  const target = { DATA_DIR: await copyOfFreshDataDir(), DATABASE_URL: '' };
  await restore(readSettings(target), file);
  const restored = new TestServer();
  await restored.start(target);
  onTestFinished(() => restored.stop());
  return restored;
}

const rowsOf = async (each, sql, values) => (await each.infrastructure.database.pool.query(sql, values)).rows;

test('a backup taken while the server runs restores every row, file and waiting job', async () => {
  const {
    id,
    leader,
    members: [member],
  } = await activeConvoyOf(server);
  const photo = await upload(server, leader);
  await postAs(leader, { mediaIds: [photo.id], driveId: (await uploadDrive(leader, fixesOf(5200))).id });
  await say(member, (await clubOf(leader, [member])).id, 'Back\\slash "quoted"\n');
  const ownTables = async (each) =>
    Object.entries(await dumpDatabase(each))
      .filter(([name]) => name.startsWith('public.'))
      .sort();
  const file = await backUpToFile();
  await expect(runOperatorCommand(server.settings, 'backUp', file)).rejects.toThrow(/already exists/);

  const restored = await serverRestoredFrom(file);
  expect(await ownTables(restored)).toEqual(await ownTables(server));
  expect(await (await fetch(restored.url + photo.url)).arrayBuffer()).toEqual(
    await (await fetch(server.url + photo.url)).arrayBuffer(),
  );
  await restored.advanceClock(12 * HOUR_MS);
  await expect
    .poll(async () => (await apiAs(restored.url, leader.token).convoys.get({ id })).state)
    .toBe('ended');
});

test('any text comes back from a backup as it was', async () => {
  const awkward = fc.constantFrom(...'\n\r\u2028\u2029\u0085\ufeff\ufffd\\"\',[]{}$&🏁', 'NULL', '\\u0000');
  const anyText = fc
    .string({ unit: fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 3 })), size: 'medium' })
    .map((text) => text.replaceAll('\0', ''));
  // The last is longer than anything that is read at once, so that reads end inside its characters.
  const texts = [
    ...fc.sample(anyText, { seed: 7, numRuns: process.env.LONG_TESTS ? 50_000 : 1000 }),
    'é\u2028🏁'.repeat(120_000),
  ];
  const { id } = await server.signUp();
  await rowsOf(
    server,
    `with given as (select * from unnest($2::text[]) with ordinality given(text, number)),
      as_json as (insert into posts (id, author_id, caption, drive, created_at)
        select gen_random_uuid(), $1, number, jsonb_build_array(text), now() from given)
    insert into cars (owner_id, year, make, model, role, tags, created_at)
      select $1, number, text, '', 'daily', array[text], now() from given`,
    [id, texts],
  );
  const rows = await rowsOf(
    await serverRestoredFrom(await backUpToFile()),
    `select make, tags, drive from cars join posts on caption = year::text and author_id = owner_id
      where owner_id = $1 order by year`,
    [id],
  );
  const isWhole = (text, { make, tags, drive }) => [make, ...tags, ...drive].every((each) => each === text);
  expect(rows).toHaveLength(texts.length);
  expect(texts.find((text, index) => !isWhole(text, rows[index]))?.slice(0, 200)).toBeUndefined();
});

test('a backup lets writes through as it goes, and is still of one moment', async () => {
  const { id } = await server.signUp();
  await rowsOf(
    server,
    `insert into driven_days (user_id, day, distance_m) select $1, number, 100 from generate_series(1, 20000) number`,
    [id],
  );
  let [isDone, writeCount] = [false, 0];
  const file = backUpToFile().finally(() => (isDone = true));
  // Each write takes a row out and shares its metres between an old row and a new one, so the sum never changes.
  while (!isDone)
    await rowsOf(
      server,
      `with taken as (delete from driven_days where user_id = $1 and day = $2::int::text),
        given as (update driven_days set distance_m = distance_m + 60 where user_id = $1 and day = (20001 - $2::int)::text)
      insert into driven_days (user_id, day, distance_m) values ($1, 'new ' || $2::int, 40)`,
      [id, ++writeCount],
    );
  const [{ sumM, keptCount }] = await rowsOf(
    await serverRestoredFrom(await file),
    `select sum(distance_m)::int as "sumM", count(*) filter (where distance_m = 40)::int as "keptCount"
      from driven_days where user_id = $1`,
    [id],
  );
  expect(sumM).toBe(2_000_000);
  expect(keptCount).toBeGreaterThan(10);
});

test('a backup from the wrong data folder, or into a missing one, is refused', async () => {
  const folder = await scratchDir();
  await expect(
    runOperatorCommand(readSettings({ DATA_DIR: join(folder, 'data') }), 'backUp', join(folder, 'backup')),
  ).rejects.toThrow(/no database in/);
  await expect(runOperatorCommand(server.settings, 'backUp', join(folder, 'missing/backup'))).rejects.toThrow(
    /no folder/,
  );
  expect(await readdir(folder)).toEqual([]);
});

test('what a killed backup left is removed after a day', async () => {
  const { DATA_DIR } = server.settings;
  const [abandoned, inUse] = [await makeStagingDir(DATA_DIR), await makeStagingDir(DATA_DIR)];
  await utimes(abandoned, new Date(), new Date(Date.now() - 25 * HOUR_MS));
  await server.runScheduled('sweep-staging');
  await expect.poll(() => [abandoned, inUse].map(existsSync)).toEqual([false, true]);
});

test('the first release’s backup opens, and nothing replaces data unasked or from a damaged file', async () => {
  const target = { DATA_DIR: await copyOfFreshDataDir(), DATABASE_URL: '' };
  await restore(readSettings(target), RELEASE_BACKUP);
  await expect(restore(readSettings(target), RELEASE_BACKUP)).rejects.toThrow(/add --force/);
  const cutOff = join(await scratchDir(), 'cut.tar.gz');
  await writeFile(cutOff, (await readFile(RELEASE_BACKUP)).subarray(0, -100));
  await expect(restore(readSettings(target), cutOff, { isForced: true })).rejects.toThrow(
    /damaged or cut off/,
  );
  await restore(readSettings(target), RELEASE_BACKUP, { isForced: true });
  await expectReleaseData(target);
});

test('a folder from a newer release is refused untouched', async () => {
  const DATA_DIR = await copyOfFreshDataDir();
  await writeFile(join(DATA_DIR, 'version'), '9999\n');
  const listing = async () =>
    Promise.all(
      (await readdir(DATA_DIR, { recursive: true })).map(async (name) => [
        name,
        (await stat(join(DATA_DIR, name))).mtimeMs,
      ]),
    );
  const before = await listing();
  await expect(openApplication(readSettings({ DATA_DIR }))).rejects.toThrow(/newer release/);
  expect(await listing()).toEqual(before);
});
