import { isAboard, type JoinConvoy, MAX_CONVOY_MEMBERS, type MemberChanges } from '@convoy/contract';
import { t } from '@convoy/words';
import { eq, sql } from 'drizzle-orm';
import { asLeftNow } from '../../access/as-left';
import { requireAboard, requireLeader, requireMayJoin } from '../../access/convoys';
import { onlyRow } from '../../database/queries';
import type { Devices } from '../../live/devices';
import { conflict, invalid, notAllowed, notFound } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { Accounts } from '../account/accounts';
import { requireOwnCar } from '../garage/garage';
import { type ConvoyCodes, unknownCode } from './codes';
import type { ConvoyHooks } from './hooks';
import type { ConvoyInvites } from './invites';
import type { ConvoyLifecycle } from './lifecycle';
import {
  memberOf,
  membersAboard,
  requireNotEnded,
  type Roster,
  type RosterMember,
} from '../../access/roster';
import type { Rosters } from './rosters';
import { convoyMembers, convoys } from '../../tables/convoys';

/** Everyone who ever joined stays on the roster, which is read at each change. */
const MAX_SEATS = 10 * MAX_CONVOY_MEMBERS;

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock'> {
  accounts: Accounts;
  rosters: Rosters;
  codes: ConvoyCodes;
  hooks: ConvoyHooks;
  invites: ConvoyInvites;
  lifecycle: ConvoyLifecycle;
  devices: Devices;
}

function requireRoom(roster: Roster): void {
  if (membersAboard(roster).length >= MAX_CONVOY_MEMBERS) {
    throw conflict(t('This convoy is full: it has {limit} members', { limit: MAX_CONVOY_MEMBERS }));
  }
}

const isPresent = ({ status }: RosterMember): boolean => isAboard(status) || status === 'waiting';

/** Who would lead after this member: their choice, else the earliest to join, drivers before passengers. */
function heirOf(roster: Roster, leaving: RosterMember, chosenId?: string | null): RosterMember | undefined {
  const others = membersAboard(roster).filter((other) => other !== leaving);
  return (
    others.find(({ userId }) => userId === chosenId) ??
    others.find(({ isPassenger }) => !isPassenger) ??
    others[0]
  );
}

/** Who is in a convoy: joining, being let in, leaving and being removed. */
export class ConvoyMembership {
  constructor(private readonly deps: Dependencies) {
    deps.accounts.deleting.add(async ({ userId }) => {
      for (const convoyId of await deps.rosters.openConvoyIdsOf([userId])) {
        await this.leave(userId, convoyId);
        // The cascade would do it later, but open sockets must be sent a roster without the name.
        await deps.rosters.change(convoyId, () => deps.rosters.deleteMember(convoyId, userId));
      }
    });
  }

  async join(
    userId: string,
    { code, visibility, willShareFromHere = false }: JoinConvoy,
    address: string,
  ): Promise<Roster> {
    const { database, clock, accounts, rosters, codes, hooks, invites } = this.deps;
    const convoyId = await codes.resolve(code, userId, address);
    const { defaultVisibility } = await accounts.get(userId);
    return rosters.change(convoyId, async (roster) => {
      if (roster.code !== code) throw unknownCode();
      requireMayJoin(roster, userId);
      const earlier = memberOf(roster, userId);
      if (earlier && isAboard(earlier.status)) return;
      await hooks.codeUsed.run({ convoy: roster.details, userId });
      requireRoom(roster);
      const mustWait = await invites.needsAdmission(roster, userId);
      const columns = {
        status: mustWait ? ('waiting' as const) : ('joined' as const),
        wasAdmitted: !mustWait || (earlier?.wasAdmitted ?? false),
        visibility: visibility ?? defaultVisibility,
        isReady: willShareFromHere && roster.details.state === 'active',
        isPaused: false,
        // Until they are let in again, someone who left is owed nothing newer than their leaving.
        ...(!mustWait && { leftAt: null, asLeft: null }),
        joinedAt: clock.now(),
      };
      if (earlier) await rosters.writeMember(convoyId, userId, columns);
      else
        await database.db
          .insert(convoyMembers)
          .values({ ...columns, convoyId, userId, seat: await this.nextSeat(convoyId) });
      if (!mustWait) await hooks.joined.run({ convoy: roster.details, userId });
      this.tell(userId, convoyId);
    });
  }

  admit(leaderId: string, convoyId: string, userId: string): Promise<Roster> {
    const { rosters, hooks, clock } = this.deps;
    return rosters.change(convoyId, async (roster) => {
      requireLeader(roster, leaderId);
      const member = memberOf(roster, userId);
      if (!member || !isPresent(member)) throw notFound(t('That driver is not waiting to join'));
      if (member.status !== 'waiting') return;
      requireMayJoin(roster, userId);
      requireRoom(roster);
      await rosters.writeMember(convoyId, userId, {
        status: 'joined',
        wasAdmitted: true,
        joinedAt: clock.now(),
        leftAt: null,
        asLeft: null,
      });
      await hooks.joined.run({ convoy: roster.details, userId });
      await hooks.answered.run({ convoy: roster.details, userId, isAdmitted: true });
      this.tell(userId, convoyId);
    });
  }

