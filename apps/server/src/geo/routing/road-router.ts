import { ROUTE_TIMEOUT_MS, type RouteRequest } from '@convoy/contract';
import {
  bearingDeg,
  decodePolyline,
  directRoute,
  drawnRoute,
  encodePolyline,
  type LatLon,
  pathLengthM,
  type Pose,
  type Route,
  RouteLine,
  type RouteStep,
  thinPath,
  travel,
  wrapDeg,
} from '@convoy/core';
import { unavailable } from '../../runtime/errors';
import type { Infrastructure } from '../../runtime/infrastructure';
import type { Regions } from '../regions/regions';
import { fromOsrm } from './osrm';
import { remoteValhalla, type ValhallaService } from './valhalla-service';

/** A point further than this from any road is outside the data; Valhalla would otherwise snap it from 35 km. */
const SEARCH_CUTOFF_M = 2500;
const HEADING_TOLERANCE_DEG = 45;
const JUST_AHEAD_M = 12;
const MAX_DETOUR_S = 180;
const MAX_RETRIES = 4;
/** Where to block the road after a U-turn, or before it, when blocking the turn itself fails. */
const BLOCK_OFFSETS_M = [0, 15, -15];
/** Rings of points around a U-turn, any of which may lie on a way round. */
const WAY_ROUND_RADII_M = [40, 120, 300, 700, 1400];
/** The search for a way round stops here, so that a distant server still gives a driver a prompt answer. */
const SEARCH_BUDGET_MS = 2500;
const MATCH_SPACING_M = 25;
/** A match whose length is further than this from the track's has lost part of it. */
const MATCH_TOLERANCE = 0.1;
/** Under the phone's own 8 s, so that it hears why. */
const DEADLINE_MS = ROUTE_TIMEOUT_MS - 500;

export function isUTurn({ type, modifier }: RouteStep): boolean {
  return modifier === 'uturn' && !/roundabout|rotary/.test(type);
}

const countUTurns = (route: Route): number => route.steps.filter(isUTurn).length;

function toLocation({ lat, lon, heading }: RouteRequest['from'], type: string): object {
  const direction =
    heading == null ? {} : { heading: Math.round(heading), heading_tolerance: HEADING_TOLERANCE_DEG };
  return { lat, lon, type, search_cutoff: SEARCH_CUTOFF_M, ...direction };
}

interface Constraints {
  stopType?: 'break' | 'break_through';
  blocked?: LatLon[];
  /** A point to pass before any stop. */
  via?: LatLon;
}

export function toValhallaRequest(
  request: RouteRequest,
  { stopType = 'break_through', blocked = [], via }: Constraints = {},
): object {
  const { from, stops = [], to, avoidMotorways, avoidTolls } = request;
  return {
    locations: [
      toLocation(from, 'break'),
      ...(via ? [toLocation(via, 'through')] : []),
      ...stops.map((stop) => toLocation(stop, stopType)),
      toLocation(to, 'break'),
    ],
    exclude_locations: blocked,
    costing: 'auto',
    costing_options: {
      auto: { ...(avoidMotorways && { use_highways: 0 }), ...(avoidTolls && { use_tolls: 0 }) },
    },
    format: 'osrm',
  };
}

function startsBackwards(route: Route, { heading }: RouteRequest['from']): boolean {
  const [first, second] = decodePolyline(route.polyline);
  return (
    heading != null &&
    first !== undefined &&
    second !== undefined &&
    Math.abs(wrapDeg(bearingDeg(first, second) - heading)) > 120
  );
}

