import { type ReactNode, useEffect } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;
/** How far the second tap of a pair strays from the first. */
const REACH = 32;

const useLastTap = create<{ left: number; top: number } | null>(() => null);

/** A press by keyboard or screen reader has no place, and needs no shield. */
export function shieldTap(event?: GestureResponderEvent): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX && pageY) useLastTap.setState({ left: pageX - REACH, top: pageY - REACH }, true);
}

/** Covers the spot just tapped, so that a double tap acts once and does not land on whatever the first tap opened. */
export function TapShield(): ReactNode {
  const place = useLastTap();
  useEffect(() => {
    if (!place) return;
    const timer = setTimeout(() => useLastTap.setState(null, true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [place]);
  return place && <View aria-hidden collapsable={false} style={[styles.shield, place]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, userSelect: 'none' },
});
