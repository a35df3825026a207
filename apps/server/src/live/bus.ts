export type BusListener = (message: Buffer) => void;

/** Fire-and-forget messages to every node, this one included. Nothing on it is stored. */
export interface Bus {
  publish(topic: string, message: Buffer): void;
  /** The result unsubscribes. */
  subscribe(topic: string, listener: BusListener): () => void;
  /** Resolves once every subscription made so far is in force. */
  settled(): Promise<void>;
  /** Hears when the bus is back after a gap, in which other nodes' messages were lost. */
  onRecovered(listener: () => void): void;
}

export class MemoryBus implements Bus {
  private readonly listeners = new Map<string, Set<BusListener>>();

  async settled(): Promise<void> {}

  onRecovered(): void {}

  publish(topic: string, message: Buffer): void {
    for (const listener of this.listeners.get(topic) ?? []) listener(message);
  }

  subscribe(topic: string, listener: BusListener): () => void {
    const listeners = this.listeners.get(topic) ?? new Set();
    this.listeners.set(topic, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.listeners.delete(topic);
    };
  }
}
