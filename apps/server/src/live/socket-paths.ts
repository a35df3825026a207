import { type IncomingMessage, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import type { Duplex } from 'node:stream';
import { CLOSE_CODES } from '@convoy/contract';
import { t } from '@convoy/words';
import type { FastifyInstance } from 'fastify';
import { type WebSocket, WebSocketServer } from 'ws';
import { invalid } from '../runtime/errors';

const CLOSE_GRACE_MS = 250;

// Not a closure, which would keep each socket's upgrade request in memory for as long as the socket.
const ignore = (): void => {};

export interface SocketPath {
  path: string;
  maxFrameBytes: number;
  accept(socket: WebSocket, stream: Duplex): void;
}

/** Serves WebSockets on the HTTP server's port. No cookie signs a socket in, so the origin needs no check. */
export function serveSockets(http: FastifyInstance, paths: SocketPath[]): void {
  const served = paths.map((handler) => ({
    handler,
    server: new WebSocketServer({ noServer: true, maxPayload: handler.maxFrameBytes }),
  }));

  // An upgrade is routed like any request, so that it counts towards its address's limit.
  const upgradeHeads = new WeakMap<IncomingMessage, Buffer>();
  http.server.on('upgrade', (request: IncomingMessage, stream: Socket, head: Buffer) => {
    upgradeHeads.set(request, head);
    const refusal = new ServerResponse(request).on('finish', () => stream.destroySoon());
    refusal.assignSocket(stream.on('error', ignore));
    if (paths.some(({ path }) => path === request.url)) http.routing(request, refusal);
    else refusal.writeHead(404).end();
  });

  for (const { handler, server } of served) {
    http.get(handler.path, ({ raw: request }, reply) => {
      const head = upgradeHeads.get(request);
      if (!head) throw invalid(t('Open this address as a WebSocket'));
      const stream = request.socket.off('error', ignore);
      reply.hijack().raw.detachSocket(stream);
      server.handleUpgrade(request, stream, head, (socket) => {
        // `ws` closes the socket itself on any error; unheard, the event would end the process.
        socket.on('error', ignore);
        handler.accept(socket, stream);
      });
    });
  }

  http.addHook('preClose', async () => {
    for (const { server } of served) {
      server.close();
      for (const socket of server.clients) {
        socket.close(CLOSE_CODES.goingAway, 'The server is stopping');
        setTimeout(() => socket.terminate(), CLOSE_GRACE_MS).unref();
      }
    }
  });
}
