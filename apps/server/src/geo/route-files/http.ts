import { API_PREFIX, MAX_ROUTE_FILE_BYTES, type RouteFile } from '@convoy/contract';
import { HOUR_MS } from '@convoy/core';
import { currentReader, t } from '@convoy/words';
import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import type { Application } from '../../application';
import { bearerTokenOf, requireCaller } from '../../http/endpoints';
import { requireFilePart } from '../../http/files';
import { invalid, tooLarge } from '../../runtime/errors';
import { runWorker } from '../../runtime/worker';
import type { Limit } from '../../throttle/throttle';
import type { RoadRouter } from '../routing/road-router';

const IMPORTS_PER_ACCOUNT: Limit = { name: 'route-imports', max: 120, windowMs: HOUR_MS };
const MAX_ROUTED_LINES = 10;

/** A route of stops alone is as long as the roads between them. */
async function withOutlinesRouted(file: RouteFile, router: RoadRouter): Promise<RouteFile> {
  const lines: RouteFile['lines'] = [];
  for (const line of file.lines) {
    const [from, ...stops] = line.isOutline && lines.length < MAX_ROUTED_LINES ? (line.stops ?? []) : [];
    const to = stops.pop();
    const { distanceM, polyline } = from && to ? await router.route({ from, stops, to }) : line;
    lines.push({ ...line, distanceM, polyline });
  }
  return { ...file, lines };
}

export async function serveRouteImport(
  http: FastifyInstance,
  { services, infrastructure }: Application,
): Promise<void> {
  // Parsing the largest file takes seconds and hundreds of MB, so it runs in a thread, one at a time.
  const inTurn = pLimit(1);
  await http.register(async (scope) => {
    await scope.register(multipart, {
      limits: { files: 1, fields: 10, fileSize: MAX_ROUTE_FILE_BYTES },
      throwFileSizeLimit: false,
    });
    scope.post(`${API_PREFIX}/routes/import`, async (request) => {
      const { userId } = await requireCaller(services, bearerTokenOf(request));
      await infrastructure.throttle.spend([IMPORTS_PER_ACCOUNT, userId]);
      const part = await requireFilePart(request);
      const bytes = await part.toBuffer();
      if (part.file.truncated)
        throw tooLarge(t('A route file can be at most {limit} MB', { limit: MAX_ROUTE_FILE_BYTES / 1e6 }));
      const { locale } = currentReader();
      const result = await inTurn(() =>
        runWorker<RouteFile | string>(new URL('./read-route-file.worker.ts', import.meta.url), {
          bytes,
          locale,
        }),
      );
      if (typeof result === 'string') throw invalid(result, 'file');
      return withOutlinesRouted(result, services.router);
    });
  });
}
