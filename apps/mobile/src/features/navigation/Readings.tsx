import { measureDistance, measureSpeed, SECOND_MS } from '@convoy/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUnits } from '@/data';
import { driver } from '@/driver';
import { formatClock, SPACE, Stat } from '@/ui';

/** Speed now, distance left and arrival time. `groupArrivalAt` is the last car's. */
export function Readings({ groupArrivalAt }: { groupArrivalAt?: string | null }): ReactNode {
  const units = useUnits();
  const { speed, left, arrival } = useStore(
    driver.guidance.state,
    useShallow(({ position, remainingM, etaS }) => ({
      speed: position && measureSpeed(position.speedMps ?? 0, units).value,
      left: remainingM === null ? null : measureDistance(remainingM, units).value,
      arrival: etaS === null || !position ? null : formatClock(position.ts + etaS * SECOND_MS),
    })),
  );
  const reading = (label: string, value?: string | null): ReactNode =>
    value ? <Stat variant="headlineLarge" label={label} value={value} /> : null;
  if (!speed && !groupArrivalAt) return null;
  return (
    <View style={styles.readings}>
      {reading(measureSpeed(0, units).unit, speed)}
      {reading(`${units} left`, left)}
      {reading('Arrive', arrival)}
      {reading('All there', groupArrivalAt)}
    </View>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.m },
});
