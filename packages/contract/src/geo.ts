import { type Route, STEP_MODIFIERS, STEP_TYPES } from '@convoy/core';
import { z } from 'zod';
import { endpoint, Lat, Lon, pageOf, Point, requiredText } from './common';

export const ROUTE_TIMEOUT_MS = 8000;
export const MAX_STOPS = 25;

export const NamedPoint = Point.extend({ name: requiredText('Place name', 200) });
export type NamedPoint = z.output<typeof NamedPoint>;

export const PLACE_KINDS = ['town', 'street', 'address', 'fuel', 'cafe', 'coordinates', 'place'] as const;

export const Place = Point.extend({
  name: z.string(),
  kind: z.enum(PLACE_KINDS),
  /** What tells it from its namesakes: a town, region or country. */
  area: z.string(),
  /** From the point that the search was made near. */
  distanceM: z.number().nullable(),
});
export type Place = z.output<typeof Place>;

export const PlaceQuery = z.object({
  q: requiredText('Search', 200),
  lat: Lat.optional(),
  lon: Lon.optional(),
});
export type PlaceQuery = z.output<typeof PlaceQuery>;

export const RouteRequest = z.object({
  from: Point.extend({ heading: z.number().min(0).max(360).nullish() }),
  to: Point,
  stops: z.array(Point).max(MAX_STOPS, `A route can have at most ${MAX_STOPS} stops`).optional(),
  avoidMotorways: z.boolean().optional(),
  avoidTolls: z.boolean().optional(),
});
export type RouteRequest = z.output<typeof RouteRequest>;

export const RouteSchema = z.object({
  kind: z.enum(['road', 'direct']),
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  polyline: z.string(),
  steps: z.array(
    z.object({
      type: z.enum(STEP_TYPES),
      modifier: z.enum(STEP_MODIFIERS).nullable(),
      instruction: z.string(),
      name: z.string(),
      roundaboutExit: z.int().nullable(),
      pointIndex: z.int().nonnegative(),
      distanceM: z.number().nonnegative(),
      durationS: z.number().nonnegative(),
    }),
  ),
  stopPointIndices: z.array(z.int().nonnegative()),
}) satisfies z.ZodType<Route>;

export const geoContract = {
  searchPlaces: endpoint.route({ method: 'GET', path: '/places' }).input(PlaceQuery).output(pageOf(Place)),
  route: endpoint.route({ method: 'POST', path: '/routes' }).input(RouteRequest).output(RouteSchema),
};
