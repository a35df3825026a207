import { isDeepStrictEqual } from 'node:util';
import type { NewConvoy } from '@convoy/contract';
import { CONVOY_LASTS_MS, DAY_MS, READY_LASTS_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { and, eq, sql } from 'drizzle-orm';
import { requireClubAdmin, requireClubMember } from '../../access/clubs';
import { requireLeader } from '../../access/convoys';
import { requireMaySeeEvent } from '../../access/events';
import { onlyRow } from '../../database/queries';
import type { Devices } from '../../live/devices';
import { conflict, invalid } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { Queue } from '../../database/jobs';
import type { Limit } from '../../throttle/throttle';
import { events } from '../../tables/events';
import type { ConvoyCodes } from './codes';
import type { ConvoyHooks } from './hooks';
import { memberOf, membersAboard, requireNotEnded, type Roster } from '../../access/roster';
import type { Rosters } from './rosters';
import { convoyInvites, convoyMembers, convoyPlans, convoys } from '../../tables/convoys';

const FOUNDER_SEAT = 1;
const LOBBY_LIFE_MS = 7 * DAY_MS;
const MAX_SCHEDULED_AHEAD_MS = 366 * DAY_MS;
const CONVOYS_PER_ACCOUNT: Limit = { name: 'convoys-per-account', max: 100, windowMs: DAY_MS };

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'jobs' | 'throttle'> {
  rosters: Rosters;
  codes: ConvoyCodes;
  hooks: ConvoyHooks;
  devices: Devices;
}

/** A convoy from its creation, through Start, to its end. */
export class ConvoyLifecycle {
  private readonly expiries: Queue<{ convoyId: string; state: string }>;

  constructor(private readonly deps: Dependencies) {
    this.expiries = deps.jobs.define('expire-convoy', ({ convoyId, state }) =>
      deps.rosters.change(convoyId, async (roster) => roster.details.state === state && this.expire(roster)),
    );
  }

  async create(leaderId: string, input: NewConvoy): Promise<Roster> {
    const { database, clock, throttle, codes, rosters, hooks } = this.deps;
    const earlier = input.id ? await rosters.find(input.id) : null;
    if (earlier && memberOf(earlier, leaderId)?.seat === FOUNDER_SEAT)
      return this.requireSame(earlier, input);
    if (earlier) throw conflict(t('That id belongs to another convoy'));
    const now = clock.now();
    const scheduledAt = input.scheduledAt ? new Date(input.scheduledAt) : null;
    await this.checkNew(leaderId, input, scheduledAt);
    await throttle.spend([CONVOYS_PER_ACCOUNT, leaderId]);
    const expiresAt = new Date((scheduledAt ?? now).getTime() + LOBBY_LIFE_MS);
    return database.transaction(async () => {
      const code = await codes.unused();
      const { id: convoyId, visibility } = await database.db
        .insert(convoys)
        .values({
          ...input,
          hasPlan: Boolean(input.plan),
          leaderId,
          code,
          scheduledAt,
          expiresAt,
          seatsGiven: 1,
          createdAt: now,
        })
        .returning()
        .then(onlyRow);
      await database.db.insert(convoyMembers).values({
        convoyId,
        userId: leaderId,
        seat: FOUNDER_SEAT,
        status: 'joined',
        wasAdmitted: true,
        visibility,
        joinedAt: now,
      });
      if (input.plan) await database.db.insert(convoyPlans).values({ convoyId, plan: input.plan });
      await this.expiries.enqueue({ convoyId, state: 'lobby' }, { at: expiresAt });
      const roster = await rosters.get(convoyId);
      await hooks.created.run({ convoy: roster.details });
      await hooks.joined.run({ convoy: roster.details, userId: leaderId });
      this.tellMembers(roster);
      return roster;
    });
  }

  /** A Start that waited `ageMs` for a signal counts from its tap. */
  start(userId: string, convoyId: string, ageMs = 0): Promise<Roster> {
    const { clock, rosters, hooks } = this.deps;
    return rosters.change(convoyId, async (before) => {
      requireLeader(before, userId);
      requireNotEnded(before);
      if (before.details.state === 'active') return;
      const startedAt = new Date(clock.now().getTime() - Math.min(ageMs, LOBBY_LIFE_MS));
      const expiresAt = new Date(startedAt.getTime() + CONVOY_LASTS_MS);
      await rosters.writeConvoy(convoyId, { state: 'active', startedAt, expiresAt });
      if (ageMs >= CONVOY_LASTS_MS) return this.finish(before);
      // Those who gave up waiting may be at home by now. A phone that did set off resumes by itself.
      if (ageMs > READY_LASTS_MS)
        for (const member of membersAboard(before).filter((each) => each.userId !== userId))
          await rosters.writeMember(convoyId, member.userId, { isPaused: true });
      await this.expiries.enqueue({ convoyId, state: 'active' }, { at: expiresAt });
      const roster = await rosters.get(convoyId);
      await hooks.started.run({
        convoy: roster.details,
        memberIds: membersAboard(roster).map((each) => each.userId),
      });
      this.tellMembers(roster);
    });
  }

  end(userId: string, convoyId: string): Promise<Roster> {
    return this.deps.rosters.change(convoyId, async (roster) => {
      requireLeader(roster, userId);
      if (roster.details.state !== 'ended') await this.finish(roster, userId);
    });
  }

  changeCode(userId: string, convoyId: string): Promise<Roster> {
    const { rosters, codes } = this.deps;
    return rosters.change(convoyId, async (roster) => {
      requireLeader(roster, userId);
      requireNotEnded(roster);
      await rosters.writeConvoy(convoyId, { code: await codes.unused() });
    });
  }

  /** With no checks. */
  async replaceCode(convoyId: string): Promise<void> {
    const { rosters, codes } = this.deps;
    await rosters.change(
      convoyId,
      async ({ code }) => code && rosters.writeConvoy(convoyId, { code: await codes.unused() }),
    );
  }

  /** Ends a convoy with no checks. For use inside `rosters.change`. */
  async finish(before: Roster, endedById?: string): Promise<void> {
    const { database, clock, rosters, hooks } = this.deps;
    const convoyId = before.details.id;
    const endedAt = clock.now();
    const ofConvoy = eq(convoyMembers.convoyId, convoyId);
    await rosters.writeConvoy(convoyId, { state: 'ended', endedAt, code: null, calledStop: null });
    await database.db.update(convoyMembers).set({ visits: {}, failedChecks: null }).where(ofConvoy);
    await database.db
      .update(convoyMembers)
      .set({ status: 'joined', driveSessionId: null })
      .where(and(ofConvoy, eq(convoyMembers.status, 'sharing')));
    await database.db
      .update(convoyMembers)
      .set({ status: 'left', leftAt: sql`coalesce(${convoyMembers.leftAt}, ${endedAt})` })
      .where(and(ofConvoy, eq(convoyMembers.status, 'waiting')));
    await database.db.delete(convoyInvites).where(eq(convoyInvites.convoyId, convoyId));
    const roster = await rosters.get(convoyId);
    await hooks.ended.run({
      convoy: roster.details,
      endedById,
      memberIds: membersAboard(roster).map((each) => each.userId),
    });
    this.tellMembers(roster);
  }

  /** A lobby for an event counts its days from the event's start, which can be moved. */
  private async expire(roster: Roster): Promise<void> {
    const { database, clock, rosters } = this.deps;
    const { id: convoyId, state, eventId } = roster.details;
    const [event] =
      state === 'lobby' && eventId
        ? await database.db.select({ startsAt: events.startsAt }).from(events).where(eq(events.id, eventId))
        : [];
    const expiresAt = event && new Date(event.startsAt.getTime() + LOBBY_LIFE_MS);
    if (!expiresAt || expiresAt <= clock.now()) return this.finish(roster);
    await rosters.writeConvoy(convoyId, { expiresAt });
    await this.expiries.enqueue({ convoyId, state }, { at: expiresAt });
  }

  private tellMembers({ members, details }: Roster): void {
    for (const { userId, status } of members) {
      if (status !== 'removed')
        this.deps.devices.sendToUser(userId, { type: 'convoys-changed', convoyId: details.id });
    }
  }

  /** A retry may follow an edit, such as closing it to the club, that the first try lacked. */
  private async requireSame(earlier: Roster, input: NewConvoy): Promise<Roster> {
    const { db } = this.deps.database;
    const [row] = await db.select().from(convoyPlans).where(eq(convoyPlans.convoyId, earlier.details.id));
    const stored = { ...earlier.details, plan: row?.plan ?? null };
    const { name, destName, destLat, destLon, visibility, clubId = null, plan = null } = input;
    const scheduledAt = input.scheduledAt ? new Date(input.scheduledAt).toISOString() : null;
    const wanted = { name, destName, destLat, destLon, visibility, clubId, plan, scheduledAt };
    if (isDeepStrictEqual(stored, { ...stored, ...wanted })) return earlier;
    throw conflict(
      t('This convoy was already created, without your last changes. Find it on the Drive tab.'),
    );
  }

  private async checkNew(userId: string, input: NewConvoy, scheduledAt: Date | null): Promise<void> {
    const { database, clock } = this.deps;
    const { visibility, clubId, eventId } = input;
    if (visibility === 'members_club' && !clubId)
      throw invalid(t('Choose the club that may watch'), 'clubId');
    if (scheduledAt) {
      const aheadMs = scheduledAt.getTime() - clock.now().getTime();
      if (aheadMs <= 0) throw invalid(t('The start must be in the future'), 'scheduledAt');
      if (aheadMs > MAX_SCHEDULED_AHEAD_MS)
        throw invalid(t('The start can be at most a year away'), 'scheduledAt');
    }
    if (clubId) await (scheduledAt ? requireClubAdmin : requireClubMember)(database, userId, clubId);
    if (eventId) await requireMaySeeEvent(database, userId, eventId);
  }
}
