import type { Fix } from '../fix';
import { distanceM } from '../geometry';
import { findPlaceOnLine, isTooSoonToFinish, stretchAfter } from '../navigation/joining';
import { furthestRejoinM, OFF_ROUTE_M, rejoin } from '../navigation/navigator';
import { ARRIVED_WITHIN_M } from '../navigation/position';
import { countUpTo, type LineMatch, type RouteLine } from '../navigation/route-line';
import { SECOND_MS } from '../time';
import { planReachedM, type Trip } from './trip';

/** A strayed car is led to a point this far beyond the nearest, so that it joins going forwards. */
const JOIN_AHEAD_M = 300;
/** A lone car joins a loop that has no stops within this share of it, since the loop itself is the point. */
const LOOP_OPENING = 0.25;

/** The stretch on which a lone car may join its plan without missing a stop. */
function dueStretchOf({ course, place }: Trip, planLine: RouteLine): { fromM: number; toM: number } | null {
  if (place.dueStopIndex === null) return null;
  const stops = course.plan?.stops ?? [];
  const isLoop = distanceM(planLine.at(0), planLine.at(planLine.lengthM)) <= ARRIVED_WITHIN_M;
  return isLoop && stops.length === 0
    ? { fromM: 0, toM: LOOP_OPENING * planLine.lengthM }
    : stretchAfter(planLine, stops, stops.slice(0, place.dueStopIndex));
}

function isComingToStart(trip: Trip, planLine: RouteLine, { alongM }: LineMatch, now: number): boolean {
  const underWayS = (now - (trip.course.startedAt ?? now)) / SECOND_MS;
  return planReachedM(trip) === 0 && isTooSoonToFinish(planLine, alongM, underWayS);
}

function nearestOnPlan(trip: Trip, planLine: RouteLine, fix: Fix): LineMatch {
  const { line, navigation, place, passedStops } = trip;
  const car = { ...fix, ...trip.motion };
  if (!line) return findPlaceOnLine(planLine, car);
  const planM = Math.min(planLine.lengthM, planReachedM(trip));
  // A changed plan may be longer or shorter behind the car, so the old distance is only a hint.
  if (trip.isStale) {
    const anywhere = findPlaceOnLine(planLine, car, { expectedM: planM });
    // Where the way behind the car is as long as it was, any stop that was added there has been passed too.
    const isInPlace = anywhere.offM <= OFF_ROUTE_M && Math.abs(anywhere.alongM - planM) <= JOIN_AHEAD_M;
    if (isInPlace || !passedStops) return anywhere;
    const due = stretchAfter(planLine, trip.course.plan?.stops ?? [], passedStops);
    return findPlaceOnLine(planLine, car, { expectedM: planM, ...due });
  }
  return findPlaceOnLine(planLine, car, {
    expectedM: planM,
    fromM: Math.max(0, navigation.furthestM < place.joinOwnM ? planM - JOIN_AHEAD_M : planM),
    toM: Math.min(planLine.lengthM, furthestRejoinM({ furthestM: planM, strayM: trip.offPlanM })),
  });
}

/** Where on the plan a car that needs a route belongs. */
export function placeOnPlan(trip: Trip, planLine: RouteLine, fix: Fix): LineMatch {
  const placeAt = (alongM: number): LineMatch => {
    const point = planLine.at(alongM);
    return { ...point, alongM, offM: distanceM(fix, point) };
  };
  const due = dueStretchOf(trip, planLine);
  if (due) {
    const match = findPlaceOnLine(planLine, { ...fix, ...trip.motion }, { expectedM: due.fromM, ...due });
    return match.alongM > due.toM ? placeAt(due.toM) : match;
  }
  const nearest = nearestOnPlan(trip, planLine, fix);
  return isComingToStart(trip, planLine, nearest, fix.ts) ? placeAt(0) : nearest;
}

/** How far along the plan to lead a car whose nearest place on it is `nearestM`. */
export function chooseJoinM({ place: { detour } }: Trip, planLine: RouteLine, nearestM: number): number {
  const stretch = { expectedM: nearestM + 1, fromM: nearestM };
  const fromM = detour
    ? findPlaceOnLine(planLine, { ...detour, speedMps: null, heading: null }, stretch).alongM
    : nearestM;
  // A car that has yet to reach the meeting point goes to it, and none is led past a stop.
  if (fromM === 0) return 0;
  const nextStopM = planLine.stopsM[countUpTo(planLine.stopsM, fromM)] ?? Infinity;
  return Math.min(planLine.lengthM, fromM + JOIN_AHEAD_M, Math.max(fromM, nextStopM - OFF_ROUTE_M));
}

/** A car being led back to the plan may find it by another way, such as straight on past a stop. */
export function foundPlanAt(trip: Trip, planLine: RouteLine, fix: Fix): LineMatch | null {
  const { navigation, place, motion } = trip;
  const isLeadingIn = navigation.alongM < place.joinOwnM - OFF_ROUTE_M && !place.detour && !trip.isStale;
  if (!isLeadingIn || !motion.speedMps) return null;
  const found = rejoin(planLine, { furthestM: place.joinPlanM, strayM: trip.offPlanM }, fix, motion);
  if (!found || found.alongM > (dueStretchOf(trip, planLine)?.toM ?? Infinity)) return null;
  return isComingToStart(trip, planLine, found, fix.ts) ? null : found;
}
