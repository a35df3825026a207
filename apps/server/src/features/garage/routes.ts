import { wholeList } from '../../database/paging';
import { signedIn } from '../../http/endpoints';

const route = signedIn.garage;

export const garageRoutes = {
  list: route.list.handler(({ input, context: { services, caller } }) =>
    services.garage.list(caller.userId, input.id).then(wholeList),
  ),
  create: route.create.handler(({ input, context: { services, caller } }) =>
    services.garage.create(caller.userId, input, input.id),
  ),
  get: route.get.handler(({ input, context: { services, caller } }) =>
    services.garage.get(caller.userId, input.id),
  ),
  update: route.update.handler(({ input, context: { services, caller } }) =>
    services.garage.update(caller.userId, input.id, input),
  ),
  edit: route.edit.handler(({ input, context: { services, caller } }) =>
    services.garage.update(caller.userId, input.id, input),
  ),
  delete: route.delete.handler(({ input, context: { services, caller } }) =>
    services.garage.delete(caller.userId, input.id),
  ),
};
