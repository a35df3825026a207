import { RouteLine } from '@convoy/core';
import { ISLAND_PLACES } from '@convoy/sim';
import { expect, test } from 'vitest';
import { lobbyOf } from '../../../apps/server/test/convoys';
import { planOf } from '../../../apps/server/test/plans';
import { useIslandServer } from '../../../apps/server/test/regions';
import { carOf } from './cars';

const server = useIslandServer();
const { harbour, northTown, southTown } = ISLAND_PLACES;

/** Three cars, 30 m apart near the start of their plan. */
async function underWay() {
  const plan = await planOf(await server.signUp(), northTown, [], harbour);
  const { id, leader, members } = await lobbyOf(server, 2, {
    destName: harbour.name,
    destLat: harbour.lat,
    destLon: harbour.lon,
    plan,
  });
  await leader.api.convoys.start({ id });
  const line = new RouteLine(plan.route);
  const cars = await Promise.all([leader, ...members].map((user) => carOf(server, user, id)));
  const moveTo = async (car, alongM, speedMps = 20) => {
    // The first fix after a jump reads as movement.
    for (let count = 0; count < 3; count++) await car.moveTo(0, { ...line.at(alongM), speedMps });
  };
  for (const [index, car] of cars.entries()) await moveTo(car, 200 - 30 * index);
  const callAt = (name, { lat, lon }) => cars[0].driver.convoy.sendAlert(id, 'regroup', { name, lat, lon });
  return { id, line, cars, moveTo, callAt };
}

const runOf = ({ driver }) => driver.runDay.state.getState();
const nextStopsOf = (cars) => cars.map((car) => car.guidance().nextStop?.name);
const rollOf = (car) => [
  runOf(car).rollCall?.hereCount,
  ...(runOf(car).rollCall?.missing.map(({ reason }) => reason) ?? []),
];

test('a car that drives past a regroup has gone on, on every phone and after every restart', async () => {
  const { id, line, cars, moveTo, callAt } = await underWay();
  const [front, second, third] = cars;
  third.phone.network.setOnline(false);
  await callAt('The lay-by', line.at(1200));
  await expect.poll(() => nextStopsOf([front, second])).toEqual(['The lay-by', 'The lay-by']);
  for (const car of [front, second]) await moveTo(car, 1160, 0);
  expect(front.guidance()).toMatchObject({
    nextStop: { name: 'The lay-by' },
    turns: { 0: { step: { type: 'arrive' } } },
  });
  await expect.poll(() => rollOf(front)[0]).toBe(2);
  await second.driver.convoy.setPaused(id, true);
  await expect.poll(() => front.marker(second.user).position).toBeNull();

  await server.restart();
  await front.relaunch();
  third.phone.network.setOnline(true);
  await expect.poll(() => nextStopsOf([third])).toEqual(['The lay-by']);
  await third.driveAlong(line, 200, 1800);
  await moveTo(front, 1160, 0);
  await expect.poll(() => cars.map(rollOf)).toEqual(cars.map(() => [2, 'gone-on']));
  expect(runOf(front).rollCall.unheardIds).toEqual([second.user.id]);
  expect(front.phone.spoken.join()).not.toMatch(/here/);
  expect(third.phone.spoken.filter((text) => text === 'Regroup at The lay-by')).toHaveLength(1);

  await moveTo(third, 1190, 0);
  await expect
    .poll(() => front.phone.spoken.at(-1))
    .toMatch(/^Every car has been here. Nothing since from member/);
});

test('a regroup is moved and cancelled for all, and a neighbour that is still going there is not lagging', async () => {
  const { id, line, cars, moveTo, callAt } = await underWay();
  const [front, second] = cars;
  await callAt('The lay-by', line.at(1200));
  await expect.poll(() => nextStopsOf(cars)).toEqual(cars.map(() => 'The lay-by'));
  await callAt('Sump Sands', southTown);
  await expect.poll(() => nextStopsOf(cars)).toEqual(cars.map(() => 'Sump Sands'));

  front.driver.guidance.skipStop();
  await Promise.all([moveTo(front, 260), moveTo(second, 230)]);
  await expect
    .poll(() => front.marker(second.user).position.remainingM - front.guidance().remainingM)
    .toBeGreaterThan(5000);
  expect(front.marker(second.user)).toMatchObject({ state: 'driving', behindM: 0 });

  await front.driver.convoy.cancelStop(id, front.channel.convoy.calledStop.id);
  await expect.poll(() => nextStopsOf(cars)).toEqual(cars.map(() => undefined));
  expect(cars.map((car) => runOf(car).rollCall)).toEqual([null, null, null]);
  expect(second.phone.spoken.filter((text) => /lay-by|Sump Sands\.$/.test(text))).toEqual([
    'Regroup at The lay-by',
    'The regroup has moved to Sump Sands.',
    'The convoy is no longer stopping at Sump Sands.',
  ]);
});

test('the leader’s outlook names who is lagging, stopped or silent, and places the sweep', async () => {
  const { id, line, cars, moveTo } = await underWay();
  const [front, second, third] = cars;
  await front.driver.convoy.nameSweep(id, third.user.id);
  const concerns = () => runOf(front).outlook?.concerns.map(({ kind, person }) => `${person.handle} ${kind}`);
  await expect
    .poll(() => runOf(front).outlook)
    .toMatchObject({ concerns: [], gap: null, sweep: { marker: { behindM: 100 } } });
  expect(runOf(second).outlook).toBeNull();

  // Gaps are rounded to 100 m, so these two need more between them to have an order.
  await moveTo(second, 500);
  await expect.poll(() => front.marker(second.user).behindM).toBe(-300);
  // A position’s age goes by the server’s clock.
  await server.advanceClock(33_000);
  await front.driveAlong(line, 2700, 3300);
  await expect.poll(concerns).toEqual([`${third.user.handle} silent`, `${second.user.handle} silent`]);
  for (let count = 0; count < 3; count++) await moveTo(second, 2500, 0);
  await moveTo(third, 300);
  await expect.poll(concerns).toEqual([`${second.user.handle} stopped`, `${third.user.handle} lagging`]);
  expect(runOf(front).outlook.sweep.marker.behindM).toBe(3000);

  await second.driver.convoy.leave(id);
  await expect
    .poll(() => runOf(front).notices.map(({ text }) => text))
    .toContain(`@${second.user.handle} has left the convoy.`);
});
