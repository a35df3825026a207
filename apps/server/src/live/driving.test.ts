import { distanceM, HOUR_MS, MINUTE_MS, travel } from '@convoy/core';
import { AdjustableClock, SimulatedCar } from '@convoy/sim';
import { expect, onTestFinished, test, vi } from 'vitest';
import { activeConvoyOf, lobbyOf, NEW_CONVOY, secondDeviceOf } from '../../test/convoys';
import { useTestServer } from '../../test/test-server';
import { TestSocket } from '../../test/test-socket';

const server = useTestServer();

/** The real client on the convoy's screen, with a companion that records its calls and gives a set progress. */
async function carOf(user, id, { clockOffsetMs = 0, granted = 'background' } = {}) {
  const clock = new AdjustableClock(clockOffsetMs);
  const { phone, driver } = await server.phoneOf(user, clock);
  onTestFinished(() => phone.kill());
  phone.location.granted = granted;
  const calls = [];
  const progress = { remainingM: 10_000, etaS: 600, progress: 0.5 };
  driver.convoy.companions.add({
    begin: async () => void calls.push('begin'),
    takeFixes: async () => {},
    end: async (_, ending) => void calls.push(ending),
    progress: () => progress,
  });
  driver.convoy.open(id);
  const channel = driver.convoy.channel(id);
  const status = () => driver.convoy.sharing.getState().status;
  await expect.poll(status).not.toBe('no-convoy');
  const fix = (lat, more) =>
    phone.location.deliver({ lat, lon: 8, ts: clock.now(), accuracyM: 5, speedMps: 20, heading: 1, ...more });
  const moveTo = (lat, more) => (clock.advance(3000), fix(lat, more));
  const marker = (other) => channel.markers.getState()[other.id];
  return { user, phone, driver, clock, channel, calls, progress, status, fix, moveTo, marker };
}

async function twoCars(options?) {
  const { id, code, leader, members } = await activeConvoyOf(server);
  const [a, b] = [await carOf(leader, id), await carOf(members[0], id, options)];
  return { id, code, a, b, seenLat: () => a.marker(b.user)?.position?.lat };
}

test('a convoy runs from lobby to End', async () => {
  const [leader, member] = [await server.signUp(), await server.signUp()];
  const { id, code } = await leader.api.convoys.create(NEW_CONVOY);
  const a = await carOf(leader, id);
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
  await expect.poll(() => phone.location.isTracking).toBe(false);
  expect(a.marker(member).position).toBeNull();
  await expect.poll(() => a.calls).toEqual(['begin', 'ended']);
});

test('a car 3 km behind is lagging, is the group’s last, and redraws only its own marker', async () => {
  const { a, b, seenLat } = await twoCars();
  await a.moveTo(46.03);
  const own = a.marker(a.user);
  Object.assign(b.progress, { remainingM: 13_000, etaS: 800 });
  await b.moveTo(46.001);
  await expect.poll(seenLat).toBe(46.001);
  expect(a.marker(b.user)).toMatchObject({ state: 'lagging', behindM: 3000 });
  expect(a.channel.group.getState().lastUserId).toBe(b.user.id);
  expect(a.marker(a.user)).toBe(own);
  a.clock.advance(61_000);
  expect(a.marker(b.user).state).toBe('signal-lost');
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
    }
    // A jumping clock makes the socket look silent unless the server is heard from.
    const alertCount = b.channel.state.getState().alerts.length;
    await a.driver.convoy.sendAlert(a.channel.id, 'fuel');
    await expect.poll(() => b.channel.state.getState().alerts.length).toBe(alertCount + 1);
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
  await b.driver.convoy.recheckLocation();
  for (const lat of [45.1, 45.2, 45.3]) await b.moveTo(lat, { accuracyM: 2000 });
  expect(b.status()).toBe('approximate');
  expect((await a.user.api.convoys.positions({ id })).items).toHaveLength(1);
  expect(a.marker(b.user).state).toBe('not-sharing');
  await b.moveTo(46.05);
  await expect.poll(seenLat).toBe(46.05);
});

test('one account on two phones has one marker, and a takeover stops the first', async () => {
  const { id, a, b, seenLat } = await twoCars();
  const second = await carOf(await secondDeviceOf(server, b.user), id);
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
    .poll(() => [b.status(), b.phone.location.isTracking, b.calls])
    .toEqual(['other-device', false, ['begin', 'taken-over']]);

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
  expect([b.phone.location.isTracking, b.calls]).toEqual([false, ['begin', 'left']]);

  const fetch = vi.spyOn(b.phone, 'fetch');
  const driver = await b.phone.launch();
  await driver.convoy.sendUnsent();
  expect(b.phone.location.isTracking).toBe(false);
  fetch.mockClear();
  b.phone.network.setOnline(true);
  await expect.poll(() => a.marker(b.user)).toBeUndefined();
  expect(fetch.mock.calls[0][0].url).toMatch(/\/leave$/);

  await driver.convoy.join(code);
  expect(driver.convoy.sharing.getState().status).toBe('waiting');
  await a.driver.convoy.admit(id, b.user.id);
  await expect.poll(() => b.phone.location.isTracking).toBe(true);
});

test('a killed app resumes with no signal, and stops by itself 12 hours after Start', async () => {
  const { b } = await twoCars();
  await b.moveTo(46.001);
  b.phone.network.setOnline(false);
  const driver = await b.phone.launch();
  expect(driver.convoy.sharing.getState().status).toBe('sharing');
  b.clock.advance(12 * HOUR_MS - 2 * MINUTE_MS);
  await b.fix(46.002);
  expect(b.phone.location.isTracking).toBe(true);
  b.clock.advance(3 * MINUTE_MS);
  await expect.poll(() => b.phone.location.isTracking).toBe(false);
  expect(driver.convoy.sharing.getState().status).toBe('no-convoy');
});

test('Ready runs the GPS for an hour, and its fixes are dropped', async () => {
  const { id, leader } = await lobbyOf(server, 0);
  const a = await carOf(leader, id);
  await a.driver.convoy.setReady(id, true);
  await a.moveTo(46.1);
  expect([a.phone.location.isTracking, a.marker(leader).position, a.calls]).toEqual([true, null, []]);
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
  await expect.poll(() => [b.phone.location.isTracking, b.calls]).toEqual([false, ['begin', 'removed']]);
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
