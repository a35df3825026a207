import { NOTIFICATION_TOPICS, type WebPushSubscription } from '@convoy/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { ownedByUser, sessions, users } from './account';
import type { NoticeKind } from './notice-kinds';

/** A notice is data. Its words are made when it is read or pushed. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownedByUser(),
    /** It names or quotes this person, so it goes when that account does. */
    actorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    topic: text({ enum: NOTIFICATION_TOPICS }).notNull(),
    kind: text().$type<NoticeKind>().notNull(),
    subjectId: uuid().notNull(),
    facts: jsonb().notNull().default({}),
    isRead: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.subjectId, table.userId, table.kind),
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`not ${table.isRead}`),
    index().on(table.actorId),
  ],
);

/** The message that a notice quotes, within its thread. */
export const quotedSeq = sql<number>`(${notifications.facts} ->> 'seq')::int`;

/** Every topic is on until it has a row here. */
export const silencedTopics = pgTable(
  'silenced_topics',
  { userId: ownedByUser(), topic: text({ enum: NOTIFICATION_TOPICS }).notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.topic] })],
);

/** A token belongs to a session, so whatever ends the session stops pushes to that phone or browser. */
export const pushTokens = pgTable('push_tokens', {
  id: uuid().primaryKey().defaultRandom(),
  sessionId: uuid()
    .notNull()
    .unique()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  /** Expo's token, or a browser's address at its push service. */
  token: text().notNull().unique(),
  browserKeys: jsonb().$type<WebPushSubscription['keys']>(),
});

export type PushTokenRow = typeof pushTokens.$inferSelect;

/** The one key pair that signs this server's pushes to browsers. Every subscription is bound to it. */
export const vapidKeys = pgTable('vapid_keys', {
  isCurrent: boolean().primaryKey().default(true),
  publicKey: text().notNull(),
  privateKey: text().notNull(),
});
