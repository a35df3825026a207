import { spawn } from 'node:child_process';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, readFile, rename, rm, truncate, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { distanceM } from '@convoy/core';
import { ISLAND_PLACES, islandPoint } from '@convoy/sim';
import { extract } from 'tar';
import { afterAll, afterEach, beforeAll, describe, expect, inject, onTestFinished, test, vi } from 'vitest';
import { BORDER_LON, BORDER_TOWNS, borderExtract, borderland, osmXml } from '../../../test/osm-maps';
import { scratchDir, useTestServer } from '../../../test/test-server';
import { featuresAround, namesAround } from '../../../test/tiles';
import { progressBar } from '../../cli/region';
import { shapesOfGeoJson } from '../atlas/geojson';
import { ringContains } from '../atlas/plane';
import { addRegion } from './add-region';
import { MAX_EXTRACT_BYTES, THREAD_FROM_BYTES } from './build-region';
import { regionsDirOf } from './layout';
import { listRegions, removeRegions, updateRegions } from './manage-regions';
import { zoneForValhalla } from '../valhalla/merged-zones';
import { Regions } from './regions';
import { timeZoneBoxes } from '../valhalla/time-zones';
import { openValhalla } from '../valhalla/valhalla';

const server = useTestServer();
const { west, east } = BORDER_TOWNS;
const border = { lat: 16.69, lon: BORDER_LON };
let api, dataDir, folder, joinedIn;
beforeAll(async () => {
  [{ api }, dataDir, folder] = [await server.signUp(), server.settings.DATA_DIR, await scratchDir()];
  joinedIn = await scratchDir();
  await addRegion(joinedIn, await bothSides(joinedIn));
});
afterEach(async () => {
  await rm(regionsDirOf(dataDir), { recursive: true, force: true });
  expect(await server.services.regions.graphs()).toEqual([]);
});

const bothSides = (dir = folder) => Promise.all(['west', 'east'].map((side) => borderExtract(dir, side)));
const copyRegions = (from, to, filter) =>
  cp(regionsDirOf(from), regionsDirOf(to), { recursive: true, filter });
const kindOfRoute = async (from, to) => (await api.geo.route({ from, to })).kind;
const westEnd = { ...west, lon: 98.45 };

async function isSea(point, zoom) {
  const seas = await featuresAround(server, point, zoom, 'streets/water');
  return seas
    .flatMap(({ geometry }) => shapesOfGeoJson(geometry))
    .some((rings) => rings.filter((ring) => ringContains(ring, [point.lon, point.lat])).length === 1);
}

