import type { PushData } from '@convoy/contract';

/** `needs-install` is an iPhone's browser, which pushes only to a web app on the Home Screen. */
export type PushPermission = 'granted' | 'can-ask' | 'denied' | 'needs-install' | 'unavailable';

/** From the service worker to a page. It answers the first two on the message's port. */
export interface WorkerMessage {
  /** `opened` is a tap for which the worker has already opened the screen. */
  type: 'may-interrupt' | 'tapped' | 'opened';
  push: PushData;
}
