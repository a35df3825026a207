import { t } from '@convoy/words';
import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { byCursor, type Cursor, itemsOf, queries, useFresh, useFreshPages, useUser } from '@/data';
import { InboxButtons } from '@/features/chat/InboxButtons';
import {
  EmptyState,
  Eyebrow,
  IconButton,
  Input,
  layout,
  PagedList,
  Screen,
  Section,
  SPACE,
  useDebounced,
} from '@/ui';
import { ClubRow } from './ClubRow';

export function ClubsScreen(): ReactNode {
  const own = itemsOf(useFresh(queries.clubs.ofUser.queryOptions({ input: { id: useUser().id } })).data);
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const clubs = useFreshPages(
    queries.clubs.search.infiniteOptions({
      ...byCursor,
      input: (cursor: Cursor) => ({ q, cursor }),
      placeholderData: keepPreviousData,
    }),
  );
  const createClub = { label: t('Create a club'), onPress: () => router.push('/clubs/new') };
  const header = !q && (
    <View style={[layout.stack, styles.inset]}>
      {own.length > 0 && (
        <Section title={t('Your clubs')}>
          {own.map((club) => (
            <ClubRow key={club.id} club={club} />
          ))}
        </Section>
      )}
      <Eyebrow>{t('All clubs')}</Eyebrow>
    </View>
  );
  return (
    <Screen
      title={t('Clubs')}
      isTab
      body="list"
      actions={
        <>
          <InboxButtons />
          <IconButton icon="plus-box" color="primary" label={t('New club')} onPress={createClub.onPress} />
        </>
      }
    >
      <View style={styles.inset}>
        <Input
          label={t('Search clubs')}
          isLabelHidden
          placeholder={t('Search clubs')}
          icon="magnify"
          value={text}
          onChangeText={setText}
        />
      </View>
      <PagedList
        query={clubs}
        keyOf={({ id }) => id}
        ListHeaderComponent={header || null}
        empty={
          <EmptyState
            icon="shield-outline"
            title={q ? t('No club has that name') : t('No clubs yet')}
            message={t('Start one for the people you drive with.')}
            actions={[createClub]}
          />
        }
        renderItem={({ item }) => <ClubRow club={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s } });
