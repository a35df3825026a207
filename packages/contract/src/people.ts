import { z } from 'zod';
import { Person } from './account';
import { ById, Done, get, Id, optionalText, PageById, pageOf, PageQuery, put, Toggle } from './common';
import { Version } from './edits';

export const Profile = Person.extend({
  xp: z.int(),
  totalDistanceM: z.int(),
  followerCount: z.int(),
  followingCount: z.int(),
  isFollowed: z.boolean(),
  followsYou: z.boolean(),
});
export type Profile = z.output<typeof Profile>;

export const ListedPerson = Person.extend({ isFollowed: z.boolean() });
export type ListedPerson = z.output<typeof ListedPerson>;

export const peopleContract = {
  /** With no `q`, suggestions. */
  search: get('/users')
    .input(z.object({ q: optionalText(40).default('') }))
    .output(pageOf(ListedPerson)),
  get: get('/users/{id}').input(ById).output(Profile),
  followers: get('/users/{id}/followers').input(PageById).output(pageOf(ListedPerson)),
  following: get('/users/{id}/following').input(PageById).output(pageOf(ListedPerson)),
  setFollow: put('/users/{id}/follow').input(Toggle).output(Done),
  setBlock: put('/users/{id}/block').input(Toggle).output(Done),
  blocked: get('/me/blocks').input(PageQuery).output(pageOf(Person)),
  setAvatar: put('/me/avatar')
    .input(z.object({ mediaId: Id.nullable(), version: Version.optional() }))
    .output(Done),
};
