import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HAIRLINE, layout, RADIUS, SPACE, TARGET } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  /** Read aloud, not shown. */
  label: string;
  /** Each value's label, in order. */
  options: Partial<Record<Value, string>>;
  value: Value;
  onChange: (value: Value) => void;
}

function entriesOf<Value extends string>(options: Props<Value>['options']): [Value, string][] {
  return Object.entries(options) as [Value, string][];
}

/** Underlined tabs that switch what a screen shows. */
export function TabStrip<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const colors = useColors();
  return (
    <View role="tablist" aria-label={label} style={[styles.strip, { borderColor: colors.outlineVariant }]}>
      {entriesOf(options).map(([option, text]) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.option,
            styles.tab,
            { borderColor: option === value ? colors.primary : 'transparent' },
          ]}
        >
          <Text variant="labelLarge" muted={option !== value} style={layout.centredText}>
            {text}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** One of a few values, side by side. */
export function Segments<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.segments, { backgroundColor: colors.surfaceVariant }]}
    >
      {entriesOf(options).map(([option, text]) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.option, styles.segment, option === value && { backgroundColor: colors.onSurface }]}
        >
          <Text
            variant="labelLarge"
            color={option === value ? 'background' : 'onSurfaceVariant'}
            style={layout.centredText}
          >
            {text}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: HAIRLINE },
  option: { flexGrow: 1, minHeight: TARGET.parked, justifyContent: 'center', paddingHorizontal: SPACE.s },
  tab: { borderBottomWidth: 2 },
  segments: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS },
  segment: { borderRadius: RADIUS },
});
