import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from '../../runtime/errors';
import { searchKey } from '../search/words';
import { countryAt } from '../search/world-towns';
import { readExtract } from './extract';
import { osmFormatOf } from './osm-file';
import { type RegionManifest, Regions, regionsDirOf } from './regions';
import { buildRoads, HAS_VALHALLA, NO_VALHALLA } from './valhalla';
import { writeTiles } from './write-tiles';

/** Above this, tiles are not cut: it takes 0.5 GB of memory, and 27 MB more for each MB of extract. */
export const MAX_TILED_EXTRACT_BYTES = 40_000_000;
const GEOFABRIK_URL = 'https://download.geofabrik.de';

export type ReportProgress = (stage: string, fraction: number) => void;

interface Options {
  name?: string;
  isFictional?: boolean;
  onProgress?: ReportProgress;
}

function nameFrom(source: string): string {
  const words = basename(source)
    .replace(/\?.*$/, '')
    .replace(/(-latest|-\d{6})?(\.osm)?(\.pbf)?$/i, '')
    .replace(/[-_]+/g, ' ');
  return words.replace(/(^| )\p{L}/gu, (letter) => letter.toUpperCase());
}

/** A file, a URL, or a Geofabrik name such as `europe/andorra`. */
async function fetchExtract(source: string, folder: string, onProgress: ReportProgress): Promise<string> {
  if (existsSync(source)) return source;
  const isName = /^[a-z-]+(\/[a-z-]+)*$/i.test(source);
  if (!isName && !/^https?:\/\//.test(source)) throw new OperatorError(`There is no file at ${source}.`);
  const url = isName ? `${GEOFABRIK_URL}/${source.toLowerCase()}-latest.osm.pbf` : source;
  const file = join(folder, 'download');
  try {
    const response = await fetch(url);
    if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);
    const output = createWriteStream(file);
    const size = Number(response.headers.get('content-length')) || Infinity;
    await pipeline(
      response.body,
      output.on('drain', () => onProgress('Downloading', output.bytesWritten / size)),
    );
  } catch (error) {
    const hint = isName
      ? 'A Geofabrik name includes its continent, like europe/andorra.'
      : 'Fetch it yourself and pass the file.';
    throw new OperatorError(`Could not download ${url} (${(error as Error).message}). ${hint}`);
  }
  return file;
}

/** Builds a region aside and moves it into place whole, replacing one of the same name. Returns lines to print. */
export async function addRegion(dataDir: string, source: string, options: Options = {}): Promise<string[]> {
  const { name = nameFrom(source), isFictional = false, onProgress = () => {} } = options;
  const regionsDir = regionsDirOf(dataDir);
  await mkdir(regionsDir, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(regionsDir, '.building-'));
  try {
    const file = await fetchExtract(source, folder, onProgress);
    await osmFormatOf(file);
    const hasTiles = (await stat(file)).size <= MAX_TILED_EXTRACT_BYTES;
    const { bounds, features, places } = await readExtract(file, hasTiles, (fraction) =>
      onProgress('Reading', fraction),
    );
    await writeFile(join(folder, 'places.json'), JSON.stringify(places));
    if (hasTiles) await writeTiles(folder, features, (fraction) => onProgress('Drawing the map', fraction));
    onProgress('Building roads', 0);
    const [west, south, east, north] = bounds;
    const country = countryAt({ lat: (south + north) / 2, lon: (west + east) / 2 });
    if (HAS_VALHALLA) await buildRoads(folder, file, bounds, country);
    onProgress('Building roads', 1);
    await rm(join(folder, 'download'), { force: true });
    const manifest: RegionManifest = { format: 1, name, bounds, isFictional, hasRoads: HAS_VALHALLA };
    await writeFile(join(folder, 'region.json'), JSON.stringify(manifest));

    const replaced = (await new Regions(dataDir).all()).filter((region) => region.name === name);
    await rename(folder, join(regionsDir, `${searchKey(name).replaceAll(' ', '-')}-${Date.now()}`));
    for (const { dir } of replaced) {
      // Renamed first, so that a running server never lists a half-deleted region.
      await rename(dir, folder);
      await rm(folder, { recursive: true });
    }
    return [
      `Added ${name}, with ${places.length.toLocaleString('en')} places.`,
      ...(HAS_VALHALLA ? [] : [NO_VALHALLA]),
      ...(hasTiles
        ? []
        : [
            `It is over ${MAX_TILED_EXTRACT_BYTES / 1e6} MB, so it has routes and search but no map. Set TILES_URL for one.`,
          ]),
    ];
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
