import { t } from '@convoy/words';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Database } from '../database/database';
import { notAllowed } from '../runtime/errors';
import { users } from '../tables/account';
import { reports } from '../tables/moderation';

export async function isModerator({ db }: Database, userId: string): Promise<boolean> {
  return (await db.$count(users, and(eq(users.id, userId), users.isModerator))) > 0;
}

export async function requireModerator(database: Database, userId: string): Promise<void> {
  if (!(await isModerator(database, userId))) throw notAllowed(t('only moderators see reports'));
}

/** For a query on `reports`. One about a moderator waits for another. */
export function maySeeReport(moderatorId: string): SQL {
  return ne(reports.authorId, moderatorId);
}

/** A club or a convoy can change hands, so `authorIds` has whose it was when reported and whose it is now. */
export function requireMayRule(moderatorId: string, authorIds: (string | undefined)[]): void {
  if (authorIds.includes(moderatorId))
    throw notAllowed(t('another moderator must rule on a report about you'));
}
