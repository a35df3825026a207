import { create } from 'zustand';
// The browser offers to install only once, and soon after the page loads.
import './install';
import { log } from './log';

/** Whether the page could be loaded again with no network. */
export const useOpensOffline = create(() => false);

/** Installs the service worker that lets the web app open with no network. */
export function keepAppForOffline(): void {
  // Browsers refuse one on plain HTTP and on an untrusted certificate; the app then just needs a network to open.
  navigator.serviceWorker?.register('/service-worker.js').catch(log.failure('keep the app for offline use'));
  void navigator.serviceWorker?.ready.then(() => useOpensOffline.setState(true));
}
