import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';
import type { ColorValue } from 'react-native';
import { useColors } from './theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

/** Decoration: whatever holds an icon carries the accessible name. */
export function Icon({
  name,
  size = 24,
  color,
}: {
  name: IconName;
  size?: number;
  color?: ColorValue;
}): ReactNode {
  const colors = useColors();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors.onSurfaceVariant} />
  );
}
