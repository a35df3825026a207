import pLimit from 'p-limit';
import { z } from 'zod';
import type { KeyValueStorage } from './ports';

/** Version 1 is stored bare, and every later one inside this. */
const Versioned = z.object({ $version: z.int(), value: z.unknown() });

/** One JSON value under one key. Calls take effect in the order that they were made. */
export class StoredValue<Value> {
  private readonly inTurn = pLimit(1);
  /** What storage is known to hold. */
  private held: { value: Value | null; json: string | null } | null = null;

  /** Each of `upgrades` turns one version into the next, from 1 on. A new field needs only a default in `schema`. */
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
    private readonly upgrades: readonly ((older: unknown) => unknown)[] = [],
  ) {}

  /** Null only when nothing is stored: a failed read rejects, so that it is never taken for an empty one. */
  read(): Promise<Value | null> {
    return this.inTurn(async () => this.parse(await this.storage.getItem(this.key)));
  }

  /** As `read`, but a value that cannot be understood is reported and set aside, so that it stops no launch. */
  readOrSetAside(report: (error: unknown) => void): Promise<Value | null> {
    return this.inTurn(async () => {
      const json = await this.storage.getItem(this.key);
      try {
        return this.parse(json);
      } catch (error) {
        report(error);
        await this.storage.setItem(`${this.key}.unreadable`, json ?? '');
        await this.store(null, null);
        return null;
      }
    });
  }

  write(value: Value): Promise<void> {
    return this.inTurn(() => this.store(value, this.toJson(value)));
  }

  remove(): Promise<void> {
    return this.inTurn(() => this.store(null, null));
  }

  /** Makes storage hold this, or nothing for null. It is free when that is already so, and can be called again and again. */
  keep(value: Value | null): Promise<void> {
    return this.inTurn(async () => {
      if (value === this.held?.value) return;
      const json = value === null ? null : this.toJson(value);
      if (json === this.held?.json) this.held = { value, json };
      else await this.store(value, json);
    });
  }

  private async store(value: Value | null, json: string | null): Promise<void> {
    this.held = null;
    await (json === null ? this.storage.removeItem(this.key) : this.storage.setItem(this.key, json));
    this.held = { value, json };
  }

  private toJson(value: Value): string {
    const $version = 1 + this.upgrades.length;
    return JSON.stringify($version === 1 ? value : { $version, value });
  }

  private parse(json: string | null): Value | null {
    const value = json === null ? null : this.schema.parse(this.upgrade(JSON.parse(json)));
    this.held = { value, json };
    return value;
  }

  private upgrade(stored: unknown): unknown {
    const { $version, value } = Versioned.safeParse(stored).data ?? { $version: 1, value: stored };
    // eslint-disable-next-line lingui/no-unlocalized-strings -- for the log
    if ($version > 1 + this.upgrades.length) throw new RangeError('A newer release stored this');
    return this.upgrades.slice($version - 1).reduce((older, next) => next(older), value);
  }
}
