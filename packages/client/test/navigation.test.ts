import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import {
  DAY_MS,
  distanceM,
  drawnRoute,
  findPlaceOnLine,
  HOUR_MS,
  RouteLine,
  SECOND_MS,
  travel,
  wrapDeg,
} from '@convoy/core';
import { AdjustableClock, driveRoute, ISLAND_PLACES, islandPoint, SimulatedCar } from '@convoy/sim';
import { expect, test, vi } from 'vitest';
import { lobbyOf } from '../../../apps/server/test/convoys';
import { planOf } from '../../../apps/server/test/plans';
import { useIslandServer } from '../../../apps/server/test/regions';
import { unavailable } from '../../../apps/server/src/runtime/errors';
const server = useIslandServer();
const { harbour, summit, eastTown, northTown, southTown, lighthouse } = ISLAND_PLACES;

/** A solo drive on a clock that moves one second for each fix. */
async function setOff(course, path, options = {}) {
  const clock = new AdjustableClock(-DAY_MS);
  const { phone, driver } = await server.phoneOf(await server.signUp(), clock);
  const requests = vi.spyOn(server.services.router, 'route').mockClear();
  await driver.drive.startSolo(course);
  const car = new SimulatedCar(phone, path, { cruiseMps: 18, ...options });
  const state = () => driver.guidance.state.getState();
  const drive = async (until, onSecond = () => {}) => {
    for (let second = 0; !until(second); second++) {
      if (second > 5000) throw new Error('The car never got there');
      clock.advance(SECOND_MS);
      await car.tick();
      // The car waits for each answer, so that a slow machine drives the same way as a fast one.
      while (state().isAwaitingRoute) await setTimeout(2);
      onSecond();
    }
  };
  return { phone, driver, car, state, drive, requests };
}

const ofGroup = (course) => ({ ...course, startedAt: Date.now() - DAY_MS });

async function planned(start, stops, destination) {
  const plan = await planOf(await server.signUp(), start, stops, destination);
  return { course: { destination, plan }, line: new RouteLine(plan.route) };
}

test('routes use the roads, avoid the toll when asked, and are direct lines elsewhere', async () => {
  const { api } = await server.signUp();
  const roadsOf = async (options) =>
    (await api.geo.route({ from: harbour, to: eastTown, ...options })).steps.map(({ name }) => name);
  expect(await roadsOf({})).toContain('Flywheel Expressway');
  expect(await roadsOf({ avoidTolls: true })).not.toContain('Flywheel Expressway');
  expect((await api.geo.route({ from: harbour, to: { lat: 46, lon: 8 } })).kind).toBe('direct');
});

test('a loop starts at 0%, speaks each turn once, and arrives only at its end', async () => {
  const { course, line } = await planned(harbour, [summit, northTown], harbour);
  const { phone, car, state, drive, requests } = await setOff(course, line.path, { noiseM: 10 });
  await drive((second) => second === 2);
  expect(state().progress).toBeLessThan(0.005);
  expect(state().nextStop.name).toBe(summit.name);
  await drive(
    () => car.alongM > line.lengthM - 200,
    () => expect(state().hasArrived).toBe(false),
  );
  await drive(() => state().hasArrived);
  expect(requests).not.toHaveBeenCalled();
  expect(phone.spoken).toContainEqual(expect.stringMatching(/^In \d+ metres, .*roundabout/));
  expect(phone.spoken).toContainEqual(expect.stringMatching(/^Take the \d\w\w exit/));
  expect(phone.spoken.filter((text) => text === 'You have arrived')).toHaveLength(1);
  expect(phone.spoken.filter((text, index) => text === phone.spoken[index - 1])).toEqual([]);
});

