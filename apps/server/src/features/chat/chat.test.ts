import { randomUUID } from 'node:crypto';
import { Conversation } from '@convoy/client';
import { expect, onTestFinished, test } from 'vitest';
import { lobbyOf } from '../../../test/convoys';
import { taggedPhoto } from '../../../test/media';
import { newPushToken, pushService } from '../../../test/push-service';
import { clubOf, REFUSED, say, signUpAll } from '../../../test/social';
import { useTestServer } from '../../../test/test-server';

const server = useTestServer();
const bodiesIn = (conversation) =>
  conversation.state.getState().messages.map(({ body, kind }) => (kind === 'image' ? 'image' : body));
const noticesOf = async (user) => (await user.api.notifications.list({})).items;

test('no message is lost, doubled or reordered across a dead zone and a restart', async () => {
  const { ana, ben, cal } = await signUpAll(server, 'ana', 'ben', 'cal');
  const { id } = await clubOf(ana, [ben, cal]);
  const { phone, driver } = await server.phoneOf(cal);
  const conversation = new Conversation(driver, id);
  onTestFinished(conversation.open());
  const burst = (label, count) =>
    Promise.all(
      Array.from({ length: count }, (_, index) => say(index % 2 ? ana : ben, id, `${label}${index}`)),
    );
  const sent = await burst('a', 10);
  await expect.poll(() => bodiesIn(conversation)).toHaveLength(10);
  phone.network.setOnline(false);
  sent.push(...(await burst('b', 60)));
  phone.network.setOnline(true);
  await server.restart();
  sent.push(...(await burst('c', 10)));
  await expect
    .poll(() => bodiesIn(conversation))
    .toEqual(sent.sort((a, b) => a.seq - b.seq).map(({ body }) => body));

  const later = new Conversation(driver, id);
  await later.catchUp();
  expect(bodiesIn(later)).toHaveLength(50);
  await later.loadOlder();
  expect(bodiesIn(later)).toEqual(bodiesIn(conversation));
});

test('“1”, an image and “3” sent offline arrive in that order, once each', async () => {
  const { ana, ben } = await signUpAll(server, 'ana', 'ben');
  const { id } = await ana.api.chat.openDirect({ id: ben.id });
  const { phone, driver } = await server.phoneOf(ana);
  const conversation = new Conversation(driver, id);
  onTestFinished(conversation.open());
  phone.network.setOnline(false);
  await conversation.send('1');
  await conversation.send('', {
    name: phone.files.add(await taggedPhoto()),
    kind: 'photo',
    width: 4,
    height: 3,
  });
  await conversation.send('3');
  const { items } = driver.outbox.state.getState();
  phone.network.setOnline(true);
  await Promise.all([...items, ...items].map((item) => driver.outbox.retry(item.id)));
  await expect.poll(() => bodiesIn(conversation)).toEqual(['1', 'image', '3']);
  expect((await ben.api.chat.inbox({})).items).toMatchObject([
    { id, title: `@${ana.handle}`, unreadCount: 3, preview: '3' },
  ]);
  await ben.api.chat.markRead({ id, seq: 3 });
  expect(await ben.api.chat.countUnread()).toEqual({ count: 0 });
});

test('a convoy’s thread holds its alerts, outlasts End, and stops for someone who left', async () => {
  const {
    id,
    leader,
    members: [leaver, stayer],
  } = await lobbyOf(server, 2);
  await say(leader, id, 'before');
  await leader.api.convoys.start({ id });
  await leader.api.convoys.sendAlert({ id, alertId: randomUUID(), kind: 'regroup' });
  await leaver.api.convoys.leave({ id });
  await leader.api.convoys.end({ id });
  await say(leader, id, 'after');
  const read = async (user) => (await user.api.chat.messages({ id, after: 0 })).items.map(({ body }) => body);
  expect(await read(stayer)).toEqual(['before', 'Regroup', 'after']);
  expect(await read(leaver)).toEqual(['before', 'Regroup']);
  expect(await leaver.api.chat.get({ id })).toMatchObject({ preview: 'Regroup', canWrite: false });
  await expect(say(leaver, id, 'me too')).rejects.toMatchObject(REFUSED);
  expect(await noticesOf(stayer)).toContainEqual(
    expect.objectContaining({
      topic: 'convoyStatus',
      body: expect.stringMatching(/ended/),
      path: `/convoys/${id}`,
    }),
  );
});

test('a message is pushed without its coordinates, and not at all from a muted thread', async () => {
  const { ana, ben, cal } = await signUpAll(server, 'ana', 'ben', 'cal');
  const { id } = await clubOf(ana, [ben, cal]);
  const token = newPushToken();
  await ben.api.notifications.registerPushToken({ token });
  await cal.api.chat.setMuted({ id, isOn: true });
  await say(ana, id, 'Meet at 46.25013, 8.03441');
  await expect
    .poll(() => pushService.sentTo(token))
    .toMatchObject([{ body: `@${ana.handle}: Meet at (a place)`, data: { path: `/threads/${id}` } }]);
  expect(await noticesOf(cal)).toEqual([]);
});

test('a leader invites a whole club, and each member is told', async () => {
  const { id, code, leader } = await lobbyOf(server, 0);
  const { ana, ben } = await signUpAll(server, 'ana', 'ben');
  await leader.api.clubs.inviteToConvoy({ id: (await clubOf(ana, [leader, ben])).id, convoyId: id });
  for (const user of [ana, ben])
    expect(await noticesOf(user)).toMatchObject([{ topic: 'convoyInvites', path: `/join/${code}` }]);
});
