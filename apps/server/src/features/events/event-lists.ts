import {
  type AgendaQuery,
  EVENT_HORIZON_MS,
  type EventArea,
  type EventCard,
  type EventView,
  MAX_EVENTS_IN_VIEW,
  type Page,
  type PageQuery,
  type Person,
} from '@convoy/contract';
import { t } from '@convoy/words';
import { and, asc, between, eq, getTableColumns, gt, gte, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { requireMaySeeClubContent, runsEvent } from '../../access/clubs';
import { isEventShownTo } from '../../access/events';
import { maySeePerson } from '../../access/people';
import { pageByTime } from '../../database/paging';
import { versionOf } from '../../edits/versions';
import { notAllowed } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import { personColumns } from '../account/people';
import { users } from '../../tables/account';
import { clubs } from '../../tables/clubs';
import { findConvoyTo } from './event-convoy';
import { detailsOf } from './event-details';
import { type EventRow, events, rsvps } from '../../tables/events';

type Card = z.input<typeof EventCard>;

const cardColumns = {
  id: events.id,
  creatorId: events.creatorId,
  clubId: events.clubId,
  title: events.title,
  type: events.type,
  startsAt: events.startsAt,
  endsAt: events.endsAt,
  timeZone: events.timeZone,
  lat: events.lat,
  lon: events.lon,
  placeName: events.placeName,
  visibility: events.visibility,
  cancelledAt: events.cancelledAt,
};

/** Reading events. */
export class EventLists {
  constructor(private readonly deps: Pick<Infrastructure, 'database' | 'clock'>) {}

  inArea(viewerId: string, { west, south, east, north, type }: EventArea): Promise<Card[]> {
    const now = this.deps.clock.now();
    const horizon = new Date(now.getTime() + EVENT_HORIZON_MS);
    const isBetween = (west <= east ? and : or)(gte(events.lon, west), lte(events.lon, east));
    const condition = and(
      between(events.lat, south, north),
      isBetween,
      lte(events.startsAt, horizon),
      isNull(events.cancelledAt),
      type && eq(events.type, type),
      gt(events.endsAt, now),
    );
    return this.cards(viewerId, condition, [asc(events.startsAt), asc(events.id)], MAX_EVENTS_IN_VIEW);
  }

  async ofClub(viewerId: string, query: AgendaQuery): Promise<Page<Card>> {
    await requireMaySeeClubContent(this.deps.database, viewerId, query.id);
    return this.page(viewerId, eq(events.clubId, query.id), query, query.when);
  }

  /** Those that the viewer organises or is going to, however far ahead. */
  mine(viewerId: string, query: PageQuery): Promise<Page<Card>> {
    const ids = sql`select event_id from ${rsvps} where user_id = ${viewerId} union select id from ${events} where creator_id = ${viewerId}`;
    return this.page(viewerId, sql`${events.id} in (${ids})`, query, 'upcoming');
  }

  async get(viewerId: string, id: string): Promise<EventRow & z.input<typeof EventView>> {
    const { database } = this.deps;
    const [event] = await database.db
      .select({
        ...getTableColumns(events),
        ...this.rsvpColumns(viewerId),
        organiser: personColumns,
        clubName: clubs.name,
        canEdit: runsEvent(viewerId),
      })
      .from(events)
      .innerJoin(users, eq(users.id, events.creatorId))
      .leftJoin(clubs, eq(clubs.id, events.clubId))
      .where(and(eq(events.id, id), isEventShownTo(viewerId)));
    if (!event) throw notAllowed(t('you cannot see this event, or it was deleted'));
    return {
      ...event,
      version: versionOf(detailsOf(event)),
      convoy: await findConvoyTo(database, id, viewerId),
    };
  }

  async going(viewerId: string, id: string, query: PageQuery): Promise<Page<Person>> {
    await this.get(viewerId, id);
    const pager = pageByTime(query, [rsvps.createdAt, rsvps.userId], 'oldest first');
    const rows = await this.deps.database.db
      .select({ ...personColumns, at: rsvps.createdAt })
      .from(rsvps)
      .innerJoin(users, eq(users.id, rsvps.userId))
      .where(and(eq(rsvps.eventId, id), maySeePerson(viewerId), pager.where))
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.toPage(rows, (row) => [row.at, row.id]);
  }

  /** An event is upcoming until it ends. */
  private async page(
    viewerId: string,
    condition: SQL,
    query: PageQuery,
    when: AgendaQuery['when'],
  ): Promise<Page<Card>> {
    const isPast = when === 'past';
    const pager = pageByTime(query, [events.startsAt, events.id], isPast ? 'newest first' : 'oldest first');
    const isInPeriod = (isPast ? lte : gt)(events.endsAt, this.deps.clock.now());
    const rows = await this.cards(
      viewerId,
      and(condition, isInPeriod, pager.where),
      pager.orderBy,
      pager.limit,
    );
    return pager.toPage(rows, (row) => [row.startsAt, row.id]);
  }

  private cards(viewerId: string, condition: SQL | undefined, order: SQL[], limit: number): Promise<Card[]> {
    return this.deps.database.db
      .select({ ...cardColumns, ...this.rsvpColumns(viewerId) })
      .from(events)
      .innerJoin(users, eq(users.id, events.creatorId))
      .where(and(condition, isEventShownTo(viewerId)))
      .orderBy(...order)
      .limit(limit);
  }

  private rsvpColumns(viewerId: string): { goingCount: SQL<number>; isGoing: SQL<boolean> } {
    return {
      goingCount: sql`(select count(*)::int from ${rsvps} where event_id = ${events.id})`,
      isGoing: sql`exists (select from ${rsvps} where event_id = ${events.id} and user_id = ${viewerId})`,
    };
  }
}
