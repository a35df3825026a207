import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@convoy/core';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { apiAs, TEST_PASSWORD, type TestUser } from '../../../test/accounts';
import { newPushToken, pushService } from '../../../test/push-service';
import { newEvent, say } from '../../../test/social';
import { useTestServer } from '../../../test/test-server';
import { webPushService } from '../../../test/web-push-service';
import { pushTokens } from '../../tables/notifications';

const server = useTestServer({ EXPO_ACCESS_TOKEN: 'test-access-token', LOG_LEVEL: 'silent' });

afterEach(() => {
  pushService.isDown = false;
  pushService.areReceiptsReady = true;
});

async function userWithPhone() {
  const [user, phone] = [await server.signUp(), newPushToken()];
  await user.api.notifications.registerPushToken({ token: phone });
  return { ...user, phone };
}

async function jobsDone() {
  const unfinished = `select from pgboss.job where name like '%push%'
    and (state = 'active' or state in ('created', 'retry') and start_after <= now())`;
  await expect
    .poll(async () => (await server.infrastructure.database.pool.query(unfinished)).rowCount, {
      timeout: 40_000,
    })
    .toBe(0);
}

async function notify(users: Pick<TestUser, 'id'>[], name = 'Alpine Drivers') {
  await server.services.notifications.send(
    users.map(({ id }) => id),
    { kind: 'club-deleted', subjectId: randomUUID(), facts: { name } },
  );
  await jobsDone();
}

async function writeTo(user: TestUser, text: string) {
  const sender = await server.signUp();
  await say(sender, (await sender.api.chat.openDirect({ id: user.id })).id, text);
  await jobsDone();
}

async function wait(ms: number) {
  await server.advanceClock(ms);
  await jobsDone();
}

const isKept = async (token: string) =>
  (await server.infrastructure.database.db.$count(pushTokens, eq(pushTokens.token, token))) === 1;

test('each signed-in phone gets the listed words and the screen to open, and nothing more', async () => {
  const user = await userWithPhone();
  const tablet = newPushToken();
  const { token } = await server.signedOut.auth.signIn({ email: user.email, password: TEST_PASSWORD });
  await apiAs(server.url, token).notifications.registerPushToken({ token: tablet });
  await notify([user]);
  const [listed] = (await user.api.notifications.list({})).items;
  for (const to of [user.phone, tablet]) {
    expect(pushService.sentTo(to)).toMatchObject([
      { title: 'Alpine Drivers', body: 'This club has been deleted.', channelId: 'clubRequests' },
    ]);
    expect(pushService.sentTo(to)[0]?.data).toEqual({ notificationId: listed?.id, path: '/clubs' });
  }
  expect(pushService.requests.at(-1)?.authorization).toBe('Bearer test-access-token');
});

test('a position in any notice stays in the list and out of the push', async () => {
  const user = await userWithPhone();
  await notify([user], 'Run to 46.25013, 8.03441');
  await writeTo(user, 'See https://maps.example.com/x');
  expect(pushService.sentTo(user.phone)).toMatchObject([
    { title: 'Run to (a place)' },
    { body: 'See (a link)' },
  ]);
  expect((await user.api.notifications.list({})).items).toMatchObject([
    { body: 'See https://maps.example.com/x' },
    { title: 'Run to 46.25013, 8.03441' },
  ]);
});

test('a push is worded for its reader’s account, whoever caused it', async () => {
  const [host, guest] = [await server.signUp(), await userWithPhone()];
  await guest.api.account.update({ language: 'de', timeZone: 'Europe/Zurich' });
  const { id } = await host.api.events.create(newEvent());
  await guest.api.events.setRsvp({ id, isOn: true });
  const startsAt = `${new Date().getUTCFullYear() + 1}-05-04T13:00:00Z`;
  await host.api.events.update({ ...newEvent({ startsAt }), id });
  await jobsDone();
  expect(pushService.sentTo(guest.phone)).toMatchObject([{ body: expect.stringMatching(/4\. Mai, 15:00/) }]);
});

test('the service is not contacted without a registered phone, or for a silenced topic', async () => {
  const [webUser, silenced, forgotten] = [
    await server.signUp(),
    await userWithPhone(),
    await userWithPhone(),
  ];
  await silenced.api.notifications.setToggle({ topic: 'clubRequests', isOn: false });
  await forgotten.api.notifications.forgetPushToken();
  const before = pushService.requests.length;
  await notify([webUser, silenced, forgotten]);
  expect(pushService.requests).toHaveLength(before);
});

test.each([true, false])(
  "A signs out (heard by the server: %s) and B signs in on that phone: nothing of A's arrives",
  async (isHeard) => {
    const [a, b] = [await userWithPhone(), await server.signUp()];
    pushService.isDown = true;
    await notify([a], 'Waiting for A');
    if (isHeard) await a.api.auth.signOut();
    expect(await isKept(a.phone)).toBe(!isHeard);
    await b.api.notifications.registerPushToken({ token: a.phone });
    pushService.isDown = false;
    await notify([a], 'For A');
    await notify([b], 'For B');
    await wait(5 * MINUTE_MS);
    expect(pushService.sentTo(a.phone)).toMatchObject([{ title: 'For B' }]);
  },
);

