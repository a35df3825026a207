import { useEffect } from 'react';
import { useStore } from 'zustand';
import { unlockOutput } from './audio/index.web';
import { unlockWakeLock } from './keep-awake.web';
import { log } from './log';
import { speakSilence, speechState } from './speech.web';

/** Call it first thing in a tap. Speech, voice and the wake lock can then start by themselves, until a reload. */
export function unlockForDrive(): void {
  speakSilence().catch(log.failure('unlock speech'));
  unlockOutput();
  unlockWakeLock();
  // Otherwise a browser short of space may drop the offline map, and a drive that waits for a signal.
  navigator.storage?.persist().catch(log.failure('keep this site’s storage'));
}

/** Whether the browser is silent for want of a tap, as after a reload. */
export function useNeedsTap(): boolean {
  return useStore(speechState, ({ isRefused }) => isRefused);
}

/** Finds out whether a tap is needed before the first turn is, and lets any tap do. */
export function useUnlockOnTap(isDriveNear: boolean): void {
  const needsTap = useNeedsTap();
  useEffect(() => {
    if (isDriveNear) speakSilence().catch(log.failure('unlock speech'));
  }, [isDriveNear]);
  useEffect(() => {
    if (!needsTap) return;
    addEventListener('click', unlockForDrive, true);
    return () => removeEventListener('click', unlockForDrive, true);
  }, [needsTap]);
}
