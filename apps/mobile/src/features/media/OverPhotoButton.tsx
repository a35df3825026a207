import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type Action, Icon, RADIUS, SPACE, TARGET, Touchable, useColors } from '@/ui';

/** A thumb-sized button that covers little of the picture under it. */
export function OverPhotoButton({
  icon,
  label,
  onPress,
  style,
}: Required<Action> & { style?: StyleProp<ViewStyle> }): ReactNode {
  const colors = useColors();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.target, style]}>
      <View style={[styles.face, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name={icon} size={20} color={colors.onSurface} />
      </View>
    </Touchable>
  );
}

export function PhotoArrows({
  index,
  count,
  onStep,
}: {
  index: number;
  count: number;
  onStep: (by: 1 | -1) => void;
}): ReactNode {
  return (
    <>
      {index > 0 && (
        <OverPhotoButton
          icon="chevron-left"
          label={t('Previous photo')}
          style={[styles.arrow, { left: SPACE.xs }]}
          onPress={() => onStep(-1)}
        />
      )}
      {index < count - 1 && (
        <OverPhotoButton
          icon="chevron-right"
          label={t('Next photo')}
          style={[styles.arrow, { right: SPACE.xs }]}
          onPress={() => onStep(1)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { width: TARGET.parked, height: TARGET.parked, alignItems: 'center', justifyContent: 'center' },
  face: { padding: 6, borderRadius: RADIUS },
  arrow: { position: 'absolute', top: '50%', marginTop: -TARGET.parked / 2 },
});
