import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { bendsOf, decodePolyline, distanceM, lengthOfSpans, RouteLine } from '@convoy/core';
import { ISLAND_PLACES } from '@convoy/sim';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { osmXml } from '../../../test/osm-maps';
import { dataDirWithIsland } from '../../../test/regions';
import { useTestServer } from '../../../test/test-server';
import { addRegion } from '../regions/add-region';
import { countUTurns } from './u-turns';

const spot = (north, east) => [Number((46.5 + north / 100).toFixed(4)), Number((10 + east / 100).toFixed(4))];
const at = (east, north = 0) => ({ lat: spot(north, east)[0], lon: spot(north, east)[1] });
const road = (name, tags, ...spots) => [{ highway: 'primary', name, ...tags }, ...spots];
const straight = (name, from, to, tags = {}) => road(name, tags, spot(0, from), spot(0, to));
const round = (name, from, to, north) =>
  road(name, {}, spot(0, from), spot(north, from), spot(north, to), spot(0, to));
const winding = (name, highway, north, sway) =>
  road(
    name,
    { highway, maxspeed: '60' },
    spot(0, 40),
    ...Array.from({ length: 151 }, (_, step) => spot(north + sway * Math.sin(step / 2), 40 + step / 25)),
    spot(0, 46),
  );

/** From west to east, each obstacle with its way round, if it has one. */
const VALLEY = [
  straight('West Road', 0, 2),
  straight('High Pass', 2, 6, { 'access:conditional': 'no @ (Nov-May)' }),
  round('Low Road', 2, 6, -3),
  straight('Middle Road', 6, 8),
  straight('Gravel Cut', 8, 10, { surface: 'gravel' }),
  round('Tarmac Way', 8, 10, -4),
  straight('Village Street', 10, 12),
  straight('Stony Gap', 12, 14, { surface: 'gravel' }),
  round('Long Way', 12, 14, -30),
  straight('Turnpike', 14, 17, { toll: 'yes' }),
  [{ route: 'ferry', motor_vehicle: 'yes', duration: '00:10' }, spot(0, 17), spot(0, 18)],
  straight('Shore Road', 18, 22),
  straight('Day Road', 22, 24, { 'motor_vehicle:conditional': 'no @ (22:00-06:00)' }),
  round('Night Road', 22, 24, -2),
  straight('Moor Road', 24, 28),
  straight('Only Pass', 28, 30, { 'access:conditional': 'no @ (Nov-May)', surface: 'gravel' }),
  straight('Town Road', 30, 40),
  straight('Bypass', 40, 46),
  winding('Hill Road', 'secondary', 0.4, 0.04),
  winding('Estate Drive', 'residential', -0.2, 0.06),
  straight('East Road', 46, 56),
];
const [JANUARY, JULY] = ['2040-01-10T10:00:00Z', '2040-07-10T10:00:00Z'];

const server = useTestServer(async () => {
  const DATA_DIR = await dataDirWithIsland();
  await writeFile(join(DATA_DIR, 'valley.osm'), osmXml(VALLEY));
  await addRegion(DATA_DIR, join(DATA_DIR, 'valley.osm'));
  return { DATA_DIR };
});
let user;
beforeAll(async () => {
  user = await server.signUp();
  // The searches have time limits, which would make their results depend on the machine.
  vi.spyOn(performance, 'now').mockReturnValue(0);
  vi.spyOn(AbortSignal, 'timeout').mockReturnValue(new AbortController().signal);
});
afterAll(() => vi.restoreAllMocks());

const route = (from, to, more = {}) =>
  user.api.geo.route({ from: at(from), to: at(to), departAt: JULY, ...more });
const roadsOf = ({ steps }) => steps.map(({ name }) => name);
const warning = (kind, from, to) => ({ kind, distanceM: expect.closeTo(distanceM(at(from), at(to)), -1) });
const bendsM = ({ polyline }) => lengthOfSpans(bendsOf(decodePolyline(polyline)));

describe('a route is for its date', () => {
  test('round a pass in January, and over it in July with a warning', async () => {
    const winter = await route(1, 7, { departAt: JANUARY });
    expect(roadsOf(winter)).toContain('Low Road');
    expect(winter.warnings).toEqual([]);
    expect((await route(1, 7)).warnings).toMatchObject([warning('seasonal', 2, 6)]);
  });

  test('which is today unless one is given', async () => {
    const today = await route(1, 7, { departAt: undefined });
    expect(today).toEqual(await route(1, 7, { departAt: server.clock.now().toISOString() }));
  });

  test('and its hour, by the road’s own clock', async () => {
    const [before, after] = await Promise.all(
      ['19:30', '20:30'].map((time) => route(20, 26, { departAt: `2040-07-10T${time}:00Z` })),
    );
    expect(roadsOf(before)).not.toContain('Night Road');
    expect(before.warnings).toEqual([]);
    expect(roadsOf(after)).toContain('Night Road');
  });

  test('and says so where the only way is closed, while its other legs keep to open roads', async () => {
    const closed = await route(1, 32, { departAt: JANUARY, stops: [at(26)] });
    expect(closed.isClosed).toBe(true);
    expect(roadsOf(closed)).toContain('Low Road');
    expect((await route(26, 32)).isClosed).toBeUndefined();
  });
});

