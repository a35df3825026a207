import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { type Media, sizedUrl } from '@convoy/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import type { TestUser } from '../../../test/accounts';
import { taggedClip, upload } from '../../../test/media';
import { useTestServer } from '../../../test/test-server';
import { clubMembers, clubs } from '../../tables/clubs';
import { type Claim, UNCLAIMED_LIFETIME_MS } from './media-library';

const server = useTestServer();
const statusOf = async (url: string, headers = {}) => (await fetch(server.url + url, { headers })).status;
const as = (user: TestUser) => ({ authorization: `Bearer ${user.token}` });
const isOnDisk = ({ id }: Media) =>
  existsSync(join(server.services.mediaFiles.root, server.services.mediaFiles.pathOf(id)));
const claim = (user: TestUser, items: Media[], options: Partial<Claim> = {}) =>
  server.services.media.claim({
    userId: user.id,
    owner: { kind: 'post', id: randomUUID() },
    mediaIds: items.map(({ id }) => id),
    audience: null,
    ...options,
  });

async function expectGone(item: Media) {
  expect([await statusOf(item.url), await statusOf(sizedUrl(item.url, 'thumb'))]).toEqual([404, 404]);
  await expect.poll(() => isOnDisk(item), { timeout: 15_000 }).toBe(false);
}

test('an owner holds what it last claimed, in order, until it is released', async () => {
  const ann = await server.signUp();
  const [a, b, c] = [await upload(server, ann), await upload(server, ann), await upload(server, ann)];
  const owner = { kind: 'car', id: randomUUID() } as const;
  await claim(ann, [a, b, c], { owner });
  await claim(ann, [c, a], { owner });
  expect((await server.services.media.heldBy('car', [owner.id]))(owner.id)).toEqual([c, a]);
  await expectGone(b);
  expect(isOnDisk(a)).toBe(true);
  await server.services.media.release('car', [owner.id]);
  await expectGone(a);
});

test('only its uploader can claim an upload, once, and where its kind is welcome', async () => {
  const [ann, bob] = [await server.signUp(), await server.signUp()];
  const [photo, clip] = [await upload(server, ann), await upload(server, ann, await taggedClip(1))];
  await expect(claim(bob, [photo])).rejects.toThrow('no longer available');
  await expect(claim(ann, [photo, clip])).rejects.toThrow('A clip cannot be used here');
  expect(await claim(ann, [photo, clip], { kinds: ['photo', 'clip'] })).toEqual([photo, clip]);
  await expect(claim(ann, [photo])).rejects.toThrow('no longer available');
});

test('a club’s media follows its privacy, by header or by a browser’s cookie', async () => {
  const [member, stranger] = [await server.signUp(), await server.signUp()];
  const { db } = server.infrastructure.database;
  const [clubId, createdAt] = [randomUUID(), new Date()];
  await db.insert(clubs).values({ id: clubId, name: 'Club', createdAt });
  await db
    .insert(clubMembers)
    .values({ clubId, userId: member.id, status: 'active', activeSince: createdAt, createdAt });
  const photo = await upload(server, member);
  await claim(member, [photo], { audience: { kind: 'club', id: clubId } });
  expect(await statusOf(photo.url)).toBe(200);

  await db.update(clubs).set({ isPrivate: true }).where(eq(clubs.id, clubId));
  const account = await fetch(`${server.url}/api/v1/me`, {
    headers: { ...as(member), 'sec-fetch-site': 'same-origin' },
  });
  const browser = { cookie: account.headers.get('set-cookie')!.split(';')[0] };
  const statuses = [{}, as(stranger), as(member), browser].map((headers) => statusOf(photo.url, headers));
  expect(await Promise.all(statuses)).toEqual([403, 403, 200, 200]);
  expect((await fetch(server.url + photo.url, { headers: browser })).headers.get('cache-control')).toBe(
    'private, no-cache',
  );
  expect(await statusOf('/api/v1/me', browser)).toBe(401);
  await member.api.auth.signOut();
  expect(await statusOf(photo.url, browser)).toBe(403);
});

test('a thread’s image is refused to someone outside it', async () => {
  const ann = await server.signUp();
  const photo = await upload(server, ann);
  await claim(ann, [photo], { audience: { kind: 'thread', id: randomUUID() } });
  expect(await statusOf(photo.url, as(await server.signUp()))).toBe(403);
});

test('an account exports its uploads, and takes all but a club’s banner when it goes', async () => {
  const ann = await server.signUp();
  const [posted, unused, banner] = [
    await upload(server, ann),
    await upload(server, ann),
    await upload(server, ann),
  ];
  await claim(ann, [posted]);
  await claim(ann, [banner], { owner: { kind: 'club', id: randomUUID() } });
  const exported = await ann.api.account.export();
  expect(exported).toMatchObject({
    account: { email: ann.email },
    media: [posted, unused, banner],
  });
  expect(exported.account).not.toHaveProperty('passwordHash');
  await ann.api.account.delete();
  await expectGone(posted);
  await expectGone(unused);
  expect(await statusOf(banner.url)).toBe(200);
});

test('the sweep takes only old uploads that nothing claimed', async () => {
  const ann = await server.signUp();
  const [used, unused] = [await upload(server, ann), await upload(server, ann)];
  await claim(ann, [used]);
  await server.advanceClock(UNCLAIMED_LIFETIME_MS + 1000);
  const fresh = await upload(server, ann);
  await server.services.media.sweep();
  await expectGone(unused);
  expect([await statusOf(used.url), await statusOf(fresh.url)]).toEqual([200, 200]);
});
