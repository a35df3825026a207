import {
  ALERT_KINDS,
  type CalledStop,
  CONVOY_STATES,
  MEMBER_STATUSES,
  type PhoneCheck,
  type RoutePlan,
  VISIBILITIES,
  type Visits,
} from '@convoy/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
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
import { clubs } from './clubs';
import { events } from './events';
import { cars } from './garage';

export const ONE_DRIVE_PER_ACCOUNT = 'convoy_members_one_drive';

export const convoys = pgTable(
  'convoys',
  {
    id: uuid().primaryKey().defaultRandom(),
    leaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    code: text().unique(),
    destName: text().notNull(),
    destLat: doublePrecision().notNull(),
    destLon: doublePrecision().notNull(),
    visibility: text({ enum: VISIBILITIES }).notNull(),
    clubId: uuid().references(() => clubs.id, { onDelete: 'set null' }),
    eventId: uuid().references(() => events.id, { onDelete: 'set null' }),
    sweepId: uuid().references(() => users.id, { onDelete: 'set null' }),
    planRevision: integer().notNull().default(0),
    hasPlan: boolean().notNull().default(false),
    calledStop: jsonb().$type<CalledStop>(),
    state: text({ enum: CONVOY_STATES }).notNull().default('lobby'),
    revision: integer().notNull().default(0),
    seatsGiven: integer().notNull().default(0),
    scheduledAt: instant(),
    startedAt: instant(),
    endedAt: instant(),
    expiresAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.leaderId),
    index().on(table.clubId, table.createdAt, table.id),
    index().on(table.eventId),
    check('convoys_code_dies_at_end', sql`(${table.state} = 'ended') = (${table.code} is null)`),
  ],
);

export type ConvoyRow = typeof convoys.$inferSelect;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from it
export function partOfConvoy() {
  return uuid()
    .notNull()
    .references(() => convoys.id, { onDelete: 'cascade' });
}

/** What can change about a convoy, as it stood when a member went. It names people by seat, to outlast their accounts. */
export interface AsLeft {
  course: Pick<ConvoyRow, 'destName' | 'destLat' | 'destLon' | 'planRevision' | 'hasPlan'>;
  seats: Record<'leaderId' | 'sweepId', number | null>;
  memberCount: number;
}

export const convoyMembers = pgTable(
  'convoy_members',
  {
    convoyId: partOfConvoy(),
    userId: ownedByUser(),
    seat: integer().notNull(),
    carId: uuid().references(() => cars.id, { onDelete: 'set null' }),
    status: text({ enum: MEMBER_STATUSES }).notNull(),
    /** False for someone who has only ever waited to be let in. */
    wasAdmitted: boolean().notNull(),
    isReady: boolean().notNull().default(false),
    isPaused: boolean().notNull().default(false),
    isPassenger: boolean().notNull().default(false),
    visibility: text({ enum: VISIBILITIES }).notNull(),
    /** Emptied on leaving and at End. */
    visits: jsonb().$type<Visits>().notNull().default({}),
    /** Null until their phone has run its check. */
    failedChecks: jsonb().$type<PhoneCheck[]>(),
    /** The device that holds the drive. */
    driveSessionId: uuid(),
    joinedAt: instant().notNull(),
    leftAt: instant(),
    /** Null while they are in the convoy, or waiting to be let in. */
    asLeft: jsonb().$type<AsLeft>(),
  },
  (table) => [
    primaryKey({ columns: [table.convoyId, table.userId] }),
    index().on(table.userId, table.joinedAt, table.convoyId),
    index().on(table.carId),
    uniqueIndex(ONE_DRIVE_PER_ACCOUNT)
      .on(table.userId)
      .where(sql`${table.status} = 'sharing'`),
    check(
      'convoy_members_sharing_has_device',
      sql`(${table.status} = 'sharing') = (${table.driveSessionId} is not null)`,
    ),
  ],
);

export type ConvoyMemberRow = typeof convoyMembers.$inferSelect;

/** Apart from its convoy, whose row is read at every change. */
export const convoyPlans = pgTable('convoy_plans', {
  convoyId: partOfConvoy().primaryKey(),
  plan: jsonb().$type<RoutePlan>().notNull(),
});

export const convoyInvites = pgTable(
  'convoy_invites',
  { convoyId: partOfConvoy(), userId: ownedByUser(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.convoyId, table.userId] }),
    index().on(table.userId, table.createdAt, table.convoyId),
  ],
);

/** Makes a retried alert count once. Its place is never stored. */
export const convoyAlerts = pgTable(
  'convoy_alerts',
  {
    id: uuid().primaryKey(),
    convoyId: partOfConvoy(),
    senderId: ownedByUser(),
    kind: text({ enum: ALERT_KINDS }).notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.convoyId), index().on(table.senderId)],
);