describe('neighbours', () => {
  test('added months apart make one road network, one map and one search', async () => {
    const southEast = { lat: 16.64, lon: 98.56 };
    await addRegion(dataDir, await borderExtract(folder, 'west'));
    expect(await kindOfRoute(west, east)).toBe('direct');
    expect(await namesAround(server, border, 10, 'streets/place')).not.toContain('Eastgate');

    const lines = await addRegion(dataDir, await borderExtract(folder, 'east', borderland(true)));
    expect(lines).toContain('East and West are joined.');
    const route = await api.geo.route({ from: west, to: east });
    expect(route).toMatchObject({ kind: 'road', distanceM: expect.closeTo(distanceM(west, east), -2) });
    expect((await namesAround(server, border, 10, 'streets/place')).sort()).toEqual([
      'Eastgate',
      'Halfway',
      'Westgate',
    ]);
    const names = await namesAround(server, border, 14, 'streets/transportation_name');
    expect(names.filter((name) => name === 'Border Bridge')).toHaveLength(1);
    const roads = (await featuresAround(server, border, 14, 'streets/transportation')).flatMap(
      ({ geometry }) => shapesOfGeoJson(geometry).flat(),
    );
    for (const lon of [98.504, 98.508, 98.517, 98.523])
      expect(
        roads.some((line) => line[0] < lon && line.at(-2) > lon),
        `the road at ${lon}`,
      ).toBe(true);
    for (const zoom of [8, 11, 14])
      expect([await isSea(southEast, zoom), await isSea({ ...southEast, lon: 98.5 }, zoom)]).toEqual([
        false,
        true,
      ]);
    expect((await api.geo.searchPlaces({ q: 'last fuel', ...border })).items).toHaveLength(1);
    expect((await api.geo.placesAlong({ polyline: route.polyline, kind: 'fuel' })).items).toHaveLength(1);
  });

  test('added at the same moment are joined, each with its own country’s side of the road and time zone', async () => {
    await Promise.all((await bothSides()).map((file) => addRegion(dataDir, file)));
    const { steps } = await api.geo.route({ from: { ...west, lat: 16.7 }, to: { ...east, lat: 16.7 } });
    const sideOf = (name) => (steps.find((step) => step.name === name).isLeftHand ? 'left' : 'right');
    expect([sideOf('Mill Lane'), sideOf('Temple Lane')]).toEqual(['right', 'left']);
    const [graph, ...others] = await server.services.regions.graphs();
    const located = await openValhalla(graph.dir).locate({ locations: [west, east], verbose: true });
    expect(located.map(({ nodes }) => nodes[0].administrative.time_zone_name)).toEqual([
      'Asia/Yangon',
      'Asia/Bangkok',
    ]);
    expect(others).toEqual([]);
  });

  test('are listed, updated and removed, and what stays keeps its routes', async () => {
    await copyRegions(joinedIn, dataDir);
    expect((await listRegions(dataDir))[0]).toMatch(
      /^East: 1 MB, added 20.*east\.osm\n {2}Joined with West$/s,
    );
    await borderExtract(joinedIn, 'east', [
      ...borderland(),
      [{ amenity: 'cafe', name: 'Fresh Brew' }, [16.6903, 98.55]],
    ]);
    expect(await updateRegions(dataDir, [])).toEqual([
      'West is up to date.',
      expect.stringContaining('Added East'),
      'East and West are joined.',
    ]);
    expect((await api.geo.searchPlaces({ q: 'coffee', ...border })).items[0].name).toBe('Fresh Brew');
    expect(await kindOfRoute(west, east)).toBe('road');

    await expect(removeRegions(dataDir, ['north'])).rejects.toThrow('There are: East, West.');
    expect(await removeRegions(dataDir, [' EAST'])).toEqual(['Removed East.']);
    expect([await kindOfRoute(west, east), await kindOfRoute(west, westEnd)]).toEqual(['direct', 'road']);
    expect(await namesAround(server, border, 10, 'streets/place')).not.toContain('Eastgate');
  });

  test('that were built elsewhere are used once their copy is complete, and either folder can be deleted', async () => {
    // Moved, so that nothing is left at the path where they were built.
    const laptop = await scratchDir();
    await rename(regionsDirOf(joinedIn), regionsDirOf(laptop));
    onTestFinished(() => rename(regionsDirOf(laptop), regionsDirOf(joinedIn)));
    const copy = (filter) => copyRegions(laptop, dataDir, filter);
    await copy((file) => !/atlas\.sqlite|\.gph/.test(file));
    expect((await api.geo.coverage()).regions).toEqual([]);
    expect((await listRegions(dataDir))[0]).toContain('Some of its files are missing');
    await copy((file) => !file.endsWith('.gph'));
    expect(await namesAround(server, border, 10, 'streets/place')).toEqual([]);
    expect(await kindOfRoute(west, east)).toBe('direct');
    await copy(() => true);
    expect(await kindOfRoute(west, east)).toBe('road');
    await rm((await server.services.regions.all())[0].dir, { recursive: true });
    expect([await kindOfRoute(west, east), await kindOfRoute(west, westEnd)]).toEqual(['direct', 'road']);
  });

  test('whose ids mean different things, as after renumbering, are kept apart', async () => {
    const roadAt = (lat) => `<osm><node id="1" lat="${lat}" lon="10"/><node id="2" lat="${lat}" lon="10.1"/>
      <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="primary"/></way></osm>`;
    const files = [join(folder, 'one.osm'), join(folder, 'two.osm')];
    await Promise.all(files.map((file, index) => writeFile(file, roadAt(10 + index / 100))));
    await addRegion(dataDir, files);
    expect(await server.services.regions.graphs()).toHaveLength(2);
  });
});

test.each([
  [42.51, 1.52, 'Europe/Andorra'],
  [42.047, -8.644, 'Europe/Madrid'],
  [42.027, -8.643, 'Europe/Lisbon'],
  [17.97, 102.61, 'Asia/Vientiane'],
  [21.03, 105.85, /Asia\/(Saigon|Ho_Chi_Minh)/],
  [36.16, -86.78, 'America/Chicago'],
  [35.96, -83.92, 'America/New_York'],
])('the time zone at %d, %d is %s', (lat, lon, timeZone) => {
  expect(timeZoneBoxes([lon, lat, lon + 0.001, lat + 0.001])[0].timeZone).toMatch(timeZone);
});

