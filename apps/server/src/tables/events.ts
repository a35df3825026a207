import { EVENT_TYPES, EVENT_VISIBILITIES, type RoutePlan } from '@convoy/contract';
import { sql } from 'drizzle-orm';
import { check, doublePrecision, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { ownedByUser } from './account';
import { clubs } from './clubs';

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey().defaultRandom(),
    creatorId: ownedByUser(),
    clubId: uuid().references(() => clubs.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    type: text({ enum: EVENT_TYPES }).notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    /** The venue's, so that everyone reads the same start time wherever they are. */
    timeZone: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    placeName: text().notNull(),
    description: text().notNull().default(''),
    visibility: text({ enum: EVENT_VISIBILITIES }).notNull(),
    plan: jsonb().$type<RoutePlan>(),
    /** The start that the reminder went out for. */
    remindedFor: instant(),
    cancelledAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.endsAt),
    index().on(table.lat, table.lon, table.endsAt),
    index().on(table.clubId, table.startsAt, table.id),
    index().on(table.creatorId),
    check('events_end_after_start', sql`${table.endsAt} > ${table.startsAt}`),
    check('events_club_only_has_club', sql`${table.visibility} = 'public' or ${table.clubId} is not null`),
  ],
);

export type EventRow = typeof events.$inferSelect;

export const rsvps = pgTable(
  'rsvps',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    userId: ownedByUser(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.userId] }), index().on(table.userId)],
);
