import { DAY_MS, fromWallClock } from '@convoy/core';
import { expect, test, vi } from 'vitest';
import { NEW_CONVOY } from '../../../test/convoys';
import { clubOf, newEvent, signUpAll } from '../../../test/social';
import { useTestServer } from '../../../test/test-server';

const server = useTestServer();
const noticesOf = async (user, topic) =>
  (await user.api.notifications.list({})).items.filter((notice) => notice.topic === topic);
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

test('“Convoy there” finds the organiser’s convoy and nobody else’s', async () => {
  const { organiser, guest } = await signUpAll(server, 'organiser', 'guest');
  const { id } = await organiser.api.events.create(newEvent());
  await guest.api.convoys.create({ ...NEW_CONVOY, eventId: id });
  expect((await guest.api.events.get({ id })).convoy).toBeNull();
  const { code } = await organiser.api.convoys.create({ ...NEW_CONVOY, eventId: id });
  expect((await guest.api.events.get({ id })).convoy.code).toBe(code);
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
  expect(sent.mock.calls.filter(([, { topic }]) => topic === 'eventReminders')).toHaveLength(1);

  await advanceTo('15:30');
  expect(await organiser.api.events.update({ ...details('09:00'), id, title: 'Running' })).toMatchObject({
    title: 'Running',
  });
  await organiser.api.events.cancel({ id });
  expect(await noticesOf(guest, 'eventChanges')).toMatchObject([{ body: 'This event is cancelled.' }]);
});
