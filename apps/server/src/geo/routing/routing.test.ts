import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_STOPS } from '@convoy/contract';
import { distanceM, encodePolyline, manoeuvresOf, RouteLine, thinPath, travel } from '@convoy/core';
import { ISLAND_PLACES, islandPoint } from '@convoy/sim';
import { describeManoeuvre } from '@convoy/words';
import { describe, expect, test } from 'vitest';
import { osmXml } from '../../../test/osm-maps';
import { seededRandom, useIslandServer } from '../../../test/regions';
import { scratchDir } from '../../../test/test-server';
import { addRegion } from '../regions/add-region';
import { Regions } from '../regions/regions';
import { RouteSearch } from './route-search';
import { isUTurn } from './u-turns';

const server = useIslandServer();
const { harbour, summit, eastTown, northTown, southTown, lighthouse } = ISLAND_PLACES;
const route = (request) => server.services.router.route({ avoidTolls: true, ...request });

/** A valley road that runs 22 km north from a point and ends there. */
async function valleyFrom(lat, lon) {
  const folder = await scratchDir();
  const file = join(folder, 'valley.osm');
  await writeFile(file, osmXml([[{ highway: 'secondary' }, [lat, lon], [lat + 0.2, lon]]]));
  await addRegion(folder, file);
  const [graph] = await new Regions(folder).graphs();
  const [foot, inn] = [0.01, 0.03].map((northDeg) => ({ lat: lat + northDeg, lon }));
  return { foot, inn, search: new RouteSearch(graph.valhalla(), AbortSignal.timeout(60_000)) };
}

test.each([
  ['France', 47.1, 2.1, undefined],
  ['England', 52.1, 0.5, true],
  ['Hong Kong', 22.26, 114.15, true],
  ['Vietnam', 21.03, 105.85, undefined],
  ['Laos', 17.98, 102.62, undefined],
])('traffic in %s keeps to its own side', async (_country, lat, lon, isLeftHand) => {
  const { foot, inn, search } = await valleyFrom(lat, lon);
  expect((await search.route({ from: foot, to: inn })).steps[0].isLeftHand).toBe(isLeftHand);
});

test('traffic in no country keeps right', async () => {
  expect((await route({ from: harbour, to: summit })).steps.some(({ isLeftHand }) => isLeftHand)).toBe(false);
});

test.each([
  ['far outside the region', travel(southTown, 180, 30_000)],
  ['at sea within its bounds', islandPoint(7600, -6000)],
])('with one stop %s, only the legs to it and from it are direct lines', async (_where, offRoad) => {
  const stops = [summit, eastTown, offRoad, southTown, northTown, summit];
  const found = await route({ from: harbour, stops, to: harbour });
  const { path } = new RouteLine(found);
  const drawn = found.steps.filter((step) => step.isDrawn && step.distanceM > 0);
  expect(found.kind).toBe('road');
  expect(drawn.map((step) => step.distanceM)).toEqual(
    [eastTown, southTown].map((town) => expect.closeTo(distanceM(town, offRoad), -2)),
  );
  expect(found.stopPointIndices.map((at, index) => distanceM(path[at], stops[index]) < 5)).toEqual(
    stops.map(() => true),
  );
  expect(found.steps.filter(({ type }) => type === 'arrive')).toHaveLength(stops.length + 1);
});

test('a stop low in a dead-end valley is left by turning there, and the driver is told to', async () => {
  const { foot, inn, search } = await valleyFrom(10, 10);
  const loop = await search.route({ from: foot, stops: [inn], to: foot });
  expect(loop.distanceM).toBeCloseTo(2 * distanceM(foot, inn), -2);
  expect(
    manoeuvresOf(loop)
      .slice(1)
      .map((step) => describeManoeuvre(step)),
  ).toEqual(['Arrive at your stop', 'Turn around', 'Arrive at your destination']);
});

test('a route goes on through a stop, and turns round only at a dead end', async () => {
  const countUTurns = async (stop) =>
    (await route({ from: harbour, stops: [stop], to: harbour })).steps.filter(isUTurn).length;
  expect(await countUTurns(summit)).toBe(0);
  expect(await countUTurns(lighthouse)).toBe(1);
});

test('a direct route goes through its stops, so a loop keeps its length', async () => {
  const start = { lat: 46, lon: 8 };
  const { api } = await server.signUp();
  const direct = await api.geo.route({ from: start, stops: [travel(start, 0, 5000)], to: start });
  expect(direct).toMatchObject({
    kind: 'direct',
    distanceM: expect.closeTo(10_000, 0),
    stopPointIndices: [1],
  });
  expect(direct.steps.map((step) => step.instruction)).toEqual([
    'Head north',
    'Head south',
    'Arrive at your destination',
  ]);
});

test('25 stops are routed in order by a server that takes 20 locations at a time', async () => {
  const line = new RouteLine(await route({ from: harbour, stops: [summit], to: eastTown }));
  const stops = Array.from({ length: MAX_STOPS }, (_, index) => {
    const { lat, lon } = line.at(((index + 1) / (MAX_STOPS + 1)) * line.lengthM);
    return { lat, lon };
  });
  const valhalla = (await server.services.regions.graphs())[0].valhalla();
  const limited = async (action, request, signal) =>
    request.locations.length > 20 ? null : valhalla(action, request, signal);
  const found = await new RouteSearch(limited, AbortSignal.timeout(60_000)).route({
    from: harbour,
    stops,
    to: eastTown,
  });
  const { path } = new RouteLine(found);
  expect(found.distanceM).toBeCloseTo(line.lengthM, -2);
  expect(found.stopPointIndices.map((at, index) => Math.round(distanceM(path[at], stops[index])))).toEqual(
    stops.map(() => 0),
  );
});

describe('an imported line', () => {
  const driven = async () =>
    new RouteLine(await route({ from: harbour, stops: [summit, northTown], to: eastTown }));
  const match = (path) => server.services.router.match(encodePolyline(path));
  const random = seededRandom(1);

  test.each(
    Object.entries({
      'a planner’s track': ({ path }) => path,
      'a noisy recording': (line) =>
        Array.from({ length: line.lengthM / 20 }, (_, index) =>
          travel(line.at(20 * index), 360 * random(), 15 * random()),
        ),
      'a point every 400 m': ({ path }) => thinPath(path, 400),
      'turning points alone': (line) => line.stepsM.map((stepM) => line.at(stepM)),
    }),
  )('gains turns from end to end as %s', async (_form, pointsOf) => {
    const line = await driven();
    const matched = await match(pointsOf(line));
    expect(matched.steps.map(({ type }) => type)).toContain('roundabout');
    expect(matched.steps.filter((step) => step.isDrawn || isUTurn(step))).toEqual([]);
    expect(matched.distanceM / line.lengthM).toBeCloseTo(1, 1);
    expect(distanceM(new RouteLine(matched).path.at(-1), eastTown)).toBeLessThan(60);
  });

  test('that leaves the region has turns inside it, and keeps the rest as drawn', async () => {
    const { path, lengthM } = new RouteLine(await route({ from: harbour, stops: [summit], to: southTown }));
    const abroad = Array.from({ length: 300 }, (_, index) => travel(southTown, 180, 100 * (index + 1)));
    const matched = await match([...path, ...abroad]);
    expect(matched.steps.map(({ type }) => type)).toContain('roundabout');
    expect(matched.steps.at(-2)).toMatchObject({ isDrawn: true, distanceM: expect.closeTo(30_000, -3) });
    expect(matched.distanceM).toBeCloseTo(lengthM + 30_000, -3);
    expect((await match(abroad.slice(100))).kind).toBe('direct');
  });
});
