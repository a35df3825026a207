import { SECOND_MS } from '@convoy/core';
import { formatDuration, t } from '@convoy/words';
import { eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { onlyRow } from '../database/queries';
import { tooMany } from '../runtime/errors';
import type { Clock } from '../runtime/clock';
import type { Jobs } from '../database/jobs';
import { hashToken } from '../runtime/secrets';
import { throttleWindows } from '../tables/throttle';

export interface Limit {
  name: string;
  max: number;
  windowMs: number;
}

/** A limit, and whose allowance it is: an account, an email or a network address. */
export type Allowance = [limit: Limit, subject: string];

const keyOf = ([limit, subject]: Allowance): string => hashToken(`${limit.name}:${subject}`);

/** Counts attempts in the database, so that limits hold across nodes and restarts. Call it outside a transaction. */
export class Throttle {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every('sweep-throttles', '7 * * * *', async () =>
      database.db.delete(throttleWindows).where(lt(throttleWindows.endsAt, clock.now())),
    );
  }

  /** Uses one attempt of each allowance, and refuses with 429 past any of them. */
  async spend(...allowances: Allowance[]): Promise<void> {
    const now = this.clock.now();
    const hasLapsed = lt(throttleWindows.endsAt, now);
    for (const allowance of allowances) {
      const [limit] = allowance;
      const window = await this.database.db
        .insert(throttleWindows)
        .values({ keyHash: keyOf(allowance), count: 1, endsAt: new Date(now.getTime() + limit.windowMs) })
        .onConflictDoUpdate({
          target: throttleWindows.keyHash,
          set: {
            count: sql`case when ${hasLapsed} then 1 else ${throttleWindows.count} + 1 end`,
            endsAt: sql`case when ${hasLapsed} then excluded.ends_at else ${throttleWindows.endsAt} end`,
          },
        })
        .returning()
        .then(onlyRow);
      if (window.count > limit.max) {
        const waitS = (window.endsAt.getTime() - now.getTime()) / SECOND_MS;
        throw tooMany(t('Too many tries. Try again in {duration}.', { duration: formatDuration(waitS) }));
      }
    }
  }

  /** Gives a whole allowance back. */
  async restore(allowance: Allowance): Promise<void> {
    await this.database.db.delete(throttleWindows).where(eq(throttleWindows.keyHash, keyOf(allowance)));
  }

  /** Limits wrong guesses. Each is paid for first, so parallel ones cannot slip through, and refunded if right. */
  async guess<Result>(allowances: Allowance[], attempt: () => Promise<Result>): Promise<Result> {
    await this.spend(...allowances);
    const result = await attempt();
    for (const allowance of allowances) {
      await this.database.db
        .update(throttleWindows)
        .set({ count: sql`${throttleWindows.count} - 1` })
        .where(eq(throttleWindows.keyHash, keyOf(allowance)));
    }
    return result;
  }
}
