import { signedIn } from '../../http/endpoints';

const route = signedIn.savedRoutes;

export const savedRouteRoutes = {
  list: route.list.handler(({ input, context: { services, caller } }) =>
    services.savedRoutes.list(caller.userId, input),
  ),
  get: route.get.handler(({ input, context: { services, caller } }) =>
    services.savedRoutes.get(caller.userId, input.id),
  ),
  save: route.save.handler(({ input, context: { services, caller } }) =>
    services.savedRoutes.save(caller.userId, input),
  ),
  delete: route.delete.handler(({ input, context: { services, caller } }) =>
    services.savedRoutes.delete(caller.userId, input.id),
  ),
};
