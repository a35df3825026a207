// Geometry on a flat map. A state has tens of millions of points, so they are numbers in one array, and not objects.

/** x and y by turns. A ring ends with its first point. */
export type Line = number[];
export type Box = [left: number, top: number, right: number, bottom: number];
export type Geometry = 'point' | 'line' | 'polygon';

export function boxOf(lines: Line[]): Box {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const line of lines) {
    for (let at = 0; at < line.length; at += 2) {
      const x = line[at] ?? 0;
      const y = line[at + 1] ?? 0;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      if (y > bottom) bottom = y;
    }
  }
  return [left, top, right, bottom];
}

export const grown = (box: Box, by: number): Box => [box[0] - by, box[1] - by, box[2] + by, box[3] + by];
export const boxesMeet = (a: Box, b: Box): boolean =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
export const boxHolds = (outer: Box, inner: Box): boolean =>
  outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3];

/** Positive for a ring that runs clockwise where y grows downwards, as a tile's outer rings do. */
export function areaOf(ring: Line): number {
  const originY = ring[1] ?? 0;
  let twice = 0;
  for (let at = 2; at < ring.length; at += 2)
    twice +=
      ((ring[at - 2] ?? 0) - (ring[at] ?? 0)) * ((ring[at - 1] ?? 0) + (ring[at + 1] ?? 0) - 2 * originY);
  return twice / 2;
}

export function reversed(line: Line): Line {
  return line.map((_, at) => line[line.length - 2 - at + 2 * (at & 1)] ?? 0);
}

export function ringContains(ring: Line, [x = 0, y = 0]: Line): boolean {
  let isInside = false;
  for (let at = 2; at < ring.length; at += 2) {
    const y1 = ring[at - 1] ?? 0;
    const y2 = ring[at + 1] ?? 0;
    if (y1 > y === y2 > y) continue;
    const x1 = ring[at - 2] ?? 0;
    if (x < x1 + (((ring[at] ?? 0) - x1) * (y - y1)) / (y2 - y1)) isInside = !isInside;
  }
  return isInside;
}

/** From a point to the straight stretch between two of a line's points, which are given by their offsets. */
export function squaredDistance(x: number, y: number, line: Line, from: number, to: number): number {
  const fromX = line[from] ?? 0;
  const fromY = line[from + 1] ?? 0;
  const alongX = (line[to] ?? 0) - fromX;
  const alongY = (line[to + 1] ?? 0) - fromY;
  const projected = ((x - fromX) * alongX + (y - fromY) * alongY) / (alongX * alongX + alongY * alongY || 1);
  const share = projected < 0 ? 0 : projected > 1 ? 1 : projected;
  const offX = x - fromX - share * alongX;
  const offY = y - fromY - share * alongY;
  return offX * offX + offY * offY;
}

/** Douglas and Peucker's simplification of a line scaled to whole units. Points that fall together become one. */
export function simplified(line: Line, scale: number, tolerance: number): Line {
  const kept = [Math.round((line[0] ?? 0) * scale), Math.round((line[1] ?? 0) * scale)];
  const ends = [line.length - 2];
  let from = 0;
  for (let to = ends.pop(); to !== undefined; to = ends.pop()) {
    let furthest = 0;
    let furthestSquared = (tolerance * tolerance) / (scale * scale);
    for (let at = from + 2; at < to; at += 2) {
      const squared = squaredDistance(line[at] ?? 0, line[at + 1] ?? 0, line, from, to);
      if (squared <= furthestSquared) continue;
      furthest = at;
      furthestSquared = squared;
    }
    if (furthest > 0) ends.push(to, furthest);
    else {
      const x = Math.round((line[to] ?? 0) * scale);
      const y = Math.round((line[to + 1] ?? 0) * scale);
      if (x !== kept[kept.length - 2] || y !== kept[kept.length - 1]) kept.push(x, y);
      from = to;
    }
  }
  return kept;
}

/** Keeps what lies on one side of a box's edge. A line falls into pieces, and a ring is closed along the edge. */
function clipAt(line: Line, isRing: boolean, side: number, edge: number, pieces: Line[]): void {
  const axis = side & 1;
  const inwards = side < 2 ? 1 : -1;
  let piece: Line = [];
  let depthBefore = 0;
  for (let at = 0; at < line.length; at += 2) {
    const x = line[at] ?? 0;
    const y = line[at + 1] ?? 0;
    const depth = inwards * ((axis ? y : x) - edge);
    if (at > 0 && depth < 0 !== depthBefore < 0) {
      const back = depth / (depth - depthBefore);
      piece.push(x + back * ((line[at - 2] ?? 0) - x), y + back * ((line[at - 1] ?? 0) - y));
      if (depth < 0 && !isRing) {
        pieces.push(piece);
        piece = [];
      }
    }
    if (depth >= 0) piece.push(x, y);
    depthBefore = depth;
  }
  if (piece.length === 0) return;
  if (isRing && depthBefore < 0) piece.push(piece[0] ?? 0, piece[1] ?? 0);
  pieces.push(piece);
}

/** What lies in a box. A point on its right or bottom edge belongs to the next box. */
export function clipped(parts: Line[], geometry: Geometry, box: Box): Line[] {
  const inside: Line[] = [];
  for (const part of parts) {
    const extent = boxOf([part]);
    if (!boxesMeet(box, extent)) continue;
    if (geometry === 'point' && (extent[0] === box[2] || extent[1] === box[3])) continue;
    let pieces = [part];
    for (let side = 0; side < 4; side++) {
      const edge = box[side] ?? 0;
      if (side < 2 ? (extent[side] ?? 0) >= edge : (extent[side] ?? 0) <= edge) continue;
      const whole = pieces;
      pieces = [];
      for (const piece of whole) clipAt(piece, geometry === 'polygon', side, edge, pieces);
    }
    for (const piece of pieces) inside.push(piece);
  }
  return inside;
}

/** Simplifies a shape, and drops what is then too small to see. A polygon's first ring is its outer one. */
export function generalised(parts: Line[], geometry: Geometry, scale: number, tolerance: number): Line[] {
  const leastArea = 32 * tolerance * tolerance;
  const kept: Line[] = [];
  for (const part of parts) {
    const line = simplified(part, scale, tolerance);
    if (geometry !== 'polygon') {
      if (geometry === 'point' || line.length >= 4) kept.push(line);
    } else if ((kept.length === 0 ? 1 : -1) * areaOf(line) >= leastArea) kept.push(line);
    else if (kept.length === 0) break;
  }
  return kept;
}
