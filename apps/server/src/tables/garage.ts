import { CAR_ROLES } from '@convoy/contract';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { ownedByUser } from './account';

/** A car's photos are the media that it has claimed. */
export const cars = pgTable(
  'cars',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: ownedByUser(),
    make: text().notNull(),
    model: text().notNull(),
    year: integer().notNull(),
    nickname: text(),
    role: text({ enum: CAR_ROLES }).notNull(),
    tags: text().array().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId, table.createdAt, table.id)],
);
