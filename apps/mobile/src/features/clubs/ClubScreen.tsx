import type { Club } from '@convoy/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { queries, refresh, shareScreen, useRefreshOnFocus } from '@/data';
import { driver } from '@/driver';
import { Photo } from '@/features/media/Photo';
import { reportAction } from '@/features/safety/report';
import {
  attempt,
  Button,
  confirm,
  EmptyState,
  Eyebrow,
  layout,
  Menu,
  Notice,
  QueryView,
  Screen,
  TabStrip,
  Text,
} from '@/ui';
import { BANNER_ASPECT } from './ClubEditorScreen';
import { describeClub } from './ClubRow';
import { ClubDrives, ClubEvents, ClubMembers, ClubPosts, isStaff } from './ClubTabs';

const TABS = { posts: ClubPosts, events: ClubEvents, drives: ClubDrives, members: ClubMembers };

export function reloadClubs(): Promise<void> {
  return refresh(queries.clubs.key(), queries.posts.key(), queries.events.key(), queries.chat.key());
}

function Membership({ club, inviteCode }: { club: Club; inviteCode?: string }): ReactNode {
  const { id, status, role } = club;
  const join = useMutation(queries.clubs.join.mutationOptions({ onSuccess: reloadClubs }));
  const withdraw = useMutation(queries.clubs.leave.mutationOptions({ onSuccess: reloadClubs }));
  if (status === 'banned') return <Notice tone="error" message="You are banned from this club." />;
  if (status === 'pending' && !inviteCode)
    return (
      <Notice
        icon="clock-outline"
        message="Requested. An admin will answer."
        action={{ label: 'Withdraw', onPress: () => withdraw.mutate({ id }) }}
      />
    );
  if (!role)
    return (
      <Button
        label={club.isPrivate && !inviteCode ? 'Request' : 'Join'}
        isBusy={join.isPending}
        onPress={() => join.mutate({ id, inviteCode })}
      />
    );
  return (
    <View style={layout.row}>
      <Button
        kind="secondary"
        label="Chat"
        style={layout.fill}
        onPress={() => router.push(`/threads/${id}`)}
      />
      <Button
        kind="secondary"
        label="Ranking"
        style={layout.fill}
        onPress={() => router.push({ pathname: '/leaderboards', params: { clubId: id } })}
      />
      {isStaff(club) && (
        <Button
          kind={club.pendingCount > 0 ? 'primary' : 'secondary'}
          label={club.pendingCount > 0 ? `Admin · ${club.pendingCount}` : 'Admin'}
          style={layout.fill}
          onPress={() => router.push(`/clubs/${id}/admin`)}
        />
      )}
    </View>
  );
}

function ClubBody({ club, inviteCode }: { club: Club; inviteCode?: string }): ReactNode {
  const [tab, setTab] = useState<keyof typeof TABS>('posts');
  const Tab = TABS[tab];
  const top = (
    <>
      {club.bannerUrl && <Photo url={club.bannerUrl} alt="" style={{ aspectRatio: BANNER_ASPECT }} />}
      <View style={[layout.padded, layout.stack]}>
        <View>
          <Eyebrow>{describeClub(club)}</Eyebrow>
          {club.description !== '' && <Text>{club.description}</Text>}
        </View>
        <Membership {...{ club, inviteCode }} />
      </View>
    </>
  );
  if (club.isPrivate && !club.role)
    return (
      <ScrollView>
        {top}
        <EmptyState
          icon="lock-outline"
          title="This club is private"
          message="Its posts, events and members are for members."
        />
      </ScrollView>
    );
  return (
    <Tab
      club={club}
      header={
        <>
          {top}
          <TabStrip
            label="Club"
            options={{ posts: 'Posts', events: 'Events', drives: 'Drives', members: 'Members' }}
            value={tab}
            onChange={setTab}
          />
        </>
      }
    />
  );
}

export function ClubScreen(): ReactNode {
  const { id, invite } = useLocalSearchParams<{ id: string; invite?: string }>();
  const query = useQuery(queries.clubs.get.queryOptions({ input: { id } }));
  const club = query.data;
  useRefreshOnFocus(queries.clubs.key());
  const askToLeave = async (): Promise<void> => {
    if (await confirm({ title: `Leave ${club?.name}?`, action: 'Leave club', isDestructive: true }))
      await driver.api.clubs.leave({ id }).then(reloadClubs);
  };
  const menu = club && (
    <Menu
      title={club.name}
      actions={[
        {
          label: 'Share link',
          icon: 'share-variant',
          onPress: () => shareScreen(`${club.name}:`, `/clubs/${id}`),
        },
        club.role !== 'owner' && reportAction('club', id),
        club.role && {
          label: 'Leave',
          icon: 'exit-run',
          isDestructive: true,
          onPress: () => attempt(askToLeave()),
        },
      ]}
    />
  );
  return (
    <Screen title={club?.name ?? 'Club'} body="list" actions={menu}>
      <QueryView query={query}>{(data) => <ClubBody club={data} inviteCode={invite} />}</QueryView>
    </Screen>
  );
}
