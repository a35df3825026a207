import { MINUTE_MS } from '@convoy/core';
import { and, count, eq, gt, lt, sql } from 'drizzle-orm';
import type { Infrastructure } from '../../infrastructure';
import { leaderboardEntries as entries } from '../../tables/drives';

const EXACT_RANKS = 2000;
const BAND_M = 1000;
const CENSUS_LIFE_MS = MINUTE_MS;

type Census = { band: number; count: number }[];

/**
 * Counts who is ahead on a global board without reading all of it. Near the top the count is exact. Further down, those
 * a kilometre or more ahead come from a census that is at most a minute old.
 */
export class GlobalRanks {
  private readonly censuses = new Map<string, { takenAt: number; census: Census }>();

  constructor(private readonly deps: Pick<Infrastructure, 'database' | 'clock'>) {}

  async countAhead(period: string, distanceM: number): Promise<number> {
    const { db } = this.deps.database;
    const isAhead = and(eq(entries.period, period), gt(entries.distanceM, distanceM));
    const nearest = db.select({ distanceM: entries.distanceM }).from(entries).where(isAhead);
    const nearestCount = await db.$count(nearest.orderBy(entries.distanceM).limit(EXACT_RANKS).as('nearest'));
    if (nearestCount < EXACT_RANKS) return nearestCount;
    const ownBand = Math.floor(distanceM / BAND_M);
    const inOwnBand = await db.$count(entries, and(isAhead, lt(entries.distanceM, (ownBand + 1) * BAND_M)));
    const census = await this.censusOf(period);
    return census.reduce((total, each) => total + (each.band > ownBand ? each.count : 0), inOwnBand);
  }

  private async censusOf(period: string): Promise<Census> {
    const now = this.deps.clock.now().getTime();
    for (const [key, { takenAt }] of this.censuses)
      if (now - takenAt > CENSUS_LIFE_MS) this.censuses.delete(key);
    const known = this.censuses.get(period);
    if (known) return known.census;
    const census = await this.deps.database.db
      .select({ band: sql<number>`(${entries.distanceM} / ${BAND_M})::int`, count: count() })
      .from(entries)
      .where(eq(entries.period, period))
      .groupBy(sql`1`);
    this.censuses.set(period, { takenAt: now, census });
    return census;
  }
}
