import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { CLOSE_CODES } from '@convoy/contract';
import type { FastifyInstance } from 'fastify';
import { type WebSocket, WebSocketServer } from 'ws';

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

  http.server.on('upgrade', (request: IncomingMessage, stream: Duplex, head: Buffer) => {
    const match = served.find(({ handler }) => handler.path === request.url);
    if (!match) {
      stream.on('error', ignore);
      stream.end('HTTP/1.1 404 Not Found\r\nConnection: close\r\n\r\n', () => stream.destroy());
      return;
    }
    match.server.handleUpgrade(request, stream, head, (socket) => {
      // `ws` closes the socket itself on any error; unheard, the event would end the process.
      socket.on('error', ignore);
      match.handler.accept(socket, stream);
    });
  });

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
