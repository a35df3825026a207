import type { Fix } from '@convoy/core';
import type * as Location from 'expo-location';
import type * as TaskManager from 'expo-task-manager';

interface Device {
  isBackgroundAllowed: boolean;
  isAppInForeground: boolean;
  registered: Location.LocationTaskOptions | null;
  watcher: Location.LocationCallback | null;
  task: TaskManager.TaskManagerTaskExecutor | null;
}

/** What the operating system holds. It is global so that it outlives the app's modules, as it does a killed app. */
export const device = ((globalThis as { locationDevice?: Device }).locationDevice ??= {
  isBackgroundAllowed: true,
  isAppInForeground: true,
  registered: null,
  watcher: null,
  task: null,
});

const permission = async (granted: boolean): Promise<Location.LocationPermissionResponse> => ({
  granted,
  status: (granted ? 'granted' : 'denied') as Location.PermissionStatus,
  canAskAgain: true,
  expires: 'never',
});

export const location: Partial<typeof Location> = {
  getForegroundPermissionsAsync: () => permission(true),
  // Android answers only once the app is on screen.
  requestForegroundPermissionsAsync: () =>
    device.isAppInForeground ? permission(true) : new Promise(() => {}),
  getBackgroundPermissionsAsync: () => permission(device.isBackgroundAllowed),
  requestBackgroundPermissionsAsync: () => permission(device.isBackgroundAllowed),
  hasStartedLocationUpdatesAsync: async () => device.registered !== null,
  async startLocationUpdatesAsync(_name, options = {}) {
    if (!device.isAppInForeground && options.foregroundService)
      throw new Error('Foreground service cannot be started when the application is in the background');
    device.registered = options;
  },
  async stopLocationUpdatesAsync() {
    if (!device.registered) throw new Error('Task not found');
    device.registered = null;
  },
  async watchPositionAsync(_options, callback) {
    device.watcher = callback;
    return { remove: () => void (device.watcher = null) };
  },
};

export const taskManager: Pick<typeof TaskManager, 'defineTask'> = {
  defineTask: (_name, task) => void (device.task = task as TaskManager.TaskManagerTaskExecutor),
};

/** Hands fixes to the app as the system would: to the watcher if there is one, and otherwise to the task. */
export async function deliverFixes(...fixes: Fix[]): Promise<void> {
  const locations = fixes.map(({ ts, lat, lon, accuracyM, speedMps, heading }): Location.LocationObject => ({
    timestamp: ts,
    coords: {
      latitude: lat,
      longitude: lon,
      accuracy: accuracyM,
      speed: speedMps,
      heading,
      altitude: null,
      altitudeAccuracy: null,
    },
  }));
  if (device.watcher) locations.forEach(device.watcher);
  else if (device.registered)
    await device.task?.({
      data: { locations },
      error: null,
      executionInfo: { eventId: '1', taskName: 'convoy-location' },
    });
}
