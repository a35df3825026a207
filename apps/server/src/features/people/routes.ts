import { wholeList } from '../../database/paging';
import { signedIn } from '../../http/endpoints';

const route = signedIn.people;

export const peopleRoutes = {
  search: route.search.handler(({ input, context: { services, caller } }) =>
    services.people.search(caller.userId, input.q).then(wholeList),
  ),
  get: route.get.handler(({ input, context: { services, caller } }) =>
    services.people.profile(caller.userId, input.id),
  ),
  followers: route.followers.handler(({ input, context: { services, caller } }) =>
    services.people.follows(caller.userId, input.id, 'followers', input),
  ),
  following: route.following.handler(({ input, context: { services, caller } }) =>
    services.people.follows(caller.userId, input.id, 'following', input),
  ),
  setFollow: route.setFollow.handler(({ input, context: { services, caller } }) =>
    services.people.setFollow(caller.userId, input.id, input.isOn),
  ),
  setBlock: route.setBlock.handler(({ input, context: { services, caller } }) =>
    services.people.setBlock(caller.userId, input.id, input.isOn),
  ),
  blocked: route.blocked.handler(({ input, context: { services, caller } }) =>
    services.people.blocked(caller.userId, input),
  ),
  setAvatar: route.setAvatar.handler(({ input, context: { services, caller } }) =>
    services.people.setAvatar(caller.userId, input.mediaId, input.version),
  ),
};
