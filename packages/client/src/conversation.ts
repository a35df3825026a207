import type { Message, Page } from '@convoy/contract';
import { SECOND_MS } from '@convoy/core';
import { createStore } from 'zustand/vanilla';
import type { Driver } from './driver';
import { isTemporary } from './errors';
import type { KeptFile } from './outbox/items';
import type { Unsubscribe } from './ports';

const RETRY_MS = 3 * SECOND_MS;

export interface ConversationState {
  /** Oldest first. */
  messages: Message[];
  isLoaded: boolean;
  hasOlder: boolean;
  error: unknown;
}

/** One thread as a screen shows it. Pushed messages are only a hint to order: any gap is filled from the cursor. */
export class Conversation {
  readonly state;
  /** Everything up to this number has been seen. Null until the first page. */
  private cursor: number | null = null;
  private lastLoad: Promise<void> = Promise.resolve();
  private cancelRetry: Unsubscribe | null = null;
  private isOpen = false;

  /** `saved` is shown until the server answers. */
  constructor(
    private readonly driver: Pick<Driver, 'api' | 'live' | 'outbox' | 'ports'>,
    readonly threadId: string,
    saved: Message[] = [],
  ) {
    this.state = createStore<ConversationState>(() => ({
      messages: saved,
      isLoaded: saved.length > 0,
      hasOlder: false,
      error: null,
    }));
  }

  open(): Unsubscribe {
    const { live, outbox } = this.driver;
    const stops = [
      live.on('welcome', () => void this.catchUp()),
      live.on('message', ({ message }) => this.receive(message)),
      outbox.onDelivered((delivery) => delivery.kind === 'message' && this.receive(delivery.message)),
    ];
    this.isOpen = true;
    void this.catchUp();
    return () => {
      this.isOpen = false;
      this.cancelRetry?.();
      for (const stop of stops) stop();
    };
  }

  send(body: string, image?: KeptFile): Promise<void> {
    const { outbox, ports } = this.driver;
    return outbox.add({
      id: ports.randomUuid(),
      kind: 'message',
      threadId: this.threadId,
      body,
      files: image ? [image] : [],
    });
  }

  loadOlder(): Promise<void> {
    return this.inTurn(async () => {
      const { messages, hasOlder } = this.state.getState();
      if (!hasOlder) return;
      const { items, nextCursor } = await this.driver.api.chat.messages({
        id: this.threadId,
        cursor: String(messages[0]?.seq),
      });
      this.merge(items);
      this.state.setState({ hasOlder: nextCursor !== null });
    });
  }

  catchUp(): Promise<void> {
    return this.inTurn(async () => {
      const { api } = this.driver;
      if (this.cursor === null) {
        const { items, nextCursor } = await api.chat.messages({ id: this.threadId });
        this.cursor = items[0]?.seq ?? 0;
        return this.state.setState({
          messages: items.reverse(),
          hasOlder: nextCursor !== null,
          isLoaded: true,
        });
      }
      for (let hasMore = true; hasMore;) {
        const { items, nextCursor }: Page<Message> = await api.chat.messages({
          id: this.threadId,
          after: this.cursor,
        });
        this.cursor = Math.max(this.cursor, ...items.map(({ seq }) => seq));
        this.merge(items);
        hasMore = nextCursor !== null;
      }
    });
  }

  private receive(message: Message): void {
    if (message.threadId !== this.threadId || message.seq <= (this.cursor ?? -1)) return;
    if (this.cursor === null || message.seq > this.cursor + 1) return void this.catchUp();
    this.cursor = message.seq;
    this.merge([message]);
  }

  private merge(added: Message[]): void {
    const bySeq = new Map(
      [...this.state.getState().messages, ...added].map((message) => [message.seq, message]),
    );
    this.state.setState({ messages: [...bySeq.values()].sort((a, b) => a.seq - b.seq) });
  }

  private inTurn(load: () => Promise<void>): Promise<void> {
    this.lastLoad = this.lastLoad.then(load).then(
      () => this.state.setState({ error: null }),
      (error: unknown) => {
        this.state.setState({ error });
        this.cancelRetry?.();
        if (this.isOpen && isTemporary(error))
          this.cancelRetry = this.driver.ports.clock.after(RETRY_MS, () => void this.catchUp());
      },
    );
    return this.lastLoad;
  }
}
