import type { RouteRequest } from '@convoy/contract';
import { cheapest, distanceM, type Pose, type Route, RouteLine, travel } from '@convoy/core';
import { angleBetweenDeg, endsOf, joinRoutes } from './join-routes';
import { legsOf } from './osrm';
import { twistierOf, twistiest } from './twisty';
import { type Detour, isUTurn, MAX_DETOUR_S, withKerbSideHairpinsNamed, withoutUTurns } from './u-turns';
import { type Constraints, type Journey, toValhallaRequest } from './valhalla-request';
import type { ValhallaService } from '../valhalla/valhalla-service';

const DEFAULT_MAX_LOCATIONS = 20;
/** The two ends and a point just ahead. */
const LOCATIONS_BESIDE_STOPS = 3;
const JUST_AHEAD_M = 12;
const BACKWARDS_FROM_DEG = 120;
/** The search for ways round stops here, so that a distant server still gives a driver a prompt answer. */
const SEARCH_BUDGET_MS = 2500;
/** Driving on past a stop only to come back by it is worth this long, where that spares a U-turn. */
const MAX_DOUBLING_BACK_S = 600;
const TWISTY_BUDGET_MS = { whole: 4000, leastPerLeg: 800 };
const SHORTEST_TWISTY_M = 1000;
/** A paved way round is taken unless it is longer than the unpaved one by both of these. */
const REASONABLE_WAY_ROUND = { extraS: 1800, ratio: 2 };
const SAME_ROAD_M = 5;
const OFF_THE_ROAD_M = 60;
const AS_NEAR_RATIO = 1.25;

function opposes(pose: Pose, { heading }: RouteRequest['from']): boolean {
  return heading != null && angleBetweenDeg(pose, { heading }) > BACKWARDS_FROM_DEG;
}

/** How long a leg takes to come back by its own start; 0 if it never does. */
function doublingBackS(leg: Route): number {
  const line = new RouteLine(leg);
  const back = line.matchesBetween(line.at(0), 0, line.lengthM).findLast(({ offM }) => offM <= SAME_ROAD_M);
  return line.secondsLeftAt(0) - line.secondsLeftAt(back?.alongM ?? 0);
}

/** A place well off the road needs no U-turn to reach it if, before that, the route passes about as near. */
function passingPlace(leg: Route, to: RouteRequest['to']): Pose | null {
  const line = new RouteLine(leg);
  const turnM = line.stepsM[leg.steps.findLastIndex(isUTurn)];
  const gapM = distanceM(line.at(line.lengthM), to);
  if (turnM === undefined || gapM < OFF_THE_ROAD_M) return null;
  const nearest = cheapest(line.matchesBetween(to, 0, turnM - JUST_AHEAD_M), ({ offM }) => offM);
  return nearest && nearest.offM <= AS_NEAR_RATIO * gapM ? line.at(nearest.alongM) : null;
}

/** One request's questions to one Valhalla. */
export class RouteSearch {
  private giveUpAt = Infinity;
  private retries = 0;

  constructor(
    private readonly valhalla: ValhallaService,
    private readonly signal: AbortSignal,
    private readonly startedAt = performance.now(),
  ) {}

  /** Null where the roads do not join the points. With stops, also where open and paved ones do not. */
  async route(request: Journey): Promise<Route | null> {
    const through = await this.legs(request, 'break_through');
    if (through) return this.finish(through, request);
    if (request.stops?.length) {
      // Some stops, such as one at a barrier, can be left only by turning round.
      const turning = await this.legs(request, 'break');
      return turning && this.finish(turning, request);
    }
    const unpaved = { ...request, allowsUnpaved: true };
    const undated = { ...unpaved, departAt: undefined };
    const atAll = await this.legs(undated, 'break');
    if (!atAll) return null;
    const open = await this.legs(unpaved, 'break');
    return open ? this.finish(open, unpaved) : { ...(await this.finish(atAll, undated)), isClosed: true };
  }

  private async finish(found: Route[], request: Journey): Promise<Route> {
    this.giveUpAt = performance.now() + SEARCH_BUDGET_MS;
    const legs: { route: Route; journey: Journey }[] = [];
    for (const [index, paved] of found.entries()) {
      const [start, end] = endsOf(paved);
      // Each leg keeps its direction at a stop, so that it still fits its neighbours.
      const from = index === 0 ? request.from : start;
      const to = index === found.length - 1 ? request.to : end;
      const journey = { ...request, from, to, stops: [] };
      const shortCut = await this.unpavedShortCut(paved, journey);
      if (shortCut) journey.allowsUnpaved = true;
      legs.push({ route: await this.improve(shortCut ?? paved, journey, index > 0), journey });
    }
    if (request.style === 'twisty') {
      let leftM = legs.reduce((totalM, { route }) => totalM + route.distanceM, 0);
      // The longest has most to gain, and time may run out before the shortest.
      for (const leg of legs.toSorted((a, b) => b.route.distanceM - a.route.distanceM)) {
        const share = leg.route.distanceM / leftM;
        leftM -= leg.route.distanceM;
        leg.route = await this.twist(leg.route, leg.journey, share);
      }
    }
    return withKerbSideHairpinsNamed(
      joinRoutes(
        legs.map(({ route }) => route),
        'stops',
      ),
    );
  }

