import { distanceM, type LatLon, pathLengthM } from './geometry';
import { encodePolyline } from './polyline';
import type { Route, RouteStep } from './route';

/** 50 km/h: roads are longer than the line, so the estimate is on the slow side. */
const DIRECT_SPEED_MPS = 50 / 3.6;

function step(type: RouteStep['type'], pointIndex: number, lengthM: number): RouteStep {
  const durationS = lengthM / DIRECT_SPEED_MPS;
  return {
    type,
    modifier: null,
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
    return step(index === 0 ? 'depart' : 'continue', index, distanceM(start, end));
  });
  const lengthM = pathLengthM(path);
  return {
    kind: 'direct',
    distanceM: lengthM,
    durationS: lengthM / DIRECT_SPEED_MPS,
    polyline: encodePolyline(path),
    steps: [...legs, step('arrive', path.length - 1, 0)],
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
    steps: [step('depart', 0, lengthM), step('arrive', path.length - 1, 0)],
    stopPointIndices: [],
  };
}
