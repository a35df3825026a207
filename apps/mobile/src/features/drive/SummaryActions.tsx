import { t } from '@convoy/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, layout } from '@/ui';

export function SummaryActions({
  driveId,
  isJustOver,
}: {
  driveId: string | undefined;
  isJustOver: boolean;
}): ReactNode {
  return (
    <View style={layout.wrap}>
      {isJustOver && (
        <Button
          kind="secondary"
          label={t('Done')}
          style={styles.action}
          onPress={() => router.dismissTo('/')}
        />
      )}
      {driveId && (
        <Button
          icon="share-outline"
          label={t('Post this drive')}
          style={styles.action}
          onPress={() => router.push({ pathname: '/posts/new', params: { driveId } })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
