import { type Fix, isAccurate } from '../fix';
import { bearingDeg, distanceM, type LatLon, wrapDeg } from '../geometry';
import { SECOND_MS } from '../time';

export const MIN_DRIVE_M = 200;
export const MIN_DRIVE_S = 60;
const MAX_SPEED_MPS = 90;
/** Parked receivers wander tens of metres, so without a reported speed a car must get this far to have moved. */
const DRIFT_M = 50;
const MOVING_MPS = 1;
/** Fixes further apart than this say nothing of each other's speed. */
const CONSECUTIVE_S = 10;
/** After this many jumps in a row it is the fix before them that was wrong. */
const JUMPS_TO_RESTART = 5;
/** A fix that would need a harder change of speed than any car's is a spike. It matches full braking. */
const MAX_ACCELERATION_MPS2 = 10;
/** Speed is derived over stretches at least this long, where a few metres of noise matter little. */
const STRETCH_S = 5;

export interface DriveStats {
  distanceM: number;
  durationS: number;
  topSpeedMps: number;
}

export type TrackPoint = LatLon & { ts: number };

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

const secondsBetween = (from: TrackPoint, to: TrackPoint): number => (to.ts - from.ts) / SECOND_MS;

/** The highest speed that held over three readings in a row, taking their middle or their lowest. */
class SustainedSpeed {
  topMps = 0;
  private recentMps: number[] = [];

  constructor(private readonly rank: 0 | 1) {}

  add(speedMps: number): void {
    this.recentMps = [...this.recentMps.slice(-2), speedMps];
    if (this.recentMps.length < 3) return;
    this.topMps = Math.max(this.topMps, [...this.recentMps].sort((a, b) => a - b)[this.rank] ?? 0);
  }
}

/** Measures a drive from fixes in time order, in constant time for each. The phone and the server both use it. */
export class Odometer {
  /** The points between which distance was counted. */
  readonly track: TrackPoint[] = [];
  speedMps = 0;
  private lengthM = 0;
  private firstTs = 0;
  private latestTs = -Infinity;
  private last: Fix | null = null;
  private lastSegmentMps = MAX_SPEED_MPS;
  /** The last counted point, and the direction in which the car reached it. */
  private anchor: { fix: Fix; heading: number | null } | null = null;
  private stretchStart: Fix | null = null;
  private jumpCount = 0;
  private readonly reported = new SustainedSpeed(1);
  private readonly derived = new SustainedSpeed(0);

  get stats(): DriveStats {
    // Some devices report 0 throughout. Where they do report, Doppler speed is far better than positions.
    const { topMps } = this.reported.topMps >= this.derived.topMps / 2 ? this.reported : this.derived;
    return {
      distanceM: Math.round(this.lengthM),
      durationS: this.last ? Math.round((this.last.ts - this.firstTs) / SECOND_MS) : 0,
      topSpeedMps: this.lengthM > 0 ? topMps : 0,
    };
  }

  get span(): { startTs: number; endTs: number } {
    return { startTs: this.firstTs, endTs: this.last?.ts ?? 0 };
  }

  add(fix: Fix): FixVerdict {
    const { last, anchor } = this;
    if (!isAccurate(fix)) return 'inaccurate';
    if (!(Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180) || (fix.lat === 0 && fix.lon === 0))
      return 'out-of-range';
    if (fix.ts <= this.latestTs) return 'repeated';
    this.latestTs = fix.ts;
    if (!last || !anchor) return this.restartAt(fix);

    const elapsedS = secondsBetween(last, fix);
    const segmentM = distanceM(last, fix);
    const noiseM = (last.accuracyM ?? 0) + (fix.accuracyM ?? 0);
    const reachM = (this.lastSegmentMps + MAX_ACCELERATION_MPS2 * elapsedS) * elapsedS + 2 * noiseM;
    if (segmentM > Math.min(reachM, MAX_SPEED_MPS * elapsedS)) {
      return ++this.jumpCount >= JUMPS_TO_RESTART && segmentM > MAX_SPEED_MPS * elapsedS
        ? this.restartAt(fix)
        : 'jump';
    }
    this.jumpCount = 0;
    this.last = fix;
    this.lastSegmentMps = Math.max(segmentM / elapsedS, fix.speedMps ?? 0);
    this.noteSpeed(fix);

    const stepM = distanceM(anchor.fix, fix);
    const heading = bearingDeg(anchor.fix, fix);
    const speedsMps = [last.speedMps ?? 0, fix.speedMps ?? 0];
    const saysMoving =
      elapsedS <= CONSECUTIVE_S && Math.min(...speedsMps) > 0 && Math.max(...speedsMps) >= MOVING_MPS;
    // Noise goes back and forth, where a car that is already rolling goes on.
    const rollsOn =
      anchor.heading !== null &&
      secondsBetween(anchor.fix, fix) <= CONSECUTIVE_S &&
      stepM >= noiseM &&
      Math.abs(wrapDeg(heading - anchor.heading)) < 90;
    if (!saysMoving && !rollsOn && stepM < Math.max(DRIFT_M, noiseM)) return 'parked';
    // Over a step shorter than the noise, positions zigzag and the reported speed is the better measure.
    const isWithinNoise = saysMoving && anchor.fix === last && stepM < noiseM;
    this.lengthM += isWithinNoise
      ? Math.min(noiseM, (((last.speedMps ?? 0) + (fix.speedMps ?? 0)) / 2) * elapsedS)
      : stepM;
    this.anchor = { fix, heading };
    this.track.push({ ts: fix.ts, lat: fix.lat, lon: fix.lon });
    return 'counted';
  }

  private noteSpeed(fix: Fix): void {
    const isReported = fix.speedMps !== null && fix.speedMps > 0 && fix.speedMps <= MAX_SPEED_MPS;
    this.reported.add(isReported ? (fix.speedMps ?? 0) : 0);
    const start = this.stretchStart ?? fix;
    if (secondsBetween(start, fix) >= STRETCH_S) {
      const stretchM = distanceM(start, fix);
      this.speedMps = stretchM > (fix.accuracyM ?? 0) ? stretchM / secondsBetween(start, fix) : 0;
      this.derived.add(this.speedMps);
      this.stretchStart = fix;
    }
    if (isReported) this.speedMps = fix.speedMps ?? 0;
  }

  private restartAt(fix: Fix): FixVerdict {
    if (this.lengthM === 0) {
      this.track.length = 0;
      this.firstTs = fix.ts;
    }
    this.track.push({ ts: fix.ts, lat: fix.lat, lon: fix.lon });
    this.last = this.stretchStart = fix;
    this.anchor = { fix, heading: null };
    this.jumpCount = 0;
    return 'parked';
  }
}

export function measureDrive(fixes: readonly Fix[]): Odometer {
  const odometer = new Odometer();
  for (const fix of [...fixes].sort(byTime)) odometer.add(fix);
  return odometer;
}
