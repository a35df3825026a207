import { type CarPosition, type DriveEvent, type DriveNeeds, SIGNAL_LOST_AFTER_MS } from '@convoy/core';
import { Chore } from '../chore';
import type { ConvoyAccount } from '../convoy/convoy-account';
import type { ConvoyChannel } from '../convoy/convoy-channel';
import type { RunDay } from '../convoy/run-day';
import type { LiveSocket } from '../live/live-socket';
import { courseKeyOf } from '../navigation/course';
import type { Guidance } from '../navigation/guidance';
import type { Ports, Unsubscribe } from '../ports';
import type { Session } from '../session';
import type { Voice } from '../voice/voice';
import { stopCallOf } from './convoy-facts';
import { Publisher } from './publisher';

const HTTP_CONFLICT = 409;

export interface LinkDependencies {
  ports: Pick<Ports, 'clock' | 'log'>;
  session: Session;
  live: LiveSocket;
  guidance: Guidance;
  runDay: RunDay;
  voice: Voice;
}

/** What passes between the drive and its convoy: positions out; the course, the called stop, news and voice in. */
export class ConvoyLink {
  readonly channel: ConvoyChannel;
  private readonly publisher: Publisher;
  private readonly withdrawing: Chore;
  private readonly stops: Unsubscribe[];
  private mustWithdraw = false;

  constructor(
    private readonly deps: LinkDependencies,
    private readonly account: ConvoyAccount,
    convoyId: string,
    private readonly send: (event: DriveEvent) => void,
  ) {
    const { ports, session, live, runDay } = deps;
    const { clock, log } = ports;
    const channel = (this.channel = account.channel(convoyId));
    const onHeld = (): void => send({ type: 'held-elsewhere', convoyId });
    // With no socket, a refused position is how a phone learns of End, removal or a takeover.
    const onRefused = (status: number): void =>
      status === HTTP_CONFLICT
        ? onHeld()
        : void account.lookUp(convoyId).catch(log.failure('look a convoy up'));
    this.publisher = new Publisher({ clock, log, socket: live, api: session.api, channel, onRefused });
    this.withdrawing = new Chore(clock, () => this.withdraw(), log.failure('withdraw the last position'));
    this.stops = [
      channel.hold(),
      runDay.attach(channel),
      channel.state.subscribe(
        (now, before) => now.isLive && !before.isLive && void this.publisher.publishNow(),
      ),
      account.unsent.state.subscribe(({ actions }, before) => {
        if (account.unsent.hasLeave(convoyId)) return;
        for (const action of before.actions)
          if (action.type === 'alert' && action.convoyId === convoyId && !actions.includes(action))
            runDay.noteSent(channel, action);
      }),
      live.on('drive-held', (frame) => frame.channel.endsWith(convoyId) && onHeld()),
      live.on('welcome', () => void this.withdrawing.run()),
    ];
  }

  match(
    { isGuided, isShared, hasVoice, mustWithdraw, recording }: DriveNeeds,
    setOffAt: number | null,
  ): void {
    const { guidance, voice, live } = this.deps;
    const { channel, account } = this;
    const { convoy } = channel;
    if (!isShared) this.stopPublishing();
    voice.use(hasVoice ? channel : null);
    if (mustWithdraw && !this.mustWithdraw) void this.withdrawing.run();
    this.mustWithdraw = mustWithdraw;
    if (!convoy || !isGuided || recording?.convoyId !== convoy.id) return;
    const course = account.kept.courseOf(convoy);
    const startedAt = convoy.startedAt ? Date.parse(convoy.startedAt) : (setOffAt ?? undefined);
    if (course) guidance.follow(courseKeyOf(convoy), { ...course, startedAt });
    guidance.heed(stopCallOf(convoy, account.userId, live));
  }

  async publish(position: CarPosition, fixTs: number): Promise<void> {
    if (this.deps.ports.clock.now() - position.ts > SIGNAL_LOST_AFTER_MS) return;
    this.channel.setOwnPosition({ userId: this.account.userId, position });
    await this.publisher.take(position, fixTs);
  }

  close(): void {
    this.stopPublishing();
    this.withdrawing.stop();
    this.deps.voice.use(null);
    for (const stop of this.stops) stop();
  }

  private stopPublishing(): void {
    this.publisher.stop();
    this.channel.setOwnPosition(null);
  }

  private async withdraw(): Promise<void> {
    if (!this.mustWithdraw) return;
    const { id } = this.channel;
    this.channel.apply(await this.deps.session.api.convoys.withdrawPosition({ id }));
    if (this.mustWithdraw) this.send({ type: 'withdrawn', convoyId: id });
  }
}
