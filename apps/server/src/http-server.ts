import { API_PREFIX } from '@convoy/contract';
import { HOUR_MS, MINUTE_MS } from '@convoy/core';
import { t } from '@convoy/words';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Application } from './application';
import { serveExport } from './features/account/http';
import { serveDriveFiles } from './features/drives/routes';
import { serveEventFiles } from './features/events/routes';
import { serveMedia } from './features/media/http';
import { serveRouteImport } from './geo/route-files/http';
import { serveMaps } from './geo/tiles/http';
import { serveSockets } from './live/socket-paths';
import { router } from './router';
import { notFound, tooMany } from './runtime/errors';
import { answerInLanguage } from './runtime/readers';
import { serveApi } from './http/api';
import { drainBeforeClose } from './http/drain';
import { serveLinkAssociations } from './http/link-associations';
import { serveMetrics } from './http/metrics';
import { toErrorBody, toRefusal } from './http/refusals';
import { isAppPage, serveWebApp } from './http/web-app';

export const MAX_JSON_BYTES = 1024 * 1024;

/** From one address: 300 for each of 100 phones that share a carrier's. */
export const MAX_REQUESTS_PER_MINUTE = 30_000;

export interface ServedRoute {
  method: string;
  url: string;
}

export interface HttpOptions {
  /** Hears of each route as it is added. */
  onRoute?: (route: ServedRoute) => void;
  tls?: { key: string; cert: string };
  /** Adds routes that only the demo or a test has. */
  extend?: (http: FastifyInstance, application: Application) => void;
}

export async function createHttpServer(
  application: Application,
  options: HttpOptions,
): Promise<FastifyInstance> {
  const { settings, log } = application.infrastructure;
  const http = Fastify({
    https: options.tls ?? null,
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: (_address, hop) => hop < settings.TRUST_PROXY,
    forceCloseConnections: true,
    // A connection may be quiet for the first, and the largest clip on a poor signal may take the second.
    connectionTimeout: 2 * MINUTE_MS,
    requestTimeout: HOUR_MS,
  }) as unknown as FastifyInstance;
  http.addHook('onRoute', ({ method, url }) =>
    [method].flat().forEach((each) => options.onRoute?.({ method: each, url })),
  );
  http.addHook('onRequest', (_request, reply, done) => answerInLanguage(reply.raw, done));

  await http.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:'],
        'media-src': ["'self'", 'blob:'],
        'worker-src': ["'self'", 'blob:'],
        'connect-src': ["'self'", 'data:', 'blob:'],
        // The default address is plain HTTP on localhost.
        'upgrade-insecure-requests': null,
      },
    },
    strictTransportSecurity: settings.PUBLIC_URL?.startsWith('https:') ?? false,
  });

  await http.register(rateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: () => tooMany(t('Too many requests. Try again in a minute.')),
  });
  await serveMetrics(http, application);
  http.setErrorHandler((error, _request, reply) => {
    const refusal = toRefusal(error, log);
    return reply.status(refusal.status).send(toErrorBody(refusal));
  });
  http.setNotFoundHandler((request, reply) => {
    if (request.url.startsWith(API_PREFIX) || !isAppPage(request))
      throw notFound(t('There is nothing at this address'));
    return reply.sendFile('index.html');
  });

  http.get('/healthz', async () => {
    await application.infrastructure.database.pool.query('select 1');
    return { status: 'ok' };
  });
  await serveMedia(http, application);
  await serveApi(http, application, router);
  await serveRouteImport(http, application);
  serveMaps(http, application);
  serveExport(http, application);
  serveDriveFiles(http, application);
  serveEventFiles(http, application);
  serveLinkAssociations(http, settings);
  serveSockets(http, [application.services.gateway, application.services.voice]);
  drainBeforeClose(http);
  await serveWebApp(http);
  options.extend?.(http, application);
  return http;
}
