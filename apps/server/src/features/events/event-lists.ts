import {
  EVENT_HORIZON_MS,
  type EventArea,
  type EventCard,
  type EventView,
  MAX_EVENTS_IN_VIEW,
  type Page,
  type PageQuery,
  type Person,
} from '@convoy/contract';
import {
  and,
  between,
  desc,
  eq,
  getTableColumns,
  gt,
  gte,
  isNull,
  lte,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { z } from 'zod';
import { mayEditEvent, maySeeEvent, requireMaySeeClubContent } from '../../access/clubs';
import { maySeePerson } from '../../access/people';
import { pageByTime } from '../../database/paging';
import { notAllowed } from '../../runtime/errors';
import type { Infrastructure } from '../../runtime/infrastructure';
import { personColumns } from '../account/people';
import { users } from '../account/tables';
import { clubs } from '../clubs/tables';
import { convoys } from '../convoys/tables';
import { type EventRow, events, rsvps } from './tables';

type Card = z.input<typeof EventCard>;

/** Reading events. */
export class EventLists {
  constructor(private readonly deps: Pick<Infrastructure, 'database' | 'clock'>) {}

  inArea(viewerId: string, { west, south, east, north, type }: EventArea): Promise<Card[]> {
    const horizon = new Date(this.deps.clock.now().getTime() + EVENT_HORIZON_MS);
    const isBetween = (west <= east ? and : or)(gte(events.lon, west), lte(events.lon, east));
    const condition = and(
      between(events.lat, south, north),
      isBetween,
      lte(events.startsAt, horizon),
      isNull(events.cancelledAt),
      type && eq(events.type, type),
    );
    return this.upcoming(viewerId, condition, MAX_EVENTS_IN_VIEW);
  }

  async ofClub(viewerId: string, clubId: string, query: PageQuery): Promise<Page<Card>> {
    await requireMaySeeClubContent(this.deps.database, viewerId, clubId);
    return this.page(viewerId, eq(events.clubId, clubId), query);
  }

  /** Those that the viewer organises or is going to, however far ahead. */
  mine(viewerId: string, query: PageQuery): Promise<Page<Card>> {
    const ids = sql`select event_id from ${rsvps} where user_id = ${viewerId} union select id from ${events} where creator_id = ${viewerId}`;
    return this.page(viewerId, sql`${events.id} in (${ids})`, query);
  }

  async get(viewerId: string, id: string): Promise<EventRow & z.input<typeof EventView>> {
    const { database } = this.deps;
    const [event] = await database.db
      .select({
        ...getTableColumns(events),
        ...this.rsvpColumns(viewerId),
        organiser: personColumns,
        clubName: clubs.name,
      })
      .from(events)
      .innerJoin(users, eq(users.id, events.creatorId))
      .leftJoin(clubs, eq(clubs.id, events.clubId))
      .where(and(eq(events.id, id), maySeeEvent(viewerId), maySeePerson(viewerId)));
    if (!event) throw notAllowed('you cannot see this event, or it was deleted');
    const [convoy] = await database.db
      .select({ name: convoys.name, code: sql<string>`${convoys.code}` })
      .from(convoys)
      .where(and(eq(convoys.eventId, id), eq(convoys.leaderId, event.creatorId), ne(convoys.state, 'ended')))
      .orderBy(desc(convoys.createdAt))
      .limit(1);
    return { ...event, convoy: convoy ?? null, canEdit: await mayEditEvent(database, viewerId, event) };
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

  private async page(viewerId: string, condition: SQL, query: PageQuery): Promise<Page<Card>> {
    const pager = pageByTime(query, [events.startsAt, events.id], 'oldest first');
    return pager.toPage(await this.upcoming(viewerId, and(condition, pager.where), pager.limit), (row) => [
      row.startsAt,
      row.id,
    ]);
  }

  /** Soonest first. An event stays until it ends. */
  private upcoming(viewerId: string, condition: SQL | undefined, limit: number): Promise<Card[]> {
    const { database, clock } = this.deps;
    const {
      id,
      creatorId,
      clubId,
      title,
      type,
      startsAt,
      endsAt,
      timeZone,
      lat,
      lon,
      placeName,
      visibility,
      cancelledAt,
    } = events;
    return database.db
      .select({
        id,
        creatorId,
        clubId,
        title,
        type,
        startsAt,
        endsAt,
        timeZone,
        lat,
        lon,
        placeName,
        visibility,
        cancelledAt,
        ...this.rsvpColumns(viewerId),
      })
      .from(events)
      .innerJoin(users, eq(users.id, creatorId))
      .where(and(condition, gt(endsAt, clock.now()), maySeeEvent(viewerId), maySeePerson(viewerId)))
      .orderBy(startsAt, id)
      .limit(limit);
  }

  private rsvpColumns(viewerId: string): { goingCount: SQL<number>; isGoing: SQL<boolean> } {
    return {
      goingCount: sql`(select count(*)::int from ${rsvps} where event_id = ${events.id})`,
      isGoing: sql`exists (select from ${rsvps} where event_id = ${events.id} and user_id = ${viewerId})`,
    };
  }
}
