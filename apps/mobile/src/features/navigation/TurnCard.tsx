import type { GuidanceState } from '@convoy/client';
import { stopName } from '@convoy/contract';
import type { Turn, Units } from '@convoy/core';
import { measureApproach, measureDistance, t } from '@convoy/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUnits } from '@/data';
import { driver } from '@/driver';
import { Icon, IconButton, type IconName, layout, Panel, RADIUS, SPACE, Text, useColors } from '@/ui';
import { RoundaboutIcon } from './RoundaboutIcon';
import { turnIcon, turnWords } from './turn-icon';

/** The turn after is shown when it follows within this distance. */
const THEN_WITHIN_M = 1000;

/** A number is the angle of a roundabout's exit. */
type Sign = IconName | number;

interface Card {
  icon: Sign;
  isLeftHand?: boolean;
  value?: string;
  unit?: string;
  words: string;
  thenIcon?: Sign;
  thenWords?: string;
  note?: string;
}

const signOf = ({ step, roundabout }: Turn): Sign => roundabout?.exitDeg ?? turnIcon(step);

function toCard(state: GuidanceState, units: Units): Card | null {
  const { course, line, turns, remainingM, position, hasArrived, isOffRoute, isUnavailable } = state;
  if (!course || !position) return null;
  const [turn, after] = turns;
  const note = isUnavailable ? t('Route unavailable') : undefined;
  if (hasArrived) return { icon: 'flag-checkered', value: t('Arrived'), words: course.destination.name };
  if (!line || !turn)
    return {
      icon: 'map-search',
      words: isUnavailable ? course.destination.name : t('Finding a route'),
      note,
    };
  if (line.route.kind === 'direct') {
    const words = line.manoeuvres[0]?.along === 'drawn line' ? t('Follow the line') : course.destination.name;
    return {
      icon: 'compass-outline',
      ...measureDistance(remainingM ?? 0, units),
      words,
      note: note ?? t('Direct line: no road data here'),
    };
  }
  if (isOffRoute)
    return {
      icon: 'routes',
      words: isUnavailable ? t('Head back to the route') : t('Finding a new route'),
      note,
    };
  const isLast = turn.index === line.route.steps.length - 1;
  const place = isLast ? course.destination : state.nextStop;
  const then =
    after && after.inM - turn.inM <= THEN_WITHIN_M
      ? { thenIcon: signOf(after), thenWords: turnWords(after.step) }
      : {};
  return {
    icon: signOf(turn),
    isLeftHand: turn.step.isLeftHand,
    ...measureApproach(turn.inM, units),
    words: (turn.step.type === 'arrive' && place && stopName(place.name)) || turnWords(turn.step),
    ...then,
    note,
  };
}

function TurnSign({
  sign,
  isLeftHand = false,
  ...look
}: {
  sign: Sign;
  isLeftHand?: boolean;
  size: number;
  color: string;
}): ReactNode {
  return typeof sign === 'number' ? (
    <RoundaboutIcon exitDeg={sign} isLeftHand={isLeftHand} {...look} />
  ) : (
    <Icon name={sign} {...look} />
  );
}

function SpeechSwitch(): ReactNode {
  const areTurnsMuted = useStore(driver.announcer.state, (state) => state.areTurnsMuted);
  return (
    <IconButton
      icon={areTurnsMuted ? 'volume-off' : 'volume-high'}
      label={areTurnsMuted ? t('Speak turns') : t('Silence turns')}
      color={areTurnsMuted ? 'tertiary' : 'onSurfaceVariant'}
      onPress={() => driver.announcer.state.setState({ areTurnsMuted: !areTurnsMuted })}
    />
  );
}

/** The next turn, to be read in a glance. Its height holds still from turn to turn, and so does the map under it. */
export function TurnCard(): ReactNode {
  const [colors, units] = [useColors(), useUnits()];
  const card = useStore(
    driver.guidance.state,
    useShallow((state) => toCard(state, units)),
  );
  if (!card) return null;
  const words = (
    <Text variant="headlineLarge" numberOfLines={1} style={styles.words}>
      {card.words}
    </Text>
  );
  return (
    <Panel testID="turn-card">
      <View style={styles.main}>
        <View style={layout.row}>
          <TurnSign sign={card.icon} isLeftHand={card.isLeftHand} size={56} color={colors.secondary} />
          <View style={layout.fill}>
            {card.value === undefined ? (
              words
            ) : (
              <Text variant="displayLarge" numberOfLines={1}>
                {card.value}
                {card.unit ? <Text variant="headlineMedium" muted>{` ${card.unit}`}</Text> : null}
              </Text>
            )}
          </View>
          {card.thenIcon !== undefined && (
            <View
              accessible
              role="img"
              aria-label={t('Then {turn}', { turn: card.thenWords ?? '' })}
              style={[styles.then, { backgroundColor: colors.surfaceVariant }]}
            >
              <Text variant="labelLarge" muted>
                {t('Then')}
              </Text>
              <TurnSign
                sign={card.thenIcon}
                isLeftHand={card.isLeftHand}
                size={30}
                color={colors.onSurface}
              />
            </View>
          )}
          <SpeechSwitch />
        </View>
        {card.value !== undefined && words}
      </View>
      {card.note && (
        <View style={[styles.note, { backgroundColor: colors.surfaceVariant }]}>
          <Text variant="titleMedium" color="tertiary">
            {card.note}
          </Text>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  main: { paddingLeft: SPACE.m, paddingVertical: SPACE.xs },
  // Cutting a line short also clips its descenders, at the usual height.
  words: { lineHeight: 40, marginTop: -SPACE.xs },
  then: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
  },
  note: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs },
});
