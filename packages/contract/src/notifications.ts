import { z } from 'zod';
import { ById, Done, get, Id, pageOf, PageQuery, post, put, remove, Timestamp } from './common';

/** What a driver can switch on and off. Each is also an Android notification channel. */
export const NOTIFICATION_TOPICS = [
  'convoyInvites',
  'convoyStatus',
  'messages',
  'clubRequests',
  'eventChanges',
  'eventReminders',
  'moderation',
] as const;
export const NotificationTopic = z.enum(NOTIFICATION_TOPICS);
export type NotificationTopic = z.output<typeof NotificationTopic>;

export const NotificationToggles = z.record(NotificationTopic, z.boolean());
export type NotificationToggles = z.output<typeof NotificationToggles>;

export const Notification = z.object({
  id: Id,
  topic: NotificationTopic,
  title: z.string(),
  body: z.string(),
  /** The screen that a tap opens, such as `/events/{id}`. */
  path: z.string(),
  isRead: z.boolean(),
  createdAt: Timestamp,
});
export type Notification = z.output<typeof Notification>;

/** All that a push carries besides its words. */
export const PushData = z.object({ notificationId: Id, path: z.string().regex(/^\/\w/) });
export type PushData = z.output<typeof PushData>;

export const PushToken = z
  .string()
  .trim()
  .regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/, 'That is not an Expo push token');

export const notificationsContract = {
  list: get('/notifications').input(PageQuery).output(pageOf(Notification)),
  countUnread: get('/notifications/unread').output(z.object({ count: z.int() })),
  markRead: post('/notifications/{id}/read').input(ById).output(Done),
  markAllRead: post('/notifications/read').output(Done),
  toggles: get('/me/notification-toggles').output(NotificationToggles),
  setToggle: put('/me/notification-toggles/{topic}')
    .input(z.object({ topic: NotificationTopic, isOn: z.boolean() }))
    .output(NotificationToggles),
  registerPushToken: put('/me/push-token')
    .input(z.object({ token: PushToken }))
    .output(Done),
  forgetPushToken: remove('/me/push-token').output(Done),
};
