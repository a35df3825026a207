import { readAtlas } from '../geo/atlas/atlas';
import { jsonOf, type OutsideError, type OutsideService } from '../geo/outside/outside-service';
import { outsideServicesOf } from '../geo/outside/outside-services';
import { Region } from '../geo/regions/region';
import { toValhallaRequest } from '../geo/routing/valhalla-request';
import { searchPhoton } from '../geo/search/photon';
import { outsideTile } from '../geo/tiles/outside-tile';
import { HAS_VALHALLA, NO_VALHALLA } from '../geo/valhalla/valhalla';
import { embeddedValhalla } from '../geo/valhalla/valhalla-service';
import { createLog } from '../runtime/log';
import type { Settings } from '../runtime/settings';
import { failed, type Finding, passed, reasonOf, warned } from './finding';

/** A street may be cut off from the rest, so several pairs are tried. */
const TRIED_STREETS = 6;
const TIMEOUT_MS = 30_000;

async function checkRegion(region: Region): Promise<Finding> {
  const [{ name }, group] = [region, region.group()];
  if (!region.isWhole() || !group)
    return failed(`${name} is incomplete.`, 'Finish copying it, or add it again.');
  if (!group.hasRoads) return failed(`${name} has no road graph.`, 'Run: convoy region update');
  const valhalla = embeddedValhalla(group.dir);
  const streets = readAtlas(region.atlasFile, ({ places }) => places.sample('street', TRIED_STREETS));
  for (const [index, from] of streets.entries()) {
    const request = toValhallaRequest({ from, to: streets.at(index - 1) ?? from });
    if (await valhalla('route', request, AbortSignal.timeout(TIMEOUT_MS)))
      return passed(`${name} gives routes.`);
  }
  return failed(`${name} gives no route between its own streets.`, 'Add it again.');
}

export async function checkRouting({ DATA_DIR, VALHALLA_URL }: Settings): Promise<Finding[]> {
  if (!HAS_VALHALLA) return VALHALLA_URL ? [] : [failed(NO_VALHALLA)];
  const regions = Region.allIn(DATA_DIR);
  if (regions.length === 0 && !VALHALLA_URL)
    return [
      warned('There is no road data, so routes are direct lines.', 'Run: convoy region add <your area>'),
    ];
  return Promise.all(regions.map(checkRegion));
}

export async function checkOutsideMaps(settings: Settings): Promise<Finding[]> {
  const { routing, search, tiles } = outsideServicesOf({ settings, log: createLog({ LOG_LEVEL: 'silent' }) });
  const probes: [setting: string, OutsideService | null, (service: OutsideService) => Promise<unknown>][] = [
    [
      'VALHALLA_URL',
      routing,
      (service) => service.ask({ url: service.url.replace(/\/?$/, '/status'), read: jsonOf }),
    ],
    ['PHOTON_URL', search, (service) => searchPhoton(service, { q: 'Berlin' })],
    ['TILES_URL', tiles, (service) => outsideTile(service, 0, 0, 0)],
  ];
  return Promise.all(
    probes.flatMap(([setting, service, probe]) => {
      if (!service) return [];
      const { host } = new URL(service.url);
      return probe(service).then(
        () => passed(`${host} answers.`),
        (error: OutsideError) =>
          failed(
            `${host}: ${error.message}. ${error.cause ? reasonOf(error) : ''}`,
            `Check ${setting}, and any key in it.`,
          ),
      );
    }),
  );
}
