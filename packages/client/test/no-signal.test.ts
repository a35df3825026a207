import { HOUR_MS, MINUTE_MS, RouteLine } from '@convoy/core';
import { ISLAND_PLACES, SimulatedPhone } from '@convoy/sim';
import { expect, onTestFinished, test } from 'vitest';
import { lobbyOf, NEW_CONVOY } from '../../../apps/server/test/convoys';
import { planOf } from '../../../apps/server/test/plans';
import { useIslandServer } from '../../../apps/server/test/regions';
import { carOf } from './cars';

const server = useIslandServer();
const { harbour, summit, eastTown } = ISLAND_PLACES;

async function meetingPoint(memberCount) {
  const plan = await planOf(await server.signUp(), harbour, [summit], eastTown);
  const destination = { destName: eastTown.name, destLat: eastTown.lat, destLon: eastTown.lon };
  const { id, leader, members } = await lobbyOf(server, memberCount, { ...destination, plan });
  // Their clocks run on as they drive, and no drive may lie in the future.
  const cars = await Promise.all(
    [leader, ...members].map((user) => carOf(server, user, id, { clockOffsetMs: -5 * MINUTE_MS })),
  );
  const setSignal = (isOnline, some = cars) => some.forEach(({ phone }) => phone.network.setOnline(isOnline));
  const seenIds = async () => (await leader.api.convoys.positions({ id })).items.map(({ userId }) => userId);
  return { id, cars, line: new RouteLine(plan.route), setSignal, seenIds };
}

const drivesOf = async ({ user }) => (await user.api.drives.list({})).items;
const about = (lengthM) => expect.closeTo(lengthM, -2);

test('leader and member set off with no signal, and the convoy catches up when one comes', async () => {
  const { id, cars, line, setSignal, seenIds } = await meetingPoint(1);
  const [leader, member] = cars;
  await member.driver.convoy.create(NEW_CONVOY);
  setSignal(false);
  for (const car of cars) await car.relaunch();
  await leader.driver.convoy.start(id);
  await member.driver.convoy.setReady(id, true);
  await member.driver.convoy.setOff(id);
  for (const car of cars) {
    await car.driveAlong(line, 0, 1200);
    await car.relaunch();
    await car.driveAlong(line, 1260, 2400);
    expect(car.status()).toBe('set-off');
    expect(car.guidance()).toMatchObject({
      remainingM: about(line.lengthM - 2400),
      nextStop: { name: summit.name },
    });
  }

  setSignal(true, [member]);
  await expect.poll(() => member.channel.state.getState().isLive).toBe(true);
  await member.driveAlong(line, 2460, 2460);
  expect([member.status(), await seenIds()]).toEqual(['set-off', []]);
  setSignal(true, [leader]);
  await expect.poll(() => cars.map((car) => car.status())).toEqual(['sharing', 'sharing']);
  expect(Date.now() - Date.parse(leader.channel.convoy.startedAt)).toBeGreaterThan(2 * MINUTE_MS);
  await member.driveAlong(line, 2520, 2520);
  await expect.poll(seenIds).toEqual([member.user.id]);
  await leader.driver.convoy.end(id);
  await expect.poll(() => drivesOf(leader)).toMatchObject([{ convoyId: id, distanceM: about(2400) }]);
  await expect.poll(() => drivesOf(member)).toMatchObject([{ convoyId: id, distanceM: about(2520) }]);
});

test('a Start that comes over an hour late shares only those who set off and did not pause', async () => {
  const { id, cars, line, setSignal, seenIds } = await meetingPoint(3);
  const [leader, follower, pauser, atHome] = cars;
  setSignal(false, [leader]);
  await leader.driver.convoy.start(id);
  await atHome.driver.convoy.setReady(id, true);
  for (const car of [follower, pauser]) await car.driver.convoy.setOff(id);
  await pauser.driver.convoy.setPaused(id, true);
  leader.clock.advance(HOUR_MS + MINUTE_MS);
  setSignal(true, [leader]);
  await expect
    .poll(() => cars.map((car) => car.status()))
    .toEqual(['sharing', 'sharing', 'paused', 'paused']);
  await follower.driver.convoy.sendUnsent();
  for (const car of cars.slice(1)) await car.driveAlong(line, 0, 0);
  await expect.poll(seenIds).toEqual([follower.user.id]);
});

