import { type Club, EventDetails, type EventView, NamedPoint, type RoutePlan } from '@convoy/contract';
import { DAY_MS, fromWallClock, parseTimeOfDay, toWallClock, type Units } from '@convoy/core';
import { t } from '@convoy/words';
import { z } from 'zod';
import { driver } from '@/driver';
import { nameOf } from '@/features/navigation/RouteKeeping';
import { describeRoute } from '@/features/navigation/route-words';
import {
  describeWallClock,
  deviceTimeZone,
  type EditedField,
  type EditedFields,
  readWallClock,
  refuse,
  type Saving,
  type WallClock,
} from '@/ui';
import { eventWords } from './EventRow';

const WEEK_MS = 7 * DAY_MS;

export const EventForm = EventDetails.pick({
  title: true,
  type: true,
  description: true,
  visibility: true,
  clubId: true,
}).extend({
  place: NamedPoint.nullable().refine((place): place is NamedPoint => place !== null, {
    error: () => t('Pick a place from the results'),
  }),
  plan: z.custom<RoutePlan | null>(),
  startsAt: z.custom<WallClock>(),
  endsAt: z.custom<WallClock>(),
});

export type EventValues = z.input<typeof EventForm>;
type CheckedEvent = z.output<typeof EventForm>;

export const visibilityWords = (): Record<EventView['visibility'], string> => ({
  public: t('Public'),
  club: t('Club only'),
});

const clockField = (label: string): EditedField<WallClock> => ({
  label,
  identify: toFaceTs,
  describe: describeWallClock,
});

export function eventFields(clubs: Club[], units: Units): EditedFields<EventValues> {
  return {
    title: { label: t('Title') },
    type: { label: t('Type'), describe: (type) => eventWords()[type] },
    startsAt: clockField(t('Start|noun')),
    endsAt: clockField(t('End|noun')),
    place: { label: t('Place'), describe: (place) => place?.name ?? '' },
    plan: {
      label: t('Route'),
      identify: (plan) => plan && [nameOf(plan), plan.stops.map(({ name }) => name), plan.route.polyline],
      describe: (plan) => (plan ? `${nameOf(plan)} · ${describeRoute(plan.route, units)}` : t('No route')),
    },
    description: { label: t('Description') },
    clubId: {
      label: t('Club'),
      describe: (clubId) =>
        clubId ? (clubs.find(({ id }) => id === clubId)?.name ?? t('Another club')) : t('No club'),
    },
    visibility: {
      label: t('Visibility'),
      describe: (visibility = 'public') => visibilityWords()[visibility],
    },
  };
}

export function blankEvent(clubId: string | null): EventValues {
  const day = toWallClock(Date.now() + DAY_MS, deviceTimeZone()).day;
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
}

export function valuesOf(event: EventView): EventValues {
  const { title, type, description, visibility, clubId, plan } = event;
  const clockAt = (at: string): WallClock => toWallClock(Date.parse(at), event.timeZone);
  return {
    ...{ title, type, description, visibility, clubId, plan },
    place: { name: event.placeName, lat: event.lat, lon: event.lon },
    startsAt: clockAt(event.startsAt),
    endsAt: clockAt(event.endsAt),
  };
}

function instantOf(field: 'startsAt' | 'endsAt', clock: WallClock, timeZone: string): string {
  const ts = readWallClock(clock, timeZone);
  return typeof ts === 'string' ? refuse(field, ts) : new Date(ts).toISOString();
}

const venueOf = ({ name, lat, lon }: NamedPoint): Pick<EventDetails, 'placeName' | 'lat' | 'lon'> => ({
  placeName: name,
  lat,
  lon,
});

export async function createEvent(
  { place, startsAt, endsAt, ...details }: CheckedEvent,
  { id }: Saving,
): Promise<EventView> {
  const { timeZone } = await driver.api.events.timeZoneAt(place);
  return driver.api.events.create({
    ...{ id, ...details, ...venueOf(place) },
    startsAt: instantOf('startsAt', startsAt, timeZone),
    endsAt: instantOf('endsAt', endsAt, timeZone),
  });
}

export async function updateEvent(
  { place, ...changes }: Partial<CheckedEvent>,
  latest: EventView,
): Promise<EventView> {
  const { id, version } = latest;
  const { timeZone } = place ? await driver.api.events.timeZoneAt(place) : latest;
  // In another zone the same times on the clock are other instants.
  const { startsAt, endsAt } = timeZone === latest.timeZone ? changes : { ...valuesOf(latest), ...changes };
  return driver.api.events.edit({
    ...{ id, version, ...changes, ...(place && venueOf(place)) },
    startsAt: startsAt && instantOf('startsAt', startsAt, timeZone),
    endsAt: endsAt && instantOf('endsAt', endsAt, timeZone),
  });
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
export function repeatOf(event: EventView): EventValues {
  const { startsAt, endsAt, ...rest } = valuesOf(event);
  const byMs = WEEK_MS * Math.max(1, Math.ceil((Date.now() - Date.parse(event.startsAt)) / WEEK_MS));
  return { ...rest, startsAt: later(startsAt, byMs) ?? startsAt, endsAt: later(endsAt, byMs) ?? endsAt };
}
