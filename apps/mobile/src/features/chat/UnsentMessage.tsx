import type { OutboxItem } from '@convoy/client';
import { t } from '@convoy/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OutboxStatus } from '@/features/outbox/OutboxStatus';
import { Panel, SPACE, Text, Touchable } from '@/ui';

/** A queued or refused message in the inbox, where its thread may not be listed. */
export function UnsentMessage({ item }: { item: Extract<OutboxItem, { kind: 'message' }> }): ReactNode {
  return (
    <Panel testID="unsent-message" style={styles.panel}>
      <Touchable onPress={() => router.push(`/threads/${item.threadId}`)}>
        <Text variant="titleMedium" numberOfLines={1}>
          {item.threadTitle ? t('To {threadTitle}', { threadTitle: item.threadTitle }) : t('Your message')}
        </Text>
        <Text numberOfLines={2}>{item.body || t('Photo')}</Text>
      </Touchable>
      <OutboxStatus id={item.id} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs, marginHorizontal: SPACE.l, marginBottom: SPACE.s, padding: SPACE.m },
});
