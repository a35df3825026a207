import type { OutboxItem } from '@convoy/client';
import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { driver } from '@/driver';
import { attempt, Button, confirm, layout, ProgressBar, Text } from '@/ui';

const DISCARD_QUESTIONS: Partial<Record<OutboxItem['kind'], () => { title: string; message: string }>> = {
  post: () => ({
    title: t('Discard this post?'),
    message: t(
      'It will be lost. If it has already been published, it is taken down as soon as the server can be reached.',
    ),
  }),
  drive: () => ({
    title: t('Discard this drive?'),
    message: t('It will be lost, with its distance and XP.'),
  }),
};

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
    const question = DISCARD_QUESTIONS[item.kind]?.();
    if (!question || (await confirm({ ...question, action: t('Discard'), isDestructive: true })))
      await driver.outbox.discard(id);
  };
  if (sending?.status === 'sending') {
    return (
      <View style={layout.row}>
        <View style={{ flexGrow: 1 }}>
          <Text variant="labelMedium" muted>
            {t('Sending')}
          </Text>
          {item.files.length > 0 && <ProgressBar label={t('Upload|noun')} fraction={sending.fraction} />}
        </View>
        {item.files.some(({ mediaId }) => !mediaId) && (
          <Button
            kind="quiet"
            label={t('Stop|verb')}
            accessibleName={t('Stop the upload')}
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
        {failure ? t('Failed: {failure}', { failure }) : t('Queued. It goes when you have a signal.')}
      </Text>
      {failure !== undefined && (
        <Button kind="quiet" label={t('Retry')} onPress={() => attempt(driver.outbox.retry(id))} />
      )}
      {item.refusal !== undefined && onEdit && <Button kind="quiet" label={t('Edit')} onPress={onEdit} />}
      {(failure !== undefined || item.kind === 'post') && (
        <Button kind="quiet" label={t('Discard')} onPress={() => attempt(discard())} />
      )}
    </View>
  );
}
