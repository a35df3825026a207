import { readFileSync } from 'node:fs';
import { AdjustableClock, SimulatedPhone } from '@convoy/sim';
import { expect, onTestFinished, test } from 'vitest';

/** All that release 0.1.0 stored on two phones in mid-drive. The first has no signal, and much waiting for one. */
const PHONES = JSON.parse(readFileSync(new URL('../../test/fixtures/0.1.0.json', import.meta.url), 'utf8'));

function phoneFrom(stored) {
  const phone = new SimulatedPhone('http://127.0.0.1', new AdjustableClock(stored.capturedAt - Date.now()));
  phone.network.setOnline(false);
  for (const store of ['storage', 'secureStorage'])
    for (const [key, value] of Object.entries(stored[store])) phone[store].values.set(key, value);
  onTestFinished(() => phone.kill());
  return phone;
}

const valueOf = (values, name) =>
  JSON.parse(Object.entries(values).find(([key]) => key.split(':')[0] === name)[1]);

test('a convoy drive that 0.1.0 stored opens whole, and again once it has been upgraded', async () => {
  const { storage, secureStorage, carAlongM } = PHONES.convoy;
  const { convoy } = valueOf(storage, 'convoy-drive');
  const phone = phoneFrom(PHONES.convoy);
  for (let launch = 0; launch < 2; launch++) {
    const driver = await phone.launch();
    expect(driver.session.state.getState()).toMatchObject(valueOf(secureStorage, 'session'));
    expect(driver.watchLink.state.getState().link).toEqual(valueOf(secureStorage, 'watch-link'));
    expect(driver.outbox.state.getState().items).toEqual(valueOf(storage, 'outbox'));
    expect(driver.convoy.unsent.getState().actions).toEqual(valueOf(storage, 'convoy-actions'));
    expect(driver.convoy.channel(convoy.id).convoy).toMatchObject(convoy);
    expect(driver.drive.state.getState()).toMatchObject({ phase: 'convoy', status: 'paused' });
    expect(driver.recorder.state.getState()).toMatchObject({
      recording: valueOf(storage, 'recording'),
      distanceM: expect.closeTo(carAlongM, -2),
    });
    expect(driver.guidance.state.getState()).toMatchObject({
      course: valueOf(storage, 'convoy-course').course,
      alongM: expect.closeTo(carAlongM, -2),
    });
    expect(phone.location.scope).toBe('background');
  }
  expect(await phone.log.toText()).not.toMatch(/read|upgrade/);
});

test('a solo drive that 0.1.0 stored carries on along its own route', async () => {
  const { storage, carAlongM } = PHONES.solo;
  const driver = await phoneFrom(PHONES.solo).launch();
  expect(driver.drive.state.getState().phase).toBe('solo');
  expect(driver.recorder.state.getState().distanceM).toBeCloseTo(carAlongM, -2);
  expect(driver.guidance.state.getState()).toMatchObject({
    line: { route: valueOf(storage, 'guidance-route').route },
    alongM: expect.closeTo(carAlongM, -2),
  });
});

test.each(['{"cut off', '{"$version":99,"value":{}}'])(
  'any one value that reads %s is set aside, and the app still starts',
  async (unreadable) => {
    const upgraded = phoneFrom(PHONES.convoy);
    await upgraded.launch();
    const stored = { capturedAt: PHONES.convoy.capturedAt };
    for (const store of ['storage', 'secureStorage'])
      stored[store] = Object.fromEntries(upgraded[store].values);
    for (const store of ['storage', 'secureStorage']) {
      for (const key of Object.keys(stored[store])) {
        const phone = phoneFrom({ ...stored, [store]: { ...stored[store], [key]: unreadable } });
        await expect(phone.launch(), key).resolves.toBeDefined();
        expect([...phone[store].values.values()], key).toContain(unreadable);
      }
    }
  },
);
