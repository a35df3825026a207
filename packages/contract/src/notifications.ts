import { t } from '@convoy/words';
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
  .regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/, { error: () => t('That is not an Expo push token') });

/** What a browser's `PushSubscription.toJSON()` gives. */
export const WebPushSubscription = z.object({
  endpoint: z.url().max(2000),
  keys: z.object({
    p256dh: z.string().regex(/^[\w-]{87}=?$/),
    auth: z.string().regex(/^[\w-]{22}(==)?$/),
  }),
});
export type WebPushSubscription = z.output<typeof WebPushSubscription>;

/** What the service worker finds in a push once the browser has decrypted it. One replaces another of the same `tag`. */
export interface WebPushPayload {
  title: string;
  body: string;
  tag: string;
  data: PushData;
}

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
  webPushKey: get('/notifications/web-push-key').output(z.object({ publicKey: z.string() })),
  subscribeToWebPush: put('/me/web-push').input(WebPushSubscription).output(Done),
  /** Forgets this session's token or browser subscription. */
  forgetPushToken: remove('/me/push-token').output(Done),
};
