import { type Bounds, cheapest, type LatLon } from '@convoy/core';
import { boxOf, grown, type Line, ringContains } from '../atlas/plane';

// OpenStreetMap has no sea, only coastlines with the land on their left, and an extract cuts them off at its edge.

/** How far beyond the data the sea is drawn: the first of these that floods no town. */
const MARGINS_DEG = [0.2, 0.05, 0.005];
/** Bridges and piers are over the sea. More streets than this under it mean that the coast has a gap. */
const MAX_FLOODED_SHARE = 0.05;

const startOf = (line: Line): Line => line.slice(0, 2);
const endOf = (line: Line): Line => line.slice(-2);
const isClosed = (line: Line): boolean => String(startOf(line)) === String(endOf(line));

function joinCoasts(ways: Line[]): Line[] {
  const byStart = new Map(ways.map((way) => [String(startOf(way)), way]));
  const ends = new Set(ways.map((way) => String(endOf(way))));
  // Open coasts are followed from their first way, and what is then left is rings.
  const starts = [...byStart.keys()].sort((a, b) => Number(ends.has(a)) - Number(ends.has(b)));
  return starts.flatMap((start) => {
    const parts: Line[] = [];
    for (let way = byStart.get(start); way; way = byStart.get(String(endOf(way)))) {
      byStart.delete(String(startOf(way)));
      parts.push(way);
    }
    return parts.length > 0 ? [parts.flat()] : [];
  });
}

/** The nearest place on a box's edge, and how far round that is: clockwise from the north-west, 1 for each side. */
function onEdge([west, south, east, north]: Bounds, [x = 0, y = 0]: Line): { at: Line; round: number } {
  const [across, up] = [(x - west) / (east - west), (y - south) / (north - south)];
  const top = { at: [x, north], round: across, away: north - y };
  const others = [
    { at: [east, y], round: 2 - up, away: east - x },
    { at: [x, south], round: 3 - across, away: y - south },
    { at: [west, y], round: 3 + up, away: x - west },
  ];
  return cheapest([top, ...others], ({ away }) => away) ?? top;
}

/** Closes open coasts into rings of sea, by going clockwise round the box from the end of one to the start of the next. */
function closeAlong(box: Bounds, coasts: Line[]): Line[] {
  const [west, south, east, north] = box;
  const cornerAt = (round: number): Line => [
    round % 4 === 1 || round % 4 === 2 ? east : west,
    round % 4 < 2 ? north : south,
  ];
  if (coasts.length === 0) return [[0, 1, 2, 3, 4].flatMap(cornerAt)];
  const all = coasts.map((line) => ({
    line,
    from: onEdge(box, startOf(line)),
    to: onEdge(box, endOf(line)),
  }));
  const unused = new Set(all);
  return all.flatMap((first) => {
    const parts: Line[] = [];
    for (let coast = first; unused.delete(coast);) {
      const { line, from, to } = coast;
      const onward = (next: typeof first): number => (next.from.round - to.round + 4) % 4;
      coast = cheapest(all, onward) ?? first;
      parts.push(from.at, line, to.at);
      for (let corner = Math.ceil(to.round); corner < to.round + onward(coast); corner++)
        parts.push(cornerAt(corner));
    }
    return parts.length > 0 ? [[...parts, first.from.at].flat()] : [];
  });
}

function countFlooded([outer = [], ...islands]: Line[], places: LatLon[]): number {
  return places.filter(
    ({ lat, lon }) =>
      ringContains(outer, [lon, lat]) && !islands.some((island) => ringContains(island, [lon, lat])),
  ).length;
}

/** The sea as polygons. `streets` are some of the extract's own, and the world's towns show where other land is. */
export function seaAround(
  coastWays: Line[],
  roads: Bounds,
  streets: LatLon[],
  townsIn: (bounds: Bounds) => LatLon[],
): Line[][] {
  if (coastWays.length === 0) return [];
  const coasts = joinCoasts(coastWays);
  const [west, south, east, north] = boxOf([roads, ...coasts]);
  const beyondDeg = ({ lat, lon }: LatLon): number =>
    Math.max(west - lon, lon - east, south - lat, lat - north);
  let seas: Line[][] = [];
  for (const margin of MARGINS_DEG) {
    const box = grown([west, south, east, north], margin);
    seas = closeAlong(
      box,
      coasts.filter((coast) => !isClosed(coast)),
    )
      .sort((a, b) => a.length - b.length)
      .map((outer) => [outer]);
    // The longest ring takes the islands that no other holds, since testing against it is slow.
    for (const island of coasts.filter(isClosed))
      seas
        .find(([outer = []], index, all) => index === all.length - 1 || ringContains(outer, island))
        ?.push(island);
    const neighbours = townsIn(box).filter((town) => beyondDeg(town) > 0 && beyondDeg(town) < margin);
    if (seas.every((sea) => countFlooded(sea, neighbours) === 0)) break;
  }
  return seas.filter((sea) => countFlooded(sea, streets) <= MAX_FLOODED_SHARE * streets.length);
}
