import { t } from '@convoy/words';
import { and, eq } from 'drizzle-orm';
import { requireAboard } from '../../access/convoys';
import { violates } from '../../database/queries';
import { conflict, unauthenticated } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { Caller } from '../../access/caller';
import type { Sessions } from '../account/sessions';
import { sessions as sessionRows } from '../../tables/account';
import { memberOf, type Roster } from '../../access/roster';
import type { Rosters } from './rosters';
import { convoyMembers, ONE_DRIVE_PER_ACCOUNT } from '../../tables/convoys';

interface Dependencies extends Pick<Infrastructure, 'database'> {
  rosters: Rosters;
  sessions: Sessions;
}

interface Hold {
  convoyId: string;
  sessionId: string | null;
}

/** One account shares from one device, in one convoy. */
export class DriveHolds {
  constructor(private readonly deps: Dependencies) {
    deps.sessions.ended.add(async ({ userId, sessionId }) => {
      const hold = await this.holdOf(userId);
      if (hold?.sessionId === sessionId) await this.release(userId, hold);
    });
  }

  /** Gives the drive to the first device that asks; null for any other. */
  async claim(caller: Caller, convoyId: string): Promise<Roster | null> {
    const hold = await this.holdOf(caller.userId);
    if (hold && hold.sessionId !== caller.sessionId) return null;
    return this.move(caller, convoyId, hold);
  }

  async takeOver(caller: Caller, convoyId: string): Promise<Roster> {
    const roster = await this.move(caller, convoyId, await this.holdOf(caller.userId));
    if (!roster) throw conflict(t('Another of your devices took over at the same moment. Try again.'));
    return roster;
  }

  /** For a device that can no longer say where it is. It leaves another device's hold alone. */
  async withdraw({ userId, sessionId }: Caller, convoyId: string): Promise<Roster> {
    requireAboard(await this.deps.rosters.get(convoyId), userId);
    await this.release(userId, { convoyId, sessionId });
    return this.deps.rosters.get(convoyId);
  }

  /** Null when another device got in first. */
  private async move(
    { userId, sessionId }: Caller,
    convoyId: string,
    from: Hold | undefined,
  ): Promise<Roster | null> {
    const { database, rosters } = this.deps;
    try {
      return await database.transaction(async () => {
        // The lock makes a sign-out wait, so that it finds this hold and releases it.
        const [session] = await database.db
          .select()
          .from(sessionRows)
          .where(eq(sessionRows.id, sessionId))
          .for('share');
        if (!session) throw unauthenticated();
        if (from && from.convoyId !== convoyId) await this.release(userId, from);
        let isHolder = false;
        const roster = await rosters.change(convoyId, async (before) => {
          const { driveSessionId } = requireAboard(before, userId);
          if (before.details.state !== 'active') throw conflict(t('This convoy is not under way'));
          isHolder = [null, sessionId, from?.sessionId].includes(driveSessionId);
          if (isHolder)
            await rosters.writeMember(convoyId, userId, { status: 'sharing', driveSessionId: sessionId });
        });
        return isHolder ? roster : null;
      });
    } catch (error) {
      if (violates(error, ONE_DRIVE_PER_ACCOUNT)) return null;
      throw error;
    }
  }

  private async release(userId: string, { convoyId, sessionId }: Hold): Promise<void> {
    const { rosters } = this.deps;
    await rosters.change(convoyId, async (roster) => {
      if (memberOf(roster, userId)?.driveSessionId !== sessionId) return;
      await rosters.writeMember(convoyId, userId, { status: 'joined', driveSessionId: null });
    });
  }

  private async holdOf(userId: string): Promise<Hold | undefined> {
    const [hold] = await this.deps.database.db
      .select({ convoyId: convoyMembers.convoyId, sessionId: convoyMembers.driveSessionId })
      .from(convoyMembers)
      .where(and(eq(convoyMembers.userId, userId), eq(convoyMembers.status, 'sharing')));
    return hold;
  }
}
