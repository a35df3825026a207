import { DAY_MS } from '@convoy/core';
import { expect, test } from 'vitest';
import { join, NEW_CONVOY } from '../../../test/convoys';
import { noticesOf } from '../../../test/notices';
import { clubOf, NEW_CAR, newEvent, REFUSED, say, signUpAll } from '../../../test/social';
import { useTestServer } from '../../../test/test-server';
import { TestSocket } from '../../../test/test-socket';

const server = useTestServer();

test('the count stays right when joins, approvals and leaves coincide', async () => {
  const owner = await server.signUp();
  const { id } = await clubOf(owner, [], true);
  const drivers = await Promise.all(Array.from({ length: 8 }, () => server.signUp()));
  await Promise.all([...drivers, ...drivers].map((driver) => driver.api.clubs.join({ id })));
  expect(await owner.api.clubs.get({ id })).toMatchObject({ memberCount: 1, pendingCount: 8 });
  expect((await owner.api.notifications.list({})).items).toMatchObject([
    { topic: 'clubRequests', path: `/clubs/${id}/admin?tab=requests` },
  ]);
  await Promise.allSettled(
    [...drivers, ...drivers].flatMap((driver, index) => [
      owner.api.clubs.manage({ id, userId: driver.id, action: 'approve' }),
      index % 4 === 0 && driver.api.clubs.leave({ id }),
    ]),
  );
  expect((await owner.api.clubs.members({ id })).items).toHaveLength(7);
  expect(await owner.api.clubs.get({ id })).toMatchObject({ memberCount: 7, pendingCount: 0 });
});

test('admins cannot touch the owner or each other, and the owner hands on before leaving', async () => {
  const { owner, ana, ben, cal } = await signUpAll(server, 'owner', 'ana', 'ben', 'cal');
  const { id, inviteCode } = await clubOf(owner, [ana, ben, cal]);
  const manage = (actor, target, action) => actor.api.clubs.manage({ id, userId: target.id, action });
  for (const admin of [ana, ben]) await manage(owner, admin, 'promote');
  for (const [target, action] of [
    [owner, 'remove'],
    [ben, 'ban'],
    [ben, 'demote'],
    [cal, 'transfer'],
  ])
    await expect(manage(ana, target, action)).rejects.toMatchObject(REFUSED);
  await manage(ana, cal, 'ban');
  await cal.api.clubs.leave({ id });
  await expect(cal.api.clubs.join({ id, inviteCode })).rejects.toThrow(/banned/);
  await expect(owner.api.clubs.leave({ id })).rejects.toThrow(/Hand the club/);
  await Promise.allSettled([manage(owner, ana, 'transfer'), manage(owner, ben, 'transfer')]);
  await owner.api.clubs.leave({ id });
  expect((await ana.api.clubs.members({ id })).items.map(({ role }) => role).sort()).toEqual([
    'admin',
    'owner',
  ]);
});

test('search ignores case and accents, and pages without repeats', async () => {
  const user = await server.signUp();
  for (const name of ['Écurie Un', 'ecurie deux', 'ECURIE 100%']) await user.api.clubs.create({ name });
  const first = await user.api.clubs.search({ q: 'ecurie', limit: 2 });
  const second = await user.api.clubs.search({ q: 'ecurie', limit: 2, cursor: first.nextCursor });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(3);
  expect((await user.api.clubs.search({ q: '%' })).items).toHaveLength(1);
});

test('a member watches a live club drive until they are removed from the club', async () => {
  const { owner, watcher } = await signUpAll(server, 'owner', 'watcher');
  const { id: clubId } = await clubOf(owner, [watcher]);
  const { id } = await owner.api.convoys.create({ ...NEW_CONVOY, clubId, visibility: 'members_club' });
  await owner.api.convoys.start({ id });
  expect((await watcher.api.clubs.convoys({ id: clubId })).items).toMatchObject([
    { id, canWatch: true, isMember: false },
  ]);
  const socket = await TestSocket.inConvoy(server.url, watcher.token, id);
  await owner.api.clubs.manage({ id: clubId, userId: watcher.id, action: 'remove' });
  await expect.poll(() => socket.frames.map(({ type }) => type)).toContain('closed');
  await expect(say(watcher, clubId, 'Hello?')).rejects.toMatchObject(REFUSED);
});

