import pLimit from 'p-limit';
import type { z } from 'zod';
import type { KeyValueStorage } from './ports';

/** One JSON value under one key. Calls take effect in the order that they were made. */
export class StoredValue<Value> {
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  /** Null only when nothing is stored: a failed read rejects, so that it is never taken for an empty one. */
  read(): Promise<Value | null> {
    return this.inTurn(async () => {
      const json = await this.storage.getItem(this.key);
      return json === null ? null : this.schema.parse(JSON.parse(json));
    });
  }

  write(value: Value): Promise<void> {
    return this.inTurn(() => this.storage.setItem(this.key, JSON.stringify(value)));
  }

  remove(): Promise<void> {
    return this.inTurn(() => this.storage.removeItem(this.key));
  }
}
