import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { isRefused } from '@/ui/QueryView';
import { driver } from '@/driver';
import { CACHE_LIFETIME_MS, queryClient } from './queries';

/** Android cannot read back an entry over 2 MB, and a character can take three bytes. */
const MAX_SAVED_CHARACTERS = 600_000;
const MAX_SAVED_PAGES = 2;

type SavedQuery = PersistedClient['clientState']['queries'][number];

function withFirstPages(query: SavedQuery): SavedQuery {
  const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  const data =
    pages && pageParams
      ? { pages: pages.slice(0, MAX_SAVED_PAGES), pageParams: pageParams.slice(0, MAX_SAVED_PAGES) }
      : query.state.data;
  // What was last loaded is worth keeping even when the latest reload failed. Saving lags, so it is never fresh.
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

const labelOf = (userId: string | undefined): string => `${Constants.expoConfig?.version}:${userId}`;

function serializeNewest(client: PersistedClient): string {
  // Saving is delayed, so it can come after sign-out has emptied the store.
  if (client.buster !== labelOf(driver.session.user?.id)) return '';
  let characters = 0;
  const queries = client.clientState.queries
    .map(withFirstPages)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const total = characters + JSON.stringify(query).length;
      if (total > MAX_SAVED_CHARACTERS) return false;
      characters = total;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  storage: driver.ports.storage,
  key: 'queries',
  serialize: serializeNewest,
});

driver.session.onSignOut(async () => {
  queryClient.clear();
  await Promise.all([persister.removeClient(), Image.clearMemoryCache(), Image.clearDiskCache()]);
});

/** Keeps what an account last saw readable offline. A query opts out with `meta: { isSaved: false }`. */
export function savedQueriesOf(userId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister,
    maxAge: CACHE_LIFETIME_MS,
    buster: labelOf(userId),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && !isRefused(state.error) && meta?.isSaved !== false,
    },
  };
}
