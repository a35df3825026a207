import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { convoyChannel, encodeReport } from '@convoy/contract';
import { DAY_MS } from '@convoy/core';
import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { activeConvoyOf, join, lobbyOf, NEW_CONVOY, secondDeviceOf } from '../../test/convoys';
import { useTestServer } from '../../test/test-server';
import { TestSocket } from '../../test/test-socket';
import { clubMembers, clubs } from '../tables/clubs';
import { Rooms } from '../features/convoys/rooms/rooms';

const server = useTestServer();
const listen = (user, id) => TestSocket.inConvoy(server.url, user.token, id);
const seenBy = async (user, id) =>
  (await user.api.convoys.positions({ id })).items.map(({ lat }) => lat).sort();
const report = (user, id, lat, ts = Date.now()) => user.api.convoys.sendPosition({ id, lat, lon: 8, ts });

describe('the socket', () => {
  test.each([
    ['text that is not JSON', 'hello', 4400],
    ['a short binary frame', Buffer.from([1]), 4400],
    ['a frame over 4 KB', 'x'.repeat(5000), 1009],
  ])('is closed for %s', async (_, frame, code) => {
    const socket = await TestSocket.open(server.url, (await server.signUp()).token);
    socket.raw.send(frame);
    expect(await socket.closed).toBe(code);
  });

  test('is closed for a wrong token, a place off the Earth and too many frames', async () => {
    expect(await (await TestSocket.open(server.url, 'wrong')).closed).toBe(4401);
    const { id, leader } = await activeConvoyOf(server, 0);
    const [lost, chatty] = [await listen(leader, id), await listen(leader, id)];
    lost.raw.send(Buffer.from(encodeReport(id, { lat: 91, lon: 0, ts: 1, ageMs: 0 })));
    expect(await lost.closed).toBe(4400);
    for (let count = 0; count < 1300; count++) chatty.raw.send('{"type":"pong"}');
    expect(await chatty.closed).toBe(4429);
  });

  test('is shed when silent, and kept while it answers', async () => {
    const { token } = await server.signUp();
    const [silent, answering] = [
      await TestSocket.open(server.url, token),
      await TestSocket.open(server.url, token),
    ];
    for (let beat = 0; beat < 4; beat++) {
      server.services.gateway.beat();
      await answering.settle();
    }
    expect(await silent.closed).toBe(1006);
    expect(silent.frames.map(({ type }) => type)).toContain('ping');
    expect(await answering.subscribe('nothing')).toMatchObject({ type: 'closed' });
  });

  test('is shed when it stops reading', async () => {
    const user = await server.signUp();
    const socket = await TestSocket.open(server.url, user.token);
    socket.raw.pause();
    for (let count = 0; count < 300; count++) {
      server.services.devices.sendToUser(user.id, { type: 'convoys-changed', convoyId: 'x'.repeat(100_000) });
    }
    socket.raw.resume();
    expect(await socket.closed).toBe(1006);
    expect(socket.frames.length).toBeLessThan(300);
  });

  test('an event reaches every device of one account, and only after commit', async () => {
    const [user, other] = [await server.signUp(), await server.signUp()];
    const sockets = await Promise.all(
      [user, user, other].map(({ token }) => TestSocket.open(server.url, token)),
    );
    const send = (convoyId) =>
      server.services.devices.sendToUser(user.id, { type: 'convoys-changed', convoyId });
    const undone = server.infrastructure.database.transaction(async () => {
      send('undone');
      throw new Error('undo');
    });
    await expect(undone).rejects.toThrow('undo');
    send('kept');
    for (const socket of sockets) await socket.settle();
    expect(sockets.map(({ frames }) => frames.flatMap((frame) => frame.convoyId ?? []))).toEqual([
      ['kept'],
      ['kept'],
      [],
    ]);
  });
});

