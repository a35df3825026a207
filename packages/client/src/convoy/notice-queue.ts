import { MINUTE_MS, SECOND_MS } from '@convoy/core';
import type { News } from './news';

/** The most urgent first. */
export const URGENCIES = ['danger', 'warning', 'info'] as const;
export type Urgency = (typeof URGENCIES)[number];

/** How long a notice stays in front: at least, when others are waiting, and at most. */
const SHOWN_MS: Record<Urgency, { least: number; most: number }> = {
  danger: { least: 20 * SECOND_MS, most: MINUTE_MS },
  warning: { least: 10 * SECOND_MS, most: 30 * SECOND_MS },
  info: { least: 6 * SECOND_MS, most: 20 * SECOND_MS },
};
/** One that has waited this long for its turn is no longer news. It was spoken when it came. */
const LONGEST_WAIT_MS = 2 * MINUTE_MS;
/** The car has passed the hazard by then. */
const WARNING_LASTS_MS = 20 * SECOND_MS;

export interface Notice {
  id: number;
  news: News;
  text: string;
  urgency: Urgency;
  /** When it happened, on this phone's clock. A screen gives its age once it is `OLD_AFTER_MS` old. */
  at: number;
  toldAt: number;
  /** When it came to the front. Null while it waits. */
  shownAt: number | null;
}

export function urgencyOf(news: News): Urgency {
  switch (news.kind) {
    case 'alert':
      return news.alertKind === 'fuel' || news.alertKind === 'regroup' ? 'warning' : 'danger';
    case 'hazard-near':
      return 'danger';
    case 'all-here':
    case 'regrouped':
    case 'back':
    case 'left':
    case 'new-leader':
    case 'you-sweep':
    case 'request':
      return 'info';
    default:
      return 'warning';
  }
}

/** Kinds of which only the latest is true. */
const SUBJECTS: News['kind'][][] = [
  ['stop-called', 'stop-moved', 'stop-off'],
  ['new-leader', 'you-lead'],
  ['new-route'],
];

function outdates(newer: News, older: News): boolean {
  if ('people' in newer && 'people' in older)
    return older.people.every(({ id }) => newer.people.some((person) => person.id === id));
  const kinds = [newer.kind, older.kind];
  return (
    (kinds.includes('split') && kinds.includes('regrouped')) ||
    SUBJECTS.some((subject) => kinds.every((kind) => subject.includes(kind)))
  );
}

/** Drops the notices whose time is up. It gives the same array when nothing has changed. */
export function advanceQueue(queue: Notice[], now: number): Notice[] {
  const kept = queue.filter(({ news, urgency, toldAt, shownAt }) => {
    if (news.kind === 'hazard-near') return now - toldAt < WARNING_LASTS_MS;
    if (shownAt === null) return now - toldAt < LONGEST_WAIT_MS;
    return now - shownAt < SHOWN_MS[urgency][queue.length > 1 ? 'least' : 'most'];
  });
  const [first, ...waiting] = kept;
  if (first?.shownAt === null) return [{ ...first, shownAt: now }, ...waiting];
  return kept.length === queue.length ? queue : kept;
}

/** A notice goes ahead of any that is less urgent, and one that it displaces gets its whole time again. */
export function enqueue(queue: Notice[], notice: Notice, now: number): Notice[] {
  // A hazard just ahead cannot wait for its turn.
  const rankOf = ({ news, urgency }: Notice): number =>
    news.kind === 'hazard-near' ? -1 : URGENCIES.indexOf(urgency);
  const sorted = [...queue.filter(({ news }) => !outdates(notice.news, news)), notice].sort(
    (a, b) => rankOf(a) - rankOf(b),
  );
  return advanceQueue(
    sorted.map((each, index) => (index > 0 && each.shownAt !== null ? { ...each, shownAt: null } : each)),
    now,
  );
}
