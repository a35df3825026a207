import {
  MAX_STOPS,
  type NamedPoint,
  RouteName,
  type RoutePlan,
  type RouteRequest,
  type RouteStyle,
} from '@convoy/contract';
import {
  cheapest,
  countUpTo,
  distanceM,
  type LatLon,
  type LineMatch,
  type Route,
  RouteLine,
  withStopsAt,
} from '@convoy/core';
import { t } from '@convoy/words';

/** A place this close to a line is on it. */
export const ON_THE_LINE_M = 250;
const SAME_PLACE_M = 50;
/** A pin within this share of a route's length from it is a place on the way. */
const ON_THE_WAY_SHARE = 0.15;

/** A plan while it is being made. The first point is the start and, unless it is a loop, the last is the finish. */
export interface PlanDraft {
  /** What it was saved as. A name often tells where a route goes, so it lasts only while the ends stay. */
  name?: string;
  points: NamedPoint[];
  /** The finish has been chosen, so what is added goes before it. */
  hasFinish: boolean;
  isLoop: boolean;
  avoidMotorways: boolean;
  avoidTolls: boolean;
  style: RouteStyle;
  /** Without it, the route is for now. */
  departAt?: string;
  /** A route that came whole, from a file or a saved plan. */
  fixedRoute: Route | null;
  /** A line from a file or a search for loops stays as it is, and stops are marked on it. Any other route is found again at each change. */
  isTrack: boolean;
}

export function toDraft(plan: RoutePlan | null, destination: NamedPoint | null = null): PlanDraft {
  const isTrack = plan?.isTrack ?? false;
  const isLoop = plan !== null && !isTrack && distanceM(plan.start, plan.destination) < 1;
  const finish = isLoop ? null : (plan?.destination ?? destination);
  return {
    name: plan?.name,
    points: [...(plan ? [plan.start, ...plan.stops] : []), ...(finish ? [finish] : [])],
    hasFinish: finish !== null,
    isLoop,
    avoidMotorways: plan?.avoidMotorways ?? false,
    avoidTolls: plan?.avoidTolls ?? false,
    style: plan?.style ?? 'fast',
    departAt: plan?.departAt,
    fixedRoute: plan?.route ?? null,
    isTrack,
  };
}

/** Null until the draft goes somewhere. */
export function outlineOf(draft: PlanDraft): Omit<RoutePlan, 'route'> | null {
  const { name, points, isLoop, avoidMotorways, avoidTolls, style, departAt, isTrack, fixedRoute } = draft;
  const [start, ...stops] = points;
  const destination = isLoop ? start : stops.pop();
  return start &&
    destination &&
    (fixedRoute || points.some((point) => distanceM(point, start) > SAME_PLACE_M))
    ? { name, start, stops, destination, avoidMotorways, avoidTolls, style, departAt, isTrack }
    : null;
}

/** It holds no name, so that naming a place or the plan does not look for the route again. */
export function requestOf(outline: Omit<RoutePlan, 'route'>): RouteRequest {
  const { start, stops, destination, avoidMotorways, avoidTolls, style, departAt } = outline;
  const bare = ({ lat, lon }: LatLon): LatLon => ({ lat, lon });
  return {
    from: bare(start),
    stops: stops.map(bare),
    to: bare(destination),
    avoidMotorways,
    avoidTolls,
    style,
    departAt,
  };
}

export function needsStart({ points, hasFinish }: PlanDraft): boolean {
  return points.length <= Number(hasFinish);
}

function nearestOn(line: RouteLine, point: LatLon): LineMatch {
  // Of two passes along one road, the first.
  const match = cheapest(
    line.matchesBetween(point, 0, line.lengthM),
    ({ offM, alongM }) => offM + alongM / 1e5,
  );
  return match ?? { alongM: 0, offM: Infinity, heading: 0 };
}

