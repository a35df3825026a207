import type { Person } from '@convoy/contract';
import { levelForXp } from '@convoy/core';
import { sql } from 'drizzle-orm';
import { users } from './tables';

/** Selects a `Person` from a query that joins `users`: `select({ author: personColumns })`. */
export const personColumns = {
  id: users.id,
  handle: users.handle,
  avatarUrl: users.avatarUrl,
  level: sql`${users.xp}`.mapWith(levelForXp),
  isSimulated: users.isSimulated,
} satisfies Record<keyof Person, unknown>;
