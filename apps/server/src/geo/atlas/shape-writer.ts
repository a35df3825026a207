import { PbfWriter } from 'pbf';
import {
  cellKeyOf,
  cellZoomOf,
  levelOf,
  MAX_TILE_ZOOM,
  projected,
  sideOf,
  type StoredShape,
  type Style,
  TILE_MARGIN,
  toleranceAt,
  writeShape,
} from './cells';
import {
  areaOf,
  type Box,
  boxHolds,
  boxOf,
  clipped,
  generalised,
  type Geometry,
  grown,
  type Line,
  reversed,
} from './plane';
import type { Sqlite } from './sqlite';

const MAX_WAITING_BYTES = 24e6;

/** Files shapes under the cells that they touch. A row holds many shapes, since one each would take ten times as long. */
export class ShapeWriter {
  private readonly styleIds = new Map<Style, number>();
  private readonly waiting = new Map<number, PbfWriter>();
  private waitingBytes = 0;

  constructor(private readonly sqlite: Sqlite) {
    sqlite.exec(`
      create table styles (id integer primary key, style text);
      create table cells (key integer, shapes blob);
      create index cells_by_key on cells (key);`);
  }

  /** `lonLats` are a point, some lines, or a polygon's outer ring and then its holes. */
  add(style: Style, lonLats: Line[], id = 0, name = '', zooms = [style.minZoom, MAX_TILE_ZOOM]): void {
    const { geometry } = style;
    const styleId = this.styleIds.get(style) ?? this.styleIds.set(style, this.styleIds.size).size - 1;
    let parts = lonLats.map(projected);
    if (geometry === 'polygon')
      parts = parts.map((ring, index) => (areaOf(ring) > 0 === (index === 0) ? ring : reversed(ring)));
    let level = levelOf(zooms[1] ?? MAX_TILE_ZOOM);
    let scale = 1 / (1 << (MAX_TILE_ZOOM - 2 * level));
    for (; level >= levelOf(zooms[0] ?? 0); level--, scale = 1 / 4) {
      parts = generalised(parts, geometry, scale, toleranceAt(2 * level));
      if (parts.length === 0) break;
      const box = boxOf(parts);
      let zoom = cellZoomOf(level);
      while (zoom > 0 && sideOf(level, zoom) < Math.max(box[2] - box[0], box[3] - box[1])) zoom--;
      const last = (1 << zoom) - 1;
      this.spread({ styleId, id, name, parts }, geometry, level, zoom, [0, 0, last, last]);
    }
    if (this.waitingBytes > MAX_WAITING_BYTES) this.flush();
  }

  finish(): void {
    this.flush();
    for (const [style, id] of this.styleIds)
      this.sqlite.run('insert into styles values (?, ?)', id, JSON.stringify(style));
  }

  /** Quarters a shape until each piece is one cell's, or fills its square as the open sea does. */
  private spread(shape: StoredShape, geometry: Geometry, level: number, zoom: number, among: Box): void {
    const side = sideOf(level, zoom);
    const margin = geometry === 'point' ? 0 : 2 * TILE_MARGIN;
    const box = boxOf(shape.parts);
    const lastColumn = Math.min(among[2], Math.floor((box[2] + margin) / side));
    const lastRow = Math.min(among[3], Math.floor((box[3] + margin) / side));
    for (let x = Math.max(among[0], Math.floor((box[0] - margin) / side)); x <= lastColumn; x++) {
      for (let y = Math.max(among[1], Math.floor((box[1] - margin) / side)); y <= lastRow; y++) {
        const square = grown([x * side, y * side, (x + 1) * side, (y + 1) * side], margin);
        const isWhole = boxHolds(square, box);
        const piece = isWhole ? shape : { ...shape, parts: clipped(shape.parts, geometry, square) };
        const isCutArea = geometry === 'polygon' && !isWhole;
        const area = isCutArea ? piece.parts.reduce((sum, ring) => sum + areaOf(ring), 0) : 1;
        if (piece.parts.length === 0 || area < 1) continue;
        if (zoom === cellZoomOf(level) || area > (side + 2 * margin) ** 2 - 1)
          this.write(cellKeyOf(level, zoom, x, y), piece);
        else this.spread(piece, geometry, level, zoom + 1, [2 * x, 2 * y, 2 * x + 1, 2 * y + 1]);
      }
    }
  }

  private write(key: number, shape: StoredShape): void {
    let cell = this.waiting.get(key);
    if (!cell) this.waiting.set(key, (cell = new PbfWriter()));
    const before = cell.pos;
    cell.writeRawMessage(writeShape, shape);
    this.waitingBytes += cell.pos - before;
  }

  private flush(): void {
    for (const [key, cell] of this.waiting)
      this.sqlite.run('insert into cells values (?, ?)', key, cell.finish());
    this.waiting.clear();
    this.waitingBytes = 0;
  }
}
