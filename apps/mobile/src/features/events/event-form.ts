import { toApiError } from '@convoy/client';
import { EventDetails, type EventView, NamedPoint, type RoutePlan } from '@convoy/contract';
import { DAY_MS, fromWallClock, parseTimeOfDay, toWallClock } from '@convoy/core';
import { z } from 'zod';
import { deviceTimeZone, type WallClock } from '@/ui';

const WEEK_MS = 7 * DAY_MS;

export const EventForm = EventDetails.pick({
  title: true,
  type: true,
  description: true,
  visibility: true,
  clubId: true,
}).extend({
  place: NamedPoint.nullable().refine((place) => place !== null, 'Pick a place from the results'),
  plan: z.custom<RoutePlan | null>(),
  startsAt: z.custom<WallClock>(),
  endsAt: z.custom<WallClock>(),
});

/** A fault that the form finds is shown as the server's would be, beside its field. */
export function refuse(field: string, message: string): never {
  throw toApiError(400, { code: 'BAD_REQUEST', message, fields: { [field]: message } });
}

export function defaultsOf(event: EventView | undefined, clubId: string | null): z.input<typeof EventForm> {
  const day = toWallClock(Date.now() + DAY_MS, deviceTimeZone()).day;
  if (!event)
    return {
      title: '',
      type: 'meet',
      description: '',
      visibility: 'public',
      clubId,
      place: null,
      plan: null,
      startsAt: { day, time: '09:00' },
      endsAt: { day, time: '12:00' },
    };
  const clockAt = (at: string): WallClock => toWallClock(Date.parse(at), event.timeZone);
  return {
    ...event,
    place: { name: event.placeName, lat: event.lat, lon: event.lon },
    startsAt: clockAt(event.startsAt),
    endsAt: clockAt(event.endsAt),
  };
}

/** For sums on what clocks show, which a change of clocks must not shift. Null while the time is half typed. */
function toFaceTs({ day, time }: WallClock): number | null {
  const parsed = parseTimeOfDay(time);
  return parsed === null ? null : fromWallClock(day, parsed, 'UTC');
}

export function later(clock: WallClock, byMs: number): WallClock | null {
  const ts = toFaceTs(clock);
  return ts === null ? null : toWallClock(ts + byMs, 'UTC');
}

export function lengthMsOf(start: WallClock, end: WallClock): number | null {
  const [startTs, endTs] = [toFaceTs(start), toFaceTs(end)];
  return startTs !== null && endTs !== null && endTs > startTs ? endTs - startTs : null;
}

/** The same event on its next weekday that is still to come. */
export function repeatOf(event: EventView): z.input<typeof EventForm> {
  const { startsAt, endsAt, ...rest } = defaultsOf(event, null);
  const byMs = WEEK_MS * Math.max(1, Math.ceil((Date.now() - Date.parse(event.startsAt)) / WEEK_MS));
  return { ...rest, startsAt: later(startsAt, byMs) ?? startsAt, endsAt: later(endsAt, byMs) ?? endsAt };
}
