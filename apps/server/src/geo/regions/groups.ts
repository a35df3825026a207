import { randomUUID } from 'node:crypto';
import { mkdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Bounds } from '@convoy/core';
import { readAtlas, writeAtlas } from '../atlas/atlas';
import { boxOf, type Line } from '../atlas/plane';
import { merged } from '../osm/merge';
import { NodeStore } from '../osm/node-store';
import { OsmPbfWriter } from '../osm/write-pbf';
import { ensureWorldAtlas } from '../world/world-atlas';
import { buildRoads } from './build-roads';
import {
  bytesUnder,
  COAST,
  GROUP_MANIFEST,
  GROUP_PREFIX,
  type GroupManifest,
  ROADS,
  SEA_ATLAS,
} from './layout';
import { SEA } from './map-schema';
import { newestFirst, type Region } from './region';
import { seaAround } from './sea';
import { HAS_VALHALLA } from '../valhalla/valhalla';
import type { Workspace } from './workspace';

// Road graphs that were built apart do not join, and one region's sea would flood its neighbour's coast.
// So both are built once for each group of regions that touch.

const JOINING = 'Joining neighbours';
const ELEMENTS_PER_STEP = 200_000;
const STREETS_CHECKED = 100;

/** Those that reach each other through their neighbours. */
export function groupsAmong(regions: Region[]): Region[][] {
  const touch = (a: Region, b: Region): boolean =>
    a.manifest.touches.includes(b.id) || b.manifest.touches.includes(a.id);
  return regions.reduce((groups: Region[][], region) => {
    const met = groups.filter((group) => group.some((other) => touch(region, other)));
    return [...groups.filter((group) => !met.includes(group)), newestFirst([region, ...met.flat()])];
  }, []);
}

/** A later name sorts after an earlier one. */
export const newGroupName = (): string => `${GROUP_PREFIX}${Date.now()}-${randomUUID().slice(0, 8)}`;

export async function finishGroup(dir: string, about: Omit<GroupManifest, 'bytes'>): Promise<void> {
  await writeFile(join(dir, GROUP_MANIFEST), JSON.stringify({ ...about, bytes: bytesUnder(dir) }));
}

export async function roadBytesOf(members: Region[]): Promise<number> {
  const sizes = await Promise.all(members.map(async ({ dir }) => (await stat(join(dir, ROADS))).size));
  return sizes.reduce((total, size) => total + size, 0);
}

async function joinRoads(workspace: Workspace, members: Region[], file: string): Promise<void> {
  const [writer, bytes] = [new OsmPbfWriter(file).writeHeader(), await roadBytesOf(members)];
  let count = 0;
  for (const element of merged(members.map(({ dir }) => join(dir, ROADS)))) {
    writer.add(element);
    if (count++ % ELEMENTS_PER_STEP === 0)
      await workspace.checkpoint(JOINING, Math.min(0.99, (await stat(file)).size / bytes));
  }
  writer.flush();
  await workspace.checkpoint(JOINING, 1);
}

async function drawSea(members: Region[], bounds: Bounds, file: string): Promise<boolean> {
  const nodes = new NodeStore();
  const coasts: Line[] = [];
  for (const element of merged(members.map(({ dir }) => join(dir, COAST)))) {
    if (element.type === 'node') nodes.add(element);
    else if (element.type === 'way')
      coasts.push(...nodes.runsOf(element.refs).filter((run) => run.length > 2));
  }
  if (coasts.length === 0) return false;
  const streets = members.flatMap(({ atlasFile }) =>
    readAtlas(atlasFile, ({ places }) => places.sample('street', STREETS_CHECKED)),
  );
  const seas = readAtlas(await ensureWorldAtlas(), ({ places }) =>
    seaAround(coasts, bounds, streets, (box) => places.within(box)),
  );
  await writeAtlas(file, ({ shapes }) => seas.forEach((rings) => shapes.add(SEA, rings)));
  return true;
}

/** Gives the group's folder, in the workspace. `members` come newest first. */
export async function buildGroup(workspace: Workspace, members: Region[]): Promise<string> {
  const dir = join(workspace.folder, newGroupName());
  await mkdir(dir);
  const bounds = boxOf(members.map(({ manifest }) => manifest.bounds));
  const hasSea = await drawSea(members, bounds, join(dir, SEA_ATLAS));
  if (HAS_VALHALLA) {
    const joined = `${dir}.osm.pbf`;
    const alone = members.length === 1 && members[0];
    if (!alone) await joinRoads(workspace, members, joined);
    await buildRoads(workspace, dir, alone ? join(alone.dir, ROADS) : joined, bounds);
    await rm(joined, { force: true });
  }
  await finishGroup(dir, { regionIds: members.map(({ id }) => id), hasRoads: HAS_VALHALLA, hasSea });
  return dir;
}
