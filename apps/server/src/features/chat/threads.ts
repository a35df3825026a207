import {
  MAX_UNREAD_COUNTED,
  type Page,
  type PageQuery,
  PREVIEW_CHARACTERS,
  textOf,
  type Thread,
  type UnreadThreads,
} from '@convoy/contract';
import { t } from '@convoy/words';
import { and, desc, eq, getTableColumns, not, or, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { requireMaySeePerson } from '../../access/people';
import { maySeeMessage, maySeeThread, mayWriteInThread, moderatesThread } from '../../access/threads';
import { pageByTime } from '../../database/paging';
import { onlyRow } from '../../database/queries';
import { invalid, notAllowed } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { Devices } from '../../live/devices';
import type { Accounts } from '../account/accounts';
import { personColumns } from '../account/people';
import { users } from '../../tables/account';
import type { Clubs } from '../clubs/clubs';
import type { ClubMembership } from '../clubs/membership';
import { clubs } from '../../tables/clubs';
import type { ConvoyHooks } from '../convoys/hooks';
import { convoys } from '../../tables/convoys';
import type { MediaLibrary } from '../media/media-library';
import { messages, threadMembers, threads } from '../../tables/chat';
import { peerIdOf, threadTitle } from './titles';

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock'> {
  accounts: Accounts;
  clubs: Clubs;
  clubMembership: ClubMembership;
  convoyHooks: ConvoyHooks;
  devices: Devices;
  media: MediaLibrary;
}

export type ThreadView = z.input<typeof Thread>;

const memberRow = (threadId: string, userId: string): SQL | undefined =>
  and(eq(threadMembers.threadId, threadId), eq(threadMembers.userId, userId));
const lastSeqOf = (threadId: string): SQL => sql`(select last_seq from ${threads} where id = ${threadId})`;
/** For someone who left, the thread stands still: what the others write later neither shows nor moves it. */
const lastSeenActivity =
  sql`(case when ${threadMembers.untilSeq} is null then ${threads.lastMessageAt} else coalesce(
  (select created_at from ${messages} where thread_id = ${threads.id} and seq <= ${threadMembers.untilSeq} order by seq desc limit 1),
  ${convoys.createdAt}) end)`.mapWith(threads.lastMessageAt);
const unreadOf = (viewerId: string): SQL =>
  sql`select ${messages.seq} from ${messages} where ${messages.threadId} = ${threads.id} and ${messages.seq} > ${threadMembers.readSeq}
    and ${messages.senderId} <> ${viewerId} and ${maySeeMessage(viewerId)}`;
const lastMessageFor = (viewerId: string): SQL<Thread['lastMessage']> =>
  sql`(select json_build_object('seq', ${messages.seq}, 'senderId', sender.id, 'senderHandle', sender.handle,
      'kind', ${messages.kind}, 'alertKind', ${messages.alertKind}, 'body', left(${messages.body}, ${PREVIEW_CHARACTERS}))
    from ${messages} join ${users} sender on sender.id = ${messages.senderId}
    where ${messages.threadId} = ${threads.id} and ${maySeeMessage(viewerId)} order by ${messages.seq} desc limit 1)`;

function previewOf({ kind, lastMessage }: Pick<Thread, 'kind' | 'lastMessage'>, viewerId: string): string {
  if (!lastMessage) return '';
  const words = textOf(lastMessage) || t('Photo');
  if (lastMessage.senderId === viewerId) return t('You: {words}', { words });
  return kind === 'direct' ? words : `@${lastMessage.senderHandle}: ${words}`;
}

/** Threads and who is in them, kept in step with convoys and clubs. */
export class Threads {
  constructor(private readonly deps: Dependencies) {
    const { database, clock, accounts, clubs, clubMembership, convoyHooks } = deps;
    const { db } = database;
    // Whoever makes a convoy or a club chooses its id. One that is already a thread's must fail, or they would join it.
    const open = (id: string, kind: 'convoy' | 'club'): Promise<unknown> =>
      db.insert(threads).values({ id, kind, lastMessageAt: clock.now() });

    convoyHooks.created.add(({ convoy }) => open(convoy.id, 'convoy'));
    convoyHooks.joined.add(({ convoy, userId }) => this.add(convoy.id, userId));
    convoyHooks.left.add(({ convoy, userId, wasRemoved }) =>
      wasRemoved ? this.drop(convoy.id, userId) : this.closeFor(convoy.id, userId),
    );
    clubs.created.add(({ clubId, ownerId }) => open(clubId, 'club').then(() => this.add(clubId, ownerId)));
    clubMembership.changed.add(({ clubId, userId, isMember }) =>
      isMember ? this.add(clubId, userId) : this.drop(clubId, userId),
    );
    clubs.deleting.add(({ clubId }) => this.removeWhere(eq(threads.id, clubId)));
    accounts.deleting.add(({ userId }) =>
      this.removeWhere(or(eq(threads.firstUserId, userId), eq(threads.secondUserId, userId))),
    );
  }

  async inbox(viewerId: string, query: PageQuery): Promise<Page<ThreadView>> {
    const pager = pageByTime(query, [lastSeenActivity, threads.id]);
    const isWorthListing = or(
      sql`coalesce(${threadMembers.untilSeq}, ${threads.lastSeq}) > 0`,
      eq(threads.kind, 'club'),
    );
    return pager.toPage(await this.find(viewerId, and(isWorthListing, pager.where), pager.limit), (row) => [
      row.lastMessageAt,
      row.id,
    ]);
  }

