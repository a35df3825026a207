import {
  bendsOf,
  bearingDeg,
  cheapest,
  decodePolyline,
  distanceM,
  drawnRoute,
  interpolate,
  type LatLon,
  lengthOfSpans,
  pathLengthM,
  travel,
} from '@convoy/core';
import { z } from 'zod';
import { endsOf, middleOf } from './join-routes';
import { locate } from './locate';
import { type RoadPiece, type Roads, survey } from './survey';
import { type Journey, toValhallaRequest } from './valhalla-request';

const SAMPLE_COUNT = 240;
const SPOT_COUNT = 40;
/** A spot on less would be too near a junction to tell which road it is on. */
const SHORTEST_ROAD_M = 40;
/** Turning by this from each point to the next spreads them evenly, as a sunflower does its seeds. */
const GOLDEN_ANGLE_DEG = 137.508;

const Lines = z.object({ routes: z.array(z.object({ geometry: z.string() })).default([]) });

interface Spot extends LatLon {
  wayId: number;
}

/** Places on through roads, well apart and on bends where there are any, whose distances from the two ends add up to at most `reachM`. */
async function spotsWithin(roads: Roads, { from, to }: Journey, reachM: number): Promise<Spot[]> {
  const spacingM = reachM / Math.sqrt(SAMPLE_COUNT);
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) => ({
    ...travel(interpolate(from, to, 0.5), index * GOLDEN_ANGLE_DEG, (spacingM / 2) * Math.sqrt(index)),
    search_cutoff: Math.ceil(spacingM),
    search_filter: { min_road_class: 'unclassified', max_road_class: 'primary', exclude_ramp: true },
  })).filter((point) => distanceM(from, point) + distanceM(point, to) <= reachM);
  // Valhalla lets a route onto a closed road to reach a point on it.
  const found = (await locate(roads, samples)).flatMap((road) => {
    if (!road?.leadsThrough || road.closes !== 'never') return [];
    const path = decodePolyline(road.polyline);
    const { lat, lon } = middleOf(path);
    return pathLengthM(path) < SHORTEST_ROAD_M
      ? []
      : { lat, lon, wayId: road.wayId, bendsM: lengthOfSpans(bendsOf(path)) };
  });
  const spots: Spot[] = [];
  for (const spot of found.sort((a, b) => b.bendsM - a.bendsM))
    if (spots.every((other) => distanceM(other, spot) > spacingM)) spots.push(spot);
  return spots.slice(0, SPOT_COUNT);
}

function nearestFirst(from: LatLon, spots: Spot[]): Spot[] {
  const next = cheapest(spots, (spot) => distanceM(from, spot));
  return next
    ? [
        next,
        ...nearestFirst(
          next,
          spots.filter((spot) => spot !== next),
        ),
      ]
    : [];
}

async function roadsOf(roads: Roads, journey: Journey): Promise<RoadPiece[]> {
  const request = { ...toValhallaRequest(journey), directions_type: 'none' };
  const [line] = Lines.parse((await roads.valhalla('route', request, roads.signal)) ?? {}).routes;
  return line ? survey(roads, line.geometry) : [];
}

/** One road again, from the halves before and after a spot. */
function rejoined(before: RoadPiece, after: RoadPiece): RoadPiece {
  return {
    ...before,
    path: [...before.path, ...after.path.slice(1)],
    toM: before.toM + after.toM - after.fromM,
    durationS: before.durationS + after.durationS,
    bendsM: before.bendsM + after.bendsM,
  };
}

/** From the start to the finish, by as many of the spots as there is time to ask about. */
async function tripBy(roads: Roads, journey: Journey, spots: Spot[], giveUpAt: number): Promise<RoadPiece[]> {
  const trip: RoadPiece[] = [];
  const goTo = async (to: Journey['to']): Promise<boolean> => {
    const last = trip.at(-1);
    const from = last ? endsOf(drawnRoute(last.path))[1] : journey.from;
    const [first, ...rest] = await roadsOf(roads, { ...journey, from, to, avoidMotorways: true });
    if (!first) return false;
    const isSameRoad =
      last?.wayId === first.wayId && distanceM(last.path[0] ?? from, first.path.at(-1) ?? from) > 0;
    if (isSameRoad) trip.pop();
    trip.push(isSameRoad ? rejoined(last, first) : first, ...rest);
    return true;
  };
  for (const spot of spots)
    if (performance.now() < giveUpAt && trip.every(({ wayId }) => wayId !== spot.wayId)) await goTo(spot);
  return (await goTo(journey.to)) ? trip : [];
}

/** Learns the roads around a journey by having Valhalla drive them. */
export async function scout(
  roads: Roads,
  journey: Journey,
  reachM: number,
  giveUpAt: number,
): Promise<RoadPiece[][]> {
  const spots = await spotsWithin(roads, journey, reachM);
  const centre = interpolate(journey.from, journey.to, 0.5);
  // Two orders join each spot to different neighbours.
  const clockwise = spots.toSorted((a, b) => bearingDeg(centre, a) - bearingDeg(centre, b));
  const trip = await tripBy(roads, journey, nearestFirst(journey.from, spots), giveUpAt);
  // The second leaves and arrives the other way round, so that the web has both ways from each end.
  const turned = (end: Journey['from'], piece: RoadPiece | undefined, side: 0 | 1): Journey['from'] =>
    piece
      ? { ...end, heading: end.heading ?? (endsOf(drawnRoute(piece.path))[side].heading + 180) % 360 }
      : end;
  const other = {
    ...journey,
    from: turned(journey.from, trip[0], 0),
    to: turned(journey.to, trip.at(-1), 1),
  };
  return performance.now() > giveUpAt ? [trip] : [trip, await tripBy(roads, other, clockwise, giveUpAt)];
}
