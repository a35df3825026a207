import { t } from '@convoy/words';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ActivityIndicator, type RefreshControlProps, StyleSheet, View } from 'react-native';

const OPEN_DP = 56;
/** The list moves this much of the way that the finger does. */
const GIVE = 0.5;

/** React Native for Web's own does nothing. The list's scroller arrives as the child. */
export function PullToRefresh({
  refreshing,
  onRefresh,
  tintColor,
  style,
  children,
}: RefreshControlProps): ReactNode {
  const frame = useRef<View & HTMLElement>(null);
  const [pulledDp, setPulledDp] = useState(0);
  const refresh = useEffectEvent(() => refreshing || onRefresh?.());
  useEffect(() => {
    const element = frame.current;
    if (!element) return;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: true };
    let start: Touch | undefined;
    let distanceDp = 0;
    const begin = ({ touches }: TouchEvent): void => {
      start = (element.lastElementChild?.scrollTop ?? 0) <= 0 ? touches[0] : undefined;
    };
    const move = ({ touches: { 0: now } }: TouchEvent): void => {
      if (!start || !now) return;
      const downDp = now.clientY - start.clientY;
      distanceDp = downDp > Math.abs(now.clientX - start.clientX) ? Math.min(OPEN_DP, downDp * GIVE) : 0;
      setPulledDp(distanceDp);
    };
    const end = ({ type }: TouchEvent): void => {
      if (type === 'touchend' && distanceDp === OPEN_DP) refresh();
      setPulledDp((distanceDp = 0));
    };
    element.addEventListener('touchstart', begin, options);
    element.addEventListener('touchmove', move, options);
    element.addEventListener('touchend', end, options);
    element.addEventListener('touchcancel', end, options);
    return () => listening.abort();
  }, []);
  const height = refreshing ? OPEN_DP : pulledDp;
  return (
    <View ref={frame} style={[styles.frame, style]}>
      {height > 0 && (
        <ActivityIndicator
          aria-label={t('Refreshing')}
          color={tintColor}
          style={{ height, opacity: height / OPEN_DP }}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
