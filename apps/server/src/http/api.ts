import { setImmediate } from 'node:timers/promises';
import { API_PREFIX, MAX_DRIVE_BYTES } from '@convoy/contract';
import { normalizeIP } from '@fastify/rate-limit';
import { OpenAPIHandler } from '@orpc/openapi/fastify';
import { experimental_ZodSmartCoercionPlugin as SmartCoercionPlugin } from '@orpc/zod/zod4';
import type { FastifyInstance, FastifyRequest, RouteHandlerMethod } from 'fastify';
import type { Application } from '../application';
import { describeApi } from './description';
import { type ApiRouter, bearerTokenOf, type RequestContext, requireCaller } from './endpoints';
import { toErrorBody, toRefusal } from './refusals';

export async function serveApi(
  http: FastifyInstance,
  { services, infrastructure }: Application,
  router: ApiRouter,
): Promise<void> {
  const handlerWith = (...plugins: SmartCoercionPlugin<RequestContext>[]): RouteHandlerMethod => {
    const handler = new OpenAPIHandler(router, {
      plugins,
      customErrorResponseBodyEncoder: toErrorBody,
      clientInterceptors: [
        ({ next }) =>
          next().catch((error: unknown) => {
            throw toRefusal(error, infrastructure.log);
          }),
      ],
    });
    return async (request, reply) => {
      const context = { services, bearerToken: bearerTokenOf(request), address: normalizeIP(request.ip) };
      void reply.header('cache-control', 'no-store');
      const { matched } = await handler.handle(request, reply, { prefix: API_PREFIX, context });
      if (!matched) reply.callNotFound();
      return reply;
    };
  };

  // Many clients label every POST as JSON, including those that have no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, {}) : parseJson(request, body, done),
  );

  let description: Promise<object> | undefined;
  http.get(`${API_PREFIX}/openapi.json`, () => (description ??= describeApi()));
  // A drive is the one large JSON body, so its sender is checked before any of it is read.
  const onRequest = async (request: FastifyRequest): Promise<void> =>
    void (await requireCaller(services, bearerTokenOf(request)));
  // Lets waiting positions and voice through between parsing it and checking it.
  const preHandler = async (): Promise<void> => setImmediate();
  http.post(`${API_PREFIX}/drives`, { bodyLimit: MAX_DRIVE_BYTES, onRequest, preHandler }, handlerWith());
  // Coercion turns a query's text into numbers. A drive has no need of it, and its walk over every fix would stall voice.
  http.all(`${API_PREFIX}/*`, handlerWith(new SmartCoercionPlugin()));
}