  /** Safe to repeat, since a phone that left with no signal cannot know what has happened since. */
  async leave(userId: string, convoyId: string, heirId?: string | null): Promise<void> {
    await this.deps.rosters.change(convoyId, async (roster) => {
      const member = memberOf(roster, userId);
      if (!member) throw notAllowed(t('you are not in this convoy'));
      if (!isPresent(member) || roster.details.state === 'ended') return;
      await this.part(roster, member, 'left', heirId);
    });
  }

  /** Also turns away someone who is waiting. */
  remove(leaderId: string, convoyId: string, userId: string): Promise<Roster> {
    return this.deps.rosters.change(convoyId, async (roster) => {
      requireLeader(roster, leaderId);
      requireNotEnded(roster);
      if (userId === leaderId) throw invalid(t('Use Leave to hand the convoy on'));
      const member = memberOf(roster, userId);
      if (!member) throw notFound(t('That driver is not in this convoy'));
      await this.throwOut(roster, member);
    });
  }

  /** Removes someone with no checks, even the leader. Nothing happens to one who never joined. */
  async expel(userId: string, convoyId: string): Promise<void> {
    await this.deps.rosters.change(convoyId, async (roster) => {
      const member = memberOf(roster, userId);
      if (member && roster.details.state !== 'ended') await this.throwOut(roster, member);
    });
  }

  update(userId: string, convoyId: string, changes: MemberChanges): Promise<Roster> {
    const { database, rosters } = this.deps;
    return rosters.change(convoyId, async (roster) => {
      const member = memberOf(roster, userId);
      // Someone who is waiting can narrow their sharing before it begins.
      const { isReady } = member?.status === 'waiting' ? member : requireAboard(roster, userId);
      requireNotEnded(roster);
      if (changes.carId) await requireOwnCar(database, userId, changes.carId);
      if (changes.isPassenger && roster.details.sweepId === userId)
        await rosters.writeConvoy(convoyId, { sweepId: null });
      await rosters.writeMember(convoyId, userId, { ...changes, isReady: changes.isReady ?? isReady });
    });
  }

  nameSweep(leaderId: string, convoyId: string, sweepId: string | null): Promise<Roster> {
    const { rosters, hooks } = this.deps;
    return rosters.change(convoyId, async (roster) => {
      requireLeader(roster, leaderId);
      requireNotEnded(roster);
      const isDriver = membersAboard(roster).some(
        ({ userId, isPassenger }) => userId === sweepId && !isPassenger,
      );
      if (sweepId !== null && (!isDriver || sweepId === leaderId))
        throw invalid(t('The sweep must be another driver in this convoy'), 'userId');
      await rosters.writeConvoy(convoyId, { sweepId });
      if (sweepId !== roster.details.sweepId)
        await hooks.sweepNamed.run({ convoy: { ...roster.details, sweepId } });
    });
  }

  private async throwOut(roster: Roster, member: RosterMember): Promise<void> {
    const { rosters, codes, invites } = this.deps;
    if (member.status === 'removed') return;
    await invites.withdraw(member.userId, roster.details.id);
    await rosters.writeConvoy(roster.details.id, { code: await codes.unused() });
    await this.part(roster, member, 'removed');
  }

  /** The lead passes on, and a convoy ends with its last member. */
  private async part(
    roster: Roster,
    member: RosterMember,
    status: 'left' | 'removed',
    heirId?: string | null,
  ): Promise<void> {
    const { rosters, hooks, clock, lifecycle } = this.deps;
    const [{ details }, { userId }] = [roster, member];
    const heir = heirOf(roster, member, heirId);
    const leaderId = heir && details.leaderId === userId ? heir.userId : details.leaderId;
    const sweepId = [userId, leaderId].includes(details.sweepId) ? null : details.sweepId;
    const asLeft = member.asLeft ?? asLeftNow({ ...roster, details: { ...details, leaderId, sweepId } });
    const leftAt = member.leftAt ? new Date(member.leftAt) : clock.now();
    await rosters.writeMember(details.id, userId, {
      status,
      leftAt,
      asLeft,
      isReady: false,
      visits: {},
      failedChecks: null,
      driveSessionId: null,
    });
    await rosters.writeConvoy(details.id, { leaderId, sweepId });
    if (isAboard(member.status))
      await hooks.left.run({ convoy: details, userId, wasRemoved: status === 'removed' });
    if (member.status === 'waiting' && status === 'removed')
      await hooks.answered.run({ convoy: details, userId, isAdmitted: false });
    this.tell(userId, details.id);
    if (!heir) await lifecycle.finish(roster);
  }

  private async nextSeat(convoyId: string): Promise<number> {
    const { seat } = await this.deps.database.db
      .update(convoys)
      .set({ seatsGiven: sql`${convoys.seatsGiven} + 1` })
      .where(eq(convoys.id, convoyId))
      .returning({ seat: convoys.seatsGiven })
      .then(onlyRow);
    if (seat > MAX_SEATS)
      throw conflict(t('Too many people have joined this convoy. Ask its leader for a new one.'));
    return seat;
  }

  private tell(userId: string, convoyId: string): void {
    this.deps.devices.sendToUser(userId, { type: 'convoys-changed', convoyId });
  }
}
