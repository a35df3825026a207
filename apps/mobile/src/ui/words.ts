import type { CarLabel } from '@convoy/contract';

export function plural(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Names the first few and counts the rest. */
export function listHandles(people: { handle: string }[], most = Infinity): string {
  const named = people
    .slice(0, most)
    .map(({ handle }) => `@${handle}`)
    .join(', ');
  return people.length > most ? `${named} and ${people.length - most} more` : named;
}

export function carName({ year, make, model, nickname }: CarLabel): string {
  return `${year} ${make} ${model}${nickname ? ` “${nickname}”` : ''}`;
}
