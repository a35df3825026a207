import { anyone, signedIn } from '../../http/endpoints';

const route = signedIn.watch;

export const watchRoutes = {
  create: route.create.handler(({ input, context: { services, caller } }) =>
    services.watchLinks.create(caller, input),
  ),
  revoke: route.revoke.handler(({ input, context: { services, caller } }) =>
    services.watchLinks.revoke(caller.userId, input.id),
  ),
  report: route.report.handler(({ input, context: { services, caller } }) =>
    services.watchLinks.report(caller.userId, input.id, input),
  ),
  view: anyone.watch.view.handler(({ input, context }) => context.services.watchLinks.view(input.token)),
};
