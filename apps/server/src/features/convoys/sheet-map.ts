import { gunzipSync } from 'node:zlib';
import type { RoutePlan } from '@convoy/contract';
import {
  clamp,
  escapeXml,
  type LatLon,
  RADIANS_PER_DEGREE,
  RouteLine,
  thinPath,
  wrapDeg,
} from '@convoy/core';
import { t } from '@convoy/words';
import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { MAX_TILE_ZOOM } from '../../geo/atlas/cells';
import type { Tiles } from '../../geo/tiles/tiles';

const [WIDTH, HEIGHT, MARGIN] = [680, 460, 56];
/** Paper is finer than a screen, so a tile is drawn as small as this and holds more roads. */
const LEAST_TILE_SIZE = 150;
/** Keeps a very short route from being drawn larger than the most detailed tiles can fill. */
const LARGEST_WORLD_SIZE = 2 ** MAX_TILE_ZOOM * 1024;
const ROAD_WIDTHS: Record<string, number> = {
  motorway: 2,
  trunk: 2,
  primary: 1.6,
  secondary: 1.2,
  tertiary: 0.8,
  minor: 0.5,
};
const SETTLEMENTS = ['city', 'town', 'village', 'hamlet'];
const LETTER_WIDTH = 7;
const LINE_HEIGHT = 18;

type Xy = [x: number, y: number];
interface Shape {
  layer: string;
  properties: VectorTileFeature['properties'];
  lines: Xy[][];
}
/** The world is a square of side `size`, and the drawing's corner lies at `left` and `top` in it. */
interface View {
  size: number;
  left: number;
  top: number;
}

const inkOf = (lines: Xy[][]): string =>
  lines.map((line) => `M${line.map((xy) => xy.map((each) => each.toFixed(1)).join(' ')).join('L')}`).join('');

async function shapesIn(tiles: Tiles, { size, left, top }: View): Promise<Shape[]> {
  const zoom = clamp(Math.floor(Math.log2(size / LEAST_TILE_SIZE)), 0, MAX_TILE_ZOOM);
  const [count, tileSize] = [2 ** zoom, size / 2 ** zoom];
  const spanned = (from: number, length: number): number[] => {
    const first = Math.floor(from / tileSize);
    return Array.from({ length: Math.ceil((from + length) / tileSize) - first }, (_, index) => first + index);
  };
  const read = async (column: number, row: number): Promise<Shape[]> => {
    const gzipped = await tiles.streets(zoom, ((column % count) + count) % count, row);
    const layers = gzipped ? new VectorTile(new PbfReader(gunzipSync(gzipped))).layers : {};
    return ['transportation', 'waterway', 'place']
      .flatMap((name) => layers[name] ?? [])
      .flatMap((layer) =>
        Array.from({ length: layer.length }, (_, index) => {
          const feature = layer.feature(index);
          const place = ({ x, y }: { x: number; y: number }): Xy => [
            (column + x / layer.extent) * tileSize - left,
            (row + y / layer.extent) * tileSize - top,
          ];
          const lines = feature.loadGeometry().map((line) => line.map(place));
          return { layer: layer.name, properties: feature.properties, lines };
        }),
      );
  };
  const rows = spanned(top, HEIGHT).filter((row) => row >= 0 && row < count);
  return (
    await Promise.all(spanned(left, WIDTH).flatMap((column) => rows.map((row) => read(column, row))))
  ).flat();
}

