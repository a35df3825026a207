import { isTemporary } from '@convoy/client';
import { DAY_MS, SECOND_MS } from '@convoy/core';
import { createTanstackQueryUtils } from '@orpc/tanstack-query';
import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { driver } from '@/driver';
import { toastError } from './toasts';

/** Options for every endpoint: `useQuery(queries.postal.countries.queryOptions())`. */
export const queries = createTanstackQueryUtils(driver.api);

export const CACHE_LIFETIME_MS = 7 * DAY_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Requests are tried even offline, so that a screen with nothing saved shows an error and not a spinner.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 2 * SECOND_MS,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failures, error) => failures < 1 && isTemporary(error) && onlineManager.isOnline(),
    },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    // No failed action goes unseen: one that does not handle its error gets a toast.
    onError: (error, _variables, _result, mutation) => void (mutation.options.onError || toastError(error)),
  }),
});

/** Asks again for what is mounted, and marks the rest as outdated. */
export async function reload(filters: QueryFilters): Promise<void> {
  // The library lets a first load run on, although it may have been answered before the change.
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries(filters);
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}

/** Reloads what the user's own change has outdated, on covered screens too: `refresh(queries.clubs.key())`. */
export async function refresh(...keys: QueryKey[]): Promise<void> {
  await Promise.all(keys.map((queryKey) => reload({ queryKey })));
}

onlineManager.setEventListener((setOnline) =>
  driver.connectivity.subscribe(({ isOnline }) => setOnline(isOnline)),
);
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
