import {
  decodePolyline,
  encodePolyline,
  type LatLon,
  type Route,
  type RouteStep,
  STEP_MODIFIERS,
  STEP_TYPES,
} from '@convoy/core';
import { z } from 'zod';

const OsrmRoute = z.object({
  distance: z.number(),
  duration: z.number(),
  legs: z.array(
    z.object({
      steps: z.array(
        z.object({
          geometry: z.string(),
          distance: z.number(),
          duration: z.number(),
          name: z.string().default(''),
          ref: z.string().default(''),
          maneuver: z.object({
            type: z.enum(STEP_TYPES).catch('continue'),
            modifier: z.enum(STEP_MODIFIERS).nullable().catch(null),
            instruction: z.string().default(''),
            exit: z.int().nullable().default(null),
          }),
        }),
      ),
    }),
  ),
});
const OsrmReply = z.object({
  routes: z.array(OsrmRoute).optional(),
  matchings: z.array(OsrmRoute).optional(),
});

/** The first route of a reply, with its legs run together. Null for a reply that has none. */
export function fromOsrm(reply: unknown): Route | null {
  const { routes, matchings } = reply === null ? {} : OsrmReply.parse(reply);
  const found = (routes ?? matchings)?.[0];
  if (!found) return null;
  const path: LatLon[] = [];
  const steps: RouteStep[] = [];
  const stopPointIndices: number[] = [];
  for (const leg of found.legs) {
    const isLast = leg === found.legs.at(-1);
    for (const { geometry, distance, duration, name, ref, maneuver } of leg.steps) {
      const { type, modifier, instruction, exit } = maneuver;
      steps.push({
        type,
        modifier,
        instruction: type === 'arrive' ? `Arrive at your ${isLast ? 'destination' : 'stop'}` : instruction,
        name: name || ref,
        roundaboutExit: exit,
        pointIndex: Math.max(0, path.length - 1),
        distanceM: distance,
        durationS: duration,
      });
      for (const point of decodePolyline(geometry)) {
        if (point.lat !== path.at(-1)?.lat || point.lon !== path.at(-1)?.lon) path.push(point);
      }
    }
    if (!isLast) stopPointIndices.push(path.length - 1);
  }
  // A route to where the car already stands is still a line.
  if (path.length === 1) path.push(...path);
  return {
    kind: 'road',
    distanceM: found.distance,
    durationS: found.duration,
    polyline: encodePolyline(path),
    steps,
    stopPointIndices,
  };
}
