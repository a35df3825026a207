import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { layout, SPACE } from './layout';
import { Text } from './Text';
import { type ColorRole, useColors } from './theme';

/** A small label that cannot be tapped: a role, a state, "Simulated". */
export function Tag({
  label,
  icon,
  color = 'onSurfaceVariant',
}: {
  label: string;
  icon?: IconName;
  color?: ColorRole;
}): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: colors.surfaceVariant }]}>
      {icon && <Icon name={icon} size={14} color={colors[color]} />}
      <Text variant="labelMedium" color={color} numberOfLines={1} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: 3,
    borderRadius: 4,
  },
});