describe('downloads', () => {
  const body = Buffer.from(osmXml(borderland()));
  const listed = [
    ['bayern', 'Bayern', 'europe/germany/bayern'],
    ['us/north-carolina', 'us/north-carolina', 'north-america/us/north-carolina'],
    ['us/south-carolina', 'us/south-carolina', 'north-america/us/south-carolina'],
    ['us/georgia', 'us/georgia', 'north-america/us/georgia'],
    ['georgia', 'Georgia', 'europe/georgia', ['GE']],
    ['austria', 'Austria', 'europe/austria', ['AT']],
  ];
  let origin, asked, edition, misbehave;
  // It answers as Geofabrik documents its index, and as HTTP defines ranges.
  const geofabrik = createServer(({ url, headers }, response) => {
    if (url === '/index-v1-nogeom.json') {
      const features = listed.map(([id, name, path, countries]) => ({
        properties: {
          id,
          name,
          'iso3166-1:alpha2': countries,
          urls: { pbf: `${origin}/${path}-latest.osm.pbf` },
        },
      }));
      return response.end(JSON.stringify({ type: 'FeatureCollection', features }));
    }
    const from = headers['if-range'] === edition ? parseInt(headers.range.slice(6)) : 0;
    asked.push({ url, from });
    response.writeHead(from ? 206 : 200, { etag: edition, 'content-length': body.length - from });
    return misbehave ? misbehave(response, from) : response.end(body.subarray(from));
  });
  const breakAt = (endOf) => (response, from) =>
    response.write(body.subarray(from, endOf(from)), () => setTimeout(() => response.destroy(), 100));
  const reset = () => void ([asked, edition, misbehave] = [[], '"monday"', null]);
  const add = (name) => addRegion(dataDir, name, { geofabrikUrl: origin });
  beforeAll(async () => {
    await once(geofabrik.listen(0, '127.0.0.1'), 'listening');
    origin = `http://127.0.0.1:${geofabrik.address().port}`;
    reset();
  });
  afterEach(reset);
  afterAll(() => geofabrik.close().closeAllConnections());

  test.each([
    ['bavaria', '/europe/germany/bayern-latest.osm.pbf'],
    ['europe/germany/bayern', '/europe/germany/bayern-latest.osm.pbf'],
    [' North Carolina', '/north-america/us/north-carolina-latest.osm.pbf'],
    ['us/georgia', '/north-america/us/georgia-latest.osm.pbf'],
    ['Österreich', '/europe/austria-latest.osm.pbf'],
  ])('“%s” is found in the index, and the disk is checked before it is fetched', async (name, url) => {
    const options = { geofabrikUrl: origin, reserveBytes: 1e18 };
    await expect(addRegion(dataDir, name, options)).rejects.toThrow(/needs about 1 MB of disk/);
    expect(asked).toEqual([{ url, from: 0 }]);
    expect(await readdir(regionsDirOf(dataDir))).toEqual([]);
  });

  test.each([
    ['bavria', /no extract named bavria. Did you mean:\n {2}europe\/germany\/bayern/],
    ['carolina', /north-carolina.*\n.*south-carolina/],
    ['georgia', /several.*\n {2}north-america\/us\/georgia.*\n {2}europe\/georgia/],
    ['xyzzy', /They are listed at http/],
    ['missing.osm.pbf', /There is no file at/],
  ])('“%s” fetches nothing, and says what there is', async (name, message) => {
    await expect(add(name)).rejects.toThrow(message);
    expect(asked).toEqual([]);
  });

  test('one that breaks goes on from where it stopped, and is fetched again only for a new edition', async () => {
    misbehave = breakAt((from) => from + 1000);
    expect((await add('bavaria'))[0]).toMatch(/^Added Bavaria/);
    expect(asked.map(({ from }) => from).slice(0, 3)).toEqual([0, 1000, 2000]);
    misbehave = null;
    expect(await updateRegions(dataDir, ['bavaria'])).toEqual(['Bavaria is up to date.']);
    edition = '"tuesday"';
    expect((await updateRegions(dataDir, ['bavaria']))[0]).toMatch(/^Added Bavaria/);
    expect((await add('europe/germany/bayern'))[0]).toMatch(/^Added Bayern/);
    expect(await readdir(regionsDirOf(dataDir))).toHaveLength(1);
  });

  test('after one that stays broken, the next command goes on, or starts again if the edition is new', async () => {
    misbehave = breakAt(() => 1000);
    await expect(add('bavaria')).rejects.toThrow(/Run the command again/);
    const asLeft = await scratchDir();
    await copyRegions(dataDir, asLeft);
    for (const [dir, next, from] of [
      [dataDir, '"monday"', 1000],
      [asLeft, '"tuesday"', 0],
    ]) {
      [edition, misbehave] = [next, null];
      await addRegion(dir, 'bavaria', { geofabrikUrl: origin });
      expect(asked.at(-1).from).toBe(from);
      expect(await readdir(regionsDirOf(dir))).toHaveLength(1);
    }
  });

  test.each(['SIGINT', 'SIGKILL'])('a command that gets %s leaves nothing behind', async (signal) => {
    const started = new Promise(
      (resolve) => (misbehave = (response) => response.write(body.subarray(0, 9), resolve)),
    );
    const cli = fileURLToPath(new URL('../../cli/region.ts', import.meta.url));
    // Without the other commands, which load the whole server.
    const program = `(await import(process.argv[1])).regionCommand.parseAsync(['add', 'bavaria'], { from: 'user' })
      .catch(({ message }) => console.error(message))`;
    const command = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', program, cli], {
      env: { ...process.env, DATA_DIR: dataDir, GEOFABRIK_URL: origin },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    const exited = once(command, 'exit');
    await Promise.race([started, exited]);
    expect(await readdir(regionsDirOf(dataDir))).toHaveLength(1);
    command.kill(signal);
    await exited;
    await expect.poll(() => readdir(regionsDirOf(dataDir))).toEqual([]);
  });
});

