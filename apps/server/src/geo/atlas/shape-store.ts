import { PbfReader } from 'pbf';
import {
  cellKeyOf,
  cellZoomOf,
  levelOf,
  readShapes,
  sideOf,
  type StoredShape,
  type Style,
  TILE_MARGIN,
  TILE_UNITS,
} from './cells';
import { grown } from './plane';
import type { Sqlite } from './sqlite';

export interface Shape extends Omit<StoredShape, 'styleId'> {
  style: Style;
}

export class ShapeStore {
  private readonly styles: Style[];

  constructor(private readonly sqlite: Sqlite) {
    this.styles = sqlite
      .rows<[string]>('select style from styles order by id')
      .map(([json]) => JSON.parse(json) as Style);
  }

  /** What reaches into a tile or its margin, in the tile's own units and not yet clipped to it. */
  inTile(zoom: number, x: number, y: number): Shape[] {
    const level = levelOf(zoom);
    // A shape that fills a larger square is filed under that square.
    const keys = Array.from({ length: cellZoomOf(level) + 1 }, (_, cellZoom) =>
      cellKeyOf(level, cellZoom, x >> (zoom - cellZoom), y >> (zoom - cellZoom)),
    );
    const cells = this.sqlite.rows<[Uint8Array]>(
      'select shapes from cells where key in (select value from json_each(?))',
      JSON.stringify(keys),
    );
    const side = sideOf(level, zoom);
    const [left, top, scale] = [x * side, y * side, TILE_UNITS / side];
    const box = grown([left, top, left + side, top + side], TILE_MARGIN / scale);
    const toTile = (value: number, at: number): number => (value - (at & 1 ? top : left)) * scale;
    const shapes: Shape[] = [];
    for (const [bytes] of cells) {
      for (const { styleId, id, name, parts } of readShapes(new PbfReader(bytes), box)) {
        const style = this.styles[styleId];
        if (style && style.minZoom <= zoom)
          shapes.push({ style, id, name, parts: parts.map((part) => part.map(toTile)) });
      }
    }
    return shapes;
  }
}
