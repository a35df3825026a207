import { NamedPoint, RoutePlan, type RouteRequest, RouteSchema } from '@convoy/contract';
import {
  ARRIVED_WITHIN_M,
  countUpTo,
  disagreement,
  distanceM,
  findPlaceOnLine,
  type Fix,
  furthestRejoinM,
  isAtEnd,
  isOffRoute,
  isTooSoonToFinish,
  type LatLon,
  type LineMatch,
  MINUTE_MS,
  type Motion,
  motionOf,
  navigate,
  NO_ROUTE_PROGRESS,
  OFF_ROUTE_M,
  progressOf,
  rejoin,
  type Route,
  RouteLine,
  type RouteProgress,
  SECOND_MS,
  spliceRoutes,
  startNavigation,
  STOPPED_BELOW_MPS,
  stretchAfter,
} from '@convoy/core';
import { z } from 'zod';

/** A strayed car is led to a point this far beyond the nearest, so that it joins going forwards. */
const JOIN_AHEAD_M = 300;
/** After a new route, the next is asked for at once only this far on; circling a car park waits longer each time. */
const MOVED_ON_M = 250;
const FIRST_WAIT_MS = 10 * SECOND_MS;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;
const LEAST_WAIT_MS = 5 * SECOND_MS;
/** A car that has left the way to an unplanned stop is not going there, once it is this much further off than it was. */
const DECLINED_M = 800;

/** Where a drive is going, and by which planned route if it has one. */
export const Course = z.object({
  destination: NamedPoint,
  plan: RoutePlan.nullable(),
  /** A route fetched in the lobby, for setting off with no signal. */
  spare: RouteSchema.nullish(),
  /** When the group set off, in epoch milliseconds. A car on its own has none. */
  startedAt: z.number().optional(),
});
export type Course = z.output<typeof Course>;

/** The part that changes as the car drives; small enough to store every few seconds. */
export const TripPlace = z.object({
  alongM: z.number(),
  /** Covered before the present route began. */
  coveredM: z.number(),
  /** Where the car's own route meets the plan, along each. */
  joinOwnM: z.number(),
  joinPlanM: z.number(),
  /** An unplanned stop on the way, until the car has reached it. */
  detour: NamedPoint.nullable(),
});
export type TripPlace = z.output<typeof TripPlace>;

type FetchRoute = (request: RouteRequest) => Promise<Route>;

/** One car's way along a course: its own route, its place on it, and when to ask for another. */
export class Trip {
  line: RouteLine | null = null;
  navigation = startNavigation();
  planLine: RouteLine | null;
  isUnavailable = false;
  hasArrived = false;
  /** The rank of the last announcement on this route. */
  spokenRank = -1;
  private place: Omit<TripPlace, 'alongM'> = { coveredM: 0, joinOwnM: 0, joinPlanM: 0, detour: null };
  private motion: Motion = { speedMps: null, heading: null };
  private isStale = false;
  /** Driven since the car was last on the plan, over however many routes of its own. */
  private offPlanM = 0;
  /** Those that were behind the car when the plan changed, until it has a route on the new plan. */
  private passedStops: NamedPoint[] | null = null;
  private nearestToDetourM = Infinity;
  private request: object | null = null;
  private lastAsk = { at: -Infinity, from: null as LatLon | null, waitMs: FIRST_WAIT_MS };

  constructor(
    public course: Course,
    private readonly fetchRoute: FetchRoute,
    private readonly onRoute: () => void,
  ) {
    this.planLine = course.plan && new RouteLine(course.plan.route);
  }

  get saved(): TripPlace {
    return { ...this.place, alongM: this.navigation.alongM };
  }

  get progress(): RouteProgress {
    const { line, navigation } = this;
    if (!line) return NO_ROUTE_PROGRESS;
    const { alongM, offM } = navigation;
    const remainingM = line.lengthM - alongM + (offM > OFF_ROUTE_M ? offM : 0);
    const etaS =
      line.secondsLeftAt(alongM) +
      (offM > OFF_ROUTE_M ? (offM * line.route.durationS) / (line.lengthM || 1) : 0);
    return { remainingM, etaS, progress: progressOf(remainingM, this.place.coveredM + alongM + remainingM) };
  }

  /** The next stop on this car's own route. */
  get nextStop(): { name: string; inM: number; isUnplanned: boolean } | null {
    const { line, navigation, course, place } = this;
    const index = line ? countUpTo(line.stopsM, navigation.alongM) : 0;
    const stopM = line?.stopsM[index];
    if (!line || stopM === undefined) return null;
    const planned = course.plan?.stops ?? [];
    const stop = place.detour ?? planned[planned.length - (line.stopsM.length - index)];
    return stop
      ? { name: stop.name, inM: stopM - navigation.alongM, isUnplanned: stop === place.detour }
      : null;
  }

