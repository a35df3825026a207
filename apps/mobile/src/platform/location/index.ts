import type { LocationSource } from '@convoy/client';
import type { Fix } from '@convoy/core';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

export const LOCATION_TASK = 'convoy-location';
export const CAN_TRACK_IN_BACKGROUND: boolean = true;

// Any distance interval would silence a stopped car.
const EVERY_SECOND = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
};

let isInCar = false;
let listener: ((fixes: Fix[]) => Promise<void>) | null = null;
/** On the foreground's fixes, or while the task runs, on the app coming to the screen. */
let watching: { remove(): void } | null = null;

function toFix({ timestamp: ts, coords }: Location.LocationObject): Fix {
  const { latitude: lat, longitude: lon, accuracy: accuracyM, speed: speedMps, heading } = coords;
  return { ts, lat, lon, accuracyM, speedMps, heading };
}

function startTask(): Promise<void> {
  const foregroundService = {
    notificationTitle: 'Drive under way',
    notificationBody: 'Your location is in use until you leave or the drive ends.',
  };
  const start = (more: Location.LocationTaskOptions): Promise<void> =>
    Location.startLocationUpdatesAsync(LOCATION_TASK, {
      ...EVERY_SECOND,
      activityType: Location.ActivityType.AutomotiveNavigation,
      showsBackgroundLocationIndicator: true,
      pausesUpdatesAutomatically: false,
      ...more,
    });
  // Android refuses a foreground service unless the app is on screen. While it guides, Android Auto has its own.
  return start({ foregroundService }).catch((error: unknown) =>
    isInCar ? start({}) : Promise.reject(error),
  );
}

export function setInCar(isConnected: boolean): void {
  isInCar = isConnected;
}

async function stopTask(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK))
    await Location.stopLocationUpdatesAsync(LOCATION_TASK);
}

function stopWatch(): void {
  watching?.remove();
  watching = null;
}

/** Defines the location task. `restore` reads the stored session and drive, and starts tracking if they call for it. */
export function onBackgroundLaunch(restore: () => Promise<void>): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(LOCATION_TASK, async ({ data, error }) => {
    // A rejection here, as from storage on a locked phone, leaves the task in place to try again.
    await restore();
    // A registration outlives the drive that made it if the app was killed at the wrong moment.
    if (!listener) await stopTask();
    // Awaited, since Android runs JavaScript in the background only until this returns.
    else if (!error) await listener(data.locations.map(toFix));
  });
}

export const locationSource: LocationSource = {
  async access() {
    const { status, ios, android } = await Location.getForegroundPermissionsAsync();
    if (status !== Location.PermissionStatus.GRANTED)
      return status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined';
    if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
    return (await Location.getBackgroundPermissionsAsync()).granted ? 'background' : 'foreground';
  },

  async requestAccess(level) {
    const access = await locationSource.access();
    // Android answers a request only once the app is on screen, which from a car's display may be never.
    if (access === level || access === 'background') return access;
    await (level === 'background'
      ? Location.requestBackgroundPermissionsAsync()
      : Location.requestForegroundPermissionsAsync());
    return locationSource.access();
  },

  async start(onFixes, scope) {
    listener = onFixes;
    stopWatch();
    if (scope !== 'background' || (await locationSource.access()) !== 'background') {
      await stopTask();
      watching = await Location.watchPositionAsync(
        EVERY_SECOND,
        (location) => void listener?.([toFix(location)]),
      );
    } else {
      // Registering again from the background would drop the service that a running task has.
      if (!(await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK))) await startTask();
      watching = AppState.addEventListener('change', (state) => {
        if (state === 'active') startTask().catch(() => {});
      });
    }
  },

  async stop() {
    listener = null;
    stopWatch();
    await stopTask();
  },
};
