import type { Conversation } from '@convoy/client';
import { textOf } from '@convoy/contract';
import { t } from '@convoy/words';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { queries } from '@/data';
import { SPACE, Text, useColors } from '@/ui';

/** The message that another answers. */
export function Quote({ conversation, seq }: { conversation: Conversation; seq: number }): ReactNode {
  const loaded = useStore(conversation.state, ({ messages }) => messages.find((each) => each.seq === seq));
  const isOlder = useStore(conversation.state, ({ messages }) => seq < (messages[0]?.seq ?? Infinity));
  const fetched = useQuery(
    queries.chat.messages.queryOptions({
      input: { id: conversation.threadId, after: seq - 1, limit: 1 },
      // It may have been deleted, or not be the reader's to see.
      select: ({ items }) => items.find((each) => each.seq === seq) ?? null,
      enabled: isOlder,
      meta: { isSaved: false },
    }),
  ).data;
  const message = isOlder ? fetched : (loaded ?? null);
  return (
    <View testID="quote" style={[styles.quote, { borderColor: useColors().outline }]}>
      {message && (
        <Text variant="labelMedium" muted numberOfLines={1}>
          {`@${message.sender.handle}`}
        </Text>
      )}
      <Text variant="bodySmall" muted numberOfLines={2}>
        {message
          ? textOf(message) || t('Photo')
          : message === null
            ? t('This message is not available')
            : t('An earlier message')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ quote: { borderLeftWidth: 2, paddingLeft: SPACE.s, marginVertical: 2 } });
