import type { OutboxItem, Unsubscribe } from '@convoy/client';
import { t } from '@convoy/words';
import { driver } from '@/driver';
import { toast } from '@/ui';

const WORDS: Partial<Record<OutboxItem['kind'], () => string>> = {
  drive: () => t('A drive was not saved. It is kept in Your drives.'),
  post: () => t('A post was not published. It is kept in your Feed.'),
  message: () => t('A message was not sent. It is kept in Messages.'),
};

/** Something queued may be refused long after its screen has closed. */
export function announceRefusals(): Unsubscribe {
  return driver.outbox.state.subscribe((now, before) => {
    const refused = now.items.find(
      ({ id, refusal }) => refusal && before.items.some((item) => item.id === id && !item.refusal),
    );
    const words = refused && WORDS[refused.kind];
    if (words) toast(words());
  });
}
