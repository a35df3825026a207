import { once } from 'node:events';
import { createServer } from 'node:http';
import { dirname } from 'node:path';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { ROUTE_TIMEOUT_MS } from '@convoy/contract';
import { pathLengthM, RouteLine, travel } from '@convoy/core';
import { ISLAND_PLACES } from '@convoy/sim';
import { afterAll, beforeEach, describe, expect, inject, test } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { createLog } from '../runtime/log';
import { OutsideService } from './outside/outside-service';
import { PUBLIC_MAPS, termsOf } from './outside/terms';
import { Regions } from './regions/regions';
import { RoadRouter } from './routing/road-router';
import { isUTurn } from './routing/u-turns';
import { PlaceSearch } from './search/place-search';
import { outsideTile } from './tiles/outside-tile';

// The stand-in answers as each service documents. Its Valhalla is the real engine behind the service's HTTP interface,
// with the public server's limits.
let fault = null;
const asked = [];
const standIn = createServer(async (request, response) => {
  const url = new URL(request.url, `http://${request.headers.host}`);
  const asking = {
    path: url.pathname + url.search,
    agent: request.headers['user-agent'],
    at: performance.now(),
    alongside: asked.filter(({ status }) => !status).length,
  };
  const reply = (status, body) =>
    response.writeHead((asking.status = status)).end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
  asked.push(asking);
  if (fault === 'slow') await setTimeout(20);
  if (fault === 'a sign-in page') return reply(200, Buffer.from('<!doctype html>'));
  if (fault === 'barring us') return reply(403, Buffer.from('<!doctype html>'));
  if (fault === 'declining') return reply(400, { code: 'InvalidOptions', message: 'Options are invalid.' });
  if (fault === 'busy') return response.writeHead(429, { 'retry-after': '60' }).end();
  if (fault === 'hangs') return;
  if (fault === 'down') return reply(503, {});
  if (url.pathname === '/valhalla/route') {
    const body = await json(request);
    if (body.locations.length > 10) return reply(400, { code: 'InvalidValue' });
    if (pathLengthM(body.locations) > 1_500_000) return reply(400, { code: 'DistanceExceeded' });
    const route = await (await island.graphs())[0].valhalla()('route', body, AbortSignal.timeout(5000));
    return route
      ? reply(200, route)
      : reply(400, {
          code: 'NoSegment',
          message: 'One of the supplied input coordinates could not snap to street segment.',
        });
  }
  if (url.pathname === '/photon/api') {
    const properties = {
      osm_key: 'building',
      osm_value: 'yes',
      housenumber: '12',
      street: 'Quuxweg',
      city: 'Brig',
      state: 'Valais',
      country: 'Switzerland',
    };
    return reply(200, {
      type: 'FeatureCollection',
      features: [{ type: 'Feature', geometry: { type: 'Point', coordinates: [8, 46.3] }, properties }],
    });
  }
  if (url.pathname === '/planet')
    return reply(200, { tilejson: '3.0.0', tiles: [`${url.origin}/planet/v1/{z}/{x}/{y}.pbf`] });
  return /^\/planet\/v1\/10\/1\/[24].pbf$/.test(url.pathname)
    ? reply(200, Buffer.from('tile'))
    : reply(404, {});
});
const island = new Regions(dirname(inject('islandRegionsDir')));

