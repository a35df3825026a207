import type { Api } from '@convoy/client';
import type { NamedPoint, RoutePlan } from '@convoy/contract';
import type { Random } from './random';
import { metresBetween, Road, type Spot } from './road';

const LENGTH_M = { least: 4000, most: 6000 };
const LONGEST_S = 560;
const SIDE_ROAD_M = { least: 350, most: 700 };
const MAX_TRIES = 200;

/** A road that leaves the route at `forkM` and stays clear of it. `fromM` is where the fork lies on the road itself. */
export interface SideRoad {
  road: Road;
  forkM: number;
  fromM: number;
  lengthM: number;
}

/** Where a run goes. */
export interface Outing {
  plan: RoutePlan;
  road: Road;
  sideRoads: SideRoad[];
}

export type Bounds = [west: number, south: number, east: number, north: number];

const named = (name: string, { lat, lon }: Spot): NamedPoint => ({ name, lat, lon });
const isOnRoads = ({ kind, steps }: RoutePlan['route']): boolean =>
  kind === 'road' && !steps.some(({ isDrawn, modifier }) => isDrawn || modifier === 'uturn');

async function findSideRoad(api: Api, main: Road, random: Random): Promise<SideRoad | null> {
  const startM = random.between(300, main.lengthM - 1500);
  const { lat, lon, heading } = main.at(startM);
  const ahead = main.at(startM + 700);
  const to = { lat: ahead.lat + random.between(-0.008, 0.008), lon: ahead.lon + random.between(-0.01, 0.01) };
  const route = await api.geo.route({ from: { lat, lon, heading }, to });
  if (route.kind !== 'road') return null;
  const road = new Road(route);
  let fromM = 0;
  while (fromM < road.lengthM && metresBetween(road.at(fromM + 2), main.at(startM + fromM + 2)) < 2)
    fromM += 2;
  const lengthM = Math.min(SIDE_ROAD_M.most, road.lengthM - fromM);
  const forkM = startM + fromM;
  if (fromM === 0 || lengthM < SIDE_ROAD_M.least || forkM > main.lengthM - 1200) return null;
  for (let outM = 200; outM <= lengthM; outM += 25)
    if (main.metresFrom(road.at(fromM + outM)) < 100) return null;
  return { road, forkM, fromM, lengthM };
}

/** A few kilometres from the middle of a longer route, which keeps to through roads. Some have a planned stop. */
export async function findOuting(
  api: Api,
  [west, south, east, north]: Bounds,
  random: Random,
): Promise<Outing> {
  const anywhere = (): Spot => ({ lat: random.between(south, north), lon: random.between(west, east) });
  const options = { avoidMotorways: false, avoidTolls: false };
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const through = await api.geo.route({ from: anywhere(), to: anywhere() });
    const lengthM = random.between(LENGTH_M.least, LENGTH_M.most);
    if (through.kind !== 'road' || through.distanceM < lengthM) continue;
    const [whole, fromM] = [new Road(through), random.between(0, through.distanceM - lengthM)];
    const [start, destination] = [
      named('Start', whole.at(fromM)),
      named('Finish', whole.at(fromM + lengthM)),
    ];
    const stops = random.chance(0.4)
      ? [named('Café', whole.at(fromM + lengthM * random.between(0.35, 0.6)))]
      : [];
    const route = await api.geo.route({ from: start, stops, to: destination });
    if (!isOnRoads(route) || route.durationS > LONGEST_S || Math.abs(route.distanceM - lengthM) > 500)
      continue;

    const road = new Road(route);
    const sideRoads: SideRoad[] = [];
    for (let sideTries = 0; sideTries < 16 && sideRoads.length < 3; sideTries++) {
      const side = await findSideRoad(api, road, random);
      if (side && sideRoads.every(({ forkM }) => Math.abs(forkM - side.forkM) > 100)) sideRoads.push(side);
    }
    return { plan: { start, stops, destination, route, ...options }, road, sideRoads };
  }
  throw new Error('This region has no stretch of road that is long enough for a run.');
}
