import { API_PREFIX } from '@convoy/contract';
import { HOUR_MS, MINUTE_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { and, eq, gt } from 'drizzle-orm';
import type { Caller } from '../../access/caller';
import type { Infrastructure } from '../../infrastructure';
import { unauthenticated } from '../../runtime/errors';
import { hashToken, newToken } from '../../runtime/secrets';
import { exportLinks, sessions } from '../../tables/account';
import type { Limit } from '../../throttle/throttle';

export const EXPORT_ZIP_PATH = `${API_PREFIX}/me/export.zip`;

/** It only has to last until the download begins. It is not single-use, since some browsers ask twice. */
const LIFE_MS = MINUTE_MS;
const LINKS_PER_ACCOUNT: Limit = { name: 'export-links-per-account', max: 10, windowMs: HOUR_MS };

/** Addresses that stand in for a session, since a browser sends no header with a download that it streams to disk. */
export class ExportLinks {
  constructor(private readonly deps: Pick<Infrastructure, 'database' | 'clock' | 'throttle'>) {}

  async create({ userId, sessionId }: Caller): Promise<{ url: string }> {
    const { database, clock, throttle } = this.deps;
    await throttle.spend([LINKS_PER_ACCOUNT, userId]);
    const ticket = newToken();
    const link = { tokenHash: hashToken(ticket), expiresAt: new Date(clock.now().getTime() + LIFE_MS) };
    await database.db
      .insert(exportLinks)
      .values({ ...link, sessionId })
      .onConflictDoUpdate({ target: exportLinks.sessionId, set: link });
    return { url: `${EXPORT_ZIP_PATH}?${new URLSearchParams({ ticket })}` };
  }

  async ownerOf(ticket: string): Promise<string> {
    const { database, clock } = this.deps;
    const [found] = await database.db
      .select({ userId: sessions.userId })
      .from(exportLinks)
      .innerJoin(sessions, eq(sessions.id, exportLinks.sessionId))
      .where(and(eq(exportLinks.tokenHash, hashToken(ticket)), gt(exportLinks.expiresAt, clock.now())));
    if (!found) throw unauthenticated(t('This link has expired. Export your data again from Settings.'));
    return found.userId;
  }
}
