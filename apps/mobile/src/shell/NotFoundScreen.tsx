import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/ui';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Dead end">
      <EmptyState
        icon="sign-caution"
        title="There is nothing at this link"
        message="It may be mistyped, or what it led to is gone."
        actions={[{ label: 'Go to the start', onPress: () => router.replace('/') }]}
      />
    </Screen>
  );
}
