import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@convoy/core';
import { describe, expect, test } from 'vitest';
import { activeConvoyOf, join, lobbyOf, NEW_CONVOY } from '../../../test/convoys';
import { useTestServer } from '../../../test/test-server';
import { TestSocket } from '../../../test/test-socket';
import { users } from '../../tables/account';
import { cars } from '../../tables/garage';
import { convoyMembers } from '../../tables/convoys';

const server = useTestServer();
const refused = (promise, status) => expect(promise).rejects.toMatchObject({ status });
const report = (user, id, lat = 46, lon = 8) =>
  user.api.convoys.sendPosition({ id, lat, lon, ts: Date.now() });

describe('joining', () => {
  test('a code is taken in any case, with spaces, a dash or its link, and needs consent', async () => {
    const { id, code, leader } = await lobbyOf(server, 0);
    const user = await server.signUp();
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
    const [head, tail] = [code.slice(0, 3), code.slice(3)];
    for (const typed of [
      ` ${head} ${tail} `,
      `${head}-${tail}`.toLowerCase(),
      `https://example.org/join/${code}?x=1`,
    ]) {
      expect(await user.api.convoys.preview({ code: typed })).toMatchObject({
        id,
        leader: { id: leader.id },
        memberCount: 1,
      });
    }
    await refused(user.api.convoys.join({ code, consent: false }), 400);
    await Promise.all([join(user, code), join(user, code)]);
    expect((await user.api.convoys.mine({})).items).toMatchObject([{ id, status: 'joined', memberCount: 2 }]);
  });

  test('wrong guesses are limited, and then even the right code is refused', async () => {
    const { code } = await lobbyOf(server, 0);
    const user = await server.signUp();
    for (let guess = 0; guess < 10; guess++)
      await refused(user.api.convoys.preview({ code: `00000${guess}` }), 404);
    await refused(join(user, code), 429);
  });

  test('of three who join at once, one gets the hundredth place', async () => {
    const { id, code } = await lobbyOf(server, 0);
    const { db } = server.infrastructure.database;
    const now = new Date();
    const rows = Array.from({ length: 98 }, (_, n) => ({
      email: `${n}@example.com`,
      handle: `filler_${n}`,
      termsAcceptedAt: now,
      createdAt: now,
    }));
    const fillers = await db.insert(users).values(rows).returning();
    await db.insert(convoyMembers).values(
      fillers.map((user, n) => ({
        convoyId: id,
        userId: user.id,
        seat: 500 + n,
        status: 'joined',
        wasAdmitted: true,
        visibility: 'members',
        joinedAt: now,
      })),
    );
    const late = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
    const results = await Promise.allSettled(late.map((user) => join(user, code)));
    expect(results.map((result) => result.reason?.status ?? 200).sort()).toEqual([200, 409, 409]);
  });

  test('after Start a code shows nothing until the leader admits, but an invite by name does', async () => {
    const { id, code, leader, members } = await activeConvoyOf(server);
    const [stranger, guest] = [await server.signUp(), await server.signUp()];
    await report(leader, id);
    const waiting = await join(stranger, code);
    expect(waiting).toMatchObject({ role: 'waiting', code: null });
    expect(waiting.members.map((member) => member.userId)).not.toContain(members[0].id);
    const socket = await TestSocket.inConvoy(server.url, stranger.token, id);
    await socket.settle();
    expect(socket.latitudes).toEqual([]);
    await leader.api.convoys.admit({ id, userId: stranger.id });
    await expect.poll(() => socket.latitudes).toContain(46);

    await leader.api.convoys.invite({ id, userIds: [guest.id] });
    expect((await guest.api.convoys.invites({})).items).toMatchObject([{ id, code }]);
    expect((await join(guest, code)).role).toBe('member');
    expect((await guest.api.convoys.invites({})).items).toEqual([]);
  });

  test('removal changes the code and is final', async () => {
    const { id, code, leader, members } = await lobbyOf(server);
    const after = await leader.api.convoys.remove({ id, userId: members[0].id });
    await refused(join(await server.signUp(), code), 404);
    await refused(join(members[0], after.code), 403);
    await refused(leader.api.convoys.invite({ id, userIds: [members[0].id] }), 403);
  });
});

