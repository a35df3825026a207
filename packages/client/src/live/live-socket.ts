import {
  type ClientFrame,
  CLOSE_CODES,
  HEARTBEAT_MS,
  LIVE_PATH,
  ServerFrame,
  type ServerFrameOf,
} from '@convoy/contract';
import { SECOND_MS } from '@convoy/core';
import { createStore } from 'zustand/vanilla';
import type { Ports, Unsubscribe } from '../ports';
import type { Session } from '../session';
import { SilenceWatch } from './silence-watch';
import type { Socket } from './socket-port';

const FIRST_RETRY_MS = 500;
/** Short enough that a convoy is live again within 5 s of its server coming back. */
const MAX_RETRY_MS = 4 * SECOND_MS;
const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
/** The server is never quiet for more than two heartbeats. */
const MAX_SILENCE_MS = 2.5 * HEARTBEAT_MS;

/** `idle` is signed out; `reconnecting` covers every wait after a failure, with or without a network. */
export type LiveStatus = 'idle' | 'connecting' | 'live' | 'reconnecting';

/** Half of the doubling delay is random, so that phones which dropped together do not return together. */
export function retryDelayMs(failures: number, random: number): number {
  return Math.min(MAX_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) * (0.5 + random / 2);
}

/** The one socket to the server, kept open while someone is signed in. Nothing sent through it is queued. */
export class LiveSocket {
  readonly state = createStore<{ status: LiveStatus }>(() => ({ status: 'idle' }));
  /** Added to this phone's time, it gives the server's. */
  clockOffsetMs = 0;

  private socket: Socket | null = null;
  private token: string | null = null;
  private isOnline = true;
  private failures = 0;
  /** When the socket is given up on or, with no socket, when the next try is due. */
  private deadline = Infinity;
  private cancelTimer: Unsubscribe | null = null;
  private readonly silence: SilenceWatch;
  private readonly frameListeners = new Set<(frame: ServerFrame) => void>();
  private readonly binaryListeners = new Set<(frame: Uint8Array) => void>();

  constructor(
    private readonly ports: Pick<Ports, 'clock' | 'openSocket'>,
    private readonly session: Session,
  ) {
    this.silence = new SilenceWatch(ports.clock, {
      ping: () => this.send({ type: 'ping' }),
      giveUp: () => this.retryLater(),
    });
  }

  get isLive(): boolean {
    return this.state.getState().status === 'live';
  }

  /** `welcome` comes with each connect: the moment to catch up on what was missed. */
  on<Type extends ServerFrame['type']>(
    type: Type,
    listener: (frame: ServerFrameOf<Type>) => void,
  ): Unsubscribe {
    const filter = (frame: ServerFrame): void =>
      void (frame.type === type && listener(frame as ServerFrameOf<Type>));
    this.frameListeners.add(filter);
    return () => this.frameListeners.delete(filter);
  }

  onBinary(listener: (frame: Uint8Array) => void): Unsubscribe {
    this.binaryListeners.add(listener);
    return () => this.binaryListeners.delete(listener);
  }

  /** False when there is no connection to send on. */
  send(frame: ClientFrame | Uint8Array<ArrayBuffer>): boolean {
    this.checkDeadline();
    if (!this.isLive) return false;
    this.socket?.send(frame instanceof Uint8Array ? frame : JSON.stringify(frame));
    if (frame instanceof Uint8Array || frame.type !== 'pong') this.silence.expectAnswer();
    return true;
  }

  /** For when something else suggests that the signal has gone. */
  doubt(): void {
    if (this.isLive) this.silence.pingNow();
  }

  /** Connects as this session, or not at all for null. */
  useToken(token: string | null): void {
    if (token === this.token) return;
    this.token = token;
    this.restart();
    this.state.setState({ status: token === null ? 'idle' : this.isOnline ? 'connecting' : 'reconnecting' });
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.restart();
    if (this.token !== null) this.state.setState({ status: 'reconnecting' });
  }

  /** Does what its timer would. Android runs no timers in the background, so each GPS fix calls this. */
  checkDeadline(): void {
    if (this.ports.clock.now() < this.deadline) return;
    if (this.socket) this.retryLater();
    else this.connect();
  }

  private restart(): void {
    this.failures = 0;
    this.drop();
    this.connect();
  }

  private connect(): void {
    const { token } = this;
    if (token === null) return;
    // A phone can wrongly believe that it is offline, so it still tries, at the slowest pace.
    if (!this.isOnline && this.deadline === Infinity) return this.setDeadline(MAX_RETRY_MS);
    this.setDeadline(CONNECT_TIMEOUT_MS);
    this.socket = this.ports.openSocket(this.session.serverUrl.replace(/^http/, 'ws') + LIVE_PATH, {
      onOpen: () => this.socket?.send(JSON.stringify({ type: 'hello', token } satisfies ClientFrame)),
      onMessage: (data) => this.receive(data),
      onClose: (code) => {
        this.retryLater();
        if (code === CLOSE_CODES.unauthenticated) void this.session.signOut();
      },
    });
  }

  private receive(data: string | Uint8Array): void {
    this.deadline = this.ports.clock.now() + MAX_SILENCE_MS;
    this.silence.stop();
    if (typeof data !== 'string') return this.binaryListeners.forEach((listener) => listener(data));
    // A frame that this release does not know is skipped.
    const frame = ServerFrame.safeParse(JSON.parse(data)).data;
    if (!frame) return;
    if ('serverTime' in frame) {
      const offsetMs = frame.serverTime - this.ports.clock.now();
      // A ping that sat in a stalled socket would put the server's clock back by that long.
      const lateMs = frame.type === 'ping' ? this.clockOffsetMs - offsetMs : 0;
      if (lateMs <= 0 || lateMs > MAX_SILENCE_MS) this.clockOffsetMs = offsetMs;
    }
    if (frame.type === 'ping') this.send({ type: 'pong' });
    if (frame.type === 'welcome') {
      this.failures = 0;
      this.state.setState({ status: 'live' });
    }
    for (const listener of this.frameListeners) listener(frame);
  }

  private retryLater(): void {
    this.drop();
    this.setDeadline(retryDelayMs(this.failures++, Math.random()));
    this.state.setState({ status: 'reconnecting' });
  }

  private drop(): void {
    this.socket?.close();
    this.socket = null;
    this.silence.stop();
    this.cancelTimer?.();
    this.deadline = Infinity;
  }

  private setDeadline(inMs: number): void {
    const { clock } = this.ports;
    this.deadline = clock.now() + inMs;
    this.cancelTimer?.();
    // Frames move the deadline on without touching the timer, which then waits again.
    this.cancelTimer = clock.after(inMs, () =>
      clock.now() < this.deadline ? this.setDeadline(this.deadline - clock.now()) : this.checkDeadline(),
    );
  }
}
