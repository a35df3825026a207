import type { Club } from '@convoy/contract';
import { queries, refresh, shareScreen } from '@/data';

export function reloadClubs(): Promise<void> {
  return refresh(queries.clubs.key(), queries.posts.key(), queries.events.key(), queries.chat.key());
}

export function shareInvite({ id, name, inviteCode }: Club): void {
  shareScreen(`Join ${name}:`, `/clubs/${id}?invite=${inviteCode}`);
}
