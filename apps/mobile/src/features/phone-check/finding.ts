import type { PhoneCheck } from '@convoy/contract';
import { t } from '@convoy/words';
import { Linking, Platform } from 'react-native';
import { type Action, attempt, type IconName } from '@/ui';

/** What one check found. `noted` is neither: it is still running, or is a limit that nobody can mend. */
export interface Finding {
  result: 'passed' | 'failed' | 'noted';
  message: string;
  action?: Action;
}

export const CHECK_ICONS: Record<PhoneCheck, IconName> = {
  location: 'crosshairs-gps',
  'locked-screen': 'cellphone-lock',
  sound: 'volume-high',
  'offline-map': 'cloud-download-outline',
  microphone: 'microphone-outline',
  notifications: 'bell-outline',
};

export function nameOfCheck(check: PhoneCheck): string {
  return {
    location: t('Precise location'),
    'locked-screen': t('Locked screen'),
    sound: t('Sound'),
    'offline-map': t('Offline map'),
    microphone: t('Microphone'),
    notifications: t('Notifications'),
  }[check];
}

export function action(label: string, run: () => Promise<unknown>): Action {
  return { label, onPress: () => attempt(run()) };
}

/** A refusal that only the system's or the browser's settings can undo. A page cannot open those. */
export function blocked(checkAgain: () => Promise<unknown>): Finding {
  return Platform.OS === 'web'
    ? {
        result: 'failed',
        message: t('Blocked. Allow it in the browser’s site settings.'),
        action: action(t('Check again'), checkAgain),
      }
    : { result: 'failed', message: t('Blocked for this app.'), action: toSettings() };
}

export function toSettings(): Action {
  return action(t('Settings'), () => Linking.openSettings());
}
