import { distanceM, type LatLon } from '../geometry';
import type { RouteLine } from '../navigation/route-line';
import { SECOND_MS } from '../time';
import { arrivalTimeOf, isFresh, isOld } from './markers';
import { ARRIVED_WITHIN_M, type CarPosition, isDriving, STOPPED_BELOW_MPS } from '../navigation/position';
import type { AlignedPosition } from './road-order';

/** A car is `here` once it has stopped at a stop, and has `gone-on` once it has driven away or past. */
export const VISITS = ['here', 'gone-on'] as const;
export type Visit = (typeof VISITS)[number];

export const AT_STOP_WITHIN_M = 300;
/** Keeps a car that is parked at the very edge from coming and going. */
const LEAVING_MARGIN_M = 50;
/** Further than anyone walks to a café. */
const WALKED_AT_MOST_M = 1000;
/** The way out of a car park can be this much longer than the route from the stop. */
const PARKED_DETOUR_M = 3000;
const ON_ROAD_WITHIN_M = 25;

/** Where something lies on a route, by what is left from there, which tells it from the road that passes below it. */
export interface RoutePlace extends LatLon {
  remainingM: number | null;
  etaS: number | null;
}

/** A place where cars are counted. */
export interface Checkpoint extends RoutePlace {
  id: string;
  kind: 'planned' | 'called' | 'finish';
  name: string;
}

export type Absence =
  | { userId: string; reason: 'due'; dueAt: number }
  /** `elsewhere` is for a car that is not known to be coming. */
  | { userId: string; reason: 'not-sharing' | 'signal-lost' | 'elsewhere' | 'gone-on' };

export interface RollCall {
  checkpoint: Checkpoint;
  hereCount: number;
  /** Those of them that have since paused or fallen silent, as a phone does indoors. */
  unheardIds: string[];
  missing: Absence[];
}

export interface CalledCar {
  userId: string;
  position: CarPosition | null;
  visit: Visit | undefined;
}

export function placeAlong(line: RouteLine, alongM: number): RoutePlace {
  const { lat, lon } = line.at(alongM);
  return { lat, lon, remainingM: line.lengthM - alongM, etaS: line.secondsLeftAt(alongM) };
}

const radiusOf = ({ kind }: Checkpoint): number => (kind === 'finish' ? ARRIVED_WITHIN_M : AT_STOP_WITHIN_M);

export function isNear(checkpoint: Checkpoint, position: CarPosition): boolean {
  const withinM = radiusOf(checkpoint);
  const byRoadM =
    checkpoint.remainingM === null ? 0 : (position.remainingM ?? Infinity) - checkpoint.remainingM;
  const isParked = position.isStopped && checkpoint.kind !== 'finish';
  return byRoadM <= (isParked ? PARKED_DETOUR_M : withinM) && distanceM(checkpoint, position) <= withinM;
}

/**
 * Whether the shared road puts a car at a stop, although its own route may lead far round to it. `car` is measured
 * along that road, and so is `stop` where the plan has it.
 */
export function isNearBySharedRoad(stop: RoutePlace, car: AlignedPosition, road: RouteLine): boolean {
  const { remainingM, isAside } = car;
  if (remainingM === null || isAside || distanceM(stop, car) > AT_STOP_WITHIN_M) return false;
  const stopsLeftM =
    stop.remainingM === null
      ? road.matchesNear(stop, ON_ROAD_WITHIN_M).map(({ alongM }) => road.lengthM - alongM)
      : [stop.remainingM];
  return stopsLeftM.some((leftM) => Math.abs(leftM - remainingM) <= AT_STOP_WITHIN_M);
}

/** A car's own answer to a roll call. `hasPassed` says that its route, which went by way of the stop, no longer does. */
export function nextVisit(
  before: Visit | undefined,
  checkpoint: Checkpoint,
  position: CarPosition,
  hasPassed: boolean,
): Visit | undefined {
  if (isNear(checkpoint, position) && (position.speedMps ?? 0) < STOPPED_BELOW_MPS) return 'here';
  const awayM = distanceM(checkpoint, position);
  if (awayM <= radiusOf(checkpoint) + LEAVING_MARGIN_M) return before;
  const hasGone = before === 'here' ? isDriving(position) || awayM > WALKED_AT_MOST_M : hasPassed;
  return hasGone ? 'gone-on' : before;
}

function absenceOf({ userId, position, visit }: CalledCar, checkpoint: RoutePlace, now: number): Absence {
  if (visit === 'gone-on') return { userId, reason: 'gone-on' };
  if (!position) return { userId, reason: 'not-sharing' };
  if (!isFresh(position, now)) return { userId, reason: 'signal-lost' };
  const arrivalAt = arrivalTimeOf(position);
  const isComing = (position.remainingM ?? 0) >= (checkpoint.remainingM ?? Infinity) - AT_STOP_WITHIN_M;
  if (arrivalAt === null || checkpoint.etaS === null || !isComing) return { userId, reason: 'elsewhere' };
  return { userId, reason: 'due', dueAt: Math.max(now, arrivalAt - checkpoint.etaS * SECOND_MS) };
}

/** A position comes a moment before the answer of a car that left with no signal, or was parked where a stop is called. */
function comingAnswerOf(
  { position, visit }: CalledCar,
  checkpoint: Checkpoint,
  now: number,
): Visit | undefined {
  if (!position || isOld(position, now)) return visit;
  const mayHaveChanged = visit === 'here' || (visit === undefined && position.isStopped);
  return mayHaveChanged ? nextVisit(visit, checkpoint, position, false) : visit;
}

/** The count comes from the cars' own answers, so every phone has the same one. */
export function callRoll(checkpoint: Checkpoint, answering: readonly CalledCar[], now: number): RollCall {
  const cars = answering.map((car) => ({ ...car, visit: comingAnswerOf(car, checkpoint, now) }));
  const here = cars.filter(({ visit }) => visit === 'here');
  // A stop that was called where the leader stands was never on their route, so the cars that are there place it.
  const place =
    checkpoint.remainingM === null
      ? (here.find(({ position }) => position)?.position ?? checkpoint)
      : checkpoint;
  const missing = cars.filter(({ visit }) => visit !== 'here').map((car) => absenceOf(car, place, now));
  // The car that the wait depends on comes first.
  const waitUntil = (absence: Absence): number =>
    absence.reason === 'due' ? absence.dueAt : absence.reason === 'gone-on' ? 0 : Number.MAX_SAFE_INTEGER;
  return {
    checkpoint,
    hereCount: here.length,
    unheardIds: here.filter(({ position }) => !position || isOld(position, now)).map(({ userId }) => userId),
    missing: missing.sort((a, b) => waitUntil(b) - waitUntil(a)),
  };
}
