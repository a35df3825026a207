import type { Convoy } from '@convoy/contract';
import { measureDistance } from '@convoy/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useUnits } from '@/data';
import { driver } from '@/driver';
import { formatClock, layout, Panel, Stat, Text } from '@/ui';

export function GuidanceCard({ convoy }: { convoy: Convoy }): ReactNode {
  const units = useUnits();
  const { route, remainingM, isUnavailable } = useStore(driver.guidance.state);
  const arrivalAt = useStore(driver.convoy.channel(convoy.id).group, (group) => group.arrivalAt);
  const distance = remainingM === null ? { value: '–' } : measureDistance(remainingM, units);
  return (
    <Panel style={layout.padded}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Stat label={`To ${convoy.destName}`} variant="displayLarge" {...distance} />
        </View>
        {arrivalAt !== null && <Stat label="All there by" value={formatClock(arrivalAt)} />}
      </View>
      {route && <Text variant="headlineLarge">{route.steps[0]?.instruction}</Text>}
      {route?.kind === 'direct' && <Text muted>Direct line: no road data here</Text>}
      {isUnavailable && <Text color="tertiary">Route unavailable</Text>}
    </Panel>
  );
}
