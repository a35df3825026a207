import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { sizedUrl } from '@convoy/contract';
import { DAY_MS, decodePolyline, distanceM, HOUR_MS, pathLengthM, travel } from '@convoy/core';
import { inArray } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { activeConvoyOf, lobbyOf, secondDeviceOf } from '../../../test/convoys';
import { fixesOf, uploadDrive } from '../../../test/drives';
import { taggedClip, upload } from '../../../test/media';
import {
  clubOf,
  dumpDatabase,
  NEW_CAR,
  newEvent,
  postAs,
  REFUSED,
  say,
  signUpAll,
  tablesHolding,
} from '../../../test/social';
import { useTestServer } from '../../../test/test-server';
import { posts } from '../../tables/feed';

const server = useTestServer();
const captionsOf = async (user, scope) =>
  (await user.api.posts.feed({ scope })).items.map(({ caption }) => caption);
const statusOf = async (url, user) =>
  (await fetch(server.url + url, { headers: user && { authorization: `Bearer ${user.token}` } })).status;

test('Following holds one’s follows, and Local what is within 50 km, across the 180th meridian too', async () => {
  const { me, near, far } = await signUpAll(server, 'me', 'near', 'far');
  const home = { lat: -16.8, lon: 179.9 };
  for (const [user, awayM] of [
    [me, 0],
    [near, 49_000],
    [far, 51_000],
  ])
    await user.api.account.update({ homeTown: { name: 'Town', ...travel(home, 80, awayM) } });
  await me.api.people.setFollow({ id: far.id, isOn: true });
  const post = await postAs(near, { caption: 'near' });
  await postAs(near, { caption: 'no place', isLocal: false });
  await postAs(far, { caption: 'far' });
  expect(await captionsOf(me, 'local')).toEqual(['near']);
  expect(await captionsOf(me, 'following')).toEqual(['far']);
  expect(JSON.stringify([post, await me.api.people.get({ id: near.id })])).not.toMatch(/"(home)?(lat|lon)"/i);
});

test('moving one’s home along the edge of Local cannot tell two neighbours’ homes apart', async () => {
  const { prober, west, east } = await signUpAll(server, 'prober', 'west', 'east');
  const home = { lat: 20.001, lon: 30.001 };
  for (const [user, place] of [
    [west, home],
    [east, travel(home, 90, 900)],
  ]) {
    await user.api.account.update({ homeTown: { name: 'Town', ...place } });
    await postAs(user);
  }
  const counts = new Set();
  for (let awayM = 49_000; awayM <= 52_000; awayM += 300) {
    await prober.api.account.update({ homeTown: { name: 'Town', ...travel(home, 90, awayM) } });
    counts.add((await captionsOf(prober, 'local')).length);
  }
  expect([...counts]).toEqual([2, 0]);
});

