import type { NotificationTopic, PushData } from '@convoy/contract';
import { DAY_MS, HOUR_MS } from '@convoy/core';
import { and, eq, not, notExists, sql } from 'drizzle-orm';
import type { ExpoPushMessage } from 'expo-server-sdk';
import { isNoticeUnblocked } from '../../access/notifications';
import type { Infrastructure } from '../../infrastructure';
import { sessions } from '../../tables/account';
import { hidePlaces } from './hide-places';
import { notifications, pushTokens, silencedTopics } from '../../tables/notifications';

/** How long a push is worth delivering: "starts in 1 hour" must not reach a phone the next day. */
const LIFETIME_MS: Record<NotificationTopic, number> = {
  convoyInvites: 7 * DAY_MS,
  convoyStatus: 2 * HOUR_MS,
  messages: 7 * DAY_MS,
  clubRequests: 7 * DAY_MS,
  eventChanges: 7 * DAY_MS,
  eventReminders: HOUR_MS,
};

/** One notification to one phone. Jobs hold only these ids, so no words or token outlive their rows. */
export interface Delivery {
  notificationId: string;
  tokenId: string;
}

export interface Push {
  delivery: Delivery;
  message: ExpoPushMessage & { to: string };
}

/** What should be pushed right now: unread, not silenced, not stale, and to phones still signed in as its owner. */
export async function findDuePushes(
  { database: { db }, clock }: Pick<Infrastructure, 'database' | 'clock'>,
  notificationIds: string[],
): Promise<Push[]> {
  const silencing = db
    .select()
    .from(silencedTopics)
    .where(
      and(eq(silencedTopics.userId, notifications.userId), eq(silencedTopics.topic, notifications.topic)),
    );
  const rows = await db
    .select({ notification: notifications, phone: pushTokens })
    .from(notifications)
    .innerJoin(sessions, eq(sessions.userId, notifications.userId))
    .innerJoin(pushTokens, eq(pushTokens.sessionId, sessions.id))
    .where(
      and(
        sql`${notifications.id} = any(${sql.param(notificationIds)}::uuid[])`,
        not(notifications.isRead),
        notExists(silencing),
        isNoticeUnblocked,
      ),
    );
  return rows.flatMap(({ notification: { id, topic, title, body, path, createdAt }, phone }): Push[] => {
    const ttlS = Math.floor((createdAt.getTime() + LIFETIME_MS[topic] - clock.now().getTime()) / 1000);
    if (ttlS <= 0) return [];
    const data: PushData = { notificationId: id, path };
    return [
      {
        delivery: { notificationId: id, tokenId: phone.id },
        message: {
          to: phone.token,
          title: hidePlaces(title),
          body: hidePlaces(body),
          data,
          // As in the list, a busy thread is one entry on the phone: Android replaces by tag, and iOS by collapse id.
          ...(topic === 'messages' && { tag: path, collapseId: path }),
          channelId: topic,
          ttl: ttlS,
          sound: 'default',
          priority: 'high',
        },
      },
    ];
  });
}
