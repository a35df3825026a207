import { VISITS } from '@convoy/core';
import { t } from '@convoy/words';
import { z } from 'zod';
import { Person, Visibility } from './account';
import {
  ById,
  Done,
  get,
  Id,
  Lat,
  Lon,
  pageOf,
  PageQuery,
  patch,
  Point,
  post,
  put,
  remove,
  requiredText,
} from './common';
import { CarLabel } from './garage';
import { MAX_STOPS, NamedPoint, RoutePlan, WordedPlan } from './geo';

export const MAX_CONVOY_MEMBERS = 100;
export const CONVOY_CODE_LENGTH = 6;

export const CONVOY_STATES = ['lobby', 'active', 'ended'] as const;
/** `waiting` joined after Start and is not yet admitted; `sharing` has a phone that holds the drive. */
export const MEMBER_STATUSES = ['waiting', 'joined', 'sharing', 'left', 'removed'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];
/** A `watcher` is a member of the convoy's club who looks on. */
export const CONVOY_ROLES = ['leader', 'member', 'waiting', 'watcher', 'left'] as const;
export type ConvoyRole = (typeof CONVOY_ROLES)[number];

export const ALERT_KINDS = ['fuel', 'police', 'pull-over', 'regroup', 'hazard', 'breakdown'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];
export const STOP_KINDS = ['regroup', 'fuel'] as const satisfies AlertKind[];
export type StopKind = (typeof STOP_KINDS)[number];

export function alertName(kind: AlertKind): string {
  return {
    fuel: () => t('Fuel stop'),
    police: () => t('Police ahead'),
    'pull-over': () => t('Pull over'),
    regroup: () => t('Regroup'),
    hazard: () => t('Hazard ahead'),
    breakdown: () => t('Broken down'),
  }[kind]();
}

/** The name that a stop travels under when it was called by a press on the map. */
// eslint-disable-next-line lingui/no-unlocalized-strings -- `stopName` words it
export const UNNAMED_PIN = 'the pin on the map';

export function stopName(name: string): string {
  return name === UNNAMED_PIN ? t('the pin on the map') : name;
}

export function isAboard(status: MemberStatus): boolean {
  return status === 'joined' || status === 'sharing';
}

