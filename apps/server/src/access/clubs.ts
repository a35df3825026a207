import { type Club, type ClubRole, isClubStaff, type MemberAction } from '@convoy/contract';
import { t } from '@convoy/words';
import { and, eq, lte, ne, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import type { Database } from '../database/database';
import { clubMembers, type ClubRow, clubs } from '../tables/clubs';
import { events } from '../tables/events';
import { notAllowed } from '../runtime/errors';
import { maySeeAuthor } from './people';

/** An id, or a column of the surrounding query that holds one. */
type IdOrColumn = string | SQLWrapper;

// Aliased, so that the conditions also work in queries that join these tables themselves.
const membership = alias(clubMembers, 'access_membership');
const club = alias(clubs, 'access_club');
const subquery = new QueryBuilder({ casing: 'snake_case' });

function activeMembership(userId: IdOrColumn, clubId: IdOrColumn): SQL | undefined {
  return and(eq(membership.clubId, clubId), eq(membership.userId, userId), eq(membership.status, 'active'));
}

function hasMembership(isMatch: SQL | undefined): SQL<boolean> {
  return sql`exists ${subquery
    .select({ found: sql`1` })
    .from(membership)
    .where(isMatch)}`;
}

/** With `since`, only someone who has been a member from that moment or earlier. */
export function isClubMember(
  userId: IdOrColumn,
  clubId: IdOrColumn,
  since?: Date | SQLWrapper,
): SQL<boolean> {
  return hasMembership(and(activeMembership(userId, clubId), since && lte(membership.activeSince, since)));
}

export function runsClub(userId: IdOrColumn, clubId: IdOrColumn): SQL<boolean> {
  return hasMembership(and(activeMembership(userId, clubId), ne(membership.role, 'member')));
}

/** True for content of no club, of a public club, or of a club that the viewer is in. Blocks are a separate test. */
export function maySeeClubContent(viewerId: IdOrColumn, clubId: IdOrColumn): SQL<boolean> {
  const publicClub = subquery
    .select({ found: sql`1` })
    .from(club)
    .where(and(eq(club.id, clubId), eq(club.isPrivate, false)));
  return sql`(${clubId}::uuid is null or exists ${publicClub} or ${isClubMember(viewerId, clubId)})`;
}

/** For a query on `events`. A private club's events stay inside it, whatever their own visibility. */
export function maySeeEvent(viewerId: IdOrColumn): SQL<boolean> {
  return sql`((${eq(events.visibility, 'public')} and ${maySeeClubContent(viewerId, events.clubId)})
    or ${isClubMember(viewerId, events.clubId)})`;
}

/** Null for anyone who is not an active member, which includes the pending and the banned. */
export async function clubRoleOf({ db }: Database, userId: string, clubId: string): Promise<ClubRole | null> {
  const [row] = await db
    .select({ role: membership.role })
    .from(membership)
    .where(activeMembership(userId, clubId));
  return row?.role ?? null;
}

export async function requireClubMember(
  database: Database,
  userId: string,
  clubId: string,
): Promise<ClubRole> {
  const role = await clubRoleOf(database, userId, clubId);
  if (!role) throw notAllowed(t('you are not a member of this club'));
  return role;
}

export async function requireClubAdmin(
  database: Database,
  userId: string,
  clubId: string,
): Promise<ClubRole> {
  const role = await requireClubMember(database, userId, clubId);
  if (!isClubStaff(role)) throw notAllowed(t('only the club’s owner and admins can do that'));
  return role;
}

export async function requireMayDeleteClub(
  database: Database,
  userId: string,
  clubId: string,
): Promise<void> {
  if ((await requireClubMember(database, userId, clubId)) !== 'owner')
    throw notAllowed(t('only the club’s owner can delete it'));
}

/** What to blank in a club for a viewer with this role. */
export function clubFieldsHiddenFrom(
  role: ClubRole | null,
  isPrivate: boolean,
): Partial<Pick<Club, 'ownerId' | 'bannerUrl' | 'pendingCount' | 'inviteCode'>> {
  return {
    ...(isPrivate && !role && { ownerId: null, bannerUrl: null }),
    ...(!isClubStaff(role) && { pendingCount: 0, inviteCode: null }),
  };
}

/** For a query on a club's `clubMembers`. Admins see everyone, so that blocking them is no way to avoid being removed. */
export function maySeeClubMember(viewerId: string, clubId: string): SQL | undefined {
  return or(runsClub(viewerId, clubId), maySeeAuthor(viewerId, clubMembers.userId));
}

export async function requireNotBanned({ db }: Database, userId: string, clubId: string): Promise<void> {
  const isBan = and(
    eq(clubMembers.clubId, clubId),
    eq(clubMembers.userId, userId),
    eq(clubMembers.status, 'banned'),
  );
  if ((await db.$count(clubMembers, isBan)) > 0) throw notAllowed(t('you are banned from this club'));
}

/** Anyone else has to ask. */
export function mayJoinAtOnce({ isPrivate, inviteCode }: ClubRow, shownCode: string | undefined): boolean {
  return !isPrivate || shownCode === inviteCode;
}

export async function requireMayEndClubConvoy(
  database: Database,
  userId: string,
  clubId: string,
  convoy: { clubId: string | null },
): Promise<void> {
  await requireClubAdmin(database, userId, clubId);
  if (convoy.clubId !== clubId) throw notAllowed(t('that convoy is not this club’s'));
}

export async function requireMaySeeClubContent(
  { db }: Database,
  viewerId: string,
  clubId: string,
): Promise<void> {
  if ((await db.$count(clubs, and(eq(clubs.id, clubId), maySeeClubContent(viewerId, clubId)))) === 0)
    throw notAllowed(t('only this club’s members can see that'));
}

export function requireMayManage(actor: ClubRole, target: ClubRole, action: MemberAction): void {
  if (target === 'owner') throw notAllowed(t('the owner stays until they hand the club on'));
  if (actor === 'owner') return;
  if (target === 'admin') throw notAllowed(t('only the owner can change an admin'));
  if (action === 'transfer') throw notAllowed(t('only the owner can hand the club on'));
}

/** For a query on `events`. A club's event is run by whoever runs the club now, and not by an admin who has gone. */
export function runsEvent(userId: IdOrColumn): SQL<boolean> {
  return sql`((${events.clubId} is null and ${eq(events.creatorId, userId)}) or ${runsClub(userId, events.clubId)})`;
}
