import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { HAIRLINE, layout, RADIUS, SPACE, TARGET } from './layout';
import { Text } from './Text';
import { type ColorRole, useColors } from './theme';

const TONES = {
  info: { color: 'secondary', icon: 'information-outline' },
  warning: { color: 'tertiary', icon: 'alert-outline' },
  error: { color: 'error', icon: 'alert-circle-outline' },
} satisfies Record<string, { color: ColorRole; icon: IconName }>;

interface Props {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
}

/** A banner that stays for as long as what it reports does. It is opaque, so it also reads over a map. */
export function Notice({ tone = 'info', icon, title, message, action }: Props): ReactNode {
  const colors = useColors();
  const color = colors[TONES[tone].color];
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors.surface, borderColor: color }]}>
      <Icon name={icon ?? TONES[tone].icon} color={color} size={22} />
      <View style={[layout.fill, styles.words]}>
        {title ? <Text variant="titleMedium">{title}</Text> : null}
        {message ? <Text variant="bodyMedium">{message}</Text> : null}
      </View>
      {action && <Button kind="quiet" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: TARGET.parked,
    paddingHorizontal: SPACE.m,
    borderWidth: HAIRLINE,
    borderRadius: RADIUS,
  },
  words: { paddingVertical: SPACE.s },
  action: { paddingHorizontal: SPACE.xs, maxWidth: '40%' },
});
