import { isApiError, isRefused } from '@convoy/client';
import { partialMatchKey, type Query, type QueryKey } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { z } from 'zod';
import { driver } from '@/driver';
import { attempt } from './toasts';
import { editLists } from './cached-items';
import { viewsOf } from './in-view';
import { queries, queryClient, reload } from './queries';

/** How `queries` names an endpoint's answer. */
export const AnswerKey = z.tuple([
  z.array(z.string()),
  z.object({ type: z.string().optional(), input: z.object({ id: z.string().optional() }).optional() }),
]);

/** Whether a block or a removal could take it out of sight. A new endpoint counts until it is listed here. */
export function isAboutOthers(queryKey: QueryKey): boolean {
  const { drives, garage, geo, postal, premium, savedRoutes } = queries;
  const ownKeys = [
    ...[drives.get, drives.list, geo, postal, premium, savedRoutes].map((each) => each.key()),
    garage.list.key({ input: { id: driver.session.user?.id } }),
  ];
  return Array.isArray(queryKey[0]) && !ownKeys.some((ownKey) => partialMatchKey(queryKey, ownKey));
}

/** Unlike removing the query, this reaches a screen that is open, and leaves it any error to show. */
function dropAnswer(query: Query): void {
  query.setState({ data: undefined });
}

/** Takes a thing that is gone out of every list under a key, and drops what was loaded about it. */
export function forget(queryKey: QueryKey, id: string): void {
  editLists<{ id?: string }>(queryKey, (items) => items.filter((item) => item.id !== id));
  queryClient
    .getQueryCache()
    .findAll({ queryKey: [queryKey[0], { input: { id } }] })
    .forEach(dropAnswer);
}

/** Drops all that was loaded about other people. Open screens keep their place while they ask again. */
export async function forgetOthers(): Promise<void> {
  const predicate = ({ queryKey }: Query): boolean => isAboutOthers(queryKey);
  queryClient.removeQueries({ predicate, type: 'inactive' });
  await reload({ predicate });
  for (const query of queryClient.getQueryCache().findAll({ predicate, fetchStatus: 'idle' })) {
    // It was not answered. A form may be standing on any use that is not a screen's own.
    if (query.state.isInvalidated && !viewsOf(query).includes(undefined)) dropAnswer(query);
  }
  await forgetPictures();
}

export async function forgetPictures(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

driver.session.onAccessChanged(() => attempt(forgetOthers()));

// An answer outlasts a lost signal, but not the server's word that the thing is gone or forbidden.
queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated' || event.action.type !== 'error' || !isRefused(event.action.error)) return;
  const { error } = event.action;
  const [[kind, endpoint] = [], details] = AnswerKey.safeParse(event.query.queryKey).data ?? [];
  if (endpoint === 'get' && details?.input?.id && isApiError(error) && error.status === 404)
    forget([[kind]], details.input.id);
  dropAnswer(event.query);
});
