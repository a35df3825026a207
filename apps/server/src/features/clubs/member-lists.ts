import { type ClubMember, type MemberQuery, type Page } from '@convoy/contract';
import { and, eq, getTableColumns, gt, ilike, ne, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { maySeeClubMember, requireClubAdmin, requireMaySeeClubContent } from '../../access/clubs';
import { maySeeAuthor, maySeePerson } from '../../access/people';
import type { Database } from '../../database/database';
import { escapeLike } from '../../database/queries';
import { personColumns } from '../account/people';
import { users } from '../../tables/account';
import { cars } from '../../tables/garage';
import { clubMembers } from '../../tables/clubs';

/** Handles are unique, so this also serves as the cursor. */
const placeInList = sql<string>`((case ${clubMembers.role} when 'owner' then '0' when 'admin' then '1' else '2' end
  || lower(${users.handle})) collate "C")`;

export async function listClubMembers(
  database: Database,
  viewerId: string,
  { id: clubId, status, q, limit, cursor }: MemberQuery,
): Promise<Page<z.input<typeof ClubMember>>> {
  await (status === 'active' ? requireMaySeeClubContent : requireClubAdmin)(database, viewerId, clubId);
  const rows = await database.db
    .select({
      ...getTableColumns(clubMembers),
      since: clubMembers.createdAt,
      person: personColumns,
      carName: sql<
        string | null
      >`(select concat_ws(' ', ${cars.year}, ${cars.make}, ${cars.model}) from ${cars}
        where ${cars.ownerId} = ${users.id} and ${maySeePerson(viewerId)} order by ${cars.createdAt} limit 1)`,
      placeInList,
    })
    .from(clubMembers)
    .innerJoin(users, eq(users.id, clubMembers.userId))
    .where(
      and(
        eq(clubMembers.clubId, clubId),
        eq(clubMembers.status, status),
        maySeeClubMember(viewerId, clubId),
        q ? ilike(users.handle, `%${escapeLike(q.replace(/^@/, ''))}%`) : undefined,
        cursor ? gt(placeInList, cursor) : undefined,
      ),
    )
    .orderBy(placeInList)
    .limit(limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last?.placeInList ?? null };
}

async function idsIn({ db }: Database, clubId: string, condition: SQL | undefined): Promise<string[]> {
  const rows = await db
    .select({ userId: clubMembers.userId })
    .from(clubMembers)
    .where(and(eq(clubMembers.clubId, clubId), condition))
    .orderBy(clubMembers.activeSince);
  return rows.map(({ userId }) => userId);
}

/** Longest-serving first. */
export function clubMemberIds(database: Database, clubId: string): Promise<string[]> {
  return idsIn(database, clubId, eq(clubMembers.status, 'active'));
}

/** Those who have no block with this person. */
export function clubMemberIdsSeeing(database: Database, clubId: string, userId: string): Promise<string[]> {
  return idsIn(
    database,
    clubId,
    and(eq(clubMembers.status, 'active'), maySeeAuthor(userId, clubMembers.userId)),
  );
}

/** The owner and admins, longest-serving first. */
export function clubStaffIds(database: Database, clubId: string): Promise<string[]> {
  return idsIn(database, clubId, ne(clubMembers.role, 'member'));
}

export function clubApplicantIds(database: Database, clubId: string): Promise<string[]> {
  return idsIn(database, clubId, eq(clubMembers.status, 'pending'));
}
