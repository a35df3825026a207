import type { OutboxItem } from '@convoy/client';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { driver } from '@/driver';
import { attempt, Button, confirm, layout, ProgressBar, Text } from '@/ui';

export function useOutboxItems<Kind extends OutboxItem['kind']>(
  kind: Kind,
): Extract<OutboxItem, { kind: Kind }>[] {
  return useStore(
    driver.outbox.state,
    useShallow(({ items }) =>
      items.filter((item): item is Extract<OutboxItem, { kind: Kind }> => item.kind === kind),
    ),
  );
}

/** Whether a waiting drive, post or message is queued, sending or failed, and what can be done about it. */
export function OutboxStatus({ id, onEdit }: { id: string; onEdit?: () => void }): ReactNode {
  const item = useStore(driver.outbox.state, ({ items }) => items.find((each) => each.id === id));
  const sending = useStore(driver.outbox.state, ({ attempts }) => attempts[id]);
  if (!item) return null;
  const discard = async (): Promise<void> => {
    if (
      item.kind === 'message' ||
      (await confirm({
        title: `Discard this ${item.kind}?`,
        message: 'It has not been sent, and will be lost.',
        action: 'Discard',
        isDestructive: true,
      }))
    )
      await driver.outbox.discard(id);
  };
  if (sending?.status === 'sending') {
    return (
      <View style={layout.row}>
        <View style={{ flexGrow: 1 }}>
          <Text variant="labelMedium" muted>
            Sending
          </Text>
          {item.files.length > 0 && <ProgressBar label="Upload" fraction={sending.fraction} />}
        </View>
        {item.files.some(({ mediaId }) => !mediaId) && (
          <Button
            kind="quiet"
            label="Stop"
            accessibleName="Stop the upload"
            onPress={() => attempt(discard())}
          />
        )}
      </View>
    );
  }
  const failure = item.refusal ?? sending?.reason;
  return (
    <View style={layout.wrap}>
      <Text variant="labelMedium" color={failure ? 'error' : 'tertiary'} style={layout.shrink}>
        {failure ? `Failed: ${failure}` : 'Queued. It goes when you have a signal.'}
      </Text>
      {failure !== undefined && (
        <Button kind="quiet" label="Retry" onPress={() => attempt(driver.outbox.retry(id))} />
      )}
      {item.refusal !== undefined && onEdit && <Button kind="quiet" label="Edit" onPress={onEdit} />}
      {(failure !== undefined || item.kind === 'post') && (
        <Button kind="quiet" label="Discard" onPress={() => attempt(discard())} />
      )}
    </View>
  );
}
