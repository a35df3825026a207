import { ALERT_KINDS, MESSAGE_KINDS, THREAD_KINDS } from '@convoy/contract';
import { boolean, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { ownedByUser, users } from './account';

export const threads = pgTable(
  'threads',
  {
    /** A convoy's or a club's own id. */
    id: uuid().primaryKey().defaultRandom(),
    kind: text({ enum: THREAD_KINDS }).notNull(),
    /** The two people of a direct thread, in order of id. */
    firstUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    secondUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    lastSeq: integer().notNull().default(0),
    lastMessageAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.firstUserId, table.secondUserId), index().on(table.secondUserId)],
);

export const threadMembers = pgTable(
  'thread_members',
  {
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    userId: ownedByUser(),
    readSeq: integer().notNull().default(0),
    /** Set for someone who left a convoy, and reads its thread up to that moment. */
    untilSeq: integer(),
    isMuted: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.threadId, table.userId] }), index().on(table.userId)],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    senderId: ownedByUser(),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    body: text().notNull(),
    alertKind: text({ enum: ALERT_KINDS }),
    replyToSeq: integer(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.threadId, table.seq), index().on(table.senderId)],
);
