import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

/** A browser or a low battery may refuse, and the drive then goes on without it. */
export function useScreenAwake(): void {
  useEffect(() => {
    activateKeepAwakeAsync().catch(() => {});
    return () => void deactivateKeepAwake().catch(() => {});
  }, []);
}
