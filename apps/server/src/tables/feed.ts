import type { PostedDrive } from '@convoy/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { ownedByUser } from './account';
import { clubs } from './clubs';
import { cars } from './garage';

export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey(),
    authorId: ownedByUser(),
    caption: text().notNull(),
    carId: uuid().references(() => cars.id, { onDelete: 'set null' }),
    clubId: uuid().references(() => clubs.id, { onDelete: 'cascade' }),
    /** The author's home area, never a GPS fix. It is never sent to anyone. */
    lat: doublePrecision(),
    lon: doublePrecision(),
    /** The square of the world that holds it, by which the local feed is indexed. */
    cell: integer(),
    drive: jsonb().$type<PostedDrive>(),
    /** Set by a migration, on traces that may run through their author's hidden zones. */
    isTraceUnchecked: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.authorId, table.createdAt, table.id),
    index().on(table.clubId, table.createdAt, table.id),
    index().on(table.cell, table.createdAt, table.id),
    index().on(table.carId),
    index('posts_unchecked_traces')
      .on(table.authorId)
      .where(sql`${table.isTraceUnchecked}`),
  ],
);

export const reactions = pgTable(
  'reactions',
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    userId: ownedByUser(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.postId, table.userId] }), index().on(table.userId)],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    authorId: ownedByUser(),
    body: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.postId, table.createdAt, table.id), index().on(table.authorId)],
);

/** The centres of the circles hidden from an account's posted drives. */
export const hiddenZones = pgTable(
  'hidden_zones',
  {
    userId: ownedByUser(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
