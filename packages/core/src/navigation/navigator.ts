import { type Motion, motionOf } from './position';
import { type Fix, isAccurate } from '../fix';
import { distanceM, wrapDeg } from '../geometry';
import { SECOND_MS } from '../time';
import { cheapest, type LineMatch, type RouteLine } from './route-line';

export const OFF_ROUTE_M = 75;
const OFF_ROUTE_FIXES = 3;
const REJOIN_WITHIN_M = 35;
const FINISH_WITHIN_M = 40;
const LOOK_BACK_M = 50;
const LOOK_AHEAD_M = 100;
/** Faster than the car can have gone since its last fix. */
const FASTEST_MPS = 60;
/** Between fixes this close, a car gains little more than its speed allows, so that noise cannot carry it past a turn. */
const STEADY_S = 2;
const CATCH_UP_M = 6;
/** Below this a receiver's heading is noise. */
const HEADING_FROM_MPS = 2.5;
/** Facing the wrong way counts as being this far off, which is what tells stacked hairpins apart. */
const WRONG_WAY_COST_M = 60;
/** A short cut can gain this much, plus a multiple of the way driven off the line. More is another lap's road. */
const SHORT_CUT_M = 2000;
const SHORT_CUT_RATIO = 5;

/** A car's place on its route. Plain data, so that it can be stored. */
export interface Navigation {
  alongM: number;
  /** Looking back is limited from here, so that driving the wrong way leaves the route. */
  furthestM: number;
  offM: number;
  /** Accurate fixes in a row that were off the route, and the way driven since the first. */
  strayFixes: number;
  strayM: number;
  fix: Fix | null;
}

export function startNavigation(alongM = 0): Navigation {
  return { alongM, furthestM: alongM, offM: 0, strayFixes: 0, strayM: 0, fix: null };
}

export function isOffRoute({ strayFixes }: Navigation): boolean {
  return strayFixes >= OFF_ROUTE_FIXES;
}

export function isAtEnd(line: RouteLine, { alongM, strayFixes }: Navigation): boolean {
  return strayFixes === 0 && line.lengthM - alongM <= FINISH_WITHIN_M;
}

/** From 0, when the car faces along the line or its heading is unknown, to 1 when it faces against it. */
export function disagreement({ speedMps, heading }: Motion, match: Pick<LineMatch, 'heading'>): number {
  if (heading === null || (speedMps ?? 0) < HEADING_FROM_MPS) return 0;
  return (Math.abs(wrapDeg(heading - match.heading)) / 180) ** 2;
}

export function isFacingAgainst(motion: Motion, line: RouteLine, alongM: number): boolean {
  return disagreement(motion, line.at(alongM)) > 0.75;
}

/** The furthest along that a car which left the line may come back to it. */
export function furthestRejoinM({ furthestM, strayM }: Pick<Navigation, 'furthestM' | 'strayM'>): number {
  return furthestM + SHORT_CUT_M + SHORT_CUT_RATIO * strayM;
}

/** Moves a car on by one fix. It looks only near the last place, so loops and out-and-backs keep their order. */
export function navigate(line: RouteLine, before: Navigation, fix: Fix): Navigation {
  const motion = motionOf(fix, before.fix);
  const elapsedS = before.fix ? Math.max(0, fix.ts - before.fix.ts) / SECOND_MS : 0;
  const movedM = before.fix ? distanceM(before.fix, fix) : 0;
  const reachM = before.strayFixes > 0 ? 0 : Math.min(elapsedS * FASTEST_MPS, SHORT_CUT_RATIO * movedM);
  const expectedM = before.alongM + (before.strayFixes > 0 ? 0 : movedM);
  // After a tunnel the way driven is uncertain, and counts for less.
  const surpriseWeight = 0.3 / Math.max(1, elapsedS / 2);
  const nearby = cheapest(
    line.matchesBetween(
      fix,
      before.furthestM - LOOK_BACK_M,
      before.furthestM + LOOK_AHEAD_M + Math.max(reachM, movedM),
    ),
    (match) =>
      match.offM +
      WRONG_WAY_COST_M * disagreement(motion, match) +
      surpriseWeight * Math.abs(match.alongM - expectedM),
  );
  const strayM = before.strayM + movedM;
  const match =
    nearby && nearby.offM <= OFF_ROUTE_M ? nearby : rejoin(line, { ...before, strayM }, fix, motion);
  if (match) {
    const isSteady = match === nearby && before.fix && before.strayFixes === 0 && elapsedS <= STEADY_S;
    const furthestStepM = isSteady
      ? CATCH_UP_M + 1.3 * (fix.speedMps && fix.speedMps > 0 ? fix.speedMps * elapsedS : movedM)
      : Infinity;
    const alongM = Math.min(match.alongM, before.alongM + furthestStepM);
    return {
      alongM,
      furthestM: Math.max(before.furthestM, alongM),
      offM: match.offM,
      strayFixes: 0,
      strayM: 0,
      fix,
    };
  }
  const strayFixes = before.strayFixes + Number(isAccurate(fix));
  return { ...before, offM: nearby?.offM ?? 0, strayFixes, strayM, fix };
}

/** Where a car that left a line is back on it, further along and facing its way. */
export function rejoin(
  line: RouteLine,
  before: Pick<Navigation, 'furthestM' | 'strayM'>,
  fix: Fix,
  motion: Motion,
): LineMatch | null {
  const ahead = line
    .matchesNear(fix, REJOIN_WITHIN_M)
    .filter(({ alongM }) => alongM > before.furthestM && alongM <= furthestRejoinM(before))
    .filter((match) => disagreement(motion, match) < 0.1);
  return cheapest(ahead, (match) => match.offM + 0.05 * match.alongM);
}
