import {
  bearingDeg,
  cheapest,
  decodePolyline,
  distanceM,
  drawnRoute,
  encodePolyline,
  type LatLon,
  pathLengthM,
  type Route,
  thinPath,
  wrapDeg,
} from '@convoy/core';
import { endsOf, joinRoutes } from './join-routes';
import { type Matching, matchingsOf } from './osrm';
import { RouteSearch } from './route-search';
import { isUTurn } from './u-turns';
import type { ValhallaService } from '../valhalla/valhalla-service';

/** A Valhalla server matches 200 km at a time by default. */
const LONGEST_STRETCH_M = 190_000;
const SHORTEST_STRETCH_M = 1500;
/** Points further apart than this are a planner's turning points, and the way between them is the router's to find. */
const SPARSE_FROM_M = 200;
/** A gap this short in a match is only noise. */
const SEAM_M = 60;
/** A road found between two points is theirs if it passes this near them and is not this many times the longer. */
const ROAD_WITHIN_M = 300;
const MAX_WINDING = 5;
const SPUR_M = 100;

/** Near the middle, where the line is straightest, since a turn at a cut would be lost. */
function cutOf(path: LatLon[]): number {
  const middle = path.length >> 1;
  const reach = Math.min(20, path.length >> 3);
  const bendDeg = (index: number): number => {
    const [before, at, after] = [path[index - 2], path[index], path[index + 2]];
    return before && at && after ? Math.abs(wrapDeg(bearingDeg(before, at) - bearingDeg(at, after))) : 0;
  };
  const indices = Array.from({ length: 2 * reach + 1 }, (_, step) => middle - reach + step);
  return cheapest(indices, bendDeg) ?? middle;
}

/** Where one stray point has pulled the route a few metres into a side road, to turn round there. */
function spursOf(route: Route): LatLon[] {
  const path = decodePolyline(route.polyline);
  return route.steps
    .filter((step, index) => isUTurn(step) && (route.steps[index - 1]?.distanceM ?? 0) < SPUR_M)
    .flatMap(({ pointIndex }) => path[pointIndex] ?? []);
}

/** Lays a line on one Valhalla's roads so that it gains turns. What is on no road stays as drawn. */
export class TrackMatcher {
  constructor(
    private readonly valhalla: ValhallaService,
    private readonly covers: (point: LatLon) => boolean,
    private readonly signal: AbortSignal,
  ) {}

  /** Null where none of it is on a road. */
  async match(path: LatLon[]): Promise<Route | null> {
    const route = await this.lay(path);
    const spurs = route ? spursOf(route) : [];
    const kept = path.filter(
      (point, index) =>
        index === 0 || index === path.length - 1 || spurs.every((tip) => distanceM(tip, point) > SPUR_M),
    );
    return kept.length < path.length ? this.lay(kept) : route;
  }

  private async lay(path: LatLon[]): Promise<Route | null> {
    const pieces: Route[] = [];
    let [gap, next]: [LatLon[], number] = [[], 0];
    for (const { route, first, last } of await this.matchings(path, 0)) {
      const [start, end] = endsOf(route);
      pieces.push(...(await this.bridge([...gap, ...path.slice(next, first), start])), route);
      [gap, next] = [[end], last + 1];
    }
    pieces.push(...(await this.bridge([...gap, ...path.slice(next)])));
    return pieces.some(({ kind }) => kind === 'road') ? joinRoutes(pieces, 'seamless') : null;
  }

  /** Valhalla refuses a line whose end is off its roads, so a refused one is halved. */
  private async matchings(path: LatLon[], offset: number): Promise<Matching[]> {
    if (!path.some(this.covers)) return [];
    const lengthM = pathLengthM(path);
    if (lengthM <= LONGEST_STRETCH_M) {
      const request = {
        encoded_polyline: encodePolyline(path),
        shape_match: 'map_snap',
        costing: 'auto',
        format: 'osrm',
      };
      const found = matchingsOf(await this.valhalla('trace_route', request, this.signal));
      if (found.length > 0)
        return found.map(({ route, first, last }) => ({ route, first: first + offset, last: last + offset }));
    }
    if (lengthM < SHORTEST_STRETCH_M || path.length < 16) return [];
    const cut = cutOf(path);
    return [
      ...(await this.matchings(path.slice(0, cut + 1), offset)),
      ...(await this.matchings(path.slice(cut), offset + cut)),
    ];
  }

  /** The way along points that were not matched. */
  private async bridge(gap: LatLon[]): Promise<Route[]> {
    const lengthM = pathLengthM(gap);
    if (lengthM <= SEAM_M) return [];
    const points = thinPath(gap, SPARSE_FROM_M).map(({ lat, lon }) => ({ lat, lon }));
    const [from, ...stops] = points;
    const to = stops.pop();
    const isSparse = lengthM / (gap.length - 1) >= SPARSE_FROM_M;
    const legs =
      from && to && isSparse && points.every(this.covers)
        ? await new RouteSearch(this.valhalla, this.signal).legs(
            { from, stops, to, allowsUnpaved: true },
            'break',
          )
        : null;
    if (!legs) return [drawnRoute(gap)];
    return legs.map((leg, index) => {
      const drawn = points.slice(index, index + 2);
      const fits =
        endsOf(leg).every((end, side) => distanceM(end, drawn[side] ?? end) <= ROAD_WITHIN_M) &&
        leg.distanceM <= MAX_WINDING * (pathLengthM(drawn) + SPARSE_FROM_M);
      return fits ? leg : drawnRoute(drawn);
    });
  }
}
