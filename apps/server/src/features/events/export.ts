import { and, eq, getTableColumns } from 'drizzle-orm';
import { isEventShownTo } from '../../access/events';
import type { Database } from '../../database/database';
import { everyRow } from '../../database/paging';
import { clubs } from '../../tables/clubs';
import { events, rsvps } from '../../tables/events';
import { type DataExport, EXPORT_PAGE_SIZE } from '../account/data-export';

/** Each can hold a whole route. */
const EVENTS_AT_ONCE = 5;

export function exportEvents(dataExport: DataExport, { db }: Database): void {
  // A club's event is the club's: whoever entered it and has gone is not told where it has moved.
  dataExport.add('events', (userId) =>
    everyRow([events.createdAt, events.id], EVENTS_AT_ONCE, (page) => {
      const query = db
        .select({ ...getTableColumns(events), clubName: clubs.name })
        .from(events)
        .leftJoin(clubs, eq(clubs.id, events.clubId));
      return page(query.$dynamic(), and(eq(events.creatorId, userId), isEventShownTo(userId)));
    }),
  );

  dataExport.add('rsvps', (userId) =>
    everyRow([rsvps.createdAt, rsvps.eventId], EXPORT_PAGE_SIZE, (page) => {
      const query = db
        .select({ ...getTableColumns(rsvps), id: rsvps.eventId, eventTitle: events.title })
        .from(rsvps)
        .leftJoin(events, and(eq(events.id, rsvps.eventId), isEventShownTo(userId)));
      return page(query.$dynamic(), eq(rsvps.userId, userId));
    }),
  );
}
