import { createStore } from 'zustand/vanilla';
import type { Api } from './api';
import type { Ports, Unsubscribe } from './ports';
import { Session } from './session';

/** A whole driver without a screen. The app, its background task, the simulator and the tests each run one. */
export class Driver {
  readonly connectivity = createStore(() => ({ isOnline: true }));
  readonly session: Session;
  readonly api: Api;

  private starting: Promise<void> | null = null;
  private stopWatchingNetwork: Unsubscribe | null = null;

  constructor(
    readonly ports: Ports,
    defaultServerUrl: string,
  ) {
    this.session = new Session(ports, defaultServerUrl);
    this.api = this.session.api;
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
  }

  private async restore(): Promise<void> {
    await this.session.restore();
    this.stopWatchingNetwork = this.ports.network.watch((isOnline) => {
      this.connectivity.setState({ isOnline });
      if (isOnline) void Promise.allSettled([this.session.revokeEndedSessions(), this.session.refreshUser()]);
    });
  }
}
