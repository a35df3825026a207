import type { Page } from '@convoy/contract';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, type Ref, useMemo, useState } from 'react';
import { itemsOf } from '@/data/cached-items';
import { ErrorState, Loading } from './EmptyState';
import { LastSeen, Pull } from './freshness';
import { QueryView } from './QueryView';

/** Scrolled less than this, the reader is at the top and sees new rows arrive. */
const AT_TOP_DP = 100;

type Pages<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>, unknown>, unknown>;

interface Props<Item> extends Omit<FlashListProps<Item>, 'data' | 'keyExtractor' | 'onScroll'> {
  query: Pages<Item> | UseQueryResult<Pick<Page<Item>, 'items'>, unknown>;
  keyOf: (item: Item, index: number) => string;
  empty: ReactElement | null;
  ref?: Ref<FlashListRef<Item>>;
}

async function loadMore(query: Pages<unknown>): Promise<void> {
  // Asking during a refresh would only join it.
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
}

function NextPage({ query }: { query: Pages<unknown> }): ReactNode {
  if (query.isFetchingNextPage) return <Loading />;
  return query.isFetchNextPageError && <ErrorState error={query.error} onRetry={query.fetchNextPage} />;
}

/** A list of one page or many, with pull to refresh and its loading, failed and empty states. Use it in `<Screen body="list">`. */
export function PagedList<Item>({ query, keyOf, empty, ...props }: Props<Item>): ReactNode {
  const items = useMemo(() => itemsOf(query.data), [query.data]);
  const [isAtTop, setAtTop] = useState(true);
  return (
    <>
      <LastSeen query={query} />
      <FlashList
        data={items}
        keyExtractor={keyOf}
        keyboardShouldPersistTaps="handled"
        // Further down, rows that arrive above must not move the one being read.
        maintainVisibleContentPosition={{ disabled: isAtTop }}
        onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y < AT_TOP_DP)}
        refreshControl={<Pull />}
        ListEmptyComponent={<QueryView<unknown> query={query}>{() => empty}</QueryView>}
        {...('fetchNextPage' in query && {
          onEndReachedThreshold: 1,
          onEndReached: () => void loadMore(query),
          ListFooterComponent: <NextPage query={query} />,
        })}
        {...props}
      />
    </>
  );
}
