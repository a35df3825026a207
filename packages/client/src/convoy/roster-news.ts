import { type Convoy, type ConvoyMember, isAboard } from '@convoy/contract';
import { type News, peopleIn } from './news';

/** What a member on the road must be told of a change to the convoy, since they are not looking at the screen. */
export function rosterNews(before: Convoy, now: Convoy, userId: string): News[] {
  if (before.state !== 'active' || now.state !== 'active' || before.role === 'waiting') return [];
  const isLeader = now.leaderId === userId;
  const earlier = new Map(before.members.map((member) => [member.userId, member.status]));
  const became = (status: ConvoyMember['status']): ConvoyMember[] =>
    now.members.filter((member) => member.status === status && earlier.get(member.userId) !== status);
  const news: News[] = [];

  const left = became('left').filter((member) => isAboard(earlier.get(member.userId) ?? 'left'));
  if (left.length > 0 && (isLeader || now.sweepId === userId))
    news.push({ kind: 'left', people: left.map(({ person }) => person) });
  const [leader] = peopleIn(now, [now.leaderId]);
  if (leader && now.leaderId !== before.leaderId)
    news.push(isLeader ? { kind: 'you-lead' } : { kind: 'new-leader', person: leader });
  if (now.sweepId === userId && before.sweepId !== userId) news.push({ kind: 'you-sweep' });

  const stop = before.calledStop;
  const hasGoneOn =
    stop && now.members.some((member) => member.userId === userId && member.visits[stop.id] === 'gone-on');
  // A stop of the same kind in its place is told as a move.
  if (stop && stop.kind !== now.calledStop?.kind && !hasGoneOn && before.leaderId !== userId)
    news.push({ kind: 'stop-off', name: stop.name });
  if (now.planRevision !== before.planRevision && before.leaderId !== userId)
    news.push({ kind: 'new-route', destName: now.destName });
  return [...news, ...became('waiting').map(({ person }): News => ({ kind: 'request', person }))];
}
