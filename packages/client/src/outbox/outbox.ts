import { MINUTE_MS, SECOND_MS } from '@convoy/core';
import { t } from '@convoy/words';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../api';
import { FixChunks } from '../storage/fix-chunks';
import { describeError, isApiError, isTemporary, UnreachableError } from '../errors';
import type { Ports, Unsubscribe } from '../ports';
import type { Session } from '../session';
import { StoredValue } from '../stored-value';
import { uploadMedia } from '../upload';
import { deliver, type Delivery, laneOf, OutboxItem, withdrawalOf } from './items';

const FIRST_RETRY_MS = 2 * SECOND_MS;
const LONGEST_RETRY_MS = MINUTE_MS;

/** What is happening to an item now. One with no attempt is queued. */
export type Attempt = { status: 'sending'; fraction: number } | { status: 'failed'; reason: string };

export interface OutboxState {
  items: OutboxItem[];
  attempts: Record<string, Attempt | undefined>;
}

interface Dependencies {
  ports: Pick<Ports, 'storage' | 'files' | 'clock' | 'fetch' | 'log'>;
  session: Session;
  isOnline: () => boolean;
  /** Resolves once anything more urgent has gone. */
  waitForUrgent: () => Promise<void>;
}

/** Drives, posts and messages waiting for the server. Each account has its own, and it survives a kill. */
export class Outbox {
  readonly state = createStore<OutboxState>(() => ({ items: [], attempts: {} }));
  /** The account whose items are shown and sent. Replacing it stops the sending in hand. */
  private owner: { userId: string; busyLanes: Set<string> } | null = null;
  private readonly listeners = new Set<(delivery: Delivery) => void>();
  private readonly uploads = new Map<string, AbortController>();
  private readonly inTurn = pLimit(1);
  private retryMs = FIRST_RETRY_MS;
  private cancelRetry: Unsubscribe | null = null;

  constructor(private readonly deps: Dependencies) {}

