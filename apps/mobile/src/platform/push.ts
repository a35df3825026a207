import { type NotificationTopic, PushData } from '@convoy/contract';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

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

export function clearShownPushes(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

/** Null when the user says no, or the build belongs to no Expo project. `channels` gives each topic's name. */
export async function obtainPushToken(channels: Record<NotificationTopic, string>): Promise<string | null> {
  const projectId = (Constants.expoConfig?.extra as { eas?: { projectId?: string } } | undefined)?.eas
    ?.projectId;
  if (!projectId) return null;
  // Android shows its prompt only once a channel exists.
  if (Platform.OS === 'android') {
    for (const [topic, name] of Object.entries(channels))
      await Notifications.setNotificationChannelAsync(topic, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
  }
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? (await Notifications.getExpoPushTokenAsync({ projectId })).data : null;
}

/** Includes the tap that launched the app. The result stops listening. */
export function onPushTapped(listener: (data: PushData) => void): () => void {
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
