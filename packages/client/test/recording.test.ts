import { HOUR_MS, MINUTE_MS } from '@convoy/core';
import { AdjustableClock, GpsNoise } from '@convoy/sim';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lobbyOf, secondDeviceOf } from '../../../apps/server/test/convoys';
import { fixesOf } from '../../../apps/server/test/drives';
import { useTestServer } from '../../../apps/server/test/test-server';

const server = useTestServer();

async function phoneInThePast(agoMs) {
  const user = await server.signUp();
  const clock = new AdjustableClock(-agoMs);
  return { user, clock, ...(await server.phoneOf(user, clock)) };
}

test('12 hours offline and a restart lose nothing, and the drive uploads once', async () => {
  const { user, clock, phone, driver } = await phoneInThePast(13 * HOUR_MS);
  phone.network.setOnline(false);
  await driver.drive.startSolo(null);
  const fixes = fixesOf(864_000, { startTs: clock.now() });
  for (let index = 0; index < fixes.length; index += 600) {
    clock.advance(10 * MINUTE_MS);
    await phone.location.deliver(...fixes.slice(index, index + 600));
  }
  const resumed = await phone.launch();
  expect(resumed.recorder.state.getState().distanceM).toBeCloseTo(864_000, -2);
  await resumed.drive.stop();
  expect(phone.location.isTracking).toBe(false);
  await phone.launch();
  phone.network.setOnline(true);
  await expect
    .poll(async () => (await user.api.drives.list({})).items, { timeout: 30_000 })
    .toMatchObject([{ durationS: 43_200 }]);
  await expect
    .poll(() => [...phone.storage.values.keys()].filter((key) => /fixes|outbox|recording/.test(key)))
    .toEqual([]);
});

test('the live readout equals the server’s, however the fixes arrive', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray([0, 1, 2, 3, 4, 4, 5, 0], { minLength: 7 }),
      fc.nat(1000),
      async (batches, seed) => {
        const { user, clock, phone, driver } = await phoneInThePast(HOUR_MS);
        const noise = new GpsNoise(seed, 6);
        const fixes = fixesOf(6000, { startTs: clock.now() }).map((fix) => ({
          ...fix,
          ...noise.blur(fix),
          speedMps: seed % 2 ? null : 20,
        }));
        await driver.drive.startSolo(null);
        for (const batch of batches)
          await phone.location.deliver(...fixes.slice(50 * batch, 50 * batch + 50).reverse());
        const { distanceM, durationS, topSpeedMps } = driver.recorder.state.getState();
        await driver.drive.stop();
        await expect
          .poll(async () => (await user.api.drives.list({})).items)
          .toMatchObject([{ distanceM, durationS, topSpeedMps }]);
      },
    ),
    { seed: 11, numRuns: process.env.LONG_TESTS ? 100 : 6 },
  );
});

test('the receiver’s last known place, from before Start, is no part of the drive', async () => {
  const { clock, phone, driver } = await phoneInThePast(HOUR_MS);
  await driver.drive.startSolo(null);
  const fixes = fixesOf(5200, { startTs: clock.now() });
  await phone.location.deliver({ ...fixes[0], lat: 45.9, ts: clock.now() - 20 * MINUTE_MS });
  await phone.location.deliver(...fixes);
  expect(driver.recorder.state.getState()).toMatchObject({ distanceM: 5200, durationS: 260 });
});

test('a repeated fix is not stored, and the drive is not measured again for it', async () => {
  const { clock, phone, driver } = await phoneInThePast(HOUR_MS);
  await driver.drive.startSolo(null);
  const fixes = fixesOf(2000, { startTs: clock.now() });
  const stored = () => [...phone.storage.values].filter(([key]) => key.startsWith('fixes'));
  await phone.location.deliver(...fixes);
  const [track, chunks] = [driver.recorder.track, stored()];
  await phone.location.deliver(fixes.at(-1));
  expect(driver.recorder.track).toBe(track);
  expect(stored()).toEqual(chunks);
});

test('joining a convoy saves the solo drive first, and time offline in the convoy is kept', async () => {
  const { user, clock, phone, driver } = await phoneInThePast(40 * MINUTE_MS);
  await driver.drive.startSolo(null);
  await phone.location.deliver(...fixesOf(2000, { startTs: clock.now() }));
  clock.advance(15 * MINUTE_MS);
  const { id, code, leader } = await lobbyOf(server, 0);
  await driver.convoy.join(code);
  await leader.api.convoys.start({ id });
  await expect.poll(() => driver.recorder.state.getState().recording?.convoyId).toBe(id);
  await expect.poll(() => phone.location.isTracking).toBe(true);

  phone.network.setOnline(false);
  await phone.location.deliver(...fixesOf(24_000, { startTs: clock.now() }));
  await leader.api.convoys.end({ id });
  phone.network.setOnline(true);
  await expect
    .poll(async () => (await user.api.drives.list({})).items)
    .toMatchObject([
      { distanceM: 24_000, convoyId: id },
      { distanceM: 2000, convoyId: null },
    ]);
  expect(phone.location.isTracking).toBe(false);
});

test('a drive cut off by signing out waits for its own account', async () => {
  const { user, clock, phone, driver } = await phoneInThePast(HOUR_MS);
  await driver.drive.startSolo(null);
  await phone.location.deliver(...fixesOf(2000, { startTs: clock.now() }));
  await driver.session.signOut();
  expect(phone.location.isTracking).toBe(false);
  const other = await server.signUp();
  await driver.session.begin(other.token);
  const again = await secondDeviceOf(server, user);
  await driver.session.begin(again.token);
  await expect.poll(async () => (await again.api.drives.list({})).items).toHaveLength(1);
  expect((await server.services.drives.list(other.id, { limit: 1 })).items).toEqual([]);
});
