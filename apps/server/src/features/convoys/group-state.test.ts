import { randomUUID } from 'node:crypto';
import { convoyChannel, MAX_CONVOY_MEMBERS } from '@convoy/contract';
import { MINUTE_MS } from '@convoy/core';
import { describe, expect, test } from 'vitest';
import { apiAs } from '../../../test/accounts';
import { activeConvoyOf, join, lobbyOf, NEW_CONVOY, secondDeviceOf } from '../../../test/convoys';
import { dumpDatabase, tablesHolding } from '../../../test/social';
import { useTestServer } from '../../../test/test-server';
import { TestSocket } from '../../../test/test-socket';
import { convoyScene } from '../../access/walk/convoys.cases';
import { users } from '../../tables/account';

const server = useTestServer();
const LAY_BY = { name: 'The lay-by', lat: 46.123456, lon: 8 };

const listen = (user, id) => TestSocket.inConvoy(server.url, user.token, id);
const framesOf = (socket, type) => socket.frames.filter((frame) => frame.type === type);

async function call(user, id, more = {}) {
  const alertId = more.alertId ?? randomUUID();
  await user.api.convoys.sendAlert({ id, alertId, kind: 'regroup', stop: LAY_BY, ...more });
  return alertId;
}

async function sharingConvoyOf(memberCount) {
  const convoy = await activeConvoyOf(server, memberCount);
  for (const { api } of [convoy.leader, ...convoy.members])
    await api.convoys.sendPosition({ id: convoy.id, lat: 46, lon: 8, ts: Date.now() });
  return convoy;
}

describe('a called stop', () => {
  const stopSeenBy = async (user, id) => (await user.api.convoys.get({ id })).calledStop;
  const answer = (user, id, stopId, visit) =>
    user.api.convoys.answerRollCall({ id, visits: { [stopId]: visit } });

  test('and its roll call outlast a restart of the server, and are gone from it at End', async () => {
    const { id, leader, members } = await sharingConvoyOf(1);
    const stopId = await call(leader, id);
    await answer(leader, id, stopId, 'here');
    await server.restart();
    expect((await listen(members[0], id)).convoy).toMatchObject({
      calledStop: { ...LAY_BY, id: stopId, kind: 'regroup', calledById: leader.id },
      members: [{ visits: { [stopId]: 'here' } }, { visits: {} }],
    });
    await leader.api.convoys.end({ id });
    const dump = await dumpDatabase(server);
    expect(tablesHolding(dump, '46.123456')).toEqual([]);
    expect(tablesHolding(dump, stopId)).not.toContain('public.convoy_members');
  });

  test('is moved, cancelled or dropped by a new course for all, and no repeat brings it back', async () => {
    const { id, leader, members } = await activeConvoyOf(server);
    const first = await call(leader, id);
    const moved = await call(leader, id, { stop: { ...LAY_BY, name: 'The bridge' } });
    await leader.api.convoys.cancelStop({ id, stopId: first });
    expect(await stopSeenBy(members[0], id)).toMatchObject({ id: moved, name: 'The bridge' });
    await leader.api.convoys.cancelStop({ id, stopId: moved });
    await call(leader, id, { alertId: moved });
    const late = await listen(members[0], id);
    await late.settle();
    expect([late.convoy.calledStop, framesOf(late, 'alert')]).toEqual([null, []]);

    await call(leader, id);
    await leader.api.convoys.changeCourse({ id, destination: { ...LAY_BY, lat: 47 }, plan: null });
    expect(await stopSeenBy(members[0], id)).toBeNull();
  });

  test('is not made by a member, nor by a call that waited minutes for a signal', async () => {
    const { id, leader, members } = await activeConvoyOf(server);
    await call(members[0], id);
    await call(leader, id, { ageMs: 3 * MINUTE_MS });
    expect(await stopSeenBy(leader, id)).toBeNull();
  });

  test('outlasts a leader who overshoots it, and is over when the last car there drives on', async () => {
    const { id, leader, members } = await sharingConvoyOf(3);
    const stopId = await call(leader, id);
    await answer(leader, id, stopId, 'gone-on');
    for (const member of members.slice(0, 2)) await answer(member, id, stopId, 'here');
    await answer(members[0], id, stopId, 'gone-on');
    expect(await stopSeenBy(members[2], id)).toMatchObject({ id: stopId });
    await answer(members[1], id, stopId, 'gone-on');
    expect(await stopSeenBy(members[2], id)).toBeNull();
  });

  test('and its roll call tell nothing to those who may not see the cars', async () => {
    const { id, roles } = await convoyScene(server);
    const { leader, member, watcher, waiting, left } = roles;
    await leader.api.convoys.updateMe({ id, visibility: 'members' });
    await leader.api.convoys.sendPosition({ id, lat: 46, lon: 8, ts: Date.now() });
    const stopId = await call(leader, id);
    await answer(leader, id, stopId, 'here');
    for (const { api } of [watcher, waiting, left])
      expect(JSON.stringify(await api.convoys.get({ id }))).not.toContain(stopId);
    await member.api.people.setBlock({ id: leader.id, isOn: true });
    expect((await member.api.convoys.get({ id })).members[0].visits).toEqual({});
    await expect(answer(await secondDeviceOf(server, leader), id, stopId, 'gone-on')).rejects.toThrow(
      /Another/,
    );
    await member.api.convoys.updateMe({ id, isPaused: true });
    await expect(answer(member, id, stopId, 'here')).rejects.toThrow(/paused/);
  });
});

