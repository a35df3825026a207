import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { tileAt } from '@convoy/core';
import { ISLAND_PLACES, testIslandOsm } from '@convoy/sim';
import { expect, test, vi } from 'vitest';
import { scratchDir, useTestServer } from '../../../test/test-server';
import { addRegion, MAX_TILED_EXTRACT_BYTES } from './add-region';

const server = useTestServer();
const { harbour, eastTown } = ISLAND_PLACES;

async function addIsland(add, paddingBytes) {
  const file = join(await scratchDir(), 'island.osm');
  await writeFile(file, testIslandOsm() + ' '.repeat(paddingBytes));
  const message = (await add(server.settings.DATA_DIR, file)).join(' ');
  const { api } = await server.signUp();
  const tile = await server.request('GET', `/maps/streets/14/${tileAt(harbour, 14).join('/')}`);
  return {
    message,
    hasMap: tile.status === 200,
    route: (await api.geo.route({ from: harbour, to: eastTown })).kind,
    found: (await api.geo.searchPlaces({ q: 'gasket bay', ...harbour })).items[0].name,
  };
}

test('an extract too large to draw still gives routes and search, and points to TILES_URL', async () => {
  expect(await addIsland(addRegion, MAX_TILED_EXTRACT_BYTES)).toEqual({
    message: expect.stringContaining('TILES_URL'),
    hasMap: false,
    route: 'road',
    found: eastTown.name,
  });
});

test('where Valhalla is not installed a region gives its map and search, and says what is missing', async () => {
  vi.resetModules();
  vi.doMock('../../runtime/paths', async (original) => ({
    ...(await original()),
    packageEntryDir: (name) => {
      throw new Error(`Cannot find module '${name}'`);
    },
  }));
  expect(await addIsland((await import('./add-region')).addRegion, 0)).toEqual({
    message: expect.stringMatching(/Valhalla has no build.*VALHALLA_URL/),
    hasMap: true,
    route: 'direct',
    found: eastTown.name,
  });
});