test('stacked hairpins, roundabouts and a minute of tunnel cause no reroute and skip no turn', async () => {
  const { course, line } = await planned(harbour, [summit], northTown);
  const tunnelM = findPlaceOnLine(line, { ...islandPoint(0, 2000), speedMps: null, heading: null }).alongM;
  for (let seed = 1; seed <= 10; seed++) {
    const outcome = await driveRoute(course.plan.route, {
      seed,
      noiseM: 10,
      cruiseMps: 20,
      hasGpsAt: (alongM) => alongM < tunnelM || alongM > tunnelM + 1200,
    });
    expect(outcome).toMatchObject({ hasArrived: true, wasOffRoute: false, skippedTurns: [] });
    expect(outcome.worstErrorM).toBeLessThan(70);
  }
});

test('out and back on one road, a car at km 2 outbound has done 10%', async () => {
  const start = { name: 'A', lat: 46, lon: 8 };
  const { course, line } = await planned(start, [{ name: 'B', ...travel(start, 0, 10_000) }], start);
  const { state, drive } = await setOff(course, line.path, { startAtM: 1990 });
  await drive((second) => second === 3);
  expect(state().progress).toBeCloseTo(0.1, 2);
});

test.each([true, false])(
  'a 100 km loop left at km 20 and rejoined at km 25 has 75 km left (online: %s)',
  async (isOnline) => {
    const centre = { lat: 46, lon: 8 };
    const path = Array.from({ length: 361 }, (_, degree) => travel(centre, degree, 100_000 / (2 * Math.PI)));
    const start = { name: 'A', ...path[0] };
    const plan = {
      start,
      stops: [],
      destination: start,
      avoidMotorways: false,
      avoidTolls: false,
      route: drawnRoute(path),
    };
    const { phone, car, state, drive } = await setOff(
      { destination: start, plan },
      [...path.slice(0, 73), travel(centre, 81, 15_000), ...path.slice(90)],
      { cruiseMps: 30 },
    );
    phone.network.setOnline(isOnline);
    await drive(() => car.alongM > 22_000 && distanceM(car.truePosition, path[92]) < 30);
    expect(state().remainingM / 1000).toBeCloseTo(100 - (92 / 360) * 100, 0);
    expect(state().progress).toBeGreaterThan(0.24);
  },
);

test('a stop passed at a distance is skipped, with no U-turn', async () => {
  const { course } = await planned(eastTown, [lighthouse], northTown);
  const direct = await planned(eastTown, [], northTown);
  const { phone, state, drive } = await setOff(course, direct.line.path);
  await drive(() => state().hasArrived);
  expect(phone.spoken.join()).not.toMatch(/U-turn/i);
  expect(state().nextStop).toBeNull();
});

test('a stop passed 100 m away is skipped within 1 km, and the car is never turned round', async () => {
  const start = { name: 'A', lat: 46, lon: 8 };
  const [junction, end] = [2000, 6000].map((northM) => travel(start, 0, northM));
  const stop = { name: 'Café', ...travel(junction, 90, 100) };
  const route = { ...drawnRoute([start, junction, stop, junction, end]), stopPointIndices: [2] };
  const destination = { name: 'B', ...end };
  const plan = { start, stops: [stop], destination, avoidMotorways: false, avoidTolls: false, route };
  const { car, state, drive } = await setOff({ destination, plan }, [start, end]);
  await drive(() => car.alongM > 1500);
  expect(state().nextStop.name).toBe('Café');
  await drive(() => car.alongM > 3000);
  expect(state()).toMatchObject({ nextStop: null, remainingM: expect.closeTo(6000 - car.alongM, -2) });
});

test('a stop added mid-drive is driven to, though the new line’s nearest point lies beyond it', async () => {
  const { course, line } = await planned(harbour, [summit], eastTown);
  const { driver, car, state, drive } = await setOff(ofGroup(course), line.path, {
    startAtM: line.stopsM[0] + 2500,
  });
  await drive((second) => second === 3);
  driver.guidance.follow('changed', ofGroup((await planned(harbour, [summit, northTown], eastTown)).course));
  await drive((second) => second === 1);
  expect(state().nextStop.name).toBe(northTown.name);
  car.turnOnto(state().line.path);
  await drive(() => distanceM(car.truePosition, northTown) < 100);
});

