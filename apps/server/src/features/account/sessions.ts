import { DAY_MS } from '@convoy/core';
import { and, eq, lt, ne, type SQL } from 'drizzle-orm';
import type { Caller } from '../../access/caller';
import { Hook } from '../../runtime/hook';
import type { Infrastructure } from '../../infrastructure';
import { hashToken, newToken } from '../../runtime/secrets';
import { sessions } from '../../tables/account';

const MAX_IDLE_MS = 180 * DAY_MS;

export class Sessions {
  /** Runs for each session that ends, for any reason, so that whatever it holds open can be cut. */
  readonly ended = new Hook<Caller>();

  constructor(private readonly deps: Pick<Infrastructure, 'database' | 'clock' | 'jobs'>) {
    deps.jobs.every('end-idle-sessions', '23 4 * * *', () =>
      this.endWhere(lt(sessions.usedAt, new Date(deps.clock.now().getTime() - MAX_IDLE_MS))),
    );
  }

  async begin(userId: string): Promise<{ token: string }> {
    const { database, clock } = this.deps;
    const token = newToken();
    await database.db.insert(sessions).values({ userId, tokenHash: hashToken(token), usedAt: clock.now() });
    return { token };
  }

  async identify(token: string): Promise<Caller | null> {
    const { database, clock } = this.deps;
    const [session] = await database.db
      .select({ id: sessions.id, userId: sessions.userId, usedAt: sessions.usedAt })
      .from(sessions)
      .where(eq(sessions.tokenHash, hashToken(token)));
    if (!session) return null;
    if (clock.now().getTime() - session.usedAt.getTime() > DAY_MS) {
      await database.db.update(sessions).set({ usedAt: clock.now() }).where(eq(sessions.id, session.id));
    }
    return { userId: session.userId, sessionId: session.id };
  }

  end(sessionId: string): Promise<void> {
    return this.endWhere(eq(sessions.id, sessionId));
  }

  endAllOf(userId: string, exceptSessionId?: string): Promise<void> {
    const isOther = exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined;
    return this.endWhere(and(eq(sessions.userId, userId), isOther));
  }

  private endWhere(condition: SQL | undefined): Promise<void> {
    const { database } = this.deps;
    return database.transaction(async () => {
      const ended = await database.db
        .delete(sessions)
        .where(condition)
        .returning({ userId: sessions.userId, sessionId: sessions.id });
      for (const caller of ended) await this.ended.run(caller);
    });
  }
}
