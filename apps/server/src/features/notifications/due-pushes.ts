import type { NotificationTopic } from '@convoy/contract';
import { DAY_MS, HOUR_MS } from '@convoy/core';
import { and, eq, not, notExists } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { isAnyOf } from '../../database/queries';
import type { Infrastructure } from '../../infrastructure';
import { sessions } from '../../tables/account';
import { notifications, type PushTokenRow, pushTokens, silencedTopics } from '../../tables/notifications';
import { findNotices, type WordedNotice } from './find-notices';
import { wordPush } from './wording';

/** How long a push is worth delivering: "starts in 1 hour" must not reach a phone the next day. */
const LIFETIME_MS: Record<NotificationTopic, number> = {
  convoyInvites: 7 * DAY_MS,
  convoyStatus: 2 * HOUR_MS,
  messages: 7 * DAY_MS,
  clubRequests: 7 * DAY_MS,
  eventChanges: 7 * DAY_MS,
  eventReminders: HOUR_MS,
  moderation: 7 * DAY_MS,
};

/** One notification to one phone or browser. Jobs hold only these ids, so no words or token outlive their rows. */
export interface Delivery {
  notificationId: string;
  tokenId: string;
}

export interface SendJob {
  deliveries: Delivery[];
  resends: number;
}

export interface Recipient {
  delivery: Delivery;
  device: PushTokenRow;
}

export interface Push extends Recipient, Pick<WordedNotice, 'topic' | 'title' | 'body' | 'path'> {
  ttlS: number;
}

/** The devices that want these notices: signed in as the owner of one that is unread and not silenced. */
export function findRecipients({ db }: Database, notificationIds: string[]): Promise<Recipient[]> {
  const silencing = db
    .select()
    .from(silencedTopics)
    .where(
      and(eq(silencedTopics.userId, notifications.userId), eq(silencedTopics.topic, notifications.topic)),
    );
  return db
    .select({ delivery: { notificationId: notifications.id, tokenId: pushTokens.id }, device: pushTokens })
    .from(notifications)
    .innerJoin(sessions, eq(sessions.userId, notifications.userId))
    .innerJoin(pushTokens, eq(pushTokens.sessionId, sessions.id))
    .where(and(isAnyOf(notifications.id, notificationIds), not(notifications.isRead), notExists(silencing)));
}

const keyOf = ({ notificationId, tokenId }: Delivery): string => `${notificationId} ${tokenId}`;

/** Those of a job's deliveries that are still wanted, still true and not stale, in their readers' words. */
export async function findDuePushes(
  { database, clock }: Pick<Infrastructure, 'database' | 'clock'>,
  deliveries: Delivery[],
): Promise<Push[]> {
  const queued = new Set(deliveries.map(keyOf));
  const ids = deliveries.map(({ notificationId }) => notificationId);
  const notices = await findNotices(database, { where: isAnyOf(notifications.id, ids) }, wordPush);
  const noticesById = new Map(notices.map((notice) => [notice.id, notice]));
  return (await findRecipients(database, ids)).flatMap((recipient): Push[] => {
    const notice = noticesById.get(recipient.delivery.notificationId);
    if (!notice || !queued.has(keyOf(recipient.delivery))) return [];
    const { topic, title, body, path, createdAt } = notice;
    const ttlS = Math.floor((createdAt.getTime() + LIFETIME_MS[topic] - clock.now().getTime()) / 1000);
    if (ttlS <= 0) return [];
    return [{ ...recipient, topic, title, body, path, ttlS }];
  });
}
