import type { RouteRequest } from '@convoy/contract';
import { type LatLon, type Pose, type Route, RouteLine, type RouteStep, travel } from '@convoy/core';

export const MAX_DETOUR_S = 180;
const MAX_RETRIES = 4;
/** Where to block the road after a U-turn, or before it, when blocking the turn itself fails. */
const BLOCK_OFFSETS_M = [0, 15, -15];
/** Rings of points around a U-turn, any of which may lie on a way round. */
const WAY_ROUND_RADII_M = [40, 120, 200, 300, 700];
const SCOUT_RADII_M = [250, 2000];
const MAX_JUNCTIONS = 16;
const HAIRPIN_ARM_M = 15;
const RING_ANGLES_DEG = [0, 45, -45, 90, -90, 135, -135, 180];

export interface Detour {
  blocked?: LatLon[];
  /** A point to pass before any stop. */
  via?: RouteRequest['from'];
}

export interface DetourFinder {
  /** The same journey another way; null where there is none, and once the time for looking is up. */
  ask(detour: Detour): Promise<Route | null>;
  /** Any route, for learning what roads there are. */
  scout(from: Pose, to: LatLon): Promise<Route | null>;
}

export function isUTurn({ type, modifier }: RouteStep): boolean {
  return modifier === 'uturn' && !/roundabout|rotary/.test(type);
}

export const countUTurns = (route: Route): number => route.steps.filter(isUTurn).length;

function uTurnsOf(route: Route, offsetM: number): Pose[] {
  const line = new RouteLine(route);
  return route.steps.flatMap((step, index) =>
    isUTurn(step) ? [line.at((line.stepsM[index] ?? 0) + offsetM)] : [],
  );
}

/** Valhalla also says "U-turn" of a hairpin junction on the kerb side, where the car never crosses the road. */
export function withKerbSideHairpinsNamed(route: Route): Route {
  if (countUTurns(route) === 0) return route;
  const line = new RouteLine(route);
  const steps = route.steps.map((step, index): RouteStep => {
    if (!isUTurn(step) || !step.name || step.name === route.steps[index - 1]?.name) return step;
    const stepM = line.stepsM[index] ?? 0;
    const side = line.turnDegBetween(stepM - HAIRPIN_ARM_M, stepM + HAIRPIN_ARM_M) < 0 ? 'left' : 'right';
    const kerb = step.isLeftHand ? 'left' : 'right';
    return side === kerb ? { ...step, type: 'turn', modifier: `sharp ${side}` } : step;
  });
  return { ...route, steps };
}

function ringsAround(centre: Pose, radiiM: number[]): LatLon[] {
  return radiiM.flatMap((awayM) =>
    RING_ANGLES_DEG.map((angleDeg) => travel(centre, centre.heading + angleDeg, awayM)),
  );
}

/** A place just inside each roundabout and side road that a car would soon reach by driving on, soonest first. */
async function junctionsBeyond(turn: Pose, finder: DetourFinder): Promise<Pose[]> {
  const junctions = new Map<string, { pose: Pose; afterS: number }>();
  for (const to of ringsAround(turn, SCOUT_RADII_M)) {
    const route = await finder.scout(turn, to);
    if (!route) continue;
    const line = new RouteLine(route);
    let afterS = 0;
    for (const [index, step] of route.steps.entries()) {
      if (isUTurn(step) || step.type === 'arrive' || afterS > MAX_DETOUR_S) break;
      const pose = line.at((line.stepsM[index] ?? 0) + Math.min(10, step.distanceM / 2));
      if (index > 0) junctions.set(`${pose.lat.toFixed(4)},${pose.lon.toFixed(4)}`, { pose, afterS });
      afterS += step.durationS;
    }
  }
  return [...junctions.values()]
    .sort((a, b) => a.afterS - b.afterS)
    .slice(0, MAX_JUNCTIONS)
    .map(({ pose }) => pose);
}

/** Looks for a way round each U-turn, and takes it if the route is at most 3 minutes slower. */
export async function withoutUTurns(first: Route, finder: DetourFinder): Promise<Route> {
  let best = first;
  /** Null when it is no route worth going on from. */
  const consider = async (detour: Detour): Promise<Route | null> => {
    const route = countUTurns(best) > 0 ? await finder.ask(detour) : null;
    if (!route || route.durationS > first.durationS + MAX_DETOUR_S) return null;
    const spared = countUTurns(best) - countUTurns(route);
    // Where the car has to turn round anyway, a side road near by beats the head of the valley.
    if (spared > 0 || (spared === 0 && route.durationS < best.durationS - MAX_DETOUR_S)) best = route;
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
  const [turn] = countUTurns(best) > 0 ? uTurnsOf(best, -10) : [];
  if (!turn) return best;
  // Blocking closes a road both ways, which fails where the way round lies further along it.
  for (const via of await junctionsBeyond(turn, finder)) await consider({ via });
  for (const via of ringsAround(turn, WAY_ROUND_RADII_M)) await consider({ via });
  return best;
}
