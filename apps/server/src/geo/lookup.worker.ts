import { existsSync } from 'node:fs';
import { type MessagePort, parentPort } from 'node:worker_threads';
import type { Place, PlaceQuery, RoadsideKind } from '@convoy/contract';
import type { Bounds, LatLon } from '@convoy/core';
import { type Atlas, openAtlas } from './atlas/atlas';
import type { IndexedPlace } from './atlas/place-rows';
import type { PlaceStore } from './atlas/place-store';
import { findPlaces } from './search/find-places';
import { placeAt } from './search/place-at';
import { placesAlong } from './search/places-along';
import type { Hit } from './search/ranking';
import { cutTile, withoutCopies } from './tiles/cut-tile';
import { worldShapes } from './tiles/world-tile';
import { ensureWorldAtlas } from './world/world-atlas';

const atlases = new Map<string, Atlas>();

function atlasAt(file: string): Atlas {
  const atlas = atlases.get(file) ?? openAtlas(file);
  atlases.set(file, atlas);
  return atlas;
}

/** A deleted file keeps its room on the disk for as long as it is open. */
function closeRemoved(): void {
  for (const [file, atlas] of atlases) if (!existsSync(file) && atlases.delete(file)) atlas.close();
}

const world = async (): Promise<Atlas> => atlasAt(await ensureWorldAtlas());
const placesIn = (files: string[]): PlaceStore[] => files.map((file) => atlasAt(file).places);

/** Each is given the files of the regions' atlases, newest first. */
const lookups = {
  places: async (files: string[], query: PlaceQuery): Promise<Hit[]> =>
    findPlaces({ world: (await world()).places, regions: placesIn(files) }, query),
  placesAlong: (files: string[], polyline: string, kind: RoadsideKind): Place[] =>
    placesAlong(placesIn(files), polyline, kind),
  placesWithin: (files: string[], bounds: Bounds, kind?: Place['kind']): IndexedPlace[] =>
    placesIn(files).flatMap((places) => places.within(bounds, kind)),
  placeAt: async (files: string[], point: LatLon): Promise<Place | null> =>
    placeAt(await world(), files.map(atlasAt), point),
  worldTile: async (files: string[], zoom: number, x: number, y: number): Promise<Uint8Array | null> =>
    cutTile(worldShapes(await world(), files.map(atlasAt), zoom, x, y), zoom),
  streetTile(files: string[], zoom: number, x: number, y: number): Uint8Array | null {
    const byRegion = files.map((file) => atlasAt(file).shapes.inTile(zoom, x, y));
    return cutTile(withoutCopies(byRegion, zoom), zoom);
  },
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
    closeRemoved();
    port.postMessage({ value: await Reflect.apply(lookups[name], null, args) });
  } catch (error) {
    port.postMessage({ error });
  }
  port.close();
}

parentPort?.on('message', (question: Question) => void answer(question));
