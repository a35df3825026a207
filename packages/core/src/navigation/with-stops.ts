import { clamp } from '../geometry';
import { encodePolyline } from '../polyline';
import type { Route, RouteStep } from '../route';
import type { RouteLine } from './route-line';

const STOP: Omit<RouteStep, 'pointIndex' | 'distanceM' | 'durationS'> = {
  type: 'arrive',
  modifier: null,
  name: '',
  roundaboutExit: null,
};

/** The same line and turns, with stops at these ascending distances in place of any that it had. */
export function withStopsAt(line: RouteLine, stopsM: readonly number[]): Route {
  const path = [...line.path];
  const stops = stopsM.map((stopM, earlier) => {
    const atM = clamp(stopM, 0, line.lengthM);
    const segment = line.segmentAt(atM);
    const pointIndex = segment + 1 + earlier;
    path.splice(pointIndex, 0, line.at(atM));
    return { step: { ...STOP, pointIndex }, atM, segment };
  });
  const turns = line.route.steps.flatMap((step, index, all) => {
    const pointIndex = step.pointIndex + stops.filter(({ segment }) => segment < step.pointIndex).length;
    const isOldStop = step.type === 'arrive' && index < all.length - 1;
    return isOldStop ? [] : [{ step: { ...step, pointIndex }, atM: line.stepsM[index] ?? 0 }];
  });
  const steps = [...turns, ...stops]
    .sort((a, b) => a.step.pointIndex - b.step.pointIndex)
    .map(({ step, atM }, index, all) => {
      const nextM = all[index + 1]?.atM ?? atM;
      const timeMarks = line.timeMarksBetween(atM, nextM);
      return {
        ...step,
        timeMarks: timeMarks.length > 0 ? timeMarks : undefined,
        distanceM: Math.max(0, nextM - atM),
        durationS: Math.max(0, line.secondsLeftAt(atM) - line.secondsLeftAt(nextM)),
      };
    });
  const stopPointIndices = stops.map(({ step }) => step.pointIndex);
  return { ...line.route, polyline: encodePolyline(path), steps, stopPointIndices };
}