test('three posts with one timestamp each appear once in pages of two', async () => {
  const user = await server.signUp();
  const ids = [await postAs(user), await postAs(user), await postAs(user)].map(({ id }) => id);
  await server.infrastructure.database.db
    .update(posts)
    .set({ createdAt: new Date() })
    .where(inArray(posts.id, ids));
  const first = await user.api.posts.ofUser({ id: user.id, limit: 2 });
  const second = await user.api.posts.ofUser({ id: user.id, limit: 2, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(ids.sort());
  expect(second.nextCursor).toBeNull();
});

test('a retried post, reaction or comment counts once, and deleting a post deletes its media', async () => {
  const { author, fan } = await signUpAll(server, 'author', 'fan');
  const photo = await upload(server, author);
  const [id, commentId] = [randomUUID(), randomUUID()];
  await Promise.all([1, 2].map(() => postAs(author, { id, mediaIds: [photo.id] })));
  await Promise.all(
    [1, 2].flatMap(() => [
      fan.api.posts.setReaction({ id, isOn: true }),
      fan.api.posts.comment({ id, commentId, body: '<b>Nice</b>' }),
    ]),
  );
  expect((await fan.api.posts.ofUser({ id: author.id })).items).toMatchObject([
    { reactionCount: 1, commentCount: 1, hasReacted: true, media: [photo] },
  ]);
  await author.api.posts.delete({ id });
  for (const size of ['full', 'thumb']) expect(await statusOf(sizedUrl(photo.url, size))).toBe(404);
});

test('a post’s limits are kept, and a refusal leaves its uploads usable', async () => {
  const user = await server.signUp();
  const [photo, clip] = [await upload(server, user), await upload(server, user, await taggedClip(2))];
  await expect(postAs(user, { caption: ' ' })).rejects.toThrow(/Add a caption/);
  await expect(postAs(user, { caption: 'x'.repeat(2001) })).rejects.toThrow(/2,000/);
  await expect(postAs(user, { mediaIds: [photo.id, clip.id] })).rejects.toThrow(/not both/);
  expect((await postAs(user, { caption: '👨‍👩‍👧'.repeat(2000), mediaIds: [clip.id] })).media).toEqual([clip]);
});

test('a posted drive hides 0.5 to 1.5 km at each end, the same for every post from one place', async () => {
  const user = await server.signUp();
  const starts = [];
  for (const daysAgo of [1, 2]) {
    const fixes = fixesOf(10_000, { startTs: Date.now() - daysAgo * DAY_MS });
    const post = await postAs(user, { caption: '', driveId: (await uploadDrive(user, fixes)).id });
    const shown = post.drive.polylines.flatMap(decodePolyline);
    for (const [end, fix] of [
      [shown[0], fixes[0]],
      [shown.at(-1), fixes.at(-1)],
    ])
      expect(Math.abs(distanceM(end, fix) - 1000)).toBeLessThanOrEqual(500);
    expect(post.drive).toEqual({
      polylines: expect.any(Array),
      distanceM: expect.closeTo(pathLengthM(shown), -1),
    });
    starts.push(shown[0]);
  }
  expect(starts[1]).toEqual(starts[0]);
  await expect(
    postAs(user, { driveId: (await uploadDrive(user, fixesOf(1200, { startTs: Date.now() - HOUR_MS }))).id }),
  ).rejects.toThrow(/too short/);
});

test('a private club’s posts and photos reach no outsider', async () => {
  const { owner, outsider } = await signUpAll(server, 'owner', 'outsider');
  await outsider.api.people.setFollow({ id: owner.id, isOn: true });
  const { id: clubId } = await clubOf(owner, [], true);
  const post = await postAs(owner, { clubId, mediaIds: [(await upload(server, owner)).id] });
  expect(await captionsOf(outsider, 'following')).toEqual([]);
  expect((await outsider.api.posts.ofUser({ id: owner.id })).items).toEqual([]);
  expect((await outsider.api.clubs.ofUser({ id: owner.id })).items).toEqual([]);
  expect([await statusOf(post.media[0].url, outsider), await statusOf(post.media[0].url, owner)]).toEqual([
    403, 200,
  ]);
});

test('a garage holds five cars free, even when they are added at once; a deleted car leaves its posts', async () => {
  const user = await server.signUp();
  const added = await Promise.allSettled(Array.from({ length: 7 }, () => user.api.garage.create(NEW_CAR)));
  const cars = added.flatMap(({ value }) => value ?? []);
  expect(cars).toHaveLength(5);
  await server.services.premium.setGranted(user.id, true);
  const sixth = await user.api.garage.create(NEW_CAR);
  await server.services.premium.setGranted(user.id, false);
  expect(await user.api.garage.update({ ...NEW_CAR, id: sixth.id, tags: ['Turbo', 'turbo'] })).toMatchObject({
    tags: ['Turbo'],
  });

  const { id } = await postAs(user, { carId: sixth.id });
  await postAs(user, { carId: cars[0].id });
  expect((await user.api.posts.ofUser({ id: user.id, carId: sixth.id })).items).toMatchObject([{ id }]);
  await user.api.garage.delete({ id: sixth.id });
  expect(await user.api.posts.get({ id })).toMatchObject({ car: null, carId: null });
  await expect(user.api.garage.create(NEW_CAR)).rejects.toThrow(/holds 5 cars/);
});

test('a block works both ways, everywhere', async () => {
  const { id, code, leader: ana } = await lobbyOf(server, 0);
  const ben = await server.signUp('ben');
  const post = await postAs(ana);
  const thread = await ben.api.chat.openDirect({ id: ana.id });
  await ben.api.people.setFollow({ id: ana.id, isOn: true });
  await ana.api.people.setBlock({ id: ben.id, isOn: true });
  for (const call of [
    () => ben.api.posts.setReaction({ id: post.id, isOn: true }),
    () => say(ben, thread.id, 'Hello'),
    () => say(ana, thread.id, 'Hello'),
    () => ben.api.people.setFollow({ id: ana.id, isOn: true }),
    () => ana.api.people.get({ id: ben.id }),
    () => ben.api.convoys.join({ code, consent: true }),
    () => ana.api.convoys.invite({ id, userIds: [ben.id] }),
  ])
    await expect(call()).rejects.toMatchObject(REFUSED);
  expect((await ben.api.people.search({ q: ana.handle })).items).toEqual([]);
  await ana.api.people.setBlock({ id: ben.id, isOn: false });
  expect((await ben.api.people.search({ q: `@${ana.handle.toUpperCase()}` })).items).toMatchObject([
    { id: ana.id, isFollowed: false },
  ]);
  expect((await ben.api.people.search({})).items.map((person) => person.id)).not.toContain(ben.id);
});

test('a blocked person is in no count or list, and no follow outlives the block', async () => {
  const { ana, ben, star } = await signUpAll(server, 'ana', 'ben', 'star');
  const { id } = await postAs(star);
  await ben.api.posts.setReaction({ id, isOn: true });
  await ben.api.posts.comment({ id, commentId: randomUUID(), body: 'Nice' });
  await ben.api.people.setFollow({ id: star.id, isOn: true });
  await star.api.people.setFollow({ id: ben.id, isOn: true });
  await Promise.allSettled([
    ben.api.people.setFollow({ id: ana.id, isOn: true }),
    ana.api.people.setBlock({ id: ben.id, isOn: true }),
  ]);
  for (const [{ api }, count] of [
    [star, 1],
    [ana, 0],
  ]) {
    expect(await api.posts.get({ id })).toMatchObject({ reactionCount: count, commentCount: count });
    expect(await api.people.get({ id: star.id })).toMatchObject({
      followerCount: count,
      followingCount: count,
    });
    for (const list of [
      api.posts.comments({ id }),
      api.people.followers({ id: star.id }),
      api.people.following({ id: star.id }),
    ])
      expect((await list).items).toHaveLength(count);
  }
  expect((await ben.api.account.export()).follows).toMatchObject([{ followeeId: star.id }]);
});

test('dismissing a report leaves one about another thing with the same id open', async () => {
  const { author, reporter, moderator } = await signUpAll(server, 'author', 'reporter', 'moderator');
  await server.services.accounts.setModerator(moderator.handle, true);
  const { id } = await postAs(author);
  await author.api.posts.comment({ id, commentId: id, body: 'Harmless' });
  await author.api.reports.create({ kind: 'comment', targetId: id, reason: 'Decoy' });
  await reporter.api.reports.create({ kind: 'post', targetId: id, reason: 'Abuse' });
  expect((await reporter.api.account.export()).reports).toMatchObject([{ reason: 'Abuse' }]);
  for (const kind of ['comment', 'post']) {
    const [report] = (await moderator.api.reports.list({})).items;
    expect(report?.kind).toBe(kind);
    await moderator.api.reports.resolve({ id: report.id, verdict: 'dismiss' });
  }
});

test('a moderator sees a reported private photo, removes it and suspends its author', async () => {
  const { troll, victim, moderator } = await signUpAll(server, 'troll', 'victim', 'moderator');
  await server.services.accounts.setModerator(moderator.handle, true);
  const { id } = await troll.api.chat.openDirect({ id: victim.id });
  const message = await troll.api.chat.send({
    id,
    messageId: randomUUID(),
    body: 'Rude',
    mediaId: (await upload(server, troll)).id,
  });
  expect(await statusOf(message.imageUrl, moderator)).toBe(403);
  await victim.api.reports.create({ kind: 'message', targetId: message.id, reason: 'Abuse' });
  const [report] = (await moderator.api.reports.list({})).items;
  expect(report).toMatchObject({ text: 'Rude', author: { id: troll.id } });
  expect(await statusOf(report.media[0].url, moderator)).toBe(200);
  await moderator.api.reports.resolve({ id: report.id, verdict: 'suspend' });
  expect(await statusOf(message.imageUrl, victim)).toBe(404);
  await expect(secondDeviceOf(server, troll)).rejects.toThrow(/suspended/);
  await expect(troll.api.account.get()).rejects.toMatchObject({ status: 401 });
});

test('everything that a user writes can be reported and removed', async () => {
  const {
    id: convoyId,
    leader: author,
    members: [reporter],
  } = await lobbyOf(server);
  const moderator = await server.signUp();
  await server.services.accounts.setModerator(moderator.handle, true);
  const [post, commentId] = [await postAs(author), randomUUID()];
  await author.api.posts.comment({ id: post.id, commentId, body: 'Text' });
  const targets = {
    comment: commentId,
    post: post.id,
    car: (await author.api.garage.create(NEW_CAR)).id,
    club: (await clubOf(author, [])).id,
    event: (await author.api.events.create(newEvent())).id,
    convoy: convoyId,
    user: author.id,
  };
  for (const [kind, targetId] of Object.entries(targets)) {
    await reporter.api.reports.create({ kind, targetId, reason: 'Spam' });
    const [report] = (await moderator.api.reports.list({})).items;
    await moderator.api.reports.resolve({ id: report.id, verdict: 'remove' });
    const after = await reporter.api.reports.create({ kind, targetId, reason: 'Spam' }).then(
      async () => (await moderator.api.reports.list({})).items[0],
      () => null,
    );
    expect(after?.text, kind).not.toBe(report.text);
    if (after) await moderator.api.reports.resolve({ id: after.id, verdict: 'dismiss' });
  }
});

test('those going to an event that a moderator removes are told', async () => {
  const { host, guest, moderator } = await signUpAll(server, 'host', 'guest', 'moderator');
  await server.services.accounts.setModerator(moderator.handle, true);
  const { id } = await host.api.events.create(newEvent());
  await guest.api.events.setRsvp({ id, isOn: true });
  await moderator.api.reports.create({ kind: 'event', targetId: id, reason: 'A street race' });
  const [report] = (await moderator.api.reports.list({})).items;
  await moderator.api.reports.resolve({ id: report.id, verdict: 'remove' });
  expect((await guest.api.notifications.list({})).items).toMatchObject([
    { body: 'This event is cancelled.' },
  ]);
});

test('a deleted account leaves no row and no file, apart from its nameless distance', async () => {
  const {
    id: convoyId,
    leader: user,
    members: [friend],
  } = await activeConvoyOf(server);
  const photos = [];
  const photo = async () => photos[photos.push((await upload(server, user)).id) - 1];
  const club = await clubOf(user, [friend]);
  await clubOf(user, []);
  await user.api.people.setAvatar({ mediaId: await photo() });
  await user.api.garage.create({ ...NEW_CAR, mediaIds: [await photo()] });
  await postAs(user, { mediaIds: [await photo()], driveId: (await uploadDrive(user, fixesOf(9000))).id });
  const theirs = await postAs(friend);
  await user.api.posts.setReaction({ id: theirs.id, isOn: true });
  await user.api.posts.comment({ id: theirs.id, commentId: randomUUID(), body: 'Nice' });
  await user.api.people.setFollow({ id: friend.id, isOn: true });
  await user.api.events.create(newEvent());
  await user.api.watch.create({ convoyId });
  await user.api.voice.token({ id: convoyId });
  await user.api.convoys.sendAlert({ id: convoyId, alertId: randomUUID(), kind: 'fuel' });
  await server.services.premium.setGranted(user.id, true);
  for (const id of [club.id, (await user.api.chat.openDirect({ id: friend.id })).id])
    await user.api.chat.send({ id, messageId: randomUUID(), mediaId: await photo() });
  await photo();
  expect(Object.keys(await user.api.account.export())).toEqual(
    expect.arrayContaining(['cars', 'posts', 'messages', 'drives', 'events', 'clubs', 'hiddenZones']),
  );

  await user.api.account.delete();
  const dump = await dumpDatabase(server);
  for (const trace of [user.id, user.handle, user.email]) expect(tablesHolding(dump, trace)).toEqual([]);
  await expect
    .poll(() =>
      photos.filter((id) =>
        existsSync(join(server.services.mediaFiles.root, server.services.mediaFiles.pathOf(id))),
      ),
    )
    .toEqual([]);
  expect(await friend.api.clubs.get({ id: club.id })).toMatchObject({ role: 'owner', memberCount: 1 });
  expect((await friend.api.drives.leaderboard({ period: 'all' })).items).toContainEqual(
    expect.objectContaining({ distanceM: 9000, handle: null }),
  );
});
