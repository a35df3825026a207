import { describeError } from '@convoy/client';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { z } from 'zod';
import { IconButton } from './Button';
import { Input } from './Field';
import { layout } from './layout';

interface Props {
  label: string;
  schema: z.ZodType<string, string>;
  leading?: ReactNode;
  onSend: (text: string) => Promise<unknown>;
}

/** A line to type in and its Send button. The text stays until it has been taken. */
export function ComposeBar({ label, schema, leading, onSend }: Props): ReactNode {
  const [text, setText] = useState('');
  const send = useMutation({
    async mutationFn(typed: string) {
      const { data, error } = schema.safeParse(typed);
      if (error) throw new Error(error.issues[0]?.message);
      await onSend(data);
      // More may have been typed meanwhile.
      setText((now) => (now.startsWith(typed) ? now.slice(typed.length) : now));
    },
    onError: () => {},
  });
  const submit = (): void => void (text.trim() && !send.isPending && send.mutate(text));
  return (
    <View style={layout.row}>
      {leading}
      <View style={layout.fill}>
        <Input
          label={label}
          isLabelHidden
          placeholder={label}
          value={text}
          error={send.error ? describeError(send.error) : undefined}
          returnKeyType="send"
          blurOnSubmit={false}
          onChangeText={setText}
          onSubmitEditing={submit}
        />
      </View>
      <IconButton icon="send" color="primary" label="Send" isDisabled={!text.trim()} onPress={submit} />
    </View>
  );
}
