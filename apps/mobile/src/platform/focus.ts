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
