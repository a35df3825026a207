import { ALERT_KINDS, type Convoy, convoyChannel } from '@convoy/contract';
import type { LatLon } from '@convoy/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { Chore } from '../chore';
import { isTemporary } from '../errors';
import type { LiveSocket } from '../live/live-socket';
import type { Ports } from '../ports';
import type { Session } from '../session';
import { StoredPlace } from '../storage/api-copies';
import { StoredValue } from '../stored-value';

interface Dependencies {
  ports: Pick<Ports, 'storage' | 'clock' | 'log'>;
  session: Session;
  live: LiveSocket;
}

const InConvoy = z.object({ convoyId: z.string() });
const Action = z.discriminatedUnion('type', [
  InConvoy.extend({ type: z.literal('leave'), heirId: z.string().nullish() }),
  InConvoy.extend({ type: z.literal('pause'), isPaused: z.boolean() }),
  InConvoy.extend({ type: z.literal('ready'), isReady: z.boolean() }),
  InConvoy.extend({ type: z.literal('start'), tappedAt: z.number() }),
  InConvoy.extend({
    type: z.literal('alert'),
    alertId: z.string(),
    kind: z.enum(ALERT_KINDS),
    stop: StoredPlace.nullish(),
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
  private readonly sending: Chore;
  private readonly storing: Chore;
  private isDisposed = false;

  constructor(
    private readonly deps: Dependencies,
    userId: string,
    private readonly onReply: (convoy: Convoy) => void,
  ) {
    const { storage, clock, log } = deps.ports;
    this.token = deps.session.token;
    this.stored = new StoredValue(storage, `convoy-actions:${userId}`, z.array(Action));
    this.sending = new Chore(clock, () => this.sendAll(), log.failure('send to the convoy'));
    this.storing = new Chore(clock, () => this.store(), log.failure('store what is unsent'));
  }

  get actions(): UnsentAction[] {
    return this.state.getState().actions;
  }

  hasLeave(convoyId: string): boolean {
    return this.actions.some((action) => action.type === 'leave' && action.convoyId === convoyId);
  }

  async restore(): Promise<void> {
    const actions = await this.stored.readOrSetAside(this.deps.ports.log.failure('read what is unsent'));
    this.state.setState({ actions: actions ?? [] });
  }

  /** Resolves once storing it has been tried. A Leave goes to the front, and voids what else waits for that convoy. */
  async add(action: UnsentAction): Promise<void> {
    const isVoided = ({ convoyId, type }: UnsentAction): boolean =>
      convoyId === action.convoyId && (action.type === 'leave' || (type === action.type && type !== 'alert'));
    const kept = this.actions.filter((other) => !isVoided(other));
    const saved = this.save(action.type === 'leave' ? [action, ...kept] : [...kept, action]);
    void this.send();
    await saved;
  }

  /** Resolves when nothing is left or the server is out of reach. */
  send(): Promise<void> {
    return this.sending.run();
  }

  dispose(): void {
    this.isDisposed = true;
    this.sending.stop();
    this.storing.stop();
  }

  private async sendAll(): Promise<void> {
    const { session, ports } = this.deps;
    while (!this.isDisposed && session.token === this.token) {
      const [action] = this.actions;
      if (!action) return;
      // A refusal is final, and means that the convoy has moved on without this driver, which its state then shows.
      await this.sendOne(action).catch((error: unknown) => {
        if (isTemporary(error)) throw error;
        ports.log.note('send to the convoy', error);
      });
      if (!this.isDisposed) await this.save(this.actions.filter((other) => other !== action));
    }
  }

  private async sendOne(action: UnsentAction): Promise<void> {
    const { convoys } = this.deps.session.api;
    const id = action.convoyId;
    const ageMs = (tappedAt: number): number => Math.max(0, this.deps.ports.clock.now() - tappedAt);
    switch (action.type) {
      case 'leave':
        return void (await convoys.leave({ id, heirId: action.heirId }));
      case 'pause':
        return this.onReply(await convoys.updateMe({ id, isPaused: action.isPaused }));
      case 'ready':
        return this.onReply(await convoys.updateMe({ id, isReady: action.isReady }));
      case 'start':
        return this.onReply(await convoys.start({ id, ageMs: ageMs(action.tappedAt) }));
      case 'alert': {
        const { alertId, kind, stop, place, tappedAt } = action;
        const alert = { alertId, kind, stop, place, ageMs: ageMs(tappedAt) };
        // The socket is quicker, and the request says whether it arrived.
        this.deps.live.send({
          type: 'alert',
          channel: convoyChannel(id),
          alert,
          sentAt: this.deps.ports.clock.now() + this.deps.live.clockOffsetMs,
        });
        await convoys.sendAlert({ id, ...alert });
      }
    }
  }

  private save(actions: UnsentAction[]): Promise<void> {
    this.state.setState({ actions });
    return this.storing.run();
  }

  private store(): Promise<void> {
    const actions = this.actions.map((action) => ({ ...action, place: undefined }));
    return this.stored.keep(actions.length > 0 ? actions : null);
  }
}
