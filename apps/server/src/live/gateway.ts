import type { Duplex } from 'node:stream';
import {
  ClientFrame,
  CLOSE_CODES,
  type ClosedReason,
  HEARTBEAT_MS,
  Id,
  LIVE_PATH,
  MAX_CHANNELS_PER_SOCKET,
  MAX_CLIENT_FRAME_BYTES,
  POS_HEADER_BYTES,
} from '@convoy/contract';
import pLimit, { type LimitFunction } from 'p-limit';
import type { WebSocket } from 'ws';
import type { Caller } from '../access/caller';
import type { Infrastructure } from '../infrastructure';
import { every } from '../runtime/clock';
import { Connection } from './connection';
import type { Devices } from './devices';
import type { SocketPath } from './socket-paths';

const HELLO_TIMEOUT_MS = 10_000;

/** Serves the channels `kind:{id}`. It adds itself to the connection's subscriptions, or says why not. */
export interface ChannelKind {
  subscribe(connection: Connection, caller: Caller, id: string): Promise<ClosedReason | null>;
}

interface Dependencies extends Pick<Infrastructure, 'clock' | 'log' | 'onClose'> {
  devices: Devices;
  channels: ReadonlyMap<string, ChannelKind>;
}

function parseFrame(data: Buffer): ClientFrame | null {
  try {
    return ClientFrame.parse(JSON.parse(data.toString()));
  } catch {
    return null;
  }
}

/** The one socket that a device keeps open: it signs in with its first frame, then subscribes to channels. */
export class Gateway implements SocketPath {
  readonly path = LIVE_PATH;
  readonly maxFrameBytes = MAX_CLIENT_FRAME_BYTES;
  private readonly connections = new Set<Connection>();
  /** Only for sockets with a frame in hand, since a queue for each idle one would cost more than the socket. */
  private readonly turns = new Map<Connection, LimitFunction>();

  constructor(private readonly deps: Dependencies) {
    deps.onClose(every(deps.clock, HEARTBEAT_MS, () => this.beat()));
  }

  get channelKinds(): string[] {
    return [...this.deps.channels.keys()];
  }

  accept(socket: WebSocket, stream: Duplex): void {
    const connection = new Connection(socket, stream);
    this.connections.add(connection);
    setTimeout(() => {
      if (!connection.caller) connection.close(CLOSE_CODES.badFrame, 'No hello');
    }, HELLO_TIMEOUT_MS).unref();

    socket.on('message', (data: Buffer, isBinary) => {
      if (!connection.admitFrame()) return;
      if (isBinary) this.routeBinary(connection, data);
      else void this.takeTurn(connection, data);
    });
    socket.on('close', () => {
      connection.close(CLOSE_CODES.goingAway, '');
      this.connections.delete(connection);
      this.deps.devices.remove(connection);
    });
  }

  /** Text frames take turns, so that an unsubscribe cannot overtake its subscribe. */
  private async takeTurn(connection: Connection, data: Buffer): Promise<void> {
    const inTurn = this.turns.get(connection) ?? pLimit(1);
    this.turns.set(connection, inTurn);
    await inTurn(async () => {
      try {
        await this.handle(connection, parseFrame(data));
      } catch (err) {
        this.deps.log.error({ err }, 'socket frame failed');
        connection.close(CLOSE_CODES.serverError, 'Server error');
      }
      if (inTurn.pendingCount === 0) this.turns.delete(connection);
    });
  }

  sessionsInUse(): Caller[] {
    return [...this.connections].flatMap(({ caller, isOpen }) => (isOpen && caller) || []);
  }

  /** A device answers `welcome` by subscribing afresh and fetching what it missed. */
  welcomeAgain(): void {
    const serverTime = this.deps.clock.now().getTime();
    for (const connection of this.connections)
      if (connection.caller) connection.send({ type: 'welcome', serverTime });
  }

  beat(): void {
    const serverTime = this.deps.clock.now().getTime();
    for (const connection of this.connections) connection.beat(serverTime);
  }

  private routeBinary(connection: Connection, frame: Buffer): void {
    if (!connection.caller || frame.length < POS_HEADER_BYTES)
      return connection.close(CLOSE_CODES.badFrame, 'Bad frame');
    const tag = frame.readInt32BE(1);
    for (const subscription of connection.subscriptions) {
      if (subscription.tag === tag) return subscription.receive(frame);
    }
  }

  private async handle(connection: Connection, frame: ClientFrame | null): Promise<void> {
    const { caller } = connection;
    if (!connection.isOpen) return;
    if (!frame) return connection.close(CLOSE_CODES.badFrame, 'Bad frame');
    if (!caller) {
      if (frame.type !== 'hello') return connection.close(CLOSE_CODES.unauthenticated, 'Send hello first');
      await this.deps.devices.signIn(connection, frame.token);
      return connection.send({ type: 'welcome', serverTime: this.deps.clock.now().getTime() });
    }
    if (frame.type === 'alert' || frame.type === 'heard')
      connection.subscriptions.find(({ channel }) => channel === frame.channel)?.hear(frame);
    if (frame.type === 'ping') connection.send({ type: 'pong' });
    if (frame.type === 'unsubscribe') connection.unsubscribe(frame.channel);
    if (frame.type === 'subscribe') {
      const reason = await this.subscribe(connection, caller, frame.channel);
      if (reason) connection.send({ type: 'closed', channel: frame.channel, reason });
    }
  }

  private async subscribe(
    connection: Connection,
    caller: Caller,
    channel: string,
  ): Promise<ClosedReason | null> {
    connection.unsubscribe(channel);
    if (connection.subscriptions.length >= MAX_CHANNELS_PER_SOCKET) return 'too-many';
    const [kindName = '', idText] = channel.split(':');
    const kind = this.deps.channels.get(kindName);
    const id = Id.safeParse(idText).data;
    return kind && id && channel === `${kindName}:${id}`
      ? kind.subscribe(connection, caller, id)
      : 'not-allowed';
  }
}
