import { anyone, signedIn } from '../../http/endpoints';

export const premiumRoutes = {
  status: signedIn.premium.status.handler(({ context: { services, caller } }) =>
    services.premium.status(caller.userId),
  ),
  verify: signedIn.premium.verify.handler(({ input, context: { services, caller } }) =>
    services.premium.verify(caller.userId, input.store, input.receipt),
  ),
  appleNotification: anyone.premium.appleNotification.handler(({ input, context }) =>
    context.services.premium.hearFromApple(input.signedPayload),
  ),
  googleNotification: anyone.premium.googleNotification.handler(({ input, context }) =>
    context.services.premium.hearFromGoogle(input.message.data),
  ),
};
