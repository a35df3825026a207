import { t } from '@convoy/words';
import { z } from 'zod';
import { Person } from './account';
import {
  ById,
  Done,
  get,
  Id,
  optionalText,
  PageById,
  pageOf,
  PageQuery,
  patch,
  post,
  put,
  remove,
  requiredText,
  Timestamp,
} from './common';
import { ConvoyCard } from './convoys';
import { ClientId, editOf, LatestVersion } from './edits';

export const CLUB_ROLES = ['owner', 'admin', 'member'] as const;
export type ClubRole = (typeof CLUB_ROLES)[number];

export function isClubStaff(role: ClubRole | null): boolean {
  return role === 'owner' || role === 'admin';
}

/** Only active members are counted or see anything private. */
export const CLUB_STATUSES = ['pending', 'active', 'banned'] as const;
export type ClubStatus = (typeof CLUB_STATUSES)[number];

export const ClubDetails = z.object({
  name: requiredText(60, () => t('Club name is required')),
  description: optionalText(1000).default(''),
  isPrivate: z.boolean().default(false),
  /** Absent keeps the banner, and null removes it. */
  bannerId: Id.nullish(),
});
export type ClubDetails = z.output<typeof ClubDetails>;

export const Club = z.object({
  id: Id,
  name: z.string(),
  description: z.string(),
  bannerUrl: z.string().nullable(),
  isPrivate: z.boolean(),
  /** Null for those outside a private club. */
  ownerId: Id.nullable(),
  memberCount: z.int(),
  createdAt: Timestamp,
  version: LatestVersion,
  /** The viewer's. */
  status: z.enum(CLUB_STATUSES).nullable(),
  role: z.enum(CLUB_ROLES).nullable(),
  /** For its owner and admins: requests waiting, and the code that skips the request. */
  pendingCount: z.int(),
  inviteCode: z.string().nullable(),
});
export type Club = z.output<typeof Club>;

export const ClubMember = z.object({
  userId: Id,
  person: Person,
  role: z.enum(CLUB_ROLES),
  status: z.enum(CLUB_STATUSES),
  /** The first in their garage, as "1994 Mazda MX-5". */
  carName: z.string().nullable(),
  /** When they joined, asked or were banned. */
  since: Timestamp,
});
export type ClubMember = z.output<typeof ClubMember>;

/** The owner comes first, then admins, then members, each by handle. */
export const MemberQuery = PageById.extend({
  status: z.enum(CLUB_STATUSES).default('active'),
  q: optionalText(60).default(''),
});
export type MemberQuery = z.output<typeof MemberQuery>;

/** What is upcoming includes what is under way, and comes soonest first. The past comes latest first. */
export const AgendaQuery = PageById.extend({ when: z.enum(['upcoming', 'past']).default('upcoming') });
export type AgendaQuery = z.output<typeof AgendaQuery>;

export const MemberAction = z.enum([
  'approve',
  'decline',
  'remove',
  'ban',
  'unban',
  'promote',
  'demote',
  'transfer',
]);
export type MemberAction = z.output<typeof MemberAction>;

export const ClubConvoy = ConvoyCard.extend({
  code: z.string().nullable(),
  isMember: z.boolean(),
  canWatch: z.boolean(),
});
export type ClubConvoy = z.output<typeof ClubConvoy>;

export const clubsContract = {
  /** Largest first. */
  search: get('/clubs')
    .input(PageQuery.extend({ q: optionalText(60).default('') }))
    .output(pageOf(Club)),
  ofUser: get('/users/{id}/clubs').input(ById).output(pageOf(Club)),
  create: post('/clubs')
    .input(ClubDetails.extend({ id: ClientId }))
    .output(Club),
  get: get('/clubs/{id}').input(ById).output(Club),
  update: put('/clubs/{id}').input(ClubDetails.extend(ById.shape)).output(Club),
  edit: patch('/clubs/{id}').input(editOf(ClubDetails)).output(Club),
  delete: remove('/clubs/{id}').input(ById).output(Done),
  changeInvite: post('/clubs/{id}/invite-code').input(ById).output(Club),
  join: post('/clubs/{id}/join')
    .input(ById.extend({ inviteCode: z.string().max(100).optional() }))
    .output(Club),
  leave: post('/clubs/{id}/leave').input(ById).output(Done),
  members: get('/clubs/{id}/members').input(MemberQuery).output(pageOf(ClubMember)),
  manage: post('/clubs/{id}/members/{userId}')
    .input(ById.extend({ userId: Id, action: MemberAction }))
    .output(Done),
  convoys: get('/clubs/{id}/convoys').input(AgendaQuery).output(pageOf(ClubConvoy)),
  /** For the club's owner and admins. */
  endConvoy: post('/clubs/{id}/convoys/{convoyId}/end')
    .input(ById.extend({ convoyId: Id }))
    .output(Done),
  inviteToConvoy: post('/clubs/{id}/convoy-invites')
    .input(ById.extend({ convoyId: Id }))
    .output(Done),
};
