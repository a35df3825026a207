import type { RouteRequest } from '@convoy/contract';
import { toWallClock } from '@convoy/core';
import timeZoneAt from '@photostructure/tz-lookup';
import type { Detour } from './u-turns';

/** A point further than this from any road is outside the data; Valhalla would otherwise snap it from 35 km. */
const SEARCH_CUTOFF_M = 2500;
const HEADING_TOLERANCE_DEG = 45;

/** Valhalla's name for judging every road at the one moment, which keeps its quick search from both ends. */
const INVARIANT_TIME = 3;

/** Without `departAt`, it takes no notice of closures. */
export interface Journey extends RouteRequest {
  /** Otherwise only its first and last stretch may be unpaved. */
  allowsUnpaved?: boolean;
}

export interface Constraints extends Detour {
  /** Points that shape a route with no stops. */
  through?: RouteRequest['from'][];
  /** Only at a `break` may the route turn round. */
  stopType?: 'break' | 'break_through';
}

function toLocation({ lat, lon, heading }: RouteRequest['from'], type: string): object {
  const direction =
    heading == null ? {} : { heading: Math.round(heading), heading_tolerance: HEADING_TOLERANCE_DEG };
  return { lat, lon, type, search_cutoff: SEARCH_CUTOFF_M, ...direction };
}

export function toValhallaRequest(
  request: Journey,
  { stopType = 'break_through', blocked = [], via, through = [] }: Constraints = {},
): object {
  const { from, stops = [], to, avoidMotorways, avoidTolls, allowsUnpaved, departAt } = request;
  const local = departAt && toWallClock(Date.parse(departAt), timeZoneAt(from.lat, from.lon));
  return {
    locations: [
      toLocation(from, 'break'),
      ...(via ? [via] : through).map((point) => toLocation(point, 'through')),
      ...stops.map((stop) => toLocation(stop, stopType)),
      toLocation(to, 'break'),
    ],
    exclude_locations: blocked,
    costing: 'auto',
    costing_options: {
      auto: {
        exclude_unpaved: !allowsUnpaved,
        ...(avoidMotorways && { use_highways: 0 }),
        ...(avoidTolls && { use_tolls: 0 }),
      },
    },
    ...(local && { date_time: { type: INVARIANT_TIME, value: `${local.day}T${local.time}` } }),
    format: 'osrm',
  };
}
