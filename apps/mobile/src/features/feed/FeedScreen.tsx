import { MINUTE_MS } from '@convoy/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { byCursor, type Cursor, queries, useUser } from '@/data';
import { InboxButtons } from '@/features/chat/InboxScreen';
import { KeptPhoto } from '@/features/media/Photo';
import { OutboxStatus, useOutboxItems } from '@/features/outbox/OutboxStatus';
import { EmptyState, IconButton, layout, Panel, Screen, SPACE, TabStrip, Text } from '@/ui';
import { PostList } from './PostList';

const createPost = { label: 'Create post', onPress: () => router.push('/posts/new') };
const findDrivers = { label: 'Find drivers', onPress: () => router.push('/drivers') };

export function WaitingPosts({ clubId }: { clubId?: string }): ReactNode {
  return useOutboxItems('post')
    .filter(({ post }) => !clubId || post.clubId === clubId)
    .map(({ id, post, files: [file] }) => (
      <Panel key={id} testID="waiting-post" style={[layout.row, styles.waiting]}>
        {file && <KeptPhoto file={file} style={styles.thumb} />}
        <View style={layout.fill}>
          <Text numberOfLines={2}>{post.caption || 'Your post'}</Text>
          <OutboxStatus
            id={id}
            onEdit={() => router.push({ pathname: '/posts/new', params: { draftId: id } })}
          />
        </View>
      </Panel>
    ));
}

export function FeedScreen(): ReactNode {
  const { homePlace } = useUser();
  const [scope, setScope] = useState<'following' | 'local'>('following');
  const feed = useInfiniteQuery(
    queries.posts.feed.infiniteOptions({
      ...byCursor,
      input: (cursor: Cursor) => ({ scope, cursor }),
      staleTime: MINUTE_MS,
      refetchOnMount: 'always',
    }),
  );
  const empty =
    scope === 'local' && !homePlace ? (
      <EmptyState
        icon="map-marker-radius-outline"
        title="Where is local?"
        message="Set a home area to see posts from around it."
        actions={[{ label: 'Set home area', onPress: () => router.push('/settings/profile') }]}
      />
    ) : (
      <EmptyState
        icon="image-multiple-outline"
        title={scope === 'local' ? `Nothing near ${homePlace} yet` : 'Your feed is empty'}
        message="Follow some drivers, or show them your car."
        actions={[findDrivers, createPost]}
      />
    );
  const actions = (
    <>
      <IconButton icon="magnify" label="Search drivers" onPress={findDrivers.onPress} />
      <InboxButtons />
      <IconButton icon="plus-box" color="primary" label="New post" onPress={createPost.onPress} />
    </>
  );
  return (
    <Screen title="Feed" isTab body="list" actions={actions}>
      <TabStrip
        label="Feed"
        options={{ following: 'Following', local: 'Local' }}
        value={scope}
        onChange={setScope}
      />
      <PostList key={scope} query={feed} empty={empty} ListHeaderComponent={<WaitingPosts />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  waiting: { margin: SPACE.l, marginBottom: 0, padding: SPACE.m },
  thumb: { width: 56, height: 56 },
});
