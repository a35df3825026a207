import { createStore } from 'zustand/vanilla';
import { Announcer } from './announcer';
import type { Api } from './api';
import { Convoys } from './convoy/convoys';
import { RunDay } from './convoy/run-day';
import { Recorder } from './drive/recorder';
import { SoloDrive } from './drive/solo-drive';
import { WatchLink } from './drive/watch-link';
import { LiveSocket } from './live/live-socket';
import { ConvoyCourse } from './navigation/convoy-course';
import { Guidance } from './navigation/guidance';
import { Outbox } from './outbox/outbox';
import type { Ports, Unsubscribe } from './ports';
import { Session } from './session';
import { Tracking } from './tracking';
import { Voice } from './voice/voice';

/** A whole driver without a screen. The app, its background task, the simulator and the tests each run one. */
export class Driver {
  readonly connectivity = createStore(() => ({ isOnline: true }));
  readonly session: Session;
  readonly api: Api;
  readonly live: LiveSocket;
  readonly tracking: Tracking;
  readonly announcer: Announcer;
  readonly convoy: Convoys;
  readonly guidance: Guidance;
  readonly course: ConvoyCourse;
  readonly outbox: Outbox;
  readonly recorder: Recorder;
  readonly solo: SoloDrive;
  readonly watchLink: WatchLink;
  readonly runDay: RunDay;
  readonly voice: Voice;
  private starting: Promise<void> | null = null;
  private stops: Unsubscribe[] = [];
  private attached: { convoyId: string; stop: Unsubscribe } | null = null;

  constructor(
    readonly ports: Ports,
    defaultServerUrl: string,
  ) {
    const session = (this.session = new Session(ports, defaultServerUrl));
    this.api = session.api;
    const live = (this.live = new LiveSocket(ports, session));
    const tracking = (this.tracking = new Tracking(ports));
    const announcer = (this.announcer = new Announcer(ports));
    const convoy = (this.convoy = new Convoys(ports, session, live, tracking.source('background')));
    const guidance = (this.guidance = new Guidance(ports, session, announcer));
    const isOnline = (): boolean => this.connectivity.getState().isOnline;
    const outbox = (this.outbox = new Outbox({
      ports,
      session,
      isOnline,
      waitForUrgent: () => convoy.sendUnsent(),
    }));
    const recorder = (this.recorder = new Recorder(ports, outbox));
    const parts = { ports, session, live, tracking, announcer, guidance, outbox, recorder };
    this.course = new ConvoyCourse(parts);
    this.solo = new SoloDrive({ ...parts, isInConvoy: () => convoy.isDriving });
    this.watchLink = new WatchLink(parts);
    this.runDay = new RunDay({ ...parts, course: this.course });
    this.voice = new Voice(parts);
    convoy.companions.add({
      // One after the other: stopping a solo drive also stops guidance, which the convoy's course then starts.
      begin: async (driven) => {
        await this.solo.stop();
        await Promise.all([
          this.course.begin(driven),
          session.user && recorder.begin(session.user.id, driven.id),
        ]);
      },
      takeFixes: (fixes) =>
        Promise.all([this.course.takeFixes(fixes), recorder.takeFixes(fixes)]).then(() => {}),
      end: (driven, ending) =>
        Promise.all([this.course.end(driven, ending), recorder.finish(driven.id)]).then(() => {}),
      progress: () => guidance.progress(),
    });
  }

  /** Picks up from what is stored, needing no network. Every entry point calls it; a failed start can be retried. */
  start(): Promise<void> {
    this.starting ??= this.restore().catch((error: unknown) => {
      this.dispose();
      this.starting = null;
      throw error;
    });
    return this.starting;
  }

  /** For when the app returns to the screen: permission may have changed, and the GPS may start now. */
  async recheckLocation(): Promise<void> {
    await Promise.all([this.convoy.recheckLocation(), this.solo.recheckLocation()]);
  }

