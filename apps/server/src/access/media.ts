import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import type { AUDIENCE_KINDS, MediaRow } from '../tables/media';
import { maySeeClubContent } from './clubs';
import { maySeeAuthor, NOBODY } from './people';

export type AudienceKind = (typeof AUDIENCE_KINDS)[number];
type AudienceRule = (viewerId: string, audienceId: string, item: MediaRow) => Promise<boolean>;

type Exception = (viewerId: string, item: MediaRow) => Promise<boolean>;

/** Decided at each request, so that leaving a club, or its turning private, takes effect at once. */
export class MediaAccess {
  private readonly rules = new Map<AudienceKind, AudienceRule>();
  private readonly exceptions: Exception[] = [];

  constructor(private readonly deps: { database: Database }) {
    this.define('club', (viewerId, clubId) => this.holds(maySeeClubContent(viewerId, clubId)));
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
    if (await this.isShownTo(viewerId ?? NOBODY, item)) return true;
    for (const rule of this.exceptions) if (viewerId && (await rule(viewerId, item))) return true;
    return false;
  }

  private async isShownTo(viewerId: string, item: MediaRow): Promise<boolean> {
    const { ownerKind, uploaderId, audienceKind, audienceId } = item;
    const goesWithAuthor = ownerKind === 'post' || ownerKind === 'car';
    if (goesWithAuthor && !(await this.holds(maySeeAuthor(viewerId, sql`${uploaderId}::uuid`)))) return false;
    if (audienceKind === null || audienceId === null) return true;
    return (await this.rules.get(audienceKind)?.(viewerId, audienceId, item)) ?? false;
  }

  private async holds(condition: SQL): Promise<boolean> {
    const { rows } = await this.deps.database.db.execute<{ holds: boolean }>(
      sql`select ${condition} as holds`,
    );
    return rows[0]?.holds === true;
  }
}
