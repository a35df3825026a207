import { directRoute, drawnRoute, manoeuvresOf, STEP_MODIFIERS, STEP_TYPES, travel } from '@convoy/core';
import { expect, test } from 'vitest';
import { describeManoeuvre } from '.';

const START = { lat: 46, lon: 8 };
const PLAIN = {
  name: '',
  modifier: null,
  roundaboutExit: null,
  isLast: false,
  headingDeg: 350,
  along: 'road',
};
const wordsOf = (route) => manoeuvresOf(route).map((step) => describeManoeuvre(step));

test.each([
  ['Head north on High Street', { type: 'depart', name: 'High Street' }],
  [
    'Turn left onto Pass Road, CG-2',
    { type: 'turn', modifier: 'left', name: 'Pass Road', roadNumber: 'CG-2' },
  ],
  ['Keep right towards Bern', { type: 'fork', modifier: 'slight right', name: 'A1', signpost: 'Bern' }],
  ['Take exit 12 on the left', { type: 'off ramp', modifier: 'slight left', junctionNumber: '12' }],
  ['Enter the roundabout and take the 3rd exit', { type: 'rotary', modifier: 'right', roundaboutExit: 3 }],
  ['Take the ferry', { type: 'notification', modifier: 'left', isFerry: true }],
])('%s', (words, step) => expect(describeManoeuvre({ ...PLAIN, ...step })).toBe(words));

test('no step names the wrong side', () => {
  for (const type of STEP_TYPES)
    for (const modifier of STEP_MODIFIERS)
      expect(describeManoeuvre({ ...PLAIN, type, modifier })).not.toMatch(
        modifier.endsWith('left') ? /right/ : modifier.endsWith('right') ? /left/ : /left|right/,
      );
});

test('a straight line gives its bearing, and a drawn one is followed', () => {
  const [east, north] = [travel(START, 90, 900), travel(START, 0, 900)];
  expect(wordsOf(directRoute(START, [east], north))).toEqual([
    'Head east',
    'Head north-west',
    'Arrive at your destination',
  ]);
  expect(wordsOf(drawnRoute([START, east, north]))).toEqual([
    'Follow the line',
    'Arrive at your destination',
  ]);
});
