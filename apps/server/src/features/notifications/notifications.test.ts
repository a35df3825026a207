import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { TestUser } from '../../../test/accounts';
import { useTestServer } from '../../../test/test-server';
import type { Notice } from '../../tables/notice-kinds';

const server = useTestServer();

function notify(users: TestUser[], notice: Partial<Notice> = {}) {
  return server.services.notifications.send(
    users.map(({ id }) => id),
    { kind: 'club-deleted', subjectId: randomUUID(), facts: { name: 'Alpine Drivers' }, ...notice },
  );
}

const listOf = async (user: TestUser) => (await user.api.notifications.list({})).items;
const unreadOf = async (user: TestUser) => (await user.api.notifications.countUnread()).count;

test('the list pages newest first, and only its owner reads or marks it', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  for (const name of ['1', '2', '3']) {
    await notify([owner], { facts: { name } });
    await server.advanceClock(1000);
  }
  const first = await owner.api.notifications.list({ limit: 2 });
  const second = await owner.api.notifications.list({ limit: 2, cursor: first.nextCursor! });
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual(['3', '2', '1']);
  expect(second.nextCursor).toBeNull();
  expect(await listOf(other)).toEqual([]);
  await expect(server.signedOut.notifications.list({})).rejects.toMatchObject({ status: 401 });

  const { id } = first.items[0]!;
  await other.api.notifications.markRead({ id });
  await other.api.notifications.markAllRead();
  expect(await unreadOf(owner)).toBe(3);
  await owner.api.notifications.markRead({ id });
  expect(await unreadOf(owner)).toBe(2);
  await owner.api.notifications.markAllRead();
  expect(await unreadOf(owner)).toBe(0);
});

test('a later notice about the same subject replaces the earlier one and is unread again', async () => {
  const user = await server.signUp();
  const subjectId = randomUUID();
  await notify([user], { subjectId, facts: { name: 'First' } });
  await user.api.notifications.markAllRead();
  await notify([user, user], { subjectId, facts: { name: 'Second' } });
  expect(await listOf(user)).toMatchObject([{ title: 'Second', isRead: false }]);
});

test('whoever caused a notice is not told, and it goes with their account', async () => {
  const [actor, reader] = [await server.signUp(), await server.signUp()];
  await notify([actor, reader], { actorId: actor.id });
  expect([await unreadOf(actor), await unreadOf(reader)]).toEqual([0, 1]);
  await actor.api.account.delete();
  await notify([actor]);
  expect(await listOf(reader)).toEqual([]);
});

test('a topic that is switched off is listed without counting as unread', async () => {
  const user = await server.signUp();
  expect(Object.values(await user.api.notifications.toggles())).not.toContain(false);
  expect(await user.api.notifications.setToggle({ topic: 'clubRequests', isOn: false })).toMatchObject({
    clubRequests: false,
    convoyInvites: true,
  });
  await notify([user]);
  expect(await listOf(user)).toMatchObject([{ isRead: true }]);
  await user.api.notifications.setToggle({ topic: 'clubRequests', isOn: true });
  await notify([user]);
  expect(await unreadOf(user)).toBe(1);
});

test('an action that fails notifies nobody', async () => {
  const user = await server.signUp();
  const action = server.infrastructure.database.transaction(async () => {
    await notify([user]);
    throw new Error('refused');
  });
  await expect(action).rejects.toThrow('refused');
  expect(await listOf(user)).toEqual([]);
});
