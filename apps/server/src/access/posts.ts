import { t } from '@convoy/words';
import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../database/database';
import { notAllowed } from '../runtime/errors';
import { comments, posts } from '../tables/feed';
import { maySeeClubContent, requireClubAdmin } from './clubs';
import { haveBlock, maySeeAuthor } from './people';

/** For a query on `posts`. */
export function maySeePost(viewerId: string): SQL | undefined {
  return and(maySeeAuthor(viewerId, posts.authorId), maySeeClubContent(viewerId, posts.clubId));
}

/**
 * A comment or a reaction. A block between its author and the post's hides it from everyone, since the post's author
 * could otherwise neither see nor delete what others read under their name.
 */
export function maySeeResponse(
  viewerId: string,
  authorId: SQLWrapper,
  postAuthorId: string | SQLWrapper,
): SQL {
  return sql`(${maySeeAuthor(viewerId, authorId)} and not ${haveBlock(authorId, postAuthorId)})`;
}

/** Its author may, and so may the admins of its club. */
export async function requireMayDeletePost(
  database: Database,
  userId: string,
  { authorId, clubId }: typeof posts.$inferSelect,
): Promise<void> {
  if (authorId === userId) return;
  if (!clubId) throw notAllowed(t('that post is not yours'));
  await requireClubAdmin(database, userId, clubId);
}

/** For a statement on `comments`. Its author may, and so may the post's. */
export function mayDeleteComment(userId: string): SQL | undefined {
  const isUnderOwnPost = sql`exists (select from ${posts} where ${posts}.id = ${comments}.post_id and ${posts}.author_id = ${userId})`;
  return or(eq(comments.authorId, userId), isUnderOwnPost);
}
