import type { Post } from '@convoy/contract';
import { t } from '@convoy/words';
import type { FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { byCursor, type Cursor, queries, refresh, useFreshPages, useUser } from '@/data';
import { InboxButtons } from '@/features/chat/InboxButtons';
import { useOutboxItems } from '@/features/outbox/OutboxStatus';
import { EmptyState, IconButton, Screen, TabStrip } from '@/ui';
import { PostList } from './PostList';

export function FeedScreen(): ReactNode {
  const { homePlace } = useUser();
  const [scope, setScope] = useState<'following' | 'local'>('following');
  const feed = useFreshPages(
    queries.posts.feed.infiniteOptions({
      ...byCursor,
      input: (cursor: Cursor) => ({ scope, cursor }),
    }),
  );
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
  const createPost = { label: t('Create post'), onPress: () => router.push('/posts/new') };
  const findDrivers = { label: t('Find drivers'), onPress: () => router.push('/drivers') };
  const empty =
    scope === 'local' && !homePlace ? (
      <EmptyState
        icon="map-marker-radius-outline"
        title={t('Where is local?')}
        message={t('Set a home area to see posts from around it.')}
        actions={[{ label: t('Set home area'), onPress: () => router.push('/settings/profile') }]}
      />
    ) : (
      <EmptyState
        icon="image-multiple-outline"
        title={
          scope === 'local' && homePlace
            ? t('Nothing near {homePlace} yet', { homePlace })
            : t('Your feed is empty')
        }
        message={t('Follow some drivers, or show them your car.')}
        actions={[findDrivers, createPost]}
      />
    );
  const actions = (
    <>
      <IconButton icon="magnify" label={t('Search drivers')} onPress={findDrivers.onPress} />
      <InboxButtons />
      <IconButton icon="plus-box" color="primary" label={t('New post')} onPress={createPost.onPress} />
    </>
  );
  return (
    <Screen title={t('Feed')} isTab body="list" actions={actions}>
      <TabStrip
        label={t('Feed')}
        options={{ following: t('Following'), local: t('Local') }}
        value={scope}
        onChange={setScope}
      />
      <PostList
        key={scope}
        ref={list}
        query={feed}
        empty={empty}
        wouldList={({ isLocal }) => scope === 'following' || isLocal}
      />
    </Screen>
  );
}
