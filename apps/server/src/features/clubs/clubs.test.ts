import { expect, test } from 'vitest';
import { NEW_CONVOY } from '../../../test/convoys';
import { clubOf, REFUSED, say, signUpAll } from '../../../test/social';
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
    { topic: 'clubRequests', path: `/clubs/${id}/admin` },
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
