import { Guidance, systemClock } from '@convoy/client';
import { DAY_MS, travel } from '@convoy/core';
import { expect, test } from 'vitest';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();
const START = { lat: 46, lon: 8 };

test('towns are found whatever the case and accents, nearer ones first', async () => {
  const { api } = await server.signUp();
  const first = async (query) => (await api.geo.searchPlaces(query)).items[0];
  expect(await first({ q: ' ZURICH' })).toMatchObject({ name: 'Zürich', area: 'Switzerland' });
  expect(await first({ q: 'paris' })).toMatchObject({ area: 'France' });
  expect(await first({ q: 'paris', lat: 33.6, lon: -95.5 })).toMatchObject({ area: 'United States' });
  expect(await first({ q: '46.5, -8.25' })).toMatchObject({ kind: 'coordinates', lat: 46.5, lon: -8.25 });
});

test('a direct route goes through its stops, so a loop keeps its length', async () => {
  const { api } = await server.signUp();
  const route = await api.geo.route({ from: START, stops: [travel(START, 0, 5000)], to: START });
  expect(route).toMatchObject({
    kind: 'direct',
    distanceM: expect.closeTo(10_000, 0),
    stopPointIndices: [1],
  });
  expect(route.steps.map((step) => step.instruction)).toEqual([
    'Head north',
    'Head south',
    'Arrive at your destination',
  ]);
});

test('three good fixes off the line rebuild the route, and progress is kept', async () => {
  const { api } = await server.signUp();
  let now = 0;
  const guidance = new Guidance(api, { now: () => now, after: () => () => {} });
  const driveTo = (point, accuracyM = 5) =>
    guidance.takeFixes([{ ...point, ts: (now += 20_000), accuracyM, speedMps: null, heading: null }]);
  const to = travel(START, 0, 10_000);
  await guidance.begin({ destLat: to.lat, destLon: to.lon });
  await driveTo(START);
  await expect.poll(() => guidance.progress().progress).toEqual(expect.closeTo(0));
  const { route } = guidance.state.getState();

  const aside = travel(travel(START, 0, 4000), 90, 100);
  for (const accuracyM of [5, 80, 80, 5]) await driveTo(aside, accuracyM);
  await api.account.get();
  expect(guidance.state.getState().route).toBe(route);
  await driveTo(aside);
  await expect.poll(() => guidance.state.getState().route.distanceM).toBeLessThan(6100);
  expect(guidance.progress().progress).toBeCloseTo(0.4, 2);
});

test('one fix dated a year ahead does not freeze the distance left', async () => {
  const { api } = await server.signUp();
  const guidance = new Guidance(api, systemClock);
  const driveTo = (point, ts) =>
    guidance.takeFixes([{ ...point, ts, accuracyM: 5, speedMps: null, heading: null }]);
  const to = travel(START, 0, 10_000);
  await guidance.begin({ destLat: to.lat, destLon: to.lon });
  await driveTo(START, Date.now() + 365 * DAY_MS);
  await expect.poll(() => guidance.progress().remainingM).toEqual(expect.closeTo(10_000, 0));
  await driveTo(travel(START, 0, 1000), Date.now());
  expect(guidance.progress().remainingM).toBeCloseTo(9000, 0);
});
