import { randomUUID } from 'node:crypto';
import { Conversation, threadReadTo, threadWith, unreadAfterReading, unreadWith } from '@convoy/client';
import { expect, onTestFinished, test } from 'vitest';
import { lobbyOf } from '../../../test/convoys';
import { taggedPhoto, upload } from '../../../test/media';
import { noticesOf } from '../../../test/notices';
import { newPushToken, pushService } from '../../../test/push-service';
import { clubOf, REFUSED, say, signUpAll } from '../../../test/social';
import { useTestServer } from '../../../test/test-server';
import { TestSocket } from '../../../test/test-socket';

const server = useTestServer();
const bodiesIn = (conversation) =>
  conversation.state.getState().messages.map(({ body, kind }) => (kind === 'image' ? 'image' : body));
const unreadOf = async (user, id) => (await user.api.chat.get({ id })).unreadCount;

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
    image: {
      name: phone.files.add(await taggedPhoto()),
      kind: 'photo',
      width: 4,
      height: 3,
    },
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
  expect(await ben.api.chat.countUnread()).toEqual({ count: 0, newestSeqs: {} });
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
  const inboxAtLeaving = await leaver.api.chat.inbox({});
  await leader.api.convoys.end({ id });
  await say(leader, id, 'after');
  const read = async (user) => (await user.api.chat.messages({ id, after: 0 })).items.map(({ body }) => body);
  expect(await read(stayer)).toEqual(['before', 'Regroup', 'after']);
  expect(await read(leaver)).toEqual(['before', 'Regroup']);
  expect(await leaver.api.chat.get({ id })).toMatchObject({
    preview: `@${leader.handle}: Regroup`,
    canWrite: false,
  });
  expect(await leaver.api.chat.inbox({})).toEqual(inboxAtLeaving);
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
  const { id, leader } = await lobbyOf(server, 0);
  const { ana, ben } = await signUpAll(server, 'ana', 'ben');
  await leader.api.clubs.inviteToConvoy({ id: (await clubOf(ana, [leader, ben])).id, convoyId: id });
  for (const user of [ana, ben])
    expect(await noticesOf(user)).toMatchObject([{ topic: 'convoyInvites', path: `/convoys/${id}` }]);
});

test('sending an alert or a message does not mark what others wrote as read', async () => {
  const {
    id,
    leader,
    members: [member],
  } = await lobbyOf(server);
  await say(leader, id, 'Road closed at the top');
  await member.api.convoys.sendAlert({ id, alertId: randomUUID(), kind: 'fuel' });
  await say(member, id, 'Written in a tunnel');
  expect(await member.api.chat.get({ id })).toMatchObject({
    unreadCount: 1,
    preview: 'You: Written in a tunnel',
  });
  expect(await unreadOf(leader, id)).toBe(2);
});

test('a deleted message leaves open screens, phones that were offline, notifications and the disk', async () => {
  const { owner, pest, reader } = await signUpAll(server, 'owner', 'pest', 'reader');
  const { id } = await clubOf(owner, [pest, reader]);
  const { phone, driver } = await server.phoneOf(reader);
  const conversation = new Conversation(driver, id);
  onTestFinished(conversation.open());
  const [kept, typo] = [await say(owner, id, 'Kept'), await say(pest, id, 'Typo')];
  const spam = await pest.api.chat.send({
    id,
    messageId: randomUUID(),
    mediaId: (await upload(server, pest)).id,
  });
  await expect.poll(() => bodiesIn(conversation)).toEqual(['Kept', 'Typo', 'image']);
  await expect(pest.api.chat.deleteMessage({ id, messageId: kept.id })).rejects.toMatchObject(REFUSED);
  await pest.api.chat.deleteMessage({ id: (await clubOf(pest, [])).id, messageId: kept.id });

  await pest.api.chat.deleteMessage({ id, messageId: typo.id });
  await expect.poll(() => bodiesIn(conversation)).toEqual(['Kept', 'image']);
  expect(await noticesOf(reader)).toHaveLength(1);
  phone.network.setOnline(false);
  await owner.api.chat.deleteMessage({ id, messageId: spam.id });
  phone.network.setOnline(true);
  await expect.poll(() => bodiesIn(conversation)).toEqual(['Kept']);
  expect(await noticesOf(reader)).toEqual([]);
  expect(
    (await fetch(server.url + spam.imageUrl, { headers: { authorization: `Bearer ${pest.token}` } })).status,
  ).toBe(404);

  await owner.api.clubs.manage({ id, userId: reader.id, action: 'remove' });
  await expect.poll(() => conversation.state.getState()).toMatchObject({ error: REFUSED, messages: [] });
});

