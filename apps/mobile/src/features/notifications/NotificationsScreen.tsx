import type { NotificationTopic } from '@convoy/contract';
import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { byCursor, type Cursor, queries, useFreshPages } from '@/data';
import { driver } from '@/driver';
import {
  attempt,
  EmptyState,
  formatAgo,
  IconButton,
  type IconName,
  layout,
  PagedList,
  Row,
  Screen,
  Tag,
  Text,
} from '@/ui';
import { KeepInTouch } from './KeepInTouch';
import { openNotification, reloadNotifications } from './open-notification';

const ICONS: Record<NotificationTopic, IconName> = {
  convoyInvites: 'email-outline',
  convoyStatus: 'steering',
  messages: 'message-outline',
  clubRequests: 'shield-outline',
  eventChanges: 'calendar-star',
  eventReminders: 'calendar-clock',
  moderation: 'shield-check-outline',
};

export function NotificationsScreen(): ReactNode {
  const notifications = useFreshPages(
    queries.notifications.list.infiniteOptions({ ...byCursor, input: (cursor: Cursor) => ({ cursor }) }),
  );
  return (
    <Screen
      title={t('Notifications')}
      body="list"
      actions={
        <IconButton
          icon="check-all"
          label={t('Mark all as read')}
          onPress={() => attempt(driver.api.notifications.markAllRead().then(reloadNotifications))}
        />
      }
    >
      <PagedList
        query={notifications}
        keyOf={({ id }) => id}
        ListHeaderComponent={<KeepInTouch style={layout.padded} />}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('Nothing new')}
            message={t('Invites, messages and reminders appear here.')}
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
                {!isRead && <Tag label={t('New')} color="primary" />}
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
