import { randomUUID } from 'node:crypto';
import { escapeXml, MINUTE_MS, RouteLine, travel } from '@convoy/core';
import { ISLAND_PLACES, islandPoint } from '@convoy/sim';
import { expect, test, vi } from 'vitest';
import { activeConvoyOf, lobbyOf, secondDeviceOf } from '../../../apps/server/test/convoys';
import { fixesOf } from '../../../apps/server/test/drives';
import { planOf } from '../../../apps/server/test/plans';
import { newPushToken, pushService } from '../../../apps/server/test/push-service';
import { useIslandServer } from '../../../apps/server/test/regions';
import { dumpDatabase, REFUSED, say, tablesHolding } from '../../../apps/server/test/social';
import { TestSocket } from '../../../apps/server/test/test-socket';

const server = useIslandServer();
const { harbour, summit, northTown } = ISLAND_PLACES;

async function drivingMember(user, id) {
  const { phone, driver } = await server.phoneOf(user);
  driver.convoy.open(id);
  await expect.poll(() => phone.location.isTracking).toBe(true);
  await expect.poll(() => driver.guidance.state.getState().course).not.toBeNull();
  let ts = Date.now() - 50_000;
  return {
    phone,
    driver,
    driveTo: (point, fixTs = ts + 9000) =>
      phone.location.deliver({ ...point, ts: (ts = fixTs), accuracyM: 5, speedMps: 15 }),
  };
}

async function plannedConvoy(stops = []) {
  const plan = await planOf(await server.signUp(), northTown, stops, harbour);
  const convoy = await lobbyOf(server, 2, {
    destName: harbour.name,
    destLat: harbour.lat,
    destLon: harbour.lon,
    plan,
  });
  await convoy.leader.api.convoys.start({ id: convoy.id });
  return { ...convoy, line: new RouteLine(plan.route) };
}

