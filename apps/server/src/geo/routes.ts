import { directRoute } from '@convoy/core';
import { wholeList } from '../database/paging';
import { signedIn } from '../http/endpoints';

export const geoRoutes = {
  searchPlaces: signedIn.geo.searchPlaces.handler(({ input, context }) =>
    wholeList(context.services.towns.search(input)),
  ),
  route: signedIn.geo.route.handler(({ input }) => directRoute(input.from, input.stops ?? [], input.to)),
};
