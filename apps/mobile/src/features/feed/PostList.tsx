import type { Post } from '@convoy/contract';
import { useIsFocused } from 'expo-router';
import { type ComponentProps, type ReactNode, useCallback, useState } from 'react';
import { itemsOf } from '@/data';
import { useOutboxItems } from '@/features/outbox/OutboxStatus';
import { Divider, PagedList } from '@/ui';
import { PostCard } from './PostCard';
import { type QueuedPost, WaitingPost } from './WaitingPost';

const VIEWABILITY = { itemVisiblePercentThreshold: 60 };

type ListProps = ComponentProps<typeof PagedList<Post>>;

interface Props extends Pick<ListProps, 'ref' | 'query' | 'empty'> {
  header?: ReactNode;
  /** Whether one of the user's unsent posts would be in this list. */
  wouldList: (post: QueuedPost['post']) => boolean;
}

/** Posts under those still to be sent, with the first clip in view playing. */
export function PostList({ header, wouldList, empty, ...props }: Props): ReactNode {
  const posts = itemsOf(props.query.data);
  const waiting = useOutboxItems('post').filter(
    ({ id, post }) => wouldList(post) && !posts.some((listed) => listed.id === id),
  );
  // By place, since the list does not report a new post that takes an old one's place.
  const [indicesInView, setIndicesInView] = useState<number[]>([]);
  const onViewableItemsChanged = useCallback<NonNullable<ListProps['onViewableItemsChanged']>>(
    ({ viewableItems }) => setIndicesInView(viewableItems.flatMap(({ index }) => index ?? [])),
    [],
  );
  const playingId =
    useIsFocused() &&
    indicesInView.map((index) => posts[index]).find((post) => post?.media[0]?.kind === 'clip')?.id;
  return (
    <PagedList
      {...props}
      keyOf={({ id }) => id}
      empty={waiting.length > 0 ? null : empty}
      ListHeaderComponent={
        <>
          {header}
          {waiting.map((item) => (
            <WaitingPost key={item.id} item={item} />
          ))}
        </>
      }
      ItemSeparatorComponent={Divider}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={onViewableItemsChanged}
      extraData={playingId}
      getItemType={({ media }) => media[0]?.kind ?? 'text'}
      renderItem={({ item }) => <PostCard post={item} isInView={item.id === playingId} />}
    />
  );
}
