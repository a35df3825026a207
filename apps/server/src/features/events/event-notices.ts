import type { ConvoyDetails } from '@convoy/contract';
import { HOUR_MS } from '@convoy/core';
import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { maySeeClubContent, maySeeEvent, runsEvent } from '../../access/clubs';
import { maySeeAuthor } from '../../access/people';
import type { Infrastructure } from '../../infrastructure';
import type { Queue } from '../../database/jobs';
import { clubMemberIdsSeeing } from '../clubs/member-lists';
import type { NoticeKind } from '../../tables/notice-kinds';
import type { ConvoyHooks } from '../convoys/hooks';
import type { Notifications } from '../notifications/notifications';
import { type EventRow, events, rsvps } from '../../tables/events';

const REMINDER_LEAD_MS = HOUR_MS;

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'jobs'> {
  convoyHooks: ConvoyHooks;
  notifications: Notifications;
}

const NEWS_OF_A_COMING_EVENT: NoticeKind[] = ['event-announced', 'event-changed', 'event-reminder'];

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
    const { notifications } = this.deps;
    const isRetimed = event.startsAt.getTime() !== before.startsAt.getTime();
    const isMoved = event.lat !== before.lat || event.lon !== before.lon;
    if (isRetimed) {
      await this.scheduleReminder(event);
      await notifications.withdraw(['event-reminder'], event.id);
    }
    if (event.visibility === 'public') await notifications.withdraw(['event-closed'], event.id);
    if (event.clubId !== before.clubId) {
      await notifications.withdraw(['event-announced'], event.id);
      await this.announceToClub(event);
    }
    // With no actor, so that the news outlasts the account of the admin who made the change.
    await notifications.send(await this.goingIds(event, ne(rsvps.userId, actorId)), {
      kind: 'event-changed',
      subjectId: event.id,
      facts: { ...(isRetimed && { isRetimed }), ...(isMoved && { isMoved }) },
    });
  }

  async cancelled(event: EventRow, actorId?: string): Promise<void> {
    const { notifications } = this.deps;
    const otherIds = await this.goingIds(event, actorId ? ne(rsvps.userId, actorId) : undefined);
    await notifications.withdraw(NEWS_OF_A_COMING_EVENT, event.id);
    await notifications.send(otherIds, {
      kind: 'event-cancelled',
      subjectId: event.id,
      facts: { name: event.title },
    });
  }

  async closedTo(userIds: string[], { id, title }: EventRow): Promise<void> {
    const { notifications } = this.deps;
    await notifications.review({ subjectId: id });
    await notifications.send(userIds, { kind: 'event-closed', subjectId: id, facts: { name: title } });
  }

  private async announceToClub({ id, clubId, creatorId }: EventRow): Promise<void> {
    if (!clubId) return;
    const { database, notifications } = this.deps;
    const memberIds = await clubMemberIdsSeeing(database, clubId, creatorId);
    await notifications.send(memberIds, { kind: 'event-announced', subjectId: id, actorId: creatorId });
  }

  /** Told of the organiser's convoy, those who are going have no cause to make their own. */
  private async announceConvoy({ id, eventId, leaderId, clubId }: ConvoyDetails): Promise<void> {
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
      kind: 'convoy-to-event',
      subjectId: id,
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
          kind: 'event-reminder',
          subjectId: id,
        });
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
