import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/ui';

export function DriveTabScreen(): ReactNode {
  return (
    <Screen title="Drive" isTab>
      <EmptyState icon="steering" title="No convoys yet" message="Start one, or join with a code." />
    </Screen>
  );
}
