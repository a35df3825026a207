import { isTemporary } from '@convoy/client';
import { DAY_MS, SECOND_MS } from '@convoy/core';
import { createTanstackQueryUtils } from '@orpc/tanstack-query';
import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { driver } from '@/driver';
import { toastError } from '@/ui/toast';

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

/** Reloads what a change has outdated: `refresh(queries.clubs.key())`. */
export async function refresh(...keys: QueryKey[]): Promise<void> {
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** For a tab or a list that stays mounted while other screens change what it shows. */
export function useRefreshOnFocus(queryKey: QueryKey): void {
  const isFocused = useIsFocused();
  const reload = useEffectEvent(() =>
    queryClient.refetchQueries({ queryKey, type: 'active', stale: true }, { cancelRefetch: false }),
  );
  useEffect(() => void (isFocused && reload()), [isFocused]);
}

onlineManager.setEventListener((setOnline) =>
  driver.connectivity.subscribe(({ isOnline }) => setOnline(isOnline)),
);
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
