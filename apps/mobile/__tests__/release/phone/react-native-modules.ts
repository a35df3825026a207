import reactNative from 'react-native/package.json';
import { SAFE_AREA, WINDOW } from './display';
import type { System } from './system';

type Done = (error?: null, result?: unknown) => void;

/** A module that is in neither list is absent, and the app fails on asking for it as it would on a phone. */
const INERT = [
  'AccessibilityInfo',
  'AccessibilityManager',
  'BlobModule',
  'Compressor',
  'DeviceEventManager',
  'I18nManager',
  'ImageLoader',
  'KeyboardObserver',
  'MLRNCameraModule',
  'MLRNGeoJSONSourceModule',
  'MLRNImagesModule',
  'MLRNLocationModule',
  'MLRNLogModule',
  'MLRNMapViewModule',
  'MLRNNetworkModule',
  'MLRNStaticMapModule',
  'MLRNTransformRequestModule',
  'MLRNVectorSourceModule',
  'NativeAnimatedModule',
  'NativeAnimatedTurboModule',
  'NativeIdleCallbacksCxx',
  'Networking',
  'NitroModules',
  'ReanimatedModule',
  'RNGestureHandlerModule',
  'RNSModule',
  'SettingsManager',
  'SoundManager',
  'StatusBarManager',
  'WorkletsModule',
];

function asyncStorage({ storage }: System): object {
  return {
    getAllKeys: (done: Done) => done(null, [...storage.keys()]),
    multiGet: (keys: string[], done: Done) =>
      done(
        null,
        keys.map((key) => [key, storage.get(key) ?? null]),
      ),
    multiSet: (pairs: [string, string][], done: Done) => (
      pairs.forEach((pair) => storage.set(...pair)),
      done()
    ),
    multiRemove: (keys: string[], done: Done) => (keys.forEach((key) => storage.delete(key)), done()),
  };
}

/** The native modules of React Native and of libraries written for it, but for those with a file of their own. */
export function reactNativeModules(system: System): Record<string, object> {
  const [major, minor, patch] = reactNative.version.split('.').map(Number);
  const constants = (values: object): object => ({ getConstants: () => values });
  const linking = { getInitialURL: async () => null };
  return {
    ...Object.fromEntries(INERT.map((name) => [name, {}])),
    Appearance: { getColorScheme: () => 'dark' },
    AppState: constants({ initialAppState: system.location.isAppOnScreen ? 'active' : 'background' }),
    DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    ExceptionsManager: {
      reportException: ({ message, stack }: { message: string; stack: object[] }) =>
        system.noteFault(`${message}\n${JSON.stringify(stack.slice(0, 5))}`),
    },
    IntentAndroid: linking,
    LinkingManager: linking,
    // Each flag keeps its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { has: () => true, get: () => () => undefined }),
    PlatformConstants: constants({
      reactNativeVersion: { major, minor, patch },
      ...(system.platform === 'ios' ? { osVersion: '26.0', interfaceIdiom: 'phone' } : { Version: 36 }),
    }),
    RNCAsyncStorage: asyncStorage(system),
    RNCNetInfo: {
      getCurrentState: async () => ({ type: 'wifi', isConnected: true, isInternetReachable: true }),
    },
    RNCSafeAreaContext: constants({ initialWindowMetrics: SAFE_AREA }),
    MLRNOfflineModule: { getPacks: async () => [], createPack: () => new Promise(() => {}) },
    SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
  };
}
