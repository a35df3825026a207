import { link, mkdir, readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { requireRoom } from './disk-room';
import { buildGroup, groupsAmong, roadBytesOf } from './groups';
import { GROUP_PREFIX, namesIn, regionsDirOf } from './layout';
import { migrateRegions } from './migrate';
import { Region } from './region';
import { HAS_VALHALLA } from '../valhalla/valhalla';
import { inWorkspace, moveIntoPlace, type WorkOptions, type Workspace } from './workspace';

/** Valhalla's files at their largest, for each byte of roads that it is given. */
const DISK_PER_ROAD_BYTE = 25;

export interface ChangeOptions extends WorkOptions {
  reserveBytes?: number;
}

function isBuilt(members: Region[]): boolean {
  return members.every((member) => {
    // A region of format 1 kept nothing to build from.
    if (!member.manifest.source) return true;
    const { regionIds = [], hasRoads } = member.group() ?? {};
    const isSame = regionIds.length === members.length && members.every(({ id }) => regionIds.includes(id));
    return isSame && (hasRoads || !HAS_VALHALLA);
  });
}

async function linkFolder(from: string, to: string): Promise<void> {
  await mkdir(to);
  for (const entry of await readdir(from, { withFileTypes: true }))
    await (entry.isDirectory() ? linkFolder : link)(join(from, entry.name), join(to, entry.name));
}

async function installGroup(workspace: Workspace, groupDir: string, { dir }: Region): Promise<void> {
  const earlier = namesIn(dir).filter((name) => name.startsWith(GROUP_PREFIX));
  await linkFolder(groupDir, `${groupDir}.links`);
  await moveIntoPlace(`${groupDir}.links`, join(dir, basename(groupDir)));
  for (const name of earlier) await workspace.discard(join(dir, name));
}

/**
 * Makes the regions those that `decide` gives, of which the new ones lie in the workspace. Everything is built before
 * anything is moved, so a failure changes nothing. Gives the groups that the regions then form.
 */
export function changeRegions(
  dataDir: string,
  options: ChangeOptions,
  decide: (present: Region[], workspace: Workspace) => Region[] | Promise<Region[]>,
): Promise<Region[][]> {
  return inWorkspace(dataDir, options, async (workspace) => {
    await migrateRegions(workspace);
    const present = Region.allIn(dataDir);
    const wanted = await decide(present, workspace);
    const groups = groupsAmong(wanted.filter((region) => region.isWhole()));
    const built = new Map<Region[], string>();
    for (const members of groups.filter((each) => !isBuilt(each))) {
      await requireRoom(
        workspace.folder,
        DISK_PER_ROAD_BYTE * (await roadBytesOf(members)),
        options.reserveBytes,
      );
      built.set(members, await buildGroup(workspace, members));
    }
    for (const [members, groupDir] of built)
      for (const member of members) await installGroup(workspace, groupDir, member);
    for (const { id, dir } of wanted.filter((region) => !present.includes(region)))
      await moveIntoPlace(dir, join(regionsDirOf(dataDir), id));
    for (const { dir } of present.filter((region) => !wanted.includes(region))) await workspace.discard(dir);
    return groups;
  });
}
