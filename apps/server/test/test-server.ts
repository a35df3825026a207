import { cp, mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import type { Api, Clock, Driver } from '@convoy/client';
import { API_PREFIX } from '@convoy/contract';
import { SimulatedPhone } from '@convoy/sim';
import { afterAll, beforeAll, inject } from 'vitest';
import type { ServedRoute } from '../src/http-server';
import type { Infrastructure } from '../src/infrastructure';
import { systemClock } from '../src/runtime/clock';
import { readSettings, type Settings } from '../src/runtime/settings';
import { type RunningServer, startServer } from '../src/server';
import type { Services } from '../src/services';
import { apiAs, signUp, type TestUser } from './accounts';
import { Mailbox } from './mailbox';
import { freshPostgresUrl } from './postgres';

export function scratchDir(): Promise<string> {
  return mkdtemp(join(inject('scratchDir'), 'test-'));
}

export async function copyOfFreshDataDir(): Promise<string> {
  const dataDir = await scratchDir();
  await cp(inject('freshDataDir'), dataDir, { recursive: true });
  return dataDir;
}

type Environment = Record<string, string>;

/** The real server, database and sockets on a free port, with a clock that tests can move. */
export class TestServer {
  readonly mailbox = new Mailbox();
  running!: RunningServer;
  settings!: Settings;
  readonly routes: ServedRoute[] = [];
  private clockOffsetMs = 0;
  private readonly phones: SimulatedPhone[] = [];
  readonly clock = { ...systemClock, now: (): Date => new Date(Date.now() + this.clockOffsetMs) };

  get url(): string {
    return `http://127.0.0.1:${this.running.port}`;
  }

  get services(): Services {
    return this.running.services;
  }

  get infrastructure(): Infrastructure {
    return this.running.infrastructure;
  }

  get signedOut(): Api {
    return apiAs(this.url, null);
  }

  async start(environment: Environment = {}): Promise<void> {
    const own = { PORT: '0', DATA_DIR: await copyOfFreshDataDir(), SMTP_URL: await this.mailbox.open() };
    this.settings = readSettings({ ...own, DATABASE_URL: await freshPostgresUrl(), ...environment });
    this.running = await startServer(this.settings, {
      clock: this.clock,
      onRoute: (route) => this.routes.push(route),
    });
  }

  /** Comes back on the same port and data. */
  async restart(): Promise<void> {
    await this.running.close();
    this.running = await startServer({ ...this.settings, PORT: this.running.port }, { clock: this.clock });
  }

  async stop(): Promise<void> {
    for (const phone of this.phones) phone.kill();
    await this.running.close();
    await this.mailbox.close();
  }

  signUp(name?: string): Promise<TestUser> {
    return signUp(this.url, name);
  }

  /** The real client on a simulated phone, signed in as `user`. */
  async phoneOf(
    user: Pick<TestUser, 'token'>,
    clock?: Clock,
  ): Promise<{ phone: SimulatedPhone; driver: Driver }> {
    const phone = new SimulatedPhone(this.url, clock);
    this.phones.push(phone);
    const driver = await phone.launch();
    await driver.session.begin(user.token);
    return { phone, driver };
  }

  /** A raw call, for what the typed client cannot send. `body` is sent as JSON unless it is a form. */
  request(
    method: string,
    path: string,
    { token, body }: { token?: string; body?: unknown } = {},
  ): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(this.url + API_PREFIX + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
  }

  /** Starts a job that is on the schedule, without waiting for its time. */
  async runScheduled(name: string): Promise<void> {
    const { database, jobs } = this.infrastructure;
    await database.pool.query(
      'insert into pgboss.job (name) select name from pgboss.schedule where name = $1',
      [name],
    );
    jobs.wake(name);
  }

  /** Moves the server's clock on, and with it every waiting job; those that fall due run within 2 s. */
  async advanceClock(byMs: number): Promise<void> {
    this.clockOffsetMs += byMs;
    await this.infrastructure.database.pool.query(
      `update pgboss.job set start_after = now() where state in ('created', 'retry') and start_after <= $1`,
      [this.clock.now()],
    );
  }
}

/** One server for the whole test file. */
export function useTestServer(environment: Environment | (() => Promise<Environment>) = {}): TestServer {
  const server = new TestServer();
  beforeAll(async () => server.start(typeof environment === 'function' ? await environment() : environment));
  afterAll(() => server.stop());
  return server;
}
