import { HOUR_MS, MINUTE_MS } from '@convoy/core';
import { hash, verify } from '@node-rs/argon2';
import { invalid, notAllowed, unauthenticated } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { Allowance, Limit } from '../../throttle/throttle';
import type { Accounts } from './accounts';
import type { OneTimeCodes } from './one-time-codes';
import type { Caller } from '../../access/caller';
import type { Sessions } from './sessions';
import type { UserRow } from '../../tables/account';

// The limits per network address leave room for a whole club behind one carrier's address.
const MAILS_PER_ADDRESS: Limit = { name: 'mails-per-address', max: 1000, windowMs: HOUR_MS };
const WRONG_GUESSES_PER_ADDRESS: Limit = { name: 'guesses-per-address', max: 300, windowMs: 15 * MINUTE_MS };
const WRONG_PASSWORDS_PER_EMAIL: Limit = { name: 'passwords-per-email', max: 10, windowMs: 15 * MINUTE_MS };

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'throttle'> {
  accounts: Accounts;
  sessions: Sessions;
  codes: OneTimeCodes;
}

type Token = { token: string };

/** The ways of proving who you are. `address` is always the caller's network address. */
export class Auth {
  constructor(private readonly deps: Dependencies) {}

  async signUp(email: string, password: string, address: string): Promise<Token> {
    const { accounts, sessions, codes, throttle } = this.deps;
    await throttle.spend([MAILS_PER_ADDRESS, address]);
    const user = await accounts.create(email, await hash(password));
    // Sign-up works at once, even with mail down: the mailer logs a failure, and a new code can be asked for.
    const code = await codes.issue(email).catch(() => null);
    code?.mail().catch(() => {});
    return sessions.begin(user.id);
  }

  async signIn(email: string, password: string, address: string): Promise<Token> {
    const user = await this.deps.throttle.guess(passwordGuesses(email, address), async () => {
      const found = await this.deps.accounts.findByEmail(email);
      if (found?.passwordHash && (await verify(found.passwordHash, password))) return found;
      throw unauthenticated('That email and password do not match');
    });
    return this.beginSession(user);
  }

  async requestCode(email: string, address: string): Promise<void> {
    await this.deps.throttle.spend([MAILS_PER_ADDRESS, address]);
    const code = await this.deps.codes.issue(email);
    await code.mail();
  }

  /** Also signs up an address that has no account. */
  async signInWithCode(email: string, code: string, address: string): Promise<Token> {
    const { database, accounts, sessions, clock } = this.deps;
    await this.redeem(email, code, address);
    return database.transaction(async () => {
      const user = (await accounts.findByEmail(email)) ?? (await accounts.create(email, null));
      if (!user.emailVerifiedAt) {
        // Whoever set the password never showed that the address was theirs.
        await sessions.endAllOf(user.id);
        const needsPassword = user.passwordHash !== null;
        await accounts.write(user.id, { emailVerifiedAt: clock.now(), passwordHash: null, needsPassword });
      }
      return this.beginSession(user);
    });
  }

  async resetPassword(email: string, code: string, password: string, address: string): Promise<Token> {
    const { database, accounts, sessions, clock } = this.deps;
    await this.redeem(email, code, address);
    const passwordHash = await hash(password);
    return database.transaction(async () => {
      const user = await accounts.findByEmail(email);
      if (!user) throw invalid('No account has this email. Create one instead.', 'email');
      await accounts.write(user.id, { emailVerifiedAt: clock.now(), passwordHash, needsPassword: false });
      await sessions.endAllOf(user.id);
      return this.beginSession(user);
    });
  }

  async deleteAccount(email: string, code: string, address: string): Promise<void> {
    await this.redeem(email, code, address);
    const user = await this.deps.accounts.findByEmail(email);
    if (!user) throw invalid('No account has this email', 'email');
    await this.deps.accounts.delete(user.id);
  }

  async verifyEmail({ userId }: Caller, code: string, address: string): Promise<void> {
    const { accounts, clock } = this.deps;
    await this.redeem((await accounts.get(userId)).email, code, address);
    await accounts.write(userId, { emailVerifiedAt: clock.now() });
  }

  async changePassword(
    caller: Caller,
    password: string,
    currentPassword: string,
    address: string,
  ): Promise<void> {
    const { database, accounts, sessions, throttle } = this.deps;
    const user = await accounts.get(caller.userId);
    await throttle.guess(passwordGuesses(user.email, address), async () => {
      if (user.passwordHash && !(await verify(user.passwordHash, currentPassword))) {
        throw invalid('That is not your current password', 'currentPassword');
      }
    });
    const passwordHash = await hash(password);
    await database.transaction(async () => {
      await accounts.write(user.id, { passwordHash, needsPassword: false });
      await sessions.endAllOf(user.id, caller.sessionId);
    });
  }

  private redeem(email: string, code: string, address: string): Promise<void> {
    const { throttle, codes } = this.deps;
    return throttle.guess([[WRONG_GUESSES_PER_ADDRESS, address]], () => codes.redeem(email, code));
  }

  private async beginSession(user: UserRow): Promise<Token> {
    if (user.suspendedAt) throw notAllowed('this account is suspended');
    return this.deps.sessions.begin(user.id);
  }
}

function passwordGuesses(email: string, address: string): Allowance[] {
  return [
    [WRONG_GUESSES_PER_ADDRESS, address],
    [WRONG_PASSWORDS_PER_EMAIL, email],
  ];
}
