import { MINUTE_MS } from '@convoy/core';
import {
  type InfiniteData,
  type Query,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { driver } from '@/driver';
import type { Cursor } from './paging';
import { queryClient, reload } from './queries';

/** Every loaded page is fetched again, so a list scrolled beyond this catches up at most once a minute. */
const SHORT_LIST_PAGES = 3;

/** True or false for each screen that keeps a query fresh, and undefined for any other use of it. */
export function viewsOf(query: Query): unknown[] {
  return query.observers.map(({ options }) => options.meta?.isInView);
}

const isInView = (query: Query): boolean => viewsOf(query).includes(true);

/** Asks again for what the screen in view shows, unless that is already under way. */
export function catchUp(): void {
  void queryClient.refetchQueries({ predicate: isInView, stale: true }, { cancelRefetch: false });
}

/** What a pull does. */
export async function refreshInView(): Promise<void> {
  await Promise.all([reload({ predicate: isInView }), driver.session.refreshUser()]);
}

/** For news from the server. A covered screen fetches nothing until it comes back into view. */
export function outdate(...keys: QueryKey[]): void {
  for (const queryKey of keys) {
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    void reload({ queryKey, predicate: (query) => viewsOf(query).some((view) => view !== false) });
  }
}

interface ViewOptions {
  meta: QueryMeta;
  refetchOnReconnect: boolean;
  refetchOnWindowFocus: boolean;
}

function useView({ queryKey, meta }: { queryKey: QueryKey; meta?: QueryMeta }): ViewOptions {
  const isFocused = useIsFocused();
  const onReturn = useEffectEvent(() =>
    queryClient.refetchQueries({ queryKey, exact: true, type: 'active', stale: true }),
  );
  const wasFocused = useRef(isFocused);
  useEffect(() => {
    if (isFocused && !wasFocused.current) void onReturn();
    wasFocused.current = isFocused;
  }, [isFocused]);
  return {
    meta: { ...meta, isInView: isFocused },
    refetchOnReconnect: isFocused,
    refetchOnWindowFocus: isFocused,
  };
}

/** What a screen shows from the server. It catches up when the screen, the app or the signal returns, and on a pull. */
export function useFresh<Data, Failure>(
  options: UseQueryOptions<Data, Failure>,
): UseQueryResult<Data, Failure> {
  return useQuery({ staleTime: 0, ...options, ...useView(options) });
}

/** `useFresh` for a `PagedList`. */
export function useFreshPages<Data, Failure>(
  options: UseInfiniteQueryOptions<Data, Failure, InfiniteData<Data, Cursor>, QueryKey, Cursor>,
): UseInfiniteQueryResult<InfiniteData<Data, Cursor>, Failure> {
  return useInfiniteQuery({
    staleTime: ({ state }) => ((state.data?.pages.length ?? 0) > SHORT_LIST_PAGES ? MINUTE_MS : 0),
    ...options,
    ...useView(options),
  });
}
