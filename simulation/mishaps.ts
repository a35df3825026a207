import type { Driver } from '@convoy/client';
import type { StopKind } from '@convoy/contract';
import { type Car, PACE, PARKED_APART_M } from './car';
import type { Signal } from './phone';
import type { Random } from './random';
import { gatherAt } from './stops';
import type { Script, Stop, World } from './world';

/** Time for the app to store what it kept in memory, once it can. */
const STORES_WITHIN_S = 10;

/** Something that goes wrong on a run. Its script begins in the lobby, and runs beside the others. */
export interface Mishap {
  /** The share of runs that have it. Each whole number is one that every run has. */
  rate: number;
  script(world: World, random: Random): Script;
}

/** Waits until the leader is some way along the route. */
function someWayAlong(world: World, random: Random, most = 0.75): () => boolean {
  const atM = world.outing.road.lengthM * random.between(0.05, most);
  return () => world.leader.roadM >= atM && world.isUnderWay;
}

const anyCar = (world: World, random: Random): Car => random.pick(world.aboard) ?? world.leader;
const anyOutage = (random: Random): Signal => (random.chance(0.5) ? 'none' : 'stalled');

function* pullOver(world: World, car: Car, forS: number): Script {
  const reason = {};
  world.note(`${car.name} pulls over for ${forS} s`);
  car.holds.add(reason);
  yield forS;
  car.holds.delete(reason);
}

/** Waits until the leader's app is connected, and has them do something in it. */
export function* asLeader(world: World, deed: (driver: Driver) => void): Script {
  yield () =>
    world.isUnderWay &&
    world.connected(world.leader) !== null &&
    world.viewOf(world.leader)?.role === 'leader';
  if (world.leader.driver) deed(world.leader.driver);
}

function* call(world: World, stop: Stop, kind: StopKind): Script {
  yield* asLeader(world, ({ convoy }) => {
    const { name, lat, lon, roadM } = stop;
    world.stops.push(stop);
    world.deeds.push({ kind: 'call', stop, car: world.leader, second: world.second });
    world.act(
      `the leader calls ${name}, at ${Math.round(roadM)} m`,
      convoy.sendAlert(world.convoyId, kind, { name, lat, lon }),
    );
  });
}

function* cancel(world: World, stop: Stop): Script {
  // The leader may have to drive out of a dead zone first.
  stop.halts = () => false;
  yield* asLeader(world, ({ convoy }) => {
    const stopId = world.viewOf(world.leader)?.calledStop?.id;
    if (!stopId) return;
    world.deeds.push({ kind: 'cancel', stop, car: world.leader, second: world.second });
    world.act(`the leader cancels ${stop.name}`, convoy.cancelStop(world.convoyId, stopId));
  });
}

function layByAt(world: World, name: string, roadM: number, halts: Stop['halts']): Stop {
  const { road } = world.outing;
  const atM = Math.max(0, Math.min(roadM, road.lengthM - 100));
  const { lat, lon } = road.at(atM);
  return { kind: 'called', name, lat, lon, roadM: atM, halts };
}

/** A convoy has one called stop at a time, so a run has one of these. */
const CALLS: Mishap['script'][] = [
  function* regroupThatSomeMiss(world, random) {
    const missing = world.cars.filter(() => random.chance(0.8 / world.cars.length));
    const isComing = (car: Car): boolean => !missing.includes(car);
    const stop = layByAt(world, 'The lay-by', world.leader.roadM + random.between(600, 1500), isComing);
    yield* call(world, stop, 'regroup');
    for (const { name } of missing) world.note(`${name} will miss it`);
    yield* gatherAt(world, stop, isComing);
    stop.halts = () => false;
  },
  function* regroupMoved(world, random) {
    const first = layByAt(world, 'The lay-by', world.leader.roadM + 1200, () => true);
    yield* call(world, first, 'regroup');
    yield random.whole(5, 40);
    const stop = layByAt(world, 'The bridge', first.roadM + random.between(400, 1200), () => true);
    first.halts = () => false;
    yield* call(world, stop, 'regroup');
    yield* gatherAt(world, stop, () => true);
    stop.halts = () => false;
  },
  function* regroupCancelled(world, random) {
    // Half are called behind the convoy, as by a slip of the finger.
    const aheadM = random.chance(0.5) ? 1500 : -1000;
    const stop = layByAt(world, 'The viewpoint', world.leader.roadM + aheadM, () => aheadM > 0);
    yield* call(world, stop, 'regroup');
    yield random.whole(15, 70);
    yield* cancel(world, stop);
  },
  function* fuelOffTheRoute(world, random) {
    const side = world.outing.sideRoads.find(({ forkM }) => forkM > world.leader.roadM + 400);
    if (!side) return;
    const { lat, lon } = side.road.at(side.fromM + side.lengthM);
    const stop: Stop = { kind: 'called', name: 'The pumps', lat, lon, roadM: side.forkM, halts: () => false };
    yield* call(world, stop, 'fuel');
    let isOpen = true;
    const coming = world.aboard.filter(() => random.chance(0.85));
    for (const [index, car] of coming.entries())
      car.excursions.push({
        side,
        turnM: side.lengthM - PARKED_APART_M * (index % 12),
        mustWait: () => isOpen,
      });
    yield* gatherAt(world, stop, (car) => coming.includes(car));
    isOpen = false;
  },
];

