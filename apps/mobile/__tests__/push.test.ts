import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { obtainPushToken, onPushTapped } from '@/platform/push';

const mockCalls = [];
const mockLaunchTap = { notificationId: '7b0c1f5e-2f43-4c57-9a57-0d5f3d8f6a11', path: '/threads/1' };
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { eas: { projectId: 'project' } } } },
}));
jest.mock('expo-notifications', (): Partial<typeof Notifications> => {
  let last = {
    notification: {
      request: {
        content: { data: { notificationId: '7b0c1f5e-2f43-4c57-9a57-0d5f3d8f6a11', path: '/threads/1' } },
      },
    },
  };
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler() {},
    setNotificationChannelAsync: async (id) => void mockCalls.push(id),
    requestPermissionsAsync: async () => (mockCalls.push('prompt'), { granted: true }),
    getExpoPushTokenAsync: async ({ projectId }) => ({
      type: 'expo',
      data: `ExponentPushToken[${projectId}]`,
    }),
    getLastNotificationResponse: () => last,
    clearLastNotificationResponse: () => void (last = null),
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
  };
});

test('Android’s channels exist before the prompt, and the tap that launched the app opens its screen once', async () => {
  expect(await obtainPushToken({ messages: 'Messages' })).toBe('ExponentPushToken[project]');
  expect(mockCalls).toEqual(Platform.OS === 'android' ? ['messages', 'prompt'] : ['prompt']);
  const open = jest.fn();
  onPushTapped(open)();
  onPushTapped(open)();
  expect(open.mock.calls).toEqual([[mockLaunchTap]]);
});
