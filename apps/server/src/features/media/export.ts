import { open } from 'node:fs/promises';
import { basename, extname, join } from 'node:path';
import type { Media } from '@convoy/contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { everyRow } from '../../database/paging';
import { media, type MediaRow } from '../../tables/media';
import { type DataExport, EXPORT_PAGE_SIZE } from '../account/data-export';
import type { MediaFiles } from './media-files';
import { type MediaLibrary, toMedia } from './media-library';

/** `file` is its name in the zip. */
const exported = (item: Media): Media & { file: string } => ({
  ...item,
  file: `media/${item.id}${extname(item.url)}`,
});

/** Gives each row of an export the photos or clip that it holds. */
export async function withMedia<Row extends { id: string }>(
  library: MediaLibrary,
  kind: NonNullable<MediaRow['ownerKind']>,
  rows: Row[],
): Promise<(Row & { media: Media[] })[]> {
  const mediaOf = await library.heldBy(
    kind,
    rows.map(({ id }) => id),
  );
  return rows.map((row) => ({ ...row, media: mediaOf(row.id).map(exported) }));
}

export function exportMedia(dataExport: DataExport, { db }: Database, files: MediaFiles): void {
  const uploadsOf = (userId: string): AsyncIterable<MediaRow> =>
    everyRow([media.createdAt, media.id], EXPORT_PAGE_SIZE, (page) =>
      page(db.select().from(media).$dynamic(), eq(media.uploaderId, userId)),
    );

  dataExport.add('media', async function* (userId) {
    for await (const row of uploadsOf(userId))
      yield { ...exported(toMedia(row)), usedFor: row.ownerKind, createdAt: row.createdAt };
  });

  dataExport.addFiles(async function* (userId) {
    for await (const row of uploadsOf(userId)) {
      const { file: name, url } = exported(toMedia(row));
      try {
        const file = await open(join(files.root, files.pathOf(row.id), basename(url)));
        yield { name, content: file.createReadStream(), isCompressed: true };
      } catch (error) {
        // It has just been deleted, or is still being uploaded.
        if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      }
    }
  });
}
