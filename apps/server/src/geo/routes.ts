import { MINUTE_MS } from '@convoy/core';
import { os } from '@orpc/server';
import { wholeList } from '../database/paging';
import type { Caller } from '../access/caller';
import { anyone, type RequestContext, signedIn } from '../http/endpoints';
import type { Limit } from '../throttle/throttle';

/** Routes wait their turn, so one account must not be able to fill the queue. */
const ROUTES_PER_ACCOUNT: Limit = { name: 'routes-per-account', max: 240, windowMs: MINUTE_MS };

const limitRouting = os
  .$context<RequestContext & { caller: Caller }>()
  .middleware(async ({ context, next }) => {
    await context.services.throttle.spend([ROUTES_PER_ACCOUNT, context.caller.userId]);
    return next();
  });

export const geoRoutes = {
  coverage: anyone.geo.coverage.handler(({ context }) => context.services.coverage()),
  searchPlaces: signedIn.geo.searchPlaces.handler(({ input, context }) =>
    context.services.places.search(input).then(wholeList),
  ),
  directionsStops: signedIn.geo.directionsStops
    .use(limitRouting)
    .handler(({ input, context }) => context.services.places.stopsOf(input).then(wholeList)),
  placeAt: signedIn.geo.placeAt.handler(async ({ input, context }) => ({
    place: await context.services.places.at(input),
  })),
  placesAlong: signedIn.geo.placesAlong
    .use(limitRouting)
    .handler(({ input, context }) =>
      context.services.places.along(input.polyline, input.kind).then(wholeList),
    ),
  route: signedIn.geo.route
    .use(limitRouting)
    .handler(({ input, context }) => context.services.router.route(input)),
  match: signedIn.geo.match
    .use(limitRouting)
    .handler(({ input, context }) => context.services.router.match(input.polyline)),
};
