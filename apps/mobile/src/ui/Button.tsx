import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { layout, RADIUS, SPACE, TARGET } from './layout';
import { Text } from './Text';
import { type ColorRole, useColors } from './theme';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

const KINDS = {
  primary: { ground: 'primary', ink: 'onPrimary' },
  secondary: { ground: 'surfaceVariant', ink: 'onSurface' },
  danger: { ground: 'surfaceVariant', ink: 'error' },
  quiet: { ground: null, ink: 'primary' },
} satisfies Record<string, { ground: ColorRole | null; ink: ColorRole }>;

interface ButtonProps extends Action {
  /** A screen has one primary button. */
  kind?: keyof typeof KINDS;
  /** Car-size, for screens used at the wheel. */
  isLarge?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For when the label alone is ambiguous, such as one of many "Remove" buttons. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  kind = 'primary',
  isLarge,
  isBusy,
  isDisabled,
  accessibleName,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { ground, ink } = KINDS[kind];
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isLarge && styles.large, ground && { backgroundColor: colors[ground] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={isLarge ? 32 : 20} color={colors[ink]} />
      )}
      <Text
        variant={isLarge ? 'headlineMedium' : 'labelLarge'}
        color={ink}
        style={[layout.shrink, layout.centredText]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Required<Action> {
  color?: ColorRole;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onSurface',
  isDisabled,
  isRepeatable,
  style,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      isRepeatable={isRepeatable}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.icon, style]}
    >
      <Icon name={icon} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    minHeight: TARGET.parked,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
  },
  large: { minHeight: TARGET.driving, gap: SPACE.m },
  icon: {
    width: TARGET.parked,
    height: TARGET.parked,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});
