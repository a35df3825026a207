import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect, createServer as createTcpServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { uploadMedia } from '@convoy/client';
import { API_PREFIX, CLOSE_CODES } from '@convoy/contract';
import { MINUTE_MS } from '@convoy/core';
import { SimulatedPhone } from '@convoy/sim';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { signUp } from '../test/accounts';
import { freePort } from '../test/backing-services';
import { NEW_CONVOY } from '../test/convoys';
import { taggedPhoto } from '../test/media';
import { seededRandom } from '../test/regions';
import { spawnServer } from '../test/server-process';
import { say } from '../test/social';
import { copyOfFreshDataDir, useTestServer } from '../test/test-server';
import { TestSocket } from '../test/test-socket';
import { MAX_REQUESTS_PER_MINUTE } from './http-server';
import { readSettings } from './runtime/settings';

test('kill -9 during writes and uploads loses nothing acknowledged, and a convoy carries on by itself', async () => {
  const environment = { DATA_DIR: await copyOfFreshDataDir(), PORT: String(await freePort()) };
  let server = await spawnServer(['serve'], environment);
  onTestFinished(() => server.stop());
  const [user, watcher] = [await signUp(server.url), await signUp(server.url)];
  const phone = new SimulatedPhone(server.url);
  const driver = await phone.launch();
  onTestFinished(() => phone.kill());
  await driver.session.begin(user.token);
  const { id, code } = await driver.convoy.create(NEW_CONVOY);
  await watcher.api.convoys.join({ code, consent: true });
  await driver.convoy.start(id);

  const random = seededRandom(9);
  const photo = await taggedPhoto();
  const acknowledged = [];
  for (let kills = 0; kills < (process.env.LONG_TESTS ? 50 : 2); kills++) {
    // Fresh accounts, since one would soon reach its limit of messages and uploads.
    const [writer, reader] = [await signUp(server.url), await signUp(server.url)];
    const thread = await writer.api.chat.openDirect({ id: reader.id });
    const [messageIds, urls] = [[], []];
    const untilKilled = async (write) => {
      try {
        for (;;) await write();
      } catch {}
    };
    const writing = Promise.all([
      untilKilled(async () => messageIds.push((await say(writer, thread.id, 'Hello')).id)),
      untilKilled(async () =>
        urls.push(
          (
            await uploadMedia(
              { ports: phone, session: { serverUrl: server.url, token: writer.token } },
              phone.files.add(photo),
            )
          ).url,
        ),
      ),
    ]);
    await setTimeout(300 + 1500 * random());
    await server.stop('SIGKILL');
    await writing;
    acknowledged.push({ writer, messageIds, urls });
    server = await spawnServer(['serve'], environment);
  }

  expect(acknowledged.flatMap(({ messageIds }) => messageIds).length).toBeGreaterThan(0);
  for (const { writer, messageIds, urls } of acknowledged) {
    expect((await writer.api.account.export()).messages.map((message) => message.id)).toEqual(
      expect.arrayContaining(messageIds),
    );
    for (const url of urls)
      expect(
        (await sharp(await (await fetch(server.url + url)).arrayBuffer()).stats()).channels,
      ).toHaveLength(3);
  }
  await expect.poll(() => driver.live.isLive).toBe(true);
  await phone.location.deliver({ lat: 46, lon: 8, ts: Date.now(), accuracyM: 5, speedMps: 10, heading: 0 });
  await expect
    .poll(async () => (await watcher.api.convoys.positions({ id })).items)
    .toMatchObject([{ userId: user.id, lat: 46 }]);
});

test('on SIGTERM it closes its sockets, answers a request that has begun and exits cleanly; metrics are on their own port', async () => {
  const METRICS_PORT = String(await freePort());
  const server = await spawnServer(['serve'], { DATA_DIR: await copyOfFreshDataDir(), METRICS_PORT });
  const { token } = await signUp(server.url);
  const socket = await TestSocket.open(server.url, token);
  expect(await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text()).toMatch(
    /^convoy_live_sockets 1$/m,
  );
  const page = await fetch(`${server.url}/metrics`);
  expect(await page.text()).not.toContain('convoy_live_sockets');
  expect(page.headers.get('content-security-policy')).toContain("script-src 'self'");
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const posting = request(`${server.url}${API_PREFIX}/posts`, { method: 'POST', headers });
  await once(posting, 'continue');
  const stopped = server.stop();
  expect(await socket.closed).toBe(CLOSE_CODES.goingAway);
  const [reply] = await once(
    posting.end(JSON.stringify({ id: randomUUID(), caption: 'Just in time' })),
    'response',
  );
  await stopped;
  expect([reply.statusCode, server.child.exitCode]).toEqual([200, 0]);
});

test('bad settings are all named at start', () => {
  expect(() => readSettings({ PORT: 'http', TILES_URL: 'tiles', VALKEY_URL: 'redis://localhost' })).toThrow(
    /PORT: must be.*TILES_URL: must be/s,
  );
  expect(() => readSettings({ VALKEY_URL: 'valkey://localhost' })).toThrow(/^VALKEY_URL: needs DATABASE_URL/);
});

describe('by network address', () => {
  const server = useTestServer({ LOG_LEVEL: 'silent' });

  test('a connection that sends nothing is shed', async () => {
    const accepted = once(server.running.http.server, 'connection');
    const client = connect(server.running.port, '127.0.0.1');
    const [socket] = await accepted;
    expect(socket.timeout).toBe(2 * MINUTE_MS);
    socket.setTimeout(50);
    await once(client.resume(), 'close');
  });

  test('wrong guesses from one IPv6 network are counted together', async () => {
    const { pool } = server.infrastructure.database;
    for (const host of [1, 2, 3]) {
      await server.running.http.inject({
        method: 'POST',
        url: `${API_PREFIX}/auth/sign-in`,
        body: { email: `guess${host}@example.com`, password: 'not the password' },
        remoteAddress: `2001:db8::${host}`,
      });
    }
    expect((await pool.query('select max(count) from throttle_windows')).rows).toEqual([{ max: 3 }]);
  });

  test('a flood is refused, sockets included, while 100 busy phones behind one address are not', async () => {
    const ask = async (remoteAddress) =>
      (await server.running.http.inject({ url: `${API_PREFIX}/live`, remoteAddress })).statusCode;
    // However slow the machine, it all happens within one minute.
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => void vi.useRealTimers());
    const statuses = new Set();
    for (let count = 0; count < 100 * 200; count++) statuses.add(await ask('127.0.0.1'));
    expect(statuses).toEqual(new Set([400]));
    for (let count = 0; count < MAX_REQUESTS_PER_MINUTE && !statuses.has(429); count++)
      statuses.add(await ask('127.0.0.1'));
    expect([statuses.has(429), await ask('127.0.0.2')]).toEqual([true, 400]);
    await expect(TestSocket.open(server.url)).rejects.toThrow(/429/);
  });
});

describe.each(['is down', 'hangs'])('when mail %s', (kind) => {
  const silent = createTcpServer(() => {});
  const server = useTestServer(async () => {
    const port = await freePort();
    if (kind === 'hangs') silent.listen(port, '127.0.0.1').unref();
    return { SMTP_URL: `smtp://127.0.0.1:${port}`, LOG_LEVEL: 'silent' };
  });

  test('sign-up still works, and asking for a code says why not', async () => {
    const { email } = await server.signUp();
    await expect(server.signedOut.auth.requestCode({ email })).rejects.toMatchObject({
      status: 503,
      message: expect.stringMatching(/mail/i),
    });
  });
});
