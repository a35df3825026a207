import { drawnRoute, encodePolyline, travel } from '@convoy/core';
import { expect, test } from 'vitest';
import { withKerbSideHairpinsNamed } from './u-turns';

const START = { lat: 46, lon: 8 };

/** North along Valley Road, and then back along `name` by legs with these headings. */
function turningBack(name, headings, isLeftHand) {
  const path = [START, travel(START, 0, 100)];
  for (const heading of headings)
    path.push(travel(path.at(-1), heading, heading === headings.at(-1) ? 100 : 10));
  const [depart, arrive] = drawnRoute(path).steps;
  const turn = { ...depart, type: 'continue', modifier: 'uturn', name, pointIndex: 1, isLeftHand };
  const steps = [{ ...depart, name: 'Valley Road' }, turn, arrive];
  return { kind: 'road', polyline: encodePolyline(path), steps, stopPointIndices: [] };
}

test.each([
  ['onto a side road on the kerb side', 'sharp right', turningBack('Hill Road', [170])],
  ['the same where traffic keeps left', 'sharp left', turningBack('Hill Road', [190], true)],
  ['across the road', 'uturn', turningBack('Hill Road', [190])],
  [
    'through a central reservation, by more than half a circle',
    'uturn',
    turningBack('Hill Road', [270, 175]),
  ],
  ['on the same road', 'uturn', turningBack('Valley Road', [170])],
])('turning back %s is a %s', (_how, modifier, route) =>
  expect(withKerbSideHairpinsNamed(route).steps[1].modifier).toBe(modifier),
);
