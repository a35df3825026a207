import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { ownedByUser, sessions } from './account';
import { convoys } from './convoys';

export const watchLinks = pgTable('watch_links', {
  id: uuid().primaryKey().defaultRandom(),
  userId: ownedByUser().unique(),
  /** Signing out on the phone that made it ends it. */
  sessionId: uuid()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  convoyId: uuid().references(() => convoys.id, { onDelete: 'cascade' }),
  tokenHash: text().notNull().unique(),
  destName: text(),
  expiresAt: instant().notNull(),
});
