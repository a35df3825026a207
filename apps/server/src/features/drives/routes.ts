import type { FastifyInstance } from 'fastify';
import type { Application } from '../../application';
import { signedIn } from '../../http/endpoints';
import { serveDownload } from '../../http/files';
import { dayOf, gpxOf } from './export';

const route = signedIn.drives;

export const driveRoutes = {
  upload: route.upload.handler(async ({ input, context: { services, caller } }) => ({
    drive: await services.drives.upload(caller.userId, input),
  })),
  list: route.list.handler(({ input, context: { services, caller } }) =>
    services.drives.list(caller.userId, input),
  ),
  get: route.get.handler(({ input, context: { services, caller } }) =>
    services.drives.get(caller.userId, input.id),
  ),
  delete: route.delete.handler(({ input, context: { services, caller } }) =>
    services.drives.delete(caller.userId, input.id),
  ),
  leaderboard: route.leaderboard.handler(({ input, context: { services, caller } }) =>
    services.leaderboards.read(caller.userId, input),
  ),
};

export function serveDriveFiles(http: FastifyInstance, application: Application): void {
  serveDownload(http, application, '/drives/:id/gpx', async (userId, id) => {
    const drive = await application.services.drives.get(userId, id);
    return { name: `drive-${dayOf(drive)}.gpx`, type: 'application/gpx+xml', content: gpxOf(drive) };
  });
}
