import { isDeepStrictEqual } from 'node:util';
import type { CourseChange, RoutePlan } from '@convoy/contract';
import { eq } from 'drizzle-orm';
import { requireLeader, requireMaySeePositions } from '../../access/convoys';
import { outdated } from '../../edits/versions';
import type { Infrastructure } from '../../infrastructure';
import { requireNotEnded, type Roster } from '../../access/roster';
import type { Rosters } from './rosters';
import { convoyPlans } from '../../tables/convoys';

/** A convoy's destination and the route planned to it. */
export class ConvoyPlans {
  constructor(private readonly deps: Pick<Infrastructure, 'database'> & { rosters: Rosters }) {}

  async get(userId: string, convoyId: string): Promise<RoutePlan | null> {
    requireMaySeePositions(await this.deps.rosters.get(convoyId), userId);
    return this.find(convoyId);
  }

  async find(convoyId: string): Promise<RoutePlan | null> {
    const [row] = await this.deps.database.db
      .select()
      .from(convoyPlans)
      .where(eq(convoyPlans.convoyId, convoyId));
    return row?.plan ?? null;
  }

  change(
    leaderId: string,
    convoyId: string,
    { destination, plan, planRevision: basedOn }: CourseChange,
  ): Promise<Roster> {
    const { database, rosters } = this.deps;
    return rosters.change(convoyId, async (roster) => {
      requireLeader(roster, leaderId);
      requireNotEnded(roster);
      const { name: destName, lat: destLat, lon: destLon } = plan?.destination ?? destination;
      if (basedOn !== undefined && basedOn !== roster.details.planRevision) {
        const stored = { ...roster.details, plan: await this.find(convoyId) };
        // A repeat after a lost reply, which must not reroute every car again.
        if (isDeepStrictEqual(stored, { ...stored, destName, destLat, destLon, plan })) return;
        throw outdated();
      }
      await database.db.delete(convoyPlans).where(eq(convoyPlans.convoyId, convoyId));
      if (plan) await database.db.insert(convoyPlans).values({ convoyId, plan });
      const planRevision = roster.details.planRevision + 1;
      await rosters.writeConvoy(convoyId, {
        destName,
        destLat,
        destLon,
        planRevision,
        hasPlan: plan !== null,
        calledStop: null,
      });
    });
  }
}
