// The phone's own schemas for what it keeps of the server's answers. A field that the API gains fails to compile here
// until it has a default, which is what a copy stored before it gets. Optional fields pass through by themselves.
import {
  type Convoy,
  CONVOY_ROLES,
  CONVOY_STATES,
  MEMBER_STATUSES,
  type NamedPoint,
  PHONE_CHECKS,
  type RoutePlan,
  STOP_KINDS,
  type User,
  VISIBILITIES,
} from '@convoy/contract';
import { type Route, STEP_MODIFIERS, STEP_TYPES, UNITS, VISITS } from '@convoy/core';
import { LANGUAGES } from '@convoy/words';
import { z } from 'zod';

const [text, number, flag] = [z.string(), z.number(), z.boolean()];

const place = z.looseObject({ name: text, lat: number, lon: number });
export const StoredPlace: z.ZodType<NamedPoint> = place;

const person = z.looseObject({
  id: text,
  handle: text,
  avatarUrl: text.nullable(),
  level: number,
  isSimulated: flag,
});

export const StoredUser: z.ZodType<User> = person.extend({
  email: text,
  isEmailVerified: flag,
  hasChosenHandle: flag,
  needsPassword: flag,
  homeCountry: text.nullable(),
  homePostal: text.nullable(),
  homePlace: text.nullable(),
  homeLat: number.nullable(),
  homeLon: number.nullable(),
  timeZone: text,
  language: z.enum(LANGUAGES).nullable().default(null),
  deviceLocale: text.default('en'),
  xp: number,
  totalDistanceM: number,
  units: z.enum(UNITS),
  defaultVisibility: z.enum(VISIBILITIES),
  isPremium: flag,
  isModerator: flag,
  createdAt: text,
  accessVersion: number.default(0),
  isOnboarded: flag.default(false),
  version: text.default(''),
});

const member = z.looseObject({
  userId: text,
  person,
  seat: number,
  carId: text.nullable(),
  car: z
    .looseObject({ id: text, year: number, make: text, model: text, nickname: text.nullable() })
    .nullable(),
  status: z.enum(MEMBER_STATUSES),
  isReady: flag,
  isPaused: flag,
  isPassenger: flag,
  visibility: z.enum(VISIBILITIES),
  isBlocked: flag,
  isVisible: flag,
  joinedAt: text,
  leftAt: text.nullable(),
  visits: z.record(text, z.enum(VISITS)).default({}),
  failedChecks: z.array(z.enum(PHONE_CHECKS)).nullable().default(null),
});

export const StoredConvoy: z.ZodType<Convoy> = z.looseObject({
  id: text,
  leaderId: text.nullable(),
  name: text,
  destName: text,
  destLat: number,
  destLon: number,
  visibility: z.enum(VISIBILITIES),
  clubId: text.nullable(),
  clubName: text.nullable(),
  eventId: text.nullable(),
  sweepId: text.nullable(),
  planRevision: number,
  hasPlan: flag,
  state: z.enum(CONVOY_STATES),
  scheduledAt: text.nullable(),
  startedAt: text.nullable(),
  endedAt: text.nullable(),
  expiresAt: text,
  revision: number,
  code: text.nullable(),
  role: z.enum(CONVOY_ROLES),
  drive: z.enum(['free', 'this-device', 'other-device']),
  members: z.array(member),
  watcherCount: number,
  calledStop: place
    .extend({ id: text, kind: z.enum(STOP_KINDS), calledById: text, calledAt: text })
    .nullable()
    .default(null),
});

export const StoredRoute: z.ZodType<Route> = z.looseObject({
  kind: z.enum(['road', 'direct']),
  distanceM: number,
  durationS: number,
  polyline: text,
  steps: z.array(
    z.looseObject({
      type: z.enum(STEP_TYPES),
      modifier: z.enum(STEP_MODIFIERS).nullable(),
      name: text,
      roundaboutExit: number.nullable(),
      pointIndex: number,
      distanceM: number,
      durationS: number,
    }),
  ),
  stopPointIndices: z.array(number),
});

export const StoredPlan: z.ZodType<RoutePlan> = z.looseObject({
  start: place,
  stops: z.array(place),
  destination: place,
  avoidMotorways: flag,
  avoidTolls: flag,
  route: StoredRoute,
});

/** A post as its author left it. It has no limits, so that one which the server would refuse is still there to mend. */
export const StoredPost = z.object({
  caption: text,
  carId: text.nullish(),
  clubId: text.nullish(),
  driveId: text.nullish(),
  isLocal: flag,
});
