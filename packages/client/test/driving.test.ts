import { CarPresenter } from '@convoy/client';
import { distanceM, HOUR_MS, MINUTE_MS, travel } from '@convoy/core';
import { SimulatedCar } from '@convoy/sim';
import { expect, onTestFinished, test, vi } from 'vitest';
import { activeConvoyOf, lobbyOf, NEW_CONVOY, secondDeviceOf } from '../../../apps/server/test/convoys';
import { useTestServer } from '../../../apps/server/test/test-server';
import { TestSocket } from '../../../apps/server/test/test-socket';
import { carOf } from './cars';

const server = useTestServer();

async function twoCars(options?) {
  const { id, code, leader, members } = await activeConvoyOf(server);
  const [a, b] = [await carOf(server, leader, id), await carOf(server, members[0], id, options)];
  return { id, code, a, b, seenLat: () => a.marker(b.user)?.position?.lat };
}

test('a convoy runs from lobby to End', async () => {
  const [leader, member] = [await server.signUp(), await server.signUp()];
  const { id, code } = await leader.api.convoys.create(NEW_CONVOY);
  const a = await carOf(server, leader, id);
  const { phone, driver } = await server.phoneOf(member);
  await driver.convoy.join(code);
  expect(phone.location.isTracking).toBe(false);
  await driver.convoy.setReady(id, true);
  expect(phone.location.isTracking).toBe(true);
  await expect.poll(() => a.channel.convoy.members.map((each) => each.isReady)).toEqual([false, true]);
  await expect.poll(() => a.channel.state.getState().onlineUserIds).toHaveLength(2);

  const start = { lat: 46, lon: 8 };
  onTestFinished(new SimulatedCar(phone, [start, travel(start, 0, 5000)]).drive());
  await a.driver.convoy.start(id);
  await expect
    .poll(() => distanceM(start, a.marker(member).position ?? start), { timeout: 20_000 })
    .toBeGreaterThan(15);
  expect(a.marker(member).state).toBe('driving');
  await driver.convoy.sendAlert(id, 'regroup');
  await expect.poll(() => a.channel.state.getState().alerts).toMatchObject([{ kind: 'regroup' }]);

  await a.driver.convoy.end(id);
  await expect.poll(() => phone.location.scope).toBe('foreground');
  expect(a.marker(member).position).toBeNull();
  expect(driver.drive.state.getState()).toMatchObject({ phase: 'alone', lastConvoy: { ending: 'ended' } });
  await driver.drive.stop();
  expect(phone.location.isTracking).toBe(false);
});

test('a car 3 km behind is lagging, is the group’s last, and redraws only its own marker', async () => {
  const { a, b, seenLat } = await twoCars();
  await Promise.all([a.moveTo(46.028), b.moveTo(46)]);
  for (const car of [a, b]) await expect.poll(() => car.guidance().line).not.toBeNull();
  await Promise.all([a.moveTo(46.028), b.moveTo(46)]);
  await expect.poll(() => a.marker(b.user).state).toBe('lagging');
  const own = a.marker(a.user);
  await b.moveTo(46.001);
  await expect.poll(seenLat).toBe(46.001);
  expect(a.marker(b.user)).toMatchObject({ state: 'lagging', behindM: 3000 });
  expect(a.channel.group.getState().lastUserId).toBe(b.user.id);
  expect(a.marker(a.user)).toBe(own);
  a.clock.advance(61_000);
  expect(a.marker(b.user).state).toBe('signal-lost');
});

test('a position that follows the first at once is not lost while the drive is claimed', async () => {
  const { b, seenLat } = await twoCars();
  await server.infrastructure.database.transaction(async () => {
    await server.infrastructure.database.pool.query('lock table convoys');
    await b.moveTo(46);
    await b.moveTo(46.001);
    await new Promise((resolve) => (b.driver.live.on('pong', resolve), b.driver.live.send({ type: 'ping' })));
  });
  await expect.poll(seenLat).toBe(46.001);
});

