import { eq, sql } from 'drizzle-orm';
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
    // One at a time and afterwards, because locking accounts while a club or a convoy is locked could deadlock.
    for (const userId of userIds)
      database.afterCommit(async () => {
        await database.db
          .update(users)
          .set({ accessVersion: sql`${users.accessVersion} + 1` })
          .where(eq(users.id, userId));
        devices.sendToUser(userId, { type: 'account-changed' });
      });
  }
}
