import { type Curve, paceThrough, type RouteStep, tellingMarks, type TimeMark } from '@convoy/core';

const SLOWEST_MPS = 0.1;
const FASTEST_MPS = 50;

/** A road from one junction to the next, as Valhalla times it: as if it were straight. */
export interface Link {
  pointIndex: number;
  drivingS: number;
  /** For giving way, lights or a toll booth at its start. */
  waitingS: number;
}

/** The same steps, timed for a car that slows for bends. */
export function timedForBends(steps: RouteStep[], links: Link[][], curves: Curve[]): RouteStep[] {
  const alongM = (pointIndex: number): number => curves[pointIndex]?.alongM ?? 0;
  const cruiseMps = curves.slice(1).map(() => FASTEST_MPS);
  links.flat().forEach(({ pointIndex, drivingS }, index, all) => {
    const end = all[index + 1]?.pointIndex ?? curves.length - 1;
    const speedMps = drivingS > 0 ? (alongM(end) - alongM(pointIndex)) / drivingS : FASTEST_MPS;
    cruiseMps.fill(Math.max(SLOWEST_MPS, speedMps), pointIndex, end);
  });
  const passedS = paceThrough(curves, cruiseMps);
  return steps.map((step, index) => {
    const [first, last] = [step.pointIndex, steps[index + 1]?.pointIndex ?? step.pointIndex];
    const [startS = 0, endS = 0] = [passedS[first], passedS[last]];
    const durationS = (links[index] ?? []).reduce((totalS, link) => totalS + link.waitingS, endS - startS);
    // Waits are spread over the step, so that two cars either side of a junction do not seem far apart.
    const stretch = durationS / (endS - startS || 1);
    const timeMarks = tellingMarks(
      passedS
        .slice(first, last + 1)
        .map((atS, offset): TimeMark => [alongM(first + offset) - alongM(first), stretch * (atS - startS)]),
    );
    return {
      ...step,
      durationS: Math.round(10 * durationS) / 10,
      ...(timeMarks.length > 0 && { timeMarks }),
    };
  });
}
