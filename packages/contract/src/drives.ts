import { t } from '@convoy/words';
import { z } from 'zod';
import { ById, Done, EncodedPath, get, Id, pageOf, PageQuery, post, remove, Timestamp } from './common';

/** 24 hours at one fix a second. */
export const MAX_DRIVE_FIXES = 86_400;
export const MAX_DRIVE_BYTES = 20_000_000;

const Reading = z
  .number()
  .nullish()
  .transform((value) => value ?? null);

/** Values out of range pass here and are dropped as noise, so that one bad fix never costs a drive. */
const FixSchema = z.object({
  ts: z.number(),
  lat: z.number(),
  lon: z.number(),
  accuracyM: Reading,
  speedMps: Reading,
  heading: Reading,
});

export const NewDrive = z.object({
  id: Id,
  convoyId: Id.nullish(),
  fixes: z.array(FixSchema).max(MAX_DRIVE_FIXES, {
    error: () => t('A drive can hold at most {limit, number} fixes', { limit: MAX_DRIVE_FIXES }),
  }),
});
export type NewDrive = z.output<typeof NewDrive>;

const Breaks = z
  .array(z.int())
  .default([])
  .describe('Indexes of the points that no line joins to the one before');

export const DriveCard = z.object({
  id: Id,
  userId: Id,
  convoyId: Id.nullable(),
  convoyName: z.string().nullable(),
  startedAt: Timestamp,
  endedAt: Timestamp,
  distanceM: z.int(),
  durationS: z.int(),
  topSpeedMps: z.number(),
  xpEarned: z.int(),
  hasConvoyBonus: z.boolean(),
  /** The account's XP before this drive was added, less that of drives deleted since. */
  xpBefore: z.int(),
  /** A polyline of the path in a few points. */
  outline: EncodedPath,
  outlineBreaks: Breaks,
});
export type DriveCard = z.output<typeof DriveCard>;

export const Drive = DriveCard.omit({ outline: true, outlineBreaks: true }).extend({
  path: EncodedPath,
  pathBreaks: Breaks,
});
export type Drive = z.output<typeof Drive>;

export const LEADERBOARD_SCOPES = ['friends', 'club', 'global'] as const;
export const LEADERBOARD_PERIODS = ['week', 'month', 'all'] as const;

export const LeaderboardQuery = z.object({
  scope: z.enum(LEADERBOARD_SCOPES).default('global'),
  period: z.enum(LEADERBOARD_PERIODS).default('week'),
  /** For the club scope; without it, the club that the caller joined first. */
  clubId: Id.optional(),
  limit: PageQuery.shape.limit.default(100),
});
export type LeaderboardQuery = z.output<typeof LeaderboardQuery>;

/** A deleted account, or one that the caller has a block with, keeps its rank and has no id, handle or level. */
export const LeaderboardRow = z.object({
  rank: z.int(),
  userId: Id.nullable(),
  handle: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  level: z.int().nullable(),
  distanceM: z.int(),
});
export type LeaderboardRow = z.output<typeof LeaderboardRow>;

export const Leaderboard = pageOf(LeaderboardRow).extend({ own: LeaderboardRow.nullable() });
export type Leaderboard = z.output<typeof Leaderboard>;

export const drivesContract = {
  upload: post('/drives')
    .input(NewDrive)
    .output(z.object({ drive: Drive.nullable() })),
  list: get('/drives')
    .input(PageQuery.extend({ convoyId: Id.optional() }))
    .output(pageOf(DriveCard)),
  get: get('/drives/{id}').input(ById).output(Drive),
  delete: remove('/drives/{id}').input(ById).output(Done),
  leaderboard: get('/leaderboards').input(LeaderboardQuery).output(Leaderboard),
};
