import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { ownedByUser } from './account';

export const follows = pgTable(
  'follows',
  { followerId: ownedByUser(), followeeId: ownedByUser(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index().on(table.followeeId, table.createdAt, table.followerId),
    index().on(table.followerId, table.createdAt, table.followeeId),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: ownedByUser(), blockedId: ownedByUser(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
  ],
);
