import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { byCursor, type Cursor, queries } from '@/data';
import {
  Avatar,
  EmptyState,
  formatAgo,
  Icon,
  IconButton,
  PagedList,
  Row,
  Screen,
  Tag,
  Text,
  useColors,
} from '@/ui';

function CountedButton({
  count = 0,
  label,
  ...button
}: ComponentProps<typeof IconButton> & { count?: number }): ReactNode {
  const colors = useColors();
  return (
    <View>
      <IconButton {...button} label={count > 0 ? `${label}, ${count} unread` : label} />
      {count > 0 && (
        <View aria-hidden style={[styles.count, { backgroundColor: colors.primary }]}>
          <Text variant="labelSmall" color="onPrimary" allowFontScaling={false}>
            {Math.min(99, count)}
          </Text>
        </View>
      )}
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

export function InboxScreen(): ReactNode {
  const threads = useInfiniteQuery(
    queries.chat.inbox.infiniteOptions({ ...byCursor, input: (cursor: Cursor) => ({ cursor }) }),
  );
  return (
    <Screen title="Messages" body="list">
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
        renderItem={({ item: { id, kind, title, peer, preview, unreadCount, isMuted, lastMessageAt } }) => (
          <Row
            leading={
              peer ? (
                <Avatar person={peer} />
              ) : (
                <View style={styles.kind}>
                  <Icon name={kind === 'club' ? 'shield-outline' : 'steering'} size={28} />
                </View>
              )
            }
            title={title}
            subtitle={`${formatAgo(lastMessageAt)}${preview && ` · ${preview}`}`}
            trailing={
              unreadCount > 0 ? (
                <Tag label={`${unreadCount} new`} color={isMuted ? undefined : 'primary'} />
              ) : (
                isMuted && <Icon name="bell-off-outline" />
              )
            }
            onPress={() => router.push(`/threads/${id}`)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 4,
    right: 2,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  kind: { width: 40, alignItems: 'center' },
});