test('an admin whose list is out of date cannot undo another’s ban or approval', async () => {
  const { owner, pest, friend } = await signUpAll(server, 'owner', 'pest', 'friend');
  const { id } = await clubOf(owner, [], true);
  const manage = (target, action) => owner.api.clubs.manage({ id, userId: target.id, action });
  for (const user of [pest, friend]) await user.api.clubs.join({ id });
  expect(await noticesOf(owner)).toMatchObject([{ body: `@${friend.handle} and 1 more ask to join.` }]);
  await manage(pest, 'ban');
  await manage(friend, 'approve');
  expect(await noticesOf(owner)).toEqual([]);
  for (const action of ['decline', 'remove', 'approve', 'promote'])
    await expect(manage(pest, action)).rejects.toThrow(/banned/);
  for (const action of ['decline', 'unban'])
    await expect(manage(friend, action)).rejects.toThrow(/member already/);
  await manage(pest, 'unban');
  expect(await pest.api.clubs.join({ id })).toMatchObject({ status: 'pending', memberCount: 2 });
});

test('someone who was removed cannot come back by the invite link, and leaving first dodges no ban', async () => {
  const { owner, pest } = await signUpAll(server, 'owner', 'pest');
  const { id, inviteCode } = await clubOf(owner, [pest], true);
  await owner.api.clubs.manage({ id, userId: pest.id, action: 'remove' });
  expect(await pest.api.clubs.join({ id, inviteCode })).toMatchObject({
    status: 'pending',
    inviteCode: null,
  });
  await pest.api.clubs.leave({ id });
  await owner.api.clubs.manage({ id, userId: pest.id, action: 'ban' });
  await expect(pest.api.clubs.join({ id })).rejects.toThrow(/banned/);
});

test('a ban ends the club’s chat on an open socket, takes back its notifications, and bars its convoys', async () => {
  const { owner, pest } = await signUpAll(server, 'owner', 'pest');
  const { id } = await clubOf(owner, [pest], true);
  const [ofClub, invited] = [
    await owner.api.convoys.create({ ...NEW_CONVOY, clubId: id }),
    await owner.api.convoys.create(NEW_CONVOY),
  ];
  await owner.api.clubs.inviteToConvoy({ id, convoyId: invited.id });
  await owner.api.convoys.start({ id: invited.id });
  await owner.api.events.create(newEvent({ clubId: id }));
  const socket = await TestSocket.open(server.url, pest.token);
  await say(owner, id, 'Before');
  expect(await noticesOf(pest)).toHaveLength(3);

  await owner.api.clubs.manage({ id, userId: pest.id, action: 'ban' });
  await say(owner, id, 'After');
  await socket.settle();
  expect(socket.frames.flatMap(({ message }) => message?.body ?? [])).toEqual(['Before']);
  expect(socket.frames).toContainEqual({ type: 'club-changed', clubId: id });
  expect(await noticesOf(pest)).toMatchObject([{ body: 'You were banned from this club.' }]);
  expect((await pest.api.chat.inbox({})).items).toEqual([]);
  await expect(join(pest, ofClub.code)).rejects.toThrow(/No convoy has that code/);
  await expect(join(pest, (await owner.api.convoys.get({ id: ofClub.id })).code)).rejects.toThrow(/banned/);
  expect(await join(pest, invited.code)).toMatchObject({ role: 'waiting' });
});

test('opening a private club lets in those who were waiting', async () => {
  const { owner, asker } = await signUpAll(server, 'owner', 'asker');
  const { id, name } = await clubOf(owner, [], true);
  await asker.api.clubs.join({ id });
  expect(await owner.api.clubs.update({ id, name, isPrivate: false })).toMatchObject({
    memberCount: 2,
    pendingCount: 0,
  });
  await say(asker, id, 'Thanks');
});

