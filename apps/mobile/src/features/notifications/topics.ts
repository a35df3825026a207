import type { NotificationTopic } from '@convoy/contract';
import { t } from '@convoy/words';

export function topicNames(): Record<NotificationTopic, string> {
  return {
    convoyInvites: t('Convoy invites and club drives'),
    convoyStatus: t('Convoy news and your place in it'),
    messages: t('Messages'),
    clubRequests: t('Club requests and roles'),
    eventChanges: t('New and changed events'),
    eventReminders: t('Event reminders'),
    moderation: t('Removals by a moderator or admin'),
  };
}
