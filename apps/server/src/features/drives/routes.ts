import { toGpx } from '@convoy/core';
import type { FastifyInstance } from 'fastify';
import type { Application } from '../../application';
import { signedIn } from '../../http/endpoints';
import { serveDownload } from '../../http/files';
import { trackOf } from './drives';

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

export function serveDriveFiles(http: FastifyInstance, { services }: Application): void {
  serveDownload(http, services, '/drives/:id/gpx', async (userId, id) => {
    const drive = await services.drives.get(userId, id);
    const name = `drive-${drive.startedAt.toISOString().slice(0, 10)}.gpx`;
    return { name, type: 'application/gpx+xml', content: toGpx(drive.convoyName ?? 'Drive', trackOf(drive)) };
  });
}
