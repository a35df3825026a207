import { DAY_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { z } from 'zod';
import { Person } from './account';
import { AgendaQuery } from './clubs';
import {
  ById,
  get,
  Id,
  Lat,
  Lon,
  optionalText,
  PageById,
  pageOf,
  PageQuery,
  patch,
  Point,
  post,
  put,
  requiredText,
  Timestamp,
  Toggle,
} from './common';
import { ClientId, editOf, LatestVersion } from './edits';
import { RoutePlan, WordedPlan } from './geo';

export const EVENT_TYPES = ['meet', 'coffee', 'cruise'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const EVENT_VISIBILITIES = ['public', 'club'] as const;

export const EVENT_HORIZON_MS = 14 * DAY_MS;
export const MAX_EVENTS_IN_VIEW = 500;

const ZonedTime = z.iso.datetime({ offset: true, error: () => t('Give a date and time with its zone') });

export const EventDetails = Point.extend({
  title: requiredText(100, () => t('Title is required')),
  type: z.enum(EVENT_TYPES),
  startsAt: ZonedTime,
  endsAt: ZonedTime,
  placeName: requiredText(200, () => t('Place is required')),
  description: optionalText(2000).default(''),
  visibility: z.enum(EVENT_VISIBILITIES).default('public'),
  clubId: Id.nullish(),
  /** The drive that goes with it, such as a cruise's. */
  plan: RoutePlan.nullish(),
});
export type EventDetails = z.output<typeof EventDetails>;

/** What is wrong with an event's times, by field. A start that was not changed may have passed. */
export function checkEventTimes(
  startTs: number,
  endTs: number,
  now: number,
  earlierStartTs?: number,
): { field: 'startsAt' | 'endsAt'; message: string } | null {
  if (startTs !== earlierStartTs && startTs <= now)
    return { field: 'startsAt', message: t('The start time must be in the future') };
  if (startTs > now + 2 * 366 * DAY_MS)
    return { field: 'startsAt', message: t('The start can be at most two years away') };
  if (endTs <= startTs) return { field: 'endsAt', message: t('The end time must be after the start') };
  return endTs - startTs > 31 * DAY_MS
    ? { field: 'endsAt', message: t('An event can last at most 31 days') }
    : null;
}

export const EventCard = Point.extend({
  id: Id,
  creatorId: Id,
  clubId: Id.nullable(),
  title: z.string(),
  type: z.enum(EVENT_TYPES),
  startsAt: Timestamp,
  endsAt: Timestamp,
  /** The venue's. */
  timeZone: z.string(),
  placeName: z.string(),
  visibility: z.enum(EVENT_VISIBILITIES),
  cancelledAt: Timestamp.nullable(),
  goingCount: z.int(),
  isGoing: z.boolean(),
});
export type EventCard = z.output<typeof EventCard>;

export const EventView = EventCard.extend({
  description: z.string(),
  organiser: Person,
  clubName: z.string().nullable(),
  plan: WordedPlan.nullable(),
  canEdit: z.boolean(),
  version: LatestVersion,
  /** The convoy to it that the viewer is in, or else the one that its organisers made. */
  convoy: z.object({ id: Id, name: z.string(), code: z.string(), isMember: z.boolean() }).nullable(),
});
export type EventView = z.output<typeof EventView>;

/** `west` is greater than `east` for an area that spans the 180th meridian. */
export const EventArea = z.object({
  west: Lon,
  south: Lat,
  east: Lon,
  north: Lat,
  type: z.enum(EVENT_TYPES).optional(),
});
export type EventArea = z.output<typeof EventArea>;

export const eventsContract = {
  inArea: get('/events').input(EventArea).output(pageOf(EventCard)),
  ofClub: get('/clubs/{id}/events').input(AgendaQuery).output(pageOf(EventCard)),
  mine: get('/me/events').input(PageQuery).output(pageOf(EventCard)),
  create: post('/events')
    .input(EventDetails.extend({ id: ClientId }))
    .output(EventView),
  get: get('/events/{id}').input(ById).output(EventView),
  update: put('/events/{id}').input(EventDetails.extend(ById.shape)).output(EventView),
  edit: patch('/events/{id}').input(editOf(EventDetails)).output(EventView),
  cancel: post('/events/{id}/cancel').input(ById).output(EventView),
  setRsvp: put('/events/{id}/rsvp').input(Toggle).output(EventView),
  going: get('/events/{id}/rsvps').input(PageById).output(pageOf(Person)),
  timeZoneAt: get('/time-zone')
    .input(Point)
    .output(z.object({ timeZone: z.string() })),
};
