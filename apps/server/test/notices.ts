import type { Notification, NotificationTopic } from '@convoy/contract';
import type { TestUser } from './accounts';

export async function noticesOf(user: TestUser, topic?: NotificationTopic): Promise<Notification[]> {
  return (await user.api.notifications.list({})).items.filter((notice) => !topic || notice.topic === topic);
}
