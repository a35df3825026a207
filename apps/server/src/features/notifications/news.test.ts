import { randomUUID } from 'node:crypto';
import { DAY_MS, fromWallClock } from '@convoy/core';
import { formatDate } from '@convoy/words';
import { describe, expect, test } from 'vitest';
import { join, NEW_CONVOY } from '../../../test/convoys';
import { noticesOf } from '../../../test/notices';
import { clubOf, newEvent, postAs, say, signUpAll } from '../../../test/social';
import { useTestServer } from '../../../test/test-server';
import { migrations } from '../../database/migrations';

const server = useTestServer();
const wordsTo = async (user) => (await noticesOf(user)).map(({ body }) => body);
const tomorrow = () => new Date(Date.now() + DAY_MS).toISOString();

async function takeDown(kind, targetId, verdict = 'remove') {
  const moderator = await server.signUp();
  await server.services.accounts.setModerator(moderator.handle, true);
  await moderator.api.reports.create({ kind, targetId, reason: 'Spam' });
  const [{ id }] = (await moderator.api.reports.list({})).items;
  await moderator.api.reports.resolve({ id, verdict });
}

describe('news of an event', () => {
  test('a small edit keeps the unread news that it moved, and is only a small edit once that is read', async () => {
    const { host, guest } = await signUpAll(server, 'host', 'guest');
    const details = newEvent();
    const { id } = await host.api.events.create(details);
    await guest.api.events.setRsvp({ id, isOn: true });
    await host.api.events.update({ ...details, id, lat: 46.5 });
    await host.api.events.update({ ...details, id, lat: 46.5, description: 'Bring a coat' });
    expect(await wordsTo(guest)).toEqual([expect.stringMatching(/^The place has changed/)]);
    await guest.api.notifications.markAllRead();
    await host.api.events.update({ ...details, id, lat: 46.5, description: 'Bring a hat' });
    expect(await wordsTo(guest)).toEqual([expect.stringMatching(/^The details have changed/)]);
  });

  test('the venue’s time names its zone for a reader whose clock differs, whenever they read it', async () => {
    const { host, guest } = await signUpAll(server, 'host', 'guest');
    const day = `${new Date().getUTCFullYear() + 1}-04-04`;
    const inDenver = (time) =>
      newEvent({
        lat: 39.74,
        lon: -104.99,
        startsAt: new Date(fromWallClock(day, time, 'America/Denver')).toISOString(),
      });
    const { id } = await host.api.events.create(inDenver('07:00'));
    await guest.api.account.update({ timeZone: 'Europe/Berlin' });
    await guest.api.events.setRsvp({ id, isOn: true });
    await host.api.events.update({ ...inDenver('09:00'), id });
    expect(await wordsTo(guest)).toEqual([expect.stringMatching(/ 09:00( AM)? (Denver Time|MT)\.$/)]);
    await guest.api.account.update({ timeZone: 'America/Boise' });
    expect(await wordsTo(guest)).toEqual([expect.stringMatching(/ 09:00( AM)?\.$/)]);
  });
});

