import { type Route, RouteLine } from '@convoy/core';
import type { Roads } from './survey';
import { countUTurns } from './u-turns';
import type { Journey } from './valhalla-request';
import { RoadWeb, type Strand, type Tally, tallyOf } from './road-web';
import { scout } from './scout';
import { type Drive, driveAlong, MAX_MORE_BACK_STREET_SHARE, wander } from './wander';

const MAX_LOOPS = 3;
const MAX_TIME_ERROR = 0.15;
const MAX_REPEATED_SHARE = 0.2;
/** Loops that have more than this in common are one loop. */
const MAX_COMMON_SHARE = 0.75;
const SAME_ROAD_M = 30;
/** A loop's far side is at most half its time away, at this speed as the crow flies. */
const REACH_MPS = 7;
const SEARCHES = 6;
/** Only a busy machine or a long loop meets this. */
const BUDGET_MS = 4500;

/** `commonShare` is what it has in common with other loops. */
function scoreOf(tally: Tally, wantedS: number, commonShare = 0): number {
  const share = (partM: number): number => partM / (tally.lengthM || 1);
  const timeError = Math.abs(tally.durationS / wantedS - 1);
  // The web's figures are rough, so the cost rises steeply short of each limit.
  const nearLimits =
    Math.max(0, timeError - 0.8 * MAX_TIME_ERROR) +
    Math.max(0, commonShare - MAX_COMMON_SHARE) / 8 +
    Math.max(0, share(tally.repeatedM) - 0.8 * MAX_REPEATED_SHARE) / 2;
  return (
    share(tally.bendsM - tally.repeatedM / 2 - 15 * (tally.backStreetM + tally.unwantedM)) -
    timeError / 2 -
    8 * nearLimits -
    commonShare / 2
  );
}

function shareOn(line: RouteLine, other: RouteLine): number {
  const points = Array.from({ length: 100 }, (_, index) => line.at((index * line.lengthM) / 100));
  return points.filter((point) => other.matchesNear(point, SAME_ROAD_M).length > 0).length / points.length;
}

/** Up to three different round trips of about this long, best first. */
export async function findLoops(roads: Roads, journey: Journey, wantedS: number): Promise<Route[]> {
  const startedAt = performance.now();
  const web = new RoadWeb(
    await scout(roads, journey, REACH_MPS * wantedS, startedAt + BUDGET_MS / 2),
    journey,
  );
  const found: (Drive & { score: number })[] = [];
  const driven = new Set<string>();
  const scoreOfWay = (way: Strand[]): number => {
    const tally = tallyOf(way);
    const commonM = way.reduce(
      (totalM, { roadId, lengthM }) => totalM + (driven.has(roadId) ? lengthM : 0),
      0,
    );
    return scoreOf(tally, wantedS, commonM / (tally.lengthM || 1));
  };
  for (let seed = 0; seed < SEARCHES && performance.now() < startedAt + BUDGET_MS; seed++) {
    const way = await wander(web, scoreOfWay, seed, performance.now() + BUDGET_MS / SEARCHES);
    const isNew = way.some(({ roadId }) => !driven.has(roadId));
    const drive = isNew && (await driveAlong(roads, journey, web, way));
    if (!drive || Math.abs(drive.durationS / wantedS - 1) > MAX_TIME_ERROR) continue;
    found.push({ ...drive, score: scoreOf(drive, wantedS) - countUTurns(drive.route) / 5 });
    for (const { roadId } of way) driven.add(roadId);
  }
  const round = found.filter(({ repeatedM, lengthM }) => repeatedM < MAX_REPEATED_SHARE * lengthM);
  const ranked = (round.length > 0 ? round : found).sort((a, b) => b.score - a.score);
  const chosen: RouteLine[] = [];
  for (const { route, lengthM, backStreetM } of ranked) {
    if (backStreetM > (ranked[0]?.backStreetM ?? 0) + MAX_MORE_BACK_STREET_SHARE * lengthM) continue;
    const line = new RouteLine(route);
    if (chosen.every((other) => shareOn(line, other) <= MAX_COMMON_SHARE)) chosen.push(line);
  }
  return chosen.slice(0, MAX_LOOPS).map(({ route }) => route);
}
