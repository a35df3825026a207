import {
  decodePolyline,
  manoeuvresOf,
  pathLengthM,
  type Route,
  STEP_MODIFIERS,
  STEP_TYPES,
  WARNING_KINDS,
} from '@convoy/core';
import { describeManoeuvre, t } from '@convoy/words';
import { z } from 'zod';
import {
  ById,
  Done,
  EncodedPath,
  get,
  Id,
  Lat,
  Lon,
  pageOf,
  PageQuery,
  Point,
  post,
  publicEndpoint,
  remove,
  requiredText,
  Timestamp,
} from './common';
import { ClientId } from './edits';

export const ROUTE_TIMEOUT_MS = 8000;
export const MAX_STOPS = 25;
export const MAX_ROUTE_NAME_CHARACTERS = 80;

export const NamedPoint = Point.extend({ name: requiredText(200, () => t('Place name is required')) });
export type NamedPoint = z.output<typeof NamedPoint>;

/** What a driver looks for by kind, near a point or along a route. */
export const ROADSIDE_KINDS = [
  'fuel',
  'charging',
  'cafe',
  'food',
  'toilets',
  'parking',
  'viewpoint',
  'pass',
] as const;
export type RoadsideKind = (typeof ROADSIDE_KINDS)[number];

export const PLACE_KINDS = ['town', 'street', 'address', ...ROADSIDE_KINDS, 'coordinates', 'place'] as const;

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
  /** Long enough for a pasted link to directions. */
  q: requiredText(4000, () => t('Type something to search for')),
  lat: Lat.optional(),
  lon: Lon.optional(),
  /** Searches by name among this kind alone. */
  kind: z.enum(PLACE_KINDS).optional(),
});
export type PlaceQuery = z.output<typeof PlaceQuery>;

const DirectedPoint = Point.extend({ heading: z.number().min(0).max(360).nullish() });

export const RouteStyle = z.enum(['fast', 'twisty']);
export type RouteStyle = z.output<typeof RouteStyle>;

/** Roads that are closed at this time are avoided. */
const DepartAt = z.iso.datetime({ offset: true });

export const RouteRequest = z.object({
  from: DirectedPoint,
  /** With a heading, the route arrives facing that way. */
  to: DirectedPoint,
  stops: z
    .array(Point)
    .max(MAX_STOPS, { error: () => t('A route can have at most {count} stops', { count: MAX_STOPS }) })
    .optional(),
  avoidMotorways: z.boolean().optional(),
  avoidTolls: z.boolean().optional(),
  style: RouteStyle.optional(),
  departAt: DepartAt.optional(),
  /** Answers sooner, by not listing the unpaved and seasonal roads. The way is the same. */
  skipChecks: z.boolean().optional(),
});
export type RouteRequest = z.output<typeof RouteRequest>;

export const LoopRequest = RouteRequest.pick({
  avoidMotorways: true,
  avoidTolls: true,
  departAt: true,
}).extend({
  /** The meeting point, which everyone who is given the plan will see. */
  from: NamedPoint.partial({ name: true }),
  durationS: z
    .number()
    .min(600, { error: describeLoopLimits })
    .max(8 * 3600, { error: describeLoopLimits }),
});
export type LoopRequest = z.output<typeof LoopRequest>;

function describeLoopLimits(): string {
  return t('A loop can take from 10 minutes to 8 hours');
}

/** About 100,000 points, or 3,000 km of road. */
const MAX_POLYLINE_CHARACTERS = 600_000;
export const MAX_ROUTE_M = 5_000_000;
export const MAX_ROUTE_FILE_BYTES = 20_000_000;
export const MAX_ROUTE_FILE_POINTS = 200_000;

export const Polyline = EncodedPath.max(MAX_POLYLINE_CHARACTERS, {
  error: () => t('That route is too long'),
}).regex(/^[?-~]*$/, { error: () => t('That is not a polyline') });

/** A polyline that came from outside, and that phones will have to follow. */
const FollowablePolyline = Polyline.refine(
  (encoded) => {
    const path = decodePolyline(encoded);
    return (
      path.length >= 2 &&
      path.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180) &&
      pathLengthM(path) <= MAX_ROUTE_M
    );
  },
  { error: () => t('A route needs two points or more, and can be at most 5,000 km long') },
);

const Step = z.object({
  type: z.enum(STEP_TYPES),
  modifier: z.enum(STEP_MODIFIERS).nullable(),
  name: z.string(),
  roadNumber: z.string().optional(),
  signpost: z.string().optional(),
  junctionNumber: z.string().optional(),
  roundaboutExit: z.int().nullable(),
  pointIndex: z.int().nonnegative(),
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  timeMarks: z.array(z.tuple([z.number().nonnegative(), z.number().nonnegative()])).optional(),
  isLeftHand: z.boolean().optional(),
  isDrawn: z.boolean().optional(),
  isFerry: z.boolean().optional(),
});

const WordedStep = Step.extend({ instruction: z.string() });

