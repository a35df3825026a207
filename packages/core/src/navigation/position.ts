import type { Fix } from '../fix';
import { bearingDeg, distanceM, type LatLon } from '../geometry';
import { MINUTE_MS, SECOND_MS } from '../time';

export const MOVING_INTERVAL_MS = 3 * SECOND_MS;
export const STOPPED_INTERVAL_MS = 15 * SECOND_MS;
export const STOPPED_BELOW_MPS = 1;
export const STOPPED_AFTER_MS = 15 * SECOND_MS;
export const ARRIVED_WITHIN_M = 500;
/** Looser than the limit for measuring a drive: a marker one street off is better than none. */
export const MAX_SHARED_ACCURACY_M = 100;

const DRIVING_FROM_MPS = 3;
/** A parked phone wanders by more than its stated accuracy, so it takes this many times that to overrule a speed of 0. */
const PARKED_DRIFT_RATIO = 3;
const MAX_REORDERING_MS = MINUTE_MS;
const MAX_STALL_MS = 30 * SECOND_MS;

/** How far a car has to go on its own route. All null until it has one. */
export interface RouteProgress {
  remainingM: number | null;
  etaS: number | null;
  /** From 0 to 1. */
  progress: number | null;
}

export const NO_ROUTE_PROGRESS: RouteProgress = { remainingM: null, etaS: null, progress: null };

export interface Motion {
  speedMps: number | null;
  heading: number | null;
}

export interface CarPosition extends LatLon, Motion, RouteProgress {
  /** When it was taken, in epoch milliseconds by the clock of whoever holds it. */
  ts: number;
  isStopped: boolean;
}

export function progressOf(remainingM: number, totalM: number): number {
  return totalM > 0 ? Math.max(0, 1 - remainingM / totalM) : 1;
}

export function isShareable({ accuracyM, lat, lon }: Fix): boolean {
  const isPrecise = accuracyM !== null && accuracyM >= 0 && accuracyM <= MAX_SHARED_ACCURACY_M;
  return isPrecise && (lat !== 0 || lon !== 0);
}

/** Devices report an unknown speed as null, negative or zero, so those are worked out from an earlier fix. */
export function motionOf(fix: Fix, earlier: Fix | null): Motion {
  const movedM = earlier && fix.ts > earlier.ts ? distanceM(earlier, fix) : 0;
  const errorM = (fix.accuracyM ?? 0) * (fix.speedMps === 0 ? PARKED_DRIFT_RATIO : 1);
  const derived =
    earlier && movedM > errorM
      ? { speedMps: (movedM * SECOND_MS) / (fix.ts - earlier.ts), heading: bearingDeg(earlier, fix) }
      : { speedMps: 0, heading: null };
  return {
    speedMps: fix.speedMps !== null && fix.speedMps > 0 ? fix.speedMps : derived.speedMps,
    heading: fix.heading !== null && fix.heading > 0 ? fix.heading : derived.heading,
  };
}

/** Faster than a queue creeps, or a phone is walked round a car park. */
export function isDriving({ speedMps }: Motion): boolean {
  return (speedMps ?? 0) >= DRIVING_FROM_MPS;
}

/** When the present spell under 1 m/s began, or Infinity while the car moves. */
export function nextSlowSince(slowSinceTs: number, ts: number, speedMps: number | null): number {
  return speedMps !== null && speedMps < STOPPED_BELOW_MPS ? Math.min(slowSinceTs, ts) : Infinity;
}

export function isStoppedAt(slowSinceTs: number, ts: number): boolean {
  return ts - slowSinceTs >= STOPPED_AFTER_MS;
}

/** Whether the next position should have come by now. */
export function isOverdue({ ts, speedMps }: CarPosition, now: number): boolean {
  const intervalMs = (speedMps ?? 0) < STOPPED_BELOW_MPS ? STOPPED_INTERVAL_MS : MOVING_INTERVAL_MS;
  return now - ts > intervalMs + 2 * MOVING_INTERVAL_MS;
}

/**
 * Whether a phone's position replaces its last one. A phone's clock only orders its own positions, and may be wrong
 * or get corrected, so an earlier one still wins over one dated in the future or one that has stood too long.
 */
export function supersedes(phoneTs: number, lastPhoneTs: number, lastHeardAt: number, now: number): boolean {
  if (phoneTs >= lastPhoneTs) return phoneTs > lastPhoneTs;
  const wasMisdated = lastPhoneTs - Math.max(lastHeardAt, phoneTs) > MAX_REORDERING_MS;
  return wasMisdated || now - lastHeardAt > MAX_STALL_MS;
}

/** When the next position is due: at the opening of one of the convoy's slots, which come every 3 s. */
export function nextPublishAt(publishedAt: number, slotPhaseMs: number, isStopped: boolean): number {
  const slotIndex = Math.floor((publishedAt - slotPhaseMs) / MOVING_INTERVAL_MS);
  return (
    slotPhaseMs + slotIndex * MOVING_INTERVAL_MS + (isStopped ? STOPPED_INTERVAL_MS : MOVING_INTERVAL_MS)
  );
}
