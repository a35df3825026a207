import { randomInt } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { hash, verify } from '@node-rs/argon2';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { invalid } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { Limit } from '../../throttle/throttle';
import { oneTimeCodes } from '../../tables/account';

const LIFETIME_MINUTES = 10;
const MAX_TRIES = 5;
const CODES_PER_EMAIL: Limit = { name: 'codes-per-email', max: 6, windowMs: HOUR_MS };

/** Six-digit codes that prove someone reads an address's mail. Each address has one at a time. */
export class OneTimeCodes {
  constructor(
    private readonly deps: Pick<Infrastructure, 'database' | 'clock' | 'mailer' | 'throttle' | 'jobs'>,
  ) {
    deps.jobs.every('sweep-codes', '11 * * * *', async () =>
      deps.database.db.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, deps.clock.now())),
    );
  }

  /** Stores a new code, and gives back the step that mails it. */
  async issue(email: string): Promise<{ mail: () => Promise<void> }> {
    const { database, clock, mailer, throttle } = this.deps;
    await throttle.spend([CODES_PER_EMAIL, email]);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const row = {
      // A fast hash of six digits could be reversed in a second.
      codeHash: await hash(code),
      tries: 0,
      expiresAt: new Date(clock.now().getTime() + LIFETIME_MINUTES * MINUTE_MS),
    };
    await database.db
      .insert(oneTimeCodes)
      .values({ email, ...row })
      .onConflictDoUpdate({ target: oneTimeCodes.email, set: row });
    const text = t(
      'Your code is {code}.\n\nIt works once, for {limit} minutes. If you did not ask for it, ignore this email.',
      { code, limit: LIFETIME_MINUTES },
    );
    return {
      mail: () =>
        mailer.send({ to: email, subject: t('{code} is your Car Convoy Social code', { code }), text }),
    };
  }

  /** Uses the code up, or refuses. Call it outside a transaction, or a wrong try would be rolled back. */
  async redeem(email: string, code: string): Promise<void> {
    const { database, clock } = this.deps;
    const isForEmail = eq(oneTimeCodes.email, email);
    const [live] = await database.db
      .update(oneTimeCodes)
      .set({ tries: sql`${oneTimeCodes.tries} + 1` })
      .where(and(isForEmail, lt(oneTimeCodes.tries, MAX_TRIES), gt(oneTimeCodes.expiresAt, clock.now())))
      .returning();
    const spent = invalid(t('That code no longer works. Ask for a new one.'), 'code');
    if (!live) throw spent;
    if (!(await verify(live.codeHash, code)))
      throw invalid(t('That is not the code in the latest email'), 'code');
    const { rowCount } = await database.db
      .delete(oneTimeCodes)
      .where(and(isForEmail, eq(oneTimeCodes.codeHash, live.codeHash)));
    if (rowCount === 0) throw spent;
  }
}
