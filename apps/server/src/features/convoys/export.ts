import { eq } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { convoyAlerts, convoyMembers, convoys } from '../../tables/convoys';

/** An account's own part in convoys. There are no positions, because none is stored. */
export async function exportConvoys({ db }: Database, userId: string): Promise<object> {
  const { id, name, destName, startedAt, endedAt } = convoys;
  const { status, visibility, carId, joinedAt, leftAt } = convoyMembers;
  const { convoyId, kind, sentAt } = convoyAlerts;
  return {
    memberships: await db
      .select({ id, name, destName, startedAt, endedAt, status, visibility, carId, joinedAt, leftAt })
      .from(convoyMembers)
      .innerJoin(convoys, eq(id, convoyMembers.convoyId))
      .where(eq(convoyMembers.userId, userId))
      .orderBy(joinedAt),
    alerts: await db
      .select({ convoyId, kind, sentAt })
      .from(convoyAlerts)
      .where(eq(convoyAlerts.senderId, userId))
      .orderBy(sentAt),
  };
}
