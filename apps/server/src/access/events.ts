import { and, or, type SQL } from 'drizzle-orm';
import { events } from '../tables/events';
import { maySeeEvent, runsEvent } from './clubs';
import { maySeeAuthor } from './people';

/** For a query on `events`. Blocking a club's other admins does not put an event beyond them. */
export function isEventShownTo(viewerId: string): SQL | undefined {
  return and(maySeeEvent(viewerId), or(maySeeAuthor(viewerId, events.creatorId), runsEvent(viewerId)));
}
