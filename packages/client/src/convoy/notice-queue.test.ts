import { expect, test } from 'vitest';
import { describeNews } from './news-words';
import { advanceQueue, enqueue, urgencyOf } from './notice-queue';

const [ana, ben, cy] = ['ana', 'ben', 'cy'].map((handle) => ({ id: handle, handle }));
const BREAKDOWN = { kind: 'alert', alertKind: 'breakdown', sender: ana, stop: null, ageS: 0 };

/** Tells each piece of news at its second, and gives what was in front and for how long. */
function shownFor(newsBySecond) {
  let queue = [];
  const shown = [];
  for (let second = 0; second < 200; second++) {
    const [news, now] = [newsBySecond[second], second * 1000];
    const notice = news && {
      news,
      ...describeNews(news, 'km'),
      urgency: urgencyOf(news),
      toldAt: now,
      shownAt: null,
    };
    queue = notice ? enqueue(queue, notice, now) : advanceQueue(queue, now);
    if (queue[0] && shown.at(-1)?.[0] !== queue[0].text) shown.push([queue[0].text, 0]);
    if (queue[0]) shown.at(-1)[1]++;
  }
  return shown;
}

test('a breakdown goes first and keeps its time, and the rest follow by urgency', () => {
  expect(
    shownFor({
      0: { kind: 'left', people: [cy] },
      1: BREAKDOWN,
      3: { kind: 'split', ahead: ben, behindCount: 1, gapS: 130, isListenerBehind: false },
    }),
  ).toEqual([
    ['@cy has left the convoy.', 1],
    ['Broken down · @ana', 20],
    ['Split behind @ben: 1 car, 2 minutes back. Wait at the next stop.', 10],
    ['@cy has left the convoy.', 20],
  ]);
});

test('news that has been overtaken while it waited is never shown', () => {
  expect(
    shownFor({
      0: BREAKDOWN,
      1: { kind: 'stop-called', stopKind: 'regroup', name: 'The bridge' },
      2: { kind: 'off-route', people: [ben] },
      3: { kind: 'stop-off', name: 'The bridge' },
      4: { kind: 'back', people: [ben, cy] },
    }).map(([text]) => text),
  ).toEqual([
    'Broken down · @ana',
    'The convoy is no longer stopping at The bridge.',
    '@ben and @cy are back with the convoy.',
  ]);
});

test.each([
  [{ ...BREAKDOWN, ageS: 88 }, 'Broken down, from @ana, 90 seconds ago'],
  [
    { kind: 'split', ahead: ana, behindCount: 3, gapS: 70, isListenerBehind: true },
    'Split behind @ana: 3 cars, 1 minute back.',
  ],
  [{ kind: 'regrouped', apart: [ana] }, 'The split has closed, not counting @ana.'],
  [{ kind: 'off-route', people: [ana, ben, cy] }, '@ana and 2 more have left the route.'],
  [{ kind: 'all-here', count: 2, unheard: [] }, 'Both cars are here.'],
  [{ kind: 'hazard-near', hazardKind: 'police', inM: 1000 }, 'Police in 1 kilometre'],
])('%o is spoken as “%s”', (news, speech) => {
  expect(describeNews(news, 'km').speech).toBe(speech);
});
