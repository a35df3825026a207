import type { QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queries, queryClient, refresh } from '@/data';
import { driver } from '@/driver';
import { QUOTES_KEY } from '@/features/chat/Quote';
import { usePushes } from '@/features/notifications/use-pushes';
import { settlePurchases } from '@/features/premium/settle-purchases';
import { onFocusGained } from '@/platform/focus';
import { attempt } from '@/ui';

/** What runs for as long as someone is signed in: pushes, and reloading whatever the server says has changed. */
export function useAccountServices(): void {
  usePushes();
  useEffect(() => {
    const { live, outbox, session } = driver;
    const reload = (...keys: QueryKey[]): void => void refresh(...keys);
    // Most often there is none to settle. Restore, on the Premium screen, shows any failure.
    settlePurchases().catch(() => {});
    const stops = [
      onFocusGained(() => attempt(driver.recheckLocation())),
      live.on('welcome', () =>
        reload(
          queries.chat.key(),
          queries.clubs.get.key(),
          queries.notifications.key(),
          queries.convoys.mine.key(),
          queries.convoys.invites.key(),
        ),
      ),
      live.on('message', () => reload(queries.chat.key())),
      live.on('message-deleted', () => reload(queries.chat.key(), QUOTES_KEY)),
      live.on('notifications-changed', () => reload(queries.notifications.key(), queries.events.get.key())),
      live.on('club-changed', () => reload(queries.clubs.key(), queries.events.key(), queries.chat.key())),
      live.on('convoys-changed', () =>
        reload(queries.convoys.mine.key(), queries.convoys.invites.key(), queries.clubs.convoys.key()),
      ),
      live.on('account-changed', () => void session.refreshUser().catch(() => {})),
      outbox.onDelivered((delivery) => {
        if (delivery.kind === 'post') reload(queries.posts.key());
        if (delivery.kind !== 'drive') return;
        if (delivery.drive)
          queryClient.setQueryData(
            queries.drives.get.queryKey({ input: { id: delivery.drive.id } }),
            delivery.drive,
          );
        reload(queries.drives.list.key(), queries.drives.leaderboard.key(), queries.people.get.key());
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
