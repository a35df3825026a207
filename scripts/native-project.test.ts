import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { MOBILE_DIR } from './expo';

const CAR_LIBRARY = '@iternio/react-native-auto-play';

/** Generates the iOS and Android projects' text in a scratch copy of the app. It needs no native SDK. */
async function prebuild(environment) {
  await mkdir(join(MOBILE_DIR, '../../.cache'), { recursive: true });
  const cwd = await mkdtemp(resolve(MOBILE_DIR, '../../.cache/prebuild-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins', 'tsconfig.json'])
    await cp(join(MOBILE_DIR, name), join(cwd, name), { recursive: true });
  const env = { ...process.env, ...environment, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  await promisify(execFile)(
    resolve('node_modules/.bin/expo'),
    ['prebuild', '--no-install', '--template', resolve('node_modules/expo/template.tgz')],
    { cwd, env },
  );
  const { stdout: linked } = await promisify(execFile)(
    resolve('node_modules/.bin/expo-modules-autolinking'),
    ['react-native-config', '--platform', 'ios', '--json'],
    { cwd: MOBILE_DIR, env },
  );
  const read = (path) => readFile(join(cwd, path), 'utf8');
  return {
    plist: await read('ios/CarConvoySocial/Info.plist'),
    entitlements: await read('ios/CarConvoySocial/CarConvoySocial.entitlements'),
    appDelegate: await read('ios/CarConvoySocial/AppDelegate.swift'),
    manifest: await read('android/app/src/main/AndroidManifest.xml'),
    gradle: await read('android/gradle.properties'),
    iosLibraries: Object.keys(JSON.parse(linked).dependencies),
  };
}

test('the projects declare background location, voice and links, and no CarPlay', async () => {
  const { plist, entitlements, appDelegate, manifest, gradle, iosLibraries } = await prebuild({
    EXPO_PUBLIC_SERVER_URL: 'https://convoy.example.org',
  });
  for (const key of [
    'LocationWhenInUse',
    'LocationAlwaysAndWhenInUse',
    'Microphone',
    'PhotoLibrary',
    'Camera',
  ])
    expect(plist).toContain(`NS${key}UsageDescription`);
  for (const mode of ['location', 'audio'])
    expect(/UIBackgroundModes<\/key>(.*?)<\/array>/s.exec(plist)[1]).toContain(`<string>${mode}</string>`);
  for (const name of [
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE_LOCATION',
    'RECORD_AUDIO',
    'FOREGROUND_SERVICE_MICROPHONE',
  ])
    expect(manifest).toContain(`<uses-permission android:name="android.permission.${name}"/>`);
  expect(manifest).toMatch(/foregroundServiceType="[^"]*microphone/);
  expect(manifest).toContain('android:pathPrefix="/join/"');
  expect(entitlements).toContain('applinks:convoy.example.org');
  expect(plist + entitlements + appDelegate).not.toMatch(/carplay|autoplay/i);
  expect(iosLibraries).not.toContain(CAR_LIBRARY);
  expect(gradle).toContain('AsyncStorage_db_size_in_MB=200');
});

test('CARPLAY=1 adds the entitlement, the scenes and the root view', async () => {
  const { plist, entitlements, appDelegate, iosLibraries } = await prebuild({ CARPLAY: '1' });
  expect(entitlements).toContain('com.apple.developer.carplay-maps');
  for (const delegate of ['HeadUnitSceneDelegate', 'WindowApplicationSceneDelegate'])
    expect(plist).toContain(delegate);
  expect(appDelegate.match(/func getRootViewForAutoplay/g)).toHaveLength(1);
  expect(appDelegate).toMatch(/ExpoReactNativeFactoryDelegate \{\s+override func customize/);
  expect(iosLibraries).toContain(CAR_LIBRARY);
});
