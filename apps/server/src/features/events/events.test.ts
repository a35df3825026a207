import { randomUUID } from 'node:crypto';
import { DAY_MS, fromWallClock } from '@convoy/core';
import { expect, test, vi } from 'vitest';
import { join, NEW_CONVOY } from '../../../test/convoys';
import { noticesOf } from '../../../test/notices';
import { clubOf, newEvent, REFUSED, signUpAll } from '../../../test/social';
import { useTestServer } from '../../../test/test-server';

const server = useTestServer();
const wordsTo = async (user) => (await noticesOf(user, 'eventChanges')).map(({ body }) => body);
const inDays = (days) => new Date(server.clock.now().getTime() + days * DAY_MS).toISOString();

test('the map holds the next 14 days in view, across the 180th meridian, by type, and no club-only event of others', async () => {
  const { ana, ben } = await signUpAll(server, 'ana', 'ben');
  const { id: clubId } = await clubOf(ana, []);
  const events = {
    east: { lon: 179.5 },
    west: { lon: -179.5, type: 'meet' },
    outside: { lon: 170 },
    later: { lon: 179.5, startsAt: inDays(15) },
    members: { lon: 179.5, clubId, visibility: 'club' },
  };
  for (const [title, more] of Object.entries(events))
    await ana.api.events.create(newEvent({ title, lat: -17, ...more }));
  const titles = async (user, type) =>
    (await user.api.events.inArea({ west: 179, east: -179, south: -18, north: -16, type })).items
      .map(({ title }) => title)
      .sort();
  expect(await titles(ben)).toEqual(['east', 'west']);
  expect(await titles(ben, 'meet')).toEqual(['west']);
  expect(await titles(ana)).toEqual(['east', 'members', 'west']);
});

