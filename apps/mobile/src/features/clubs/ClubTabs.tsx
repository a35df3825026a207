import type { Club, ClubConvoy, ClubRole } from '@convoy/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { byCursor, type Cursor, queries } from '@/data';
import { describeConvoy } from '@/features/convoy/DriveTabScreen';
import { EventRow } from '@/features/events/EventRow';
import { WaitingPosts } from '@/features/feed/FeedScreen';
import { PostList } from '@/features/feed/PostList';
import { type Action, Button, EmptyState, layout, PagedList, PersonRow, Row } from '@/ui';

interface Props {
  club: Club;
  header: ReactElement;
}

export const CLUB_ROLE_WORDS: Record<ClubRole, string | undefined> = {
  owner: 'Owner',
  admin: 'Admin',
  member: undefined,
};

export function isStaff({ role }: Club): boolean {
  return role === 'owner' || role === 'admin';
}

function withAction(header: ReactElement, action: Action | false): ReactElement {
  return (
    <>
      {header}
      {action && (
        <View style={layout.padded}>
          <Button kind="secondary" icon="plus" {...action} />
        </View>
      )}
    </>
  );
}

const pagesOf = ({
  id,
}: Club): typeof byCursor & { input: (cursor: Cursor) => { id: string; cursor: Cursor } } => ({
  ...byCursor,
  input: (cursor) => ({ id, cursor }),
});

export function ClubPosts({ club, header }: Props): ReactNode {
  const posts = useInfiniteQuery(queries.posts.ofClub.infiniteOptions(pagesOf(club)));
  const create = club.role !== null && {
    label: 'Post to the club',
    onPress: () => router.push({ pathname: '/posts/new', params: { clubId: club.id } }),
  };
  return (
    <PostList
      query={posts}
      ListHeaderComponent={
        <>
          {withAction(header, create)}
          <WaitingPosts clubId={club.id} />
        </>
      }
      empty={<EmptyState icon="image-multiple-outline" title="No posts yet" />}
    />
  );
}

export function ClubEvents({ club, header }: Props): ReactNode {
  const events = useInfiniteQuery(queries.events.ofClub.infiniteOptions(pagesOf(club)));
  const create = isStaff(club) && {
    label: 'Create an event',
    onPress: () => router.push({ pathname: '/events/new', params: { clubId: club.id } }),
  };
  return (
    <PagedList
      query={events}
      keyOf={({ id }) => id}
      ListHeaderComponent={withAction(header, create)}
      empty={<EmptyState icon="calendar-blank-outline" title="Nothing coming up" />}
      renderItem={({ item }) => <EventRow event={item} />}
    />
  );
}

function ClubConvoyRow({ convoy }: { convoy: ClubConvoy }): ReactNode {
  const { id, name, code, state, isMember, canWatch } = convoy;
  const open = (): void => router.push(`/convoys/${id}`);
  const trailing = isMember ? undefined : (
    <>
      {canWatch && <Button kind="secondary" label="Watch" accessibleName={`Watch ${name}`} onPress={open} />}
      {code && (
        <Button
          kind="secondary"
          label="Join"
          accessibleName={`Join ${name}`}
          onPress={() => router.push(`/join/${code}`)}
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
  const convoys = useInfiniteQuery(
    queries.clubs.convoys.infiniteOptions({ ...pagesOf(club), enabled: club.role !== null }),
  );
  if (!club.role)
    return (
      <ScrollView>
        {header}
        <EmptyState icon="lock-outline" title="Drives are for members" />
      </ScrollView>
    );
  const create = {
    label: isStaff(club) ? 'Schedule a drive' : 'Start a club convoy',
    onPress: () => router.push({ pathname: '/convoys/new', params: { clubId: club.id } }),
  };
  return (
    <PagedList
      query={convoys}
      keyOf={({ id }) => id}
      ListHeaderComponent={withAction(header, create)}
      empty={<EmptyState icon="steering" title="No drives yet" />}
      renderItem={({ item }) => <ClubConvoyRow convoy={item} />}
    />
  );
}

export function ClubMembers({ club, header }: Props): ReactNode {
  const members = useInfiniteQuery(queries.clubs.members.infiniteOptions(pagesOf(club)));
  return (
    <PagedList
      query={members}
      keyOf={({ userId }) => userId}
      ListHeaderComponent={header}
      empty={<EmptyState icon="account-multiple-outline" title="No members to show" />}
      renderItem={({ item }) => <PersonRow person={item.person} subtitle={CLUB_ROLE_WORDS[item.role]} />}
    />
  );
}
