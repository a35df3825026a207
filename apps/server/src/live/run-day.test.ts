import {
  describeAdvice,
  findPlaceOnLine,
  FormationWatch,
  isStoppedAt,
  navigate,
  nextSlowSince,
  RouteLine,
  SECOND_MS,
  startNavigation,
} from '@convoy/core';
import { ISLAND_PLACES, islandPoint, SimulatedCar, SimulatedLocation } from '@convoy/sim';
import { expect, test, vi } from 'vitest';
import { activeConvoyOf, lobbyOf } from '../../test/convoys';
import { fixesOf } from '../../test/drives';
import { planOf } from '../../test/plans';
import { newPushToken, pushService } from '../../test/push-service';
import { seededRandom, useIslandServer } from '../../test/regions';
import { dumpDatabase, REFUSED, say, tablesHolding } from '../../test/social';
import { TestSocket } from '../../test/test-socket';

const server = useIslandServer();
const { harbour, summit, northTown } = ISLAND_PLACES;

/** Twenty-five cars four seconds apart round the pass, the tunnel and the coast, as the leader's phone would hear of them. */
async function simulateRun(route, seed, script = () => {}) {
  const line = new RouteLine(route);
  const random = seededRandom(seed);
  const tunnelM = findPlaceOnLine(line, { ...islandPoint(0, 2000), speedMps: null, heading: null }).alongM;
  let now = 0;
  const cars = Array.from({ length: 25 }, (_, index) => ({
    userId: `car${index}`,
    body: new SimulatedCar({ clock: { now: () => now }, location: new SimulatedLocation() }, line.path, {
      seed: 100 * seed + index,
      noiseM: 5,
      startAtM: 15 * (25 - index),
    }),
    navigation: startNavigation(15 * (25 - index)),
    wishMps: 16 + 3 * random(),
    slowSince: Infinity,
    position: null,
    isPresent: true,
    isHeld: false,
    isInLine: true,
  }));
  const watch = new FormationWatch();
  const told = [];
  for (let second = 0; cars[0].body.alongM < line.lengthM - 1000; second++, now += SECOND_MS) {
    script(second, cars, line);
    for (const car of cars.filter(({ isPresent }) => isPresent)) {
      const { body } = car;
      const gapsM = cars
        .filter((other) => other.isPresent && other.isInLine && other.body.alongM > body.alongM)
        .map((other) => other.body.alongM - body.alongM);
      body.cruiseMps = car.isHeld
        ? 0
        : car.isInLine
          ? Math.min(car === cars[0] ? 15 : car.wishMps, Math.max(0, Math.min(...gapsM) - 8) / 4)
          : 12;
      body.hasGps = !car.isInLine || body.alongM < tunnelM || body.alongM > tunnelM + 850;
      const fix = await body.tick();
      if (!fix) continue;
      const { alongM } = (car.navigation = navigate(line, car.navigation, fix));
      car.slowSince = nextSlowSince(car.slowSince, now, fix.speedMps);
      if (second % 3 === 0)
        car.position = {
          ...fix,
          remainingM: line.lengthM - alongM,
          etaS: line.secondsLeftAt(alongM),
          progress: null,
          isStopped: isStoppedAt(car.slowSince, now),
        };
    }
    told.push(
      ...watch
        .observe(
          cars.filter(({ position }) => position),
          line,
          harbour,
          now,
        )
        .map((advice) => ({ ...advice, second })),
    );
  }
  return told;
}

const mountainLoop = async () =>
  (await planOf(await server.signUp(), harbour, [summit, northTown], harbour)).route;

test('runs in normal formation raise no alarm', async () => {
  const route = await mountainLoop();
  for (let seed = 1; seed <= (process.env.LONG_TESTS ? 20 : 3); seed++)
    expect(await simulateRun(route, seed), `seed ${seed}`).toEqual([]);
});

