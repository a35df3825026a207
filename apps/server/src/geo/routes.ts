import { wholeList } from '../database/paging';
import { anyone, signedIn } from '../http/endpoints';

export const geoRoutes = {
  coverage: anyone.geo.coverage.handler(({ context }) => context.services.coverage()),
  searchPlaces: signedIn.geo.searchPlaces.handler(({ input, context }) =>
    context.services.places.search(input).then(wholeList),
  ),
  placesAlong: signedIn.geo.placesAlong.handler(({ input, context }) =>
    context.services.places.along(input.polyline, input.kind).then(wholeList),
  ),
  route: signedIn.geo.route.handler(({ input, context }) => context.services.router.route(input)),
  match: signedIn.geo.match.handler(({ input, context }) => context.services.router.match(input.polyline)),
};
