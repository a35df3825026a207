import type { LocationAccess, LocationSource } from '@convoy/client';
import * as Location from 'expo-location';

function toAccess({ status, ios, android }: Location.LocationPermissionResponse): LocationAccess {
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (status === Location.PermissionStatus.DENIED) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'foreground';
}

let watching: Promise<Location.LocationSubscription> | null = null;

/** Works while the app is on screen. */
export const locationSource: LocationSource = {
  access: () => Location.getForegroundPermissionsAsync().then(toAccess),
  requestAccess: () => Location.requestForegroundPermissionsAsync().then(toAccess),
  async start(onFixes) {
    await locationSource.stop();
    // Any distance interval would silence a stopped car.
    const options = {
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      timeInterval: 1000,
    };
    watching = Location.watchPositionAsync(options, ({ timestamp: ts, coords }) => {
      const { latitude: lat, longitude: lon, accuracy: accuracyM, speed: speedMps, heading } = coords;
      void onFixes([{ ts, lat, lon, accuracyM, speedMps, heading }]);
    });
    await watching;
  },
  async stop() {
    const stopping = watching;
    watching = null;
    (await stopping?.catch(() => null))?.remove();
  },
};
