import type { Fix } from '../fix';
import { bearingDeg, distanceM, type LatLon, wrapDeg } from '../geometry';
import { SECOND_MS } from '../time';

const MOVING_MPS = 1;
/** Faster than a parked receiver claims to go, or its owner walks. */
const DRIVING_MPS = 2.5;
/** Parked receivers wander tens of metres, so a car that reports no speed must get this far at a driving pace. */
const DRIFT_M = 50;
/** Further than any receiver wanders, so a car that gets here has moved, however slowly. */
const BEYOND_DRIFT_M = 150;
/** A phone that places itself by Wi-Fi can hop this far and back. */
const LONGEST_HOP_M = 1000;
/** A reported speed that adds up to this while the car gets nowhere is stuck, and positions take over. */
const LONGEST_CIRCLING_M = 3 * BEYOND_DRIFT_M;
const SHORTEST_TENTATIVE_LEG_M = 10;
/** Fixes further apart than this say nothing of each other's speed. */
const CONSECUTIVE_S = 10;

export type TrackPoint = LatLon & { ts: number };

export const secondsBetween = (from: TrackPoint, to: TrackPoint): number => (to.ts - from.ts) / SECOND_MS;
export const noiseBetweenM = (from: Fix, to: Fix): number => (from.accuracyM ?? 0) + (to.accuracyM ?? 0);
const paceMps = (from: Fix, to: Fix): number => distanceM(from, to) / secondsBetween(from, to);

/** The mean of two fixes' speeds, or 0 unless both say that the car is moving. */
function reportedMps({ speedMps: fromMps }: Fix, { speedMps: toMps }: Fix): number {
  return fromMps && toMps && Math.min(fromMps, toMps) >= MOVING_MPS ? (fromMps + toMps) / 2 : 0;
}

/** How far the car went by its reported speed, or 0 where that cannot say. */
function reportedStepM(from: Fix, to: Fix): number {
  const elapsedS = secondsBetween(from, to);
  return elapsedS <= CONSECUTIVE_S ? reportedMps(from, to) * elapsedS : 0;
}

/** A counted point. `heading` is how the car reached it, and null once it has stopped there. */
interface Anchor {
  fix: Fix;
  heading: number | null;
  lengthM: number;
  /** An earlier point, since which the car has gone at least the straight line. */
  mark: { fix: Fix; lengthM: number };
}

/** Tells driving from the wandering of a receiver at rest, and keeps the line that was driven. */
export class Trail {
  readonly points: TrackPoint[] = [];
  private anchor: Anchor;
  private anchorBefore: Anchor | null = null;
  /** The way out from a stop, which counts only once the car has surely left. Each is further out than the last. */
  private tentative: Fix[] = [];
  /** The stop that the last leg left in a single hop. */
  private hoppedFrom: Fix | null = null;

  constructor(readonly start: Fix) {
    this.anchor = { fix: start, heading: null, lengthM: 0, mark: { fix: start, lengthM: 0 } };
    this.points.push({ ts: start.ts, lat: start.lat, lon: start.lon });
  }

  get lengthM(): number {
    return this.anchor.lengthM;
  }

  get end(): Fix {
    return this.anchor.fix;
  }

  /** Where `takeBack` would leave the trail. */
  get fallback(): Fix | undefined {
    return this.anchorBefore?.fix;
  }

  /** Whether `fix`, which follows `last`, added distance. */
  follow(last: Fix, fix: Fix): boolean {
    if (this.hoppedFrom && distanceM(this.hoppedFrom, fix) < DRIFT_M) this.takeBack();
    return (this.anchor.heading !== null && this.rollOn(last, fix)) || this.pullAway(last, fix);
  }

  /** Goes on from somewhere else, counting nothing for the way there. */
  skipTo(fix: Fix): void {
    const { lengthM } = this;
    this.moveTo({ fix, heading: null, lengthM, mark: { fix, lengthM } });
  }

  takeBack(): void {
    if (!this.anchorBefore) return;
    this.points.pop();
    this.hoppedFrom = null;
    [this.anchor, this.anchorBefore, this.tentative] = [this.anchorBefore, null, []];
  }

  private rollOn(last: Fix, fix: Fix): boolean {
    const { anchor } = this;
    const stepM = distanceM(anchor.fix, fix);
    const noiseM = noiseBetweenM(anchor.fix, fix);
    const elapsedS = secondsBetween(anchor.fix, fix);
    const reportedM = reportedStepM(last, fix);
    const isGettingSomewhere = anchor.lengthM - anchor.mark.lengthM < LONGEST_CIRCLING_M;
    if (reportedM > 0 && anchor.fix === last && isGettingSomewhere) {
      // Over a step shorter than the noise, positions zigzag and the reported speed is the better measure.
      this.extend(fix, reportedM < noiseM ? reportedM : stepM);
      return true;
    }
    if (Math.max(stepM, noiseM) < MOVING_MPS * elapsedS) anchor.heading = null;
    if (anchor.heading === null || stepM < noiseM) return false;
    // Noise goes back and forth, where a car that is already rolling goes on.
    const isOnward = Math.abs(wrapDeg(bearingDeg(anchor.fix, fix) - anchor.heading)) < 90;
    if (isOnward) this.extend(fix, stepM);
    return isOnward;
  }

  private pullAway(last: Fix, fix: Fix): boolean {
    const { tentative } = this;
    const stop = this.anchor.fix;
    const outM = distanceM(stop, fix);
    if (Math.min(outM, distanceM(last, fix)) >= BEYOND_DRIFT_M && outM <= LONGEST_HOP_M) {
      this.extend(fix, outM);
      this.hoppedFrom = stop;
      return true;
    }
    const noiseM = noiseBetweenM(stop, fix);
    const leastLegM = Math.max(SHORTEST_TENTATIVE_LEG_M, noiseM);
    const fromEnd = (count: number): Fix => tentative[tentative.length - count] ?? stop;
    while (distanceM(stop, fromEnd(1)) > outM) tentative.pop();
    const hasLeft =
      outM >= BEYOND_DRIFT_M ||
      (outM >= leastLegM && reportedMps(last, fix) >= DRIVING_MPS) ||
      (outM >= Math.max(DRIFT_M, 2 * noiseM) &&
        tentative.length >= 2 &&
        Math.min(paceMps(fromEnd(2), fromEnd(1)), paceMps(fromEnd(1), fix)) >= DRIVING_MPS);
    if (hasLeft) for (const each of [...tentative, fix]) this.extend(each, distanceM(this.anchor.fix, each));
    else if (outM - distanceM(stop, fromEnd(1)) >= leastLegM) tentative.push(fix);
    return hasLeft;
  }

  private extend(fix: Fix, legM: number): void {
    const { mark, fix: from } = this.anchor;
    // Some devices report too low a speed. Over a stretch much longer than the noise, positions put that right.
    const straightM = distanceM(mark.fix, fix);
    const isLong = straightM >= BEYOND_DRIFT_M;
    const lengthM = Math.max(this.lengthM + legM, isLong ? mark.lengthM + straightM : 0);
    this.moveTo({ fix, heading: bearingDeg(from, fix), lengthM, mark: isLong ? { fix, lengthM } : mark });
  }

  private moveTo(anchor: Anchor): void {
    const { ts, lat, lon } = anchor.fix;
    [this.anchorBefore, this.anchor, this.tentative] = [this.anchor, anchor, []];
    this.hoppedFrom = null;
    this.points.push({ ts, lat, lon });
  }
}