test('a push outlasts an outage and a restart and goes once, unless it was read or silenced meanwhile', async () => {
  const [waiting, reader, silenced] = [await userWithPhone(), await userWithPhone(), await userWithPhone()];
  pushService.isDown = true;
  await notify([waiting, reader, silenced]);
  await reader.api.notifications.markAllRead();
  await silenced.api.notifications.setToggle({ topic: 'clubRequests', isOn: false });
  await server.restart();
  pushService.isDown = false;
  await wait(5 * MINUTE_MS);
  await wait(HOUR_MS);
  expect([waiting, reader, silenced].map(({ phone }) => pushService.sentTo(phone).length)).toEqual([1, 0, 0]);
});

test('a request that hangs is given up and sent again, and the list works meanwhile', async () => {
  const user = await userWithPhone();
  pushService.hangs = true;
  const notified = notify([user]);
  await expect.poll(async () => (await user.api.notifications.list({})).items).toHaveLength(1);
  await expect.poll(() => pushService.requests.at(-1)?.messages[0].to).toBe(user.phone);
  pushService.hangs = false;
  await notified;
  await expect
    .poll(async () => (await wait(MINUTE_MS), pushService.sentTo(user.phone)), { timeout: 30_000 })
    .toHaveLength(1);
});

test('a reminder that could not be sent within its hour is dropped', async () => {
  const user = await userWithPhone();
  pushService.isDown = true;
  const startsAt = new Date(server.clock.now().getTime() + 30 * MINUTE_MS).toISOString();
  await user.api.events.create(newEvent({ startsAt }));
  await server.advanceClock(0);
  await expect.poll(() => user.api.notifications.countUnread()).toEqual({ count: 1 });
  await notify([user]);
  await server.advanceClock(61 * MINUTE_MS);
  pushService.isDown = false;
  await wait(5 * MINUTE_MS);
  expect(pushService.sentTo(user.phone)).toMatchObject([{ channelId: 'clubRequests' }]);
});

test('a club of 230 takes three requests, and everyone is told once', async () => {
  const { accounts, sessions, pushTokens: tokens } = server.services;
  const members = [];
  for (let index = 0; index < 230; index++) {
    const { id } = await accounts.create(`member${index}@example.com`, null);
    const caller = await sessions.identify((await sessions.begin(id)).token);
    const phone = newPushToken();
    await tokens.register(caller!.sessionId, phone);
    members.push({ id, phone });
  }
  const before = pushService.requests.length;
  await notify(members);
  const sizes = pushService.requests.slice(before).map(({ messages }) => messages.length);
  expect(sizes.sort((a, b) => a - b)).toEqual([30, 100, 100]);
  expect(members.filter(({ phone }) => pushService.sentTo(phone).length !== 1)).toEqual([]);
});

test('a token is deleted when its ticket or its late receipt rejects it', async () => {
  const [byTicket, byReceipt, healthy] = [
    await userWithPhone(),
    await userWithPhone(),
    await userWithPhone(),
  ];
  const kept = () => Promise.all([byTicket, byReceipt, healthy].map(({ phone }) => isKept(phone)));
  pushService.ticketFailures.set(byTicket.phone, 'DeviceNotRegistered');
  pushService.receiptFailures.set(byReceipt.phone, 'DeviceNotRegistered');
  pushService.areReceiptsReady = false;
  await notify([byTicket, byReceipt, healthy]);
  await wait(16 * MINUTE_MS);
  expect(await kept()).toEqual([false, true, true]);
  pushService.areReceiptsReady = true;
  await wait(20 * MINUTE_MS);
  expect(await kept()).toEqual([false, false, true]);
});

test('a phone that is sent too much gets the push later, and the others do not get it twice', async () => {
  const [busy, other] = [await userWithPhone(), await userWithPhone()];
  pushService.ticketFailures.set(busy.phone, 'MessageRateExceeded');
  await notify([busy, other]);
  expect(pushService.sentTo(busy.phone)).toEqual([]);
  pushService.ticketFailures.delete(busy.phone);
  await wait(2 * MINUTE_MS);
  expect([busy, other].map(({ phone }) => pushService.sentTo(phone).length)).toEqual([1, 1]);
});

test("one phone with another project's build does not hold up the rest", async () => {
  const users = [await userWithPhone(), await userWithPhone()];
  pushService.projects.set(users[0]!.phone, '@example/other');
  await notify(users);
  expect(users.map(({ phone }) => pushService.sentTo(phone).length)).toEqual([1, 1]);
});

