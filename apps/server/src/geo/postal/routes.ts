import { wholeList } from '../../database/paging';
import { anyone } from '../../http/endpoints';
import { notFound } from '../../runtime/errors';
import { countryName } from './countries';

export const postalRoutes = {
  countries: anyone.postal.countries.handler(({ context }) =>
    context.services.postal.countries().then(wholeList),
  ),
  lookUp: anyone.postal.lookUp.handler(async ({ input, context: { services } }) => {
    const area = await services.postal.find(input.country, input.postal);
    if (!area) throw notFound(await services.postal.explainMiss(input.country));
    return {
      'post code': area.code,
      country: countryName(input.country),
      places: area.places.map(({ name, lat, lon, state }) => ({
        'place name': name,
        latitude: String(lat),
        longitude: String(lon),
        state,
      })),
    };
  }),
};
