import { type Convoy, NewAlert } from '@convoy/contract';
import { type LatLon, SECOND_MS } from '@convoy/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { isTemporary } from '../errors';
import type { Ports, Unsubscribe } from '../ports';
import type { Session } from '../session';
import { StoredValue } from '../stored-value';

const RETRY_MS = 5 * SECOND_MS;

const Action = z.discriminatedUnion('type', [
  z.object({ type: z.literal('leave'), convoyId: z.string() }),
  z.object({ type: z.literal('pause'), convoyId: z.string(), isPaused: z.boolean() }),
  NewAlert.omit({ ageMs: true, place: true }).extend({
    type: z.literal('alert'),
    convoyId: z.string(),
    tappedAt: z.number(),
  }),
]);
/** An alert's `place` is a position, so it is never stored. */
export type UnsentAction = z.output<typeof Action> & { place?: LatLon };

/** What a driver did in a convoy that the server has yet to hear. It belongs to one account and survives a kill. */
export class UnsentActions {
  readonly state = createStore<{ actions: UnsentAction[] }>(() => ({ actions: [] }));
  private readonly stored: StoredValue<UnsentAction[]>;
  private readonly token: string | null;
  private sending: Promise<void> = Promise.resolve();
  private cancelRetry: Unsubscribe | null = null;
  private isDisposed = false;

  constructor(
    private readonly ports: Pick<Ports, 'storage' | 'clock'>,
    private readonly session: Session,
    userId: string,
    private readonly onReply: (convoy: Convoy) => void,
  ) {
    this.token = session.token;
    this.stored = new StoredValue(ports.storage, `convoy-actions:${userId}`, z.array(Action));
  }

  get actions(): UnsentAction[] {
    return this.state.getState().actions;
  }

  hasLeave(convoyId: string): boolean {
    return this.actions.some((action) => action.type === 'leave' && action.convoyId === convoyId);
  }

  async restore(): Promise<void> {
    const stored = (await this.stored.read()) ?? [];
    this.state.setState({ actions: [...stored, ...this.actions] });
  }

  /** Resolves once it is stored. A Leave goes to the front, and voids what else was waiting for that convoy. */
  async add(action: UnsentAction): Promise<void> {
    const kept = this.actions.filter(
      (other) =>
        other.convoyId !== action.convoyId ||
        (action.type !== 'leave' && (other.type !== 'pause' || action.type !== 'pause')),
    );
    const saved = this.save(action.type === 'leave' ? [action, ...kept] : [...kept, action]);
    void this.send();
    await saved;
  }

  /** Resolves when nothing is left or the server is out of reach. */
  send(): Promise<void> {
    this.sending = this.sending.then(() => this.sendAll()).catch(() => this.retryLater());
    return this.sending;
  }

  dispose(): void {
    this.isDisposed = true;
    this.cancelRetry?.();
  }

  private async sendAll(): Promise<void> {
    while (!this.isDisposed && this.session.token === this.token) {
      const [action] = this.actions;
      if (!action) return;
      // A refusal is final, and means that the convoy has moved on without this driver.
      await this.sendOne(action).catch((error: unknown) => {
        if (isTemporary(error)) throw error;
      });
      if (!this.isDisposed) await this.save(this.actions.filter((other) => other !== action));
    }
  }

  private async sendOne(action: UnsentAction): Promise<void> {
    const { convoys } = this.session.api;
    const id = action.convoyId;
    if (action.type === 'leave') await convoys.leave({ id });
    else if (action.type === 'pause') this.onReply(await convoys.updateMe({ id, isPaused: action.isPaused }));
    else {
      const ageMs = Math.max(0, this.ports.clock.now() - action.tappedAt);
      const { alertId, kind, stop, place } = action;
      await convoys.sendAlert({ id, alertId, kind, stop, place, ageMs });
    }
  }

  private retryLater(): void {
    this.cancelRetry?.();
    if (!this.isDisposed) this.cancelRetry = this.ports.clock.after(RETRY_MS, () => void this.send());
  }

  private save(actions: UnsentAction[]): Promise<void> {
    this.state.setState({ actions });
    return actions.length > 0
      ? this.stored.write(actions.map((action) => ({ ...action, place: undefined })))
      : this.stored.remove();
  }
}