test('a car that drives on past a fuel stop is not led back to it for ever', async () => {
  const { course, line } = await planned(harbour, [summit], eastTown);
  const { driver, car, state, drive } = await setOff(course, line.path, { startAtM: 1500 });
  await drive((second) => second === 3);
  driver.guidance.addStop({ name: 'Pinion Fuel', ...islandPoint(-4400, 25) });
  await drive((second) => second === 1);
  expect(state().nextStop).toMatchObject({ name: 'Pinion Fuel', isUnplanned: true });
  await drive(() => car.hasArrived);
  expect(state()).toMatchObject({ nextStop: null, hasArrived: true });
});

test.each([
  ['just set off', 'is led to the meeting point, with the whole loop ahead', 0, 1],
  ['been out an hour', 'joins it there', HOUR_MS, 0],
])('when the group has %s, a car on the last of its loop %s', async (_when, _does, agoMs, loopsLeft) => {
  const { course, line } = await planned(southTown, [eastTown, northTown], southTown);
  const startedAt = Date.now() - DAY_MS - agoMs;
  const { car, state, drive } = await setOff({ ...course, startedAt }, line.path, {
    startAtM: line.lengthM - 2000,
  });
  await drive(() => car.alongM > line.lengthM - 300);
  expect(state().remainingM / line.lengthM).toBeCloseTo(loopsLeft, 1);
});

test('driving the wrong way is noticed, and the new route goes on forwards', async () => {
  const { course, line } = await planned(southTown, [], eastTown);
  const { car, state, drive } = await setOff(course, line.path);
  await drive(() => car.alongM > 2000);
  car.turnOnto(line.pathBetween(0, car.alongM).reverse());
  await drive(() => state().line !== state().planLine);
  expect(car.alongM).toBeLessThan(400);
  expect(Math.abs(wrapDeg(state().line.at(1).heading - state().position.heading))).toBeLessThan(60);
  expect(state().progress).toBeGreaterThan(0.05);
});

test('five minutes circling a car park ask for few routes and speak no turn', async () => {
  const centre = islandPoint(2000, -3000);
  const laps = Array.from({ length: 400 }, (_, index) => travel(centre, index * 30, 25));
  const { phone, drive, requests } = await setOff({ destination: harbour, plan: null }, laps, {
    cruiseMps: 4,
  });
  await drive((second) => second === 300);
  expect(requests.mock.calls.length).toBeLessThanOrEqual(4);
  expect(phone.spoken).toEqual([]);
});

test('a late joiner is led onto the plan ahead, and guidance survives a kill with no signal', async () => {
  const { course, line } = await planned(harbour, [summit], eastTown);
  const { phone, state, drive } = await setOff(ofGroup(course), [
    islandPoint(-150, 1500),
    islandPoint(0, 900),
  ]);
  await drive(() => state().line !== null);
  const { remainingM } = state();
  expect(remainingM).toBeLessThan(line.lengthM - line.stopsM[0] + 1000);
  expect(state().line.path.at(-1)).toEqual(line.path.at(-1));
  phone.network.setOnline(false);
  expect((await phone.launch()).guidance.state.getState().remainingM).toBeCloseTo(remainingM, -2);
});

test('when the router fails the old route stays, and turns are spoken in miles', async () => {
  const { line } = await planned(harbour, [summit], northTown);
  const { phone, driver, car, state, drive, requests } = await setOff(
    { destination: eastTown, plan: null },
    line.path,
  );
  await driver.session.updateUser({ units: 'mi' });
  await drive(() => car.alongM > 100);
  const first = state().line;
  requests.mockRejectedValue(unavailable('Route unavailable'));
  await drive(() => state().isUnavailable);
  requests.mockRestore();
  expect(state().line).toBe(first);
  expect(phone.spoken.join()).toMatch(/feet|mile/);
  expect(phone.spoken.join()).not.toMatch(/metre/);
});

