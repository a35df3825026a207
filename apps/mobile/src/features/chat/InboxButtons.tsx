import { MAX_UNREAD_COUNTED } from '@convoy/contract';
import { t } from '@convoy/words';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { queries } from '@/data';
import { useOutboxItems } from '@/features/outbox/OutboxStatus';
import { type ColorRole, IconButton, Text, useColors } from '@/ui';

export function formatUnread(count: number): string {
  return count < MAX_UNREAD_COUNTED ? String(count) : `${MAX_UNREAD_COUNTED - 1}+`;
}

export function Count({
  count,
  color,
  style,
}: {
  count: number;
  color: ColorRole;
  style?: ViewStyle;
}): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.count, { backgroundColor: colors[color] }, style]}>
      <Text variant="labelSmall" color="onPrimary" allowFontScaling={false}>
        {formatUnread(count)}
      </Text>
    </View>
  );
}

function CountedButton({
  count = 0,
  color = 'primary',
  ...button
}: ComponentProps<typeof IconButton> & { count?: number; color?: ColorRole }): ReactNode {
  return (
    <View>
      <IconButton {...button} />
      {count > 0 && <Count count={count} color={color} style={styles.onButton} />}
    </View>
  );
}

/** For a tab's header. */
export function InboxButtons(): ReactNode {
  const threadCount = useQuery(queries.chat.countUnread.queryOptions()).data?.count;
  const noticeCount = useQuery(queries.notifications.countUnread.queryOptions()).data?.count;
  const refusedCount = useOutboxItems('message').filter(({ refusal }) => refusal).length;
  const messages =
    refusedCount > 0
      ? ({
          label: t('Messages, {refusedCount} not sent', { refusedCount }),
          count: refusedCount,
          color: 'error',
        } as const)
      : {
          label: threadCount ? t('Messages, {threadCount} unread', { threadCount }) : t('Messages'),
          count: threadCount,
        };
  return (
    <>
      <CountedButton
        icon="bell-outline"
        label={noticeCount ? t('Notifications, {noticeCount} unread', { noticeCount }) : t('Notifications')}
        count={noticeCount}
        onPress={() => router.push('/notifications')}
      />
      <CountedButton icon="message-outline" {...messages} onPress={() => router.push('/threads')} />
    </>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 18, paddingHorizontal: 4, paddingVertical: 1, borderRadius: 9, alignItems: 'center' },
  onButton: { position: 'absolute', top: 4, right: 2, pointerEvents: 'none' },
});
