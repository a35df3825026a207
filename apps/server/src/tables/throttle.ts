import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const throttleWindows = pgTable('throttle_windows', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  endsAt: instant().notNull(),
});
