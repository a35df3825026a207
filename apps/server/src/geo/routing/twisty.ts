import { bendsOf, decodePolyline, distanceM, lengthOfSpans, type Route } from '@convoy/core';
import { type Roads, survey } from './survey';
import { countUTurns } from './u-turns';
import type { Journey } from './valhalla-request';
import { arcsOf, RoadWeb, type Tally, tallyOf } from './road-web';
import { scout } from './scout';
import { type Drive, driveAlong, MAX_MORE_BACK_STREET_SHARE, wander } from './wander';

const MAX_TIME_RATIO = 1.6;
const MAX_MORE_REPEATED_SHARE = 0.05;
/** The web's times are rough, so each search aims at another share of the limit. */
const AIMS = [0.98, 0.95, 1, 0.92, 0.97, 0.85];

/** For an outside server, which cannot be asked often enough to explore its roads. */
export function twistierOf(fast: Route, other: Route | null): Route {
  const bendsM = ({ polyline }: Route): number => lengthOfSpans(bendsOf(decodePolyline(polyline)));
  const isFit =
    other && other.durationS <= MAX_TIME_RATIO * fast.durationS && countUTurns(other) <= countUTurns(fast);
  return isFit && bendsM(other) > bendsM(fast) ? other : fast;
}

/** The way with most bends that a convoy can take in place of a fast one, which is kept where there is no better. */
export async function twistiest(
  roads: Roads,
  journey: Journey,
  route: Route,
  budgetMs: number,
): Promise<Route> {
  const startedAt = performance.now();
  const giveUpAt = startedAt + budgetMs;
  const pieces = await survey(roads, route.polyline);
  if (pieces.length === 0) return route;
  const fast: Drive = { ...tallyOf(arcsOf(pieces, journey)), route };
  const excessM = (tally: Tally, limitS: number): number =>
    [
      tally.lengthM * (1 - limitS / tally.durationS),
      tally.backStreetM - tally.lengthM * (fast.backStreetM / fast.lengthM + MAX_MORE_BACK_STREET_SHARE),
      tally.repeatedM - fast.repeatedM - tally.lengthM * MAX_MORE_REPEATED_SHARE,
      Math.floor(tally.unwantedM - fast.unwantedM),
    ].reduce((totalM, overM) => totalM + Math.max(0, overM), 0);
  const reachM = (MAX_TIME_RATIO * (route.distanceM + distanceM(journey.from, journey.to))) / 2;
  const web = new RoadWeb(
    [pieces, ...(await scout(roads, journey, reachM, startedAt + budgetMs / 2))],
    journey,
  );
  let best = fast;
  for (const [seed, aim] of AIMS.entries()) {
    if (performance.now() > giveUpAt) break;
    const scoreOf = (tally: Tally): number =>
      tally.bendsM -
      tally.backStreetM / 10 -
      tally.durationS / 10 -
      2 * excessM(tally, aim * MAX_TIME_RATIO * fast.durationS);
    const way = await wander(web, (each) => scoreOf(tallyOf(each)), seed, giveUpAt);
    const drive =
      scoreOf(tallyOf(way)) > scoreOf(fast) &&
      tallyOf(way).bendsM > best.bendsM + 1 &&
      (await driveAlong(roads, journey, web, way));
    if (!drive || excessM(drive, MAX_TIME_RATIO * route.durationS) > 0) continue;
    if (drive.bendsM > best.bendsM && countUTurns(drive.route) <= countUTurns(route)) best = drive;
  }
  return best.route;
}
