import { Conversation, holdsAllAfter } from '@convoy/client';
import type { Thread } from '@convoy/contract';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { queries, queryClient, useUser } from '@/data';
import { takeReading } from '@/data/threads';
import { driver } from '@/driver';
import { log } from '@/platform/log';

const SAVED_MESSAGES = 50;

/** Opens a conversation, starting from and adding to what is saved for reading offline. */
export function useConversation(threadId: string): Conversation {
  const savedKey = useMemo(() => queries.chat.messages.queryKey({ input: { id: threadId } }), [threadId]);
  const conversation = useMemo(
    () => new Conversation(driver, threadId, queryClient.getQueryData(savedKey)?.items),
    [threadId, savedKey],
  );
  useEffect(() => conversation.open(), [conversation]);
  useEffect(
    () =>
      conversation.state.subscribe(({ messages }) =>
        queryClient.setQueryData(savedKey, { items: messages.slice(-SAVED_MESSAGES), nextCursor: null }),
      ),
    [conversation, savedKey],
  );
  return conversation;
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** What was unread when the thread was opened. */
export interface Unread {
  afterSeq: number;
  /** Undefined until the thread is loaded that far back. */
  firstSeq: number | undefined;
}

/** Marks messages as read while someone can be looking, and remembers where the unread ones began. */
export function useReading(conversation: Conversation): { thread?: Thread; unread?: Unread } {
  const id = conversation.threadId;
  const userId = useUser().id;
  const state = useStore(conversation.state);
  const { messages } = state;
  const {
    data: thread,
    dataUpdatedAt,
    isFetchedAfterMount,
  } = useQuery(queries.chat.get.queryOptions({ input: { id }, refetchOnMount: 'always' }));
  const [atOpening, setAtOpening] = useState<Thread>();
  if (!atOpening && thread && isFetchedAfterMount) setAtOpening(thread);

  // The socket stays open in a hidden tab, and in a pocket during a drive.
  const isInFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
  const isLooking = useIsFocused() && isInFront && atOpening !== undefined;
  const seq = messages.at(-1)?.seq ?? 0;
  const hasUnread = seq > (thread?.readSeq ?? 0);
  useEffect(() => {
    // One that fails goes again when the thread is next fetched, as it is on reconnecting.
    if (isLooking && hasUnread)
      driver.api.chat
        .markRead({ id, seq })
        .then(() => takeReading({ threadId: id, seq }), log.failure('mark a thread as read'));
  }, [id, seq, isLooking, hasUnread, dataUpdatedAt]);

  if (!atOpening?.unreadCount) return { thread };
  const afterSeq = atOpening.readSeq;
  const first = holdsAllAfter(state, afterSeq)
    ? messages.find((message) => message.seq > afterSeq && message.senderId !== userId)
    : undefined;
  return { thread, unread: { afterSeq, firstSeq: first?.seq } };
}
