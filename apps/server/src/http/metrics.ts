import { once } from 'node:events';
import { createServer } from 'node:http';
import { SECOND_MS } from '@convoy/core';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Application } from '../application';
import { OperatorError } from '../runtime/errors';

/** Serves Prometheus metrics on a port of their own. No label holds an id or a path that a user chose. */
export async function serveMetrics(
  http: FastifyInstance,
  { services, infrastructure }: Application,
): Promise<void> {
  const { METRICS_PORT, METRICS_HOST } = infrastructure.settings;
  if (METRICS_PORT === undefined) return;
  const registers = [new Registry()] as const;
  collectDefaultMetrics({ register: registers[0] });
  const gauge = (name: string, help: string, read: () => number): Gauge =>
    new Gauge({
      name,
      help,
      registers: [...registers],
      collect() {
        this.set(read());
      },
    });
  gauge(
    'convoy_live_sockets',
    'Signed-in devices connected to this node',
    () => services.gateway.sessionsInUse().length,
  );
  gauge('convoy_voice_sockets', 'Devices in voice on this node', () => services.voice.sessionsInUse().length);
  gauge(
    'convoy_rooms',
    'Convoys that this node holds in memory',
    () => services.convoys.live.rostersInUse().length,
  );
  const durations = new Histogram({
    name: 'convoy_http_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'status'],
    registers: [...registers],
  });
  http.addHook('onResponse', async ({ method }, reply) =>
    durations.observe({ method, status: reply.statusCode }, reply.elapsedTime / SECOND_MS),
  );

  const server = createServer((_request, response) => {
    void registers[0]
      .metrics()
      .then((text) => response.writeHead(200, { 'content-type': registers[0].contentType }).end(text));
  });
  await once(server.listen(METRICS_PORT, METRICS_HOST), 'listening').catch((error: Error) => {
    throw new OperatorError(`Cannot serve metrics on ${METRICS_HOST}:${METRICS_PORT}: ${error.message}`);
  });
  infrastructure.onClose(() => server.close().closeAllConnections());
}
