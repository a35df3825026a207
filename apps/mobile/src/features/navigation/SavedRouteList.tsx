import { formatDistance, t } from '@convoy/words';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { byCursor, type Cursor, queries, refresh, useFreshPages, useUnits } from '@/data';
import { confirm, EmptyState, IconButton, PagedList, Row } from '@/ui';

const ROUTES_PER_PAGE = 50;

export function SavedRouteList({ onChoose }: { onChoose: (id: string) => void }): ReactNode {
  const units = useUnits();
  const saved = useFreshPages(
    queries.savedRoutes.list.infiniteOptions({
      ...byCursor,
      input: (cursor: Cursor) => ({ cursor, limit: ROUTES_PER_PAGE }),
    }),
  );
  const forget = useMutation(
    queries.savedRoutes.delete.mutationOptions({ onSuccess: () => refresh(queries.savedRoutes.key()) }),
  );
  const askToDelete = async (id: string, name: string): Promise<void> => {
    if (await confirm({ title: t('Delete {name}?', { name }), action: t('Delete'), isDestructive: true }))
      forget.mutate({ id });
  };
  return (
    <PagedList
      query={saved}
      keyOf={({ id }) => id}
      empty={
        <EmptyState
          icon="bookmark-outline"
          title={t('None yet')}
          message={t('Plan a route and tap Save to keep it for another day.')}
        />
      }
      renderItem={({ item: { id, name, distanceM } }) => (
        <Row
          title={name}
          subtitle={formatDistance(distanceM, units)}
          trailing={
            <IconButton
              icon="delete-outline"
              label={t('Delete {name}', { name })}
              onPress={() => void askToDelete(id, name)}
            />
          }
          onPress={() => onChoose(id)}
        />
      )}
    />
  );
}
