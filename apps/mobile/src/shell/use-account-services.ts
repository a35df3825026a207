import { useEffect } from 'react';
import { followServerNews } from '@/data/server-news';
import { driver } from '@/driver';
import { useOfflineMaps } from '@/features/navigation/offline-maps';
import { usePushes } from '@/features/notifications/use-pushes';
import { announceRefusals } from '@/features/outbox/refusals';
import { settlePurchases } from '@/features/premium/settle-purchases';
import { onFocusGained } from '@/platform/focus';
import { log } from '@/platform/log';
import { attempt } from '@/ui';

/** What runs for as long as someone is signed in: pushes, and reloading whatever the server says has changed. */
export function useAccountServices(): void {
  usePushes();
  useOfflineMaps();
  useEffect(() => followServerNews(), []);
  useEffect(() => announceRefusals(), []);
  useEffect(() => {
    // Most often there is none to settle. Restore, on the Premium screen, shows any failure.
    settlePurchases().catch(log.failure('settle purchases'));
    return onFocusGained(() => attempt(driver.drive.recheckLocation()));
  }, []);
}