test.each([
  ['joined emoji', '👨‍👩‍👧‍👦'],
  ['characters that JSON escapes', '"'],
])('a long message of %s is cut between characters to fit a push', async (_name, character) => {
  const user = await userWithPhone();
  await notify([user], character.repeat(2000));
  await writeTo(user, character.repeat(900));
  const cut = expect.stringMatching(new RegExp(`^(${character})+…$`, 'u'));
  expect(pushService.sentTo(user.phone)).toMatchObject([{ title: cut }, { body: cut }]);
});

test('a malformed token is refused and the good one stays, until the account goes', async () => {
  const user = await userWithPhone();
  await expect(user.api.notifications.registerPushToken({ token: 'hello' })).rejects.toMatchObject({
    status: 400,
  });
  expect(await isKept(user.phone)).toBe(true);
  await user.api.account.delete();
  expect(await isKept(user.phone)).toBe(false);
});

describe('in a browser', () => {
  async function browserOf({ api }: Pick<TestUser, 'api'>, origin?: string) {
    const browser = webPushService.subscribe((await api.notifications.webPushKey()).publicKey, origin);
    await api.notifications.subscribeToWebPush(browser.subscription);
    return browser;
  }
  const titlesIn = ({ received }) => received.map(({ title }) => title);

  test('the server makes one key, also when asked at once, and keeps it through a restart', async () => {
    const user = await server.signUp();
    const keys = await Promise.all([1, 2, 3].map(() => user.api.notifications.webPushKey()));
    expect(keys).toEqual(Array(3).fill({ publicKey: keys[0].publicKey }));
    const browser = await browserOf(user);
    await server.restart();
    await notify([user]);
    expect(browser.received).toHaveLength(1);
  });

  test.each([
    'https://fcm.googleapis.com',
    'https://updates.push.services.mozilla.com',
    'https://web.push.apple.com',
    'https://wns2-par02p.notify.windows.com',
  ])('%s passes on what a phone of the same account gets, until the topic is off', async (origin) => {
    const user = await userWithPhone();
    const { token } = await server.services.sessions.begin(user.id);
    const browser = await browserOf({ api: apiAs(server.url, token) }, origin);
    await writeTo(user, `Meet at 46.25013, 8.03441 ${'👨‍👩‍👧‍👦'.repeat(900)}`);
    await user.api.notifications.setToggle({ topic: 'messages', isOn: false });
    await writeTo(user, 'Silenced');
    const [{ title, body, data }] = pushService.sentTo(user.phone);
    expect(body).toMatch(/^Meet at \(a place\)/);
    expect(browser.received).toEqual([
      { title, body, data, tag: data.path, ttlS: expect.closeTo(7 * 86_400, -3) },
    ]);
  });

  test('any other address, or a broken key, is refused and the good subscription stays', async () => {
    const user = await server.signUp();
    const { subscription } = await browserOf(user);
    const { host } = new URL(server.url);
    const faults = [
      ...[
        `https://${host}/fcm.googleapis.com/`,
        `https://fcm.googleapis.com@${host}/`,
        'https://fcm.googleapis.com.invalid/send',
        'https://fcm.googleapis.com:8443/send',
        'http://fcm.googleapis.com/send',
      ].map((endpoint) => ({ endpoint })),
      { keys: { ...subscription.keys, p256dh: `B${'A'.repeat(86)}` } },
      { keys: { ...subscription.keys, auth: 'short' } },
    ];
    for (const fault of faults)
      await expect(
        user.api.notifications.subscribeToWebPush({ ...subscription, ...fault }),
      ).rejects.toMatchObject({ status: 400 });
    expect(await isKept(subscription.endpoint)).toBe(true);
  });

  test('a subscription goes to whoever signs in next, and dies with its session', async () => {
    const [a, b] = [await server.signUp(), await server.signUp()];
    const browser = await browserOf(a);
    await b.api.notifications.subscribeToWebPush(browser.subscription);
    await notify([a], 'For A');
    await notify([b], 'For B');
    expect(titlesIn(browser)).toEqual(['For B']);
    await b.api.auth.signOut();
    expect(await isKept(browser.subscription.endpoint)).toBe(false);
  });

  test('one that its service calls gone is deleted, a passing failure is tried again, and nobody hears twice', async () => {
    const [users, browsers] = [[], []];
    for (const failure of [undefined, 404, 410, 400, 429, 503, 'connection lost']) {
      users.push(await server.signUp());
      browsers.push(Object.assign(await browserOf(users.at(-1)), { failure }));
    }
    const counts = () => browsers.map(({ received }) => received.length);
    await notify(users);
    for (const browser of browsers) delete browser.failure;
    await wait(MINUTE_MS);
    // The service asked for two minutes' rest.
    expect(counts()).toEqual([1, 0, 0, 0, 0, 0, 1]);
    await wait(2 * MINUTE_MS);
    expect(counts()).toEqual([1, 0, 0, 0, 1, 1, 1]);
    const kept = await Promise.all(browsers.map(({ subscription }) => isKept(subscription.endpoint)));
    expect(kept).toEqual([true, false, false, true, true, true, true]);
  });
});