test('positions go every 3 s while moving and every 15 s when stopped', async () => {
  const { a, b } = await twoCars();
  await b.moveTo(46);
  await expect.poll(() => b.channel.convoy.drive).toBe('this-device');
  const send = vi.spyOn(b.driver.live, 'send');
  const sentIn30S = async (speedMps) => {
    send.mockClear();
    for (let second = 0; second < 30; second++) {
      b.clock.advance(1000);
      await b.fix(46, { speedMps });
      // A jumping clock makes the socket look silent unless the server is heard from.
      await new Promise((resolve) => (b.driver.live.on('pong', resolve), b.driver.live.doubt()));
    }
    return send.mock.calls.filter(([frame]) => frame instanceof Uint8Array).length;
  };
  expect([10, 11]).toContain(await sentIn30S(20));
  await sentIn30S(0);
  expect([2, 3]).toContain(await sentIn30S(0));
  await expect.poll(() => a.marker(b.user).state).toBe('stopped');
});

test('a phone 10 minutes slow, after a fix dated a year ahead, keeps moving', async () => {
  const { a, b, seenLat } = await twoCars({ clockOffsetMs: -10 * MINUTE_MS });
  await b.moveTo(46.001, { ts: Date.now() + 365 * 24 * HOUR_MS });
  await expect.poll(seenLat).toBe(46.001);
  await b.moveTo(46.002);
  await expect.poll(seenLat).toBe(46.002);
  expect(a.marker(b.user).state).toBe('driving');
});

test('after 20 minutes offline the current position arrives, with no replay', async () => {
  const { id, a, b } = await twoCars();
  await a.moveTo(45);
  await expect.poll(() => b.marker(a.user).position?.lat).toBe(45);
  const wire = await TestSocket.inConvoy(server.url, a.user.token, id);
  b.phone.network.setOnline(false);
  expect(b.driver.live.state.getState().status).toBe('reconnecting');
  for (let step = 1; step <= 400; step++) await b.moveTo(46 + step / 1000);
  expect([b.channel.state.getState().isLive, b.marker(a.user).position.lat]).toEqual([false, 45]);
  b.phone.network.setOnline(true);
  await expect.poll(() => wire.latitudes, { timeout: 5000 }).toContain(46.4);
  expect(new Set(wire.latitudes)).toEqual(new Set([45, 46.4]));
});

test('approximate or denied location shares nothing, says why, and still sees the others', async () => {
  const { id, a, b, seenLat } = await twoCars({ granted: 'denied' });
  await a.moveTo(46.1);
  await expect.poll(() => b.marker(a.user).state).toBe('driving');
  expect([b.status(), b.phone.location.isTracking]).toEqual(['denied', false]);
  b.phone.location.granted = 'foreground';
  await b.driver.drive.recheckLocation();
  for (const lat of [45.1, 45.2, 45.3]) await b.moveTo(lat, { accuracyM: 2000 });
  expect(b.status()).toBe('approximate');
  expect((await a.user.api.convoys.positions({ id })).items).toHaveLength(1);
  expect(a.marker(b.user).state).toBe('not-sharing');
  await b.moveTo(46.05);
  await expect.poll(seenLat).toBe(46.05);
});

test('one account on two phones has one marker, and a takeover stops the first', async () => {
  const { id, a, b, seenLat } = await twoCars();
  const second = await carOf(server, await secondDeviceOf(server, b.user), id);
  await b.moveTo(46.001);
  await expect.poll(seenLat).toBe(46.001);
  await second.moveTo(46.05);
  await expect.poll(second.status).toBe('other-device');
  expect(seenLat()).toBe(46.001);
  await second.driver.convoy.takeOver(id);
  await expect.poll(() => second.phone.location.isTracking).toBe(true);
  await second.moveTo(46.051);
  await expect.poll(seenLat).toBe(46.051);
  await expect
    .poll(() => [b.status(), b.phone.location.isTracking, b.phone.spoken])
    .toEqual(['other-device', false, ['Another of your devices has taken over this drive.']]);

  await second.driver.session.signOut();
  expect(second.phone.location.isTracking).toBe(false);
  await expect.poll(() => b.channel.convoy.drive).toBe('free');
  expect(b.status()).toBe('other-device');
  expect(a.channel.convoy.members).toHaveLength(2);
});

