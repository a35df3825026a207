import type { GuidanceState } from '@convoy/client';
import { measureApproach, measureDistance, type Units } from '@convoy/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUnits } from '@/data';
import { driver } from '@/driver';
import { Icon, type IconName, layout, Panel, SPACE, Text, useColors } from '@/ui';
import { turnIcon, turnWords } from './turn-icon';

/** The turn after is shown when it follows within this distance. */
const THEN_WITHIN_M = 1000;

interface Card {
  icon: IconName;
  value?: string;
  unit?: string;
  words: string;
  thenIcon?: IconName;
  thenWords?: string;
  note?: string;
}

function toCard(state: GuidanceState, units: Units): Card | null {
  const { course, line, turns, remainingM, position, hasArrived, isOffRoute, isUnavailable } = state;
  if (!course || !position) return null;
  const [turn, after] = turns;
  const note = isUnavailable ? 'Route unavailable' : undefined;
  if (hasArrived) return { icon: 'flag-checkered', value: 'Arrived', words: course.destination.name };
  if (!line || !turn)
    return { icon: 'map-search', words: isUnavailable ? course.destination.name : 'Finding a route', note };
  if (line.route.kind === 'direct') {
    const words =
      line.route.steps[0]?.instruction === 'Follow the line' ? 'Follow the line' : course.destination.name;
    return {
      icon: 'compass-outline',
      ...measureDistance(remainingM ?? 0, units),
      words,
      note: note ?? 'Direct line: no road data here',
    };
  }
  if (isOffRoute)
    return { icon: 'routes', words: isUnavailable ? 'Head back to the route' : 'Finding a new route', note };
  const then =
    after && after.inM - turn.inM <= THEN_WITHIN_M
      ? { thenIcon: turnIcon(after.step), thenWords: turnWords(after.step) }
      : {};
  return {
    icon: turnIcon(turn.step),
    ...measureApproach(turn.inM, units),
    words: turnWords(turn.step),
    ...then,
    note,
  };
}

/** The next turn, to be read in a glance. */
export function TurnCard(): ReactNode {
  const [colors, units] = [useColors(), useUnits()];
  const card = useStore(
    driver.guidance.state,
    useShallow((state) => toCard(state, units)),
  );
  if (!card) return null;
  return (
    <Panel testID="turn-card">
      <View style={styles.main}>
        <Icon name={card.icon} size={68} color={colors.secondary} />
        <View style={layout.fill}>
          {card.value !== undefined && (
            <Text variant="displayLarge">
              {card.value}
              {card.unit ? <Text variant="headlineMedium" muted>{` ${card.unit}`}</Text> : null}
            </Text>
          )}
          <Text variant="headlineLarge" numberOfLines={1}>
            {card.words}
          </Text>
        </View>
      </View>
      {(card.thenIcon || card.note) && (
        <View style={[styles.after, { backgroundColor: colors.surfaceVariant }]}>
          {card.note ? (
            <Text variant="titleMedium" color="tertiary">
              {card.note}
            </Text>
          ) : (
            <>
              <Text variant="headlineSmall" muted>
                Then
              </Text>
              {card.thenIcon && <Icon name={card.thenIcon} size={26} color={colors.onSurface} />}
              <Text variant="headlineSmall" numberOfLines={1} style={layout.fill}>
                {card.thenWords}
              </Text>
            </>
          )}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
  after: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
  },
});
