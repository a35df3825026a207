import { MemoryStorage } from '@convoy/sim';
import { expect, test, vi } from 'vitest';
import { PhoneLog } from '../phone-log';
import { HeardAlerts } from './heard-alerts';

test('an alert that was heard while storage refused is not new after a later kill', async () => {
  const storage = new MemoryStorage();
  const clock = { now: () => 0, after: vi.fn(() => () => {}) };
  const ports = { storage, clock, log: new PhoneLog(new MemoryStorage(), clock) };
  storage.refusesWrite = () => true;
  expect(await new HeardAlerts(ports).isNew('hazard')).toBe(true);
  await expect.poll(() => clock.after).toHaveBeenCalled();
  storage.refusesWrite = () => false;
  const [, retry] = clock.after.mock.lastCall;
  retry();
  await expect.poll(() => storage.values.size).toBe(1);
  expect(await new HeardAlerts(ports).isNew('hazard')).toBe(false);
});