test('Valhalla is started again after a crash, and ended when other roads replace its own', async () => {
  const started = [];
  const note = (news) => started.push(news.process);
  subscribe('child_process', note);
  onTestFinished(() => unsubscribe('child_process', note));
  await copyRegions(joinedIn, dataDir);
  expect(await kindOfRoute(west, east)).toBe('road');

  const [graph] = await server.services.regions.graphs();
  started[0].kill('SIGKILL');
  await expect(openValhalla(graph.dir).locate({ locations: [west] })).rejects.toThrow('Valhalla stopped');
  expect(await kindOfRoute(west, east)).toBe('road');
  const ended = once(started[1], 'exit');

  await rm(regionsDirOf(dataDir), { recursive: true });
  await cp(inject('islandRegionsDir'), regionsDirOf(dataDir), { recursive: true });
  expect(await kindOfRoute(ISLAND_PLACES.harbour, ISLAND_PLACES.eastTown)).toBe('road');
  expect(await ended).toEqual([null, 'SIGKILL']);
});

test('a build that is called off while Valhalla runs changes nothing', async () => {
  const stopping = new AbortController();
  const onProgress = (stage, fraction) => stage === 'Building roads' && fraction > 0 && stopping.abort();
  const file = await borderExtract(folder, 'west');
  await expect(addRegion(dataDir, file, { onProgress, signal: stopping.signal })).rejects.toThrow(/aborted/);
  expect(await readdir(regionsDirOf(dataDir))).toEqual([]);
});

test('what a power cut left is cleared when the server starts', async () => {
  await mkdir(join(regionsDirOf(dataDir), '.building-abc/roads'), { recursive: true });
  await new Regions(dataDir).all();
  expect(await readdir(regionsDirOf(dataDir))).toEqual([]);
});

test('a large extract reports each stage, or why it is refused', async () => {
  const [file, stages] = [join(folder, 'large.osm'), new Set()];
  const add = async (drawn) => {
    await writeFile(file, osmXml(drawn).padEnd(THREAD_FROM_BYTES));
    return addRegion(dataDir, file, { onProgress: (stage) => stages.add(stage) });
  };
  await expect(add([])).rejects.toThrow('The extract of Large holds no roads');
  await add(borderland());
  expect([...stages]).toEqual(['Reading Large', 'Indexing places', 'Building roads']);
  expect(await kindOfRoute(west, east)).toBe('road');
});

test('an extract over the limit is refused before it is read', async () => {
  const file = join(folder, 'europe.osm.pbf');
  await writeFile(file, '');
  await truncate(file, MAX_EXTRACT_BYTES + 1e8);
  await expect(addRegion(dataDir, file)).rejects.toThrow(
    'Europe is 1.6 GB, and an extract can be at most 1.5 GB',
  );
});

test('progress gives the time that a stage has left', () => {
  const now = vi.spyOn(performance, 'now');
  onTestFinished(() => now.mockRestore());
  const lines = [];
  const report = progressBar({ isTTY: false, write: (line) => lines.push(line) });
  for (const [seconds, fraction] of [
    [0, 0],
    [1, 0.01],
    [60, 0.25],
    [180, 0.9],
  ]) {
    now.mockReturnValue(1000 * seconds);
    report('Reading', fraction);
  }
  expect(lines).toEqual([
    'Reading…\n',
    'Reading: 25%, about 3 min left\n',
    'Reading: 90%, about 20 s left\n',
  ]);
});

