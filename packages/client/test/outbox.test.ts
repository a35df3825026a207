import { randomUUID } from 'node:crypto';
import { Conversation } from '@convoy/client';
import { expect, test, vi } from 'vitest';
import { taggedPhoto } from '../../../apps/server/test/media';
import { clubOf, signUpAll } from '../../../apps/server/test/social';
import { useTestServer } from '../../../apps/server/test/test-server';

const server = useTestServer();
const queued = (post, files = []) => ({
  id: randomUUID(),
  kind: 'post',
  post: { caption: '', isLocal: true, ...post },
  files,
});
const photoOn = async (phone) => ({
  name: phone.files.add(await taggedPhoto()),
  kind: 'photo',
  width: 4,
  height: 3,
});
const captionsOf = async (user) =>
  (await user.api.posts.ofUser({ id: user.id })).items.map(({ caption }) => caption);

test('posts made offline keep their order through a kill, and their files go once they are sent', async () => {
  const user = await server.signUp();
  const { phone, driver } = await server.phoneOf(user);
  phone.network.setOnline(false);
  await driver.outbox.add(queued({ caption: 'first' }, [await photoOn(phone)]));
  await driver.outbox.add(queued({ caption: 'second' }));
  await phone.launch();
  phone.network.setOnline(true);
  await expect.poll(() => captionsOf(user)).toEqual(['second', 'first']);
  await expect.poll(() => phone.files.kept.size).toBe(0);
});

test('a post whose reply is lost, with the app killed mid-send, is published once', async () => {
  const user = await server.signUp();
  const { phone, driver } = await server.phoneOf(user);
  const lossy = vi.spyOn(phone, 'fetch').mockImplementation(async (request) => {
    const response = await fetch(request);
    if (request.url.endsWith('/posts')) throw new TypeError('Network request failed');
    return response;
  });
  const item = queued({ caption: 'once' }, [await photoOn(phone)]);
  await driver.outbox.add(item);
  await expect.poll(() => driver.outbox.state.getState().attempts[item.id]?.status).toBe('failed');
  lossy.mockRestore();
  const relaunched = await phone.launch();
  await expect.poll(() => relaunched.outbox.state.getState().items).toEqual([]);
  expect((await user.api.posts.ofUser({ id: user.id })).items).toMatchObject([
    { caption: 'once', media: [{ kind: 'photo' }] },
  ]);
});

test('a refused post stays a draft with its reason, and holds nothing else up', async () => {
  const { owner, member } = await signUpAll(server, 'owner', 'member');
  const club = await clubOf(owner, [member]);
  const thread = await member.api.chat.openDirect({ id: owner.id });
  const { phone, driver } = await server.phoneOf(member);
  phone.network.setOnline(false);
  await driver.outbox.add(queued({ caption: 'club', clubId: club.id }));
  await driver.outbox.add(
    queued({ caption: 'broken' }, [
      { name: phone.files.add((await taggedPhoto()).subarray(0, 400)), kind: 'photo', width: 4, height: 3 },
    ]),
  );
  await driver.outbox.add(queued({ caption: 'plain' }));
  await new Conversation(driver, thread.id).send('Still here');
  await owner.api.clubs.manage({ id: club.id, userId: member.id, action: 'remove' });
  phone.network.setOnline(true);
  await expect
    .poll(() => driver.outbox.state.getState().items.map(({ refusal }) => refusal))
    .toEqual([expect.stringMatching(/^Not allowed/), expect.stringMatching(/damaged|cut off/)]);
  expect(await captionsOf(member)).toEqual(['plain']);
  expect((await owner.api.chat.messages({ id: thread.id })).items).toHaveLength(1);
  expect(phone.files.kept.size).toBe(1);
});

