import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@convoy/core';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { TEST_PASSWORD as password } from '../test/accounts';
import { upload } from '../test/media';
import { planOf } from '../test/plans';
import { clubOf, NEW_CAR, newEvent, say, signUpAll } from '../test/social';
import { useTestServer } from '../test/test-server';
import { readRouteFile } from './geo/route-files/read-route-file';
import { runOperatorCommand } from './operator/run';

const server = useTestServer();
const OUTDATED = { status: 409, code: 'OUTDATED' };
const directPlan = (user) => planOf(user, { name: 'A', lat: 46, lon: 8 }, [], { name: 'B', lat: 47, lon: 8 });

async function mailedCode(email) {
  await server.signedOut.auth.requestCode({ email });
  return server.mailbox.nextCode(email);
}

describe('a partial update', () => {
  test('of a car leaves its other details and its photos', async () => {
    const user = await server.signUp();
    const mediaIds = [(await upload(server, user)).id];
    const details = { ...NEW_CAR, nickname: 'Biscuit', role: 'show', tags: ['turbo'], mediaIds };
    const { version, ...car } = await user.api.garage.create(details);
    expect(await user.api.garage.edit({ id: car.id, version, year: 1995 })).toMatchObject({
      ...car,
      year: 1995,
    });
  });

  test('of a club leaves it private', async () => {
    const owner = await server.signUp();
    const { id } = await owner.api.clubs.create({ name: 'Alpine', description: 'Sundays', isPrivate: true });
    expect(await owner.api.clubs.edit({ id, name: 'Hairpins' })).toMatchObject({
      name: 'Hairpins',
      description: 'Sundays',
      isPrivate: true,
    });
  });

  test('of an event leaves its time, club and route, and is checked against them', async () => {
    const owner = await server.signUp();
    const more = { clubId: (await clubOf(owner, [])).id, visibility: 'club', plan: await directPlan(owner) };
    const { version, ...event } = await owner.api.events.create(
      newEvent({ ...more, description: 'Bring cake' }),
    );
    const { id } = event;
    expect(await owner.api.events.edit({ id, version, title: 'Tea' })).toMatchObject({
      ...event,
      title: 'Tea',
    });
    const startsAt = new Date(Date.parse(event.endsAt) + DAY_MS).toISOString();
    await expect(owner.api.events.edit({ id, startsAt })).rejects.toMatchObject({
      data: { endsAt: 'The end time must be after the start' },
    });
  });

  test('from an outdated version is refused, and one that names nothing changes nothing', async () => {
    const user = await server.signUp();
    const { garage, clubs, events, account, people } = user.api;
    const photoId = async () => (await upload(server, user)).id;
    for (const [api, { id, version }, theirs, mine] of [
      [garage, await garage.create(NEW_CAR), { mediaIds: [await photoId()] }, { mediaIds: [] }],
      [clubs, await clubOf(user, []), { isPrivate: true }, { isPrivate: false }],
      [events, await events.create(newEvent()), { lat: 47 }, { lat: 45 }],
    ]) {
      const latest = await api.edit({ id, version, ...theirs });
      await expect(api.edit({ id, version, ...mine })).rejects.toMatchObject(OUTDATED);
      expect(await api.edit({ id })).toEqual(latest);
    }
    const { version } = await account.get();
    await people.setAvatar({ mediaId: await photoId() });
    await expect(account.update({ version, handle: 'other' })).rejects.toMatchObject(OUTDATED);
    await expect(people.setAvatar({ version, mediaId: null })).rejects.toMatchObject(OUTDATED);
  });

  test('is not outdated by a new member or an RSVP', async () => {
    const { owner, guest } = await signUpAll(server, 'owner', 'guest');
    const [club, event] = [await clubOf(owner, [guest]), await owner.api.events.create(newEvent())];
    expect([club.version, event.version]).toEqual([expect.stringMatching(/./), expect.stringMatching(/./)]);
    await guest.api.events.setRsvp({ id: event.id, isOn: true });
    expect((await owner.api.clubs.get({ id: club.id })).version).toBe(club.version);
    expect((await owner.api.events.get({ id: event.id })).version).toBe(event.version);
  });
});

