import type { LocationAccess, LocationSource } from '@convoy/client';

const ACCESS: Record<PermissionState, LocationAccess> = {
  granted: 'foreground',
  denied: 'denied',
  prompt: 'undetermined',
};
const POLL_MS = 2000;

/** Some browsers go on reporting "prompt" after it was answered. */
let answer: LocationAccess | null = null;
let stopWatching = (): void => {};

export const CAN_TRACK_IN_BACKGROUND: boolean = false;

/** A browser never starts the app by itself. */
export function onBackgroundLaunch(_restore: () => Promise<void>): void {}

export async function stopTrackingWhenLocked(): Promise<void> {}

export const isAlwaysAllowed = async (): Promise<boolean> => false;

export async function requestAlways(): Promise<void> {}

export const locationSource: LocationSource = {
  async access() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' && answer ? answer : ACCESS[state];
  },
  requestAccess: async () =>
    (await locationSource.access()) === 'foreground'
      ? 'foreground'
      : new Promise((resolve) =>
          navigator.geolocation.getCurrentPosition(
            () => resolve((answer = 'foreground')),
            (error) => resolve((answer = error.code === error.PERMISSION_DENIED ? 'denied' : 'foreground')),
            { timeout: 10_000 },
          ),
        ),
  async start(onFixes) {
    stopWatching();
    let latest: GeolocationCoordinates | null = null;
    const deliver = (): void => {
      if (!latest) return;
      const { latitude: lat, longitude: lon, accuracy: accuracyM, speed: speedMps, heading } = latest;
      void onFixes([{ ts: Date.now(), lat, lon, accuracyM, speedMps, heading }]);
    };
    const watch = (): number =>
      navigator.geolocation.watchPosition(
        ({ coords }) => {
          latest = coords;
          deliver();
        },
        () => (latest = null),
        { enableHighAccuracy: true },
      );
    let watchId = watch();
    // A hidden page hears nothing, so where it last was is no longer where it is.
    const watchAfresh = (): void => {
      latest = null;
      navigator.geolocation.clearWatch(watchId);
      watchId = watch();
    };
    document.addEventListener('visibilitychange', watchAfresh);
    // A browser reports only changes, so a parked car's fix is repeated. A moving car that goes quiet has lost signal.
    const timer = setInterval(() => !document.hidden && (latest?.speed ?? 0) < 1 && deliver(), POLL_MS);
    stopWatching = () => {
      navigator.geolocation.clearWatch(watchId);
      document.removeEventListener('visibilitychange', watchAfresh);
      clearInterval(timer);
    };
  },
  stop: async () => stopWatching(),
};
