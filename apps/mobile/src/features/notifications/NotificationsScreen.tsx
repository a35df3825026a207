import type { NotificationTopic, PushData } from '@convoy/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { byCursor, type Cursor, queries, refresh, useFreshPages } from '@/data';
import { driver } from '@/driver';
import {
  attempt,
  EmptyState,
  formatAgo,
  IconButton,
  type IconName,
  PagedList,
  Row,
  Screen,
  Tag,
  Text,
} from '@/ui';

export const TOPIC_WORDS: Record<NotificationTopic, string> = {
  convoyInvites: 'Convoy invites and club drives',
  convoyStatus: 'Convoy started and ended',
  messages: 'Messages',
  clubRequests: 'Club requests and roles',
  eventChanges: 'New and changed events',
  eventReminders: 'Event reminders',
  moderation: 'Removals by a moderator',
};

const ICONS: Record<NotificationTopic, IconName> = {
  convoyInvites: 'email-outline',
  convoyStatus: 'steering',
  messages: 'message-outline',
  clubRequests: 'shield-outline',
  eventChanges: 'calendar-star',
  eventReminders: 'calendar-clock',
  moderation: 'shield-check-outline',
};

const reload = (): Promise<void> => refresh(queries.notifications.key());

export function openNotification({ notificationId: id, path }: PushData): void {
  router.push(path);
  driver.api.notifications.markRead({ id }).then(reload, () => {});
}

export function NotificationsScreen(): ReactNode {
  const notifications = useFreshPages(
    queries.notifications.list.infiniteOptions({ ...byCursor, input: (cursor: Cursor) => ({ cursor }) }),
  );
  return (
    <Screen
      title="Notifications"
      body="list"
      actions={
        <IconButton
          icon="check-all"
          label="Mark all as read"
          onPress={() => attempt(driver.api.notifications.markAllRead().then(reload))}
        />
      }
    >
      <PagedList
        query={notifications}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            icon="bell-outline"
            title="Nothing new"
            message="Invites, messages and reminders appear here."
          />
        }
        renderItem={({ item: { id, topic, title, body, path, isRead, createdAt } }) => (
          <Row
            icon={ICONS[topic]}
            title={title}
            subtitle={body}
            trailing={
              <View style={styles.status}>
                <Text variant="bodySmall" muted>
                  {formatAgo(createdAt)}
                </Text>
                {!isRead && <Tag label="New" color="primary" />}
              </View>
            }
            onPress={() => openNotification({ notificationId: id, path })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'flex-end', gap: 2 } });
