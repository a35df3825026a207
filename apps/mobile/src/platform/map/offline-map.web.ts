import { type RouteLine, tileAt, travel } from '@convoy/core';
import type { Allowance } from './allowance';

/** Maps draw from this cache when the network does not answer. */
const CACHE = 'route-map';
/** Each owner's list of what it needs from that cache. */
const LISTS = 'route-map-lists';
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

const listUrlOf = (owner: string): string => new URL(`/${LISTS}/${owner}`, location.origin).href;

async function listedAddresses(lists: Cache): Promise<Set<string>> {
  const responses = await lists.matchAll();
  return new Set((await Promise.all(responses.map((list) => list.json() as Promise<string[]>))).flat());
}

/** Changes the lists, and drops what none of them needs any more. */
async function changeLists(change: (lists: Cache) => Promise<unknown>): Promise<void> {
  const [cache, lists] = await Promise.all([caches.open(CACHE), caches.open(LISTS)]);
  const before = await listedAddresses(lists);
  await change(lists);
  const after = await listedAddresses(lists);
  for (const address of before) if (!after.has(address)) await cache.delete(address);
}

/** Keeps the map along a route in the browser, and says whether it is whole. Only then is the owner's last map dropped. */
export async function keepMapAlong(
  owner: string,
  line: RouteLine,
  styleUrl: string,
  allowance: Allowance,
  onProgress: (fraction: number) => void,
): Promise<boolean> {
  const cache = await caches.open(CACHE);
  const wanted = addressesAlong(line, styleUrl);
  const held = new Set((await cache.keys()).map(({ url }) => url));
  const missing = wanted.filter((address) => !held.has(address));
  while (missing.length > 0) {
    const batch = missing.splice(0, AT_ONCE);
    if (!allowance.covers(batch.length)) return false;
    await cache.addAll(batch);
    for (const kept of await Promise.all(batch.map((address) => cache.match(address))))
      allowance.spend(1, Number(kept?.headers.get('content-length') ?? 0));
    onProgress(1 - missing.length / wanted.length);
  }
  await changeLists((lists) => lists.put(listUrlOf(owner), new Response(JSON.stringify(wanted))));
  return true;
}

/** What is on no list, from 0.1.0 or a download that broke off, stays until no map is wanted. */
export async function dropMapsExcept(owners: readonly string[]): Promise<void> {
  const kept = owners.map(listUrlOf);
  await changeLists(async (lists) => {
    for (const { url } of await lists.keys()) if (!kept.includes(url)) await lists.delete(url);
  });
  if (owners.length === 0) await caches.delete(CACHE);
}
