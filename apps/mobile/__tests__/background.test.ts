import { travel } from '@convoy/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { deliverFixes, device, killApp, setOnScreen } from './fakes/location';
import { eventually, fixAt, HARBOUR, newUser, TO_GASKET_BAY } from './support/people';

// The phone's storage outlives each launch.
const [mockStorage, mockKeychain] = [AsyncStorage, SecureStore];
let running;

/** Loads the app's code afresh with no screen, as the system does for a location update. */
function launch() {
  running?.dispose();
  killApp();
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => mockStorage);
  jest.doMock('expo-secure-store', () => mockKeychain);
  jest.doMock('@/platform/car', () => ({ serveCarDisplay() {} }));
  jest.doMock('@/features/car/CarMap', () => ({}));
  // Loading Expo again installs its own `fetch`, which needs a phone.
  const { fetch } = globalThis;
  require('expo');
  Object.defineProperty(globalThis, 'fetch', { value: fetch, configurable: true, writable: true });
  require('@/background');
  return (running = require('@/driver').driver);
}

async function driveInConvoy(level = 'background') {
  setOnScreen(true);
  const [leader, member] = [await newUser(), await newUser()];
  const { id, code } = await leader.api.convoys.create(TO_GASKET_BAY);
  const driver = launch();
  await driver.ports.location.requestAccess(level);
  await driver.start();
  await driver.session.begin(member.token);
  await driver.convoy.join(code);
  await leader.api.convoys.start({ id });
  await eventually(() => expect(device.registered ?? device.watcher).not.toBeNull());
  const positions = async () => (await leader.api.convoys.positions({ id })).items;
  return { id, leader, member, driver, positions };
}

/** Gives a count of the positions sent by HTTP from now on. */
function countPositions() {
  const { calls } = jest.spyOn(globalThis, 'fetch').mockClear().mock;
  return () => calls.filter(([{ method, url }]) => method === 'POST' && url.endsWith('/positions')).length;
}

afterEach(async () => {
  await running.session.signOut();
  running.dispose();
  await mockStorage.clear();
});

test('after a kill the task publishes by HTTP, and the drive is saved whole at End', async () => {
  const { id, leader, member, positions } = await driveInConvoy();
  expect(device.registered).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: expect.anything(),
  });
  const fixes = Array.from({ length: 101 }, (_, second) =>
    fixAt(travel(HARBOUR, 90, 12 * second), Date.now() + (second - 100) * 1000),
  );
  await deliverFixes(...fixes.slice(0, 30));

  // Only then does Android start a killed app for a fix.
  device.isAlwaysAllowed = true;
  setOnScreen(false);
  jest.spyOn(launch().ports, 'openSocket').mockReturnValue({ send() {}, close() {} });
  const sentCount = countPositions();
  // Dated after the launch, which on a slow machine takes longer than a position stays fresh.
  const launchMs = Date.now() - fixes[100].ts;
  await deliverFixes(
    ...fixes
      .slice(30)
      .map((fix) => ({ ...fix, ts: fix.ts + launchMs }))
      .reverse(),
  );
  expect(sentCount()).toBe(1);
  await eventually(async () => {
    await deliverFixes({ ...fixes[100], ts: Date.now() });
    expect(await positions()).toMatchObject([{ userId: member.id, lon: expect.closeTo(fixes[100].lon, 5) }]);
  });

  await leader.api.convoys.end({ id });
  await eventually(async () => {
    await deliverFixes({ ...fixes[100], ts: Date.now(), speedMps: 0 });
    expect(device.registered).toBeNull();
  });
  await eventually(async () =>
    expect((await member.api.drives.list({})).items).toMatchObject([{ distanceM: 1200, convoyId: id }]),
  );
});

test.each(['Leave', 'sign-out'])(
  'after %s and a kill, a task that still fires sends nothing and unregisters',
  async (ending) => {
    const { id, driver, positions } = await driveInConvoy();
    const registration = device.registered;
    await (ending === 'Leave' ? driver.convoy.leave(id) : driver.session.signOut());
    expect(device.registered).toBeNull();

    device.registered = registration;
    launch();
    const sentCount = countPositions();
    await deliverFixes(fixAt(HARBOUR));
    expect(device.registered).toBeNull();
    expect(sentCount()).toBe(0);
    expect(await positions()).toEqual([]);
  },
);

test('a keychain that cannot be read is no sign-out: the task stays, and works next time', async () => {
  const { positions } = await driveInConvoy();
  launch();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(deliverFixes(fixAt(HARBOUR))).rejects.toThrow();
  await deliverFixes(fixAt(HARBOUR));
  await eventually(async () => expect(await positions()).toHaveLength(1));
});

test('without a yes to the locked screen it shares from the foreground, and moves over after one', async () => {
  const { driver, positions } = await driveInConvoy('foreground');
  expect(driver.drive.state.getState()).toMatchObject({ status: 'sharing', access: 'foreground' });
  await deliverFixes(fixAt(HARBOUR));
  await eventually(async () => expect(await positions()).toHaveLength(1));
  await driver.drive.requestLocation('background');
  expect(device).toMatchObject({ watcher: null, registered: expect.anything() });
});
