export interface SocketEvents {
  onOpen(): void;
  onMessage(data: string | Uint8Array): void;
  /** Also when it never opened. */
  onClose(code: number): void;
}

export interface Socket {
  send(data: string | Uint8Array<ArrayBuffer>): void;
  /** No event follows. */
  close(): void;
}

export type OpenSocket = (url: string, events: SocketEvents) => Socket;

/** What the WebSockets of browsers, React Native and `ws` have in common. */
interface StandardWebSocket extends Socket {
  binaryType: string;
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code: number }) => void): void;
}

export function adaptWebSocket(socket: StandardWebSocket, events: SocketEvents): Socket {
  let listening: SocketEvents | null = events;
  socket.binaryType = 'arraybuffer';
  socket.addEventListener('open', () => listening?.onOpen());
  socket.addEventListener('message', ({ data }) =>
    listening?.onMessage(typeof data === 'string' ? data : new Uint8Array(data as ArrayBuffer)),
  );
  socket.addEventListener('close', ({ code }) => listening?.onClose(code));
  // An error is always followed by a close.
  socket.addEventListener('error', () => {});
  return {
    send: (data) => socket.send(data),
    close() {
      listening = null;
      socket.close();
    },
  };
}
