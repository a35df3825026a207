import { formatDistance, formatDuration } from '@convoy/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { byCursor, type Cursor, queries, useUnits } from '@/data';
import { OutboxStatus, useOutboxItems } from '@/features/outbox/OutboxStatus';
import { EmptyState, formatClock, formatDay, layout, PagedList, Row, Screen, Text } from '@/ui';

export function HistoryScreen(): ReactNode {
  const units = useUnits();
  const drives = useInfiniteQuery(
    queries.drives.list.infiniteOptions({ ...byCursor, input: (cursor: Cursor) => ({ cursor }) }),
  );
  const waiting = useOutboxItems('drive');
  return (
    <Screen title="Your drives" body="list">
      <PagedList
        query={drives}
        keyOf={({ id }) => id}
        ListHeaderComponent={
          <>
            {waiting.map((item) => (
              <View key={item.id} style={layout.padded}>
                <Text variant="titleMedium">{`A drive of ${formatDistance(item.distanceM, units)}`}</Text>
                <OutboxStatus id={item.id} />
              </View>
            ))}
          </>
        }
        empty={
          <EmptyState
            icon="road-variant"
            title="No drives yet"
            message="Record one alone, or drive in a convoy."
            actions={[{ label: 'Drive solo', onPress: () => router.push('/drives/record') }]}
          />
        }
        renderItem={({ item }) => (
          <Row
            icon={item.convoyId ? 'account-group-outline' : 'steering'}
            title={`${formatDistance(item.distanceM, units)} · ${item.convoyName ?? 'Solo'}`}
            subtitle={`${formatDay(item.startedAt)}, ${formatClock(item.startedAt)} · ${formatDuration(item.durationS)} · +${item.xpEarned} XP`}
            onPress={() => router.push(`/drives/${item.id}`)}
          />
        )}
      />
    </Screen>
  );
}
