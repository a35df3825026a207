import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { RouteLine, wrapDeg } from '@convoy/core';
import { driveRoute } from '@convoy/sim';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { seededRandom } from '../../test/regions';
import { copyOfFreshDataDir, scratchDir, useTestServer } from '../../test/test-server';
import { featuresAround, namesAround } from '../../test/tiles';
import { addRegion } from './regions/add-region';
import { regionsDirOf } from './regions/layout';
import { readRouteFile } from './route-files/read-route-file';
import { fromOsrm } from './routing/osrm';
import { isUTurn } from './routing/u-turns';
import { toValhallaRequest } from './routing/valhalla-request';

const DATA = process.env.REAL_DATA_DIR;
const IS_LONG = Boolean(process.env.LONG_TESTS);

describe.runIf(DATA)('real extracts', () => {
  const server = useTestServer(async () => {
    const DATA_DIR = await copyOfFreshDataDir();
    for (const name of ['andorra', 'harrisburg'])
      await addRegion(DATA_DIR, `${DATA}/regions/${name}.osm.pbf`);
    return { DATA_DIR };
  });

  async function* randomRoutes(count, seed) {
    const [andorra] = await server.services.regions.all();
    const places = (await server.services.places.within(andorra.manifest.bounds)).filter(({ name }) => name);
    const random = seededRandom(seed);
    const pick = () => places[Math.floor(random() * places.length)];
    while (count > 0) {
      const from = pick();
      const route = await server.services.router.route({ from, to: pick(), skipChecks: true });
      if (route.kind !== 'road' || route.distanceM < 1000) continue;
      count--;
      yield { from, route, line: new RouteLine(route) };
    }
  }

  test('a reroute to a place behind never starts backwards, and rarely holds a U-turn', async () => {
    const [andorra] = await server.services.regions.graphs();
    const count = IS_LONG ? 500 : 150;
    // The search for a way round has a time limit, which would make the tally depend on the machine.
    const stopwatch = vi.spyOn(performance, 'now').mockReturnValue(0);
    onTestFinished(() => stopwatch.mockRestore());
    const tally = { ours: { backwards: 0, uTurns: 0 }, plain: { backwards: 0, uTurns: 0 } };
    for await (const { from, line } of randomRoutes(count, 1)) {
      const car = line.at(line.lengthM / 2);
      const plainRequest = toValhallaRequest({
        from: { lat: car.lat, lon: car.lon },
        to: from,
        allowsUnpaved: true,
      });
      const routes = {
        ours: await server.services.router.route({ from: car, to: from, skipChecks: true }),
        plain: fromOsrm(await andorra.valhalla()('route', plainRequest, AbortSignal.timeout(8000))),
      };
      for (const [name, route] of Object.entries(routes)) {
        if (!route) continue;
        tally[name].backwards += Number(
          Math.abs(wrapDeg(new RouteLine(route).at(1).heading - car.heading)) > 120,
        );
        tally[name].uTurns += Number(route.steps.some(isUTurn));
      }
    }
    console.log(`${count} reroutes:`, JSON.stringify(tally));
    expect(tally.ours.backwards).toBe(0);
    expect(tally.ours.uTurns).toBeLessThanOrEqual(0.04 * count);
  });

  test('noisy drives all arrive, with no false reroute and no skipped turn', async () => {
    const faults = [];
    let seed = 0;
    for await (const { route } of randomRoutes(IS_LONG ? 200 : 25, 2)) {
      const outcome = await driveRoute(route, { seed: ++seed, noiseM: 10 });
      if (!outcome.hasArrived || outcome.wasOffRoute || outcome.skippedTurns.length > 0)
        faults.push({ seed, ...outcome });
    }
    expect(faults).toEqual([]);
  });

  test('18 km of hairpins up to Port de Cabús take over 20 minutes', async () => {
    const { distanceM, durationS } = await server.services.router.route({
      from: { lat: 42.545, lon: 1.5148 },
      to: { lat: 42.5464, lon: 1.4197 },
    });
    expect(distanceM).toBeCloseTo(18_200, -2);
    expect(durationS / 60).toSatisfy((minutes) => minutes > 20 && minutes < 26);
  });

  test('search finds real places as people type them', async () => {
    const { api } = await server.signUp();
    const first = async (q) => (await api.geo.searchPlaces({ q, lat: 42.5, lon: 1.52 })).items[0];
    expect((await first('pas de la casa')).name).toMatch(/Pas de la Casa/);
    expect((await first('SANT JULIA')).name).toBe('Sant Julià de Lòria');
    expect((await first('Ordnio')).name).toBe('Ordino');
    expect((await first('fuel')).kind).toBe('fuel');
    expect(await first('Carrer Major, AD300 Ordino')).toMatchObject({ name: 'Carrer Major', area: 'Ordino' });
    expect(await first('HG4M+G9 Ordino')).toMatchObject({
      lat: expect.closeTo(42.5563, 3),
      lon: expect.closeTo(1.5334, 3),
    });
    expect((await first('https://www.google.com/maps/dir/Ordino/Canillo/@42.58,1.55,12z')).name).toBe(
      'Canillo',
    );
    expect((await api.geo.placeAt(await first('Carretera Coll d’Ordino'))).place.name).toBe(
      "Carretera Coll d'Ordino",
    );
    expect((await first('barcelona')).area).toBe('Spain');
    expect((await first('300 N 2nd St, Harrisburg, PA 17101')).name).toBe('North 2nd Street');
  });

  test('a town is named once on the map, and a larger one ranks first', async () => {
    const ordino = { lat: 42.556, lon: 1.533 };
    const worldTowns = await namesAround(server, ordino, 8, 'world/towns');
    expect(['Ax-les-Thermes', 'Ordino'].filter((name) => worldTowns.includes(name))).toEqual([
      'Ax-les-Thermes',
    ]);
    const towns = await featuresAround(server, ordino, 8, 'streets/place');
    const rankOf = (name) => towns.find(({ properties }) => properties.name === name).properties.rank;
    expect(rankOf('Andorra la Vella')).toBeLessThan(rankOf('Ordino'));
  });

  test('an extract with no country boundary still drives on the right', async () => {
    const harrisburg = (await server.services.regions.graphs())[1];
    const request = toValhallaRequest({
      from: { lat: 40.2645, lon: -76.8835 },
      to: { lat: 40.29, lon: -76.82 },
    });
    const reply = await harrisburg.valhalla()('route', request, AbortSignal.timeout(8000));
    expect(new Set(reply.routes[0].legs[0].steps.map((step) => step.driving_side))).toEqual(
      new Set(['right']),
    );
  });

  test('an extract that is cut off is refused, and the regions stay as they were', async () => {
    const { DATA_DIR } = server.settings;
    const before = await readdir(regionsDirOf(DATA_DIR));
    const file = join(await scratchDir(), 'andorra.osm.pbf');
    await writeFile(file, (await readFile(`${DATA}/regions/andorra.osm.pbf`)).subarray(0, 2_900_000));
    await expect(addRegion(DATA_DIR, file)).rejects.toThrow(/damaged or cut off/);
    expect(await readdir(regionsDirOf(DATA_DIR))).toEqual(before);
  });

  test('each real route file imports within 1% of its length', async () => {
    const { files } = JSON.parse(await readFile(`${DATA}/routes/manifest.json`, 'utf8'));
    for (const { file, reference } of files) {
      const { lines, places } = readRouteFile(await readFile(`${DATA}/routes/${file}`));
      const ratio =
        lines.reduce((total, line) => total + line.distanceM, 0) /
        (reference.route_length_m + reference.track_length_m);
      expect(Math.abs(ratio - 1), file).toBeLessThan(0.01);
      expect(places, file).toHaveLength(reference.waypoints);
    }
  });
});
