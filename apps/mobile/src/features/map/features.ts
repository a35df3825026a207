import type { NamedPoint, RoutePlan } from '@convoy/contract';
import {
  bendsOf,
  distanceM,
  type LatLon,
  type MarkerState,
  mergeSpans,
  type RouteLine,
  stretchesOf,
  type TracePoint,
  wrapDeg,
} from '@convoy/core';
import type { Feature } from 'geojson';

/** Bends this close together are one winding stretch, which is at least this long. */
const WINDING_M = 100;

export function lineFeature(
  path: readonly LatLon[],
  role: 'route' | 'trace' | 'other' | 'bends' | 'warning',
): Feature {
  // Longitudes run on past 180, so that a line across that meridian is not drawn round the world.
  let lastLon = path[0]?.lon ?? 0;
  const coordinates = path.map(({ lat, lon }) => [(lastLon += wrapDeg(lon - lastLon)), lat]);
  return { type: 'Feature', geometry: { type: 'LineString', coordinates }, properties: { role } };
}

/** A route's line, with the stretches that it warns of. */
export function routeFeatures(line: RouteLine): Feature[] {
  const warned = (line.route.warnings ?? []).flatMap(({ spans }) => spans);
  return [
    lineFeature(line.path, 'route'),
    ...warned.map(({ fromM, toM }) => lineFeature(line.pathBetween(fromM, toM), 'warning')),
  ];
}

/** The winding stretches: a lone bend would be only a speck. */
export function bendFeatures(line: RouteLine): Feature[] {
  return mergeSpans(bendsOf(line.path), WINDING_M)
    .filter(({ fromM, toM }) => line.route.kind === 'road' && toM - fromM >= WINDING_M)
    .map(({ fromM, toM }) => lineFeature(line.pathBetween(fromM, toM), 'bends'));
}

export function traceFeatures(trace: readonly TracePoint[]): Feature[] {
  return stretchesOf(trace).map((stretch) => lineFeature(stretch, 'trace'));
}

export function pointFeature({ lat, lon }: LatLon, properties: Record<string, unknown>): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

export function pinFeature(
  point: LatLon & { name?: string },
  { mark = '', isMain = false, ...more }: { mark?: string; isMain?: boolean; [key: string]: unknown } = {},
): Feature {
  return pointFeature(point, { name: point.name ?? '', mark, isMain, radius: mark ? 13 : 9, ...more });
}

export function coursePins({
  destination,
  plan,
}: {
  destination: NamedPoint | null;
  plan: (Pick<RoutePlan, 'stops'> & { start: NamedPoint | null }) | null;
}): Feature[] {
  const isLoop = plan?.start && destination && distanceM(plan.start, destination) < 50;
  return [
    ...(plan?.start && !isLoop ? [pinFeature(plan.start)] : []),
    ...(plan?.stops ?? []).map((stop, index) => pinFeature(stop, { mark: String(index + 1) })),
    ...(destination ? [pinFeature(destination, { isMain: true })] : []),
  ];
}

interface CarLook {
  icon: Exclude<MarkerState, 'not-sharing'> | 'own' | 'hazard';
  label?: string;
  nameSide?: 'left' | 'right';
  nameRow?: 'above' | 'level' | 'below';
  /** Lower ranks keep their names when there is no room for all. */
  rank?: number;
  tone?: 'plain' | 'warning' | 'speaking';
  opacity?: number;
}

/** The sprite that turns with the heading. Any state but driving also gets its own shape, as a badge. */
const BODIES: Record<CarLook['icon'], string> = {
  own: 'own',
  driving: 'driving',
  stopped: 'car',
  arrived: 'car',
  lagging: 'car-lagging',
  'signal-lost': 'car-lost',
  hazard: '',
};

export function carFeature(pose: LatLon & { heading: number | null }, look: CarLook): Feature {
  return pointFeature(pose, {
    label: '',
    nameSide: 'left',
    nameRow: 'level',
    rank: 0,
    tone: 'plain',
    opacity: 1,
    heading: pose.heading ?? 0,
    body: BODIES[look.icon],
    hasBadge: look.icon !== 'own' && look.icon !== 'driving',
    ...look,
  });
}
