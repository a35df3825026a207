import { NOTIFICATION_TOPICS } from '@convoy/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { ownedByUser, sessions, users } from './account';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownedByUser(),
    /** The words name or quote this person, so they go when that account does. */
    actorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    topic: text({ enum: NOTIFICATION_TOPICS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    path: text().notNull(),
    isRead: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.topic, table.path),
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`not ${table.isRead}`),
    index().on(table.actorId),
  ],
);

/** Every topic is on until it has a row here. */
export const silencedTopics = pgTable(
  'silenced_topics',
  { userId: ownedByUser(), topic: text({ enum: NOTIFICATION_TOPICS }).notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.topic] })],
);

/** A token belongs to a session, so whatever ends the session stops pushes to that phone. */
export const pushTokens = pgTable('push_tokens', {
  id: uuid().primaryKey().defaultRandom(),
  sessionId: uuid()
    .notNull()
    .unique()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
});
