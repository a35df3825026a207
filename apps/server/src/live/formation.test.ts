import {
  findPlaceOnLine,
  FormationWatch,
  isStoppedAt,
  navigate,
  nextPublishAt,
  nextSlowSince,
  RouteLine,
  SECOND_MS,
  startNavigation,
} from '@convoy/core';
import { ISLAND_PLACES, islandPoint, SimulatedCar, SimulatedLocation } from '@convoy/sim';
import { beforeAll, describe, expect, test } from 'vitest';
import { planOf } from '../../test/plans';
import { seededRandom, useIslandServer } from '../../test/regions';
import { copyOfFreshDataDir, useTestServer } from '../../test/test-server';
import { addRegion } from '../geo/regions/add-region';

const CAR_COUNT = 25;
const PARKED_SPACING_M = 15;
const REST_S = 60;

/**
 * Twenty-five cars, 2 to 6 s apart, as the leader's phone hears of them. The leader waits at each stop until the line
 * has closed up. `script` runs each second, and `isDeadAt` marks stretches with no signal.
 */
export async function simulateRun(route, seed, { script = () => {}, isDeadAt = () => false } = {}) {
  const line = new RouteLine(route);
  const random = seededRandom(seed);
  let now = 0;
  const cars = Array.from({ length: CAR_COUNT }, (_, index) => {
    const startAtM = PARKED_SPACING_M * (CAR_COUNT - index);
    const phone = { clock: { now: () => now }, location: new SimulatedLocation() };
    return {
      userId: `car${index}`,
      body: new SimulatedCar(phone, line.path, { seed: 100 * seed + index, noiseM: 5, startAtM }),
      navigation: startNavigation(startAtM),
      wishMps: index === 0 ? 15 : 16 + 3 * random(),
      headwayS: 2 + 4 * random(),
      slowSince: Infinity,
      publishAt: 0,
      position: null,
      isPresent: true,
      hasSignal: true,
      isHeld: false,
      isInLine: true,
    };
  });
  const [leader] = cars;
  const stopsM = [...line.stopsM];
  const way = {
    lines: [line],
    stops: stopsM.map((stopM) => line.at(stopM)),
    destination: line.at(line.lengthM),
    leaderId: leader.userId,
  };
  const watch = new FormationWatch();
  const told = [];
  for (let second = 0, restedS = 0; restedS <= REST_S; second++, now += SECOND_MS) {
    script(second, cars, line);
    const present = cars.filter(({ isPresent }) => isPresent);
    const inLine = present.filter(({ isInLine }) => isInLine).map(({ body }) => body);
    const isAtStop = leader.body.alongM >= (stopsM[0] ?? line.lengthM) - 40;
    restedS = isAtStop && inLine.every(({ speedMps }) => speedMps < 1) ? restedS + 1 : 0;
    if (restedS > REST_S && stopsM.shift()) restedS = 0;
    for (const car of present) {
      const { body } = car;
      const roomM = (inLine[inLine.indexOf(body) - 1]?.alongM ?? Infinity) - body.alongM;
      const wantedMps = car.isInLine ? Math.min(car.wishMps, Math.max(0, roomM - 8) / car.headwayS) : 12;
      body.cruiseMps = car.isHeld || (car === leader && isAtStop) ? 0 : wantedMps;
      const fix = await body.tick();
      const { alongM } = (car.navigation = navigate(line, car.navigation, fix));
      car.slowSince = nextSlowSince(car.slowSince, now, fix.speedMps);
      const isOnline = car.hasSignal && !(car.isInLine && isDeadAt(body.alongM));
      if (car !== leader && (now < car.publishAt || !isOnline)) continue;
      const isStopped = isStoppedAt(car.slowSince, now);
      const progress = {
        remainingM: line.lengthM - alongM,
        etaS: line.secondsLeftAt(alongM),
        progress: null,
      };
      car.position = { ...fix, ...progress, isStopped };
      car.publishAt = nextPublishAt(now, 0, isStopped);
    }
    if (isDeadAt(leader.body.alongM)) continue;
    const heard = cars.filter(({ position }) => position);
    told.push(...watch.observe(heard, way, now).map((advice) => ({ ...advice, second })));
  }
  return told;
}

const seeds = (quickCount, longCount) =>
  Array.from({ length: process.env.LONG_TESTS ? longCount : quickCount }, (_, index) => index + 1);

