import type { Profile } from '@convoy/contract';
import { formatNumber, measureDistance, t } from '@convoy/words';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  byCursor,
  type Cursor,
  queries,
  shareScreen,
  useFresh,
  useFreshPages,
  useUnits,
  useUser,
} from '@/data';
import { ClubRow } from '@/features/clubs/ClubRow';
import { XpBar } from '@/features/drive/XpBar';
import { PostList } from '@/features/feed/PostList';
import { Garage } from '@/features/garage/Garage';
import { blockAction, reportAction } from '@/features/safety/report';
import {
  Avatar,
  Button,
  EmptyState,
  FreshScroll,
  goBack,
  IconButton,
  layout,
  Menu,
  QueryView,
  Screen,
  Section,
  type ShownQuery,
  SPACE,
  Stat,
  TabStrip,
  Tag,
  Touchable,
} from '@/ui';
import { FollowButton } from './FollowButton';

type Tab = 'garage' | 'posts' | 'clubs';

function Header({ profile, isOwn }: { profile: Profile; isOwn: boolean }): ReactNode {
  const units = useUnits();
  const { id } = profile;
  const message = useMutation(
    queries.chat.openDirect.mutationOptions({ onSuccess: (thread) => router.push(`/threads/${thread.id}`) }),
  );
  const count = (side: 'followers' | 'following', label: string, value: number): ReactNode => (
    <Touchable onPress={() => router.push({ pathname: '/drivers/[id]/follows', params: { id, side } })}>
      <Stat variant="headlineLarge" label={label} value={formatNumber(value)} />
    </Touchable>
  );
  return (
    <View style={[layout.padded, layout.stack]}>
      <View style={styles.top}>
        <Avatar person={profile} size={76} />
        <View style={styles.counts}>
          <Stat
            variant="headlineLarge"
            label={t('Driven')}
            {...measureDistance(profile.totalDistanceM, units)}
          />
          {count('followers', t('Followers'), profile.followerCount)}
          {count('following', t('Following'), profile.followingCount)}
        </View>
      </View>
      {(profile.isSimulated || profile.followsYou) && (
        <View style={layout.wrap}>
          {profile.isSimulated && <Tag icon="robot-outline" label={t('Simulated')} />}
          {profile.followsYou && <Tag label={t('Follows you')} />}
        </View>
      )}
      <XpBar xp={profile.xp} />
      {isOwn ? (
        <Button kind="secondary" label={t('Edit profile')} onPress={() => router.push('/settings/profile')} />
      ) : (
        <View style={layout.row}>
          <FollowButton person={profile} style={layout.fill} />
          <Button
            kind="secondary"
            label={t('Message|verb')}
            style={layout.fill}
            isBusy={message.isPending}
            onPress={() => message.mutate({ id })}
          />
        </View>
      )}
    </View>
  );
}

function ClubsOf({ userId }: { userId: string }): ReactNode {
  const clubs = useFresh(queries.clubs.ofUser.queryOptions({ input: { id: userId } }));
  return (
    <QueryView query={clubs}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState icon="shield-outline" title={t('No clubs yet')} />
        ) : (
          <Section>
            {items.map((club) => (
              <ClubRow key={club.id} club={club} />
            ))}
          </Section>
        )
      }
    </QueryView>
  );
}

function ProfileBody({
  profile,
  query,
  isOwn,
}: {
  profile: Profile;
  query: ShownQuery;
  isOwn: boolean;
}): ReactNode {
  const { id } = profile;
  const [tab, setTab] = useState<Tab>('garage');
  const posts = useFreshPages(
    queries.posts.ofUser.infiniteOptions({
      ...byCursor,
      input: (cursor: Cursor) => ({ id, cursor }),
      enabled: tab === 'posts',
    }),
  );
  const header = (
    <>
      <Header {...{ profile, isOwn }} />
      <TabStrip
        label={t('Profile')}
        options={{ garage: t('Garage'), posts: t('Posts'), clubs: t('Clubs') }}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  if (tab === 'posts')
    return (
      <PostList
        query={posts}
        header={header}
        wouldList={() => isOwn}
        empty={<EmptyState icon="image-multiple-outline" title={t('No posts yet')} />}
      />
    );
  return (
    <FreshScroll query={query}>
      {header}
      <View style={layout.padded}>{tab === 'garage' ? <Garage userId={id} /> : <ClubsOf userId={id} />}</View>
    </FreshScroll>
  );
}

/** The Profile tab, or with an `id`, anyone's page. */
export function ProfileScreen(): ReactNode {
  const user = useUser();
  const params = useLocalSearchParams<{ id?: string }>();
  const id = params.id ?? user.id;
  const isOwn = id === user.id;
  const profile = useFresh(queries.people.get.queryOptions({ input: { id } }));
  const person = isOwn ? user : profile.data;
  const share = (): void => shareScreen(`@${person?.handle}:`, `/drivers/${id}`);
  const actions = isOwn ? (
    <>
      <IconButton icon="share-variant" label={t('Share your profile')} onPress={share} />
      <IconButton icon="cog-outline" label={t('Settings')} onPress={() => router.push('/settings')} />
    </>
  ) : (
    person && (
      <Menu
        title={`@${person.handle}`}
        actions={[
          { label: t('Share link'), icon: 'share-variant', onPress: share },
          reportAction('user', id),
          blockAction(person, goBack),
        ]}
      />
    )
  );
  return (
    <Screen
      title={person ? `@${person.handle}` : t('Driver')}
      isTab={!params.id}
      body="list"
      actions={actions}
    >
      <QueryView query={profile}>
        {(data) => <ProfileBody profile={data} query={profile} isOwn={isOwn} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.l },
  counts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.s },
});
