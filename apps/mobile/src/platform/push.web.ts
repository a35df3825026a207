import type { Api } from '@convoy/client';
import { type NotificationTopic, type PushData, WebPushSubscription } from '@convoy/contract';
import { installing } from './install';
import { log } from './log';
import type { PushPermission, WorkerMessage } from './push-types';

export const ASKS_WITHOUT_TAP: boolean = false;

/** Browsers have no service worker on plain HTTP. */
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

export async function readPushPermission(): Promise<PushPermission> {
  if (installing.getState().way === 'iphone-steps') return 'needs-install';
  if (!workers || !('PushManager' in window)) return 'unavailable';
  return Notification.permission === 'default' ? 'can-ask' : Notification.permission;
}

/** A browser has no channels. */
export async function nameChannels(_names: Record<NotificationTopic, string>): Promise<void> {}

/** Safari and Firefox ask only when this is called straight from a tap. */
export async function askForPushes(_channels: Record<NotificationTopic, string>): Promise<void> {
  await Notification.requestPermission();
}

function serverKeyOf({ options }: PushSubscription): string {
  const base64 = btoa(String.fromCharCode(...new Uint8Array(options.applicationServerKey ?? [])));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export async function registerForPushes(api: Api['notifications']): Promise<void> {
  // Where the browser refuses the worker, this fails and `ready` would wait for ever.
  await navigator.serviceWorker.register('/service-worker.js');
  const [{ publicKey }, { pushManager }] = await Promise.all([
    api.webPushKey(),
    navigator.serviceWorker.ready,
  ]);
  let subscription = await pushManager.getSubscription();
  // A server that was set up anew has a new key, and a push service takes only the one subscribed with.
  if (!subscription || serverKeyOf(subscription) !== publicKey) {
    await subscription?.unsubscribe();
    subscription = await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: publicKey });
  }
  await api.subscribeToWebPush(WebPushSubscription.parse(subscription.toJSON()));
}

/** Takes effect with no signal too, when the server has not yet heard of the sign-out. */
export async function stopPushes(): Promise<void> {
  if ((await readPushPermission()) !== 'granted') return;
  const registration = await workers?.getRegistration();
  if (!registration) return;
  for (const shown of await registration.getNotifications()) shown.close();
  // Not awaited, since the browser may wait for its push service.
  (await registration.pushManager.getSubscription())
    ?.unsubscribe()
    .catch(log.failure('end the push subscription'));
}

function onWorkerMessage(
  types: WorkerMessage['type'][],
  answer: (message: WorkerMessage) => boolean,
): () => void {
  const take = ({ data, ports }: MessageEvent<WorkerMessage>): void => {
    if (!types.includes(data.type)) return;
    const reply = answer(data);
    ports[0]?.postMessage(reply);
  };
  workers?.addEventListener('message', take);
  return () => workers?.removeEventListener('message', take);
}

export function onPushTapped(listener: (data: PushData, isAlreadyOpen?: boolean) => void): () => void {
  workers?.controller?.postMessage('listening');
  return onWorkerMessage(['tapped', 'opened'], ({ type, push }) => {
    listener(push, type === 'opened');
    return true;
  });
}

export function showPushesWhen(isWanted: (data: PushData) => boolean): () => void {
  return onWorkerMessage(['may-interrupt'], ({ push }) => isWanted(push));
}