test('“Route unavailable” ends when the car is back on its route', async () => {
  const { course, line } = await planned(southTown, [], eastTown);
  const astray = travel(line.at(1000), line.at(1000).heading + 90, 300);
  const path = [...line.pathBetween(0, 1000), astray, ...line.pathBetween(1050, 3000)];
  const { phone, car, state, drive } = await setOff(course, path);
  phone.network.setOnline(false);
  await drive(() => state().isUnavailable);
  await drive(() => car.hasArrived);
  expect(state()).toMatchObject({ isOffRoute: false, isUnavailable: false });
});

test('a solo drive on a loop, begun beyond its stops, is led to each unless its driver skips it', async () => {
  const { course, line } = await planned(harbour, [summit, northTown], harbour);
  const { driver, car, state, drive } = await setOff(course, line.path, { startAtM: line.stopsM[1] + 500 });
  await drive((second) => second === 3);
  expect(state().nextStop).toMatchObject({ name: summit.name, isSkippable: true });
  driver.guidance.skipStop();
  await drive((second) => second === 1);
  expect(state().nextStop.name).toBe(northTown.name);
  car.turnOnto(state().line.path);
  await drive(
    () => distanceM(car.truePosition, northTown) < 100,
    () => expect(state().hasArrived).toBe(false),
  );
});

test('one fix dated a year ahead does not freeze the distance left', async () => {
  const { course, line } = await planned(southTown, [], eastTown);
  const { phone, car, state, drive } = await setOff(course, line.path);
  await phone.location.deliver({ ...line.at(0), ts: Date.now() + 365 * DAY_MS, accuracyM: 5, speedMps: 0 });
  await drive(() => car.alongM > 1000);
  expect(state().remainingM).toBeCloseTo(line.lengthM - 1000, -2);
});

test('the leader’s change of route, a fuel stop and its cancelling reach every phone', async () => {
  const { course, line } = await planned(harbour, [], northTown);
  const { id, leader, members } = await lobbyOf(server, 1, {
    destName: northTown.name,
    destLat: northTown.lat,
    destLon: northTown.lon,
    plan: course.plan,
  });
  const { phone, driver } = await server.phoneOf(members[0]);
  await leader.api.convoys.start({ id });
  await expect.poll(() => phone.location.isTracking).toBe(true);
  await phone.location.deliver({ ...line.at(10), ts: Date.now(), accuracyM: 5, speedMps: 0 });
  const state = () => driver.guidance.state.getState();
  await expect.poll(() => state().remainingM ?? 0).toBeCloseTo(line.lengthM, -2);

  const next = await planned(harbour, [summit], eastTown);
  await leader.api.convoys.changeCourse({ id, ...next.course });
  await expect.poll(() => state().nextStop?.name).toBe(summit.name);
  await leader.api.convoys.sendAlert({
    id,
    alertId: randomUUID(),
    kind: 'fuel',
    stop: { name: 'Pinion Fuel', ...islandPoint(-4400, 25) },
  });
  await expect.poll(() => state().nextStop?.name).toBe('Pinion Fuel');
  expect(state().line.stopsM).toHaveLength(2);
  expect(phone.spoken).toContain('Fuel stop at Pinion Fuel');

  phone.network.setOnline(false);
  await leader.api.convoys.cancelStop({ id, stopId: driver.convoy.channel(id).convoy.calledStop.id });
  const relaunched = await phone.launch();
  const nextStopName = () => relaunched.guidance.state.getState().nextStop?.name;
  expect(nextStopName()).toBe('Pinion Fuel');
  await phone.location.deliver({ ...line.at(12), ts: Date.now(), accuracyM: 5, speedMps: 0 });
  phone.network.setOnline(true);
  await expect.poll(nextStopName).toBe(summit.name);
});
