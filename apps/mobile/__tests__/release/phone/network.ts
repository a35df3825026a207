import { WebSocket } from 'ws';
import { Emitter } from './stub';

class NativeResponse extends Emitter {
  received = new Response();

  get _rawHeaders(): [string, string][] {
    return [...this.received.headers];
  }
  get status(): number {
    return this.received.status;
  }
  get bodyUsed(): boolean {
    return this.received.bodyUsed;
  }
  text(): Promise<string> {
    return this.received.text();
  }
  arrayBuffer(): Promise<ArrayBuffer> {
    return this.received.arrayBuffer();
  }
}

/** The native halves of Expo's `fetch` and React Native's `WebSocket`, carried by Node. */
export class Network {
  readonly voiceFramesSent: Buffer[] = [];
  requestsInFlight = 0;
  private isDead = false;
  private readonly sockets = new Map<number, WebSocket>();

  constructor(
    private readonly emit: (event: string, payload: object) => void,
    private readonly onFault: (fault: string) => void,
  ) {}

  readonly webSocketModule = {
    connect: (url: string, _protocols: unknown, _options: unknown, id: number) => {
      const emit = (event: string, payload: object): void =>
        void (this.isDead || this.emit(event, { id, ...payload }));
      const socket = new WebSocket(url)
        .on('open', () => emit('websocketOpen', { protocol: '' }))
        .on('message', (data: Buffer, isBinary) =>
          emit('websocketMessage', {
            type: isBinary ? 'binary' : 'text',
            data: data.toString(isBinary ? 'base64' : 'utf8'),
          }),
        )
        .on('close', (code) => emit('websocketClosed', { code }))
        .on('error', ({ message }) => emit('websocketFailed', { message }));
      this.sockets.set(id, socket);
    },
    send: (text: string, id: number) => this.sockets.get(id)?.send(text),
    sendBinary: (base64: string, id: number) => {
      const frame = Buffer.from(base64, 'base64');
      this.voiceFramesSent.push(frame);
      this.sockets.get(id)?.send(frame);
    },
    close: (_code: number, _reason: string, id: number) => this.sockets.get(id)?.close(),
  };

  fetchModule(): object {
    const send = this.send.bind(this);
    class NativeRequest extends Emitter {
      constructor(private readonly response: NativeResponse) {
        super();
      }
      async start(url: string, { method, headers }: RequestInit, body: Uint8Array | null): Promise<void> {
        this.response.received = await send(url, { method, headers, body: body && Buffer.from(body) });
      }
      cancel(): void {}
    }
    return { NativeRequest, NativeResponse };
  }

  kill(): void {
    this.isDead = true;
    for (const socket of this.sockets.values()) socket.terminate();
  }

  private async send(url: string, request: RequestInit): Promise<Response> {
    const never = new Promise<never>(() => {});
    if (this.isDead) return never;
    this.requestsInFlight++;
    const response = await fetch(url, request).finally(() => this.requestsInFlight--);
    if (response.status === 400 || response.status >= 500)
      this.onFault(`${request.method} ${url} got ${response.status}: ${await response.clone().text()}`);
    return this.isDead ? never : response;
  }
}
