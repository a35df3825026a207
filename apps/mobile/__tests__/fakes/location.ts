import type { Fix } from '@convoy/core';
import type * as Location from 'expo-location';
import type * as TaskManager from 'expo-task-manager';
import { type AppState, type AppStateStatus, Platform } from 'react-native';
import { LocationService, toLocation } from './location-service';

interface System {
  device: LocationService;
  task: TaskManager.TaskManagerTaskExecutor | null;
  appStateListeners: Set<(state: AppStateStatus) => void>;
}

/** What the operating system holds. It is global so that it outlives the app's modules, as it does a killed app. */
const system = ((globalThis as { fakeSystem?: System }).fakeSystem ??= {
  device: new LocationService(Platform.OS),
  task: null,
  appStateListeners: new Set(),
});

export const { device } = system;

export const location: Partial<typeof Location> = {
  ...device.calls,
  async watchPositionAsync(_options, callback) {
    device.watch(callback);
    return { remove: () => device.watch(null) };
  },
};

export const taskManager: Pick<typeof TaskManager, 'defineTask'> = {
  defineTask: (_name, task) => void (system.task = task as TaskManager.TaskManagerTaskExecutor),
};

export const appState: Pick<typeof AppState, 'currentState' | 'addEventListener'> = {
  get currentState() {
    return device.isAppOnScreen ? 'active' : 'background';
  },
  addEventListener(type, listener) {
    if (type === 'change') system.appStateListeners.add(listener);
    return { remove: () => void system.appStateListeners.delete(listener) };
  },
};

export function setOnScreen(isOnScreen: boolean): void {
  device.setOnScreen(isOnScreen);
  for (const listener of system.appStateListeners) listener(appState.currentState);
}

export function killApp(): void {
  device.killApp();
  system.appStateListeners.clear();
}

/** Hands fixes to the app as the system would, which may be not at all. */
export async function deliverFixes(...fixes: Fix[]): Promise<void> {
  const locations = fixes.map(toLocation);
  if (device.isWatcherFed) for (const each of locations) device.watcher?.(each);
  if (device.isTaskFed)
    await system.task?.({
      data: { locations },
      error: null,
      executionInfo: { eventId: '1', taskName: 'convoy-location' },
    });
}
