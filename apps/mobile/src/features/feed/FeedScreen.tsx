import type { Post } from '@convoy/contract';
import { MINUTE_MS } from '@convoy/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useScrollToTop } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { byCursor, type Cursor, queries, refresh, useUser } from '@/data';
import { driver } from '@/driver';
import { InboxButtons } from '@/features/chat/InboxScreen';
import { KeptPhoto } from '@/features/media/Photo';
import { OutboxStatus, useOutboxItems } from '@/features/outbox/OutboxStatus';
import { EmptyState, IconButton, layout, Notice, Panel, Screen, SPACE, TabStrip, Text } from '@/ui';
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
  const isOnline = useStore(driver.connectivity, (state) => state.isOnline);
  const list = useRef<FlashListRef<Post>>(null);
  // Tapping the open tab goes to the newest, which is also how a mouse refreshes.
  useScrollToTop(
    useRef({
      scrollToTop() {
        list.current?.scrollToOffset({ offset: 0, animated: true });
        void refresh(queries.posts.feed.key());
      },
    }),
  );
  const newestWaitingId = useOutboxItems('post').at(-1)?.id;
  useEffect(() => void (newestWaitingId && list.current?.scrollToOffset({ offset: 0 })), [newestWaitingId]);
  const header = (
    <>
      {!isOnline && feed.data && (
        <View style={styles.offline}>
          <Notice tone="warning" icon="wifi-off" message="No signal. This is what you last saw." />
        </View>
      )}
      <WaitingPosts />
    </>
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
      <PostList key={scope} ref={list} query={feed} empty={empty} ListHeaderComponent={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  waiting: { margin: SPACE.l, marginBottom: 0, padding: SPACE.m },
  offline: { margin: SPACE.l, marginBottom: 0 },
  thumb: { width: 56, height: 56 },
});
