import { type AgendaQuery, type ClubConvoy, type ConvoyDetails, isAboard, type Page } from '@convoy/contract';
import { and, eq, isNotNull, isNull, ne, or, sql } from 'drizzle-orm';
import { isClubMember, requireClubMember } from '../../access/clubs';
import { maySeePerson } from '../../access/people';
import { pageByTime, wholeList } from '../../database/paging';
import { notAllowed } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import { users } from '../../tables/account';
import type { ConvoyHooks } from '../convoys/hooks';
import type { ConvoyInvites } from '../convoys/invites';
import { cardColumns, toCard } from '../convoys/lists';
import { convoyInvites, convoyMembers, convoys } from '../../tables/convoys';
import type { Notifications } from '../notifications/notifications';
import type { Clubs } from './clubs';
import { clubMemberIds, clubMemberIdsSeeing } from './member-lists';
import type { ClubMembership } from './membership';
import { clubMembers, clubs } from '../../tables/clubs';

const MAX_UPCOMING_DRIVES = 100;

interface Dependencies extends Pick<Infrastructure, 'database'> {
  clubMembership: ClubMembership;
  clubs: Clubs;
  convoyHooks: ConvoyHooks;
  invites: ConvoyInvites;
  notifications: Notifications;
}

/** Where clubs and convoys meet. */
export class ClubDrives {
  constructor(private readonly deps: Dependencies) {
    const { database, clubMembership, convoyHooks } = deps;
    convoyHooks.created.add(({ convoy }) => this.announce(convoy));
    convoyHooks.joined.add(({ convoy, userId }) => this.requireNotBanned(convoy, userId));
    for (const hook of [convoyHooks.created, convoyHooks.started, convoyHooks.ended])
      hook.add(async ({ convoy: { clubId } }: { convoy: ConvoyDetails }) => {
        if (clubId) deps.clubs.refreshFor(await clubMemberIds(database, clubId), clubId);
      });
    clubMembership.expelled.add(({ clubId, userId }) => this.withdrawInvites(clubId, userId));
  }

  async list(viewerId: string, query: AgendaQuery): Promise<Page<ClubConvoy>> {
    const { database } = this.deps;
    const [clubId, isPast] = [query.id, query.when === 'past'];
    await requireClubMember(database, viewerId, clubId);
    const pager = pageByTime(query, [convoys.startedAt, convoys.id]);
    const rows = await database.db
      .select({
        ...cardColumns,
        status: convoyMembers.status,
        wasInClubAtStart: isClubMember(viewerId, clubId, convoys.startedAt),
      })
      .from(convoys)
      .leftJoin(clubs, eq(clubs.id, convoys.clubId))
      .leftJoin(users, eq(users.id, convoys.leaderId))
      .leftJoin(
        convoyMembers,
        and(eq(convoyMembers.convoyId, convoys.id), eq(convoyMembers.userId, viewerId)),
      )
      .where(
        and(
          eq(convoys.clubId, clubId),
          or(isNull(convoys.leaderId), maySeePerson(viewerId)),
          isPast
            ? and(eq(convoys.state, 'ended'), isNotNull(convoys.startedAt), pager.where)
            : ne(convoys.state, 'ended'),
        ),
      )
      // Postgres sorts nulls last, which puts those under way first.
      .orderBy(
        ...(isPast
          ? pager.orderBy
          : [convoys.startedAt, sql`coalesce(${convoys.scheduledAt}, ${convoys.createdAt})`]),
      )
      .limit(isPast ? pager.limit : MAX_UPCOMING_DRIVES);
    const page = isPast
      ? pager.toPage(rows, ({ convoy }) => [convoy.startedAt ?? convoy.createdAt, convoy.id])
      : wholeList(rows);
    const items = page.items.map((row) => ({
      ...toCard(row),
      code: row.status === 'removed' ? null : row.convoy.code,
      isMember: isAboard(row.status ?? 'left'),
      canWatch:
        row.status === null &&
        row.convoy.state === 'active' &&
        row.convoy.visibility === 'members_club' &&
        row.wasInClubAtStart,
    }));
    return { ...page, items };
  }

  async inviteAll(leaderId: string, clubId: string, convoyId: string): Promise<void> {
    const { database, invites } = this.deps;
    await requireClubMember(database, leaderId, clubId);
    await invites.invite(leaderId, convoyId, await clubMemberIds(database, clubId));
  }

  /** Only admins can schedule, so no member can buzz the whole club this way. */
  private async announce({ id, clubId, leaderId, scheduledAt }: ConvoyDetails): Promise<void> {
    if (!clubId || !leaderId || !scheduledAt) return;
    const { database, notifications } = this.deps;
    await notifications.send(await clubMemberIdsSeeing(database, clubId, leaderId), {
      kind: 'convoy-scheduled',
      subjectId: id,
      actorId: leaderId,
    });
  }

  private async requireNotBanned({ clubId }: ConvoyDetails, userId: string): Promise<void> {
    if (!clubId) return;
    const isBan = and(
      eq(clubMembers.clubId, clubId),
      eq(clubMembers.userId, userId),
      eq(clubMembers.status, 'banned'),
    );
    if ((await this.deps.database.db.$count(clubMembers, isBan)) > 0)
      throw notAllowed('a driver who is banned from a club cannot join its convoys');
  }

  /** An invitation to the whole club would still let them in among moving cars without the leader's say. */
  private async withdrawInvites(clubId: string, userId: string): Promise<void> {
    const { database, invites } = this.deps;
    const invitedTo = await database.db
      .select({ id: convoys.id })
      .from(convoyInvites)
      .innerJoin(convoys, eq(convoys.id, convoyInvites.convoyId))
      .where(
        and(
          eq(convoyInvites.userId, userId),
          or(eq(convoys.clubId, clubId), isClubMember(convoys.leaderId, clubId)),
        ),
      );
    for (const { id } of invitedTo) await invites.withdraw(userId, id);
  }
}
