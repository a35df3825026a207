import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { NamedPoint } from '@convoy/contract';

type Spot = [lat: number, lon: number];

/** A node if it has one spot, and else a way. Its id is its place in the list. */
export type Drawn = [tags: Record<string, string>, ...spots: Spot[]];

/** A node's id comes from its place, so ways meet where they share a spot, in one extract or in two. */
const nodeIdOf = ([lat, lon]: Spot): number =>
  Math.round((lat % 1) * 1e4) * 1e4 + Math.round((lon % 1) * 1e4) + 1;

/** As Geofabrik cuts an extract: whatever has a spot that it `holds` is there whole. */
export function osmXml(drawn: Drawn[], holds: (spot: Spot) => boolean = () => true): string {
  const tagsXml = (tags: Drawn[0]): string =>
    Object.entries(tags)
      .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
      .join('');
  const nodes = new Map<number, string>();
  const ways = drawn.map(([tags, ...spots], index) => {
    if (!spots.some(holds)) return '';
    const isNode = spots.length === 1;
    for (const spot of spots) {
      const [id, own] = [nodeIdOf(spot), isNode ? tagsXml(tags) : ''];
      if (isNode || !nodes.has(id))
        nodes.set(id, `<node id="${id}" lat="${spot[0]}" lon="${spot[1]}">${own}</node>`);
    }
    const refs = spots.map((spot) => `<nd ref="${nodeIdOf(spot)}"/>`).join('');
    return isNode ? '' : `<way id="${index + 1}">${refs}${tagsXml(tags)}</way>`;
  });
  return `<osm version="0.6">${[...nodes.values(), ...ways].join('\n')}</osm>`;
}

/** Invented roads over a real border. The east is Thailand, which keeps left and is half an hour ahead of Myanmar. */
export const BORDER_LON = 98.517;
export const BORDER_TOWNS = {
  west: { name: 'Westgate', lat: 16.69, lon: 98.47 },
  east: { name: 'Eastgate', lat: 16.69, lon: 98.56 },
} satisfies Record<string, NamedPoint>;

const eastwards = (...lons: number[]): Spot[] => lons.map((lon) => [16.69, lon]);
const BRIDGE = { highway: 'primary', name: 'Border Bridge' };

/** `isLater` gives it as it is some months on, when the way over the border has been split in two. */
export function borderland(isLater = false): Drawn[] {
  return [
    [{ highway: 'primary', name: 'West Road' }, ...eastwards(98.45, 98.47, 98.505)],
    [BRIDGE, ...eastwards(...(isLater ? [] : [98.505]), 98.512, 98.522)],
    [{ highway: 'primary', name: 'East Road' }, ...eastwards(98.522, 98.56, 98.58)],
    [{ highway: 'residential', name: 'Mill Lane' }, [16.69, 98.47], [16.7, 98.47]],
    [{ highway: 'residential', name: 'Temple Lane' }, [16.69, 98.56], [16.7, 98.56]],
    [{ place: 'town', name: 'Westgate' }, [16.691, 98.47]],
    [{ place: 'town', name: 'Eastgate' }, [16.691, 98.56]],
    [{ place: 'village', name: 'Halfway' }, [16.692, BORDER_LON]],
    [{ amenity: 'fuel', name: 'Last Fuel' }, [16.6902, BORDER_LON]],
    // The coast turns south past the border, where the western extract alone would carry it straight on.
    [{ natural: 'coastline' }, [16.67, 98.44], [16.67, 98.53]],
    [{ natural: 'coastline' }, [16.67, 98.53], [16.6, 98.53], [16.6, 98.62]],
    ...(isLater ? [[BRIDGE, ...eastwards(98.505, 98.512)] satisfies Drawn] : []),
  ];
}

/** Gives the file of one side, named after it. Each reaches a little over the border. */
export async function borderExtract(
  folder: string,
  side: 'west' | 'east',
  drawn = borderland(),
): Promise<string> {
  const file = join(folder, `${side}.osm`);
  await writeFile(
    file,
    osmXml(drawn, ([, lon]) => (side === 'west' ? lon - BORDER_LON : BORDER_LON - lon) < 0.002),
  );
  return file;
}
