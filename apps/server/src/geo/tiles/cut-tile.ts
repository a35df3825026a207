import { gzipSync } from 'node:zlib';
import vtPbf from 'vt-pbf';
import { MAX_TILE_ZOOM, type Style, TILE_MARGIN, TILE_UNITS, toleranceAt } from '../atlas/cells';
import { type Box, boxesMeet, boxHolds, boxOf, clipped, generalised, grown, type Line } from '../atlas/plane';
import type { Shape } from '../atlas/shape-store';

const TILE: Box = [0, 0, TILE_UNITS, TILE_UNITS];
const GEOMETRY_CODES = { point: 1, line: 2, polygon: 3 };
/** How far a town's point, and any other shape, may have been moved between two extracts, in the closest zoom's units. */
const MOVED_UNITS = { point: 3000, other: 30 };

/** Where extracts overlap, each holds a copy of what lies there. The first region's stands for the others'. */
export function withoutCopies(byRegion: Shape[][], zoom: number): Shape[] {
  const [first = [], ...others] = byRegion.filter((shapes) => shapes.length > 0);
  const keyOf = ({ style, id, name }: Shape): string =>
    `${style.layer} ${style.geometry === 'point' ? name : id}`;
  const isCopyOf = (original: Shape, { style, id, name, parts }: Shape): boolean => {
    const isPoint = style.geometry === 'point';
    const slack = 2 + MOVED_UNITS[isPoint ? 'point' : 'other'] / 2 ** (MAX_TILE_ZOOM - zoom);
    // A road that has since been split is longer in the older extract, and leaving it out would leave a gap.
    const compare = style.geometry === 'line' && !name ? boxHolds : boxesMeet;
    return (isPoint || id !== 0) && compare(grown(boxOf(original.parts), slack), boxOf(parts));
  };
  return others.reduce((kept, shapes) => {
    const originals = new Map<string, Shape[]>();
    for (const shape of kept)
      if (!originals.get(keyOf(shape))?.push(shape)) originals.set(keyOf(shape), [shape]);
    return kept.concat(
      shapes.filter((shape) => !originals.get(keyOf(shape))?.some((original) => isCopyOf(original, shape))),
    );
  }, first);
}

/** A road is mapped as many short ways. Joined, they simplify better and have room for a name. */
function joined(lines: Line[]): Line[] {
  const keyAt = (line: Line, at: number): number =>
    Math.round(line[at] ?? 0) * 2 * TILE_UNITS + Math.round(line[at + 1] ?? 0);
  const byStart = new Map<number, Line[]>();
  for (const line of lines) if (!byStart.get(keyAt(line, 0))?.push(line)) byStart.set(keyAt(line, 0), [line]);
  const ends = new Set(lines.map((line) => keyAt(line, line.length - 2)));
  const starts = [...byStart.keys()];
  const chains: Line[] = [];
  for (const start of [...starts.filter((key) => !ends.has(key)), ...starts]) {
    for (let chain = byStart.get(start)?.pop(); chain; chain = byStart.get(start)?.pop()) {
      for (let next: Line | undefined; (next = byStart.get(keyAt(chain, chain.length - 2))?.pop());)
        for (let at = 2; at < next.length; at++) chain.push(next[at] ?? 0);
      chains.push(chain);
    }
  }
  return chains;
}

function pointsOf(line: Line): number[][] {
  const points: number[][] = [];
  for (let at = 0; at < line.length; at += 2) points.push([line[at] ?? 0, line[at + 1] ?? 0]);
  return points;
}

/** A gzipped vector tile, or null where there is nothing. Lines and areas that look alike become one feature. */
export function cutTile(shapes: Shape[], zoom: number): Buffer | null {
  const looks = new Map<Style, string>();
  const features = new Map<unknown, Pick<Shape, 'style' | 'name' | 'parts'>>();
  const [withMargin, tolerance] = [grown(TILE, TILE_MARGIN), toleranceAt(zoom)];
  for (const shape of shapes) {
    const { style, name } = shape;
    const { layer, geometry, properties } = style;
    if (!looks.has(style)) looks.set(style, JSON.stringify([layer, properties]));
    const key = geometry === 'point' ? shape : looks.get(style) + name;
    const feature = features.get(key) ?? { style, name, parts: [] };
    features.set(key, feature);
    const parts = clipped(shape.parts, geometry, geometry === 'point' ? TILE : withMargin);
    for (const part of geometry === 'line' ? parts : generalised(parts, geometry, 1, tolerance))
      feature.parts.push(part);
  }
  const layers: Record<string, { features: unknown[] }> = {};
  for (const { style, name, parts } of features.values()) {
    const { layer, geometry, properties } = style;
    const lines = geometry === 'line' ? generalised(joined(parts), geometry, 1, tolerance) : parts;
    if (lines.length === 0) continue;
    (layers[layer] ??= { features: [] }).features.push({
      type: GEOMETRY_CODES[geometry],
      geometry: geometry === 'point' ? lines : lines.map(pointsOf),
      tags: name ? { ...properties, name } : properties,
    });
  }
  return Object.keys(layers).length > 0 ? gzipSync(vtPbf.fromGeojsonVt(layers, { version: 2 })) : null;
}
