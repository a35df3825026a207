import { type Motion, NO_ROUTE_PROGRESS, progressOf, type RouteProgress } from '../navigation/position';
import type { LatLon } from '../geometry';
import { type Navigation, OFF_ROUTE_M, startNavigation } from '../navigation/navigator';
import { countUpTo, RouteLine } from '../navigation/route-line';
import type { Route } from '../route';

export interface TripStop extends LatLon {
  name: string;
}

/** As much of a course as a trip goes by. */
export interface TripCourse {
  destination: TripStop;
  plan: { stops: TripStop[]; avoidMotorways: boolean; avoidTolls: boolean; route: Route } | null;
  /** A route fetched beforehand, for setting off with no plan and no signal. */
  spare?: Route | null;
  /** When the group set off, in epoch milliseconds. A car on its own has none. */
  startedAt?: number;
}

/** The part of a trip that is stored, beside its route and the distance along that. */
export interface TripPlace {
  /** Covered before the present route began. */
  coveredM: number;
  /** Where the car's own route meets the plan, along each. */
  joinOwnM: number;
  joinPlanM: number;
  /** An unplanned stop on the way, until the car has reached it. */
  detour: (TripStop & { isCalled?: boolean }) | null;
  /** The last of the convoy's called stops that was taken up or declined. */
  heededCallId: string | null;
  /** The planned stop that a lone car must not be led past, until it is on the plan. A group's car joins the group. */
  dueStopIndex: number | null;
}

/** A route that the trip is waiting for. */
export interface RouteAsk {
  request: {
    from: LatLon & { heading: number | null };
    stops: LatLon[];
    to: LatLon;
    avoidMotorways?: boolean;
    avoidTolls?: boolean;
  };
  /** Along the plan: where the route will meet it, and the place nearest to the car. */
  joinM: number;
  nearestM: number;
}

/** One car's way along a course: its own route, its place on it, and whether it needs another. */
export interface Trip {
  course: TripCourse;
  line: RouteLine | null;
  planLine: RouteLine | null;
  navigation: Navigation;
  motion: Motion;
  place: TripPlace;
  hasArrived: boolean;
  ask: RouteAsk | null;
  lastAsk: { at: number; from: LatLon; waitMs: number } | null;
  /** The car needs a new route, and the last request for one failed. */
  isUnavailable: boolean;
  /** The course or the detour has changed since `line` was made. */
  isStale: boolean;
  /** Driven since the car was last on the plan, over however many routes of its own. */
  offPlanM: number;
  /** Those that were behind the car when the plan changed, until it has a route on the new plan. */
  passedStops: TripStop[] | null;
  nearestToDetourM: number;
}

export interface NextStop {
  name: string;
  inM: number;
  isUnplanned: boolean;
  /** Whether `skipStop` would pass it by. */
  isSkippable: boolean;
}

export function startTrip(course: TripCourse): Trip {
  const dueStopIndex = course.plan && course.startedAt === undefined ? 0 : null;
  return {
    course,
    line: null,
    planLine: course.plan && new RouteLine(course.plan.route),
    navigation: startNavigation(),
    motion: { speedMps: null, heading: null },
    place: { coveredM: 0, joinOwnM: 0, joinPlanM: 0, detour: null, heededCallId: null, dueStopIndex },
    hasArrived: false,
    ask: null,
    lastAsk: null,
    isUnavailable: false,
    isStale: false,
    offPlanM: 0,
    passedStops: null,
    nearestToDetourM: Infinity,
  };
}

/** `route` is null for a car that was on the plan itself. */
export function resumeTrip(
  course: TripCourse,
  route: Route | null,
  { alongM, isStale, ...place }: TripPlace & { alongM: number; isStale: boolean },
): Trip {
  const trip = startTrip(course);
  const line = route ? new RouteLine(route) : trip.planLine;
  return { ...trip, line, navigation: startNavigation(alongM), place, isStale };
}

export function tripProgressOf({ line, navigation, place }: Trip): RouteProgress {
  if (!line) return NO_ROUTE_PROGRESS;
  const { alongM } = navigation;
  const offM = navigation.offM > OFF_ROUTE_M ? navigation.offM : 0;
  const remainingM = line.lengthM - alongM + offM;
  const etaS = line.secondsLeftAt(alongM) + (offM * line.route.durationS) / (line.lengthM || 1);
  return { remainingM, etaS, progress: progressOf(remainingM, place.coveredM + alongM + remainingM) };
}

/** The next stop on this car's own route. */
export function nextStopOf({ line, navigation, course, place, isStale }: Trip): NextStop | null {
  const index = line ? countUpTo(line.stopsM, navigation.alongM) : 0;
  const stopM = line?.stopsM[index];
  if (!line || stopM === undefined) return null;
  const planned = course.plan?.stops ?? [];
  // A detour is the first stop of the route that was made for it, and no stop of an older one.
  const detour = index === 0 && !isStale ? place.detour : null;
  const stop = detour ?? planned[planned.length - (line.stopsM.length - index)];
  if (!stop) return null;
  const isUnplanned = detour !== null;
  const isSkippable = isUnplanned || place.dueStopIndex !== null;
  return { name: stop.name, inM: stopM - navigation.alongM, isUnplanned, isSkippable };
}

/** How far along the plan the car has been, or is being led to. */
export function planReachedM({ place, navigation }: Trip): number {
  return place.joinPlanM + Math.max(0, navigation.furthestM - place.joinOwnM);
}
