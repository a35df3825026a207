import { and, eq, gt, isNotNull, isNull, not, sql, type SQL } from 'drizzle-orm';
import { maySeeEvent } from '../../access/clubs';
import type { Infrastructure } from '../../infrastructure';
import type { Accounts } from '../account/accounts';
import type { Clubs } from '../clubs/clubs';
import type { ClubMembership } from '../clubs/membership';
import { clubMembers } from '../../tables/clubs';
import type { EventNotices } from './event-notices';
import { type EventRow, events, rsvps } from '../../tables/events';

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock'> {
  accounts: Accounts;
  clubMembership: ClubMembership;
  clubs: Clubs;
  eventNotices: EventNotices;
}

/** Keeps guest lists true, and guests told, as clubs change and accounts go. */
export class EventGuests {
  constructor(private readonly deps: Dependencies) {
    const { database, accounts, clubs, clubMembership } = deps;
    clubMembership.changed.add(async ({ clubId, userId, isMember }) => {
      if (isMember) return;
      for (const event of await this.upcoming(and(eq(events.clubId, clubId), not(maySeeEvent(userId))))) {
        await this.dropOutsiders(event);
      }
    });
    clubs.privacyChanged.add(async ({ club }) => {
      for (const event of await this.upcoming(eq(events.clubId, club.id)))
        await this.turnAwayOutsiders(event);
    });
    clubs.deleting.add(({ clubId }) => this.deleteEvents(eq(events.clubId, clubId)));
    accounts.deleting.add(async ({ userId }) => {
      // A club's events are the club's, and outlast the admin who entered them.
      await database.db
        .update(events)
        .set({
          creatorId: sql`(select user_id from ${clubMembers} owner where owner.club_id = ${events}.club_id and role = 'owner')`,
        })
        .where(and(eq(events.creatorId, userId), isNotNull(events.clubId)));
      await this.deleteEvents(eq(events.creatorId, userId));
    });
  }

  /** Tells those who said yes and can no longer see it, so that they do not turn up. */
  async turnAwayOutsiders(event: EventRow): Promise<void> {
    await this.deps.eventNotices.closedTo(await this.dropOutsiders(event), event);
  }

  private async dropOutsiders({ id }: EventRow): Promise<string[]> {
    const dropped = await this.deps.database.db
      .delete(rsvps)
      .where(
        and(
          eq(rsvps.eventId, id),
          sql`not exists (select from ${events} where ${events.id} = ${id} and ${maySeeEvent(rsvps.userId)})`,
        ),
      )
      .returning();
    return dropped.map(({ userId }) => userId);
  }

  private async deleteEvents(condition: SQL): Promise<void> {
    for (const event of await this.upcoming(condition)) await this.deps.eventNotices.cancelled(event);
    // Left to the cascade, Postgres would refuse a convoy that loses its club or leader and its event in one statement.
    await this.deps.database.db.delete(events).where(condition);
  }

  private upcoming(condition: SQL | undefined): Promise<EventRow[]> {
    const { database, clock } = this.deps;
    return database.db
      .select()
      .from(events)
      .where(and(condition, gt(events.endsAt, clock.now()), isNull(events.cancelledAt)))
      .orderBy(events.id)
      .for('no key update');
  }
}
