import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { log } from './log';

export function useScreenAwake(isWanted = true): void {
  // Its own tag, so that closing one driving screen leaves the one under it awake.
  const tag = useId();
  useEffect(() => {
    if (!isWanted) return;
    activateKeepAwakeAsync(tag).catch(log.failure('keep the screen on'));
    return () => void deactivateKeepAwake(tag).catch(log.failure('let the screen sleep'));
  }, [tag, isWanted]);
}

/** A phone app is never refused. */
export function useMayScreenSleep(): boolean {
  return false;
}