test('a region of format 1 is migrated, and keeps its map, routes and search', async () => {
  const { harbour, eastTown } = ISLAND_PLACES;
  const file = fileURLToPath(new URL('../../../test/fixtures/region-format-1.tar.gz', import.meta.url));
  await mkdir(regionsDirOf(dataDir));
  await extract({ file, cwd: regionsDirOf(dataDir) });
  const before = await readdir(regionsDirOf(dataDir), { recursive: true });
  await expect(removeRegions(dataDir, [], { signal: AbortSignal.abort() })).rejects.toThrow(
    /Test Island could not be migrated.*is unchanged/,
  );
  expect(await readdir(regionsDirOf(dataDir), { recursive: true })).toEqual(before);

  expect(await kindOfRoute(harbour, eastTown)).toBe('road');
  for (const [q, name] of [
    ['5 high st', '5 High Street'],
    ['gaskte bay', 'Gasket Bay'],
    ['petrol', 'Pinion Fuel'],
  ])
    expect((await api.geo.searchPlaces({ q, ...harbour })).items[0].name).toBe(name);
  for (let zoom = 8; zoom <= 14; zoom++) {
    const towns = await namesAround(server, harbour, zoom, 'streets/place');
    expect(
      towns.filter((name) => name === harbour.name),
      `zoom ${zoom}`,
    ).toHaveLength(1);
    expect([await isSea(islandPoint(-12_000, 0), zoom), await isSea(harbour, zoom)]).toEqual([true, false]);
  }
  expect(await namesAround(server, harbour, 14, 'streets/transportation_name')).toContain('High Street');
  expect(await listRegions(dataDir)).toEqual([
    expect.stringMatching(/^Test Island.*kept no extract. Add it again/s),
  ]);
  const [{ dir }, ...others] = await server.services.regions.all();
  expect(JSON.parse(await readFile(join(dir, 'region.json'), 'utf8'))).toMatchObject({
    format: 2,
    isFictional: true,
  });
  expect([others, existsSync(join(dir, 'tiles'))]).toEqual([[], false]);

  await addRegion(dataDir, await borderExtract(folder, 'west'));
  expect(await kindOfRoute(harbour, eastTown)).toBe('road');
});

test('Valhalla takes every time zone, under a name that keeps the same time', async () => {
  const zones = Intl.supportedValuesOf('timeZone');
  const clocksIn = (timeZone) =>
    ['2027-01-15', '2027-07-15'].map((day) => new Date(day).toLocaleString('en', { timeZone }));
  for (const zone of zones.filter((each) => zoneForValhalla(each) !== each))
    expect(clocksIn(zoneForValhalla(zone)), zone).toEqual(clocksIn(zone));
  vi.resetModules();
  vi.doMock('../valhalla/time-zones', () => ({
    timeZoneBoxes: (bounds) => zones.map((timeZone) => ({ timeZone, bounds })),
  }));
  onTestFinished(() => (vi.doUnmock('../valhalla/time-zones'), vi.resetModules()));
  await (await import('./add-region')).addRegion(dataDir, await borderExtract(folder, 'west'));
  expect(await kindOfRoute(west, westEnd)).toBe('road');
});

test('where Valhalla is not installed a region gives its map and search, and says what is missing', async () => {
  vi.resetModules();
  vi.doMock('../../runtime/paths', async (original) => ({
    ...(await original()),
    packageEntryDir: (name) => {
      throw new Error(`Cannot find module '${name}'`);
    },
  }));
  onTestFinished(() => (vi.doUnmock('../../runtime/paths'), vi.resetModules()));
  const lines = await (await import('./add-region')).addRegion(dataDir, await borderExtract(folder, 'west'));
  expect(lines.join(' ')).toMatch(/Valhalla has no build.*VALHALLA_URL/);
  expect(await namesAround(server, west, 14, 'streets/transportation_name')).toContain('West Road');
  expect((await api.geo.searchPlaces({ q: 'mill lane', ...west })).items[0].name).toBe('Mill Lane');
  expect(await kindOfRoute(west, westEnd)).toBe('direct');
  await updateRegions(dataDir, []);
  expect(await kindOfRoute(west, westEnd)).toBe('road');
});
