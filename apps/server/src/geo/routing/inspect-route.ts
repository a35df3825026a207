import { encodePolyline, type Route, RouteLine, type Span } from '@convoy/core';
import { locate } from './locate';
import { type RoadPiece, type Roads, survey } from './survey';
import { isUTurn } from './u-turns';
import { toWarnings, warnedSpansOf } from './warnings';

const WAYS_AT_ONCE = 200;
/** Shorter than this, a line may be too little for Valhalla to place. */
const SHORTEST_RUN_M = 30;
/** A question cannot be called off, so none is long. */
const LONGEST_RUN_M = 40_000;

/** The stretches that keep going forwards on roads. */
function runsOf({ route, stepsM, lengthM }: RouteLine): Span[] {
  const runs: Span[] = [];
  route.steps.forEach((step, index) => {
    const [fromM = 0, toM = lengthM] = [stepsM[index], stepsM[index + 1]];
    const last = runs.at(-1);
    if (step.isDrawn) return;
    if (last?.toM === fromM && step.type !== 'depart' && !isUTurn(step)) last.toM = toM;
    else runs.push({ fromM, toM });
  });
  return runs.flatMap(({ fromM, toM }) => {
    const count = toM - fromM < SHORTEST_RUN_M ? 0 : Math.ceil((toM - fromM) / LONGEST_RUN_M);
    const cutM = (index: number): number => fromM + ((toM - fromM) * index) / count;
    return Array.from({ length: count }, (_, index) => ({ fromM: cutM(index), toM: cutM(index + 1) }));
  });
}

/** Adds the warnings that Valhalla's routes do not carry: of unpaved and of seasonal roads. */
export async function inspected(route: Route, roads: Roads, giveUpAt: number): Promise<Route> {
  // An outside server would be asked three times as often.
  if (roads.valhalla.limits) return { ...route, isUnchecked: true };
  const line = new RouteLine(route);
  const pieces: RoadPiece[] = [];
  let isUnchecked = false;
  for (const { fromM, toM } of runsOf(line)) {
    const found =
      performance.now() > giveUpAt ? [] : await survey(roads, encodePolyline(line.pathBetween(fromM, toM)));
    isUnchecked ||= found.length === 0;
    for (const piece of found) pieces.push({ ...piece, fromM: fromM + piece.fromM, toM: fromM + piece.toM });
  }
  // A closure belongs to a whole way, so the middle of its longest piece speaks for it.
  const byLength = pieces
    .filter(({ kind }) => kind !== 'motorway')
    .sort((a, b) => a.toM - a.fromM - (b.toM - b.fromM));
  const ways = [...new Map(byLength.map((piece) => [piece.wayId, piece])).values()];
  const seasonalIds = new Set<number>();
  while (ways.length > 0 && performance.now() < giveUpAt) {
    const batch = ways.splice(-WAYS_AT_ONCE);
    const middles = batch.map(({ fromM, toM }) => {
      const { lat, lon } = line.at((fromM + toM) / 2);
      return { lat, lon, minimum_reachability: 0, node_snap_tolerance: 0 };
    });
    const spots = await locate(roads, middles);
    for (const [index, { wayId }] of batch.entries())
      if (spots[index]?.closes === 'seasonally') seasonalIds.add(wayId);
  }
  const warnings = toWarnings([
    ...warnedSpansOf(route.warnings),
    ...pieces.flatMap((piece) => (piece.isUnpaved ? { ...piece, kind: 'unpaved' as const } : [])),
    ...pieces.flatMap((piece) =>
      seasonalIds.has(piece.wayId) ? { ...piece, kind: 'seasonal' as const } : [],
    ),
  ]);
  return { ...route, warnings, ...((isUnchecked || ways.length > 0) && { isUnchecked: true }) };
}
