export const TROUBLES = ['off-route', 'stopped', 'silent'] as const;
export type Trouble = (typeof TROUBLES)[number];

export type Advice =
  { kind: 'split'; aheadId: string; behindIds: string[]; gapS: number } | { kind: 'regrouped' } | CarAdvice;

/** `back` is for cars that were reported, and are with the group again. */
export interface CarAdvice {
  kind: Trouble | 'back';
  userIds: string[];
}

const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** It states what happened and where to wait, and never tells anyone to hurry. Null when it is about the listener alone. */
export function describeAdvice(
  advice: Advice,
  listenerId: string,
  nameOf: (userId: string) => string,
): string | null {
  if (advice.kind === 'regrouped') return 'The split has closed.';
  if (advice.kind === 'split') {
    const { aheadId, behindIds, gapS } = advice;
    const news = `Split behind ${nameOf(aheadId)}: ${counted(behindIds.length, 'car')}, ${counted(Math.round(gapS / 60), 'minute')} back.`;
    return behindIds.includes(listenerId) ? news : `${news} Wait at the next stop.`;
  }
  const [first, ...more] = advice.userIds.filter((userId) => userId !== listenerId).map(nameOf);
  if (!first) return null;
  const who =
    more.length === 0 ? first : `${first} and ${more.length === 1 ? more[0] : `${more.length} more`}`;
  const [has, is] = more.length === 0 ? ['has', 'is'] : ['have', 'are'];
  return {
    'off-route': `${who} ${has} left the route.`,
    stopped: `${who} ${has} stopped.`,
    silent: `Nothing heard from ${who} for over a minute.`,
    back: `${who} ${is} back with the convoy.`,
  }[advice.kind];
}
