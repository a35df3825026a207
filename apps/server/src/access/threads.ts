import { t } from '@convoy/words';
import { ne, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { notAllowed } from '../runtime/errors';
import { messages, threadMembers, threads } from '../tables/chat';
import { convoys } from '../tables/convoys';
import { runsClub } from './clubs';
import { maySeeAuthor } from './people';

/** For a query on `messages`: the viewer is in its thread, and had not left by then. They can report it even after a block. */
export function wasSentTo(viewerId: string): SQL<boolean> {
  return sql`exists (select from ${threadMembers} reader where reader.thread_id = ${messages}.thread_id and reader.user_id = ${viewerId}
    and (reader.until_seq is null or ${messages}.seq <= reader.until_seq))`;
}

/** For a query on `messages`. */
export function maySeeMessage(viewerId: string): SQL<boolean> {
  return sql`(${wasSentTo(viewerId)} and ${maySeeAuthor(viewerId, sql`${messages}.sender_id`)})`;
}

/** For a query on `threads`: a club's owner and admins, and a convoy's leader. */
export function moderatesThread(viewerId: string): SQL<boolean> {
  return sql`(${runsClub(viewerId, sql`${threads}.id`)}
    or exists (select from ${convoys} led where led.id = ${threads}.id and led.leader_id = ${viewerId}))`;
}

/** For a query on the viewer's own `threads`. A block closes a direct one. */
export function maySeeThread(viewerId: string, peerId: SQLWrapper): SQL | undefined {
  return or(ne(threads.kind, 'direct'), maySeeAuthor(viewerId, peerId));
}

/** For a query on the writer's row of `threadMembers`. */
export const mayWriteInThread = sql<boolean>`${threadMembers.untilSeq} is null`;

export function requireMayDeleteMessage(userId: string, senderId: string, canModerate: boolean): void {
  if (senderId !== userId && !canModerate) throw notAllowed(t('you can delete only your own messages'));
}
