import type { LatLon } from '@convoy/core';
import { parseCoordinates } from './coordinates';

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
const patternsOf = (...sources: string[]): RegExp[] => sources.map((source) => new RegExp(source));
const MARKED_PLACE = patternsOf(
  String.raw`.*!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`(?:[?&](?:q|query|coordinate)=|to=ll\.|/(?:place|search)/)${DECIMAL}, *${DECIMAL}`,
  String.raw`[?&]ll=${DECIMAL},${DECIMAL}`,
);
const MIDDLE_OF_VIEW = patternsOf(
  String.raw`(?:@|^geo:(?!0,0\b))${DECIMAL},${DECIMAL}`,
  String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`,
);
/** Google follows a named stop's id with its longitude and latitude. */
const STOP_POSITION = new RegExp(String.raw`!2m2!1d${DECIMAL}!2d${DECIMAL}`, 'g');

/** A place in a link. With no point, its text has to be searched for. */
export interface LinkedPlace {
  text: string;
  point: LatLon | null;
}

export interface MapLink {
  /** One, or the stops of some directions in their order. */
  places: LinkedPlace[];
  view: LatLon | null;
}

function pointIn(link: string, patterns: RegExp[]): LatLon | null {
  const pair = patterns.map((pattern) => pattern.exec(link)?.slice(1)).find(Boolean);
  return pair ? parseCoordinates(pair.join()) : null;
}

/** Unlike `decodeURIComponent`, this takes a link that was cut off in the middle of an escape. */
const decoded = (text: string): string =>
  new URLSearchParams(`=${text.replaceAll('&', '%26')}`).get('') ?? '';

/** As Google's, Apple's and OpenStreetMap's links write them. */
function stopsIn(link: string, values: URLSearchParams): string[] {
  const inPath =
    /\/maps\/dir\/(.*?)(?:\/@|\/data=|\/am=|[?#]|$)/.exec(link)?.[1]?.split('/').map(decoded) ?? [];
  const named = [
    'origin',
    'saddr',
    'source',
    'waypoints',
    'waypoint',
    'destination',
    'daddr',
    'route',
  ].flatMap((name) => values.getAll(name).flatMap((value) => value.split(/[|;]| to:/)));
  return [...inPath, ...named].map((stop) => stop.replace(/^'|'$/g, '').trim()).filter(Boolean);
}

/** Null for text that holds no link. */
export function readMapLink(text: string): MapLink | null {
  const link = /https?:\/\/.*|^geo:.*/.exec(text)?.[0];
  if (!link) return null;
  const values = new URLSearchParams(/\?([^#]*)/.exec(link)?.[1]);
  const view = pointIn(decoded(link), MIDDLE_OF_VIEW);
  const stops = stopsIn(link, values).map((stop) => {
    const point = parseCoordinates(stop);
    return { text: point ? '' : stop, point };
  });
  const unplaced = stops.filter(({ point }) => !point);
  const positions = [...link.matchAll(STOP_POSITION)].map(([, lon, lat]) =>
    parseCoordinates(`${lat},${lon}`),
  );
  if (positions.length === unplaced.length)
    unplaced.forEach((stop, index) => (stop.point = positions[index] ?? null));
  if (stops.length > 0) return { places: stops, view };
  const marked = pointIn(decoded(link), MARKED_PLACE);
  const sought = values.get('q') ?? values.get('query') ?? values.get('address');
  const point = marked ?? (sought ? null : view);
  const inPath = decoded(/\/maps\/(?:place|search)\/([^/?]+)/.exec(link)?.[1] ?? '');
  return {
    places: point || sought || inPath ? [{ text: point ? '' : (sought ?? inPath), point }] : [],
    view,
  };
}
