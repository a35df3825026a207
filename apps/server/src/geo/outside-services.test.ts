import { once } from 'node:events';
import { createServer } from 'node:http';
import { dirname } from 'node:path';
import { json } from 'node:stream/consumers';
import { ROUTE_TIMEOUT_MS } from '@convoy/contract';
import { ISLAND_PLACES } from '@convoy/sim';
import { afterAll, afterEach, expect, inject, test } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { Regions } from './regions/regions';

// The stand-in answers as each service documents. Its Valhalla is the real engine behind the service's HTTP interface.
let fault = null;
const asked = [];
const standIn = createServer(async (request, response) => {
  const url = new URL(request.url, `http://${request.headers.host}`);
  const reply = (status, body) =>
    response.writeHead(status).end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
  asked.push(url.pathname + url.search);
  if (fault === 'hangs') return;
  if (fault === 'down') return reply(503, {});
  if (url.pathname === '/valhalla/route') {
    const route = await (await island.graphs())[0].valhalla()(
      'route',
      await json(request),
      AbortSignal.timeout(5000),
    );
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
      country: 'Switzerland',
    };
    return reply(200, {
      type: 'FeatureCollection',
      features: [{ type: 'Feature', geometry: { type: 'Point', coordinates: [8, 46.3] }, properties }],
    });
  }
  if (url.pathname === '/planet')
    return reply(200, { tilejson: '3.0.0', tiles: [`${url.origin}/planet/v1/{z}/{x}/{y}.pbf`] });
  return url.pathname === '/planet/v1/10/1/2.pbf' ? reply(200, Buffer.from('tile')) : reply(404, {});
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
afterEach(() => void (fault = null));
afterAll(() => standIn.close().closeAllConnections());
const trip = { from: ISLAND_PLACES.harbour, to: ISLAND_PLACES.eastTown };

test('routes, search and tiles come from the servers that are set', async () => {
  const { api } = await server.signUp();
  expect((await api.geo.route(trip)).kind).toBe('road');
  expect((await api.geo.route({ ...trip, to: { lat: 46, lon: 8 } })).kind).toBe('direct');
  expect((await api.geo.searchPlaces({ q: '12 quuxweg', lat: 46.123456, lon: 8 })).items[0]).toMatchObject({
    name: '12 Quuxweg',
    kind: 'address',
    area: 'Brig, Switzerland',
  });
  expect(asked.at(-1)).toContain('lat=46.12&');
  expect(await (await server.request('GET', '/maps/streets/10/1/2')).text()).toBe('tile');
  expect((await server.request('GET', '/maps/streets/10/1/3')).status).toBe(204);
});

test.each(['down', 'hangs'])(
  'when a service is %s the error is clear, and towns are still found',
  async (kind) => {
    const { api } = await server.signUp();
    fault = kind;
    await Promise.all([
      expect(api.geo.route(trip, { context: { timeoutMs: ROUTE_TIMEOUT_MS + 5000 } })).rejects.toThrow(
        'Route unavailable',
      ),
      expect(api.geo.searchPlaces({ q: 'quuxweg' })).rejects.toThrow(/Search is unavailable/),
      expect(api.geo.searchPlaces({ q: 'Zurich' })).resolves.toMatchObject({
        items: expect.arrayContaining([expect.objectContaining({ name: 'Zürich' })]),
      }),
      expect(server.request('GET', '/maps/streets/10/1/2')).resolves.toMatchObject({ status: 503 }),
    ]);
  },
);
