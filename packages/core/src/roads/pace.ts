import type { TimeMark } from '../route';
import type { Curve } from './bends';

export const CORNERING_MPS2 = 2;
/** Both for gathering speed and for braking. */
export const ACCELERATION_MPS2 = 1.5;
/** Full lock. */
const TIGHTEST_RADIUS_M = 5;
/** A time that is read between two marks is out by at most this. */
const MARK_TOLERANCE_S = 4;

/** Gathers speed, cruises if there is room, and brakes. */
function secondsOver(lengthM: number, entryMps: number, cruiseMps: number, exitMps: number): number {
  if (lengthM === 0) return 0;
  const meanSquare = (entryMps ** 2 + exitMps ** 2) / 2;
  const topMps = Math.min(cruiseMps, Math.sqrt(meanSquare + ACCELERATION_MPS2 * lengthM));
  const changingM = (topMps ** 2 - meanSquare) / ACCELERATION_MPS2;
  return (2 * topMps - entryMps - exitMps) / ACCELERATION_MPS2 + (lengthM - changingM) / topMps;
}

/** When a steady car passes each point of a road, given the speed of each segment if it were straight. */
export function paceThrough(curves: readonly Curve[], cruiseMps: readonly number[]): number[] {
  const lengthM = (from: number, to: number): number =>
    Math.abs((curves[to]?.alongM ?? 0) - (curves[from]?.alongM ?? 0));
  const speedsMps = curves.map(({ radiusM }, index) =>
    Math.min(
      Math.sqrt(CORNERING_MPS2 * Math.max(TIGHTEST_RADIUS_M, radiusM)),
      cruiseMps[index - 1] ?? Infinity,
      cruiseMps[index] ?? Infinity,
    ),
  );
  const speedAt = (index: number): number => speedsMps[index] ?? 0;
  const keepInReach = (index: number, neighbour: number): void => {
    const reachableMps = Math.sqrt(
      speedAt(neighbour) ** 2 + 2 * ACCELERATION_MPS2 * lengthM(neighbour, index),
    );
    speedsMps[index] = Math.min(speedAt(index), reachableMps);
  };
  for (let index = 1; index < curves.length; index++) keepInReach(index, index - 1);
  for (let index = curves.length - 2; index >= 0; index--) keepInReach(index, index + 1);
  let elapsedS = 0;
  return curves.map((_, to) => {
    const from = Math.max(0, to - 1);
    return (elapsedS += secondsOver(lengthM(from, to), speedAt(from), cruiseMps[from] ?? 0, speedAt(to)));
  });
}

/** Of the marks between the first and the last, those where the pace changes enough to matter. */
export function tellingMarks(marks: readonly TimeMark[]): TimeMark[] {
  const [[startM, startS] = [0, 0], [endM, endS] = [0, 0]] = [marks[0], marks[marks.length - 1]];
  let [worst, worstS] = [-1, MARK_TOLERANCE_S];
  marks.forEach(([afterM, afterS], index) => {
    const errorS = Math.abs(startS + ((endS - startS) * (afterM - startM)) / (endM - startM) - afterS);
    if (errorS > worstS) [worst, worstS] = [index, errorS];
  });
  const mark = marks[worst];
  if (!mark) return [];
  return [
    ...tellingMarks(marks.slice(0, worst + 1)),
    [Math.floor(mark[0]), Math.floor(mark[1])],
    ...tellingMarks(marks.slice(worst)),
  ];
}
