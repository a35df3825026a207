import {
  type Audience,
  type ConvoyCard,
  type ConvoyInvite,
  type ConvoyPreview,
  isAboard,
  type MyConvoy,
  type MyConvoysQuery,
  type Page,
  type PageQuery,
  type Person,
} from '@convoy/contract';
import { and, eq, inArray, ne, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { detailsOfferedTo, holderSeen } from '../../access/as-left';
import { membersOpenTo, requireAboard, requireMayJoin, watchersOf } from '../../access/convoys';
import { pageByTime } from '../../database/paging';
import type { Infrastructure } from '../../infrastructure';
import { personColumns } from '../account/people';
import { users } from '../../tables/account';
import { clubs } from '../../tables/clubs';
import type { ConvoyCodes } from './codes';
import type { ConvoyHooks } from './hooks';
import type { ConvoyInvites } from './invites';
import { memberOf, membersAboard } from '../../access/roster';
import type { Rosters } from './rosters';
import { type AsLeft, convoyInvites, convoyMembers, type ConvoyRow, convoys } from '../../tables/convoys';
import { toDetails } from './views';

const counted = alias(convoyMembers, 'counted');

/** For a query on `convoys` that left-joins `clubs`, and `users` as the leader. */
export const cardColumns = {
  convoy: convoys,
  clubName: clubs.name,
  leader: personColumns,
  memberCount: sql<number>`(select count(*)::int from ${convoyMembers} ${counted}
    where ${counted.convoyId} = ${convoys.id} and ${inArray(counted.status, ['joined', 'sharing'])})`,
};

interface CardRow {
  convoy: ConvoyRow;
  clubName: string | null;
  leader: Person | null;
  memberCount: number;
}

export function toCard({ convoy, clubName, leader, memberCount }: CardRow): ConvoyCard {
  return { ...toDetails(convoy, clubName), leader: convoy.leaderId ? leader : null, memberCount };
}

/** For a query that also joins the viewer's row of `convoyMembers`, and `users` on `holderSeen('leaderId')`. */
export const seenCardColumns = {
  ...cardColumns,
  asLeft: convoyMembers.asLeft,
  leaderId: holderSeen('leaderId'),
  sweepId: holderSeen('sweepId'),
};

export function toSeenCard(
  row: CardRow & Pick<ConvoyRow, 'leaderId' | 'sweepId'> & { asLeft: AsLeft | null },
): ConvoyCard {
  const { asLeft, leaderId, sweepId } = row;
  const convoy = { ...row.convoy, ...asLeft?.course, leaderId, sweepId };
  return toCard({ ...row, convoy, memberCount: asLeft?.memberCount ?? row.memberCount });
}

interface Dependencies extends Pick<Infrastructure, 'database'> {
  rosters: Rosters;
  codes: ConvoyCodes;
  hooks: ConvoyHooks;
  invites: ConvoyInvites;
}

/** What can be read about convoys besides one convoy's own state. */
export class ConvoyLists {
  constructor(private readonly deps: Dependencies) {}

  async preview(userId: string, code: string, address: string): Promise<ConvoyPreview> {
    const { rosters, codes, hooks, invites } = this.deps;
    const roster = await rosters.get(await codes.resolve(code, userId, address));
    requireMayJoin(roster, userId);
    await hooks.codeUsed.run({ convoy: roster.details, userId });
    const own = memberOf(roster, userId);
    const isMember = isAboard(own?.status ?? 'left');
    return {
      ...detailsOfferedTo(roster, userId),
      code,
      leader: memberOf(roster, roster.details.leaderId ?? '')?.person ?? null,
      memberCount: membersAboard(roster).length,
      isMember,
      hasLeft: Boolean(own?.asLeft),
      needsAdmission: !isMember && (await invites.needsAdmission(roster, userId)),
    };
  }

  async mine(userId: string, query: MyConvoysQuery): Promise<Page<MyConvoy>> {
    const { status, wasAdmitted, joinedAt, convoyId } = convoyMembers;
    const pager = pageByTime(query, [joinedAt, convoyId]);
    const isInScope =
      query.scope === 'open'
        ? and(ne(convoys.state, 'ended'), inArray(status, ['waiting', 'joined', 'sharing']))
        : and(wasAdmitted, or(eq(status, 'left'), and(eq(convoys.state, 'ended'), eq(status, 'joined'))));
    const rows = await this.deps.database.db
      .select({ ...seenCardColumns, status, joinedAt })
      .from(convoyMembers)
      .innerJoin(convoys, eq(convoys.id, convoyId))
      .leftJoin(clubs, eq(clubs.id, convoys.clubId))
      .leftJoin(users, eq(users.id, holderSeen('leaderId')))
      .where(and(eq(convoyMembers.userId, userId), isInScope, pager.where))
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    const page = pager.toPage(rows, (row) => [row.joinedAt, row.convoy.id]);
    return { ...page, items: page.items.map((row) => ({ ...toSeenCard(row), status: row.status })) };
  }

  /** Those not yet taken up, and not from a leader who is now blocked. */
  async invitesOf(userId: string, query: PageQuery): Promise<Page<ConvoyInvite>> {
    const { database, rosters } = this.deps;
    const pager = pageByTime(query, [convoyInvites.createdAt, convoyInvites.convoyId]);
    const takenUp = database.db
      .select({ found: sql`1` })
      .from(convoyMembers)
      .where(
        and(
          eq(convoyMembers.convoyId, convoys.id),
          eq(convoyMembers.userId, userId),
          or(
            inArray(convoyMembers.status, ['joined', 'sharing']),
            sql`${convoyMembers.leftAt} > ${convoyInvites.createdAt}`,
          ),
        ),
      );
    const rows = await database.db
      .select({ ...cardColumns, invitedAt: convoyInvites.createdAt })
      .from(convoyInvites)
      .innerJoin(convoys, eq(convoys.id, convoyInvites.convoyId))
      .leftJoin(clubs, eq(clubs.id, convoys.clubId))
      .leftJoin(users, eq(users.id, convoys.leaderId))
      .where(and(eq(convoyInvites.userId, userId), notExists(takenUp), pager.where))
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    const blocked = new Set((await rosters.blocksOf([userId])).flat());
    const page = pager.toPage(rows, (row) => [row.invitedAt, row.convoy.id]);
    const items = page.items.filter(({ convoy }) => !blocked.has(convoy.leaderId ?? ''));
    return { ...page, items: items.map((row) => ({ ...toCard(row), code: row.convoy.code ?? '' })) };
  }

  async audience(userId: string, convoyId: string): Promise<Audience> {
    const { database, rosters } = this.deps;
    const roster = await rosters.get(convoyId);
    const own = requireAboard(roster, userId);
    if (roster.details.state === 'ended') return { members: [], watchers: [] };
    const watchers = await database.db
      .select(personColumns)
      .from(users)
      .where(sql`${users.id} = any(${sql.param(watchersOf(roster, own))}::uuid[])`)
      .orderBy(sql`lower(${users.handle})`);
    const others = membersOpenTo(roster, userId).filter((member) => member !== own);
    return { members: others.map((member) => member.person), watchers };
  }
}