/** Draws names in the order given, leaving out any that would touch an earlier one. */
function drawNames(names: { text: string; at: Xy; isStop?: boolean }[]): string {
  const drawn: { x: number; y: number; reach: number }[] = [];
  return names
    .map(({ text, at: [wantedX, y], isStop }) => {
      const reach = (LETTER_WIDTH * text.length) / 2 + 4;
      const x = clamp(wantedX, reach, WIDTH - reach);
      const isCrowded = drawn.some(
        (other) => Math.abs(other.y - y) < LINE_HEIGHT && Math.abs(other.x - x) < other.reach + reach,
      );
      if (isCrowded || (x !== wantedX && !isStop) || y < LINE_HEIGHT || y > HEIGHT) return '';
      drawn.push(
        { x, y, reach },
        ...(isStop ? [{ x: wantedX, y: y - LINE_HEIGHT, reach: LINE_HEIGHT }] : []),
      );
      return `<text x="${x.toFixed()}" y="${y.toFixed()}" ${isStop ? 'font-weight="700"' : 'fill="#555"'}>${escapeXml(text)}</text>`;
    })
    .join('');
}

/** A plan over the roads, rivers and towns around it, as an SVG that prints well in black and white. */
export async function drawSheetMap(
  tiles: Tiles,
  { route, start, stops, destination }: RoutePlan,
): Promise<string> {
  const line = new RouteLine(route);
  const path = thinPath(line.path, line.lengthM / 2000);
  const places = [
    { ...start, mark: t('S|initial of the start') },
    ...stops.map((stop, index) => ({ ...stop, mark: String(index + 1) })),
    { ...destination, mark: t('F|initial of the finish') },
  ];
  // Web Mercator, counted from the start so that a route may cross the 180th meridian.
  const inWorld = ({ lat, lon }: LatLon): Xy => [
    0.5 + (start.lon + wrapDeg(lon - start.lon)) / 360,
    0.5 - Math.asinh(Math.tan(clamp(lat, -85, 85) * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  ];
  const shown = [...path, ...places].map(inWorld);
  const [xs, ys] = [shown.map(([x]) => x), shown.map(([, y]) => y)];
  const [west, east, north, south] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const size = Math.min(
    LARGEST_WORLD_SIZE,
    (WIDTH - 2 * MARGIN) / (east - west),
    (HEIGHT - 2 * MARGIN) / (south - north),
  );
  const view = { size, left: ((west + east) * size - WIDTH) / 2, top: ((north + south) * size - HEIGHT) / 2 };
  const onPage = (point: LatLon, below = 0): Xy => {
    const [x, y] = inWorld(point);
    return [x * size - view.left, y * size - view.top + below];
  };

  const shapes = await shapesIn(tiles, view);
  const shapesOf = (layer: string, kind: string): Shape[] =>
    shapes.filter((shape) => shape.layer === layer && shape.properties.class === kind);
  const stroke = (lines: Xy[][], color: string, width: number): string =>
    `<path d="${inkOf(lines)}" stroke="${color}" stroke-width="${width}"/>`;
  const strokes = [
    stroke(
      shapesOf('waterway', 'river').flatMap(({ lines }) => lines),
      '#9cc7e0',
      1,
    ),
    ...Object.entries(ROAD_WIDTHS).map(([kind, width]) =>
      stroke(
        shapesOf('transportation', kind).flatMap(({ lines }) => lines),
        '#aaa',
        width,
      ),
    ),
    stroke([path.map((point) => onPage(point))], '#000', 3),
  ];
  const marks = places.map(
    (place) =>
      `<g transform="translate(${onPage(place).join()})"><circle r="11"/><text y="5" fill="#fff" font-weight="700">${place.mark}</text></g>`,
  );
  const names = drawNames([
    ...places.map((place) => ({ text: place.name, at: onPage(place, 26), isStop: true })),
    ...SETTLEMENTS.flatMap((kind) => shapesOf('place', kind)).flatMap(
      ({ properties: { name = '' }, lines }) => lines.flat().map((at) => ({ text: String(name), at })),
    ),
  ]);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}" font-family="sans-serif" font-size="12" text-anchor="middle">
<g fill="none" stroke-linejoin="round" stroke-linecap="round">${strokes.join('')}</g>${marks.join('')}
<g stroke="#fff" stroke-width="3" paint-order="stroke">${names}<text x="22" y="22">↑ N</text></g></svg>`;
}
