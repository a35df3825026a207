import type { LocationAccess } from '@convoy/core';
import { t } from '@convoy/words';
import { Platform } from 'react-native';
import { driver } from '@/driver';
import { CAN_TRACK_IN_BACKGROUND, stopTrackingWhenLocked } from '@/platform/location';
import { unlockForDrive } from '@/platform/unlock';
import { askForBackground, askForLocation } from './ask-location';
import { action, blocked, type Finding, toSettings } from './finding';

function findAllowed(): Finding {
  return Platform.OS === 'web'
    ? {
        result: 'noted',
        message: t('Allowed. Check in your phone’s settings that the browser gets precise location.'),
      }
    : { result: 'passed', message: t('Allowed.') };
}

export function findLocation(access: LocationAccess, hasGpsFailed: boolean): Finding {
  switch (access) {
    case 'undetermined':
      return {
        result: 'failed',
        message: t('Needed for directions, and for the convoy to see you.'),
        action: action(t('Allow'), askForLocation),
      };
    case 'denied':
      return blocked(askForLocation);
    case 'approximate':
      return {
        result: 'failed',
        message: t('It is only approximate, so it is not shared.'),
        action: toSettings(),
      };
    case 'off':
      return {
        result: 'failed',
        message: t('Location is switched off on this phone.'),
        action: Platform.OS === 'android' ? action(t('Turn on'), askForLocation) : toSettings(),
      };
    default:
      return hasGpsFailed
        ? {
            result: 'failed',
            message: t('The GPS did not start.'),
            action: action(t('Try again'), askForLocation),
          }
        : findAllowed();
  }
}

async function forbidWhenLocked(): Promise<void> {
  await stopTrackingWhenLocked();
  await driver.drive.recheckLocation();
}

export function findLockedScreen(access: LocationAccess, mayScreenSleep: boolean): Finding {
  if (!CAN_TRACK_IN_BACKGROUND)
    return mayScreenSleep
      ? {
          result: 'failed',
          message: t('The screen may sleep, which stops sharing. Turn off battery saving.'),
          action: { label: t('Try again'), onPress: unlockForDrive },
        }
      : {
          result: 'noted',
          message: t('A browser shares only while this page is on screen, so keep it open.'),
        };
  if (access === 'background')
    return {
      result: 'passed',
      message: t('Sharing and directions go on.'),
      action: action(t('Turn off'), forbidWhenLocked),
    };
  return access === 'foreground'
    ? {
        result: 'failed',
        message: t('Sharing and directions stop when it locks.'),
        action: action(t('Change'), askForBackground),
      }
    : { result: 'noted', message: t('It needs your location first.') };
}
