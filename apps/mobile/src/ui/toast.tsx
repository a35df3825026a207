import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '@/data/toasts';
import { Text } from './Text';
import { layout, RADIUS, SPACE } from './layout';
import { useColors } from './theme';

/** Clear of the tab bar and of a footer's button. */
const BOTTOM_OFFSET = 84;
export function ToastHost({ isInSheet = false }: { isInSheet?: boolean }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { message, openSheets } = useToast();
  useEffect(() => {
    if (!isInSheet) return;
    useToast.setState((state) => ({ openSheets: state.openSheets + 1 }));
    return () => useToast.setState((state) => ({ openSheets: state.openSheets - 1 }));
  }, [isInSheet]);
  if (message === null || (!isInSheet && openSheets > 0)) return null;
  return (
    <View style={[styles.place, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="alert" style={[layout.column, styles.toast, { backgroundColor: colors.inverseSurface }]}>
        <Text color="inverseOnSurface">{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: SPACE.l, right: SPACE.l, pointerEvents: 'none' },
  toast: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, borderRadius: RADIUS },
});
