import { Children, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { HAIRLINE, RADIUS, SPACE } from './layout';
import { Text } from './Text';
import { useColors } from './theme';

/** A raised surface with a hairline. */
export function Panel({ style, ...props }: ViewProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }, style]}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: HAIRLINE, backgroundColor: useColors().outlineVariant }} />;
}

/** A small heading in capitals. */
export function Eyebrow({ children }: { children: string }): ReactNode {
  return (
    <Text variant="labelSmall" muted style={styles.eyebrow}>
      {children}
    </Text>
  );
}

/** Rows on a panel, with hairlines between them. */
export function Section({
  title,
  style,
  children,
}: {
  title?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={[styles.section, style]}>
      {title ? <Eyebrow>{title}</Eyebrow> : null}
      <Panel>
        {Children.toArray(children).flatMap((child, index) =>
          index > 0 ? [<Divider key={index} />, child] : [child],
        )}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: HAIRLINE, borderRadius: RADIUS, overflow: 'hidden' },
  section: { gap: SPACE.s },
  eyebrow: { textTransform: 'uppercase' },
});
