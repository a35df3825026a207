import {
  type Notification,
  NOTIFICATION_TOPICS,
  type NotificationToggles,
  type NotificationTopic,
  type Page,
  type PageQuery,
} from '@convoy/contract';
import { DAY_MS } from '@convoy/core';
import { and, eq, inArray, lt, not, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { isNoticeUnblocked } from '../../access/notifications';
import { pageByTime } from '../../database/paging';
import type { Devices } from '../../live/devices';
import type { Infrastructure } from '../../infrastructure';
import { users } from '../../tables/account';
import type { Pushes } from './pushes';
import { shorten } from './shorten';
import { notifications, silencedTopics } from '../../tables/notifications';

const KEPT_MS = 90 * DAY_MS;
// Together they leave room for the rest of a push within Expo's 4,096 bytes.
const MAX_TITLE_BYTES = 300;
const MAX_BODY_BYTES = 1000;

export interface Notice {
  topic: NotificationTopic;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  /** Who caused it; they are not told. */
  actorId?: string;
}

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'jobs'> {
  devices: Devices;
  pushes: Pushes;
}

export class Notifications {
  constructor(private readonly deps: Dependencies) {
    deps.jobs.every('forget-old-notifications', '41 4 * * *', () =>
      deps.database.db
        .delete(notifications)
        .where(lt(notifications.createdAt, new Date(deps.clock.now().getTime() - KEPT_MS))),
    );
  }

  /**
   * Lists and pushes a notice as part of the caller's transaction. It replaces an earlier one of the same topic and
   * screen, so a busy thread is one entry. A silenced topic is listed as already read, so that no invite is lost.
   */
  async send(userIds: string[], { topic, title, body, path, actorId }: Notice): Promise<void> {
    const { database, clock, pushes } = this.deps;
    const recipientIds = userIds.filter((userId) => userId !== actorId);
    if (recipientIds.length === 0) return;
    await database.transaction(async () => {
      // A replacement takes a new id, which cancels any push still waiting for the old words.
      // Rows are locked in one order, so that two notices to one group cannot deadlock.
      // Locking the accounts skips one that is being deleted, which would otherwise fail the caller's action.
      const { rows } = await database.db.execute<{ id: string }>(sql`
        insert into ${notifications} (user_id, actor_id, topic, title, body, path, created_at, is_read)
        select id, ${actorId ?? null}, ${topic}, ${shorten(title, MAX_TITLE_BYTES)},
          ${shorten(body, MAX_BODY_BYTES)}, ${path}, ${clock.now()},
          exists (select from ${silencedTopics} where user_id = ${users.id} and topic = ${topic})
        from ${users} where id = any(${sql.param(recipientIds)}::uuid[]) order by id for key share
        on conflict (user_id, topic, path) do update set
          id = excluded.id, actor_id = excluded.actor_id, title = excluded.title, body = excluded.body,
          created_at = excluded.created_at, is_read = excluded.is_read
        returning id`);
      await pushes.queue(rows.map(({ id }) => id));
      this.tellDevices(recipientIds);
    });
  }

  /** Takes back notices that are no longer true or no longer theirs to read, and with them any push still waiting. */
  async withdraw(
    path: string,
    userIds: string[],
    { topic, actorId }: Partial<Pick<Notice, 'topic' | 'actorId'>> = {},
  ): Promise<void> {
    const rows = await this.deps.database.db
      .delete(notifications)
      .where(
        and(
          inArray(notifications.userId, userIds),
          eq(notifications.path, path),
          topic && eq(notifications.topic, topic),
          actorId ? eq(notifications.actorId, actorId) : undefined,
        ),
      )
      .returning();
    this.tellDevices(rows.map(({ userId }) => userId));
  }

  async list(userId: string, query: PageQuery): Promise<Page<z.input<typeof Notification>>> {
    const pager = pageByTime(query, [notifications.createdAt, notifications.id]);
    const rows = await this.deps.database.db
      .select()
      .from(notifications)
      .where(and(eq(notifications.userId, userId), isNoticeUnblocked, pager.where))
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.toPage(rows, (row) => [row.createdAt, row.id]);
  }

  async countUnread(userId: string): Promise<{ count: number }> {
    return { count: await this.deps.database.db.$count(notifications, isUnreadBy(userId)) };
  }

  /** Without an id, marks them all. One that was replaced meanwhile is no error. */
  markRead(userId: string, notificationId?: string): Promise<void> {
    return this.markReadWhere(userId, notificationId ? eq(notifications.id, notificationId) : undefined);
  }

  /** For a screen that was read without tapping its notification. */
  markReadAt(userId: string, path: string): Promise<void> {
    return this.markReadWhere(userId, eq(notifications.path, path));
  }

  async togglesOf(userId: string): Promise<NotificationToggles> {
    const silenced = await this.deps.database.db
      .select()
      .from(silencedTopics)
      .where(eq(silencedTopics.userId, userId));
    return Object.fromEntries(
      NOTIFICATION_TOPICS.map((topic) => [topic, !silenced.some((row) => row.topic === topic)]),
    ) as NotificationToggles;
  }

  async setToggle(userId: string, topic: NotificationTopic, isOn: boolean): Promise<NotificationToggles> {
    const { db } = this.deps.database;
    if (isOn) {
      await db
        .delete(silencedTopics)
        .where(and(eq(silencedTopics.userId, userId), eq(silencedTopics.topic, topic)));
    } else {
      await db.insert(silencedTopics).values({ userId, topic }).onConflictDoNothing();
    }
    return this.togglesOf(userId);
  }

  private async markReadWhere(userId: string, condition: SQL | undefined): Promise<void> {
    const { rowCount } = await this.deps.database.db
      .update(notifications)
      .set({ isRead: true })
      .where(and(isUnreadBy(userId), condition));
    if (rowCount) this.tellDevices([userId]);
  }

  private tellDevices(userIds: string[]): void {
    for (const userId of userIds) this.deps.devices.sendToUser(userId, { type: 'notifications-changed' });
  }
}

function isUnreadBy(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), not(notifications.isRead), isNoticeUnblocked);
}