  /** An unpaved way, where the paved way round is out of all proportion to it. */
  private async unpavedShortCut(paved: Route, journey: Journey): Promise<Route | null> {
    if (journey.allowsUnpaved || paved.durationS <= REASONABLE_WAY_ROUND.extraS) return null;
    const any = await this.askAgain({ ...journey, allowsUnpaved: true });
    const { extraS, ratio } = REASONABLE_WAY_ROUND;
    return any && paved.durationS > Math.max(any.durationS + extraS, any.durationS * ratio) ? any : null;
  }

  /** `share` is its part of the time that is left for looking. */
  private async twist(fast: Route, journey: Journey, share: number): Promise<Route> {
    const { valhalla, signal } = this;
    const leftMs = this.startedAt + TWISTY_BUDGET_MS.whole - performance.now();
    if (leftMs <= 0 || fast.distanceM < SHORTEST_TWISTY_M) return fast;
    if (valhalla.limits) return twistierOf(fast, await this.askAgain({ ...journey, avoidMotorways: true }));
    const budgetMs = Math.min(leftMs, Math.max(share * leftMs, TWISTY_BUDGET_MS.leastPerLeg));
    return twistiest({ valhalla, signal }, journey, fast, budgetMs);
  }

  /** As Valhalla gives them, for any number of stops. */
  async legs(request: Journey, stopType: Constraints['stopType']): Promise<Route[] | null> {
    const { stops = [] } = request;
    const maxStops = (this.valhalla.limits?.maxLocations ?? DEFAULT_MAX_LOCATIONS) - LOCATIONS_BESIDE_STOPS;
    const [pause, ...later] = stops.slice(maxStops);
    const legs = await this.ask(
      { ...request, stops: stops.slice(0, maxStops), to: pause ?? request.to },
      { stopType },
    );
    const last = legs.at(-1);
    if (!last || !pause) return last ? legs : null;
    const from = stopType === 'break' ? pause : endsOf(last)[1];
    const rest = await this.legs({ ...request, from, stops: later }, stopType);
    return rest && [...legs, ...rest];
  }

  private async improve(leg: Route, request: Journey, isFromStop: boolean): Promise<Route> {
    const passing = passingPlace(leg, request.to);
    const shorter = passing && (await this.askAgain({ ...request, to: passing }));
    if (shorter) return this.improve(shorter, { ...request, to: passing }, isFromStop);
    const best = await withoutUTurns(leg, {
      ask: (detour) => this.askAgain(request, detour),
      scout: (from, to) => this.askAgain({ ...request, from, to }),
    });
    const worthS = best.steps.some(isUTurn) ? MAX_DETOUR_S : MAX_DOUBLING_BACK_S;
    if (!isFromStop || doublingBackS(best) <= worthS) return best;
    // A stop in a dead-end valley: the way on would lead to the head of the valley only to turn there.
    const turned = this.ask({ ...request, from: { ...request.from, heading: null } }, {});
    return (await turned.catch(() => this.giveUp()))?.[0] ?? best;
  }

  private async ask(request: Journey, constraints: Constraints): Promise<Route[]> {
    const { from } = request;
    const legs = legsOf(await this.valhalla('route', toValhallaRequest(request, constraints), this.signal));
    if (!legs[0] || from.heading == null || !opposes(endsOf(legs[0])[0], from)) return legs;
    if (constraints.via) return [];
    // Valhalla drops the heading when its first search fails. A point just ahead holds it to the way forward.
    const forward = await this.ask(request, {
      ...constraints,
      via: travel(from, from.heading, JUST_AHEAD_M),
    });
    return forward.length > 0 || constraints.blocked ? forward : legs;
  }

  private async askAgain(request: Journey, detour: Detour = {}): Promise<Route | null> {
    if (this.retries++ === this.valhalla.limits?.maxRetriesPerRoute) this.giveUp();
    try {
      const [leg] = performance.now() < this.giveUpAt ? await this.ask(request, detour) : [];
      return leg && !opposes(endsOf(leg)[1], request.to) ? leg : null;
    } catch {
      return this.giveUp();
    }
  }

  /** There is a route already, so a failure, such as a server's rate limit, only ends the search for a better one. */
  private giveUp(): null {
    this.giveUpAt = 0;
    return null;
  }
}