const server = useTestServer(async () => {
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${standIn.address().port}`;
  return {
    VALHALLA_URL: `${origin}/valhalla/`,
    PHOTON_URL: `${origin}/photon`,
    TILES_URL: `${origin}/planet`,
    LOG_LEVEL: 'silent',
  };
});
beforeEach(() => {
  fault = null;
  asked.length = 0;
});
afterAll(() => standIn.close().closeAllConnections());
const trip = { from: ISLAND_PLACES.harbour, to: ISLAND_PLACES.eastTown };

test('routes, search and tiles come from the servers that are set', async () => {
  const { api } = await server.signUp();
  expect((await api.geo.route(trip)).kind).toBe('road');
  expect((await api.geo.route({ ...trip, to: travel(trip.from, 90, 500_000) })).kind).toBe('direct');
  expect((await api.geo.searchPlaces({ q: '12 quuxweg', lat: 46.123456, lon: 8 })).items[0]).toMatchObject({
    name: '12 Quuxweg',
    kind: 'address',
    area: 'Brig, Valais, Switzerland',
  });
  expect(asked.at(-1).path).toContain('lat=46.12&');
  expect(await (await server.request('GET', '/maps/streets/10/1/2')).text()).toBe('tile');
  expect((await server.request('GET', '/maps/streets/10/1/3')).status).toBe(204);
});

test.each([
  ['down', 1, 'Route unavailable', /Search is unavailable/],
  ['hangs', 2, 'Route unavailable', /Search is unavailable/],
  ['a sign-in page', 3, 'Route unavailable', /Search is unavailable/],
  ['barring us', 4, /routing service refused/, /search service refused/],
  ['declining', 5, /routing service refused/, /search service refused/],
])('when a service is %s the error is clear, and towns are still found', async (kind, n, routing, search) => {
  const { api } = await server.signUp();
  fault = kind;
  const unasked = { ...trip, from: { ...trip.from, heading: n } };
  await Promise.all([
    expect(api.geo.route(unasked, { context: { timeoutMs: ROUTE_TIMEOUT_MS + 5000 } })).rejects.toThrow(
      routing,
    ),
    expect(api.geo.searchPlaces({ q: `quuxweg ${n}` })).rejects.toThrow(search),
    expect(api.geo.searchPlaces({ q: 'Zurich' })).resolves.toMatchObject({
      items: expect.arrayContaining([expect.objectContaining({ name: 'Zürich' })]),
    }),
    expect(server.request('GET', `/maps/streets/10/2/${n}`)).resolves.toMatchObject({ status: 503 }),
  ]);
});

test('30 cars that want one tile cost the service one request, which names us', async () => {
  const tile = async () => (await server.request('GET', '/maps/streets/10/1/4')).text();
  expect(new Set([...(await Promise.all(Array.from({ length: 29 }, tile))), await tile()])).toEqual(
    new Set(['tile']),
  );
  expect(asked.filter(({ path }) => path.endsWith('/10/1/4.pbf'))).toMatchObject([
    { agent: expect.stringMatching(/^car-convoy-social\/\d+\.\d+\.\d+/) },
  ]);
});

function stopsAlong(route, count) {
  const line = new RouteLine(route);
  return Array.from({ length: count }, (_, index) => {
    const { lat, lon } = line.at(((index + 1) / (count + 1)) * line.lengthM);
    return { lat, lon };
  });
}

test('a journey past a server’s limits is routed in parts, and a single leg past them is refused in words', async () => {
  const { api } = await server.signUp();
  const whole = await api.geo.route(trip);
  const routed = await api.geo.route({ ...trip, stops: stopsAlong(whole, 9) });
  expect(routed.steps.filter(({ isDrawn }) => isDrawn)).toEqual([]);
  expect(routed.distanceM).toBeCloseTo(whole.distanceM, -2);
  await expect(api.geo.route({ ...trip, to: travel(trip.from, 90, 1_600_000) })).rejects.toMatchObject({
    status: 400,
    message: expect.stringMatching(/too far.*Add a stop/),
  });
});

describe('on the public servers’ terms', () => {
  const log = createLog({ LOG_LEVEL: 'silent' });
  const publicService = (name, path) =>
    new OutsideService({
      url: `http://127.0.0.1:${standIn.address().port}/${path}`,
      terms: termsOf(`${PUBLIC_MAPS[name]}/`),
      keepForMs: 60_000,
      keepBytes: 1e6,
      userAgent: 'test',
      log,
    });
  const publicRouter = () =>
    new RoadRouter({
      log,
      clock: { now: () => new Date() },
      regions: server.services.regions,
      outside: { routing: publicService('VALHALLA_URL', 'valhalla') },
    });

  test('nine stops take two requests of at most ten locations, a second apart', async () => {
    const stops = stopsAlong(await server.services.router.route(trip), 9);
    asked.length = 0;
    const startedAt = performance.now();
    expect((await publicRouter().route({ ...trip, stops })).stopPointIndices).toHaveLength(9);
    expect(asked.map(({ status }) => status)).toEqual([200, 200]);
    expect(asked[1].at - startedAt).toBeGreaterThan(1000);
  });

  test('the search for a way round a dead end spends one more request', async () => {
    const { harbour, lighthouse } = ISLAND_PLACES;
    const out = new RouteLine(await server.services.router.route({ from: harbour, to: lighthouse }));
    const requestsOf = async (router) => {
      asked.length = 0;
      const { steps } = await router.route({ from: out.at(out.lengthM - 100), to: harbour });
      expect(steps.filter(isUTurn)).toHaveLength(1);
      return asked.length;
    };
    expect(await requestsOf(publicRouter())).toBe(2);
    // Each of the 13 may be asked again, to hold it to the car's heading.
    expect(await requestsOf(server.services.router)).toBeLessThanOrEqual(26);
  });

  test('a crowd that would queue too long is told so, and a service that says to wait is left alone', async () => {
    const router = publicRouter();
    fault = 'busy';
    const reroutes = Array.from({ length: 25 }, (_, heading) =>
      router.route({ ...trip, from: { ...trip.from, heading } }).catch(({ message }) => message),
    );
    expect(new Set(await Promise.all(reroutes))).toEqual(
      new Set(['The routing service is busy. Try again in a moment.']),
    );
    expect(asked).toHaveLength(1);
  });

  test('tiles are fetched four at a time', async () => {
    const service = publicService('TILES_URL', 'planet');
    fault = 'slow';
    await Promise.all(Array.from({ length: 20 }, (_, y) => outsideTile(service, 10, 1, y)));
    expect(Math.max(...asked.map(({ alongside }) => alongside))).toBeLessThan(4);
    expect(asked).toHaveLength(21);
  });

  test('Photon is asked only for what we cannot find, and once', async () => {
    const { regions, postal } = server.services;
    const places = new PlaceSearch({
      regions,
      postal,
      outside: { search: publicService('PHOTON_URL', 'photon') },
    });
    for (const q of ['quux', 'Zuri', 'Zurich', '12 quuxweg', '12 quuxweg']) await places.search({ q });
    expect(asked.map(({ path }) => path)).toEqual(['/photon/api?q=12+quuxweg&limit=8']);
  });
});
