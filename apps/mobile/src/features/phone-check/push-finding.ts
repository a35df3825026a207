import { t } from '@convoy/words';
import { enablePushes, type PushStatus } from '@/features/notifications/push-status';
import { action, blocked, type Finding } from './finding';

export function findNotifications(status: PushStatus, install: (() => void) | null): Finding {
  switch (status) {
    case 'on':
      return { result: 'passed', message: t('Allowed.') };
    case 'checking':
      return { result: 'noted', message: t('Checking…') };
    case 'unavailable':
      return { result: 'noted', message: t('Notifications show only inside the app here.') };
    case 'denied':
      return blocked(enablePushes);
    case 'can-ask':
      return {
        result: 'failed',
        message: t('They tell you when the convoy starts.'),
        action: action(t('Turn on'), enablePushes),
      };
    case 'failed':
      return {
        result: 'failed',
        message: t('Notifications could not be set up.'),
        action: action(t('Try again'), enablePushes),
      };
    case 'needs-install':
      return {
        result: 'failed',
        message: t('Notifications need the app on your Home Screen.'),
        action: install ? { label: t('Show me how'), onPress: install } : undefined,
      };
  }
}
