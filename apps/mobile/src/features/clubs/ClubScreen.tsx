import { type Club, isClubStaff } from '@convoy/contract';
import { t } from '@convoy/words';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { queries, shareScreen, startingFromList, useFresh } from '@/data';
import { driver } from '@/driver';
import { formatUnread } from '@/features/chat/InboxButtons';
import { LinkedText } from '@/features/chat/LinkedText';
import { Photo } from '@/features/media/Photo';
import { KeepInTouch } from '@/features/notifications/KeepInTouch';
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
  Pull,
  QueryView,
  Screen,
  SPACE,
  TabStrip,
  Text,
  toast,
  Touchable,
} from '@/ui';
import { reloadClubs, shareInvite } from './actions';
import { BANNER_ASPECT, describeClub } from './ClubRow';
import { ClubDrives, ClubEvents, ClubPosts } from './ClubTabs';
import { MemberList } from './MemberList';

const TABS = { posts: ClubPosts, events: ClubEvents, drives: ClubDrives, members: MemberList };
const TAB_NAMES = Object.keys(TABS) as (keyof typeof TABS)[];

function ChatButton({ clubId }: { clubId: string }): ReactNode {
  const unreadCount = useFresh(queries.chat.get.queryOptions({ input: { id: clubId } })).data?.unreadCount;
  return (
    <Button
      kind="secondary"
      label={unreadCount ? t('Chat · {unread}', { unread: formatUnread(unreadCount) }) : t('Chat')}
      style={styles.action}
      onPress={() => router.push(`/threads/${clubId}`)}
    />
  );
}

function Membership({ club, inviteCode }: { club: Club; inviteCode?: string }): ReactNode {
  const { id, status, role } = club;
  const join = useMutation(
    queries.clubs.join.mutationOptions({
      async onSuccess(joined) {
        await reloadClubs();
        if (!inviteCode) return;
        router.setParams({ invite: undefined });
        if (joined.status === 'pending')
          toast(t('That invite link has been replaced, so a request was sent.'));
      },
    }),
  );
  const withdraw = useMutation(queries.clubs.leave.mutationOptions({ onSuccess: reloadClubs }));
  if (status === 'banned') return <Notice tone="error" message={t('You are banned from this club.')} />;
  if (status === 'pending' && !inviteCode)
    return (
      <Notice
        icon="clock-outline"
        message={t('Requested. An admin will answer.')}
        action={{ label: t('Withdraw'), onPress: () => withdraw.mutate({ id }) }}
      />
    );
  if (!role)
    return (
      <Button
        label={club.isPrivate && !inviteCode ? t('Request') : t('Join')}
        isBusy={join.isPending}
        onPress={() => join.mutate({ id, inviteCode })}
      />
    );
  return (
    <View style={layout.wrap}>
      <ChatButton clubId={id} />
      <Button
        kind="secondary"
        label={t('Ranking')}
        style={styles.action}
        onPress={() => router.push({ pathname: '/leaderboards', params: { clubId: id } })}
      />
      {isClubStaff(club.role) && (
        <Button
          kind={club.pendingCount > 0 ? 'primary' : 'secondary'}
          label={
            club.pendingCount > 0
              ? t('Admin · {pendingCount}', { pendingCount: club.pendingCount })
              : t('Admin')
          }
          style={styles.action}
          onPress={() => router.push(`/clubs/${id}/admin`)}
        />
      )}
    </View>
  );
}

/** Members have read it before, and a long one would push the tabs off their screen. */
function Description({ text, isMember }: { text: string; isMember: boolean }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  if (isOpen || !isMember || (text.length <= 160 && text.split('\n').length <= 4))
    return <LinkedText>{text}</LinkedText>;
  return (
    <Touchable onPress={() => setOpen(true)}>
      <Text numberOfLines={2}>{text}</Text>
      <Text variant="labelLarge" color="primary">
        {t('Read more')}
      </Text>
    </Touchable>
  );
}

function ClubBody({ club }: { club: Club }): ReactNode {
  const { invite: inviteCode, tab: linkedTab } = useLocalSearchParams<{ invite?: string; tab?: string }>();
  const [tab, setTab] = useState(TAB_NAMES.find((name) => name === linkedTab) ?? 'posts');
  const Tab = TABS[tab];
  const top = (
    <>
      {club.bannerUrl && <Photo url={club.bannerUrl} alt="" style={{ aspectRatio: BANNER_ASPECT }} />}
      <View style={[layout.padded, layout.stack]}>
        <View style={styles.about}>
          <Text variant="headlineLarge">{club.name}</Text>
          <Eyebrow>{describeClub(club)}</Eyebrow>
          {club.description !== '' && <Description text={club.description} isMember={club.role !== null} />}
        </View>
        <Membership {...{ club, inviteCode }} />
        {club.role === 'owner' && club.memberCount === 1 && (
          <Button icon="share-variant" label={t('Invite your members')} onPress={() => shareInvite(club)} />
        )}
        {club.role && <KeepInTouch />}
      </View>
    </>
  );
  if (club.isPrivate && !club.role)
    return (
      <ScrollView refreshControl={<Pull />}>
        {top}
        <EmptyState
          icon="lock-outline"
          title={t('This club is private')}
          message={t('Its posts, events and members are for members.')}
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
            label={t('Club')}
            options={{ posts: t('Posts'), events: t('Events'), drives: t('Drives'), members: t('Members') }}
            value={tab}
            onChange={setTab}
          />
        </>
      }
    />
  );
}

export function ClubScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFresh(
    startingFromList(
      queries.clubs.get.queryOptions({ input: { id } }),
      id,
      queries.clubs.ofUser.key(),
      queries.clubs.search.key(),
    ),
  );
  const club = query.data;
  const askToLeave = async ({ name, isPrivate }: Club): Promise<void> => {
    if (
      await confirm({
        title: t('Leave {name}?', { name }),
        message: isPrivate
          ? t('You also leave its chat, events and convoys.')
          : t('You also leave its chat, its members-only events and the convoys to them.'),
        action: t('Leave club'),
        isDestructive: true,
      })
    )
      await driver.api.clubs.leave({ id }).then(reloadClubs);
  };
  const offerHandover = async (): Promise<void> => {
    const message = t('Hand the club to another member before you leave, or delete it.');
    if (await confirm({ title: t('You own this club'), message, action: t('Open Admin') }))
      router.push(`/clubs/${id}/admin`);
  };
  const menu = club && (
    <Menu
      title={club.name}
      actions={[
        {
          label: t('Share link'),
          icon: 'share-variant',
          onPress: () => shareScreen(`${club.name}:`, `/clubs/${id}`),
        },
        club.isPrivate &&
          isClubStaff(club.role) && {
            label: t('Share the invite link'),
            icon: 'link-variant',
            onPress: () => shareInvite(club),
          },
        club.role !== 'owner' && reportAction('club', id),
        club.role && {
          label: t('Leave'),
          icon: 'exit-run',
          isDestructive: true,
          onPress: () => attempt(club.role === 'owner' ? offerHandover() : askToLeave(club)),
        },
      ]}
    />
  );
  return (
    <Screen title={t('Club')} body="list" actions={menu}>
      <QueryView query={query}>{(data) => <ClubBody club={data} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { gap: SPACE.xs }, action: { flexGrow: 1 } });
