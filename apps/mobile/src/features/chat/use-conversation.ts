import { Conversation } from '@convoy/client';
import type { Message, Thread } from '@convoy/contract';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { queries, queryClient, refresh, useUser } from '@/data';
import { driver } from '@/driver';
import { isRefused } from '@/ui';

const SAVED_MESSAGES = 50;

/** Opens a conversation, starting from and adding to what is saved for reading offline. */
export function useConversation(threadId: string): Conversation {
  const conversation = useMemo(
    () => new Conversation(driver, threadId, queryClient.getQueryData<Message[]>(['conversation', threadId])),
    [threadId],
  );
  useEffect(() => conversation.open(), [conversation]);
  useEffect(
    () =>
      conversation.state.subscribe(({ messages, error }) =>
        queryClient.setQueryData(
          ['conversation', threadId],
          isRefused(error) ? [] : messages.slice(-SAVED_MESSAGES),
        ),
      ),
    [conversation, threadId],
  );
  return conversation;
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks messages as read while someone can be looking, and remembers where the unread ones began. */
export function useReading(conversation: Conversation): { thread?: Thread; firstUnreadSeq?: number } {
  const id = conversation.threadId;
  const userId = useUser().id;
  const messages = useStore(conversation.state, (state) => state.messages);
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
      driver.api.chat.markRead({ id, seq }).then(
        () => refresh(queries.chat.key()),
        () => {},
      );
  }, [id, seq, isLooking, hasUnread, dataUpdatedAt]);

  const firstUnread = atOpening?.unreadCount
    ? messages.find((message) => message.seq > atOpening.readSeq && message.senderId !== userId)
    : undefined;
  return { thread, firstUnreadSeq: firstUnread?.seq };
}
