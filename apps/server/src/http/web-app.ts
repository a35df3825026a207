import { sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { WEB_APP_DIR } from '../runtime/paths';

/** The app routes in the browser, so any address that is not a file's is one of its pages. */
export function isAppPage({ method, url }: FastifyRequest): boolean {
  return ['GET', 'HEAD'].includes(method) && !/^[^?]*\.\w+(\?|$)/.test(url);
}

export async function serveWebApp(http: FastifyInstance): Promise<void> {
  await http.register(fastifyStatic, {
    root: WEB_APP_DIR,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      // Other features send files through this plugin too, and say themselves how to cache them.
      if (reply.hasHeader('cache-control')) return;
      const hasHashInName = [`${sep}_expo${sep}`, `${sep}assets${sep}`].some((folder) =>
        path.includes(folder),
      );
      void reply.header('cache-control', hasHashInName ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
