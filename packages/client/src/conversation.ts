import type { Message, Page } from '@convoy/contract';
import { SECOND_MS } from '@convoy/core';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Driver } from './driver';
import { isRefused, isTemporary } from './errors';
import type { KeptFile } from './outbox/items';
import type { Unsubscribe } from './ports';

const RETRY_MS = 3 * SECOND_MS;
const CATCH_UP_PAGE_SIZE = 100;
/** How many of the newest messages are read again after a reconnect, in case one was deleted meanwhile. */
const RECHECKED_MESSAGES = 30;

export interface ConversationState {
  /** Oldest first. */
  messages: Message[];
  isLoaded: boolean;
  hasOlder: boolean;
  error: unknown;
}

export function holdsAllAfter({ messages, hasOlder }: ConversationState, seq: number): boolean {
  return !hasOlder || (messages[0]?.seq ?? Infinity) <= seq + 1;
}

interface MessageDetails {
  image?: KeptFile;
  replyToSeq?: number;
  threadTitle?: string;
}

/** One thread as a screen shows it. Pushed messages are only a hint to order: any gap is filled from the cursor. */
export class Conversation {
  readonly state;
  /** Everything up to this number has been seen. Null until the first page. */
  private cursor: number | null = null;
  /** Remembered, so that a page which was already on its way cannot bring one back. */
  private readonly deletedSeqs = new Set<number>();
  private readonly loads = pLimit(1);
  private cancelRetry: Unsubscribe | null = null;
  private isOpen = false;

  /** `saved` is shown until the server answers. */
  constructor(
    private readonly driver: Pick<Driver, 'api' | 'live' | 'outbox' | 'ports' | 'session'>,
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
    const { live, outbox, session } = this.driver;
    // The reader may have been removed, or let back in.
    const recheck = (id: string): void => void (id === this.threadId && this.catchUp());
    const stops = [
      live.on('welcome', () => void this.catchUp()),
      live.on('message', ({ message }) => this.receive(message)),
      live.on('message-deleted', ({ threadId, seq }) => threadId === this.threadId && this.forget(seq)),
      live.on('club-changed', ({ clubId }) => recheck(clubId)),
      live.on('convoys-changed', ({ convoyId }) => recheck(convoyId)),
      session.onAccessChanged(() => void this.inTurn(() => this.startOver())),
      outbox.onDelivered((delivery) => {
        if (delivery.kind !== 'message' || delivery.message.threadId !== this.threadId) return;
        // It is leaving the outbox, so it is shown even while a gap before it is being filled.
        this.merge([delivery.message]);
        this.receive(delivery.message);
      }),
    ];
    this.isOpen = true;
    void this.catchUp();
    return () => {
      this.isOpen = false;
      this.cancelRetry?.();
      for (const stop of stops) stop();
    };
  }

  send(body: string, { image, ...details }: MessageDetails = {}): Promise<void> {
    const { outbox, ports } = this.driver;
    return outbox.add({
      id: ports.randomUuid(),
      kind: 'message',
      threadId: this.threadId,
      body,
      ...details,
      files: image ? [image] : [],
    });
  }

  async delete({ id, seq }: Message): Promise<void> {
    await this.driver.api.chat.deleteMessage({ id: this.threadId, messageId: id });
    this.forget(seq);
  }

  async loadOlder(): Promise<void> {
    const { messages, hasOlder } = this.state.getState();
    const oldestSeq = messages[0]?.seq;
    if (!hasOlder) return;
    await this.inTurn(async () => {
      // A list asks many times as it nears its end.
      if (this.state.getState().messages[0]?.seq !== oldestSeq) return;
      const { items, nextCursor } = await this.driver.api.chat.messages({
        id: this.threadId,
        cursor: oldestSeq?.toString(),
      });
      this.merge(items);
      this.state.setState({ hasOlder: nextCursor !== null });
    });
  }

  /** Loads everything that follows a message. Rejects if some of it could not be fetched. */
  async loadAllAfter(seq: number): Promise<void> {
    while (!holdsAllAfter(this.state.getState(), seq)) {
      await this.loadOlder();
      const { error } = this.state.getState();
      if (error) throw error;
    }
  }

  catchUp(): Promise<void> {
    return this.inTurn(() => this.readOn(RECHECKED_MESSAGES));
  }

  private startOver(): Promise<void> {
    this.cursor = null;
    return this.readOn(0);
  }

  /** Fetches all that follows the cursor, starting `overlap` messages before it. */
  private async readOn(overlap: number): Promise<void> {
    const { api } = this.driver;
    const id = this.threadId;
    const held = this.state.getState().messages;
    if (this.cursor === null) {
      const { items, nextCursor } = await api.chat.messages({ id });
      this.cursor = items[0]?.seq ?? 0;
      this.merge(items, held);
      return this.state.setState({ hasOlder: nextCursor !== null, isLoaded: true });
    }
    const from = Math.max(0, this.cursor - overlap);
    let outdated = held.filter(({ seq }) => seq > from && seq <= from + overlap);
    for (let after: number | null = from; after !== null; outdated = []) {
      const { items, nextCursor }: Page<Message> = await api.chat.messages({
        id,
        after,
        limit: CATCH_UP_PAGE_SIZE,
      });
      this.cursor = Math.max(this.cursor, ...items.map(({ seq }) => seq));
      this.merge(items, outdated);
      after = nextCursor === null ? null : Number(nextCursor);
    }
  }

  private receive(message: Message): void {
    const isNew = (): boolean => message.seq > (this.cursor ?? -1);
    if (message.threadId !== this.threadId || !isNew()) return;
    if (this.cursor === null || message.seq > this.cursor + 1)
      return void this.inTurn(async () => isNew() && this.readOn(0));
    this.cursor = message.seq;
    this.merge([message]);
  }

  private forget(seq: number): void {
    this.deletedSeqs.add(seq);
    this.merge([]);
  }

  private merge(added: Message[], outdated: Message[] = []): void {
    const bySeq = new Map(this.state.getState().messages.map((message) => [message.seq, message]));
    for (const { seq } of outdated) bySeq.delete(seq);
    for (const message of added) bySeq.set(message.seq, message);
    for (const seq of this.deletedSeqs) bySeq.delete(seq);
    this.state.setState({ messages: [...bySeq.values()].sort((a, b) => a.seq - b.seq) });
  }

  private inTurn(load: () => Promise<unknown>): Promise<void> {
    return this.loads(load).then(
      () => this.state.setState({ error: null }),
      (error: unknown) => {
        if (isRefused(error)) this.cursor = null;
        this.state.setState({ error, ...(isRefused(error) && { messages: [], hasOlder: false }) });
        this.cancelRetry?.();
        if (this.isOpen && isTemporary(error))
          this.cancelRetry = this.driver.ports.clock.after(RETRY_MS, () => void this.catchUp());
      },
    );
  }
}
