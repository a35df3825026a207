import { textOf, type Thread } from '@convoy/contract';
import { t } from '@convoy/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { byCursor, type Cursor, queries, useFreshPages, useUser } from '@/data';
import { useOutboxItems } from '@/features/outbox/OutboxStatus';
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
import { Count } from './InboxButtons';
import { UnsentMessage } from './UnsentMessage';

const PICTURE_SIZE = 48;

function previewOf({ kind, lastMessage }: Thread, userId: string): string {
  if (!lastMessage) return t('No messages yet');
  const words = textOf(lastMessage).replace(/\s+/g, ' ') || t('Photo');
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
