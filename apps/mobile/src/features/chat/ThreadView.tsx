import { Conversation } from '@convoy/client';
import { MAX_POST_PHOTOS, type Message, MessageBody } from '@convoy/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { queries, queryClient, refresh } from '@/data';
import { driver } from '@/driver';
import { useIsAtTheWheel } from '@/features/convoy/use-convoy';
import { useOutboxItems } from '@/features/outbox/OutboxStatus';
import { pickMedia } from '@/platform/media/pick';
import {
  attempt,
  ComposeBar,
  EmptyState,
  ErrorState,
  IconButton,
  isRefused,
  layout,
  Loading,
  Notice,
  Screen,
  SPACE,
} from '@/ui';
import { Bubble, WaitingBubble } from './Bubble';

const SAVED_MESSAGES = 50;

/** Opens a conversation, starting from and adding to what is saved for reading offline. */
function useConversation(threadId: string): Conversation {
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

/** A thread's messages, with the line to write in unless `readOnlyNote` says why not. */
export function ThreadView({
  threadId,
  readOnlyNote,
}: {
  threadId: string;
  readOnlyNote?: string;
}): ReactNode {
  const conversation = useConversation(threadId);
  const { messages, isLoaded, error } = useStore(conversation.state);
  const waiting = useOutboxItems('message').filter(
    (item) => item.threadId === threadId && !messages.some(({ id }) => id === item.id),
  );
  const seq = messages.at(-1)?.seq;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (seq && isFocused)
      driver.api.chat.markRead({ id: threadId, seq }).then(
        () => refresh(queries.chat.key(), queries.notifications.key()),
        () => {},
      );
  }, [threadId, seq, isFocused]);
  const sendPhoto = async (): Promise<void> => {
    for (const file of await pickMedia({ limit: MAX_POST_PHOTOS })) await conversation.send('', file);
  };
  const rows = [...messages, ...waiting].reverse();
  if (isRefused(error)) return <ErrorState error={error} onRetry={() => conversation.catchUp()} />;
  return (
    <View style={layout.fill}>
      {rows.length > 0 ? (
        <FlatList
          inverted
          data={rows}
          keyExtractor={({ id }) => id}
          onEndReached={() => void conversation.loadOlder()}
          renderItem={({ item }) =>
            'seq' in item ? <Bubble message={item} /> : <WaitingBubble item={item} />
          }
        />
      ) : isLoaded ? (
        <EmptyState icon="message-outline" title="No messages yet" />
      ) : error ? (
        <ErrorState error={error} onRetry={() => conversation.catchUp()} />
      ) : (
        <Loading />
      )}
      <View style={styles.bar}>
        {readOnlyNote ? (
          <Notice message={readOnlyNote} />
        ) : (
          <ComposeBar
            label="Message"
            schema={MessageBody}
            leading={
              <IconButton icon="image-outline" label="Send a photo" onPress={() => attempt(sendPhoto())} />
            }
            onSend={(body) => conversation.send(body)}
          />
        )}
      </View>
    </View>
  );
}

export function ThreadScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const thread = useQuery(queries.chat.get.queryOptions({ input: { id } })).data;
  const isAtTheWheel = useIsAtTheWheel();
  const mute = useMutation(
    queries.chat.setMuted.mutationOptions({ onSuccess: () => refresh(queries.chat.key()) }),
  );
  const path = thread?.peer
    ? (`/drivers/${thread.peer.id}` as const)
    : (`/${thread?.kind === 'club' ? 'clubs' : 'convoys'}/${id}` as const);
  const actions = thread && (
    <>
      <IconButton
        icon={thread.isMuted ? 'bell-off-outline' : 'bell-outline'}
        label={thread.isMuted ? 'Unmute' : 'Mute'}
        onPress={() => mute.mutate({ id, isOn: !thread.isMuted })}
      />
      <IconButton
        icon="information-outline"
        label={`Open ${thread.title}`}
        onPress={() => router.navigate(path)}
      />
    </>
  );
  return (
    <Screen title={thread?.title ?? 'Chat'} body="list" actions={actions}>
      <ThreadView
        threadId={id}
        readOnlyNote={
          thread?.canWrite === false
            ? 'You left this convoy, so this is as far as you can read.'
            : isAtTheWheel
              ? NO_TYPING
              : undefined
        }
      />
    </Screen>
  );
}

export const NO_TYPING = 'No typing while you drive. Use Talk or an alert.';

const styles = StyleSheet.create({ bar: { padding: SPACE.s } });