test('pause drops the marker until sharing resumes', async () => {
  const { id, a, b, seenLat } = await twoCars();
  await b.moveTo(46.001);
  await expect.poll(seenLat).toBe(46.001);
  await b.driver.convoy.setPaused(id, true);
  await b.moveTo(46.002);
  expect(b.status()).toBe('paused');
  await expect.poll(() => a.marker(b.user).state).toBe('not-sharing');
  await b.driver.convoy.setPaused(id, false);
  await b.driver.convoy.sendUnsent();
  await b.moveTo(46.003);
  await expect.poll(seenLat).toBe(46.003);
});

test('Leave with no signal stops the phone, survives a kill and is the first request sent', async () => {
  const { id, code, a, b, seenLat } = await twoCars();
  await b.moveTo(46.001);
  await expect.poll(seenLat).toBe(46.001);
  b.phone.network.setOnline(false);
  await b.driver.convoy.leave(id);
  expect([b.phone.location.isTracking, b.drive().lastConvoy.ending]).toEqual([false, 'left']);

  const fetch = vi.spyOn(b.phone, 'fetch');
  const driver = await b.phone.launch();
  await driver.convoy.sendUnsent();
  expect(b.phone.location.isTracking).toBe(false);
  fetch.mockClear();
  b.phone.network.setOnline(true);
  await expect.poll(() => a.marker(b.user)).toBeUndefined();
  expect(fetch.mock.calls[0][0].url).toMatch(/\/leave$/);

  await driver.convoy.join(code);
  expect(driver.drive.state.getState().status).toBe('waiting');
  await a.driver.convoy.admit(id, b.user.id);
  await expect.poll(() => b.phone.location.isTracking).toBe(true);
});

test('a killed app resumes with no signal, and stops by itself 12 hours after Start', async () => {
  const { b } = await twoCars();
  await b.moveTo(46.001);
  b.phone.network.setOnline(false);
  const driver = await b.phone.launch();
  expect(driver.drive.state.getState().status).toBe('sharing');
  b.clock.advance(12 * HOUR_MS - 2 * MINUTE_MS);
  await b.fix(46.002);
  expect(b.phone.location.isTracking).toBe(true);
  b.clock.advance(3 * MINUTE_MS);
  await expect.poll(() => b.phone.location.isTracking).toBe(false);
  expect(driver.drive.state.getState().status).toBe('no-convoy');
});

test('Ready runs the GPS for an hour, and its fixes are dropped', async () => {
  const { id, leader } = await lobbyOf(server, 0);
  const a = await carOf(server, leader, id);
  await a.driver.convoy.setReady(id, true);
  await a.moveTo(46.1);
  expect([a.phone.location.isTracking, a.marker(leader).position, a.guidance().position]).toEqual([
    true,
    null,
    null,
  ]);
  a.clock.advance(HOUR_MS);
  await expect.poll(() => a.phone.location.isTracking).toBe(false);
});

test('with no socket positions go by HTTP, and a refused one stops the phone', async () => {
  const { id, a, b, seenLat } = await twoCars();
  b.phone.network.blocksSockets = true;
  b.phone.network.setOnline(false);
  b.phone.network.setOnline(true);
  await b.moveTo(46.001);
  await expect.poll(seenLat).toBe(46.001);
  await a.driver.convoy.remove(id, b.user.id);
  await b.moveTo(46.002);
  await expect
    .poll(() => [b.phone.location.isTracking, b.drive().lastConvoy?.ending])
    .toEqual([false, 'removed']);
});

test('a convoy is live again after the server restarts', async () => {
  const { b, seenLat } = await twoCars();
  await b.moveTo(46.001);
  await expect.poll(seenLat).toBe(46.001);
  await server.restart();
  await b.moveTo(46.002);
  await expect.poll(seenLat).toBe(46.002);
  await expect.poll(() => b.channel.state.getState().isLive).toBe(true);
});

test('looking at other convoys leaves a ready phone to share at Start', async () => {
  const { id, leader, members } = await lobbyOf(server);
  const car = await carOf(server, members[0], id);
  await car.driver.convoy.setReady(id, true);
  for (const isStarted of [false, true]) {
    const other = await car.user.api.convoys.create(NEW_CONVOY);
    if (isStarted) await car.user.api.convoys.start({ id: other.id });
    car.driver.convoy.open(other.id);
    await expect.poll(() => car.driver.convoy.channel(other.id).state.getState().isLive).toBe(true);
  }
  expect(car.drive()).toMatchObject({ phase: 'ready', convoyId: id });
  await leader.api.convoys.start({ id });
  await expect.poll(car.status).toBe('sharing');
  await car.moveTo(46.001);
  await expect.poll(async () => (await leader.api.convoys.positions({ id })).items).toHaveLength(1);
});

