import { t } from '@convoy/words';
import pLimit from 'p-limit';
import type { Infrastructure } from '../../infrastructure';
import { unavailable } from '../../runtime/errors';
import { lookUp } from '../lookup-thread';
import type { OutsideError } from '../outside/outside-service';
import type { OutsideServices } from '../outside/outside-services';
import type { Regions } from '../regions/regions';
import { MAX_WORLD_ZOOM } from '../world/world-atlas';
import { outsideTile } from './outside-tile';
import { TileCache } from './tile-cache';

interface Dependencies extends Pick<Infrastructure, 'settings' | 'log'> {
  regions: Regions;
  outside: OutsideServices;
}

/** Gzipped vector tiles; null stands for an empty one. */
export class Tiles {
  private readonly cache: TileCache;
  /** Tiles share a thread with search, so they queue here, and a search waits for two of them at most. */
  private readonly inTurn = pLimit(2);

  constructor(private readonly deps: Dependencies) {
    this.cache = new TileCache(deps);
  }

  async world(zoom: number, x: number, y: number): Promise<Buffer | null> {
    return zoom > MAX_WORLD_ZOOM ? null : this.cut('worldTile', zoom, x, y);
  }

  async streets(zoom: number, x: number, y: number): Promise<Buffer | null> {
    const { tiles } = this.deps.outside;
    if (!tiles) return this.cut('streetTile', zoom, x, y);
    // A region's tiles stop at its edge, so a worldwide source comes first, and regions stand in when it is down.
    return outsideTile(tiles, zoom, x, y).catch(async (error: OutsideError) => {
      const own = await this.cut('streetTile', zoom, x, y);
      if (own) return own;
      throw unavailable(
        error.code === 'busy'
          ? t('The map service is busy. Try again in a moment.')
          : t('The map is unavailable'),
      );
    });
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
}
