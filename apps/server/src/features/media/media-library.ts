import { API_PREFIX, type Media, type MediaKind } from '@convoy/contract';
import { DAY_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { and, eq, inArray, isNull, lt, notInArray, or, type SQL, sql } from 'drizzle-orm';
import type { AudienceKind } from '../../access/media';
import { invalid } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { Queue } from '../../database/jobs';
import type { Accounts } from '../account/accounts';
import type { MediaFiles } from './media-files';
import { media, type MediaRow, type OWNER_KINDS } from '../../tables/media';

export const MEDIA_PATH = `${API_PREFIX}/media`;
export const UNCLAIMED_LIFETIME_MS = 7 * DAY_MS;

type OwnerKind = (typeof OWNER_KINDS)[number];

export interface Claim {
  userId: string;
  owner: { kind: OwnerKind; id: string };
  /** Everything that the owner is to hold, in order. */
  mediaIds: string[];
  /** Null lets anyone who has the address fetch it. */
  audience: { kind: AudienceKind; id: string } | null;
  /** Photos alone unless given. */
  kinds?: readonly MediaKind[];
}

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'jobs'> {
  accounts: Accounts;
  files: MediaFiles;
}

export function toMedia({ id, kind, width, height, hasPoster }: MediaRow): Media {
  return {
    id,
    kind,
    width,
    height,
    url: `${MEDIA_PATH}/${id}/${kind === 'photo' ? 'full.jpg' : 'clip.mp4'}`,
    posterUrl: hasPoster ? `${MEDIA_PATH}/${id}/poster.jpg` : null,
  };
}

function ownedBy(kind: OwnerKind, ownerIds: string[]): SQL | undefined {
  return and(eq(media.ownerKind, kind), inArray(media.ownerId, ownerIds));
}

/** Which post, car, avatar, club or message holds each upload. Every method joins the caller's transaction. */
export class MediaLibrary {
  private readonly removals: Queue<{ ids: string[] }>;

  constructor(private readonly deps: Dependencies) {
    const { jobs, files, accounts } = deps;
    this.removals = jobs.define('remove-media-files', async ({ ids }) => {
      for (const id of ids) await files.remove(id);
    });
    jobs.every('sweep-media', '41 * * * *', () => this.sweep());
    accounts.deleting.add(({ userId }) =>
      this.removeWhere(and(eq(media.uploaderId, userId), sql`${media.ownerKind} is distinct from 'club'`)),
    );
  }

  /** Makes an owner hold exactly these uploads and releases its others. Repeating it changes nothing. */
  claim({ userId, owner, mediaIds, audience, kinds = ['photo'] }: Claim): Promise<Media[]> {
    const { database } = this.deps;
    const isHeld = ownedBy(owner.kind, [owner.id]);
    const isFree = and(isNull(media.ownerId), eq(media.uploaderId, userId));
    return database.transaction(async () => {
      const claimed: Media[] = [];
      for (const [position, id] of [...new Set(mediaIds)].entries()) {
        const [row] = await database.db
          .update(media)
          .set({
            ownerKind: owner.kind,
            ownerId: owner.id,
            position,
            audienceKind: audience?.kind ?? null,
            audienceId: audience?.id ?? null,
          })
          .where(and(eq(media.id, id), or(isHeld, isFree)))
          .returning();
        if (!row) throw invalid(t('A photo or clip is no longer available. Add it again.'), 'mediaIds');
        if (!kinds.includes(row.kind))
          throw invalid(
            row.kind === 'clip' ? t('A clip cannot be used here') : t('A photo cannot be used here'),
            'mediaIds',
          );
        claimed.push(toMedia(row));
      }
      await this.removeWhere(and(isHeld, notInArray(media.id, mediaIds)));
      return claimed;
    });
  }

  /** Deletes what these owners hold. The addresses answer 404 from the commit on, and a job removes the files. */
  release(kind: OwnerKind, ownerIds: string[]): Promise<void> {
    return this.removeWhere(ownedBy(kind, ownerIds));
  }

  /** The media of a page of owners, in order and in one query. */
  async heldBy(kind: OwnerKind, ownerIds: string[]): Promise<(ownerId: string) => Media[]> {
    const { db } = this.deps.database;
    const rows = await db.select().from(media).where(ownedBy(kind, ownerIds)).orderBy(media.position);
    const byOwner = new Map<string | null, Media[]>(ownerIds.map((id) => [id, []]));
    for (const row of rows) byOwner.get(row.ownerId)?.push(toMedia(row));
    return (ownerId) => byOwner.get(ownerId) ?? [];
  }

  async find(id: string): Promise<MediaRow | undefined> {
    const [row] = await this.deps.database.db.select().from(media).where(eq(media.id, id));
    return row;
  }

  async sweep(): Promise<void> {
    const nowMs = this.deps.clock.now().getTime();
    const isOld = lt(media.createdAt, new Date(nowMs - UNCLAIMED_LIFETIME_MS));
    await this.removeWhere(and(isNull(media.ownerId), isOld));
    await this.deps.files.removeIncomingBefore(new Date(nowMs - DAY_MS));
  }

  private removeWhere(condition: SQL | undefined): Promise<void> {
    const { database } = this.deps;
    return database.transaction(async () => {
      const removed = await database.db.delete(media).where(condition).returning({ id: media.id });
      if (removed.length > 0) await this.removals.enqueue({ ids: removed.map(({ id }) => id) });
    });
  }
}
