import type { Conversation, OutboxItem } from '@convoy/client';
import { type Message, textOf } from '@convoy/contract';
import { clamp } from '@convoy/core';
import { t } from '@convoy/words';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { useUser } from '@/data';
import { openViewer } from '@/features/media/open-viewer';
import { KeptPhoto, Photo } from '@/features/media/Photo';
import { OutboxStatus } from '@/features/outbox/OutboxStatus';
import { Avatar, formatClock, HAIRLINE, Icon, layout, RADIUS, SPACE, Text, Touchable, useColors } from '@/ui';
import { LinkedText } from './LinkedText';
import { Quote } from './Quote';

const IMAGE_WIDTH = 220;
const AVATAR_SIZE = 32;

function useFrame(isOwn: boolean): ViewStyle[] {
  const colors = useColors();
  return [
    styles.bubble,
    isOwn
      ? { backgroundColor: colors.surface, borderColor: colors.primary }
      : { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant },
  ];
}

function shapeOf(image: { width: number; height: number }): {
  width: number;
  aspectRatio: number;
  borderRadius: number;
} {
  return { width: IMAGE_WIDTH, aspectRatio: clamp(image.width / image.height, 0.6, 2), borderRadius: 4 };
}

function AlertLine({ message }: { message: Message }): ReactNode {
  const { sender, createdAt } = message;
  return (
    <View style={styles.alert}>
      <Icon name="bullhorn" size={18} color={useColors().tertiary} />
      <Text variant="labelLarge" color="tertiary" style={layout.shrink}>
        {textOf(message)}
        <Text variant="bodySmall" muted>{` · @${sender.handle} · ${formatClock(createdAt)}`}</Text>
      </Text>
    </View>
  );
}

interface Props {
  conversation: Conversation;
  message: Message;
  /** Whether senders need naming, as they do among more than two people. */
  isGroup: boolean;
  /** The first of several in a row from one sender. */
  startsRun: boolean;
  onChoose: (message: Message) => void;
}

export const Bubble = memo(function Bubble({
  conversation,
  message,
  isGroup,
  startsRun,
  onChoose,
}: Props): ReactNode {
  const { sender, kind, body, image, replyToSeq, createdAt } = message;
  const isOwn = useUser().id === sender.id;
  const frame = useFrame(isOwn);
  if (kind === 'alert') return <AlertLine message={message} />;
  const isNamed = isGroup && !isOwn;
  const choose = (): void => onChoose(message);
  return (
    <View testID="message" style={[styles.line, isOwn && styles.own, startsRun && styles.runStart]}>
      {isNamed && (
        <View style={styles.avatar}>{startsRun && <Avatar person={sender} size={AVATAR_SIZE} />}</View>
      )}
      {/* Not a button itself, since it holds links. Keyboards and screen readers reach its menu by the time. */}
      <Pressable accessible={false} tabIndex={-1} style={frame} onPress={choose} onLongPress={choose}>
        {isNamed && startsRun && (
          <Text variant="labelMedium" color="secondary" numberOfLines={1}>
            {`@${sender.handle}`}
          </Text>
        )}
        {replyToSeq ? <Quote conversation={conversation} seq={replyToSeq} /> : null}
        {image && (
          <Touchable
            aria-label={t('Open the photo from @{handle}', { handle: sender.handle })}
            onPress={() => openViewer([image.url])}
            onLongPress={choose}
          >
            <Photo
              url={image.url}
              alt={t('Photo from @{handle}', { handle: sender.handle })}
              style={shapeOf(image)}
            />
          </Touchable>
        )}
        <View style={styles.words}>
          <View style={styles.body}>{body !== '' && <LinkedText>{body}</LinkedText>}</View>
          <Touchable
            aria-label={t('{clock}, from @{handle}: options', {
              clock: formatClock(createdAt),
              handle: sender.handle,
            })}
            onPress={choose}
          >
            <Text variant="labelSmall" muted>
              {formatClock(createdAt)}
            </Text>
          </Touchable>
        </View>
      </Pressable>
    </View>
  );
});

export function WaitingBubble({
  conversation,
  item,
}: {
  conversation: Conversation;
  item: Extract<OutboxItem, { kind: 'message' }>;
}): ReactNode {
  return (
    <View testID="waiting-message" style={[styles.line, styles.own]}>
      <View style={useFrame(true)}>
        {item.replyToSeq ? <Quote conversation={conversation} seq={item.replyToSeq} /> : null}
        {item.files.map((file) => (
          <KeptPhoto key={file.name} file={file} style={shapeOf(file)} />
        ))}
        {item.body !== '' && <Text>{item.body}</Text>}
        <OutboxStatus id={item.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.s, paddingHorizontal: SPACE.m, paddingTop: SPACE.xs },
  runStart: { paddingTop: SPACE.m },
  own: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  alert: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.m,
  },
  bubble: {
    flexShrink: 1,
    maxWidth: '82%',
    minHeight: 44,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS,
    borderWidth: HAIRLINE,
  },
  // The time shares the line of a short message, and goes under a longer one.
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    columnGap: SPACE.s,
  },
  body: { flexGrow: 1, maxWidth: '100%' },
});
