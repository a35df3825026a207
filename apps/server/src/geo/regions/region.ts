import { statSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { LatLon } from '@convoy/core';
import { boxHolds, grown } from '../atlas/plane';
import {
  AnyManifest,
  ATLAS,
  bytesUnder,
  foldersHolding,
  GROUP_MANIFEST,
  GroupManifest,
  MANIFEST,
  readManifest,
  type RegionManifest,
  regionsDirOf,
} from './layout';

/** A car just outside the last road of a region is still routed by it. */
const MARGIN_DEG = 0.02;

export interface StoredGroup extends GroupManifest {
  dir: string;
}

/** One imported extract. */
export class Region {
  readonly id: string;
  readonly name: string;
  readonly atlasFile: string;
  private readonly wholeGroups = new Map<string, StoredGroup>();

  constructor(
    readonly dir: string,
    readonly manifest: RegionManifest,
  ) {
    this.id = basename(dir);
    this.name = manifest.name;
    this.atlasFile = join(dir, ATLAS);
  }

  /** Null for one of format 1. */
  static at(dir: string): Region | null {
    const manifest = readManifest(AnyManifest, dir, MANIFEST);
    return manifest.format === 1 ? null : new Region(dir, manifest);
  }

  static allIn(dataDir: string): Region[] {
    return foldersHolding(MANIFEST, regionsDirOf(dataDir)).flatMap((dir) => Region.at(dir) ?? []);
  }

  contains({ lat, lon }: LatLon): boolean {
    return boxHolds(grown(this.manifest.bounds, MARGIN_DEG), [lon, lat, lon, lat]);
  }

  /** False while it is being copied from another machine. */
  isWhole(): boolean {
    return statSync(this.atlasFile, { throwIfNoEntry: false })?.size === this.manifest.atlasBytes;
  }

  /** Its group too. Tiles are kept, so one that was cut before its sea had come would stay dry. */
  canBeServed(): boolean {
    return this.isWhole() && (this.wholeGroups.size > 0 || this.group() !== undefined);
  }

  /** The newest that is whole. It holds two for a moment when a neighbour is added. */
  group(): StoredGroup | undefined {
    for (const dir of foldersHolding(GROUP_MANIFEST, this.dir).reverse()) {
      if (!this.wholeGroups.has(dir)) {
        const manifest = readManifest(GroupManifest, dir, GROUP_MANIFEST);
        if (bytesUnder(dir, GROUP_MANIFEST) < manifest.bytes) continue;
        this.wholeGroups.set(dir, { ...manifest, dir });
      }
      return this.wholeGroups.get(dir);
    }
    return undefined;
  }
}

/** Where extracts disagree, the one that was added last is believed. */
export const newestFirst = (regions: Region[]): Region[] =>
  regions.toSorted((a, b) => b.manifest.addedAt.localeCompare(a.manifest.addedAt));
