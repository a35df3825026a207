import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../runtime/errors';
import type { Log } from '../runtime/log';
import { MIGRATIONS_DIR } from '../runtime/paths';
import type { Settings } from '../runtime/settings';
import { EmbeddedPostgres } from './embedded';
import { EXTENSIONS_SQL, requireKnownVersion } from './migrations';
import { DatabaseDownError } from './queries';

const START_LOCK_ID = 0xc0_4707;

interface Transaction {
  client: pg.PoolClient;
  afterCommit: (() => unknown)[];
  isOpen: boolean;
}

/**
 * Postgres, embedded or not. Inside `transaction`, every query joins it without being handed anything:
 * the embedded database has one connection, so a query that stayed outside would wait for ever.
 */
export class Database {
  readonly db: Omit<NodePgDatabase, 'transaction'>;
  readonly pool: { query: (query: string | pg.QueryConfig, values?: unknown[]) => Promise<pg.QueryResult> };
  private readonly transactions = new AsyncLocalStorage<Transaction>();
  private openCount = 0;

  private constructor(
    private readonly connections: pg.Pool,
    private readonly embedded: EmbeddedPostgres | null,
    private readonly log: Log,
  ) {
    this.pool = {
      query: (query, values) => (this.current()?.client ?? connections).query(query, values).catch(this.fail),
    };
    this.db = drizzle({ client: this.pool as pg.Pool, casing: 'snake_case' });
  }

  static async open({ DATABASE_URL, DATA_DIR }: Settings, log: Log): Promise<Database> {
    const embedded = DATABASE_URL ? null : await EmbeddedPostgres.start(DATA_DIR, log);
    const connections = new pg.Pool(
      embedded?.connection ?? {
        connectionString: DATABASE_URL,
        connectionTimeoutMillis: 10_000,
        application_name: `convoy ${randomUUID()}`,
      },
    );
    // A broken connection is also reported to whichever query meets it; unheard, it would end the process.
    connections.on('error', (err) => log.debug({ err }, 'idle database connection lost'));
    connections.on('connect', (client) =>
      client.on('error', (err) => log.warn({ err }, 'database connection lost')),
    );
    const database = new Database(connections, embedded, log);
    try {
      await database.migrate();
    } catch (error) {
      await database.close();
      throw error;
    }
    return database;
  }

  /** Whether any query or transaction is under way, or waiting for its turn. */
  get isBusy(): boolean {
    const { totalCount, idleCount, waitingCount } = this.connections;
    return totalCount > idleCount || waitingCount > 0;
  }

  /** A nested call joins the outer one. Do nothing slow inside: on the embedded database everyone else waits. */
  async transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.current()) return work();
    const client = await this.connections.connect().catch(this.fail);
    const transaction: Transaction = { client, afterCommit: [], isOpen: true };
    let result: Result;
    this.openCount++;
    try {
      await client.query('begin').catch(this.fail);
      // Drizzle's queries start when awaited, which has to happen inside the context.
      result = await this.transactions.run(transaction, async () => await work());
      await client.query('commit').catch(this.fail);
    } catch (error) {
      await client
        .query('rollback')
        .catch(this.fail)
        .catch((err: unknown) => this.log.warn({ err }, 'rollback failed'));
      throw error;
    } finally {
      transaction.isOpen = false;
      // While it is on, Node 20 runs a hook for every promise and socket write in the process.
      if (--this.openCount === 0) this.transactions.disable();
      client.release();
    }
    for (const effect of transaction.afterCommit) await this.runEffect(effect);
    return result;
  }

  /** Runs start-up work on one node at a time. The embedded database has one node, and no connection to spare for a lock. */
  async oneNodeAtATime(work: () => Promise<void>): Promise<void> {
    return this.embedded ? work() : this.withStartLock(work);
  }

  /** Runs an effect once the surrounding transaction has committed, or now if there is none. */
  afterCommit(effect: () => unknown): void {
    const transaction = this.current();
    if (transaction) transaction.afterCommit.push(effect);
    else void this.runEffect(effect);
  }

  async close(): Promise<void> {
    await this.connections.end();
    await this.embedded?.stop();
  }

  private current(): Transaction | undefined {
    const transaction = this.transactions.getStore();
    return transaction?.isOpen ? transaction : undefined;
  }

  /** Tells a statement that was refused from a database that has gone. */
  private readonly fail = (error: unknown): never => {
    const isAnswer = error instanceof pg.DatabaseError;
    if (isAnswer && error.severity !== 'FATAL' && error.severity !== 'PANIC') throw error;
    if (isAnswer) this.embedded?.restart();
    throw new DatabaseDownError('The database is not answering.', { cause: error });
  };

  private async runEffect(effect: () => unknown): Promise<void> {
    try {
      await effect();
    } catch (err) {
      this.log.error({ err }, 'effect failed after commit');
    }
  }

  private async withStartLock(work: (client: pg.PoolClient) => Promise<void>): Promise<void> {
    const client = await this.connections.connect().catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(`Cannot connect to the database: ${error.message || error.code}`);
    });
    try {
      await client.query('select pg_advisory_lock($1)', [START_LOCK_ID]);
      await work(client);
    } finally {
      await client.query('select pg_advisory_unlock($1)', [START_LOCK_ID]).finally(() => client.release());
    }
  }

  private migrate(): Promise<void> {
    return this.withStartLock(async (client) => {
      const {
        rows: [{ exists: hasJournal }],
      } = await client.query(`select to_regclass('drizzle.__drizzle_migrations') is not null as exists`);
      if (hasJournal)
        requireKnownVersion(
          (await client.query('select from drizzle.__drizzle_migrations')).rowCount ?? 0,
          'The database',
        );
      await client.query(EXTENSIONS_SQL);
      await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR });
    });
  }
}
