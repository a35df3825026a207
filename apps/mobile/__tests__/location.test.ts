import { Platform } from 'react-native';
import { locationSource, onBackgroundLaunch, setInCar, stopTrackingWhenLocked } from '@/platform/location';
import { deliverFixes, device, setOnScreen } from './fakes/location';
import { fixAt, HARBOUR } from './support/people';

const onFixes = jest.fn(async () => {});
const settle = () => new Promise(setImmediate);

async function doFixesArrive() {
  await settle();
  onFixes.mockClear();
  await deliverFixes(fixAt(HARBOUR));
  return onFixes.mock.calls.length === 1;
}

onBackgroundLaunch(async () => {});

afterEach(async () => {
  await locationSource.stop();
  expect(device).toMatchObject({ registered: null, watcher: null, isAlwaysAllowed: false });
  await stopTrackingWhenLocked();
  setInCar(false);
  setOnScreen(true);
});

test('“While using” and a yes to the app’s own question keep fixes coming with the screen locked', async () => {
  expect(await locationSource.requestAccess('background')).toBe('background');
  await locationSource.start(onFixes, 'background');
  setOnScreen(false);
  expect(await doFixesArrive()).toBe(true);
  await locationSource.start(onFixes, 'background');
  expect(await doFixesArrive()).toBe(true);
});

test('once the yes is taken back, fixes stop with the screen and return with it', async () => {
  await locationSource.requestAccess('background');
  await locationSource.start(onFixes, 'background');
  await stopTrackingWhenLocked();
  await settle();
  setOnScreen(false);
  expect(await doFixesArrive()).toBe(false);
  setOnScreen(true);
  expect(await doFixesArrive()).toBe(true);
});

test('with the Location switch off it says so and refuses, and starts once it is on', async () => {
  await locationSource.requestAccess('background');
  device.isSwitchedOn = false;
  expect(await locationSource.access()).toBe('off');
  await expect(locationSource.start(onFixes, 'background')).rejects.toThrow('switched off');
  if (Platform.OS === 'ios') device.isSwitchedOn = true;
  expect(await locationSource.requestAccess('foreground')).toBe('background');
  await locationSource.start(onFixes, 'background');
  expect(await doFixesArrive()).toBe(true);
});

test('a task that outlived a kill gets its foreground service back when the app is opened', async () => {
  await locationSource.requestAccess('background');
  device.registered = { foregroundService: {} };
  device.killApp();
  await locationSource.start(onFixes, 'background');
  setOnScreen(false);
  expect(await doFixesArrive()).toBe(true);
});

test.each(['before', 'after'])(
  'a car’s idle map follows a phone that was locked %s it was plugged in',
  async (when) => {
    setOnScreen(when === 'after');
    setInCar(true);
    await locationSource.start(onFixes, 'foreground');
    setOnScreen(false);
    expect(await doFixesArrive()).toBe(true);
    setInCar(false);
    expect(await doFixesArrive()).toBe(false);
  },
);
