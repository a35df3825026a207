import type { Unsubscribe } from '@convoy/client';
import type { Message } from '@convoy/contract';
import { driver } from '@/driver';
import { reading } from '@/language';
import { log } from '@/platform/log';
import { editAnswers, editLists } from './cached-items';
import { forget } from './forgetting';
import { catchUp, outdate } from './in-view';
import { queries, queryClient, refresh } from './queries';
import { takeMessage, takeReading } from './threads';

/** With no signal it is tried again at the next welcome. */
function refreshAccount(): void {
  driver.session.refreshUser().catch(log.failure('refresh the account'));
}

/** Keeps the cache in step with what the server pushes and what the outbox delivers. */
export function followServerNews(): Unsubscribe {
  const { live, outbox } = driver;
  const { chat, clubs, convoys, drives, events, notifications, people, posts, premium } = queries;
  const driveTotals = [drives.list.key(), drives.leaderboard.key(), people.get.key()];
  const stops = [
    // Anything below may have been missed.
    live.on('welcome', () => {
      outdate(chat.key(), clubs.get.key(), notifications.key(), convoys.mine.key(), convoys.invites.key());
      catchUp();
      refreshAccount();
    }),
    // The server words notices, countries and kinds of place.
    reading.subscribe(() => outdate([])),
    live.on('message', takeMessage),
    live.on('thread-read', takeReading),
    live.on('message-deleted', ({ threadId, seq }) => {
      editLists<Message>(chat.messages.key({ input: { id: threadId } }), (items) =>
        items.filter((item) => item.seq !== seq),
      );
      outdate(chat.key());
    }),
    live.on('notifications-changed', ({ unreadCount: count, topic }) => {
      editAnswers(notifications.countUnread.key(), () => ({ count }));
      outdate(notifications.list.key());
      if (topic !== 'messages') outdate(events.get.key());
    }),
    live.on('club-changed', () => outdate(clubs.key(), events.key(), chat.key(), notifications.list.key())),
    live.on('convoys-changed', () => outdate(convoys.mine.key(), convoys.invites.key(), clubs.convoys.key())),
    live.on('account-changed', () => {
      outdate(premium.key());
      refreshAccount();
    }),
    outbox.onDelivered((delivery) => {
      if (delivery.kind === 'post') void refresh(posts.key());
      if (delivery.kind === 'drive') {
        const { drive } = delivery;
        if (drive) queryClient.setQueryData(drives.get.queryKey({ input: { id: drive.id } }), drive);
        void refresh(...driveTotals);
      }
      if (delivery.kind !== 'withdrawal') return;
      if (delivery.of === 'post') forget(posts.key(), delivery.itemId);
      if (delivery.of === 'drive') {
        outdate(...driveTotals);
        refreshAccount();
      }
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
