import { type Duplex, duplexPair } from 'node:stream';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { type Api, createApi } from '@convoy/client';
import type { InjectOptions } from 'fastify';
import { readSettings } from '../apps/server/src/runtime/settings';
import { type RunningServer, startServer } from '../apps/server/src/server';
import { SimulatedClock } from './clock';

/** Nothing is sent there: every request and socket goes straight to the server in this process. */
export const SERVER_URL = 'http://localhost';
const HOUR_MS = 3_600_000;

export interface Account {
  id: string;
  handle: string;
  token: string;
  api: Api;
}

/**
 * The real server, database and router, on simulated time. Requests and sockets reach it through memory, because a
 * second may pass only once nothing is under way, and the system's own sockets cannot say that.
 */
export class Stage {
  readonly clock = new SimulatedClock(Math.ceil(Date.now() / HOUR_MS) * HOUR_MS);
  private server: RunningServer | null = null;
  private readonly streams = new Set<Duplex>();
  private readonly requests = new Set<Promise<unknown>>();
  private readonly accounts: Account[] = [];

  constructor(private readonly environment: { DATA_DIR: string; DATABASE_URL?: string }) {}

  get isUp(): boolean {
    return this.server !== null;
  }

  async start(): Promise<void> {
    const { clock } = this;
    this.server ??= await startServer(readSettings({ PORT: '0', ...this.environment }), {
      clock: {
        now: () => new Date(clock.now()),
        after: (delayMs, callback) => clock.after(delayMs, callback),
      },
    });
  }

  /** Sockets break with no goodbye, as when the machine goes down. */
  async stop(): Promise<void> {
    const { server } = this;
    this.server = null;
    this.breakSockets();
    await server?.close();
  }

  /** Lets every limit lapse between two runs, and starts each at the same place in the server's timers. */
  async clear(): Promise<void> {
    this.breakSockets();
    await this.start();
    await this.settle();
    this.clock.advance(2 * HOUR_MS - (this.clock.now() % HOUR_MS));
  }

  /** Resolves once every request is answered, every frame delivered and the database idle. */
  async settle(): Promise<void> {
    for (let quietTurns = 0; quietTurns < 2; quietTurns++) {
      await setImmediate();
      if (this.requests.size > 0) await Promise.all(this.requests);
      else if (this.server?.infrastructure.database.isBusy) await setTimeout(1);
      else continue;
      quietTurns = -1;
    }
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    const answer = this.answer(request);
    this.requests.add(answer);
    const response = await answer.finally(() => this.requests.delete(answer));
    if (!response) throw new TypeError('Connection refused');
    return response;
  };

  /** One end of a new connection, or null while the server is down. */
  connect(): Duplex | null {
    if (!this.server) return null;
    const [near, far] = duplexPair();
    near.on('close', () => far.destroy());
    far.on('close', () => (near.destroy(), this.streams.delete(far)));
    this.streams.add(far);
    this.server.http.server.emit('connection', Object.assign(far, { remoteAddress: '127.0.0.1' }));
    return near;
  }

  /** The same accounts serve every run. */
  async account(index: number): Promise<Account> {
    return (this.accounts[index] ??= await this.signUp(`car${index}`));
  }

  private async signUp(handle: string): Promise<Account> {
    if (!this.server) throw new Error('The server is not running');
    const { accounts, sessions } = this.server.services;
    const { token } = await sessions.begin((await accounts.create(`${handle}@example.com`, null)).id);
    const api = createApi({ fetch: this.fetch, serverUrl: () => SERVER_URL, token: () => token });
    const { id } = await api.account.update({ handle });
    return { id, handle, token, api };
  }

  private async answer(request: Request): Promise<Response | null> {
    const payload = await request.text();
    const reply = await this.server?.http.inject({
      method: request.method as InjectOptions['method'],
      url: request.url,
      headers: Object.fromEntries(request.headers),
      payload,
    });
    if (!reply) return null;
    const headers = { 'content-type': String(reply.headers['content-type']) };
    return new Response(reply.body, { status: reply.statusCode, headers });
  }

  private breakSockets(): void {
    for (const stream of this.streams) stream.destroy();
  }
}
