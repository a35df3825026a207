import { ARRIVED_WITHIN_M, motionOf, STOPPED_BELOW_MPS } from '../navigation/position';
import type { Fix } from '../fix';
import { distanceM } from '../geometry';
import { findPlaceOnLine, spliceRoutes } from '../navigation/joining';
import {
  disagreement,
  isAtEnd,
  isOffRoute,
  navigate,
  OFF_ROUTE_M,
  startNavigation,
} from '../navigation/navigator';
import { cheapest, countUpTo, RouteLine } from '../navigation/route-line';
import type { Route } from '../route';
import { MINUTE_MS, SECOND_MS } from '../time';
import { chooseJoinM, foundPlanAt, placeOnPlan } from './plan-joining';
import { planReachedM, startTrip, type Trip, type TripCourse, type TripPlace, type TripStop } from './trip';

/** After a new route, the next is asked for at once only this far on; circling a car park waits longer each time. */
const MOVED_ON_M = 250;
const FIRST_WAIT_MS = 10 * SECOND_MS;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;
const LEAST_WAIT_MS = 5 * SECOND_MS;
/** A car that has left the way to an unplanned stop is not going there, once it is this much further off than it was. */
const DECLINED_M = 800;
/** A stop that was called longer ago than this turns no car back. */
const LATE_CALL_MS = 2 * MINUTE_MS;

/** The convoy's called stop, while this car has yet to come to it. */
export interface StopCall extends TripStop {
  id: string;
  /** On this phone's clock. */
  calledAt: number;
}

/** Moves a trip on by one fix. If its `ask` is then a new one, fetch that route and pass it to `answerTrip`. */
export function advanceTrip(before: Trip, fix: Fix): Trip {
  const trip = move(before, fix);
  const { line, planLine, navigation, place, isStale, hasArrived } = trip;
  const isLost = isStale || isOffRoute(navigation);
  if (place.detour && isLost && distanceM(fix, place.detour) > trip.nearestToDetourM + DECLINED_M)
    return setDetour(trip, null);
  const found = planLine && foundPlanAt(trip, planLine, fix);
  if (planLine && found) return followWhole(trip, planLine, found.alongM);
  return !line || (isLost && !hasArrived) ? findWay(trip, fix) : { ...trip, isUnavailable: false };
}

/** Takes the route that `trip.ask` asked for, or null if none could be had. */
export function answerTrip(before: Trip, route: Route | null): Trip {
  const { ask, line, planLine, course, navigation, place, motion } = before;
  const { fix } = navigation;
  if (!ask || !fix) return before;
  const trip = { ...before, ask: null };
  if (route) {
    const own = planLine && ask.joinM < planLine.lengthM ? spliceRoutes(route, planLine, ask.joinM) : route;
    const coveredM = line ? place.coveredM + navigation.alongM + navigation.strayM : ask.nearestM;
    return follow(trip, new RouteLine(own), 0, { coveredM, joinOwnM: route.distanceM, joinPlanM: ask.joinM });
  }
  const kept = line ? null : (planLine ?? (course.spare && new RouteLine(course.spare)));
  const placeOn = (whole: RouteLine): number =>
    place.dueStopIndex === null ? findPlaceOnLine(whole, { ...fix, ...motion }).alongM : ask.nearestM;
  const after = kept ? followWhole(trip, kept, placeOn(kept)) : trip;
  return { ...after, isUnavailable: !after.line || after.isStale || after.navigation.strayFixes > 0 };
}

/** The old route stays in use until there is a new one. */
export function changeCourse(trip: Trip, course: TripCourse): Trip {
  const passedCount = countUpTo(trip.planLine?.stopsM ?? [], planReachedM(trip) + OFF_ROUTE_M);
  const passedStops = trip.passedStops ?? trip.course.plan?.stops.slice(0, passedCount) ?? [];
  const { planLine, place } = startTrip(course);
  const { dueStopIndex } = place;
  return askAgain({ ...trip, course, planLine, passedStops, place: { ...trip.place, dueStopIndex } });
}

export function setDetour(trip: Trip, detour: TripPlace['detour']): Trip {
  return askAgain({ ...trip, place: { ...trip.place, detour }, nearestToDetourM: Infinity });
}

/** Carries on without the unplanned stop, or else the planned one that a lone car is being led to. */
export function skipStop(trip: Trip): Trip {
  const { place } = trip;
  if (place.detour) return setDetour(trip, null);
  if (place.dueStopIndex === null) return trip;
  return askAgain({ ...trip, place: { ...place, dueStopIndex: place.dueStopIndex + 1 } });
}

