import { carsOf, type RunOutlook } from '@convoy/client';
import type { Convoy } from '@convoy/contract';
import { type Concern, SECOND_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useUser } from '@/data';
import { driver } from '@/driver';
import {
  type ColorRole,
  FONT,
  HAIRLINE,
  type IconName,
  layout,
  RADIUS,
  Row,
  Sheet,
  SPACE,
  TARGET,
  Text,
  Touchable,
  useColors,
  useNow,
} from '@/ui';
import { describeConcern, describeGap, describeSweep } from './outlook-words';

const NAMED_AT_A_GLANCE = 3;

const LOOKS: Record<Concern['kind'], { icon: IconName; color: ColorRole }> = {
  'off-route': { icon: 'call-split', color: 'error' },
  stopped: { icon: 'square', color: 'error' },
  silent: { icon: 'circle-outline', color: 'tertiary' },
  lagging: { icon: 'triangle', color: 'tertiary' },
  'not-sharing': { icon: 'eye-off-outline', color: 'onSurfaceVariant' },
};

function verdictOf(
  outlook: RunOutlook | null,
  convoy: Convoy,
  viewerId: string,
): { words: string; color: ColorRole } {
  if (!outlook) return { words: t('No news of the others'), color: 'onSurfaceVariant' };
  const { concerns, gap } = outlook;
  if (gap && concerns.length <= NAMED_AT_A_GLANCE)
    return { words: describeGap(gap, viewerId), color: 'tertiary' };
  if (concerns.length > 0)
    return {
      words: t('{count, plural, one {# car to watch} other {# cars to watch}}', { count: concerns.length }),
      color: 'tertiary',
    };
  return carsOf(convoy).some(({ userId }) => userId !== viewerId)
    ? { words: t('All is well'), color: 'secondary' }
    : { words: t('No other car'), color: 'onSurfaceVariant' };
}

/** What the leader and the sweep look for: the cars in trouble, by name, and where the tail is. */
export function Outlook({ convoy }: { convoy: Convoy }): ReactNode {
  const [colors, { id: userId, units }, now] = [useColors(), useUser(), useNow(SECOND_MS)];
  const outlook = useStore(driver.runDay.state, (state) => state.outlook);
  const [isListing, setListing] = useState(false);
  const { concerns = [], gap, sweep } = outlook ?? {};
  const verdict = verdictOf(outlook, convoy, userId);
  const sweepWords = outlook && describeSweep(outlook.sweep, userId, units);
  return (
    <View testID="outlook" style={styles.outlook}>
      <View style={styles.headline}>
        <Text variant="headlineSmall" color={verdict.color} numberOfLines={1}>
          {verdict.words}
        </Text>
        <Text variant="headlineSmall" muted={!sweep}>
          {sweepWords}
        </Text>
      </View>
      {concerns.length > 0 && (
        <Touchable
          accessibilityHint={t('Lists every car to watch')}
          style={styles.cards}
          onPress={() => setListing(true)}
        >
          {concerns.slice(0, NAMED_AT_A_GLANCE).map((concern) => {
            const { color } = LOOKS[concern.kind];
            return (
              <View
                key={concern.userId}
                style={[styles.card, { backgroundColor: colors.surface, borderColor: colors[color] }]}
              >
                <Text variant="headlineSmall" numberOfLines={1}>
                  {concern.person.handle}
                </Text>
                <Text color={color} numberOfLines={1} style={styles.trouble}>
                  {describeConcern(concern, units, now)}
                </Text>
              </View>
            );
          })}
        </Touchable>
      )}
      <Sheet title={t('Cars to watch')} body="rows" isOpen={isListing} onClose={() => setListing(false)}>
        {concerns.map((concern) => (
          <Row
            key={concern.userId}
            icon={LOOKS[concern.kind].icon}
            title={`@${concern.person.handle}`}
            trailing={
              <Text variant="headlineSmall" color={LOOKS[concern.kind].color} style={styles.listed}>
                {describeConcern(concern, units, now)}
              </Text>
            }
          />
        ))}
        {gap && <Row icon="arrow-expand-horizontal" title={describeGap(gap, userId)} />}
        {sweep && <Row icon="broom" title={`@${sweep.person.handle}`} subtitle={sweepWords ?? undefined} />}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  outlook: { gap: 2, marginBottom: 2 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.m },
  cards: { flexDirection: 'row', gap: SPACE.xs, minHeight: TARGET.parked },
  card: { ...layout.fill, paddingHorizontal: SPACE.xs, borderWidth: HAIRLINE, borderRadius: RADIUS },
  trouble: { fontFamily: FONT.condensed, fontSize: 17, lineHeight: 22 },
  listed: { paddingRight: SPACE.s },
});
