import type { TracePoint } from './drive/track';
import type { LatLon } from './geometry';

/** Escapes markup, and drops the control characters that XML cannot hold. */
export function escapeXml(text: string): string {
  return text
    .replace(/[^\t\n\r\u0020-\uFFFD]/g, '')
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A GPX file a line at a time, so that a long one can be streamed. */
export function* gpxLines(
  name: string,
  track: Iterable<TracePoint & { ts?: number }>,
  places: readonly (LatLon & { name: string })[] = [],
): Iterable<string> {
  const at = ({ lat, lon }: LatLon): string => `lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"`;
  yield '<?xml version="1.0" encoding="UTF-8"?>\n';
  yield '<gpx version="1.1" creator="Car Convoy Social" xmlns="http://www.topografix.com/GPX/1/1">\n';
  for (const place of places) yield `<wpt ${at(place)}><name>${escapeXml(place.name)}</name></wpt>\n`;
  yield `<trk><name>${escapeXml(name)}</name><trkseg>\n`;
  for (const point of track) {
    if (point.isAfterBreak) yield '</trkseg><trkseg>\n';
    yield `<trkpt ${at(point)}>${point.ts ? `<time>${new Date(point.ts).toISOString()}</time>` : ''}</trkpt>\n`;
  }
  yield '</trkseg></trk></gpx>\n';
}

export function toGpx(...content: Parameters<typeof gpxLines>): string {
  return [...gpxLines(...content)].join('');
}