export function withPoints(draft: PlanDraft, points: NamedPoint[]): PlanDraft {
  if (!draft.isTrack || !draft.fixedRoute) {
    const hasFinish = draft.hasFinish && points.at(-1) === draft.points.at(-1);
    const keepsEnds = points[0] === draft.points[0] && (hasFinish || draft.isLoop);
    return { ...draft, name: keepsEnds ? draft.name : undefined, points, hasFinish, fixedRoute: null };
  }
  const line = new RouteLine(draft.fixedRoute);
  const stops = points
    .slice(1, -1)
    .map((stop) => ({ stop, alongM: nearestOn(line, stop).alongM }))
    .sort((a, b) => a.alongM - b.alongM);
  return {
    ...draft,
    points: [...points.slice(0, 1), ...stops.map(({ stop }) => stop), ...points.slice(-1)],
    fixedRoute: withStopsAt(
      line,
      stops.map(({ alongM }) => alongM),
    ),
  };
}

/** Keeps a line's places, to be routed afresh. One that came back to its start becomes a loop. */
export function withoutLine(draft: PlanDraft): PlanDraft {
  const [start, finish] = [draft.points[0], draft.points.at(-1)];
  const isLoop = Boolean(start && finish && distanceM(start, finish) <= ON_THE_LINE_M);
  const points = isLoop ? draft.points.slice(0, -1) : draft.points;
  return { ...draft, points, isLoop, hasFinish: !isLoop, isTrack: false, fixedRoute: null };
}

/** Why a place cannot be added, or null if it can. */
export function refusalOf(draft: PlanDraft, place: NamedPoint): string | null {
  const { points, isLoop, isTrack, fixedRoute } = draft;
  if (points.length >= MAX_STOPS + (isLoop ? 1 : 2))
    return t('A route can have at most {limit} stops', { limit: MAX_STOPS });
  return isTrack && fixedRoute && nearestOn(new RouteLine(fixedRoute), place).offM > ON_THE_LINE_M
    ? t('{place} is not on the imported line', { place: place.name })
    : null;
}

/** Places go in the order given. With `route`, one that lies on its way goes where it is passed. */
export function withPlace(draft: PlanDraft, place: NamedPoint, route?: Route): PlanDraft {
  const { points, hasFinish, isLoop } = draft;
  let index = needsStart(draft) ? 0 : points.length - Number(hasFinish && !isLoop);
  if (route && !draft.isTrack) {
    const line = new RouteLine(route);
    const { alongM, offM } = nearestOn(line, place);
    if (offM <= ON_THE_WAY_SHARE * line.lengthM && alongM < line.lengthM)
      index = 1 + countUpTo(line.stopsM, alongM);
  }
  return withPoints(draft, [...points.slice(0, index), place, ...points.slice(index)]);
}

/** An imported line. The file's own places name its ends and, unless there are too many, are its stops. */
export function draftOfTrack(name: string, route: Route, places: NamedPoint[]): PlanDraft {
  const line = new RouteLine(route);
  const endAt = (alongM: number, fallbackName: string): NamedPoint => {
    const { lat, lon } = line.at(alongM);
    const there = places.find((place) => distanceM(place, { lat, lon }) <= ON_THE_LINE_M);
    return { lat, lon, name: there?.name ?? fallbackName };
  };
  const [start, finish] = [
    endAt(0, t('Start of {name}', { name })),
    endAt(line.lengthM, t('End of {name}', { name })),
  ];
  const stops = (places.length > MAX_STOPS + 2 ? [] : places).filter(
    (place) =>
      Math.min(distanceM(place, start), distanceM(place, finish)) > ON_THE_LINE_M &&
      nearestOn(line, place).offM <= ON_THE_LINE_M,
  );
  const track = {
    ...toDraft(null, finish),
    name: RouteName.safeParse(name).data,
    fixedRoute: route,
    isTrack: true,
  };
  return withPoints(track, [start, ...stops.slice(0, MAX_STOPS), finish]);
}
