import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { askForPushes, onPushTapped, registerForPushes, showPushesWhen } from '@/platform/push';

const mockCalls = [];
let mockHandler: Notifications.NotificationHandler | null = null;
const mockLaunchTap = { notificationId: '7b0c1f5e-2f43-4c57-9a57-0d5f3d8f6a11', path: '/threads/1' };
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { eas: { projectId: 'project' }, hasFirebase: true } } },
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
    setNotificationHandler: (handler) => void (mockHandler = handler),
    setNotificationChannelAsync: async (id) => void mockCalls.push(id),
    getPermissionsAsync: async () => ({ granted: true }),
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
  await askForPushes({ messages: 'Messages' });
  const registerPushToken = jest.fn();
  await registerForPushes({ registerPushToken });
  expect(registerPushToken.mock.calls).toEqual([[{ token: 'ExponentPushToken[project]' }]]);
  expect(mockCalls).toEqual(Platform.OS === 'android' ? ['messages', 'prompt'] : ['prompt']);
  const open = jest.fn();
  onPushTapped(open)();
  onPushTapped(open)();
  expect(open.mock.calls).toEqual([[mockLaunchTap]]);
});

test('a push that reaches the open app is shown with the sound that Android needs for a banner, or not at all', async () => {
  const stop = showPushesWhen(({ path }) => path !== '/threads/1');
  const behaviourFor = (path) =>
    mockHandler.handleNotification({ request: { content: { data: { ...mockLaunchTap, path } } } });
  expect(await behaviourFor('/threads/2')).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  expect(Object.values(await behaviourFor('/threads/1'))).not.toContain(true);
  stop();
  expect(mockHandler).toBeNull();
});

test('an Android build without Firebase says that it gets no pushes', async () => {
  jest.resetModules();
  require('expo-constants').default.expoConfig.extra.hasFirebase = false;
  expect(await require('@/platform/push').readPushPermission()).toBe(
    Platform.OS === 'android' ? 'unavailable' : 'granted',
  );
});
