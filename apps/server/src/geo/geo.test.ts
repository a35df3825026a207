import { travel } from '@convoy/core';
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
