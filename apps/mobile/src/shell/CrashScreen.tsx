import { t } from '@convoy/words';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { PaperProvider, Surface } from 'react-native-paper';
import { EmptyState, layout } from '@/ui';
import { usePreferredTheme } from '@/ui/theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <PaperProvider theme={usePreferredTheme()}>
      <Surface style={layout.fill}>
        <EmptyState
          icon="car-wrench"
          title={t('This screen broke down')}
          message={error.message}
          actions={[{ label: t('Retry'), onPress: () => void retry() }]}
        />
      </Surface>
    </PaperProvider>
  );
}
