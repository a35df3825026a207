import { signedIn } from '../../http/endpoints';

const route = signedIn.posts;

export const postRoutes = {
  feed: route.feed.handler(({ input, context: { services, caller } }) =>
    services.feeds[input.scope](caller.userId, input),
  ),
  ofUser: route.ofUser.handler(({ input, context: { services, caller } }) =>
    services.feeds.ofUser(caller.userId, input.id, input),
  ),
  ofClub: route.ofClub.handler(({ input, context: { services, caller } }) =>
    services.feeds.ofClub(caller.userId, input.id, input),
  ),
  get: route.get.handler(({ input, context: { services, caller } }) =>
    services.feeds.get(caller.userId, input.id),
  ),
  create: route.create.handler(({ input, context: { services, caller } }) =>
    services.posts.create(caller.userId, input),
  ),
  delete: route.delete.handler(({ input, context: { services, caller } }) =>
    services.posts.delete(caller.userId, input.id),
  ),
  setReaction: route.setReaction.handler(({ input, context: { services, caller } }) =>
    services.posts.setReaction(caller.userId, input.id, input.isOn),
  ),
  comments: route.comments.handler(({ input, context: { services, caller } }) =>
    services.posts.comments(caller.userId, input.id, input),
  ),
  comment: route.comment.handler(({ input, context: { services, caller } }) =>
    services.posts.comment(caller.userId, input.id, input),
  ),
  deleteComment: route.deleteComment.handler(({ input, context: { services, caller } }) =>
    services.posts.deleteComment(caller.userId, input.id),
  ),
  previewDrive: route.previewDrive.handler(({ input, context: { services, caller } }) =>
    services.postedDrives.trim(caller.userId, input.id),
  ),
};
