import { MAX_UNREAD_COUNTED, type Thread } from '@convoy/contract';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { byCursor, type Cursor, queries, queryClient } from '@/data';
import {
  Avatar,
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

const PICTURE_SIZE = 48;

export function formatUnread(count: number): string {
  return count < MAX_UNREAD_COUNTED ? String(count) : `${MAX_UNREAD_COUNTED - 1}+`;
}

function Count({
  count,
  isQuiet,
  style,
}: {
  count: number;
  isQuiet?: boolean;
  style?: ViewStyle;
}): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.count, { backgroundColor: isQuiet ? colors.outline : colors.primary }, style]}
    >
      <Text variant="labelSmall" color="onPrimary" allowFontScaling={false}>
        {formatUnread(count)}
      </Text>
    </View>
  );
}

function CountedButton({
  count = 0,
  label,
  ...button
}: ComponentProps<typeof IconButton> & { count?: number }): ReactNode {
  return (
    <View>
      <IconButton {...button} label={count > 0 ? `${label}, ${count} unread` : label} />
      {count > 0 && <Count count={count} style={styles.onButton} />}
    </View>
  );
}

/** For a tab's header. */
export function InboxButtons(): ReactNode {
  const threads = useQuery(queries.chat.countUnread.queryOptions()).data;
  const notifications = useQuery(queries.notifications.countUnread.queryOptions()).data;
  return (
    <>
      <CountedButton
        icon="bell-outline"
        label="Notifications"
        count={notifications?.count}
        onPress={() => router.push('/notifications')}
      />
      <CountedButton
        icon="message-outline"
        label="Messages"
        count={threads?.count}
        onPress={() => router.push('/threads')}
      />
    </>
  );
}

function ThreadRow({ thread }: { thread: Thread }): ReactNode {
  const { id, kind, title, peer, preview, unreadCount, isMuted, lastMessageAt } = thread;
  const colors = useColors();
  const open = (): void => {
    // So that the thread opens with its title, signal or not.
    queryClient.setQueryData(queries.chat.get.queryKey({ input: { id } }), thread);
    router.push(`/threads/${id}`);
  };
  const spoken = [
    title,
    unreadCount > 0 && `${unreadCount} unread`,
    isMuted && 'muted',
    preview,
    formatAgo(lastMessageAt),
  ];
  return (
    <Touchable aria-label={spoken.filter(Boolean).join(', ')} style={styles.row} onPress={open}>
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
            {preview.replace(/\s+/g, ' ') || 'No messages yet'}
          </Text>
          {isMuted && <Icon name="bell-off-outline" size={18} />}
          {unreadCount > 0 && <Count count={unreadCount} isQuiet={isMuted} />}
        </View>
      </View>
    </Touchable>
  );
}

export function InboxScreen(): ReactNode {
  const threads = useInfiniteQuery(
    queries.chat.inbox.infiniteOptions({ ...byCursor, input: (cursor: Cursor) => ({ cursor }) }),
  );
  return (
    <Screen
      title="Messages"
      body="list"
      actions={
        <IconButton
          icon="square-edit-outline"
          label="Find a driver to message"
          onPress={() => router.push('/drivers')}
        />
      }
    >
      <PagedList
        query={threads}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            icon="message-outline"
            title="No conversations yet"
            message="Message a driver from their profile. Clubs and convoys have their own chat."
            actions={[{ label: 'Find drivers', onPress: () => router.push('/drivers') }]}
          />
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
