import type { MapCoverage } from '@convoy/contract';
import type { Infrastructure } from '../infrastructure';
import { outsideServicesOf } from './outside/outside-services';
import type { PostalTables } from './postal/postal-tables';
import { Regions } from './regions/regions';
import { RoadRouter } from './routing/road-router';
import { PlaceSearch } from './search/place-search';
import { Tiles } from './tiles/tiles';

export interface GeoServices {
  regions: Regions;
  router: RoadRouter;
  places: PlaceSearch;
  tiles: Tiles;
  coverage(): Promise<MapCoverage>;
}

export function createGeoServices(infrastructure: Infrastructure & { postal: PostalTables }): GeoServices {
  const { DATA_DIR, TILES_URL } = infrastructure.settings;
  const regions = new Regions(DATA_DIR);
  const outside = outsideServicesOf(infrastructure);
  const deps = { ...infrastructure, regions, outside };
  return {
    regions,
    router: new RoadRouter(deps),
    places: new PlaceSearch(deps),
    tiles: new Tiles(deps),
    coverage: async () => ({
      attribution: `© OpenStreetMap contributors · © OpenMapTiles${TILES_URL?.includes('openfreemap') ? ' · OpenFreeMap' : ''} · GeoNames`,
      regions: (await regions.all()).map(({ manifest }) => manifest),
      downloadLimit: outside.tiles?.terms.downloadLimit ?? null,
    }),
  };
}
