import { randomUUID } from 'node:crypto';
import { DAY_MS, decodePolyline, distanceM, interpolate, travel } from '@convoy/core';
import { describe, expect, test } from 'vitest';
import { activeConvoyOf, join, lobbyOf, NEW_CONVOY } from '../../test/convoys';
import { fixesOf, uploadDrive } from '../../test/drives';
import { upload } from '../../test/media';
import { clubOf, newEvent, postAs, REFUSED, say, signUpAll } from '../../test/social';
import { useTestServer } from '../../test/test-server';
import { migrations } from '../database/migrations';

const server = useTestServer();

/** Runs the data steps of the migration that came with these rules, on rows put back as 0.1.0 kept them. */
async function migrateFrom(statement, values) {
  const { pool } = server.infrastructure.database;
  await pool.query(statement, values);
  const { sql } = migrations().find((each) => each.sql.join().includes('"as_left"'));
  for (const step of sql.filter((each) => /^UPDATE/m.test(each))) await pool.query(step);
}

describe('hidden zones', () => {
  const HOME = { lat: 46, lon: 8 };

  async function postDrive(user, daysAgo, lengthM, from) {
    const fixes = fixesOf(lengthM, { from, startTs: Date.now() - daysAgo * DAY_MS, everyS: 10 });
    return postAs(user, { driveId: (await uploadDrive(user, fixes)).id });
  }
  const postFromHome = (user, daysAgo) => postDrive(user, daysAgo, 30_000, HOME);
  const postPastHome = (user, daysAgo, lengthM = 20_000) =>
    postDrive(user, daysAgo, lengthM, travel(HOME, 180, lengthM / 2));

  /** Along the lines as they are drawn, and not only at their points. */
  function nearestToHomeM({ drive }) {
    const drawn = drive.polylines
      .map(decodePolyline)
      .flatMap((line) =>
        line
          .slice(1)
          .flatMap((to, index) =>
            Array.from({ length: 21 }, (_, step) => interpolate(line[index], to, step / 20)),
          ),
      );
    expect(drawn).not.toEqual([]);
    return Math.min(...drawn.map((point) => distanceM(point, HOME)));
  }

  test('a drive that only passes home is hidden there, whether it is posted before or after the zone is made', async () => {
    const user = await server.signUp();
    const before = await postPastHome(user, 3);
    await postFromHome(user, 2);
    for (const { id } of [before, await postPastHome(user, 1)])
      expect(nearestToHomeM(await user.api.posts.get({ id }))).toBeGreaterThan(500);
    const hiddenM = before.drive.distanceM - (await user.api.posts.get({ id: before.id })).drive.distanceM;
    expect(Math.abs(hiddenM - 2150)).toBeLessThan(400);
  });

  test('a long trace, whose points are further apart than a zone is wide, is not drawn across one', async () => {
    const user = await server.signUp();
    const { id } = await postPastHome(user, 5, 1_600_000);
    await postFromHome(user, 1);
    expect(nearestToHomeM(await user.api.posts.get({ id }))).toBeGreaterThan(500);
  });

  test('a trace that an earlier release stored is cut when the server starts', async () => {
    const user = await server.signUp();
    const { id, drive } = await postPastHome(user, 3);
    await postFromHome(user, 2);
    await migrateFrom('update posts set drive = $2 where id = $1', [id, drive]);
    await server.restart();
    expect(nearestToHomeM(await user.api.posts.get({ id }))).toBeGreaterThan(500);
  });
});