  onDelivered(listener: (delivery: Delivery) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async useAccount(userId: string | null): Promise<void> {
    this.cancelRetry?.();
    this.owner = userId ? { userId, busyLanes: new Set() } : null;
    this.state.setState({ items: [], attempts: {} });
    if (userId) await this.change(userId, (items) => items);
    this.send();
  }

  /** Resolves once it is stored. An item with the id of a draft takes its place. */
  async add(item: OutboxItem): Promise<void> {
    if (!this.owner) throw new Error(t('Sign in to continue'));
    await this.addFor(this.owner.userId, item);
  }

  /** Also for an account that has just signed out, whose queue waits for its return. */
  async addFor(userId: string, item: OutboxItem): Promise<void> {
    await this.change(userId, (items) => [...items.filter(({ id }) => id !== item.id), item]);
    this.send();
  }

  async retry(id: string): Promise<void> {
    const { owner } = this;
    // The server forgets uploads that nothing claimed, so a refused item's files go up again.
    const afresh = (item: OutboxItem): OutboxItem => ({
      ...item,
      refusal: undefined,
      files: item.files.map((file) => ({ ...file, mediaId: undefined })),
    });
    if (owner)
      await this.change(owner.userId, (items) =>
        items.map((item) => (item.id === id && item.refusal ? afresh(item) : item)),
      );
    this.send();
  }

  /** If it did reach the server, it is deleted there too. */
  async discard(id: string): Promise<void> {
    const item = this.state.getState().items.find((each) => each.id === id);
    if (item && this.owner) await this.remove(this.owner.userId, item, withdrawalOf(item));
    this.uploads.get(id)?.abort();
    this.send();
  }

  /** For an account that is deleted. */
  async discardAllOf(userId: string): Promise<void> {
    for (const item of await this.change(userId, (items) => items)) await this.remove(userId, item);
  }

  /** Starts on every lane that is idle. */
  send(): void {
    const { owner } = this;
    if (!owner || !this.deps.isOnline()) return;
    for (const lane of new Set(this.state.getState().items.map(laneOf))) {
      if (owner.busyLanes.has(lane)) continue;
      owner.busyLanes.add(lane);
      this.sendLane(owner, lane).catch((error: unknown) => {
        this.deps.ports.log.note('send a queued item', error);
        owner.busyLanes.delete(lane);
        this.retryLater();
      });
    }
  }

  private async sendLane(owner: NonNullable<Outbox['owner']>, lane: string): Promise<void> {
    await this.deps.waitForUrgent();
    // Another browser tab may have sent or discarded what this one remembers.
    await this.change(owner.userId, (items) => items);
    while (owner === this.owner) {
      const item = this.state.getState().items.find((each) => laneOf(each) === lane && !each.refusal);
      if (!item) break;
      try {
        await this.sendItem(owner, item);
        this.retryMs = FIRST_RETRY_MS;
        this.setAttempt(item.id, undefined);
      } catch (error) {
        if (owner !== this.owner) return;
        const isFinal = !isTemporary(error) && !(isApiError(error) && error.status === 401);
        this.setAttempt(
          item.id,
          isFinal || !this.deps.isOnline() ? undefined : { status: 'failed', reason: describeError(error) },
        );
        if (!isFinal) throw error;
        await this.update(owner.userId, item.id, { refusal: describeError(error) });
      }
    }
    owner.busyLanes.delete(lane);
  }

  private async sendItem(owner: NonNullable<Outbox['owner']>, item: OutboxItem): Promise<void> {
    const { ports, session } = this.deps;
    // Bound to this account's token, so that nothing can go out as whoever signs in next.
    const { serverUrl, token } = session;
    if (session.user?.id !== owner.userId) throw new UnreachableError(null);
    const api = createApi({ fetch: ports.fetch, serverUrl: () => serverUrl, token: () => token });
    const files = [...item.files];
    const isStillWanted = (): boolean =>
      owner === this.owner && this.state.getState().items.some(({ id }) => id === item.id);
    this.setAttempt(item.id, { status: 'sending', fraction: 0 });
    for (const [index, file] of files.entries()) {
      if (!isStillWanted()) return;
      if (file.mediaId) continue;
      const onProgress = (fraction: number): void =>
        this.setAttempt(item.id, { status: 'sending', fraction: (index + fraction) / files.length });
      const upload = new AbortController();
      this.uploads.set(item.id, upload);
      const media = await uploadMedia({ ports, session: { serverUrl, token } }, file.name, {
        onProgress,
        signal: upload.signal,
        photoNumber: files.length > 1 ? index + 1 : undefined,
      }).finally(() => this.uploads.delete(item.id));
      files[index] = { ...file, mediaId: media.id };
      await this.update(owner.userId, item.id, { files: [...files] });
    }
    if (!isStillWanted()) return;
    const delivery = await deliver(api, { ...item, files }, ports.storage);
    if (delivery && owner === this.owner) for (const listener of this.listeners) listener(delivery);
    await this.remove(owner.userId, item);
  }

  private async remove(
    userId: string,
    { id, kind, files }: OutboxItem,
    instead: OutboxItem[] = [],
  ): Promise<void> {
    const { ports } = this.deps;
    await this.change(userId, (items) => items.flatMap((item) => (item.id === id ? instead : item)));
    await Promise.all([
      ...files.map(({ name }) => ports.files.remove(name)),
      kind === 'drive' && new FixChunks(ports.storage, id).remove(),
    ]).catch(ports.log.failure('remove a sent item’s files'));
  }

  private async update(
    userId: string,
    id: string,
    changes: Partial<Pick<OutboxItem, 'files' | 'refusal'>>,
  ): Promise<void> {
    await this.change(userId, (items) =>
      items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
    );
  }

  /** Storage is changed first, so that what is shown as queued is never lost. */
  private change(userId: string, edit: (items: OutboxItem[]) => OutboxItem[]): Promise<OutboxItem[]> {
    return this.inTurn(async () => {
      const stored = new StoredValue(this.deps.ports.storage, `outbox:${userId}`, z.array(OutboxItem));
      const before = (await stored.readOrSetAside(this.deps.ports.log.failure('read the outbox'))) ?? [];
      const items = edit(before);
      if (items !== before) await (items.length > 0 ? stored.write(items) : stored.remove());
      if (userId === this.owner?.userId) this.state.setState({ items });
      return items;
    });
  }

  private setAttempt(id: string, attempt: Attempt | undefined): void {
    this.state.setState(({ attempts }) => ({ attempts: { ...attempts, [id]: attempt } }));
  }

  private retryLater(): void {
    this.cancelRetry?.();
    if (this.owner) this.cancelRetry = this.deps.ports.clock.after(this.retryMs, () => this.send());
    this.retryMs = Math.min(LONGEST_RETRY_MS, 2 * this.retryMs);
  }
}
