import { describeError, isRefused } from '@convoy/client';
import { MAX_POST_PHOTOS, type Message, MessageBody } from '@convoy/contract';
import { t } from '@convoy/words';
import { useIsRestoring } from '@tanstack/react-query';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { useOutboxItems } from '@/features/outbox/OutboxStatus';
import { pickMedia } from '@/platform/media/pick';
import {
  attempt,
  ComposeBar,
  EmptyState,
  ErrorState,
  IconButton,
  layout,
  Loading,
  Notice,
  SPACE,
} from '@/ui';
import { WaitingBubble } from './Bubble';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { Quote } from './Quote';
import { useConversation, useReading } from './use-conversation';

interface Props {
  threadId: string;
  isAtTheWheel: boolean;
}

export function ThreadView(props: Props): ReactNode {
  // What was saved for reading offline is there only once the cache has been read back.
  return useIsRestoring() ? <Loading /> : <OpenThread key={props.threadId} {...props} />;
}

function OpenThread({ threadId, isAtTheWheel }: Props): ReactNode {
  const conversation = useConversation(threadId);
  const { thread, unread } = useReading(conversation);
  const { messages, isLoaded, error } = useStore(conversation.state);
  const waiting = useOutboxItems('message').filter(
    (item) => item.threadId === threadId && !messages.some(({ id }) => id === item.id),
  );
  const [chosen, setChosen] = useState<Message | null>(null);
  const [replyToSeq, setReplyToSeq] = useState<number>();
  const input = useRef<TextInput>(null);
  useEffect(() => void (replyToSeq && input.current?.focus()), [replyToSeq]);
  const sendText = async (body: string): Promise<void> => {
    await conversation.send(body, { replyToSeq, threadTitle: thread?.title });
    setReplyToSeq(undefined);
  };
  const sendPhotos = async (): Promise<void> => {
    for (const image of await pickMedia({ limit: MAX_POST_PHOTOS })) {
      await conversation.send('', { image, replyToSeq, threadTitle: thread?.title });
      setReplyToSeq(undefined);
    }
  };

  if (isRefused(error))
    return (
      <View style={[layout.fill, styles.bar]}>
        <EmptyState
          icon="lock-outline"
          title={t('This chat is closed to you')}
          message={describeError(error)}
        />
        {waiting.map((item) => (
          <WaitingBubble key={item.id} conversation={conversation} item={item} />
        ))}
      </View>
    );
  const note =
    thread?.canWrite === false
      ? t('You left this convoy, so this is as far as you can read.')
      : isAtTheWheel && t('No typing while you drive. Use Talk or an alert.');
  return (
    <View style={layout.fill}>
      {messages.length + waiting.length > 0 ? (
        <MessageList
          {...{ conversation, waiting, unread }}
          isGroup={thread?.kind !== 'direct'}
          onChoose={setChosen}
        />
      ) : isLoaded ? (
        <EmptyState
          icon="message-outline"
          title={t('No messages yet')}
          message={note ? undefined : t('Write the first one.')}
        />
      ) : error ? (
        <ErrorState error={error} onRetry={() => conversation.catchUp()} />
      ) : (
        <Loading />
      )}
      <View style={styles.bar}>
        {!note && replyToSeq !== undefined && (
          <View style={[layout.row, styles.reply]}>
            <View style={layout.fill}>
              <Quote conversation={conversation} seq={replyToSeq} />
            </View>
            <IconButton icon="close" label={t('Cancel the reply')} onPress={() => setReplyToSeq(undefined)} />
          </View>
        )}
        {note ? (
          <Notice message={note} />
        ) : (
          <ComposeBar
            label={t('Message|noun')}
            draftKey={threadId}
            schema={MessageBody}
            inputRef={input}
            leading={
              <IconButton
                icon="image-outline"
                label={t('Send a photo')}
                onPress={() => attempt(sendPhotos())}
              />
            }
            onSend={sendText}
          />
        )}
      </View>
      {chosen && (
        <MessageMenu
          message={chosen}
          canModerate={thread?.canModerate ?? false}
          onReply={note ? undefined : () => setReplyToSeq(chosen.seq)}
          onDelete={() => attempt(conversation.delete(chosen))}
          onClose={() => setChosen(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { padding: SPACE.s }, reply: { paddingLeft: SPACE.m } });
