import type { RouteStep } from '../route';
import type { Manoeuvre } from './manoeuvres';
import { type Navigation, OFF_ROUTE_M } from './navigator';
import { countUpTo, type RouteLine } from './route-line';

/** A turn is announced this long before it, and again when it is due; the distances are for slow driving. */
const EARLY = { leadS: 35, leastM: 300 };
const DUE = { leadS: 7, leastM: 50 };
/** A second turn this soon is named with the first. */
const SOON_AFTER_M = 150;
/** Steps that ask nothing of the driver. */
const SILENT_TYPES: RouteStep['type'][] = ['depart', 'new name', 'notification'];
/** An exit is called only once the car is close, so that it is not taken for the one before. */
const EXIT_DUE = { leadS: 3, leastM: 25 };
/** A fix can be this far ahead of its car, which must not lose its exit just before it gets there. */
const EXIT_HELD_M = 15;
/** The roads into and out of a roundabout bend towards it within this distance. */
const APPROACH_M = 25;

export interface Turn {
  step: Manoeuvre;
  index: number;
  /** From the car to it: to a roundabout's entry, and once inside, to its exit. */
  inM: number;
  roundabout: { exitDeg: number; isInside: boolean } | null;
}

const entersRoundabout = (step?: RouteStep): boolean =>
  step?.type === 'roundabout' || step?.type === 'rotary';
const leavesRoundabout = (step?: RouteStep): boolean =>
  step?.type === 'exit roundabout' || step?.type === 'exit rotary';

/** Null for a step that asks nothing now. A roundabout is one turn, which lasts from before its entry to its exit. */
function turnAt(line: RouteLine, index: number, alongM: number): Turn | null {
  const [before, step, next] = [-1, 0, 1].map((offset) => line.manoeuvres[index + offset]);
  if (!step || SILENT_TYPES.includes(step.type)) return null;
  const stepM = (offset: number): number => line.stepsM[index + offset] ?? 0;
  const turn = { step, index, inM: Math.max(0, stepM(0) - alongM), roundabout: null };
  const exitDegBetween = (entryM: number, exitM: number): number =>
    line.turnDegBetween(entryM - APPROACH_M, exitM + APPROACH_M);
  if (entersRoundabout(step))
    return {
      ...turn,
      roundabout: {
        exitDeg: exitDegBetween(stepM(0), stepM(leavesRoundabout(next) ? 1 : 0)),
        isInside: false,
      },
    };
  if (!leavesRoundabout(step)) return turn;
  // A route that begins inside a roundabout has an exit with no entry.
  const entry = entersRoundabout(before) ? before : undefined;
  if (entry && alongM < stepM(-1)) return null;
  return {
    ...turn,
    step: entry ?? step,
    roundabout: { exitDeg: exitDegBetween(stepM(-1), stepM(0)), isInside: true },
  };
}

/** The next two things that the driver has to do. */
export function turnsAhead(line: RouteLine, alongM: number): Turn[] {
  const { steps } = line.route;
  const passed = countUpTo(line.stepsM, alongM);
  const [lastM = 0, nextM = Infinity] = [line.stepsM[passed - 1], line.stepsM[passed]];
  const isTakingExit =
    leavesRoundabout(steps[passed - 1]) && alongM - lastM < Math.min(EXIT_HELD_M, (nextM - lastM) / 3);
  const turns: Turn[] = [];
  for (
    let index = Math.min(passed - Number(isTakingExit), steps.length - 1);
    index < steps.length && turns.length < 2;
    index++
  ) {
    const turn = turnAt(line, index, alongM);
    if (turn) turns.push(turn);
  }
  return turns;
}

export interface Announcement {
  /** Grows along the route. Speak an announcement only if its rank is above the last one spoken. */
  rank: number;
  turn: Turn;
  /** An early one gives the distance. */
  isEarly: boolean;
  /** A turn that follows so soon that it is named too. */
  then: Turn | null;
}

/** What there is to say at this point. Nothing is said off the route or of a direct line. */
export function announcementAt(
  line: RouteLine,
  navigation: Navigation,
  speedMps: number,
): Announcement | null {
  const [turn, after] = turnsAhead(line, navigation.alongM);
  if (!turn || line.route.kind === 'direct' || navigation.offM > OFF_ROUTE_M) return null;
  const isWithin = ({ leadS, leastM }: typeof DUE): boolean => turn.inM <= Math.max(leastM, leadS * speedMps);
  const isInside = turn.roundabout?.isInside;
  if (isWithin(isInside ? EXIT_DUE : DUE)) {
    // What follows a roundabout is named with its exit.
    const isSoon =
      after && after.inM - turn.inM <= SOON_AFTER_M && after.step.type !== 'arrive' && isInside !== false;
    return { rank: 2 * turn.index + 1, turn, isEarly: false, then: isSoon ? after : null };
  }
  // An early word so close to the turn would still be playing when the last one is due.
  if (isInside || !isWithin(EARLY) || isWithin({ leadS: 2 * DUE.leadS, leastM: 2 * DUE.leastM })) return null;
  return { rank: 2 * turn.index, turn, isEarly: true, then: null };
}
