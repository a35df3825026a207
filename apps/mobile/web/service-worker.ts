import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, type PrecacheEntry, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';
import { handlePushes } from './pushes';

declare const self: ServiceWorkerGlobalScope;
/** The app's own files; the web build fills this in. */
declare const APP_FILES: PrecacheEntry[];

// Pages come from the network when there is one, so that a new release is never a reload behind.
const pages = new NetworkOnly({
  networkTimeoutSeconds: 4,
  plugins: [new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
});
registerRoute(new NavigationRoute(pages, { denylist: [/^\/api\//] }));
precacheAndRoute(APP_FILES);

handlePushes();

void self.skipWaiting();
clientsClaim();
