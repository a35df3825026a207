import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { ErrorState, Loading } from './EmptyState';
import { Screen } from './Screen';

interface Props<Data> {
  title: string;
  load: () => Promise<Data>;
  children: (data: Data) => ReactNode;
}

/** Opens a form on what the server has now. It is no query, so that nothing done to the cache can close the form. */
export function Latest<Data>({ title, load, children }: Props<Data>): ReactNode {
  const { data, error, mutate } = useMutation({ mutationFn: () => load(), onError: () => {} });
  useEffect(() => mutate(), [mutate]);
  if (data !== undefined) return children(data);
  return <Screen title={title}>{error ? <ErrorState error={error} onRetry={mutate} /> : <Loading />}</Screen>;
}
