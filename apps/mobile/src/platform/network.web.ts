import type { Network } from '@convoy/client';

// In Chromium, NetInfo listens only for changes of connection type and can miss going offline.
export const network: Network = {
  watch(listener) {
    const report = (): void => listener(navigator.onLine);
    const events = ['online', 'offline'];
    for (const event of events) window.addEventListener(event, report);
    report();
    return () => events.forEach((event) => window.removeEventListener(event, report));
  },
};
