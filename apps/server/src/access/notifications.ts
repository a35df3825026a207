import { notInArray, sql } from 'drizzle-orm';
import { notifications } from '../tables/notifications';
import { blocks } from '../tables/people';

const { userId, actorId, topic } = notifications;

/** For a query on `notifications`. A block also hides the messages and invites that came before it. */
export const isNoticeUnblocked = sql`(${notInArray(topic, ['messages', 'convoyInvites'])} or not exists (select from ${blocks}
  where (blocker_id = ${userId} and blocked_id = ${actorId}) or (blocker_id = ${actorId} and blocked_id = ${userId})))`;
