import { expect, test } from 'vitest';
import { Attendance, describeAdvice, encodePolyline, FormationWatch, roadOrder, RouteLine, travel } from '..';

const LENGTH_M = 50_000;
const SPEED_MPS = 20;
const pointAt = (alongM, asideM = 0) => travel(travel({ lat: 46, lon: 8 }, 0, alongM), 90, asideM);
const polyline = encodePolyline([pointAt(0), pointAt(LENGTH_M)]);
const line = new RouteLine({ kind: 'road', polyline, steps: [], stopPointIndices: [] });

function positionAt(alongM, ts, { asideM = 0, speedMps = SPEED_MPS } = {}) {
  const remainingM = LENGTH_M - alongM;
  return {
    ...pointAt(alongM, asideM),
    ts,
    speedMps,
    isStopped: speedMps === 0,
    remainingM,
    etaS: remainingM / SPEED_MPS,
  };
}

/** Cars four seconds apart on a straight road. Each call of the result drives on, and gives what the listener is told. */
function convoyOf(count, listenerId = 'car0') {
  const watch = new FormationWatch();
  const way = { lines: [line], stops: [], destination: pointAt(LENGTH_M), leaderId: 'car0' };
  const placesM = Array.from({ length: count }, (_, index) => 2000 - 80 * index);
  let now = 0;
  const drive = (durationS, behaviourOf = () => null) =>
    Array.from({ length: durationS }, () => {
      now += 1000;
      const cars = placesM.flatMap((alongM, index) => {
        const behaviour = behaviourOf(index, alongM) || {};
        placesM[index] += behaviour.speedMps ?? SPEED_MPS;
        return behaviour.isGone
          ? []
          : [{ userId: `car${index}`, position: positionAt(placesM[index], now, behaviour) }];
      });
      return watch
        .observe(cars, way, now)
        .flatMap((advice) => describeAdvice(advice, listenerId, (id) => `@${id}`) ?? []);
    }).flat();
  drive(5);
  return drive;
}

const STANDING = { speedMps: 0 };

test('cars keep their order and gaps, whichever reported last', () => {
  const order = (front, back) =>
    roadOrder([
      { userId: 'back', position: back },
      { userId: 'front', position: front },
    ]);
  const expected = [
    { userId: 'front' },
    { userId: 'back', gapM: expect.closeTo(40), gapS: expect.closeTo(2) },
  ];
  expect(order(positionAt(1000, 0), positionAt(1020, 3000))).toMatchObject(expected);
  expect(order(positionAt(1000, 40_000, STANDING), positionAt(960, 0, STANDING))).toMatchObject(expected);
});

test('cars 50 m apart are seconds apart, however slow the router thinks their track', () => {
  const cars = [positionAt(1000, 0), { ...positionAt(950, 0), etaS: 3000 }];
  expect(roadOrder(cars.map((position) => ({ position })))[1].gapS).toBe(10);
});

test('a split closes when its cars are back, even if the last of them trails a little', () => {
  const drive = convoyOf(5);
  expect(drive(100, (index) => index >= 2 && STANDING)).toEqual([
    'Split behind @car1: 3 cars, 2 minutes back. Wait at the next stop.',
  ]);
  expect(drive(60, (index) => index < 2 && STANDING)).toEqual([]);
  expect(drive(40, (index) => (index < 2 && STANDING) || (index === 4 && { speedMps: 4 }))).toEqual([
    'The split has closed.',
  ]);
});

test('a sweep behind the split is not told to wait', () => {
  expect(convoyOf(5, 'car4')(100, (index) => index >= 2 && STANDING)).toEqual([
    'Split behind @car1: 3 cars, 2 minutes back.',
  ]);
});

test.each([
  ['breaks down', STANDING, ['@car4 has stopped.']],
  ['leaves', { isGone: true }, []],
])('a split has not closed when the car behind it %s', (_what, behaviour, told) => {
  const drive = convoyOf(5);
  expect(drive(150, (index) => index === 4 && { speedMps: 5 })).toEqual([expect.stringContaining('Split')]);
  expect(drive(60, (index) => index === 4 && behaviour)).toEqual(told);
});

test('a car that waits in front for the rest has not broken down', () => {
  const drive = convoyOf(5, 'car4');
  drive(40, (index) => index > 0 && STANDING);
  expect(drive(40, (index) => index === 0 && STANDING)).toEqual([]);
});

test('a breakdown stays one incident when the sweep stops beside it and drives on', () => {
  const drive = convoyOf(20);
  expect(drive(68, (index) => index === 2 && STANDING)).toEqual(['@car2 has stopped.']);
  expect(drive(20, (index) => (index === 2 || index === 19) && STANDING)).toEqual([]);
  expect(drive(180, (index) => index === 2 && STANDING)).toEqual([]);
});

test('cars that follow one another off the route are one incident, and following the leader is none', () => {
  const turnOff = (alongM) => alongM > 2200 && { asideM: 300 };
  const drive = convoyOf(8);
  expect(drive(90, (index, alongM) => index >= 4 && turnOff(alongM))).toEqual([
    '@car4 and 3 more have left the route.',
  ]);
  expect(drive(60, (index, alongM) => index >= 4 && alongM < 3600 && turnOff(alongM))).toEqual([
    '@car4 and 3 more are back with the convoy.',
  ]);
  expect(convoyOf(8)(90, (_index, alongM) => turnOff(alongM))).toEqual([]);
});

test('a roll call counts only cars that came, and says why each of the others is missing', () => {
  const stop = { name: 'Café', ...pointAt(10_000), remainingM: LENGTH_M - 10_000 };
  const now = 100_000;
  const cars = Object.entries({
    here: positionAt(10_000, now, STANDING),
    inCarPark: { ...positionAt(10_000, now, { ...STANDING, asideM: 200 }), remainingM: 41_000 },
    onHairpinBelow: { ...positionAt(9900, now), remainingM: 41_200, etaS: 2060 },
    tookShortCut: positionAt(15_000, now),
    lost: positionAt(5000, 0),
    paused: null,
  }).map(([userId, position]) => ({ userId, position }));
  expect(new Attendance().call([stop], cars, cars[0].position, now)).toMatchObject({
    hereCount: 2,
    missing: [
      { userId: 'lost', reason: 'signal-lost' },
      { userId: 'paused', reason: 'not-sharing' },
      { userId: 'onHairpinBelow', reason: 'due', dueAt: now + 60_000 },
      { userId: 'tookShortCut', reason: 'gone-on' },
    ],
  });
});

test('the finish of a loop calls no roll at its start', () => {
  const position = positionAt(0, 0, STANDING);
  const finish = { name: 'Home', ...pointAt(0), remainingM: 0 };
  expect(new Attendance().call([finish], [{ userId: 'a', position }], position, 0)).toBeNull();
});
