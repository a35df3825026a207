import { wholeList } from '../../database/paging';
import { signedIn } from '../../http/endpoints';
import { drawSheetMap } from './sheet-map';
import { toConvoy } from './views';

const route = signedIn.convoys;

export const convoyRoutes = {
  create: route.create.handler(async ({ input, context: { services, caller } }) =>
    toConvoy(await services.convoys.lifecycle.create(caller.userId, input), caller),
  ),
  mine: route.mine.handler(({ input, context: { services, caller } }) =>
    services.convoys.lists.mine(caller.userId, input),
  ),
  get: route.get.handler(async ({ input, context: { services, caller } }) =>
    toConvoy(await services.convoys.rosters.get(input.id), caller),
  ),
  preview: route.preview.handler(({ input, context: { services, caller, address } }) =>
    services.convoys.lists.preview(caller.userId, input.code, address),
  ),
  join: route.join.handler(async ({ input, context: { services, caller, address } }) =>
    toConvoy(await services.convoys.membership.join(caller.userId, input, address), caller),
  ),
  start: route.start.handler(async ({ input, context: { services, caller } }) =>
    toConvoy(await services.convoys.lifecycle.start(caller.userId, input.id, input.ageMs), caller),
  ),
  end: route.end.handler(async ({ input, context: { services, caller } }) =>
    toConvoy(await services.convoys.lifecycle.end(caller.userId, input.id), caller),
  ),
  leave: route.leave.handler(({ input, context: { services, caller } }) =>
    services.convoys.membership.leave(caller.userId, input.id, input.heirId),
  ),
  changeCode: route.changeCode.handler(async ({ input, context: { services, caller } }) =>
    toConvoy(await services.convoys.lifecycle.changeCode(caller.userId, input.id), caller),
  ),
  admit: route.admit.handler(async ({ input, context: { services, caller } }) =>
    toConvoy(await services.convoys.membership.admit(caller.userId, input.id, input.userId), caller),
  ),
  remove: route.remove.handler(async ({ input, context: { services, caller } }) =>
    toConvoy(await services.convoys.membership.remove(caller.userId, input.id, input.userId), caller),
  ),
  updateMe: route.updateMe.handler(async ({ input: { id, ...changes }, context: { services, caller } }) =>
    toConvoy(await services.convoys.membership.update(caller.userId, id, changes), caller),
  ),
  audience: route.audience.handler(({ input, context: { services, caller } }) =>
    services.convoys.lists.audience(caller.userId, input.id),
  ),
  invite: route.invite.handler(({ input, context: { services, caller } }) =>
    services.convoys.invites.invite(caller.userId, input.id, input.userIds),
  ),
  invites: route.invites.handler(({ input, context: { services, caller } }) =>
    services.convoys.lists.invitesOf(caller.userId, input),
  ),
  declineInvite: route.declineInvite.handler(({ input, context: { services, caller } }) =>
    services.convoys.invites.withdraw(caller.userId, input.id),
  ),
  plan: route.plan.handler(async ({ input, context: { services, caller } }) => ({
    plan: await services.convoys.plans.get(caller.userId, input.id),
  })),
  sheetMap: route.sheetMap.handler(async ({ input, context: { services, caller } }) => {
    const plan = await services.convoys.plans.get(caller.userId, input.id);
    return { svg: plan && (await drawSheetMap(services.tiles, plan)) };
  }),
  changeCourse: route.changeCourse.handler(async ({ input, context: { services, caller } }) =>
    toConvoy(await services.convoys.plans.change(caller.userId, input.id, input), caller),
  ),
  nameSweep: route.nameSweep.handler(async ({ input, context: { services, caller } }) =>
    toConvoy(await services.convoys.membership.nameSweep(caller.userId, input.id, input.userId), caller),
  ),
  confirmAlert: route.confirmAlert.handler(({ input, context: { services, caller } }) =>
    services.convoys.alerts.confirm(caller.userId, input.id, input.alertId),
  ),
  cancelStop: route.cancelStop.handler(async ({ input, context: { services, caller } }) =>
    toConvoy(await services.convoys.stops.cancel(caller.userId, input.id, input.stopId), caller),
  ),
  answerRollCall: route.answerRollCall.handler(({ input, context: { services, caller } }) =>
    services.convoys.stops.answerRollCall(caller, input.id, input.visits),
  ),
  takeOver: route.takeOver.handler(async ({ input, context: { services, caller } }) =>
    toConvoy(await services.convoys.holds.takeOver(caller, input.id), caller),
  ),
  sendPosition: route.sendPosition.handler(({ input, context: { services, caller } }) =>
    services.convoys.live.report(caller, input.id, input),
  ),
  withdrawPosition: route.withdrawPosition.handler(async ({ input, context: { services, caller } }) =>
    toConvoy(await services.convoys.holds.withdraw(caller, input.id), caller),
  ),
  positions: route.positions.handler(({ input, context: { services, caller } }) =>
    services.convoys.live.positions(caller, input.id).then(wholeList),
  ),
  sendAlert: route.sendAlert.handler(({ input, context: { services, caller } }) =>
    services.convoys.alerts.send(caller.userId, input.id, input),
  ),
};
