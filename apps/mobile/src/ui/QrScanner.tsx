import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { CodeCamera } from '@/platform/CodeCamera';
import { EmptyState } from './EmptyState';
import { RADIUS } from './layout';

/** Calls `onScan` for every frame that holds a code, until it is unmounted. */
export function QrScanner({ onScan }: { onScan: (text: string) => void }): ReactNode {
  const whenRefused = (
    <EmptyState
      icon="camera-off"
      title={t('The camera is off')}
      message={t('Allow it to scan a code.')}
      actions={[{ label: t('Open Settings'), onPress: () => void Linking.openSettings() }]}
    />
  );
  return <CodeCamera {...{ onScan, whenRefused }} style={styles.viewfinder} />;
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1, borderRadius: RADIUS, overflow: 'hidden' },
});
