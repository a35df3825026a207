import { STORES } from '@convoy/contract';
import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { ownedByUser } from './account';

export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text({ enum: [...STORES, 'operator'] }).notNull(),
    /** Apple's original transaction id, Google's purchase token, or for a grant the account's id. */
    key: text().notNull(),
    userId: ownedByUser(),
    /** Null for a grant, which lasts until it is revoked. */
    expiresAt: instant(),
    /** When the store said so. Older word never replaces newer, which makes replays and repeats harmless. */
    statedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.store, table.key] }), index().on(table.userId)],
);
