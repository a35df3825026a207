import type { PushData } from '@convoy/contract';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { driver } from '@/driver';
import { useIsAtTheWheel } from '@/features/convoy/use-convoy';
import { clearShownPushes, obtainPushToken, onPushTapped, showPushesWhen } from '@/platform/push';
import { openNotification, TOPIC_WORDS } from './NotificationsScreen';

// Whoever signs in next must not find the last person's messages in the tray.
driver.session.onSignOut(() => clearShownPushes().catch(() => {}));

/** Registers this phone for pushes, opens their screens, and decides which may interrupt the open app. */
export function usePushes(): void {
  const pathname = usePathname();
  const isAtTheWheel = useIsAtTheWheel();
  // A banner would cover the turn card.
  const mayInterrupt = useEffectEvent(({ path }: PushData) => !isAtTheWheel && path !== pathname);
  useEffect(() => {
    let isInHand = false;
    const register = (): void => {
      if (isInHand) return;
      isInHand = true;
      obtainPushToken(TOPIC_WORDS)
        .then((token) => (token ? driver.api.notifications.registerPushToken({ token }) : null))
        .catch(() => (isInHand = false));
    };
    register();
    const stops = [
      // A launch with no signal tries again once there is one.
      driver.live.on('welcome', register),
      onPushTapped(openNotification),
      showPushesWhen((push) => mayInterrupt(push)),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
