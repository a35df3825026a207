import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../time';
import { nextDriveState } from './drive-machine';
import { CONVOY_ENDINGS, CONVOY_STAGES, IDLE_DRIVE, needsOf, phaseOf } from './drive-state';

const id = fc.constantFrom('a', 'b');
const rarely = fc.nat(5).map((roll) => roll === 0);
const convoy = fc.record({
  id,
  name: fc.constant('Sunday run'),
  stage: fc.constantFrom(...CONVOY_STAGES),
  expiresAt: fc.nat(40).map((hours) => hours * HOUR_MS),
  isClockKnown: fc.boolean(),
  isReady: rarely,
  isPassenger: rarely,
  isPaused: rarely,
  holder: fc.constantFrom('free', 'this-device', 'other-device'),
  isShown: fc.constantFrom(true, false, null),
});
const event = fc.oneof(
  fc.record({ type: fc.constant('heard'), convoy }),
  fc.record({ type: fc.constantFrom('joined', 'ready', 'not-ready', 'set-off', 'took-over'), convoy }),
  fc.record({
    type: fc.constantFrom('convoy-over', 'held-elsewhere', 'withdrawn'),
    convoyId: id,
    ending: fc.constantFrom(...CONVOY_ENDINGS),
    hadStarted: fc.boolean(),
    etaS: fc.option(fc.nat(3600)),
  }),
  fc.record({ type: fc.constantFrom('solo-started', 'carried-on', 'stopped', 'published', 'dismissed') }),
  fc.record({ type: fc.constant('access'), access: fc.constantFrom('background', 'foreground', 'denied') }),
);
const history = fc.array(fc.tuple(event, fc.nat(2 * HOUR_MS)), { maxLength: 40, size: 'max' });

function forEachStep(check) {
  fc.assert(
    fc.property(history, (steps) => {
      let [state, now] = [{ ...IDLE_DRIVE, access: 'background' }, 0];
      for (const [event, afterMs] of steps) {
        const before = state;
        state = nextDriveState(before, event, (now += afterMs));
        check({ before, event, state, now });
      }
    }),
    { seed: 7, numRuns: process.env.LONG_TESTS ? 20_000 : 300 },
  );
}

test('whatever happens, only the driver of a started convoy is shared, and that drive is recorded', () => {
  let sharedCount = 0;
  forEachStep(({ state, event }) => {
    const { isShared, recording } = needsOf(state);
    if (!isShared) return;
    sharedCount++;
    expect([recording.convoyId, state.own]).toEqual([state.membership.convoyId, null]);
    if (event.convoy?.id !== recording.convoyId) return;
    expect(event.convoy).toMatchObject({ stage: 'active', isPaused: false, isPassenger: false });
    expect(event.convoy.holder).not.toBe('other-device');
  });
  expect(sharedCount).toBeGreaterThan(100);
});

test('whatever happens, a phone left alone stops its GPS by itself, and a restart changes nothing', () => {
  forEachStep(({ state, now }) => {
    const { gps, wakeAt } = needsOf(state);
    if (gps) expect(wakeAt).toBeGreaterThan(now);
    expect(needsOf(nextDriveState(state, { type: 'time-passed' }, now + 40 * HOUR_MS)).gps).toBeNull();
    const loaded = { type: 'loaded', drive: JSON.parse(JSON.stringify(state)) };
    expect(needsOf(nextDriveState(IDLE_DRIVE, loaded, now))).toEqual(needsOf(state));
  });
});

test('word of another convoy never displaces a drive under way, and no recording passes to another convoy', () => {
  forEachStep(({ before, event, state }) => {
    const [was, is] = [needsOf(before).recording, needsOf(state).recording];
    if (was && was.number === is?.number) expect(is.convoyId).toBe(was.convoyId);
    if (event.type === 'heard' && phaseOf(before) === 'convoy' && state.membership)
      expect(state.membership.convoyId).toBe(was.convoyId);
  });
});
