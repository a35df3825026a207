import type { Span } from './roads/bends';

/** OSRM's words for a manoeuvre. */
export const STEP_TYPES = [
  'depart',
  'arrive',
  'turn',
  'continue',
  'new name',
  'merge',
  'on ramp',
  'off ramp',
  'fork',
  'end of road',
  'roundabout',
  'rotary',
  'roundabout turn',
  'exit roundabout',
  'exit rotary',
  'notification',
] as const;

export const STEP_MODIFIERS = [
  'uturn',
  'sharp right',
  'right',
  'slight right',
  'straight',
  'slight left',
  'left',
  'sharp left',
] as const;

/** A place in a step, by its distance and time from the step's start. */
export type TimeMark = [afterM: number, afterS: number];

/** A manoeuvre, and the stretch from it to the next one. It holds no sentence, since each car words it for itself. */
export interface RouteStep {
  type: (typeof STEP_TYPES)[number];
  modifier: (typeof STEP_MODIFIERS)[number] | null;
  /** The road that the manoeuvre leads onto; empty when it has no name. */
  name: string;
  /** Of a road that has a name too, such as `A39`. */
  roadNumber?: string;
  /** Where the signs say that it leads. */
  signpost?: string;
  /** Of a motorway's exit. */
  junctionNumber?: string;
  roundaboutExit: number | null;
  /** Where the manoeuvre is, as an index into the route's decoded polyline. */
  pointIndex: number;
  distanceM: number;
  durationS: number;
  /** Where the pace changes, as from a valley road to hairpins. It is even between them, and where there are none. */
  timeMarks?: TimeMark[];
  /** Traffic keeps left here, so roundabouts and U-turns go clockwise. */
  isLeftHand?: boolean;
  /** A stretch of a road route that has no road data, and is followed as it was drawn. */
  isDrawn?: boolean;
  isFerry?: boolean;
}

export const WARNING_KINDS = ['unpaved', 'ferry', 'toll', 'seasonal'] as const;

export interface RouteWarning {
  /** A `seasonal` road is closed for part of the year. */
  kind: (typeof WARNING_KINDS)[number];
  distanceM: number;
  spans: Span[];
}

export interface Route {
  /** A direct route ignores roads, so its steps are never spoken as turns. */
  kind: 'road' | 'direct';
  distanceM: number;
  durationS: number;
  polyline: string;
  steps: RouteStep[];
  /** Where each stop is, in order, as an index into the decoded polyline. The destination is not a stop. */
  stopPointIndices: number[];
  /** At most one of each kind. Older plans have none recorded. */
  warnings?: RouteWarning[];
  /** Some of it was not checked for unpaved and seasonal roads. */
  isUnchecked?: boolean;
  /** It takes a road that is closed at its time, since there is no other. */
  isClosed?: boolean;
}
