import { type LatLon, tileAt } from '@convoy/core';
import { VectorTile } from '@mapbox/vector-tile';
import type { Feature } from 'geojson';
import { PbfReader } from 'pbf';
import type { TestServer } from './test-server';

/** What the tile around a point holds in a layer, which is named as `streets/place` or `world/towns`. */
export async function featuresAround(
  server: TestServer,
  point: LatLon,
  zoom: number,
  layer: string,
): Promise<Feature[]> {
  const [[source, name = ''], [x, y]] = [layer.split('/'), tileAt(point, zoom)];
  const response = await server.request('GET', `/maps/${source}/${zoom}/${x}/${y}`);
  if (!response.ok) throw new Error(`The tile's status is ${response.status}`);
  const found = new VectorTile(new PbfReader(new Uint8Array(await response.arrayBuffer()))).layers[name];
  return found
    ? Array.from({ length: found.length }, (_, index) => found.feature(index).toGeoJSON(x, y, zoom))
    : [];
}

export async function namesAround(...where: Parameters<typeof featuresAround>): Promise<unknown[]> {
  return (await featuresAround(...where)).map(({ properties }) => properties?.name);
}
