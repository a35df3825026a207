import type { Fix } from '../fix';
import { bearingDeg, distanceM, wrapDeg } from '../geometry';
import { BEYOND_DRIFT_M, bridgeM, CONSECUTIVE_S, isGap } from './gaps';
import { Tally } from './tally';
import { secondsBetween } from './track';

const MOVING_MPS = 1;
/** Faster than a parked receiver claims to go, or its owner walks. */
const DRIVING_MPS = 2.5;
/** Parked receivers wander tens of metres, so a car that reports no speed must get this far at a driving pace. */
const DRIFT_M = 50;
/** A phone that places itself by Wi-Fi can hop this far and back. */
const LONGEST_HOP_M = 1000;
/** A reported speed that adds up to this while the car gets nowhere is stuck, and positions take over. */
const LONGEST_CIRCLING_M = 3 * BEYOND_DRIFT_M;
const SHORTEST_TENTATIVE_LEG_M = 10;
/** In this time a receiver's error drifts to a wholly new one, which can lengthen a straight line. */
const ERROR_DRIFT_S = 60;
const DRIFT_SHARE_OF_NOISE = 1 / 8;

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
  readonly tally = new Tally();
  private anchor: Anchor;
  private anchorBefore: Anchor | null = null;
  /** The way out from a stop, which counts only once the car has surely left. Each is further out than the last. */
  private tentative: Fix[] = [];
  /** The stop that the last leg left in a single hop. */
  private hoppedFrom: Fix | null = null;
  /** The way out from a stop by reported speed, since the device last said that it stood still. */
  private rolledM = 0;

  constructor(readonly start: Fix) {
    this.anchor = { fix: start, heading: null, lengthM: 0, mark: { fix: start, lengthM: 0 } };
    this.tally.add(start, 0);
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
    const reportedM = reportedStepM(last, fix);
    this.rolledM = reportedM > 0 ? this.rolledM + reportedM : 0;
    return (this.anchor.heading !== null && this.rollOn(last, fix)) || this.pullAway(last, fix);
  }

  /** Goes on from somewhere else, counting nothing for the way there. */
  skipTo(fix: Fix): void {
    const { lengthM } = this;
    this.moveTo({ fix, heading: null, lengthM, mark: { fix, lengthM } });
    this.tally.doubtLastLeg(Infinity);
  }

  takeBack(): void {
    if (!this.anchorBefore) return;
    this.tally.takeBack();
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
    if (isOnward) this.extend(fix, isGap(last, fix) ? bridgeM(anchor.fix, fix, anchor.heading) : stepM);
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
    // Noise decides when a slow car seems to have left, and so always lengthens the way out by positions.
    if (hasLeft && this.rolledM > 0 && Math.abs(outM - this.rolledM) < noiseM) this.extend(fix, this.rolledM);
    else if (hasLeft)
      for (const each of [...tentative, fix]) this.extend(each, distanceM(this.anchor.fix, each));
    else if (outM - distanceM(stop, fromEnd(1)) >= leastLegM) tentative.push(fix);
    return hasLeft;
  }

  private extend(fix: Fix, legM: number): void {
    const { mark, fix: from } = this.anchor;
    // Some devices report too low a speed. Over a stretch much longer than the noise, positions put that right.
    const straightM = distanceM(mark.fix, fix);
    const isLong = straightM >= BEYOND_DRIFT_M;
    const hasDrifted = secondsBetween(mark.fix, fix) > ERROR_DRIFT_S;
    const driftM = hasDrifted ? DRIFT_SHARE_OF_NOISE * noiseBetweenM(mark.fix, fix) : 0;
    const lengthM = Math.max(this.lengthM + legM, isLong ? mark.lengthM + straightM - driftM : 0);
    this.moveTo({ fix, heading: bearingDeg(from, fix), lengthM, mark: isLong ? { fix, lengthM } : mark });
  }

  private moveTo(anchor: Anchor): void {
    [this.anchorBefore, this.anchor, this.tentative] = [this.anchor, anchor, []];
    this.hoppedFrom = null;
    this.rolledM = 0;
    this.tally.add(anchor.fix, anchor.lengthM);
  }
}
