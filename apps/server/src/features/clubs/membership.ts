import type { ClubMember, ClubRole, ClubStatus, MemberAction, Page, PageQuery } from '@convoy/contract';
import { HOUR_MS } from '@convoy/core';
import { and, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm';
import { clubRoleOf, requireClubAdmin, requireMayManage, requireMaySeeClubContent } from '../../access/clubs';
import { maySeePerson } from '../../access/people';
import { pageByTime } from '../../database/paging';
import { conflict, notAllowed, notFound } from '../../runtime/errors';
import { Hook } from '../../runtime/hook';
import type { Infrastructure } from '../../runtime/infrastructure';
import type { Limit } from '../../throttle/throttle';
import type { Accounts } from '../account/accounts';
import type { DataExport } from '../account/data-export';
import { personColumns } from '../account/people';
import { users } from '../account/tables';
import type { Rosters } from '../convoys/rosters';
import type { Notifications } from '../notifications/notifications';
import type { Clubs, ClubView } from './clubs';
import { type ClubMemberRow, clubMembers, type ClubRow, clubs } from './tables';

const JOINS_PER_ACCOUNT: Limit = { name: 'club-joins-per-account', max: 60, windowMs: HOUR_MS };

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'throttle'> {
  accounts: Accounts;
  clubs: Clubs;
  dataExport: DataExport;
  notifications: Notifications;
  rosters: Rosters;
}

const memberRow = (clubId: string, userId: string): SQL | undefined =>
  and(eq(clubMembers.clubId, clubId), eq(clubMembers.userId, userId));
const activeIn = (clubId: string): SQL | undefined =>
  and(eq(clubMembers.clubId, clubId), eq(clubMembers.status, 'active'));

/** Who is in a club. Each change holds the club's row, so counts and roles stay right when changes coincide. */
export class ClubMembership {
  /** Runs inside the transaction when someone becomes, or stops being, an active member. */
  readonly changed = new Hook<{ clubId: string; userId: string; isMember: boolean }>();

  constructor(private readonly deps: Dependencies) {
    const membershipsOf = (userId: string): Promise<ClubMemberRow[]> =>
      deps.database.db
        .select()
        .from(clubMembers)
        .where(eq(clubMembers.userId, userId))
        .orderBy(clubMembers.clubId);
    deps.dataExport.add('clubs', membershipsOf);
    deps.accounts.deleting.add(async ({ userId }) => {
      for (const { clubId } of await membershipsOf(userId)) await this.depart(clubId, userId);
    });
  }

  async join(userId: string, clubId: string, inviteCode?: string): Promise<ClubView> {
    const { accounts, throttle, notifications } = this.deps;
    await throttle.spend([JOINS_PER_ACCOUNT, userId]);
    await this.change(clubId, async (club) => {
      const status = (await this.find(clubId, userId))?.status;
      if (status === 'banned') throw notAllowed('you are banned from this club');
      const isOpen = !club.isPrivate || inviteCode === club.inviteCode;
      if (status === 'active' || (status === 'pending' && !isOpen)) return;
      await this.setStatus(clubId, userId, isOpen ? 'active' : 'pending');
      if (isOpen) return;
      const body = `@${(await accounts.get(userId)).handle} asks to join.`;
      const notice = {
        topic: 'clubRequests',
        title: club.name,
        body,
        path: `/clubs/${clubId}/admin`,
        actorId: userId,
      } as const;
      await notifications.send(await this.memberIds(clubId, ne(clubMembers.role, 'member')), notice);
    });
    return this.deps.clubs.get(userId, clubId);
  }

  /** Also withdraws a request. A ban stays. */
  leave(userId: string, clubId: string): Promise<void> {
    return this.change(clubId, async () => {
      const member = await this.find(clubId, userId);
      if (member?.role === 'owner')
        throw conflict('Hand the club to another member before you leave, or delete it');
      if (member?.status !== 'banned') await this.setStatus(clubId, userId, null);
    });
  }

  manage(actorId: string, clubId: string, userId: string, action: MemberAction): Promise<void> {
    const { database, notifications } = this.deps;
    return this.change(clubId, async (club) => {
      const actorRole = await requireClubAdmin(database, actorId, clubId);
      const member = await this.find(clubId, userId);
      if (!member) throw notFound('That driver is not in this club');
      if (action === 'approve') {
        if (member.status === 'banned') throw conflict('Lift the ban first');
        if (member.status === 'active') return;
        await this.setStatus(clubId, userId, 'active');
        return notifications.send([userId], {
          topic: 'clubRequests',
          title: club.name,
          body: 'Your request was approved.',
          path: `/clubs/${clubId}`,
        });
      }
      requireMayManage(actorRole, member.role, action);
      if (action === 'remove' || action === 'ban')
        return this.setStatus(clubId, userId, action === 'ban' ? 'banned' : null);
      if (member.status !== 'active') throw conflict('That driver is not a member yet');
      if (action === 'transfer') await this.setRole(clubId, actorId, 'admin');
      await this.setRole(
        clubId,
        userId,
        ({ promote: 'admin', demote: 'member', transfer: 'owner' } as const)[action],
      );
    });
  }

  async list(
    viewerId: string,
    clubId: string,
    query: PageQuery & { status: ClubStatus },
  ): Promise<Page<ClubMember>> {
    const { database } = this.deps;
    await (query.status === 'active' ? requireMaySeeClubContent : requireClubAdmin)(
      database,
      viewerId,
      clubId,
    );
    // Admins see everyone, so that blocking them is no way to avoid being removed.
    const isStaff = ['owner', 'admin'].includes((await clubRoleOf(database, viewerId, clubId)) ?? '');
    const pager = pageByTime(query, [clubMembers.createdAt, clubMembers.userId], 'oldest first');
    const rows = await database.db
      .select({ ...getTableColumns(clubMembers), person: personColumns })
      .from(clubMembers)
      .innerJoin(users, eq(users.id, clubMembers.userId))
      .where(
        and(
          eq(clubMembers.clubId, clubId),
          eq(clubMembers.status, query.status),
          isStaff ? undefined : maySeePerson(viewerId),
          pager.where,
        ),
      )
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.toPage(rows, (row) => [row.createdAt, row.userId]);
  }

  /** Active members, longest-serving first. */
  async memberIds(clubId: string, condition?: SQL): Promise<string[]> {
    const rows = await this.deps.database.db
      .select()
      .from(clubMembers)
      .where(and(activeIn(clubId), condition))
      .orderBy(clubMembers.activeSince);
    return rows.map(({ userId }) => userId);
  }

  /** For an account that is being deleted, which is never refused. */
  private depart(clubId: string, userId: string): Promise<void> {
    return this.change(clubId, async () => {
      const wasOwner = (await this.find(clubId, userId))?.role === 'owner';
      await this.setStatus(clubId, userId, null);
      if (!wasOwner) return;
      const [heirId] = [
        ...(await this.memberIds(clubId, eq(clubMembers.role, 'admin'))),
        ...(await this.memberIds(clubId)),
      ];
      await (heirId ? this.setRole(clubId, heirId, 'owner') : this.deps.clubs.remove(clubId));
    });
  }

  private change(clubId: string, work: (club: ClubRow) => Promise<void>): Promise<void> {
    const { database } = this.deps;
    return database.transaction(async () => {
      const [club] = await database.db.select().from(clubs).where(eq(clubs.id, clubId)).for('no key update');
      if (!club) throw notFound('This club no longer exists');
      await work(club);
    });
  }

  private async find(clubId: string, userId: string): Promise<ClubMemberRow | undefined> {
    return (await this.deps.database.db.select().from(clubMembers).where(memberRow(clubId, userId)))[0];
  }

  private async setRole(clubId: string, userId: string, role: ClubRole): Promise<void> {
    await this.deps.database.db.update(clubMembers).set({ role }).where(memberRow(clubId, userId));
  }

  private async setStatus(clubId: string, userId: string, status: ClubStatus | null): Promise<void> {
    const { database, clock, rosters } = this.deps;
    const isMember = status === 'active';
    const [earlier] = await database.db.delete(clubMembers).where(memberRow(clubId, userId)).returning();
    if (status)
      await database.db.insert(clubMembers).values({
        clubId,
        userId,
        status,
        activeSince: isMember ? clock.now() : null,
        createdAt: clock.now(),
      });
    if (isMember === (earlier?.status === 'active')) return;
    await database.db
      .update(clubs)
      .set({ memberCount: sql`${clubs.memberCount} + ${isMember ? 1 : -1}` })
      .where(eq(clubs.id, clubId));
    await this.changed.run({ clubId, userId, isMember });
    await rosters.refreshConvoysOfClub(clubId);
  }
}
