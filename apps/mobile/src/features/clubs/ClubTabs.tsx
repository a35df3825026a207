import { driver } from '@/driver';
import { type AgendaQuery, type Club, type ClubConvoy, isClubStaff } from '@convoy/contract';
import { t } from '@convoy/words';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { byCursor, type Cursor, queries, useFreshPages } from '@/data';
import { describeConvoy } from '@/features/convoy/words';
import { EventRow } from '@/features/events/EventRow';
import { PostList } from '@/features/feed/PostList';
import {
  type Action,
  attempt,
  Button,
  confirm,
  EmptyState,
  layout,
  Menu,
  PagedList,
  Pull,
  Row,
  Segments,
  SPACE,
} from '@/ui';
import { reloadClubs } from './actions';

interface Props {
  club: Club;
  header: ReactElement;
}

type When = AgendaQuery['when'];

function Period({
  when,
  onChange,
  create,
}: {
  when: When;
  onChange: (when: When) => void;
  create: Action | false;
}): ReactNode {
  return (
    <View style={[layout.wrap, styles.controls]}>
      <View style={styles.period}>
        <Segments
          label={t('Period')}
          options={{ upcoming: t('Upcoming'), past: t('Past') }}
          value={when}
          onChange={onChange}
        />
      </View>
      {create && (
        <Button
          kind="secondary"
          icon="plus"
          label={t('New')}
          accessibleName={create.label}
          onPress={create.onPress}
        />
      )}
    </View>
  );
}

export function ClubPosts({ club, header }: Props): ReactNode {
  const posts = useFreshPages(
    queries.posts.ofClub.infiniteOptions({
      ...byCursor,
      input: (cursor: Cursor) => ({ id: club.id, cursor }),
    }),
  );
  const create = club.role !== null && {
    label: t('Post to the club'),
    onPress: () => router.push({ pathname: '/posts/new', params: { clubId: club.id } }),
  };
  return (
    <PostList
      query={posts}
      wouldList={({ clubId }) => clubId === club.id}
      header={
        <>
          {header}
          {create && (
            <View style={styles.controls}>
              <Button kind="secondary" icon="plus" {...create} />
            </View>
          )}
        </>
      }
      empty={<EmptyState icon="image-multiple-outline" title={t('No posts yet')} />}
    />
  );
}

export function ClubEvents({ club, header }: Props): ReactNode {
  const [when, setWhen] = useState<When>('upcoming');
  const events = useFreshPages(
    queries.events.ofClub.infiniteOptions({
      ...byCursor,
      input: (cursor: Cursor) => ({ id: club.id, when, cursor }),
    }),
  );
  const create = isClubStaff(club.role) && {
    label: t('Create an event'),
    onPress: () => router.push({ pathname: '/events/new', params: { clubId: club.id } }),
  };
  return (
    <PagedList
      query={events}
      keyOf={({ id }) => id}
      ListHeaderComponent={
        <>
          {header}
          <Period when={when} create={create} onChange={setWhen} />
        </>
      }
      empty={
        <EmptyState
          icon="calendar-blank-outline"
          title={when === 'past' ? t('No past events') : t('Nothing coming up')}
        />
      }
      renderItem={({ item }) => <EventRow event={item} />}
    />
  );
}

async function askToEnd(clubId: string, { id: convoyId, name, state }: ClubConvoy): Promise<void> {
  const message =
    state === 'active'
      ? t('Its cars may still be on the road. They will stop seeing and hearing each other.')
      : t('It is called off for everyone who has joined.');
  if (
    await confirm({
      title: t('End {name}?', { name }),
      message,
      action: t('End for everyone'),
      isDestructive: true,
    })
  )
    await driver.api.clubs.endConvoy({ id: clubId, convoyId }).then(reloadClubs);
}

function ClubConvoyRow({ club, convoy }: { club: Club; convoy: ClubConvoy }): ReactNode {
  const { id, name, code, state, isMember, canWatch } = convoy;
  const open = (): void => router.push(`/convoys/${id}`);
  const canEnd = isClubStaff(club.role) && state !== 'ended';
  const trailing =
    isMember && !canEnd ? undefined : (
      <>
        {canWatch && (
          <Button
            kind="secondary"
            label={t('Watch')}
            accessibleName={t('Watch {name}', { name })}
            onPress={open}
          />
        )}
        {code && !isMember && (
          <Button
            kind="secondary"
            label={t('Join')}
            accessibleName={t('Join {name}', { name })}
            onPress={() => router.push(`/join/${code}`)}
          />
        )}
        {canEnd && (
          <Menu
            title={name}
            actions={[
              {
                label: t('End convoy'),
                icon: 'flag-checkered',
                isDestructive: true,
                onPress: () => attempt(askToEnd(club.id, convoy)),
              },
            ]}
          />
        )}
      </>
    );
  return (
    <Row
      icon={state === 'active' ? 'navigation' : state === 'lobby' ? 'clock-outline' : 'flag-checkered'}
      color={state === 'active' ? 'primary' : undefined}
      title={name}
      subtitle={describeConvoy(convoy)}
      trailing={trailing}
      onPress={isMember ? open : undefined}
    />
  );
}

export function ClubDrives({ club, header }: Props): ReactNode {
  const [when, setWhen] = useState<When>('upcoming');
  const convoys = useFreshPages(
    queries.clubs.convoys.infiniteOptions({
      ...byCursor,
      input: (cursor: Cursor) => ({ id: club.id, when, cursor }),
      enabled: club.role !== null,
    }),
  );
  if (!club.role)
    return (
      <ScrollView refreshControl={<Pull />}>
        {header}
        <EmptyState icon="lock-outline" title={t('Drives are for members')} />
      </ScrollView>
    );
  const create = {
    label: isClubStaff(club.role) ? t('Schedule a drive') : t('Start a club convoy'),
    onPress: () => router.push({ pathname: '/convoys/new', params: { clubId: club.id } }),
  };
  return (
    <PagedList
      query={convoys}
      keyOf={({ id }) => id}
      ListHeaderComponent={
        <>
          {header}
          <Period when={when} create={create} onChange={setWhen} />
        </>
      }
      empty={
        <EmptyState
          icon="steering"
          title={when === 'past' ? t('No past drives') : t('No drive is planned')}
        />
      }
      renderItem={({ item }) => <ClubConvoyRow club={club} convoy={item} />}
    />
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  period: { flexGrow: 1 },
});
