import { wholeList } from '../../database/paging';
import { signedIn } from '../../http/endpoints';

const route = signedIn.clubs;

export const clubRoutes = {
  search: route.search.handler(({ input, context: { services, caller } }) =>
    services.clubs.search(caller.userId, input),
  ),
  ofUser: route.ofUser.handler(({ input, context: { services, caller } }) =>
    services.clubs.ofUser(caller.userId, input.id).then(wholeList),
  ),
  create: route.create.handler(({ input, context: { services, caller } }) =>
    services.clubs.create(caller.userId, input),
  ),
  get: route.get.handler(({ input, context: { services, caller } }) =>
    services.clubs.get(caller.userId, input.id),
  ),
  update: route.update.handler(({ input, context: { services, caller } }) =>
    services.clubs.update(caller.userId, input.id, input),
  ),
  edit: route.edit.handler(({ input, context: { services, caller } }) =>
    services.clubs.update(caller.userId, input.id, input),
  ),
  delete: route.delete.handler(({ input, context: { services, caller } }) =>
    services.clubs.delete(caller.userId, input.id),
  ),
  changeInvite: route.changeInvite.handler(({ input, context: { services, caller } }) =>
    services.clubs.changeInvite(caller.userId, input.id),
  ),
  join: route.join.handler(({ input, context: { services, caller } }) =>
    services.clubMembership.join(caller.userId, input.id, input.inviteCode),
  ),
  leave: route.leave.handler(({ input, context: { services, caller } }) =>
    services.clubMembership.leave(caller.userId, input.id),
  ),
  members: route.members.handler(({ input, context: { services, caller } }) =>
    services.clubMembership.list(caller.userId, input),
  ),
  manage: route.manage.handler(({ input, context: { services, caller } }) =>
    services.clubMembership.manage(caller.userId, input.id, input.userId, input.action),
  ),
  convoys: route.convoys.handler(({ input, context: { services, caller } }) =>
    services.clubDrives.list(caller.userId, input),
  ),
  endConvoy: route.endConvoy.handler(({ input, context: { services, caller } }) =>
    services.clubDrives.end(caller.userId, input.id, input.convoyId),
  ),
  inviteToConvoy: route.inviteToConvoy.handler(({ input, context: { services, caller } }) =>
    services.clubDrives.inviteAll(caller.userId, input.id, input.convoyId),
  ),
};
