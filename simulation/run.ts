import { Car, PARKED_APART_M } from './car';
import { checkDrives } from './checks/drives';
import { checkIncidents } from './checks/incidents';
import { PrivacyCheck } from './checks/privacy';
import { checkScreens } from './checks/shown';
import { checkNews } from './checks/spoken';
import { Truth } from './checks/truth';
import { asLeader, MISHAPS } from './mishaps';
import type { Outing } from './outing';
import { StagePhone } from './phone';
import type { Random } from './random';
import type { Stage } from './stage';
import { gatherAt } from './stops';
import { type Script, type Stop, World } from './world';

const LOBBY_S = 8;
const LONGEST_RUN_S = 3600;
/** Longer than any outage, with time to send a drive after it. */
const LONGEST_AFTER_END_S = 420;

/** Most runs are small, since a run's cost grows with the square of its cars. */
function carCountOf(random: Random): number {
  if (random.chance(0.85)) return random.whole(3, 7);
  return random.chance(0.8) ? random.whole(8, 16) : random.whole(17, 40);
}

async function createWorld(stage: Stage, outing: Outing, random: Random): Promise<World> {
  const cars: Car[] = [];
  for (let index = 0, count = carCountOf(random); index < count; index++) {
    const parkedAtM = PARKED_APART_M * (count - index);
    cars.push(
      new Car(await stage.account(index), new StagePhone(stage), outing.road, parkedAtM, random.for(index)),
    );
  }
  const hasPlan = outing.plan.stops.length > 0 || random.chance(0.6);
  return new World(stage, random.uuid(), outing, hasPlan, cars, cars[0] as Car);
}

async function meet(world: World, hasSweep: boolean): Promise<void> {
  const { convoyId: id, outing, cars, leader } = world;
  const { name: destName, lat: destLat, lon: destLon } = outing.plan.destination;
  const plan = world.hasPlan ? outing.plan : null;
  for (const car of cars) {
    const { session, convoy } = await world.launch(car);
    await session.begin(car.account.token);
    await world.stage.settle();
    if (car.isLate) continue;
    if (car === leader) await convoy.create({ id, name: 'Simulated run', destName, destLat, destLon, plan });
    else await convoy.join(world.viewOf(leader)?.code ?? '');
    car.membership = 'aboard';
  }
  world.sweep = (hasSweep && world.aboard.at(-1)) || null;
  if (world.sweep) await leader.driver?.convoy.nameSweep(id, world.sweep.account.id);
}

function* restAt(world: World, stop: Stop): Script {
  world.stops.push(stop);
  yield* gatherAt(world, stop, () => true);
  if (stop.kind === 'planned') stop.halts = () => false;
}

/** The run as its leader means it to go. */
function* lead(world: World, random: Random): Script {
  const { plan, road } = world.outing;
  yield meet(world, random.chance(0.7));
  world.startS = world.second + LOBBY_S;
  yield LOBBY_S;
  yield* asLeader(world, ({ convoy }) => world.act('the leader starts', convoy.start(world.convoyId)));
  const stopAt = (kind: Stop['kind'], name: string, roadM: number): Stop => ({
    ...road.at(roadM),
    kind,
    name,
    roadM,
    halts: () => true,
  });
  for (const [index, { name }] of plan.stops.entries())
    world.play(
      restAt(world, stopAt('planned', name, road.metresTo(plan.route.stopPointIndices[index] ?? 0))),
    );
  yield* restAt(world, stopAt('finish', plan.destination.name, road.lengthM));
  yield* asLeader(world, ({ convoy }) => {
    world.endS = world.second;
    for (const car of world.cars) car.holds.add(world);
    world.act('the leader ends the convoy', convoy.end(world.convoyId));
  });
}

const hasSentAll = (world: World, car: Car): boolean =>
  car.moments.slice(-20).every(({ isLinked }) => isLinked) &&
  world.connected(car)?.outbox.state.getState().items.length === 0;

/** Drives one whole convoy, from its lobby until every phone has sent its drive. */
export async function simulateRun(stage: Stage, outing: Outing, random: Random): Promise<World> {
  await stage.clear();
  const world = await createWorld(stage, outing, random.for('world'));
  const paces = world.cars.map(({ pace }) => pace.toFixed(2)).join(' ');
  world.note(
    `${world.cars.length} cars, ${Math.round(outing.road.lengthM)} m, ${world.hasPlan ? 'a plan' : 'no plan'}; paces ${paces}`,
  );
  for (const [name, { rate, script }] of Object.entries(MISHAPS)) {
    for (let index = 0; index < rate; index++) {
      const own = random.for(`${name}${index}`);
      if (own.chance(rate - index)) world.play(script(world, own));
    }
  }
  world.play(lead(world, random.for('lead')));

  const truth = new Truth(world);
  const privacy = new PrivacyCheck(truth);
  const isOver = (): boolean =>
    world.second > world.endS + LONGEST_AFTER_END_S ||
    (world.second > world.endS + 5 && world.cars.every((car) => hasSentAll(world, car)));
  while (!isOver() && world.second < LONGEST_RUN_S) {
    await world.tick();
    checkScreens(truth);
    privacy.check();
  }
  if (!isOver()) world.fail('the run never ended');
  checkNews(truth);
  checkIncidents(truth);
  await checkDrives(truth);
  for (const { phone } of world.cars) phone.kill();
  // A convoy that was left open would be joined by the next run's phones.
  if (world.endS === Infinity) await world.leader.account.api.convoys.end({ id: world.convoyId });
  return world;
}
