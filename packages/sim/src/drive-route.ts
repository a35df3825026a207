import { describeTurn, systemClock } from '@convoy/client';
import {
  isAtEnd,
  isOffRoute,
  navigate,
  type Route,
  RouteLine,
  SECOND_MS,
  startNavigation,
  type Turn,
  turnsAhead,
} from '@convoy/core';
import { type CarOptions, SimulatedCar } from './simulated-car';
import { SimulatedLocation } from './simulated-phone';

export interface DriveOutcome {
  hasArrived: boolean;
  wasOffRoute: boolean;
  /** Turns that were neither shown as the next one nor named as the one after before the car reached them. */
  skippedTurns: string[];
  worstErrorM: number;
}

/** Drives a simulated car along a route as fast as the machine goes, and reports how the navigator followed it. */
export async function driveRoute(
  route: Route,
  options: CarOptions & { hasGpsAt?: (alongM: number) => boolean },
): Promise<DriveOutcome> {
  const line = new RouteLine(route);
  let ts = 0;
  const car = new SimulatedCar(
    { clock: { ...systemClock, now: () => ts }, location: new SimulatedLocation() },
    line.path,
    options,
  );
  // By step, since a roundabout is one turn from its entry to its exit.
  const unseen = new Map<Turn['step'], Turn>();
  for (const stepM of [0, ...line.stepsM])
    for (const turn of turnsAhead(line, stepM)) unseen.set(turn.step, turn);
  let navigation = startNavigation();
  const outcome = { hasArrived: false, wasOffRoute: false, worstErrorM: 0 };
  for (let parkedS = 0; parkedS < 5; parkedS += Number(car.hasArrived)) {
    const [next, after] = turnsAhead(line, navigation.alongM);
    if (next) unseen.delete(next.step);
    if (next && after && after.inM - next.inM < 50) unseen.delete(after.step);
    ts += SECOND_MS;
    car.hasGps = options.hasGpsAt?.(car.alongM) ?? true;
    const fix = await car.tick();
    if (!fix) continue;
    navigation = navigate(line, navigation, fix);
    outcome.hasArrived ||= isAtEnd(line, navigation);
    outcome.wasOffRoute ||= isOffRoute(navigation);
    outcome.worstErrorM = Math.max(outcome.worstErrorM, Math.abs(navigation.alongM - car.alongM));
  }
  return { ...outcome, skippedTurns: [...unseen.values()].map(describeTurn) };
}
