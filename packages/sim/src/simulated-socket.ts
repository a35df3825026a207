import { adaptWebSocket, type Socket, type SocketEvents } from '@convoy/client';
import { WebSocket } from 'ws';
import type { SimulatedNetwork } from './simulated-phone';

const ABNORMAL_CLOSURE = 1006;

/** A real socket that breaks when the simulated signal drops. */
export function openSimulatedSocket(network: SimulatedNetwork, url: string, events: SocketEvents): Socket {
  if (!network.isOnline || network.blocksSockets) {
    const failure = setImmediate(() => events.onClose(ABNORMAL_CLOSURE));
    return { send() {}, close: () => clearImmediate(failure) };
  }
  const socket = new WebSocket(url);
  const stopWatching = network.watch((isOnline) => isOnline || socket.terminate());
  socket.on('close', stopWatching);
  const { send, close } = adaptWebSocket(socket, {
    ...events,
    onMessage: (data) => network.losesFrames || events.onMessage(data),
  });
  return { send: (data) => network.losesFrames || send(data), close };
}
