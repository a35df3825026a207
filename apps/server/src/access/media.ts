import { sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import type { AUDIENCE_KINDS, MediaRow } from '../tables/media';
import { maySeeClubContent } from './clubs';

export type AudienceKind = (typeof AUDIENCE_KINDS)[number];
type AudienceRule = (viewerId: string, audienceId: string, item: MediaRow) => Promise<boolean>;

type Exception = (viewerId: string, item: MediaRow) => Promise<boolean>;

/** Stands for a viewer who is signed out: it is a member of nothing. */
const NOBODY = '00000000-0000-0000-0000-000000000000';

/** Decided at each request, so that leaving a club, or its turning private, takes effect at once. */
export class MediaAccess {
  private readonly rules = new Map<AudienceKind, AudienceRule>();
  private readonly exceptions: Exception[] = [];

  constructor({ database }: { database: Database }) {
    this.define('club', async (viewerId, clubId) => {
      const { rows } = await database.db.execute<{ allowed: boolean }>(
        sql`select ${maySeeClubContent(viewerId, clubId)} as allowed`,
      );
      return rows[0]?.allowed === true;
    });
  }

  /** Says who is in a kind of audience. One that has no rule admits nobody. */
  define(kind: AudienceKind, rule: AudienceRule): void {
    this.rules.set(kind, rule);
  }

  /** Lets some signed-in viewers see an item whatever its audience. */
  addException(rule: Exception): void {
    this.exceptions.push(rule);
  }

  async maySee(viewerId: string | undefined, item: MediaRow): Promise<boolean> {
    if (item.audienceKind === null || item.audienceId === null) return true;
    if (await this.rules.get(item.audienceKind)?.(viewerId ?? NOBODY, item.audienceId, item)) return true;
    for (const rule of this.exceptions) if (viewerId && (await rule(viewerId, item))) return true;
    return false;
  }
}
