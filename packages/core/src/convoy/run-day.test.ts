import { expect, test } from 'vitest';
import {
  callRoll,
  encodePolyline,
  FormationWatch,
  hazardWarningM,
  nextVisit,
  outlookOf,
  placeOfReport,
  roadOrder,
  RouteLine,
  SharedRoad,
  travel,
} from '..';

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
    heading: 0,
    isStopped: speedMps === 0,
    remainingM,
    etaS: remainingM / SPEED_MPS,
  };
}

/** Cars four seconds apart on a straight road. Each call of the result drives on, and gives the advice in brief. */
function convoyOf(count, stops = []) {
  const watch = new FormationWatch();
  const way = { lines: [line], stops, destination: pointAt(LENGTH_M), leaderId: 'car0' };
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
        .map(({ kind, userIds, behindIds, togetherIds }) => `${kind} ${userIds ?? behindIds ?? togetherIds}`);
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
  expect(drive(100, (index) => index >= 2 && STANDING)).toEqual(['split car2,car3,car4']);
  expect(drive(60, (index) => index < 2 && STANDING)).toEqual([]);
  expect(drive(40, (index) => (index < 2 && STANDING) || (index === 4 && { speedMps: 4 }))).toEqual([
    'regrouped car0,car1,car2,car3,car4',
  ]);
});

test('a split has not closed when the last car in front of it stops, and the cars behind come up to that one', () => {
  const drive = convoyOf(4);
  const FAST = { speedMps: 1.4 * SPEED_MPS };
  expect(drive(80, (index) => index === 3 && { speedMps: 5 })).toEqual([]);
  expect(drive(40, () => FAST)).toEqual(['split car3']);
  // It slows to a crawl first, so the car behind reaches it before it has stood for long.
  expect(drive(30, (index) => (index === 2 ? { speedMps: 1 } : FAST))).toEqual([]);
  expect(drive(120, (index) => (index === 2 ? STANDING : FAST))).toEqual(['stopped car2']);
});

test('a split has not closed when the last car in front of it stops, and the rest are a minute away before that is told', () => {
  const drive = convoyOf(4);
  const FAST = { speedMps: 1.3 * SPEED_MPS };
  expect(drive(190, (index) => index === 3 && { speedMps: 5 })).toEqual(['split car3']);
  expect(drive(20, (index) => (index === 2 ? { speedMps: 1 } : FAST))).toEqual([]);
  expect(drive(120, (index) => (index === 2 ? STANDING : FAST))).toEqual(['stopped car2']);
});

test('a car that breaks down far behind is reported to a leader who is waiting for it', () => {
  const drive = convoyOf(3);
  expect(drive(150, (index) => index === 2 && { speedMps: 5 })).toEqual(['split car2']);
  expect(drive(60, () => STANDING)).toEqual(['stopped car2']);
});

test('cars are compared along the shared road, whatever stops their own routes go by', () => {
  const road = new SharedRoad();
  road.use(line);
  const gapsM = (ts, detoursM) => {
    const cars = detoursM.map((detourM, index) => {
      const position = positionAt(2000 + 20 * ts - 30 * index, ts * 1000);
      return [`car${index}`, { ...position, remainingM: position.remainingM + detourM }];
    });
    return roadOrder([...road.align(new Map(cars))].map(([userId, position]) => ({ userId, position }))).map(
      ({ userId, gapM }) => `${userId} ${Math.round(gapM)}`,
    );
  };
  gapsM(0, [0, 0, 0]);
  for (const [ts, detoursM] of [
    [0, 34_000, 34_000],
    [5000, 0, 4000],
  ].entries())
    expect(gapsM(3 + ts, detoursM)).toEqual(['car0 0', 'car1 30', 'car2 30']);
});

test.each([
  ['breaks down', STANDING, ['stopped car4']],
  ['leaves', { isGone: true }, []],
])('a split has not closed when the car behind it %s', (_what, behaviour, told) => {
  const drive = convoyOf(5);
  expect(drive(150, (index) => index === 4 && { speedMps: 5 })).toEqual(['split car4']);
  expect(drive(60, (index) => index === 4 && behaviour)).toEqual(told);
});

test('a car that waits in front for the rest has not broken down', () => {
  const drive = convoyOf(5);
  drive(40, (index) => index > 0 && STANDING);
  expect(drive(40, (index) => index === 0 && STANDING)).toEqual([]);
});

test('a breakdown stays one incident when the sweep stops beside it and drives on', () => {
  const drive = convoyOf(20);
  expect(drive(68, (index) => index === 2 && STANDING)).toEqual(['stopped car2']);
  expect(drive(20, (index) => (index === 2 || index === 19) && STANDING)).toEqual([]);
  expect(drive(180, (index) => index === 2 && STANDING)).toEqual([]);
});

