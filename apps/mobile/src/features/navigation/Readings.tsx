import { SECOND_MS } from '@convoy/core';
import { measureDistance, measureSpeed, t } from '@convoy/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUnits } from '@/data';
import { driver } from '@/driver';
import { formatClock, Panel, SPACE, Text } from '@/ui';

/** Distance left and arrival time. `groupArrivalAt` is the last car's. */
export function Readings({ groupArrivalAt }: { groupArrivalAt?: string | null }): ReactNode {
  const units = useUnits();
  const { left, arrival } = useStore(
    driver.guidance.state,
    useShallow(({ position, remainingM, etaS }) => ({
      left: remainingM === null ? null : measureDistance(remainingM, units).value,
      arrival: etaS === null || !position ? null : formatClock(position.ts + etaS * SECOND_MS),
    })),
  );
  const reading = (value: string | null | undefined, label: string): ReactNode =>
    value ? (
      <Text variant="headlineLarge">
        {value}
        <Text variant="labelMedium" muted>{` ${label}`}</Text>
      </Text>
    ) : null;
  return (
    <View style={styles.readings}>
      {reading(left, units)}
      {reading(arrival, groupArrivalAt ? t('you|your arrival time') : t('arrival'))}
      {reading(groupArrivalAt, t('last car'))}
    </View>
  );
}

export function SpeedPlate(): ReactNode {
  const units = useUnits();
  const speed = useStore(
    driver.guidance.state,
    useShallow(({ position }) => position && measureSpeed(position.speedMps ?? 0, units)),
  );
  return (
    speed && (
      <Panel style={styles.plate}>
        <Text variant="headlineLarge">{speed.value}</Text>
        <Text variant="labelSmall" muted>
          {speed.unit}
        </Text>
      </Panel>
    )
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.s },
  plate: {
    minWidth: 56,
    minHeight: 56,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
  },
});
