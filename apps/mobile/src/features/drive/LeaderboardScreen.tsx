import type { LeaderboardQuery, LeaderboardRow } from '@convoy/contract';
import { DAILY_CAP_M, formatDistance } from '@convoy/core';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { queries, useUnits, useUser } from '@/data';
import { ClubPicker, useOwnClubs } from '@/features/clubs/ClubRow';
import {
  Avatar,
  EmptyState,
  layout,
  openProfile,
  Panel,
  QueryView,
  Row,
  Screen,
  Segments,
  SPACE,
  TabStrip,
  Text,
} from '@/ui';

function RankRow({ row, isOwn }: { row: LeaderboardRow; isOwn: boolean }): ReactNode {
  const units = useUnits();
  const { userId, handle, avatarUrl } = row;
  return (
    <Row
      leading={
        <View style={layout.row}>
          <Text variant="headlineSmall" color={isOwn ? 'primary' : 'onSurfaceVariant'} style={styles.rank}>
            {row.rank}
          </Text>
          <Avatar person={{ handle: handle ?? '–', avatarUrl }} />
        </View>
      }
      title={handle ? `@${handle}` : 'A driver'}
      color={isOwn ? 'primary' : undefined}
      subtitle={row.level ? `Level ${row.level}` : undefined}
      trailing={<Text variant="headlineSmall">{formatDistance(row.distanceM, units)}</Text>}
      onPress={userId ? () => openProfile(userId) : undefined}
    />
  );
}

export function LeaderboardScreen(): ReactNode {
  const user = useUser();
  const clubs = useOwnClubs();
  const params = useLocalSearchParams<{ clubId?: string }>();
  const [scope, setScope] = useState<LeaderboardQuery['scope']>(params.clubId ? 'club' : 'friends');
  const [period, setPeriod] = useState<LeaderboardQuery['period']>('week');
  const [chosenId, setChosenId] = useState(params.clubId);
  const clubId = chosenId ?? clubs[0]?.id;
  const board = useQuery(
    queries.drives.leaderboard.queryOptions({
      input: { scope, period, clubId: scope === 'club' ? clubId : undefined },
    }),
  );
  const own = board.data?.own;
  const empty =
    scope === 'club' && !clubId ? (
      <EmptyState
        icon="shield-outline"
        title="You are in no club"
        actions={[{ label: 'Find a club', onPress: () => router.navigate('/clubs') }]}
      />
    ) : (
      <EmptyState
        icon="podium"
        title="No distance yet"
        message={`Up to ${formatDistance(DAILY_CAP_M, user.units)} a day counts. Friends are drivers who follow you back.`}
      />
    );
  return (
    <Screen title="Leaderboards" body="list">
      <TabStrip
        label="Scope"
        options={{ friends: 'Friends', club: 'Club', global: 'Global' }}
        value={scope}
        onChange={setScope}
      />
      <View style={layout.padded}>
        <Segments
          label="Period"
          options={{ week: 'Week', month: 'Month', all: 'All' }}
          value={period}
          onChange={setPeriod}
        />
      </View>
      {scope === 'club' && clubs.length > 1 && (
        <ClubPicker clubs={clubs} value={clubId} onChange={(id) => setChosenId(id ?? undefined)} />
      )}
      <View style={layout.fill}>
        <QueryView query={board}>
          {({ items }) =>
            items.length === 0 ? (
              empty
            ) : (
              <FlashList
                data={items}
                renderItem={({ item }) => <RankRow row={item} isOwn={item.userId === user.id} />}
              />
            )
          }
        </QueryView>
      </View>
      {own && (
        <Panel testID="own-rank" style={styles.own}>
          <RankRow row={own} isOwn />
        </Panel>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 28, textAlign: 'center' }, own: { margin: SPACE.s } });