test('cars that follow one another off the route are one incident, and following the leader is none', () => {
  const turnOff = (alongM) => alongM > 2200 && { asideM: 300 };
  const drive = convoyOf(8);
  expect(drive(90, (index, alongM) => index >= 4 && turnOff(alongM))).toEqual([
    'off-route car4,car5,car6,car7',
  ]);
  expect(drive(60, (index, alongM) => index >= 4 && alongM < 3600 && turnOff(alongM))).toEqual([
    'back car4,car5,car6,car7',
  ]);
  expect(convoyOf(8)(90, (_index, alongM) => turnOff(alongM))).toEqual(['off-route car0']);
});

test('a hazard that a car has passed is not ahead on the next hairpin', () => {
  const hairpin = encodePolyline([pointAt(0), pointAt(200), pointAt(200, 20), pointAt(0, 20)]);
  const road = { line: new RouteLine({ ...line.route, polyline: hairpin }), alongM: 150 };
  expect(hazardWarningM(pointAt(100), positionAt(150, 0), road)).toBeNull();
  expect(hazardWarningM(pointAt(100, 20), positionAt(150, 0), road)).toBeCloseTo(170, 0);
});

test('a hazard behind is not warned of when a new route begins by turning round', () => {
  const back = new RouteLine({ ...line.route, polyline: encodePolyline([pointAt(1000), pointAt(0)]) });
  const [car, road] = [positionAt(1000, 0), { line: back, alongM: 0 }];
  expect(hazardWarningM(pointAt(700), car, road)).toBeNull();
  expect(hazardWarningM(pointAt(700), { ...car, heading: 180 }, road)).toBeCloseTo(300, 0);
});

const CAFE = { kind: 'planned', ...pointAt(10_000), remainingM: 40_000, etaS: 2000 };

test.each([
  ['stops there', [[9900], [10_000, STANDING], [10_100]], 'here'],
  ['stops there and drives away', [[10_000, STANDING], [10_500]], 'gone-on'],
  [
    'stops there, and its phone is walked to the café',
    [
      [10_000, STANDING],
      [10_000, { asideM: 500, speedMps: 1.5 }],
    ],
    'here',
  ],
  ['is driving past', [[9900], [10_100]], undefined],
  ['has driven past', [[9900], [10_100], [10_500]], 'gone-on'],
  ['comes back to it', [[10_500], [10_050, STANDING]], 'here'],
])('a car that %s', (_what, places, visit) => {
  const after = (before, [alongM, how]) =>
    nextVisit(before, CAFE, positionAt(alongM, 0, how), alongM > 10_000);
  expect(places.reduce(after, undefined)).toBe(visit);
});

test('a roll call counts only cars that are there, and says why each of the others is missing', () => {
  const now = 100_000;
  const cars = Object.entries({
    here: [positionAt(10_000, now, STANDING), 'here'],
    indoors: [positionAt(10_000, 0, STANDING), 'here'],
    leftWithNoSignal: [positionAt(13_400, now), 'here'],
    onHairpinBelow: [{ ...positionAt(9900, now), remainingM: 41_200, etaS: 2060 }],
    joinedFurtherOn: [positionAt(15_000, now)],
    lost: [positionAt(5000, 0)],
    paused: [null],
  }).map(([userId, [position, visit]]) => ({ userId, position, visit }));
  expect(callRoll(CAFE, cars, now)).toMatchObject({
    hereCount: 2,
    unheardIds: ['indoors'],
    missing: [
      { userId: 'joinedFurtherOn', reason: 'elsewhere' },
      { userId: 'lost', reason: 'signal-lost' },
      { userId: 'paused', reason: 'not-sharing' },
      { userId: 'onHairpinBelow', reason: 'due', dueAt: now + 60_000 },
      { userId: 'leftWithNoSignal', reason: 'gone-on' },
    ],
  });
});

test('a regroup that is called where the leader stands still gives the others’ arrival times', () => {
  const cars = [
    { userId: 'leader', position: positionAt(10_000, 0, STANDING), visit: 'here' },
    { userId: 'coming', position: positionAt(8000, 0) },
  ];
  expect(callRoll({ ...CAFE, remainingM: null, etaS: null }, cars, 0).missing).toMatchObject([
    { dueAt: 100_000 },
  ]);
});

test('a car at the start of a loop is not at its finish', () => {
  const finish = { kind: 'finish', ...pointAt(0), remainingM: 0 };
  expect(nextVisit(undefined, finish, positionAt(0, 0, STANDING), false)).toBeUndefined();
});

