import { expect, test } from 'vitest';
import { lastCarOf, motionOf, nextPublishAt, paceCarOf, standingOf, supersedes, travel } from '..';

const NOW = 1_800_000_000_000;
const destination = { lat: 46.5, lon: 8 };
const car = (changes = {}) => ({
  ...{ lat: 46, lon: 8, ts: NOW, speedMps: 20, heading: 0, isStopped: false },
  ...{ remainingM: 10_000, etaS: 600, progress: 0.5, ...changes },
});

test.each([
  ['driving', { remainingM: 12_000, etaS: 900 }],
  ['lagging', { remainingM: 12_001 }],
  ['driving', { remainingM: 12_100, ts: NOW - 16_000 }],
  ['lagging', { etaS: 901 }],
  ['lagging', { remainingM: 13_000, isStopped: true }],
  ['stopped', { isStopped: true }],
  ['driving', { remainingM: null, etaS: null }],
  ['driving', { ts: NOW - 60_000 }],
  ['signal-lost', { ts: NOW - 60_001, remainingM: 13_000 }],
  ['signal-lost', { ts: NOW - 60_001, ...destination, remainingM: 0 }],
  ['arrived', { ...destination, remainingM: 100, isStopped: true }],
  ['driving', { ...destination }],
])('a marker is %s with %o', (state, changes) => {
  expect(standingOf(car(changes), car(), destination, NOW).state).toBe(state);
});

test('the foremost fresh car sets the pace only when the leader has no fresh position', () => {
  const [leader, ahead, silent] = [
    car(),
    car({ remainingM: 5000 }),
    car({ remainingM: 1, ts: NOW - 61_000 }),
  ];
  expect(paceCarOf(leader, [leader, ahead, silent], NOW)).toBe(leader);
  expect(paceCarOf(silent, [leader, ahead, silent], NOW)).toBe(ahead);
  expect(paceCarOf(null, [silent], NOW)).toBeNull();
});

test('the group arrives with its last car', () => {
  const last = car({ etaS: 1200 });
  expect(lastCarOf([car(), last, car({ etaS: null })], destination)).toBe(last);
});

test.each([-1, null, 0])('a speed and heading of %s are worked out from movement', (unknown) => {
  const earlier = { lat: 46, lon: 8, ts: NOW, accuracyM: 5, speedMps: unknown, heading: unknown };
  const motion = motionOf({ ...earlier, ...travel(earlier, 90, 45), ts: NOW + 3000 }, earlier);
  expect(motion.speedMps).toBeCloseTo(15);
  expect(motion.heading).toBeCloseTo(90);
  expect(motionOf({ ...earlier, ...travel(earlier, 90, 4), ts: NOW + 3000 }, earlier).speedMps).toBe(0);
});

test('a parked phone that wanders a little further than its accuracy has not moved', () => {
  const parked = { lat: 46, lon: 8, ts: NOW, accuracyM: 6, speedMps: 0, heading: null };
  expect(motionOf({ ...parked, ...travel(parked, 90, 9), ts: NOW + 3000 }, parked).speedMps).toBe(0);
});

test('an earlier position wins only over a misdated or stalled one', () => {
  const tenMinutes = 600_000;
  expect(supersedes(NOW - 3000, NOW, NOW, NOW)).toBe(false);
  expect(supersedes(NOW + tenMinutes - 3000, NOW + tenMinutes, NOW, NOW)).toBe(false);
  expect(supersedes(NOW - tenMinutes, NOW, NOW, NOW + 3000)).toBe(false);
  expect(supersedes(NOW - tenMinutes, NOW, NOW, NOW + 31_000)).toBe(true);
  expect(supersedes(NOW, NOW + tenMinutes, NOW, NOW)).toBe(true);
});

test('positions are due in the convoy’s slot', () => {
  expect(nextPublishAt(6700, 500, false)).toBe(9500);
  expect(nextPublishAt(6700, 500, true)).toBe(21_500);
});
