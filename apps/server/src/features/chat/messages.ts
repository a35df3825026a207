import { type Message, type MessageQuery, type NewMessage, type Page, textOf } from '@convoy/contract';
import { MINUTE_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { and, asc, desc, eq, getTableColumns, gt, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { MediaAccess } from '../../access/media';
import { maySeeAuthor } from '../../access/people';
import { maySeeMessage, requireMayDeleteMessage } from '../../access/threads';
import { onlyRow } from '../../database/queries';
import type { Devices } from '../../live/devices';
import { conflict, invalid, notAllowed } from '../../runtime/errors';
import { readIn } from '../../runtime/readers';
import type { Infrastructure } from '../../infrastructure';
import type { Limit } from '../../throttle/throttle';
import { personColumns } from '../account/people';
import { users } from '../../tables/account';
import type { ConvoyHooks } from '../convoys/hooks';
import type { MediaLibrary } from '../media/media-library';
import type { Notifications } from '../notifications/notifications';
import { messages, threadMembers, threads } from '../../tables/chat';
import type { Threads } from './threads';

const MESSAGES_PER_ACCOUNT: Limit = { name: 'messages-per-account', max: 240, windowMs: MINUTE_MS };

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'throttle'> {
  convoyHooks: ConvoyHooks;
  devices: Devices;
  media: MediaLibrary;
  mediaAccess: MediaAccess;
  notifications: Notifications;
  threads: Threads;
}

type Draft = Omit<typeof messages.$inferInsert, 'seq'>;

export class Messages {
  constructor(private readonly deps: Dependencies) {
    const { db } = deps.database;
    deps.mediaAccess.define(
      'thread',
      async (viewerId, _threadId, { ownerId }) =>
        (await db.$count(messages, and(eq(messages.id, ownerId ?? viewerId), maySeeMessage(viewerId)))) > 0,
    );
    deps.convoyHooks.alerted.add(({ convoy, alert }) =>
      // One frame goes to every reader, so its body must not be in the sender's language.
      readIn('en', () =>
        this.append({
          id: alert.id,
          threadId: convoy.id,
          senderId: alert.sender.id,
          kind: 'alert',
          body: '',
          alertKind: alert.kind,
          createdAt: new Date(alert.sentAt),
        }),
      ),
    );
  }

  async list(viewerId: string, { id, limit, cursor, after }: MessageQuery): Promise<Page<Message>> {
    await this.deps.threads.get(viewerId, id);
    const isForward = after !== undefined;
    const isBeyond = isForward
      ? gt(messages.seq, Number(cursor ?? after))
      : cursor
        ? lt(messages.seq, Number(cursor))
        : undefined;
    const rows = await this.find(
      and(eq(messages.threadId, id), isBeyond, maySeeMessage(viewerId)),
      isForward ? asc : desc,
      limit + 1,
    );
    return {
      items: rows.slice(0, limit),
      nextCursor: rows.length > limit ? String(rows[limit - 1]?.seq) : null,
    };
  }

  async send(
    senderId: string,
    threadId: string,
    { messageId: id, body, mediaId, replyToSeq }: NewMessage,
  ): Promise<Message> {
    const { database, clock, throttle, threads: allThreads, media, notifications } = this.deps;
    if (!body && !mediaId) throw invalid(t('Write a message or add a photo'), 'body');
    await throttle.spend([MESSAGES_PER_ACCOUNT, senderId]);
    return database.transaction(async () => {
      // Taken before looking, so that two copies of one retry cannot both find nothing.
      const lastSeq = (await allThreads.lock(threadId))?.lastSeq ?? 0;
      const thread = await allThreads.get(senderId, threadId);
      const [earlier] = await this.find(eq(messages.id, id), asc, 1);
      if (earlier && (earlier.senderId !== senderId || earlier.threadId !== threadId))
        throw conflict(t('That id belongs to another message'), 'messageId');
      if (earlier) {
        // A retry may mean that the node which stored it died before passing it on. Readers ignore a second copy.
        await this.passOn(earlier);
        return earlier;
      }
      if (!thread.canWrite) throw notAllowed(t('you have left this convoy'));
      if (replyToSeq && replyToSeq > lastSeq)
        throw invalid(t('That message is not in this conversation'), 'replyToSeq');
      if (mediaId)
        await media.claim({
          userId: senderId,
          owner: { kind: 'message', id },
          mediaIds: [mediaId],
          audience: { kind: 'thread', id: threadId },
        });
      const { message, listeningIds } = await this.append({
        id,
        threadId,
        senderId,
        kind: mediaId ? 'image' : 'text',
        body,
        replyToSeq,
        createdAt: clock.now(),
      });
      await notifications.send(listeningIds, {
        kind: 'message',
        subjectId: threadId,
        facts: { seq: message.seq },
        actorId: senderId,
      });
      return message;
    });
  }

  /** One that has gone already is no error. */
  async delete(userId: string, threadId: string, id: string): Promise<void> {
    const { canModerate, title: name } = await this.deps.threads.get(userId, threadId);
    const [message] = await this.find(and(eq(messages.id, id), eq(messages.threadId, threadId)), asc, 1);
    if (!message) return;
    requireMayDeleteMessage(userId, message.senderId, canModerate);
    await this.deps.database.transaction(async () => {
      await this.remove(id);
      if (message.senderId !== userId)
        await this.deps.notifications.send([message.senderId], {
          kind: 'message-deleted',
          subjectId: threadId,
          facts: { name },
        });
    });
  }

  /** With no checks. It also leaves open screens, and the notifications that quote it. */
  remove(id: string): Promise<void> {
    const { database, devices, media, notifications, threads: allThreads } = this.deps;
    const { db } = database;
    return database.transaction(async () => {
      const [message] = await db.select().from(messages).where(eq(messages.id, id));
      if (!message) return;
      const { threadId, seq } = message;
      await allThreads.lock(threadId);
      await media.release('message', [id]);
      await db.delete(messages).where(eq(messages.id, id));
      const members = await db.select().from(threadMembers).where(eq(threadMembers.threadId, threadId));
      const memberIds = members.map(({ userId }) => userId);
      for (const userId of memberIds) devices.sendToUser(userId, { type: 'message-deleted', threadId, seq });
      await notifications.review({ subjectId: threadId });
    });
  }

  /** Numbering holds the thread's row until commit, so a reader who has one message can never miss an earlier one. */
  private async append(draft: Draft): Promise<{ message: Message; listeningIds: string[] }> {
    const { database, clock } = this.deps;
    const { db } = database;
    const { lastSeq: seq } = onlyRow(
      await db
        .update(threads)
        .set({ lastSeq: sql`${threads.lastSeq} + 1`, lastMessageAt: clock.now() })
        .where(eq(threads.id, draft.threadId))
        .returning(),
    );
    await db.insert(messages).values({ ...draft, seq });
    const message = onlyRow(await this.find(eq(messages.id, draft.id), asc, 1));
    return { message, listeningIds: await this.passOn(message) };
  }

  /** Sends it to its readers' devices after commit, and gives those who have not muted the thread. */
  private async passOn(message: Message): Promise<string[]> {
    const { database, devices } = this.deps;
    const isReader = and(
      eq(threadMembers.threadId, message.threadId),
      isNull(threadMembers.untilSeq),
      maySeeAuthor(message.senderId, threadMembers.userId),
    );
    const readers = await database.db.select().from(threadMembers).where(isReader);
    for (const { userId, isMuted, readSeq } of readers) {
      const isNews = !isMuted && userId !== message.senderId && message.seq > readSeq;
      devices.sendToUser(userId, { type: 'message', message, isNews });
    }
    return readers.filter(({ isMuted }) => !isMuted).map(({ userId }) => userId);
  }

  private async find(condition: SQL | undefined, direction: typeof asc, limit: number): Promise<Message[]> {
    const { database, media } = this.deps;
    const rows = await database.db
      .select({ ...getTableColumns(messages), sender: personColumns })
      .from(messages)
      .innerJoin(users, eq(users.id, messages.senderId))
      .where(condition)
      .orderBy(direction(messages.seq))
      .limit(limit);
    const imagesOf = await media.heldBy(
      'message',
      rows.filter(({ kind }) => kind === 'image').map(({ id }) => id),
    );
    return rows.map((row) => {
      const [image = null] = imagesOf(row.id);
      return {
        ...row,
        body: textOf(row),
        image,
        imageUrl: image?.url ?? null,
        createdAt: row.createdAt.toISOString(),
      };
    });
  }
}
