import { isDeepStrictEqual } from 'node:util';
import { type Based, checkEventTimes, type EventDetails, type EventView } from '@convoy/contract';
import { HOUR_MS } from '@convoy/core';
import { t } from '@convoy/words';
import timeZoneAt from '@photostructure/tz-lookup';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { requireMayPutEventIn } from '../../access/events';
import { onlyRow } from '../../database/queries';
import { requireLatest, withChanges } from '../../edits/versions';
import { conflict, invalid, notAllowed } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { Limit } from '../../throttle/throttle';
import type { Clubs } from '../clubs/clubs';
import type { ConvoyPlaces } from '../clubs/convoy-places';
import { detailsOf } from './event-details';
import type { EventLists } from './event-lists';
import type { EventNotices } from './event-notices';
import type { EventGuests } from './guests';
import { type EventRow, events, rsvps } from '../../tables/events';

const EVENT_CHANGES_PER_ACCOUNT: Limit = { name: 'event-changes-per-account', max: 100, windowMs: HOUR_MS };

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'throttle'> {
  clubs: Clubs;
  convoyPlaces: ConvoyPlaces;
  eventGuests: EventGuests;
  eventLists: EventLists;
  eventNotices: EventNotices;
}

type View = z.input<typeof EventView>;
type Columns = Omit<typeof events.$inferInsert, 'creatorId' | 'createdAt' | 'updatedAt'>;

/** Creating, changing and answering events. */
export class Events {
  constructor(private readonly deps: Dependencies) {}

  async create(creatorId: string, { id, ...details }: EventDetails & { id?: string }): Promise<View> {
    const { database, clock, throttle, eventNotices } = this.deps;
    if (id && (await database.db.$count(events, and(eq(events.id, id), eq(events.creatorId, creatorId)))) > 0)
      return this.update(creatorId, id, details);
    await throttle.spend([EVENT_CHANGES_PER_ACCOUNT, creatorId]);
    return database.transaction(async () => {
      const columns = await this.check(creatorId, details);
      const event = onlyRow(
        await database.db
          .insert(events)
          .values({ ...columns, id, creatorId, createdAt: clock.now(), updatedAt: clock.now() })
          .returning(),
      );
      await eventNotices.created(event);
      return this.setRsvp(creatorId, event.id, true);
    });
  }

  async update(userId: string, id: string, changes: Partial<EventDetails> & Based): Promise<View> {
    const { database, clock, throttle, convoyPlaces, eventGuests, eventNotices } = this.deps;
    await throttle.spend([EVENT_CHANGES_PER_ACCOUNT, userId]);
    return this.change(userId, id, async (before) => {
      requireChangeable(before);
      requireLatest(changes, before);
      const columns = await this.check(userId, withChanges(detailsOf(before), changes), before);
      if (isDeepStrictEqual({ ...before, ...columns }, before)) return;
      const event = onlyRow(
        await database.db
          .update(events)
          .set({ ...columns, updatedAt: clock.now() })
          .where(eq(events.id, id))
          .returning(),
      );
      if (await this.shutsAnyoneOut(before, event)) await convoyPlaces.closeEvent(id);
      if (event.endsAt <= clock.now()) return;
      // Under its old title, since the new one is not theirs to see.
      await eventGuests.turnAwayOutsiders(before);
      await eventNotices.changed(before, event, userId);
    });
  }

  cancel(userId: string, id: string): Promise<View> {
    const { database, clock, eventNotices } = this.deps;
    return this.change(userId, id, async (event) => {
      requireChangeable(event);
      this.requireAhead(event);
      await database.db
        .update(events)
        .set({ cancelledAt: clock.now(), updatedAt: clock.now() })
        .where(eq(events.id, id));
      await eventNotices.cancelled(event, userId);
    });
  }

  setRsvp(userId: string, eventId: string, isGoing: boolean): Promise<View> {
    const { database, clock } = this.deps;
    return this.change(userId, eventId, async (event) => {
      if (!isGoing)
        return database.db.delete(rsvps).where(and(eq(rsvps.eventId, eventId), eq(rsvps.userId, userId)));
      this.requireAhead(event);
      return database.db
        .insert(rsvps)
        .values({ eventId, userId, createdAt: clock.now() })
        .onConflictDoNothing();
    });
  }

  /** Holds the event's row, so that nobody says yes, or hears of an edit, after its cancellation went out. */
  private change(
    userId: string,
    id: string,
    work: (event: EventRow & View) => Promise<unknown>,
  ): Promise<View> {
    const { database, eventLists } = this.deps;
    return database.transaction(async () => {
      await database.db.select({ id: events.id }).from(events).where(eq(events.id, id)).for('no key update');
      await work(await eventLists.get(userId, id));
      return eventLists.get(userId, id);
    });
  }

  private async shutsAnyoneOut(
    before: EventRow,
    { visibility, clubId, creatorId }: EventRow,
  ): Promise<boolean> {
    if (visibility === 'public' || !clubId) return false;
    if (clubId !== before.clubId) return true;
    return before.visibility === 'public' && !(await this.deps.clubs.get(creatorId, clubId)).isPrivate;
  }

  private requireAhead({ cancelledAt, endsAt }: EventRow): void {
    if (cancelledAt) throw conflict(t('This event is cancelled'));
    if (endsAt <= this.deps.clock.now()) throw conflict(t('This event is over'));
  }

  private async check(userId: string, details: EventDetails, before?: EventRow): Promise<Columns> {
    const { database, clock, clubs } = this.deps;
    const { title, type, lat, lon, placeName, description, visibility, clubId = null, plan = null } = details;
    const [startsAt, endsAt] = [new Date(details.startsAt), new Date(details.endsAt)];
    const fault = checkEventTimes(
      startsAt.getTime(),
      endsAt.getTime(),
      clock.now().getTime(),
      before?.startsAt.getTime(),
    );
    if (fault) throw invalid(fault.message, fault.field);
    if (visibility === 'club' && !clubId)
      throw invalid(t('Choose the club that this event is for'), 'clubId');
    await requireMayPutEventIn(database, userId, clubId, before);
    // Stored as club only, so that it stays inside if the club is opened later.
    const isOfPrivateClub = clubId !== null && (await clubs.get(userId, clubId)).isPrivate;
    return {
      title,
      type,
      lat,
      lon,
      placeName,
      description,
      visibility: isOfPrivateClub ? 'club' : visibility,
      clubId,
      plan,
      startsAt,
      endsAt,
      timeZone: timeZoneAt(lat, lon),
    };
  }
}

function requireChangeable({ canEdit, cancelledAt }: View): void {
  if (!canEdit) throw notAllowed(t('only the organiser and the club’s admins can change this event'));
  if (cancelledAt) throw conflict(t('This event is cancelled'));
}