describe('convoys', () => {
  test('someone who left sees the course and the people as they were then', async () => {
    const { id, leader, members } = await activeConvoyOf(server, 2);
    const [gone, stayer] = members;
    await gone.api.convoys.leave({ id });
    const seen = async () => [
      { ...(await gone.api.convoys.get({ id })), revision: 0 },
      await gone.api.convoys.mine({ scope: 'past' }),
      (await gone.api.account.export()).convoys,
    ];
    const atLeaving = await seen();
    expect(atLeaving[0]).toMatchObject({ ...NEW_CONVOY, leaderId: leader.id });

    await leader.api.convoys.changeCourse({ id, destination: { name: 'Home', lat: 47, lon: 9 }, plan: null });
    await stayer.api.convoys.updateMe({ id, isPaused: true });
    await leader.api.convoys.leave({ id });
    expect(await seen()).toEqual(atLeaving);
  });

  test('so does someone who left under an earlier release', async () => {
    const { id, leader, members } = await lobbyOf(server);
    await members[0].api.convoys.leave({ id });
    const pastList = () => members[0].api.convoys.mine({ scope: 'past' });
    const atLeaving = await pastList();
    await migrateFrom('update convoy_members set as_left = null where convoy_id = $1', [id]);
    await leader.api.convoys.changeCourse({ id, destination: { name: 'Home', lat: 47, lon: 9 }, plan: null });
    expect(await pastList()).toEqual(atLeaving);
  });

  test('someone who comes back sees it as it is', async () => {
    const { id, code, leader, members } = await lobbyOf(server);
    await members[0].api.convoys.leave({ id });
    await leader.api.convoys.changeCourse({ id, destination: { name: 'Lake', lat: 47, lon: 9 }, plan: null });
    expect(await join(members[0], code)).toMatchObject({ destName: 'Lake' });
    await members[0].api.convoys.leave({ id });
    expect(await members[0].api.convoys.get({ id })).toMatchObject({ destName: 'Lake' });
  });

  test('removal from a club hands on the convoys that they led there, and ends one that was theirs alone', async () => {
    const { owner, pest, member } = await signUpAll(server, 'owner', 'pest', 'member');
    const { id: clubId } = await clubOf(owner, [pest, member], true);
    const { id: eventId } = await owner.api.events.create(newEvent({ clubId }));
    const shared = await pest.api.convoys.create({ ...NEW_CONVOY, clubId });
    await pest.api.convoys.create({ ...NEW_CONVOY, clubId });
    const toEvent = await member.api.convoys.create({ ...NEW_CONVOY, eventId });
    const unrelated = await member.api.convoys.create(NEW_CONVOY);
    await join(member, shared.code);
    for (const { code } of [toEvent, unrelated]) await join(pest, code);

    await owner.api.clubs.manage({ id: clubId, userId: pest.id, action: 'remove' });
    const { items } = await owner.api.clubs.convoys({ id: clubId });
    expect(items.filter(({ id }) => id !== toEvent.id)).toMatchObject([
      { id: shared.id, leaderId: member.id },
    ]);
    expect((await pest.api.convoys.mine({})).items).toMatchObject([{ id: unrelated.id }]);
  });

  test('a club’s admins can end its convoys, and no other', async () => {
    const { owner, member } = await signUpAll(server, 'owner', 'member');
    const { id } = await clubOf(owner, [member]);
    const ofClub = await member.api.convoys.create({ ...NEW_CONVOY, clubId: id });
    const own = await member.api.convoys.create(NEW_CONVOY);
    await member.api.people.setBlock({ id: owner.id, isOn: true });
    expect((await owner.api.clubs.convoys({ id })).items).toMatchObject([{ id: ofClub.id, code: null }]);
    await owner.api.clubs.endConvoy({ id, convoyId: ofClub.id });
    await expect(owner.api.clubs.endConvoy({ id, convoyId: own.id })).rejects.toMatchObject(REFUSED);
    expect((await member.api.convoys.mine({})).items).toMatchObject([{ id: own.id }]);
  });

  test('a ban from a public club leaves the links to its drives working', async () => {
    const { owner, pest, guest } = await signUpAll(server, 'owner', 'pest', 'guest');
    const { id: clubId } = await clubOf(owner, [pest]);
    const { id, code } = await owner.api.convoys.create({ ...NEW_CONVOY, clubId });
    await owner.api.convoys.start({ id });
    await owner.api.clubs.manage({ id: clubId, userId: pest.id, action: 'ban' });
    await expect(join(pest, code)).rejects.toThrow(/banned/);
    expect(await join(guest, code)).toMatchObject({ role: 'waiting' });
  });

  test('a suspended leader hands the convoy on', async () => {
    const { id, leader, members } = await activeConvoyOf(server);
    await server.services.moderation.setSuspended(leader.id, true);
    expect(await members[0].api.convoys.get({ id })).toMatchObject({ role: 'leader' });
  });
});

