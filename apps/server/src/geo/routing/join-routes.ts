import {
  decodePolyline,
  drawnRoute,
  encodePolyline,
  type LatLon,
  pathLengthM,
  type Pose,
  type Route,
  RouteLine,
  type RouteStep,
  wrapDeg,
} from '@convoy/core';
import { toWarnings, type WarnedSpan, warnedSpansOf } from './warnings';

const REVERSED_FROM_DEG = 150;

/** Where a route starts and ends, and the way that it faces there. */
export function endsOf(route: Route): [start: Pose, end: Pose] {
  const line = new RouteLine(route);
  // The first and last centimetres may be only rounding, and point anywhere.
  const endAt = (alongM: number, inwardM: number): Pose => ({
    ...line.at(alongM),
    heading: line.at(alongM + inwardM).heading,
  });
  return [endAt(0, 1), endAt(line.lengthM, -1)];
}

export function middleOf(path: LatLon[]): Pose {
  const line = new RouteLine(drawnRoute(path));
  return line.at(line.lengthM / 2);
}

export function angleBetweenDeg(first: Pick<Pose, 'heading'>, second: Pick<Pose, 'heading'>): number {
  return Math.abs(wrapDeg(first.heading - second.heading));
}

/** Leaving a joint is no turn, unless it is back the way that the car came, which Valhalla does not say. */
function departure(step: RouteStep, before: Route, piece: Route): RouteStep {
  if (piece.kind === 'direct') return { ...step, type: 'continue' };
  const turnsRound =
    before.kind === 'road' &&
    Math.min(before.distanceM, piece.distanceM) > 0 &&
    angleBetweenDeg(endsOf(before)[1], endsOf(piece)[0]) > REVERSED_FROM_DEG;
  return turnsRound ? { ...step, type: 'continue', modifier: 'uturn' } : step;
}

/** Runs routes together, each starting where the one before ends. */
export function joinRoutes(pieces: Route[], joints: 'stops' | 'seamless'): Route {
  const path: LatLon[] = [];
  const steps: RouteStep[] = [];
  const stopPointIndices: number[] = [];
  const warned: WarnedSpan[] = [];
  pieces.forEach((piece, index) => {
    const points = decodePolyline(piece.polyline);
    if (points[0]?.lat === path.at(-1)?.lat && points[0]?.lon === path.at(-1)?.lon) path.pop();
    const [before, isLast] = [pieces[index - 1], index === pieces.length - 1];
    for (const each of piece.steps) {
      const step = {
        ...each,
        pointIndex: each.pointIndex + path.length,
        ...(piece.kind === 'direct' && { isDrawn: true }),
      };
      if (step.type === 'depart' && before) steps.push(departure(step, before, piece));
      else if (step.type !== 'arrive' || (isLast && each === piece.steps.at(-1))) steps.push(step);
      else if (joints === 'stops') {
        steps.push(step);
        stopPointIndices.push(step.pointIndex);
      }
    }
    if (piece.warnings?.length)
      warned.push(...warnedSpansOf(piece.warnings, pathLengthM([...path, ...points.slice(0, 1)])));
    for (const point of points) path.push(point);
  });
  return {
    kind: 'road',
    distanceM: pieces.reduce((total, { distanceM }) => total + distanceM, 0),
    durationS: pieces.reduce((total, { durationS }) => total + durationS, 0),
    polyline: encodePolyline(path),
    steps,
    stopPointIndices,
    warnings: toWarnings(warned),
    ...(pieces.some(({ isUnchecked }) => isUnchecked) && { isUnchecked: true }),
    ...(pieces.some(({ isClosed }) => isClosed) && { isClosed: true }),
  };
}