test('a phone finds the convoy under way with no screen open, but not if Ready was tapped on another', async () => {
  const { id, leader, members } = await lobbyOf(server);
  const phone = await carOf(server, members[0], id);
  await phone.driver.convoy.setReady(id, true);
  await phone.driver.convoy.sendUnsent();
  phone.phone.network.setOnline(false);
  const laptop = await carOf(server, await secondDeviceOf(server, members[0]), id);
  const { driver } = await server.phoneOf(leader);
  await leader.api.convoys.start({ id });
  await expect.poll(() => driver.drive.state.getState().status).toBe('sharing');
  await expect
    .poll(() => [laptop.status(), laptop.phone.location.isTracking])
    .toEqual(['other-device', false]);
  phone.phone.network.setOnline(true);
  await expect.poll(phone.status).toBe('sharing');
});

test.each([
  ['Pause', (car) => car.driver.convoy.setPaused(car.channel.id, true)],
  ['a withdrawn permission', (car) => (car.phone.location.granted = 'denied')],
])('after %s, the phone counts as seen until the server has dropped its position', async (_, stopSending) => {
  const { id, a, b, seenLat } = await twoCars();
  await b.moveTo(46.001);
  await expect.poll(seenLat).toBe(46.001);
  b.phone.network.setOnline(false);
  await stopSending(b);
  await b.relaunch();
  expect([b.status() === 'sharing', b.drive().membership.mayBeSeen]).toEqual([false, true]);
  b.phone.network.setOnline(true);
  await expect.poll(() => b.drive().membership.mayBeSeen).toBe(false);
  expect((await a.user.api.convoys.positions({ id })).items).toEqual([]);
});

test('a watch link revoked with no signal counts as open until the server has heard', async () => {
  const { id, b } = await twoCars();
  const token = (await b.driver.watchLink.create(id)).split('/').pop();
  b.phone.network.setOnline(false);
  await b.driver.watchLink.revoke();
  await b.relaunch();
  expect(b.driver.watchLink.state.getState()).toEqual({ link: null, isRevoking: true });
  b.phone.network.setOnline(true);
  await expect.poll(() => b.driver.watchLink.state.getState().isRevoking).toBe(false);
  await expect(server.signedOut.watch.view({ token })).rejects.toThrow(/ended/);
});

test('the car display goes on guiding after End, and says so to someone who was removed', async () => {
  const { id, a, b } = await twoCars();
  const [ours, theirs] = [a, b].map(({ driver }) => new CarPresenter(driver));
  for (const presenter of [ours, theirs]) onTestFinished(presenter.connect());
  await a.moveTo(46);
  await expect.poll(() => ours.state.getState().remainingM).not.toBeNull();
  const { remainingM } = ours.state.getState();
  await a.driver.convoy.remove(id, b.user.id);
  await expect.poll(() => theirs.state.getState().farewell).toBe('You were removed from the convoy.');
  expect(b.phone.spoken).toEqual(['You were removed from the convoy.']);
  await a.driver.convoy.end(id);
  await a.moveTo(46.0005);
  expect(ours.state.getState()).toMatchObject({
    convoy: null,
    farewell: expect.stringContaining('Directions go on'),
    remainingM: expect.closeTo(remainingM - 55, -1),
  });
  expect(a.driver.recorder.state.getState().recording).toBeNull();
});

test('a phone whose app was closed at End offers the Summary until it has been seen', async () => {
  const { id, a, b } = await twoCars();
  b.phone.kill();
  await a.driver.convoy.end(id);
  await b.relaunch();
  await expect.poll(() => b.drive().lastConvoy).toEqual({ id, name: NEW_CONVOY.name, ending: 'ended' });
  await b.driver.drive.dismissLastConvoy();
  await b.relaunch();
  expect(b.drive()).toMatchObject({ phase: 'idle', lastConvoy: null });
});