  async countUnread(viewerId: string): Promise<UnreadThreads> {
    const rows = await this.deps.database.db
      .select({
        id: threads.id,
        seq: sql<number>`(${unreadOf(viewerId)} order by ${messages.seq} desc limit 1)`,
      })
      .from(threadMembers)
      .innerJoin(threads, eq(threads.id, threadMembers.threadId))
      .where(
        and(
          eq(threadMembers.userId, viewerId),
          not(threadMembers.isMuted),
          sql`exists (${unreadOf(viewerId)})`,
        ),
      );
    return { count: rows.length, newestSeqs: Object.fromEntries(rows.map(({ id, seq }) => [id, seq])) };
  }

  async get(viewerId: string, id: string): Promise<ThreadView> {
    const [thread] = await this.find(viewerId, eq(threads.id, id), 1);
    if (!thread) throw notAllowed(t('you are not in this conversation'));
    return thread;
  }

  async openDirect(viewerId: string, peerId: string): Promise<ThreadView> {
    const { database, clock } = this.deps;
    if (viewerId === peerId) throw invalid(t('You cannot message yourself'));
    await requireMaySeePerson(database, viewerId, peerId);
    const [firstUserId, secondUserId] = [viewerId, peerId].sort();
    return database.transaction(async () => {
      const { id } = await database.db
        .insert(threads)
        .values({ kind: 'direct', firstUserId, secondUserId, lastMessageAt: clock.now() })
        .onConflictDoUpdate({ target: [threads.firstUserId, threads.secondUserId], set: { kind: 'direct' } })
        .returning()
        .then(onlyRow);
      for (const userId of [viewerId, peerId]) await this.add(id, userId);
      return this.get(viewerId, id);
    });
  }

  async markRead(userId: string, threadId: string, seq: number): Promise<void> {
    await this.get(userId, threadId);
    const readSeq = sql`greatest(${threadMembers.readSeq}, least(${seq}, ${lastSeqOf(threadId)}))`;
    const { database, devices } = this.deps;
    const [member] = await database.db
      .update(threadMembers)
      .set({ readSeq })
      .where(memberRow(threadId, userId))
      .returning();
    if (member) devices.sendToUser(userId, { type: 'thread-read', threadId, seq: member.readSeq });
  }

  async setMuted(userId: string, threadId: string, isMuted: boolean): Promise<void> {
    await this.get(userId, threadId);
    await this.deps.database.db.update(threadMembers).set({ isMuted }).where(memberRow(threadId, userId));
  }

  /** Until commit, so that a message falls wholly before or wholly after another, or someone's going. */
  async lock(threadId: string): Promise<{ lastSeq: number } | undefined> {
    const { db } = this.deps.database;
    return (await db.select().from(threads).where(eq(threads.id, threadId)).for('no key update'))[0];
  }

  /** A newcomer can read the history, but it does not count as unread. */
  private async add(threadId: string, userId: string): Promise<void> {
    await this.deps.database.db
      .insert(threadMembers)
      .values({ threadId, userId, readSeq: lastSeqOf(threadId) })
      .onConflictDoUpdate({
        target: [threadMembers.threadId, threadMembers.userId],
        set: { untilSeq: null },
      });
  }

  private async drop(threadId: string, userId: string): Promise<void> {
    const { database } = this.deps;
    await this.lock(threadId);
    await database.db.delete(threadMembers).where(memberRow(threadId, userId));
  }

  private async closeFor(threadId: string, userId: string): Promise<void> {
    const untilSeq = (await this.lock(threadId))?.lastSeq ?? 0;
    await this.deps.database.db.update(threadMembers).set({ untilSeq }).where(memberRow(threadId, userId));
  }

  private async removeWhere(condition: SQL | undefined): Promise<void> {
    const { database, media } = this.deps;
    // Otherwise a photo sent at this moment would keep its file.
    await database.db
      .select({ id: threads.id })
      .from(threads)
      .where(condition)
      .orderBy(threads.id)
      .for('update');
    const images = await database.db
      .select({ id: messages.id })
      .from(messages)
      .innerJoin(threads, eq(threads.id, messages.threadId))
      .where(and(condition, eq(messages.kind, 'image')));
    await media.release(
      'message',
      images.map(({ id }) => id),
    );
    await database.db.delete(threads).where(condition);
  }

  private async find(viewerId: string, condition: SQL | undefined, limit: number): Promise<ThreadView[]> {
    const rows = await this.deps.database.db
      .select({
        ...getTableColumns(threads),
        lastMessageAt: lastSeenActivity,
        readSeq: threadMembers.readSeq,
        isMuted: threadMembers.isMuted,
        canWrite: mayWriteInThread,
        canModerate: moderatesThread(viewerId),
        title: threadTitle,
        peer: personColumns,
        unreadCount: sql<number>`(select count(*)::int from (${unreadOf(viewerId)} limit ${MAX_UNREAD_COUNTED}) unread)`,
        lastMessage: lastMessageFor(viewerId),
      })
      .from(threadMembers)
      .innerJoin(threads, eq(threads.id, threadMembers.threadId))
      .leftJoin(users, eq(users.id, peerIdOf(viewerId)))
      .leftJoin(clubs, eq(clubs.id, threads.id))
      .leftJoin(convoys, eq(convoys.id, threads.id))
      .where(and(eq(threadMembers.userId, viewerId), maySeeThread(viewerId, users.id), condition))
      .orderBy(desc(lastSeenActivity), desc(threads.id))
      .limit(limit);
    return rows.map((row) => ({
      ...row,
      ...(row.kind === 'direct' ? { refId: null } : { refId: row.id, peer: null }),
      preview: previewOf(row, viewerId),
    }));
  }
}
