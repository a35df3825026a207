import { type Bounds, boundsOf, cheapest, type LatLon } from '@convoy/core';
import type { Position } from 'geojson';
import { ringContains } from './multipolygon';

// OpenStreetMap has no sea, only coastlines with the land on their left, and an extract cuts them off at its edge.

/** How far beyond the data the sea is drawn: the first of these that floods no town. */
const MARGINS_DEG = [0.2, 0.05, 0.005];
const STREETS_CHECKED = 100;
/** Bridges and piers are over the sea. More streets than this under it mean that the coast has a gap. */
const MAX_FLOODED_SHARE = 0.05;

const isClosed = (line: Position[]): boolean => String(line[0]) === String(line.at(-1));

function joinCoasts(ways: Position[][]): Position[][] {
  const byStart = new Map(ways.map((way) => [String(way[0]), way]));
  const ends = new Set(ways.map((way) => String(way.at(-1))));
  // Open coasts are followed from their first way, and what is then left is rings.
  const starts = [...byStart.keys()].sort((a, b) => Number(ends.has(a)) - Number(ends.has(b)));
  return starts.flatMap((start) => {
    const parts: Position[][] = [];
    for (let way = byStart.get(start); way; way = byStart.get(String(way.at(-1)))) {
      byStart.delete(String(way[0]));
      parts.push(way);
    }
    return parts.length > 0 ? [parts.flat()] : [];
  });
}

/** The nearest place on a box's edge, and how far round that is: clockwise from the north-west, 1 for each side. */
function onEdge(
  [west, south, east, north]: Bounds,
  [x = 0, y = 0]: Position = [],
): { at: Position; round: number } {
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
function closeAlong(box: Bounds, coasts: Position[][]): Position[][] {
  const [west, south, east, north] = box;
  const cornerAt = (round: number): Position => [
    round % 4 === 1 || round % 4 === 2 ? east : west,
    round % 4 < 2 ? north : south,
  ];
  if (coasts.length === 0) return [[0, 1, 2, 3, 4].map(cornerAt)];
  const all = coasts.map((line) => ({ line, from: onEdge(box, line[0]), to: onEdge(box, line.at(-1)) }));
  const unused = new Set(all);
  return all.flatMap((first) => {
    const parts: Position[][] = [];
    for (let coast = first; unused.delete(coast);) {
      const { line, from, to } = coast;
      const onward = (next: typeof first): number => (next.from.round - to.round + 4) % 4;
      coast = cheapest(all, onward) ?? first;
      parts.push([from.at], line, [to.at]);
      for (let corner = Math.ceil(to.round); corner < to.round + onward(coast); corner++)
        parts.push([cornerAt(corner)]);
    }
    return parts.length > 0 ? [[...parts.flat(), first.from.at]] : [];
  });
}

function countFlooded([outer = [], ...islands]: Position[][], places: LatLon[]): number {
  return places.filter(
    ({ lat, lon }) =>
      ringContains(outer, [lon, lat]) && !islands.some((island) => ringContains(island, [lon, lat])),
  ).length;
}

/** The sea as polygons. `streets` are the extract's own, and `towns` the world's, which show where other land is. */
export function seaAround(
  coastWays: Position[][],
  roads: Bounds,
  streets: LatLon[],
  towns: LatLon[],
): Position[][][] {
  if (coastWays.length === 0) return [];
  const coasts = joinCoasts(coastWays);
  const corners = [roads.slice(0, 2), roads.slice(2), ...coasts.flat()];
  const [west, south, east, north] = boundsOf(corners.map(([lon = 0, lat = 0]) => ({ lat, lon })));
  const beyondDeg = ({ lat, lon }: LatLon): number =>
    Math.max(west - lon, lon - east, south - lat, lat - north);
  let seas: Position[][][] = [];
  for (const margin of MARGINS_DEG) {
    const box: Bounds = [west - margin, south - margin, east + margin, north + margin];
    seas = closeAlong(
      box,
      coasts.filter((coast) => !isClosed(coast)),
    )
      .sort((a, b) => a.length - b.length)
      .map((outer) => [outer]);
    // The longest ring takes the islands that no other holds, since testing against it is slow.
    for (const island of coasts.filter(isClosed))
      seas
        .find(([outer = []], index, all) => index === all.length - 1 || ringContains(outer, island[0] ?? []))
        ?.push(island);
    const neighbours = towns.filter((town) => beyondDeg(town) > 0 && beyondDeg(town) < margin);
    if (seas.every((sea) => countFlooded(sea, neighbours) === 0)) break;
  }
  const checked = streets.filter((_, index) => index % Math.ceil(streets.length / STREETS_CHECKED) === 0);
  return seas.filter((sea) => countFlooded(sea, checked) <= MAX_FLOODED_SHARE * checked.length);
}
