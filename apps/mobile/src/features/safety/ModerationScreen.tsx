import type { Report, Verdict } from '@convoy/contract';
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
        ? `Remove it and suspend @${author?.handle}?`
        : kind === 'user'
          ? 'Clear their handle and photo?'
          : `Remove this ${kind}?`;
    if (verdict === 'dismiss' || (await confirm({ title, action: 'Confirm', isDestructive: true })))
      resolve.mutate({ id, verdict });
  };
  return (
    <Screen title="Reports" body="list">
      <PagedList
        query={reports}
        keyOf={({ id }) => id}
        ItemSeparatorComponent={Divider}
        empty={<EmptyState icon="shield-check-outline" title="No open reports" />}
        renderItem={({ item }) => (
          <View testID="report" style={[layout.padded, layout.stack]}>
            <Eyebrow>{`${item.kind} by @${item.author?.handle} · ${formatAgo(item.createdAt)}`}</Eyebrow>
            <Text>{item.text}</Text>
            <Gallery media={item.media} alt="Reported photo" />
            <Notice tone="warning" icon="flag-outline" message={item.reason} />
            <View style={layout.wrap}>
              <Button kind="secondary" label="Dismiss" onPress={() => void decide(item, 'dismiss')} />
              <Button kind="danger" label="Remove" onPress={() => void decide(item, 'remove')} />
              <Button kind="danger" label="Suspend" onPress={() => void decide(item, 'suspend')} />
            </View>
          </View>
        )}
      />
    </Screen>
  );
}