/** Follows the convoy's called stop as it is made, moved or cancelled. Each call is acted on once. */
export function heedCall(before: Trip, call: StopCall | null, now: number): Trip {
  const { line, navigation, place } = before;
  const without = (trip: Trip): Trip => (place.detour?.isCalled ? setDetour(trip, null) : trip);
  if (!call) return without(before);
  if (!line || call.id === place.heededCallId) return before;
  const trip = { ...before, place: { ...place, heededCallId: call.id } };
  const stopM = cheapest(line.matchesBetween(call, 0, line.lengthM), ({ offM }) => offM)?.alongM ?? 0;
  if (now - call.calledAt > LATE_CALL_MS && stopM <= navigation.alongM) return without(trip);
  return setDetour(trip, { name: call.name, lat: call.lat, lon: call.lon, isCalled: true });
}

function move(trip: Trip, fix: Fix): Trip {
  const { line, course, navigation: before, place } = trip;
  const navigation = line ? navigate(line, before, fix) : { ...before, fix };
  const wasOnPlan = before.strayFixes === 0 && before.alongM >= place.joinOwnM;
  const moved = {
    ...trip,
    navigation,
    motion: motionOf(fix, before.fix),
    offPlanM: wasOnPlan ? 0 : trip.offPlanM + distanceM(before.fix ?? fix, fix),
    nearestToDetourM: Math.min(trip.nearestToDetourM, place.detour ? distanceM(fix, place.detour) : Infinity),
  };
  if (!line || trip.isStale) return moved;
  const isNearEnd = [line.at(line.lengthM), course.destination].some(
    (end) => distanceM(fix, end) <= ARRIVED_WITHIN_M,
  );
  // It keeps its name up to the stop itself, or until the car pulls off the road beside it.
  const toDetourM = (line.stopsM[0] ?? Infinity) - navigation.alongM;
  const isAtDetour = toDetourM <= (navigation.strayFixes > 0 ? OFF_ROUTE_M : 0);
  const hasArrived = (trip.hasArrived && isNearEnd) || isAtEnd(line, navigation);
  return noteJoined({ ...moved, hasArrived, place: isAtDetour ? { ...place, detour: null } : place });
}

function noteJoined(trip: Trip): Trip {
  const { navigation, place } = trip;
  const isOnPlan = navigation.alongM >= place.joinOwnM && navigation.offM <= OFF_ROUTE_M;
  return isOnPlan && place.dueStopIndex !== null
    ? { ...trip, place: { ...place, dueStopIndex: null } }
    : trip;
}

function askAgain(before: Trip): Trip {
  const trip = { ...before, isStale: true, hasArrived: false, ask: null, lastAsk: null };
  return trip.navigation.fix ? findWay(trip, trip.navigation.fix) : trip;
}

function findWay(before: Trip, fix: Fix): Trip {
  const { planLine, course, lastAsk, motion } = before;
  const { detour } = before.place;
  const nearby = lastAsk && distanceM(lastAsk.from, fix) <= MOVED_ON_M ? lastAsk : null;
  const waitMs = !nearby ? LEAST_WAIT_MS : before.isUnavailable ? FIRST_WAIT_MS : nearby.waitMs;
  if (before.ask || (lastAsk && Math.abs(fix.ts - lastAsk.at) < waitMs)) return before;
  const nextWaitMs = nearby ? Math.min(LONGEST_WAIT_MS, 3 * nearby.waitMs) : FIRST_WAIT_MS;
  const trip = { ...before, lastAsk: { at: fix.ts, from: nearby?.from ?? fix, waitMs: nextWaitMs } };

  const nearest = planLine && placeOnPlan(trip, planLine, fix);
  if (planLine && nearest && !detour && nearest.offM <= OFF_ROUTE_M) {
    const isFacingOn = nearest.alongM < ARRIVED_WITHIN_M || disagreement(motion, nearest) < 0.25;
    if (isFacingOn) return followWhole(trip, planLine, nearest.alongM);
  }
  const joinM = planLine && nearest ? chooseJoinM(trip, planLine, nearest.alongM) : 0;
  const heading = (motion.speedMps ?? 0) >= STOPPED_BELOW_MPS ? motion.heading : null;
  const request = {
    from: { lat: fix.lat, lon: fix.lon, heading },
    stops: detour ? [detour] : [],
    to: planLine && joinM < planLine.lengthM ? planLine.at(joinM) : course.destination,
    avoidMotorways: course.plan?.avoidMotorways,
    avoidTolls: course.plan?.avoidTolls,
  };
  return { ...trip, ask: { request, joinM, nearestM: nearest?.alongM ?? 0 } };
}

/** Follows the plan or the spare route itself, with no way of the car's own leading to it. */
function followWhole(trip: Trip, line: RouteLine, alongM: number): Trip {
  return noteJoined(follow({ ...trip, ask: null }, line, alongM, { coveredM: 0, joinOwnM: 0, joinPlanM: 0 }));
}

function follow(trip: Trip, line: RouteLine, alongM: number, place: Partial<TripPlace>): Trip {
  const { fix } = trip.navigation;
  return {
    ...trip,
    line,
    place: { ...trip.place, ...place },
    navigation: fix ? navigate(line, startNavigation(alongM), fix) : startNavigation(alongM),
    passedStops: null,
    isStale: false,
    isUnavailable: false,
  };
}