describe('a create with a client’s id', () => {
  test('makes one club and one saved route however often it is sent, with the latest details', async () => {
    const user = await server.signUp();
    const [id, plan] = [randomUUID(), await directPlan(user)];
    const send = (name) => [
      user.api.clubs.create({ id, name }),
      user.api.savedRoutes.save({ id, name, plan }),
    ];
    await Promise.all([...send('First'), ...send('First')]);
    await Promise.all(send('Second'));
    expect((await user.api.clubs.ofUser({ id: user.id })).items).toMatchObject([{ id, name: 'Second' }]);
    expect((await user.api.savedRoutes.list({})).items).toMatchObject([{ id, name: 'Second' }]);
  });

  test('takes over nobody’s club, chat, car, event or route', async () => {
    const { ann, bob, other } = await signUpAll(server, 'ann', 'bob', 'other');
    const plan = await directPlan(ann);
    const club = await clubOf(ann, [other]);
    await ann.api.clubs.manage({ id: club.id, userId: other.id, action: 'promote' });
    const thread = await ann.api.chat.openDirect({ id: bob.id });
    await say(ann, thread.id, 'Between us');
    const route = await ann.api.savedRoutes.save({ name: 'Mine', plan });
    for (const create of [
      () => other.api.clubs.create({ id: club.id, name: 'Taken' }),
      () => other.api.clubs.create({ id: thread.id, name: 'Taken' }),
      () => other.api.savedRoutes.save({ id: route.id, name: 'Taken', plan }),
      async () => other.api.garage.create({ ...NEW_CAR, id: (await ann.api.garage.create(NEW_CAR)).id }),
      async () =>
        other.api.events.create({ ...newEvent(), id: (await ann.api.events.create(newEvent())).id }),
    ])
      await expect(create()).rejects.toMatchObject({ status: expect.toBeOneOf([403, 409]) });
    await expect(other.api.chat.messages({ id: thread.id })).rejects.toMatchObject({ status: 403 });
    expect((await ann.api.savedRoutes.list({})).items).toEqual([route]);
  });
});

test('a saved route comes back with its name', async () => {
  const user = await server.signUp();
  const { id } = await user.api.savedRoutes.save({ name: 'South coast', plan: await directPlan(user) });
  expect((await user.api.savedRoutes.get({ id })).name).toBe('South coast');
});

test('a name needs a character that can be seen', async () => {
  const { api } = await server.signUp();
  for (const name of ['\u200b\u200b', '\u3164', '\u2800 \u2060', '\u202e\ufe0f', '\u0007'])
    await expect(api.clubs.create({ name })).rejects.toMatchObject({
      data: { name: 'Club name is required' },
    });
  expect((await api.garage.create({ ...NEW_CAR, nickname: '\u200b' })).nickname).toBeNull();
  for (const name of ['🏎️', '峠', 'می\u200cرانیم'])
    expect((await api.clubs.create({ name })).name).toBe(name);
});

test('a picture is not taken for a route file in the wrong encoding', async () => {
  // 60 is the code of "<".
  const png = await sharp({ create: { width: 60, height: 60, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  expect(() => readRouteFile(png)).toThrow('That is not a GPX, KML or KMZ file');
});

describe('an account', () => {
  test('that was locked by wrong passwords opens after a reset', async () => {
    const { email } = await server.signUp();
    const { auth } = server.signedOut;
    await Promise.allSettled(Array.from({ length: 10 }, () => auth.signIn({ email, password: 'wrong' })));
    await expect(auth.signIn({ email, password })).rejects.toMatchObject({ status: 429 });
    await auth.resetPassword({
      email,
      code: await server.mailbox.nextCode(email),
      password: 'a new password',
    });
    await expect(auth.signIn({ email, password: 'a new password' })).resolves.toHaveProperty('token');
  });

  test('changes its email with its password and a code sent to the new address', async () => {
    const { user, other } = await signUpAll(server, 'user', 'other');
    await user.api.auth.verifyEmail({ code: await server.mailbox.nextCode(user.email) });
    const email = `${randomUUID()}@example.com`;
    const change = { email, code: await mailedCode(email), currentPassword: password };
    const wrongCode = change.code === '000000' ? '000001' : '000000';
    for (const wrong of [{ currentPassword: 'wrong' }, { code: wrongCode }, { email: other.email }]) {
      const { data } = await user.api.auth.changeEmail({ ...change, ...wrong }).catch((error) => error);
      expect(Object.keys(data)).toEqual(Object.keys(wrong));
    }
    await user.api.auth.changeEmail(change);
    await user.api.auth.changeEmail(change);
    expect(await user.api.account.get()).toMatchObject({ email, isEmailVerified: true });
    await expect(server.signedOut.auth.signIn({ email, password })).resolves.toHaveProperty('token');
    await expect(server.signedOut.auth.signIn({ email: user.email, password })).rejects.toMatchObject({
      status: 401,
    });
    await expect
      .poll(() => server.mailbox.unread.filter(({ to }) => to === user.email))
      .toMatchObject([{ source: expect.stringContaining('has a new email address') }]);
  });

  test('is named with one @ by the operator’s commands', async () => {
    const { handle } = await server.signUp();
    for (const [name, ...rest] of [['setPremium', 'grant'], ['setModerator', 'add'], ['unsuspend']])
      expect(await runOperatorCommand(server.settings, name, `@${handle.toUpperCase()}`, ...rest)).toMatch(
        new RegExp(`^@${handle} `),
      );
  });
});
