// Stands in for the native modules that every screen needs. Everything above them is the real app.
import { randomUUID as mockRandomUUID } from 'node:crypto';
import { runInThisContext } from 'node:vm';
import type * as Crypto from 'expo-crypto';
import type * as Notifications from 'expo-notifications';
import type * as SecureStore from 'expo-secure-store';
import type * as Speech from 'expo-speech';
import type * as Compressor from 'react-native-compressor';
import { Headers as ReactNativeHeaders, Request as ReactNativeRequest } from 'whatwg-fetch';
// By path, since the package's name resolves to a stub outside Node.
import WebSocket from '../../../../node_modules/ws/lib/websocket';

process.env.EXPO_PUBLIC_SERVER_URL = process.env.TEST_SERVER_URL;

// Requests are built by React Native's own class and unpacked as Expo's `fetch` does; Node then carries them.
const nodeFetch = runInThisContext('fetch');
Object.assign(globalThis, {
  WebSocket,
  Headers: ReactNativeHeaders,
  Request: ReactNativeRequest,
  fetch: (input, init) =>
    input instanceof ReactNativeRequest
      ? nodeFetch(input.url, {
          method: input.method,
          headers: [...input.headers],
          body: input._bodyInit,
          signal: input.signal,
          ...init,
        })
      : nodeFetch(input, init),
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', (): Partial<typeof Crypto> => ({ randomUUID: mockRandomUUID }));
jest.mock('expo-secure-store', (): Partial<typeof SecureStore> => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});
jest.mock('react-native-audio-api', () => ({
  ...require('react-native-audio-api/mock'),
  ...require('../fakes/audio').audioApi,
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  ...require('../fakes/location').location,
}));
jest.mock('expo-task-manager', () => require('../fakes/location').taskManager);
jest.mock('expo-speech', (): Partial<typeof Speech> => ({
  speak: jest.fn((_text, options) => void options?.onDone?.()),
}));
jest.mock('@maplibre/maplibre-react-native', () => require('../fakes/map').maplibre);
jest.mock('react-native-compressor', (): { Video: Pick<typeof Compressor.Video, 'compress'> } => ({
  Video: { compress: async (uri) => uri },
}));
// A build with no Expo project has no pushes, and needs only this at sign-out. The push test brings its own.
jest.mock('expo-notifications', (): Partial<typeof Notifications> => ({
  dismissAllNotificationsAsync: async () => {},
}));
jest.mock('expo-video', () => require('../fakes/video').video);
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: require('../fakes/location').appState,
}));
