import { type RouteLine, tileAt, travel } from '@convoy/core';

/** The service worker answers from this cache when the network does not. */
const CACHE = 'route-map';
const ZOOMS = [6, 7, 8, 9, 10, 11, 12, 13, 14];
const LAST_WORLD_ZOOM = 8;
const STEP_M = 400;
/** About a screen's width either side of the road. */
const MARGIN_M = 700;
const AT_ONCE = 8;

function addressesAlong(line: RouteLine, styleUrl: string): string[] {
  const maps = styleUrl.replace(/\/styles\/\w+$/, '');
  const themed = ['dark', 'light'].flatMap((theme) => [
    `styles/${theme}`,
    ...['.json', '.png', '@2x.json', '@2x.png'].map((ending) => `sprites/${theme}${ending}`),
  ]);
  const paths = new Set([
    ...themed,
    ...['0-255', '256-511', '8192-8447'].map((range) => `fonts/Noto%20Sans%20Regular/${range}`),
  ]);
  for (let alongM = 0; alongM < line.lengthM + STEP_M; alongM += STEP_M) {
    for (const corner of [45, 135, 225, 315].map((heading) =>
      travel(line.at(alongM), heading, MARGIN_M * Math.SQRT2),
    )) {
      for (const zoom of ZOOMS) {
        const tile = `${zoom}/${tileAt(corner, zoom).join('/')}`;
        paths.add(`streets/${tile}`);
        if (zoom <= LAST_WORLD_ZOOM) paths.add(`world/${tile}`);
      }
    }
  }
  return [...paths].map((path) => `${maps}/${path}`);
}

/** Keeps the map along a route in the browser. The last route's is dropped only once this one's is whole. */
export async function keepMapAlong(
  line: RouteLine,
  styleUrl: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const cache = await caches.open(CACHE);
  const wanted = new Set(addressesAlong(line, styleUrl));
  const unwanted = (await cache.keys()).filter(({ url }) => !wanted.delete(url));
  const missing = [...wanted];
  while (missing.length > 0) {
    await cache.addAll(missing.splice(0, AT_ONCE));
    onProgress(1 - missing.length / wanted.size);
  }
  for (const request of unwanted) await cache.delete(request);
}
