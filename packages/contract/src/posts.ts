import { t } from '@convoy/words';
import { z } from 'zod';
import { Person } from './account';
import {
  ById,
  Done,
  EncodedPath,
  get,
  Id,
  optionalText,
  PageById,
  pageOf,
  PageQuery,
  post,
  put,
  remove,
  requiredText,
  Timestamp,
  Toggle,
} from './common';
import { CarLabel } from './garage';
import { Media } from './media';

export const MAX_POST_PHOTOS = 10;
export const MAX_CAPTION_CHARACTERS = 2000;
export const LOCAL_FEED_M = 50_000;

export const PostDetails = z.object({
  id: Id,
  caption: optionalText(MAX_CAPTION_CHARACTERS).default(''),
  carId: Id.nullish(),
  clubId: Id.nullish(),
  driveId: Id.nullish(),
  /** Whether it takes its author's home area as its place, and so appears in local feeds. */
  isLocal: z.boolean().default(true),
});
export type PostDetails = z.output<typeof PostDetails>;

export const NewPost = PostDetails.extend({
  mediaIds: z
    .array(Id)
    .max(MAX_POST_PHOTOS, { error: () => t('Use at most {limit} photos', { limit: MAX_POST_PHOTOS }) })
    .default([]),
});
export type NewPost = z.output<typeof NewPost>;

/** What is left of a drive once its ends are hidden. */
export const PostedDrive = z.object({ polylines: z.array(EncodedPath), distanceM: z.int() });
export type PostedDrive = z.output<typeof PostedDrive>;

export const Post = z.object({
  id: Id,
  authorId: Id,
  author: Person,
  caption: z.string(),
  media: z.array(Media),
  carId: Id.nullable(),
  car: CarLabel.nullable(),
  clubId: Id.nullable(),
  clubName: z.string().nullable(),
  drive: PostedDrive.nullable(),
  reactionCount: z.int(),
  commentCount: z.int(),
  hasReacted: z.boolean(),
  createdAt: Timestamp,
});
export type Post = z.output<typeof Post>;

export const NewComment = z.object({
  commentId: Id,
  body: requiredText(1000, () => t('Write a comment first')),
});
export type NewComment = z.output<typeof NewComment>;

export const PostComment = z.object({ id: Id, author: Person, body: z.string(), createdAt: Timestamp });
export type PostComment = z.output<typeof PostComment>;

export const postsContract = {
  feed: get('/feed')
    .input(PageQuery.extend({ scope: z.enum(['following', 'local']).default('following') }))
    .output(pageOf(Post)),
  /** With `carId`, only those that are tagged with that car. */
  ofUser: get('/users/{id}/posts')
    .input(PageById.extend({ carId: Id.optional() }))
    .output(pageOf(Post)),
  ofClub: get('/clubs/{id}/posts').input(PageById).output(pageOf(Post)),
  create: post('/posts').input(NewPost).output(Post),
  get: get('/posts/{id}').input(ById).output(Post),
  delete: remove('/posts/{id}').input(ById).output(Done),
  setReaction: put('/posts/{id}/reaction').input(Toggle).output(Done),
  comments: get('/posts/{id}/comments').input(PageById).output(pageOf(PostComment)),
  comment: post('/posts/{id}/comments').input(NewComment.extend(ById.shape)).output(Done),
  deleteComment: remove('/comments/{id}').input(ById).output(Done),
  previewDrive: post('/drives/{id}/post-preview').input(ById).output(PostedDrive),
};
