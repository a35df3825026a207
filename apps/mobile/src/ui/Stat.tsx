import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Eyebrow } from './Section';
import { Text } from './Text';
import type { ColorRole } from './theme';

interface Props {
  label: string;
  value: string;
  unit?: string;
  color?: ColorRole;
  variant?: 'displayLarge' | 'displayMedium' | 'displaySmall' | 'headlineLarge' | 'headlineSmall';
}

/** An instrument reading: `<Stat label="Distance" {...measureDistance(lengthM, units)} />`. */
export function Stat({ label, value, unit, color, variant = 'displaySmall' }: Props): ReactNode {
  return (
    <View>
      <Eyebrow>{label}</Eyebrow>
      <Text variant={variant} color={color}>
        {value}
        {unit ? <Text variant="titleMedium" muted>{` ${unit}`}</Text> : null}
      </Text>
    </View>
  );
}
