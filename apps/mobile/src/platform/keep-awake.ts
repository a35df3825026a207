import { useKeepAwake } from 'expo-keep-awake';

export function useScreenAwake(): void {
  // Android rejects letting go once the activity is gone, when there is nothing left to hold.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}

/** A phone app is never refused. */
export function useMayScreenSleep(): boolean {
  return false;
}
