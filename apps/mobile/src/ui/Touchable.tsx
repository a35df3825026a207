import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { shieldTap } from './TapShield';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Each of several quick taps counts, as on a stepper. On other buttons and links a double tap counts as one. */
  isRepeatable?: boolean;
}

/** Anything tappable: a button by default, and it shows that it was pressed. */
export function Touchable({ style, role = 'button', isRepeatable, onPress, ...props }: Props): ReactNode {
  // A key that is held must answer straight after a tap.
  const actsOnce = (role === 'button' || role === 'link') && !isRepeatable && !props.onPressIn;
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      onPress={(event) => {
        if (actsOnce) shieldTap(event);
        onPress?.(event);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
