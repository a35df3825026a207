import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { type MD3TypescaleKey, Text as PaperText } from 'react-native-paper';
import { type ColorRole, useColors } from './theme';

interface Props extends TextProps {
  variant?: `${MD3TypescaleKey}`;
  color?: ColorRole;
  /** Secondary text. */
  muted?: boolean;
  children: ReactNode;
}

/** True inside what is used at the wheel, where text is large already and more of it would cover the map and keys. */
export const AtTheWheel = createContext(false);

/** Large type grows less with the phone's font setting than body text does, as it does in the system's own apps. */
const MAX_SCALE = { atTheWheel: 1.2, figure: 1.25, headline: 1.5 };

export function Text({ variant = 'bodyLarge', muted, color, style, ...props }: Props): ReactNode {
  const colors = useColors();
  const tint = { color: colors[color ?? (muted ? 'onSurfaceVariant' : 'onSurface')] };
  const isFigure = variant.startsWith('display');
  const maxScale = isFigure
    ? MAX_SCALE.figure
    : variant.startsWith('headline')
      ? MAX_SCALE.headline
      : undefined;
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={use(AtTheWheel) ? MAX_SCALE.atTheWheel : maxScale}
      style={[tint, isFigure && styles.figures, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