describe('a notice goes with its cause', () => {
  test('a convoy that is called off takes its invitation and its announcements with it', async () => {
    const { owner, member } = await signUpAll(server, 'owner', 'member');
    const { id: clubId } = await clubOf(owner, [member]);
    const { id: eventId } = await owner.api.events.create(newEvent());
    await member.api.events.setRsvp({ id: eventId, isOn: true });
    const { id } = await owner.api.convoys.create({
      ...NEW_CONVOY,
      clubId,
      eventId,
      scheduledAt: tomorrow(),
    });
    await owner.api.clubs.inviteToConvoy({ id: clubId, convoyId: id });
    expect(await wordsTo(member)).toHaveLength(3);
    await owner.api.convoys.end({ id });
    expect(await wordsTo(member)).toEqual([]);
    expect(await member.api.notifications.countUnread()).toEqual({ count: 0 });
  });

  test('a deleted club leaves only the news that it and its event are gone, and neither opens them', async () => {
    const { owner, member, asker } = await signUpAll(server, 'owner', 'member', 'asker');
    const { id: clubId, name } = await clubOf(owner, [member], true);
    await asker.api.clubs.join({ id: clubId });
    const event = await owner.api.events.create(newEvent({ clubId }));
    await member.api.events.setRsvp({ id: event.id, isOn: true });
    await owner.api.convoys.create({ ...NEW_CONVOY, clubId, scheduledAt: tomorrow() });
    await say(owner, clubId, 'Hello');
    await owner.api.clubs.delete({ id: clubId });
    const gone = { title: name, body: 'This club has been deleted.', path: '/clubs' };
    expect((await noticesOf(member)).sort((a, b) => a.path.localeCompare(b.path))).toMatchObject([
      gone,
      { title: event.title, body: 'This event is cancelled.', path: '/events' },
    ]);
    expect(await noticesOf(asker)).toMatchObject([gone]);
    expect(await noticesOf(owner, 'clubRequests')).toEqual([]);
  });

  test('requests name only those who still wait, and open the tab that answers them', async () => {
    const { owner, ana, ben, cal } = await signUpAll(server, 'owner', 'ana', 'ben', 'cal');
    const { id } = await clubOf(owner, [], true);
    for (const asker of [ana, ben, cal]) await asker.api.clubs.join({ id });
    await owner.api.clubs.manage({ id, userId: cal.id, action: 'decline' });
    expect(await wordsTo(owner)).toEqual([`@${ben.handle} and 1 more ask to join.`]);
    await ben.api.account.delete();
    expect(await noticesOf(owner)).toMatchObject([
      { body: `@${ana.handle} asks to join.`, path: `/clubs/${id}/admin?tab=requests`, isRead: false },
    ]);
  });

  test('someone who leaves a private club keeps no way into its cancelled event', async () => {
    const { owner, member } = await signUpAll(server, 'owner', 'member');
    const { id: clubId } = await clubOf(owner, [member], true);
    const { id } = await owner.api.events.create(newEvent({ clubId }));
    await member.api.events.setRsvp({ id, isOn: true });
    await owner.api.events.cancel({ id });
    expect(await noticesOf(member)).toMatchObject([{ path: `/events/${id}` }]);
    await member.api.clubs.leave({ id: clubId });
    expect(await noticesOf(member)).toMatchObject([{ path: '/events' }]);
  });

  test('a handle that a moderator cleared leaves the notices that named it, and a suspension hides them', async () => {
    const { pest, reader } = await signUpAll(server, 'pest', 'reader');
    await say(pest, (await clubOf(reader, [pest])).id, 'Hello');
    await takeDown('user', pest.id);
    expect(await wordsTo(reader)).toEqual([expect.not.stringContaining(pest.handle)]);
    await takeDown('user', pest.id, 'suspend');
    expect(await wordsTo(reader)).toEqual([]);
  });
});

describe('people are told of what is done to them', () => {
  test('a declined request, a removal and a ban, each until it is no longer so', async () => {
    const { owner, driver, stranger } = await signUpAll(server, 'owner', 'driver', 'stranger');
    const { id, name } = await clubOf(owner, [], true);
    const manage = (action, user = driver) => owner.api.clubs.manage({ id, userId: user.id, action });
    await driver.api.clubs.join({ id });
    await manage('decline');
    expect(await noticesOf(driver)).toMatchObject([{ title: name, body: 'Your request was declined.' }]);
    await driver.api.clubs.join({ id });
    await manage('approve');
    await manage('promote');
    expect(await wordsTo(driver)).toEqual(['You are now an admin.', 'Your request was approved.']);
    await manage('remove');
    expect(await wordsTo(driver)).toEqual(['You were removed from this club.']);
    await driver.api.clubs.join({ id });
    await manage('ban');
    expect(await wordsTo(driver)).toEqual(['You were banned from this club.']);
    await manage('unban');
    expect(await wordsTo(driver)).toEqual([]);
    await manage('ban', stranger);
    expect(await wordsTo(stranger)).toEqual([]);
  });

  test('a removal from a convoy, in place of the call to share', async () => {
    const { leader, member } = await signUpAll(server, 'leader', 'member');
    const { id, code, name } = await leader.api.convoys.create(NEW_CONVOY);
    await join(member, code);
    await leader.api.convoys.start({ id });
    await leader.api.convoys.remove({ id, userId: member.id });
    expect(await noticesOf(member)).toMatchObject([
      { title: name, body: 'You were removed from this convoy.' },
    ]);
  });

  test('that the lead has passed to them', async () => {
    const { leader, member } = await signUpAll(server, 'leader', 'member');
    const { id, code } = await leader.api.convoys.create(NEW_CONVOY);
    await join(member, code);
    await leader.api.convoys.leave({ id });
    expect(await wordsTo(member)).toEqual(['You now lead this convoy.']);
    await member.api.convoys.leave({ id });
    expect(await wordsTo(member)).toEqual([]);
  });

  test('a moderator’s removal of a comment, a post or a profile, but not a dismissed report', async () => {
    const author = await server.signUp();
    const [{ id }, commentId] = [await postAs(author), randomUUID()];
    await author.api.posts.comment({ id, commentId, body: 'Text' });
    await takeDown('post', id, 'dismiss');
    expect(await wordsTo(author)).toEqual([]);
    await takeDown('comment', commentId);
    await takeDown('post', id);
    await takeDown('user', author.id);
    expect(await wordsTo(author)).toEqual([
      expect.stringMatching(/profile/),
      expect.stringMatching(/posts/),
      expect.stringMatching(/comments/),
    ]);
  });
});

