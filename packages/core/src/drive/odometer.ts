import { type Fix, isAccurate } from '../fix';
import { distanceM } from '../geometry';
import { SECOND_MS } from '../time';
import { believableMps, gapPaceMps } from './gaps';
import { MAX_SPEED_MPS, Speedometer } from './speedometer';
import { secondsBetween, type TrackPoint } from './track';
import { noiseBetweenM, Trail } from './trail';

export const MIN_DRIVE_M = 200;
export const MIN_DRIVE_S = 60;
/** After this many jumps in a row it is the fix before them that was wrong. */
const JUMPS_TO_RESTART = 5;
/** A fix that would need a harder change of speed than any car's is a spike. It matches full braking. */
const MAX_ACCELERATION_MPS2 = 10;

export interface DriveStats {
  distanceM: number;
  durationS: number;
  topSpeedMps: number;
}

/** Why a fix added nothing, or `counted`. */
export type FixVerdict = 'counted' | 'inaccurate' | 'out-of-range' | 'repeated' | 'jump' | 'parked';

export function isKept({ distanceM: lengthM, durationS }: DriveStats): boolean {
  return lengthM >= MIN_DRIVE_M && durationS >= MIN_DRIVE_S;
}

/** Time order, with ties settled by content so that the order of arrival never matters. */
export function byTime(a: Fix, b: Fix): number {
  return (
    a.ts - b.ts ||
    (a.accuracyM ?? Infinity) - (b.accuracyM ?? Infinity) ||
    a.lat - b.lat ||
    a.lon - b.lon ||
    (a.speedMps ?? -1) - (b.speedMps ?? -1)
  );
}

const isInReach = (from: Fix, to: Fix): boolean =>
  distanceM(from, to) <= MAX_SPEED_MPS * secondsBetween(from, to);

/** A receiver with nothing new may give its last reading again under a new time. */
const isEcho = (last: Fix, fix: Fix): boolean =>
  fix.lat === last.lat && fix.lon === last.lon && fix.speedMps === last.speedMps && (fix.speedMps ?? 0) > 0;

/** Measures a drive from fixes in time order, in constant time for each. The phone and the server both use it. */
export class Odometer {
  private trail: Trail | null = null;
  private readonly speedometer = new Speedometer();
  private latestTs = -Infinity;
  private last: Fix | null = null;
  private lastSegmentMps = MAX_SPEED_MPS;
  private jumpCount = 0;

  /** The points between which distance was counted. What follows can still bridge a gap, or cut out a train. */
  get track(): TrackPoint[] {
    return this.trail?.tally.drivenTrack(believableMps(this.speedometer.topMps)) ?? [];
  }

  get speedMps(): number {
    return this.speedometer.speedMps;
  }

  get stats(): DriveStats {
    const lengthM = this.trail?.tally.drivenM(believableMps(this.speedometer.topMps)) ?? 0;
    const { startTs, endTs } = this.span;
    const durationS = (endTs - startTs) / SECOND_MS;
    // With few fixes there may be no sustained speed, and the average is the least that it can have been.
    const topMps = Math.max(this.speedometer.topMps, Math.min(MAX_SPEED_MPS, lengthM / durationS));
    return {
      distanceM: Math.round(lengthM),
      durationS: Math.round(durationS),
      topSpeedMps: lengthM > 0 ? Math.round(100 * topMps) / 100 : 0,
    };
  }

  get span(): { startTs: number; endTs: number } {
    return { startTs: this.trail?.start.ts ?? 0, endTs: this.last?.ts ?? 0 };
  }

  add(fix: Fix): FixVerdict {
    const { last, trail } = this;
    if (!isAccurate(fix)) return 'inaccurate';
    if (!(Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180) || (fix.lat === 0 && fix.lon === 0))
      return 'out-of-range';
    if (fix.ts <= this.latestTs || (last && isEcho(last, fix))) return 'repeated';
    this.latestTs = fix.ts;
    if (!last || !trail) return this.restartAt(fix);

    const elapsedS = secondsBetween(last, fix);
    const reachM =
      (this.lastSegmentMps + MAX_ACCELERATION_MPS2 * elapsedS) * elapsedS + 2 * noiseBetweenM(last, fix);
    if (distanceM(last, fix) <= Math.min(reachM, MAX_SPEED_MPS * elapsedS))
      return this.accept(trail, last, fix);
    if (++this.jumpCount < JUMPS_TO_RESTART) return 'jump';
    const { fallback } = trail;
    if (fallback && isInReach(fallback, fix) && distanceM(fallback, fix) < distanceM(fallback, last)) {
      trail.takeBack();
      this.speedometer.restartAt(fix);
      return this.accept(trail, fallback, fix);
    }
    if (isInReach(last, fix)) return 'jump';
    if (trail.lengthM === 0 || !isInReach(trail.end, fix)) return this.restartAt(fix);
    // Some receivers go on giving a tunnel's mouth as their place until they are out of it.
    this.speedometer.restartAt(fix);
    return this.accept(trail, trail.end, fix);
  }

  private accept(trail: Trail, last: Fix, fix: Fix): FixVerdict {
    this.jumpCount = 0;
    this.last = fix;
    this.lastSegmentMps = Math.max(distanceM(last, fix) / secondsBetween(last, fix), fix.speedMps ?? 0);
    this.speedometer.add(last, fix);
    if (!trail.follow(last, fix)) return 'parked';
    const gapMps = gapPaceMps(last, fix);
    if (gapMps > believableMps(this.speedometer.topMps)) trail.tally.doubtLastLeg(gapMps);
    const cutFrom = trail.tally.cutIfTooFast();
    if (cutFrom) this.speedometer.forgetSince(cutFrom.ts);
    return 'counted';
  }

  private restartAt(fix: Fix): FixVerdict {
    if (this.trail?.lengthM) this.trail.skipTo(fix);
    else this.trail = new Trail(fix);
    this.speedometer.restartAt(fix);
    this.last = fix;
    this.jumpCount = 0;
    return 'parked';
  }
}

export function measureDrive(fixes: readonly Fix[]): Odometer {
  const odometer = new Odometer();
  for (const fix of [...fixes].sort(byTime)) odometer.add(fix);
  return odometer;
}
