import { eq, sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { onlyRow } from '../database/queries';
import { users } from '../tables/account';
import { clubMembers, clubs } from '../tables/clubs';
import { events } from '../tables/events';
import { clubRoleOf, isClubMember, maySeeClubContent, maySeeEvent, requireClubAdmin } from './clubs';

const server = useTestServer();
const joinedAt = new Date('2027-01-01T09:00:00Z');
const ids = { owner: '', admin: '', member: '', pending: '', banned: '', stranger: '' };
const clubIds = { open: '', closed: '' };
const database = () => server.infrastructure.database;

beforeAll(async () => {
  const { db } = database();
  for (const name of Object.keys(ids) as (keyof typeof ids)[]) ids[name] = (await server.signUp(name)).id;
  for (const name of ['open', 'closed'] as const) {
    const club = { name, isPrivate: name === 'closed', createdAt: joinedAt };
    const clubId = onlyRow(await db.insert(clubs).values(club).returning()).id;
    clubIds[name] = clubId;
    const row = { clubId, createdAt: joinedAt };
    for (const role of ['owner', 'admin', 'member'] as const)
      await db
        .insert(clubMembers)
        .values({ ...row, userId: ids[role], role, status: 'active', activeSince: joinedAt });
    for (const status of ['pending', 'banned'] as const)
      await db.insert(clubMembers).values({ ...row, userId: ids[status], status });
    for (const visibility of ['public', 'club'] as const)
      await db.insert(events).values({
        ...row,
        creatorId: ids.owner,
        title: `${name} ${visibility}`,
        type: 'meet',
        startsAt: joinedAt,
        endsAt: new Date('2027-01-01T11:00:00Z'),
        timeZone: 'UTC',
        lat: 46,
        lon: 8,
        placeName: 'Summit car park',
        visibility,
        updatedAt: joinedAt,
      });
  }
});

test.each([
  ['owner', 'owner'],
  ['admin', 'admin'],
  ['member', 'member'],
  ['pending', null],
  ['banned', null],
  ['stranger', null],
] as const)('%s has the role %s, and sees private content only with one', async (name, role) => {
  const { db } = database();
  expect(await clubRoleOf(database(), ids[name], clubIds.closed)).toBe(role);

  const seenClubs = await db
    .select()
    .from(clubs)
    .where(maySeeClubContent(ids[name], clubs.id))
    .orderBy(clubs.name);
  expect(seenClubs.map((club) => club.name)).toEqual(role ? ['closed', 'open'] : ['open']);

  const seenEvents = await db.select().from(events).where(maySeeEvent(ids[name])).orderBy(events.title);
  expect(seenEvents.map((event) => event.title)).toEqual(
    role ? ['closed club', 'closed public', 'open club', 'open public'] : ['open public'],
  );

  const asAdmin = requireClubAdmin(database(), ids[name], clubIds.closed);
  if (role === 'owner' || role === 'admin') await expect(asAdmin).resolves.toBe(role);
  else await expect(asAdmin).rejects.toMatchObject({ code: 'FORBIDDEN' });
});

test('the conditions work as selected columns, and honour when a member joined', async () => {
  const rows = await database()
    .db.select({
      noClub: maySeeClubContent(users.id, sql`null`),
      atJoining: isClubMember(users.id, clubIds.closed, joinedAt),
      beforeJoining: isClubMember(users.id, clubIds.closed, new Date(joinedAt.getTime() - 1)),
    })
    .from(users)
    .where(eq(users.id, ids.member));
  expect(rows).toEqual([{ noClub: true, atJoining: true, beforeJoining: false }]);
});
