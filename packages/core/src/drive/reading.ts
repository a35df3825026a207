import {
  type CarPosition,
  isShareable,
  isStoppedAt,
  type Motion,
  motionOf,
  MOVING_INTERVAL_MS,
  nextSlowSince,
  type RouteProgress,
  supersedes,
} from '../navigation/position';
import type { Fix } from '../fix';

/** The latest fix that says where this car is, and what follows from those before it. */
export interface Reading extends Motion {
  fix: Fix;
  /** When it came and when it was taken, on the phone's clock. */
  heardAt: number;
  takenAt: number;
  /** From a few seconds back, since a slow car moves less in one than a receiver's error; or from where it halted. */
  baseline: Fix;
  slowSinceTs: number;
}

/** Null for a fix that is too coarse, or is overtaken. `serverOffsetMs` added to `now` gives the server's time. */
export function nextReading(
  last: Reading | null,
  fix: Fix,
  now: number,
  serverOffsetMs: number,
): Reading | null {
  if (!isShareable(fix) || (last && !supersedes(fix.ts, last.fix.ts, last.heardAt, now))) return null;
  const { speedMps, heading } = motionOf(fix, last?.baseline ?? null);
  // A fix may be dated by the satellites, which the server's clock follows and a phone's may not.
  const ageMs = Math.max(0, Math.min(now - fix.ts, Math.abs(now + serverOffsetMs - fix.ts)));
  return {
    fix,
    speedMps,
    heading: heading ?? last?.heading ?? null,
    heardAt: now,
    takenAt: now - ageMs,
    baseline:
      last && (speedMps === 0 || Math.abs(fix.ts - last.baseline.ts) < MOVING_INTERVAL_MS)
        ? last.baseline
        : fix,
    slowSinceTs: nextSlowSince(last?.slowSinceTs ?? Infinity, fix.ts, speedMps),
  };
}

export function positionOf(reading: Reading, progress: RouteProgress): CarPosition {
  const { fix, speedMps, heading, takenAt, slowSinceTs } = reading;
  const isStopped = isStoppedAt(slowSinceTs, fix.ts);
  return { lat: fix.lat, lon: fix.lon, speedMps, heading, ...progress, ts: takenAt, isStopped };
}