test('gravel is avoided for a few minutes more, and taken with a warning to save most of an hour', async () => {
  expect(roadsOf(await route(7, 11))).toContain('Tarmac Way');
  expect((await route(11, 14)).warnings).toMatchObject([warning('unpaved', 12, 14)]);
});

test('warnings lie where their roads do, across stops, on an imported line and in a saved plan', async () => {
  const found = await route(15, 32, { stops: [at(16), at(26)] });
  const spanned = (kind, from, to) => ({
    ...warning(kind, from, to),
    spans: [{ fromM: expect.closeTo(distanceM(at(15), at(from)), -1) }],
  });
  expect(found.warnings).toMatchObject([
    spanned('unpaved', 28, 30),
    spanned('ferry', 17, 18),
    spanned('toll', 15, 17),
    spanned('seasonal', 28, 30),
  ]);
  expect((await user.api.geo.match(await route(27, 31))).warnings).toMatchObject([
    warning('unpaved', 28, 30),
    warning('seasonal', 28, 30),
  ]);
  const [start, destination] = [15, 32].map((east) => ({ name: 'Inn', ...at(east) }));
  const plan = {
    start,
    stops: [],
    destination,
    avoidMotorways: false,
    avoidTolls: false,
    style: 'twisty',
    departAt: JULY,
    route: found,
  };
  expect(
    await user.api.savedRoutes.get(await user.api.savedRoutes.save({ name: 'Tour', plan })),
  ).toMatchObject(plan);
});

describe('a twisty route', () => {
  const twisty = (from, to, more) =>
    server.services.router.route({ from: at(from), to: at(to), style: 'twisty', ...more });

  test('takes the hill road and not the housing estate, and keeps its stops', async () => {
    const [fast, found] = [await route(31, 55), await twisty(31, 55, { stops: [at(33)] })];
    expect(roadsOf(found)).toContain('Hill Road');
    expect(roadsOf(found)).not.toContain('Estate Drive');
    expect(bendsM(found)).toBeGreaterThan(bendsM(fast) + 1000);
    expect(found.durationS).toBeLessThan(1.6 * fast.durationS);
    expect(found.steps.filter(({ type }) => type === 'arrive')).toHaveLength(2);
  });

  test('is the fast one where the bends would take too long', async () => {
    expect((await twisty(39.5, 46.5)).polyline).toBe((await route(39.5, 46.5)).polyline);
  });
});

test('loops come back in about the time asked for, by different roads and with no U-turn', async () => {
  const from = ISLAND_PLACES.harbour;
  const { items } = await user.api.geo.loops({ from, durationS: 1800 }, { context: { timeoutMs: 60_000 } });
  expect(items.length).toBeGreaterThan(1);
  expect(new Set(items.map((plan) => Math.round(plan.route.distanceM))).size).toBe(items.length);
  for (const plan of items) {
    const line = new RouteLine(plan.route);
    expect(plan).toMatchObject({ start: from, destination: from, stops: [] });
    expect(Math.max(...[0, line.lengthM].map((atM) => distanceM(line.at(atM), from)))).toBeLessThan(10);
    expect(Math.abs(plan.route.durationS / 1800 - 1)).toBeLessThanOrEqual(0.15);
    expect(new Set(line.path.map(({ lat, lon }) => `${lat} ${lon}`)).size / line.path.length).toBeGreaterThan(
      0.9,
    );
    expect(roadsOf(plan.route).join()).not.toMatch(/Avenue/);
    expect(countUTurns(plan.route)).toBe(0);
  }
  expect((await user.api.geo.loops({ from: { lat: 0, lon: 0 }, durationS: 3600 })).items).toEqual([]);
  await expect(user.api.geo.loops({ from, durationS: 2 })).rejects.toThrow('from 10 minutes to 8 hours');
});

describe('a GPX file', () => {
  const send = async (gpx) => {
    const body = new FormData();
    body.append('file', new Blob([`<gpx>${gpx}</gpx>`]));
    return (await server.request('POST', '/routes/import', { token: user.token, body })).json();
  };
  const point = (tag, east, name = '') =>
    `<${tag} lat="46.50" lon="${at(east).lon}"><name>${name}</name></${tag}>`;

  test('with a track of three segments has one line', async () => {
    const segments = [0, 2, 4].map(
      (east) => `<trkseg>${point('trkpt', east)}${point('trkpt', east + 1)}</trkseg>`,
    );
    expect((await send(`<trk><name>Sunday</name>${segments.join('')}</trk>`)).lines).toMatchObject([
      { name: 'Sunday', distanceM: expect.closeTo(distanceM(at(0), at(5)), 0) },
    ]);
  });

  test('with a route of named points has those stops, and the length of the roads between them', async () => {
    const stops = [
      ['Garage', 7],
      ['Café', 10.5],
      ['Inn', 11],
    ];
    const { lines, places } = await send(
      `<rte><name>Run</name>${stops.map(([name, east]) => point('rtept', east, name)).join('')}</rte>`,
    );
    expect(places).toEqual(stops.map(([name, east]) => ({ name, ...at(east) })));
    expect(lines).toMatchObject([
      { name: 'Run', stops: places, distanceM: expect.closeTo((await route(7, 11)).distanceM, -1) },
    ]);
  });
});