test('a split, a wrong turn and a breakdown are each reported once and within a minute; a tunnel and a late joiner are not', async () => {
  const became = {};
  const told = await simulateRun(await mountainLoop(), 1, (second, cars, line) => {
    if (second === 0) cars[24].isPresent = false;
    if (second === 400) cars[24].isPresent = true;
    // A red light holds the back of the convoy; the front then waits until it has caught up.
    cars[18].isHeld = second >= 200 && second < 300;
    const gapM = cars[17].body.alongM - cars[18].body.alongM;
    if (gapM > 60 * 15) became.split ??= second;
    if (second > 300 && gapM < 100) became.regrouped ??= second;
    cars[0].isHeld = second >= 290 && !became.regrouped;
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
    { kind: 'split', aheadId: 'car17', carCount: 6 },
    { kind: 'regrouped' },
    { kind: 'off-route', userId: 'car10' },
    { kind: 'stopped', userId: 'car5' },
  ]);
  for (const { kind, second } of told) expect(second - became[kind], kind).toBeLessThanOrEqual(60);
  expect(describeAdvice({ ...told[0], gapS: 170 }, () => '@ana')).toBe(
    'Split behind @ana: 6 cars, 3 minutes back. Wait at the next stop.',
  );
});

test('a car that stays silent while the rest drive on is reported once', async () => {
  const told = await simulateRun(
    await mountainLoop(),
    2,
    (second, cars) => void (cars[7].isPresent = second < 150),
  );
  expect(told).toMatchObject([{ kind: 'silent', userId: 'car7' }]);
});

async function drivingMember(user, id) {
  const { phone, driver } = await server.phoneOf(user);
  driver.convoy.open(id);
  await expect.poll(() => phone.location.isTracking).toBe(true);
  let ts = Date.now() - 50_000;
  return {
    phone,
    driver,
    driveTo: (point) => phone.location.deliver({ ...point, ts: (ts += 9000), accuracyM: 5, speedMps: 15 }),
  };
}

test('a hazard is spoken once as a following car nears it, even one that had no signal, and its sender sees who heard', async () => {
  const plan = await planOf(await server.signUp(), northTown, [], harbour);
  const line = new RouteLine(plan.route);
  const { id, leader, members } = await lobbyOf(server, 2, {
    destName: harbour.name,
    destLat: harbour.lat,
    destLon: harbour.lon,
    plan,
  });
  await leader.api.convoys.start({ id });
  const [front, near, back] = await Promise.all([leader, ...members].map((user) => drivingMember(user, id)));
  await front.driveTo(line.at(900));
  await expect.poll(async () => (await leader.api.convoys.positions({ id })).items).toHaveLength(1);
  back.phone.network.setOnline(false);
  await front.driver.convoy.sendAlert(id, 'hazard');
  const heardCount = () => front.driver.runDay.state.getState().receipt?.heardByIds.length;
  await expect.poll(heardCount).toBe(1);
  expect(near.phone.spoken).toEqual([expect.stringMatching(/^Hazard ahead, from leader/)]);
  back.phone.network.setOnline(true);
  await expect.poll(heardCount).toBe(2);

  const warnings = () => back.phone.spoken.filter((text) => text.startsWith('Hazard in'));
  for (const alongM of [0, 300]) await back.driveTo(line.at(alongM));
  expect(warnings()).toEqual([]);
  for (const alongM of [600, 750]) await back.driveTo(line.at(alongM));
  expect(warnings()).toEqual(['Hazard in 300 metres']);
});

test('a passenger shares and records nothing, is no car, and cannot be the sweep', async () => {
  const {
    id,
    leader,
    members: [member],
  } = await activeConvoyOf(server);
  const { phone, driver } = await drivingMember(member, id);

  await leader.api.convoys.nameSweep({ id, userId: member.id });
  expect(await driver.convoy.update(id, { isPassenger: true })).toMatchObject({ sweepId: null });
  await expect.poll(() => phone.location.isTracking).toBe(false);
  await expect.poll(() => driver.recorder.state.getState().recording).toBeNull();
  expect(Object.keys(driver.convoy.channel(id).markers.getState())).toEqual([leader.id]);
  await expect(
    member.api.convoys.sendPosition({ id, lat: 46, lon: 8, ts: Date.now() }),
  ).rejects.toMatchObject(REFUSED);
  await expect(leader.api.convoys.nameSweep({ id, userId: member.id })).rejects.toThrow(/another driver/);
  await expect.poll(() => driver.voice.state.getState().status).toBe('live');
});

