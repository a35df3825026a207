export type BusListener = (message: Buffer) => void;

/** Fire-and-forget messages to every node, this one included. Nothing on it is stored. */
export interface Bus {
  publish(topic: string, message: Buffer): void;
  /** The result unsubscribes. */
  subscribe(topic: string, listener: BusListener): () => void;
}

export class MemoryBus implements Bus {
  private readonly listeners = new Map<string, Set<BusListener>>();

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
