import { z } from 'zod';
import { Chore } from '../chore';
import type { Ports } from '../ports';
import { StoredValue } from '../stored-value';

const MAX_REMEMBERED = 50;

/** The server repeats recent alerts on each connect, and one that was heard before a kill must not be spoken again. */
export class HeardAlerts {
  private readonly storing: Chore;
  private readonly ids: Promise<string[]>;

  constructor(ports: Pick<Ports, 'clock' | 'storage' | 'log'>) {
    const stored = new StoredValue(ports.storage, 'heard-alerts', z.array(z.string()));
    this.ids = stored
      .read()
      .catch(ports.log.failure('read which alerts were heard'))
      .then((ids) => ids ?? []);
    this.storing = new Chore(
      ports.clock,
      async () => stored.write(await this.ids),
      ports.log.failure('store which alerts were heard'),
    );
  }

  /** True only the first time for each id. */
  async isNew(alertId: string): Promise<boolean> {
    const ids = await this.ids;
    if (ids.includes(alertId)) return false;
    if (ids.push(alertId) > MAX_REMEMBERED) ids.shift();
    void this.storing.run();
    return true;
  }

  dispose(): void {
    this.storing.stop();
  }
}
