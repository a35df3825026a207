import { clamp, RADIANS_PER_DEGREE } from '@convoy/core';
import type { PbfReader, PbfWriter } from 'pbf';
import { type Box, boxesMeet, boxOf, type Geometry, type Line } from './plane';

// The map is stored at one level of detail for each two zooms: simplified for the closer one, and cut into cells that are
// the tiles of the further one. So all that a tile needs is in one cell, however large the region.

export const MAX_TILE_ZOOM = 14;
export const TILE_UNITS = 4096;
/** How far a tile's shapes reach beyond it, so that wide lines meet across its edge. */
export const TILE_MARGIN = 64;

/** How a shape appears in tiles. */
export interface Style {
  layer: string;
  geometry: Geometry;
  minZoom: number;
  properties: Record<string, string | number>;
}

export interface StoredShape {
  styleId: number;
  /** OpenStreetMap's id, by which two regions' copies are known to be one. 0 where there is none. */
  id: number;
  name: string;
  parts: Line[];
}

export const levelOf = (zoom: number): number => Math.ceil(zoom / 2);
export const cellZoomOf = (level: number): number => Math.max(0, 2 * level - 1);
/** The side of a zoom's tile, in the units of a level. */
export const sideOf = (level: number, zoom: number): number => TILE_UNITS << (2 * level - zoom);
/** Half a pixel, except in the tiles that are enlarged for every closer zoom. */
export const toleranceAt = (zoom: number): number => (zoom === MAX_TILE_ZOOM ? 0.5 : 4);

export function cellKeyOf(level: number, zoom: number, column: number, row: number): number {
  return ((level * 16 + zoom) * 2 ** 14 + column) * 2 ** 14 + row;
}

/** From longitudes and latitudes to Web Mercator, in the units of the closest level. */
export function projected(lonLats: Line): Line {
  const worldUnits = TILE_UNITS << MAX_TILE_ZOOM;
  const line: Line = [];
  for (let at = 0; at < lonLats.length; at += 2) {
    const sine = Math.sin(clamp(lonLats[at + 1] ?? 0, -85.05, 85.05) * RADIANS_PER_DEGREE);
    line.push(
      (0.5 + (lonLats[at] ?? 0) / 360) * worldUnits,
      (0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI)) * worldUnits,
    );
  }
  return line;
}

/** Its box comes first, so that a reader can pass over it. */
export function writeShape({ styleId, id, name, parts }: StoredShape, pbf: PbfWriter): void {
  const box = boxOf(parts);
  let x = Math.floor(box[0]);
  let y = Math.floor(box[1]);
  pbf.writeSVarint(x);
  pbf.writeSVarint(y);
  pbf.writeVarint(Math.ceil(box[2]) - x);
  pbf.writeVarint(Math.ceil(box[3]) - y);
  pbf.writeVarint(styleId);
  pbf.writeSVarint(id);
  pbf.writeString(name);
  for (const part of parts) {
    pbf.writeVarint(part.length);
    for (let at = 0; at < part.length; at += 2) {
      pbf.writeSVarint(-x + (x = Math.round(part[at] ?? 0)));
      pbf.writeSVarint(-y + (y = Math.round(part[at + 1] ?? 0)));
    }
  }
}

/** The shapes of a cell that reach into a box. */
export function* readShapes(pbf: PbfReader, box: Box): Generator<StoredShape> {
  for (let end = 0; (pbf.pos = end) < pbf.length;) {
    end = pbf.readVarint() + pbf.pos;
    let x = pbf.readSVarint();
    let y = pbf.readSVarint();
    if (!boxesMeet(box, [x, y, x + pbf.readVarint(), y + pbf.readVarint()])) continue;
    const parts: Line[] = [];
    const shape = { styleId: pbf.readVarint(), id: pbf.readSVarint(), name: pbf.readString(), parts };
    while (pbf.pos < end) {
      const part: Line = [];
      for (let left = pbf.readVarint(); left > 0; left -= 2)
        part.push((x += pbf.readSVarint()), (y += pbf.readSVarint()));
      parts.push(part);
    }
    yield shape;
  }
}