describe('round Test Island’s pass, tunnel and coast', () => {
  const server = useIslandServer();
  const { harbour, summit, northTown } = ISLAND_PLACES;
  let run;
  beforeAll(async () => {
    const { route } = await planOf(await server.signUp(), harbour, [summit, northTown], harbour);
    const mouth = { ...islandPoint(0, 2000), speedMps: null, heading: null };
    const tunnelM = findPlaceOnLine(new RouteLine(route), mouth).alongM;
    run = (seed, script, deadM = 850) =>
      simulateRun(route, seed, {
        script,
        isDeadAt: (alongM) => alongM > tunnelM && alongM < tunnelM + deadM,
      });
  });

  test.each(seeds(2, 20))('a run in normal formation raises no alarm, seed %i', async (seed) => {
    expect(await run(seed)).toEqual([]);
  });

  test.each(seeds(1, 10))(
    'a split, a wrong turn and a breakdown are each reported once and within a minute; a tunnel and a late joiner are not, seed %i',
    async (seed) => {
      const became = {};
      const told = await run(seed, (second, cars, line) => {
        cars[24].isPresent = second >= 400;
        // A red light holds the back of the convoy; the front then waits until it has caught up.
        cars[18].isHeld = second >= 200 && second < 320;
        const gapS = line.secondsLeftAt(cars[18].body.alongM) - line.secondsLeftAt(cars[17].body.alongM);
        if (gapS >= 60) became.split ??= second;
        if (became.split && gapS < 30) became.regrouped ??= second;
        cars[0].isHeld = second >= 310 && !became.regrouped;
        if (!became['off-route'] && cars[10].body.alongM > line.stopsM[0] + 10) {
          cars[10].body.turnOnto([islandPoint(200, 900), islandPoint(3000, 300), islandPoint(3000, -9000)]);
          cars[10].isInLine = false;
          became['off-route'] = second;
        }
        if (!became.stopped && cars[5].body.alongM > line.stopsM[1] + 2000) {
          Object.assign(cars[5], { isHeld: true, isInLine: false });
          became.stopped = second;
        }
      });
      expect(told).toMatchObject([
        { kind: 'split', aheadId: 'car17', behindIds: { length: 6 } },
        { kind: 'regrouped' },
        { kind: 'off-route', userIds: ['car10'] },
        { kind: 'stopped', userIds: ['car5'] },
      ]);
      for (const { kind, second } of told)
        expect(Math.abs(second - became[kind]), kind).toBeLessThanOrEqual(60);
    },
  );

  test('a car that falls silent alone is reported, and so is its return; a valley that silences every car is not', async () => {
    const script = (second, cars) => void (cars[7].hasSignal = second < 100 || second > 250);
    expect(await run(2, script, 3000)).toMatchObject([
      { kind: 'silent', userIds: ['car7'] },
      { kind: 'back', userIds: ['car7'] },
    ]);
  });
});

describe.runIf(process.env.REAL_DATA_DIR)('on Andorra’s roads', () => {
  const server = useTestServer(async () => {
    const DATA_DIR = await copyOfFreshDataDir();
    await addRegion(DATA_DIR, `${process.env.REAL_DATA_DIR}/regions/andorra.osm.pbf`);
    return { DATA_DIR };
  });

  test.each(seeds(1, 20))(
    'between three random towns, only the breakdown is reported, seed %i',
    async (seed) => {
      const [andorra] = await server.services.regions.all();
      const towns = await server.services.places.within(andorra.manifest.bounds, 'town');
      const random = seededRandom(seed);
      const [from, stop, to] = [0, 1, 2].flatMap(() => towns.splice(Math.floor(random() * towns.length), 1));
      const route = await server.services.router.route({ from, stops: [stop], to });
      const [brokenIndex, deadFromM] = [1 + Math.floor(24 * random()), 0.6 * route.distanceM];
      // Clear of the stop, since a car that stands while the rest stand too is no incident.
      const [stopM] = new RouteLine(route).stopsM;
      const breakdownM = stopM < 3000 ? stopM + 1000 : 1000;
      let brokeAt;
      const told = await simulateRun(route, seed, {
        isDeadAt: (alongM) => alongM > deadFromM && alongM < deadFromM + Math.min(3000, route.distanceM / 5),
        script(second, cars) {
          if (brokeAt || cars[brokenIndex].body.alongM < breakdownM) return;
          Object.assign(cars[brokenIndex], { isHeld: true, isInLine: false });
          brokeAt = second;
        },
      });
      expect(told).toMatchObject([{ kind: 'stopped', userIds: [`car${brokenIndex}`] }]);
      expect(told[0].second - brokeAt).toBeLessThanOrEqual(60);
    },
  );
});
