import type { LocationAccess, LocationSource } from '@convoy/client';
import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';
import { log } from '../log';
import { storage } from '../storage';

/** Present once the driver has said yes to the app's own question. The system's "While using" is enough for that. */
const WHEN_LOCKED_KEY = 'location-when-locked';

export const isAppOnScreen = (): boolean => AppState.currentState !== 'background';

export async function locationAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (status !== Location.PermissionStatus.GRANTED)
    return status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return (await storage.getItem(WHEN_LOCKED_KEY)) ? 'background' : 'foreground';
}

export const requestLocationAccess: LocationSource['requestAccess'] = async (level) => {
  if (level === 'background') await storage.setItem(WHEN_LOCKED_KEY, 'true');
  const access = await locationAccess();
  // Android answers a request only once the app is on screen, which from a car's display may be never.
  if (access === 'foreground' || access === 'background' || !isAppOnScreen()) return access;
  await Location.requestForegroundPermissionsAsync();
  // Android offers to turn the switch on, and rejects if the driver declines.
  if (access === 'off' && Platform.OS === 'android')
    await Location.enableNetworkProviderAsync().catch(log.failure('turn on Location'));
  return locationAccess();
};

export function forbidWhenLocked(): Promise<void> {
  return storage.removeItem(WHEN_LOCKED_KEY);
}

/** Whether the system allows location "all the time", without which Android starts no task from a pocket. */
export async function isAlwaysAllowed(): Promise<boolean> {
  return (await Location.getBackgroundPermissionsAsync()).granted;
}

export async function requestAlways(): Promise<void> {
  await Location.requestBackgroundPermissionsAsync();
}
