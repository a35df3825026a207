import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { type Application, openApplication } from './application';
import { createHttpServer, type HttpOptions } from './http-server';
import { OperatorError } from './runtime/errors';
import type { Clock } from './runtime/clock';
import type { Settings } from './runtime/settings';

export interface RunningServer extends Application {
  http: FastifyInstance;
  port: number;
  /** Where this machine reaches it. */
  url: string;
}

export interface ServerOptions extends HttpOptions {
  clock?: Clock;
}

/** Serves the API, the sockets and the web app on one port. */
export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const application = await openApplication(settings, options.clock);
  try {
    const http = await createHttpServer(application, options);
    application.infrastructure.onClose(() => http.close());
    await http.listen({ port: settings.PORT, host: settings.HOST }).catch((error: NodeJS.ErrnoException) => {
      const reason = error.code === 'EADDRINUSE' ? 'the port is in use. Set PORT to another' : error.message;
      throw new OperatorError(`Cannot listen on ${settings.HOST}:${settings.PORT}: ${reason}.`);
    });
    await application.infrastructure.jobs.work();
    const { port } = http.server.address() as AddressInfo;
    const host = ['127.0.0.1', '0.0.0.0', '::', '::1'].includes(settings.HOST) ? 'localhost' : settings.HOST;
    return { ...application, http, port, url: `${options.tls ? 'https' : 'http'}://${host}:${port}` };
  } catch (error) {
    await application.close();
    throw error;
  }
}
