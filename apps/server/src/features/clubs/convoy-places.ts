import type { ConvoyDetails } from '@convoy/contract';
import { and, eq, ne, not, or, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isClubMember, maySeeClubContent, maySeeEvent, requireNotBanned } from '../../access/clubs';
import { NOBODY } from '../../access/people';
import type { Infrastructure } from '../../infrastructure';
import { clubMembers } from '../../tables/clubs';
import { convoyInvites, convoyMembers, convoys } from '../../tables/convoys';
import { events } from '../../tables/events';
import type { ConvoyServices } from '../convoys/convoy-services';
import type { Clubs } from './clubs';
import type { ClubMembership } from './membership';

interface Dependencies extends Pick<Infrastructure, 'database'> {
  clubMembership: ClubMembership;
  clubs: Clubs;
  convoys: ConvoyServices;
}

const isPrivate = (clubId: string | SQLWrapper): SQL => not(maySeeClubContent(NOBODY, clubId));
const isMembersOnlyEvent = not(maySeeEvent(NOBODY));

/** The club's own, if it is private, and those going to its members-only events. */
const isForMembersOf = (clubId: string | SQLWrapper): SQL | undefined =>
  or(and(eq(convoys.clubId, clubId), isPrivate(clubId)), and(eq(events.clubId, clubId), isMembersOnlyEvent));

const isOfClub = (clubId: string | SQLWrapper): SQL | undefined =>
  or(eq(convoys.clubId, clubId), isForMembersOf(clubId));

/** Makes a place in a club's convoys, and the ways into them, end with the place in the club. */
export class ConvoyPlaces {
  constructor(private readonly deps: Dependencies) {
    const { clubMembership, clubs } = deps;
    deps.convoys.hooks.codeUsed.add(({ convoy, userId }) => this.requireNoBan(userId, convoy));
    clubMembership.changed.add(({ clubId, userId, isMember }) => isMember || this.part(userId, clubId));
    clubMembership.expelled.add(({ clubId, userId, wasMember }) => this.expel(userId, clubId, wasMember));
    clubs.privacyChanged.add(
      ({ club }) =>
        club.isPrivate && this.replaceCodes(or(eq(convoys.clubId, club.id), eq(events.clubId, club.id))),
    );
  }

  /** For an event that fewer may see from now on, since its page gave out its convoy's code. */
  closeEvent(eventId: string): Promise<void> {
    return this.replaceCodes(eq(convoys.eventId, eventId));
  }

  /** For bans that were stored without this step. It runs before anything is served. */
  async expelTheBanned(): Promise<void> {
    const seats = await this.deps.database.db
      .select({ userId: convoyMembers.userId, convoyId: convoys.id })
      .from(convoys)
      .leftJoin(events, eq(events.id, convoys.eventId))
      .innerJoin(
        convoyMembers,
        and(eq(convoyMembers.convoyId, convoys.id), ne(convoyMembers.status, 'removed')),
      )
      .innerJoin(
        clubMembers,
        and(eq(clubMembers.userId, convoyMembers.userId), eq(clubMembers.status, 'banned')),
      )
      .where(and(ne(convoys.state, 'ended'), isOfClub(clubMembers.clubId)));
    for (const { userId, convoyId } of seats) await this.deps.convoys.membership.expel(userId, convoyId);
  }

  private async requireNoBan(userId: string, convoy: ConvoyDetails): Promise<void> {
    const { database } = this.deps;
    const closedEvents = convoy.eventId
      ? await database.db
          .select({ clubId: events.clubId })
          .from(events)
          .where(and(eq(events.id, convoy.eventId), isMembersOnlyEvent))
      : [];
    for (const { clubId } of [convoy, ...closedEvents])
      if (clubId) await requireNotBanned(database, userId, clubId);
  }

  private async part(userId: string, clubId: string): Promise<void> {
    const { membership, rosters } = this.deps.convoys;
    await this.withdrawInvites(userId, isOfClub(clubId));
    const ownIds = await rosters.openConvoyIdsOf([userId]);
    for (const id of await this.openConvoyIds(isForMembersOf(clubId)))
      if (ownIds.includes(id)) await membership.leave(userId, id);
    // Not a public club's, where anyone could break its links by joining and leaving.
    await this.replaceCodes(and(isForMembersOf(clubId), isPrivate(clubId)));
  }

  private async expel(userId: string, clubId: string, wasMember: boolean): Promise<void> {
    await this.withdrawInvites(userId, or(isOfClub(clubId), isClubMember(convoys.leaderId, clubId)));
    for (const id of await this.openConvoyIds(isOfClub(clubId)))
      await this.deps.convoys.membership.expel(userId, id);
    // A member could read every code. A public club's are no secret, and links to them should go on working.
    if (wasMember) await this.replaceCodes(isForMembersOf(clubId));
  }

  private async replaceCodes(condition: SQL | undefined): Promise<void> {
    for (const id of await this.openConvoyIds(condition)) await this.deps.convoys.lifecycle.replaceCode(id);
  }

  /** An invitation shows the destination, and lets its holder in among moving cars without the leader's say. */
  private async withdrawInvites(userId: string, condition: SQL | undefined): Promise<void> {
    const invitedTo = await this.deps.database.db
      .select()
      .from(convoyInvites)
      .where(eq(convoyInvites.userId, userId));
    const ids = await this.openConvoyIds(condition);
    for (const { convoyId } of invitedTo)
      if (ids.includes(convoyId)) await this.deps.convoys.invites.withdraw(userId, convoyId);
  }

  private async openConvoyIds(condition: SQL | undefined): Promise<string[]> {
    const rows = await this.deps.database.db
      .select({ id: convoys.id })
      .from(convoys)
      .leftJoin(events, eq(events.id, convoys.eventId))
      .where(and(ne(convoys.state, 'ended'), condition))
      .orderBy(convoys.id);
    return rows.map(({ id }) => id);
  }
}
