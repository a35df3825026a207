import { randomUUID } from 'node:crypto';
import appConfig from '../../../app.config';
import { Emitter, inert, InertObject } from './stub';
import type { System } from './system';

/** A module that is in neither list is absent, and the app fails on asking for it as it would on a phone. */
const INERT = [
  'ExpoApplication',
  'ExpoBackgroundNotificationTasksModule',
  'ExpoBadgeModule',
  'ExpoCamera',
  'ExpoDocumentPicker',
  'ExpoGlassEffect',
  'ExpoHaptics',
  'ExpoImageManipulator',
  'ExpoKeepAwake',
  'ExponentImagePicker',
  'ExpoNotificationCategoriesModule',
  'ExpoNotificationChannelGroupManager',
  'ExpoNotificationChannelManager',
  'ExpoNotificationPresenter',
  'ExpoNotificationScheduler',
  'ExpoNotificationsHandlerModule',
  'ExpoPushTokenManager',
  'ExpoRouter',
  'ExpoSharing',
  'ExpoSplashScreen',
  'ExpoSystemUI',
  'ExpoTopicSubscriptionModule',
  'ExpoUI',
  'NotificationsServerRegistrationModule',
];

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

/** The `expo` global, which holds the native modules of Expo's libraries. */
export function createExpo(
  system: System,
  more: Record<string, object>,
): { modules: Record<string, Emitter> } {
  const { keychain, location } = system;
  const definitions: Record<string, object> = {
    ...Object.fromEntries(INERT.map((name) => [name, {}])),
    ExpoAsset: { downloadAsync: async (url: string) => url },
    ExpoCrypto: { randomUUID },
    ExpoCryptoAES: { EncryptionKey: InertObject, SealedData: InertObject },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoIap: { ERROR_CODES: {}, fetchProducts: async () => [], getAvailableItems: async () => [] },
    ExpoImage: { Image: InertObject },
    ExpoLinking: { getLinkingURL: () => null },
    ExpoLocalization: {
      getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
      getCalendars: () => [{ timeZone: 'Europe/London', firstWeekday: 2, uses24hourClock: true }],
    },
    ExpoLocation: {
      ...location.calls,
      watchPositionImplAsync: async (watchId: number) =>
        location.watch((fix) =>
          modules.ExpoLocation?.emit('Expo.locationChanged', { watchId, location: fix }),
        ),
      removeWatchAsync: async () => location.watch(null),
    },
    // As the `carplay` profile builds it, so that a car can connect on iOS too.
    ExponentConstants: {
      executionEnvironment: 'bare',
      manifest: { ...appConfig, extra: { ...appConfig.extra, hasCarPlay: true } },
    },
    ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => GRANTED },
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
      setValueWithKeyAsync: async (value: string, key: string) => void keychain.set(key, value),
      deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
    },
    ExpoSpeech: {
      async speak(id: string, text: string) {
        system.spoken.push(text);
        setImmediate(() => modules.ExpoSpeech?.emit('Exponent.speakingDone', { id }));
      },
    },
    ExpoVideo: { VideoPlayer: class extends InertObject {}, VideoThumbnail: InertObject },
    FileSystem: {
      documentDirectory: 'file:///documents/',
      cacheDirectory: 'file:///cache/',
      FileSystemFile: InertObject,
      FileSystemDirectory: InertObject,
    },
    ...more,
  };
  const modules: Record<string, Emitter> = Object.fromEntries(
    Object.entries(definitions).map(([name, own]) => [
      name,
      inert(Object.assign(new Emitter(), { __expo_module_name__: name, ViewPrototypes: {} }, own)),
    ]),
  );
  const runtime = {
    EventEmitter: Emitter,
    NativeModule: class extends Emitter {},
    SharedObject: class extends Emitter {},
    SharedRef: class extends Emitter {},
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
  return { ...runtime, modules };
}
