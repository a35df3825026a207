import type { Club } from '@convoy/contract';
import { t } from '@convoy/words';
import { queries, refresh, shareScreen } from '@/data';

export function reloadClubs(): Promise<void> {
  return refresh(queries.clubs.key(), queries.posts.key(), queries.events.key(), queries.chat.key());
}

export function shareInvite({ id, name, inviteCode }: Club): void {
  shareScreen(t('Join {name}:', { name }), `/clubs/${id}?invite=${inviteCode}`);
}
