import { inArray, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import type { Infrastructure } from '../../infrastructure';
import type { Devices } from '../../live/devices';
import { users } from '../../tables/account';

interface Dependencies extends Pick<Infrastructure, 'database'> {
  devices: Devices;
}

/** Has an account's devices drop what they saved of other people's. It is stored, so one that was away finds out too. */
export class AccessVersions {
  constructor(private readonly deps: Dependencies) {}

  raise(userIds: string[]): void {
    const { database, devices } = this.deps;
    // Afterwards and in one order, because locking accounts while a club or a convoy is locked could deadlock.
    database.afterCommit(async () => {
      const inOrder = database.db
        .select({ id: users.id })
        .from(users)
        .where(isAnyOf(users.id, userIds))
        .orderBy(users.id);
      await database.db
        .update(users)
        .set({ accessVersion: sql`${users.accessVersion} + 1` })
        .where(inArray(users.id, inOrder.for('no key update')));
      for (const userId of userIds) devices.sendToUser(userId, { type: 'account-changed' });
    });
  }

  /** For the accounts whose ids a subquery gives now. */
  async raiseFor(readers: SQL): Promise<void> {
    const { rows } = await this.deps.database.db.execute<{ id: string }>(
      sql`select id from (${readers}) readers (id)`,
    );
    this.raise(rows.map(({ id }) => id));
  }
}