test('times are checked, and the calendar file keeps text as text', async () => {
  const user = await server.signUp();
  await expect(user.api.events.create(newEvent({ startsAt: inDays(-1) }))).rejects.toMatchObject({
    data: { startsAt: expect.stringMatching(/future/) },
  });
  await expect(user.api.events.create(newEvent({ endsAt: inDays(0.5) }))).rejects.toThrow(/after the start/);
  const { id } = await user.api.events.create(
    newEvent({ title: 'A;B,C\r\nEND:VEVENT', description: 'é'.repeat(200) }),
  );
  const ics = await (await server.request('GET', `/events/${id}/ics`, user)).text();
  expect(ics).toContain('SUMMARY:A\\;B\\,C\\nEND:VEVENT\r\n');
  expect(Math.max(...ics.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  expect(ics.replaceAll('\r\n ', '')).toContain('é'.repeat(200));
});

test('“Convoy there” finds the organiser’s convoy, also once it is handed on, and a guest’s only for those in it', async () => {
  const { organiser, loner, guest, late } = await signUpAll(server, 'organiser', 'loner', 'guest', 'late');
  const { id } = await organiser.api.events.create(newEvent());
  const offeredTo = async (user) => (await user.api.events.get({ id })).convoy;
  await guest.api.events.setRsvp({ id, isOn: true });
  const own = await loner.api.convoys.create({ ...NEW_CONVOY, eventId: id });
  expect(await offeredTo(guest)).toBeNull();
  expect(await noticesOf(guest)).toEqual([]);
  const { id: convoyId, code } = await organiser.api.convoys.create({ ...NEW_CONVOY, eventId: id });
  expect(await offeredTo(guest)).toMatchObject({ code, isMember: false });
  expect(await noticesOf(guest)).toMatchObject([{ topic: 'convoyInvites', path: `/events/${id}` }]);
  expect(await offeredTo(loner)).toMatchObject({ id: own.id, isMember: true });

  await join(guest, code);
  await organiser.api.convoys.leave({ id: convoyId });
  await join(late, (await offeredTo(late)).code);
  await guest.api.convoys.remove({ id: convoyId, userId: late.id });
  expect(await offeredTo(late)).toBeNull();
});

test('a club’s event is run by whoever is an admin now, and a private club’s convoy is offered to no outsider', async () => {
  const { owner, admin, member } = await signUpAll(server, 'owner', 'admin', 'member');
  const { id: clubId } = await clubOf(owner, [admin, member]);
  await owner.api.clubs.manage({ id: clubId, userId: admin.id, action: 'promote' });
  const { id } = await admin.api.events.create(newEvent({ clubId }));
  const offeredId = async () => (await member.api.events.get({ id })).convoy?.id;
  await owner.api.convoys.create({ ...NEW_CONVOY, eventId: id, clubId: (await clubOf(owner, [], true)).id });
  expect(await offeredId()).toBeUndefined();
  const owners = await owner.api.convoys.create({ ...NEW_CONVOY, eventId: id });
  const admins = await admin.api.convoys.create({ ...NEW_CONVOY, eventId: id });
  expect(await offeredId()).toBe(admins.id);

  await admin.api.people.setBlock({ id: owner.id, isOn: true });
  await owner.api.clubs.manage({ id: clubId, userId: admin.id, action: 'ban' });
  expect(await offeredId()).toBe(owners.id);
  await expect(admin.api.events.cancel({ id })).rejects.toMatchObject(REFUSED);
  expect((await owner.api.events.cancel({ id })).cancelledAt).not.toBeNull();
});

test('a club hears of a new event once, and of a save that changed nothing not at all', async () => {
  const { owner, member, blocked } = await signUpAll(server, 'owner', 'member', 'blocked');
  const { id: clubId } = await clubOf(owner, [member, blocked]);
  await blocked.api.people.setBlock({ id: owner.id, isOn: true });
  const details = { ...newEvent({ clubId }), id: randomUUID() };
  await owner.api.events.create(details);
  await member.api.events.setRsvp({ id: details.id, isOn: true });
  const told = await noticesOf(member);
  expect(told).toMatchObject([{ path: `/events/${details.id}`, body: expect.stringMatching(/new event/) }]);
  await owner.api.events.create(details);
  await owner.api.events.update(details);
  expect(await noticesOf(member)).toEqual(told);
  expect(await noticesOf(blocked)).toEqual([]);
  expect((await member.api.events.ofClub({ id: clubId })).items).toHaveLength(1);
  await expect(member.api.events.create({ ...newEvent(), id: details.id })).rejects.toMatchObject({
    status: 409,
  });
});

test('whoever can no longer see an event leaves its guest list, and is told if it was closed to them', async () => {
  const { owner, member, guest } = await signUpAll(server, 'owner', 'member', 'guest');
  const { id: clubId, name } = await clubOf(owner, [member]);
  const [first, second] = await Promise.all([1, 2].map(() => owner.api.events.create(newEvent({ clubId }))));
  for (const { id } of [first, second])
    for (const user of [member, guest]) await user.api.events.setRsvp({ id, isOn: true });
  const counts = () =>
    Promise.all([first, second].map(async ({ id }) => (await owner.api.events.get({ id })).goingCount));

  await owner.api.events.update({ ...first, title: 'Secret', visibility: 'club' });
  expect(await counts()).toEqual([2, 3]);
  expect(await noticesOf(guest)).toMatchObject([
    { title: first.title, body: expect.stringMatching(/members only/) },
  ]);
  await owner.api.clubs.update({ id: clubId, name, isPrivate: true });
  expect(await wordsTo(guest)).toHaveLength(2);
  await owner.api.clubs.manage({ id: clubId, userId: member.id, action: 'remove' });
  expect(await counts()).toEqual([1, 1]);
  expect(await noticesOf(member)).toMatchObject([{ body: 'You were removed from this club.' }]);

  const { id } = await owner.api.events.create(newEvent({ clubId, visibility: 'public' }));
  await owner.api.clubs.update({ id: clubId, name, isPrivate: false });
  await expect(guest.api.events.get({ id })).rejects.toMatchObject(REFUSED);
});

test('a club’s event outlasts its organiser’s account, and guests hear of any event that goes', async () => {
  const { owner, admin, guest } = await signUpAll(server, 'owner', 'admin', 'guest');
  const { id: clubId } = await clubOf(owner, [admin]);
  await owner.api.clubs.manage({ id: clubId, userId: admin.id, action: 'promote' });
  const ofClub = await admin.api.events.create(newEvent({ clubId }));
  const personal = await admin.api.events.create(newEvent());
  for (const { id } of [ofClub, personal]) await guest.api.events.setRsvp({ id, isOn: true });
  await admin.api.account.delete();
  expect(await guest.api.events.get({ id: ofClub.id })).toMatchObject({ creatorId: owner.id, isGoing: true });
  expect(await wordsTo(guest)).toEqual(['This event is cancelled.']);
  await owner.api.clubs.delete({ id: clubId });
  expect(await wordsTo(guest)).toEqual(['This event is cancelled.', 'This event is cancelled.']);
});

test('a convoy on its way to an event stops neither its club nor its organiser from being deleted, and goes on', async () => {
  const { owner, member } = await signUpAll(server, 'owner', 'member');
  const { id: clubId } = await clubOf(owner, [member]);
  const convoyTo = async (event, more) => {
    const { id, code } = await owner.api.convoys.create({
      ...NEW_CONVOY,
      ...more,
      eventId: (await owner.api.events.create(event)).id,
    });
    await join(member, code);
    return id;
  };
  const ids = [
    await convoyTo(newEvent({ clubId }), { clubId, visibility: 'members_club' }),
    await convoyTo(newEvent()),
  ];
  await owner.api.clubs.delete({ id: clubId });
  await owner.api.account.delete();
  for (const id of ids)
    expect(await member.api.convoys.get({ id })).toMatchObject({
      state: 'lobby',
      role: 'leader',
      eventId: null,
    });
});

test('everyone whose yes was taken hears last of the cancellation, whatever coincides with it', async () => {
  const organiser = await server.signUp();
  const guests = await Promise.all(Array.from({ length: 5 }, () => server.signUp()));
  for (let round = 0; round < 3; round++) {
    const { id } = await organiser.api.events.create(newEvent());
    const rsvp = (guest) => guest.api.events.setRsvp({ id, isOn: true });
    await rsvp(guests[0]);
    await Promise.allSettled([
      organiser.api.events.update({ ...newEvent({ lat: 47 }), id }),
      organiser.api.events.cancel({ id }),
      ...guests.map(rsvp),
    ]);
    for (const guest of guests) {
      const notice = (await noticesOf(guest)).find(({ path }) => path.endsWith(id));
      const { isGoing } = await guest.api.events.get({ id });
      expect(notice?.body).toBe(isGoing ? 'This event is cancelled.' : undefined);
    }
  }
});

// From here on the server's clock is ahead.

test('an event is listed until it ends, and then among its club’s past ones', async () => {
  const owner = await server.signUp();
  const { id: clubId } = await clubOf(owner, []);
  const { id } = await owner.api.events.create(
    newEvent({ clubId, lat: 10, lon: 10, startsAt: inDays(1), endsAt: inDays(3) }),
  );
  const counts = async () =>
    (
      await Promise.all([
        owner.api.events.inArea({ west: 9, south: 9, east: 11, north: 11 }),
        owner.api.events.ofClub({ id: clubId }),
        owner.api.events.ofClub({ id: clubId, when: 'past' }),
      ])
    ).map(({ items }) => items.length);
  await server.advanceClock(2 * DAY_MS);
  expect(await counts()).toEqual([1, 1, 0]);
  await server.advanceClock(2 * DAY_MS);
  expect(await counts()).toEqual([0, 0, 1]);
  await expect(owner.api.events.cancel({ id })).rejects.toThrow(/over/);
});

test('a Denver event keeps its zone, and its one reminder follows an edited time', async () => {
  const { organiser, guest } = await signUpAll(server, 'organiser', 'guest');
  const day = `${new Date().getUTCFullYear() + 1}-04-04`;
  const details = (time) =>
    newEvent({
      lat: 39.74,
      lon: -104.99,
      startsAt: new Date(fromWallClock(day, time, 'America/Denver')).toISOString(),
    });
  const { id, timeZone } = await organiser.api.events.create(details('07:00'));
  expect(timeZone).toBe('America/Denver');
  await guest.api.events.setRsvp({ id, isOn: true });
  for (const time of ['09:00', '08:00', '09:00']) await organiser.api.events.update({ ...details(time), id });
  expect(await noticesOf(guest, 'eventChanges')).toMatchObject([{ body: expect.stringContaining('09:00') }]);

  const sent = vi.spyOn(server.services.notifications, 'send');
  const advanceTo = async (time) => {
    await server.advanceClock(Date.parse(`${day}T${time}Z`) - server.clock.now().getTime());
    const due = `select from pgboss.job where name = 'remind-of-event' and state <> 'completed' and start_after <= now()`;
    await expect.poll(async () => (await server.infrastructure.database.pool.query(due)).rowCount).toBe(0);
  };
  await advanceTo('13:59');
  expect(await noticesOf(guest, 'eventReminders')).toEqual([]);
  await advanceTo('14:00:01');
  expect(await noticesOf(guest, 'eventReminders')).toMatchObject([{ path: `/events/${id}` }]);
  expect(sent.mock.calls.filter(([, { kind }]) => kind === 'event-reminder')).toHaveLength(1);

  await advanceTo('15:30');
  expect(await organiser.api.events.update({ ...details('09:00'), id, title: 'Running' })).toMatchObject({
    title: 'Running',
  });
  await organiser.api.events.cancel({ id });
  expect(await noticesOf(guest, 'eventChanges')).toMatchObject([{ body: 'This event is cancelled.' }]);
  expect(await noticesOf(guest, 'eventReminders')).toEqual([]);
});
