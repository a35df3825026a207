import { mkdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from '../../runtime/errors';
import { boxesMeet, grown } from '../atlas/plane';
import { searchKey } from '../atlas/words';
import { overlap } from '../osm/merge';
import { formatBytes, requireRoom } from './disk-room';
import { download } from './download';
import { indexExtract } from './index-extract';
import { indexInThread } from './index-in-thread';
import { ATLAS, MANIFEST, type RegionManifest, ROADS } from './layout';
import { Region } from './region';
import { editionAt, isUrl } from './sources';
import type { Workspace } from './workspace';

export const MAX_EXTRACT_BYTES = 1_500_000_000;
/** A smaller extract is read in less time than a thread takes to start. */
export const THREAD_FROM_BYTES = 1e6;
/** For the region and for building its roads. */
const DISK_PER_EXTRACT_BYTE = 7;
/** Extracts that were cut exactly at the border stop this far short of each other. */
const GAP_DEG = 0.05;

export interface RegionOrder {
  name: string;
  /** A URL, or a file's full path. */
  location: string;
  isFictional: boolean;
  /** Other names under which the same extract may have been added. */
  keys?: string[];
}

/** Fetches and reads an extract into a folder of the workspace, and finds which of `others` it touches. */
export async function buildRegion(
  workspace: Workspace,
  { name, location, isFictional }: RegionOrder,
  others: Region[],
  reserveBytes?: number,
): Promise<{ region: Region; placeCount: number }> {
  const admit = async (bytes: number): Promise<void> => {
    if (bytes > MAX_EXTRACT_BYTES)
      throw new OperatorError(
        `${name} is ${formatBytes(bytes)}, and an extract can be at most ${formatBytes(MAX_EXTRACT_BYTES)}. Add the states or districts that you drive in: neighbours join up.`,
      );
    await requireRoom(workspace.folder, DISK_PER_EXTRACT_BYTE * bytes, reserveBytes);
  };
  const slug = searchKey(name).replaceAll(' ', '-').slice(0, 60) || 'region';
  const downloaded = join(workspace.folder, `${slug}.osm.pbf`);
  const edition = await (isUrl(location)
    ? download(workspace, location, downloaded, admit)
    : editionAt(location));
  const file = isUrl(location) ? downloaded : location;
  const { size } = await stat(file);
  await admit(size);
  const addedAt = new Date();
  const dir = join(workspace.folder, `${slug}-${addedAt.getTime()}`);
  await mkdir(dir);
  const index = size < THREAD_FROM_BYTES ? indexExtract : indexInThread;
  const { bounds, placeCount } = await index(workspace, { file, name, dir });
  await rm(downloaded, { force: true });
  const touched = others.filter(
    (other) =>
      other.manifest.source &&
      other.isWhole() &&
      boxesMeet(grown(bounds, GAP_DEG), other.manifest.bounds) &&
      overlap(join(dir, ROADS), join(other.dir, ROADS)),
  );
  const manifest: RegionManifest = {
    ...{ format: 2, name, bounds, isFictional },
    addedAt: addedAt.toISOString(),
    source: { location, edition },
    touches: touched.map(({ id }) => id),
    atlasBytes: (await stat(join(dir, ATLAS))).size,
  };
  await writeFile(join(dir, MANIFEST), JSON.stringify(manifest));
  return { region: new Region(dir, manifest), placeCount };
}
