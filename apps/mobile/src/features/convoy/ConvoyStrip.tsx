import { carsOf, type ConvoyChannel, orderOf } from '@convoy/client';
import type { Convoy, ConvoyMember } from '@convoy/contract';
import { arrivalTimeOf, type RouteLine, SPLIT_S } from '@convoy/core';
import { formatDuration, formatMeasure, measureApproach, t } from '@convoy/words';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUnits, useUser } from '@/data';
import { driver } from '@/driver';
import { describeMarker, MARKER_LOOK } from '@/features/map/marker-look';
import { formatClock, HAIRLINE, Icon, layout, ProgressBar, RADIUS, SPACE, Text, useColors } from '@/ui';
import { FONT } from '@/ui/fonts';
import { ConvoyRail } from './ConvoyRail';
import { roleWordOf } from './words';

const OWN_WIDTH = 54;
const GAP_WIDTH = 44;
const CARD_PADDING = 5;

interface CardProps {
  channel: ConvoyChannel;
  member: ConvoyMember;
  /** Another car's role, or this one's place in the order. */
  note: string;
  /** A longer name is cut; a state's words may widen it. */
  width: number;
}

/** Only this card redraws when its car moves. */
const CarCard = memo(function CarCard({ channel, member, note, width }: CardProps): ReactNode {
  const [colors, units, user] = [useColors(), useUnits(), useUser()];
  const { userId, person } = member;
  const { state, isOld, words, progress, arrival } = useStore(
    channel.markers,
    useShallow((markers) => {
      const marker = markers[userId];
      const arrivalAt = marker?.position && arrivalTimeOf(marker.position);
      return {
        state: marker?.state ?? 'not-sharing',
        isOld: marker?.isOld && marker.state !== 'signal-lost',
        words: marker ? describeMarker(marker, units, Date.now()) : '',
        progress: marker?.position?.progress ?? 0,
        arrival: arrivalAt && marker.state !== 'arrived' ? formatClock(arrivalAt) : '',
      };
    }),
  );
  const isSpeaking = useStore(driver.voice.state, ({ speakingUserIds }) => speakingUserIds.includes(userId));
  const { icon, color } = MARKER_LOOK[state];
  const isOwn = userId === user.id;
  const ink = isOwn || isSpeaking ? 'primary' : color;
  const details = isOwn
    ? [note || words]
    : [arrival, isSpeaking ? t('Speaking') : state === 'driving' ? note : words];
  return (
    <View
      testID={`member-${person.handle}`}
      style={[
        styles.card,
        isOld && styles.stale,
        {
          minWidth: width,
          backgroundColor: colors.surface,
          borderColor: colors[isOwn ? 'primary' : 'outlineVariant'],
        },
      ]}
    >
      <View style={styles.line}>
        {!isOwn && (isSpeaking || state !== 'driving') && (
          <Icon name={isSpeaking ? 'volume-high' : icon} size={16} color={colors[ink]} />
        )}
        <Text
          variant="headlineSmall"
          numberOfLines={1}
          color={ink}
          style={{ maxWidth: width - 2 * (CARD_PADDING + HAIRLINE) }}
        >
          {isOwn ? t('You') : person.handle}
        </Text>
      </View>
      <ProgressBar
        label={t('Progress of @{handle}', { handle: person.handle })}
        fraction={progress}
        color={state === 'lagging' ? 'tertiary' : isOwn ? 'primary' : 'secondary'}
      />
      <Text
        color={state === 'lagging' ? 'tertiary' : 'onSurfaceVariant'}
        numberOfLines={1}
        style={styles.detail}
      >
        {details.filter(Boolean).join(' ')}
      </Text>
    </View>
  );
});

const Gap = memo(function Gap({ gapS, length }: { gapS: number; length: string }): ReactNode {
  return (
    <View style={styles.gap}>
      <Text variant="headlineSmall" color={gapS >= SPLIT_S ? 'tertiary' : undefined}>
        {formatDuration(gapS)}
      </Text>
      <Text muted style={[styles.detail, styles.length]}>
        {length}
      </Text>
    </View>
  );
});

/** The cars in road order, driving from left to right, with the gap between each and the next. */
export function ConvoyStrip({ convoy, planLine }: { convoy: Convoy; planLine: RouteLine | null }): ReactNode {
  const [units, user] = [useUnits(), useUser()];
  const channel = driver.convoy.channel(convoy.id);
  const scroller = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const [widths, setWidths] = useState<Record<string, number>>({});
  const isLive = useStore(channel.state, (state) => state.isLive);
  const order = orderOf(useStore(channel.markers));
  const cars = carsOf(convoy)
    .map((member) => {
      const index = order.findIndex(({ userId }) => userId === member.userId);
      return { member, placed: order[index], index: index < 0 ? order.length : index };
    })
    .sort((a, b) => b.index - a.index);
  const ownIndex = cars.findIndex(({ member, placed }) => placed && member.userId === user.id);
  // You stay in the middle, between the car behind and the car ahead. Without a car, the strip shows the front.
  const x = (ownIndex < 0 ? cars : cars.slice(0, ownIndex)).reduce(
    (total, { member }) => total + (widths[member.userId] ?? 0),
    (OWN_WIDTH - stripWidth) / 2,
  );
  useEffect(() => scroller.current?.scrollTo({ x: Math.max(0, x), animated: false }), [x, cars.length]);
  const neighbourWidth = Math.max(
    OWN_WIDTH,
    Math.floor((stripWidth - OWN_WIDTH) / (cars.length === 2 && ownIndex >= 0 ? 1 : 2)) - GAP_WIDTH,
  );
  return (
    <View testID="convoy-strip" style={!isLive && styles.stale}>
      <ConvoyRail {...{ channel, planLine }} />
      <ScrollView
        ref={scroller}
        horizontal
        tabIndex={0}
        aria-label={t('Cars in road order, last first')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cars}
        onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
      >
        {cars.map(({ member, placed, index }) => {
          const isOwn = member.userId === user.id;
          const ownNote = placed ? `${index + 1}/${order.length}` : '';
          return (
            <View
              key={member.userId}
              style={[styles.car, !placed && styles.unplaced]}
              onLayout={({ nativeEvent }) => {
                const { width } = nativeEvent.layout;
                setWidths((before) => ({ ...before, [member.userId]: width }));
              }}
            >
              <CarCard
                {...{ channel, member }}
                note={isOwn ? ownNote : roleWordOf(convoy, member)}
                width={isOwn ? OWN_WIDTH : neighbourWidth}
              />
              {placed && index > 0 && (
                <Gap
                  gapS={Math.ceil(placed.gapS)}
                  length={formatMeasure(measureApproach(placed.gapM, units))}
                />
              )}
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: 0.5 },
  cars: { flexGrow: 1, justifyContent: 'center' },
  car: { flexDirection: 'row' },
  unplaced: { paddingRight: SPACE.l },
  card: { paddingHorizontal: CARD_PADDING, borderWidth: HAIRLINE, borderRadius: RADIUS },
  line: { ...layout.row, gap: 2 },
  detail: { fontFamily: FONT.condensed, fontSize: 18, lineHeight: 22 },
  length: { fontSize: 16, lineHeight: 18 },
  gap: { minWidth: GAP_WIDTH, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2 },
});
