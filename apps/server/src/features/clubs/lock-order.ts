import { and, eq, inArray, ne, or } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { convoyMembers, convoys } from '../../tables/convoys';
import { clubMembers, clubs } from '../../tables/clubs';
import { events } from '../../tables/events';

/**
 * A change to a club holds the club and then its convoys. Deleting an account changes many of both, so it takes
 * them all at the outset and in that order, or the two could each wait for the other.
 */
export async function lockClubsThenConvoysOf({ db }: Database, userId: string): Promise<void> {
  const clubIds = db
    .select({ id: clubMembers.clubId })
    .from(clubMembers)
    .where(eq(clubMembers.userId, userId));
  const convoyIds = db
    .select({ id: convoyMembers.convoyId })
    .from(convoyMembers)
    .where(eq(convoyMembers.userId, userId));
  const eventIds = db.select({ id: events.id }).from(events).where(inArray(events.clubId, clubIds));
  await db
    .select({ id: clubs.id })
    .from(clubs)
    .where(inArray(clubs.id, clubIds))
    .orderBy(clubs.id)
    .for('no key update');
  await db
    .select({ id: convoys.id })
    .from(convoys)
    .where(
      and(
        ne(convoys.state, 'ended'),
        or(
          inArray(convoys.clubId, clubIds),
          inArray(convoys.eventId, eventIds),
          inArray(convoys.id, convoyIds),
        ),
      ),
    )
    .orderBy(convoys.id)
    .for('no key update');
}
