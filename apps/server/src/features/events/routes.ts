import timeZoneAt from '@photostructure/tz-lookup';
import type { FastifyInstance } from 'fastify';
import type { Application } from '../../application';
import { wholeList } from '../../database/paging';
import { signedIn } from '../../http/endpoints';
import { serveDownload } from '../../http/files';
import { toIcs } from './ics';

const route = signedIn.events;

export const eventRoutes = {
  inArea: route.inArea.handler(({ input, context: { services, caller } }) =>
    services.eventLists.inArea(caller.userId, input).then(wholeList),
  ),
  ofClub: route.ofClub.handler(({ input, context: { services, caller } }) =>
    services.eventLists.ofClub(caller.userId, input),
  ),
  mine: route.mine.handler(({ input, context: { services, caller } }) =>
    services.eventLists.mine(caller.userId, input),
  ),
  get: route.get.handler(({ input, context: { services, caller } }) =>
    services.eventLists.get(caller.userId, input.id),
  ),
  going: route.going.handler(({ input, context: { services, caller } }) =>
    services.eventLists.going(caller.userId, input.id, input),
  ),
  create: route.create.handler(({ input, context: { services, caller } }) =>
    services.events.create(caller.userId, input),
  ),
  update: route.update.handler(({ input, context: { services, caller } }) =>
    services.events.update(caller.userId, input.id, input),
  ),
  edit: route.edit.handler(({ input, context: { services, caller } }) =>
    services.events.update(caller.userId, input.id, input),
  ),
  cancel: route.cancel.handler(({ input, context: { services, caller } }) =>
    services.events.cancel(caller.userId, input.id),
  ),
  setRsvp: route.setRsvp.handler(({ input, context: { services, caller } }) =>
    services.events.setRsvp(caller.userId, input.id, input.isOn),
  ),
  timeZoneAt: route.timeZoneAt.handler(({ input }) => ({ timeZone: timeZoneAt(input.lat, input.lon) })),
};

export function serveEventFiles(http: FastifyInstance, application: Application): void {
  serveDownload(http, application, '/events/:id/ics', async (userId, id) => ({
    name: 'event.ics',
    type: 'text/calendar',
    content: [toIcs(await application.services.eventLists.get(userId, id))],
  }));
}
