import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { MAX_ROUTE_FILE_BYTES, MAX_ROUTE_FILE_POINTS } from '@convoy/contract';
import { encodePolyline, toGpx } from '@convoy/core';
import { ISLAND_PLACES, islandPoint, testIslandOsm } from '@convoy/sim';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { useIslandServer } from '../../test/regions';
import { scratchDir } from '../../test/test-server';
import { featuresAround, namesAround } from '../../test/tiles';
import { ringContains } from './atlas/plane';
import { addRegion } from './regions/add-region';
import { regionsDirOf } from './regions/layout';
import { readRouteFile } from './route-files/read-route-file';

const server = useIslandServer();
const { harbour } = ISLAND_PLACES;

test('the map names a region’s streets, and the world’s towns elsewhere', async () => {
  expect(await namesAround(server, harbour, 14, 'streets/transportation_name')).toContain('High Street');
  expect(await namesAround(server, { lat: 48.85, lon: 2.35 }, 5, 'world/towns')).toContain('Paris');
  expect((await server.request('GET', '/maps/streets/3/8/0')).status).toBe(404);
});

test('a tile is cut once, and then served from the disk', async () => {
  await namesAround(server, harbour, 12, 'streets/place');
  const folder = join(server.settings.DATA_DIR, 'tile-cache');
  const kept = (await readdir(folder, { recursive: true })).find((name) => name.includes('streetTile-12-'));
  await writeFile(join(folder, kept), gzipSync(''));
  expect(await namesAround(server, harbour, 12, 'streets/place')).toEqual([]);
});

test('the sea is drawn beyond the coast, and not inland', async () => {
  expect(await namesAround(server, islandPoint(-12_000, 0), 14, 'streets/water')).toHaveLength(1);
  const waters = await featuresAround(server, harbour, 9, 'streets/water');
  const rings = waters.find(({ properties }) => properties.class === 'ocean').geometry.coordinates;
  expect(rings.map((ring) => ringContains(ring.flat(), [harbour.lon, harbour.lat]))).toEqual([true, true]);
});

test('a broken extract leaves the regions alone, and a good one is used with no restart', async () => {
  const { DATA_DIR } = server.settings;
  const file = join(await scratchDir(), 'test-island.osm');
  const before = await readdir(regionsDirOf(DATA_DIR));
  for (const [content, message] of [
    [testIslandOsm().slice(0, 90_000), /damaged or cut off/],
    ['<html>Not found</html>', /not an OpenStreetMap extract/],
    ['', /not an OpenStreetMap extract/],
  ]) {
    await writeFile(file, content);
    await expect(addRegion(DATA_DIR, file)).rejects.toThrow(message);
  }
  expect(await readdir(regionsDirOf(DATA_DIR))).toEqual(before);

  await writeFile(join(regionsDirOf(DATA_DIR), 'left-here.osm.pbf'), '');
  await writeFile(file, testIslandOsm().replaceAll('High Street', 'Low Street'));
  await addRegion(DATA_DIR, file, { name: 'Twin' });
  expect((await server.signedOut.geo.coverage()).regions).toHaveLength(2);
  expect(await namesAround(server, harbour, 14, 'streets/transportation_name')).toContain('Low Street');
  expect(await namesAround(server, harbour, 14, 'streets/transportation_name')).not.toContain('High Street');
});

describe('route files', () => {
  const path = [
    { lat: 46, lon: 8 },
    { lat: 46.01, lon: 8 },
  ];
  const gpx = toGpx('Col de l’Iseran & <back>', path, [{ name: 'Café', ...path[0] }]);
  const kml =
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Placemark><name>Café</name><MultiGeometry><LineString><coordinates>8,46,0\n 8,46.01,0</coordinates></LineString><Point><coordinates>8,46</coordinates></Point></MultiGeometry></Placemark></kml>';
  const send = async (bytes) => {
    const body = new FormData();
    body.append('file', new Blob([bytes]), 'ROUTE.GPX');
    const response = await server.request('POST', '/routes/import', {
      token: (await server.signUp()).token,
      body,
    });
    return { status: response.status, ...(await response.json()) };
  };

  test.each(
    Object.entries({
      gpx,
      'GPX with a mark, CRLF and a blank first line': `\uFEFF\r\n${gpx.replaceAll('\n', '\r\n')}`,
      'UTF-16': Buffer.from(`\uFEFF${gpx}`, 'utf16le'),
      'big-endian UTF-16': Buffer.from(`\uFEFF${gpx}`, 'utf16le').swap16(),
      'Latin-1': Buffer.from(gpx.replace('UTF-8', 'ISO-8859-1').replace('’', "'"), 'latin1'),
      'GPX in capitals': gpx.replace(/<\/?\w+| (lat|lon)=/g, (name) => name.toUpperCase()),
      'GPX with decimal commas': gpx.replace(/(?<=(lat|lon)="\d+)\./g, ','),
      'a Garmin route': gpx.replace(
        /<trk>.*<\/trk>/s,
        '<rte xmlns:gpxx="urn:garmin"><rtept lat="46" lon="8"><extensions><gpxx:rpt lat="46.01" lon="8"/></extensions></rtept></rte>',
      ),
      kml,
      'KML with a prefix': kml.replace(/<(\/?)/g, '<$1kml:').replace('xmlns', 'xmlns:kml'),
      'KML with spaces after its commas': kml.replaceAll(',', ', '),
      kmz: zipSync({ 'files/legend.kml': strToU8('<kml/>'), 'DOC.KML': strToU8(kml) }),
    }),
  )('%s is read', (_name, bytes) => {
    const { lines, places } = readRouteFile(Buffer.from(bytes));
    expect(lines.map(({ polyline }) => polyline)).toEqual([encodePolyline(path)]);
    expect(places).toEqual([{ name: 'Café', ...path[0] }]);
  });

  test('a name survives export and import as text', async () => {
    expect(await send(gpx)).toMatchObject({ status: 200, lines: [{ name: 'Col de l’Iseran & <back>' }] });
  });

  test.each([
    [gpx.slice(0, -30), 400, /cut off/],
    ['%PDF-1.4', 400, /not a GPX, KML or KMZ/],
    [gpx.replace('46.010000', '146'), 400, /not on Earth/],
    [gpx.replace('46.010000', 'N46'), 400, /cannot be read: lat="N46"/],
    ['<kml><NetworkLink><Link><href>map.kml</href></Link></NetworkLink></kml>', 400, /only links to a map/],
    [`<gpx>${'<wpt/>'.repeat(MAX_ROUTE_FILE_POINTS + 1)}</gpx>`, 400, /at most 200,000 points/],
    [zipSync({ 'doc.kml': new Uint8Array(MAX_ROUTE_FILE_BYTES + 1) }), 400, /Unzipped/],
    [new Uint8Array(MAX_ROUTE_FILE_BYTES + 1), 413, /at most 20 MB/],
  ])('bad file %# is refused with its cause', async (bytes, status, message) => {
    expect(await send(bytes)).toMatchObject({ status, message: expect.stringMatching(message) });
  });
});
