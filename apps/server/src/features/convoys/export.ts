import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { convoyAlerts, convoyInvites, convoyMembers, convoys } from '../../tables/convoys';
import { cars } from '../../tables/garage';
import type { DataExport } from '../account/data-export';
import { carLabelColumns } from '../garage/garage';

/** An account's own part in convoys. There are no positions, because none is stored. */
export function exportConvoys(dataExport: DataExport, { db }: Database): void {
  const { id, name, startedAt, endedAt } = convoys;
  const { status, visibility, carId, joinedAt, leftAt, asLeft } = convoyMembers;
  const { convoyId, kind, sentAt } = convoyAlerts;
  const destName = sql`coalesce(${asLeft} -> 'course' ->> 'destName', ${convoys.destName})`;
  dataExport.add('convoys', async (userId) => ({
    memberships: await db
      .select({
        ...{ id, name, destName, startedAt, endedAt, status, visibility, joinedAt, leftAt },
        carId,
        car: carLabelColumns,
        failedChecks: convoyMembers.failedChecks,
      })
      .from(convoyMembers)
      .innerJoin(convoys, eq(id, convoyMembers.convoyId))
      .leftJoin(cars, eq(cars.id, carId))
      .where(eq(convoyMembers.userId, userId))
      .orderBy(joinedAt),
    invitations: await db
      .select({ id, name, invitedAt: convoyInvites.createdAt })
      .from(convoyInvites)
      .innerJoin(convoys, eq(id, convoyInvites.convoyId))
      .where(eq(convoyInvites.userId, userId)),
    alerts: await db
      .select({ convoyId, convoyName: name, kind, sentAt })
      .from(convoyAlerts)
      .innerJoin(convoys, eq(id, convoyId))
      .where(eq(convoyAlerts.senderId, userId))
      .orderBy(sentAt),
  }));
}
