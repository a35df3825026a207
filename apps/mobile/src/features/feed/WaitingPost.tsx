import type { OutboxItem } from '@convoy/client';
import { t } from '@convoy/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeptPhoto } from '@/features/media/Photo';
import { OutboxStatus } from '@/features/outbox/OutboxStatus';
import { layout, Panel, SPACE, Text } from '@/ui';

export type QueuedPost = Extract<OutboxItem, { kind: 'post' }>;

export function WaitingPost({
  item: {
    id,
    post,
    files: [file],
  },
}: {
  item: QueuedPost;
}): ReactNode {
  return (
    <Panel testID="waiting-post" style={[layout.row, styles.waiting]}>
      {file && <KeptPhoto file={file} style={styles.thumb} />}
      <View style={layout.fill}>
        <Text numberOfLines={2}>{post.caption || t('Your post')}</Text>
        <OutboxStatus
          id={id}
          onEdit={() => router.push({ pathname: '/posts/new', params: { draftId: id } })}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  waiting: { margin: SPACE.l, marginBottom: 0, padding: SPACE.m },
  thumb: { width: 56, height: 56 },
});
