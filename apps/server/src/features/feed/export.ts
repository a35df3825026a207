import { and, eq, getTableColumns } from 'drizzle-orm';
import { maySeePost } from '../../access/posts';
import type { Database } from '../../database/database';
import { everyRow } from '../../database/paging';
import { users } from '../../tables/account';
import { clubs } from '../../tables/clubs';
import { comments, hiddenZones, posts, reactions } from '../../tables/feed';
import { cars } from '../../tables/garage';
import { type DataExport, EXPORT_PAGE_SIZE } from '../account/data-export';
import { carLabelColumns } from '../garage/garage';
import { withMedia } from '../media/export';
import type { MediaLibrary } from '../media/media-library';

export function exportFeed(dataExport: DataExport, { db }: Database, media: MediaLibrary): void {
  dataExport.add('posts', (userId) =>
    everyRow([posts.createdAt, posts.id], EXPORT_PAGE_SIZE, async (page) => {
      const query = db
        .select({ ...getTableColumns(posts), car: carLabelColumns, clubName: clubs.name })
        .from(posts)
        .leftJoin(cars, eq(cars.id, posts.carId))
        .leftJoin(clubs, eq(clubs.id, posts.clubId));
      return withMedia(media, 'post', await page(query.$dynamic(), eq(posts.authorId, userId)));
    }),
  );

  dataExport.add('comments', (userId) =>
    everyRow([comments.createdAt, comments.id], EXPORT_PAGE_SIZE, (page) => {
      const query = db
        .select({ ...getTableColumns(comments), postAuthorHandle: users.handle })
        .from(comments)
        .leftJoin(posts, and(eq(posts.id, comments.postId), maySeePost(userId)))
        .leftJoin(users, eq(users.id, posts.authorId));
      return page(query.$dynamic(), eq(comments.authorId, userId));
    }),
  );

  dataExport.add('reactions', (userId) =>
    everyRow([reactions.createdAt, reactions.postId], EXPORT_PAGE_SIZE, (page) => {
      const query = db
        .select({ ...getTableColumns(reactions), id: reactions.postId, postAuthorHandle: users.handle })
        .from(reactions)
        .leftJoin(posts, and(eq(posts.id, reactions.postId), maySeePost(userId)))
        .leftJoin(users, eq(users.id, posts.authorId));
      return page(query.$dynamic(), eq(reactions.userId, userId));
    }),
  );

  dataExport.add('hiddenZones', (userId) =>
    db.select().from(hiddenZones).where(eq(hiddenZones.userId, userId)),
  );
}
