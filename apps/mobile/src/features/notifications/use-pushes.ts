import type { PushData } from '@convoy/contract';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useIsAtTheWheel } from '@/data';
import { driver } from '@/driver';
import { log } from '@/platform/log';
import { ASKS_WITHOUT_TAP, onPushTapped, showPushesWhen } from '@/platform/push';
import { openNotification } from './open-notification';
import { checkPushes, enablePushes } from './push-status';

const recheck = (): void => void checkPushes().catch(log.failure('register for pushes'));

/** Registers this device for pushes, opens their screens, and decides which may interrupt the open app. */
export function usePushes(): void {
  const pathname = usePathname();
  const isAtTheWheel = useIsAtTheWheel();
  // A banner would cover the turn card.
  const mayInterrupt = useEffectEvent(({ path }: PushData) => !isAtTheWheel && path !== pathname);
  useEffect(() => {
    if (ASKS_WITHOUT_TAP) void enablePushes();
    else recheck();
    // The user may be back from the system's settings.
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && recheck());
    const stops = [
      () => foreground.remove(),
      // A launch with no signal tries again once there is one.
      driver.live.on('welcome', recheck),
      onPushTapped(openNotification),
      showPushesWhen((push) => mayInterrupt(push)),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
