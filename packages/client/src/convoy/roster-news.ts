import type { Convoy } from '@convoy/contract';
import { handleIn, type News } from './lookout';

/** What a member on the road must be told of a change to the convoy, since they are not looking at the screen. */
export function rosterNews(before: Convoy, now: Convoy, userId: string): News[] {
  if (before.state !== 'active' || now.state !== 'active' || before.role === 'waiting') return [];
  const isLeader = now.leaderId === userId;
  const wasWaiting = (id: string): boolean =>
    before.members.some((member) => member.userId === id && member.status === 'waiting');
  const changes = [
    now.leaderId !== before.leaderId &&
      (isLeader ? 'You now lead the convoy.' : `${handleIn(now, now.leaderId)} now leads the convoy.`),
    now.sweepId === userId && before.sweepId !== userId && 'You are the sweep, and drive last.',
    now.planRevision !== before.planRevision && !isLeader && `New route, to ${now.destName}.`,
  ];
  const requests = now.members.filter(({ userId: id, status }) => status === 'waiting' && !wasWaiting(id));
  return [
    ...changes.flatMap((text): News[] => (text ? [{ kind: 'roster', text }] : [])),
    ...requests.map(({ person }): News => ({ kind: 'request', text: `@${person.handle} asks to join.` })),
  ];
}
