import type { Api } from '@convoy/client';
import { type NotificationTopic, PushData } from '@convoy/contract';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushPermission } from './push-types';

/** A phone app may show the system's question at once, where a browser needs a tap. */
export const ASKS_WITHOUT_TAP: boolean = true;

const build = Constants.expoConfig?.extra as
  { eas?: { projectId?: string }; hasFirebase?: boolean } | undefined;
/** A build gets no pushes unless it belongs to an Expo project, and on Android to a Firebase one. */
const projectId = Platform.OS === 'ios' || build?.hasFirebase ? build?.eas?.projectId : undefined;

/** Decides for pushes that arrive while the app is open; the app's own list has them all. The result undoes it. */
export function showPushesWhen(isWanted: (data: PushData) => boolean): () => void {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const { data } = PushData.safeParse(request.content.data);
      const isShown = data !== undefined && isWanted(data);
      // Android shows no banner without the sound.
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });
  return () => Notifications.setNotificationHandler(null);
}

export function stopPushes(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

export async function readPushPermission(): Promise<PushPermission> {
  if (!projectId) return 'unavailable';
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'can-ask' : 'denied';
}

/** Android lists these in the system's settings. Naming one again changes only its name. */
export async function nameChannels(names: Record<NotificationTopic, string>): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [topic, name] of Object.entries(names))
    await Notifications.setNotificationChannelAsync(topic, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
}

/** `channels` gives each topic's name. The system shows no question that it has already had answered. */
export async function askForPushes(channels: Record<NotificationTopic, string>): Promise<void> {
  if (!projectId) return;
  // Android shows its prompt only once a channel exists.
  await nameChannels(channels);
  await Notifications.requestPermissionsAsync();
}

export async function registerForPushes(api: Api['notifications']): Promise<void> {
  const { data: token } = await Notifications.getExpoPushTokenAsync({ projectId });
  await api.registerPushToken({ token });
}

/** Includes the tap that launched the app. The result stops listening. */
export function onPushTapped(listener: (data: PushData, isAlreadyOpen?: boolean) => void): () => void {
  const take = (response: Notifications.NotificationResponse | null): void => {
    const { data } = PushData.safeParse(response?.notification.request.content.data);
    if (!data) return;
    Notifications.clearLastNotificationResponse();
    listener(data);
  };
  take(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
