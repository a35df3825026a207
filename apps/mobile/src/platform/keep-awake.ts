import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

/** A browser or a low battery may refuse, and the drive then goes on without it. */
export function useScreenAwake(): void {
  // Its own tag, so that closing one driving screen leaves the one under it awake.
  const tag = useId();
  useEffect(() => {
    const hold = (): void => void activateKeepAwakeAsync(tag).catch(() => {});
    hold();
    // A browser lets go whenever the page is hidden.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && hold());
    return () => {
      subscription.remove();
      deactivateKeepAwake(tag).catch(() => {});
    };
  }, [tag]);
}
