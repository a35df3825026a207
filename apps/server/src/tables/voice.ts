import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { ownedByUser, sessions } from './account';
import { partOfConvoy } from './convoys';

export const voiceTokens = pgTable('voice_tokens', {
  /** One at a time for each device, so they never pile up. */
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  userId: ownedByUser(),
  convoyId: partOfConvoy(),
  tokenHash: text().notNull().unique(),
  expiresAt: instant().notNull(),
});
