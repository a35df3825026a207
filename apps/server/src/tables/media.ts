import { MEDIA_KINDS } from '@convoy/contract';
import { isNull } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { users } from './account';

export const OWNER_KINDS = ['post', 'car', 'avatar', 'club', 'message'] as const;
export const AUDIENCE_KINDS = ['club', 'thread'] as const;

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    /** Null only for a club's banner, which outlives the account that uploaded it. */
    uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    hasPoster: boolean().notNull().default(false),
    /** Null until something claims the upload. */
    ownerKind: text({ enum: OWNER_KINDS }),
    ownerId: uuid(),
    position: integer().notNull().default(0),
    /** Null when anyone who has the address may fetch it. */
    audienceKind: text({ enum: AUDIENCE_KINDS }),
    audienceId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.position),
    index().on(table.uploaderId),
    index('media_unclaimed').on(table.createdAt).where(isNull(table.ownerId)),
  ],
);

export type MediaRow = typeof media.$inferSelect;
