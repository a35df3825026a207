import { signedIn } from '../../http/endpoints';

const endpoints = signedIn.notifications;

export const notificationRoutes = {
  list: endpoints.list.handler(({ input, context: { services, caller } }) =>
    services.notifications.list(caller.userId, input),
  ),
  countUnread: endpoints.countUnread.handler(({ context: { services, caller } }) =>
    services.notifications.countUnread(caller.userId),
  ),
  markRead: endpoints.markRead.handler(({ input, context: { services, caller } }) =>
    services.notifications.markRead(caller.userId, input.id),
  ),
  markAllRead: endpoints.markAllRead.handler(({ context: { services, caller } }) =>
    services.notifications.markRead(caller.userId),
  ),
  toggles: endpoints.toggles.handler(({ context: { services, caller } }) =>
    services.notifications.togglesOf(caller.userId),
  ),
  setToggle: endpoints.setToggle.handler(({ input, context: { services, caller } }) =>
    services.notifications.setToggle(caller.userId, input.topic, input.isOn),
  ),
  registerPushToken: endpoints.registerPushToken.handler(({ input, context: { services, caller } }) =>
    services.pushTokens.register(caller.sessionId, input.token),
  ),
  webPushKey: endpoints.webPushKey.handler(async ({ context: { services } }) => ({
    publicKey: await services.webPushes.publicKey(),
  })),
  subscribeToWebPush: endpoints.subscribeToWebPush.handler(({ input, context: { services, caller } }) =>
    services.pushTokens.subscribe(caller.sessionId, input),
  ),
  forgetPushToken: endpoints.forgetPushToken.handler(({ context: { services, caller } }) =>
    services.pushTokens.forgetOf(caller.sessionId),
  ),
};
