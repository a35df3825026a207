import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { Announcer } from './announcer';
import type { Api } from './api';
import { RunDay } from './convoy/run-day';
import { Convoys } from './convoys';
import { ActiveDrive } from './drive/active-drive';
import { Recorder } from './drive/recorder';
import { Tracking } from './drive/tracking';
import { WatchLink } from './drive/watch-link';
import { LiveSocket } from './live/live-socket';
import { Guidance } from './navigation/guidance';
import { Outbox } from './outbox/outbox';
import type { Ports, Unsubscribe } from './ports';
import { Session } from './session';
import { upgradeDrive } from './storage/upgrade-drive';
import { Voice } from './voice/voice';

/** A whole driver without a screen. The app, its background task, the simulator and the tests each run one. */
export class Driver {
  readonly connectivity = createStore(() => ({ isOnline: true }));
  readonly session: Session;
  readonly api: Api;
  readonly live: LiveSocket;
  readonly tracking: Tracking;
  readonly announcer: Announcer;
  readonly drive: ActiveDrive;
  readonly convoy: Convoys;
  readonly guidance: Guidance;
  readonly outbox: Outbox;
  readonly recorder: Recorder;
  readonly watchLink: WatchLink;
  readonly runDay: RunDay;
  readonly voice: Voice;
  private starting: Promise<void> | null = null;
  private stops: Unsubscribe[] = [];
  /** One account is put away before the next is loaded. */
  private readonly inTurn = pLimit(1);
  private loadedToken: string | null = null;

  constructor(
    readonly ports: Ports,
    defaultServerUrl: string,
  ) {
    const session = (this.session = new Session(ports, defaultServerUrl));
    this.api = session.api;
    const live = (this.live = new LiveSocket(ports, session));
    const tracking = (this.tracking = new Tracking(ports));
    const announcer = (this.announcer = new Announcer(ports));
    const guidance = (this.guidance = new Guidance({ ports, session, live, announcer }));
    const outbox = (this.outbox = new Outbox({
      ports,
      session,
      isOnline: () => this.connectivity.getState().isOnline,
      waitForUrgent: () => this.convoy.sendUnsent(),
    }));
    const recorder = (this.recorder = new Recorder(ports, outbox));
    const whenLoaded = (): Promise<void> => this.loadAccount();
    const parts = { ports, session, live, tracking, announcer, guidance, outbox, recorder, whenLoaded };
    const watchLink = (this.watchLink = new WatchLink(parts));
    const runDay = (this.runDay = new RunDay({
      ...parts,
      courseOf: (convoy) => this.convoy.courseOf(convoy),
    }));
    const voice = (this.voice = new Voice(parts));
    this.drive = new ActiveDrive({ ...parts, watchLink, runDay, voice });
    this.convoy = new Convoys({ ...parts, drive: this.drive });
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

  /** Deletes the account on the server, and then all that this phone holds of it. */
  async deleteAccount(): Promise<void> {
    const userId = this.session.user?.id ?? '';
    await this.api.account.delete();
    await this.session.signOut();
    // The socket's closing may have begun the sign-out, whose last recording must reach the outbox first.
    await this.inTurn(() => this.outbox.discardAllOf(userId));
  }

  /** Lets go of timers and sockets and leaves storage as it is, as when the app is killed. */
  dispose(): void {
    for (const stop of this.stops.splice(0)) stop();
    this.loadedToken = null;
    this.drive.dispose();
    this.convoy.useAccount(null).dispose();
    this.live.useToken(null);
    void this.outbox.useAccount(null);
  }

  private async restore(): Promise<void> {
    const { ports, session, live, convoy, outbox, watchLink } = this;
    await session.restore();
    await watchLink.restore();
    convoy.useAccount(session.user?.id ?? null).dispose();
    this.stops = [
      session.state.subscribe(({ signedIn }, before) => {
        live.useToken(session.token);
        if (!signedIn || signedIn.token === before.signedIn?.token) return;
        convoy.useAccount(signedIn.user.id).dispose();
        outbox.useAccount(signedIn.user.id).catch(ports.log.failure('load the outbox'));
        this.loadAccount().catch(ports.log.failure('load the account'));
      }),
      session.onSignOut(() => this.putAccountAway()),
      live.on('welcome', () => {
        outbox.send();
        if (this.voice.state.getState().status !== 'connecting') this.voice.reconnect();
      }),
      outbox.onDelivered(({ kind }) => kind === 'drive' && this.refreshUser()),
    ];
    await this.loadAccount();
    await outbox.useAccount(session.user?.id ?? null);
    live.useToken(session.token);
    this.stops.push(
      ports.network.watch((isOnline) => {
        this.connectivity.setState({ isOnline });
        live.setOnline(isOnline);
        if (isOnline) this.catchUp().catch(ports.log.failure('catch up'));
      }),
    );
  }

  /** Does nothing once it has succeeded, so every action can wait for it, and tries again if it failed. */
  private loadAccount(): Promise<void> {
    return this.inTurn(async () => {
      const { account } = this.convoy;
      const { token } = this.session;
      if (token === null || token === this.loadedToken || this.stops.length === 0) return;
      await upgradeDrive(this.ports, account.userId).catch(
        this.ports.log.failure('upgrade the stored drive'),
      );
      await account.restore();
      await this.drive.open(account);
      // It may have been disposed of while storage was read.
      if (this.stops.length === 0) this.drive.dispose();
      else this.loadedToken = token;
      account.watch();
    });
  }

  private async putAccountAway(): Promise<void> {
    const account = this.convoy.useAccount(null);
    this.loadedToken = null;
    await Promise.all([
      this.outbox.useAccount(null),
      this.inTurn(async () => {
        await Promise.all([
          this.drive.close(),
          account.kept.drop(...account.kept.convoys.map(({ id }) => id)),
        ]);
        account.dispose();
      }),
    ]);
  }

  private refreshUser(): void {
    this.session.refreshUser().catch(this.ports.log.failure('refresh the account'));
  }

  /** A Leave made with no signal goes before anything else. */
  private async catchUp(): Promise<void> {
    await this.convoy.sendUnsent();
    this.outbox.send();
    this.refreshUser();
    await this.session.revokeEndedSessions();
  }
}
