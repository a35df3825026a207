import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { boundsOf, type LatLon, tileAt } from '@convoy/core';
import { TileCutter } from '../tiles/cut-tiles';
import type { MapFeature } from './extract';
import { MAX_TILE_ZOOM } from './map-schema';

export const FIRST_TILE_ZOOM = 6;

export function tileFileOf(regionDir: string, zoom: number, x: number, y: number): string {
  return join(regionDir, 'tiles', String(zoom), `${x}-${y}.pbf.gz`);
}

function* cornersOf(features: MapFeature[]): Iterable<LatLon> {
  for (const { geometry } of features) {
    const line =
      geometry.type === 'Polygon'
        ? geometry.coordinates[0]
        : geometry.type === 'LineString'
          ? geometry.coordinates
          : [];
    for (const [lon = 0, lat = 0] of line ?? []) yield { lat, lon };
  }
}

export async function writeTiles(
  regionDir: string,
  features: MapFeature[],
  onProgress: (fraction: number) => void,
): Promise<void> {
  const [west, south, east, north] = boundsOf(cornersOf(features));
  const cutter = new TileCutter(features, MAX_TILE_ZOOM);
  for (let zoom = FIRST_TILE_ZOOM; zoom <= MAX_TILE_ZOOM; zoom++) {
    const [left, top] = tileAt({ lat: north, lon: west }, zoom);
    const [right, bottom] = tileAt({ lat: south, lon: east }, zoom);
    await mkdir(dirname(tileFileOf(regionDir, zoom, 0, 0)), { recursive: true });
    for (let x = left; x <= right; x++) {
      for (let y = top; y <= bottom; y++) {
        const tile = cutter.cut(zoom, x, y);
        if (tile) await writeFile(tileFileOf(regionDir, zoom, x, y), tile);
      }
      // Each zoom takes about twice as long as the one before.
      onProgress(2 ** (zoom - MAX_TILE_ZOOM - 1) * (1 + (x - left + 1) / (right - left + 1)));
    }
  }
}
