import { bearingDeg, distanceM, type LatLon, pathLengthM } from './geometry';
import { encodePolyline } from './polyline';
import type { Route, RouteStep } from './route';

/** 50 km/h: roads are longer than the line, so the estimate is on the slow side. */
const DIRECT_SPEED_MPS = 50 / 3.6;
const COMPASS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];

function step(type: RouteStep['type'], instruction: string, pointIndex: number, lengthM: number): RouteStep {
  const durationS = lengthM / DIRECT_SPEED_MPS;
  return {
    type,
    modifier: null,
    instruction,
    name: '',
    roundaboutExit: null,
    pointIndex,
    distanceM: lengthM,
    durationS,
  };
}

/** Straight lines from point to point, for where there is no road data. */
export function directRoute(from: LatLon, stops: readonly LatLon[], to: LatLon): Route {
  const path = [from, ...stops, to];
  const legs = [...stops, to].map((end, index) => {
    const start = path[index] ?? from;
    const direction = COMPASS[Math.round(bearingDeg(start, end) / 45) % COMPASS.length];
    return step(index === 0 ? 'depart' : 'continue', `Head ${direction}`, index, distanceM(start, end));
  });
  const lengthM = pathLengthM(path);
  return {
    kind: 'direct',
    distanceM: lengthM,
    durationS: lengthM / DIRECT_SPEED_MPS,
    polyline: encodePolyline(path),
    steps: [...legs, step('arrive', 'Arrive at your destination', path.length - 1, 0)],
    stopPointIndices: stops.map((_stop, index) => index + 1),
  };
}

/** A line followed as it was drawn, with no turns. */
export function drawnRoute(path: readonly LatLon[]): Route {
  const lengthM = pathLengthM(path);
  return {
    kind: 'direct',
    distanceM: lengthM,
    durationS: lengthM / DIRECT_SPEED_MPS,
    polyline: encodePolyline(path),
    steps: [
      step('depart', 'Follow the line', 0, lengthM),
      step('arrive', 'Arrive at your destination', path.length - 1, 0),
    ],
    stopPointIndices: [],
  };
}
