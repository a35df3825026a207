import type { Duplex } from 'node:stream';
import { type ClientFrame, CLOSE_CODES, type ServerFrame } from '@convoy/contract';
import { WebSocket } from 'ws';
import type { Caller } from '../access/caller';

/** Per heartbeat: 40 a second, where a phone sends one every 3 s. */
const MAX_FRAMES_PER_BEAT = 600;
const MAX_SILENT_BEATS = 3;
/** Past this backlog, positions are skipped rather than queued. */
const CONGESTED_BYTES = 64 * 1024;
const MAX_BACKLOG_BYTES = 1024 * 1024;

const FINAL_BINARY_FRAME = 0x82;
const LENGTH_IN_NEXT_TWO_BYTES = 126;

/** A WebSocket binary frame, header written, whose last `payloadBytes` (under 64 KB) are left to fill. */
export function allocateWireFrame(payloadBytes: number): Buffer {
  const isShort = payloadBytes < LENGTH_IN_NEXT_TWO_BYTES;
  const frame = Buffer.allocUnsafe(payloadBytes + (isShort ? 2 : 4));
  frame[0] = FINAL_BINARY_FRAME;
  frame[1] = isShort ? payloadBytes : LENGTH_IN_NEXT_TWO_BYTES;
  if (!isShort) frame.writeUInt16BE(payloadBytes, 2);
  return frame;
}

export type ChannelFrame = Extract<ClientFrame, { type: 'alert' | 'heard' }>;

/** One socket's place in one channel. */
export interface Subscription {
  readonly channel: string;
  /** Binary frames that carry this tag go to `receive`. */
  readonly tag: number;
  receive(frame: Buffer): void;
  hear(frame: ChannelFrame): void;
  end(): void;
}

/** One device's socket, with the limits that keep it from costing the others. */
export class Connection {
  caller: Caller | null = null;
  subscriptions: readonly Subscription[] = [];
  private framesThisBeat = 0;
  private silentBeats = 0;
  private hasSentThisBeat = false;

  constructor(
    private readonly socket: WebSocket,
    private readonly stream: Duplex,
  ) {}

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  send(frame: ServerFrame): void {
    this.sendJson(JSON.stringify(frame));
  }

  sendJson(json: string | Buffer): void {
    if (!this.isOpen) return;
    if (this.socket.bufferedAmount > MAX_BACKLOG_BYTES) return this.socket.terminate();
    this.hasSentThisBeat = true;
    this.socket.send(json, { binary: false });
  }

  /** Writes a frame from `allocateWireFrame` past `ws`, which would frame it again for each socket. */
  sendPerishable(wireFrame: Buffer): void {
    if (!this.isOpen || this.stream.writableLength > CONGESTED_BYTES) return;
    this.hasSentThisBeat = true;
    this.stream.write(wireFrame);
  }

  /** Counts an incoming frame, and says whether to act on it. */
  admitFrame(): boolean {
    this.silentBeats = 0;
    if (++this.framesThisBeat > MAX_FRAMES_PER_BEAT) this.close(CLOSE_CODES.tooMany, 'Too many frames');
    return this.isOpen;
  }

  /** Pings only a socket that was quiet in one direction, so a moving car pays nothing for heartbeats. */
  beat(serverTime: number): void {
    const wasQuiet = this.framesThisBeat === 0 || !this.hasSentThisBeat;
    if (this.framesThisBeat === 0 && ++this.silentBeats >= MAX_SILENT_BEATS) return this.socket.terminate();
    if (wasQuiet) this.send({ type: 'ping', serverTime });
    this.framesThisBeat = 0;
    this.hasSentThisBeat = false;
  }

  subscribe(subscription: Subscription): void {
    this.subscriptions = this.subscriptions.concat(subscription);
  }

  unsubscribe(channel: string): void {
    const subscription = this.subscriptions.find((each) => each.channel === channel);
    this.subscriptions = this.subscriptions.filter((each) => each !== subscription);
    subscription?.end();
  }

  /** Nothing passes in either direction from here on, whether or not the peer answers. */
  close(code: number, reason: string): void {
    this.socket.close(code, reason);
    for (const { channel } of this.subscriptions) this.unsubscribe(channel);
  }
}
