import {
  curvesOf,
  decodePolyline,
  encodePolyline,
  type LatLon,
  type Route,
  type RouteStep,
  STEP_MODIFIERS,
  STEP_TYPES,
} from '@convoy/core';
import { z } from 'zod';
import { joinRoutes } from './join-routes';
import { type Link, timedForBends } from './step-times';
import { toWarnings } from './warnings';

/** A junction, and the road from it to the next. */
const Intersection = z.object({
  geometry_index: z.int(),
  /** The last of a step has none. */
  duration: z.number().optional(),
  turn_duration: z.number().default(0),
  classes: z.array(z.string()).default([]),
});

const Leg = z.object({
  distance: z.number(),
  steps: z.array(
    z.object({
      geometry: z.string(),
      distance: z.number(),
      duration: z.number(),
      name: z.string().default(''),
      ref: z.string().default(''),
      /** Such as `A1: Bern, Basel`. */
      destinations: z.string().optional(),
      exits: z.string().optional(),
      mode: z.string().optional(),
      driving_side: z.string().optional(),
      intersections: z.array(Intersection),
      maneuver: z.object({
        type: z.enum(STEP_TYPES).catch('continue'),
        modifier: z.enum(STEP_MODIFIERS).nullable().catch(null),
        exit: z.int().nullable().default(null),
      }),
    }),
  ),
});
const Routes = z.array(z.object({ legs: z.array(Leg) })).default([]);
const RouteReply = z.object({ routes: Routes });
const MatchReply = z.object({
  matchings: Routes,
  tracepoints: z.array(z.object({ matchings_index: z.int() }).nullable()).default([]),
});

/** A gantry can list a dozen places, which would still be being read out at the junction. */
const MAX_SIGNPOST_PLACES = 3;

function toRoute(leg: z.output<typeof Leg>): Route {
  const path: LatLon[] = [];
  const links: (Link & { classes: string[] })[][] = [];
  const untimed = leg.steps.map((step): RouteStep => {
    const { type, modifier, exit } = step.maneuver;
    const pointIndex = Math.max(0, path.length - 1);
    const pointIndices = decodePolyline(step.geometry).map((point) => {
      if (point.lat !== path.at(-1)?.lat || point.lon !== path.at(-1)?.lon) path.push(point);
      return path.length - 1;
    });
    const firstIndex = step.intersections[0]?.geometry_index ?? 0;
    const lastS = step.intersections.reduce((leftS, { duration = 0 }) => leftS - duration, step.duration);
    links.push(
      step.intersections.map((junction) => ({
        pointIndex: pointIndices[junction.geometry_index - firstIndex] ?? path.length - 1,
        drivingS: (junction.duration ?? lastS) - junction.turn_duration,
        waitingS: junction.turn_duration,
        classes: junction.classes,
      })),
    );
    return {
      type,
      modifier,
      name: step.name || step.ref,
      ...(step.name && step.ref && { roadNumber: step.ref }),
      ...(step.destinations && {
        signpost: step.destinations.split(/[:,] /, MAX_SIGNPOST_PLACES).join(', '),
      }),
      ...(step.exits && { junctionNumber: step.exits }),
      roundaboutExit: exit,
      pointIndex,
      distanceM: step.distance,
      durationS: step.duration,
      ...(step.driving_side === 'left' && { isLeftHand: true }),
      ...(step.mode === 'ferry' && { isFerry: true }),
    };
  });
  // A route to where the car already stands is still a line.
  if (path.length === 1) path.push(...path);
  const curves = curvesOf(path);
  const steps = timedForBends(untimed, links, curves);
  const warned = links.flat().flatMap((link, index, all) => {
    const [fromM = 0, toM = 0] = [link, all[index + 1] ?? link].map((end) => curves[end.pointIndex]?.alongM);
    return (['toll', 'ferry'] as const).flatMap((kind) =>
      link.classes.includes(kind) ? { kind, fromM, toM } : [],
    );
  });
  return {
    kind: 'road',
    distanceM: leg.distance,
    durationS: steps.reduce((totalS, { durationS }) => totalS + durationS, 0),
    polyline: encodePolyline(path),
    steps,
    stopPointIndices: [],
    warnings: toWarnings(warned),
  };
}

/** The first route of a reply, from each stop to the next. Empty for a reply that has none. */
export function legsOf(reply: unknown): Route[] {
  return RouteReply.parse(reply ?? {}).routes[0]?.legs.map(toRoute) ?? [];
}

/** The same with its legs run together. */
export function fromOsrm(reply: unknown): Route | null {
  const legs = legsOf(reply);
  return legs.length > 0 ? joinRoutes(legs, 'stops') : null;
}

/** A run of a track's points, from `first` to `last`, that lies on the roads. */
export interface Matching {
  route: Route;
  first: number;
  last: number;
}

export function matchingsOf(reply: unknown): Matching[] {
  const { matchings, tracepoints } = MatchReply.parse(reply ?? {});
  const owners = tracepoints.map((point) => point?.matchings_index);
  return matchings
    .map(({ legs }, index) => ({
      route: joinRoutes(legs.map(toRoute), 'seamless'),
      first: owners.indexOf(index),
      last: owners.lastIndexOf(index),
    }))
    .filter(({ first, last }) => last > first);
}
