import { existsSync } from 'node:fs';
import { cp, mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { OperatorError } from '../../runtime/errors';
import { writeAtlas } from '../atlas/atlas';
import { MAX_TILE_ZOOM } from '../atlas/cells';
import { shapesOfGeoJson } from '../atlas/geojson';
import type { IndexedPlace } from '../atlas/place-rows';
import type { ShapeWriter } from '../atlas/shape-writer';
import { finishGroup, newGroupName } from './groups';
import {
  ATLAS,
  type FormatOneManifest,
  formatOneRegions,
  MANIFEST,
  namesIn,
  type RegionManifest,
} from './layout';
import { FIRST_TILE_ZOOM, STYLES } from './map-schema';
import { moveIntoPlace, type Workspace } from './workspace';
import { writePlaces } from './write-places';

// Format 1 held every tile as a file, its places as JSON, and a road graph, but nothing of the extract.

function drawTile(shapes: ShapeWriter, gzipped: Buffer, zoom: number, x: number, y: number): void {
  for (const [name, layer] of Object.entries(new VectorTile(new PbfReader(gunzipSync(gzipped))).layers)) {
    for (let index = 0; index < layer.length; index++) {
      const feature = layer.feature(index);
      const { class: kind, brunnel, name: label = '' } = feature.properties;
      const style = STYLES.find(
        ({ layer, properties }) =>
          layer === name && properties.class === kind && properties.brunnel === brunnel,
      );
      const isInMargin = feature.bbox().some((value) => value < 0 || value >= feature.extent);
      if (!style || (style.geometry === 'point' && isInMargin)) continue;
      for (const parts of shapesOfGeoJson(feature.toGeoJSON(x, y, zoom).geometry))
        shapes.add(style, parts, 0, String(label), [zoom, zoom]);
    }
  }
}

/** The even zooms are the atlas's levels of detail. */
async function drawTiles(workspace: Workspace, shapes: ShapeWriter, oldDir: string): Promise<void> {
  for (let zoom = FIRST_TILE_ZOOM; zoom <= MAX_TILE_ZOOM; zoom += 2) {
    const folder = join(oldDir, 'tiles', String(zoom));
    for (const file of namesIn(folder).filter((name) => /^\d+-\d+\.pbf\.gz$/.test(name))) {
      const [x = 0, y = 0] = file.split('-').map((part) => parseInt(part));
      drawTile(shapes, await readFile(join(folder, file)), zoom, x, y);
    }
    await workspace.checkpoint('Migrating the map', 2 ** (zoom - MAX_TILE_ZOOM));
  }
}

async function convert(
  workspace: Workspace,
  oldDir: string,
  old: FormatOneManifest,
  dir: string,
): Promise<void> {
  const { name, bounds, isFictional, hasRoads } = old;
  const groupDir = join(dir, newGroupName());
  await mkdir(groupDir, { recursive: true });
  await writeAtlas(join(dir, ATLAS), async ({ shapes, places }) => {
    await drawTiles(workspace, shapes, oldDir);
    const found = JSON.parse(await readFile(join(oldDir, 'places.json'), 'utf8')) as IndexedPlace[];
    await writePlaces(workspace, places, found, old);
  });
  if (hasRoads) await cp(join(oldDir, 'roads'), join(groupDir, 'roads'), { recursive: true });
  await finishGroup(groupDir, { regionIds: [basename(dir)], hasRoads, hasSea: false });
  const manifest: RegionManifest = {
    ...{ format: 2, name, bounds, isFictional, source: null, touches: [] },
    addedAt: (await stat(join(oldDir, MANIFEST))).mtime.toISOString(),
    atlasBytes: (await stat(join(dir, ATLAS))).size,
  };
  await writeFile(join(dir, MANIFEST), JSON.stringify(manifest));
}

/** The old folder goes only once the new one is in place, so a migration that is cut short loses nothing. */
export async function migrateRegions(workspace: Workspace): Promise<void> {
  for (const { dir, manifest } of formatOneRegions(workspace.dataDir)) {
    const migrated = `${dir}-2`;
    if (!existsSync(migrated)) {
      const draft = join(workspace.folder, basename(migrated));
      await convert(workspace, dir, manifest, draft).catch((cause: Error) => {
        throw new OperatorError(
          `${manifest.name} could not be migrated (${cause.message}), and is unchanged. Put that right, or remove ${dir} and add the region again.`,
          { cause },
        );
      });
      await moveIntoPlace(draft, migrated);
    }
    await workspace.discard(dir);
  }
}