/** Looks for a way round each U-turn, and takes it if the whole route is at most 3 minutes slower. */
async function withoutUTurns(
  first: Route,
  ask: (constraints: Constraints) => Promise<Route | null>,
): Promise<Route> {
  let best = first;
  const giveUpAt = performance.now() + SEARCH_BUDGET_MS;
  /** Null when it is no route worth going on from. */
  const consider = async (constraints: Constraints): Promise<Route | null> => {
    const route = performance.now() < giveUpAt ? await ask(constraints) : null;
    if (!route || route.durationS > first.durationS + MAX_DETOUR_S) return null;
    if (countUTurns(route) < countUTurns(best)) best = route;
    return route;
  };
  for (const offsetM of BLOCK_OFFSETS_M) {
    const blocked: LatLon[] = [];
    let latest: Route | null = first;
    for (let retry = 0; latest && countUTurns(best) > 0 && retry < MAX_RETRIES; retry++) {
      blocked.push(...uTurnsOf(latest, offsetM).map(({ lat, lon }) => ({ lat, lon })));
      latest = await consider({ blocked });
    }
  }
  // Blocking closes a road both ways, which fails where the only way round lies further along it.
  const [turn] = uTurnsOf(best, -10);
  const isBeforeStops = best.steps.findIndex(isUTurn) < best.steps.findIndex(({ type }) => type === 'arrive');
  for (const awayM of turn && isBeforeStops ? WAY_ROUND_RADII_M : []) {
    for (let angleDeg = 0; turn && angleDeg < 360 && countUTurns(best) > 0; angleDeg += 45)
      await consider({ via: travel(turn, turn.heading + angleDeg, awayM) });
  }
  return best;
}

function uTurnsOf(route: Route, offsetM: number): Pose[] {
  const line = new RouteLine(route);
  return route.steps.flatMap((step, index) =>
    isUTurn(step) ? [line.at((line.stepsM[index] ?? 0) + offsetM)] : [],
  );
}

interface Dependencies extends Pick<Infrastructure, 'settings' | 'log'> {
  regions: Regions;
}

/** Routes by a region that holds every point, else by the operator's Valhalla server, else by a direct line. */
export class RoadRouter {
  constructor(private readonly deps: Dependencies) {}

  async route(request: RouteRequest): Promise<Route> {
    const { from, stops = [], to } = request;
    const found = await this.askEach([from, ...stops, to], async (valhalla, signal) => {
      const ask = async (constraints: Constraints): Promise<Route | null> => {
        const route = fromOsrm(await valhalla('route', toValhallaRequest(request, constraints), signal));
        // Valhalla drops the heading when its first search fails. A point just ahead holds it to the way forward.
        if (!route || !startsBackwards(route, from)) return route;
        const forward = constraints.via
          ? null
          : await ask({ ...constraints, via: travel(from, from.heading ?? 0, JUST_AHEAD_M) });
        return forward ?? (constraints.blocked || constraints.via ? null : route);
      };
      const through = await ask({});
      // Some stops, such as one at a barrier, can be left only by turning round.
      if (!through) return stops.length > 0 ? ask({ stopType: 'break' }) : null;
      return withoutUTurns(through, (constraints) => ask(constraints).catch(() => null));
    });
    return found ?? directRoute(from, stops, to);
  }

  /** Lays a drawn line on the roads so that it gains turns. Where that fails it stays as drawn. */
  async match(polyline: string): Promise<Route> {
    const path = thinPath(decodePolyline(polyline), MATCH_SPACING_M);
    const drawnM = pathLengthM(path);
    const matched = await this.askEach(path, async (valhalla, signal) => {
      const request = {
        encoded_polyline: encodePolyline(path),
        shape_match: 'map_snap',
        costing: 'auto',
        format: 'osrm',
      };
      const route = fromOsrm(await valhalla('trace_route', request, signal));
      return route && Math.abs(route.distanceM - drawnM) <= MATCH_TOLERANCE * drawnM ? route : null;
    });
    return matched ?? drawnRoute(path);
  }

  private async askEach(
    points: LatLon[],
    ask: (valhalla: ValhallaService, signal: AbortSignal) => Promise<Route | null>,
  ): Promise<Route | null> {
    const { regions, settings, log } = this.deps;
    const signal = AbortSignal.timeout(DEADLINE_MS);
    const services = [
      ...(await regions.all())
        .filter((region) => points.every((point) => region.contains(point)))
        .map((region) => region.valhalla()),
      settings.VALHALLA_URL ? remoteValhalla(settings.VALHALLA_URL) : null,
    ];
    try {
      for (const valhalla of services) {
        const route = valhalla && (await ask(valhalla, signal));
        if (route) return route;
      }
      return null;
    } catch (err) {
      log.warn({ err }, 'routing failed');
      throw unavailable('Route unavailable');
    }
  }
}
