import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { layout, SPACE } from './layout';
import { Text } from './Text';
import { type ColorRole, useColors } from './theme';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  /** Its words are never cut short. */
  isWhole?: boolean;
  subtitle?: string;
  icon?: IconName;
  color?: ColorRole;
  /** In place of an icon: an avatar or a picture. */
  leading?: ReactNode;
  /** Sits outside the tappable part, so it may hold buttons. Without it, a tappable row gets a chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A line of a list or of a `Section`. */
export function Row({ onPress, trailing, ...content }: RowProps): ReactNode {
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.main}>
          <RowContent {...content} />
          {trailing === undefined && <Icon name="chevron-right" />}
        </Touchable>
      ) : (
        <View style={styles.main}>
          <RowContent {...content} />
        </View>
      )}
      {trailing}
    </View>
  );
}

function RowContent({ title, isWhole, subtitle, icon, color, leading }: RowProps): ReactNode {
  const colors = useColors();
  return (
    <>
      {leading ?? (icon && <Icon name={icon} color={color && colors[color]} />)}
      <View style={layout.fill}>
        <Text variant="titleMedium" color={color} numberOfLines={isWhole ? undefined : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" muted numberOfLines={isWhole ? undefined : 3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface CheckRowProps extends Pick<RowProps, 'title' | 'isWhole' | 'subtitle' | 'icon' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  role?: keyof typeof MARKS;
}

const MARKS = {
  switch: { on: 'toggle-switch', off: 'toggle-switch-off-outline', size: 44 },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline', size: 26 },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank', size: 26 },
} satisfies Record<string, { on: IconName; off: IconName; size: number }>;

/** A row that is a switch, a checkbox or a radio button as a whole. */
export function CheckRow({ isOn, onChange, role = 'switch', ...content }: CheckRowProps): ReactNode {
  const colors = useColors();
  const { on, off, size } = MARKS[role];
  return (
    <View style={styles.row}>
      <Touchable role={role} aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.main}>
        <RowContent {...content} />
        <Icon name={isOn ? on : off} size={size} color={isOn ? colors.primary : colors.outline} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text, what trails drops to a line of its own before the title is squeezed to nothing.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: SPACE.s,
    paddingHorizontal: SPACE.l,
  },
  main: {
    flex: 1,
    minWidth: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: 56,
    paddingVertical: SPACE.s,
  },
});
