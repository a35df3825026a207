import { existsSync } from 'node:fs';
import { OperatorError } from '../../runtime/errors';
import { fillOrders, isNamed } from './add-region';
import type { RegionOrder } from './build-region';
import { type ChangeOptions, changeRegions } from './change-regions';
import { formatBytes } from './disk-room';
import { bytesUnder } from './layout';
import { Region } from './region';
import { Regions } from './regions';
import { editionAt, isUrl } from './sources';

const ADD_AGAIN =
  'Release 0.1.0 added it, and kept no extract. Add it again for joining neighbours, seasonal closures, every kind of place in search, and updates.';

async function regionsIn(dataDir: string): Promise<Region[]> {
  // Looking at them as the server does migrates any of format 1.
  await new Regions(dataDir).all();
  return Region.allIn(dataDir);
}

function pick(regions: Region[], names: string[]): Region[] {
  return names.flatMap((name) => {
    const found = regions.filter((region) => isNamed(region, name));
    if (found.length > 0) return found;
    const known = regions.map((region) => region.name).join(', ');
    throw new OperatorError(
      `There is no region named ${name}. ${known ? `There are: ${known}.` : 'There are none.'}`,
    );
  });
}

function describe(region: Region, all: Region[]): string {
  const { name, addedAt, source } = region.manifest;
  const group = region.group();
  const neighbours = all.filter((other) => other !== region && group?.regionIds.includes(other.id));
  const remarks = [
    source ? `From ${source.location}` : ADD_AGAIN,
    neighbours.length > 0 && `Joined with ${neighbours.map((other) => other.name).join(', ')}`,
    !(region.isWhole() && group) && 'Some of its files are missing. Finish copying it, or add it again.',
    group?.hasRoads === false && 'It has no routes, since it was built where Valhalla does not run.',
  ];
  const title = `${name}: ${formatBytes(bytesUnder(region.dir))}, added ${addedAt.slice(0, 10)}`;
  return [title, ...remarks.filter(Boolean)].join('\n  ');
}

export async function listRegions(dataDir: string): Promise<string[]> {
  const regions = await regionsIn(dataDir);
  return regions.length > 0
    ? regions.map((region) => describe(region, regions))
    : ['There are no regions. Add one with: convoy region add <name>'];
}

/** Builds again those whose source has changed, of the named regions or of all. */
export async function updateRegions(
  dataDir: string,
  names: string[],
  options: ChangeOptions = {},
): Promise<string[]> {
  const regions = await regionsIn(dataDir);
  const lines: string[] = [];
  const orders: RegionOrder[] = [];
  for (const { manifest } of names.length > 0 ? pick(regions, names) : regions) {
    const { name, source, isFictional } = manifest;
    if (!source) lines.push(`${name} cannot be updated. ${ADD_AGAIN}`);
    else if (!isUrl(source.location) && !existsSync(source.location))
      lines.push(
        `${name} cannot be updated, since ${source.location} is gone. Add it again from a newer extract.`,
      );
    else if (source.edition && source.edition === (await editionAt(source.location)))
      lines.push(`${name} is up to date.`);
    else orders.push({ name, location: source.location, isFictional });
  }
  return regions.length > 0
    ? [...lines, ...(await fillOrders(dataDir, orders, options))]
    : listRegions(dataDir);
}

export async function removeRegions(
  dataDir: string,
  names: string[],
  options: ChangeOptions = {},
): Promise<string[]> {
  let removed: Region[] = [];
  await changeRegions(dataDir, options, (present) => {
    removed = pick(present, names);
    return present.filter((region) => !removed.includes(region));
  });
  return removed.map(({ name }) => `Removed ${name}.`);
}