describe('after the first state', () => {
  test('changes alone keep every role’s copy equal to the server’s', async () => {
    const { id, roles } = await convoyScene(server);
    const { leader, member, watcher, waiting } = roles;
    const viewers = [leader, watcher, waiting];
    const sockets = await Promise.all(viewers.map((user) => listen(user, id)));
    for (const change of [
      () => member.api.convoys.updateMe({ id, visibility: 'members_club' }),
      () => member.api.convoys.sendPosition({ id, lat: 46.5, lon: 8, ts: Date.now() }),
      () => call(leader, id),
      () => leader.api.convoys.admit({ id, userId: waiting.id }),
      () => member.api.convoys.updateMe({ id, visibility: 'members', isPaused: true }),
      () => member.api.account.delete(),
    ]) {
      await change();
      for (const [index, { api }] of viewers.entries())
        await expect.poll(() => sockets[index].convoy).toEqual(await api.convoys.get({ id }));
    }
    expect(sockets.map((socket) => framesOf(socket, 'state').length)).toEqual([1, 1, 1]);
    expect(sockets[2].latitudes).toEqual([46.5]);
    expect(sockets.map((socket) => socket.onlineUserIds.length)).toEqual([2, 0, 2]);
  });

  test('a phone receives under 300 kB while 100 join, get ready and start', async () => {
    const { id, code, leader } = await lobbyOf(server, 0);
    const socket = await listen(leader, id);
    let receivedBytes = 0;
    socket.raw.on('message', (data) => (receivedBytes += data.length));
    const { db } = server.infrastructure.database;
    const template = (await db.select().from(users)).find((user) => user.id === leader.id);
    const rows = Array.from({ length: MAX_CONVOY_MEMBERS - 1 }, (_, index) => ({
      ...template,
      id: randomUUID(),
      email: `crowd${index}@example.com`,
      handle: `crowd_member_${index}`,
    }));
    await db.insert(users).values(rows);
    const apis = [];
    for (const row of rows)
      apis.push(apiAs(server.url, (await server.services.sessions.begin(row.id)).token));
    for (const api of apis) await join({ api }, code);
    for (const api of apis) await api.convoys.updateMe({ id, isReady: true });
    const replies = [
      await leader.api.convoys.updateMe({ id, isReady: true }),
      await leader.api.convoys.start({ id }),
    ];
    for (const api of apis) await api.convoys.sendPosition({ id, lat: 46, lon: 8, ts: Date.now() });
    await expect
      .poll(() => socket.convoy.members.filter(({ isVisible }) => isVisible))
      .toHaveLength(apis.length);
    expect(receivedBytes + JSON.stringify(replies).length).toBeLessThan(300_000);
  });
});

describe('an alert', () => {
  test('reaches the others, and is receipted, while the database is held up', async () => {
    const { id, leader, members } = await activeConvoyOf(server);
    const [sender, hearer] = [await listen(leader, id), await listen(members[0], id)];
    const [channel, alertId] = [convoyChannel(id), randomUUID()];
    const { database } = server.infrastructure;
    await database.transaction(async () => {
      await database.pool.query('lock table sessions, throttle_windows, convoy_alerts');
      sender.raw.send(JSON.stringify({ type: 'alert', channel, alert: { alertId, kind: 'hazard' } }));
      await expect.poll(() => framesOf(hearer, 'alert')).toHaveLength(1);
      hearer.raw.send(JSON.stringify({ type: 'heard', channel, alertId }));
      await expect.poll(() => framesOf(sender, 'heard')).toHaveLength(1);
    });
    await leader.api.convoys.sendAlert({ id, alertId, kind: 'hazard' });
    await hearer.settle();
    expect(framesOf(hearer, 'alert')).toHaveLength(1);
    expect((await leader.api.chat.messages({ id })).items).toHaveLength(1);
  });

  test('is refused past 20 in a minute from one member', async () => {
    const { id, leader, members } = await activeConvoyOf(server);
    const send = ({ api }) => api.convoys.sendAlert({ id, alertId: randomUUID(), kind: 'fuel' });
    for (let count = 0; count < 20; count++) await send(leader);
    await send(members[0]);
    await expect(send(leader)).rejects.toMatchObject({ status: 429 });
    await server.advanceClock(MINUTE_MS);
    await send(leader);
  });
});

test('the lead passes to the leader’s choice, or else to the earliest driver before any passenger', async () => {
  const { id, leader, members } = await activeConvoyOf(server, 4);
  const [passenger, early, , chosen] = members;
  const leaderId = async () => (await passenger.api.convoys.get({ id })).leaderId;
  await passenger.api.convoys.updateMe({ id, isPassenger: true });
  await leader.api.convoys.leave({ id, heirId: chosen.id });
  expect(await leaderId()).toBe(chosen.id);
  await chosen.api.convoys.leave({ id, heirId: leader.id });
  expect(await leaderId()).toBe(early.id);
});

test('someone still waiting at End is told that it ended, not that they left', async () => {
  const { id, code, leader } = await activeConvoyOf(server);
  const waiting = await server.signUp();
  await join(waiting, code);
  const socket = await listen(waiting, id);
  await leader.api.convoys.end({ id });
  await expect.poll(() => framesOf(socket, 'closed')).toMatchObject([{ reason: 'ended' }]);
});

test('a retry with a convoy’s own id gives that convoy, and no id opens another’s convoy or thread', async () => {
  const [maker, other] = [await server.signUp(), await server.signUp()];
  const input = { ...NEW_CONVOY, id: randomUUID() };
  const { code } = await maker.api.convoys.create(input);
  expect(await maker.api.convoys.create(input)).toMatchObject({ id: input.id, code });
  await expect(other.api.convoys.create(input)).rejects.toMatchObject({ status: 409 });
  const club = await maker.api.clubs.create({ name: 'Alpine', isPrivate: true });
  await expect(other.api.convoys.create({ ...input, id: club.id })).rejects.toMatchObject({ status: 409 });
});
