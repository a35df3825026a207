import type { ExpoConfig } from 'expo/config';
import linkPaths from '../../packages/contract/src/link-paths.json';
import de from '../../packages/words/catalogues/de.json';
import es from '../../packages/words/catalogues/es.json';
import fr from '../../packages/words/catalogues/fr.json';

const APP_ID = process.env.APP_ID ?? 'app.carconvoy.social';
const BACKGROUND = '#0B0E11';
const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL;
// Both systems hand links to an app only for an HTTPS host named at build time.
const LINK_HOSTS = SERVER_URL?.startsWith('https:') ? [new URL(SERVER_URL).hostname] : [];

const HAS_CARPLAY = process.env.CARPLAY === '1';
// Android gets pushes only through Firebase.
const GOOGLE_SERVICES_FILE = process.env.GOOGLE_SERVICES_FILE || undefined;

type Use = 'Camera' | 'Microphone' | 'PhotoLibrary' | 'LocationWhenInUse' | 'LocationAlwaysAndWhenInUse';

/** What iOS says when it asks. It reads them from the app's bundle, so every language's are built in. */
function permissionTexts(t: (message: string) => string): Record<`NS${Use}UsageDescription`, string> {
  return {
    NSCameraUsageDescription: t('The camera scans the QR code of a convoy or a server.'),
    NSMicrophoneUsageDescription: t('The microphone carries your voice to your convoy. Nothing is recorded.'),
    NSPhotoLibraryUsageDescription: t('Choose photos and clips for your posts and your garage.'),
    NSLocationWhenInUseUsageDescription: t(
      'Your location guides you, records your drive and shows you to your convoy.',
    ),
    NSLocationAlwaysAndWhenInUseUsageDescription: t(
      'Guidance, recording and your convoy go on with the screen off, until the drive ends.',
    ),
  };
}

const ENGLISH = permissionTexts((message) => message);
const { NSCameraUsageDescription: CAMERA_USE, NSMicrophoneUsageDescription: MICROPHONE_USE } = ENGLISH;
const TRANSLATED = Object.entries<Record<string, string>>({ de, fr, es }).map(
  ([language, catalogue]) =>
    [language, { ios: permissionTexts((message) => catalogue[message] ?? message) }] as const,
);

const config: ExpoConfig = {
  name: 'Car Convoy Social',
  slug: 'car-convoy-social',
  version: '0.1.0',
  scheme: 'convoy',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: LINK_HOSTS.map((host) => `applinks:${host}`),
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BACKGROUND },
    // Backups would copy recorded drives and the queue off the phone.
    allowBackup: false,
    intentFilters: LINK_HOSTS.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: linkPaths.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  extra: {
    hasCarPlay: HAS_CARPLAY,
    hasFirebase: GOOGLE_SERVICES_FILE !== undefined,
    ...(process.env.EAS_PROJECT_ID && { eas: { projectId: process.env.EAS_PROJECT_ID } }),
  },
  locales: Object.fromEntries(TRANSLATED),
  web: { output: 'single', favicon: './public/icon-192.png' },
  plugins: [
    'expo-router',
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', ...TRANSLATED.map(([language]) => language)] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: ENGLISH.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: ENGLISH.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        // Asked for only by those who want Android Auto to start sharing from a pocket.
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-audio-api',
      {
        iosMicrophonePermission: MICROPHONE_USE,
        // These lists replace the plugin's own.
        androidFSTypes: ['mediaPlayback', 'microphone'],
        androidPermissions: [
          'RECORD_AUDIO',
          'FOREGROUND_SERVICE',
          'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
          'FOREGROUND_SERVICE_MICROPHONE',
        ].map((name) => `android.permission.${name}`),
        // Both would download binaries at build time.
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
    // Turning its microphone off would block the permission for voice too.
    [
      'expo-image-picker',
      {
        photosPermission: ENGLISH.NSPhotoLibraryUsageDescription,
        cameraPermission: CAMERA_USE,
        microphonePermission: MICROPHONE_USE,
      },
    ],
    'expo-notifications',
    'expo-iap',
    'expo-video',
    '@maplibre/maplibre-react-native',
    './plugins/with-storage-size.ts',
    './plugins/with-no-backup.ts',
    // iOS 27 ends an app that has no scenes at launch. CarPlay declares its own, and the two ways exclude each other.
    HAS_CARPLAY
      ? './plugins/with-carplay.ts'
      : ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BACKGROUND }],
    ['expo-camera', { cameraPermission: CAMERA_USE, microphonePermission: MICROPHONE_USE }],
  ],
};

export default config;
