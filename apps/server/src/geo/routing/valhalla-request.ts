import type { RouteRequest } from '@convoy/contract';
import type { Detour } from './u-turns';

/** A point further than this from any road is outside the data; Valhalla would otherwise snap it from 35 km. */
const SEARCH_CUTOFF_M = 2500;
const HEADING_TOLERANCE_DEG = 45;

export interface Constraints extends Detour {
  /** Only at a `break` may the route turn round. */
  stopType?: 'break' | 'break_through';
}

function toLocation({ lat, lon, heading }: RouteRequest['from'], type: string): object {
  const direction =
    heading == null ? {} : { heading: Math.round(heading), heading_tolerance: HEADING_TOLERANCE_DEG };
  return { lat, lon, type, search_cutoff: SEARCH_CUTOFF_M, ...direction };
}

export function toValhallaRequest(
  request: RouteRequest,
  { stopType = 'break_through', blocked = [], via }: Constraints = {},
): object {
  const { from, stops = [], to, avoidMotorways, avoidTolls } = request;
  return {
    locations: [
      toLocation(from, 'break'),
      ...(via ? [toLocation(via, 'through')] : []),
      ...stops.map((stop) => toLocation(stop, stopType)),
      toLocation(to, 'break'),
    ],
    exclude_locations: blocked,
    costing: 'auto',
    costing_options: {
      auto: { ...(avoidMotorways && { use_highways: 0 }), ...(avoidTolls && { use_tolls: 0 }) },
    },
    format: 'osrm',
  };
}
