export type BusListener = (message: Buffer, topic: string) => void;

/** Fire-and-forget messages to every node, this one included. Nothing on it is stored. */
export interface Bus {
  publish(topic: string, message: Buffer): void;
  /** The result unsubscribes. */
  subscribe(topic: string, listener: BusListener): () => void;
  unsubscribe(topic: string, listener: BusListener): void;
  /** Resolves once every subscription made so far is in force. */
  settled(): Promise<void>;
  /** Hears when the bus is back after a gap, in which other nodes' messages were lost. */
  onRecovered(listener: () => void): void;
}

export class MemoryBus implements Bus {
  protected readonly listeners = new Map<string, readonly BusListener[]>();
  protected readonly recoveryListeners: (() => void)[] = [];

  async settled(): Promise<void> {}

  onRecovered(listener: () => void): void {
    this.recoveryListeners.push(listener);
  }

  publish(topic: string, message: Buffer): void {
    for (const listener of this.listeners.get(topic) ?? []) listener(message, topic);
  }

  subscribe(topic: string, listener: BusListener): () => void {
    // There is a topic for each connected account, and an exact array is a fifth of a set's size.
    this.listeners.set(topic, (this.listeners.get(topic) ?? []).concat(listener));
    return () => this.unsubscribe(topic, listener);
  }

  unsubscribe(topic: string, listener: BusListener): void {
    const others = this.listeners.get(topic)?.filter((each) => each !== listener) ?? [];
    if (others.length > 0) this.listeners.set(topic, others);
    else this.listeners.delete(topic);
  }
}
