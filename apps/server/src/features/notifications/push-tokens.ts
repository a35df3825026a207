import type { WebPushSubscription } from '@convoy/contract';
import { and, eq, ne } from 'drizzle-orm';
import type { Infrastructure } from '../../infrastructure';
import { type PushTokenRow, pushTokens } from '../../tables/notifications';
import { requireUsableSubscription } from './web-subscription';

export class PushTokens {
  constructor(private readonly deps: Pick<Infrastructure, 'database'>) {}

  /** A phone has one owner: the token leaves any session that signed out there without reaching the server. */
  register(sessionId: string, token: string, browserKeys: PushTokenRow['browserKeys'] = null): Promise<void> {
    const { database } = this.deps;
    return database.transaction(async () => {
      await database.db
        .delete(pushTokens)
        .where(and(eq(pushTokens.sessionId, sessionId), ne(pushTokens.token, token)));
      await database.db
        .insert(pushTokens)
        .values({ sessionId, token, browserKeys })
        .onConflictDoUpdate({ target: pushTokens.token, set: { sessionId, browserKeys } });
    });
  }

  async subscribe(sessionId: string, subscription: WebPushSubscription): Promise<void> {
    requireUsableSubscription(subscription);
    await this.register(sessionId, subscription.endpoint, subscription.keys);
  }

  async forgetOf(sessionId: string): Promise<void> {
    await this.deps.database.db.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
  }

  async reject(tokenId: string): Promise<void> {
    await this.deps.database.db.delete(pushTokens).where(eq(pushTokens.id, tokenId));
  }
}
