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
    <Screen title="Blocked people" body="list">
      <PagedList
        query={blocked}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title="Nobody is blocked"
            message="You can block someone from their profile."
          />
        }
        renderItem={({ item }) => (
          <Row
            leading={<Avatar person={item} />}
            title={`@${item.handle}`}
            trailing={
              <Button
                kind="secondary"
                label="Unblock"
                accessibleName={`Unblock @${item.handle}`}
                onPress={() => unblock.mutate({ id: item.id, isOn: false })}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
