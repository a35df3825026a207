import type { Page } from '@convoy/contract';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, type Ref, useMemo, useState } from 'react';
import { PullToRefresh } from '@/platform/PullToRefresh';
import { ErrorState, Loading } from './EmptyState';
import { isRefused, QueryView } from './QueryView';
import { useColors } from './theme';

interface Props<Item> extends Omit<FlashListProps<Item>, 'data' | 'keyExtractor'> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>, unknown>, unknown>;
  keyOf: (item: Item) => string;
  empty: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

/** An endless list with pull to refresh and its loading, failed and empty states. Use it in `<Screen body="list">`. */
export function PagedList<Item>({ query, keyOf, empty, ...props }: Props<Item>): ReactNode {
  const { data, error } = query;
  const { primary } = useColors();
  const [isRefreshing, setRefreshing] = useState(false);
  const items = useMemo(
    () => (data && !isRefused(error) ? data.pages.flatMap((page) => page.items) : []),
    [data, error],
  );

  const refresh = (): void => {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  };
  const failedFooter = query.isFetchNextPageError ? (
    <ErrorState error={error} onRetry={query.fetchNextPage} />
  ) : null;
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      // Otherwise a new first row is inserted above the top of the screen, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <PullToRefresh refreshing={isRefreshing} onRefresh={refresh} tintColor={primary} colors={[primary]} />
      }
      onEndReachedThreshold={1}
      onEndReached={() => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }))}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={query.isFetchingNextPage ? <Loading /> : failedFooter}
      {...props}
    />
  );
}
