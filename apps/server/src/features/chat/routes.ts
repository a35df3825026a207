import { signedIn } from '../../http/endpoints';

const route = signedIn.chat;

export const chatRoutes = {
  inbox: route.inbox.handler(({ input, context: { services, caller } }) =>
    services.threads.inbox(caller.userId, input),
  ),
  countUnread: route.countUnread.handler(({ context: { services, caller } }) =>
    services.threads.countUnread(caller.userId),
  ),
  openDirect: route.openDirect.handler(({ input, context: { services, caller } }) =>
    services.threads.openDirect(caller.userId, input.id),
  ),
  get: route.get.handler(({ input, context: { services, caller } }) =>
    services.threads.get(caller.userId, input.id),
  ),
  markRead: route.markRead.handler(async ({ input, context: { services, caller } }) => {
    await services.threads.markRead(caller.userId, input.id, input.seq);
    await services.notifications.markReadAbout(caller.userId, 'message', input.id);
  }),
  setMuted: route.setMuted.handler(({ input, context: { services, caller } }) =>
    services.threads.setMuted(caller.userId, input.id, input.isOn),
  ),
  messages: route.messages.handler(({ input, context: { services, caller } }) =>
    services.messages.list(caller.userId, input),
  ),
  deleteMessage: route.deleteMessage.handler(({ input, context: { services, caller } }) =>
    services.messages.delete(caller.userId, input.id, input.messageId),
  ),
  send: route.send.handler(({ input, context: { services, caller } }) =>
    services.messages.send(caller.userId, input.id, input),
  ),
};
