import { randomInt } from 'node:crypto';
import { CONVOY_CODE_LENGTH } from '@convoy/contract';
import { MINUTE_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { eq } from 'drizzle-orm';
import { notFound, type Refusal } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { Limit } from '../../throttle/throttle';
import { convoys } from '../../tables/convoys';

/** No 0, O, 1, I or L. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const GUESSES_PER_ACCOUNT: Limit = { name: 'convoy-codes-per-account', max: 10, windowMs: 15 * MINUTE_MS };
const GUESSES_PER_ADDRESS: Limit = { name: 'convoy-codes-per-address', max: 200, windowMs: 15 * MINUTE_MS };

export function unknownCode(): Refusal {
  return notFound(t('No convoy has that code. It may have ended, or its code may have changed.'), 'code');
}

export class ConvoyCodes {
  constructor(private readonly deps: Pick<Infrastructure, 'database' | 'throttle'>) {}

  async unused(): Promise<string> {
    const code = Array.from({ length: CONVOY_CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join(
      '',
    );
    return (await this.lookUp(code)) ? this.unused() : code;
  }

  /** The id of the convoy that has this code. Wrong guesses are limited. */
  resolve(code: string, userId: string, address: string): Promise<string> {
    return this.deps.throttle.guess(
      [
        [GUESSES_PER_ACCOUNT, userId],
        [GUESSES_PER_ADDRESS, address],
      ],
      async () => (await this.lookUp(code)) ?? Promise.reject(unknownCode()),
    );
  }

  private async lookUp(code: string): Promise<string | undefined> {
    const [convoy] = await this.deps.database.db
      .select({ id: convoys.id })
      .from(convoys)
      .where(eq(convoys.code, code));
    return convoy?.id;
  }
}
