import { createStore } from 'zustand/vanilla';
import type { Api } from './api';
import { Convoys } from './convoy/convoys';
import { Guidance } from './guidance';
import { LiveSocket } from './live/live-socket';
import type { Ports, Unsubscribe } from './ports';
import { Session } from './session';

/** A whole driver without a screen. The app, its background task, the simulator and the tests each run one. */
export class Driver {
  readonly connectivity = createStore(() => ({ isOnline: true }));
  readonly session: Session;
  readonly api: Api;
  readonly live: LiveSocket;
  readonly convoy: Convoys;
  readonly guidance: Guidance;

  private starting: Promise<void> | null = null;
  private stopWatchingNetwork: Unsubscribe | null = null;
  private stopWatchingSession: Unsubscribe | null = null;

  constructor(
    readonly ports: Ports,
    defaultServerUrl: string,
  ) {
    this.session = new Session(ports, defaultServerUrl);
    this.api = this.session.api;
    this.live = new LiveSocket(ports, this.session);
    this.convoy = new Convoys(ports, this.session, this.live, ports.location);
    this.guidance = new Guidance(this.api, ports.clock);
    this.convoy.companions.add(this.guidance);
  }

  /** Picks up from what is stored, needing no network. Every entry point calls it; a failed start can be retried. */
  start(): Promise<void> {
    this.starting ??= this.restore().catch((error: unknown) => {
      this.starting = null;
      throw error;
    });
    return this.starting;
  }

  /** Lets go of timers and sockets and leaves storage as it is, as when the app is killed. */
  dispose(): void {
    this.stopWatchingNetwork?.();
    this.stopWatchingSession?.();
    this.convoy.dispose();
    this.live.useToken(null);
  }

  private async restore(): Promise<void> {
    await this.session.restore();
    await this.convoy.restore();
    this.stopWatchingSession = this.session.state.subscribe(() => this.live.useToken(this.session.token));
    this.live.useToken(this.session.token);
    this.stopWatchingNetwork = this.ports.network.watch((isOnline) => {
      this.connectivity.setState({ isOnline });
      this.live.setOnline(isOnline);
      if (isOnline) void this.catchUp();
    });
  }

  /** A Leave made with no signal goes before anything else. */
  private async catchUp(): Promise<void> {
    await this.convoy.sendUnsent();
    await Promise.allSettled([this.session.revokeEndedSessions(), this.session.refreshUser()]);
  }
}
