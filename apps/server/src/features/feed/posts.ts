import {
  MEDIA_KINDS,
  type NewComment,
  type NewPost,
  type Page,
  type PageQuery,
  type PostComment,
} from '@convoy/contract';
import { HOUR_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { requireClubMember } from '../../access/clubs';
import { mayDeleteComment, maySeeResponse, requireMayDeletePost } from '../../access/posts';
import { pageByTime } from '../../database/paging';
import { conflict, invalid, notAllowed, notFound } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { Limit } from '../../throttle/throttle';
import type { Accounts } from '../account/accounts';
import { lockUser, personColumns } from '../account/people';
import { users } from '../../tables/account';
import type { Notifications } from '../notifications/notifications';
import type { Clubs } from '../clubs/clubs';
import { requireOwnCar } from '../garage/garage';
import { cars } from '../../tables/garage';
import type { MediaLibrary } from '../media/media-library';
import type { Feeds, PostView } from './feeds';
import { cellOf } from './local-area';
import type { PostedDrives } from './posted-drives';
import { comments, posts, reactions } from '../../tables/feed';

const POSTS_PER_ACCOUNT: Limit = { name: 'posts-per-account', max: 200, windowMs: HOUR_MS };
const COMMENTS_PER_ACCOUNT: Limit = { name: 'comments-per-account', max: 300, windowMs: HOUR_MS };

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'throttle'> {
  accounts: Accounts;
  clubs: Clubs;
  feeds: Feeds;
  media: MediaLibrary;
  notifications: Notifications;
  postedDrives: PostedDrives;
}

/** Writing posts, reactions and comments. */
export class Posts {
  constructor(private readonly deps: Dependencies) {
    deps.clubs.deleting.add(({ clubId }) => this.removeWhere(eq(posts.clubId, clubId)));
  }

  async create(
    authorId: string,
    { id, caption, carId, clubId, driveId, isLocal, mediaIds }: NewPost,
  ): Promise<PostView> {
    const { database, clock, throttle, feeds, media, postedDrives } = this.deps;
    if (!caption && !driveId && mediaIds.length === 0)
      throw invalid(t('Add a caption, a photo or a drive'), 'caption');
    await throttle.spend([POSTS_PER_ACCOUNT, authorId]);
    await database.transaction(async () => {
      const { homeLat: lat, homeLon: lon } = await lockUser(database, authorId);
      const [earlier] = await database.db.select().from(posts).where(eq(posts.id, id));
      if (earlier && earlier.authorId !== authorId)
        throw conflict(t('That id belongs to another post'), 'id');
      if (earlier) return;
      if (clubId) await requireClubMember(database, authorId, clubId);
      // A car deleted while its post waited in the queue loses its tag, as it would have afterwards.
      const taggedId = carId && (await database.db.$count(cars, eq(cars.id, carId))) > 0 ? carId : null;
      if (taggedId) await requireOwnCar(database, authorId, taggedId);
      const place = isLocal && lat !== null && lon !== null ? { lat, lon, cell: cellOf({ lat, lon }) } : {};
      const drive = driveId ? await postedDrives.trim(authorId, driveId) : null;
      await database.db
        .insert(posts)
        .values({ id, authorId, caption, carId: taggedId, clubId, drive, ...place, createdAt: clock.now() });
      const audience = clubId ? { kind: 'club' as const, id: clubId } : null;
      const claimed = await media.claim({
        userId: authorId,
        owner: { kind: 'post', id },
        mediaIds,
        audience,
        kinds: MEDIA_KINDS,
      });
      if (claimed.length > 1 && claimed.some(({ kind }) => kind === 'clip'))
        throw invalid(t('A post holds photos or one clip, not both'), 'mediaIds');
    });
    return feeds.get(authorId, id);
  }

  async delete(userId: string, id: string): Promise<void> {
    const { database, clubs, notifications } = this.deps;
    const [post] = await database.db.select().from(posts).where(eq(posts.id, id));
    if (!post) throw notFound(t('This post was deleted'));
    await requireMayDeletePost(database, userId, post);
    await database.transaction(async () => {
      await this.removeWhere(eq(posts.id, id));
      if (post.authorId === userId || !post.clubId) return;
      const { name } = await clubs.get(userId, post.clubId);
      await notifications.send([post.authorId], {
        kind: 'post-deleted',
        subjectId: post.clubId,
        facts: { name },
      });
    });
  }

  /** With no checks. */
  removeWhere(condition: SQL): Promise<void> {
    const { database, media } = this.deps;
    return database.transaction(async () => {
      const removed = await database.db.delete(posts).where(condition).returning({ id: posts.id });
      await media.release(
        'post',
        removed.map(({ id }) => id),
      );
    });
  }

  async setReaction(userId: string, postId: string, isOn: boolean): Promise<void> {
    const { database, clock, feeds } = this.deps;
    await feeds.get(userId, postId);
    if (isOn)
      await database.db
        .insert(reactions)
        .values({ postId, userId, createdAt: clock.now() })
        .onConflictDoNothing();
    else
      await database.db
        .delete(reactions)
        .where(and(eq(reactions.postId, postId), eq(reactions.userId, userId)));
  }

  async comments(
    viewerId: string,
    postId: string,
    query: PageQuery,
  ): Promise<Page<z.input<typeof PostComment>>> {
    const { database, feeds } = this.deps;
    const { authorId } = await feeds.get(viewerId, postId);
    const pager = pageByTime(query, [comments.createdAt, comments.id], 'oldest first');
    const rows = await database.db
      .select({ ...getTableColumns(comments), author: personColumns })
      .from(comments)
      .innerJoin(users, eq(users.id, comments.authorId))
      .where(
        and(eq(comments.postId, postId), maySeeResponse(viewerId, comments.authorId, authorId), pager.where),
      )
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.toPage(rows, (row) => [row.createdAt, row.id]);
  }

  async comment(authorId: string, postId: string, { commentId: id, body }: NewComment): Promise<void> {
    const { database, clock, throttle, feeds } = this.deps;
    await feeds.get(authorId, postId);
    await throttle.spend([COMMENTS_PER_ACCOUNT, authorId]);
    await database.db
      .insert(comments)
      .values({ id, postId, authorId, body, createdAt: clock.now() })
      .onConflictDoNothing();
  }

  async deleteComment(userId: string, id: string): Promise<void> {
    const { db } = this.deps.database;
    const removed = await db
      .delete(comments)
      .where(and(eq(comments.id, id), mayDeleteComment(userId)))
      .returning();
    if (removed.length === 0) throw notAllowed(t('that comment is not yours'));
  }
}