test('a hazard is spoken once as a following car nears it, even one that had no signal, and its sender sees who heard', async () => {
  const { id, leader, members, line } = await plannedConvoy();
  const [front, near, back] = await Promise.all([leader, ...members].map((user) => drivingMember(user, id)));
  await front.driveTo(line.at(900));
  await expect.poll(async () => (await leader.api.convoys.positions({ id })).items).toHaveLength(1);
  back.phone.network.setOnline(false);
  await front.driveTo(line.at(900), Date.now());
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

test('a hazard tapped with no signal is pinned where it was tapped, is not stored, and is spoken without road data', async () => {
  const { id, leader, members } = await activeConvoyOf(server);
  const [front, back] = await Promise.all([leader, ...members].map((user) => drivingMember(user, id)));
  const spot = { lat: 46.123456, lon: 8 };
  await front.driveTo(travel(spot, 270, 1000));
  await expect.poll(async () => (await leader.api.convoys.positions({ id })).items).toHaveLength(1);
  front.phone.network.setOnline(false);
  await front.driveTo(spot, Date.now());
  await front.driver.convoy.sendAlert(id, 'hazard');
  expect(front.phone.storage.values.get(`convoy-actions:${leader.id}`)).toMatch(/^(?!.*46\.123).*hazard/);
  await front.driveTo(travel(spot, 90, 1000));
  front.phone.network.setOnline(true);
  await expect.poll(() => back.driver.runDay.state.getState().hazards).toMatchObject([{ place: spot }]);
  for (const shortM of [900, 600, 300, 150]) await back.driveTo(travel(spot, 270, shortM));
  expect(back.phone.spoken.filter((text) => text.startsWith('Hazard in'))).toEqual(['Hazard in 300 metres']);
});

test('an alert from someone who has paused carries no place, even after they resume', async () => {
  const { id, leader, members } = await activeConvoyOf(server);
  await leader.api.convoys.updateMe({ id, isPaused: true });
  await leader.api.convoys.sendAlert({
    id,
    alertId: randomUUID(),
    kind: 'hazard',
    place: { lat: 46, lon: 8 },
  });
  await leader.api.convoys.updateMe({ id, isPaused: false });
  await leader.api.convoys.sendPosition({ id, lat: 45, lon: 7, ts: Date.now() });
  const socket = await TestSocket.inConvoy(server.url, members[0].token, id);
  await socket.settle();
  expect(socket.frames.filter(({ type }) => type === 'alert')).toMatchObject([{ alert: { place: null } }]);
});

test('when the leader leaves everyone hears who leads, and a sweep who inherits the lead sweeps no more', async () => {
  const { id, leader, members } = await activeConvoyOf(server, 2);
  const [heir, other] = await Promise.all(members.map((user) => drivingMember(user, id)));
  await leader.api.convoys.nameSweep({ id, userId: members[0].id });
  await expect.poll(() => heir.phone.spoken).toEqual(['You are the sweep, and drive last.']);
  await leader.api.convoys.leave({ id });
  await expect
    .poll(() => heir.phone.spoken.slice(1))
    .toEqual([expect.stringMatching(/^leader.* has left the convoy/), 'You now lead the convoy.']);
  await expect
    .poll(() => other.phone.spoken)
    .toEqual([expect.stringMatching(/^member.* now leads the convoy/)]);
  expect(heir.driver.convoy.channel(id).convoy.sweepId).toBeNull();
});

test('the route sheet’s map has the roads and towns around the plan, and a stop’s name stays text', async () => {
  const { id, leader } = await plannedConvoy([
    { ...islandPoint(4500, 2600), name: '<b>Tea & cake' },
    ISLAND_PLACES.southTown,
  ]);
  const { svg } = await leader.api.convoys.sheetMap({ id });
  expect(svg).toMatch(/<path d="M[^"]+" stroke="#aaa"/);
  expect(svg).toContain('>Sump Sands<');
  expect(svg).toContain(`>${escapeXml('<b>Tea & cake')}<`);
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

  await expect.poll(() => driver.drive.state.getState().phase === 'convoy').toBe(false);
  await driver.drive.startSolo(null);
  const soloPath = await driver.watchLink.create(null);
  await driveTo({ lat: 46.001, lon: 8 });
  await expect.poll(() => view(soloPath)).toMatchObject({ position: { lat: 46.001 } });
  await driver.drive.stop();
  await expect.poll(() => view(soloPath).catch(({ status }) => status)).toBe(404);
});

test('a watch link ends when another phone, whose badge would not count it, takes the drive over', async () => {
  const { id, leader } = await activeConvoyOf(server);
  await leader.api.convoys.sendPosition({ id, lat: 45, lon: 7, ts: Date.now() });
  const { token } = await leader.api.watch.create({ convoyId: id });
  expect(await server.signedOut.watch.view({ token })).toMatchObject({ position: { lat: 45 } });
  await (await secondDeviceOf(server, leader)).api.convoys.takeOver({ id });
  await expect(server.signedOut.watch.view({ token })).rejects.toThrow(/ended/);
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

test('a stop that a phone learns of late is added if it lies ahead, and turns no car back', async () => {
  const { id, leader, members, line } = await plannedConvoy([summit]);
  const { lat, lon } = line.at(1000);
  await leader.api.convoys.sendAlert({
    id,
    alertId: randomUUID(),
    kind: 'fuel',
    stop: { name: 'The pumps', lat, lon },
  });
  await server.advanceClock(3 * MINUTE_MS);
  const [behind, past] = await Promise.all(members.map((user) => drivingMember(user, id)));
  await expect.poll(() => past.phone.storage.values.has('heard-alerts')).toBe(true);
  await Promise.all([behind.driveTo(line.at(100)), past.driveTo(line.at(1500))]);
  const nextStopOf = ({ driver }) => driver.guidance.state.getState().nextStop?.name;
  await expect.poll(() => [behind, past].map(nextStopOf)).toEqual(['The pumps', summit.name]);
  const { line: own, planLine, isAwaitingRoute } = past.driver.guidance.state.getState();
  expect([own === planLine, isAwaitingRoute]).toEqual([true, false]);
});
