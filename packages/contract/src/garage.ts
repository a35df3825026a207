import { t } from '@convoy/words';
import { z } from 'zod';
import {
  ById,
  Done,
  get,
  Id,
  optionalText,
  pageOf,
  patch,
  post,
  put,
  remove,
  requiredText,
  Timestamp,
} from './common';
import { ClientId, editOf, LatestVersion } from './edits';
import { Media } from './media';

export const FREE_CAR_LIMIT = 5;
export const MAX_CAR_TAGS = 10;
export const MAX_CAR_PHOTOS = 12;
export const CAR_ROLES = ['daily', 'project', 'show'] as const;

const FIRST_CAR_YEAR = 1885;
/** Makers sell a model year well before it begins. */
const MAX_YEARS_AHEAD = 2;
const YEAR_RULE = { error: () => t('Enter the year, like 1994') };

export const CarDetails = z.object({
  make: requiredText(40, () => t('Make is required')),
  model: requiredText(60, () => t('Model is required')),
  year: z
    .int(YEAR_RULE)
    .min(FIRST_CAR_YEAR, YEAR_RULE)
    .refine((year) => year <= new Date().getFullYear() + MAX_YEARS_AHEAD, {
      error: () => t('That year is too far ahead'),
    }),
  nickname: optionalText(40).nullable().default(null),
  role: z.enum(CAR_ROLES).default('daily'),
  tags: z
    .array(requiredText(30, () => t('A tag cannot be empty')))
    .max(MAX_CAR_TAGS, { error: () => t('Use at most {limit} tags', { limit: MAX_CAR_TAGS }) })
    .default([]),
  mediaIds: z
    .array(Id)
    .max(MAX_CAR_PHOTOS, { error: () => t('Use at most {limit} photos', { limit: MAX_CAR_PHOTOS }) })
    .default([]),
});
export type CarDetails = z.output<typeof CarDetails>;

/** What names a car on a post or in a convoy. */
export const CarLabel = z.object({
  id: Id,
  make: z.string(),
  model: z.string(),
  year: z.int(),
  nickname: z.string().nullable(),
});
export type CarLabel = z.output<typeof CarLabel>;

export const Car = CarLabel.extend({
  ownerId: Id,
  role: z.enum(CAR_ROLES),
  tags: z.array(z.string()),
  photos: z.array(Media),
  photoUrls: z.array(z.string()),
  createdAt: Timestamp,
  version: LatestVersion,
});
export type Car = z.output<typeof Car>;

export const garageContract = {
  list: get('/users/{id}/cars').input(ById).output(pageOf(Car)),
  create: post('/cars')
    .input(CarDetails.extend({ id: ClientId }))
    .output(Car),
  get: get('/cars/{id}').input(ById).output(Car),
  update: put('/cars/{id}').input(CarDetails.extend(ById.shape)).output(Car),
  edit: patch('/cars/{id}').input(editOf(CarDetails)).output(Car),
  delete: remove('/cars/{id}').input(ById).output(Done),
};