test('a report is pinned where its car is, and nowhere once it has driven on with no fix', () => {
  expect(placeOfReport(positionAt(1000, 0), 3000)).toEqual(pointAt(1000));
  expect(placeOfReport(positionAt(1000, 0, STANDING), 15_000)).toEqual(pointAt(1000));
  expect(placeOfReport(positionAt(1000, 0), 15_000)).toBeNull();
  expect(placeOfReport(positionAt(1000, 0, STANDING), 60_000)).toBeNull();
});

test('a car on the route is not back with a convoy that has as far to go from down a side road', () => {
  const [watch, road] = [new FormationWatch(), new SharedRoad()];
  road.use(line);
  const way = { lines: [line], stops: [pointAt(5000, 400)], destination: pointAt(LENGTH_M), leaderId: '0' };
  let now = 0;
  const hear = (durationS, ...places) =>
    Array.from({ length: durationS }, () => {
      now += 1000;
      const cars = new Map(places.map(([alongM, how], index) => [`${index}`, positionAt(alongM, now, how)]));
      const aligned = [...road.align(cars)].map(([userId, position]) => ({ userId, position }));
      return watch.observe(aligned, way, now).map(({ kind }) => kind);
    }).flat();
  hear(5, [2000], [1950], [1900]);
  expect(hear(40, [2500], [2450], [1900, STANDING])).toEqual(['stopped']);
  expect(hear(40, [5000, { asideM: 200 }], [4990, { asideM: 200 }], [4900])).toEqual([]);
  expect(hear(15, [5200], [5150], [5100])).toEqual(['back']);
});

test('the viewer’s own old position hides no gap, and all is not well until their phone has a fix', () => {
  const positions = {
    front: positionAt(4000, 40_000),
    own: positionAt(3000, 0),
    back: positionAt(2000, 40_000),
  };
  const running = Object.entries(positions).map(([userId, position]) => ({ userId, position }));
  const scene = {
    cars: Object.fromEntries(running.map((car) => [car.userId, { ...car, isOld: car.position.ts === 0 }])),
    order: roadOrder(running),
    viewerId: 'own',
    isAtStop: () => false,
    isOffRoute: () => false,
  };
  expect(outlookOf({ ...scene, isLocated: true })).toMatchObject({ concerns: [], gap: { gapS: 100 } });
  expect(outlookOf({ ...scene, isLocated: false }).concerns).toMatchObject([
    { kind: 'silent', userId: 'own' },
  ]);
});

test('cars that are parked where a stop is called are counted before their answers come', () => {
  const cars = [
    { userId: 'parked', position: positionAt(9900, 0, STANDING) },
    { userId: 'passing', position: positionAt(9950, 0) },
  ];
  expect(callRoll(CAFE, cars, 0)).toMatchObject({ hereCount: 1, missing: [{ userId: 'passing' }] });
});

test('a wrong turn stays one incident when its road passes near a stop', () => {
  const drive = convoyOf(3, [pointAt(3200, 200)]);
  expect(drive(150, (index) => index === 2 && { asideM: 200 })).toEqual(['off-route car2']);
});

test('a car on a side road is not put at the finish because the others’ routes go far round', () => {
  const road = new SharedRoad();
  road.use(line);
  const align = (other, own) => road.align(new Map(Object.entries({ other, own }))).get('own');
  align(positionAt(45_000, 0), positionAt(44_900, 0));
  const turningBack = { ...positionAt(45_100, 5000), remainingM: 12_000 };
  expect(align(turningBack, positionAt(44_900, 5000, { asideM: 100 })).remainingM).toBeCloseTo(5100);
});

test('a car that is parked just short of the road’s start is close behind, however far round its own route goes', () => {
  const road = new SharedRoad();
  road.use(line);
  const parked = { ...positionAt(-60, 0, STANDING), remainingM: LENGTH_M + 1500 };
  expect(road.align(new Map([['parked', parked]])).get('parked').remainingM).toBeLessThan(LENGTH_M + 100);
});

test('a car that sets off the other way than its route, which comes back past it, is level with its neighbour', () => {
  const outAndBack = encodePolyline([pointAt(0), pointAt(-600), pointAt(-600, 5), pointAt(4000, 5)]);
  const road = new SharedRoad();
  road.use(new RouteLine({ ...line.route, polyline: outAndBack }));
  const car = { ...positionAt(20, 0), remainingM: road.line.lengthM };
  expect(road.align(new Map([['car', car]])).get('car').remainingM).toBeCloseTo(3980, 0);
});