export const MISHAPS: Record<string, Mishap> = {
  wrongTurn: {
    rate: 0.6,
    *script(world, random) {
      const side = random.pick(world.outing.sideRoads);
      if (!side) return;
      const firstIndex = random.whole(0, world.cars.length - 1);
      const cars = world.cars.slice(firstIndex, firstIndex + random.whole(1, 2));
      for (const car of cars) car.excursions.push({ side, turnM: side.lengthM, mustWait: () => false });
      yield () => cars.some(({ sideM, roadM }) => sideM > 0 && roadM >= side.forkM);
      world.note(
        `${cars.map(({ name }) => name).join(' and ')} turn off the route, at ${Math.round(side.forkM)} m`,
      );
    },
  },

  stop: {
    rate: 0.8,
    *script(world, random) {
      yield someWayAlong(world, random);
      yield* pullOver(world, anyCar(world, random), random.whole(20, 220));
    },
  },

  redLight: {
    rate: 0.4,
    *script(world, random) {
      const [passingCount, forS] = [random.whole(1, world.cars.length - 2), random.whole(40, 110)];
      yield someWayAlong(world, random, 0.3);
      const order = world.aboard.sort((a, b) => b.roadM - a.roadM);
      for (const car of order.slice(passingCount)) world.play(pullOver(world, car, forS));
    },
  },

  stopInFrontOfASplit: {
    rate: 0.5,
    *script(world, random) {
      const splitOf = (): string | undefined =>
        world.told.flatMap(({ news }) => (news.kind === 'split' && news.ahead ? [news.ahead.id] : []))[0];
      yield () => splitOf() !== undefined;
      const car = world.cars.find(({ account }) => account.id === splitOf());
      if (!car) return;
      // Some of the time those behind press on, and come up to it before its stop is news.
      if (random.chance(0.4))
        for (const other of world.cars) if (other.roadM < car.roadM) other.pace = PACE.most;
      yield* pullOver(world, car, random.whole(60, 200));
    },
  },

  deadZone: {
    rate: 0.5,
    *script(world, random) {
      const [fromM, lengthM] = [
        world.outing.road.lengthM * random.between(0.1, 0.6),
        random.between(200, 1200),
      ];
      const [zone, signal, isTunnel] = [{}, anyOutage(random), random.chance(0.3)];
      world.note(
        `${isTunnel ? 'a tunnel' : 'a dead zone'} (${signal}) from ${Math.round(fromM)} to ${Math.round(fromM + lengthM)} m`,
      );
      for (;;) {
        for (const car of world.cars) {
          const isInside = car.roadM > fromM && car.roadM < fromM + lengthM && world.second < world.endS + 10;
          if (isInside) car.outages.set(zone, signal);
          else car.outages.delete(zone);
          if (isInside && isTunnel) car.roofs.add(zone);
          else car.roofs.delete(zone);
        }
        yield 1;
      }
    },
  },

  lostSignal: {
    rate: 0.6,
    *script(world, random) {
      yield someWayAlong(world, random, 0.95);
      const [car, reason, signal, forS] = [
        anyCar(world, random),
        {},
        anyOutage(random),
        random.whole(10, 200),
      ];
      world.note(`${car.name} loses its signal (${signal}) for ${forS} s`);
      car.outages.set(reason, signal);
      yield forS;
      car.outages.delete(reason);
    },
  },

  pause: {
    rate: 0.5,
    *script(world, random) {
      yield someWayAlong(world, random);
      const car = anyCar(world, random);
      for (const isPaused of [true, false]) {
        yield () => car.driver !== null;
        if (!car.driver || car.membership !== 'aboard' || !world.isUnderWay) return;
        car.isPaused = isPaused;
        world.act(
          `${car.name} ${isPaused ? 'pauses' : 'resumes'}`,
          car.driver.convoy.setPaused(world.convoyId, isPaused),
        );
        yield random.whole(20, 150);
      }
    },
  },

  lateJoiner: {
    rate: 0.4,
    *script(world, random) {
      const car = world.cars.at(-1);
      if (!car) return;
      car.isLate = true;
      yield someWayAlong(world, random, 0.4);
      yield () => world.connected(car) !== null && Boolean(world.viewOf(world.leader)?.code);
      if (!car.driver) return;
      car.membership = 'waiting';
      world.deeds.push({ kind: 'ask-to-join', car, second: world.second });
      world.act(`${car.name} asks to join`, car.driver.convoy.join(world.viewOf(world.leader)?.code ?? ''));
      // Some are never let in, and must see nobody to the end.
      if (random.chance(0.2)) return;
      yield random.whole(5, 40);
      yield* asLeader(world, ({ convoy }) => {
        car.membership = 'aboard';
        world.act(`the leader lets ${car.name} in`, convoy.admit(world.convoyId, car.account.id));
      });
    },
  },

  calledStop: {
    rate: 0.8,
    *script(world, random) {
      yield someWayAlong(world, random, 0.5);
      yield* random.pick(CALLS)?.(world, random) ?? [];
    },
  },

  hazard: {
    rate: 0.4,
    *script(world, random) {
      yield someWayAlong(world, random);
      const car = anyCar(world, random);
      if (!car.driver) return;
      world.deeds.push({ kind: 'hazard', car, second: world.second });
      world.act(`${car.name} reports a hazard`, car.driver.convoy.sendAlert(world.convoyId, 'hazard'));
    },
  },

  killedApp: {
    rate: 1.2,
    *script(world, random) {
      yield someWayAlong(world, random, 0.98);
      const [car, forS] = [anyCar(world, random), random.whole(3, 60)];
      if (!car.driver) return;
      world.note(`${car.name}’s app is killed for ${forS} s`);
      car.driver = null;
      car.phone.kill();
      yield forS;
      world.act(`${car.name}’s app is opened`, world.launch(car));
    },
  },

  failingStorage: {
    rate: 0.6,
    *script(world, random) {
      // Half strike at Start, when there is the most to store.
      yield random.chance(0.5) ? () => world.second >= world.startS - 1 : someWayAlong(world, random, 0.98);
      const [car, fromS, forS] = [anyCar(world, random), world.second, random.whole(2, 40)];
      world.note(`${car.name}’s storage refuses writes for ${forS} s`);
      const { driver } = car;
      car.phone.storage.refusesWrite = () => true;
      yield forS;
      car.phone.storage.refusesWrite = () => false;
      yield STORES_WITHIN_S;
      if (car.driver !== driver)
        for (let second = fromS; second <= world.second; second++) car.lostSeconds.add(second);
    },
  },

  lostReply: {
    rate: 0.5,
    *script(world, random) {
      yield () => world.isUnderWay;
      anyCar(world, random).phone.losesReplyTo = /^POST .*\/drives$/;
    },
  },

  serverRestart: {
    rate: 0.1,
    *script(world, random) {
      yield someWayAlong(world, random, 0.9);
      const forS = random.whole(3, 40);
      world.note(`the server is down for ${forS} s`);
      yield world.stage.stop();
      yield forS;
      yield world.stage.start();
    },
  },

  leaving: {
    rate: 0.4,
    *script(world, random) {
      yield someWayAlong(world, random, 0.9);
      const car = random.chance(0.6) ? world.leader : anyCar(world, random);
      yield () => (car === world.leader ? world.connected(car) : car.driver) !== null;
      const heir = world.aboard.find((other) => other !== car);
      if (!car.driver || !heir || !world.isUnderWay) return;
      car.membership = 'left';
      car.holds.add({});
      if (car === world.leader) world.leader = heir;
      if (world.sweep === car || world.sweep === world.leader) world.sweep = null;
      world.deeds.push({ kind: 'leave', car, second: world.second });
      world.act(`${car.name} leaves`, car.driver.convoy.leave(world.convoyId));
    },
  },
};
