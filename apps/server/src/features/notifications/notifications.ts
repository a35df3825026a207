import {
  type Notification,
  NOTIFICATION_TOPICS,
  type NotificationToggles,
  type NotificationTopic,
  type Page,
  type PageQuery,
} from '@convoy/contract';
import { DAY_MS } from '@convoy/core';
import { and, count, desc, eq, inArray, lt, not, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { isNoticeShown, isNoticeStanding } from '../../access/notifications';
import { pageByTime } from '../../database/paging';
import { isAnyOf } from '../../database/queries';
import type { Infrastructure } from '../../infrastructure';
import type { Devices } from '../../live/devices';
import { users } from '../../tables/account';
import { type Notice, NOTICE_KINDS, type NoticeKind } from '../../tables/notice-kinds';
import { notifications, silencedTopics } from '../../tables/notifications';
import type { DataExport } from '../account/data-export';
import { findNotices } from './find-notices';
import type { Pushes } from './pushes';

const KEPT_MS = 90 * DAY_MS;

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'jobs'> {
  dataExport: DataExport;
  devices: Devices;
  pushes: Pushes;
}

export class Notifications {
  constructor(private readonly deps: Dependencies) {
    const { database, clock, jobs, dataExport } = deps;
    jobs.every('forget-old-notifications', '41 4 * * *', () => {
      const isOld = lt(notifications.createdAt, new Date(clock.now().getTime() - KEPT_MS));
      return database.db.delete(notifications).where(isOld);
    });
    dataExport.add('notifications', (userId) =>
      findNotices(database, {
        where: eq(notifications.userId, userId),
        orderBy: [desc(notifications.createdAt)],
      }),
    );
    dataExport.add('notificationSettings', (userId) => this.togglesOf(userId));
  }

  /**
   * Lists and pushes a notice as part of the caller's transaction. It replaces an earlier one of the same kind and
   * subject, so a busy thread is one entry, and keeps that one's other facts while they are unread.
   * A silenced topic is listed as already read, so that no invite is lost.
   */
  async send(userIds: string[], { kind, subjectId, facts, actorId }: Notice): Promise<void> {
    const { database, clock, pushes } = this.deps;
    const { topic } = NOTICE_KINDS[kind];
    const recipientIds = userIds.filter((userId) => userId !== actorId);
    if (recipientIds.length === 0) return;
    await database.transaction(async () => {
      // A replacement takes a new id, which cancels any push still waiting for the old one.
      // Rows are locked in one order, so that two notices to one group cannot deadlock.
      // Locking the accounts skips one that is being deleted, which would otherwise fail the caller's action.
      const { rows } = await database.db.execute<{ id: string }>(sql`
        insert into ${notifications} as earlier (user_id, actor_id, topic, kind, subject_id, facts, created_at, is_read)
        select id, ${actorId ?? null}, ${topic}, ${kind}, ${subjectId}, ${JSON.stringify(facts ?? {})}, ${clock.now()},
          exists (select from ${silencedTopics} where user_id = ${users.id} and topic = ${topic})
        from ${users} where ${isAnyOf(users.id, recipientIds)} order by id for key share
        on conflict (subject_id, user_id, kind) do update set
          id = excluded.id, actor_id = excluded.actor_id, created_at = excluded.created_at, is_read = excluded.is_read,
          facts = case when earlier.is_read and not excluded.is_read then excluded.facts else earlier.facts || excluded.facts end
        returning id`);
      await pushes.queue(rows.map(({ id }) => id));
      this.tellDevices(recipientIds, topic);
    });
  }

  /** Takes back notices that later news has overtaken, and any push still waiting. Without `userIds`, everyone's. */
  withdraw(kinds: NoticeKind[], subjectId: string, userIds?: string[]): Promise<void> {
    return this.deleteWhere(and(inArray(notifications.kind, kinds), isWithin({ subjectId, userIds })));
  }

  /**
   * A notice whose tie has ended is never shown, with or without this call. This also updates open screens at once,
   * and keeps the notice from returning when, say, its reader rejoins.
   */
  review(scope: { subjectId: string } | { userIds: string[] }): Promise<void> {
    return this.deleteWhere(and(isWithin(scope), not(isNoticeStanding)));
  }

  async list(userId: string, query: PageQuery): Promise<Page<z.input<typeof Notification>>> {
    const pager = pageByTime(query, [notifications.createdAt, notifications.id]);
    const where = and(eq(notifications.userId, userId), pager.where);
    const notices = await findNotices(this.deps.database, { ...pager, where });
    return pager.toPage(notices, ({ createdAt, id }) => [createdAt, id]);
  }

  async countUnread(userId: string): Promise<{ count: number }> {
    return { count: (await this.unreadCounts([userId])).get(userId) ?? 0 };
  }

  /** Without an id, marks them all. One that was replaced meanwhile is no error. */
  markRead(userId: string, notificationId?: string): Promise<void> {
    return this.markReadWhere(userId, notificationId ? eq(notifications.id, notificationId) : undefined);
  }

  /** For a screen that was read without tapping its notification. */
  markReadAbout(userId: string, kind: NoticeKind, subjectId: string): Promise<void> {
    return this.markReadWhere(userId, and(eq(notifications.kind, kind), isWithin({ subjectId })));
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
      .where(and(eq(notifications.userId, userId), not(notifications.isRead), condition));
    if (rowCount) this.tellDevices([userId]);
  }

  private async deleteWhere(condition: SQL | undefined): Promise<void> {
    const rows = await this.deps.database.db
      .delete(notifications)
      .where(condition)
      .returning({ userId: notifications.userId });
    this.tellDevices(rows.map(({ userId }) => userId));
  }

  private async unreadCounts(userIds: string[]): Promise<Map<string, number>> {
    const rows = await this.deps.database.db
      .select({ userId: notifications.userId, count: count() })
      .from(notifications)
      .where(and(isWithin({ userIds }), not(notifications.isRead), isNoticeShown))
      .groupBy(notifications.userId);
    return new Map(rows.map((row) => [row.userId, row.count]));
  }

  /** Counts after commit, since the rest of the caller's action may end other notices. */
  private tellDevices(userIds: string[], topic?: NotificationTopic): void {
    const { database, devices } = this.deps;
    if (userIds.length === 0) return;
    database.afterCommit(async () => {
      const counts = await this.unreadCounts(userIds);
      for (const userId of new Set(userIds))
        devices.sendToUser(userId, {
          type: 'notifications-changed',
          unreadCount: counts.get(userId) ?? 0,
          topic,
        });
    });
  }
}

function isWithin({ subjectId, userIds }: { subjectId?: string; userIds?: string[] }): SQL | undefined {
  return and(
    subjectId === undefined ? undefined : eq(notifications.subjectId, subjectId),
    userIds && isAnyOf(notifications.userId, userIds),
  );
}
