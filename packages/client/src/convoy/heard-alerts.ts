import { z } from 'zod';
import type { Ports } from '../ports';
import { StoredValue } from '../stored-value';

const MAX_REMEMBERED = 50;

/** The server repeats recent alerts on each connect, and one that was heard before a kill must not be spoken again. */
export class HeardAlerts {
  private readonly stored;
  private readonly ids: Promise<string[]>;

  constructor(private readonly ports: Pick<Ports, 'storage' | 'log'>) {
    this.stored = new StoredValue(ports.storage, 'heard-alerts', z.array(z.string()));
    this.ids = this.stored
      .read()
      .catch(ports.log.failure('read which alerts were heard'))
      .then((ids) => ids ?? []);
  }

  /** True only the first time for each id. */
  async isNew(alertId: string): Promise<boolean> {
    const ids = await this.ids;
    if (ids.includes(alertId)) return false;
    if (ids.push(alertId) > MAX_REMEMBERED) ids.shift();
    this.stored.write(ids).catch(this.ports.log.failure('store which alerts were heard'));
    return true;
  }
}
