import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { LatLon } from '@convoy/core';
import { z } from 'zod';
import { OperatorError } from '../../runtime/errors';
import { embeddedValhalla, type ValhallaService } from '../routing/valhalla-service';
import { type IndexedPlace, PlaceIndex } from '../search/place-index';
import { surroundingsIn } from '../search/surroundings';
import { worldTownIndex } from '../search/world-towns';
import { HAS_VALHALLA } from './valhalla';

const RegionManifest = z.object({
  format: z.literal(1),
  name: z.string(),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  isFictional: z.boolean(),
  hasRoads: z.boolean(),
});
export type RegionManifest = z.output<typeof RegionManifest>;

/** A car just outside the last road of a region is still routed by it. */
const MARGIN_DEG = 0.02;
/** A suburb's addresses name a city whose centre may be this far outside the extract. */
const NEIGHBOURS_DEG = 0.3;

export function regionsDirOf(dataDir: string): string {
  return join(dataDir, 'regions');
}

/** One imported extract. Its search index and its router are loaded when first used. */
export class Region {
  readonly name: string;
  private index: Promise<PlaceIndex> | null = null;
  private router: ValhallaService | null = null;

  constructor(
    readonly dir: string,
    readonly manifest: RegionManifest,
  ) {
    this.name = manifest.name;
  }

  contains({ lat, lon }: LatLon, marginDeg = MARGIN_DEG): boolean {
    const [west, south, east, north] = this.manifest.bounds;
    return (
      lon >= west - marginDeg &&
      lon <= east + marginDeg &&
      lat >= south - marginDeg &&
      lat <= north + marginDeg
    );
  }

  places(): Promise<PlaceIndex> {
    return (this.index ??= readFile(join(this.dir, 'places.json'), 'utf8').then((json) => {
      const places = (JSON.parse(json) as IndexedPlace[]).map((place) => ({
        ...place,
        area: place.area || this.name,
      }));
      const towns = [
        ...places.filter(({ kind }) => kind === 'town'),
        ...worldTownIndex().places.filter((town) => this.contains(town, NEIGHBOURS_DEG)),
      ];
      return new PlaceIndex(places, surroundingsIn(this.name, towns));
    }));
  }

  valhalla(): ValhallaService | null {
    return HAS_VALHALLA && this.manifest.hasRoads ? (this.router ??= embeddedValhalla(this.dir)) : null;
  }
}

/** The regions on disk, looked up afresh each time so that one added while the server runs is used at once. */
export class Regions {
  private known = new Map<string, Promise<Region>>();

  constructor(private readonly dataDir: string) {}

  async all(): Promise<Region[]> {
    const regionsDir = regionsDirOf(this.dataDir);
    // Anything else that an operator keeps there, such as the extract itself, is passed over.
    const folders = (existsSync(regionsDir) ? await readdir(regionsDir) : []).filter(
      (name) => !name.startsWith('.') && existsSync(join(regionsDir, name, 'region.json')),
    );
    this.known = new Map(
      folders.sort().map((name) => [name, this.known.get(name) ?? load(join(regionsDir, name))]),
    );
    return Promise.all(this.known.values());
  }
}

async function load(dir: string): Promise<Region> {
  const manifest = await readFile(join(dir, 'region.json'), 'utf8')
    .then((json) => RegionManifest.parse(JSON.parse(json)))
    .catch(() => {
      throw new OperatorError(
        `${dir} is not a region that this release can read. Remove it, and add the region again.`,
      );
    });
  return new Region(dir, manifest);
}
