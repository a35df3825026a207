import { threadReadTo, threadWith, unreadAfterReading, unreadWith } from '@convoy/client';
import type { ServerFrameOf, Thread, UnreadThreads } from '@convoy/contract';
import { driver } from '@/driver';
import { editAnswers, editItem, editLists, findListed } from './cached-items';
import { outdate } from './in-view';
import { queries } from './queries';

function editThread(id: string, edit: (thread: Thread) => Thread): void {
  for (const key of [queries.chat.get.key({ input: { id } }), queries.chat.inbox.key()])
    editItem(key, id, edit);
}

/** A pushed message updates the inbox and the badges. Only a thread that the open inbox lacks is fetched. */
export function takeMessage({ message, isNews }: ServerFrameOf<'message'>): void {
  const { threadId } = message;
  const inboxKey = queries.chat.inbox.key();
  if (isNews)
    editAnswers<UnreadThreads>(queries.chat.countUnread.key(), (unread) => unreadWith(unread, message));
  editThread(threadId, (thread) => threadWith(thread, message, driver.session.user?.id ?? ''));
  const thread = findListed<Thread>(inboxKey, threadId);
  if (!thread) return outdate(inboxKey);
  editLists<Thread>(inboxKey, (threads, pageIndex) => [
    ...(pageIndex === 0 ? [findListed<Thread>(inboxKey, threadId) ?? thread] : []),
    ...threads.filter(({ id }) => id !== threadId),
  ]);
}

export function takeReading({ threadId, seq }: { threadId: string; seq: number }): void {
  editAnswers<UnreadThreads>(queries.chat.countUnread.key(), (unread) =>
    unreadAfterReading(unread, threadId, seq),
  );
  editThread(threadId, (thread) => threadReadTo(thread, seq));
}
