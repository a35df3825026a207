import { type AgendaQuery, type ClubConvoy, type ConvoyDetails, type Page } from '@convoy/contract';
import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import { holderSeen } from '../../access/as-left';
import { isClubMember, requireClubMember, requireMayEndClubConvoy } from '../../access/clubs';
import { isClubConvoyShownTo, waysIntoClubConvoy } from '../../access/convoy-offers';
import { maySeeAuthor } from '../../access/people';
import { pageByTime, wholeList } from '../../database/paging';
import type { Infrastructure } from '../../infrastructure';
import { users } from '../../tables/account';
import type { ConvoyServices } from '../convoys/convoy-services';
import type { ConvoyHooks } from '../convoys/hooks';
import { seenCardColumns, toSeenCard } from '../convoys/lists';
import { convoyMembers, convoys } from '../../tables/convoys';
import type { Notifications } from '../notifications/notifications';
import type { Clubs } from './clubs';
import { clubMemberIds, clubMemberIdsSeeing } from './member-lists';
import { clubs } from '../../tables/clubs';

const MAX_UPCOMING_DRIVES = 100;

interface Dependencies extends Pick<Infrastructure, 'database'> {
  clubs: Clubs;
  convoyHooks: ConvoyHooks;
  convoys: ConvoyServices;
  notifications: Notifications;
}

/** Where clubs and convoys meet. */
export class ClubDrives {
  constructor(private readonly deps: Dependencies) {
    const { database, convoyHooks } = deps;
    convoyHooks.created.add(({ convoy }) => this.announce(convoy));
    for (const hook of [convoyHooks.created, convoyHooks.started, convoyHooks.ended])
      hook.add(async ({ convoy: { clubId } }: { convoy: ConvoyDetails }) => {
        if (clubId) deps.clubs.refreshFor(await clubMemberIds(database, clubId), clubId);
      });
  }

  async list(viewerId: string, query: AgendaQuery): Promise<Page<ClubConvoy>> {
    const { database } = this.deps;
    const [clubId, isPast] = [query.id, query.when === 'past'];
    await requireClubMember(database, viewerId, clubId);
    const pager = pageByTime(query, [convoys.startedAt, convoys.id]);
    const rows = await database.db
      .select({
        ...seenCardColumns,
        seesLeader: maySeeAuthor(viewerId, convoys.leaderId),
        status: convoyMembers.status,
        wasInClubAtStart: isClubMember(viewerId, clubId, convoys.startedAt),
      })
      .from(convoys)
      .leftJoin(clubs, eq(clubs.id, convoys.clubId))
      .leftJoin(
        convoyMembers,
        and(eq(convoyMembers.convoyId, convoys.id), eq(convoyMembers.userId, viewerId)),
      )
      .leftJoin(users, eq(users.id, holderSeen('leaderId')))
      .where(
        and(
          eq(convoys.clubId, clubId),
          isClubConvoyShownTo(viewerId),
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
    const items = page.items.map((row) => ({ ...toSeenCard(row), ...waysIntoClubConvoy(row) }));
    return { ...page, items };
  }

  async inviteAll(leaderId: string, clubId: string, convoyId: string): Promise<void> {
    const { database } = this.deps;
    await requireClubMember(database, leaderId, clubId);
    await this.deps.convoys.invites.invite(leaderId, convoyId, await clubMemberIds(database, clubId));
  }

  /** For a convoy that carries the club's name against its admins' wishes. */
  async end(adminId: string, clubId: string, convoyId: string): Promise<void> {
    const { rosters, lifecycle } = this.deps.convoys;
    await rosters.change(convoyId, async (roster) => {
      await requireMayEndClubConvoy(this.deps.database, adminId, clubId, roster.details);
      if (roster.details.state !== 'ended') await lifecycle.finish(roster, adminId);
    });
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
}
