import { API_PREFIX, EXPORT_FILE_NAME } from '@convoy/contract';
import { HOUR_MS } from '@convoy/core';
import type { FastifyInstance } from 'fastify';
import type { Application } from '../../application';
import { bearerTokenOf, requireCaller } from '../../http/endpoints';
import { sendStream } from '../../http/files';
import { streamText, streamZip } from '../../runtime/streams';
import type { Limit } from '../../throttle/throttle';
import { EXPORT_ZIP_PATH } from './export-links';

const ZIPS_PER_ACCOUNT: Limit = { name: 'export-zips-per-account', max: 20, windowMs: HOUR_MS };

/** An export is streamed, so these routes stand beside the JSON contract. */
export function serveExport(http: FastifyInstance, { services, infrastructure }: Application): void {
  const { log, throttle } = infrastructure;

  http.get(`${API_PREFIX}/me/export`, { exposeHeadRoute: false }, async (request, reply) => {
    const { userId } = await requireCaller(services, bearerTokenOf(request));
    const content = streamText(services.dataExport.json(userId));
    return sendStream(reply, log, { type: 'application/json; charset=utf-8', content });
  });

  http.get<{ Querystring: { ticket?: unknown } }>(
    EXPORT_ZIP_PATH,
    { exposeHeadRoute: false },
    async (request, reply) => {
      const { ticket } = request.query;
      const userId =
        typeof ticket === 'string'
          ? await services.exportLinks.ownerOf(ticket)
          : (await requireCaller(services, bearerTokenOf(request))).userId;
      await throttle.spend([ZIPS_PER_ACCOUNT, userId]);
      const content = streamZip(services.dataExport.files(userId));
      return sendStream(reply, log, { name: EXPORT_FILE_NAME, type: 'application/zip', content });
    },
  );
}
