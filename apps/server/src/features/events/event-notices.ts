import type { ConvoyDetails } from '@convoy/contract';
import { HOUR_MS } from '@convoy/core';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { maySeeClubContent, maySeeEvent, runsEvent } from '../../access/clubs';
import { maySeeAuthor } from '../../access/people';
import { onlyRow } from '../../database/queries';
import type { Infrastructure } from '../../infrastructure';
import type { Queue } from '../../database/jobs';
import { clubMemberIds, clubMemberIdsSeeing } from '../clubs/member-lists';
import { clubs } from '../../tables/clubs';
import type { ConvoyHooks } from '../convoys/hooks';
import type { Notifications } from '../notifications/notifications';
import { type EventRow, events, rsvps } from '../../tables/events';

const REMINDER_LEAD_MS = HOUR_MS;

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'jobs'> {
  convoyHooks: ConvoyHooks;
  notifications: Notifications;
}

const eventPath = (id: string): string => `/events/${id}`;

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

/** What people are told about an event, its reminder included. */
export class EventNotices {
  private readonly reminders: Queue<{ id: string; startsAt: string }>;

  constructor(private readonly deps: Dependencies) {
    this.reminders = deps.jobs.define('remind-of-event', ({ id, startsAt }) =>
      this.remind(id, new Date(startsAt)),
    );
    deps.convoyHooks.created.add(({ convoy }) => this.announceConvoy(convoy));
  }

  async created(event: EventRow): Promise<void> {
    await this.scheduleReminder(event);
    await this.announceToClub(event);
  }

  async changed(before: EventRow, event: EventRow, actorId: string): Promise<void> {
    const goingIds = await this.goingIds(event);
    const isRetimed = event.startsAt.getTime() !== before.startsAt.getTime();
    const isMoved = event.lat !== before.lat || event.lon !== before.lon;
    if (isRetimed) {
      await this.scheduleReminder(event);
      await this.deps.notifications.withdraw(eventPath(event.id), goingIds, { topic: 'eventReminders' });
    }
    if (event.clubId !== before.clubId) await this.announceToClub(event);
    // Each gives the start, since it may replace an unread notice of a new one.
    const body = isRetimed
      ? `Now starts ${describeStart(event)}${isMoved ? ', at a new place' : ''}.`
      : `The ${isMoved ? 'place has' : 'details have'} changed. It starts ${describeStart(event)}.`;
    await this.tell(goingIds, event, body, actorId);
  }

  async cancelled(event: EventRow, actorId?: string): Promise<void> {
    const goingIds = await this.goingIds(event);
    const memberIds = event.clubId ? await clubMemberIds(this.deps.database, event.clubId) : [];
    await this.withdraw(event, [...goingIds, ...memberIds]);
    await this.tell(goingIds, event, 'This event is cancelled.', actorId);
  }

  async closedTo(userIds: string[], event: EventRow): Promise<void> {
    await this.withdraw(event, userIds);
    await this.tell(userIds, event, 'This event is now for club members only.');
  }

  withdraw({ id }: Pick<EventRow, 'id'>, userIds: string[]): Promise<void> {
    return this.deps.notifications.withdraw(eventPath(id), userIds);
  }

  /** It names no time, since only those who say yes hear of a change. */
  private async announceToClub(event: EventRow): Promise<void> {
    const { clubId, creatorId } = event;
    if (!clubId) return;
    const { database } = this.deps;
    const { name } = onlyRow(await database.db.select().from(clubs).where(eq(clubs.id, clubId)));
    const memberIds = await clubMemberIdsSeeing(database, clubId, creatorId);
    await this.tell(memberIds, event, `${name} has a new event. Are you going?`, creatorId);
  }

  /** Told of the organiser's convoy, those who are going have no cause to make their own. */
  private async announceConvoy({ eventId, leaderId, clubId }: ConvoyDetails): Promise<void> {
    if (!eventId || !leaderId) return;
    const { database, notifications } = this.deps;
    const [event] = await database.db
      .select()
      .from(events)
      .where(and(eq(events.id, eventId), runsEvent(leaderId), isNull(events.cancelledAt)));
    if (!event) return;
    const mayJoin = and(
      maySeeAuthor(leaderId, rsvps.userId),
      clubId ? maySeeClubContent(rsvps.userId, clubId) : undefined,
    );
    await notifications.send(await this.goingIds(event, mayJoin), {
      topic: 'convoyInvites',
      title: event.title,
      body: 'There is now a convoy to this event.',
      path: eventPath(eventId),
      actorId: leaderId,
    });
  }

  private scheduleReminder({ id, startsAt }: EventRow): Promise<void> {
    return this.reminders.enqueue(
      { id, startsAt: startsAt.toISOString() },
      { at: new Date(startsAt.getTime() - REMINDER_LEAD_MS) },
    );
  }

  /** A job for a start that has since moved finds nothing, and a repeated one finds it already marked. */
  private remind(id: string, startsAt: Date): Promise<void> {
    const { database, clock, notifications } = this.deps;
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
        await notifications.send(await this.goingIds(event), {
          topic: 'eventReminders',
          title: event.title,
          body: `Starts ${describeStart(event)}.`,
          path: eventPath(id),
        });
    });
  }

  private tell(userIds: string[], { id, title }: EventRow, body: string, actorId?: string): Promise<void> {
    return this.deps.notifications.send(userIds, {
      topic: 'eventChanges',
      title,
      body,
      path: eventPath(id),
      actorId,
    });
  }

  private async goingIds({ id, creatorId }: EventRow, condition?: SQL): Promise<string[]> {
    const going = await this.deps.database.db
      .select({ userId: rsvps.userId })
      .from(rsvps)
      .innerJoin(events, eq(events.id, rsvps.eventId))
      .where(
        and(
          eq(rsvps.eventId, id),
          maySeeEvent(rsvps.userId),
          maySeeAuthor(creatorId, rsvps.userId),
          condition,
        ),
      );
    return going.map(({ userId }) => userId);
  }
}
