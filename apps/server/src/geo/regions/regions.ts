import { basename, join } from 'node:path';
import type { LatLon } from '@convoy/core';
import { runWorker } from '../../runtime/worker';
import { embeddedValhalla, type ValhallaService } from '../valhalla/valhalla-service';
import { foldersHolding, MANIFEST, namesIn, regionsDirOf, SEA_ATLAS, WORKSPACE_PREFIX } from './layout';
import { newestFirst, Region, type StoredGroup } from './region';
import { closeRemovedGraphs, HAS_VALHALLA } from '../valhalla/valhalla';

/** The roads of one region, or of several that touch. */
export interface RoadGraph {
  /** What `embeddedValhalla` opens. */
  dir: string;
  contains(point: LatLon): boolean;
  /** Loaded when first used. */
  valhalla(): ValhallaService;
}

function groupsOf(regions: Region[]): StoredGroup[] {
  const groups = regions.flatMap((region) => region.group() ?? []);
  return [...new Map(groups.map((group) => [basename(group.dir), group])).values()];
}

/** The regions on disk, looked up afresh each time so that one added while the server runs is used at once. */
export class Regions {
  private known = new Map<string, Region | null>();
  private tidying: Promise<unknown> | null = null;
  private isFirstLook = true;

  constructor(private readonly dataDir: string) {}

  async all(): Promise<Region[]> {
    const hasLeftovers =
      this.isFirstLook &&
      namesIn(regionsDirOf(this.dataDir)).some((name) => name.startsWith(WORKSPACE_PREFIX));
    this.isFirstLook = false;
    this.look();
    if (hasLeftovers || [...this.known.values()].includes(null)) {
      this.tidying ??= runWorker(new URL('./tidy-regions.worker.ts', import.meta.url), this.dataDir).finally(
        () => (this.tidying = null),
      );
      await this.tidying;
      this.look();
    }
    return [...this.known.values()].flatMap((region) => (region?.canBeServed() ? region : []));
  }

  /** Newest first. */
  async atlasFiles(): Promise<string[]> {
    return newestFirst(await this.all()).map(({ atlasFile }) => atlasFile);
  }

  async seaFiles(): Promise<string[]> {
    return groupsOf(await this.all()).flatMap(({ dir, hasSea }) => (hasSea ? join(dir, SEA_ATLAS) : []));
  }

  async graphs(): Promise<RoadGraph[]> {
    // One from format 1 has no time zones and joins no neighbour, so it is asked last.
    const regions = (await this.all()).sort(
      (a, b) => Number(!a.manifest.source) - Number(!b.manifest.source),
    );
    const groups = groupsOf(regions).filter(({ hasRoads }) => hasRoads && HAS_VALHALLA);
    closeRemovedGraphs();
    return groups.map(({ dir, regionIds }) => ({
      dir,
      contains: (point) => regions.some((region) => regionIds.includes(region.id) && region.contains(point)),
      valhalla: () => embeddedValhalla(dir),
    }));
  }

  private look(): void {
    const dirs = foldersHolding(MANIFEST, regionsDirOf(this.dataDir));
    this.known = new Map(dirs.map((dir) => [dir, this.known.get(dir) ?? Region.at(dir)]));
  }
}
