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

/** Whether the browser is silent for want of a tap, as after a reload. Any tap then unlocks it. */
export function useNeedsTap(isDriveNear: boolean): boolean {
  const needsTap = useStore(speechState, ({ isRefused }) => isRefused) && isDriveNear;
  useEffect(() => {
    if (isDriveNear) speakSilence().catch(log.failure('unlock speech'));
  }, [isDriveNear]);
  useEffect(() => {
    if (!needsTap) return;
    const onTap = (): void => unlockForDrive();
    addEventListener('click', onTap, true);
    return () => removeEventListener('click', onTap, true);
  }, [needsTap]);
  return needsTap;
}
