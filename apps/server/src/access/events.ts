import { t } from '@convoy/words';
import { and, eq, or, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../database/database';
import { notAllowed } from '../runtime/errors';
import { type EventRow, events } from '../tables/events';
import { maySeeEvent, requireClubAdmin, runsEvent } from './clubs';
import { maySeeAuthor } from './people';

/** For a query on `events`. Blocking a club's other admins does not put an event beyond them. */
export function isEventShownTo(viewerId: string | SQLWrapper): SQL | undefined {
  return and(maySeeEvent(viewerId), or(maySeeAuthor(viewerId, events.creatorId), runsEvent(viewerId)));
}

export async function requireMaySeeEvent({ db }: Database, viewerId: string, eventId: string): Promise<void> {
  if ((await db.$count(events, and(eq(events.id, eventId), isEventShownTo(viewerId)))) === 0)
    throw notAllowed(t('you cannot see that event'));
}

export async function requireMayPutEventIn(
  database: Database,
  userId: string,
  clubId: string | null,
  before?: EventRow,
): Promise<void> {
  if (before && before.clubId !== clubId && before.creatorId !== userId)
    throw notAllowed(t('only the organiser can move an event to another club'));
  if (clubId) await requireClubAdmin(database, userId, clubId);
}
