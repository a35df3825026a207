import { isAboard } from '@convoy/contract';
import { HOUR_MS } from '@convoy/core';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { requireInvitable, requireLeader } from '../../access/convoys';
import type { Devices } from '../../live/devices';
import type { Infrastructure } from '../../infrastructure';
import type { Limit } from '../../throttle/throttle';
import { users } from '../../tables/account';
import type { ConvoyHooks } from './hooks';
import { requireNotEnded, type Roster } from '../../access/roster';
import type { Rosters } from './rosters';
import { convoyInvites } from '../../tables/convoys';

const INVITES_PER_ACCOUNT: Limit = { name: 'convoy-invites-per-account', max: 200, windowMs: HOUR_MS };

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'throttle'> {
  rosters: Rosters;
  hooks: ConvoyHooks;
  devices: Devices;
}

function inviteOf(userId: string, convoyId: string): SQL | undefined {
  return and(eq(convoyInvites.convoyId, convoyId), eq(convoyInvites.userId, userId));
}

/** Invitations by name. They give the code, and let someone in after Start without waiting. */
export class ConvoyInvites {
  constructor(private readonly deps: Dependencies) {}

  /** Skips anyone who cannot be invited, and refuses when that is everyone. */
  async invite(inviterId: string, convoyId: string, wantedIds: string[]): Promise<void> {
    const { database, clock, throttle, rosters, hooks, devices } = this.deps;
    await throttle.spend([INVITES_PER_ACCOUNT, inviterId]);
    await rosters.change(convoyId, async (roster) => {
      requireLeader(roster, inviterId);
      requireNotEnded(roster);
      const statuses = new Map(roster.members.map(({ userId, status }) => [userId, status]));
      const existing = await database.db
        .select({ id: users.id })
        .from(users)
        .where(inArray(users.id, wantedIds));
      const allowedIds = requireInvitable(
        roster,
        existing.map(({ id }) => id),
      );
      const rows = allowedIds
        .filter((userId) => !isAboard(statuses.get(userId) ?? 'left'))
        .map((userId) => ({ convoyId, userId, createdAt: clock.now() }));
      if (rows.length === 0) return;
      const added = await database.db.insert(convoyInvites).values(rows).onConflictDoNothing().returning();
      const userIds = added.map(({ userId }) => userId);
      if (userIds.length > 0) await hooks.invited.run({ convoy: roster.details, inviterId, userIds });
      for (const userId of userIds) devices.sendToUser(userId, { type: 'convoys-changed', convoyId });
    });
  }

  async withdraw(userId: string, convoyId: string): Promise<void> {
    const { database, hooks } = this.deps;
    await database.transaction(async () => {
      await database.db.delete(convoyInvites).where(inviteOf(userId, convoyId));
      await hooks.uninvited.run({ convoyId, userId });
    });
  }

  /** A code may have leaked, so on its own it never reveals moving cars. */
  async needsAdmission({ details }: Roster, userId: string): Promise<boolean> {
    if (details.state !== 'active') return false;
    return (await this.deps.database.db.$count(convoyInvites, inviteOf(userId, details.id))) === 0;
  }
}