test('a watch link shows one driver, goes blank on pause, and dies with the drive', async () => {
  const {
    id,
    leader,
    members: [member],
  } = await activeConvoyOf(server);
  const { driver, driveTo } = await drivingMember(member, id);
  await leader.api.convoys.sendPosition({ id, lat: 45, lon: 7, ts: Date.now() });
  await driveTo({ lat: 46, lon: 8 });
  const view = (path) => server.signedOut.watch.view({ token: path.split('/').pop() });
  const path = await driver.watchLink.create(id);
  await expect.poll(() => view(path)).toMatchObject({ handle: member.handle, position: { lat: 46, lon: 8 } });
  await driver.convoy.setPaused(id, true);
  await expect.poll(() => view(path)).toMatchObject({ position: null });
  await leader.api.convoys.end({ id });
  await expect(view(path)).rejects.toThrow(/ended/);

  await expect.poll(() => driver.convoy.isDriving).toBe(false);
  await driver.solo.start(null);
  const soloPath = await driver.watchLink.create(null);
  await driveTo({ lat: 46.001, lon: 8 });
  await expect.poll(() => view(soloPath)).toMatchObject({ position: { lat: 46.001 } });
  await driver.solo.stop();
  await expect.poll(() => view(soloPath).catch(({ status }) => status)).toBe(404);
});

test('a drive’s coordinates reach no table, push or outsider, apart from its owner’s own drive', async () => {
  const {
    id,
    leader,
    members: [member],
  } = await activeConvoyOf(server);
  const token = newPushToken();
  await leader.api.notifications.registerPushToken({ token });
  const log = ['debug', 'info', 'warn', 'error'].map((level) => vi.spyOn(server.infrastructure.log, level));
  const { phone, driver } = await drivingMember(member, id);
  const fixes = fixesOf(2000, { from: { lat: 46.2, lon: 8.7654321 }, startTs: Date.now() - 100_000 });
  await phone.location.deliver(...fixes);
  await driver.watchLink.create(id);
  await expect
    .poll(async () => JSON.stringify(await leader.api.convoys.positions({ id })))
    .toContain('8.76543');
  await driver.convoy.sendAlert(id, 'hazard');
  await driver.convoy.sendAlert(id, 'regroup', { name: '46.2, 8.7654321', lat: 46.2, lon: 8.7654321 });
  await say(member, id, 'Nearly there');
  await expect.poll(() => pushService.sentTo(token).length).toBeGreaterThan(0);
  await expect.poll(async () => (await leader.api.chat.messages({ id })).items).toHaveLength(3);
  await leader.api.convoys.end({ id });
  await expect.poll(async () => (await member.api.drives.list({})).items).toHaveLength(1);

  const dump = await dumpDatabase(server);
  const { path } = await member.api.drives.get((await member.api.drives.list({})).items[0]);
  expect(tablesHolding(dump, '8.76543')).toEqual([]);
  expect(tablesHolding(dump, JSON.stringify(path))).toEqual(['public.drives']);
  const late = await TestSocket.inConvoy(server.url, leader.token, id);
  await late.settle();
  const elsewhere = [
    late.frames,
    late.positionFrames,
    pushService.accepted,
    log.map((spy) => spy.mock.calls),
    await leader.api.account.export(),
    await leader.api.convoys.positions({ id }),
    await leader.api.chat.messages({ id }),
  ];
  expect(JSON.stringify(elsewhere)).not.toContain('8.76543');
});
