import type { Socket } from 'node:net';
import { adaptWebSocket, type OpenSocket } from '@convoy/client';
import { LIVE_PATH } from '@convoy/contract';
import { SimulatedPhone } from '@convoy/sim';
import { WebSocket } from 'ws';
import { SERVER_URL, type Stage } from './stage';

const ABNORMAL_CLOSURE = 1006;
/** A request into a dead zone fails after the shortest deadline that the app sets. */
const HANGS_FOR_MS = 3000;

/** With `none` the phone knows that it is offline. With `stalled` it shows a bar, and nothing gets through. */
export type Signal = 'good' | 'none' | 'stalled';

/** A simulated phone whose line runs to the stage. */
export class StagePhone extends SimulatedPhone {
  signal: Signal = 'good';
  /** The next request that it matches is carried out, and its reply lost. */
  losesReplyTo: RegExp | null = null;
  positionFrameCount = 0;
  /** What open sockets will pass on, in both directions, once a stalled signal returns. */
  private readonly heldUp: (() => void)[] = [];

  constructor(private readonly stage: Stage) {
    super(SERVER_URL, stage.clock);
  }

  setSignal(signal: Signal): void {
    if (signal === this.signal) return;
    this.signal = signal;
    if (this.network.isOnline !== (signal !== 'none')) this.network.setOnline(signal !== 'none');
    if (signal === 'good') for (const pass of this.heldUp.splice(0)) pass();
  }

  override readonly fetch = async (request: Request): Promise<Response> => {
    const { signal } = this;
    if (signal === 'stalled') await new Promise<void>((resolve) => this.clock.after(HANGS_FOR_MS, resolve));
    if (signal !== 'good') throw new TypeError('Network request failed');
    const response = await this.stage.fetch(request);
    if (!this.losesReplyTo?.test(`${request.method} ${request.url}`)) return response;
    this.losesReplyTo = null;
    throw new TypeError('Network request failed');
  };

  override readonly openSocket: OpenSocket = (url, events) => {
    let isClosed = false;
    const pass = (step: () => void): void => void (this.signal === 'good' ? step() : this.heldUp.push(step));
    const passWhileOpen = (step: () => void): void => pass(() => isClosed || step());
    const stream = this.signal === 'good' ? this.stage.connect() : null;
    if (!stream) {
      if (this.signal !== 'stalled') queueMicrotask(() => isClosed || events.onClose(ABNORMAL_CLOSURE));
      return { send() {}, close: () => void (isClosed = true) };
    }
    const socket = adaptWebSocket(new WebSocket(url, { createConnection: () => stream as Socket }), {
      onOpen: () => passWhileOpen(() => events.onOpen()),
      onClose: (code) => passWhileOpen(() => events.onClose(code)),
      onMessage: (data) => {
        if (typeof data !== 'string' && url.endsWith(LIVE_PATH)) this.positionFrameCount++;
        passWhileOpen(() => events.onMessage(data));
      },
    });
    return {
      send: (data) => passWhileOpen(() => socket.send(data)),
      close() {
        isClosed = true;
        pass(() => socket.close());
      },
    };
  };
}
