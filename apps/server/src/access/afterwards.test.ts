import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { activeConvoyOf, join, lobbyOf, NEW_CONVOY } from '../../test/convoys';
import { noticesOf } from '../../test/notices';
import { clubOf, newEvent, postAs, REFUSED, say, signUpAll } from '../../test/social';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();

const HOME = { name: 'My house', lat: 46.5, lon: 8.5 };
const UNKNOWN_CODE = { status: 404 };
const newsFor = async (user, topic) => (await noticesOf(user, topic)).map(({ body }) => body);

describe('an old code', () => {
  test('shows someone who left no newer destination until they are let in again', async () => {
    const { id, code, leader, members } = await activeConvoyOf(server);
    const [former] = members;
    await former.api.convoys.leave({ id });
    await leader.api.convoys.changeCourse({ id, destination: HOME, plan: null });
    const asLeft = { destName: NEW_CONVOY.destName, destLat: NEW_CONVOY.destLat };
    expect.soft(await former.api.convoys.preview({ code })).toMatchObject({ ...asLeft, hasLeft: true });
    expect.soft(await join(former, code)).toMatchObject({ ...asLeft, role: 'waiting' });
    expect.soft((await former.api.convoys.mine({})).items).toMatchObject([asLeft]);
    await former.api.convoys.leave({ id });
    expect.soft(await former.api.convoys.get({ id })).toMatchObject(asLeft);

    await join(former, code);
    await leader.api.convoys.admit({ id, userId: former.id });
    expect((await former.api.convoys.get({ id })).destName).toBe(HOME.name);
    expect((await former.api.convoys.mine({})).items).toMatchObject([{ destName: HOME.name }]);
  });

  test('dies when the event that offered it becomes members only', async () => {
    const { host, outsider } = await signUpAll(server, 'host', 'outsider');
    const { id: eventId } = await host.api.events.create(newEvent({ clubId: (await clubOf(host, [])).id }));
    const { code } = await host.api.convoys.create({ ...NEW_CONVOY, eventId });
    await host.api.events.edit({ id: eventId, description: 'Bring a coat' });
    await outsider.api.convoys.preview({ code });
    await host.api.events.edit({ id: eventId, visibility: 'club' });
    await expect(outsider.api.convoys.preview({ code })).rejects.toMatchObject(UNKNOWN_CODE);
  });

  test('outlives the ban of a stranger, who cannot use it for the club’s own event', async () => {
    const { host, guest, pest } = await signUpAll(server, 'host', 'guest', 'pest');
    const { id: clubId } = await clubOf(host, [], true);
    const { id: eventId } = await host.api.events.create(newEvent({ clubId }));
    const { id, code } = await host.api.convoys.create({ ...NEW_CONVOY, eventId });
    await host.api.clubs.manage({ id: clubId, userId: pest.id, action: 'ban' });
    const { code: codeNow } = await host.api.convoys.get({ id });
    await expect.soft(join(pest, codeNow)).rejects.toMatchObject(REFUSED);
    expect((await join(guest, code)).role).toBe('member');
  });
});

test('someone whom 0.1.0 banned from a club, and left in its convoy, is out of it after a start', async () => {
  const { host, banned, guest } = await signUpAll(server, 'host', 'banned', 'guest');
  const { id: clubId } = await clubOf(host, [banned], true);
  const { id, code } = await host.api.convoys.create({ ...NEW_CONVOY, clubId });
  for (const user of [banned, guest]) await join(user, code);
  await server.infrastructure.database.pool.query(
    `update club_members set status = 'banned', active_since = null where user_id = $1`,
    [banned.id],
  );
  await server.services.convoyPlaces.expelTheBanned();
  await expect(banned.api.convoys.get({ id })).rejects.toMatchObject(REFUSED);
  const { code: newCode } = await guest.api.convoys.get({ id });
  expect(newCode).not.toBe(code);
  await server.services.convoyPlaces.expelTheBanned();
  expect(await guest.api.convoys.get({ id })).toMatchObject({ role: 'member', code: newCode });
});

