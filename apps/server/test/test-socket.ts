import { once } from 'node:events';
import {
  type Convoy,
  convoyChannel,
  decodePositions,
  encodeReport,
  LIVE_PATH,
  PositionReport,
  type ServerFrame,
  withChanges,
} from '@convoy/contract';
import type { CarPosition } from '@convoy/core';
import { WebSocket } from 'ws';

/** A bare socket that records all that it is sent, where the real client would hide what it should not have got. */
export class TestSocket {
  readonly frames: ServerFrame[] = [];
  readonly positionFrames: (CarPosition & { seat: number })[][] = [];
  readonly closed: Promise<number>;
  private onFrame: (frame: ServerFrame) => void = () => {};

  private constructor(readonly raw: WebSocket) {
    this.closed = new Promise((resolve) => raw.on('close', resolve));
    raw.on('message', (data: Buffer, isBinary) => {
      if (isBinary) {
        const entries = decodePositions(data, Date.now())?.entries ?? [];
        this.positionFrames.push(entries.map(({ seat, position }) => ({ seat, ...position })));
        return;
      }
      const frame = JSON.parse(data.toString()) as ServerFrame;
      this.frames.push(frame);
      this.onFrame(frame);
    });
  }

  /** With no token it stays silent. */
  static async open(serverUrl: string, token?: string): Promise<TestSocket> {
    const socket = new TestSocket(new WebSocket(serverUrl.replace('http', 'ws') + LIVE_PATH));
    await once(socket.raw, 'open');
    if (token !== undefined) await socket.ask({ type: 'hello', token }, ({ type }) => type === 'welcome');
    return socket;
  }

  static async inConvoy(serverUrl: string, token: string, convoyId: string): Promise<TestSocket> {
    const socket = await TestSocket.open(serverUrl, token);
    await socket.subscribe(convoyChannel(convoyId));
    return socket;
  }

  /** The last `state`, with every change since. */
  get convoy(): Convoy | null {
    let convoy: Convoy | null = null;
    for (const frame of this.frames) {
      if (frame.type === 'state') convoy = frame.convoy;
      if (frame.type === 'state-changed' && convoy) convoy = withChanges(convoy, frame.changes);
    }
    return convoy;
  }

  get onlineUserIds(): string[] {
    let userIds: string[] = [];
    for (const frame of this.frames) {
      if (frame.type === 'presence') userIds = frame.userIds;
      if (frame.type === 'presence-changed')
        userIds = [...userIds.filter((userId) => !frame.went.includes(userId)), ...frame.came];
    }
    return userIds;
  }

  get latitudes(): number[] {
    return this.positionFrames.flat().map(({ lat }) => lat);
  }

  /** The `state` or `closed` frame that answers, or null if the socket was closed instead. */
  subscribe(channel: string): Promise<ServerFrame | null> {
    return this.ask(
      { type: 'subscribe', channel },
      (frame) => (frame.type === 'state' || frame.type === 'closed') && frame.channel === channel,
    );
  }

  /** Resolves once the server has dealt with all that this socket sent, and all that it sent back has arrived. */
  async settle(): Promise<void> {
    await this.subscribe('nothing');
  }

  report(convoyId: string, report: Partial<PositionReport>): void {
    this.raw.send(
      encodeReport(
        convoyId,
        PositionReport.parse({ lat: 46, lon: 8, ts: Date.now(), speedMps: 20, ...report }),
      ),
    );
  }

  private ask(question: object, isAnswer: (frame: ServerFrame) => boolean): Promise<ServerFrame | null> {
    const answer = new Promise<ServerFrame>((resolve) => {
      this.onFrame = (frame) => void (isAnswer(frame) && resolve(frame));
    });
    this.raw.send(JSON.stringify(question));
    return Promise.race([answer, this.closed.then(() => null)]);
  }
}
