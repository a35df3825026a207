import { readSavedAnswer } from '@convoy/client';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { driver } from '@/driver';
import { AnswerKey, forgetPictures, isAboutOthers } from './forgetting';
import { CACHE_LIFETIME_MS, queryClient } from './queries';

/** Android cannot read back an entry over 2 MB, and a character can take three bytes. */
const MAX_SAVED_CHARACTERS = 600_000;
const MAX_SAVED_PAGES = 2;

type SavedQuery = PersistedClient['clientState']['queries'][number];
type Saved = PersistedClient & { accessVersion?: number };

function withFirstPages(query: SavedQuery): SavedQuery {
  const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  const data =
    pages && pageParams
      ? { pages: pages.slice(0, MAX_SAVED_PAGES), pageParams: pageParams.slice(0, MAX_SAVED_PAGES) }
      : query.state.data;
  // What was last loaded is worth keeping even when the latest reload failed.
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function serializeNewest(client: PersistedClient): string {
  const { user } = driver.session;
  // Saving is delayed, so it can come after sign-out has emptied the store.
  if (client.buster !== user?.id) return '';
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
  const { accessVersion } = user;
  return JSON.stringify({
    ...client,
    accessVersion,
    clientState: { queries, mutations: [] },
  } satisfies Saved);
}

/** Keeps the answers that fit this release's contract and that the account may still see. None counts as fresh. */
function deserializeUsable(text: string): PersistedClient {
  const { buster, timestamp, clientState, accessVersion = 0 } = JSON.parse(text) as Saved;
  const hasAccessChanged = accessVersion !== driver.session.user?.accessVersion;
  const queries = clientState.queries.flatMap((query) => {
    if (query.queryKey[0] === 'draft') return query;
    const [path, details] = AnswerKey.safeParse(query.queryKey).data ?? [];
    if (!path || (hasAccessChanged && isAboutOthers(query.queryKey))) return [];
    const data = readSavedAnswer(path, query.state.data, details?.type === 'infinite');
    return data === undefined ? [] : { ...query, state: { ...query.state, data, isInvalidated: true } };
  });
  // Release 0.1.0 put its version before the account's id.
  return { buster: buster.replace('0.1.0:', ''), timestamp, clientState: { queries, mutations: [] } };
}

const persister = createAsyncStoragePersister({
  storage: driver.ports.storage,
  key: 'queries',
  serialize: serializeNewest,
  deserialize: deserializeUsable,
});

driver.session.onSignOut(async () => {
  queryClient.clear();
  await Promise.all([persister.removeClient(), forgetPictures()]);
});

/** Keeps what an account last saw readable offline. A query opts out with `meta: { isSaved: false }`. */
export function savedQueriesOf(userId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister,
    maxAge: CACHE_LIFETIME_MS,
    buster: userId,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.isSaved !== false,
    },
  };
}
