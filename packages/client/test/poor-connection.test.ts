import { CarPresenter } from '@convoy/client';
import { MINUTE_MS } from '@convoy/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { activeConvoyOf, lobbyOf, secondDeviceOf } from '../../../apps/server/test/convoys';
import { useTestServer } from '../../../apps/server/test/test-server';
import { carOf } from './cars';

const server = useTestServer();

test.each([401, 403, 404])('a proxy’s own %i page ends no drive and drops no Pause', async (status) => {
  const { id, leader } = await activeConvoyOf(server);
  const car = await carOf(server, leader, id);
  const seenCount = async () => (await leader.api.convoys.positions({ id })).items.length;
  await car.moveTo(46.001);
  await expect.poll(seenCount).toBe(1);
  const proxy = vi
    .spyOn(car.phone, 'fetch')
    .mockImplementation(async () => new Response('<h1>Not here</h1>', { status }));
  car.phone.network.blocksSockets = true;
  await car.relaunch();
  await car.moveTo(46.002);
  await car.driver.convoy.setPaused(id, true);
  await car.driver.convoy.sendUnsent();
  expect(car.drive()).toMatchObject({ phase: 'convoy', status: 'paused' });
  proxy.mockImplementation((request) => fetch(request));
  await car.driver.convoy.sendUnsent();
  await expect.poll(seenCount).toBe(0);
});

test('a laptop at home shares nothing for someone who joins after Start, even while their phone has no signal', async () => {
  const { id, code, leader } = await activeConvoyOf(server);
  const user = await server.signUp();
  const [inCar, atHome] = [
    await server.phoneOf(user),
    await server.phoneOf(await secondDeviceOf(server, user)),
  ];
  await inCar.driver.convoy.join(code);
  inCar.phone.network.setOnline(false);
  await leader.api.convoys.admit({ id, userId: user.id });
  await expect.poll(() => atHome.driver.drive.state.getState().membership?.stage).toBe('active');
  expect(atHome.driver.drive.state.getState().status).toBe('other-device');
  inCar.phone.network.setOnline(true);
  await expect.poll(() => inCar.driver.drive.state.getState().status).toBe('sharing');
});

test('a phone that set off with no signal does not undo a Pause made on another device', async () => {
  const { id, leader, members } = await lobbyOf(server);
  const first = await carOf(server, members[0], id);
  first.phone.network.setOnline(false);
  await first.driver.convoy.setOff(id);
  await leader.api.convoys.start({ id });
  const second = await secondDeviceOf(server, members[0]);
  await second.api.convoys.takeOver({ id });
  await second.api.convoys.updateMe({ id, isPaused: true });
  first.phone.network.setOnline(true);
  await expect.poll(first.status).toBe('other-device');
  await first.driver.convoy.sendUnsent();
  expect((await leader.api.convoys.get({ id })).members.map(({ isPaused }) => isPaused)).toEqual([
    false,
    true,
  ]);
});

test('a solo drive’s watch link gets nothing after Stop, even when its revoking cannot be queued', async () => {
  const { id, leader } = await lobbyOf(server, 0);
  const car = await carOf(server, leader, id);
  onTestFinished(car.driver.drive.connectDisplay());
  await car.driver.drive.startSolo(null);
  const token = (await car.driver.watchLink.create(null)).split('/').pop();
  await car.moveTo(46.001);
  car.phone.storage.refusesWrite = () => true;
  await car.driver.drive.stop();
  for (let step = 0; step < 6; step++) await car.moveTo(46.002);
  expect(car.guidance().position.lat).toBe(46.002);
  expect((await server.signedOut.watch.view({ token })).position.lat).toBe(46.001);
  car.phone.storage.refusesWrite = () => false;
  await car.driver.drive.startSolo(null);
  await expect
    .poll(() => server.signedOut.watch.view({ token }).catch(({ message }) => message))
    .toEqual(expect.stringMatching(/ended/));
});

test('a leader whose regroup waited too long for a signal is told, and not of one that went in time', async () => {
  const { id, leader } = await activeConvoyOf(server);
  const car = await carOf(server, leader, id);
  const callAfter = async (waitMs) => {
    car.phone.network.setOnline(false);
    await car.driver.convoy.sendAlert(id, 'regroup', { name: 'The lay-by', lat: 46.01, lon: 8 });
    await car.driver.convoy.sendUnsent();
    car.clock.advance(waitMs);
    car.phone.network.setOnline(true);
    await car.driver.convoy.sendUnsent();
    return (await leader.api.convoys.get({ id })).calledStop;
  };
  expect(await callAfter(3 * MINUTE_MS)).toBeNull();
  expect(await callAfter(MINUTE_MS)).toMatchObject({ name: 'The lay-by' });
  expect(car.phone.spoken).toEqual([expect.stringMatching(/^“Regroup.*” waited too long/)]);
});

test('the car display gives no gap to a car that has not been heard lately', async () => {
  const { id, leader, members } = await activeConvoyOf(server);
  const [a, b] = [await carOf(server, leader, id), await carOf(server, members[0], id)];
  const presenter = new CarPresenter(a.driver);
  onTestFinished(presenter.connect());
  const formation = () => presenter.state.getState().formation;
  await expect
    .poll(async () => (await Promise.all([a.moveTo(46.003), b.moveTo(46)]), formation()))
    .toContain('behind');
  b.phone.kill();
  await expect.poll(async () => (await a.moveTo(46.003), a.marker(b.user).isOld)).toBe(true);
  await expect.poll(formation).toBe('1 of 2');
  a.phone.network.setOnline(false);
  expect(formation()).toBe('No news of the others');
});