export const RouteSchema = z.object({
  kind: z.enum(['road', 'direct']),
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  polyline: EncodedPath,
  steps: z.array(Step),
  stopPointIndices: z.array(z.int().nonnegative()),
  warnings: z
    .array(
      z.object({
        kind: z.enum(WARNING_KINDS),
        distanceM: z.number().nonnegative(),
        spans: z.array(z.object({ fromM: z.number().nonnegative(), toM: z.number().nonnegative() })),
      }),
    )
    .max(WARNING_KINDS.length)
    .optional(),
  isUnchecked: z.boolean().optional(),
  isClosed: z.boolean().optional(),
}) satisfies z.ZodType<Route>;

/** A route as the API returns it: each step gains an `instruction` in the caller's language, which is never stored. */
const WordedRoute = RouteSchema.transform((route) => ({
  ...route,
  steps: manoeuvresOf(route).map((step): z.input<typeof WordedStep> => ({
    ...step,
    instruction: describeManoeuvre(step),
  })),
})).pipe(RouteSchema.extend({ steps: z.array(WordedStep) }));

export const RouteName = requiredText(MAX_ROUTE_NAME_CHARACTERS, () => t('Route name is required'));

/** The way that a group has chosen to drive. Its start is a meeting point, never someone's GPS fix. */
export const RoutePlan = z.object({
  /** What it was saved as. */
  name: RouteName.optional(),
  start: NamedPoint,
  stops: z
    .array(NamedPoint)
    .max(MAX_STOPS, { error: () => t('A route can have at most {count} stops', { count: MAX_STOPS }) }),
  destination: NamedPoint,
  avoidMotorways: z.boolean(),
  avoidTolls: z.boolean(),
  style: RouteStyle.optional(),
  departAt: DepartAt.optional(),
  /** The line came from a file or a search for loops, and cannot be found again from the stops. */
  isTrack: z.boolean().optional(),
  route: RouteSchema.extend({ polyline: FollowablePolyline }).refine(
    (route) => !JSON.stringify(route.steps).includes('\\u0000'),
    { error: () => t('A step holds a character that cannot be stored') },
  ),
});
export type RoutePlan = z.output<typeof RoutePlan>;

export const WordedPlan = RoutePlan.extend({ route: WordedRoute });

export const SavedRoute = z.object({ id: Id, name: z.string(), distanceM: z.number(), createdAt: Timestamp });
export type SavedRoute = z.output<typeof SavedRoute>;

/** What a GPX, KML or KMZ file holds. */
export const RouteFile = z.object({
  lines: z.array(
    z.object({
      name: z.string(),
      distanceM: z.number(),
      polyline: EncodedPath,
      /** The named points of a GPX route, with its ends. */
      stops: z.array(Point.extend({ name: z.string() })).optional(),
      /** The file gave the stops alone, so the way between them is the router's. */
      isOutline: z.boolean().optional(),
    }),
  ),
  places: z.array(Point.extend({ name: z.string() })),
});
export type RouteFile = z.output<typeof RouteFile>;

export const MapCoverage = z.object({
  attribution: z.string(),
  regions: z.array(
    z.object({ name: z.string(), bounds: z.tuple([Lon, Lat, Lon, Lat]), isFictional: z.boolean() }),
  ),
  /** Set where the tiles' owner allows only offline downloads that a person starts, each of at most this size. */
  downloadLimit: z.object({ tiles: z.int(), bytes: z.int() }).nullable(),
});
export type MapCoverage = z.output<typeof MapCoverage>;

export const savedRoutesContract = {
  list: get('/saved-routes').input(PageQuery).output(pageOf(SavedRoute)),
  get: get('/saved-routes/{id}').input(ById).output(WordedPlan),
  save: post('/saved-routes')
    .input(z.object({ id: ClientId, name: RouteName, plan: RoutePlan }))
    .output(SavedRoute),
  delete: remove('/saved-routes/{id}').input(ById).output(Done),
};

export const geoContract = {
  coverage: publicEndpoint.route({ method: 'GET', path: '/maps/coverage' }).output(MapCoverage),
  placesAlong: post('/places/along')
    .input(z.object({ polyline: FollowablePolyline, kind: z.enum(ROADSIDE_KINDS) }))
    .output(pageOf(Place)),
  match: post('/routes/match')
    .input(z.object({ polyline: FollowablePolyline }))
    .output(WordedRoute),
  searchPlaces: get('/places').input(PlaceQuery).output(pageOf(Place)),
  /** Every stop of a pasted link to directions, in order. */
  directionsStops: post('/places/directions').input(PlaceQuery).output(pageOf(Place)),
  /** What a dropped pin is named after: a place or road that it is on, or else the nearest town. */
  placeAt: post('/places/at')
    .input(Point)
    .output(z.object({ place: Place.nullable() })),
  route: post('/routes').input(RouteRequest).output(WordedRoute),
  /** Up to three round trips, best first. There are none outside the server's regions. */
  loops: post('/routes/loops').input(LoopRequest).output(pageOf(WordedPlan)),
};
