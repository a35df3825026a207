import { describeError } from '@convoy/client';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Text } from './Text';
import { layout, RADIUS, SPACE } from './layout';
import { useColors } from './theme';

const SHOWN_MS = 4500;
/** Clear of the tab bar and of a footer's button. */
const BOTTOM_OFFSET = 84;

const useToast = create<{ message: string | null; openSheets: number }>(() => ({
  message: null,
  openSheets: 0,
}));
let hideTimer: ReturnType<typeof setTimeout> | undefined;

/** A short message that goes by itself. */
export function toast(message: string): void {
  clearTimeout(hideTimer);
  useToast.setState({ message });
  hideTimer = setTimeout(() => useToast.setState({ message: null }), SHOWN_MS);
}

export function toastError(error: unknown): void {
  toast(describeError(error));
}

/** Runs an action that nothing waits for, and shows its failure. */
export function attempt(action: Promise<unknown>): void {
  action.catch(toastError);
}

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
