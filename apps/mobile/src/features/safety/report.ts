import type { Person, ReportKind } from '@convoy/contract';
import { t } from '@convoy/words';
import { router } from 'expo-router';
import { driver } from '@/driver';
import { attempt, confirm, type MenuAction } from '@/ui';

export function reportAction(kind: ReportKind, targetId: string): MenuAction {
  return {
    label: t('Report'),
    icon: 'flag-outline',
    onPress: () => router.push({ pathname: '/report', params: { kind, targetId } }),
  };
}

export function blockAction({ id, handle }: Person, onBlocked?: () => void): MenuAction {
  const block = async (): Promise<void> => {
    const message = t('You will not see or hear each other anywhere in the app. They are not told.');
    if (
      !(await confirm({
        title: t('Block @{handle}?', { handle }),
        message,
        action: t('Block'),
        isDestructive: true,
      }))
    )
      return;
    await driver.api.people.setBlock({ id, isOn: true });
    onBlocked?.();
    await driver.session.refreshUser();
  };
  return {
    label: t('Block @{handle}', { handle }),
    icon: 'account-cancel-outline',
    isDestructive: true,
    onPress: () => attempt(block()),
  };
}
