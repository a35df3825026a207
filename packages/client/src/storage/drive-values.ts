import { CONVOY_ENDINGS, CONVOY_STAGES, type LastingDrive } from '@convoy/core';
import { z } from 'zod';
import type { KeyValueStorage } from '../ports';
import { StoredValue } from '../stored-value';
import { StoredConvoy, StoredPlace, StoredPlan, StoredRoute } from './api-copies';

const [text, number, flag] = [z.string(), z.number(), z.boolean()];

const Drive: z.ZodType<LastingDrive> = z.object({
  number,
  own: z.object({ kind: z.enum(['solo', 'alone']), stopAt: number }).nullable(),
  membership: z
    .object({
      convoyId: text,
      name: text,
      stage: z.enum(CONVOY_STAGES),
      readyUntil: number.nullable(),
      setOffAt: number.nullable(),
      stopAt: number.nullable(),
      isPassenger: flag,
      isPaused: flag,
      isHeldElsewhere: flag,
      mayBeSeen: flag,
    })
    .nullable(),
  readiedIds: z.array(text),
  lastConvoy: z.object({ id: text, name: text, ending: z.enum(CONVOY_ENDINGS) }).nullable(),
});

/** Where a drive is going, and by which plan if it has one. */
const Course = z.object({
  destination: StoredPlace,
  plan: StoredPlan.nullable(),
  /** A route fetched beforehand, for setting off with no plan and no signal. */
  spare: StoredRoute.nullish(),
  /** When the group set off, in epoch milliseconds. A car on its own has none. */
  startedAt: number.optional(),
});
export type Course = z.output<typeof Course>;

/** `key` names one version of one course, so that a stored route is never used for another. */
export const KeyedCourse = z.object({ key: text, course: Course });
export type KeyedCourse = z.output<typeof KeyedCourse>;

const Recording = z.object({
  id: text,
  convoyId: text.nullable(),
  startedAt: number,
  /** That of its drive. Null once it is over, and waits only to be handed to the outbox. */
  number: number.nullable().default(0),
});
export type Recording = z.output<typeof Recording>;

/** `route` is null for a car that is on the plan itself. */
const TripRoute = z.object({ key: text, route: StoredRoute.nullable() });
export type TripRoute = z.output<typeof TripRoute>;

const PlaceOnTrip = z.object({
  alongM: number,
  coveredM: number,
  joinOwnM: number,
  joinPlanM: number,
  detour: z.object({ name: text, lat: number, lon: number, isCalled: flag.optional() }).nullable(),
  heededCallId: text.nullable().default(null),
  dueStopIndex: number.nullable().default(null),
  isStale: flag.default(false),
});
export type PlaceOnTrip = z.output<typeof PlaceOnTrip>;

function valueAt<Value>(
  name: string,
  schema: z.ZodType<Value>,
  ...upgrades: ((older: unknown) => unknown)[]
) {
  return (storage: KeyValueStorage, ...ids: string[]): StoredValue<Value> =>
    new StoredValue(storage, [name, ...ids].join(':'), schema, upgrades);
}

// By account.
export const storedDrive = valueAt('drive', Drive);
export const storedRecordings = valueAt('recording', z.array(Recording), (only) => [only]);
export const storedConvoyIds = valueAt('convoys', z.array(text));

// By account and convoy.
export const storedConvoy = valueAt('convoy', StoredConvoy);
export const storedCourse = valueAt('course', KeyedCourse);

// Of the trip under way, in parts that change at different rates.
export const storedTripCourse = valueAt('guidance-course', KeyedCourse);
export const storedTripRoute = valueAt('guidance-route', TripRoute);
export const storedTripPlace = valueAt('guidance-place', PlaceOnTrip);