test('with no signal all day, a phone stops 12 hours after setting off, and its Start begins no sharing', async () => {
  const { id, cars, setSignal } = await meetingPoint(1);
  const [leader, member] = cars;
  setSignal(false);
  await leader.driver.convoy.start(id);
  await member.driver.convoy.setOff(id);
  for (const { clock, phone } of cars) {
    expect(phone.location.isTracking).toBe(true);
    clock.advance(12 * HOUR_MS);
    await expect.poll(() => phone.location.isTracking).toBe(false);
  }
  setSignal(true);
  await expect.poll(async () => (await leader.user.api.convoys.get({ id })).state).toBe('ended');
});

test('storage that fails at Start and at End is shown, and costs none of the drive', async () => {
  const { id, cars, line, seenIds } = await meetingPoint(0);
  const [car] = cars;
  const setDiskFull = (isFull) => (car.phone.storage.refusesWrite = () => isFull);
  setDiskFull(true);
  await car.driver.convoy.start(id);
  await expect.poll(car.status).toBe('sharing');
  await car.driveAlong(line, 0, 600);
  expect(car.drive().failing).toContain('recording');
  await expect.poll(seenIds).toEqual([car.user.id]);
  setDiskFull(false);
  await car.driveAlong(line, 660, 1200);
  expect(car.drive().failing).toEqual([]);
  await car.relaunch();
  setDiskFull(true);
  await car.driveAlong(line, 1260, 1800);
  await car.driver.convoy.end(id);
  await car.driver.drive.settle();
  setDiskFull(false);
  car.clock.advance(5000);
  await expect.poll(() => drivesOf(car)).toMatchObject([{ convoyId: id, distanceM: about(1800) }]);
  expect(await car.phone.log.toText()).toContain('Could not store the recording');
});

test('distance ridden as a passenger counts neither between two spells at the wheel nor as a solo drive', async () => {
  const { id, cars, line } = await meetingPoint(0);
  const [car] = cars;
  await car.driver.convoy.start(id);
  await expect.poll(car.status).toBe('sharing');
  await car.driveAlong(line, 0, 1500);
  await car.driver.convoy.update(id, { isPassenger: true });
  await expect(car.driver.drive.startSolo(null)).rejects.toThrow(/passenger/);
  await car.driveAlong(line, 1560, 2940);
  await car.driver.convoy.update(id, { isPassenger: false });
  await car.driver.drive.settle();
  await car.driveAlong(line, 3000, 4500);
  await car.driver.convoy.end(id);
  await expect.poll(async () => (await car.user.api.account.get()).totalDistanceM / 1000).toBeCloseTo(3, 0);
});

test('signing out leaves no course, convoy or trip on the phone', async () => {
  const { id, cars, line } = await meetingPoint(0);
  const [car] = cars;
  await car.driver.convoy.start(id);
  await car.driver.convoy.sendUnsent();
  await car.driveAlong(line, 0, 120);
  await car.driver.session.signOut();
  await expect.poll(() => [...car.phone.storage.values.keys()].filter((key) => key !== 'log')).toEqual([]);
});

test('a second tab that gets no fixes costs the first none of its recording', async () => {
  const { id, cars, line } = await meetingPoint(0);
  const [car] = cars;
  const { storage, secureStorage } = car.phone;
  const tab = Object.assign(new SimulatedPhone(server.url), { storage, secureStorage });
  onTestFinished(() => tab.kill());
  tab.network.setOnline(false);
  const hidden = await tab.launch();
  await car.user.api.convoys.start({ id });
  await expect.poll(() => car.phone.location.isTracking).toBe(true);
  await car.driveAlong(line, 0, 1200);
  tab.network.setOnline(true);
  await expect.poll(() => hidden.drive.state.getState().phase).toBe('convoy');
  await hidden.drive.settle();
  await car.relaunch();
  expect(car.driver.recorder.state.getState().distanceM).toEqual(about(1200));
});
