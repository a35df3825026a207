import PgBoss from 'pg-boss';
import type { Database } from './database';
import type { Log } from '../runtime/log';

export interface Queue<Data> {
  /** Joins the caller's transaction, so a job exists exactly when the change that needs it does. */
  enqueue(data: Data, options?: { at?: Date }): Promise<void>;
}

interface Definition {
  name: string;
  cron?: string;
  run: (data: never) => Promise<unknown>;
}

/** A job whose node has died is taken over once it has expired. */
const RETRY = { retryLimit: 8, retryDelay: 10, retryBackoff: true, expireInMinutes: 3 };
/** A job that waits for months, such as an event's reminder, counts its retention from when it is due. */
const RETENTION = { retentionMinutes: 7 * 24 * 60 };

const isAtLeastHourly = (cron: string): boolean => cron.endsWith(' * * * *');

/** Durable timed work. A job that throws is retried with backoff, so handlers must be safe to repeat. */
export class Jobs {
  private readonly boss: PgBoss;
  private readonly definitions: Definition[] = [];
  private readonly workerIds = new Map<string, string>();

  constructor(
    private readonly database: Database,
    private readonly log: Log,
    private readonly isOnlyNode: boolean,
  ) {
    this.boss = new PgBoss({ db: { executeSql: (text, values) => database.pool.query(text, values) } });
    this.boss.on('error', (err) => log.error({ err }, 'job queue failed'));
  }

  define<Data extends object>(name: string, run: (data: Data) => Promise<unknown>): Queue<Data> {
    this.definitions.push({ name, run });
    return {
      enqueue: async (data, { at } = {}) => {
        await this.boss.send(name, data, { ...RETRY, ...RETENTION, ...(at && { startAfter: at }) });
        if (!at) this.database.afterCommit(() => this.wake(name));
      },
    };
  }

  /**
   * Runs on one node at each time that the cron expression gives, in UTC. pg-boss never makes up for a time that passed
   * while the server was off, so a job that is rarer than hourly also runs at each start.
   */
  every(name: string, cron: string, run: () => Promise<unknown>): void {
    this.definitions.push({ name, cron, run });
  }

  /** Makes jobs enqueueable without running any. */
  open(): Promise<void> {
    // pg-boss's own set-up fails when two nodes run it at once.
    return this.database.oneNodeAtATime(async () => {
      await this.boss.start();
      for (const { name } of this.definitions) await this.boss.createQueue(name);
    });
  }

  async work(): Promise<void> {
    // With no other node, a job that is still active was cut off by a kill.
    if (this.isOnlyNode)
      await this.database.pool.query(
        `update pgboss.job set state = 'retry' where state = 'active' and retry_count < retry_limit`,
      );
    for (const definition of this.definitions) {
      const { name, cron } = definition;
      if (cron) await this.boss.schedule(name, cron);
      if (cron && !isAtLeastHourly(cron)) await this.boss.send(name, {});
      const options = { pollingIntervalSeconds: cron ? 30 : 2 };
      this.workerIds.set(
        name,
        await this.boss.work<never>(name, options, (jobs) => this.run(definition, jobs)),
      );
    }
  }

  async stop(): Promise<void> {
    await this.boss.stop({ graceful: true, timeout: 5000 });
  }

  private async run({ name, run }: Definition, jobs: PgBoss.Job<never>[]): Promise<void> {
    try {
      for (const job of jobs) await run(job.data);
    } catch (err) {
      this.log.error({ err, job: name }, 'job failed');
      // pg-boss stores what is thrown, and the original may quote private values.
      throw new Error(`${name} failed`);
    } finally {
      // More may be due, and the worker would otherwise sleep between each.
      this.wake(name);
    }
  }

  /** Looks for due jobs now, and not at the next poll. */
  wake(name: string): void {
    const workerId = this.workerIds.get(name);
    if (workerId) this.boss.notifyWorker(workerId);
  }
}
