import type { RoutePlan } from '@convoy/contract';
import { doublePrecision, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { ownedByUser } from './account';

export const savedRoutes = pgTable(
  'saved_routes',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownedByUser(),
    name: text().notNull(),
    distanceM: doublePrecision().notNull(),
    plan: jsonb().$type<RoutePlan>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt, table.id)],
);
