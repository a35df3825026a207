import { type NotificationTopic, PushData } from '@convoy/contract';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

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
