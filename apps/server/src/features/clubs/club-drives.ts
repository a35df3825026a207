import { type ClubConvoy, isAboard, type Page, type PageQuery } from '@convoy/contract';
import { and, eq, isNotNull, isNull, ne, or } from 'drizzle-orm';
import { isClubMember, requireClubMember } from '../../access/clubs';
import { maySeePerson } from '../../access/people';
import { pageByTime } from '../../database/paging';
import type { Infrastructure } from '../../runtime/infrastructure';
import { users } from '../account/tables';
import type { ConvoyInvites } from '../convoys/invites';
import { cardColumns, toCard } from '../convoys/lists';
import { convoyMembers, convoys } from '../convoys/tables';
import type { ClubMembership } from './membership';
import { clubs } from './tables';

interface Dependencies extends Pick<Infrastructure, 'database'> {
  clubMembership: ClubMembership;
  invites: ConvoyInvites;
}

/** Where clubs and convoys meet. */
export class ClubDrives {
  constructor(private readonly deps: Dependencies) {}

  async list(viewerId: string, clubId: string, query: PageQuery): Promise<Page<ClubConvoy>> {
    const { database } = this.deps;
    await requireClubMember(database, viewerId, clubId);
    const pager = pageByTime(query, [convoys.createdAt, convoys.id]);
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
          or(ne(convoys.state, 'ended'), isNotNull(convoys.startedAt)),
          pager.where,
        ),
      )
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    const page = pager.toPage(rows, ({ convoy }) => [convoy.createdAt, convoy.id]);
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
    const { database, clubMembership, invites } = this.deps;
    await requireClubMember(database, leaderId, clubId);
    await invites.invite(leaderId, convoyId, await clubMembership.memberIds(clubId));
  }
}
