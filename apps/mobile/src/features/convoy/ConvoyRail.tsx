import { type ConvoyChannel, orderOf } from '@convoy/client';
import { stopName } from '@convoy/contract';
import { clamp, type RouteLine, SPLIT_S } from '@convoy/core';
import { formatDistance } from '@convoy/words';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useUnits, useUser } from '@/data';
import { driver } from '@/driver';
import { MARKER_LOOK } from '@/features/map/marker-look';
import { Icon, layout, SPACE, Text, useColors } from '@/ui';

const DOT = 10;
const ROOM_FOR_DOTS = 150;
/** Lengths are drawn on a log scale from about this one, so that a gap of 80 m shows beside 100 km of road. */
const CAR_GAP_M = 60;

interface Mark {
  key: string;
  remainingM: number;
  isBehindSplit?: boolean;
  drawing: ReactNode;
}

function NextStop({ name, inM }: { name: string; inM: number }): ReactNode {
  const [colors, units] = [useColors(), useUnits()];
  return (
    <View style={[styles.nextStop, { backgroundColor: colors.secondary }]}>
      <Text variant="labelMedium" color="onPrimary" numberOfLines={1} style={layout.shrink}>
        {stopName(name)}
      </Text>
      <Text variant="labelMedium" color="onPrimary" style={styles.whole}>
        {formatDistance(inM, units)}
      </Text>
    </View>
  );
}

/** The convoy as a line diagram, from its last car to the finish: every car, every stop, and each split in yellow. */
export function ConvoyRail({
  channel,
  planLine,
}: {
  channel: ConvoyChannel;
  planLine: RouteLine | null;
}): ReactNode {
  const [colors, user] = [useColors(), useUser()];
  const markers = useStore(channel.markers);
  const { nextStop, remainingM: ownRemainingM } = useStore(driver.guidance.state);
  const order = orderOf(markers);
  const dotSize = clamp(ROOM_FOR_DOTS / order.length, 4, DOT);
  const cars = order.map(({ userId, remainingM, gapS }): Mark => {
    const isOwn = userId === user.id;
    const color = isOwn ? 'primary' : MARKER_LOOK[markers[userId]?.state ?? 'driving'].color;
    const drawing = (
      <View
        style={[
          styles.dot,
          { width: dotSize, height: dotSize },
          isOwn && styles.own,
          { backgroundColor: colors[color] },
        ]}
      />
    );
    return { key: userId, remainingM, isBehindSplit: gapS >= SPLIT_S, drawing };
  });
  const next: Mark[] =
    nextStop && ownRemainingM !== null
      ? [{ key: 'next', remainingM: ownRemainingM - nextStop.inM, drawing: <NextStop {...nextStop} /> }]
      : [];
  const stops = (planLine?.stopsM ?? [])
    .map((stopM) => (planLine?.lengthM ?? 0) - stopM)
    .filter((remainingM) => cars.some((car) => car.remainingM > remainingM))
    .filter((remainingM) => !next.some((stop) => Math.abs(stop.remainingM - remainingM) < CAR_GAP_M))
    .map((remainingM, index): Mark => {
      const drawing = <View style={[styles.stop, { backgroundColor: colors.secondary }]} />;
      return { key: `stop ${index}`, remainingM, drawing };
    });
  const marks = [...cars, ...next, ...stops].sort((a, b) => b.remainingM - a.remainingM);
  return (
    <View aria-hidden style={styles.rail}>
      {marks.map(({ key, remainingM, isBehindSplit, drawing }, index) => (
        <Fragment key={key}>
          {drawing}
          <View
            style={{
              height: 3,
              minWidth: isBehindSplit ? 2 * DOT : 1,
              flexGrow: Math.log1p((remainingM - (marks[index + 1]?.remainingM ?? 0)) / CAR_GAP_M),
              backgroundColor: colors[isBehindSplit ? 'tertiary' : 'outlineVariant'],
            }}
          />
        </Fragment>
      ))}
      <Icon name="flag-checkered" size={20} color={colors.secondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: 22,
    marginBottom: SPACE.xs,
  },
  dot: { borderRadius: DOT, flexShrink: 1 },
  own: { width: 1.5 * DOT, height: 1.5 * DOT, flexShrink: 0 },
  whole: { flexShrink: 0 },
  stop: { width: 4, height: 18 },
  nextStop: {
    flexDirection: 'row',
    gap: SPACE.xs,
    flexShrink: 100,
    maxWidth: '55%',
    minWidth: 72,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 4,
  },
});
