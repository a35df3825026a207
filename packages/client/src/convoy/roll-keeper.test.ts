import { encodePolyline, RouteLine, travel } from '@convoy/core';
import { expect, test } from 'vitest';
import { RollKeeper } from './roll-keeper';

const pointAt = (northM, eastM = 0) => travel(travel({ lat: 46, lon: 8 }, 0, northM), 90, eastM);
const hairpin = encodePolyline([
  pointAt(0),
  pointAt(1000),
  pointAt(5000),
  pointAt(5000, 100),
  pointAt(1000, 100),
  pointAt(0, 100),
]);

test.each([
  ['planned', [4], null],
  ['called', [], { id: '1:0', name: 'Café', ...pointAt(1000, 100) }],
])(
  'a car is at a %s stop however far round its own route leads, but not from the hairpin below',
  (_kind, stopPointIndices, calledStop) => {
    const line = new RouteLine({ kind: 'road', polyline: hairpin, steps: [], stopPointIndices });
    const convoy = { planRevision: 1, members: [], calledStop };
    const answerAt = (remainingM) => {
      const rolls = new RollKeeper('own');
      rolls.locate(
        convoy,
        { plan: null, line },
        { line, alongM: 0, nextStop: { isUnplanned: true, name: 'Café', inM: 9100 } },
      );
      const aligned = { ...line.at(line.lengthM - remainingM), speedMps: 0, isStopped: true, remainingM };
      return rolls.answer(convoy, { aligned, position: { ...aligned, remainingM: 9100 } }, 9100, line);
    };
    expect(answerAt(950)).toEqual({ '1:0': 'here' });
    expect(answerAt(9100)).toBeNull();
  },
);
