import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { ownedByUser, users } from './account';
import { convoys } from './convoys';

export const drives = pgTable(
  'drives',
  {
    id: uuid().primaryKey(),
    userId: ownedByUser(),
    convoyId: uuid().references(() => convoys.id, { onDelete: 'set null' }),
    startedAt: instant().notNull(),
    endedAt: instant().notNull(),
    distanceM: integer().notNull(),
    durationS: integer().notNull(),
    topSpeedMps: doublePrecision().notNull(),
    xpEarned: integer().notNull(),
    xpBefore: integer().notNull(),
    hasConvoyBonus: boolean().notNull(),
    path: text().notNull(),
    /** The path in a few points, for a list. */
    outline: text(),
    /** The indexes of the points that follow a break. */
    pathBreaks: jsonb().$type<number[]>().notNull().default([]),
    outlineBreaks: jsonb().$type<number[]>().notNull().default([]),
    /** When each point of the path was reached, after `startedAt`. */
    pathOffsetsMs: jsonb().$type<number[]>().notNull(),
    /** As it was credited, so that deleting takes back the same after a change of time zone. */
    metresByDay: jsonb().$type<Record<string, number>>().notNull(),
  },
  (table) => [index().on(table.userId, table.startedAt, table.id), index().on(table.convoyId)],
);
export type DriveRow = typeof drives.$inferSelect;

/** Makes a retried upload count once, even after its drive was merged into another or deleted. */
export const driveUploads = pgTable(
  'drive_uploads',
  {
    id: uuid().primaryKey(),
    userId: ownedByUser(),
    driveId: uuid().references(() => drives.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.userId), index().on(table.driveId)],
);

/** Uncapped, so that the cap can be applied afresh when a drive is added or deleted. */
export const drivenDays = pgTable(
  'driven_days',
  { userId: ownedByUser(), day: text().notNull(), distanceM: integer().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.day] })],
);

export const leaderboardEntries = pgTable(
  'leaderboard_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** `all`, a month as `2027-01`, or a week by its Monday as `2027-01-04`. */
    period: text().notNull(),
    /** Null once the account is deleted. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    distanceM: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.period), index().on(table.period, table.distanceM)],
);
