import { OperatorError } from '../../runtime/errors';
import { searchKey } from '../atlas/words';
import { buildRegion, type RegionOrder } from './build-region';
import { type ChangeOptions, changeRegions } from './change-regions';
import { locate } from './sources';
import { HAS_VALHALLA, NO_VALHALLA } from '../valhalla/valhalla';

export type { ReportProgress } from './workspace';

export interface AddOptions extends ChangeOptions {
  name?: string;
  isFictional?: boolean;
  geofabrikUrl?: string;
}

export const isNamed = ({ name }: { name: string }, typed: string): boolean =>
  searchKey(name) === searchKey(typed);

/** Each replaces the region of its name. Returns lines to print. */
export async function fillOrders(
  dataDir: string,
  orders: RegionOrder[],
  options: ChangeOptions,
): Promise<string[]> {
  const lines: string[] = [];
  const groups = await changeRegions(dataDir, options, async (present, workspace) => {
    let wanted = present;
    for (const order of orders) {
      const names = [order.name, ...(order.keys ?? [])];
      const others = wanted.filter((region) => !names.some((name) => isNamed(region, name)));
      const { region, placeCount } = await buildRegion(workspace, order, others, options.reserveBytes);
      lines.push(`Added ${order.name}, with ${placeCount.toLocaleString('en')} places.`);
      wanted = [...others, region];
    }
    return wanted;
  });
  const joined = groups
    .filter(
      (group) => group.length > 1 && group.some((region) => orders.some(({ name }) => isNamed(region, name))),
    )
    .map(
      (group) => `${new Intl.ListFormat('en-GB').format(group.map(({ name }) => name).sort())} are joined.`,
    );
  return [...lines, ...joined, ...(HAS_VALHALLA ? [] : [NO_VALHALLA])];
}

/** A source is a file, a URL or a name in Geofabrik's index. Returns lines to print. */
export async function addRegion(
  dataDir: string,
  sources: string | string[],
  options: AddOptions = {},
): Promise<string[]> {
  const { name, isFictional = false, geofabrikUrl } = options;
  const orders: RegionOrder[] = [];
  if (name !== undefined && ([sources].flat().length > 1 || !searchKey(name)))
    throw new OperatorError('--name takes a name, for one region at a time.');
  for (const source of [sources].flat()) {
    const found = await locate(source, geofabrikUrl);
    orders.push({ ...found, name: name?.trim() ?? found.name, isFictional });
  }
  return fillOrders(dataDir, orders, options);
}
