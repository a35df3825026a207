import type { Club, ClubMember, ClubRole, ClubStatus } from '@convoy/contract';
import { t } from '@convoy/words';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { byCursor, type Cursor, queries, useFreshPages } from '@/data';
import { EmptyState, formatDay, IconButton, Input, PagedList, PersonRow, SPACE, useDebounced } from '@/ui';

/** Fewer than this are found by eye. */
const SEARCHABLE_COUNT = 10;

const ROLE_WORDS: Record<ClubRole, () => string> = {
  owner: () => t('Owner'),
  admin: () => t('Admin'),
  member: () => '',
};
const STATUS_WORDS: Record<ClubStatus, { since: (day: string) => string; none: () => string }> = {
  active: { since: (day) => t('Joined {day}', { day }), none: () => t('No members to show') },
  pending: { since: (day) => t('Asked {day}', { day }), none: () => t('No requests waiting') },
  banned: { since: (day) => t('Banned {day}', { day }), none: () => t('Nobody is banned') },
};

interface Props {
  club: Club;
  header: ReactElement;
  /** Give the list this as its `key` too, so that one status's rows are never shown under another. */
  status?: ClubStatus;
  controlsOf?: (member: ClubMember) => ReactNode;
}

export function MemberList({ club, header, status = 'active', controlsOf }: Props): ReactNode {
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const members = useFreshPages(
    queries.clubs.members.infiniteOptions({
      ...byCursor,
      input: (cursor: Cursor) => ({ id: club.id, status, q, cursor, limit: 50 }),
      placeholderData: keepPreviousData,
      meta: { isSaved: q === '' },
    }),
  );
  const words = STATUS_WORDS[status];
  return (
    <PagedList
      query={members}
      keyOf={({ userId }) => userId}
      extraData={club}
      ListHeaderComponent={
        <>
          {/* It would leave the results under the keyboard. */}
          {text === '' && header}
          {status === 'active' && (club.memberCount >= SEARCHABLE_COUNT || text !== '') && (
            <View style={styles.search}>
              <Input
                label={t('Search members')}
                isLabelHidden
                placeholder={t('Search members')}
                icon="magnify"
                autoCapitalize="none"
                autoCorrect={false}
                value={text}
                trailing={
                  text !== '' && (
                    <IconButton icon="close" label={t('Clear the search')} onPress={() => setText('')} />
                  )
                }
                onChangeText={setText}
              />
            </View>
          )}
        </>
      }
      empty={
        <EmptyState
          icon="account-multiple-outline"
          title={q ? t('No member has that handle') : words.none()}
        />
      }
      renderItem={({ item }) => (
        <PersonRow
          person={item.person}
          subtitle={[ROLE_WORDS[item.role](), item.carName, words.since(formatDay(item.since))]
            .filter(Boolean)
            .join(' · ')}
          trailing={controlsOf?.(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m } });