describe('leading', () => {
  test('leadership passes to the earliest member, and the last to leave ends the convoy', async () => {
    const { id, code, leader, members } = await activeConvoyOf(server, 2);
    await join(await server.signUp(), code);
    await leader.api.convoys.leave({ id });
    await leader.api.convoys.leave({ id });
    expect((await members[1].api.convoys.get({ id })).leaderId).toBe(members[0].id);
    await members[0].api.account.delete();
    expect((await members[1].api.convoys.get({ id })).role).toBe('leader');
    await members[1].api.convoys.leave({ id });
    expect(await leader.api.convoys.get({ id })).toMatchObject({ state: 'ended', role: 'left' });
    expect((await leader.api.convoys.mine({ scope: 'past' })).items).toMatchObject([{ id }]);
  });

  test('a convoy whose only member deleted their account has ended', async () => {
    const { code, leader } = await lobbyOf(server, 0);
    await leader.api.account.delete();
    await refused(join(await server.signUp(), code), 404);
  });

  test('positions pass only between Start and End, and the code dies at End', async () => {
    const { id, code, leader } = await lobbyOf(server);
    await refused(report(leader, id), 403);
    await leader.api.convoys.start({ id });
    await report(leader, id);
    expect((await leader.api.convoys.positions({ id })).items).toMatchObject([
      { userId: leader.id, convoyId: id, lat: 46 },
    ]);
    await leader.api.convoys.end({ id });
    await refused(report(leader, id), 403);
    expect((await leader.api.convoys.positions({ id })).items).toEqual([]);
    await refused(leader.api.convoys.start({ id }), 409);
    await refused(join(await server.signUp(), code), 404);
  });

  test('other features hear each step once', async () => {
    const heard = [];
    for (const name of ['created', 'joined', 'started', 'left', 'ended']) {
      server.services.convoys.hooks[name].add(() => heard.push(name));
    }
    const { id, leader, members } = await activeConvoyOf(server);
    await leader.api.convoys.start({ id });
    await members[0].api.convoys.leave({ id });
    await leader.api.convoys.end({ id });
    await leader.api.convoys.end({ id });
    expect(heard).toEqual(['created', 'joined', 'joined', 'started', 'left', 'ended']);
  });

  test('a bad new convoy is refused by field', async () => {
    const { api } = await server.signUp();
    const bad = {
      name: { name: ' ' },
      clubId: { visibility: 'members_club' },
      scheduledAt: { scheduledAt: '2020-01-01T00:00:00Z' },
    };
    for (const [field, changes] of Object.entries(bad)) {
      await expect(api.convoys.create({ ...NEW_CONVOY, ...changes })).rejects.toMatchObject({
        status: 400,
        data: { [field]: expect.any(String) },
      });
    }
    await refused(api.convoys.create({ ...NEW_CONVOY, clubId: randomUUID() }), 403);
    await refused(api.convoys.create({ ...NEW_CONVOY, eventId: randomUUID() }), 403);
  });
});

test('a member shows a car of their own, and finds the convoy in their export', async () => {
  const { id, leader, members } = await lobbyOf(server);
  const car = {
    ownerId: leader.id,
    make: 'Mazda',
    model: 'MX-5',
    year: 1991,
    role: 'daily',
    tags: [],
    createdAt: new Date(),
  };
  const [{ id: carId }] = await server.infrastructure.database.db.insert(cars).values(car).returning();
  await refused(members[0].api.convoys.updateMe({ id, carId }), 403);
  expect((await leader.api.convoys.updateMe({ id, carId })).members).toMatchObject([
    { car: { model: 'MX-5' } },
    { car: null },
  ]);
  expect((await leader.api.account.export()).convoys.memberships).toMatchObject([{ id, carId }]);
});

