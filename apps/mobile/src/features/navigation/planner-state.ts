import { MAX_STOPS, type NamedPoint, type RoutePlan } from '@convoy/contract';
import { cheapest, distanceM, type Route } from '@convoy/core';

/** A plan while it is being made. The first point is the start and, unless it is a loop, the last is the finish. */
export interface Draft {
  points: NamedPoint[];
  isLoop: boolean;
  avoidMotorways: boolean;
  avoidTolls: boolean;
  /** A route that came whole, from a file or a saved plan. Any change replaces it with a computed one. */
  fixedRoute: Route | null;
}

export function toDraft(plan: RoutePlan | null, destination: NamedPoint | null): Draft {
  if (!plan)
    return {
      points: destination ? [destination] : [],
      isLoop: false,
      avoidMotorways: false,
      avoidTolls: false,
      fixedRoute: null,
    };
  const { start, stops, avoidMotorways, avoidTolls, route } = plan;
  const isLoop = distanceM(start, plan.destination) < 1;
  return {
    points: [start, ...stops, ...(isLoop ? [] : [plan.destination])],
    isLoop,
    avoidMotorways,
    avoidTolls,
    fixedRoute: route,
  };
}

export function outlineOf({
  points,
  isLoop,
  avoidMotorways,
  avoidTolls,
  fixedRoute,
}: Draft): Omit<RoutePlan, 'route'> | null {
  const [start, ...stops] = points;
  const destination = isLoop ? start : stops.pop();
  return start && destination && (points.length >= 2 || fixedRoute)
    ? { start, stops, destination, avoidMotorways, avoidTolls }
    : null;
}

export function maxPointsOf({ isLoop }: Draft): number {
  return MAX_STOPS + (isLoop ? 1 : 2);
}

/** A lone destination gains its start; after that, places go in where they add least to the way. */
export function withPoint(draft: Draft, place: NamedPoint, isLoneDestination: boolean): Draft {
  const { points, isLoop } = draft;
  const ring = isLoop ? [...points, ...points.slice(0, 1)] : points;
  const detourAt = (index: number): number => {
    const [from = place, to = place] = ring.slice(index - 1);
    return distanceM(from, place) + distanceM(place, to) - distanceM(from, to);
  };
  const index = isLoneDestination
    ? 0
    : (cheapest(
        ring
          .map((_, each) => each)
          .slice(1)
          .reverse(),
        detourAt,
      ) ?? points.length);
  return { ...draft, points: [...points.slice(0, index), place, ...points.slice(index)], fixedRoute: null };
}
