import { describeError } from '@convoy/client';
import { clamp } from '@convoy/core';
import { t } from '@convoy/words';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, type Ref, useRef, useState } from 'react';
import { Platform, StyleSheet, type TextInput, type TextInputKeyPressEvent, View } from 'react-native';
import type { z } from 'zod';
import { toast } from '@/data/toasts';
import { driver } from '@/driver';
import { IconButton } from './Button';
import { Input } from './Field';
import { layout, SPACE, TARGET } from './layout';

const MAX_HEIGHT = 136;

interface Props {
  label: string;
  /** What the text is for, such as a thread's id. Unsent text is kept under it until sign-out. */
  draftKey: string;
  schema: z.ZodType<string, string>;
  leading?: ReactNode;
  inputRef?: Ref<TextInput>;
  /** The same words get the same `id` until they are taken, even after a restart, so that a retry cannot double them. */
  onSend: (text: string, id: string) => Promise<unknown>;
}

/** In a browser Enter sends, and Shift with it starts a line. A phone's Return key always starts a line. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as KeyboardEvent;
  return Platform.OS === 'web' && key === 'Enter' && !shiftKey && !isComposing;
}

/** A box to type in and its Send button. The text stays until it has been taken. */
export function ComposeBar({ label, draftKey, schema, leading, inputRef, onSend }: Props): ReactNode {
  const client = useQueryClient();
  const queryKey = ['draft', draftKey];
  const saved = useQuery<string>({ queryKey, queryFn: skipToken }).data;
  // The cache reports a change a moment late, which would move the caret.
  const [typed, setTyped] = useState<string | null>(null);
  const text = typed ?? saved ?? '';
  const setText = (next: string): void => {
    setTyped(next);
    client.setQueryData(queryKey, next);
  };
  const [textHeight, setTextHeight] = useState(0);
  const bar = useRef<View>(null);
  const send = useMutation({
    async mutationFn(sent: string) {
      const { data, error } = schema.safeParse(sent);
      if (error) throw new Error(error.issues[0]?.message);
      const idsKey = [...queryKey, 'id'];
      const id = client.getQueryData<string>([...idsKey, data]) ?? driver.ports.randomUuid();
      client.setQueryData([...idsKey, data], id);
      await onSend(data, id);
      client.removeQueries({ queryKey: idsKey });
      // More may have been typed meanwhile.
      const now = client.getQueryData<string>(queryKey) ?? '';
      setText(now.startsWith(sent) ? now.slice(sent.length) : now);
    },
    // With its screen closed, the box can no longer show the error.
    onError: () =>
      void (bar.current ?? toast(t('What you wrote was not sent. It is kept where you typed it.'))),
  });
  const submit = (): void => void (text.trim() && !send.isPending && send.mutate(text));
  return (
    <View ref={bar} style={styles.bar}>
      {leading}
      <View style={layout.fill}>
        <Input
          ref={inputRef}
          label={label}
          isLabelHidden
          placeholder={label}
          multiline
          // A browser starts at two lines, and on a phone this would be the most that it grows to.
          numberOfLines={Platform.select({ web: 1 })}
          style={{
            minHeight: clamp(text ? textHeight : 0, TARGET.parked, MAX_HEIGHT),
            maxHeight: MAX_HEIGHT,
          }}
          value={text}
          error={send.error ? describeError(send.error) : undefined}
          onChangeText={(next) => {
            if (send.isError) send.reset();
            setText(next);
          }}
          onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
          onKeyPress={(event) => {
            if (!isSendKey(event)) return;
            event.preventDefault();
            submit();
          }}
        />
      </View>
      <IconButton icon="send" color="primary" label={t('Send')} isDisabled={!text.trim()} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs } });
