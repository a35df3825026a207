import type { PhoneCheck } from '@convoy/contract';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { driver } from '@/driver';
import { usePushStatus } from '@/features/notifications/push-status';
import { useMayScreenSleep } from '@/platform/keep-awake';
import { useNeedsTap } from '@/platform/unlock';
import { useAudioFindings } from './audio-findings';
import type { Finding } from './finding';
import { findLocation, findLockedScreen } from './location-findings';
import { findNotifications } from './push-finding';

export type Findings = Partial<Record<PhoneCheck, Finding>>;

/** Checks what any drive needs of this phone, and asks the user nothing. Null until the phone has answered. */
export function useFindings(install: (() => void) | null, isPassenger = false): Findings | null {
  const { access, hasGpsFailed } = useStore(
    driver.drive.state,
    useShallow(({ access, failing }) => ({ access, hasGpsFailed: failing.includes('gps') })),
  );
  const needsTap = useNeedsTap();
  // The same tap mends that.
  const mayScreenSleep = useMayScreenSleep() && !needsTap;
  const audio = useAudioFindings(needsTap);
  const notifications = findNotifications(usePushStatus(), install);
  const driving = {
    location: findLocation(access, hasGpsFailed),
    'locked-screen': findLockedScreen(access, mayScreenSleep),
  };
  return audio && { ...(!isPassenger && driving), ...audio, notifications };
}