describe('devices drop what they saved', () => {
  const versionsOf = (...users) =>
    Promise.all(users.map(async ({ api }) => (await api.account.get()).accessVersion));

  test.each([
    ['suspended', ({ id }) => server.services.moderation.setSuspended(id, true)],
    ['deleted', ({ api }) => api.account.delete()],
  ])('of an account that is %s', async (_name, end) => {
    const people = await signUpAll(server, 'gone', 'follower', 'peer', 'clubmate', 'poster', 'stranger');
    const { gone, follower, peer, clubmate, poster, stranger } = people;
    await follower.api.people.setFollow({ id: gone.id, isOn: true });
    await say(gone, (await gone.api.chat.openDirect({ id: peer.id })).id, 'Hello');
    await postAs(gone, { clubId: (await clubOf(clubmate, [gone])).id });
    await gone.api.posts.comment({ id: (await postAs(poster)).id, commentId: randomUUID(), body: 'Nice' });
    await end(gone);
    expect(await versionsOf(follower, peer, clubmate, poster, stranger)).toEqual([1, 1, 1, 1, 0]);
  });

  test('of a club that goes private', async () => {
    const people = await signUpAll(server, 'host', 'member', 'follower', 'guest', 'fan');
    const { host, member, follower, guest, fan } = people;
    const { id: clubId } = await clubOf(host, [member]);
    for (const { api } of [member, follower]) await api.people.setFollow({ id: host.id, isOn: true });
    await fan.api.posts.setReaction({ id: (await postAs(host, { clubId })).id, isOn: true });
    const { id: eventId } = await host.api.events.create(newEvent({ clubId }));
    await guest.api.events.setRsvp({ id: eventId, isOn: true });
    await host.api.clubs.edit({ id: clubId, isPrivate: true });
    expect(await versionsOf(follower, guest, fan, member)).toEqual([1, 1, 1, 0]);
  });
});

describe('people are told', () => {
  test('that an admin called off the convoy that they lead', async () => {
    const { admin, leader } = await signUpAll(server, 'admin', 'leader');
    const { id: clubId } = await clubOf(admin, [leader]);
    const { id, code } = await leader.api.convoys.create({ ...NEW_CONVOY, clubId });
    await join(admin, code);
    await admin.api.clubs.endConvoy({ id: clubId, convoyId: id });
    expect(await newsFor(leader, 'convoyStatus')).toEqual(['The convoy was called off.']);
    expect(await newsFor(admin, 'convoyStatus')).toEqual([]);
  });

  test('that they were let in or turned away, and that they are the sweep while they are', async () => {
    const { id, code, leader } = await activeConvoyOf(server, 0);
    const { welcome, unwelcome } = await signUpAll(server, 'welcome', 'unwelcome');
    for (const user of [welcome, unwelcome]) await join(user, code);
    await leader.api.convoys.admit({ id, userId: welcome.id });
    await leader.api.convoys.remove({ id, userId: unwelcome.id });
    const letIn = 'The leader has let you in. Open the convoy to share your location.';
    expect.soft(await newsFor(unwelcome)).toEqual(['You were not let into this convoy.']);
    await leader.api.convoys.nameSweep({ id, userId: welcome.id });
    expect.soft(await newsFor(welcome)).toEqual(['You are now this convoy’s sweep.', letIn]);
    await leader.api.convoys.nameSweep({ id, userId: null });
    expect(await newsFor(welcome)).toEqual([letIn]);
  });

  test('that an admin deleted their post or message, and not of what they delete themselves', async () => {
    const { admin, author } = await signUpAll(server, 'admin', 'author');
    const { id: clubId, name } = await clubOf(admin, [author]);
    const deleteBoth = async ({ api }) => {
      await api.posts.delete({ id: (await postAs(author, { clubId })).id });
      await api.chat.deleteMessage({ id: clubId, messageId: (await say(author, clubId, 'Buy this')).id });
    };
    await deleteBoth(author);
    expect(await noticesOf(author, 'moderation')).toEqual([]);
    await deleteBoth(admin);
    expect(await noticesOf(author, 'moderation')).toMatchObject([
      { title: name, body: 'One of your messages was deleted by someone who runs this chat.' },
      { title: name, body: 'One of your posts was deleted by an admin of this club.' },
    ]);
  });
});

test('a route made on an older one overwrites nothing, and one sent twice counts once', async () => {
  const { id, leader } = await lobbyOf(server, 0);
  const { planRevision } = await leader.api.convoys.get({ id });
  const send = (destination) =>
    leader.api.convoys.changeCourse({ id, destination, plan: null, planRevision });
  const changed = { destName: HOME.name, planRevision: planRevision + 1 };
  expect(await send(HOME)).toMatchObject(changed);
  expect.soft(await send(HOME)).toMatchObject(changed);
  await expect(send({ ...HOME, name: 'Elsewhere' })).rejects.toMatchObject({ status: 409, code: 'OUTDATED' });
  expect(await leader.api.convoys.get({ id })).toMatchObject(changed);
});

test('a convoy sent again with other details is not passed off as saved', async () => {
  const leader = await server.signUp();
  const first = {
    ...NEW_CONVOY,
    id: randomUUID(),
    clubId: (await clubOf(leader, [])).id,
    visibility: 'members_club',
  };
  const { code } = await leader.api.convoys.create(first);
  expect((await leader.api.convoys.create(first)).code).toBe(code);
  for (const change of [{ visibility: 'members' }, { destName: HOME.name }])
    await expect(leader.api.convoys.create({ ...first, ...change })).rejects.toMatchObject({ status: 409 });
});
