import { VISIBILITIES } from '@convoy/contract';
import { UNITS } from '@convoy/core';
import { LANGUAGES } from '@convoy/words';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const UNIQUE_EMAIL = 'users_email_key';
export const UNIQUE_HANDLE = 'users_handle_key';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    emailVerifiedAt: instant(),
    passwordHash: text(),
    needsPassword: boolean().notNull().default(false),
    termsAcceptedAt: instant().notNull(),
    handle: text().notNull(),
    hasChosenHandle: boolean().notNull().default(false),
    isOnboarded: boolean().notNull().default(false),
    avatarUrl: text(),
    homeCountry: text(),
    homePostal: text(),
    homePlace: text(),
    homeLat: doublePrecision(),
    homeLon: doublePrecision(),
    timeZone: text().notNull().default('UTC'),
    language: text({ enum: LANGUAGES }),
    deviceLocale: text().notNull().default('en'),
    xp: integer().notNull().default(0),
    totalDistanceM: bigint({ mode: 'number' }).notNull().default(0),
    units: text({ enum: UNITS }).notNull().default('km'),
    defaultVisibility: text({ enum: VISIBILITIES }).notNull().default('members'),
    isPremium: boolean().notNull().default(false),
    isModerator: boolean().notNull().default(false),
    isSimulated: boolean().notNull().default(false),
    accessVersion: integer().notNull().default(0),
    suspendedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex(UNIQUE_EMAIL).on(table.email),
    index('users_handle_parts').using('gin', sql`lower(${table.handle}) gin_trgm_ops`),
    index('users_suspended')
      .on(table.id)
      .where(sql`${table.suspendedAt} is not null`),
    index().on(table.xp),
    uniqueIndex(UNIQUE_HANDLE).on(sql`lower(${table.handle})`),
  ],
);

export type UserRow = typeof users.$inferSelect;

/** A column for the account that a row belongs to; the row goes when the account does. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from it
export function ownedByUser() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownedByUser(),
    tokenHash: text().notNull().unique(),
    usedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const oneTimeCodes = pgTable('one_time_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** One at a time for each device, and it dies with that device's session. */
export const exportLinks = pgTable('export_links', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  tokenHash: text().notNull().unique(),
  expiresAt: instant().notNull(),
});
