import { AppState, Platform } from 'react-native';

/** Calls back when the app stops being the thing that is touched. The result stops listening. */
export function onFocusLost(listener: () => void): () => void {
  // Android reports a pulled-down notification shade only as a blur.
  const events = Platform.OS === 'android' ? (['change', 'blur'] as const) : (['change'] as const);
  const subscriptions = events.map((event) =>
    AppState.addEventListener(event, (state) => state !== 'active' && listener()),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Calls back on each return from elsewhere, such as the system's settings or Android's quick switches. */
export function onFocusGained(listener: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
    ...(Platform.OS === 'android' ? [AppState.addEventListener('focus', () => listener())] : []),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
