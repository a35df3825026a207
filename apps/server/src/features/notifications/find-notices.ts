import type { Notification } from '@convoy/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isNoticeShown, readerMaySeeEvent } from '../../access/notifications';
import type { Database } from '../../database/database';
import { users } from '../../tables/account';
import { messages, threads } from '../../tables/chat';
import { clubMembers, clubs } from '../../tables/clubs';
import { convoys } from '../../tables/convoys';
import { events } from '../../tables/events';
import type { KindAndFacts } from '../../tables/notice-kinds';
import { notifications, quotedSeq } from '../../tables/notifications';
import { localeOf } from '@convoy/words';
import { wordNotice } from './wording';

export type WordedNotice = Omit<Notification, 'createdAt'> & { createdAt: Date };

const reader = alias(users, 'reader');
const actor = alias(users, 'actor');
const { subjectId } = notifications;

// Clients choose ids, so an event can have the id of a club. Only the kind says which is meant.
const isAbout = (noun: 'convoy' | 'event'): SQL => sql`${notifications.kind} like ${`${noun}-%`}`;
const convoyId = sql`case when ${isAbout('convoy')} or ${threads.kind} = 'convoy' then ${subjectId} end`;
const eventId = sql`case when ${isAbout('event')} then ${subjectId} else ${convoys.eventId} end`;
const clubId = sql`coalesce(${convoys.clubId}, ${events.clubId}, ${subjectId})`;

const applicantHandles = sql<string[]>`array(select applicant.handle from ${clubMembers} request
  join ${users} applicant on applicant.id = request.user_id
  where ${eq(notifications.kind, 'club-requested')} and request.club_id = ${subjectId} and request.status = 'pending'
  order by request.created_at desc)`;

/** The notices that their readers may see, each in its reader's words and with its subject as it is now. */
export async function findNotices(
  { db }: Database,
  { where, orderBy = [], limit }: { where: SQL | undefined; orderBy?: SQL[]; limit?: number },
  word: typeof wordNotice = wordNotice,
): Promise<WordedNotice[]> {
  const query = db
    .select({
      notice: notifications,
      reader,
      actorHandle: sql<string>`coalesce(${actor.handle}, '')`,
      clubId: clubs.id,
      clubName: sql<string>`coalesce(${clubs.name}, '')`,
      convoyName: sql<string>`coalesce(${convoys.name}, '')`,
      eventName: sql<string>`coalesce(${events.title}, '')`,
      event: { id: events.id, startsAt: events.startsAt, timeZone: events.timeZone },
      mayOpenEvent: readerMaySeeEvent(subjectId),
      messageText: sql<string>`coalesce(${messages.body}, '')`,
      applicantHandles,
    })
    .from(notifications)
    .innerJoin(reader, eq(reader.id, notifications.userId))
    .leftJoin(actor, eq(actor.id, notifications.actorId))
    .leftJoin(messages, and(eq(messages.threadId, subjectId), eq(messages.seq, quotedSeq)))
    .leftJoin(threads, eq(threads.id, messages.threadId))
    .leftJoin(convoys, eq(convoys.id, convoyId))
    .leftJoin(events, eq(events.id, eventId))
    .leftJoin(clubs, eq(clubs.id, clubId))
    .where(and(where, isNoticeShown))
    .orderBy(...orderBy)
    .$dynamic();
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map(({ notice: { id, topic, isRead, createdAt, kind, facts, subjectId }, reader, ...now }) => ({
    ...{ id, topic, isRead, createdAt },
    ...word(
      { kind, facts } as KindAndFacts,
      { ...now, subjectId },
      { timeZone: reader.timeZone, locale: localeOf(reader) },
    ),
  }));
}