  /** `route` is null for a car that was on the plan itself. */
  resume(route: Route | null, { alongM, ...place }: TripPlace): void {
    this.line = route ? new RouteLine(route) : this.planLine;
    this.navigation = startNavigation(alongM);
    this.place = place;
  }

  /** The old route stays in use until there is a new one. */
  changeCourse(course: Course): void {
    const { planLine } = this;
    this.passedStops ??=
      this.course.plan?.stops.slice(0, countUpTo(planLine?.stopsM ?? [], this.planM + OFF_ROUTE_M)) ?? [];
    this.course = course;
    this.planLine = course.plan && new RouteLine(course.plan.route);
    this.askAgain();
  }

  setDetour(stop: NamedPoint | null): void {
    this.place.detour = stop;
    this.nearestToDetourM = Infinity;
    this.askAgain();
  }

  takeFix(fix: Fix, now: number): void {
    const { line, course } = this;
    this.motion = motionOf(fix, this.navigation.fix);
    const isOnPlan = this.navigation.strayFixes === 0 && this.navigation.alongM >= this.place.joinOwnM;
    this.offPlanM = isOnPlan ? 0 : this.offPlanM + distanceM(this.navigation.fix ?? fix, fix);
    this.navigation = line ? navigate(line, this.navigation, fix) : { ...this.navigation, fix };
    if (line && !this.isStale) {
      const isNear =
        distanceM(fix, line.at(line.lengthM)) <= ARRIVED_WITHIN_M ||
        distanceM(fix, course.destination) <= ARRIVED_WITHIN_M;
      this.hasArrived = (this.hasArrived && isNear) || isAtEnd(line, this.navigation);
      if (this.navigation.alongM >= (line.stopsM[0] ?? Infinity) - OFF_ROUTE_M) this.place.detour = null;
    }
    if (this.hasDeclinedDetour(fix)) return this.setDetour(null);
    // A car being led back to the plan may find it by another way, such as straight on past a stop.
    const { planLine, place } = this;
    const isLeadingIn =
      planLine && this.navigation.alongM < place.joinOwnM - OFF_ROUTE_M && !place.detour && !this.isStale;
    const found =
      isLeadingIn &&
      rejoin(planLine, { furthestM: place.joinPlanM, strayM: this.offPlanM }, fix, this.motion);
    if (found && (this.motion.speedMps ?? 0) > 0 && !this.isComingToStart(planLine, found, now))
      this.usePlan(planLine, found.alongM);
    if (!line || this.isStale || (isOffRoute(this.navigation) && !this.hasArrived)) this.findWay(fix, now);
  }

  /** How far along the plan the car has been, or is being led to. */
  private get planM(): number {
    return this.place.joinPlanM + Math.max(0, this.navigation.furthestM - this.place.joinOwnM);
  }

  private hasDeclinedDetour(fix: Fix): boolean {
    if (!this.place.detour) return false;
    const awayM = distanceM(fix, this.place.detour);
    this.nearestToDetourM = Math.min(this.nearestToDetourM, awayM);
    return isOffRoute(this.navigation) && awayM > this.nearestToDetourM + DECLINED_M;
  }

  private isComingToStart(planLine: RouteLine, { alongM }: LineMatch, now: number): boolean {
    const underWayS = (now - (this.course.startedAt ?? now)) / SECOND_MS;
    return this.planM === 0 && isTooSoonToFinish(planLine, alongM, underWayS);
  }

  private askAgain(): void {
    this.isStale = true;
    this.hasArrived = false;
    this.request = null;
    this.lastAsk = { at: -Infinity, from: null, waitMs: FIRST_WAIT_MS };
    if (this.navigation.fix) this.findWay(this.navigation.fix, this.navigation.fix.ts);
  }

