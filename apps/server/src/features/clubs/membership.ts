import type { ClubMember, ClubRole, ClubStatus, MemberAction, MemberQuery, Page } from '@convoy/contract';
import { HOUR_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { mayJoinAtOnce, requireClubAdmin, requireMayManage, requireNotBanned } from '../../access/clubs';
import { conflict } from '../../runtime/errors';
import { Hook } from '../../runtime/hook';
import type { Infrastructure } from '../../infrastructure';
import type { Limit } from '../../throttle/throttle';
import type { Accounts } from '../account/accounts';
import type { Rosters } from '../convoys/rosters';
import type { Notifications } from '../notifications/notifications';
import type { Clubs, ClubView } from './clubs';
import { clubApplicantIds, clubMemberIds, clubStaffIds, listClubMembers } from './member-lists';
import { type ClubMemberRow, clubMembers, type ClubRow, clubs } from '../../tables/clubs';

const JOINS_PER_ACCOUNT: Limit = { name: 'club-joins-per-account', max: 60, windowMs: HOUR_MS };

type Standing = ClubStatus | 'outside';

/** Whom each action is meant for, so that an admin whose list is out of date cannot undo another's decision. */
const MOVES: Record<MemberAction, { from: Standing[]; to: Standing }> = {
  approve: { from: ['pending'], to: 'active' },
  decline: { from: ['pending'], to: 'outside' },
  remove: { from: ['active'], to: 'outside' },
  ban: { from: ['pending', 'active', 'outside'], to: 'banned' },
  unban: { from: ['banned'], to: 'outside' },
  promote: { from: [], to: 'active' },
  demote: { from: [], to: 'active' },
  transfer: { from: [], to: 'active' },
};
const NEW_ROLES: Partial<Record<MemberAction, ClubRole>> = {
  promote: 'admin',
  demote: 'member',
  transfer: 'owner',
};

const STANDING_WORDS: Record<Standing, () => string> = {
  pending: () => t('That driver is not a member yet'),
  active: () => t('That driver is a member already'),
  banned: () => t('That driver is banned'),
  outside: () => t('That driver is no longer in this club, or asking to join'),
};
const PARTING_NEWS: Partial<Record<MemberAction, 'club-declined' | 'club-removed' | 'club-banned'>> = {
  decline: 'club-declined',
  remove: 'club-removed',
  ban: 'club-banned',
};

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'throttle'> {
  accounts: Accounts;
  clubs: Clubs;
  notifications: Notifications;
  rosters: Rosters;
}

const memberRow = (clubId: string, userId: string): SQL | undefined =>
  and(eq(clubMembers.clubId, clubId), eq(clubMembers.userId, userId));

/** Who is in a club, and in what role. */
export class ClubMembership {
  /** Runs inside the transaction when someone becomes, or stops being, an active member. */
  readonly changed = new Hook<{ clubId: string; userId: string; isMember: boolean }>();
  /** Runs just before a removal or a ban. */
  readonly expelled = new Hook<{ clubId: string; userId: string; wasMember: boolean }>();

  constructor(private readonly deps: Dependencies) {
    const { database } = deps;
    const membershipsOf = (userId: string): Promise<ClubMemberRow[]> =>
      database.db
        .select()
        .from(clubMembers)
        .where(eq(clubMembers.userId, userId))
        .orderBy(clubMembers.clubId);
    deps.accounts.deleting.add(async ({ userId }) => {
      for (const { clubId } of await membershipsOf(userId)) await this.depart(clubId, userId);
    });
    deps.clubs.privacyChanged.add(async ({ club }) => {
      if (club.isPrivate) return;
      for (const userId of await clubApplicantIds(database, club.id)) await this.approve(club, userId);
    });
    deps.clubs.deleting.add(({ clubId }) => this.tellOfDeletion(clubId));
  }

  list(viewerId: string, query: MemberQuery): Promise<Page<z.input<typeof ClubMember>>> {
    return listClubMembers(this.deps.database, viewerId, query);
  }

  async join(userId: string, clubId: string, inviteCode?: string): Promise<ClubView> {
    const { database, throttle, notifications } = this.deps;
    await throttle.spend([JOINS_PER_ACCOUNT, userId]);
    await this.deps.clubs.change(clubId, async (club) => {
      const status = (await this.find(clubId, userId))?.status;
      await requireNotBanned(database, userId, clubId);
      const isOpen = mayJoinAtOnce(club, inviteCode);
      if (status === 'active' || (status === 'pending' && !isOpen)) return;
      await this.setStanding(clubId, userId, isOpen ? 'active' : 'pending');
      if (isOpen) return;
      await notifications.send(await clubStaffIds(database, clubId), {
        kind: 'club-requested',
        subjectId: clubId,
      });
    });
    return this.deps.clubs.get(userId, clubId);
  }

  /** Also withdraws a request. A ban stays. */
  leave(userId: string, clubId: string): Promise<void> {
    return this.deps.clubs.change(clubId, async () => {
      const member = await this.find(clubId, userId);
      if (member?.role === 'owner')
        throw conflict(t('Hand the club to another member before you leave, or delete it'));
      if (member && member.status !== 'banned') await this.setStanding(clubId, userId, 'outside');
    });
  }

  /** Repeating an action changes nothing. */
  manage(actorId: string, clubId: string, userId: string, action: MemberAction): Promise<void> {
    const { database, accounts, notifications } = this.deps;
    return this.deps.clubs.change(clubId, async (club) => {
      const actorRole = await requireClubAdmin(database, actorId, clubId);
      await accounts.get(userId);
      const member = await this.find(clubId, userId);
      const [standing, role] = [member?.status ?? 'outside', member?.role ?? 'member'] as const;
      const [{ from, to }, newRole] = [MOVES[action], NEW_ROLES[action]];
      if (standing === to && role === (newRole ?? role)) return;
      requireMayManage(actorRole, role, action);
      if (standing !== to && !from.includes(standing)) throw conflict(STANDING_WORDS[standing]());

      if (action === 'approve') return this.approve(club, userId);
      if (newRole) {
        if (newRole === 'owner') await this.setRole(clubId, actorId, 'admin');
        return this.appoint(club, userId, newRole);
      }
      const isExpulsion = action === 'remove' || action === 'ban';
      if (isExpulsion) await this.expelled.run({ clubId, userId, wasMember: standing === 'active' });
      await this.setStanding(clubId, userId, to);
      const kind = PARTING_NEWS[action];
      // Banning a stranger must be no way to send them a notice.
      if (kind && standing !== 'outside')
        await notifications.send([userId], { kind, subjectId: clubId, facts: { name: club.name } });
      // They may hold the invite link, which would let them, or a second account, straight back in.
      if (isExpulsion && standing === 'active') await this.deps.clubs.changeInvite(actorId, clubId);
    });
  }

  /** For an account that is being deleted, which is never refused. */
  private async depart(clubId: string, userId: string): Promise<void> {
    const { database } = this.deps;
    const club = await this.deps.clubs.lock(clubId);
    if (!club) return;
    const wasOwner = (await this.find(clubId, userId))?.role === 'owner';
    await this.setStanding(clubId, userId, 'outside');
    if (!wasOwner) return;
    const [heirId] = [...(await clubStaffIds(database, clubId)), ...(await clubMemberIds(database, clubId))];
    await (heirId ? this.appoint(club, heirId, 'owner') : this.deps.clubs.remove(clubId));
  }

  private async approve(club: ClubRow, userId: string): Promise<void> {
    await this.setStanding(club.id, userId, 'active');
    await this.deps.notifications.send([userId], { kind: 'club-approved', subjectId: club.id });
  }

  private async appoint(club: ClubRow, userId: string, role: ClubRole): Promise<void> {
    await this.setRole(club.id, userId, role);
    await this.deps.notifications.send([userId], { kind: 'club-role', subjectId: club.id, facts: { role } });
  }

  /** Its owner either deleted it, or hears from the moderator who did. */
  private tellOfDeletion(clubId: string): Promise<void> {
    const { database, notifications } = this.deps;
    return this.deps.clubs.change(clubId, async ({ name }) => {
      const rows = await database.db.select().from(clubMembers).where(eq(clubMembers.clubId, clubId));
      const told = rows.filter(({ role, status }) => role !== 'owner' && status !== 'banned');
      await notifications.send(
        told.map(({ userId }) => userId),
        { kind: 'club-deleted', subjectId: clubId, facts: { name } },
      );
    });
  }

  private async find(clubId: string, userId: string): Promise<ClubMemberRow | undefined> {
    return (await this.deps.database.db.select().from(clubMembers).where(memberRow(clubId, userId)))[0];
  }

  private async setRole(clubId: string, userId: string, role: ClubRole): Promise<void> {
    const { database, notifications } = this.deps;
    await database.db.update(clubMembers).set({ role }).where(memberRow(clubId, userId));
    await notifications.withdraw(['club-role'], clubId, [userId]);
    await notifications.review({ subjectId: clubId, userIds: [userId] });
    this.deps.clubs.refreshFor([userId, ...(await clubStaffIds(database, clubId))], clubId);
  }

  private async setStanding(clubId: string, userId: string, status: Standing): Promise<void> {
    const { database, clock, notifications, rosters } = this.deps;
    const isMember = status === 'active';
    const [earlier] = await database.db.delete(clubMembers).where(memberRow(clubId, userId)).returning();
    if (status !== 'outside')
      await database.db.insert(clubMembers).values({
        clubId,
        userId,
        status,
        activeSince: isMember ? clock.now() : null,
        createdAt: clock.now(),
      });
    const staffIds = await clubStaffIds(database, clubId);
    this.deps.clubs.refreshFor([userId, ...staffIds], clubId);
    await notifications.withdraw(Object.values(PARTING_NEWS), clubId, [userId]);
    if (earlier?.status === 'pending') await notifications.review({ subjectId: clubId, userIds: staffIds });
    if (isMember === (earlier?.status === 'active')) return;

    await database.db
      .update(clubs)
      .set({ memberCount: sql`${clubs.memberCount} + ${isMember ? 1 : -1}` })
      .where(eq(clubs.id, clubId));
    await this.changed.run({ clubId, userId, isMember });
    await rosters.refreshConvoysOfClub(clubId);
    if (!isMember) await notifications.review({ userIds: [userId] });
  }
}
