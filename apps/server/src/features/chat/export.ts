import { and, eq, getTableColumns } from 'drizzle-orm';
import { maySeePerson } from '../../access/people';
import type { Database } from '../../database/database';
import { everyRow } from '../../database/paging';
import { users } from '../../tables/account';
import { messages, threadMembers, threads } from '../../tables/chat';
import { clubs } from '../../tables/clubs';
import { convoys } from '../../tables/convoys';
import { type DataExport, EXPORT_PAGE_SIZE } from '../account/data-export';
import { withMedia } from '../media/export';
import type { MediaLibrary } from '../media/media-library';
import { peerIdOf, threadTitle } from './titles';

/** An account's own messages. What others wrote is theirs. */
export function exportChat(dataExport: DataExport, { db }: Database, media: MediaLibrary): void {
  dataExport.add('conversations', (userId) =>
    db
      .select({ id: threads.id, kind: threads.kind, name: threadTitle, isMuted: threadMembers.isMuted })
      .from(threadMembers)
      .innerJoin(threads, eq(threads.id, threadMembers.threadId))
      .leftJoin(clubs, eq(clubs.id, threads.id))
      .leftJoin(convoys, eq(convoys.id, threads.id))
      .leftJoin(users, and(eq(users.id, peerIdOf(userId)), maySeePerson(userId)))
      .where(eq(threadMembers.userId, userId))
      .orderBy(threads.id),
  );

  dataExport.add('messages', (userId) =>
    everyRow([messages.createdAt, messages.id], EXPORT_PAGE_SIZE, async (page) => {
      const query = db
        .select({ ...getTableColumns(messages), conversation: threadTitle })
        .from(messages)
        .innerJoin(threads, eq(threads.id, messages.threadId))
        .leftJoin(users, and(eq(users.id, peerIdOf(userId)), maySeePerson(userId)))
        .leftJoin(clubs, eq(clubs.id, messages.threadId))
        .leftJoin(convoys, eq(convoys.id, messages.threadId));
      return withMedia(media, 'message', await page(query.$dynamic(), eq(messages.senderId, userId)));
    }),
  );
}