  private findWay(fix: Fix, now: number): void {
    const { planLine, course, lastAsk, motion } = this;
    const { detour } = this.place;
    const hasMovedOn = !lastAsk.from || distanceM(lastAsk.from, fix) > MOVED_ON_M;
    const waitMs = hasMovedOn ? LEAST_WAIT_MS : this.isUnavailable ? FIRST_WAIT_MS : lastAsk.waitMs;
    if (this.request || Math.abs(now - lastAsk.at) < waitMs) return;
    this.lastAsk = {
      at: now,
      from: hasMovedOn ? fix : lastAsk.from,
      waitMs: hasMovedOn ? FIRST_WAIT_MS : Math.min(LONGEST_WAIT_MS, 3 * lastAsk.waitMs),
    };

    let nearest = planLine && this.placeOnPlan(planLine, { ...fix, ...motion });
    if (planLine && nearest && this.isComingToStart(planLine, nearest, now))
      nearest = { ...planLine.at(0), alongM: 0, offM: distanceM(fix, planLine.at(0)) };
    if (
      planLine &&
      nearest &&
      nearest.offM <= OFF_ROUTE_M &&
      !detour &&
      (nearest.alongM < ARRIVED_WITHIN_M || disagreement(motion, nearest) < 0.25)
    ) {
      return this.usePlan(planLine, nearest.alongM);
    }
    const joinM = planLine && nearest ? this.chooseJoin(planLine, nearest.alongM) : 0;
    const heading = (motion.speedMps ?? 0) >= STOPPED_BELOW_MPS ? motion.heading : null;
    const request = (this.request = {
      from: { lat: fix.lat, lon: fix.lon, heading },
      stops: detour ? [detour] : [],
      to: planLine && joinM < planLine.lengthM ? planLine.at(joinM) : course.destination,
      avoidMotorways: course.plan?.avoidMotorways,
      avoidTolls: course.plan?.avoidTolls,
    });
    const settle = (route: Route | null): void => {
      if (this.request !== request) return;
      this.request = null;
      const coveredM = this.line
        ? this.place.coveredM + this.navigation.alongM + this.navigation.strayM
        : (nearest?.alongM ?? 0);
      const fallback = planLine ?? (course.spare && new RouteLine(course.spare));
      if (route) {
        const own = planLine && joinM < planLine.lengthM ? spliceRoutes(route, planLine, joinM) : route;
        this.use(new RouteLine(own), 0, { coveredM, joinOwnM: route.distanceM, joinPlanM: joinM });
      } else if (!this.line && fallback) {
        this.usePlan(fallback, findPlaceOnLine(fallback, { ...fix, ...motion }).alongM);
      }
      this.isUnavailable = !route;
      this.onRoute();
    };
    // Not awaited: a slow router must never hold up this phone's position.
    this.fetchRoute(request).then(settle, () => settle(null));
  }

  private placeOnPlan(planLine: RouteLine, car: LatLon & Motion): LineMatch {
    const { line, navigation, place } = this;
    if (!line) return findPlaceOnLine(planLine, car);
    const planM = Math.min(planLine.lengthM, this.planM);
    // A changed plan may be longer or shorter behind the car, so the old distance is only a hint.
    if (this.isStale) {
      const anywhere = findPlaceOnLine(planLine, car, { expectedM: planM });
      // Where the way behind the car is as long as it was, any stop that was added there has been passed too.
      const isInPlace = anywhere.offM <= OFF_ROUTE_M && Math.abs(anywhere.alongM - planM) <= JOIN_AHEAD_M;
      if (isInPlace || !this.passedStops) return anywhere;
      const due = stretchAfter(planLine, this.course.plan?.stops ?? [], this.passedStops);
      return findPlaceOnLine(planLine, car, { expectedM: planM, ...due });
    }
    const fromM = Math.max(0, navigation.furthestM < place.joinOwnM ? planM - JOIN_AHEAD_M : planM);
    return findPlaceOnLine(planLine, car, {
      expectedM: planM,
      fromM,
      toM: Math.min(planLine.lengthM, furthestRejoinM({ furthestM: planM, strayM: this.offPlanM })),
    });
  }

  private chooseJoin(planLine: RouteLine, nearestM: number): number {
    const { detour } = this.place;
    const fromM = detour
      ? findPlaceOnLine(
          planLine,
          { ...detour, speedMps: null, heading: null },
          { expectedM: nearestM + 1, fromM: nearestM },
        ).alongM
      : nearestM;
    // A car that has yet to reach the meeting point goes to it, and none is led past a stop.
    const nextStopM = planLine.stopsM[countUpTo(planLine.stopsM, fromM)] ?? Infinity;
    return fromM === 0
      ? 0
      : Math.min(planLine.lengthM, fromM + JOIN_AHEAD_M, Math.max(fromM, nextStopM - OFF_ROUTE_M));
  }

  private usePlan(planLine: RouteLine, alongM: number): void {
    this.request = null;
    this.use(planLine, alongM, { coveredM: 0, joinOwnM: 0, joinPlanM: 0 });
  }

  private use(line: RouteLine, alongM: number, place: Omit<TripPlace, 'alongM' | 'detour'>): void {
    const { fix } = this.navigation;
    this.line = line;
    this.place = { ...this.place, ...place };
    this.navigation = fix ? navigate(line, startNavigation(alongM), fix) : startNavigation(alongM);
    this.spokenRank = -1;
    this.passedStops = null;
    this.isStale = this.isUnavailable = false;
  }
}
