import type { ListedPerson } from '@convoy/contract';
import { t } from '@convoy/words';
import { keepPreviousData } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { byCursor, type Cursor, queries, shareScreen, useFresh, useFreshPages, useUser } from '@/data';
import { EmptyState, Input, PagedList, PersonRow, QueryView, Screen, Section, useDebounced } from '@/ui';
import { FollowButton } from './FollowButton';

function Listed({ person }: { person: ListedPerson }): ReactNode {
  return (
    <PersonRow
      person={person}
      trailing={person.id === useUser().id ? null : <FollowButton person={person} />}
    />
  );
}

export function FindDriversScreen(): ReactNode {
  const [text, setText] = useState('');
  const { id, handle } = useUser();
  const q = useDebounced(text.trim());
  const found = useFresh(
    queries.people.search.queryOptions({
      input: { q },
      placeholderData: keepPreviousData,
      meta: { isSaved: false },
    }),
  );
  return (
    <Screen title={t('Find drivers')} query={found}>
      <Input
        label={t('Search by handle')}
        isLabelHidden
        placeholder={t('Search by handle')}
        icon="magnify"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      <QueryView query={found}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="account-search-outline"
              title={q ? t('No driver has that handle') : t('Nobody to suggest yet')}
              message={t('Bring your friends in with a link.')}
              actions={[
                {
                  label: t('Share your profile'),
                  onPress: () => shareScreen(`@${handle}:`, `/drivers/${id}`),
                },
              ]}
            />
          ) : (
            <Section title={q ? undefined : t('Suggested')}>
              {items.map((person) => (
                <Listed key={person.id} person={person} />
              ))}
            </Section>
          )
        }
      </QueryView>
    </Screen>
  );
}

export function FollowsScreen(): ReactNode {
  const { id, side } = useLocalSearchParams<{ id: string; side?: string }>();
  const list = side === 'following' ? 'following' : 'followers';
  const people = useFreshPages(
    queries.people[list].infiniteOptions({ ...byCursor, input: (cursor: Cursor) => ({ id, cursor }) }),
  );
  return (
    <Screen title={list === 'following' ? t('Following') : t('Followers')} body="list">
      <PagedList
        query={people}
        keyOf={(person) => person.id}
        empty={<EmptyState icon="account-multiple-outline" title={t('Nobody yet')} />}
        renderItem={({ item }) => <Listed person={item} />}
      />
    </Screen>
  );
}
