import { randomBytes } from 'node:crypto';
import { Valkey } from 'iovalkey';
import { OperatorError } from './errors';
import type { Log } from './log';
import { type BusListener, MemoryBus } from './bus';

const RECONNECT_MS = 500;
const PREFIX = 'convoy/';

/** The bus across nodes. It uses pub/sub alone: Valkey writes keys to disk, and positions must never be there. */
export class ValkeyBus extends MemoryBus {
  private readonly nodeId = randomBytes(8);
  private readonly sender: Valkey;
  private readonly receiver: Valkey;

  private constructor(
    url: string,
    private readonly log: Log,
  ) {
    super();
    // Nothing is queued or sent again: a late position is worthless, and all else is read afresh after a gap.
    const options = {
      lazyConnect: true,
      enableOfflineQueue: false,
      autoResendUnfulfilledCommands: false,
      autoResubscribe: false,
      commandTimeout: 2000,
      retryStrategy: () => RECONNECT_MS,
    };
    this.sender = new Valkey(url, { ...options, enableAutoPipelining: true });
    this.receiver = new Valkey(url, options);
    for (const client of [this.sender, this.receiver]) {
      let isReported = false;
      client.on('error', (err) => {
        if (!isReported) log.warn({ err }, 'Valkey connection lost');
        isReported = true;
      });
      client.on('ready', () => {
        isReported = false;
        this.recover().catch(this.noteFailure);
      });
    }
    this.receiver.on('messageBuffer', (channel: Buffer, data: Buffer) => {
      // This node's own listeners were served when it was published.
      if (this.nodeId.compare(data, 0, this.nodeId.length) !== 0)
        super.publish(channel.toString().slice(PREFIX.length), data.subarray(this.nodeId.length));
    });
  }

  static async open(url: string, log: Log): Promise<ValkeyBus> {
    const bus = new ValkeyBus(url, log);
    await Promise.all([bus.sender.connect(), bus.receiver.connect()]).catch(async () => {
      await bus.close();
      throw new OperatorError(`Cannot connect to Valkey at ${new URL(url).host}.`);
    });
    return bus;
  }

  override publish(topic: string, message: Buffer): void {
    this.sender.publish(PREFIX + topic, Buffer.concat([this.nodeId, message])).catch(this.noteFailure);
    super.publish(topic, message);
  }

  override subscribe(topic: string, listener: BusListener): () => void {
    if (!this.listeners.has(topic)) this.receiver.subscribe(PREFIX + topic).catch(this.noteFailure);
    return super.subscribe(topic, listener);
  }

  override unsubscribe(topic: string, listener: BusListener): void {
    super.unsubscribe(topic, listener);
    if (!this.listeners.has(topic)) this.receiver.unsubscribe(PREFIX + topic).catch(this.noteFailure);
  }

  override async settled(): Promise<void> {
    await this.receiver.ping().catch(this.noteFailure);
  }

  async close(): Promise<void> {
    await this.sender.ping().catch(this.noteFailure);
    for (const client of [this.sender, this.receiver]) client.disconnect();
  }

  /** A lost connection is warned of once, and then fails every command until `recover` makes up for them. */
  private readonly noteFailure = (err: unknown): void => this.log.debug({ err }, 'Valkey command failed');

  private async recover(): Promise<void> {
    if (this.sender.status !== 'ready' || this.receiver.status !== 'ready') return;
    await Promise.all([...this.listeners.keys()].map((topic) => this.receiver.subscribe(PREFIX + topic)));
    for (const listener of this.recoveryListeners) listener();
  }
}
