import { type MessagePort, parentPort } from 'node:worker_threads';
import type { Place, PlaceQuery } from '@convoy/contract';
import { Regions } from './regions/regions';
import { findPlaces, placesAlong } from './search/find-places';
import type { Hit, PlaceIndex } from './search/place-index';
import type { TileCutter } from './tiles/cut-tiles';
import { cutWorld } from './tiles/world-tiles';

const regionsByDataDir = new Map<string, Regions>();
let world: TileCutter | undefined;

async function indexesIn(dataDir: string): Promise<PlaceIndex[]> {
  const regions = regionsByDataDir.get(dataDir) ?? new Regions(dataDir);
  regionsByDataDir.set(dataDir, regions);
  return Promise.all((await regions.all()).map((region) => region.places()));
}

const lookups = {
  places: async (dataDir: string, query: PlaceQuery): Promise<Hit[]> =>
    findPlaces(await indexesIn(dataDir), query),
  placesAlong: async (dataDir: string, polyline: string, kind: Place['kind']): Promise<Place[]> =>
    placesAlong(await indexesIn(dataDir), polyline, kind),
  worldTile: (zoom: number, x: number, y: number): Uint8Array | null =>
    (world ??= cutWorld()).cut(zoom, x, y),
};
export type Lookups = typeof lookups;
export type Answer<Value> = { value: Value } | { error: Error };

interface Question {
  name: keyof Lookups;
  args: unknown[];
  port: MessagePort;
}

async function answer({ name, args, port }: Question): Promise<void> {
  try {
    port.postMessage({ value: await Reflect.apply(lookups[name], null, args) });
  } catch (error) {
    port.postMessage({ error });
  }
  port.close();
}

parentPort?.on('message', (question: Question) => void answer(question));
