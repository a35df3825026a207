import type { AccountChanges, User } from '@convoy/contract';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { type Api, createApi } from './api';
import { isTemporary } from './errors';
import type { Ports, Unsubscribe } from './ports';
import { StoredUser } from './storage/api-copies';
import { StoredValue } from './stored-value';

/** A token means something only to the server that issued it, so the two are kept together. */
const Credentials = z.object({ serverUrl: z.string(), token: z.string() });
type Credentials = z.output<typeof Credentials>;

const StoredSession = z.object({
  serverUrl: z.string(),
  signedIn: z.object({ token: z.string(), user: StoredUser }).nullable(),
  /** Sessions ended on this phone that their server has not yet heard about. */
  unrevoked: z.array(Credentials),
});

export interface SessionState extends z.output<typeof StoredSession> {
  isRestored: boolean;
}

/** Who is signed in, and where. It survives a restart and is readable with no network. */
export class Session {
  readonly state;
  readonly api: Api;
  private readonly stored;
  private readonly signOutSteps = new Set<(user: User) => Promise<void>>();

  constructor(
    private readonly ports: Pick<Ports, 'fetch' | 'secureStorage' | 'log'>,
    defaultServerUrl: string,
  ) {
    this.state = createStore<SessionState>(() => ({
      isRestored: false,
      serverUrl: defaultServerUrl,
      signedIn: null,
      unrevoked: [],
    }));
    this.stored = new StoredValue(ports.secureStorage, 'session', StoredSession);
    this.api = createApi({
      fetch: ports.fetch,
      serverUrl: () => this.serverUrl,
      token: () => this.token,
      onTokenRefused: (token) => void (token === this.token && this.signOut()),
    });
  }

  get serverUrl(): string {
    return this.state.getState().serverUrl;
  }

  get token(): string | null {
    return this.state.getState().signedIn?.token ?? null;
  }

  get user(): User | null {
    return this.state.getState().signedIn?.user ?? null;
  }

  /** Rejects when storage cannot be read, as on a locked phone; that is not a sign-out. */
  async restore(): Promise<void> {
    const stored = await this.stored.readOrSetAside(this.ports.log.failure('read the session'));
    this.state.setState({ ...stored, isRestored: true });
  }

  /** Takes up a token from any of the ways of signing in. */
  async begin(token: string): Promise<void> {
    const user = await this.apiFor({ serverUrl: this.serverUrl, token }).account.get();
    if (this.token) await this.signOut();
    await this.save({ signedIn: { token, user } });
  }

  refreshUser(): Promise<void> {
    return this.replaceUser(() => this.api.account.get());
  }

  updateUser(changes: AccountChanges): Promise<void> {
    return this.replaceUser(() => this.api.account.update(changes));
  }

  async switchServer(serverUrl: string): Promise<void> {
    await this.signOut();
    await this.save({ serverUrl });
  }

  /** Adds local clean-up that must be done before anyone else can sign in. It must not wait for the network. */
  onSignOut(step: (user: User) => Promise<void>): Unsubscribe {
    this.signOutSteps.add(step);
    return () => this.signOutSteps.delete(step);
  }

  /** When the account turns out to have been blocked or removed from something, or to have done so itself. */
  onAccessChanged(listener: () => void): Unsubscribe {
    return this.state.subscribe(({ signedIn: now }, { signedIn: before }) => {
      if (now && before && now.user.accessVersion > before.user.accessVersion) listener();
    });
  }

  /** Takes effect on the phone at once; the server is told now or when the network returns. */
  async signOut(): Promise<void> {
    const { signedIn, serverUrl, unrevoked } = this.state.getState();
    if (!signedIn) return;
    const saved = this.save({
      signedIn: null,
      unrevoked: [...unrevoked, { serverUrl, token: signedIn.token }],
    });
    await Promise.all([saved, ...[...this.signOutSteps].map((step) => step(signedIn.user))]);
    this.revokeEndedSessions().catch(this.ports.log.failure('end the session'));
  }

  async revokeEndedSessions(): Promise<void> {
    for (const credentials of this.state.getState().unrevoked) {
      try {
        await this.apiFor(credentials).auth.signOut();
      } catch (error) {
        this.ports.log.note('end the session', error);
        if (isTemporary(error)) continue;
      }
      await this.save({
        unrevoked: this.state.getState().unrevoked.filter((other) => other !== credentials),
      });
    }
  }

  private async replaceUser(load: () => Promise<User>): Promise<void> {
    const { token } = this;
    if (token === null) return;
    const user = await load();
    if (token === this.token) await this.save({ signedIn: { token, user } });
  }

  private apiFor({ serverUrl, token }: Credentials): Api {
    return createApi({ fetch: this.ports.fetch, serverUrl: () => serverUrl, token: () => token });
  }

  private save(changes: Partial<SessionState>): Promise<void> {
    this.state.setState(changes);
    const { serverUrl, signedIn, unrevoked } = this.state.getState();
    return this.stored.write({ serverUrl, signedIn, unrevoked });
  }
}
