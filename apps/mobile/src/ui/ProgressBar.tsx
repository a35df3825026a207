import { clamp } from '@convoy/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorRole, useColors } from './theme';

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
}: {
  label: string;
  fraction: number;
  color?: ColorRole;
}): ReactNode {
  const colors = useColors();
  const percent = clamp(fraction, 0, 1) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden' },
});
