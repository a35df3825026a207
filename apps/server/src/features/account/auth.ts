import { HOUR_MS, MINUTE_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { hash, verify } from '@node-rs/argon2';
import { conflict, invalid, notAllowed, unauthenticated } from '../../runtime/errors';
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

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'mailer' | 'throttle' | 'log'> {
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
    const note = (err: unknown): undefined => void this.deps.log.info({ err }, 'sign-up code not sent');
    const code = await codes.issue(email).catch(note);
    code?.mail().catch(note);
    return sessions.begin(user.id);
  }

  async signIn(email: string, password: string, address: string): Promise<Token> {
    const user = await this.deps.throttle.guess(passwordGuesses(email, address), async () => {
      const found = await this.deps.accounts.findByEmail(email);
      if (found?.passwordHash && (await verify(found.passwordHash, password))) return found;
      throw unauthenticated(t('That email and password do not match'));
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
      if (!user) throw invalid(t('No account has this email. Create one instead.'), 'email');
      await accounts.write(user.id, { emailVerifiedAt: clock.now(), passwordHash, needsPassword: false });
      await sessions.endAllOf(user.id);
      return this.beginSession(user);
    });
  }

  async deleteAccount(email: string, code: string, address: string): Promise<void> {
    await this.redeem(email, code, address);
    const user = await this.deps.accounts.findByEmail(email);
    if (!user) throw invalid(t('No account has this email'), 'email');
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
    const { database, accounts, sessions } = this.deps;
    const user = await this.requirePassword(caller, currentPassword, address);
    const passwordHash = await hash(password);
    await database.transaction(async () => {
      await accounts.write(user.id, { passwordHash, needsPassword: false });
      await sessions.endAllOf(user.id, caller.sessionId);
    });
  }

  async changeEmail(
    caller: Caller,
    { email, code, currentPassword = '' }: { email: string; code: string; currentPassword?: string },
    address: string,
  ): Promise<void> {
    const { accounts, clock, mailer } = this.deps;
    const user = await this.requirePassword(caller, currentPassword, address);
    if (user.email === email && user.emailVerifiedAt) return;
    if (user.email !== email && (await accounts.findByEmail(email)))
      throw conflict(t('Another account has this email'), 'email');
    await this.redeem(email, code, address);
    await accounts.write(user.id, { email, emailVerifiedAt: clock.now() });
    // An address that was never verified may be a stranger's.
    if (!user.emailVerifiedAt) return;
    // The old mailbox may be closed, which must not undo the change. The mailer logs a failure.
    mailer
      .send({
        to: user.email,
        subject: t('Your Car Convoy Social account has a new email address'),
        text: t(
          '@{handle} no longer signs in with this address. If you did not change it, tell whoever runs your club’s server.',
          { handle: user.handle },
        ),
      })
      .catch((err: unknown) => this.deps.log.info({ err }, 'old address not told'));
  }

  private async requirePassword({ userId }: Caller, password: string, address: string): Promise<UserRow> {
    const user = await this.deps.accounts.get(userId);
    await this.deps.throttle.guess(passwordGuesses(user.email, address), async () => {
      if (user.passwordHash && !(await verify(user.passwordHash, password)))
        throw invalid(t('That is not your current password'), 'currentPassword');
    });
    return user;
  }

  /** Whoever reads an address's mail could reset its password, so a code also lifts its lockout. */
  private async redeem(email: string, code: string, address: string): Promise<void> {
    const { throttle, codes } = this.deps;
    await throttle.guess([[WRONG_GUESSES_PER_ADDRESS, address]], () => codes.redeem(email, code));
    await throttle.restore([WRONG_PASSWORDS_PER_EMAIL, email]);
  }

  private async beginSession(user: UserRow): Promise<Token> {
    if (user.suspendedAt) throw notAllowed(t('this account is suspended'));
    return this.deps.sessions.begin(user.id);
  }
}

function passwordGuesses(email: string, address: string): Allowance[] {
  return [
    [WRONG_GUESSES_PER_ADDRESS, address],
    [WRONG_PASSWORDS_PER_EMAIL, email],
  ];
}
