import type { PushData } from '@convoy/contract';
import { router } from 'expo-router';
import { queries, refresh } from '@/data';
import { driver } from '@/driver';
import { log } from '@/platform/log';

export const reloadNotifications = (): Promise<void> => refresh(queries.notifications.key());

export function openNotification({ notificationId: id, path }: PushData, isAlreadyOpen = false): void {
  if (!isAlreadyOpen) router.push(path);
  driver.api.notifications
    .markRead({ id })
    .then(reloadNotifications, log.failure('mark a notification as read'));
}