test('every sentence that 0.1.0 stored reads the same after the upgrade, unless its subject has gone', async () => {
  const { host, reader, asker } = await signUpAll(server, 'host', 'reader', 'asker');
  await reader.api.account.update({ timeZone: 'Europe/Zurich' });
  const [club, asked, own] = [
    await clubOf(host, [reader]),
    await clubOf(host, [], true),
    await clubOf(reader, [], true),
  ];
  await host.api.clubs.manage({ id: club.id, userId: reader.id, action: 'promote' });
  await reader.api.clubs.join({ id: asked.id });
  await host.api.clubs.manage({ id: asked.id, userId: reader.id, action: 'approve' });
  await asker.api.clubs.join({ id: own.id });
  for (const text of ['First', 'Now starts']) await say(host, club.id, text);
  const details = newEvent({
    clubId: club.id,
    startsAt: `${new Date().getUTCFullYear() + 1}-04-04T07:00:00Z`,
  });
  const events = [];
  for (let count = 0; count < 7; count++) events.push(await host.api.events.create(details));
  const convoys = [];
  for (let count = 0; count < 3; count++)
    convoys.push(await join(reader, (await host.api.convoys.create(NEW_CONVOY)).code));
  const run = await host.api.convoys.create({
    ...NEW_CONVOY,
    clubId: club.id,
    eventId: events[0].id,
    scheduledAt: tomorrow(),
  });
  await host.api.clubs.inviteToConvoy({ id: club.id, convoyId: run.id });

  const start = formatDate(details.startsAt, {
    timeZone: 'Europe/Zurich',
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
  const kept = [
    ['messages', club.name, `@${host.handle}: Now starts`, `/threads/${club.id}`],
    ['clubRequests', club.name, 'You are now an admin.', `/clubs/${club.id}`],
    ['clubRequests', club.name, 'Your request was approved.', `/clubs/${asked.id}`],
    ['clubRequests', club.name, `@${asker.handle} asks to join.`, `/clubs/${own.id}/admin`],
    ['convoyInvites', run.name, `@${host.handle} invites you to drive.`, `/convoys/${run.id}`],
    ['convoyInvites', run.name, `${club.name} has scheduled this drive.`, `/clubs/${club.id}?tab=drives`],
    ['convoyInvites', details.title, 'There is now a convoy to this event.', `/events/${events[0].id}`],
    ['eventReminders', details.title, `Starts ${start}.`, `/events/${events[0].id}`],
    ...[
      'The convoy has started. Open it to share your location.',
      'The convoy has ended, and sharing has stopped.',
      'The convoy was called off.',
    ].map((body, index) => ['convoyStatus', run.name, body, `/convoys/${convoys[index].id}`]),
    ...[
      `${club.name} has a new event. Are you going?`,
      `Now starts ${start}.`,
      `Now starts ${start}, at a new place.`,
      `The place has changed. It starts ${start}.`,
      `The details have changed. It starts ${start}.`,
      'This event is cancelled.',
      'This event is now for club members only.',
    ].map((body, index) => ['eventChanges', details.title, body, `/events/${events[index].id}`]),
  ];
  const gone = [
    ['convoyInvites', 'Old run', 'Old club has scheduled this drive.', `/clubs/${randomUUID()}?tab=drives`],
    ['messages', 'Old club', '@someone: Hello', `/threads/${randomUUID()}`],
  ];

  const { pool } = server.infrastructure.database;
  const migrate = async (steps) => {
    for (const statement of steps.flatMap(({ sql }) => sql))
      if (statement.includes('"notifications')) await pool.query(statement);
  };
  await pool.query('drop table notifications');
  await migrate(migrations().slice(0, 4));
  for (const row of [...kept, ...gone])
    await pool.query(
      `insert into notifications (topic, title, body, path, user_id, actor_id, created_at, is_read) values ($1, $2, $3, $4, $5, $6, $7, false)`,
      [...row, reader.id, host.id, new Date()],
    );
  await migrate(migrations().slice(4));

  const { items } = await reader.api.notifications.list({ limit: 50 });
  expect(items.map(({ topic, title, body }) => [topic, title, body]).sort()).toEqual(
    kept.map((row) => row.slice(0, 3)).sort(),
  );
  expect(await reader.api.notifications.countUnread()).toEqual({ count: kept.length });
});
