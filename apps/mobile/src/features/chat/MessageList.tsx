import type { Conversation, OutboxItem } from '@convoy/client';
import type { Message } from '@convoy/contract';
import { DAY_MS, MINUTE_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  type ColorRole,
  formatDay,
  HAIRLINE,
  IconButton,
  layout,
  SPACE,
  Text,
  useColors,
} from '@/ui';
import { Bubble, WaitingBubble } from './Bubble';
import type { Unread } from './use-conversation';
import { useUnreadJump } from './use-unread-jump';

/** A sender is named again after this long a pause. */
const RUN_GAP_MS = 5 * MINUTE_MS;
/** Within this many points of the newest message, the list follows new ones. */
const FOLLOWING_DISTANCE = 120;

type Waiting = Extract<OutboxItem, { kind: 'message' }>;

const dayOf = (at: string | number): string => new Date(at).toDateString();

function nameDay(at: string): string {
  if (dayOf(at) === dayOf(Date.now())) return t('Today');
  return dayOf(at) === dayOf(Date.now() - DAY_MS) ? t('Yesterday') : formatDay(at);
}

function continuesRun(message: Message, earlier: Message | undefined): boolean {
  return (
    earlier?.senderId === message.senderId &&
    earlier.kind !== 'alert' &&
    Date.parse(message.createdAt) - Date.parse(earlier.createdAt) < RUN_GAP_MS
  );
}

function Rule({ label, color }: { label: string; color?: ColorRole }): ReactNode {
  const line = <View style={[styles.line, { backgroundColor: useColors()[color ?? 'outlineVariant'] }]} />;
  return (
    <View style={[layout.row, styles.rule]}>
      {line}
      <Text variant="labelMedium" muted color={color}>
        {label}
      </Text>
      {line}
    </View>
  );
}

interface Props {
  conversation: Conversation;
  waiting: Waiting[];
  isGroup: boolean;
  unread: Unread | undefined;
  onChoose: (message: Message) => void;
}

/** A thread from its newest message upwards. Older ones load as the reader nears them. */
export function MessageList({ conversation, waiting, isGroup, unread, onChoose }: Props): ReactNode {
  const colors = useColors();
  const overList = { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: HAIRLINE };
  const { messages, hasOlder } = useStore(conversation.state);
  const list = useRef<FlatList<Message | Waiting>>(null);
  const [isAway, setAway] = useState(false);
  const [isLoadingOlder, setLoadingOlder] = useState(false);
  const showNewest = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  const lastWrittenId = waiting.at(-1)?.id;
  useEffect(() => void (lastWrittenId && showNewest()), [lastWrittenId]);

  const rows = [...messages, ...waiting].reverse();
  const { jump, listProps } = useUnreadJump(conversation, list, rows, unread);
  const draw = (message: Message, earlier: Message | undefined): ReactNode => {
    const startsDay = !earlier || dayOf(earlier.createdAt) !== dayOf(message.createdAt);
    const startsUnread = message.seq === unread?.firstSeq;
    const startsRun = startsDay || startsUnread || !continuesRun(message, earlier);
    return (
      <>
        {startsDay && <Rule label={nameDay(message.createdAt)} />}
        {startsUnread && <Rule label={t('New messages')} color="primary" />}
        <Bubble {...{ conversation, message, isGroup, startsRun, onChoose }} />
      </>
    );
  };
  // Also pressed by hand, after a load that failed.
  const loadOlder = (): void => {
    setLoadingOlder(true);
    void conversation.loadOlder().then(() => setLoadingOlder(false));
  };
  return (
    <View style={layout.fill}>
      <FlatList
        ref={list}
        {...listProps}
        testID="messages"
        inverted
        data={rows}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={20}
        windowSize={9}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOWING_DISTANCE,
        }}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setAway(nativeEvent.contentOffset.y > FOLLOWING_DISTANCE)}
        onEndReached={loadOlder}
        ListFooterComponent={
          hasOlder ? (
            <Button kind="quiet" label={t('Earlier messages')} isBusy={isLoadingOlder} onPress={loadOlder} />
          ) : null
        }
        renderItem={({ item, index }) => (
          // One view, because an inverted list also turns over the order of a row's parts.
          <View>
            {'seq' in item ? (
              draw(item, messages[rows.length - index - 2])
            ) : (
              <WaitingBubble conversation={conversation} item={item} />
            )}
          </View>
        )}
      />
      {jump && (
        <Button
          kind="secondary"
          icon="chevron-double-up"
          label={t('Go to the first unread')}
          style={[styles.toUnread, overList]}
          {...jump}
        />
      )}
      {isAway && (
        <IconButton
          icon="chevron-double-down"
          label={t('Go to the newest message')}
          style={[styles.toNewest, overList]}
          onPress={showNewest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { paddingHorizontal: SPACE.l, paddingTop: SPACE.l },
  line: { flex: 1, height: HAIRLINE },
  toUnread: { position: 'absolute', top: SPACE.s, alignSelf: 'center' },
  toNewest: { position: 'absolute', right: SPACE.s, bottom: SPACE.s },
});
