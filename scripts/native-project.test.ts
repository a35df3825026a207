import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import eas from '../apps/mobile/eas.json';
import { MOBILE_DIR } from './expo';

const CAR_LIBRARY = '@iternio/react-native-auto-play';
const FIREBASE = JSON.stringify({ project_info: { project_id: 'convoy-example' } });
const OPERATORS_VARIABLES = {
  EXPO_PUBLIC_SERVER_URL: 'https://convoy.example.org',
  GOOGLE_SERVICES_FILE: './firebase.json',
};

const run = (program, args, options) =>
  promisify(execFile)(resolve('node_modules/.bin', program), args, options);

/** Generates the iOS and Android projects' text in a scratch copy of the app. It needs no native SDK. */
async function prebuild(variables) {
  await mkdir('.cache', { recursive: true });
  const cwd = await mkdtemp(resolve('.cache/prebuild-'));
  const read = (path) => (existsSync(join(cwd, path)) ? readFileSync(join(cwd, path), 'utf8') : null);
  try {
    for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins', 'tsconfig.json'])
      await cp(join(MOBILE_DIR, name), join(cwd, name), { recursive: true });
    await writeFile(join(cwd, 'firebase.json'), FIREBASE);
    const env = { ...process.env, ...variables, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
    const template = resolve('node_modules/expo/template.tgz');
    await run('expo', ['prebuild', '--no-install', '--template', template], { cwd, env });
    const { stdout: linked } = await run(
      'expo-modules-autolinking',
      ['react-native-config', '--platform', 'ios', '--json'],
      { cwd: MOBILE_DIR, env },
    );
    return {
      plist: read('ios/CarConvoySocial/Info.plist'),
      entitlements: read('ios/CarConvoySocial/CarConvoySocial.entitlements'),
      appDelegate: read('ios/CarConvoySocial/AppDelegate.swift'),
      iosLibraries: Object.keys(JSON.parse(linked).dependencies),
      manifest: read('android/app/src/main/AndroidManifest.xml'),
      gradleProperties: read('android/gradle.properties'),
      appGradle: read('android/app/build.gradle'),
      firebase: read('android/app/google-services.json'),
    };
  } finally {
    await rm(cwd, { recursive: true });
  }
}

function profileNamed(name) {
  const own = eas.build[name];
  const base = own.extends ? profileNamed(own.extends) : {};
  return { ...base, ...own, env: { ...base.env, ...own.env } };
}

// Only a profile's variables reach `prebuild`, so profiles with the same ones share a run.
const projects = {};

describe.each(Object.keys(eas.build))('the %s profile', (name) => {
  const { env, environment } = profileNamed(name);
  let project;
  beforeAll(async () => {
    project = await (projects[JSON.stringify(env)] ??= prebuild({ ...OPERATORS_VARIABLES, ...env }));
  }, 180_000);

  test('names the EAS environment that holds the build variables, since the shell’s do not travel', () => {
    expect(['development', 'preview', 'production']).toContain(environment);
  });

  test('declares background location, voice and links', () => {
    const { plist, entitlements, manifest, gradleProperties } = project;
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
    for (const permission of [
      'ACCESS_FINE_LOCATION',
      'ACCESS_BACKGROUND_LOCATION',
      'FOREGROUND_SERVICE_LOCATION',
      'RECORD_AUDIO',
      'FOREGROUND_SERVICE_MICROPHONE',
    ])
      expect(manifest).toContain(`<uses-permission android:name="android.permission.${permission}"/>`);
    expect(manifest).toMatch(/foregroundServiceType="[^"]*microphone/);
    expect(manifest).toContain('android:pathPrefix="/join/"');
    expect(entitlements).toContain('applinks:convoy.example.org');
    expect(gradleProperties).toContain('AsyncStorage_db_size_in_MB=200');
  });

  test('refuses backups over the wish of any library', () => {
    const [application] = /<application [^>]*>/.exec(project.manifest);
    expect(application).toContain('android:allowBackup="false"');
    expect(application).toMatch(/tools:replace="[^"]*android:allowBackup/);
    expect(project.manifest).toContain('xmlns:tools=');
  });

  test('sets up Firebase for Android’s pushes', () => {
    expect(project.firebase).toBe(FIREBASE);
    expect(project.appGradle).toContain('com.google.gms.google-services');
  });

  if (env.CARPLAY === '1') {
    test('has CarPlay’s entitlement, scenes and root view, and starts with no phone scene', () => {
      const { plist, entitlements, appDelegate, iosLibraries } = project;
      expect(entitlements).toContain('com.apple.developer.carplay-maps');
      for (const delegate of ['HeadUnitSceneDelegate', 'WindowApplicationSceneDelegate'])
        expect(plist).toContain(delegate);
      expect(plist).not.toContain('EXExpoAppSceneDelegate');
      expect(appDelegate).toContain('factory.startReactNative');
      expect(appDelegate.match(/func getRootViewForAutoplay/g)).toHaveLength(1);
      expect(appDelegate).toMatch(/ExpoReactNativeFactoryDelegate \{\s+override func customize/);
      expect(iosLibraries).toContain(CAR_LIBRARY);
    });
  } else {
    test('starts React Native from a scene, once, and has nothing of CarPlay', () => {
      const { plist, entitlements, appDelegate, iosLibraries } = project;
      expect(plist).toMatch(/UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s);
      expect(appDelegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
      expect(appDelegate).not.toContain('startReactNative');
      expect(plist + entitlements + appDelegate).not.toMatch(/carplay|autoplay/i);
      expect(iosLibraries).not.toContain(CAR_LIBRARY);
    });
  }
});
