import { setImmediate } from 'node:timers/promises';
import type { Route } from '@convoy/core';
import { middleOf } from './join-routes';
import { legsOf } from './osrm';
import { type Roads, survey } from './survey';
import { withKerbSideHairpinsNamed } from './u-turns';
import { type Journey, toValhallaRequest } from './valhalla-request';
import { arcsOf, type RoadWeb, type Strand, type Tally, tallyOf } from './road-web';

/** Of a drive's length, beyond what cannot be helped. */
export const MAX_MORE_BACK_STREET_SHARE = 0.02;
const TRIES = 600;
/** The thread also relays positions and voice. */
const TRIES_AT_A_STRETCH = 10;
/** A region's Valhalla takes 30 locations. */
const MAX_SHAPING_POINTS = 28;
/** How to get through anything shorter, such as a junction, is left to Valhalla. */
const SHORTEST_SHAPED_M = 100;

export interface Drive extends Tally {
  route: Route;
}

function costOf({ durationS, lengthM, bendsM, backStreetM, unwantedM }: Strand, isRepeat: boolean): number {
  const bendShare = bendsM / (lengthM || 1);
  return durationS * (isRepeat ? 6 : 1 / (1 + 2 * bendShare)) + backStreetM / 2 + unwantedM;
}

/** Park and Miller's generator, so that a question asked twice has one answer. */
function drawsFrom(seed: number): (below: number) => number {
  let state = seed + 1;
  return (below) => (state = (state * 48_271) % 2_147_483_647) % below;
}

/** Climbs to a way that scores well, by adding, swapping and dropping strands that it must take, or starting afresh. */
export async function wander(
  web: RoadWeb,
  scoreOf: (way: Strand[]) => number,
  seed: number,
  giveUpAt: number,
): Promise<Strand[]> {
  const draw = drawsFrom(seed);
  // Long and winding strands have more tickets.
  const tickets = web.strands.flatMap((strand) =>
    Array<Strand>(Math.round(Math.sqrt(strand.lengthM + 10 * strand.bendsM) / 30)).fill(strand),
  );
  let best = { musts: [] as Strand[], way: [] as Strand[], score: -Infinity };
  for (let tries = 0; tries < TRIES; tries++) {
    const strand = tries > 0 && draw(8) > 0 ? tickets[draw(tickets.length)] : undefined;
    const kept = draw(10) > 0 ? best.musts : [];
    const musts = kept.toSpliced(draw(kept.length + 1), strand ? draw(2) : 1, ...(strand ? [strand] : []));
    const way = web.wayBy(musts, costOf);
    const score = way ? scoreOf(way) : -Infinity;
    if (way && score > best.score) best = { musts, way, score };
    if ((tries + 1) % TRIES_AT_A_STRETCH > 0) continue;
    if (performance.now() > giveUpAt) break;
    await setImmediate();
  }
  return best.way;
}

/** The web starts with no banned turns, so Valhalla drives the way as a car may, and that is what gets measured. */
export async function driveAlong(
  roads: Roads,
  journey: Journey,
  web: RoadWeb,
  way: Strand[],
): Promise<Drive | null> {
  const inner = way.slice(1, -1).map((strand, order) => ({ strand, order }));
  const through = inner
    .sort((a, b) => b.strand.lengthM - a.strand.lengthM)
    .slice(0, MAX_SHAPING_POINTS)
    .filter(({ strand }) => strand.lengthM > SHORTEST_SHAPED_M)
    .sort((a, b) => a.order - b.order)
    .map(({ strand }) => middleOf(strand.path));
  const [route] = legsOf(
    await roads.valhalla('route', toValhallaRequest(journey, { through }), roads.signal),
  );
  const pieces = route ? await survey(roads, route.polyline) : [];
  if (!route || pieces.length === 0) return null;
  const driven = arcsOf(pieces, journey);
  if (route.distanceM > tallyOf(way).lengthM + SHORTEST_SHAPED_M) web.learnBannedTurns(way, driven);
  return { ...tallyOf(driven), durationS: route.durationS, route: withKerbSideHairpinsNamed(route) };
}
