import { inArray, notInArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { messages, threadMembers } from '../tables/chat';
import { clubMembers } from '../tables/clubs';
import { convoyInvites, convoyMembers, convoys } from '../tables/convoys';
import { events } from '../tables/events';
import { kindsTiedBy, type Tie } from '../tables/notice-kinds';
import { notifications, quotedSeq } from '../tables/notifications';
import { isClubMember, maySeeClubContent, runsClub } from './clubs';
import { isEventShownTo } from './events';
import { maySeeAuthor } from './people';

// Every condition here is for a query on `notifications`.

const { userId: readerId, actorId, subjectId, kind, topic } = notifications;

/** Whether the event's page would open for the reader. */
export function readerMaySeeEvent(eventId: SQLWrapper, condition: SQL = sql`true`): SQL<boolean> {
  return sql`exists (select from ${events} where ${events.id} = ${eventId} and ${condition} and ${isEventShownTo(readerId)})`;
}

const isAboard = sql`exists (select from ${convoyMembers} seat
  where seat.convoy_id = ${subjectId} and seat.user_id = ${readerId} and seat.status in ('joined', 'sharing'))`;

function isOpenConvoy(condition: SQL): SQL {
  return sql`exists (select from ${convoys} where ${convoys.id} = ${subjectId} and ${convoys.state} <> 'ended' and ${condition})`;
}

const TIES: Record<Tie, SQL> = {
  thread: sql`exists (select from ${threadMembers} reading join ${messages} quoted using (thread_id)
    where reading.thread_id = ${subjectId} and reading.user_id = ${readerId} and quoted.seq = ${quotedSeq})`,
  invitation: sql`exists (select from ${convoyInvites} invite
    where invite.convoy_id = ${subjectId} and invite.user_id = ${readerId}) and not ${isAboard}`,
  convoy: isAboard,
  sweep: isOpenConvoy(sql`${convoys.sweepId} = ${readerId}`),
  'club drive': isOpenConvoy(isClubMember(readerId, convoys.clubId)),
  'event convoy': isOpenConvoy(
    sql`${maySeeClubContent(readerId, convoys.clubId)} and ${readerMaySeeEvent(convoys.eventId, sql`${events.cancelledAt} is null`)}`,
  ),
  club: isClubMember(readerId, subjectId),
  requests: sql`${runsClub(readerId, subjectId)}
    and exists (select from ${clubMembers} request where request.club_id = ${subjectId} and request.status = 'pending')`,
  event: readerMaySeeEvent(subjectId),
  none: sql`true`,
};

/** Its subject is still there, and still the reader's concern. */
export const isNoticeStanding: SQL<boolean> = sql`(case ${sql.join(
  Object.entries(TIES).map(
    ([tie, holds]) => sql`when ${inArray(kind, kindsTiedBy(tie as Tie))} then ${holds}`,
  ),
  sql` `,
)} end)`;

/** A block or a suspension also hides the messages and invites that came before it. */
export const isNoticeShown: SQL<boolean> = sql`(${isNoticeStanding}
  and (${notInArray(topic, ['messages', 'convoyInvites'])} or ${maySeeAuthor(readerId, actorId)}))`;