describe('positions', () => {
  test('of one slot arrive in one frame', async () => {
    const { id, leader, members } = await activeConvoyOf(server, 5);
    const sockets = await Promise.all(members.map((member) => listen(member, id)));
    const watching = await listen(leader, id);
    sockets.forEach((socket) => socket.report(id, { lat: 45, ts: 1 }));
    await expect.poll(() => seenBy(leader, id)).toHaveLength(5);
    // The gap between slots. The server's timers run in this process, so its 1 s wait is over by then.
    await setTimeout(1100);
    sockets.forEach((socket) => socket.report(id, { lat: 46, ts: 2 }));
    const sizes = () =>
      watching.positionFrames.map((frame) => frame.filter(({ lat }) => lat === 46).length).filter(Boolean);
    await expect.poll(sizes).toEqual([5]);
  });

  test('taken at 100, 106 and 103 stay at 106', async () => {
    const { id, leader } = await activeConvoyOf(server, 0);
    const start = Date.now() - 110_000;
    for (const seconds of [100, 106, 103])
      await report(leader, id, 46 + seconds / 1000, start + seconds * 1000);
    expect(await seenBy(leader, id)).toEqual([46.106]);
  });

  test('keep moving after one dated a year ahead, and take their age from the server', async () => {
    const { id, leader } = await activeConvoyOf(server, 0);
    await report(leader, id, 46.1, Date.now() + 365 * DAY_MS);
    await report(leader, id, 46.2, Date.now() - 600_000);
    const [position] = (await leader.api.convoys.positions({ id })).items;
    expect(position.lat).toBe(46.2);
    expect(Math.abs(position.ts - Date.now())).toBeLessThan(10_000);
  });

  test('come from one device in one convoy per account', async () => {
    const { id, leader } = await activeConvoyOf(server, 0);
    const tablet = await secondDeviceOf(server, leader);
    const other = await leader.api.convoys.create(NEW_CONVOY);
    await leader.api.convoys.start({ id: other.id });
    await report(leader, id, 46.1);
    for (const convoyId of [id, other.id])
      await expect(report(tablet, convoyId, 46.2)).rejects.toMatchObject({ status: 409 });
    await tablet.api.convoys.takeOver({ id: other.id });
    await report(tablet, other.id, 46.2);
    expect([await seenBy(leader, id), await seenBy(leader, other.id)]).toEqual([[], [46.2]]);
  });

  test('reach a second room on the same bus, with those from before it opened', async () => {
    const { id, leader, members } = await activeConvoyOf(server);
    await report(leader, id, 46.1);
    const rooms = new Rooms({
      ...server.infrastructure,
      rosters: server.services.convoys.rosters,
      onClose: onTestFinished,
    });
    const room = await rooms.open(id);
    await report(members[0], id, 46.2);
    const known = () => room.positionsOf(new Set([leader.id, members[0].id])).map(({ lat }) => lat);
    expect(known()).toEqual([46.1, 46.2]);
    await members[0].api.convoys.leave({ id });
    expect(known()).toEqual([46.1]);
  });

  test.each([
    ['Leave', ({ id, member }) => member.api.convoys.leave({ id })],
    ['removal', ({ id, leader, member }) => leader.api.convoys.remove({ id, userId: member.id })],
    ['sign-out', ({ member }) => member.api.auth.signOut()],
    ['account deletion', ({ member }) => member.api.account.delete()],
  ])('are cut both ways on open sockets by %s', async (_, cut) => {
    const { id, leader, members } = await activeConvoyOf(server);
    const [staying, going] = [await listen(leader, id), await listen(members[0], id)];
    going.report(id, { lat: 46.1 });
    await expect.poll(() => staying.latitudes).toContain(46.1);
    await cut({ id, leader, member: members[0] });
    expect(await seenBy(leader, id)).toEqual([]);
    going.report(id, { lat: 46.2 });
    await going.settle();
    staying.report(id, { lat: 46.3 });
    await expect.poll(() => staying.latitudes).toContain(46.3);
    await going.settle();
    expect(staying.latitudes).not.toContain(46.2);
    expect(going.latitudes).not.toContain(46.3);
    await expect.poll(() => staying.onlineUserIds).toEqual([leader.id]);
  });
});

