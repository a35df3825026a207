import type { PushData, WebPushPayload } from '@convoy/contract';
import type { WorkerMessage } from '../src/platform/push-types';

declare const self: ServiceWorkerGlobalScope;

/** A page that is signed out, or shows a watch link, never answers. */
const ANSWER_TIMEOUT_MS = 3000;

/** The tap whose screen is still loading. That page marks it as read. */
let opening: PushData | null = null;

function ask(page: WindowClient, message: WorkerMessage): Promise<boolean | null> {
  const { port1, port2 } = new MessageChannel();
  page.postMessage(message, [port2]);
  return new Promise((resolve) => {
    port1.onmessage = ({ data }: MessageEvent<boolean>): void => resolve(data);
    setTimeout(() => resolve(null), ANSWER_TIMEOUT_MS);
  });
}

/** The one that last had the focus comes first. */
const openPages = (): Promise<readonly WindowClient[]> => self.clients.matchAll({ type: 'window' });

async function show({ title, body, tag, data: push }: WebPushPayload): Promise<void> {
  const inView = (await openPages()).find(({ visibilityState }) => visibilityState === 'visible');
  const isWanted = !inView || (await ask(inView, { type: 'may-interrupt', push })) !== false;
  // Safari ends the subscription of a site whose pushes show nothing, so an unwanted one is shown silently and closed.
  const options = { body, tag, data: push, icon: '/icon-192.png', silent: !isWanted, renotify: isWanted };
  await self.registration.showNotification(title, options);
  if (!isWanted) for (const shown of await self.registration.getNotifications({ tag })) shown.close();
}

/** An open page changes screen by itself, since loading it afresh would interrupt a drive or lose a draft. */
async function open(push: PushData): Promise<void> {
  const [page] = await openPages();
  if (page) {
    page.focus().catch((error: unknown) => console.warn('Could not bring the app forward', error));
    if (await ask(page, { type: 'tapped', push })) return;
  }
  opening = push;
  await (page ? page.navigate(push.path) : self.clients.openWindow(push.path));
}

export function handlePushes(): void {
  self.addEventListener('push', (event) => event.waitUntil(show(event.data?.json() as WebPushPayload)));
  self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(open(event.notification.data as PushData));
  });
  self.addEventListener('message', ({ data, source }) => {
    if (data !== 'listening' || !opening) return;
    source?.postMessage({ type: 'opened', push: opening } satisfies WorkerMessage);
    opening = null;
  });
}
