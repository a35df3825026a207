import type { DriveCard } from '@convoy/contract';
import { decodePolyline, stretchesOf, withBreaks } from '@convoy/core';
import { formatDistance, formatDuration, formatNumber, measureDistance, t } from '@convoy/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { byCursor, type Cursor, itemsOf, queries, useFreshPages, useUnits, useUser } from '@/data';
import { fitToBox } from '@/features/map/fit-to-box';
import { OutboxStatus, useOutboxItems } from '@/features/outbox/OutboxStatus';
import { EmptyState, layout, PagedList, Panel, Screen, SPACE, Stat, Text, Touchable, useColors } from '@/ui';
import { nameOf, startOf } from './words';

const OUTLINE_SIZE = 64;

function Outline({ drive }: { drive: DriveCard }): ReactNode {
  const { primary } = useColors();
  const trace = withBreaks(decodePolyline(drive.outline), drive.outlineBreaks);
  const place = fitToBox(trace, OUTLINE_SIZE, OUTLINE_SIZE, SPACE.s);
  return (
    <Panel aria-hidden>
      <Svg width={OUTLINE_SIZE} height={OUTLINE_SIZE}>
        {stretchesOf(trace).map((stretch, index) => (
          <Polyline
            key={index}
            points={stretch.map(place).join(' ')}
            stroke={primary}
            strokeWidth={2}
            strokeLinejoin="round"
            fill="none"
          />
        ))}
      </Svg>
    </Panel>
  );
}

function DriveRow({ drive }: { drive: DriveCard }): ReactNode {
  const units = useUnits();
  return (
    <Touchable style={styles.drive} onPress={() => router.push(`/drives/${drive.id}`)}>
      <Outline drive={drive} />
      <View style={layout.fill}>
        <View style={styles.line}>
          <Text variant="titleMedium" numberOfLines={2} style={layout.shrink}>
            {nameOf(drive)}
          </Text>
          <Text variant="headlineSmall">{formatDistance(drive.distanceM, units)}</Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="bodySmall"
            muted
            style={layout.shrink}
          >{`${startOf(drive)} · ${formatDuration(drive.durationS)}`}</Text>
          <Text variant="bodySmall" muted>
            {t('+{xp, number} XP', { xp: drive.xpEarned })}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

export function HistoryScreen(): ReactNode {
  const { units, totalDistanceM, xp } = useUser();
  const drives = useFreshPages(
    queries.drives.list.infiniteOptions({ ...byCursor, input: (cursor: Cursor) => ({ cursor }) }),
  );
  const waiting = useOutboxItems('drive').filter(
    ({ id }) => !itemsOf(drives.data).some((drive) => drive.id === id),
  );
  return (
    <Screen title={t('Your drives')} body="list">
      <PagedList
        query={drives}
        keyOf={({ id }) => id}
        ListHeaderComponent={
          <>
            {totalDistanceM > 0 && (
              <Panel style={[styles.line, styles.panel]}>
                <Stat label={t('All your drives')} {...measureDistance(totalDistanceM, units)} />
                <Stat label={t('Earned')} color="primary" value={formatNumber(xp)} unit="XP" />
              </Panel>
            )}
            {waiting.map((item) => (
              <Panel key={item.id} style={styles.panel}>
                <Text variant="titleMedium">
                  {t('A drive of {distance}', { distance: formatDistance(item.distanceM, units) })}
                </Text>
                <OutboxStatus id={item.id} />
              </Panel>
            ))}
          </>
        }
        empty={
          waiting.length > 0 ? null : (
            <EmptyState
              icon="road-variant"
              title={t('No drives yet')}
              message={t('Record one alone, or drive in a convoy.')}
              actions={[{ label: t('Drive solo'), onPress: () => router.push('/drives/record') }]}
            />
          )
        }
        renderItem={({ item }) => <DriveRow drive={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: SPACE.l, marginBottom: SPACE.s, padding: SPACE.l },
  drive: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
});
