import type { Leaderboard, LeaderboardQuery, LeaderboardRow } from '@convoy/contract';
import { DAILY_CAP_M } from '@convoy/core';
import { formatDistance, formatNumber, t } from '@convoy/words';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { queries, useFresh, useUser } from '@/data';
import { ClubPicker, useOwnClubs } from '@/features/own-clubs/ClubPicker';
import {
  Avatar,
  Button,
  EmptyState,
  layout,
  openProfile,
  PagedList,
  Panel,
  ProgressBar,
  Screen,
  Segments,
  SPACE,
  TabStrip,
  Text,
  Touchable,
} from '@/ui';

const PODIUM_RANKS = 3;

interface RankProps {
  row: Omit<LeaderboardRow, 'rank'> & { rank: number | null };
  /** The first place's distance, against which each bar is drawn. */
  bestM?: number;
  note?: string;
}

function RankRow({ row, bestM, note }: RankProps): ReactNode {
  const { id, units } = useUser();
  const { rank, userId, handle, avatarUrl, level, distanceM } = row;
  const name = handle ? `@${handle}` : t('A driver');
  const ownColor = userId === id ? 'primary' : undefined;
  const isOnPodium = rank !== null && rank <= PODIUM_RANKS;
  const content = (
    <>
      <Text
        variant={isOnPodium ? 'headlineLarge' : 'headlineSmall'}
        color={ownColor ?? (isOnPodium ? 'onSurface' : 'onSurfaceVariant')}
        style={styles.rank}
      >
        {rank === null ? '–' : formatNumber(rank)}
      </Text>
      <Avatar person={{ handle: handle ?? '–', avatarUrl }} />
      <View style={layout.fill}>
        <View style={styles.line}>
          <View style={styles.name}>
            <Text variant="titleMedium" color={ownColor} numberOfLines={1}>
              {name}
            </Text>
            {level !== null && (
              <Text variant="bodySmall" muted>
                {note ?? t('Level {level}', { level })}
              </Text>
            )}
          </View>
          <Text variant="headlineSmall">{formatDistance(distanceM, units)}</Text>
        </View>
        {bestM !== undefined && (
          <View aria-hidden style={styles.bar}>
            <ProgressBar
              label={name}
              fraction={distanceM / bestM}
              color={ownColor ?? (isOnPodium ? 'secondary' : 'outline')}
            />
          </View>
        )}
      </View>
    </>
  );
  return userId ? (
    <Touchable style={styles.row} onPress={() => openProfile(userId)}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

function OwnRank({ items, own }: Leaderboard): ReactNode {
  const user = useUser();
  const next = own && own.rank <= items.length + 1 ? items[own.rank - 2] : undefined;
  const note = !own
    ? t('Drive to get a rank')
    : next &&
      t('{distance} behind no. {rank}', {
        distance: formatDistance(next.distanceM - own.distanceM, user.units),
        rank: next.rank,
      });
  return (
    <Panel testID="own-rank" style={styles.own}>
      <RankRow row={own ?? { ...user, userId: user.id, rank: null, distanceM: 0 }} note={note} />
    </Panel>
  );
}

export function LeaderboardScreen(): ReactNode {
  const user = useUser();
  const clubs = useOwnClubs();
  const params = useLocalSearchParams<{ clubId?: string }>();
  const [scope, setScope] = useState<LeaderboardQuery['scope']>(params.clubId ? 'club' : 'friends');
  const [period, setPeriod] = useState<LeaderboardQuery['period']>('week');
  const [chosenId, setChosenId] = useState(params.clubId);
  const clubId = chosenId ?? clubs?.[0]?.id;
  const board = useFresh(
    queries.drives.leaderboard.queryOptions({
      input: { scope, period, clubId: scope === 'club' ? clubId : undefined },
    }),
  );
  const bestM = board.data?.items[0]?.distanceM;
  const rules = [
    t('Up to {distance} a day counts.', { distance: formatDistance(DAILY_CAP_M, user.units) }),
    period === 'week' && t('Weeks start on Monday.'),
    scope === 'friends' && t('Friends are drivers who follow you back.'),
  ]
    .filter(Boolean)
    .join(' ');
  const findDrivers = { label: t('Find drivers'), onPress: () => router.push('/drivers') };
  const empty =
    scope === 'club' && clubs?.length === 0 ? (
      <EmptyState
        icon="shield-outline"
        title={t('You are in no club')}
        actions={[{ label: t('Find a club'), onPress: () => router.navigate('/clubs') }]}
      />
    ) : (
      <EmptyState
        icon="podium"
        title={t('No distance yet')}
        message={rules}
        actions={[
          { label: t('Drive solo'), onPress: () => router.push('/drives/record') },
          ...(scope === 'friends' ? [findDrivers] : []),
        ]}
      />
    );
  return (
    <Screen title={t('Leaderboards')} body="list">
      <TabStrip
        label={t('Scope')}
        options={{ friends: t('Friends'), club: t('Club'), global: t('Global') }}
        value={scope}
        onChange={setScope}
      />
      <View style={layout.padded}>
        <Segments
          label={t('Period')}
          options={{ week: t('Week'), month: t('Month'), all: t('All') }}
          value={period}
          onChange={setPeriod}
        />
      </View>
      {scope === 'club' && clubs && clubs.length > 1 && (
        <ClubPicker clubs={clubs} value={clubId} onChange={(id) => setChosenId(id ?? undefined)} />
      )}
      <View style={layout.fill}>
        <PagedList
          query={board}
          keyOf={({ userId }, index) => userId ?? String(index)}
          empty={empty}
          renderItem={({ item }) => <RankRow row={item} bestM={bestM} />}
          ListFooterComponent={
            bestM === undefined ? null : (
              <View style={[layout.padded, layout.stack]}>
                <Text variant="bodySmall" muted style={layout.centredText}>
                  {rules}
                </Text>
                {scope === 'friends' && <Button kind="secondary" {...findDrivers} />}
              </View>
            )
          }
        />
      </View>
      {board.data && <OwnRank {...board.data} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  rank: { minWidth: 24, textAlign: 'center' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  name: { flex: 1, minWidth: 110 },
  bar: { marginTop: SPACE.xs },
  own: { margin: SPACE.s },
});
