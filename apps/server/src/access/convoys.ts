import { type ClosedReason, type ConvoyRole, isAboard } from '@convoy/contract';
import { t } from '@convoy/words';
import { memberOf, type Roster, type RosterMember } from './roster';
import { notAllowed } from '../runtime/errors';

/** Null for strangers, and for those who were removed or were never let in. */
export function roleIn(roster: Roster, userId: string): ConvoyRole | null {
  const member = memberOf(roster, userId);
  if (!member) return roster.details.state === 'active' && mayWatch(roster, userId) ? 'watcher' : null;
  if (isAboard(member.status)) return roster.details.leaderId === userId ? 'leader' : 'member';
  if (member.status === 'waiting') return 'waiting';
  return member.status === 'left' && member.wasAdmitted ? 'left' : null;
}

export function isAboardRole(role: ConvoyRole | null): boolean {
  return role === 'leader' || role === 'member';
}

/** Everyone whom this person has blocked or is blocked by, as far as it touches the convoy. */
export function blockedWith({ blocks }: Pick<Roster, 'blocks'>, userId: string | null): Set<string> {
  return new Set(
    blocks.flatMap(([one, other]) => (one === userId ? [other] : other === userId ? [one] : [])),
  );
}

function mayWatch(roster: Roster, userId: string): boolean {
  return roster.clubMemberIds.includes(userId) && !blockedWith(roster, roster.details.leaderId).has(userId);
}

/** The club members who see this member, or will from Start. Both must allow it: the convoy and the member. */
export function watchersOf(roster: Roster, member: RosterMember): string[] {
  if (member.visibility !== 'members_club') return [];
  const barred = new Set([
    ...blockedWith(roster, member.userId),
    ...blockedWith(roster, roster.details.leaderId),
  ]);
  return roster.clubMemberIds.filter((userId) => !barred.has(userId));
}

export function isSharing({ details }: Roster, member: RosterMember): boolean {
  return details.state === 'active' && member.status === 'sharing' && !member.isPaused && !member.isPassenger;
}

/** The members whose position this viewer may have whenever they share it. */
export function membersOpenTo(roster: Roster, viewerId: string): RosterMember[] {
  const role = roleIn(roster, viewerId);
  if (!isAboardRole(role) && role !== 'watcher') return [];
  const blocked = blockedWith(roster, viewerId);
  return roster.members.filter(
    ({ status, userId, visibility }) =>
      isAboard(status) && !blocked.has(userId) && (role !== 'watcher' || visibility === 'members_club'),
  );
}

export function membersListedFor(roster: Roster, viewerId: string, role: ConvoyRole): RosterMember[] {
  const { members, details } = roster;
  switch (role) {
    case 'leader':
      return members.filter((member) => member.wasAdmitted || member.status === 'waiting');
    case 'member':
      return members.filter((member) => member.wasAdmitted);
    case 'watcher':
      return membersOpenTo(roster, viewerId);
    case 'waiting':
      return members.filter(({ userId }) => userId === viewerId || userId === details.leaderId);
    case 'left': {
      const leftAt = memberOf(roster, viewerId)?.leftAt ?? '';
      return members.filter((member) => member.wasAdmitted && member.joinedAt <= leftAt);
    }
  }
}

/** Whose positions this viewer gets right now. */
export function visibleTo(roster: Roster, viewerId: string): Set<string> {
  const sharing = membersOpenTo(roster, viewerId).filter((member) => isSharing(roster, member));
  return new Set(sharing.map((member) => member.userId));
}

export function channelRefusal(roster: Roster, userId: string): ClosedReason | null {
  const { status, wasAdmitted } = memberOf(roster, userId) ?? {};
  if (status === 'left' && !wasAdmitted && roster.details.state === 'ended') return 'ended';
  if (status === 'left' || status === 'removed') return status;
  return roleIn(roster, userId) ? null : 'not-allowed';
}

export function requireRole(roster: Roster, userId: string): ConvoyRole {
  const role = roleIn(roster, userId);
  if (!role) throw notAllowed(t('you are not in this convoy'));
  return role;
}

export function requireAboard(roster: Roster, userId: string): RosterMember {
  const member = memberOf(roster, userId);
  if (member?.status === 'waiting') throw notAllowed(t('the leader has not let you in yet'));
  if (!member || !isAboard(member.status)) throw notAllowed(t('you are not in this convoy'));
  return member;
}

export function requireLeader(roster: Roster, userId: string): void {
  requireAboard(roster, userId);
  if (roster.details.leaderId !== userId) throw notAllowed(t('only the convoy’s leader can do that'));
}

export function requireMaySeePositions(roster: Roster, userId: string): void {
  if (roleIn(roster, userId) !== 'watcher') requireAboard(roster, userId);
}

export function maySendPosition(roster: Roster, userId: string): boolean {
  const member = memberOf(roster, userId);
  return (
    roster.details.state === 'active' &&
    member !== undefined &&
    isAboard(member.status) &&
    !member.isPaused &&
    !member.isPassenger
  );
}

export function requireMaySendPosition(roster: Roster, userId: string): void {
  const { isPaused, isPassenger } = requireAboard(roster, userId);
  if (isPassenger) throw notAllowed(t('a passenger shares no location'));
  if (maySendPosition(roster, userId)) return;
  throw notAllowed(
    isPaused ? t('your sharing is paused') : t('locations are shared only between Start and End'),
  );
}

export function requireMayJoin(roster: Roster, userId: string): void {
  const status = memberOf(roster, userId)?.status;
  if (status === 'removed') throw notAllowed(t('you were removed from this convoy'));
  if (status && isAboard(status)) return;
  if (blockedWith(roster, roster.details.leaderId).has(userId))
    throw notAllowed(t('you cannot join this convoy'));
}

/** Those of these people whom the leader may invite. It refuses when that is nobody. */
export function requireInvitable(roster: Roster, userIds: string[]): string[] {
  const barred = blockedWith(roster, roster.details.leaderId);
  for (const { userId, status } of roster.members) if (status === 'removed') barred.add(userId);
  const allowedIds = userIds.filter((userId) => !barred.has(userId));
  if (allowedIds.length === 0) throw notAllowed(t('you cannot invite them'));
  return allowedIds;
}

export function mayUseVoice(roster: Roster, userId: string): boolean {
  return roster.details.state === 'active' && isAboardRole(roleIn(roster, userId));
}
