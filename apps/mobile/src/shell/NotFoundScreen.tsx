import { t } from '@convoy/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/ui';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title={t('Dead end')}>
      <EmptyState
        icon="sign-caution"
        title={t('There is nothing at this link')}
        message={t('It may be mistyped, or what it led to is gone.')}
        actions={[{ label: t('Go to the start'), onPress: () => router.replace('/') }]}
      />
    </Screen>
  );
}
