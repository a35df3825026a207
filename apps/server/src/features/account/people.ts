import type { Person } from '@convoy/contract';
import { levelForXp } from '@convoy/core';
import { t } from '@convoy/words';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { notFound } from '../../runtime/errors';
import { type UserRow, users } from '../../tables/account';

/** Selects a `Person` from a query that joins `users`: `select({ author: personColumns })`. */
export const personColumns = {
  id: users.id,
  handle: users.handle,
  avatarUrl: users.avatarUrl,
  level: sql`${users.xp}`.mapWith(levelForXp),
  isSimulated: users.isSimulated,
} satisfies Record<keyof Person, unknown>;

/** Makes one account's changes take turns until the surrounding transaction ends. */
export async function lockUser({ db }: Database, userId: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw notFound(t('That driver does not exist'));
  return user;
}
