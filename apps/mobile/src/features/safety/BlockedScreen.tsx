import { t } from '@convoy/words';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { byCursor, type Cursor, queries, refresh, useFreshPages } from '@/data';
import { Avatar, Button, EmptyState, PagedList, Row, Screen } from '@/ui';

export function BlockedScreen(): ReactNode {
  const blocked = useFreshPages(
    queries.people.blocked.infiniteOptions({ ...byCursor, input: (cursor: Cursor) => ({ cursor }) }),
  );
  const unblock = useMutation(
    queries.people.setBlock.mutationOptions({ onSuccess: () => refresh(queries.people.blocked.key()) }),
  );
  return (
    <Screen title={t('Blocked people')} body="list">
      <PagedList
        query={blocked}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title={t('Nobody is blocked')}
            message={t('You can block someone from their profile.')}
          />
        }
        renderItem={({ item }) => (
          <Row
            leading={<Avatar person={item} />}
            title={`@${item.handle}`}
            trailing={
              <Button
                kind="secondary"
                label={t('Unblock')}
                accessibleName={t('Unblock @{handle}', { handle: item.handle })}
                onPress={() => unblock.mutate({ id: item.id, isOn: false })}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
