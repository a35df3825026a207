import { distanceM, type LatLon } from '../geometry';
import { SECOND_MS } from '../time';
import { arrivalTimeOf, ARRIVED_WITHIN_M, isFresh } from './markers';
import type { CarPosition } from './position';

/** A car is `here` once it has stopped at a stop, and has `gone-on` once it has driven away or past. */
export const VISITS = ['here', 'gone-on'] as const;
export type Visit = (typeof VISITS)[number];

export const AT_STOP_WITHIN_M = 300;
/** The way out of a car park can be this much longer than the plan from the stop. */
const PARKED_DETOUR_M = 3000;

/** A stop, or the finish. */
export interface Checkpoint extends LatLon {
  name: string;
  /** From there to the end, which tells it from the road that passes below it. Null for a stop outside the plan. */
  remainingM: number | null;
}

export type Absence =
  | { userId: string; reason: 'due'; dueAt: number }
  | { userId: string; reason: 'not-sharing' | 'signal-lost' | 'no-route' | 'gone-on' };

export interface RollCall {
  checkpoint: Checkpoint;
  hereCount: number;
  missing: Absence[];
}

interface CalledCar {
  userId: string;
  position: CarPosition | null;
}

function isAt(checkpoint: Checkpoint, position: CarPosition): boolean {
  const isFinish = checkpoint.remainingM === 0;
  const withinM = isFinish ? ARRIVED_WITHIN_M : AT_STOP_WITHIN_M;
  const byRoadM =
    checkpoint.remainingM === null ? 0 : Math.abs((position.remainingM ?? Infinity) - checkpoint.remainingM);
  return (
    byRoadM <= (position.isStopped && !isFinish ? PARKED_DETOUR_M : withinM) &&
    distanceM(checkpoint, position) <= withinM
  );
}

function absenceOf({ userId, position }: CalledCar, caller: CarPosition, now: number): Absence {
  if (!position) return { userId, reason: 'not-sharing' };
  if (!isFresh(position, now)) return { userId, reason: 'signal-lost' };
  const arrivalAt = arrivalTimeOf(position);
  if (arrivalAt === null) return { userId, reason: 'no-route' };
  if ((position.remainingM ?? 0) < (caller.remainingM ?? 0)) return { userId, reason: 'gone-on' };
  return { userId, reason: 'due', dueAt: Math.max(now, arrivalAt - (caller.etaS ?? 0) * SECOND_MS) };
}

/** Counts arrivals. A car stays counted when its driver pauses, or takes the phone indoors. */
export class Attendance {
  private readonly arrivedIds = new WeakMap<Checkpoint, Set<string>>();

  /** The roll of the checkpoint where `caller` is, if it is at one. */
  call(
    checkpoints: readonly Checkpoint[],
    cars: readonly CalledCar[],
    caller: CarPosition | null,
    now: number,
  ): RollCall | null {
    for (const checkpoint of checkpoints) {
      const arrivedIds = this.arrivedIds.get(checkpoint) ?? new Set();
      this.arrivedIds.set(checkpoint, arrivedIds);
      for (const { userId, position } of cars)
        if (position && isAt(checkpoint, position)) arrivedIds.add(userId);
    }
    const checkpoint = caller && checkpoints.find((each) => isAt(each, caller));
    if (!checkpoint) return null;
    const missing = cars
      .filter(({ userId }) => !this.arrivedIds.get(checkpoint)?.has(userId))
      .map((car) => absenceOf(car, caller, now));
    // The car that the wait depends on comes first.
    const waitUntil = (absence: Absence): number =>
      absence.reason === 'due' ? absence.dueAt : absence.reason === 'gone-on' ? 0 : Number.MAX_SAFE_INTEGER;
    return {
      checkpoint,
      hereCount: cars.length - missing.length,
      missing: missing.sort((a, b) => waitUntil(b) - waitUntil(a)),
    };
  }
}