  /** Deletes the account on the server, and then all that this phone holds of it. */
  async deleteAccount(): Promise<void> {
    const userId = this.session.user?.id ?? '';
    await this.api.account.delete();
    await this.session.signOut();
    await this.recorder.finish();
    await this.outbox.discardAllOf(userId);
  }

  /** Lets go of timers and sockets and leaves storage as it is, as when the app is killed. */
  dispose(): void {
    for (const stop of this.stops.splice(0)) stop();
    this.attach(null);
    this.convoy.dispose();
    this.live.useToken(null);
    void this.outbox.useAccount(null);
  }

  private async restore(): Promise<void> {
    const { session, live, convoy, outbox, watchLink, solo } = this;
    await session.restore();
    await watchLink.restore();
    this.stops = [
      convoy.sharing.subscribe(({ convoyId }) => this.attach(convoyId)),
      solo.state.subscribe(({ isActive }) => isActive || this.revokeStaleWatchLink()),
      session.state.subscribe((now, before) => {
        live.useToken(session.token);
        if (now.signedIn?.token !== before.signedIn?.token) this.takeUpAccount().catch(() => {});
      }),
      session.onSignOut(async () => {
        await Promise.all([solo.stop(), watchLink.revoke(), this.course.forget()]);
        await this.recorder.finish();
        this.recorder.state.setState({ finished: null });
      }),
      live.on('welcome', () => {
        outbox.send();
        if (this.voice.state.getState().status !== 'connecting') this.voice.reconnect();
      }),
      outbox.onDelivered(({ kind }) => void (kind === 'drive' && session.refreshUser().catch(() => {}))),
    ];
    await this.takeUpAccount();
    await convoy.restore();
    // A kill between a convoy's ending and its recording's leaves one that nothing else would finish.
    if (!convoy.isDriving && !solo.isActive) await this.recorder.finish();
    this.revokeStaleWatchLink();
    live.useToken(session.token);
    this.stops.push(
      this.ports.network.watch((isOnline) => {
        this.connectivity.setState({ isOnline });
        live.setOnline(isOnline);
        if (isOnline) void this.catchUp();
      }),
    );
  }

  private async takeUpAccount(): Promise<void> {
    const userId = this.session.user?.id ?? null;
    await Promise.all([this.outbox.useAccount(userId), userId && this.recorder.restore(userId)]);
    if (userId) await this.solo.restore();
  }

  /** Points the course, the run-day watch and voice at the convoy that this phone is in. */
  private attach(convoyId: string | null): void {
    if (convoyId === (this.attached?.convoyId ?? null)) return;
    const wasAttached = this.attached !== null;
    this.attached?.stop();
    this.attached = null;
    const channel = convoyId ? this.convoy.channel(convoyId) : null;
    const sync = (): void => {
      const convoy = channel?.convoy ?? null;
      void this.course.sync(convoy);
      this.voice.use(
        convoy?.state === 'active' && (convoy.role === 'leader' || convoy.role === 'member') ? channel : null,
      );
    };
    if (channel) {
      const stops = [
        this.runDay.attach(channel),
        channel.state.subscribe((now, before) => now.convoy !== before.convoy && sync()),
      ];
      this.attached = { convoyId: channel.id, stop: () => stops.forEach((stop) => stop()) };
    }
    sync();
    if (wasAttached && this.stops.length > 0) this.revokeStaleWatchLink();
  }

  /** A watch link dies with its drive. */
  private revokeStaleWatchLink(): void {
    const { link } = this.watchLink.state.getState();
    const isCurrent = link?.convoyId ? link.convoyId === this.attached?.convoyId : this.solo.isActive;
    if (link && !isCurrent) this.watchLink.revoke().catch(() => {});
  }

  /** A Leave made with no signal goes before anything else. */
  private async catchUp(): Promise<void> {
    await this.convoy.sendUnsent();
    this.outbox.send();
    await Promise.allSettled([this.session.revokeEndedSessions(), this.session.refreshUser()]);
  }
}
