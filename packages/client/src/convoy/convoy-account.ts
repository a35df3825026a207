import type { ConvoyEnding } from '@convoy/core';
import { Chore } from '../chore';
import { isTemporary } from '../errors';
import type { LiveSocket } from '../live/live-socket';
import type { Ports, Unsubscribe } from '../ports';
import type { Session } from '../session';
import { type ChannelState, ConvoyChannel } from './convoy-channel';
import { KeptConvoys } from './kept-convoys';
import { UnsentActions } from './unsent-actions';

interface Dependencies {
  ports: Pick<Ports, 'clock' | 'storage' | 'log'>;
  session: Session;
  live: LiveSocket;
}

/** How this account's part in a convoy came to an end, if it has. */
export function endingOf({ convoy, closed }: ChannelState): ConvoyEnding | null {
  if (closed === 'removed' || closed === 'not-allowed') return 'removed';
  if (closed === 'left' || convoy?.role === 'left') return 'left';
  return closed === 'ended' || convoy?.state === 'ended' ? 'ended' : null;
}

/** All that one signed-in account knows of its convoys on this phone, so that none of it reaches the next. */
export class ConvoyAccount {
  readonly unsent: UnsentActions;
  readonly kept: KeptConvoys;
  private readonly channels = new Map<string, ConvoyChannel>();
  private readonly listeners = new Set<(channel: ConvoyChannel) => void>();
  private readonly catchingUp: Chore;
  private stops: Unsubscribe[] = [];
  private isDisposed = false;

  constructor(
    private readonly deps: Dependencies,
    readonly userId: string,
  ) {
    const { ports, session } = deps;
    this.kept = new KeptConvoys(ports, session.api, userId);
    this.unsent = new UnsentActions(deps, userId, (convoy) => this.channel(convoy.id).apply(convoy));
    this.catchingUp = new Chore(ports.clock, () => this.catchUp(), ports.log.failure('list the convoys'));
  }

  channel(convoyId: string): ConvoyChannel {
    const known = this.channels.get(convoyId);
    if (known) return known;
    const channel = new ConvoyChannel(convoyId, this.deps.live, this.deps.ports.clock);
    channel.state.subscribe((now, before) => {
      if (now.convoy !== before.convoy || now.closed !== before.closed) this.take(channel);
    });
    this.channels.set(convoyId, channel);
    return channel;
  }

  /** Tells of each new word on any of the account's convoys. */
  onHeard(listener: (channel: ConvoyChannel) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Needs no network. */
  async restore(): Promise<void> {
    await Promise.all([this.unsent.restore(), this.kept.restore()]);
    for (const convoy of this.kept.convoys) this.channel(convoy.id).apply(convoy);
    for (const { type, convoyId } of this.unsent.actions) {
      if (type === 'leave') this.channel(convoyId).close('left');
    }
  }

  /** Finds the account's convoys from now on, whatever screen is open. */
  watch(): void {
    const { live } = this.deps;
    if (this.isDisposed) return;
    this.stops = [
      live.on('welcome', () => void this.catchingUp.run()),
      live.on('convoys-changed', ({ convoyId }) => this.isLive(convoyId) || void this.catchingUp.run()),
    ];
    void this.catchingUp.run();
  }

  /** Asks the server how a convoy stands, for when no socket says. Rejects if it cannot be reached. */
  async lookUp(convoyId: string): Promise<void> {
    const channel = this.channel(convoyId);
    // The account may have joined again on another device. An answer from before a Leave must not undo it.
    const mayReopen = channel.state.getState().closed && !this.unsent.hasLeave(convoyId);
    try {
      const convoy = await this.deps.session.api.convoys.get({ id: convoyId });
      if (mayReopen && convoy.role !== 'left') channel.reopen();
      channel.apply(convoy);
    } catch (error) {
      if (isTemporary(error)) throw error;
      if (!channel.state.getState().closed) channel.close('removed');
    }
  }

  dispose(): void {
    this.isDisposed = true;
    for (const stop of this.stops.splice(0)) stop();
    this.catchingUp.stop();
    this.unsent.dispose();
    this.kept.dispose();
    for (const channel of this.channels.values()) channel.suspend();
  }

  private isLive(convoyId: string): boolean {
    return this.channels.get(convoyId)?.state.getState().isLive ?? false;
  }

  private take(channel: ConvoyChannel): void {
    const { id, convoy } = channel;
    if (this.isDisposed || this.deps.session.user?.id !== this.userId) return;
    if (endingOf(channel.state.getState())) void this.kept.drop(id);
    else if (convoy && convoy.role !== 'watcher') this.kept.take(convoy);
    for (const listener of this.listeners) listener(channel);
  }

  /** Looks up each convoy that has started, changed its course or closed unheard. */
  private async catchUp(): Promise<void> {
    const { session, live } = this.deps;
    await this.unsent.send();
    if (!live.isLive || this.isDisposed) return;
    const { items } = await session.api.convoys.mine({ limit: 100 });
    const outdated = this.kept.convoys.filter(
      (kept) => !items.some(({ id, planRevision }) => id === kept.id && planRevision === kept.planRevision),
    );
    const due = [...outdated, ...items.filter(({ state }) => state === 'active')];
    for (const id of new Set(due.map((convoy) => convoy.id))) if (!this.isLive(id)) await this.lookUp(id);
  }
}
