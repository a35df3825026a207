import type { ExpoConfig } from 'expo/config';
import linkPaths from '../../packages/contract/src/link-paths.json';

const APP_ID = process.env.APP_ID ?? 'app.carconvoy.social';
const BACKGROUND = '#0B0E11';
const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL;
// Both systems hand links to an app only for an HTTPS host named at build time.
const LINK_HOSTS = SERVER_URL?.startsWith('https:') ? [new URL(SERVER_URL).hostname] : [];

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
  web: { output: 'single', favicon: './public/icon-192.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    [
      'expo-location',
      { locationWhenInUsePermission: 'Your convoy sees where you are while you drive with it.' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BACKGROUND }],
    ['expo-camera', { cameraPermission: 'The camera scans your server’s QR code.' }],
  ],
};

export default config;
