import type { Fix } from '@convoy/core';
import type * as Location from 'expo-location';

type Calls = Pick<
  typeof Location,
  | 'hasServicesEnabledAsync'
  | 'enableNetworkProviderAsync'
  | 'getForegroundPermissionsAsync'
  | 'requestForegroundPermissionsAsync'
  | 'getBackgroundPermissionsAsync'
  | 'requestBackgroundPermissionsAsync'
  | 'hasStartedLocationUpdatesAsync'
  | 'startLocationUpdatesAsync'
  | 'stopLocationUpdatesAsync'
>;

const permission = async (granted: boolean): Promise<Location.LocationPermissionResponse> => ({
  granted,
  status: (granted ? 'granted' : 'denied') as Location.PermissionStatus,
  canAskAgain: true,
  expires: 'never',
});

export function toLocation({ ts, lat, lon, accuracyM, speedMps, heading }: Fix): Location.LocationObject {
  return {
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
  };
}

/**
 * A phone's location service, on which the app has "While using". It refuses and falls silent where expo-location's
 * `LocationModule.kt`, `LocationTaskConsumer.kt` and `LocationModule.swift` do.
 */
export class LocationService {
  isSwitchedOn = true;
  isAlwaysAllowed = false;
  isAppOnScreen = true;
  /** It outlives the app. */
  registered: Location.LocationTaskOptions | null = null;
  watcher: Location.LocationCallback | null = null;
  private hasForegroundService = false;
  private isTaskListening = false;
  private isWatcherPaused = false;

  constructor(private readonly platform: string) {}

  readonly calls: Calls = {
    hasServicesEnabledAsync: async () => this.isSwitchedOn,
    enableNetworkProviderAsync: async () => void (this.isSwitchedOn = true),
    getForegroundPermissionsAsync: () => permission(true),
    // Android answers only once the app is on screen.
    requestForegroundPermissionsAsync: () => (this.isAppOnScreen ? permission(true) : new Promise(() => {})),
    getBackgroundPermissionsAsync: () => permission(this.isAlwaysAllowed),
    requestBackgroundPermissionsAsync: () => permission((this.isAlwaysAllowed = true)),
    hasStartedLocationUpdatesAsync: async () => this.registered !== null,
    startLocationUpdatesAsync: async (_name, options = {}) => this.register(options),
    stopLocationUpdatesAsync: async () => {
      if (!this.registered) throw new Error('Task not found');
      this.registered = null;
      this.hasForegroundService = false;
    },
  };

  /** Whether a fix would reach the task now. */
  get isTaskFed(): boolean {
    const mayRun = this.isAppOnScreen || this.hasForegroundService || this.isAlwaysAllowed;
    return this.isSwitchedOn && this.registered !== null && this.isTaskListening && mayRun;
  }

  get isWatcherFed(): boolean {
    return this.isSwitchedOn && this.watcher !== null && !this.isWatcherPaused;
  }

  watch(watcher: Location.LocationCallback | null): void {
    this.watcher = watcher;
    // Android's library pauses only those that run as the app leaves the screen.
    this.isWatcherPaused = this.platform === 'ios' && !this.isAppOnScreen;
  }

  setOnScreen(isOnScreen: boolean): void {
    this.isAppOnScreen = isOnScreen;
    this.isWatcherPaused = !isOnScreen;
  }

  /** The next process restores the task before it has a screen, so Android starts no service for it. */
  killApp(): void {
    this.watcher = null;
    this.hasForegroundService &&= this.platform === 'ios';
    this.isTaskListening = this.isSwitchedOn;
  }

  private register(options: Location.LocationTaskOptions): void {
    if (this.platform === 'ios') {
      if (!this.isSwitchedOn) throw new Error('Location services are disabled');
    } else if (options.foregroundService && !this.isAppOnScreen)
      throw new Error('Foreground service cannot be started when the application is in the background');
    else if (!options.foregroundService && !this.isAlwaysAllowed)
      throw new Error('Not authorized to use background location services');
    this.registered = options;
    this.isTaskListening = this.isSwitchedOn;
    this.hasForegroundService ||= this.platform === 'ios' || options.foregroundService !== undefined;
  }
}
