import { spawn, spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, inject, onTestFinished, test } from 'vitest';
import { activeConvoyOf } from '../test/convoys';
import { taggedPhoto } from '../test/media';
import { postAs } from '../test/social';
import { scratchDir, TestServer } from '../test/test-server';
import { TestSocket } from '../test/test-socket';

const DISK_MB = 160;
const IN_OWN_NAMESPACE = ['--map-root-user', '--mount'];
const canMount = spawnSync('unshare', [...IN_OWN_NAMESPACE, 'true']).status === 0;

/** A small file system in memory, mounted where only one process of ours sees it. */
async function smallDisk() {
  const script = `mount -t tmpfs -o size=${DISK_MB}m tmpfs "$0" && cd "$0" && echo mounted && exec cat`;
  const holder = spawn('unshare', [...IN_OWN_NAMESPACE, 'sh', '-c', script, await scratchDir()]);
  onTestFinished(() => void holder.stdin.end());
  await once(holder.stdout, 'data');
  return `/proc/${holder.pid}/cwd`;
}

async function serverWith(environment) {
  const server = new TestServer();
  await server.start({ LOG_LEVEL: 'silent', ...environment });
  onTestFinished(() => server.stop());
  return server;
}

async function queuePhotoUntilRefused(server, user) {
  const { phone, driver } = await server.phoneOf(user);
  const id = randomUUID();
  await driver.outbox.add({
    id,
    kind: 'post',
    post: { caption: '', isLocal: true },
    files: [{ name: phone.files.add(await taggedPhoto()), kind: 'photo', width: 4, height: 3 }],
  });
  await expect.poll(() => driver.outbox.state.getState().attempts[id]?.reason).toMatch(/disk is full/);
  return id;
}

const postIdsOf = async ({ api, id }) => (await api.posts.ofUser({ id })).items.map((post) => post.id);

test('a disk that is nearly full refuses uploads alone, and the queued post goes later', async () => {
  const server = await serverWith({ DISK_RESERVE_MB: '1e12' });
  const user = await server.signUp();
  const queuedId = await queuePhotoUntilRefused(server, user);
  const { id } = await postAs(user);
  server.settings.DISK_RESERVE_MB = 0;
  await expect.poll(() => postIdsOf(user)).toEqual([queuedId, id]);
});

test.skipIf(!canMount)(
  'a disk that is really full gets a clear error, stops no position, loses nothing and heals (needs Linux namespaces)',
  async () => {
    const disk = await smallDisk();
    await cp(inject('freshDataDir'), join(disk, 'data'), { recursive: true });
    const server = await serverWith({ DATA_DIR: join(disk, 'data'), DISK_RESERVE_MB: '0' });
    const { id, leader } = await activeConvoyOf(server);
    const socket = await TestSocket.inConvoy(server.url, leader.token, id);
    const expectPositionsToFlow = async () => {
      const countBefore = socket.positionFrames.length;
      socket.report(id, {});
      await expect.poll(() => socket.positionFrames.length).toBeGreaterThan(countBefore);
    };
    await expectPositionsToFlow();
    await postAs(leader);
    const acknowledged = await postIdsOf(leader);
    // Until the hourly vacuum has made a table's visibility map, even reading the table can need room.
    const { pool } = server.infrastructure.database;
    await pool.query('vacuum');

    const filler = join(disk, 'filler');
    await expect(writeFile(filler, Buffer.alloc(DISK_MB * 2 ** 20))).rejects.toThrow(/ENOSPC/);
    const postUntilRefused = async () => {
      for (;;) acknowledged.push((await postAs(leader, { caption: randomBytes(900).toString('hex') })).id);
    };
    await expect(postUntilRefused()).rejects.toThrow(/disk is full/);
    const queuedId = await queuePhotoUntilRefused(server, leader);
    expect((await postIdsOf(leader)).sort()).toEqual(acknowledged.sort());

    // Sooner or later the database needs another file for its log, and crashes.
    const writeUntilCrashed = async () => {
      for (;;) await pool.query('select pg_current_xact_id(), pg_switch_wal()');
    };
    await expect(writeUntilCrashed()).rejects.toThrow(/not answering/);
    await expect(postAs(leader)).rejects.toMatchObject({ status: 503 });
    await expectPositionsToFlow();

    await rm(filler);
    await expect
      .poll(async () => (await postIdsOf(leader)).sort(), { timeout: 60_000 })
      .toEqual([...acknowledged, queuedId].sort());
  },
);
