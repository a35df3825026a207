import { t } from '@convoy/words';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../database/database';
import { users } from '../tables/account';
import { blocks, follows } from '../tables/people';
import { notAllowed } from '../runtime/errors';

/** Stands for any outsider, or a viewer who is signed out: it is a member of nothing. */
export const NOBODY = '00000000-0000-0000-0000-000000000000';

/** Everyone whom this person has blocked or is blocked by, as a subquery. */
export function blockedIdsOf(userId: string | SQLWrapper): SQL {
  return sql`select blocked_id from ${blocks} where blocker_id = ${userId} union all select blocker_id from ${blocks} where blocked_id = ${userId}`;
}

/** A block hides both people from each other, and a suspension hides one from everyone. */
export function maySeeAuthor(viewerId: string | SQLWrapper, authorId: SQLWrapper): SQL<boolean> {
  return sql`(${authorId} not in (${blockedIdsOf(viewerId)} union all select id from ${users} where suspended_at is not null))`;
}

export function haveBlock(oneId: SQLWrapper, otherId: string | SQLWrapper): SQL<boolean> {
  return sql`exists (select from ${blocks}
    where (blocker_id = ${oneId} and blocked_id = ${otherId}) or (blocker_id = ${otherId} and blocked_id = ${oneId}))`;
}

/** For a query that joins `users`. */
export function maySeePerson(viewerId: string): SQL<boolean> {
  return maySeeAuthor(viewerId, users.id);
}

/** A blocked person gets the same refusal as for an account that is gone, so a block is not announced. */
export async function requireMaySeePerson({ db }: Database, viewerId: string, userId: string): Promise<void> {
  if ((await db.$count(users, and(eq(users.id, userId), maySeePerson(viewerId)))) === 0)
    throw notAllowed(t('this driver is not available'));
}

/** Mutual follows, as a subquery. */
export function friendsOf(userId: string): SQL {
  return sql`select mine.followee_id from ${follows} mine join ${follows} theirs
    on theirs.follower_id = mine.followee_id and theirs.followee_id = mine.follower_id where mine.follower_id = ${userId}`;
}
