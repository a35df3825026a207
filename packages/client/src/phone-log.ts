import pLimit from 'p-limit';
import { z } from 'zod';
import { isApiError, UnreachableError } from './errors';
import type { Clock, KeyValueStorage } from './ports';
import { StoredValue } from './stored-value';

const MAX_ENTRIES = 200;
/** Names and codes are written by programmers. Anything else in their place could be a user's data. */
const IDENTIFIER = /^[A-Za-z_]{1,40}$/;

const Entry = z.object({
  task: z.string(),
  kind: z.string(),
  firstAt: z.number(),
  lastAt: z.number(),
  count: z.number(),
});
type Entry = z.output<typeof Entry>;

/** Text that is fixed in the source, so that no value can be put into it. */
export type Literal<Text extends string> = Record<never, never> extends Record<Text, true> ? never : Text;

/** What sort of error it is. Its message is never read, since that may quote a place, a token or someone's words. */
function kindOf(error: unknown): string {
  if (error instanceof UnreachableError) return 'Unreachable';
  const { name, code } = Object(error) as { name?: unknown; code?: unknown };
  const words = [isApiError(error) ? 'HTTP' : name, code].filter(
    (word) => typeof word === 'string' && IDENTIFIER.test(word),
  );
  return [...words, ...(isApiError(error) ? [error.status] : [])].join(' ') || 'Unknown';
}

/** A failure that repeats takes one entry, so that an hour with no signal pushes nothing else out. */
function withEntry(entries: Entry[], added: Entry): Entry[] {
  const same = entries.find(({ task, kind }) => task === added.task && kind === added.kind);
  const entry = same ? { ...added, firstAt: same.firstAt, count: same.count + added.count } : added;
  return [...entries.filter((other) => other !== same), entry].slice(-MAX_ENTRIES);
}

/** The failures that no screen showed. It stays on the phone until its owner shares it. */
export class PhoneLog {
  private readonly stored;
  private readonly inTurn = pLimit(1);
  private unstored: Entry[] = [];

  constructor(
    storage: KeyValueStorage,
    private readonly clock: Pick<Clock, 'now'>,
  ) {
    this.stored = new StoredValue(storage, 'log', z.array(Entry));
  }

  /** `task` completes "Could not …". */
  note<const Task extends string>(task: Literal<Task>, error: unknown): void {
    this.remember(task, error);
    if (this.inTurn.pendingCount === 0) void this.inTurn(() => this.store());
  }

  /** A handler for a promise that nothing waits for: `save().catch(log.failure('store the draft'))`. */
  failure<const Task extends string>(task: Literal<Task>): (error: unknown) => undefined {
    return (error) => void this.note<Task>(task, error);
  }

  /** One line for each failure, oldest first. */
  async toText(): Promise<string> {
    const time = (at: number): string => new Date(at).toISOString();
    return (await this.inTurn(() => this.store()))
      .map(({ task, kind, firstAt, lastAt, count }) => {
        const repeats = count > 1 ? ` (${count} times since ${time(firstAt)})` : '';
        return `${time(lastAt)} Could not ${task}: ${kind}${repeats}\n`;
      })
      .join('');
  }

  private remember(task: string, error: unknown): void {
    const now = this.clock.now();
    const entry = { task, kind: kindOf(error), firstAt: now, lastAt: now, count: 1 };
    this.unstored = withEntry(this.unstored, entry);
  }

  /** Gives every entry. Those that storage refuses wait in memory for the next try. */
  private async store(): Promise<Entry[]> {
    const added = this.unstored.splice(0);
    let earlier: Entry[] = [];
    try {
      earlier = (await this.stored.readOrSetAside((error) => this.remember('read this log', error))) ?? [];
      const entries = added.reduce(withEntry, earlier);
      if (added.length > 0) await this.stored.write(entries);
      return entries;
    } catch (error) {
      this.unstored = this.unstored.reduce(withEntry, added);
      this.remember('store this log', error);
      return this.unstored.reduce(withEntry, earlier);
    }
  }
}