test('an alert counts once, is history when late, and names no police where that is banned', async () => {
  const { id, leader, members } = await activeConvoyOf(server);
  const history = [];
  server.services.convoys.hooks.alerted.add(({ alert, isLate }) => history.push([alert.kind, isLate]));
  const socket = await TestSocket.inConvoy(server.url, members[0].token, id);
  const send = (kind, more) => leader.api.convoys.sendAlert({ id, alertId: randomUUID(), kind, ...more });
  await report(leader, id, 41.39, 2.17);
  const alertId = randomUUID();
  await Promise.all([send('police', { alertId }), send('police', { alertId })]);
  await send('fuel', { ageMs: 121_000 });
  await report(leader, id, 48.14, 11.58);
  await send('police');
  await socket.settle();
  expect(
    socket.frames.filter(({ type }) => type === 'alert').map(({ alert }) => [alert.kind, alert.place.lat]),
  ).toEqual([
    ['police', 41.39],
    ['hazard', 48.14],
  ]);
  expect(history).toEqual([
    ['police', false],
    ['fuel', true],
    ['hazard', false],
  ]);
});

test('a drive ends 12 hours after Start, and a lobby after 7 days, counted from its event’s start', async () => {
  const [drive, lobby] = [await lobbyOf(server, 0), await lobbyOf(server, 0)];
  const { leader } = lobby;
  const inDays = (days) => new Date(server.clock.now().getTime() + days * DAY_MS).toISOString();
  const event = await leader.api.events.create({
    title: 'Meet',
    type: 'meet',
    placeName: 'Simplon',
    lat: 46,
    lon: 8,
    startsAt: inDays(10),
    endsAt: inDays(10.1),
  });
  const forEvent = { leader, ...(await leader.api.convoys.create({ ...NEW_CONVOY, eventId: event.id })) };
  const stateOf = async ({ id, leader }) => (await leader.api.convoys.get({ id })).state;
  await server.advanceClock(7 * DAY_MS - HOUR_MS);
  await drive.leader.api.convoys.start({ id: drive.id });
  await server.advanceClock(2 * HOUR_MS);
  await expect.poll(() => stateOf(lobby), { timeout: 30_000 }).toBe('ended');
  expect(await stateOf(drive)).toBe('active');
  await server.advanceClock(10 * HOUR_MS);
  await expect.poll(() => stateOf(drive), { timeout: 30_000 }).toBe('ended');
  expect(await stateOf(forEvent)).toBe('lobby');
  await server.advanceClock(10 * DAY_MS);
  await expect.poll(() => stateOf(forEvent), { timeout: 30_000 }).toBe('ended');
});

test('what a phone’s check found reaches the leader, and nobody else, until End', async () => {
  const { id, code, leader, members } = await lobbyOf(server, 2);
  const [member, other] = members;
  const checksSeenBy = async ({ api }) =>
    (await api.convoys.get({ id })).members.find(({ userId }) => userId === member.id).failedChecks;
  expect(await checksSeenBy(leader)).toBeNull();
  await refused(member.api.convoys.updateMe({ id, failedChecks: ['battery'] }), 400);
  await member.api.convoys.updateMe({ id, failedChecks: ['location'] });
  expect(await Promise.all([leader, member, other].map(checksSeenBy))).toEqual([
    ['location'],
    ['location'],
    null,
  ]);

  await member.api.convoys.leave({ id });
  await join(member, code);
  expect(await checksSeenBy(leader)).toBeNull();
  await member.api.convoys.updateMe({ id, failedChecks: [] });
  expect(await checksSeenBy(leader)).toEqual([]);
  await leader.api.convoys.end({ id });
  expect(await checksSeenBy(leader)).toBeNull();
});
