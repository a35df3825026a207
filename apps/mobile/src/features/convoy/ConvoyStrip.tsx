import { carsOf, type ConvoyChannel, orderOf } from '@convoy/client';
import type { Convoy, ConvoyMember } from '@convoy/contract';
import { arrivalTimeOf, formatDuration, formatMeasure, measureApproach, type RouteLine } from '@convoy/core';
import { Fragment, memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUnits, useUser } from '@/data';
import { driver } from '@/driver';
import { formatClock, Icon, layout, ProgressBar, SPACE, Text, useColors } from '@/ui';
import { describeMarker, MARKER_LOOK, roleWordOf } from './marker-look';

const CARD_WIDTH = 96;
const DOT = 12;

/** Only this card redraws when its car moves. */
const CarCard = memo(function CarCard({
  channel,
  member,
  role,
}: {
  channel: ConvoyChannel;
  member: ConvoyMember;
  role: string;
}): ReactNode {
  const [colors, units, user] = [useColors(), useUnits(), useUser()];
  const { userId, person } = member;
  const card = useStore(
    channel.markers,
    useShallow((markers) => {
      const marker = markers[userId];
      const arrivalAt = marker?.position && arrivalTimeOf(marker.position);
      return {
        state: marker?.state ?? 'not-sharing',
        words: marker ? describeMarker(marker, units, Date.now()) : '',
        progress: marker?.position?.progress ?? 0,
        arrival: arrivalAt && marker.state !== 'arrived' ? formatClock(arrivalAt) : '',
      };
    }),
  );
  const isSpeaking = useStore(driver.voice.state, ({ speakingUserIds }) => speakingUserIds.includes(userId));
  const { icon, color } = MARKER_LOOK[card.state];
  const isOwn = userId === user.id;
  return (
    <View testID={`member-${person.handle}`} style={styles.card}>
      <View style={styles.line}>
        <Icon
          name={isSpeaking ? 'volume-high' : icon}
          size={16}
          color={colors[isSpeaking || isOwn ? 'primary' : color]}
        />
        <Text
          variant="titleSmall"
          numberOfLines={1}
          color={isOwn ? 'primary' : undefined}
          style={layout.fill}
        >
          {isOwn ? 'You' : `@${person.handle}`}
        </Text>
      </View>
      <ProgressBar
        label={`Progress of @${person.handle}`}
        fraction={card.progress}
        color={card.state === 'lagging' ? 'tertiary' : isOwn ? 'primary' : 'secondary'}
      />
      <Text
        variant="labelMedium"
        color={card.state === 'lagging' ? 'tertiary' : 'onSurfaceVariant'}
        numberOfLines={1}
      >
        {[card.arrival, isSpeaking ? 'Speaking' : card.state === 'driving' ? role : card.words]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </View>
  );
});

/** Every car and stop along the route, from start to finish. */
function Rail({ channel, planLine }: { channel: ConvoyChannel; planLine: RouteLine | null }): ReactNode {
  const [colors, user] = [useColors(), useUser()];
  const markers = useStore(channel.markers);
  const cars = Object.entries(markers).flatMap(([userId, { position, state }]) =>
    position?.remainingM == null ? [] : [{ userId, state, ...position, remainingM: position.remainingM }],
  );
  const [some] = cars;
  const totalM = Math.max(
    planLine?.lengthM ?? (some ? some.remainingM / Math.max(0.01, 1 - (some.progress ?? 0)) : 1),
    ...cars.map((car) => car.remainingM),
    1,
  );
  const at = (remainingM: number): ViewStyle => ({ left: `${100 * (1 - remainingM / totalM)}%` });
  return (
    <View aria-hidden style={styles.rail}>
      <View style={[styles.road, { backgroundColor: colors.outlineVariant }]} />
      {[...(planLine?.stopsM ?? []).map((stopM) => (planLine?.lengthM ?? 0) - stopM), 0].map(
        (remainingM, index) => (
          <View key={index} style={[styles.stop, at(remainingM), { backgroundColor: colors.secondary }]} />
        ),
      )}
      {cars.map(({ userId, remainingM, state }) => (
        <View
          key={userId}
          style={[
            styles.dot,
            at(remainingM),
            {
              borderColor: colors.surface,
              backgroundColor: colors[userId === user.id ? 'primary' : MARKER_LOOK[state].color],
            },
            userId === user.id && styles.own,
          ]}
        />
      ))}
    </View>
  );
}

/** The cars in road order, front first, with the gap between each and the next. */
export function ConvoyStrip({ convoy, planLine }: { convoy: Convoy; planLine: RouteLine | null }): ReactNode {
  const [units, user] = [useUnits(), useUser()];
  const channel = driver.convoy.channel(convoy.id);
  const scroller = useRef<ScrollView>(null);
  const isLive = useStore(channel.state, (state) => state.isLive);
  const order = useStore(
    channel.markers,
    useShallow((markers) =>
      orderOf(markers).map(
        ({ userId, gapM, gapS }) => `${userId} ${Math.round(gapM / 100) * 100} ${Math.round(gapS / 5) * 5}`,
      ),
    ),
  );
  const cars = carsOf(convoy);
  const placed = order.flatMap((entry) => {
    const [userId, gapM, gapS] = entry.split(' ');
    const member = cars.find((each) => each.userId === userId);
    return member ? [{ member, gapM: Number(gapM), gapS: Number(gapS) }] : [];
  });
  const rest = cars
    .filter((member) => !placed.some((car) => car.member === member))
    .map((member) => ({ member, gapM: null, gapS: 0 }));
  const ownIndex = placed.findIndex(({ member }) => member.userId === user.id);
  const [cardWidths, setCardWidths] = useState<Record<string, number>>({});
  // Keeps the car ahead of you at the strip's edge, with you and the car behind after it.
  const x = placed
    .slice(0, Math.max(0, ownIndex - 1))
    .reduce((total, { member }) => total + (cardWidths[member.userId] ?? CARD_WIDTH) + styles.gap.width, 0);
  useEffect(() => scroller.current?.scrollTo({ x, animated: false }), [x]);
  return (
    <View testID="convoy-strip" style={!isLive && styles.stale}>
      <Rail channel={channel} planLine={planLine} />
      <ScrollView
        ref={scroller}
        horizontal
        tabIndex={0}
        aria-label="Cars in road order"
        showsHorizontalScrollIndicator={false}
      >
        {[...placed, ...rest].map(({ member, gapM, gapS }, index) => (
          <Fragment key={member.userId}>
            {index > 0 && (
              <View style={styles.gap}>
                {gapM !== null && (
                  <Text variant="labelSmall" muted style={styles.gapText}>
                    {`${formatDuration(gapS)}\n${formatMeasure(measureApproach(gapM, units))}`.replace(
                      / /g,
                      '',
                    )}
                  </Text>
                )}
              </View>
            )}
            <View
              onLayout={({
                nativeEvent: {
                  layout: { width },
                },
              }) => setCardWidths((widths) => ({ ...widths, [member.userId]: width }))}
            >
              <CarCard channel={channel} member={member} role={roleWordOf(convoy, member)} />
            </View>
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: 0.5 },
  card: { minWidth: CARD_WIDTH, maxWidth: 2 * CARD_WIDTH, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  gap: { width: 40, justifyContent: 'center' },
  gapText: { textAlign: 'center', letterSpacing: 0, fontSize: 11 },
  rail: { height: 18, marginHorizontal: DOT / 2, marginBottom: 2, justifyContent: 'center' },
  road: { height: 3 },
  stop: { position: 'absolute', width: 3, height: 16 },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderRadius: DOT,
    borderWidth: 1.5,
  },
  own: { zIndex: 1, transform: [{ scale: 1.3 }] },
});
