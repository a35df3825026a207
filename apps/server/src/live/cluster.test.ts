import { once } from 'node:events';
import { connect, createServer as createTcpServer } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { Conversation } from '@convoy/client';
import { CLOSE_CODES } from '@convoy/contract';
import { HOUR_MS, VOICE_FRAME_SAMPLES, VOICE_RATE_HZ } from '@convoy/core';
import { SimulatedPhone } from '@convoy/sim';
import { Valkey } from 'iovalkey';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { apiAs, signUp } from '../../test/accounts';
import { startPostgres, startValkey } from '../../test/backing-services';
import { NEW_CONVOY } from '../../test/convoys';
import { freshPostgresUrl } from '../../test/postgres';
import { newPushToken, pushService } from '../../test/push-service';
import { expectReleaseData, RELEASE_BACKUP } from '../../test/release-fixture';
import { spawnServer } from '../../test/server-process';
import { newEvent, say } from '../../test/social';
import { scratchDir } from '../../test/test-server';
import { TestSocket } from '../../test/test-socket';
import { restore } from '../operator/restore';
import { readSettings } from '../runtime/settings';

let postgres, valkey, environment;
const nodes = [];

beforeAll(async () => {
  [postgres, valkey] = await Promise.all([startPostgres(), startValkey()]);
  environment = {
    DATA_DIR: await scratchDir(),
    DATABASE_URL: postgres.url,
    VALKEY_URL: valkey.url,
    LOG_LEVEL: 'silent',
  };
  nodes.push(...(await Promise.all([1, 2].map(() => spawnServer(['serve'], environment)))));
});

afterAll(async () => {
  await Promise.all(nodes.map((node) => node.stop()));
  await Promise.all([postgres.remove(), valkey.remove()]);
});

/** A load balancer that prefers one node and falls back to the other. */
async function balancerFor(preferred) {
  const balancer = createTcpServer((client) => {
    const node = [nodes[preferred], ...nodes].find(({ child }) => child.signalCode === null);
    const upstream = connect(new URL(node.url).port, '127.0.0.1');
    pipeline(client, upstream, client).catch(() => {});
  });
  await once(balancer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void balancer.close());
  return `http://127.0.0.1:${balancer.address().port}`;
}

/** A convoy under way, with its leader on one node and a member on the other. */
async function spreadConvoy() {
  const [front, back] = await Promise.all(
    [0, 1].map(async (index) => {
      const url = await balancerFor(index);
      const user = await signUp(url);
      const phone = new SimulatedPhone(url);
      const driver = await phone.launch();
      await driver.session.begin(user.token);
      onTestFinished(() => phone.kill());
      return { ...user, phone, driver };
    }),
  );
  const { id, code } = await front.driver.convoy.create(NEW_CONVOY);
  await back.driver.convoy.join(code);
  await front.driver.convoy.start(id);
  const conversation = new Conversation(front.driver, id);
  onTestFinished(conversation.open());
  let lat = 46;
  const positionOfBack = () => front.driver.convoy.channel(id).markers.getState()[back.id]?.position;
  const expectLive = async (timeout = 10_000) => {
    lat += 0.001;
    await expect
      .poll(
        async () => (
          await back.phone.location.deliver({
            lat,
            lon: 8,
            ts: Date.now(),
            accuracyM: 5,
            speedMps: 10,
            heading: 0,
          }),
          positionOfBack()?.lat ?? 0
        ),
        { timeout },
      )
      .toBeCloseTo(lat, 5);
  };
  await expectLive();
  return {
    id,
    front,
    back,
    expectLive,
    positionOfBack,
    bodies: () => conversation.state.getState().messages.map(({ body }) => body),
  };
}

