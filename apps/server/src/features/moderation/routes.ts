import { signedIn } from '../../http/endpoints';

const route = signedIn.reports;

export const reportRoutes = {
  create: route.create.handler(({ input, context: { services, caller } }) =>
    services.moderation.report(caller.userId, input),
  ),
  list: route.list.handler(({ input, context: { services, caller } }) =>
    services.moderation.list(caller.userId, input),
  ),
  resolve: route.resolve.handler(({ input, context: { services, caller } }) =>
    services.moderation.resolve(caller.userId, input.id, input.verdict),
  ),
};
