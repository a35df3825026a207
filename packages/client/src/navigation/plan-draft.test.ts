import { MAX_STOPS, RoutePlan } from '@convoy/contract';
import { directRoute, drawnRoute, RouteLine, travel, turnsAhead } from '@convoy/core';
import { expect, test } from 'vitest';
import {
  draftOfTrack,
  outlineOf,
  refusalOf,
  toDraft,
  withoutLine,
  withPlace,
  withPoints,
} from './plan-draft';

const at = (name, northM, eastM = 0) => ({
  name,
  ...travel(travel({ lat: 46, lon: 8 }, 0, northM), 90, eastM),
});
const [a, b, c, d] = [at('A', 0), at('B', 10_000), at('C', 10_000, 10_000), at('D', 0, 10_000)];
const names = ({ points }) => points.map(({ name }) => name).join();
const adding = (draft, places) => places.reduce((before, place) => withPlace(before, place), draft);

test('places keep the order that they are added in, before a destination that was chosen first', () => {
  expect(names(adding(toDraft(null), [a, c, b, d]))).toBe('A,C,B,D');
  expect(names(adding(toDraft(null, d), [a, c, b]))).toBe('A,C,B,D');
});

test('fuel on the way goes where it is passed, and a pin far from the way goes last', () => {
  const [draft, route] = [adding(toDraft(null), [a, b, c]), directRoute(a, [b], c)];
  expect(names(withPlace(draft, at('Fuel', 4000, 50), route))).toBe('A,Fuel,B,C');
  expect(names(withPlace(draft, d, route))).toBe('A,B,C,D');
});

test('one place added twice is no route yet, and nor is an imported loop without its line', () => {
  expect(outlineOf(adding(toDraft(null), [a, a]))).toBeNull();
  const loop = drawnRoute([a, b, c, at('Car park', 100)]);
  expect(outlineOf(withoutLine(draftOfTrack('Sunday', loop, [])))).toBeNull();
  expect(outlineOf(withoutLine(draftOfTrack('Sunday', loop, [a, c])))).toMatchObject({
    start: { name: 'A' },
    stops: [c],
    destination: { name: 'A' },
  });
});

test('the 26th stop is refused', () => {
  const full = adding(toDraft(null), Array(MAX_STOPS + 2).fill(a));
  expect(refusalOf(withPoints(full, full.points.slice(1)), b)).toBeNull();
  expect(refusalOf(full, b)).toMatch(/at most 25 stops/);
});

test('an imported loop keeps its line as stops come and go, also once it has been saved', () => {
  const route = drawnRoute([a, b, c, d, a]);
  const imported = draftOfTrack('Sunday', route, [a, c, at('Elsewhere', 50_000)]);
  const saved = RoutePlan.parse({ ...outlineOf(imported), route: imported.fixedRoute });
  const draft = withPlace(toDraft(saved), at('Fuel', 4000, 50));
  expect(names(draft)).toBe('A,Fuel,C,A');
  const line = new RouteLine(draft.fixedRoute);
  expect([...line.stopsM, line.lengthM]).toEqual([4000, 20_000, 40_000].map((m) => expect.closeTo(m, -2)));
  expect(line.secondsLeftAt(0)).toBeCloseTo(route.durationS, 0);
  expect(turnsAhead(line, 3000)[0]).toMatchObject({
    step: { type: 'arrive' },
    inM: expect.closeTo(1000, -1),
  });
  const fewer = withPoints(draft, draft.points.toSpliced(1, 1));
  expect(new RouteLine(fewer.fixedRoute).stopsM).toEqual([expect.closeTo(20_000, -2)]);
  expect(refusalOf(draft, at('Lake', 5000, 5000))).toBe('Lake is not on the imported line');
});
