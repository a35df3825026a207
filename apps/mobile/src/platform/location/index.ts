import type { LocationScope, LocationSource } from '@convoy/client';
import type { Fix } from '@convoy/core';
import { t } from '@convoy/words';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';
import { log } from '../log';
import {
  forbidWhenLocked,
  isAlwaysAllowed,
  isAppOnScreen,
  locationAccess,
  requestLocationAccess,
} from './access';

export { isAlwaysAllowed, requestAlways } from './access';

export const LOCATION_TASK = 'convoy-location';
export const CAN_TRACK_IN_BACKGROUND: boolean = true;

// Any distance interval would silence a stopped car.
const EVERY_SECOND = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
};

const inTurn = pLimit(1);
let isInCar = false;
let wanted: { onFixes: (fixes: Fix[]) => Promise<void>; scope: LocationScope } | null = null;
let watcher: { remove(): void } | null = null;
let appStateSubscription: { remove(): void } | null = null;

function toFix({ timestamp: ts, coords }: Location.LocationObject): Fix {
  const { latitude: lat, longitude: lon, accuracy: accuracyM, speed: speedMps, heading } = coords;
  return { ts, lat, lon, accuracyM, speedMps, heading };
}

function serviceNotice(scope: LocationScope): Location.LocationTaskServiceOptions {
  return scope === 'background'
    ? {
        notificationTitle: t('Drive under way'),
        notificationBody: t('Your location is in use until you leave or the drive ends.'),
      }
    : {
        notificationTitle: t('Connected to your car'),
        notificationBody: t('Your location is in use for the car’s map. It is not shared or recorded.'),
      };
}

function registerTask(more: Location.LocationTaskOptions = {}): Promise<void> {
  return Location.startLocationUpdatesAsync(LOCATION_TASK, {
    ...EVERY_SECOND,
    activityType: Location.ActivityType.AutomotiveNavigation,
    showsBackgroundLocationIndicator: true,
    pausesUpdatesAutomatically: false,
    ...more,
  });
}

/** False where Android lets no task start: from a pocket, without "all the time". */
async function runTask(scope: LocationScope): Promise<boolean> {
  // Also when it counts as started: a task restored after a kill has no service, and one that met the switch off no fixes.
  if (isAppOnScreen() || Platform.OS === 'ios')
    await registerTask({ foregroundService: serviceNotice(scope) });
  else if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK)) return true;
  // With no service of its own it gets a few fixes an hour, unless Android Auto's is running.
  else if (isInCar && (await isAlwaysAllowed())) await registerTask();
  else return false;
  return true;
}

async function stopTask(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK))
    await Location.stopLocationUpdatesAsync(LOCATION_TASK);
}

/** Makes the system's location service match what is wanted. */
async function settle(): Promise<void> {
  watcher?.remove();
  watcher = null;
  if (!wanted) return stopTask();
  const { scope } = wanted;
  const access = await locationAccess();
  // Android would start the task without complaint, and never deliver a fix.
  if (access === 'off') throw new Error(t('Location is switched off on this phone.'));
  const mustOutlastScreen = isInCar || (scope === 'background' && access === 'background');
  if (mustOutlastScreen && (await runTask(scope))) return;
  if (mustOutlastScreen && !isInCar) throw new Error(t('Location can start only while the app is open.'));
  await stopTask();
  if (isAppOnScreen() || isInCar)
    watcher = await Location.watchPositionAsync(
      { ...EVERY_SECOND, mayShowUserSettingsDialog: false },
      (location) => void wanted?.onFixes([toFix(location)]),
    );
}

function review(): void {
  if (wanted) inTurn(settle).catch(log.failure('restart location'));
}

/** A car's display shows the app while the phone's own screen does not. */
export function setInCar(isConnected: boolean): void {
  isInCar = isConnected;
  review();
}

/** Takes back the driver's yes to "Keep sharing with the screen locked?". */
export async function stopTrackingWhenLocked(): Promise<void> {
  await forbidWhenLocked();
  review();
}

/** Defines the location task. `restore` reads the stored session and drive, and starts tracking if they call for it. */
export function onBackgroundLaunch(restore: () => Promise<void>): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(LOCATION_TASK, async ({ data, error }) => {
    // A rejection here, as from storage on a locked phone, leaves the task in place to try again.
    await restore();
    // A registration outlives the drive that made it if the app was killed at the wrong moment.
    if (!wanted) await inTurn(settle);
    else if (error) log.note('get a fix', error);
    // Awaited, since Android runs JavaScript in the background only until this returns.
    else await wanted.onFixes(data.locations.map(toFix));
  });
}

export const locationSource: LocationSource = {
  access: locationAccess,
  requestAccess: requestLocationAccess,

  async start(onFixes, scope = 'foreground') {
    const before = wanted;
    const asked = (wanted = { onFixes, scope });
    // A service can start only on screen, and the library ends every watcher on leaving it.
    appStateSubscription ??= AppState.addEventListener('change', (state) => {
      if (state === 'active' || (state === 'background' && watcher)) review();
    });
    try {
      await inTurn(settle);
    } catch (error) {
      // Nobody stops what failed to start, so it must not start by itself later.
      if (wanted === asked) wanted = before;
      throw error;
    }
  },

  stop() {
    wanted = null;
    appStateSubscription?.remove();
    appStateSubscription = null;
    return inTurn(settle);
  },
};
