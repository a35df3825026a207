import { clamp, distanceM, type LatLon } from '../geometry';
import { cheapest } from '../navigation/route-line';
import { MINUTE_MS, SECOND_MS } from '../time';
import { ARRIVED_WITHIN_M, type CarPosition, MOVING_INTERVAL_MS } from '../navigation/position';

/** Nothing older than this is shown as if it were so now. */
export const OLD_AFTER_MS = 18 * SECOND_MS;
/** A stopped car reports every 15 s, and its fix and its frame can each be a little late. */
const STOPPED_OLD_AFTER_MS = 20 * SECOND_MS;
export const SIGNAL_LOST_AFTER_MS = MINUTE_MS;
export const LAGGING_BEYOND_M = 2000;
export const LAGGING_BEYOND_S = 5 * 60;

/** In order of precedence: a marker shows the first that applies. */
export type MarkerState = 'not-sharing' | 'signal-lost' | 'arrived' | 'lagging' | 'stopped' | 'driving';

export interface Standing {
  state: MarkerState;
  /** How far behind the pace car, negative when ahead; null when either has no route. */
  behindM: number | null;
  behindS: number | null;
  /** The state may no longer hold, and is drawn greyed. */
  isOld: boolean;
}

export function isFresh(position: CarPosition, now: number): boolean {
  return now - position.ts <= SIGNAL_LOST_AFTER_MS;
}

export function isOld(position: CarPosition, now: number): boolean {
  return now - position.ts > (position.isStopped ? STOPPED_OLD_AFTER_MS : OLD_AFTER_MS);
}

/** The road left counts too, so that a loop has not arrived at its start. */
export function hasArrived(position: CarPosition, destination: LatLon): boolean {
  return (
    (position.remainingM ?? Infinity) <= ARRIVED_WITHIN_M &&
    distanceM(position, destination) <= ARRIVED_WITHIN_M
  );
}

/** The car that lagging is measured against: the leader's, or the foremost when the leader has no fresh position. */
export function paceCarOf(leader: CarPosition | null, cars: CarPosition[], now: number): CarPosition | null {
  const candidates = cars.filter((car) => car.remainingM !== null && !isOld(car, now));
  if (leader && candidates.includes(leader)) return leader;
  return candidates.sort((a, b) => (a.remainingM ?? 0) - (b.remainingM ?? 0))[0] ?? null;
}

/** A car that has missed a few reports has not fallen behind by the way that it drove meanwhile. */
function remainingByNowM({ remainingM, speedMps, ts }: CarPosition, now: number): number | null {
  const missedS = clamp(now - ts - 2 * MOVING_INTERVAL_MS, 0, OLD_AFTER_MS) / SECOND_MS;
  return remainingM && Math.max(0, remainingM - (speedMps ?? 0) * missedS);
}

function difference(own: number | null | undefined, pace: number | null | undefined): number | null {
  return own == null || pace == null ? null : own - pace;
}

export function standingOf(
  position: CarPosition | null,
  paceCar: CarPosition | null,
  destination: LatLon,
  now: number,
): Standing {
  const behindM = difference(
    position && remainingByNowM(position, now),
    paceCar && remainingByNowM(paceCar, now),
  );
  const behindS = difference(position?.etaS, paceCar?.etaS);
  const isLagging = (behindM ?? 0) > LAGGING_BEYOND_M || (behindS ?? 0) > LAGGING_BEYOND_S;
  const state = stateOf(position, isLagging, destination, now);
  return { state, behindM, behindS, isOld: position !== null && isOld(position, now) };
}

function stateOf(
  position: CarPosition | null,
  isLagging: boolean,
  destination: LatLon,
  now: number,
): MarkerState {
  if (!position) return 'not-sharing';
  if (!isFresh(position, now)) return 'signal-lost';
  if (hasArrived(position, destination)) return 'arrived';
  if (isLagging) return 'lagging';
  return position.isStopped ? 'stopped' : 'driving';
}

export function arrivalTimeOf({ ts, etaS }: CarPosition): number | null {
  return etaS === null ? null : ts + etaS * SECOND_MS;
}

/** The group arrives when its last car does. Null when no car that is still out has an estimate. */
export function lastCarOf(cars: CarPosition[], destination: LatLon): CarPosition | null {
  const out = cars.filter((car) => car.etaS !== null && !hasArrived(car, destination));
  return cheapest(out, (car) => -(arrivalTimeOf(car) ?? 0));
}
