import type { Report, Verdict } from '@convoy/contract';
import { t } from '@convoy/words';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { byCursor, type Cursor, forgetOthers, queries, useFreshPages } from '@/data';
import { Gallery } from '@/features/media/Gallery';
import {
  Button,
  confirm,
  Divider,
  EmptyState,
  Eyebrow,
  formatAgo,
  layout,
  Notice,
  PagedList,
  Screen,
  Text,
} from '@/ui';

const KIND_WORDS: Record<Report['kind'], () => { name: string; question: string }> = {
  user: () => ({ name: t('Profile'), question: t('Clear their handle and photo?') }),
  post: () => ({ name: t('Post|noun'), question: t('Remove this post?') }),
  comment: () => ({ name: t('Comment|noun'), question: t('Remove this comment?') }),
  message: () => ({ name: t('Message|noun'), question: t('Remove this message?') }),
  car: () => ({ name: t('Car'), question: t('Remove this car?') }),
  club: () => ({ name: t('Club'), question: t('Remove this club?') }),
  event: () => ({ name: t('Event'), question: t('Remove this event?') }),
  convoy: () => ({ name: t('Convoy'), question: t('Remove this convoy?') }),
};

export function ModerationScreen(): ReactNode {
  const reports = useFreshPages(
    queries.reports.list.infiniteOptions({
      ...byCursor,
      input: (cursor: Cursor) => ({ cursor }),
      meta: { isSaved: false },
    }),
  );
  const resolve = useMutation(
    // What was removed may be on any screen that the moderator has seen.
    queries.reports.resolve.mutationOptions({ onSettled: () => forgetOthers() }),
  );
  const decide = async ({ id, kind, author }: Report, verdict: Verdict): Promise<void> => {
    const title =
      verdict === 'suspend'
        ? t('Remove it and suspend @{handle}?', { handle: author?.handle ?? '' })
        : KIND_WORDS[kind]().question;
    if (verdict === 'dismiss' || (await confirm({ title, action: t('Confirm'), isDestructive: true })))
      resolve.mutate({ id, verdict });
  };
  return (
    <Screen title={t('Reports')} body="list">
      <PagedList
        query={reports}
        keyOf={({ id }) => id}
        ItemSeparatorComponent={Divider}
        empty={<EmptyState icon="shield-check-outline" title={t('No open reports')} />}
        renderItem={({ item }) => (
          <View testID="report" style={[layout.padded, layout.stack]}>
            <Eyebrow>
              {t('{kind} by @{handle} · {ago}', {
                kind: KIND_WORDS[item.kind]().name,
                handle: item.author?.handle ?? '',
                ago: formatAgo(item.createdAt),
              })}
            </Eyebrow>
            <Text>{item.text}</Text>
            <Gallery media={item.media} alt={t('Reported photo')} />
            <Notice tone="warning" icon="flag-outline" message={item.reason} />
            <View style={layout.wrap}>
              <Button kind="secondary" label={t('Dismiss')} onPress={() => void decide(item, 'dismiss')} />
              <Button kind="danger" label={t('Remove')} onPress={() => void decide(item, 'remove')} />
              <Button kind="danger" label={t('Suspend')} onPress={() => void decide(item, 'suspend')} />
            </View>
          </View>
        )}
      />
    </Screen>
  );
}
