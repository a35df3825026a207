import { and, eq, ne, not, or, type SQL } from 'drizzle-orm';
import { isClubMember, maySeeClubContent, maySeeEvent, requireNotBanned } from '../../access/clubs';
import { NOBODY } from '../../access/people';
import type { Infrastructure } from '../../infrastructure';
import { convoyInvites, convoys } from '../../tables/convoys';
import { events } from '../../tables/events';
import type { ConvoyServices } from '../convoys/convoy-services';
import type { Clubs } from './clubs';
import type { ClubMembership } from './membership';

interface Dependencies extends Pick<Infrastructure, 'database'> {
  clubMembership: ClubMembership;
  clubs: Clubs;
  convoys: ConvoyServices;
}

/** The club's own, if it is private, and those going to its members-only events. */
const isForMembersOf = (clubId: string): SQL | undefined =>
  or(
    and(eq(convoys.clubId, clubId), not(maySeeClubContent(NOBODY, clubId))),
    and(eq(events.clubId, clubId), not(maySeeEvent(NOBODY))),
  );

/** Makes a place in a club's convoys, and the ways into them, end with the place in the club. */
export function tieConvoysToClubs({
  database,
  clubMembership,
  clubs,
  convoys: services,
}: Dependencies): void {
  const { hooks, invites, lifecycle, membership, rosters } = services;

  async function openConvoyIds(condition: SQL | undefined): Promise<string[]> {
    const rows = await database.db
      .select({ id: convoys.id })
      .from(convoys)
      .leftJoin(events, eq(events.id, convoys.eventId))
      .where(and(ne(convoys.state, 'ended'), condition))
      .orderBy(convoys.id);
    return rows.map(({ id }) => id);
  }

  /** An invitation shows the destination, and lets its holder in among moving cars without the leader's say. */
  async function withdrawInvites(userId: string, condition: SQL | undefined): Promise<void> {
    const invitedTo = await database.db.select().from(convoyInvites).where(eq(convoyInvites.userId, userId));
    const ids = await openConvoyIds(condition);
    for (const { convoyId } of invitedTo)
      if (ids.includes(convoyId)) await invites.withdraw(userId, convoyId);
  }

  hooks.codeUsed.add(
    ({ convoy, userId }) => convoy.clubId && requireNotBanned(database, userId, convoy.clubId),
  );

  clubMembership.changed.add(async ({ clubId, userId, isMember }) => {
    if (isMember) return;
    await withdrawInvites(userId, or(eq(convoys.clubId, clubId), isForMembersOf(clubId)));
    const ownIds = await rosters.openConvoyIdsOf([userId]);
    for (const id of await openConvoyIds(isForMembersOf(clubId)))
      if (ownIds.includes(id)) await membership.leave(userId, id);
  });

  clubMembership.expelled.add(async ({ clubId, userId, wasApplicant }) => {
    const isOfClub = or(eq(convoys.clubId, clubId), isForMembersOf(clubId));
    await withdrawInvites(userId, or(isOfClub, isClubMember(convoys.leaderId, clubId)));
    for (const id of await openConvoyIds(isOfClub)) await membership.expel(userId, id);
    // A member could read every code. A public club's are no secret, and links to them should go on working.
    if (!wasApplicant)
      for (const id of await openConvoyIds(isForMembersOf(clubId))) await lifecycle.replaceCode(id);
  });

  clubs.privacyChanged.add(async ({ club }) => {
    if (!club.isPrivate) return;
    for (const id of await openConvoyIds(or(eq(convoys.clubId, club.id), eq(events.clubId, club.id))))
      await lifecycle.replaceCode(id);
  });
}
