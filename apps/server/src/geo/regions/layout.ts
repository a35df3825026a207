import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../../runtime/errors';

// regions/<id>/region.json       What it is
//              atlas.sqlite      Its map and places
//              roads.osm.pbf     Its roads and its coast, kept for joining it to a neighbour that is added later
//              coast.osm.pbf
//              group-<id>/       What is built for all the regions that touch: group.json, roads/ and sea.sqlite.
//                                Each of them holds hard links to it, so any one folder can be copied or deleted.

export const MANIFEST = 'region.json';
export const ATLAS = 'atlas.sqlite';
export const ROADS = 'roads.osm.pbf';
export const COAST = 'coast.osm.pbf';
export const GROUP_PREFIX = 'group-';
export const GROUP_MANIFEST = 'group.json';
export const SEA_ATLAS = 'sea.sqlite';
export const WORKSPACE_PREFIX = '.building-';

const Described = z.object({
  name: z.string(),
  /** Of its roads. */
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  isFictional: z.boolean(),
});

const FormatOne = Described.extend({ format: z.literal(1), hasRoads: z.boolean() });
export type FormatOneManifest = z.output<typeof FormatOne>;

const RegionManifest = Described.extend({
  format: z.literal(2),
  addedAt: z.iso.datetime(),
  /** A URL or a file's path, and what tells one edition of it from the next. Null for a region that came from format 1. */
  source: z.object({ location: z.string(), edition: z.string().nullable() }).nullable(),
  /** The ids of the earlier regions whose roads meet its own. */
  touches: z.array(z.string()),
  atlasBytes: z.number(),
});
export type RegionManifest = z.output<typeof RegionManifest>;

export const AnyManifest = z.union([RegionManifest, FormatOne]);

export const GroupManifest = z.object({
  regionIds: z.array(z.string()),
  hasRoads: z.boolean(),
  hasSea: z.boolean(),
  /** Of all its other files, which shows when a copy is complete. */
  bytes: z.number(),
});
export type GroupManifest = z.output<typeof GroupManifest>;

export function regionsDirOf(dataDir: string): string {
  return join(dataDir, 'regions');
}

export const namesIn = (dir: string): string[] => (existsSync(dir) ? readdirSync(dir).sort() : []);

/** Anything else that an operator keeps there, such as the extract itself, is passed over. */
export function foldersHolding(file: string, dir: string): string[] {
  return namesIn(dir).flatMap((name) =>
    !name.startsWith('.') && existsSync(join(dir, name, file)) ? join(dir, name) : [],
  );
}

export function bytesUnder(dir: string, except?: string): number {
  return readdirSync(dir, { recursive: true, encoding: 'utf8' })
    .map((name) => name !== except && statSync(join(dir, name), { throwIfNoEntry: false }))
    .reduce((bytes, stats) => bytes + (stats && stats.isFile() ? stats.size : 0), 0);
}

export function readManifest<Value>(schema: z.ZodType<Value>, dir: string, file: string): Value {
  try {
    return schema.parse(JSON.parse(readFileSync(join(dir, file), 'utf8')));
  } catch (cause) {
    throw new OperatorError(
      `${dir} is not a region that this release can read. Remove it, and add the region again.`,
      { cause },
    );
  }
}

export function formatOneRegions(dataDir: string): { dir: string; manifest: FormatOneManifest }[] {
  return foldersHolding(MANIFEST, regionsDirOf(dataDir)).flatMap((dir) => {
    const manifest = readManifest(AnyManifest, dir, MANIFEST);
    return manifest.format === 1 ? { dir, manifest } : [];
  });
}
