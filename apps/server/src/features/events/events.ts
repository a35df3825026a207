import { checkEventTimes, type EventDetails, type EventView } from '@convoy/contract';
import { HOUR_MS } from '@convoy/core';
import timeZoneAt from '@photostructure/tz-lookup';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { maySeeEvent, requireClubAdmin } from '../../access/clubs';
import { maySeeAuthor } from '../../access/people';
import { onlyRow } from '../../database/queries';
import { conflict, invalid, notAllowed } from '../../runtime/errors';
import type { Infrastructure } from '../../runtime/infrastructure';
import type { Queue } from '../../runtime/jobs';
import type { Limit } from '../../throttle/throttle';
import type { DataExport } from '../account/data-export';
import type { Notice, Notifications } from '../notifications/notifications';
import type { EventLists } from './event-lists';
import { type EventRow, events, rsvps } from './tables';

const REMINDER_LEAD_MS = HOUR_MS;
const EVENT_CHANGES_PER_ACCOUNT: Limit = { name: 'event-changes-per-account', max: 100, windowMs: HOUR_MS };

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'jobs' | 'throttle'> {
  dataExport: DataExport;
  eventLists: EventLists;
  notifications: Notifications;
}

type View = z.input<typeof EventView>;

function describeStart({ startsAt, timeZone }: EventRow): string {
  return startsAt.toLocaleString('en-GB', {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
}

/** Creating, changing and answering events, and reminding those who are going. */
export class Events {
  private readonly reminders: Queue<{ id: string; startsAt: string }>;

  constructor(private readonly deps: Dependencies) {
    const { db } = deps.database;
    this.reminders = deps.jobs.define('remind-of-event', ({ id, startsAt }) =>
      this.remind(id, new Date(startsAt)),
    );
    deps.dataExport.add('events', (userId) => db.select().from(events).where(eq(events.creatorId, userId)));
    deps.dataExport.add('rsvps', (userId) => db.select().from(rsvps).where(eq(rsvps.userId, userId)));
  }

  async create(creatorId: string, details: EventDetails): Promise<View> {
    const { database, clock, throttle } = this.deps;
    await throttle.spend([EVENT_CHANGES_PER_ACCOUNT, creatorId]);
    return database.transaction(async () => {
      const columns = await this.check(creatorId, details);
      const event = onlyRow(
        await database.db
          .insert(events)
          .values({ ...columns, creatorId, createdAt: clock.now() })
          .returning(),
      );
      await this.scheduleReminder(event);
      return this.setRsvp(creatorId, event.id, true);
    });
  }

  async update(userId: string, id: string, details: EventDetails): Promise<View> {
    const { database, throttle, eventLists } = this.deps;
    await throttle.spend([EVENT_CHANGES_PER_ACCOUNT, userId]);
    return database.transaction(async () => {
      const before = await this.getToChange(userId, id);
      const event = onlyRow(
        await database.db
          .update(events)
          .set(await this.check(userId, details, before))
          .where(eq(events.id, id))
          .returning(),
      );
      const isRetimed = event.startsAt.getTime() !== before.startsAt.getTime();
      if (isRetimed) await this.scheduleReminder(event);
      const isMoved = event.lat !== before.lat || event.lon !== before.lon;
      // The place is not named: it may be coordinates, and these words pass through push services.
      const body = isRetimed
        ? `Now starts ${describeStart(event)}${isMoved ? ', at a new place' : ''}.`
        : isMoved
          ? 'The place has changed.'
          : 'The details have changed.';
      await this.tellThoseGoing(event, { topic: 'eventChanges', body, actorId: userId });
      return eventLists.get(userId, id);
    });
  }

  cancel(userId: string, id: string): Promise<View> {
    const { database, clock, eventLists } = this.deps;
    return database.transaction(async () => {
      const event = await this.getToChange(userId, id);
      await database.db
        .update(events)
        .set({ cancelledAt: clock.now(), updatedAt: clock.now() })
        .where(eq(events.id, id));
      await this.tellThoseGoing(event, {
        topic: 'eventChanges',
        body: 'This event is cancelled.',
        actorId: userId,
      });
      return eventLists.get(userId, id);
    });
  }

  async setRsvp(userId: string, eventId: string, isGoing: boolean): Promise<View> {
    const { database, clock, eventLists } = this.deps;
    const { cancelledAt, endsAt } = await eventLists.get(userId, eventId);
    if (!isGoing)
      await database.db.delete(rsvps).where(and(eq(rsvps.eventId, eventId), eq(rsvps.userId, userId)));
    else if (cancelledAt || endsAt <= clock.now())
      throw conflict(cancelledAt ? 'This event is cancelled' : 'This event is over');
    else
      await database.db
        .insert(rsvps)
        .values({ eventId, userId, createdAt: clock.now() })
        .onConflictDoNothing();
    return eventLists.get(userId, eventId);
  }

  private async getToChange(userId: string, id: string): Promise<EventRow> {
    const event = await this.deps.eventLists.get(userId, id);
    if (!event.canEdit) throw notAllowed('only the organiser and the club’s admins can change this event');
    if (event.cancelledAt) throw conflict('This event is cancelled');
    return event;
  }

  private async check(
    userId: string,
    details: EventDetails,
    before?: EventRow,
  ): Promise<Omit<typeof events.$inferInsert, 'creatorId' | 'createdAt'>> {
    const { database, clock } = this.deps;
    const { title, type, lat, lon, placeName, description, visibility, clubId = null, plan = null } = details;
    const [startsAt, endsAt] = [new Date(details.startsAt), new Date(details.endsAt)];
    const fault = checkEventTimes(
      startsAt.getTime(),
      endsAt.getTime(),
      clock.now().getTime(),
      before?.startsAt.getTime(),
    );
    if (fault) throw invalid(fault.message, fault.field);
    if (visibility === 'club' && !clubId) throw invalid('Choose the club that this event is for', 'clubId');
    if (before && before.clubId !== clubId && before.creatorId !== userId)
      throw notAllowed('only the organiser can move an event to another club');
    if (clubId) await requireClubAdmin(database, userId, clubId);
    return {
      title,
      type,
      lat,
      lon,
      placeName,
      description,
      visibility,
      clubId,
      plan,
      startsAt,
      endsAt,
      timeZone: timeZoneAt(lat, lon),
      updatedAt: clock.now(),
    };
  }

  private scheduleReminder({ id, startsAt }: EventRow): Promise<void> {
    return this.reminders.enqueue(
      { id, startsAt: startsAt.toISOString() },
      { at: new Date(startsAt.getTime() - REMINDER_LEAD_MS) },
    );
  }

  /** A job for a start that has since moved finds nothing, and a repeated one finds it already marked. */
  private remind(id: string, startsAt: Date): Promise<void> {
    const { database, clock } = this.deps;
    return database.transaction(async () => {
      const isDue = and(
        eq(events.id, id),
        eq(events.startsAt, startsAt),
        isNull(events.cancelledAt),
        sql`${events.remindedFor} is distinct from ${events.startsAt}`,
      );
      const [event] = await database.db
        .update(events)
        .set({ remindedFor: startsAt })
        .where(isDue)
        .returning();
      if (event && startsAt > clock.now())
        await this.tellThoseGoing(event, {
          topic: 'eventReminders',
          body: `Starts ${describeStart(event)}.`,
        });
    });
  }

  private async tellThoseGoing(
    { id, title, creatorId }: EventRow,
    notice: Omit<Notice, 'title' | 'path'>,
  ): Promise<void> {
    const { database, notifications } = this.deps;
    const going = await database.db
      .select({ userId: rsvps.userId })
      .from(rsvps)
      .innerJoin(events, eq(events.id, rsvps.eventId))
      .where(and(eq(rsvps.eventId, id), maySeeEvent(rsvps.userId), maySeeAuthor(creatorId, rsvps.userId)));
    await notifications.send(
      going.map(({ userId }) => userId),
      { ...notice, title, path: `/events/${id}` },
    );
  }
}
