import { CLUB_ROLES, CLUB_STATUSES } from '@convoy/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { ownedByUser } from './account';

/** A club's owner is the member with that role, so the two can never disagree. */
export const clubs = pgTable(
  'clubs',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    description: text().notNull().default(''),
    bannerUrl: text(),
    isPrivate: boolean().notNull().default(false),
    /** In the admins' invite link, where it lets someone into a private club without a request. */
    inviteCode: text(),
    memberCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.memberCount, table.id)],
);

export type ClubRow = typeof clubs.$inferSelect;

export const clubMembers = pgTable(
  'club_members',
  {
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    userId: ownedByUser(),
    role: text({ enum: CLUB_ROLES }).notNull().default('member'),
    status: text({ enum: CLUB_STATUSES }).notNull(),
    /** Decides who may watch a convoy that has started, and who inherits the club. */
    activeSince: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.clubId, table.userId] }),
    index().on(table.userId, table.status),
    index().on(table.clubId, table.status, table.createdAt, table.userId),
    uniqueIndex('club_members_one_owner')
      .on(table.clubId)
      .where(sql`${table.role} = 'owner'`),
    check(
      'club_members_active_since',
      sql`(${table.status} = 'active') = (${table.activeSince} is not null)`,
    ),
    check('club_members_staff_are_active', sql`${table.role} = 'member' or ${table.status} = 'active'`),
  ],
);

export type ClubMemberRow = typeof clubMembers.$inferSelect;