test('positions, presence, voice, chat and Leave cross between nodes, and Valkey holds no key', async () => {
  const { id, front, back, positionOfBack, bodies } = await spreadConvoy();
  await expect.poll(() => front.driver.convoy.channel(id).state.getState().onlineUserIds).toHaveLength(2);
  back.driver.voice.setPressed(true);
  await expect
    .poll(
      () => (
        back.phone.audio.hear(new Float32Array(VOICE_FRAME_SAMPLES), VOICE_RATE_HZ),
        front.phone.audio.played.length
      ),
    )
    .toBeGreaterThan(0);
  await say(back, id, 'Hello');
  await expect.poll(bodies).toEqual(['Hello']);
  await back.driver.convoy.leave(id);
  await expect.poll(positionOfBack).toBeUndefined();
  const client = new Valkey(valkey.url);
  expect(await client.dbsize()).toBe(0);
  client.disconnect();
});

test('wrong guesses are counted across nodes', async () => {
  const { email } = await signUp(nodes[0].url);
  const statuses = [];
  while (!statuses.includes(429) && statuses.length < 50)
    statuses.push(
      await apiAs(nodes[0].url, null)
        .auth.signIn({ email, password: 'wrong' })
        .catch(({ status }) => status),
    );
  await expect(apiAs(nodes[1].url, null).auth.signIn({ email, password: 'wrong' })).rejects.toMatchObject({
    status: 429,
  });
});

test('a removal and a sign-out take effect while Valkey is down, and its restart heals the rest', async () => {
  const [kept, cut] = [await spreadConvoy(), await spreadConvoy()];
  const watching = await TestSocket.open(nodes[1].url, cut.front.token);
  await valkey.stop();
  await say(kept.back, kept.id, 'Unheard');
  await cut.front.api.convoys.remove({ id: cut.id, userId: cut.back.id });
  await expect.poll(() => cut.back.driver.convoy.channel(cut.id).state.getState().closed).toBe('removed');
  await cut.front.api.auth.signOut();
  expect(await watching.closed).toBe(CLOSE_CODES.unauthenticated);
  await valkey.start();
  await kept.expectLive();
  await expect.poll(kept.bodies).toEqual(['Unheard']);
});

test('positions flow while Postgres restarts, and a message sent meanwhile arrives after', async () => {
  const { id, back, expectLive, bodies } = await spreadConvoy();
  await postgres.stop();
  await new Conversation(back.driver, id).send('Patient');
  await expectLive();
  await postgres.start();
  await expect.poll(bodies, { timeout: 30_000 }).toEqual(['Patient']);
});

test('when a node is killed its driver is live again within 5 s, with no message lost or doubled and no job run twice', async () => {
  const { id, front, back, expectLive, bodies } = await spreadConvoy();
  const token = newPushToken();
  await front.api.notifications.registerPushToken({ token });
  await front.api.chat.setMuted({ id, isOn: true });
  await front.api.events.create(newEvent({ startsAt: new Date(Date.now() + HOUR_MS + 4000).toISOString() }));
  const sent = Array.from({ length: 30 }, (_, index) => `message ${index}`);
  const conversation = new Conversation(back.driver, id);
  for (const body of sent) await conversation.send(body);
  await expect.poll(() => bodies().length, { interval: 5 }).toBeGreaterThan(3);
  await nodes[1].stop('SIGKILL');
  await expectLive(5000);
  nodes[1] = await spawnServer(['serve'], environment);
  await expect.poll(bodies, { timeout: 20_000 }).toEqual(sent);
  await expect.poll(() => pushService.sentTo(token)).toMatchObject([{ title: 'Cars and coffee' }]);
});

test('a backup of an embedded server restores onto Postgres, but not under a running node', async () => {
  await expect(restore(readSettings(environment), RELEASE_BACKUP, { isForced: true })).rejects.toThrow(
    /server is running/,
  );
  const target = { DATA_DIR: await scratchDir(), DATABASE_URL: await freshPostgresUrl() };
  await restore(readSettings(target), RELEASE_BACKUP);
  await expectReleaseData(target);
});
