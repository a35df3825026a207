import type { Post } from '@convoy/contract';
import { useIsFocused } from 'expo-router';
import { type ComponentProps, type ReactNode, useCallback, useState } from 'react';
import { Divider, PagedList } from '@/ui';
import { PostCard } from './PostCard';

const VIEWABILITY = { itemVisiblePercentThreshold: 60 };

type ListProps = ComponentProps<typeof PagedList<Post>>;

/** Posts, with the first clip in view playing. */
export function PostList(
  props: Pick<ListProps, 'ref' | 'query' | 'empty' | 'ListHeaderComponent'>,
): ReactNode {
  const [playingId, setPlayingId] = useState<string>();
  const isFocused = useIsFocused();
  const onViewableItemsChanged = useCallback<NonNullable<ListProps['onViewableItemsChanged']>>(
    ({ viewableItems }) =>
      setPlayingId(viewableItems.find(({ item }) => item?.media[0]?.kind === 'clip')?.item.id),
    [],
  );
  return (
    <PagedList
      {...props}
      keyOf={({ id }) => id}
      ItemSeparatorComponent={Divider}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={onViewableItemsChanged}
      extraData={isFocused && playingId}
      getItemType={({ media }) => media[0]?.kind ?? 'text'}
      renderItem={({ item }) => <PostCard post={item} isInView={isFocused && item.id === playingId} />}
    />
  );
}
