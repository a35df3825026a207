import type { CarLabel } from '@convoy/contract';
import { t } from '@convoy/words';

/** Names the first few and counts the rest. */
export function listHandles(people: { handle: string }[], most = Infinity): string {
  const named = people.slice(0, most).map(({ handle }) => `@${handle}`);
  const count = people.length - named.length;
  return count > 0
    ? t('{people} and {count, plural, other {# more}}', { people: named.join(', '), count })
    : named.join(', ');
}

export function carName({ year, make, model, nickname }: CarLabel): string {
  return `${year} ${make} ${model}${nickname ? ` ${t('“{nickname}”', { nickname })}` : ''}`;
}
