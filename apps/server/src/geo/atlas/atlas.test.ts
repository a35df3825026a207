import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { tileAt } from '@convoy/core';
import { VectorTile } from '@mapbox/vector-tile';
import fc from 'fast-check';
import { PbfReader } from 'pbf';
import { expect, inject, test } from 'vitest';
import { NodeStore } from '../osm/node-store';
import { pbfBlocks } from '../osm/read-pbf';
import { OsmPbfWriter } from '../osm/write-pbf';
import { findByName } from '../search/find-by-name';
import { bestHits, hitsOf } from '../search/ranking';
import { typedWordsOf } from '../search/typed-words';
import { cutTile } from '../tiles/cut-tile';
import { readAtlas, writeAtlas } from './atlas';
import { projected, TILE_UNITS } from './cells';
import { ringContains, squaredDistance } from './plane';

const RUNS = { seed: 1, numRuns: process.env.LONG_TESTS ? 1000 : 40 };
const freshFile = () => join(inject('scratchDir'), crypto.randomUUID());
const share = fc.integer({ min: 0, max: 1e6 }).map((value) => value / 1e6);
const ids = fc.uniqueArray(
  fc.oneof(fc.integer({ min: -70_000, max: 200_000 }), fc.integer({ min: 0, max: 2 ** 34 })),
);

test('an .osm.pbf file reads back as it was written', () => {
  const tags = fc.dictionary(fc.stringMatching(/^[a-z:]{1,9}$/), fc.string({ unit: 'grapheme' }), {
    minKeys: 1,
  });
  const id = fc.integer({ min: 1, max: 2 ** 34 });
  const degreesE7 = fc.integer({ min: -18e8, max: 18e8 });
  const member = fc.record({ type: fc.constantFrom('node', 'way'), ref: id, role: fc.string() });
  const of = (type, more) => fc.array(fc.record({ type: fc.constant(type), id, tags, ...more }));
  const lists = fc.tuple(
    of('node', { latE7: degreesE7, lonE7: degreesE7, tags: fc.option(tags) }),
    of('way', { refs: ids }),
    of('relation', { members: fc.array(member) }),
  );
  const roundTrip = fc.property(lists, (byType) => {
    const writer = new OsmPbfWriter(freshFile()).writeHeader();
    for (const element of byType.flat()) writer.add(element);
    writer.flush();
    expect(pbfBlocks(writer.file).flatMap((block) => [...block()])).toEqual(byType.flat());
  });
  fc.assert(roundTrip, RUNS);
});

test('the node store finds every node that it was given, and no other', () => {
  const findsAll = fc.property(ids, ids, (given, others) => {
    const store = new NodeStore();
    given.toSorted((a, b) => a - b).forEach((id) => store.add({ id, latE7: id % 1e8, lonE7: 1e7 }));
    for (const id of [...given, ...others, ...given.map((each) => each + 1)])
      expect(store.runsOf([id])).toEqual(given.includes(id) ? [[1, (id % 1e8) / 1e7]] : []);
  });
  fc.assert(findsAll, RUNS);
});

test('the node store gives back the marked nodes of many pages', () => {
  const store = new NodeStore();
  const nodeOf = (id) => ({ type: 'node', id, latE7: 1 - id, lonE7: 7 * id, tags: null });
  for (let id = 1; id <= 140_000; id++) store.add(nodeOf(id));
  const wanted = [1, 32, 33, 65_535, 65_536, 65_537, 70_000, 140_000];
  store.mark(wanted, 0);
  store.mark([2, 33], 1);
  const marked = [];
  expect([...store.visitMarked(0, (node) => marked.push(node))]).toHaveLength(3);
  expect(marked).toEqual(wanted.map(nodeOf));
});

test('at any zoom, a tile shows water just where a lake with an island has it', async () => {
  const style = { layer: 'water', geometry: 'polygon', minZoom: 9, properties: {} };
  const radii = fc.array(share, { minLength: 8, maxLength: 40 });
  const probes = fc.array(fc.tuple(share, share, fc.integer({ min: 9, max: 14 })), {
    minLength: 20,
    maxLength: 20,
  });
  const ringOf = (shares, leastDeg, turn) =>
    [...shares.keys(), 0].flatMap((index) => {
      const [angle, radius] = [(turn * 2 * Math.PI * index) / shares.length, leastDeg * (1 + shares[index])];
      return [11.25 + radius * Math.cos(angle), 47 + radius * Math.sin(angle)];
    });
  const isWet = (rings, point) => rings.filter((ring) => ringContains(ring, point)).length % 2 === 1;
  const agrees = fc.asyncProperty(
    radii,
    radii,
    fc.constantFrom(1, -1),
    probes,
    async (shore, island, turn, points) => {
      const [file, lake] = [freshFile(), [ringOf(shore, 0.15, turn), ringOf(island, 0.05, 1)]];
      await writeAtlas(file, ({ shapes }) => shapes.add(style, lake));
      for (const [across, up, zoom] of points) {
        const [lon, lat] = [10.95 + 0.6 * across, 46.7 + 0.6 * up];
        const corner = tileAt({ lat, lon }, zoom);
        const inTile = (line) =>
          projected(line).map((value, at) => value / 2 ** (14 - zoom) - corner[at & 1] * TILE_UNITS);
        const [point, exact] = [inTile([lon, lat]), lake.map(inTile)];
        const isAtShore = exact.some((ring) =>
          ring.some(
            (_, at) => at > 0 && at % 2 === 0 && squaredDistance(...point, ring, at - 2, at) < 12 ** 2,
          ),
        );
        const tile = readAtlas(file, ({ shapes }) => cutTile(shapes.inTile(zoom, ...corner), zoom));
        const drawn = tile
          ? new VectorTile(new PbfReader(gunzipSync(tile))).layers.water.feature(0).loadGeometry()
          : [];
        const rings = drawn.map((ring) => ring.flatMap(({ x, y }) => [x, y]));
        if (!isAtShore) expect(isWet(rings, point)).toBe(isWet(exact, point));
      }
    },
  );
  await fc.assert(agrees, RUNS);
});

test('among thousands of namesakes, search finds the nearest, the one in a named town, and a far city', async () => {
  const place = (name, kind, lat, area, weight = 2) => ({
    name,
    kind,
    lat,
    lon: 11,
    area,
    aliases: '',
    weight,
  });
  const streets = Array.from({ length: 3000 }, (_, index) =>
    place('Hauptstraße', 'street', 40 + index / 200, index === 2900 ? 'Füssen' : `Dorf ${index}`),
  );
  const file = freshFile();
  const all = [...streets, place('Hauptstadt', 'town', 54, '', 6), place('Hau', 'town', 48, '', 4)];
  await writeAtlas(file, ({ places }) => [...places.write(all)]);
  const near = { lat: 47.5, lon: 11 };
  const search = (q) =>
    readAtlas(file, ({ places }) => findByName(places, { typed: typedWordsOf(q), near, typosBelow: 1 }));
  const first = (q) => bestHits(hitsOf(search(q), near))[0].place;
  for (const q of ['hauptstr', 'Hauptstra', 'Haputstraße', 'Hauptstrase'])
    expect(first(q).area, q).toBe('Dorf 1500');
  for (const q of ['Hauptstr. 7, Füssen', 'fuessen hauptstrasse', 'Hauptstraße, Füsen'])
    expect(first(q).area, q).toBe('Füssen');
  expect(first('hau').name).toBe('Hau');
  expect(search('ha').map(({ place }) => place.name)).toContain('Hauptstadt');
});
