import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Infrastructure } from '../../infrastructure';
import { unavailable } from '../../runtime/errors';
import { lookUp } from '../lookup-thread';
import type { Regions } from '../regions/regions';
import { MAX_WORLD_ZOOM } from '../world/world-atlas';
import { TileCache } from './tile-cache';

const TIMEOUT_MS = 8000;
const TileJson = z.object({ tiles: z.tuple([z.string()], z.string()) });

/** Gzipped vector tiles; null stands for an empty one. */
export class Tiles {
  private remoteTemplate: string | null = null;
  private readonly cache: TileCache;
  /** Tiles share a thread with search, so they queue here, and a search waits for two of them at most. */
  private readonly inTurn = pLimit(2);

  constructor(private readonly deps: Pick<Infrastructure, 'settings' | 'log'> & { regions: Regions }) {
    this.cache = new TileCache(deps);
  }

  async world(zoom: number, x: number, y: number): Promise<Buffer | null> {
    return zoom > MAX_WORLD_ZOOM ? null : this.cut('worldTile', zoom, x, y);
  }

  async streets(zoom: number, x: number, y: number): Promise<Buffer | null> {
    const { settings, log } = this.deps;
    // A region's tiles stop at its edge, so a worldwide source comes first, and regions stand in when it is down.
    if (settings.TILES_URL) {
      try {
        return await this.fetchRemote(settings.TILES_URL, zoom, x, y);
      } catch (err) {
        log.warn({ err }, 'fetching a tile failed');
        this.remoteTemplate = null;
      }
    }
    const own = await this.cut('streetTile', zoom, x, y);
    if (settings.TILES_URL && !own) throw unavailable('The map is unavailable');
    return own;
  }

  private async cut(
    lookup: 'worldTile' | 'streetTile',
    ...address: [zoom: number, x: number, y: number]
  ): Promise<Buffer | null> {
    const { regions } = this.deps;
    const files = await regions.atlasFiles();
    if (lookup === 'streetTile' && files.length === 0) return null;
    return this.cache.get(files, `${lookup}-${address.join('-')}.gz`, async () => {
      const seas = lookup === 'streetTile' ? await regions.seaFiles() : [];
      return this.inTurn(() => lookUp(lookup, [...files, ...seas], ...address));
    });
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
