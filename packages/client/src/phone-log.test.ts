import { MemoryStorage } from '@convoy/sim';
import { expect, test } from 'vitest';
import { toApiError } from './api';
import { PhoneLog } from './phone-log';

const clock = { now: () => 0 };

test('an entry names the task and the kind of error, and none of its data', async () => {
  const storage = new MemoryStorage();
  const log = new PhoneLog(storage, clock);
  const secret = 'Bearer abc123 at 42.50694,1.52124: meet at mine';
  log.note('find a route', toApiError(409, { code: 'CONFLICT', message: secret }));
  log.note('store the drive', Object.assign(new TypeError(secret), { code: secret }));
  log.note('speak', secret);
  expect((await log.toText()).replace(/^\S+ /gm, '')).toBe(
    'Could not find a route: HTTP CONFLICT 409\nCould not store the drive: TypeError\nCould not speak: Unknown\n',
  );
  expect([...storage.values.values()].join()).not.toMatch(/abc123|42\.5|mine/);
});

test('it is bounded, counts repeats, and survives a restart and a full disk', async () => {
  const storage = new MemoryStorage();
  const before = new PhoneLog(storage, clock);
  for (let index = 0; index < 500; index++) before.note(`do ${index}`, new Error());
  await before.toText();

  const log = new PhoneLog(storage, clock);
  storage.refusesWrite = () => true;
  for (let index = 0; index < 1000; index++) log.note('store a fix', new Error());
  expect(await log.toText()).toMatch(/do 499.*store a fix: Error \(1000 times.*store this log/s);
  storage.refusesWrite = () => false;
  await log.toText();
  const lines = (await new PhoneLog(storage, clock).toText()).trim().split('\n');
  expect([lines.length, lines.at(-2)]).toEqual([200, expect.stringContaining('1000 times')]);
});
