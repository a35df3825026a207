import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzipSync, gzip, gzipSync } from 'node:zlib';
import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import vtPbf from 'vt-pbf';
import { z } from 'zod';
import { unavailable } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import { lookUp } from '../lookup-thread';
import type { Regions } from '../regions/regions';
import { tileFileOf } from '../regions/write-tiles';
import { MAX_WORLD_ZOOM } from './world-tiles';

const TIMEOUT_MS = 8000;
const TileJson = z.object({ tiles: z.tuple([z.string()], z.string()) });

/** One tile holding the features of several, for where regions meet. */
function mergeTiles(gzipped: Buffer[]): Buffer {
  const byLayer = new Map<string, VectorTileFeature[]>();
  for (const tile of gzipped) {
    for (const [name, layer] of Object.entries(new VectorTile(new PbfReader(gunzipSync(tile))).layers)) {
      byLayer.set(name, [
        ...(byLayer.get(name) ?? []),
        ...Array.from({ length: layer.length }, (_, index) => layer.feature(index)),
      ]);
    }
  }
  const layers = [...byLayer].map(([name, features]) => [
    name,
    { name, version: 2, length: features.length, feature: (index: number) => features[index] },
  ]);
  return gzipSync(vtPbf.fromVectorTileJs({ layers: Object.fromEntries(layers) }));
}

/** Gzipped vector tiles; null stands for an empty one. */
export class Tiles {
  private remoteTemplate: string | null = null;

  constructor(private readonly deps: Pick<Infrastructure, 'settings' | 'log'> & { regions: Regions }) {}

  async world(zoom: number, x: number, y: number): Promise<Buffer | null> {
    const tile = zoom > MAX_WORLD_ZOOM ? null : await lookUp('worldTile', zoom, x, y);
    return tile && Buffer.from(tile);
  }

  async streets(zoom: number, x: number, y: number): Promise<Buffer | null> {
    const { settings, regions, log } = this.deps;
    const files = (await regions.all())
      .map(({ dir }) => tileFileOf(dir, zoom, x, y))
      .filter((file) => existsSync(file));
    const own = await Promise.all(files.map((file) => readFile(file)));
    // A region's tiles stop at its edge, so a worldwide source comes first, and regions stand in when it is down.
    if (settings.TILES_URL) {
      try {
        return await this.fetchRemote(settings.TILES_URL, zoom, x, y);
      } catch (err) {
        log.warn({ err }, 'fetching a tile failed');
        this.remoteTemplate = null;
        if (own.length === 0) throw unavailable('The map is unavailable');
      }
    }
    return own.length > 1 ? mergeTiles(own) : (own[0] ?? null);
  }

  private async fetchRemote(source: string, zoom: number, x: number, y: number): Promise<Buffer | null> {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    this.remoteTemplate ??= source.includes('{z}')
      ? source
      : TileJson.parse(await (await fetch(source, { signal })).json()).tiles[0];
    const url = this.remoteTemplate
      .replace('{z}', String(zoom))
      .replace('{x}', String(x))
      .replace('{y}', String(y));
    const response = await fetch(url, { signal });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.status === 404 || response.status === 204) return null;
    if (!response.ok) throw new Error(`The tile server answered ${response.status}`);
    return promisify(gzip)(bytes);
  }
}