test('one account’s queue is never sent as the next', async () => {
  const { ana, ben } = await signUpAll(server, 'ana', 'ben');
  const { phone, driver } = await server.phoneOf(ana);
  phone.network.setOnline(false);
  await driver.outbox.add(queued({ caption: 'from ana' }));
  await driver.session.signOut();
  phone.network.setOnline(true);
  await driver.session.begin(ben.token);
  await driver.outbox.add(queued({ caption: 'from ben' }));
  await expect.poll(() => captionsOf(ben)).toEqual(['from ben']);
  expect(phone.storage.values.get(`outbox:${ana.id}`)).toContain('from ana');
});

const brokenBody = () => new ReadableStream({ pull: (stream) => stream.error(new TypeError('terminated')) });

test.each([
  [
    'a hotspot’s sign-in page',
    () => new Response('<h1>Sign in</h1>', { headers: { 'content-type': 'text/html' } }),
  ],
  ['an empty reply', () => new Response()],
  [
    'a reply that breaks off',
    () => new Response(brokenBody(), { headers: { 'content-type': 'application/json' } }),
  ],
])('a post that gets %s stays queued, and goes by itself later', async (_name, reply) => {
  const user = await server.signUp();
  const { phone, driver } = await server.phoneOf(user);
  const hotspot = vi.spyOn(phone, 'fetch').mockImplementation(async () => reply());
  const item = queued({ caption: 'kept' });
  await driver.outbox.add(item);
  await expect.poll(() => driver.outbox.state.getState().attempts[item.id]?.status).toBe('failed');
  hotspot.mockRestore();
  await phone.launch();
  await expect.poll(() => captionsOf(user)).toEqual(['kept']);
});

test('a post that another tab discarded is not sent', async () => {
  const user = await server.signUp();
  const { phone, driver } = await server.phoneOf(user);
  phone.network.setOnline(false);
  const wanted = queued({ caption: 'wanted' });
  for (const item of [queued({ caption: 'regretted' }), wanted]) await driver.outbox.add(item);
  await phone.storage.setItem(`outbox:${user.id}`, JSON.stringify([wanted]));
  phone.network.setOnline(true);
  await expect.poll(() => captionsOf(user)).toEqual(['wanted']);
});

test('discarding a post stops its upload, and the next one goes', async () => {
  const user = await server.signUp();
  const { phone, driver } = await server.phoneOf(user);
  const endless = vi
    .spyOn(phone.files, 'upload')
    .mockImplementation(
      (_name, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  const slow = queued({ caption: 'slow' }, [await photoOn(phone)]);
  for (const item of [slow, queued({ caption: 'next' })]) await driver.outbox.add(item);
  await expect.poll(() => endless.mock.calls).toHaveLength(1);
  await driver.outbox.discard(slow.id);
  await expect.poll(() => captionsOf(user)).toEqual(['next']);
});

test('discarding a post or a message whose reply was lost takes it down, even across a kill', async () => {
  const user = await server.signUp();
  const { id: threadId } = await clubOf(user, []);
  const { phone, driver } = await server.phoneOf(user);
  const lossy = vi.spyOn(phone, 'fetch').mockImplementation(async (request) => {
    const response = await fetch(request);
    if (request.method === 'POST') throw new TypeError('Network request failed');
    return response;
  });
  const published = async () => [
    ...(await captionsOf(user)),
    ...(await user.api.chat.messages({ id: threadId })).items.map(({ body }) => body),
  ];
  await driver.outbox.add(queued({ caption: 'regretted' }));
  await new Conversation(driver, threadId).send('hasty');
  await expect.poll(published).toEqual(['regretted', 'hasty']);
  phone.network.setOnline(false);
  lossy.mockRestore();
  await driver.outbox.add(queued({ caption: 'never sent' }));
  for (const { id } of driver.outbox.state.getState().items) await driver.outbox.discard(id);
  await phone.launch();
  phone.network.setOnline(true);
  await expect.poll(published).toEqual([]);
  await expect.poll(() => phone.storage.getItem(`outbox:${user.id}`)).toBeNull();
});
