import { type LoopRequest, ROUTE_TIMEOUT_MS, type RouteRequest } from '@convoy/contract';
import { decodePolyline, directRoute, drawnRoute, type LatLon, type Route, thinPath } from '@convoy/core';
import { t } from '@convoy/words';
import { invalid, type Refusal, unavailable } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import { OutsideError } from '../outside/outside-service';
import type { OutsideServices } from '../outside/outside-services';
import type { Regions } from '../regions/regions';
import { inspected } from './inspect-route';
import { endsOf, joinRoutes } from './join-routes';
import { TrackMatcher } from './match-track';
import { RouteSearch } from './route-search';
import { findLoops } from './loops';
import { remoteValhalla, type ValhallaService } from '../valhalla/valhalla-service';

const MATCH_SPACING_M = 25;
/** Under the phone's own 8 s, so that it hears why. */
const DEADLINE_MS = ROUTE_TIMEOUT_MS - 500;
/** A route that has been found is given unchecked sooner than lost to the deadline. */
const LAST_QUESTION_MS = DEADLINE_MS - 1000;

interface Dependencies extends Pick<Infrastructure, 'log' | 'clock'> {
  regions: Regions;
  outside: Partial<OutsideServices>;
}

interface Source {
  valhalla: ValhallaService;
  covers: (point: LatLon) => boolean;
  /** How much of what was asked for it covers, from 0 to 1. */
  share: number;
}

interface Stretch extends Pick<RouteRequest, 'from' | 'to'> {
  road: Route | null;
}

function failureOf(error: unknown): OutsideError['code'] | null {
  return error instanceof OutsideError ? error.code : null;
}

function refusalFor(error: unknown): Refusal {
  switch (failureOf(error)) {
    case 'too-far':
      return invalid(t('That is too far for the routing service in one go. Add a stop on the way.'));
    case 'busy':
      return unavailable(t('The routing service is busy. Try again in a moment.'));
    case 'barred':
    case 'declined':
      return unavailable(t('The routing service refused. Tell whoever runs this server.'));
    default:
      return unavailable(t('Route unavailable'));
  }
}

/** Routes each leg by the regions that hold it, else by the operator's Valhalla server, else by a direct line. */
export class RoadRouter {
  constructor(private readonly deps: Dependencies) {}

  async route(request: RouteRequest): Promise<Route> {
    const { from, stops = [], to } = request;
    const stretches = await this.stretchesOf(
      this.dated(request),
      AbortSignal.timeout(DEADLINE_MS),
      performance.now(),
    ).catch(this.refuse);
    if (stretches.every(({ road }) => !road)) return { ...directRoute(from, stops, to), warnings: [] };
    const pieces = stretches.map(({ from, to, road }, index) => {
      const [before, after] = [stretches[index - 1]?.road, stretches[index + 1]?.road];
      return road ?? directRoute(before ? endsOf(before)[1] : from, [], after ? endsOf(after)[0] : to);
    });
    return pieces.length === 1 && pieces[0] ? pieces[0] : joinRoutes(pieces, 'stops');
  }

  /** Lays a drawn line on the roads so that it gains turns. Where that fails it stays as drawn. */
  async match(polyline: string): Promise<Route> {
    const path = thinPath(decodePolyline(polyline), MATCH_SPACING_M);
    const signal = AbortSignal.timeout(DEADLINE_MS);
    const giveUpAt = performance.now() + LAST_QUESTION_MS;
    const matched = await this.askEach(path, async ({ valhalla, covers }) => {
      const route = await new TrackMatcher(valhalla, covers, signal).match(path);
      return route && inspected(route, { valhalla, signal }, giveUpAt);
    }).catch(this.refuse);
    return matched ?? { ...drawnRoute(path), warnings: [] };
  }

  /** Round trips, best first. They take dozens of questions, so only a region's own roads are searched. */
  async loops({ durationS, ...request }: LoopRequest): Promise<Route[]> {
    const [source] = await this.sourcesFor([request.from]);
    if (!source || source.valhalla.limits) return [];
    const roads = { valhalla: source.valhalla, signal: AbortSignal.timeout(DEADLINE_MS) };
    const giveUpAt = performance.now() + LAST_QUESTION_MS;
    return findLoops(roads, this.dated({ ...request, to: request.from }), durationS)
      .then((loops) => Promise.all(loops.map((loop) => inspected(loop, roads, giveUpAt))))
      .catch(this.refuse);
  }

  private dated(request: RouteRequest): RouteRequest {
    return { ...request, departAt: request.departAt ?? this.deps.clock.now().toISOString() };
  }

  private readonly refuse = (err: unknown): never => {
    // An outside service has logged its own.
    if (!failureOf(err)) this.deps.log.warn({ err }, 'routing failed');
    throw refusalFor(err);
  };

  /** A journey that no roads carry whole, or that is too much for a server, is halved until the legs at fault stand alone. */
  private async stretchesOf(
    request: RouteRequest,
    signal: AbortSignal,
    startedAt: number,
  ): Promise<Stretch[]> {
    const { from, stops = [], to } = request;
    const half = stops.length >> 1;
    const middle = stops[half];
    const road = await this.askEach([from, ...stops, to], async ({ valhalla, share }) => {
      const route = share === 1 ? await new RouteSearch(valhalla, signal, startedAt).route(request) : null;
      if (route && request.skipChecks) return { ...route, isUnchecked: true };
      return route && inspected(route, { valhalla, signal }, startedAt + LAST_QUESTION_MS);
    }).catch((error: unknown) => {
      if (middle && (failureOf(error) === 'too-far' || failureOf(error) === 'declined')) return null;
      throw error;
    });
    if (road || !middle) return [{ from, to, road }];
    const first = await this.stretchesOf(
      { ...request, stops: stops.slice(0, half), to: middle },
      signal,
      startedAt,
    );
    const arrival = first.at(-1)?.road;
    const onward = { ...request, from: arrival ? endsOf(arrival)[1] : middle, stops: stops.slice(half + 1) };
    return [...first, ...(await this.stretchesOf(onward, signal, startedAt))];
  }

  private async askEach(
    points: LatLon[],
    ask: (source: Source) => Promise<Route | null>,
  ): Promise<Route | null> {
    for (const source of await this.sourcesFor(points)) {
      const route = await ask(source);
      if (route) return route;
    }
    return null;
  }

  /** Those that cover most come first, and of those the regions. */
  private async sourcesFor(points: LatLon[]): Promise<Source[]> {
    const { regions, outside } = this.deps;
    const sources = (await regions.graphs()).flatMap(({ contains: covers, valhalla }): Source[] => {
      const share = points.filter(covers).length / points.length;
      return share > 0 ? [{ valhalla: valhalla(), covers, share }] : [];
    });
    if (outside.routing)
      sources.push({ valhalla: remoteValhalla(outside.routing), covers: () => true, share: 1 });
    return sources.sort((a, b) => b.share - a.share);
  }
}
