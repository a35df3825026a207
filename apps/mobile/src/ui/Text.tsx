import type { ReactNode } from 'react';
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

export function Text({ variant = 'bodyLarge', muted, color, style, ...props }: Props): ReactNode {
  const colors = useColors();
  const tint = { color: colors[color ?? (muted ? 'onSurfaceVariant' : 'onSurface')] };
  const isFigure = variant.startsWith('display');
  return <PaperText variant={variant} style={[tint, isFigure && styles.figures, style]} {...props} />;
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
