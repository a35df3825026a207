import type { OutboxItem } from '@convoy/client';
import type { Message } from '@convoy/contract';
import { clamp } from '@convoy/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUser } from '@/data';
import { KeptPhoto, Photo } from '@/features/media/Photo';
import { OutboxStatus } from '@/features/outbox/OutboxStatus';
import { reportAction } from '@/features/safety/report';
import {
  formatMoment,
  HAIRLINE,
  layout,
  RADIUS,
  Row,
  Sheet,
  SPACE,
  Tag,
  Text,
  Touchable,
  useColors,
} from '@/ui';

const IMAGE_WIDTH = 220;

function Frame({ isOwn, children }: { isOwn: boolean; children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.bubble,
        isOwn
          ? { backgroundColor: colors.surface, borderColor: colors.primary }
          : { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant },
      ]}
    >
      {children}
    </View>
  );
}

const shapeOf = ({
  width,
  height,
}: {
  width: number;
  height: number;
}): { width: number; aspectRatio: number; borderRadius: number } => ({
  width: IMAGE_WIDTH,
  aspectRatio: clamp(width / height, 0.6, 2),
  borderRadius: 4,
});

export function Bubble({ message }: { message: Message }): ReactNode {
  const { id, sender, kind, body, image, createdAt } = message;
  const isOwn = useUser().id === sender.id;
  const [isOpen, setOpen] = useState(false);
  const when = formatMoment(createdAt);
  if (kind === 'alert')
    return (
      <View style={[styles.line, styles.alert]}>
        <Tag icon="bullhorn" color="tertiary" label={`${body} · @${sender.handle} · ${when}`} />
      </View>
    );
  return (
    <View testID="message" style={[styles.line, isOwn && styles.own]}>
      <Touchable style={styles.width} onPress={() => setOpen(true)}>
        <Frame isOwn={isOwn}>
          {image && <Photo url={image.url} alt={`Photo from @${sender.handle}`} style={shapeOf(image)} />}
          {body !== '' && <Text>{body}</Text>}
          <Text variant="bodySmall" muted>
            {isOwn ? when : `@${sender.handle} · ${when}`}
          </Text>
        </Frame>
      </Touchable>
      <Sheet title={`From @${sender.handle}`} body="rows" isOpen={isOpen} onClose={() => setOpen(false)}>
        {image && (
          <Photo
            url={image.url}
            size="full"
            alt={`Photo from @${sender.handle}`}
            style={{ aspectRatio: image.width / image.height }}
          />
        )}
        {body !== '' && (
          <Text selectable style={layout.padded}>
            {body}
          </Text>
        )}
        {!isOwn && (
          <Row
            icon="flag-outline"
            title="Report"
            onPress={() => (setOpen(false), reportAction('message', id).onPress())}
          />
        )}
      </Sheet>
    </View>
  );
}

export function WaitingBubble({ item }: { item: Extract<OutboxItem, { kind: 'message' }> }): ReactNode {
  return (
    <View testID="waiting-message" style={[styles.line, styles.own]}>
      <View style={styles.width}>
        <Frame isOwn>
          {item.files.map((file) => (
            <KeptPhoto key={file.name} file={file} style={shapeOf(file)} />
          ))}
          {item.body !== '' && <Text>{item.body}</Text>}
          <OutboxStatus id={item.id} />
        </Frame>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs, alignItems: 'flex-start' },
  own: { alignItems: 'flex-end' },
  alert: { alignItems: 'center' },
  width: { maxWidth: '85%' },
  bubble: {
    gap: 2,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS,
    borderWidth: HAIRLINE,
  },
});