test('a block hides messages both ways in a shared thread, in quotes and in earlier notifications', async () => {
  const { ana, ben, cal } = await signUpAll(server, 'ana', 'ben', 'cal');
  const { id } = await clubOf(cal, [ana, ben]);
  const conversation = new Conversation((await server.phoneOf(ana)).driver, id);
  onTestFinished(conversation.open());
  await say(ben, (await ben.api.chat.openDirect({ id: ana.id })).id, 'Rude');
  await ana.api.people.setBlock({ id: ben.id, isOn: true });
  const socket = await TestSocket.open(server.url, ben.token);
  const hidden = await say(ben, id, 'Hidden');
  expect([
    await noticesOf(ana),
    await ana.api.chat.countUnread(),
    await ana.api.notifications.countUnread(),
  ]).toEqual([[], { count: 0, newestSeqs: {} }, { count: 0 }]);

  const reply = (replyToSeq) =>
    cal.api.chat.send({ id, messageId: randomUUID(), body: 'Agreed', replyToSeq });
  const answer = await reply(hidden.seq);
  await expect(reply(99)).rejects.toThrow(/not in this conversation/);
  await say(ana, id, 'Mine');
  await expect.poll(() => bodiesIn(conversation)).toEqual(['Agreed', 'Mine']);
  const quoted = await ana.api.chat.messages({ id, after: hidden.seq - 1, limit: 1 });
  expect(quoted.items).toMatchObject([{ seq: answer.seq, replyToSeq: hidden.seq }]);
  await socket.settle();
  expect(socket.frames.flatMap(({ message }) => message?.body ?? [])).toEqual(['Hidden', 'Agreed']);
});

test('copies of one message sent at once count once, and numbers leave no gap', async () => {
  const { ana, ben } = await signUpAll(server, 'ana', 'ben');
  const [{ id }, same] = await Promise.all([
    ana.api.chat.openDirect({ id: ben.id }),
    ben.api.chat.openDirect({ id: ana.id }),
  ]);
  expect(same.id).toBe(id);
  const drafts = [ana, ben, ana, ben].map((user) => ({ user, messageId: randomUUID() }));
  await Promise.all(
    [...drafts, ...drafts, ...drafts].map(({ user, messageId }) =>
      user.api.chat.send({ id, messageId, body: 'Hi' }),
    ),
  );
  expect((await ana.api.chat.messages({ id, after: 0 })).items.map(({ seq }) => seq)).toEqual([1, 2, 3, 4]);
});

test('what is pushed is enough to keep an inbox and its badge as the server has them', async () => {
  const { ana, ben } = await signUpAll(server, 'ana', 'ben');
  const [loud, muted] = [await clubOf(ben, [ana]), await clubOf(ben, [ana])];
  await ana.api.chat.setMuted({ id: muted.id, isOn: true });
  const ask = async () => ({
    threads: (await Promise.all([loud, muted].map(({ id }) => ana.api.chat.get({ id })))).map((thread) => ({
      ...thread,
      preview: expect.any(String),
      lastMessageAt: expect.any(String),
    })),
    unread: await ana.api.chat.countUnread(),
  });
  let threads = await Promise.all([loud, muted].map(({ id }) => ana.api.chat.get({ id })));
  let unread = await ana.api.chat.countUnread();
  const socket = await TestSocket.open(server.url, ana.token);
  const first = { id: loud.id, messageId: randomUUID(), body: '🚗'.repeat(200) };
  for (const act of [
    () => ben.api.chat.send(first),
    () => say(ben, muted.id, 'Quiet'),
    () => say(ben, loud.id, 'Two'),
    () => ana.api.chat.markRead({ id: loud.id, seq: 1 }),
    () => say(ana, loud.id, 'Mine'),
    () => ana.api.chat.markRead({ id: loud.id, seq: 99 }),
    () => ben.api.chat.send(first),
  ]) {
    await act();
    await socket.settle();
    for (const frame of socket.frames.splice(0).flatMap((each) => [each, each])) {
      const edit = (id, change) => (threads = threads.map((each) => (each.id === id ? change(each) : each)));
      if (frame.type === 'message') {
        edit(frame.message.threadId, (thread) => threadWith(thread, frame.message, ana.id));
        if (frame.isNews) unread = unreadWith(unread, frame.message);
      } else if (frame.type === 'thread-read') {
        edit(frame.threadId, (thread) => threadReadTo(thread, frame.seq));
        unread = unreadAfterReading(unread, frame.threadId, frame.seq);
      }
    }
    expect({ threads, unread }).toEqual(await ask());
  }
});

test('a block takes earlier messages out of a thread that is open', async () => {
  const { ana, ben, cal } = await signUpAll(server, 'ana', 'ben', 'cal');
  const { id } = await clubOf(cal, [ana, ben]);
  await say(ben, id, 'Before');
  await say(cal, id, 'Stays');
  const { driver } = await server.phoneOf(ana);
  const conversation = new Conversation(driver, id);
  onTestFinished(conversation.open());
  await say(cal, id, 'Too');
  await expect.poll(() => bodiesIn(conversation)).toEqual(['Before', 'Stays', 'Too']);
  await ben.api.people.setBlock({ id: ana.id, isOn: true });
  await driver.session.refreshUser();
  await expect.poll(() => bodiesIn(conversation)).toEqual(['Stays', 'Too']);
});

test('each way of losing a conversation raises the account’s access version', async () => {
  const {
    id,
    leader: owner,
    members: [ana],
  } = await lobbyOf(server);
  const inClub = async () => ({ id: (await clubOf(owner, [ana])).id });
  const losses = [
    async () => ana.api.clubs.leave(await inClub()),
    async () => owner.api.clubs.manage({ ...(await inClub()), userId: ana.id, action: 'remove' }),
    async () => owner.api.clubs.manage({ ...(await inClub()), userId: ana.id, action: 'ban' }),
    async () => owner.api.clubs.delete(await inClub()),
    () => owner.api.convoys.remove({ id, userId: ana.id }),
    () => owner.api.people.setBlock({ id: ana.id, isOn: true }),
  ];
  for (const [index, lose] of losses.entries()) {
    await lose();
    expect((await ana.api.account.get()).accessVersion).toBe(index + 1);
  }
});