describe('blocks', () => {
  test.each(['author', 'pest'])(
    'a block by the %s takes the pest’s comment off the post for everyone',
    async (who) => {
      const people = await signUpAll(server, 'author', 'pest', 'reader');
      const { author, pest, reader } = people;
      const { id } = await postAs(author);
      await pest.api.posts.comment({ id, commentId: randomUUID(), body: 'Rude' });
      await pest.api.posts.setReaction({ id, isOn: true });
      for (const [isOn, count] of [
        [true, 0],
        [false, 1],
      ]) {
        await people[who].api.people.setBlock({ id: (who === 'author' ? pest : author).id, isOn });
        expect((await reader.api.posts.comments({ id })).items).toHaveLength(count);
        expect(await reader.api.posts.get({ id })).toMatchObject({
          commentCount: count,
          reactionCount: count,
        });
      }
    },
  );

  test('a message can still be reported after its sender blocks its reader', async () => {
    const { pest, victim } = await signUpAll(server, 'pest', 'victim');
    const { id } = await say(pest, (await pest.api.chat.openDirect({ id: victim.id })).id, 'Rude');
    await pest.api.people.setBlock({ id: victim.id, isOn: true });
    await victim.api.reports.create({ kind: 'message', targetId: id, reason: 'Abuse' });
    expect((await victim.api.account.export()).reports).toMatchObject([{ targetId: id }]);
  });
});

describe('reports', () => {
  async function moderators(...names) {
    const people = await signUpAll(server, ...names);
    for (const { handle } of Object.values(people)) await server.services.accounts.setModerator(handle, true);
    return people;
  }
  const reportsAbout = async (author, moderator) =>
    (await moderator.api.reports.list({ limit: 100 })).items.filter((each) => each.author.id === author.id);

  test('each new reason reaches the moderators, and a retry counts once', async () => {
    const { author, reporter } = await signUpAll(server, 'author', 'reporter');
    const { judge } = await moderators('judge');
    const { id: targetId } = await postAs(author);
    await author.api.posts.comment({ id: targetId, commentId: targetId, body: 'The same id' });
    for (const reason of ['Spam', 'Spam', 'A threat'])
      await reporter.api.reports.create({ kind: 'post', targetId, reason });
    await reporter.api.reports.create({ kind: 'comment', targetId, reason: 'Spam' });
    expect(await reportsAbout(author, judge)).toMatchObject([
      { reason: 'Spam', text: 'Sunday' },
      { reason: 'A threat', text: 'Sunday' },
      { reason: 'Spam', text: 'The same id' },
    ]);
  });

  test('a moderator neither sees nor rules on a report about themselves', async () => {
    const { accused, judge } = await moderators('accused', 'judge');
    await judge.api.reports.create({ kind: 'post', targetId: (await postAs(accused)).id, reason: 'Abuse' });
    const [{ id }] = await reportsAbout(accused, judge);
    for (const verdict of ['dismiss', 'suspend'])
      await expect(accused.api.reports.resolve({ id, verdict })).rejects.toMatchObject(REFUSED);
    expect(await reportsAbout(accused, accused)).toEqual([]);
  });

  test('a suspended account’s photos are hidden with its posts', async () => {
    const user = await server.signUp();
    const { media } = await postAs(user, { mediaIds: [(await upload(server, user)).id] });
    for (const [isSuspended, status] of [
      [true, 403],
      [false, 200],
    ]) {
      await server.services.moderation.setSuspended(user.id, isSuspended);
      expect((await fetch(server.url + media[0].url, { method: 'HEAD' })).status).toBe(status);
    }
  });
});