test('members come owner first, then admins, then by handle, and can be searched', async () => {
  const { zoe, yan, Bob, amy, cat } = await signUpAll(server, 'zoe', 'yan', 'Bob', 'amy', 'cat');
  const { id } = await clubOf(zoe, [cat, Bob, yan, amy]);
  await zoe.api.clubs.manage({ id, userId: yan.id, action: 'promote' });
  await Bob.api.garage.create(NEW_CAR);
  const first = await amy.api.clubs.members({ id, limit: 3 });
  const second = await amy.api.clubs.members({ id, limit: 3, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ userId }) => userId)).toEqual(
    [zoe, yan, amy, Bob, cat].map((user) => user.id),
  );
  expect(second.nextCursor).toBeNull();
  expect((await amy.api.clubs.members({ id, q: ' @bob' })).items).toMatchObject([
    { userId: Bob.id, carName: '1994 Mazda MX-5' },
  ]);
});

test('drives under way come first and then the soonest, past ones apart, and a scheduled one is announced', async () => {
  const { owner, member } = await signUpAll(server, 'owner', 'member');
  const { id } = await clubOf(owner, [member]);
  const create = (name, days) =>
    owner.api.convoys.create({
      ...NEW_CONVOY,
      name,
      clubId: id,
      scheduledAt: days && new Date(Date.now() + days * DAY_MS).toISOString(),
    });
  const names = async (when) => (await member.api.clubs.convoys({ id, when })).items.map(({ name }) => name);
  const [done, live, calledOff] = [await create('done'), await create('live'), await create('called off')];
  await owner.api.convoys.start({ id: done.id });
  for (const convoy of [done, calledOff]) await owner.api.convoys.end({ id: convoy.id });
  await owner.api.convoys.start({ id: live.id });
  expect(await noticesOf(member)).toEqual([]);
  await create('soon', 2);
  await create('later', 30);
  expect(await names('upcoming')).toEqual(['live', 'soon', 'later']);
  expect(await names('past')).toEqual(['done']);
  expect(await noticesOf(member)).toMatchObject(
    ['later', 'soon'].map((title) => ({ title, path: `/clubs/${id}?tab=drives` })),
  );
});

test('deleting a club amid joins, messages and edits fails none of them with a server error', async () => {
  const owner = await server.signUp();
  const drivers = await Promise.all(Array.from({ length: 6 }, () => server.signUp()));
  for (let round = 0; round < 4; round++) {
    const { id } = await clubOf(owner, drivers.slice(3));
    const event = await owner.api.events.create(newEvent({ clubId: id }));
    const results = await Promise.allSettled([
      ...drivers.slice(0, 3).map((driver) => driver.api.clubs.join({ id })),
      ...drivers.slice(3).flatMap((driver) => [say(driver, id, 'Hi'), driver.api.clubs.leave({ id })]),
      owner.api.events.update({ ...event, lat: 47 }),
      owner.api.clubs.delete({ id }),
    ]);
    expect(results.filter(({ reason }) => reason?.status >= 500)).toEqual([]);
    await expect(owner.api.clubs.get({ id })).rejects.toMatchObject({ status: 404 });
  }
});

test('accounts in a club’s convoy are deleted while others leave the club, and none is refused', async () => {
  const owner = await server.signUp();
  const drivers = await Promise.all(Array.from({ length: 6 }, () => server.signUp()));
  const { id } = await clubOf(owner, drivers);
  const { code } = await owner.api.convoys.create({ ...NEW_CONVOY, clubId: id, visibility: 'members_club' });
  for (const driver of drivers) await join(driver, code);
  await Promise.all(
    drivers.map(({ api }, index) => (index % 2 ? api.clubs.leave({ id }) : api.account.delete())),
  );
  expect(await owner.api.clubs.get({ id })).toMatchObject({ memberCount: 1 });
});
