import { useEffect } from 'react';
import { create } from 'zustand';
import { log } from './log';

let holderCount = 0;
let held: WakeLockSentinel | null = null;

/** The browser refused to keep the screen on: it wants a tap, is saving its battery, or is too old. */
export const useMayScreenSleep = create(() => false);

async function hold(next: WakeLockSentinel | null): Promise<void> {
  const before = held;
  held = next;
  await before?.release();
}

async function request(): Promise<void> {
  await hold(await navigator.wakeLock.request('screen'));
  useMayScreenSleep.setState(false);
  if (holderCount === 0) await hold(null);
}

/** Safari grants a page's first wake lock only within a tap, and later ones without. */
export function unlockWakeLock(): void {
  if (document.hidden) return;
  request().catch((error: unknown) => {
    useMayScreenSleep.setState(true);
    log.note('keep the screen on', error);
  });
}

export function useScreenAwake(isWanted = true): void {
  useEffect(() => {
    if (!isWanted) return;
    holderCount++;
    unlockWakeLock();
    // A browser lets go whenever the page is hidden.
    document.addEventListener('visibilitychange', unlockWakeLock);
    return () => {
      if (--holderCount > 0) return;
      document.removeEventListener('visibilitychange', unlockWakeLock);
      hold(null).catch(log.failure('let the screen sleep'));
    };
  }, [isWanted]);
}
