import { MAX_UNREAD_COUNTED, type Thread } from '@convoy/contract';
import { t } from '@convoy/words';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { byCursor, type Cursor, queries, useFreshPages, useUser } from '@/data';
import { useOutboxItems } from '@/features/outbox/OutboxStatus';
import {
  Avatar,
  type ColorRole,
  EmptyState,
  formatAgo,
  Icon,
  IconButton,
  layout,
  PagedList,
  RADIUS,
  Screen,
  SPACE,
  Text,
  Touchable,
  useColors,
} from '@/ui';
import { UnsentMessage } from './UnsentMessage';

const PICTURE_SIZE = 48;

export function formatUnread(count: number): string {
  return count < MAX_UNREAD_COUNTED ? String(count) : `${MAX_UNREAD_COUNTED - 1}+`;
}

function Count({ count, color, style }: { count: number; color: ColorRole; style?: ViewStyle }): ReactNode {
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

function previewOf({ kind, lastMessage }: Thread, userId: string): string {
  if (!lastMessage) return t('No messages yet');
  const words = lastMessage.body.replace(/\s+/g, ' ') || t('Photo');
  if (lastMessage.senderId === userId) return t('You: {words}', { words });
  return kind === 'direct' ? words : `@${lastMessage.senderHandle}: ${words}`;
}

function ThreadRow({ thread }: { thread: Thread }): ReactNode {
  const { id, kind, title, peer, unreadCount, isMuted, lastMessageAt } = thread;
  const colors = useColors();
  const preview = previewOf(thread, useUser().id);
  const spoken = [
    title,
    unreadCount > 0 && t('{unreadCount} unread', { unreadCount }),
    isMuted && t('muted'),
    preview,
    formatAgo(lastMessageAt),
  ];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => router.push(`/threads/${id}`)}
    >
      {peer ? (
        <Avatar person={peer} size={PICTURE_SIZE} />
      ) : (
        <View style={[styles.kind, { backgroundColor: colors.surfaceVariant }]}>
          <Icon name={kind === 'club' ? 'shield-outline' : 'steering'} size={26} />
        </View>
      )}
      <View style={layout.fill}>
        <View style={layout.row}>
          <Text variant="titleMedium" numberOfLines={1} style={layout.fill}>
            {title}
          </Text>
          <Text variant="bodySmall" muted>
            {formatAgo(lastMessageAt)}
          </Text>
        </View>
        <View style={layout.row}>
          <Text variant="bodyMedium" muted={unreadCount === 0} numberOfLines={1} style={layout.fill}>
            {preview}
          </Text>
          {isMuted && <Icon name="bell-off-outline" size={18} />}
          {unreadCount > 0 && <Count count={unreadCount} color={isMuted ? 'outline' : 'primary'} />}
        </View>
      </View>
    </Touchable>
  );
}

export function InboxScreen(): ReactNode {
  const threads = useFreshPages(
    queries.chat.inbox.infiniteOptions({ ...byCursor, input: (cursor: Cursor) => ({ cursor }) }),
  );
  const unsent = useOutboxItems('message');
  return (
    <Screen
      title={t('Messages')}
      body="list"
      actions={
        <IconButton
          icon="square-edit-outline"
          label={t('Find a driver to message')}
          onPress={() => router.push('/drivers')}
        />
      }
    >
      <PagedList
        query={threads}
        keyOf={({ id }) => id}
        ListHeaderComponent={
          <>
            {unsent.map((item) => (
              <UnsentMessage key={item.id} item={item} />
            ))}
          </>
        }
        empty={
          unsent.length > 0 ? null : (
            <EmptyState
              icon="message-outline"
              title={t('No conversations yet')}
              message={t('Message a driver from their profile. Clubs and convoys have their own chat.')}
              actions={[{ label: t('Find drivers'), onPress: () => router.push('/drivers') }]}
            />
          )
        }
        renderItem={({ item }) => <ThreadRow thread={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 18, paddingHorizontal: 4, paddingVertical: 1, borderRadius: 9, alignItems: 'center' },
  onButton: { position: 'absolute', top: 4, right: 2, pointerEvents: 'none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  kind: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