describe('the audience', () => {
  test('of a club convoy is its members from before Start, for drivers who allow it', async () => {
    const { db } = server.infrastructure.database;
    const [leader, shy, watcher, late] = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
    const [club] = await db.insert(clubs).values({ name: 'Alpine', createdAt: new Date() }).returning();
    const enrol = (user, activeSince) =>
      db
        .insert(clubMembers)
        .values({ clubId: club.id, userId: user.id, status: 'active', activeSince, createdAt: activeSince });
    for (const user of [leader, shy, watcher]) await enrol(user, new Date(0));
    const { id, code } = await leader.api.convoys.create({
      ...NEW_CONVOY,
      clubId: club.id,
      visibility: 'members_club',
    });
    await join(shy, code);
    await leader.api.convoys.start({ id });
    await enrol(late, new Date(Date.now() + 1000));
    const socket = await listen(watcher, id);
    await report(shy, id, 46.2);
    await report(leader, id, 46.1);

    await expect.poll(() => socket.latitudes).toContain(46.1);
    expect(await seenBy(watcher, id)).toEqual([46.1]);
    expect(JSON.stringify(socket.frames)).not.toMatch(new RegExp(`${shy.id}|${code}|driveSessionId`));
    await expect(seenBy(late, id)).rejects.toMatchObject({ status: 403 });
    expect(await leader.api.convoys.audience({ id })).toMatchObject({
      members: [{ id: shy.id }],
      watchers: [{ id: watcher.id }],
    });
    expect((await shy.api.convoys.audience({ id })).watchers).toEqual([]);

    await db.delete(clubMembers).where(eq(clubMembers.userId, watcher.id));
    await server.services.convoys.rosters.refreshConvoysOfClub(club.id);
    await socket.settle();
    expect(socket.frames).toContainEqual({
      type: 'closed',
      channel: convoyChannel(id),
      reason: 'not-allowed',
    });
    expect(socket.latitudes).not.toContain(46.2);
  });

  test('leaves out a blocked person, who is told and cannot join the other’s convoy', async () => {
    const { id, leader, members } = await activeConvoyOf(server, 2);
    const [one, other] = members;
    const { rosters } = server.services.convoys;
    const socket = await listen(one, id);
    rosters.findingBlocks.add(({ userIds, blocks }) => {
      if (userIds.includes(one.id) || userIds.includes(other.id)) blocks.push([one.id, other.id]);
    });
    await rosters.refreshConvoysOf(one.id, other.id);
    await report(other, id, 46.2);
    await report(one, id, 46.3);
    await report(leader, id, 46.1);
    await other.api.convoys.sendAlert({ id, alertId: randomUUID(), kind: 'pull-over' });

    await expect.poll(() => socket.latitudes).toContain(46.1);
    await socket.settle();
    expect(socket.latitudes).not.toContain(46.2);
    expect(socket.frames.find(({ type }) => type === 'alert').alert.place).toBeNull();
    expect(await seenBy(other, id)).toEqual([46.1, 46.2]);
    expect((await other.api.convoys.get({ id })).members.filter((each) => each.isBlocked)).toMatchObject([
      { userId: one.id },
    ]);
    const own = await one.api.convoys.create(NEW_CONVOY);
    await expect(join(other, own.code)).rejects.toMatchObject({ status: 403 });
    await expect(one.api.convoys.invite({ id: own.id, userIds: [other.id] })).rejects.toMatchObject({
      status: 403,
    });
  });

  test('of a lobby gets no position, even one sent on the socket', async () => {
    const { id, leader } = await lobbyOf(server, 0);
    const socket = await listen(leader, id);
    socket.report(id, { lat: 46.1 });
    await socket.settle();
    await leader.api.convoys.start({ id });
    expect(await seenBy(leader, id)).toEqual([]);
  });
});

test('an alert’s sender gets the receipts that came while they had no signal, and nobody else does', async () => {
  const {
    id,
    leader,
    members: [member],
  } = await activeConvoyOf(server);
  await listen(member, id);
  const alertId = randomUUID();
  await leader.api.convoys.sendAlert({ id, alertId, kind: 'fuel' });
  await member.api.convoys.confirmAlert({ id, alertId });
  const receiptsOf = async (user) => {
    const socket = await listen(user, id);
    await socket.settle();
    return socket.frames.filter(({ type }) => type === 'heard');
  };
  expect(await receiptsOf(leader)).toMatchObject([{ alertId, userId: member.id }]);
  expect(await receiptsOf(member)).toEqual([]);
});
