import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { z } from 'zod';
import { jsonOf, OutsideError, type OutsideService } from '../outside/outside-service';

const TIMEOUT_MS = 8000;
const TileJson = z.object({ tiles: z.tuple([z.string()], z.string()) });

/** Gzipped; null stands for an empty one. */
export async function outsideTile(
  service: OutsideService,
  zoom: number,
  x: number,
  y: number,
): Promise<Buffer | null> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const template = service.url.includes('{z}')
    ? service.url
    : await service.ask({
        url: service.url,
        signal,
        read: (status, body) => TileJson.parse(jsonOf(status, body)).tiles[0],
      });
  return service.ask({
    url: template.replace('{z}', String(zoom)).replace('{x}', String(x)).replace('{y}', String(y)),
    signal,
    read(status, body) {
      if (status === 404 || status === 204) return null;
      if (status !== 200) throw new OutsideError('declined');
      // A web page, as from a wrong address or a firewall's challenge. No vector tile begins so.
      if (/^\s*</.test(body.toString('utf8', 0, 16))) throw new OutsideError('garbled');
      return promisify(gzip)(body);
    },
  });
}
