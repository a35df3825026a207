import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { copyFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MAX_CLIP_BYTES, type Media } from '@convoy/contract';
import { HOUR_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { and, eq, isNull } from 'drizzle-orm';
import pLimit from 'p-limit';
import { onlyRow } from '../../database/queries';
import { requireDiskRoom } from '../../runtime/disk';
import { invalid, tooLarge } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import { convert } from './convert/convert';
import type { MediaFiles } from './media-files';
import { toMedia } from './media-library';
import { media } from '../../tables/media';

const UPLOADS_PER_ACCOUNT = { name: 'uploads', max: 300, windowMs: HOUR_MS };
/** sharp borrows from Node's pool of four threads, which file reads need too. */
const CONVERSIONS_AT_ONCE = 2;

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'throttle' | 'settings'> {
  files: MediaFiles;
}

export class Uploads {
  private readonly inTurn = pLimit(CONVERSIONS_AT_ONCE);

  constructor(private readonly deps: Dependencies) {}

  /**
   * Checks and converts a file, and keeps the result for something to claim. The original is never kept.
   * A clip takes a copy of the photo `posterId`, which is then swept like any upload that nothing claims.
   */
  async add(
    uploaderId: string,
    content: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
    posterId?: string,
  ): Promise<Media> {
    const { database, clock, throttle, files } = this.deps;
    await throttle.spend([UPLOADS_PER_ACCOUNT, uploaderId]);
    await requireDiskRoom(this.deps.settings);
    const id = randomUUID();
    try {
      const folder = await files.prepare(id);
      const source = join(folder, 'original');
      await pipeline(withinSizeLimit(content), createWriteStream(source));
      const converted = await this.inTurn(() => convert({ source, folder }));
      await rm(source);
      if (posterId) {
        if (converted.kind !== 'clip') throw invalid(t('Only a clip has a poster'), 'posterId');
        await copyFile(await this.findPoster(uploaderId, posterId), join(folder, 'poster.jpg'));
      }
      // The row comes first: after a crash the sweep finds a row without files, but not files without a row.
      const values = {
        id,
        uploaderId,
        ...converted,
        hasPoster: posterId !== undefined,
        createdAt: clock.now(),
      };
      const row = onlyRow(await database.db.insert(media).values(values).returning());
      await files.publish(id);
      return toMedia(row);
    } catch (error) {
      await files.remove(id);
      throw error;
    }
  }

  private async findPoster(uploaderId: string, id: string): Promise<string> {
    const { database, files } = this.deps;
    const isFreePhoto = and(eq(media.uploaderId, uploaderId), eq(media.kind, 'photo'), isNull(media.ownerId));
    if ((await database.db.$count(media, and(eq(media.id, id), isFreePhoto))) === 0)
      throw invalid(t('A poster must be a photo that you have uploaded and not used'), 'posterId');
    return join(files.root, files.pathOf(id), 'feed.jpg');
  }
}

async function* withinSizeLimit(
  content: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): AsyncIterable<Uint8Array> {
  let bytes = 0;
  for await (const chunk of content) {
    bytes += chunk.length;
    if (bytes > MAX_CLIP_BYTES)
      throw tooLarge(t('A file can be at most {limit} MB', { limit: MAX_CLIP_BYTES / 1e6 }));
    yield chunk;
  }
}
