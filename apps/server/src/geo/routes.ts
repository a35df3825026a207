import { MINUTE_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { os } from '@orpc/server';
import { wholeList } from '../database/paging';
import type { Caller } from '../access/caller';
import { anyone, type RequestContext, signedIn } from '../http/endpoints';
import type { Limit } from '../throttle/throttle';

/** Routes wait their turn, so one account must not be able to fill the queue. */
const ROUTES_PER_ACCOUNT: Limit = { name: 'routes-per-account', max: 240, windowMs: MINUTE_MS };
/** A search for bends costs as much as a hundred routes. */
const SEARCHES_PER_ACCOUNT: Limit = { name: 'road-searches-per-account', max: 20, windowMs: MINUTE_MS };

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
  route: signedIn.geo.route.use(limitRouting).handler(async ({ input, context: { services, caller } }) => {
    if (input.style === 'twisty') await services.throttle.spend([SEARCHES_PER_ACCOUNT, caller.userId]);
    return services.router.route(input);
  }),
  loops: signedIn.geo.loops.handler(async ({ input, context: { services, caller } }) => {
    await services.throttle.spend([SEARCHES_PER_ACCOUNT, caller.userId]);
    const { from, departAt, avoidMotorways = false, avoidTolls = false } = input;
    const start = {
      ...from,
      name: from.name ?? (await services.places.at(from))?.name ?? t('Meeting point'),
    };
    const outline = {
      start,
      stops: [],
      destination: start,
      avoidMotorways,
      avoidTolls,
      departAt,
      isTrack: true,
    };
    const routes = await services.router.loops(input);
    return wholeList(routes.map((route) => ({ ...outline, style: 'twisty' as const, route })));
  }),
  match: signedIn.geo.match
    .use(limitRouting)
    .handler(({ input, context }) => context.services.router.match(input.polyline)),
};
