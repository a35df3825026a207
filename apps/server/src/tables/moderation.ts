import { REPORT_KINDS } from '@convoy/contract';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { ownedByUser } from './account';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: ownedByUser(),
    authorId: ownedByUser(),
    kind: text({ enum: REPORT_KINDS }).notNull(),
    targetId: uuid().notNull(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    // A retry counts once, and another reason is another report.
    uniqueIndex('reports_each_reason_once').on(
      table.targetId,
      table.kind,
      table.reporterId,
      sql`md5(${table.reason})`,
    ),
    index().on(table.createdAt, table.id),
    index().on(table.reporterId),
    index().on(table.authorId),
  ],
);
