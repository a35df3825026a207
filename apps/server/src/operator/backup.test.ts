import { existsSync } from 'node:fs';
import { readdir, readFile, stat, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR_MS } from '@convoy/core';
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

test('a backup taken while the server runs restores every row, file and waiting job', async () => {
  const {
    id,
    leader,
    members: [member],
  } = await activeConvoyOf(server);
  const photo = await upload(server, leader);
  await postAs(leader, { mediaIds: [photo.id], driveId: (await uploadDrive(leader, fixesOf(5200))).id });
  await say(member, (await clubOf(leader, [member])).id, 'Back\\slash "quoted"\n');
  const file = join(await scratchDir(), 'backup.tar.gz');
  const ownTables = async (each) =>
    Object.entries(await dumpDatabase(each))
      .filter(([name]) => name.startsWith('public.'))
      .sort();
  await runOperatorCommand(server.settings, 'backUp', file);
  await expect(runOperatorCommand(server.settings, 'backUp', file)).rejects.toThrow(/already exists/);

  const target = { DATA_DIR: await copyOfFreshDataDir(), DATABASE_URL: '' };
  await restore(readSettings(target), file);
  const restored = new TestServer();
  await restored.start(target);
  onTestFinished(() => restored.stop());
  expect(await ownTables(restored)).toEqual(await ownTables(server));
  expect(await (await fetch(restored.url + photo.url)).arrayBuffer()).toEqual(
    await (await fetch(server.url + photo.url)).arrayBuffer(),
  );
  await restored.advanceClock(12 * HOUR_MS);
  await expect
    .poll(async () => (await apiAs(restored.url, leader.token).convoys.get({ id })).state)
    .toBe('ended');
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