/** A code in any case, with spaces or a dash, or the join link that holds one. */
export const ConvoyCode = z
  .string()
  .max(500)
  .overwrite((text) => /\/join\/([^/?#\s]+)/.exec(text)?.[1] ?? text)
  .overwrite((code) => code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
  .regex(/^[A-Z\d]{6}$/, { error: () => t('A convoy code is 6 letters and digits') });

const IsoTime = z.iso.datetime();

/** Where the leader has told everyone to stop. Moving it makes a new one. */
export const CalledStop = NamedPoint.extend({
  /** That of the alert that called it. */
  id: Id,
  kind: z.enum(STOP_KINDS),
  calledById: Id,
  calledAt: IsoTime,
});
export type CalledStop = z.output<typeof CalledStop>;

/**
 * A car's answers to roll calls, by stop. The called stop goes by its id, a planned one by `{planRevision}:{index}`,
 * and the finish by `{planRevision}:finish`.
 */
export const Visits = z.record(z.string().regex(/^([\da-f-]{36}|\d{1,9}:(\d{1,3}|finish))$/), z.enum(VISITS));
export type Visits = z.output<typeof Visits>;

/** What a drive needs of a phone, the most needed first. */
export const PHONE_CHECKS = [
  'location',
  'locked-screen',
  'sound',
  'offline-map',
  'microphone',
  'notifications',
] as const;
export type PhoneCheck = (typeof PHONE_CHECKS)[number];
const FailedChecks = z.array(z.enum(PHONE_CHECKS)).max(PHONE_CHECKS.length);

export const ConvoyMember = z.object({
  userId: Id,
  person: Person,
  /** Stands for the member in `pos` frames. Never reused within a convoy. */
  seat: z.int(),
  carId: Id.nullable(),
  car: CarLabel.nullable(),
  status: z.enum(MEMBER_STATUSES),
  isReady: z.boolean(),
  isPaused: z.boolean(),
  /** Rides along: watches and talks, and is not a car. */
  isPassenger: z.boolean(),
  visibility: Visibility,
  /** One of the two has blocked the other. */
  isBlocked: z.boolean(),
  /** Whether the viewer gets this member's position. */
  isVisible: z.boolean(),
  /** Empty for a viewer who may not have this member's position. */
  visits: Visits,
  /** As their phone last reported in the lobby. Null until it has, and for all but the leader and themselves. */
  failedChecks: FailedChecks.nullable().default(null),
  joinedAt: IsoTime,
  leftAt: IsoTime.nullable(),
});
export type ConvoyMember = z.output<typeof ConvoyMember>;

export const ConvoyDetails = z.object({
  id: Id,
  /** Null once the last leader's account is deleted. */
  leaderId: Id.nullable(),
  name: z.string(),
  destName: z.string(),
  destLat: Lat,
  destLon: Lon,
  visibility: Visibility,
  clubId: Id.nullable(),
  clubName: z.string().nullable(),
  eventId: Id.nullable(),
  /** Who drives last. */
  sweepId: Id.nullable(),
  /** Grows whenever the destination or the planned route changes. */
  planRevision: z.int(),
  hasPlan: z.boolean(),
  state: z.enum(CONVOY_STATES),
  scheduledAt: IsoTime.nullable(),
  startedAt: IsoTime.nullable(),
  endedAt: IsoTime.nullable(),
  /** When it ends by itself. */
  expiresAt: IsoTime,
});
export type ConvoyDetails = z.output<typeof ConvoyDetails>;

/** A convoy as one viewer may see it. */
export const Convoy = ConvoyDetails.extend({
  /** Grows with every change, so that an older copy never replaces a newer one. */
  revision: z.int(),
  code: z.string().nullable(),
  role: z.enum(CONVOY_ROLES),
  /** Which of the viewer's devices shares their position. */
  drive: z.enum(['free', 'this-device', 'other-device']),
  members: z.array(ConvoyMember),
  calledStop: CalledStop.nullable(),
  /** How many club members outside the convoy may see the viewer. */
  watcherCount: z.int(),
});
export type Convoy = z.output<typeof Convoy>;

export const ConvoyCard = ConvoyDetails.extend({ leader: Person.nullable(), memberCount: z.int() });
export type ConvoyCard = z.output<typeof ConvoyCard>;

export const MyConvoy = ConvoyCard.extend({ status: z.enum(MEMBER_STATUSES) });
export type MyConvoy = z.output<typeof MyConvoy>;

export const ConvoyInvite = ConvoyCard.extend({ code: z.string() });
export type ConvoyInvite = z.output<typeof ConvoyInvite>;

export const ConvoyPreview = ConvoyInvite.extend({
  isMember: z.boolean(),
  needsAdmission: z.boolean(),
  /** The destination is then the one that it had when they left. */
  hasLeft: z.boolean(),
});
export type ConvoyPreview = z.output<typeof ConvoyPreview>;

/** Who sees the caller's position, or will from Start. */
export const Audience = z.object({ members: z.array(Person), watchers: z.array(Person) });
export type Audience = z.output<typeof Audience>;

export const NewConvoy = z.object({
  /** Makes a retry give the same convoy. */
  id: Id.optional(),
  name: requiredText(60, () => t('Convoy name is required')),
  destName: requiredText(200, () => t('Destination is required')),
  destLat: Lat,
  destLon: Lon,
  visibility: Visibility.default('members'),
  clubId: Id.nullish(),
  eventId: Id.nullish(),
  plan: RoutePlan.nullish(),
  scheduledAt: z.iso
    .datetime({ offset: true, error: () => t('Give the start as a date and time with its zone') })
    .nullish(),
});
export type NewConvoy = z.output<typeof NewConvoy>;
export type NewConvoyInput = z.input<typeof NewConvoy>;

/** An alert that waited longer than this for a signal is history only. */
export const LATE_ALERT_MS = 120_000;

export const JoinConvoy = z.object({
  code: ConvoyCode,
  consent: z.literal(true, { error: () => t('Agree to share your location with this convoy to join it') }),
  /** The account's default when absent. */
  visibility: Visibility.optional(),
  /** After Start it counts as Ready, so that the account's other devices leave the sharing to this one. */
  willShareFromHere: z.boolean().optional(),
});
export type JoinConvoy = z.output<typeof JoinConvoy>;

export const MemberChanges = z
  .object({
    isReady: z.boolean(),
    isPaused: z.boolean(),
    isPassenger: z.boolean(),
    visibility: Visibility,
    carId: Id.nullable(),
    failedChecks: FailedChecks,
  })
  .partial();
export type MemberChanges = z.output<typeof MemberChanges>;

const unknownAsNull = (value: number | null | undefined): number | null =>
  value == null || value < 0 ? null : value;
const Measurement = z.number().nullish().transform(unknownAsNull);

export const PositionReport = Point.extend({
  /** By the phone's clock, which serves only to order its positions. */
  ts: z.number().nonnegative(),
  /** How long before sending it was taken. */
  ageMs: z.number().nonnegative().default(0),
  speedMps: Measurement,
  heading: Measurement,
  remainingM: Measurement,
  etaS: Measurement,
  progress: Measurement,
});
export type PositionReport = z.output<typeof PositionReport>;

export const LivePosition = Point.extend({
  userId: Id,
  convoyId: Id,
  /** By the server's clock. */
  ts: z.number(),
  speedMps: z.number().nullable(),
  heading: z.number().nullable(),
  remainingM: z.number().nullable(),
  etaS: z.number().nullable(),
  progress: z.number().nullable(),
  isStopped: z.boolean(),
});
export type LivePosition = z.output<typeof LivePosition>;

export const NewAlert = z.object({
  alertId: Id,
  kind: z.enum(ALERT_KINDS),
  /** Where to stop, for "Fuel stop" and "Regroup". From the leader, it becomes the convoy's `calledStop`. */
  stop: NamedPoint.nullish(),
  /** Where the sender was on tapping it. It is ignored unless they are sharing their position. */
  place: Point.nullish(),
  /** How long it waited on the phone for a signal. */
  ageMs: z.number().nonnegative().default(0),
});
export type NewAlert = z.output<typeof NewAlert>;

export const Alert = z.object({
  id: Id,
  kind: z.enum(ALERT_KINDS),
  sender: Person,
  sentAt: IsoTime,
  /** Where the sender was, for those who may see their position. */
  place: Point.nullable(),
  stop: NamedPoint.nullable(),
});
export type Alert = z.output<typeof Alert>;

export const CourseChange = z.object({
  destination: NamedPoint,
  plan: RoutePlan.nullable(),
  planRevision: z
    .int()
    .optional()
    .describe('The one that this replaces. An outdated one is refused with 409.'),
});
export type CourseChange = z.output<typeof CourseChange>;

/** The planned stops, the called one and the finish. */
const MAX_VISITS = MAX_STOPS + 2;
const ByMember = ById.extend({ userId: Id });
const MyConvoysQuery = PageQuery.extend({ scope: z.enum(['open', 'past']).default('open') });
export type MyConvoysQuery = z.output<typeof MyConvoysQuery>;

export const convoysContract = {
  create: post('/convoys').input(NewConvoy).output(Convoy),
  mine: get('/convoys').input(MyConvoysQuery).output(pageOf(MyConvoy)),
  get: get('/convoys/{id}').input(ById).output(Convoy),
  preview: post('/convoys/preview')
    .input(JoinConvoy.pick({ code: true }))
    .output(ConvoyPreview),
  join: post('/convoys/join').input(JoinConvoy).output(Convoy),
  /** `ageMs` is how long the tap waited on the phone for a signal. */
  start: post('/convoys/{id}/start')
    .input(ById.extend({ ageMs: z.number().nonnegative().default(0) }))
    .output(Convoy),
  end: post('/convoys/{id}/end').input(ById).output(Convoy),
  /** A leader's `heirId` leads next if still aboard; otherwise the earliest driver does. */
  leave: post('/convoys/{id}/leave')
    .input(ById.extend({ heirId: Id.nullish() }))
    .output(Done),
  changeCode: post('/convoys/{id}/code').input(ById).output(Convoy),
  admit: post('/convoys/{id}/members/{userId}/admit').input(ByMember).output(Convoy),
  remove: post('/convoys/{id}/members/{userId}/remove').input(ByMember).output(Convoy),
  updateMe: patch('/convoys/{id}/me').input(MemberChanges.extend(ById.shape)).output(Convoy),
  audience: get('/convoys/{id}/audience').input(ById).output(Audience),
  invite: post('/convoys/{id}/invites')
    .input(ById.extend({ userIds: z.array(Id).min(1).max(MAX_CONVOY_MEMBERS) }))
    .output(Done),
  invites: get('/convoy-invites').input(PageQuery).output(pageOf(ConvoyInvite)),
  declineInvite: remove('/convoy-invites/{id}').input(ById).output(Done),
  plan: get('/convoys/{id}/plan')
    .input(ById)
    .output(z.object({ plan: WordedPlan.nullable() })),
  /** The plan drawn on a street map, for printing. Null with no plan. */
  sheetMap: get('/convoys/{id}/sheet-map')
    .input(ById)
    .output(z.object({ svg: z.string().nullable() })),
  changeCourse: put('/convoys/{id}/plan').input(CourseChange.extend(ById.shape)).output(Convoy),
  nameSweep: put('/convoys/{id}/sweep')
    .input(ById.extend({ userId: Id.nullable() }))
    .output(Convoy),
  confirmAlert: post('/convoys/{id}/alerts/{alertId}/heard')
    .input(ById.extend({ alertId: Id }))
    .output(Done),
  /** Does nothing once that stop is no longer the called one. */
  cancelStop: remove('/convoys/{id}/called-stop/{stopId}')
    .input(ById.extend({ stopId: Id }))
    .output(Convoy),
  answerRollCall: put('/convoys/{id}/me/visits')
    .input(
      ById.extend({
        visits: Visits.refine((visits) => Object.keys(visits).length <= MAX_VISITS, {
          error: () => t('That is more stops than a convoy has'),
        }),
      }),
    )
    .output(Done),
  takeOver: post('/convoys/{id}/take-over').input(ById).output(Convoy),
  sendPosition: post('/convoys/{id}/positions').input(PositionReport.extend(ById.shape)).output(Done),
  /** Drops the position that this device sent last, and frees the account's drive. */
  withdrawPosition: remove('/convoys/{id}/positions').input(ById).output(Convoy),
  positions: get('/convoys/{id}/positions').input(ById).output(pageOf(LivePosition)),
  sendAlert: post('/convoys/{id}/alerts').input(NewAlert.extend(ById.shape)).output(Done),
};
