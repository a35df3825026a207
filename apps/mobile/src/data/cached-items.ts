import type { Page } from '@convoy/contract';
import type { InfiniteData, QueryKey, UseQueryOptions } from '@tanstack/react-query';
import { queryClient } from './queries';

interface Identified {
  id: string;
}

/** One thing, a page of them, or the pages that a list has loaded. */
type Answer<Item> = Partial<Identified & Page<Item> & InfiniteData<Page<Item>>>;

export function itemsOf<Item>(answer: Answer<Item> | undefined): Item[] {
  return answer?.pages?.flatMap(({ items }) => items) ?? answer?.items ?? [];
}

/**
 * Writes in what the server has confirmed, until its next answer. An answer that is already on its way may be from
 * before, so the edit is repeated on that, and must change nothing the second time.
 */
export function editAnswers<Data>(queryKey: QueryKey, edit: (data: Data) => Data): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    // `setQueryData` would also count it as fresh.
    const apply = (): void =>
      void (query.state.data && query.setState({ data: edit(query.state.data as Data) }));
    apply();
    query.promise?.then(apply, apply);
  }
}

export function editLists<Item>(
  queryKey: QueryKey,
  edit: (items: Item[], pageIndex: number) => Item[],
): void {
  editAnswers<Answer<Item>>(queryKey, (answer) => ({
    ...answer,
    ...(answer.items && { items: edit(answer.items, 0) }),
    ...(answer.pages && {
      pages: answer.pages.map((page, index) => ({ ...page, items: edit(page.items, index) })),
    }),
  }));
}

/** Changes one thing on its own screen and in every list under a key. */
export function editItem<Item extends Identified>(
  queryKey: QueryKey,
  id: string,
  edit: (item: Item) => Item,
): void {
  const editIfIt = (item: Item): Item => (item.id === id ? edit(item) : item);
  editAnswers(queryKey, editIfIt);
  editLists<Item>(queryKey, (items) => items.map(editIfIt));
}

export function findListed<Item extends Identified>(queryKey: QueryKey, id: string): Item | undefined {
  return queryClient
    .getQueriesData<Answer<Item>>({ queryKey })
    .flatMap(([, answer]) => itemsOf(answer))
    .find((item) => item.id === id);
}

/** Opens a thing's screen on its copy in a list, at once and with no signal. */
export function startingFromList<Item extends Identified, Failure>(
  options: UseQueryOptions<Item, Failure>,
  id: string,
  ...listKeys: QueryKey[]
): UseQueryOptions<Item, Failure> {
  // The library asks whenever there is no data, which is also so after a refusal.
  const initialData = (): Item | undefined =>
    queryClient.getQueryState(options.queryKey)?.errorUpdateCount
      ? undefined
      : listKeys.map((key) => findListed<Item>(key, id)).find(Boolean);
  return { ...options, initialData, initialDataUpdatedAt: 0 };
}
