import type { Convoy, ConvoyMember } from '@convoy/contract';
import { formatDistance, SECOND_MS } from '@convoy/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useUnits } from '@/data';
import { driver } from '@/driver';
import { formatClock, Icon, layout, ProgressBar, SPACE, Text, useColors } from '@/ui';
import { MARKER_LOOK } from './marker-look';

/** One member's state, progress and arrival time. Only this row redraws when they move. */
export function MemberProgress({ convoy, member }: { convoy: Convoy; member: ConvoyMember }): ReactNode {
  const channel = driver.convoy.channel(convoy.id);
  const marker = useStore(channel.markers, (markers) => markers[member.userId]);
  const isLive = useStore(channel.state, (state) => state.isLive);
  const [colors, units] = [useColors(), useUnits()];
  if (!marker) return null;

  const { position, state, behindM } = marker;
  const { word, icon, color } = MARKER_LOOK[state];
  const gap = state === 'lagging' && behindM ? ` +${formatDistance(behindM, units)}` : '';
  const left = position?.remainingM == null ? '' : ` · ${formatDistance(position.remainingM, units)} to go`;
  return (
    <View testID={`member-${member.person.handle}`} style={[styles.member, !isLive && styles.stale]}>
      <View style={layout.row}>
        <Icon name={icon} color={colors[color]} />
        <View style={layout.fill}>
          <Text variant="titleLarge" numberOfLines={1}>{`@${member.person.handle}`}</Text>
          <Text color={color}>{word + gap + left}</Text>
        </View>
        {position?.etaS != null && (
          <Text variant="headlineMedium">{formatClock(position.ts + position.etaS * SECOND_MS)}</Text>
        )}
      </View>
      <ProgressBar
        label={`Progress of @${member.person.handle}`}
        fraction={position?.progress ?? 0}
        color={state === 'lagging' ? 'tertiary' : 'secondary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ member: { gap: SPACE.s, padding: SPACE.m }, stale: { opacity: 0.5 } });
