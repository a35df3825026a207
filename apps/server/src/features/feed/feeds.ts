import type { Page, PageQuery, Post } from '@convoy/contract';
import { t } from '@convoy/words';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { requireMaySeeClubContent } from '../../access/clubs';
import { requireMaySeePerson } from '../../access/people';
import { maySeePost, maySeeResponse } from '../../access/posts';
import { pageByTime, wholeList } from '../../database/paging';
import { notAllowed, notFound } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { Accounts } from '../account/accounts';
import { personColumns } from '../account/people';
import { users } from '../../tables/account';
import { clubs } from '../../tables/clubs';
import { carLabelColumns } from '../garage/garage';
import { cars } from '../../tables/garage';
import type { MediaLibrary } from '../media/media-library';
import { follows } from '../../tables/people';
import { cellsAround, isLocalTo } from './local-area';
import { comments, posts, reactions } from '../../tables/feed';

export type PostView = z.input<typeof Post>;

interface Dependencies extends Pick<Infrastructure, 'database'> {
  accounts: Accounts;
  media: MediaLibrary;
}

/** Reads posts, each page in two queries. */
export class Feeds {
  constructor(private readonly deps: Dependencies) {}

  following(viewerId: string, query: PageQuery): Promise<Page<PostView>> {
    const authors = sql`select followee_id from ${follows} where follower_id = ${viewerId} union all select ${viewerId}::uuid`;
    return this.merged(viewerId, query, authors, sql`${posts.authorId} = source.key`);
  }

  async local(viewerId: string, query: PageQuery): Promise<Page<PostView>> {
    const { homeLat: lat, homeLon: lon } = await this.deps.accounts.get(viewerId);
    if (lat === null || lon === null) return wholeList([]);
    const cells = sql`select unnest(${sql.param(cellsAround({ lat, lon }))}::int[])`;
    return this.merged(
      viewerId,
      query,
      cells,
      sql`${posts.cell} = source.key and ${isLocalTo({ lat, lon })}`,
    );
  }

  async ofUser(
    viewerId: string,
    userId: string,
    query: PageQuery & { carId?: string },
  ): Promise<Page<PostView>> {
    await requireMaySeePerson(this.deps.database, viewerId, userId);
    const isOfCar = query.carId ? eq(posts.carId, query.carId) : sql`true`;
    return this.merged(
      viewerId,
      query,
      sql`select ${userId}::uuid`,
      sql`${posts.authorId} = source.key and ${isOfCar}`,
    );
  }

  async ofClub(viewerId: string, clubId: string, query: PageQuery): Promise<Page<PostView>> {
    await requireMaySeeClubContent(this.deps.database, viewerId, clubId);
    return this.merged(viewerId, query, sql`select ${clubId}::uuid`, sql`${posts.clubId} = source.key`);
  }

  async get(viewerId: string, id: string): Promise<PostView> {
    const [post] = await this.find(viewerId, and(eq(posts.id, id), maySeePost(viewerId)));
    if (post) return post;
    throw (await this.deps.database.db.$count(posts, eq(posts.id, id))) > 0
      ? notAllowed(t('you cannot see this post'))
      : notFound(t('This post was deleted'));
  }

  /** Takes one page from each source's own index and keeps the newest, so the cost does not grow with the table. */
  private async merged(
    viewerId: string,
    query: PageQuery,
    keys: SQL,
    isOfSource: SQL,
  ): Promise<Page<PostView>> {
    const pager = pageByTime(query, [posts.createdAt, posts.id]);
    const pageIds = sql`select newest.id from (${keys}) source(key) cross join lateral (
        select ${posts.id}, ${posts.createdAt} from ${posts}
        where ${and(isOfSource, pager.where, maySeePost(viewerId))}
        order by ${sql.join(pager.orderBy, sql`, `)} limit ${pager.limit}
      ) newest order by newest.created_at desc, newest.id desc limit ${pager.limit}`;
    return pager.toPage(await this.find(viewerId, sql`${posts.id} = any(array(${pageIds}))`), (post) => [
      post.createdAt,
      post.id,
    ]);
  }

  private async find(viewerId: string, condition: SQL | undefined): Promise<PostView[]> {
    const { database, media } = this.deps;
    const { id, authorId, caption, carId, clubId, drive, createdAt } = posts;
    const rows = await database.db
      .select({
        ...{ id, authorId, caption, carId, clubId, drive, createdAt },
        author: personColumns,
        car: carLabelColumns,
        clubName: clubs.name,
        reactionCount: database.db.$count(
          reactions,
          and(eq(reactions.postId, id), maySeeResponse(viewerId, reactions.userId, authorId)),
        ),
        commentCount: database.db.$count(
          comments,
          and(eq(comments.postId, id), maySeeResponse(viewerId, comments.authorId, authorId)),
        ),
        hasReacted: sql<boolean>`exists (select from ${reactions} where post_id = ${id} and user_id = ${viewerId})`,
      })
      .from(posts)
      .innerJoin(users, eq(users.id, authorId))
      .leftJoin(cars, eq(cars.id, carId))
      .leftJoin(clubs, eq(clubs.id, clubId))
      .where(condition)
      .orderBy(desc(createdAt), desc(id));
    const mediaOf = await media.heldBy(
      'post',
      rows.map((row) => row.id),
    );
    return rows.map((row) => ({ ...row, media: mediaOf(row.id) }));
  }
}
